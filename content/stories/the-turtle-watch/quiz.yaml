3-5:
  - ask:
      en: Who came out of the nest in the sand?
      hi: रेत के घोंसले से कौन निकला?
      ta: மணல் கூட்டிலிருந்து வெளியே வந்தது யார்?
      kn: ಮರಳಿನ ಗೂಡಿನಿಂದ ಹೊರಬಂದದ್ದು ಯಾರು?
      fr: Qui est sorti du nid dans le sable ?
      es: ¿Quién salió del nido en la arena?
      de: Wer kam aus dem Nest im Sand?
    right: turtle
    wrong: [sparrow, frog]
  - ask:
      en: Who made Kavya jump up at midnight?
      hi: आधी रात को काव्या किसे देखकर उछल पड़ी?
      ta: நள்ளிரவில் காவ்யா யாரைப் பார்த்துத் துள்ளி எழுந்தாள்?
      kn: ನಡುರಾತ್ರಿ ಕಾವ್ಯಾ ಯಾರನ್ನು ನೋಡಿ ಥಟ್ಟನೆ ಎದ್ದಳು?
      fr: Qui a fait bondir Kavya à minuit ?
      es: ¿Quién hizo saltar a Kavya a medianoche?
      de: Wer ließ Kavya um Mitternacht aufspringen?
    right: crab
    wrong: [rabbit, monkey]
  - ask:
      en: What rose over the water?
      hi: पानी के ऊपर क्या निकला?
      ta: கடலுக்கு மேல் எழுந்தது எது?
      kn: ನೀರಿನ ಮೇಲೆ ಏನು ಮೂಡಿತು?
      fr: Qu’est-ce qui s’est levé sur l’eau ?
      es: ¿Qué salió sobre el agua?
      de: Was ging über dem Wasser auf?
    right: moon
    wrong: [sun, kite]
  - ask:
      en: Who wanted to count the turtles?
      hi: कछुओं को कौन गिनना चाहता था?
      ta: ஆமைகளை எண்ண ஆசைப்பட்டது யார்?
      kn: ಆಮೆಗಳನ್ನು ಎಣಿಸಲು ಬಯಸಿದ್ದು ಯಾರು?
      fr: Qui voulait compter les tortues ?
      es: ¿Quién quería contar las tortugas?
      de: Wer wollte die Schildkröten zählen?
    right: girl
    wrong: [grandmother, crow]
  - ask:
      en: Where did the baby turtles go in the end?
      hi: आख़िर में नन्हे कछुए कहाँ गए?
      ta: கடைசியில் ஆமைக் குஞ்சுகள் எங்கே போயின?
      kn: ಕೊನೆಗೆ ಆಮೆಮರಿಗಳು ಎಲ್ಲಿಗೆ ಹೋದವು?
      fr: Où sont allées les petites tortues à la fin ?
      es: ¿Adónde fueron al final las tortuguitas?
      de: Wohin krabbelten die kleinen Schildkröten am Ende?
    right: sea
    wrong: [mountain, basket]
