3-5:
  - ask:
      en: What did Farhan catch in the big match?
      hi: बड़े मैच में फ़रहान ने क्या पकड़ा?
      ta: பெரிய போட்டியில் ஃபர்ஹான் எதைப் பிடித்தான்?
      kn: ದೊಡ್ಡ ಪಂದ್ಯದಲ್ಲಿ ಫರ್ಹಾನ್ ಏನನ್ನು ಹಿಡಿದನು?
      fr: Qu’est-ce que Farhan a attrapé pendant le grand match ?
      es: ¿Qué atrapó Farhan en el gran partido?
      de: Was fing Farhan im großen Spiel?
    right: ball
    wrong: [mango, kite]
  - ask:
      en: What kept Farhan awake at night?
      hi: किस चीज़ ने फ़रहान को रात में जगाए रखा?
      ta: இரவில் ஃபர்ஹானைத் தூங்க விடாதது எது?
      kn: ರಾತ್ರಿ ಫರ್ಹಾನನನ್ನು ಮಲಗಲು ಬಿಡದಿದ್ದದ್ದು ಯಾವುದು?
      fr: Qu’est-ce qui empêchait Farhan de dormir ?
      es: ¿Qué no dejaba dormir a Farhan?
      de: Was hielt Farhan nachts wach?
    right: tablet
    wrong: [drum, frog]
  - ask:
      en: What does Farhan’s mum drive?
      hi: फ़रहान की अम्मी क्या चलाती हैं?
      ta: ஃபர்ஹானின் அம்மா எதை ஓட்டுகிறார்?
      kn: ಫರ್ಹಾನನ ಅಮ್ಮ ಏನನ್ನು ಓಡಿಸುತ್ತಾರೆ?
      fr: Que conduit la maman de Farhan ?
      es: ¿Qué conduce la mamá de Farhan?
      de: Was fährt Farhans Mama?
    right: train
    wrong: [elephant, donkey]
  - ask:
      en: What did sleepy Farhan wear on his hand?
      hi: नींद के मारे फ़रहान ने हाथ में क्या पहन लिया?
      ta: தூக்கக் கலக்கத்தில் ஃபர்ஹான் கையில் எதை மாட்டினான்?
      kn: ನಿದ್ದೆಗಣ್ಣಿನಲ್ಲಿ ಫರ್ಹಾನ್ ಕೈಗೆ ಏನು ಹಾಕಿಕೊಂಡನು?
      fr: Qu’est-ce que Farhan, tout endormi, a enfilé sur sa main ?
      es: ¿Qué se puso Farhan en la mano, de tanto sueño?
      de: Was trug der müde Farhan an der Hand?
    right: sock
    wrong: [ring, flower]
  - ask:
      en: What did Farhan hide under to watch videos?
      hi: वीडियो देखने के लिए फ़रहान किसमें घुस गया?
      ta: வீடியோ பார்க்க ஃபர்ஹான் எதற்குள் நுழைந்தான்?
      kn: ವಿಡಿಯೋ ನೋಡಲು ಫರ್ಹಾನ್ ಯಾವುದರೊಳಗೆ ನುಸುಳಿದನು?
      fr: Sous quoi Farhan se cachait-il pour regarder des vidéos ?
      es: ¿Debajo de qué se escondía Farhan para ver vídeos?
      de: Worunter schaute Farhan heimlich Videos?
    right: blanket
    wrong: [basket, leaf]
