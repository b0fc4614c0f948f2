// Written by `npm run content -- bundle`. Edit the files in content/ instead.

import type { Language, Spoken } from "@story/core";

export const phrases = {
  "who-is-reading": {
    "en": {
      "text": "Who is reading today?",
      "audio": "catalog/a3bcedfc8978e929a5269d25ed6dc06b.m4a"
    },
    "hi": {
      "text": "आज कहानी पढ़ने की बारी किसकी है?",
      "audio": "catalog/bd5cce108ce9b976426abf2686f56830.m4a"
    },
    "ta": {
      "text": "இன்று கதை படிக்கப் போவது யார்?",
      "audio": "catalog/91699a2ca3296088f0dc43c07bc480cb.m4a"
    },
    "kn": {
      "text": "ಇವತ್ತು ಕಥೆ ಓದುವವರು ಯಾರು?",
      "audio": "catalog/98df5bebf543f81ce5ead2485f3f6a2d.m4a"
    },
    "fr": {
      "text": "Qui va lire aujourd’hui ?",
      "audio": "catalog/b59055e426a8756393a47dcac477dc54.m4a"
    },
    "es": {
      "text": "¿Quién va a leer hoy?",
      "audio": "catalog/eb9731799c80c0b0147dc2d233487b41.m4a"
    },
    "de": {
      "text": "Wer liest heute?",
      "audio": "catalog/bc0b2a2520798e7c32d861e78512e79f.m4a"
    }
  },
  "pick-a-story": {
    "en": {
      "text": "Tap a picture to choose a story!",
      "audio": "catalog/11a67b46a8110528d121926254cf29ac.m4a"
    },
    "hi": {
      "text": "कहानी चुनने के लिए किसी तस्वीर को छुओ!",
      "audio": "catalog/39279b7ac2ea2dcb191ffcf1f5f728e5.m4a"
    },
    "ta": {
      "text": "ஒரு படத்தைத் தொட்டு, கதையைத் தேர்ந்தெடு!",
      "audio": "catalog/6d800ccf4dfc8bd6ba1289670af0c2bf.m4a"
    },
    "kn": {
      "text": "ಒಂದು ಚಿತ್ರವನ್ನು ಮುಟ್ಟಿ ಕಥೆ ಆರಿಸಿಕೋ!",
      "audio": "catalog/6d04eaa45621a4bb8d31a856dea7b2db.m4a"
    },
    "fr": {
      "text": "Touche une image pour choisir une histoire !",
      "audio": "catalog/72f8eb05cd0fd5cc2f4ffd49887e3666.m4a"
    },
    "es": {
      "text": "¡Toca un dibujo para elegir un cuento!",
      "audio": "catalog/b677ac25fff21c3951275ee26a966196.m4a"
    },
    "de": {
      "text": "Tippe auf ein Bild und such dir eine Geschichte aus!",
      "audio": "catalog/87ef1ceffa717040e13d70663021d74e.m4a"
    }
  },
  "tap-to-listen": {
    "en": {
      "text": "Tap the big yellow button to listen.",
      "audio": "catalog/7eb6dee506c1bfbb154ed5f4ea77540a.m4a"
    },
    "hi": {
      "text": "सुनने के लिए बड़ा पीला बटन दबाओ।",
      "audio": "catalog/b32656d7226a984afc8f244ed303e022.m4a"
    },
    "ta": {
      "text": "கதை கேட்க, பெரிய மஞ்சள் பட்டனை அழுத்து.",
      "audio": "catalog/773d4e2ab47ab08ebbf01bc0ba3c0034.m4a"
    },
    "kn": {
      "text": "ಕಥೆ ಕೇಳಲು ದೊಡ್ಡ ಹಳದಿ ಬಟನ್ ಒತ್ತು.",
      "audio": "catalog/e3ea81c5f921c3d9a88468f45af041b3.m4a"
    },
    "fr": {
      "text": "Appuie sur le gros bouton jaune pour écouter.",
      "audio": "catalog/b7e5c5b31fd783c57ee9ee408790e109.m4a"
    },
    "es": {
      "text": "Toca el botón grande y amarillo para escuchar.",
      "audio": "catalog/e869e0099b5986c6499d43b407c28133.m4a"
    },
    "de": {
      "text": "Tippe zum Zuhören auf den großen gelben Knopf.",
      "audio": "catalog/78d4b826f88921d9bbdcc8078af56f25.m4a"
    }
  },
  "quiz-time": {
    "en": {
      "text": "Now it’s quiz time!",
      "audio": "catalog/956eb519e7f28298a3954e750d954023.m4a"
    },
    "hi": {
      "text": "अब सवालों की बारी!",
      "audio": "catalog/d99cde8a2440ce6c62d37d58fd8886c0.m4a"
    },
    "ta": {
      "text": "இப்போது கேள்வி நேரம்!",
      "audio": "catalog/0dc7622864f59361e558aafea2c08ab7.m4a"
    },
    "kn": {
      "text": "ಈಗ ಪ್ರಶ್ನೆಗಳ ಸಮಯ!",
      "audio": "catalog/6b5623704f917e118a1ffb45a152fbb0.m4a"
    },
    "fr": {
      "text": "Et maintenant, place aux questions !",
      "audio": "catalog/54b283803373dbd061d139025a1bb0cb.m4a"
    },
    "es": {
      "text": "¡Llegó la hora de las preguntas!",
      "audio": "catalog/3109fa395b464bff9854fb22f0fe047b.m4a"
    },
    "de": {
      "text": "Jetzt kommt das Quiz!",
      "audio": "catalog/850c0df1c47a9b932b358426e4d14388.m4a"
    }
  },
  "right-1": {
    "en": {
      "text": "That’s right!",
      "audio": "catalog/869814c2763e4ffad1fe762bfef7ab6b.m4a"
    },
    "hi": {
      "text": "बिल्कुल सही!",
      "audio": "catalog/c40327b0573f13c36f1880820ad29cea.m4a"
    },
    "ta": {
      "text": "சரியான பதில்!",
      "audio": "catalog/4fc2f909eabbfc9e0ac89f8e738f6cda.m4a"
    },
    "kn": {
      "text": "ಸರಿಯಾದ ಉತ್ತರ!",
      "audio": "catalog/f45d8a5e37692fa5c78176bbd8812684.m4a"
    },
    "fr": {
      "text": "C’est bien ça !",
      "audio": "catalog/cfea73d2a3c0446ef89ecb5b145b01e5.m4a"
    },
    "es": {
      "text": "¡Así es!",
      "audio": "catalog/57f3862140a4959337b137624b67ffc0.m4a"
    },
    "de": {
      "text": "Das stimmt!",
      "audio": "catalog/768ba984961d3db33717446d50351d33.m4a"
    }
  },
  "right-2": {
    "en": {
      "text": "Yes, you got it!",
      "audio": "catalog/4c0f556f162404f50d222bbb8d54d5e0.m4a"
    },
    "hi": {
      "text": "हाँ, तुमने सही बताया!",
      "audio": "catalog/6639d22188c12546414a923878d992ea.m4a"
    },
    "ta": {
      "text": "ஆமாம், சரியாகச் சொன்னாய்!",
      "audio": "catalog/ed7a630b4de5b156e476d4ab02028d98.m4a"
    },
    "kn": {
      "text": "ಹೌದು, ನೀನು ಸರಿಯಾಗಿ ಹೇಳಿದೆ!",
      "audio": "catalog/0d112c8f1fbdf34a7ab011d8fb3e2152.m4a"
    },
    "fr": {
      "text": "Oui, tu as trouvé !",
      "audio": "catalog/65dce490665e4a03abb97f08de728ad9.m4a"
    },
    "es": {
      "text": "¡Sí, acertaste!",
      "audio": "catalog/65e953d25b529461db8d2223885bc56e.m4a"
    },
    "de": {
      "text": "Ja, ganz genau!",
      "audio": "catalog/4ade996b8a9331a74cc589b408289b50.m4a"
    }
  },
  "right-3": {
    "en": {
      "text": "Great answer!",
      "audio": "catalog/871ef37b07d8bc48980413b34b4be6e6.m4a"
    },
    "hi": {
      "text": "वाह, बढ़िया जवाब!",
      "audio": "catalog/dd095f4ce7590147f12a115c7f71ffcd.m4a"
    },
    "ta": {
      "text": "அருமை, அதேதான்!",
      "audio": "catalog/d2fd0e936d9d448ec8ab4415e0ec78db.m4a"
    },
    "kn": {
      "text": "ಭೇಷ್, ಅದೇ ಸರಿ!",
      "audio": "catalog/beed07df8a6930074a6e887ecb6dab82.m4a"
    },
    "fr": {
      "text": "Très bonne réponse !",
      "audio": "catalog/17090d4fa3a197377e42bbedac9d01f4.m4a"
    },
    "es": {
      "text": "¡Muy buena respuesta!",
      "audio": "catalog/4302cd61519ff965edab3bb79f8cf8d5.m4a"
    },
    "de": {
      "text": "Super, richtig!",
      "audio": "catalog/53e905766ad872fc8be876f2a3f2f002.m4a"
    }
  },
  "not-quite": {
    "en": {
      "text": "Good try! Here is the right answer.",
      "audio": "catalog/6878379b4d361c02a4f85713e2040a7c.m4a"
    },
    "hi": {
      "text": "अच्छी कोशिश! सही जवाब यह है।",
      "audio": "catalog/730234c428b23cf20d290541de834a90.m4a"
    },
    "ta": {
      "text": "நல்ல முயற்சி! இதோ சரியான பதில்.",
      "audio": "catalog/83dde7b60d003d3e937d43713ef4f8ec.m4a"
    },
    "kn": {
      "text": "ಒಳ್ಳೆಯ ಪ್ರಯತ್ನ! ಸರಿಯಾದ ಉತ್ತರ ಇಲ್ಲಿದೆ.",
      "audio": "catalog/6b8604c81f240392d162756495dfddc8.m4a"
    },
    "fr": {
      "text": "Bien essayé ! Voici la bonne réponse.",
      "audio": "catalog/23032655fe89eabe8f0a7ed94a807856.m4a"
    },
    "es": {
      "text": "¡Buen intento! Esta es la respuesta correcta.",
      "audio": "catalog/f51d9d09f824b1e49c861e069fa2e8cd.m4a"
    },
    "de": {
      "text": "Guter Versuch! Hier ist die richtige Antwort.",
      "audio": "catalog/6edbccd52ee60dace23710e78893766c.m4a"
    }
  },
  "cheer-perfect": {
    "en": {
      "text": "Hooray! You got every one right!",
      "audio": "catalog/8fc1a39ea34312f2c5f856b3f8fa1acd.m4a"
    },
    "hi": {
      "text": "अरे वाह! तुम्हारे सारे जवाब सही हैं!",
      "audio": "catalog/28c1b8a37a088bc04a223ed0a7469b1b.m4a"
    },
    "ta": {
      "text": "அபாரம்! எல்லாவற்றுக்கும் சரியாகப் பதில் சொன்னாய்!",
      "audio": "catalog/5c9525f100dc9975000386dfd295fa3b.m4a"
    },
    "kn": {
      "text": "ಭಲೇ! ನಿನ್ನ ಎಲ್ಲ ಉತ್ತರಗಳೂ ಸರಿ!",
      "audio": "catalog/66ba7f005e7855e2513e469033ac6ab8.m4a"
    },
    "fr": {
      "text": "Hourra ! Tu as tout bon !",
      "audio": "catalog/65127baddacc89609b584b1dd7509708.m4a"
    },
    "es": {
      "text": "¡Hurra! ¡Las acertaste todas!",
      "audio": "catalog/e00079737b2ab81e6598c169f6ef05af.m4a"
    },
    "de": {
      "text": "Hurra! Du hast alles richtig!",
      "audio": "catalog/94a3fa04fbb409f8c9281419c3e03bd1.m4a"
    }
  },
  "cheer-good": {
    "en": {
      "text": "Well done! You listened so well!",
      "audio": "catalog/7fc5a8e5575b6a4554d7c44c08113ee4.m4a"
    },
    "hi": {
      "text": "शाबाश! तुमने कितने ध्यान से सुना!",
      "audio": "catalog/f530ece7b826943013792a9815824bf4.m4a"
    },
    "ta": {
      "text": "சபாஷ்! எவ்வளவு கவனமாகக் கேட்டாய்!",
      "audio": "catalog/e5ab5b7e77eecee186f5d0e0beec899d.m4a"
    },
    "kn": {
      "text": "ಶಭಾಷ್! ನೀನು ಎಷ್ಟು ಗಮನವಿಟ್ಟು ಕೇಳಿದೆ!",
      "audio": "catalog/4c22bd0a5f75d486d17ede1920dd28ec.m4a"
    },
    "fr": {
      "text": "Bravo ! Tu as très bien écouté !",
      "audio": "catalog/058afc9c97f3b144831f9daace662d4c.m4a"
    },
    "es": {
      "text": "¡Muy bien! ¡Escuchaste con mucha atención!",
      "audio": "catalog/b3292477d1820c4962da743182ef3476.m4a"
    },
    "de": {
      "text": "Gut gemacht! Du hast so gut zugehört!",
      "audio": "catalog/9602bae24ec692c91da9b9719558a444.m4a"
    }
  },
  "cheer-finished": {
    "en": {
      "text": "You finished the whole story. Well done!",
      "audio": "catalog/1f3d7e9abe8b978cf04ed0c065a25608.m4a"
    },
    "hi": {
      "text": "तुमने कहानी पूरी कर ली। शाबाश!",
      "audio": "catalog/3716aa0b491b0da418e09ec63a5e8794.m4a"
    },
    "ta": {
      "text": "முழுக் கதையையும் முடித்துவிட்டாய். சபாஷ்!",
      "audio": "catalog/cf3133e07ffd9ecd4df45041a5d68343.m4a"
    },
    "kn": {
      "text": "ನೀನು ಪೂರ್ತಿ ಕಥೆ ಮುಗಿಸಿದೆ. ಶಭಾಷ್!",
      "audio": "catalog/03595d8498b8244e85982e2af80d79a6.m4a"
    },
    "fr": {
      "text": "Tu as fini toute l’histoire. Bravo !",
      "audio": "catalog/41e06410d028e82e225fb013af855e80.m4a"
    },
    "es": {
      "text": "Terminaste todo el cuento. ¡Muy bien!",
      "audio": "catalog/dc5b1ed382ba36ef1dd9010124df910b.m4a"
    },
    "de": {
      "text": "Du hast die ganze Geschichte geschafft. Gut gemacht!",
      "audio": "catalog/f60e6b11130e6e6831133e81c4efbbec.m4a"
    }
  },
  "cheer-bedtime": {
    "en": {
      "text": "Well done. Sweet dreams.",
      "audio": "catalog/dc4f6f7d92876524713ab806f00384d4.m4a"
    },
    "hi": {
      "text": "शाबाश। मीठे सपने देखो।",
      "audio": "catalog/49b172546953f61257cc78391d661a5c.m4a"
    },
    "ta": {
      "text": "அருமை, செல்லம். இனிய கனவுகள் வரட்டும்.",
      "audio": "catalog/d73e3858f99145c601bb5bb01b0ebf64.m4a"
    },
    "kn": {
      "text": "ಶಭಾಷ್, ಕಂದ. ಸಿಹಿ ಕನಸು ಬೀಳಲಿ.",
      "audio": "catalog/6c43ff20420e6e6d08830b914b5707ea.m4a"
    },
    "fr": {
      "text": "C’est très bien. Fais de beaux rêves.",
      "audio": "catalog/96208ffeba50e74cf382a404d9e42f53.m4a"
    },
    "es": {
      "text": "Muy bien. Dulces sueños.",
      "audio": "catalog/4bafdeeeb11da73b695fd8eea856de95.m4a"
    },
    "de": {
      "text": "Gut gemacht. Träum schön.",
      "audio": "catalog/1b070bddcb6996eb04907d2d8229ea0e.m4a"
    }
  },
  "new-badge": {
    "en": {
      "text": "You have earned a new badge!",
      "audio": "catalog/da2e59a7d96bf988f1e7de952f147860.m4a"
    },
    "hi": {
      "text": "तुमने एक नया बैज जीता है!",
      "audio": "catalog/4b0e07b70f5441d1805a1f815e873612.m4a"
    },
    "ta": {
      "text": "உனக்கு ஒரு புதிய பதக்கம் கிடைத்திருக்கிறது!",
      "audio": "catalog/a665dcee8938957c6adfc23c8689cc12.m4a"
    },
    "kn": {
      "text": "ನಿನಗೆ ಹೊಸ ಪದಕ ಸಿಕ್ಕಿದೆ!",
      "audio": "catalog/5258ca32ef7cfa9085cfbed41273bf2d.m4a"
    },
    "fr": {
      "text": "Tu as gagné un nouveau badge !",
      "audio": "catalog/6eb05f71ff130ecb844be8512e829678.m4a"
    },
    "es": {
      "text": "¡Ganaste una insignia nueva!",
      "audio": "catalog/76abfbc9a2c5aff3376a8639fd28a20f.m4a"
    },
    "de": {
      "text": "Du hast dir ein neues Abzeichen verdient!",
      "audio": "catalog/232e6d0d403736eac87919a57ade3b4f.m4a"
    }
  },
  "ask-a-grown-up": {
    "en": {
      "text": "Ask a grown-up to open this for you.",
      "audio": "catalog/c9f4abfc6532d41ad872700f67841a4d.m4a"
    },
    "hi": {
      "text": "किसी बड़े से कहो कि इसे तुम्हारे लिए खोल दें।",
      "audio": "catalog/193748d3e8c63304eb435977d57301f9.m4a"
    },
    "ta": {
      "text": "இதைத் திறந்து தரும்படி பெரியவர்களிடம் கேள்.",
      "audio": "catalog/bef722cc42148d214440485b314bf5a6.m4a"
    },
    "kn": {
      "text": "ಇದನ್ನು ತೆರೆದುಕೊಡಲು ದೊಡ್ಡವರನ್ನು ಕೇಳು.",
      "audio": "catalog/529a3cff517c6325fd0982adffcc55b5.m4a"
    },
    "fr": {
      "text": "Demande à une grande personne de l’ouvrir pour toi.",
      "audio": "catalog/8bb1d6ddb0ba472f387ecbd1f1665492.m4a"
    },
    "es": {
      "text": "Pídele a un adulto que te abra esto.",
      "audio": "catalog/ca7824c16f296016db62fdf98693a202.m4a"
    },
    "de": {
      "text": "Bitte einen Erwachsenen, das für dich zu öffnen.",
      "audio": "catalog/9704b8fe3921462e52ff3133024ad64c.m4a"
    }
  },
  "offline": {
    "en": {
      "text": "This story needs the internet. Let’s choose another one!",
      "audio": "catalog/bbf23bcbf3955f30221f90da7de29e69.m4a"
    },
    "hi": {
      "text": "इस कहानी के लिए इंटरनेट चाहिए। चलो, कोई और चुनते हैं!",
      "audio": "catalog/97ff32cca97d04b45a9fb4287aaa1a36.m4a"
    },
    "ta": {
      "text": "இந்தக் கதைக்கு இணையம் வேண்டும். வா, வேறு கதையைத் தேர்ந்தெடுப்போம்!",
      "audio": "catalog/336e564291892bc3f2084d921f62a4fb.m4a"
    },
    "kn": {
      "text": "ಈ ಕಥೆಗೆ ಇಂಟರ್ನೆಟ್ ಬೇಕು. ಬಾ, ಬೇರೆ ಕಥೆ ಆರಿಸೋಣ!",
      "audio": "catalog/f56baaf9be5bc457df16898a3f3d4313.m4a"
    },
    "fr": {
      "text": "Il faut internet pour cette histoire. On en choisit une autre !",
      "audio": "catalog/879e8f0cf8e47b834fd486ed5cfb8800.m4a"
    },
    "es": {
      "text": "Este cuento necesita internet. ¡Vamos a elegir otro!",
      "audio": "catalog/bceb96c180d17267a7c26ab16d0aad28.m4a"
    },
    "de": {
      "text": "Diese Geschichte braucht Internet. Suchen wir eine andere aus!",
      "audio": "catalog/ac92eed4bad51236dabbcdad0d1970f7.m4a"
    }
  },
  "almost-time": {
    "en": {
      "text": "Two more minutes, then it’s time for a break.",
      "audio": "catalog/33cbf683df9822b4dcdba4d21c1f6763.m4a"
    },
    "hi": {
      "text": "बस दो मिनट और, फिर आराम का समय।",
      "audio": "catalog/35036934dc2d402dfc65587407b48a49.m4a"
    },
    "ta": {
      "text": "இன்னும் இரண்டு நிமிடம்தான், பிறகு ஓய்வு நேரம்.",
      "audio": "catalog/813167d5488a02e1fd4e0e33987f14ec.m4a"
    },
    "kn": {
      "text": "ಇನ್ನು ಎರಡು ನಿಮಿಷ, ಆಮೇಲೆ ವಿರಾಮದ ಸಮಯ.",
      "audio": "catalog/0c7d4624147721e7115341bbfc0af37f.m4a"
    },
    "fr": {
      "text": "Encore deux minutes, puis on fait une pause.",
      "audio": "catalog/fcb538ed35ca3153c33b8f3e018818ab.m4a"
    },
    "es": {
      "text": "Dos minutos más, y luego toca descansar.",
      "audio": "catalog/de1289aa28b7328803b1f4638642f2fb.m4a"
    },
    "de": {
      "text": "Noch zwei Minuten, dann ist Zeit für eine Pause.",
      "audio": "catalog/27585ebbd3d383e6dca7e8e0b3c8a1f7.m4a"
    }
  },
  "times-up": {
    "en": {
      "text": "That’s all for today. See you tomorrow!",
      "audio": "catalog/8dc8d95f47684c93b739033b4c644196.m4a"
    },
    "hi": {
      "text": "आज के लिए बस इतना ही। कल मिलेंगे!",
      "audio": "catalog/b987b3b827a2b44eeee90dde0cd2eb95.m4a"
    },
    "ta": {
      "text": "இன்றைக்கு இவ்வளவுதான். நாளை பார்க்கலாம்!",
      "audio": "catalog/ad3a8ca6122845fb30e5fbfc030e9a45.m4a"
    },
    "kn": {
      "text": "ಇವತ್ತಿಗೆ ಇಷ್ಟು ಸಾಕು. ನಾಳೆ ಸಿಗೋಣ!",
      "audio": "catalog/b8b30938095e458238624ef1c909397a.m4a"
    },
    "fr": {
      "text": "C’est tout pour aujourd’hui. À demain !",
      "audio": "catalog/a47d21354304efb3fc12a427f47fd60c.m4a"
    },
    "es": {
      "text": "Eso es todo por hoy. ¡Hasta mañana!",
      "audio": "catalog/bfa2e48ae6520d2a57053774988e93ab.m4a"
    },
    "de": {
      "text": "Das war alles für heute. Bis morgen!",
      "audio": "catalog/63dc52503731d0ac870ce0f268081368.m4a"
    }
  },
  "sleepy-time": {
    "en": {
      "text": "It’s bedtime. Let’s choose a sleepy story.",
      "audio": "catalog/bcde35103efce7117dcb1ab652d373aa.m4a"
    },
    "hi": {
      "text": "सोने का समय हो गया। चलो, नींद वाली कहानी चुनें।",
      "audio": "catalog/6d3ac4f1fe270c399350c7158067c991.m4a"
    },
    "ta": {
      "text": "தூங்கும் நேரம் வந்துவிட்டது. இதமான ஒரு கதை கேட்கலாம்.",
      "audio": "catalog/dc90a7cdae8e8df7bbfced642462adaa.m4a"
    },
    "kn": {
      "text": "ಮಲಗುವ ಸಮಯವಾಯಿತು. ಒಂದು ನಿದ್ದೆಯ ಕಥೆ ಕೇಳೋಣ.",
      "audio": "catalog/2b57e46fb7494734ad6c0e7c8feacb90.m4a"
    },
    "fr": {
      "text": "C’est l’heure du dodo. Choisissons une histoire toute douce.",
      "audio": "catalog/0425920bf26dbf8a986bd5972261e2e4.m4a"
    },
    "es": {
      "text": "Es hora de dormir. Vamos a elegir un cuento tranquilo.",
      "audio": "catalog/3233f9b1db35ad129b954c1af275beb5.m4a"
    },
    "de": {
      "text": "Schlafenszeit. Such dir eine Gutenachtgeschichte aus.",
      "audio": "catalog/164edd04104f95b62ff23e00622c4fcc.m4a"
    }
  },
  "until-morning": {
    "en": {
      "text": "This story is asleep until the morning.",
      "audio": "catalog/b7ed113f623fd150463553a288f8fb21.m4a"
    },
    "hi": {
      "text": "यह कहानी सुबह तक सो रही है।",
      "audio": "catalog/83967b176f3450981aeae151946b8013.m4a"
    },
    "ta": {
      "text": "இந்தக் கதை காலை வரை தூங்குகிறது.",
      "audio": "catalog/4bce1d6a71438eb52a9fd109bed5c2f3.m4a"
    },
    "kn": {
      "text": "ಈ ಕಥೆ ಬೆಳಗಿನವರೆಗೆ ಮಲಗಿರುತ್ತದೆ.",
      "audio": "catalog/3adf8e75371372b7010bb4c1f435177a.m4a"
    },
    "fr": {
      "text": "Cette histoire dort jusqu’à demain matin.",
      "audio": "catalog/bd2767a23df8ce4ede57c194c32aa210.m4a"
    },
    "es": {
      "text": "Este cuento duerme hasta mañana.",
      "audio": "catalog/f581a2029736eac9c8267e4a10fd43c0.m4a"
    },
    "de": {
      "text": "Diese Geschichte schläft bis morgen früh.",
      "audio": "catalog/cb0523046fae7d8ed92148bff301a62c.m4a"
    }
  },
  "word-game": {
    "en": {
      "text": "Listen, and tap the right picture!",
      "audio": "catalog/5e621d001dae6aeb7b80bf251635764b.m4a"
    },
    "hi": {
      "text": "सुनो, और सही तस्वीर को छुओ!",
      "audio": "catalog/a1716cda983a450bf368e4add4f2e19f.m4a"
    },
    "ta": {
      "text": "கேட்டுவிட்டு, சரியான படத்தைத் தொடு!",
      "audio": "catalog/ad49cd6852f048117c4ff701e60f36c3.m4a"
    },
    "kn": {
      "text": "ಕೇಳಿಸಿಕೊಂಡು, ಸರಿಯಾದ ಚಿತ್ರವನ್ನು ಮುಟ್ಟು!",
      "audio": "catalog/d2b170572692d6ca38794019e279bbaa.m4a"
    },
    "fr": {
      "text": "Écoute, et touche la bonne image !",
      "audio": "catalog/de23f35755f0f855abc150175cdae002.m4a"
    },
    "es": {
      "text": "¡Escucha y toca el dibujo correcto!",
      "audio": "catalog/6824b57156b417bf62f38a7046648cd9.m4a"
    },
    "de": {
      "text": "Hör zu und tippe auf das richtige Bild!",
      "audio": "catalog/c2d65733f048cf679e5cb6e7eff01c7e.m4a"
    }
  },
  "milestone-first-story": {
    "en": {
      "text": "First Story",
      "audio": "catalog/dc86dd4da28ce1549f0370943ba09947.m4a"
    },
    "hi": {
      "text": "पहली कहानी",
      "audio": "catalog/fdb262ae02f10effc33ffe53dea1d36c.m4a"
    },
    "ta": {
      "text": "முதல் கதை",
      "audio": "catalog/1f09128af7c78ace4bfdb68919c41037.m4a"
    },
    "kn": {
      "text": "ಮೊದಲ ಕಥೆ",
      "audio": "catalog/07b2f8ecaac02e1ad7cc15db38eeedd8.m4a"
    },
    "fr": {
      "text": "Première histoire",
      "audio": "catalog/1d2ef1736e92dbef8771157db20332c2.m4a"
    },
    "es": {
      "text": "Primer cuento",
      "audio": "catalog/9b3a131f37c61a278a6113c5d8ab37cf.m4a"
    },
    "de": {
      "text": "Erste Geschichte",
      "audio": "catalog/c466ae11daa643e267f8d455d996dd07.m4a"
    }
  },
  "milestone-story-sprout": {
    "en": {
      "text": "Story Sprout",
      "audio": "catalog/1279ac3c356f4d263c1a797f91af8577.m4a"
    },
    "hi": {
      "text": "कहानी का अंकुर",
      "audio": "catalog/7924a2fe2bb72d82b1ef3e9d8cb01fca.m4a"
    },
    "ta": {
      "text": "கதைத் தளிர்",
      "audio": "catalog/6a1d10d0241fda86c29c1e3013ecc5ef.m4a"
    },
    "kn": {
      "text": "ಕಥೆಯ ಚಿಗುರು",
      "audio": "catalog/1bf5ada8c40317586c06336ee8b701cf.m4a"
    },
    "fr": {
      "text": "Graine d’histoires",
      "audio": "catalog/7efaa9192e8b4c7b244df84cdc92d2d8.m4a"
    },
    "es": {
      "text": "Brote de cuentos",
      "audio": "catalog/ed192ef0684353df7aa87b1552ad95f0.m4a"
    },
    "de": {
      "text": "Kleiner Lesespross",
      "audio": "catalog/f1bea9b7530b7ae5e096b3f1f4911e39.m4a"
    }
  },
  "milestone-bookworm": {
    "en": {
      "text": "Busy Bookworm",
      "audio": "catalog/fccd31122ed54b5c0a220dd976dbbb24.m4a"
    },
    "hi": {
      "text": "किताबी कीड़ा",
      "audio": "catalog/7be22383911b3367f0b0799db7a7fbc6.m4a"
    },
    "ta": {
      "text": "புத்தகப் புழு",
      "audio": "catalog/09e6004cd96e97576e2672becb7dbb1a.m4a"
    },
    "kn": {
      "text": "ಪುಸ್ತಕದ ಹುಳು",
      "audio": "catalog/6ceda412f303616d999fe29b7a582c2e.m4a"
    },
    "fr": {
      "text": "Souris de bibliothèque",
      "audio": "catalog/d4257b08d8369010f80ef1b4e597d5a2.m4a"
    },
    "es": {
      "text": "Ratón de biblioteca",
      "audio": "catalog/741818c1bebd911ba9180633e49542dd.m4a"
    },
    "de": {
      "text": "Fleißiger Bücherwurm",
      "audio": "catalog/2174619d69b2eed80765a5f4e6dbe052.m4a"
    }
  },
  "milestone-story-explorer": {
    "en": {
      "text": "Story Explorer",
      "audio": "catalog/8da23c602a2f929c3fa9df88887b3098.m4a"
    },
    "hi": {
      "text": "कहानियों की खोज",
      "audio": "catalog/aa2b504ddd4b81d4b61d6ee5d017d25a.m4a"
    },
    "ta": {
      "text": "கதைப் பயணி",
      "audio": "catalog/7f2f98dff6843ee533ea5ee64a7f4301.m4a"
    },
    "kn": {
      "text": "ಕಥೆಗಳ ಯಾತ್ರಿ",
      "audio": "catalog/bf6b42a1f8c754b5e20707a2b4c7f8c7.m4a"
    },
    "fr": {
      "text": "Safari des histoires",
      "audio": "catalog/e5d6efba7a4b458ef7debcede1e3f8d0.m4a"
    },
    "es": {
      "text": "Safari de cuentos",
      "audio": "catalog/d88baecda94a37c8db45ab497bc164c8.m4a"
    },
    "de": {
      "text": "Auf Entdeckungsreise",
      "audio": "catalog/fb64f203d76810d6704a5da431787780.m4a"
    }
  },
  "milestone-page-turner": {
    "en": {
      "text": "Page Turner",
      "audio": "catalog/b4929cdb39e7f4688a9da51dfc635451.m4a"
    },
    "hi": {
      "text": "पन्ने पर पन्ना",
      "audio": "catalog/199a8423335dd34a238ca4dd0fe47e4f.m4a"
    },
    "ta": {
      "text": "பறக்கும் பக்கங்கள்",
      "audio": "catalog/d0a7fc2e7c38bb40b3d4d859ab9c7016.m4a"
    },
    "kn": {
      "text": "ಪುಟದ ಮೇಲೆ ಪುಟ",
      "audio": "catalog/29f13e85ba38f3d72f6fd6be4512e9d3.m4a"
    },
    "fr": {
      "text": "Page après page",
      "audio": "catalog/633242c84901a4e2621848d76cd0b872.m4a"
    },
    "es": {
      "text": "Página tras página",
      "audio": "catalog/461273d6b7fe9cf6b9a28a3f9dfeee18.m4a"
    },
    "de": {
      "text": "Seite um Seite",
      "audio": "catalog/2ee3700a02480d3a9e40bbeb2fa63cdd.m4a"
    }
  },
  "milestone-story-sailor": {
    "en": {
      "text": "Story Sailor",
      "audio": "catalog/70e3b6db9d6205696dfd5e90ba9eb8e3.m4a"
    },
    "hi": {
      "text": "कहानियों की नाव",
      "audio": "catalog/3278fb0d8e1a18e1d7075254f8d4ed6b.m4a"
    },
    "ta": {
      "text": "கதைக் கப்பல்",
      "audio": "catalog/de85ba244b725484997367a8a6edbef2.m4a"
    },
    "kn": {
      "text": "ಕಥೆಗಳ ದೋಣಿ",
      "audio": "catalog/d49aea4ce53d6188157e03219e68d9ca.m4a"
    },
    "fr": {
      "text": "Voilier des histoires",
      "audio": "catalog/651f2cdbfb1817f8cc1434d8dbe4d7de.m4a"
    },
    "es": {
      "text": "Velero de cuentos",
      "audio": "catalog/c5f99092c35272bb6f2469c4c433424f.m4a"
    },
    "de": {
      "text": "Volle Segel",
      "audio": "catalog/c2a32966e799f035c42a3f67dc2fac84.m4a"
    }
  },
  "milestone-treasure-hunter": {
    "en": {
      "text": "Treasure Hunter",
      "audio": "catalog/ae41526320b352697c2f2000dd5af65f.m4a"
    },
    "hi": {
      "text": "ख़ज़ाने की खोज",
      "audio": "catalog/c04cf6bd888bbeef0d5cbe7ac1ee9684.m4a"
    },
    "ta": {
      "text": "புதையல் வேட்டை",
      "audio": "catalog/cf1fe8c9fcfb1cd7bad33e9c4fe6d369.m4a"
    },
    "kn": {
      "text": "ನಿಧಿಯ ಬೇಟೆ",
      "audio": "catalog/8cc2169c50910cdfaddb63963ea9d6b6.m4a"
    },
    "fr": {
      "text": "Chasse au trésor",
      "audio": "catalog/1a7745db3d1971231fc677c6daaae0a7.m4a"
    },
    "es": {
      "text": "Búsqueda del tesoro",
      "audio": "catalog/7d24cae2ff706c2106a06cc92a51a8f9.m4a"
    },
    "de": {
      "text": "Große Schatzsuche",
      "audio": "catalog/f9db93bcbdbf22d2f5216b5a277a0903.m4a"
    }
  },
  "milestone-star-reader": {
    "en": {
      "text": "Star Reader",
      "audio": "catalog/3e9fb7c4ac7e89356bd33749187ffb74.m4a"
    },
    "hi": {
      "text": "किताबों का सितारा",
      "audio": "catalog/e587b87ea6a05b03cc99c62282f65f0d.m4a"
    },
    "ta": {
      "text": "வாசிப்பு நட்சத்திரம்",
      "audio": "catalog/a6e360181ecb4140693900b84d054795.m4a"
    },
    "kn": {
      "text": "ಓದಿನ ತಾರೆ",
      "audio": "catalog/8ede948c91810bf5b77e809d4eb06d3d.m4a"
    },
    "fr": {
      "text": "Étoile des livres",
      "audio": "catalog/f59c96d9710a525da50e836faaa1d8e8.m4a"
    },
    "es": {
      "text": "Estrella lectora",
      "audio": "catalog/2bd63190db1d8ea914e30541ca528967.m4a"
    },
    "de": {
      "text": "Heller Lesestern",
      "audio": "catalog/0ceb45e007f96de33f6bb178768d8a7d.m4a"
    }
  },
  "milestone-story-wizard": {
    "en": {
      "text": "Story Wizard",
      "audio": "catalog/c70e1a70f06369bbf6efd5ee3dc2da15.m4a"
    },
    "hi": {
      "text": "कहानियों का जादू",
      "audio": "catalog/b7aff3d92c19192702ea3b57aa67d64c.m4a"
    },
    "ta": {
      "text": "கதை மாயாஜாலம்",
      "audio": "catalog/fec054db9c447a7e3a7f509bed5c1b3c.m4a"
    },
    "kn": {
      "text": "ಕಥೆಗಳ ಜಾದೂ",
      "audio": "catalog/4967c58ae9edcfe241d42530fc45a2ff.m4a"
    },
    "fr": {
      "text": "Magie des histoires",
      "audio": "catalog/93d98846089fde271cc7ece529d56a7f.m4a"
    },
    "es": {
      "text": "Magia de cuentos",
      "audio": "catalog/df35e504f16a346f933ba9086ca90fde.m4a"
    },
    "de": {
      "text": "Zauber der Geschichten",
      "audio": "catalog/2a3756e81e4d6cda3f8b6307a9858c6c.m4a"
    }
  },
  "milestone-dragon-rider": {
    "en": {
      "text": "Dragon Rider",
      "audio": "catalog/d37bacd424b35a46815ce4ae4f1bb0f3.m4a"
    },
    "hi": {
      "text": "ड्रैगन की सवारी",
      "audio": "catalog/7739043d9a2d9fb9f4829890b45e1c1d.m4a"
    },
    "ta": {
      "text": "டிராகன் சவாரி",
      "audio": "catalog/2c135e6ed0f6129dcebbda767beb3b4e.m4a"
    },
    "kn": {
      "text": "ಡ್ರ್ಯಾಗನ್ ಸವಾರಿ",
      "audio": "catalog/e1fc039065c51c8b50faeff32d9a54e9.m4a"
    },
    "fr": {
      "text": "Vol du dragon",
      "audio": "catalog/b6028b2d5a7eeb750b1ffa9ce731f40a.m4a"
    },
    "es": {
      "text": "Jinete de dragones",
      "audio": "catalog/eb9dbe5f2f956ddbb4d116c2a840e159.m4a"
    },
    "de": {
      "text": "Wilder Drachenritt",
      "audio": "catalog/55ce31f1d722dc97e62b28531640d2d9.m4a"
    }
  },
  "milestone-story-champion": {
    "en": {
      "text": "Story Champion",
      "audio": "catalog/8927e7d5c220ff3472283df887bbef5f.m4a"
    },
    "hi": {
      "text": "कहानी चैंपियन",
      "audio": "catalog/fe20c984313d5d21809b1298ec136bed.m4a"
    },
    "ta": {
      "text": "கதை சாம்பியன்",
      "audio": "catalog/33c67960c02da4439e1bc23b948bed29.m4a"
    },
    "kn": {
      "text": "ಕಥೆಗಳ ಚಾಂಪಿಯನ್",
      "audio": "catalog/7c77e6d5316d875961c1cae603c96872.m4a"
    },
    "fr": {
      "text": "As des histoires",
      "audio": "catalog/967b8eccabd165e51ef894545f9d5a44.m4a"
    },
    "es": {
      "text": "Trofeo de cuentos",
      "audio": "catalog/255c8c4591075ec2cdab721fdf6aa495.m4a"
    },
    "de": {
      "text": "Goldener Lesepokal",
      "audio": "catalog/80cef5793316d7ea0f83d427ae0ddaa4.m4a"
    }
  },
  "milestone-grandmaster": {
    "en": {
      "text": "Grandmaster",
      "audio": "catalog/0a1bbf3973a29ce9247eb002e31e1502.m4a"
    },
    "hi": {
      "text": "ग्रैंडमास्टर",
      "audio": "catalog/91ef5a1b7fcea3bb3f41ba3331644fff.m4a"
    },
    "ta": {
      "text": "கிராண்ட் மாஸ்டர்",
      "audio": "catalog/481236d6bdc8b038dcda2c7cea18c4d0.m4a"
    },
    "kn": {
      "text": "ಗ್ರ್ಯಾಂಡ್ ಮಾಸ್ಟರ್",
      "audio": "catalog/12204d49d15d768ac3cd6b87a219f231.m4a"
    },
    "fr": {
      "text": "Légende des livres",
      "audio": "catalog/6547d83b9a856bb50d97bac07d6f5ed0.m4a"
    },
    "es": {
      "text": "Leyenda lectora",
      "audio": "catalog/8121ec9ad26045eaced8253eb86d4326.m4a"
    },
    "de": {
      "text": "Große Leselegende",
      "audio": "catalog/045bfc93392949e10052d9562521defb.m4a"
    }
  },
  "milestone-curious-cub": {
    "en": {
      "text": "Curious Cub",
      "audio": "catalog/e91276362800e29e1bccfd870658edd2.m4a"
    },
    "hi": {
      "text": "जिज्ञासु शावक",
      "audio": "catalog/a42ac20b452598ae9e7a63e0ff93ae3c.m4a"
    },
    "ta": {
      "text": "ஆர்வக் குட்டி",
      "audio": "catalog/30e5be652aa44f94aead6dfa55570a25.m4a"
    },
    "kn": {
      "text": "ಕುತೂಹಲದ ಮರಿ",
      "audio": "catalog/06feba7c8e4fd5e2fcc2987918d835a6.m4a"
    },
    "fr": {
      "text": "Petit tigre curieux",
      "audio": "catalog/a1b938dcf80bb6d2f237b141106f6d3a.m4a"
    },
    "es": {
      "text": "Cachorro curioso",
      "audio": "catalog/e1e9cb218db0761e8737929802ca402d.m4a"
    },
    "de": {
      "text": "Neugieriger Tiger",
      "audio": "catalog/dd1d00191f65eb6d048fdb5b6390b1c8.m4a"
    }
  },
  "milestone-bright-spark": {
    "en": {
      "text": "Bright Spark",
      "audio": "catalog/688d50d976e2bbdb17bfc2c74df5a19b.m4a"
    },
    "hi": {
      "text": "चमकती चिंगारी",
      "audio": "catalog/9c3c3d62a811e8d9a497e2526c8032f2.m4a"
    },
    "ta": {
      "text": "அறிவுச் சுடர்",
      "audio": "catalog/df33d103c6eb645932e8564fced7995f.m4a"
    },
    "kn": {
      "text": "ಹೊಳೆಯುವ ಕಿಡಿ",
      "audio": "catalog/98aa90176815c8f1ee1831ebf15c376f.m4a"
    },
    "fr": {
      "text": "Vive étincelle",
      "audio": "catalog/6e5b19b0098069d966db3b39e08ddedb.m4a"
    },
    "es": {
      "text": "Chispa brillante",
      "audio": "catalog/63c40cf652b2a2380cae7fc82e5051ed.m4a"
    },
    "de": {
      "text": "Heller Funke",
      "audio": "catalog/27f2352b02122fd9741a4683a1330c85.m4a"
    }
  },
  "milestone-clever-crow": {
    "en": {
      "text": "Clever Crow",
      "audio": "catalog/d7aae920fff2d930e15da20031bb6ab0.m4a"
    },
    "hi": {
      "text": "चतुर कौवा",
      "audio": "catalog/136f121abc342d0f392bdd0cda8b6c1c.m4a"
    },
    "ta": {
      "text": "புத்திசாலிக் காகம்",
      "audio": "catalog/d9446dddef71e4ddaa1255275a415c9a.m4a"
    },
    "kn": {
      "text": "ಜಾಣ ಕಾಗೆ",
      "audio": "catalog/fde29e9b5bf998cb78bbf769cbc5d9e5.m4a"
    },
    "fr": {
      "text": "Corneille futée",
      "audio": "catalog/937565c3b68ee9f93ea352f51a7fd8a5.m4a"
    },
    "es": {
      "text": "Cuervo astuto",
      "audio": "catalog/26b3c6930c6bc99da63633156e3e7f8d.m4a"
    },
    "de": {
      "text": "Kluge Krähe",
      "audio": "catalog/7873d28882c7ec24d98758d00494b809.m4a"
    }
  },
  "milestone-puzzle-solver": {
    "en": {
      "text": "Puzzle Solver",
      "audio": "catalog/fedb63a4b142d41b2f96f3805a3fc617.m4a"
    },
    "hi": {
      "text": "पहेली की चाबी",
      "audio": "catalog/13470953bfe8a686377fc2bd1d3d986a.m4a"
    },
    "ta": {
      "text": "புதிர்ப் புலி",
      "audio": "catalog/182ef5741426200a2efedc75afbcc499.m4a"
    },
    "kn": {
      "text": "ಒಗಟಿನ ಕೀಲಿಕೈ",
      "audio": "catalog/cc463b10ad8639435f1849b2a125621e.m4a"
    },
    "fr": {
      "text": "Détective des énigmes",
      "audio": "catalog/639857d26d7c2828d581d95a6370f5a2.m4a"
    },
    "es": {
      "text": "Detective de enigmas",
      "audio": "catalog/a3526df0a56c06c726ffa7c9407f10ec.m4a"
    },
    "de": {
      "text": "Schlauer Rätselfuchs",
      "audio": "catalog/6d8b3fdfcaf2cd65f95031c4cf9af870.m4a"
    }
  },
  "milestone-wise-owl": {
    "en": {
      "text": "Wise Owl",
      "audio": "catalog/83c0f62f08651101bd55ef935ca02ecf.m4a"
    },
    "hi": {
      "text": "ज्ञानी पंछी",
      "audio": "catalog/91f8efaa37e12ba0c758a62d9c2e7517.m4a"
    },
    "ta": {
      "text": "அறிவாளி ஆந்தை",
      "audio": "catalog/f544ad007b5d9dc58e1650e131ea213b.m4a"
    },
    "kn": {
      "text": "ಜ್ಞಾನಿ ಹಕ್ಕಿ",
      "audio": "catalog/53b088f17b39792a4ab06af3502010d2.m4a"
    },
    "fr": {
      "text": "Chouette savante",
      "audio": "catalog/2bb74e7c507f0513aa7336372efeb8c3.m4a"
    },
    "es": {
      "text": "Búho sabio",
      "audio": "catalog/a5e595cd3c3319dc9833f780761a5d54.m4a"
    },
    "de": {
      "text": "Weise Eule",
      "audio": "catalog/0a6a29a96f15b489eb4837d184297b84.m4a"
    }
  },
  "milestone-quiz-rocket": {
    "en": {
      "text": "Quiz Rocket",
      "audio": "catalog/9738ea653f6095e77b332d679d2847bf.m4a"
    },
    "hi": {
      "text": "जवाबों का रॉकेट",
      "audio": "catalog/cec8dcc2dfecdb7d5213c0abb89e3c7a.m4a"
    },
    "ta": {
      "text": "வினா ராக்கெட்",
      "audio": "catalog/d473634f13bdd7e59f8627196b199c19.m4a"
    },
    "kn": {
      "text": "ರಸಪ್ರಶ್ನೆ ರಾಕೆಟ್",
      "audio": "catalog/5f11bafd82f36f0930d8046daa2570b4.m4a"
    },
    "fr": {
      "text": "Fusée des quiz",
      "audio": "catalog/c20cb7b181f111d6b2929d2993bc9966.m4a"
    },
    "es": {
      "text": "Cohete de respuestas",
      "audio": "catalog/6d9686301425c07034dc142922535013.m4a"
    },
    "de": {
      "text": "Flinke Quizrakete",
      "audio": "catalog/617febb66235849f66be967d9af40531.m4a"
    }
  },
  "milestone-quiz-genius": {
    "en": {
      "text": "Quiz Genius",
      "audio": "catalog/501d21d725c9db325fbcfce2546d17b5.m4a"
    },
    "hi": {
      "text": "क्विज़ जीनियस",
      "audio": "catalog/02938c6b113744f467daf44b5d0c555c.m4a"
    },
    "ta": {
      "text": "வினாடி வினா மேதை",
      "audio": "catalog/2363617654a0f52648b3902e712ead8b.m4a"
    },
    "kn": {
      "text": "ರಸಪ್ರಶ್ನೆ ಪ್ರತಿಭೆ",
      "audio": "catalog/de0484a62f4231276c44761a78185b65.m4a"
    },
    "fr": {
      "text": "Génie des quiz",
      "audio": "catalog/7e24f64519e55b725d1c214067eb7f36.m4a"
    },
    "es": {
      "text": "Mente genial",
      "audio": "catalog/924635b90e1b92add5fa8d997dada2f1.m4a"
    },
    "de": {
      "text": "Großes Quizgenie",
      "audio": "catalog/d9c40efb1eb9037ca73a94a64593d41d.m4a"
    }
  },
  "milestone-little-lamp": {
    "en": {
      "text": "Little Lamp",
      "audio": "catalog/4a4120444c43026db085774a3388cc73.m4a"
    },
    "hi": {
      "text": "नन्हा दीया",
      "audio": "catalog/cec9c041355ddb9c50133216e87a735b.m4a"
    },
    "ta": {
      "text": "குட்டி விளக்கு",
      "audio": "catalog/3152a968b7798cc299346e4a7a0e6581.m4a"
    },
    "kn": {
      "text": "ಪುಟ್ಟ ಹಣತೆ",
      "audio": "catalog/48bae4db6f3727221e0470eabf03a4ca.m4a"
    },
    "fr": {
      "text": "Petite lampe",
      "audio": "catalog/a44d33e54b9d60eaa2d5b8e19d850535.m4a"
    },
    "es": {
      "text": "Pequeña lámpara",
      "audio": "catalog/8da596c49c5a9d150db5453da2ad5f91.m4a"
    },
    "de": {
      "text": "Kleine Lampe",
      "audio": "catalog/1513998d622d59fe0cf6d13fdcdaca30.m4a"
    }
  },
  "milestone-campfire": {
    "en": {
      "text": "Cosy Campfire",
      "audio": "catalog/9b841345fc7c871b394b4842e93bb590.m4a"
    },
    "hi": {
      "text": "जलता अलाव",
      "audio": "catalog/9ff2dcf88f9721cde2478986352ae332.m4a"
    },
    "ta": {
      "text": "முகாம் நெருப்பு",
      "audio": "catalog/e34b97c7b3fbbb8bd0f26a1efc00f2dc.m4a"
    },
    "kn": {
      "text": "ಶಿಬಿರದ ಬೆಂಕಿ",
      "audio": "catalog/51bd01464d3d3f6fd2b4ce65802e951c.m4a"
    },
    "fr": {
      "text": "Feu de camp",
      "audio": "catalog/18cffbc6ec9274019b2fda67796fad17.m4a"
    },
    "es": {
      "text": "Fogata de campamento",
      "audio": "catalog/661fa69f02957472683e72a8db0a3ea6.m4a"
    },
    "de": {
      "text": "Warmes Lagerfeuer",
      "audio": "catalog/91fe1db78a3d527eac92fc1e0c171419.m4a"
    }
  },
  "milestone-rainbow-week": {
    "en": {
      "text": "Rainbow Week",
      "audio": "catalog/f0a1da21578507ab55313f670becd593.m4a"
    },
    "hi": {
      "text": "सतरंगी हफ़्ता",
      "audio": "catalog/21a28f464393a3dee3b9cfbc6e715461.m4a"
    },
    "ta": {
      "text": "வானவில் வாரம்",
      "audio": "catalog/038c3a6c7c9e4009a0357fadaddaa098.m4a"
    },
    "kn": {
      "text": "ಕಾಮನಬಿಲ್ಲಿನ ವಾರ",
      "audio": "catalog/f921c4fe646039ce8637caaad0159ca1.m4a"
    },
    "fr": {
      "text": "Semaine arc-en-ciel",
      "audio": "catalog/6047ac449780523ed66b92a3d25765cf.m4a"
    },
    "es": {
      "text": "Semana arcoíris",
      "audio": "catalog/039f7a98ee0b28b789ff9e4dbbcd830e.m4a"
    },
    "de": {
      "text": "Bunte Regenbogenwoche",
      "audio": "catalog/deb395fa911fc9157932c9f99bc33a1e.m4a"
    }
  },
  "milestone-growing-tree": {
    "en": {
      "text": "Growing Tree",
      "audio": "catalog/37ac562b8b58e9ffd79f7c2898cbb46b.m4a"
    },
    "hi": {
      "text": "बढ़ता पेड़",
      "audio": "catalog/296099b5283cb2fb9544c8d3f357c8fe.m4a"
    },
    "ta": {
      "text": "வளரும் மரம்",
      "audio": "catalog/2a14fbf5f11d436b8bfb51d81f7776bd.m4a"
    },
    "kn": {
      "text": "ಬೆಳೆಯುವ ಮರ",
      "audio": "catalog/952c2c030d73bfa8370a111d653cadef.m4a"
    },
    "fr": {
      "text": "Arbre qui grandit",
      "audio": "catalog/0771e183045e5b0f517a61bdcc05df71.m4a"
    },
    "es": {
      "text": "Árbol que crece",
      "audio": "catalog/04431246976427735c66c033d65a8eb2.m4a"
    },
    "de": {
      "text": "Wachsender Baum",
      "audio": "catalog/a2e0543a370189037c884249b909f6cf.m4a"
    }
  },
  "milestone-full-moon": {
    "en": {
      "text": "Full Moon",
      "audio": "catalog/5ed0c0c7335e538888ea3b3c92b24cb3.m4a"
    },
    "hi": {
      "text": "पूनम का चाँद",
      "audio": "catalog/90e8f7065228d6b9c4c101ac5709ee94.m4a"
    },
    "ta": {
      "text": "முழு நிலா",
      "audio": "catalog/3af3c7b1a472a97ae76f3330f8f5d873.m4a"
    },
    "kn": {
      "text": "ಹುಣ್ಣಿಮೆ ಚಂದ್ರ",
      "audio": "catalog/f4cb4efbd2656971438a92bd19ff3b54.m4a"
    },
    "fr": {
      "text": "Pleine lune",
      "audio": "catalog/c428014b9190a1c5d12e9bb3180d13c1.m4a"
    },
    "es": {
      "text": "Luna llena",
      "audio": "catalog/99a21cb6b735822e5bf338bf3523afff.m4a"
    },
    "de": {
      "text": "Runder Vollmond",
      "audio": "catalog/7dcfa8cdec40252b64a0732a9fb5ae11.m4a"
    }
  },
  "milestone-mountain-climber": {
    "en": {
      "text": "Mountain Climber",
      "audio": "catalog/86ef925155dfa3eafeb3248b87de9f03.m4a"
    },
    "hi": {
      "text": "पहाड़ की चोटी",
      "audio": "catalog/3f3627e0f2bbaf6af386ab0717a87181.m4a"
    },
    "ta": {
      "text": "மலைச் சிகரம்",
      "audio": "catalog/79e2813417369697e7be0b18003b1009.m4a"
    },
    "kn": {
      "text": "ಬೆಟ್ಟದ ಶಿಖರ",
      "audio": "catalog/9d4a55a276ad305f0c30595f4c27240c.m4a"
    },
    "fr": {
      "text": "Jusqu’au sommet",
      "audio": "catalog/15fc14a914115006c220d8d37d0d248c.m4a"
    },
    "es": {
      "text": "Hasta la cima",
      "audio": "catalog/2edb87b5b74c0a69db380cad27b65c70.m4a"
    },
    "de": {
      "text": "Auf dem Gipfel",
      "audio": "catalog/548650f2c7fe5eb45e5393204c60f819.m4a"
    }
  },
  "milestone-shining-sun": {
    "en": {
      "text": "Shining Sun",
      "audio": "catalog/a8f8d770f7782b3cb54aee01ab550a0e.m4a"
    },
    "hi": {
      "text": "चमकता सूरज",
      "audio": "catalog/ac6ba9e2b18728827ff38332e5cedd2e.m4a"
    },
    "ta": {
      "text": "ஒளிரும் சூரியன்",
      "audio": "catalog/90ca70460f015083c4a75e207a6e815e.m4a"
    },
    "kn": {
      "text": "ಹೊಳೆಯುವ ಸೂರ್ಯ",
      "audio": "catalog/2b379d73a233972e6b07290a56da24e1.m4a"
    },
    "fr": {
      "text": "Soleil radieux",
      "audio": "catalog/8b597cf39542620ff677fdb5f279221d.m4a"
    },
    "es": {
      "text": "Sol radiante",
      "audio": "catalog/5e40a1b077c99dccce1f1530275b6b8e.m4a"
    },
    "de": {
      "text": "Strahlende Sonne",
      "audio": "catalog/d374c59e3a717e3c38a1f9c258c24ace.m4a"
    }
  },
  "milestone-two-voices": {
    "en": {
      "text": "Two Voices",
      "audio": "catalog/4331707ed2f49ce5a95dcb98d46da9b4.m4a"
    },
    "hi": {
      "text": "दो आवाज़ें",
      "audio": "catalog/28ac935ba0ad5768e06c7a37a3f7f31f.m4a"
    },
    "ta": {
      "text": "இரண்டு குரல்கள்",
      "audio": "catalog/96e0ea4ff3df818558634dabe5e09f5a.m4a"
    },
    "kn": {
      "text": "ಎರಡು ಧ್ವನಿಗಳು",
      "audio": "catalog/d2ab37bf175d1d60c7419e562c2974c1.m4a"
    },
    "fr": {
      "text": "À deux voix",
      "audio": "catalog/81f2707f01e88968cd4153776d95c346.m4a"
    },
    "es": {
      "text": "Dos voces",
      "audio": "catalog/7327f966fcd458c94491d35bef2bbbd7.m4a"
    },
    "de": {
      "text": "Zwei Stimmen",
      "audio": "catalog/03154a2019d330063dff1b2a73a96257.m4a"
    }
  },
  "milestone-chatty-parrot": {
    "en": {
      "text": "Chatty Parrot",
      "audio": "catalog/61a242fb35241ae2c332e9d9f9e558e7.m4a"
    },
    "hi": {
      "text": "बातूनी तोता",
      "audio": "catalog/30f332425972da4d7a93909206a008bb.m4a"
    },
    "ta": {
      "text": "பேசும் கிளி",
      "audio": "catalog/231824adb44246f45adb71113a24e61c.m4a"
    },
    "kn": {
      "text": "ಮಾತಿನ ಗಿಳಿ",
      "audio": "catalog/043827262955e0ac8835da0d84f87d25.m4a"
    },
    "fr": {
      "text": "Perroquet bavard",
      "audio": "catalog/8b169da900a6b9aba19fc5cc7dfb067b.m4a"
    },
    "es": {
      "text": "Loro parlanchín",
      "audio": "catalog/e3997e18db49589dd28239259ded31d6.m4a"
    },
    "de": {
      "text": "Plappernder Papagei",
      "audio": "catalog/7eec2dc5daba20efd958fd0a6c5cf96e.m4a"
    }
  },
  "milestone-bridge-builder": {
    "en": {
      "text": "Bridge Builder",
      "audio": "catalog/c91d1316dbed7cd8f27441139501db87.m4a"
    },
    "hi": {
      "text": "भाषाओं का पुल",
      "audio": "catalog/6ab7331a8bb32000497622f4843aac77.m4a"
    },
    "ta": {
      "text": "மொழிப் பாலம்",
      "audio": "catalog/74dff0814af9cd7faa37dafaacfd93e6.m4a"
    },
    "kn": {
      "text": "ಭಾಷೆಗಳ ಸೇತುವೆ",
      "audio": "catalog/7dd3c24baed3a01521e4bbdab331e35c.m4a"
    },
    "fr": {
      "text": "Pont des langues",
      "audio": "catalog/3a11944f9c74adeae9601da2d35d45bb.m4a"
    },
    "es": {
      "text": "Puente de idiomas",
      "audio": "catalog/348d9e1cdcaaa23bef618633fbf8fa47.m4a"
    },
    "de": {
      "text": "Brücke der Sprachen",
      "audio": "catalog/82e6979cc5052e497a54c19f07e15410.m4a"
    }
  },
  "milestone-world-friend": {
    "en": {
      "text": "World Friend",
      "audio": "catalog/477e8b5024736122224f59d5f728a7da.m4a"
    },
    "hi": {
      "text": "दुनिया से दोस्ती",
      "audio": "catalog/c7407c7b6c5ba79adf95625c037bcaef.m4a"
    },
    "ta": {
      "text": "உலக நட்பு",
      "audio": "catalog/01d6576eaa5eb97d72f7266cdb30c7fd.m4a"
    },
    "kn": {
      "text": "ಜಗದ ಗೆಳೆತನ",
      "audio": "catalog/87ea65d1fcb8d86a66d823a75d7623aa.m4a"
    },
    "fr": {
      "text": "Amitié sans frontières",
      "audio": "catalog/4af39ecf5c5703ef40e2b8340e9d7476.m4a"
    },
    "es": {
      "text": "Amistad sin fronteras",
      "audio": "catalog/c6c495b964208589243aca0ce616c948.m4a"
    },
    "de": {
      "text": "Freundschaft ohne Grenzen",
      "audio": "catalog/17eebdd428fee781fa4ed30c612c862e.m4a"
    }
  }
} satisfies Record<string, Record<Language, Spoken>>;