6-8:
  - ask:
      en: What was Uncle’s work?
      hi: मामा क्या काम करते थे?
      ta: மாமா என்ன வேலை செய்தார்?
      kn: ಮಾವ ಏನು ಕೆಲಸ ಮಾಡುತ್ತಿದ್ದರು?
      fr: Quel était le métier de l’oncle ?
      es: ¿En qué trabajaba el tío?
      de: Was war der Onkel von Beruf?
    right:
      en: Catching fish
      hi: मछली पकड़ते थे
      ta: மீன் பிடித்தார்
      kn: ಮೀನು ಹಿಡಿಯುತ್ತಿದ್ದರು
      fr: Il était pêcheur
      es: Era pescador
      de: Er war Fischer
    wrong:
      - en: Building boats
        hi: नावें बनाते थे
        ta: படகு கட்டினார்
        kn: ದೋಣಿ ಕಟ್ಟುತ್ತಿದ್ದರು
        fr: Il construisait des bateaux
        es: Construía barcas
        de: Er war Bootsbauer
      - en: Selling coconuts
        hi: नारियल बेचते थे
        ta: தேங்காய் விற்றார்
        kn: ತೆಂಗಿನಕಾಯಿ ಮಾರುತ್ತಿದ್ದರು
        fr: Il vendait des noix de coco
        es: Vendía cocos
        de: Er verkaufte Kokosnüsse
  - ask:
      en: How long had Uncle guarded the nest?
      hi: मामा कितनी रातों से पहरा दे रहे थे?
      ta: மாமா எத்தனை இரவுகள் கூட்டைக் காவல் காத்தார்?
      kn: ಮಾವ ಎಷ್ಟು ರಾತ್ರಿ ಗೂಡನ್ನು ಕಾದಿದ್ದರು?
      fr: Depuis combien de nuits l’oncle veillait-il sur le nid ?
      es: ¿Cuántas noches llevaba el tío cuidando el nido?
      de: Wie lange bewachte der Onkel das Nest schon?
    right:
      en: Forty-eight nights
      hi: अड़तालीस रातों से
      ta: நாற்பத்தெட்டு இரவுகள்
      kn: ನಲವತ್ತೆಂಟು ರಾತ್ರಿ
      fr: Quarante-huit nuits
      es: Cuarenta y ocho noches
      de: Achtundvierzig Nächte
    wrong:
      - en: Fifteen nights
        hi: पंद्रह रातों से
        ta: பதினைந்து இரவுகள்
        kn: ಹದಿನೈದು ರಾತ್ರಿ
        fr: Quinze nuits
        es: Quince noches
        de: Fünfzehn Nächte
      - en: Thirty-two nights
        hi: बत्तीस रातों से
        ta: முப்பத்திரண்டு இரவுகள்
        kn: ಮೂವತ್ತೆರಡು ರಾತ್ರಿ
        fr: Trente-deux nuits
        es: Treinta y dos noches
        de: Zweiunddreißig Nächte
  - ask:
      en: What was on the first turtle’s head?
      hi: पहले कछुए के सिर पर क्या था?
      ta: முதல் குஞ்சின் தலையில் என்ன இருந்தது?
      kn: ಮೊದಲ ಮರಿಯ ತಲೆಯ ಮೇಲೆ ಏನಿತ್ತು?
      fr: Qu’avait la première tortue sur la tête ?
      es: ¿Qué llevaba en la cabeza la primera tortuga?
      de: Was hatte die erste Schildkröte auf dem Kopf?
    right:
      en: A cap of sand
      hi: रेत की टोपी
      ta: மணல் தொப்பி
      kn: ಮರಳಿನ ಟೋಪಿ
      fr: Un bonnet de sable
      es: Un gorrito de arena
      de: Eine Mütze aus Sand
    wrong:
      - en: A bit of eggshell
        hi: अंडे का छिलका
        ta: முட்டை ஓட்டுத் துண்டு
        kn: ಮೊಟ್ಟೆಯ ಚಿಪ್ಪು
        fr: Un bout de coquille
        es: Un trozo de cascarón
        de: Ein Stück Eierschale
      - en: A wet leaf
        hi: गीला पत्ता
        ta: ஈர இலை
        kn: ಒದ್ದೆ ಎಲೆ
        fr: Une feuille mouillée
        es: Una hoja mojada
        de: Ein nasses Blatt
  - ask:
      en: Where did the smallest turtle tumble?
      hi: कछुओं में सबसे छोटी वाली कहाँ लुढ़क गई?
      ta: கடைக்குட்டி ஆமை எங்கே உருண்டு விழுந்தது?
      kn: ಪುಟ್ಟ ಆಮೆಮರಿ ಎಲ್ಲಿ ಉರುಳಿ ಬಿತ್ತು?
      fr: Où la plus petite tortue est-elle tombée ?
      es: ¿Dónde cayó la tortuga más pequeña?
      de: Wohin purzelte die kleinste Schildkröte?
    right:
      en: Into a footprint
      hi: पैर के निशान में
      ta: காலடிப் பள்ளத்தில்
      kn: ಹೆಜ್ಜೆಯ ಗುಳಿಯಲ್ಲಿ
      fr: Dans une trace de pas
      es: En una huella
      de: In einen Fußabdruck
    wrong:
      - en: Into a crab’s hole
        hi: केकड़े के बिल में
        ta: நண்டு வளையில்
        kn: ಏಡಿಯ ಬಿಲದಲ್ಲಿ
        fr: Dans un trou de crabe
        es: En un hoyo de cangrejo
        de: In ein Krabbenloch
      - en: Into a fishing net
        hi: मछली के जाल में
        ta: மீன்பிடி வலையில்
        kn: ಮೀನಿನ ಬಲೆಯಲ್ಲಿ
        fr: Dans un filet de pêche
        es: En una red
        de: In ein Fischernetz
  - ask:
      en: How many turtles did Kavya count?
      hi: काव्या ने कितने कछुए गिने?
      ta: காவ்யா எத்தனை ஆமைகளை எண்ணினாள்?
      kn: ಕಾವ್ಯಾ ಎಷ್ಟು ಆಮೆಗಳನ್ನು ಎಣಿಸಿದಳು?
      fr: Combien de tortues Kavya a-t-elle comptées ?
      es: ¿Cuántas tortugas contó Kavya?
      de: Wie viele Schildkröten zählte Kavya?
    right:
      en: Just one
      hi: सिर्फ़ एक
      ta: ஒன்று மட்டும்
      kn: ಒಂದೇ ಒಂದು
      fr: Une seule
      es: Solo una
      de: Nur eine
    wrong:
      - en: Exactly eleven
        hi: पूरे ग्यारह
        ta: சரியாகப் பதினொன்று
        kn: ಸರಿಯಾಗಿ ಹನ್ನೊಂದು
        fr: Exactement onze
        es: Once justas
        de: Genau elf
      - en: Nearly a hundred
        hi: लगभग सौ
        ta: சுமார் நூறு
        kn: ಸುಮಾರು ನೂರು
        fr: Presque cent
        es: Casi cien
        de: Fast hundert
