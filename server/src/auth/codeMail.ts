import type { Language } from '@story/core';
import type { Mail } from '../mail/mailer.ts';

interface Wording {
  subject: (code: string) => string;
  enterIt: string;
  lifetime: (minutes: number) => string;
  notYou: string;
  pinSubject: string;
  pinOpening: string;
}

const WORDINGS: Record<Language, Wording> = {
  en: {
    subject: (code) => `${code} is your Bilingual Kids Story code`,
    enterIt: 'Enter this code in the app to sign in:',
    lifetime: (minutes) => `It works for ${minutes} minutes.`,
    notYou: 'If you did not ask for it, you can ignore this e-mail.',
    pinSubject: 'Reset your Bilingual Kids Story PIN',
    pinOpening:
      'Someone has asked to reset the parents’ PIN on a phone that is signed in to your account. The code is at the end of this e-mail, so that a child cannot read it in a notification.',
  },
  hi: {
    subject: (code) => `${code} आपका Bilingual Kids Story कोड है`,
    enterIt: 'साइन इन करने के लिए ऐप में यह कोड डालें:',
    lifetime: (minutes) => `यह कोड ${minutes} मिनट तक मान्य है।`,
    notYou: 'अगर आपने यह कोड नहीं माँगा था, तो इस ईमेल को अनदेखा कर दें।',
    pinSubject: 'अपना Bilingual Kids Story पिन रीसेट करें',
    pinOpening:
      'आपके खाते से साइन इन किए हुए एक फ़ोन पर किसी ने माता-पिता का पिन रीसेट करने का अनुरोध किया है। कोड इस ईमेल के अंत में है, ताकि कोई बच्चा उसे नोटिफ़िकेशन में न पढ़ सके।',
  },
  ta: {
    subject: (code) => `${code} உங்கள் Bilingual Kids Story குறியீடு`,
    enterIt: 'உள்நுழைய, இந்தக் குறியீட்டைச் செயலியில் உள்ளிடவும்:',
    lifetime: (minutes) => `இது ${minutes} நிமிடங்களுக்குச் செல்லுபடியாகும்.`,
    notYou: 'நீங்கள் இதைக் கேட்கவில்லை என்றால், இந்த மின்னஞ்சலைப் புறக்கணிக்கலாம்.',
    pinSubject: 'உங்கள் Bilingual Kids Story PIN-ஐ மீட்டமைக்கவும்',
    pinOpening:
      'உங்கள் கணக்கில் உள்நுழைந்துள்ள ஒரு கைப்பேசியில், பெற்றோருக்கான PIN-ஐ மீட்டமைக்க யாரோ கேட்டுள்ளார். அறிவிப்பில் குழந்தை படித்துவிடக் கூடாது என்பதால், குறியீடு இந்த மின்னஞ்சலின் இறுதியில் உள்ளது.',
  },
  kn: {
    subject: (code) => `${code} ನಿಮ್ಮ Bilingual Kids Story ಕೋಡ್`,
    enterIt: 'ಸೈನ್ ಇನ್ ಮಾಡಲು ಈ ಕೋಡ್ ಅನ್ನು ಆ್ಯಪ್‌ನಲ್ಲಿ ನಮೂದಿಸಿ:',
    lifetime: (minutes) => `ಇದು ${minutes} ನಿಮಿಷಗಳವರೆಗೆ ಮಾನ್ಯವಾಗಿರುತ್ತದೆ.`,
    notYou: 'ನೀವು ಇದನ್ನು ಕೇಳಿರದಿದ್ದರೆ, ಈ ಇಮೇಲ್ ಅನ್ನು ನಿರ್ಲಕ್ಷಿಸಬಹುದು.',
    pinSubject: 'ನಿಮ್ಮ Bilingual Kids Story ಪಿನ್ ಮರುಹೊಂದಿಸಿ',
    pinOpening:
      'ನಿಮ್ಮ ಖಾತೆಗೆ ಸೈನ್ ಇನ್ ಆಗಿರುವ ಫೋನ್‌ನಲ್ಲಿ ಪೋಷಕರ ಪಿನ್ ಮರುಹೊಂದಿಸಲು ಯಾರೋ ಕೇಳಿದ್ದಾರೆ. ಮಗುವು ಅಧಿಸೂಚನೆಯಲ್ಲಿ ಓದಬಾರದು ಎಂಬ ಕಾರಣಕ್ಕೆ, ಕೋಡ್ ಅನ್ನು ಈ ಇಮೇಲ್‌ನ ಕೊನೆಯಲ್ಲಿ ನೀಡಲಾಗಿದೆ.',
  },
  fr: {
    subject: (code) => `${code} est votre code Bilingual Kids Story`,
    enterIt: 'Saisissez ce code dans l’application pour vous connecter\u00a0:',
    lifetime: (minutes) => `Il est valable ${minutes} minutes.`,
    notYou: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
    pinSubject: 'Réinitialisez votre code parental Bilingual Kids Story',
    pinOpening:
      'Quelqu’un a demandé à réinitialiser le code parental sur un téléphone connecté à votre compte. Le code de connexion se trouve à la fin de cet e-mail, pour qu’un enfant ne puisse pas le lire dans une notification.',
  },
  es: {
    subject: (code) => `${code} es tu código de Bilingual Kids Story`,
    enterIt: 'Escribe este código en la aplicación para iniciar sesión:',
    lifetime: (minutes) => `Es válido durante ${minutes} minutos.`,
    notYou: 'Si no lo has pedido, puedes ignorar este correo.',
    pinSubject: 'Restablece tu PIN de Bilingual Kids Story',
    pinOpening:
      'Alguien ha pedido restablecer el PIN parental en un teléfono con tu sesión iniciada. El código está al final de este correo, para que un niño no pueda leerlo en una notificación.',
  },
  de: {
    subject: (code) => `${code} ist dein Code für Bilingual Kids Story`,
    enterIt: 'Gib diesen Code in der App ein, um dich anzumelden:',
    lifetime: (minutes) => `Er ist ${minutes} Minuten lang gültig.`,
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    pinSubject: 'Setze deine PIN für Bilingual Kids Story zurück',
    pinOpening:
      'Auf einem Handy, das mit deinem Konto angemeldet ist, möchte jemand die Eltern-PIN zurücksetzen. Der Code steht am Ende dieser E-Mail, damit ein Kind ihn nicht in einer Mitteilung lesen kann.',
  },
};

export function codeMail(language: Language, code: string, minutes: number): Omit<Mail, 'to'> {
  const { subject, enterIt, lifetime, notYou } = WORDINGS[language];
  return {
    subject: subject(code),
    text: `${enterIt}\n\n${code}\n\n${lifetime(minutes)} ${notYou}\n`,
  };
}

/** A notification shows a mail's subject and its first lines, so the code comes last. */
export function pinResetMail(language: Language, code: string, minutes: number): Omit<Mail, 'to'> {
  const { pinSubject, pinOpening, lifetime, notYou } = WORDINGS[language];
  return {
    subject: pinSubject,
    text: `${pinOpening} ${lifetime(minutes)} ${notYou}\n\n${code}\n`,
  };
}
