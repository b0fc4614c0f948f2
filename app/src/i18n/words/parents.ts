import { inEveryLanguage } from '../inEveryLanguage.ts';

export const parents = inEveryLanguage({
  en: {
    title: 'Parents',
    language: 'Your language',
    account: 'Account',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of this phone?',
    confirmSignOut: 'Yes, sign out',
    allSaved: 'Everything is saved in your account, and comes back when you sign in.',
    unsentProgress:
      "Some reading hasn't been uploaded yet and will be lost. Go online first to keep it.",
    subscription: 'Subscription',
    export: 'Export our data',
    deleteAccount: 'Delete account',
    deleteQuestion: 'Delete your account for good?',
    deleteConsequence:
      'All profiles, progress and recordings are erased. This does not end a subscription: cancel that in the store first.',
    confirmDelete: 'Yes, erase everything',
    unsentRecording:
      "A recording hasn't been uploaded yet and will be lost. Save it while online to keep it.",
  },
  hi: {
    title: 'अभिभावक',
    language: 'आपकी भाषा',
    account: 'खाता',
    signOut: 'साइन आउट करें',
    signOutQuestion: 'इस फ़ोन से साइन आउट करें?',
    confirmSignOut: 'हाँ, साइन आउट करें',
    allSaved: 'सब कुछ आपके खाते में सेव है और साइन इन करने पर वापस आ जाएगा।',
    unsentProgress: 'कुछ प्रगति अभी अपलोड नहीं हुई है और मिट जाएगी। उसे बचाने के लिए पहले इंटरनेट से जुड़ें।',
    subscription: 'सदस्यता',
    export: 'हमारा डेटा निकालें',
    deleteAccount: 'खाता हटाएँ',
    deleteQuestion: 'खाता हमेशा के लिए हटाएँ?',
    deleteConsequence:
      'सभी प्रोफ़ाइल, प्रगति और रिकॉर्डिंग मिट जाएँगी। इससे सदस्यता बंद नहीं होती: उसे पहले स्टोर में रद्द करें।',
    confirmDelete: 'हाँ, सब मिटाएँ',
    unsentRecording: 'एक रिकॉर्डिंग अभी अपलोड नहीं हुई और खो जाएगी। उसे रखने के लिए इंटरनेट पर सहेजें।',
  },
  ta: {
    title: 'பெற்றோர்',
    language: 'உங்கள் மொழி',
    account: 'கணக்கு',
    signOut: 'கணக்கிலிருந்து வெளியேறு',
    signOutQuestion: 'இந்த போனில் கணக்கிலிருந்து வெளியேறவா?',
    confirmSignOut: 'ஆம், வெளியேறு',
    allSaved: 'எல்லாம் உங்கள் கணக்கில் உள்ளது. மீண்டும் உள்நுழைந்தால் திரும்பக் கிடைக்கும்.',
    unsentProgress: 'சில வாசிப்புகள் இன்னும் பதிவேறவில்லை, அவை அழிந்துவிடும். முதலில் இணையத்துடன் இணையுங்கள்.',
    subscription: 'சந்தா',
    export: 'எங்கள் தரவைப் பெறு',
    deleteAccount: 'கணக்கை நீக்கு',
    deleteQuestion: 'கணக்கை நிரந்தரமாக நீக்கவா?',
    deleteConsequence:
      'எல்லாச் சுயவிவரங்களும் முன்னேற்றமும் பதிவுகளும் அழியும். இதனால் சந்தா நிற்காது: முதலில் அதை ஸ்டோரில் ரத்து செய்யுங்கள்.',
    confirmDelete: 'ஆம், அனைத்தையும் அழி',
    unsentRecording:
      'ஒரு பதிவு இன்னும் பதிவேற்றப்படவில்லை, அது அழிந்துவிடும். இணையத்தில் இருக்கும்போது சேமியுங்கள்.',
  },
  kn: {
    title: 'ಪೋಷಕರು',
    language: 'ನಿಮ್ಮ ಭಾಷೆ',
    account: 'ಖಾತೆ',
    signOut: 'ಸೈನ್ ಔಟ್ ಮಾಡಿ',
    signOutQuestion: 'ಈ ಫೋನಿನಿಂದ ಸೈನ್ ಔಟ್ ಮಾಡಬೇಕೇ?',
    confirmSignOut: 'ಹೌದು, ಸೈನ್ ಔಟ್ ಮಾಡಿ',
    allSaved: 'ಎಲ್ಲವೂ ನಿಮ್ಮ ಖಾತೆಯಲ್ಲಿದೆ. ಮತ್ತೆ ಸೈನ್ ಇನ್ ಮಾಡಿದಾಗ ಸಿಗುತ್ತದೆ.',
    unsentProgress: 'ಸ್ವಲ್ಪ ಪ್ರಗತಿ ಇನ್ನೂ ಅಪ್‌ಲೋಡ್ ಆಗಿಲ್ಲ, ಅದು ಅಳಿಸಿಹೋಗುತ್ತದೆ. ಮೊದಲು ಇಂಟರ್ನೆಟ್ ಸಂಪರ್ಕಿಸಿ.',
    subscription: 'ಚಂದಾದಾರಿಕೆ',
    export: 'ನಮ್ಮ ಮಾಹಿತಿ ಪಡೆಯಿರಿ',
    deleteAccount: 'ಖಾತೆ ಅಳಿಸಿ',
    deleteQuestion: 'ಖಾತೆಯನ್ನು ಶಾಶ್ವತವಾಗಿ ಅಳಿಸಬೇಕೆ?',
    deleteConsequence:
      'ಎಲ್ಲ ಪ್ರೊಫೈಲ್, ಪ್ರಗತಿ ಮತ್ತು ರೆಕಾರ್ಡಿಂಗ್ ಅಳಿಯುತ್ತವೆ. ಇದರಿಂದ ಚಂದಾ ನಿಲ್ಲದು: ಮೊದಲು ಅದನ್ನು ಸ್ಟೋರ್‌ನಲ್ಲಿ ರದ್ದುಮಾಡಿ.',
    confirmDelete: 'ಹೌದು, ಎಲ್ಲ ಅಳಿಸಿ',
    unsentRecording: 'ಒಂದು ರೆಕಾರ್ಡಿಂಗ್ ಇನ್ನೂ ಅಪ್‌ಲೋಡ್ ಆಗಿಲ್ಲ, ಅದು ಕಳೆದುಹೋಗುತ್ತದೆ. ಇಂಟರ್ನೆಟ್ ಇರುವಾಗ ಉಳಿಸಿ.',
  },
  fr: {
    title: 'Parents',
    language: 'Votre langue',
    account: 'Compte',
    signOut: 'Se déconnecter',
    signOutQuestion: 'Se déconnecter de ce téléphone ?',
    confirmSignOut: 'Oui, me déconnecter',
    allSaved: 'Tout est enregistré dans votre compte et reviendra à la prochaine connexion.',
    unsentProgress:
      'Des lectures n’ont pas encore été envoyées et seront perdues. Connectez-vous d’abord à Internet.',
    subscription: 'Abonnement',
    export: 'Exporter nos données',
    deleteAccount: 'Supprimer le compte',
    deleteQuestion: 'Supprimer définitivement le compte ?',
    deleteConsequence:
      'Tous les profils, progrès et enregistrements sont effacés. Cela ne résilie pas l’abonnement : faites-le d’abord dans la boutique.',
    confirmDelete: 'Oui, tout effacer',
    unsentRecording:
      'Un enregistrement n’a pas été envoyé et sera perdu. Sauvegardez-le en ligne pour le garder.',
  },
  es: {
    title: 'Adultos',
    language: 'Tu idioma',
    account: 'Cuenta',
    signOut: 'Cerrar sesión',
    signOutQuestion: '¿Cerrar sesión en este teléfono?',
    confirmSignOut: 'Sí, cerrar sesión',
    allSaved: 'Todo está guardado en tu cuenta y volverá cuando entres.',
    unsentProgress:
      'Hay lecturas sin subir que se perderán. Conéctate antes a internet para conservarlas.',
    subscription: 'Suscripción',
    export: 'Exportar nuestros datos',
    deleteAccount: 'Eliminar la cuenta',
    deleteQuestion: '¿Eliminar la cuenta para siempre?',
    deleteConsequence:
      'Se borran todos los perfiles, avances y grabaciones. La suscripción no termina así: cancélala antes en la tienda.',
    confirmDelete: 'Sí, borrarlo todo',
    unsentRecording:
      'Una grabación aún no se ha subido y se perderá. Guárdala con conexión para conservarla.',
  },
  de: {
    title: 'Eltern',
    language: 'Deine Sprache',
    account: 'Konto',
    signOut: 'Abmelden',
    signOutQuestion: 'Auf diesem Handy abmelden?',
    confirmSignOut: 'Ja, abmelden',
    allSaved: 'Alles ist in deinem Konto gespeichert und nach dem Anmelden wieder da.',
    unsentProgress:
      'Einige Fortschritte sind noch nicht hochgeladen und gehen verloren. Geh zuerst online.',
    subscription: 'Abo',
    export: 'Daten exportieren',
    deleteAccount: 'Konto löschen',
    deleteQuestion: 'Konto endgültig löschen?',
    deleteConsequence:
      'Alle Profile, Fortschritte und Aufnahmen werden gelöscht. Ein Abo endet dadurch nicht: Kündige es zuerst im Store.',
    confirmDelete: 'Ja, alles löschen',
    unsentRecording:
      'Eine Aufnahme ist noch nicht hochgeladen und geht verloren. Speichere sie online, um sie zu behalten.',
  },
});