9-12:
  - ask:
      en: According to Uncle, how do hatchlings find the sea?
      hi: मामा के अनुसार नन्हे कछुए समुद्र कैसे ढूँढ़ते हैं?
      ta: ஆமைக் குஞ்சுகள் கடலை எப்படிக் கண்டுபிடிக்கும் என்று மாமா சொன்னார்?
      kn: ಮಾವನ ಪ್ರಕಾರ ಆಮೆಮರಿಗಳು ಕಡಲನ್ನು ಹೇಗೆ ಹುಡುಕುತ್ತವೆ?
      fr: D’après l’oncle, comment les petites tortues trouvent-elles la mer ?
      es: Según el tío, ¿cómo encuentran el mar las tortuguitas?
      de: Woran erkennen die Kleinen laut dem Onkel das Meer?
    right:
      en: By its shine
      hi: उसकी चमक से
      ta: அதன் பளபளப்பால்
      kn: ಅದರ ಹೊಳಪಿನಿಂದ
      fr: À son éclat
      es: Por su brillo
      de: An seinem Glanz
    wrong:
      - en: By its smell
        hi: उसकी गंध से
        ta: அதன் வாசனையால்
        kn: ಅದರ ವಾಸನೆಯಿಂದ
        fr: À son odeur
        es: Por su olor
        de: An seinem Geruch
      - en: By its sound
        hi: उसकी आवाज़ से
        ta: அதன் சத்தத்தால்
        kn: ಅದರ ಸದ್ದಿನಿಂದ
        fr: À son bruit
        es: Por su sonido
        de: An seinem Rauschen
  - ask:
      en: What were the turtles doing while Kavya complained?
      hi: जब काव्या झुँझला रही थी, तब कछुए क्या कर रहे थे?
      ta: காவ்யா சலித்துக்கொண்டபோது குஞ்சுகள் என்ன செய்தன?
      kn: ಕಾವ್ಯಾ ಗೊಣಗುತ್ತಿದ್ದಾಗ ಮರಿಗಳು ಏನು ಮಾಡುತ್ತಿದ್ದವು?
      fr: Que faisaient les tortues pendant que Kavya se plaignait ?
      es: ¿Qué hacían las tortugas mientras Kavya protestaba?
      de: Was taten die Schildkröten, während Kavya stöhnte?
    right:
      en: Climbing and resting by turns
      hi: रुक-रुककर ऊपर चढ़ रहे थे
      ta: ஓய்வெடுத்து ஓய்வெடுத்து ஏறின
      kn: ನಿಂತು ನಿಂತು ಮೇಲೆ ಹತ್ತುತ್ತಿದ್ದವು
      fr: Elles grimpaient et se reposaient
      es: Subían y descansaban
      de: Sie kletterten und ruhten
    wrong:
      - en: Hiding from the crab
        hi: केकड़े से छिप रहे थे
        ta: நண்டுக்குப் பயந்து ஒளிந்தன
        kn: ಏಡಿಗೆ ಹೆದರಿ ಅಡಗಿದ್ದವು
        fr: Elles se cachaient du crabe
        es: Se escondían del cangrejo
        de: Sie versteckten sich vor der Krabbe
      - en: Digging deeper down
        hi: और गहरा खोद रहे थे
        ta: இன்னும் ஆழமாகத் தோண்டின
        kn: ಇನ್ನೂ ಆಳಕ್ಕೆ ಅಗೆಯುತ್ತಿದ್ದವು
        fr: Elles creusaient plus profond
        es: Cavaban más hondo
        de: Sie gruben sich tiefer ein
  - deeper: true
    ask:
      en: What did Kavya give up by switching off her lantern?
      hi: लालटेन बुझाकर काव्या ने क्या छोड़ दिया?
      ta: விளக்கை அணைத்ததால் காவ்யா எதை விட்டுக்கொடுத்தாள்?
      kn: ಲಾಟೀನು ಆರಿಸಿ ಕಾವ್ಯಾ ಏನನ್ನು ಬಿಟ್ಟುಕೊಟ್ಟಳು?
      fr: À quoi Kavya a-t-elle renoncé en éteignant sa lanterne ?
      es: ¿A qué renunció Kavya al apagar el farolito?
      de: Worauf verzichtete Kavya, als sie die Laterne ausknipste?
    right:
      en: Writing down her count
      hi: अपनी गिनती लिखना
      ta: எண்ணிக்கையை எழுதுவதை
      kn: ಲೆಕ್ಕ ಬರೆಯುವುದನ್ನು
      fr: À prendre des notes
      es: A anotar su recuento
      de: Auf ihre Notizen
    wrong:
      - en: Seeing the moon
        hi: चाँद को देखना
        ta: நிலாவைப் பார்ப்பதை
        kn: ಚಂದ್ರನನ್ನು ನೋಡುವುದನ್ನು
        fr: À voir la lune
        es: A ver la luna
        de: Auf den Blick zum Mond
      - en: Warming her hands
        hi: अपने हाथ सेंकना
        ta: குளிர் காய்வதை
        kn: ಕೈ ಕಾಯಿಸುವುದನ್ನು
        fr: À se chauffer les mains
        es: A calentarse las manos
        de: Auf warme Hände
  - deeper: true
    ask:
      en: Why did Kavya draw back her hand?
      hi: काव्या ने अपना हाथ क्यों खींच लिया?
      ta: காவ்யா ஏன் கையை இழுத்துக்கொண்டாள்?
      kn: ಕಾವ್ಯಾ ಏಕೆ ಕೈ ಹಿಂದಕ್ಕೆ ತೆಗೆದಳು?
      fr: Pourquoi Kavya a-t-elle retiré sa main ?
      es: ¿Por qué retiró Kavya la mano?
      de: Warum zog Kavya die Hand zurück?
    right:
      en: She trusted the turtle
      hi: उसे नन्ही पर भरोसा था
      ta: குஞ்சால் முடியும் என்று நம்பினாள்
      kn: ಮರಿಯ ಮೇಲೆ ನಂಬಿಕೆ ಇತ್ತು
      fr: Elle faisait confiance à la tortue
      es: Confiaba en la tortuga
      de: Sie vertraute der Schildkröte
    wrong:
      - en: She was afraid of a bite
        hi: उसे काटे जाने का डर था
        ta: கடித்துவிடும் என்று பயந்தாள்
        kn: ಕಚ್ಚಬಹುದು ಎಂಬ ಭಯ ಇತ್ತು
        fr: Elle avait peur d’être mordue
        es: Temía que la mordiera
        de: Sie hatte Angst vor einem Biss
      - en: Uncle told her to stop
        hi: मामा ने उसे रोक दिया था
        ta: மாமா அவளைத் தடுத்தார்
        kn: ಮಾವ ಅವಳನ್ನು ತಡೆದರು
        fr: Son oncle le lui avait demandé
        es: Su tío le dijo que parara
        de: Der Onkel hatte es verboten
  - deeper: true
    ask:
      en: What do the words “I can wait” show about Kavya?
      hi: “मैं इंतज़ार कर लूँगी” से काव्या के बारे में क्या पता चलता है?
      ta: “நான் காத்திருப்பேன்” என்பது காவ்யாவைப் பற்றி என்ன காட்டுகிறது?
      kn: “ನಾನು ಕಾಯುತ್ತೇನೆ” ಎಂಬ ಮಾತು ಕಾವ್ಯಾಳ ಬಗ್ಗೆ ಏನು ಹೇಳುತ್ತದೆ?
      fr: Que montrent les mots de Kavya, « Je peux attendre » ?
      es: ¿Qué muestran las palabras de Kavya, «Puedo esperar»?
      de: Was zeigen Kavyas Worte „Ich kann warten“?
    right:
      en: She has grown patient
      hi: उसमें धीरज आ गया है
      ta: அவளுக்குப் பொறுமை வந்துவிட்டது
      kn: ಅವಳಿಗೆ ತಾಳ್ಮೆ ಬಂದಿದೆ
      fr: Elle est devenue patiente
      es: Se ha vuelto paciente
      de: Sie ist geduldig geworden
    wrong:
      - en: She has lost interest
        hi: उसका मन ऊब गया है
        ta: அவளுக்கு ஆர்வம் போய்விட்டது
        kn: ಅವಳಿಗೆ ಆಸಕ್ತಿ ಹೋಗಿದೆ
        fr: Cela ne l’intéresse plus
        es: Ha perdido el interés
        de: Sie hat die Lust verloren
      - en: She does not believe Uncle
        hi: उसे मामा पर यक़ीन नहीं
        ta: மாமா சொல்வதை அவள் நம்பவே இல்லை
        kn: ಅವಳು ಮಾವನನ್ನು ನಂಬುವುದಿಲ್ಲ
        fr: Elle ne croit pas son oncle
        es: No le cree a su tío
        de: Sie glaubt dem Onkel nicht