6-8:
  - ask:
      en: What was Farhan’s nickname?
      hi: सब फ़रहान को क्या कहकर बुलाते थे?
      ta: ஃபர்ஹானின் செல்லப்பெயர் என்ன?
      kn: ಫರ್ಹಾನನ ಅಡ್ಡಹೆಸರು ಏನು?
      fr: Quel était le surnom de Farhan ?
      es: ¿Cuál era el apodo de Farhan?
      de: Wie lautete Farhans Spitzname?
    right:
      en: The Gecko
      hi: छिपकली
      ta: பல்லி
      kn: ಹಲ್ಲಿ
      fr: Le Gecko
      es: El Geco
      de: Der Gecko
    wrong:
      - en: The Spider
        hi: मकड़ी
        ta: சிலந்தி
        kn: ಜೇಡ
        fr: L’Araignée
        es: La Araña
        de: Die Spinne
      - en: The Cat
        hi: बिल्ली
        ta: பூனை
        kn: ಬೆಕ್ಕು
        fr: Le Chat
        es: El Gato
        de: Die Katze
  - ask:
      en: What was Farhan watching at one in the morning?
      hi: रात के एक बजे फ़रहान क्या देख रहा था?
      ta: இரவு ஒரு மணிக்கு ஃபர்ஹான் எதைப் பார்த்தான்?
      kn: ರಾತ್ರಿ ಒಂದು ಗಂಟೆಗೆ ಫರ್ಹಾನ್ ಏನು ನೋಡುತ್ತಿದ್ದನು?
      fr: Que regardait Farhan à une heure du matin ?
      es: ¿Qué veía Farhan a la una de la madrugada?
      de: Was sah sich Farhan um ein Uhr nachts an?
    right:
      en: A man washing a carpet
      hi: क़ालीन धोता आदमी
      ta: கம்பளம் கழுவுவதை
      kn: ಜಮಖಾನೆ ತೊಳೆಯುವುದನ್ನು
      fr: Un homme lavant un tapis
      es: Un señor lavando una alfombra
      de: Einen Mann beim Teppichwaschen
    wrong:
      - en: A man baking a cake
        hi: केक बनाता आदमी
        ta: கேக் செய்வதை
        kn: ಕೇಕ್ ಮಾಡುವುದನ್ನು
        fr: Un homme faisant un gâteau
        es: Un señor haciendo un pastel
        de: Einen Mann beim Backen
      - en: A dog playing football
        hi: गेंद खेलता कुत्ता
        ta: நாய் பந்து விளையாடுவதை
        kn: ನಾಯಿ ಆಡುವುದನ್ನು
        fr: Un chien jouant au ballon
        es: Un perro jugando al fútbol
        de: Einen Hund beim Fußball
  - ask:
      en: What did Mum drop for Farhan to catch?
      hi: अम्मी ने फ़रहान के पकड़ने के लिए क्या छोड़ा?
      ta: ஃபர்ஹான் பிடிப்பதற்காக அம்மா எதைக் கீழே விட்டார்?
      kn: ಫರ್ಹಾನ್ ಹಿಡಿಯಲೆಂದು ಅಮ್ಮ ಏನನ್ನು ಕೈಬಿಟ್ಟರು?
      fr: Qu’a lâché maman pour que Farhan l’attrape ?
      es: ¿Qué soltó mamá para que Farhan lo atrapara?
      de: Was ließ Mama fallen, damit Farhan es fängt?
    right:
      en: A ruler
      hi: एक स्केल
      ta: ஒரு ஸ்கேல்
      kn: ಒಂದು ಸ್ಕೇಲ್
      fr: Une règle
      es: Una regla
      de: Ein Lineal
    wrong:
      - en: A spoon
        hi: एक चम्मच
        ta: ஒரு கரண்டி
        kn: ಒಂದು ಚಮಚ
        fr: Une cuillère
        es: Una cuchara
        de: Einen Löffel
      - en: A coin
        hi: एक सिक्का
        ta: ஒரு காசு
        kn: ಒಂದು ನಾಣ್ಯ
        fr: Une pièce
        es: Una moneda
        de: Eine Münze
  - ask:
      en: Where did Farhan send the tablet?
      hi: फ़रहान ने टैबलेट को कहाँ भेजा?
      ta: ஃபர்ஹான் டேப்லெட்டை எங்கே அனுப்பினான்?
      kn: ಫರ್ಹಾನ್ ಟ್ಯಾಬ್ಲೆಟ್ಟನ್ನು ಎಲ್ಲಿಗೆ ಅಟ್ಟಿದನು?
      fr: Où Farhan a-t-il expulsé la tablette ?
      es: ¿Adónde mandó Farhan la tableta?
      de: Wohin schickte Farhan das Tablet?
    right:
      en: To the kitchen
      hi: रसोई में
      ta: சமையலறைக்கு
      kn: ಅಡುಗೆಮನೆಗೆ
      fr: Dans la cuisine
      es: A la cocina
      de: In die Küche
    wrong:
      - en: Under the bed
        hi: पलंग के नीचे
        ta: கட்டிலுக்கு அடியில்
        kn: ಮಂಚದ ಕೆಳಗೆ
        fr: Sous le lit
        es: Bajo la cama
        de: Unters Bett
      - en: To Tanvi’s house
        hi: तन्वी के घर
        ta: தன்வி வீட்டுக்கு
        kn: ತನ್ವಿಯ ಮನೆಗೆ
        fr: Chez Tanvi
        es: A casa de Tanvi
        de: Zu Tanvi
  - ask:
      en: Where did Farhan fall asleep during practice?
      hi: अभ्यास के समय फ़रहान कहाँ सो गया?
      ta: பயிற்சியின்போது ஃபர்ஹான் எங்கே தூங்கினான்?
      kn: ಅಭ್ಯಾಸದ ವೇಳೆ ಫರ್ಹಾನ್ ಎಲ್ಲಿ ನಿದ್ದೆ ಹೋದನು?
      fr: Où Farhan s’est-il endormi à l’entraînement ?
      es: ¿Dónde se durmió Farhan en el entrenamiento?
      de: Wo schlief Farhan beim Training ein?
    right:
      en: Against the goalpost
      hi: गोल के खंभे से टिककर
      ta: கோல் கம்பத்தில் சாய்ந்து
      kn: ಗೋಲುಕಂಬಕ್ಕೆ ಒರಗಿ
      fr: Contre le poteau
      es: Apoyado en el poste
      de: An den Pfosten gelehnt
    wrong:
      - en: On the team bench
        hi: टीम की बेंच पर
        ta: அணியின் பெஞ்சில்
        kn: ತಂಡದ ಬೆಂಚಿನಲ್ಲಿ
        fr: Sur le banc
        es: En el banquillo
        de: Auf der Ersatzbank
      - en: Under a shady tree
        hi: घने पेड़ की छाँव में
        ta: மர நிழலில் படுத்து
        kn: ಮರದ ನೆರಳಿನಲ್ಲಿ
        fr: Sous un arbre
        es: Debajo de un árbol
        de: Unter einem Baum
