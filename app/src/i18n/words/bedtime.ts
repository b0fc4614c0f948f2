import { inEveryLanguage } from '../inEveryLanguage.ts';

export const bedtime = inEveryLanguage({
  en: {
    lightsOut: 'Lights out',
    lightsOutAdvice:
      'Choose up to {{most}} stories. They play in the dark, then the sound fades and stops.',
    start: 'Start',
    lockAdvice: 'You can lock the phone now.',
    goodNight: 'Good night',
  },
  hi: {
    lightsOut: 'बत्ती बंद',
    lightsOutAdvice: '{{most}} तक कहानियाँ चुनें। वे अँधेरे में चलेंगी, फिर आवाज़ धीमी होकर रुक जाएगी।',
    start: 'शुरू करें',
    lockAdvice: 'अब फ़ोन लॉक कर सकते हैं।',
    goodNight: 'शुभ रात्रि',
  },
  ta: {
    lightsOut: 'விளக்கை அணைப்போம்',
    lightsOutAdvice:
      '{{most}} கதைகள் வரை தேர்ந்தெடுங்கள். அவை இருட்டில் ஒலிக்கும், பிறகு ஒலி மெல்லக் குறைந்து நிற்கும்.',
    start: 'தொடங்கு',
    lockAdvice: 'இப்போது கைப்பேசியைப் பூட்டலாம்.',
    goodNight: 'இனிய இரவு',
  },
  kn: {
    lightsOut: 'ದೀಪ ಆರಿಸೋಣ',
    lightsOutAdvice: '{{most}} ಕಥೆಗಳವರೆಗೆ ಆರಿಸಿ. ಅವು ಕತ್ತಲಲ್ಲಿ ಕೇಳಿಸುತ್ತವೆ, ನಂತರ ಧ್ವನಿ ಮೆಲ್ಲಗೆ ನಿಲ್ಲುತ್ತದೆ.',
    start: 'ಶುರು ಮಾಡಿ',
    lockAdvice: 'ಈಗ ಫೋನ್ ಲಾಕ್ ಮಾಡಬಹುದು.',
    goodNight: 'ಶುಭ ರಾತ್ರಿ',
  },
  fr: {
    lightsOut: 'On éteint la lumière',
    lightsOutAdvice:
      'Choisissez jusqu’à {{most}} histoires. On les écoute dans le noir, puis le son baisse et s’arrête.',
    start: 'Commencer',
    lockAdvice: 'Vous pouvez verrouiller le téléphone.',
    goodNight: 'Bonne nuit',
  },
  es: {
    lightsOut: 'Luces fuera',
    lightsOutAdvice:
      'Elige hasta {{most}} cuentos. Suenan a oscuras y luego la voz se apaga poco a poco.',
    start: 'Empezar',
    lockAdvice: 'Ya puedes bloquear el teléfono.',
    goodNight: 'Buenas noches',
  },
  de: {
    lightsOut: 'Licht aus',
    lightsOutAdvice:
      'Wähle bis zu {{most}} Geschichten. Sie laufen im Dunkeln, dann wird es leiser und still.',
    start: 'Los geht’s',
    lockAdvice: 'Du kannst das Handy jetzt sperren.',
    goodNight: 'Gute Nacht',
  },
});
