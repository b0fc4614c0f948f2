import type { Language } from '@story/core';
import type { Mail } from '../mail/mailer.ts';

interface Wording {
  subject: (code: string) => string;
  enterIt: string;
  lifetime: (minutes: number) => string;
  notYou: string;
}

const WORDINGS: Record<Language, Wording> = {
  en: {
    subject: (code) => `${code} is your Bilingual Kids Story code`,
    enterIt: 'Enter this code in the app to sign in:',
    lifetime: (minutes) => `It works for ${minutes} minutes.`,
    notYou: 'If you did not ask for it, you can ignore this e-mail.',
  },
  hi: {
    subject: (code) => `${code} आपका Bilingual Kids Story कोड है`,
    enterIt: 'साइन इन करने के लिए ऐप में यह कोड डालें:',
    lifetime: (minutes) => `यह कोड ${minutes} मिनट तक मान्य है।`,
    notYou: 'अगर आपने यह कोड नहीं माँगा था, तो इस ईमेल को अनदेखा कर दें।',
  },
  ta: {
    subject: (code) => `${code} உங்கள் Bilingual Kids Story குறியீடு`,
    enterIt: 'உள்நுழைய, இந்தக் குறியீட்டைச் செயலியில் உள்ளிடவும்:',
    lifetime: (minutes) => `இது ${minutes} நிமிடங்களுக்குச் செல்லுபடியாகும்.`,
    notYou: 'நீங்கள் இதைக் கேட்கவில்லை என்றால், இந்த மின்னஞ்சலைப் புறக்கணிக்கலாம்.',
  },
  kn: {
    subject: (code) => `${code} ನಿಮ್ಮ Bilingual Kids Story ಕೋಡ್`,
    enterIt: 'ಸೈನ್ ಇನ್ ಮಾಡಲು ಈ ಕೋಡ್ ಅನ್ನು ಆ್ಯಪ್‌ನಲ್ಲಿ ನಮೂದಿಸಿ:',
    lifetime: (minutes) => `ಇದು ${minutes} ನಿಮಿಷಗಳವರೆಗೆ ಮಾನ್ಯವಾಗಿರುತ್ತದೆ.`,
    notYou: 'ನೀವು ಇದನ್ನು ಕೇಳಿರದಿದ್ದರೆ, ಈ ಇಮೇಲ್ ಅನ್ನು ನಿರ್ಲಕ್ಷಿಸಬಹುದು.',
  },
  fr: {
    subject: (code) => `${code} est votre code Bilingual Kids Story`,
    enterIt: 'Saisissez ce code dans l’application pour vous connecter\u00a0:',
    lifetime: (minutes) => `Il est valable ${minutes} minutes.`,
    notYou: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  es: {
    subject: (code) => `${code} es tu código de Bilingual Kids Story`,
    enterIt: 'Escribe este código en la aplicación para iniciar sesión:',
    lifetime: (minutes) => `Es válido durante ${minutes} minutos.`,
    notYou: 'Si no lo has pedido, puedes ignorar este correo.',
  },
  de: {
    subject: (code) => `${code} ist dein Code für Bilingual Kids Story`,
    enterIt: 'Gib diesen Code in der App ein, um dich anzumelden:',
    lifetime: (minutes) => `Er ist ${minutes} Minuten lang gültig.`,
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
};

export function codeMail(language: Language, code: string, minutes: number): Omit<Mail, 'to'> {
  const { subject, enterIt, lifetime, notYou } = WORDINGS[language];
  return {
    subject: subject(code),
    text: `${enterIt}\n\n${code}\n\n${lifetime(minutes)} ${notYou}\n`,
  };
}