9-12:
  - ask:
      en: What does Farhan’s brain do while he sleeps, according to Mum?
      hi: अम्मी के अनुसार नींद में फ़रहान का दिमाग़ क्या करता है?
      ta: தூங்கும்போது மூளை என்ன செய்யும் என்று அம்மா சொன்னார்?
      kn: ಅಮ್ಮನ ಪ್ರಕಾರ ನಿದ್ದೆಯಲ್ಲಿ ಮೆದುಳು ಏನು ಮಾಡುತ್ತದೆ?
      fr: D’après maman, que fait le cerveau de Farhan quand il dort ?
      es: Según mamá, ¿qué hace el cerebro de Farhan mientras duerme?
      de: Was tut Farhans Gehirn laut Mama im Schlaf?
    right:
      en: It replays every save
      hi: हर बचाव दोहराता है
      ta: தடுப்புகளைப் பழகிப் பார்க்கும்
      kn: ತಡೆದ ಗೋಲುಗಳನ್ನು ಮೆಲುಕು ಹಾಕುತ್ತದೆ
      fr: Il rejoue chaque arrêt
      es: Repasa cada parada
      de: Es übt jede Parade
    wrong:
      - en: It switches off completely
        hi: पूरी तरह बंद हो जाता है
        ta: முழுவதும் நின்றுவிடும்
        kn: ಪೂರ್ತಿ ನಿಂತುಬಿಡುತ್ತದೆ
        fr: Il s’éteint complètement
        es: Se apaga por completo
        de: Es schaltet ganz ab
      - en: It forgets his mistakes
        hi: ग़लतियाँ भुला देता है
        ta: தவறுகளை மறந்துவிடும்
        kn: ತಪ್ಪುಗಳನ್ನು ಮರೆಯುತ್ತದೆ
        fr: Il oublie ses erreurs
        es: Olvida sus errores
        de: Es vergisst seine Fehler
  - ask:
      en: What told Farhan which way to dive for the penalty?
      hi: पेनल्टी पर फ़रहान ने क्या देखकर छलाँग की दिशा चुनी?
      ta: பெனால்டியில் எதைப் பார்த்து ஃபர்ஹான் பாயும் திசையை முடிவு செய்தான்?
      kn: ಪೆನಾಲ್ಟಿಯಲ್ಲಿ ಏನನ್ನು ನೋಡಿ ಫರ್ಹಾನ್ ಹಾರುವ ದಿಕ್ಕು ಆರಿಸಿದನು?
      fr: Qu’est-ce qui a indiqué à Farhan de quel côté plonger ?
      es: ¿Qué le indicó a Farhan hacia dónde lanzarse?
      de: Was verriet Farhan beim Elfmeter die richtige Ecke?
    right:
      en: The striker’s foot
      hi: खिलाड़ी का मुड़ता पैर
      ta: உதைப்பவனின் கால்
      kn: ಒದೆಯುವವನ ಪಾದ
      fr: Le pied du tireur
      es: El pie del delantero
      de: Der Fuß des Stürmers
    wrong:
      - en: The striker’s eyes
        hi: खिलाड़ी की आँखें
        ta: உதைப்பவனின் கண்கள்
        kn: ಒದೆಯುವವನ ಕಣ್ಣು
        fr: Les yeux du tireur
        es: Los ojos del delantero
        de: Der Blick des Stürmers
      - en: A sign from Tanvi
        hi: तन्वी का इशारा
        ta: தன்வியின் சைகை
        kn: ತನ್ವಿಯ ಸನ್ನೆ
        fr: Un signe de Tanvi
        es: Una seña de Tanvi
        de: Ein Zeichen von Tanvi
  - deeper: true
    ask:
      en: What did catching the ruler in the middle show?
      hi: स्केल को बीच से पकड़ लेने से क्या पता चला?
      ta: ஸ்கேலை நடுவிலேயே பிடித்தது எதைக் காட்டியது?
      kn: ಸ್ಕೇಲನ್ನು ನಡುವಲ್ಲೇ ಹಿಡಿದದ್ದು ಏನನ್ನು ತೋರಿಸಿತು?
      fr: Farhan a attrapé la règle au milieu. Qu’est-ce que cela montrait ?
      es: ¿Qué demostraba atrapar la regla por la mitad?
      de: Farhan fing das Lineal in der Mitte. Was zeigte das?
    right:
      en: He was reacting faster
      hi: उसकी फुर्ती बढ़ गई थी
      ta: அவன் வேகம் கூடியிருந்தது
      kn: ಅವನ ಚುರುಕು ಹೆಚ್ಚಿತ್ತು
      fr: Il réagissait plus vite
      es: Reaccionaba más rápido
      de: Er reagierte schneller
    wrong:
      - en: His hands had grown
        hi: उसके हाथ बड़े हो गए थे
        ta: அவன் கைகள் வளர்ந்திருந்தன
        kn: ಅವನ ಕೈಗಳು ಬೆಳೆದಿದ್ದವು
        fr: Ses mains avaient grandi
        es: Le habían crecido las manos
        de: Seine Hände waren gewachsen
      - en: The ruler fell more slowly
        hi: स्केल धीरे गिरा था
        ta: ஸ்கேல் மெதுவாக விழுந்தது
        kn: ಸ್ಕೇಲ್ ನಿಧಾನವಾಗಿ ಬಿತ್ತು
        fr: La règle tombait moins vite
        es: La regla caía más despacio
        de: Das Lineal fiel langsamer
  - deeper: true
    ask:
      en: Why did Farhan really snap at Tanvi?
      hi: फ़रहान असल में तन्वी पर क्यों झल्लाया?
      ta: ஃபர்ஹான் உண்மையில் ஏன் தன்வியிடம் எரிந்து விழுந்தான்?
      kn: ಫರ್ಹಾನ್ ನಿಜವಾಗಿ ತನ್ವಿಯ ಮೇಲೆ ಏಕೆ ಸಿಡುಕಿದನು?
      fr: Pourquoi, au fond, Farhan a-t-il crié sur Tanvi ?
      es: ¿Por qué le gritó en realidad Farhan a Tanvi?
      de: Warum fauchte Farhan Tanvi in Wahrheit an?
    right:
      en: Being tired made him grumpy
      hi: थकान से चिड़चिड़ा हो गया था
      ta: களைப்பால் எரிச்சல் வந்தது
      kn: ದಣಿವಿನಿಂದ ಕಿರಿಕಿರಿಯಾಗಿತ್ತು
      fr: La fatigue le rendait grognon
      es: El cansancio lo ponía gruñón
      de: Die Müdigkeit machte ihn gereizt
    wrong:
      - en: She had kicked it wrong
        hi: तन्वी ने ग़लत मारा था
        ta: அவள் தப்பாக உதைத்தாள்
        kn: ಅವಳು ತಪ್ಪಾಗಿ ಒದ್ದಿದ್ದಳು
        fr: Elle avait mal tiré
        es: Ella había tirado mal
        de: Sie hatte falsch geschossen
      - en: He wanted to be captain
        hi: वह कप्तान बनना चाहता था
        ta: அணித் தலைவனாக ஆசைப்பட்டான்
        kn: ನಾಯಕನಾಗುವ ಆಸೆಯಿತ್ತು
        fr: Il voulait être capitaine
        es: Quería ser el capitán
        de: Er wollte selbst Kapitän sein
  - deeper: true
    ask:
      en: Why was it clever of Mum to call sleep night practice?
      hi: नींद को रात का अभ्यास कहना अम्मी की समझदारी क्यों थी?
      ta: தூக்கத்தை இரவுப் பயிற்சி என்று அம்மா சொன்னது ஏன் புத்திசாலித்தனம்?
      kn: ನಿದ್ದೆಯನ್ನು ರಾತ್ರಿಯ ಅಭ್ಯಾಸ ಎಂದು ಅಮ್ಮ ಕರೆದದ್ದು ಏಕೆ ಜಾಣತನ?
      fr: Pourquoi était-ce malin d’appeler le sommeil un entraînement de nuit ?
      es: ¿Por qué fue astuto llamar al sueño entrenamiento nocturno?
      de: Warum war es klug von Mama, den Schlaf Nachttraining zu nennen?
    right:
      en: Farhan never missed practice
      hi: फ़रहान अभ्यास कभी नहीं छोड़ता था
      ta: அவன் பயிற்சியைத் தவறவிட மாட்டான்
      kn: ಅವನು ಅಭ್ಯಾಸ ತಪ್ಪಿಸುತ್ತಿರಲಿಲ್ಲ
      fr: Farhan ne manquait aucun entraînement
      es: Farhan nunca faltaba a entrenar
      de: Farhan verpasste nie ein Training
    wrong:
      - en: Farhan was afraid of the dark
        hi: फ़रहान अँधेरे से डरता था
        ta: அவனுக்கு இருட்டு என்றால் பயம்
        kn: ಅವನು ಕತ್ತಲಿಗೆ ಹೆದರುತ್ತಿದ್ದನು
        fr: Farhan avait peur du noir
        es: Farhan le temía a la oscuridad
        de: Farhan hatte Angst im Dunkeln
      - en: The final was played at night
        hi: फ़ाइनल रात को खेला जाने वाला था
        ta: இறுதிப் போட்டி இரவில் நடக்க இருந்தது
        kn: ಅಂತಿಮ ಪಂದ್ಯ ರಾತ್ರಿ ನಡೆಯಲಿತ್ತು
        fr: La finale se jouait la nuit
        es: La final se jugaba por la noche
        de: Das Finale wurde nachts ausgetragen
