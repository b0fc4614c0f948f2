import { inEveryLanguage } from '../inEveryLanguage.ts';

export const legal = inEveryLanguage({
  en: {
    privacy: 'Privacy policy',
    privacyText:
      'We keep your e-mail address, time zone and subscription, and for each child the name, birth year, languages, settings and reading progress. We keep the recordings that you save, and a push token if you ask to hear of new stories.\nWe use these only to run the app for your family. There are no ads and no tracking, and nothing is sold. Only your account can play your recordings. Your PIN never leaves this phone.\nThe app talks only to our server, and to Apple or Google for sign-in, purchases and notifications.\nIn the Parent Area you can export all of this, or delete the account, which erases it.',
    terms: 'Terms',
    termsText:
      "An adult holds the account, for their own family's use. Your recordings stay yours.\nPremium is billed by the App Store or Google Play, and renews until you cancel it there. Refunds follow the store's rules.\nWhen Premium ends, downloads lock and are removed after seven days. Progress and recordings stay.\nStories may be added, corrected or withdrawn.",
    credits: 'Credits',
    creditsText:
      "Each story names its source on its own page. Our own stories, translations and pictures were made by AI models, and the storyteller's voice is synthetic.\nVoice: Kokoro by hexgrad (Apache 2.0), with French from the SIWIS recordings (CC BY 4.0). Type: Baloo by Ek Type (SIL Open Font License). Icons: Phosphor (MIT).",
  },
  hi: {
    privacy: 'निजता नीति',
    privacyText:
      'हम आपका ई-मेल, समय क्षेत्र और सदस्यता रखते हैं, और हर बच्चे का नाम, जन्म का साल, भाषाएँ, सेटिंग और पढ़ने की प्रगति। आपकी सहेजी रिकॉर्डिंग भी रखते हैं, और नई कहानियों की सूचना माँगने पर एक पुश टोकन।\nइनका उपयोग सिर्फ़ आपके परिवार के लिए ऐप चलाने में होता है। न विज्ञापन, न ट्रैकिंग, और कुछ बेचा नहीं जाता। आपकी रिकॉर्डिंग सिर्फ़ आपका खाता चला सकता है। आपका पिन इसी फ़ोन में रहता है।\nऐप सिर्फ़ हमारे सर्वर से बात करता है, और साइन इन, ख़रीद व सूचनाओं के लिए Apple या Google से।\nअभिभावक वाले हिस्से में आप यह सब निकाल सकते हैं, या खाता हटाकर सब मिटा सकते हैं।',
    terms: 'शर्तें',
    termsText:
      'खाता किसी वयस्क का होता है, अपने परिवार के उपयोग के लिए। आपकी रिकॉर्डिंग आपकी ही रहती हैं।\nप्रीमियम का भुगतान App Store या Google Play लेता है, और वहाँ रद्द करने तक यह नवीनीकृत होता रहता है। पैसे वापसी पर स्टोर के नियम लागू हैं।\nप्रीमियम ख़त्म होने पर डाउनलोड बंद हो जाते हैं और सात दिन बाद हट जाते हैं। प्रगति और रिकॉर्डिंग बनी रहती हैं।\nकहानियाँ जोड़ी, सुधारी या हटाई जा सकती हैं।',
    credits: 'आभार',
    creditsText:
      'हर कहानी का स्रोत उसके पन्ने पर है। हमारी कहानियाँ, अनुवाद और चित्र AI मॉडलों ने बनाए हैं, और कहानीकार की आवाज़ कृत्रिम है।\nआवाज़: Kokoro, hexgrad (Apache 2.0); फ़्रेंच: SIWIS (CC BY 4.0)। अक्षर: Baloo, Ek Type (SIL Open Font License)। आइकन: Phosphor (MIT)।',
  },
  ta: {
    privacy: 'தனியுரிமை',
    privacyText:
      'உங்கள் மின்னஞ்சல், நேர மண்டலம், சந்தா ஆகியவற்றையும், ஒவ்வொரு குழந்தையின் பெயர், பிறந்த ஆண்டு, மொழிகள், அமைப்புகள், வாசிப்பு முன்னேற்றம் ஆகியவற்றையும் வைத்திருக்கிறோம். நீங்கள் சேமிக்கும் குரல் பதிவுகளையும், புதிய கதை அறிவிப்பைக் கேட்டால் அதற்கான குறியீட்டையும் வைத்திருக்கிறோம்.\nஇவை உங்கள் குடும்பத்துக்காகச் செயலியை இயக்க மட்டுமே பயன்படும். விளம்பரம் இல்லை, கண்காணிப்பு இல்லை, எதுவும் விற்கப்படாது. உங்கள் பதிவுகளை உங்கள் கணக்கு மட்டுமே கேட்க முடியும். உங்கள் PIN இந்தக் கைப்பேசியிலேயே இருக்கும்.\nசெயலி எங்கள் சேவையகத்துடனும், உள்நுழைவு, வாங்குதல், அறிவிப்புகளுக்காக Apple அல்லது Google உடனும் மட்டுமே தொடர்புகொள்ளும்.\nபெற்றோர் பகுதியில் இவை அனைத்தையும் பெறலாம், அல்லது கணக்கை நீக்கி அழிக்கலாம்.',
    terms: 'விதிமுறைகள்',
    termsText:
      'கணக்கு ஒரு பெரியவருடையது, அவரது குடும்பத்தின் பயன்பாட்டுக்கானது. உங்கள் பதிவுகள் உங்களுக்கே உரியவை.\nபிரீமியக் கட்டணத்தை App Store அல்லது Google Play வசூலிக்கும். அங்கே ரத்து செய்யும் வரை புதுப்பிக்கப்படும். பணத்தைத் திரும்பப் பெற ஸ்டோரின் விதிகள் பொருந்தும்.\nபிரீமியம் முடிந்ததும் பதிவிறக்கங்கள் பூட்டப்பட்டு ஏழு நாளில் நீக்கப்படும். முன்னேற்றமும் பதிவுகளும் இருக்கும்.\nகதைகள் சேர்க்கப்படலாம், திருத்தப்படலாம், நீக்கப்படலாம்.',
    credits: 'நன்றி',
    creditsText:
      'ஒவ்வொரு கதையின் மூலமும் அதன் பக்கத்தில் உள்ளது. எங்கள் கதைகள், மொழிபெயர்ப்புகள், படங்கள் AI மாதிரிகளால் உருவானவை. கதைசொல்லியின் குரல் செயற்கையானது.\nகுரல்: Kokoro, hexgrad (Apache 2.0); பிரெஞ்சு: SIWIS (CC BY 4.0). எழுத்துரு: Baloo, Ek Type (SIL Open Font License). சின்னங்கள்: Phosphor (MIT).',
  },
  kn: {
    privacy: 'ಗೌಪ್ಯತಾ ನೀತಿ',
    privacyText:
      'ನಿಮ್ಮ ಇಮೇಲ್, ಸಮಯ ವಲಯ, ಚಂದಾ ಮತ್ತು ಪ್ರತಿ ಮಗುವಿನ ಹೆಸರು, ಹುಟ್ಟಿದ ವರ್ಷ, ಭಾಷೆಗಳು, ಸೆಟ್ಟಿಂಗ್ ಹಾಗೂ ಓದಿನ ಪ್ರಗತಿಯನ್ನು ಇಟ್ಟುಕೊಳ್ಳುತ್ತೇವೆ. ನೀವು ಉಳಿಸಿದ ರೆಕಾರ್ಡಿಂಗ್ ಮತ್ತು ಹೊಸ ಕಥೆಗಳ ಸೂಚನೆ ಕೇಳಿದರೆ ಅದರ ಟೋಕನ್ ಕೂಡ ಇರುತ್ತವೆ.\nಇವನ್ನು ನಿಮ್ಮ ಕುಟುಂಬಕ್ಕಾಗಿ ಆ್ಯಪ್ ನಡೆಸಲು ಮಾತ್ರ ಬಳಸುತ್ತೇವೆ. ಜಾಹೀರಾತು ಇಲ್ಲ, ಟ್ರ್ಯಾಕಿಂಗ್ ಇಲ್ಲ, ಏನನ್ನೂ ಮಾರುವುದಿಲ್ಲ. ನಿಮ್ಮ ರೆಕಾರ್ಡಿಂಗ್ ನಿಮ್ಮ ಖಾತೆಗೆ ಮಾತ್ರ ಕೇಳಿಸುತ್ತದೆ. ನಿಮ್ಮ ಪಿನ್ ಈ ಫೋನಿನಲ್ಲೇ ಇರುತ್ತದೆ.\nಆ್ಯಪ್ ನಮ್ಮ ಸರ್ವರ್ ಜೊತೆ, ಮತ್ತು ಸೈನ್ ಇನ್, ಖರೀದಿ, ಸೂಚನೆಗಳಿಗಾಗಿ Apple ಅಥವಾ Google ಜೊತೆ ಮಾತ್ರ ಸಂಪರ್ಕಿಸುತ್ತದೆ.\nಪೋಷಕರ ವಿಭಾಗದಲ್ಲಿ ಇದೆಲ್ಲವನ್ನು ಪಡೆಯಬಹುದು, ಅಥವಾ ಖಾತೆ ಅಳಿಸಿ ಎಲ್ಲವನ್ನೂ ತೆಗೆಯಬಹುದು.',
    terms: 'ನಿಯಮಗಳು',
    termsText:
      'ಖಾತೆ ವಯಸ್ಕರದ್ದು, ಅವರ ಕುಟುಂಬದ ಬಳಕೆಗೆ. ನಿಮ್ಮ ರೆಕಾರ್ಡಿಂಗ್ ನಿಮ್ಮದೇ.\nಪ್ರೀಮಿಯಂ ಶುಲ್ಕವನ್ನು App Store ಅಥವಾ Google Play ಪಡೆಯುತ್ತದೆ. ಅಲ್ಲಿ ರದ್ದುಮಾಡುವವರೆಗೆ ನವೀಕರಣವಾಗುತ್ತದೆ. ಮರುಪಾವತಿಗೆ ಸ್ಟೋರ್ ನಿಯಮಗಳು ಅನ್ವಯ.\nಪ್ರೀಮಿಯಂ ಮುಗಿದಾಗ ಡೌನ್‌ಲೋಡ್ ಲಾಕ್ ಆಗಿ ಏಳು ದಿನದ ನಂತರ ಅಳಿಯುತ್ತವೆ. ಪ್ರಗತಿ ಮತ್ತು ರೆಕಾರ್ಡಿಂಗ್ ಉಳಿಯುತ್ತವೆ.\nಕಥೆಗಳನ್ನು ಸೇರಿಸಬಹುದು, ತಿದ್ದಬಹುದು ಅಥವಾ ತೆಗೆಯಬಹುದು.',
    credits: 'ಕೃತಜ್ಞತೆ',
    creditsText:
      'ಪ್ರತಿ ಕಥೆಯ ಮೂಲ ಅದರ ಪುಟದಲ್ಲಿದೆ. ನಮ್ಮ ಕಥೆ, ಅನುವಾದ ಮತ್ತು ಚಿತ್ರಗಳನ್ನು AI ಮಾದರಿಗಳು ರಚಿಸಿವೆ. ಕಥೆ ಹೇಳುವ ಧ್ವನಿ ಕೃತಕ.\nಧ್ವನಿ: Kokoro, hexgrad (Apache 2.0); ಫ್ರೆಂಚ್: SIWIS (CC BY 4.0). ಅಕ್ಷರ: Baloo, Ek Type (SIL Open Font License). ಐಕಾನ್: Phosphor (MIT).',
  },
  fr: {
    privacy: 'Confidentialité',
    privacyText:
      'Nous gardons votre adresse e-mail, votre fuseau horaire et votre abonnement, et pour chaque enfant son prénom, son année de naissance, ses langues, ses réglages et ses progrès. Nous gardons vos enregistrements, et un jeton de notification si vous demandez les nouveautés.\nTout cela sert uniquement à faire fonctionner l’appli pour votre famille. Ni publicité ni suivi, et rien n’est vendu. Seul votre compte peut écouter vos enregistrements. Votre code ne quitte pas ce téléphone.\nL’appli ne parle qu’à notre serveur, et à Apple ou Google pour la connexion, les achats et les notifications.\nDans l’espace parents, vous pouvez tout exporter, ou supprimer le compte pour tout effacer.',
    terms: 'Conditions',
    termsText:
      'Le compte appartient à un adulte, pour l’usage de sa famille. Vos enregistrements restent les vôtres.\nPremium est facturé par l’App Store ou Google Play et se renouvelle jusqu’à sa résiliation dans la boutique, dont les règles de remboursement s’appliquent.\nÀ la fin de Premium, les téléchargements se verrouillent, puis sont retirés après sept jours. Les progrès et les enregistrements restent.\nDes histoires peuvent être ajoutées, corrigées ou retirées.',
    credits: 'Crédits',
    creditsText:
      'Chaque histoire cite sa source sur sa page. Nos histoires, traductions et images ont été créées par des modèles d’IA, et la voix de la conteuse est synthétique.\nVoix : Kokoro, de hexgrad (Apache 2.0), avec les enregistrements SIWIS pour le français (CC BY 4.0). Police : Baloo, d’Ek Type (SIL Open Font License). Icônes : Phosphor (MIT).',
  },
  es: {
    privacy: 'Privacidad',
    privacyText:
      'Guardamos tu correo, tu zona horaria y tu suscripción, y de cada peque el nombre, el año de nacimiento, los idiomas, los ajustes y el progreso. Guardamos tus grabaciones, y un identificador de notificaciones si pides avisos de cuentos nuevos.\nSolo lo usamos para que la app funcione para tu familia. No hay anuncios ni rastreo, y no se vende nada. Solo tu cuenta puede oír tus grabaciones. Tu PIN no sale de este teléfono.\nLa app solo habla con nuestro servidor, y con Apple o Google para el acceso, las compras y las notificaciones.\nEn la zona de adultos puedes exportarlo todo, o eliminar la cuenta para borrarlo.',
    terms: 'Condiciones',
    termsText:
      'La cuenta es de una persona adulta, para su propia familia. Tus grabaciones siguen siendo tuyas.\nPremium lo cobra App Store o Google Play y se renueva hasta que lo canceles allí. Los reembolsos siguen las normas de la tienda.\nAl terminar Premium, las descargas se bloquean y se borran a los siete días. El progreso y las grabaciones se conservan.\nPodemos añadir, corregir o retirar cuentos.',
    credits: 'Créditos',
    creditsText:
      'Cada cuento cita su origen en su página. Nuestros cuentos, traducciones y dibujos los crearon modelos de IA, y la voz de la narradora es sintética.\nVoz: Kokoro, de hexgrad (Apache 2.0), con las grabaciones SIWIS para el francés (CC BY 4.0). Letra: Baloo, de Ek Type (SIL Open Font License). Iconos: Phosphor (MIT).',
  },
  de: {
    privacy: 'Datenschutz',
    privacyText:
      'Wir speichern deine E-Mail-Adresse, Zeitzone und dein Abo, und von jedem Kind Name, Geburtsjahr, Sprachen, Regeln und Lesefortschritt. Dazu deine Aufnahmen und eine Push-Kennung, wenn du von neuen Geschichten hören möchtest.\nWir nutzen das nur, um die App für deine Familie zu betreiben. Es gibt keine Werbung und kein Tracking, und nichts wird verkauft. Nur dein Konto kann deine Aufnahmen abspielen. Deine PIN bleibt auf diesem Handy.\nDie App spricht nur mit unserem Server sowie für Anmeldung, Käufe und Mitteilungen mit Apple oder Google.\nIm Elternbereich kannst du alles exportieren oder mit dem Konto löschen.',
    terms: 'Bedingungen',
    termsText:
      'Das Konto gehört einer erwachsenen Person und ist für die eigene Familie. Deine Aufnahmen bleiben deine.\nPremium wird über den App Store oder Google Play abgerechnet und verlängert sich, bis du es dort kündigst. Für Erstattungen gelten die Regeln des Stores.\nEndet Premium, werden Downloads gesperrt und nach sieben Tagen entfernt. Fortschritt und Aufnahmen bleiben.\nGeschichten können dazukommen, korrigiert oder zurückgezogen werden.',
    credits: 'Danksagung',
    creditsText:
      'Jede Geschichte nennt ihre Quelle auf ihrer Seite. Unsere Geschichten, Übersetzungen und Bilder stammen von KI-Modellen, und die Stimme der Erzählerin ist synthetisch.\nStimme: Kokoro von hexgrad (Apache 2.0), Französisch aus den SIWIS-Aufnahmen (CC BY 4.0). Schrift: Baloo von Ek Type (SIL Open Font License). Symbole: Phosphor (MIT).',
  },
});
