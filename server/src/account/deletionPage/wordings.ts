import type { Language } from '@story/core';

const en = {
  title: 'Delete your account',
  warning:
    'This erases your children’s profiles, their progress and your recordings. It cannot be undone.',
  subscription:
    'It does not end a subscription. Cancel that in the App Store or Google Play first.',
  email: 'The account’s e-mail address',
  sendCode: 'Send a sign-in code',
  code: 'The code that we sent you',
  confirm: 'Delete the account',
  done: 'There is now no account with this address.',
  wrongInput: 'That is wrong or has expired. Check it and try again.',
  tryLater: 'That did not work. Please try again later.',
};

export type Wording = typeof en;

export const WORDINGS: Record<Language, Wording> = {
  en,
  hi: {
    title: 'अपना खाता मिटाएँ',
    warning:
      'इससे आपके बच्चों की प्रोफ़ाइल, उनकी प्रगति और आपकी रिकॉर्डिंग मिट जाएँगी। इन्हें वापस नहीं लाया जा सकता।',
    subscription: 'इससे सदस्यता खत्म नहीं होती। पहले उसे App Store या Google Play में रद्द करें।',
    email: 'खाते का ईमेल पता',
    sendCode: 'साइन इन कोड भेजें',
    code: 'आपको भेजा गया कोड',
    confirm: 'खाता मिटाएँ',
    done: 'अब इस पते से कोई खाता नहीं है।',
    wrongInput: 'यह गलत है या इसकी अवधि खत्म हो गई है। जाँचकर फिर कोशिश करें।',
    tryLater: 'यह नहीं हो सका। कृपया बाद में फिर कोशिश करें।',
  },
  ta: {
    title: 'உங்கள் கணக்கை நீக்குங்கள்',
    warning:
      'உங்கள் குழந்தைகளின் சுயவிவரங்கள், அவர்களின் முன்னேற்றம், உங்கள் குரல் பதிவுகள் அனைத்தும் அழிக்கப்படும். இவற்றை மீட்க முடியாது.',
    subscription: 'இதனால் சந்தா முடிவடையாது. முதலில் அதை App Store அல்லது Google Play-இல் ரத்துசெய்யுங்கள்.',
    email: 'கணக்கின் மின்னஞ்சல் முகவரி',
    sendCode: 'உள்நுழைவுக் குறியீட்டை அனுப்பு',
    code: 'உங்களுக்கு அனுப்பிய குறியீடு',
    confirm: 'கணக்கை நீக்கு',
    done: 'இப்போது இந்த முகவரியில் கணக்கு எதுவும் இல்லை.',
    wrongInput: 'இது தவறானது அல்லது காலாவதியானது. சரிபார்த்து மீண்டும் முயலுங்கள்.',
    tryLater: 'இதைச் செய்ய முடியவில்லை. பிறகு மீண்டும் முயலுங்கள்.',
  },
  kn: {
    title: 'ನಿಮ್ಮ ಖಾತೆಯನ್ನು ಅಳಿಸಿ',
    warning:
      'ನಿಮ್ಮ ಮಕ್ಕಳ ಪ್ರೊಫೈಲ್‌ಗಳು, ಅವರ ಪ್ರಗತಿ ಮತ್ತು ನಿಮ್ಮ ಧ್ವನಿಮುದ್ರಣಗಳು ಅಳಿಸಿಹೋಗುತ್ತವೆ. ಅವುಗಳನ್ನು ಮರಳಿ ಪಡೆಯಲು ಸಾಧ್ಯವಿಲ್ಲ.',
    subscription: 'ಇದರಿಂದ ಚಂದಾದಾರಿಕೆ ಮುಗಿಯುವುದಿಲ್ಲ. ಮೊದಲು ಅದನ್ನು App Store ಅಥವಾ Google Play ನಲ್ಲಿ ರದ್ದುಮಾಡಿ.',
    email: 'ಖಾತೆಯ ಇಮೇಲ್ ವಿಳಾಸ',
    sendCode: 'ಸೈನ್ ಇನ್ ಕೋಡ್ ಕಳುಹಿಸಿ',
    code: 'ನಿಮಗೆ ಕಳುಹಿಸಿದ ಕೋಡ್',
    confirm: 'ಖಾತೆಯನ್ನು ಅಳಿಸಿ',
    done: 'ಈಗ ಈ ವಿಳಾಸದಲ್ಲಿ ಯಾವುದೇ ಖಾತೆ ಇಲ್ಲ.',
    wrongInput: 'ಇದು ತಪ್ಪಾಗಿದೆ ಅಥವಾ ಇದರ ಅವಧಿ ಮುಗಿದಿದೆ. ಪರಿಶೀಲಿಸಿ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
    tryLater: 'ಇದು ಸಾಧ್ಯವಾಗಲಿಲ್ಲ. ದಯವಿಟ್ಟು ನಂತರ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  fr: {
    title: 'Supprimer votre compte',
    warning:
      'Les profils de vos enfants, leurs progrès et vos enregistrements seront effacés définitivement.',
    subscription:
      'Cela ne met pas fin à un abonnement. Résiliez-le d’abord dans l’App Store ou sur Google Play.',
    email: 'Adresse e-mail du compte',
    sendCode: 'Envoyer un code de connexion',
    code: 'Le code que nous vous avons envoyé',
    confirm: 'Supprimer le compte',
    done: 'Il n’existe désormais aucun compte à cette adresse.',
    wrongInput: 'Cette saisie est incorrecte ou a expiré. Vérifiez-la et réessayez.',
    tryLater: 'Cela n’a pas fonctionné. Réessayez plus tard.',
  },
  es: {
    title: 'Eliminar tu cuenta',
    warning:
      'Se borrarán los perfiles de tus hijos, su progreso y tus grabaciones. No se puede deshacer.',
    subscription:
      'Esto no cancela una suscripción. Cancélala antes en el App Store o en Google Play.',
    email: 'Correo electrónico de la cuenta',
    sendCode: 'Enviar un código de acceso',
    code: 'El código que te hemos enviado',
    confirm: 'Eliminar la cuenta',
    done: 'Ya no hay ninguna cuenta con esta dirección.',
    wrongInput: 'No es correcto o ha caducado. Revísalo e inténtalo de nuevo.',
    tryLater: 'No ha funcionado. Inténtalo de nuevo más tarde.',
  },
  de: {
    title: 'Dein Konto löschen',
    warning:
      'Die Profile deiner Kinder, ihr Fortschritt und deine Aufnahmen werden endgültig gelöscht.',
    subscription:
      'Ein Abo endet dadurch nicht. Kündige es vorher im App Store oder bei Google Play.',
    email: 'E-Mail-Adresse des Kontos',
    sendCode: 'Anmeldecode senden',
    code: 'Der Code, den wir dir geschickt haben',
    confirm: 'Konto löschen',
    done: 'Zu dieser Adresse gibt es jetzt kein Konto mehr.',
    wrongInput: 'Die Eingabe ist falsch oder abgelaufen. Prüfe sie und versuche es noch einmal.',
    tryLater: 'Das hat nicht geklappt. Bitte versuche es später noch einmal.',
  },
};
