3-5:
  - ask:
      en: Who did Appu want to put to bed?
      hi: अप्पू किसे सुलाना चाहता था?
      ta: அப்பு யாரைத் தூங்க வைக்க நினைத்தான்?
      kn: ಅಪ್ಪು ಯಾರನ್ನು ಮಲಗಿಸಲು ಹೊರಟನು?
      fr: Qui Appou voulait-il mettre au lit ?
      es: ¿A quién quería acostar Appu?
      de: Wen wollte Appu ins Bett bringen?
    right: moon
    wrong: [star, rabbit]
  - ask:
      en: Who got wet when Appu splashed the water?
      hi: अप्पू ने पानी उछाला, तो कौन भीग गया?
      ta: அப்பு தண்ணீர் தெளித்தபோது நனைந்தது யார்?
      kn: ಅಪ್ಪು ನೀರು ಎರಚಿದಾಗ ಒದ್ದೆಯಾಗಿದ್ದು ಯಾರು?
      fr: Qui Appou a-t-il éclaboussé sans le faire exprès ?
      es: ¿A quién mojó Appu sin querer?
      de: Wen hat Appu aus Versehen nass gespritzt?
    right: frog
    wrong: [rabbit, monkey]
  - ask:
      en: What did Appu hold up for a snack?
      hi: अप्पू ने खिलाने के लिए क्या उठाया?
      ta: சாப்பிடக் கொடுக்க அப்பு எதை நீட்டினான்?
      kn: ತಿನ್ನಿಸಲು ಅಪ್ಪು ಏನನ್ನು ಎತ್ತಿ ಹಿಡಿದನು?
      fr: Qu’est-ce qu’Appou a offert à manger ?
      es: ¿Qué ofreció Appu para comer?
      de: Was hielt Appu zum Essen hoch?
    right: banana
    wrong: [carrot, mango]
  - ask:
      en: What did Mama cover Appu with?
      hi: माँ ने अप्पू को किससे ढका?
      ta: அம்மா அப்புவுக்கு எதைப் போர்த்திவிட்டார்?
      kn: ಅಮ್ಮ ಅಪ್ಪುವಿಗೆ ಏನು ಹೊದಿಸಿದಳು?
      fr: Avec quoi Maman a-t-elle couvert Appou ?
      es: ¿Con qué tapó mamá a Appu?
      de: Was legte Mama dem müden Appu um?
    right: blanket
    wrong: [leaf, basket]
  - ask:
      en: What did Appu and Mama blow across the sky?
      hi: अप्पू और माँ ने फूँक मारकर आसमान में क्या उड़ाया?
      ta: அப்புவும் அம்மாவும் வானத்தில் எதை ஊதித் தள்ளினார்கள்?
      kn: ಅಪ್ಪು ಮತ್ತು ಅಮ್ಮ ಆಕಾಶದಲ್ಲಿ ಏನನ್ನು ಊದಿ ತಳ್ಳಿದರು?
      fr: Sur quoi Appou et Maman ont-ils soufflé dans le ciel ?
      es: ¿Qué movieron Appu y mamá por el cielo al soplar?
      de: Was pusteten Appu und Mama über den Himmel?
    right: cloud
    wrong: [kite, ball]
6-8:
  - ask:
      en: What did Appu try first to make the moon sleepy?
      hi: चंदा मामा को सुलाने के लिए अप्पू ने सबसे पहले क्या किया?
      ta: நிலாவைத் தூங்க வைக்க அப்பு முதலில் என்ன செய்தான்?
      kn: ಚಂದಮಾಮನನ್ನು ಮಲಗಿಸಲು ಅಪ್ಪು ಮೊದಲು ಏನು ಮಾಡಿದನು?
      fr: Qu’est-ce qu’Appou a essayé en premier pour endormir la lune ?
      es: ¿Qué probó Appu primero para dormir a la luna?
      de: Womit wollte Appu den Mond zuerst müde machen?
    right:
      en: A splashy bath
      hi: उन्हें नहलाया
      ta: குளிக்க வைத்தான்
      kn: ಸ್ನಾನ ಮಾಡಿಸಿದನು
      fr: Un bon bain
      es: Un buen baño
      de: Mit einem Bad
    wrong:
      - en: A gentle song
        hi: लोरी सुनाई
        ta: தாலாட்டுப் பாடினான்
        kn: ಜೋಗುಳ ಹಾಡಿದನು
        fr: Une chanson douce
        es: Una canción suave
        de: Mit einem Lied
      - en: A ripe banana
        hi: उन्हें केला दिया
        ta: பழம் கொடுத்தான்
        kn: ಬಾಳೆಹಣ್ಣು ಕೊಟ್ಟನು
        fr: Une banane
        es: Un plátano
        de: Mit einer Banane
  - ask:
      en: Where did Appu go to put the moon to bed?
      hi: चंदा मामा को सुलाने अप्पू कहाँ गया?
      ta: நிலாவைத் தூங்க வைக்க அப்பு எங்கே போனான்?
      kn: ಚಂದಮಾಮನನ್ನು ಮಲಗಿಸಲು ಅಪ್ಪು ಎಲ್ಲಿಗೆ ಹೋದನು?
      fr: Où Appou est-il allé pour coucher la lune ?
      es: ¿Adónde fue Appu para acostar a la luna?
      de: Wohin ging Appu, um den Mond ins Bett zu bringen?
    right:
      en: To the river bank
      hi: नदी के किनारे
      ta: ஆற்றின் கரைக்கு
      kn: ನದಿಯ ದಡಕ್ಕೆ
      fr: Au bord de la rivière
      es: A la orilla del río
      de: Ans Ufer des Flusses
    wrong:
      - en: To the hilltop
        hi: पहाड़ी पर
        ta: மலை உச்சிக்கு
        kn: ಬೆಟ್ಟದ ತುದಿಗೆ
        fr: Sur la colline
        es: A lo alto del monte
        de: Auf einen Hügel
      - en: Into the village
        hi: गाँव के अंदर
        ta: பக்கத்து ஊருக்கு
        kn: ಪಕ್ಕದ ಹಳ್ಳಿಗೆ
        fr: Au milieu du village
        es: Al centro del pueblo
        de: Mitten ins Dorf
  - ask:
      en: Who fell asleep during the lullaby?
      hi: लोरी सुनते सुनते किसे नींद आ गई?
      ta: தாலாட்டைக் கேட்டுத் தூங்கியது யார்?
      kn: ಜೋಗುಳ ಕೇಳುತ್ತಾ ನಿದ್ದೆ ಹೋಗಿದ್ದು ಯಾರು?
      fr: Qui s’est endormi pendant la berceuse ?
      es: ¿Quién se durmió con la nana?
      de: Wer schlief beim Schlaflied ein?
    right:
      en: The little frog
      hi: छोटे मेंढक को
      ta: குட்டித் தவளை
      kn: ಪುಟ್ಟ ಕಪ್ಪೆ
      fr: La grenouille
      es: La ranita
      de: Der kleine Frosch
    wrong:
      - en: Mama Elephant
        hi: हथिनी माँ को
        ta: அப்புவின் அம்மா
        kn: ಅಮ್ಮ ಆನೆ
        fr: Maman Éléphant
        es: Mamá Elefanta
        de: Mama Elefant
      - en: The big round moon
        hi: गोल चंदा मामा को
        ta: வட்ட நிலா
        kn: ದುಂಡು ಚಂದಮಾಮ
        fr: La lune ronde
        es: La luna redonda
        de: Der große, runde Mond
  - ask:
      en: What colour was Appu’s blanket?
      hi: अप्पू का कंबल किस रंग का था?
      ta: அப்புவின் போர்வை என்ன நிறம்?
      kn: ಅಪ್ಪುವಿನ ಕಂಬಳಿ ಯಾವ ಬಣ್ಣದ್ದು?
      fr: De quelle couleur était la couverture d’Appou ?
      es: ¿De qué color era la manta de Appu?
      de: Welche Farbe hatte Appus Decke?
    right:
      en: It was red
      hi: लाल रंग का
      ta: சிவப்பு நிறம்
      kn: ಕೆಂಪು ಬಣ್ಣ
      fr: Elle était rouge
      es: Era roja
      de: Sie war rot
    wrong:
      - en: It was blue
        hi: नीले रंग का
        ta: நீல நிறம்
        kn: ನೀಲಿ ಬಣ್ಣ
        fr: Elle était bleue
        es: Era azul
        de: Sie war blau
      - en: It was green
        hi: हरे रंग का
        ta: பச்சை நிறம்
        kn: ಹಸಿರು ಬಣ್ಣ
        fr: Elle était verte
        es: Era verde
        de: Sie war grün
  - ask:
      en: What helped the moon fall asleep at last?
      hi: आख़िर चंदा मामा को किस चीज़ से नींद आई?
      ta: கடைசியில் நிலா தூங்க உதவியது எது?
      kn: ಕೊನೆಗೆ ಚಂದಮಾಮನಿಗೆ ಯಾವುದರಿಂದ ನಿದ್ದೆ ಬಂತು?
      fr: Qu’est-ce qui a enfin aidé la lune à s’endormir ?
      es: ¿Qué ayudó por fin a la luna a dormirse?
      de: Was half dem Mond endlich beim Einschlafen?
    right:
      en: A soft cloud
      hi: नरम बादल से
      ta: பஞ்சு மேகம்
      kn: ಮೆತ್ತನೆಯ ಮೋಡದಿಂದ
      fr: Un nuage tout doux
      es: Una nube suave
      de: Eine weiche Wolke
    wrong:
      - en: A long story
        hi: लंबी कहानी से
        ta: நீண்ட கதை
        kn: ಉದ್ದದ ಕಥೆಯಿಂದ
        fr: Une longue histoire
        es: Un cuento largo
        de: Eine lange Geschichte
      - en: Some warm milk
        hi: गरम दूध से
        ta: சூடான பசும்பால்
        kn: ಬೆಚ್ಚನೆಯ ಹಾಲಿನಿಂದ
        fr: Du lait chaud
        es: Leche calentita
        de: Warme Milch
9-12:
  - ask:
      en: What was Appu’s reason for not going to bed?
      hi: अप्पू ने न सोने की क्या वजह बताई?
      ta: தூங்கப் போகாமல் இருக்க அப்பு என்ன காரணம் சொன்னான்?
      kn: ಮಲಗದೆ ಇರಲು ಅಪ್ಪು ಯಾವ ಕಾರಣ ಕೊಟ್ಟನು?
      fr: Pourquoi Appou ne voulait-il pas se coucher ?
      es: ¿Por qué no quería acostarse Appu?
      de: Warum wollte Appu nicht schlafen gehen?
    right:
      en: The moon was awake
      hi: चंदा मामा जाग रहे थे
      ta: நிலா தூங்கவில்லை
      kn: ಚಂದಮಾಮ ಇನ್ನೂ ಮಲಗಿಲ್ಲ
      fr: La lune ne dormait pas
      es: La luna seguía despierta
      de: Der Mond war wach
    wrong:
      - en: The frog was noisy
        hi: मेंढक शोर मचा रहा था
        ta: தவளை சத்தம் போட்டது
        kn: ಕಪ್ಪೆ ಗಲಾಟೆ ಮಾಡುತ್ತಿದೆ
        fr: La grenouille faisait du bruit
        es: La rana hacía ruido
        de: Der Frosch war laut
      - en: He was hungry
        hi: उसे भूख लगी थी
        ta: அவனுக்குப் பசித்தது
        kn: ಇನ್ನೂ ಹಸಿವಾಗುತ್ತಿದೆ
        fr: Il avait encore faim
        es: Todavía tenía hambre
        de: Er hatte Hunger
  - ask:
      en: In which order did Appu try his ideas?
      hi: अप्पू ने अपनी तरकीबें किस क्रम में आज़माईं?
      ta: அப்பு தன் யோசனைகளை எந்த வரிசையில் செய்து பார்த்தான்?
      kn: ಅಪ್ಪು ತನ್ನ ಉಪಾಯಗಳನ್ನು ಯಾವ ಕ್ರಮದಲ್ಲಿ ಮಾಡಿ ನೋಡಿದನು?
      fr: Dans quel ordre Appou a-t-il essayé ses idées ?
      es: ¿En qué orden probó Appu sus ideas?
      de: In welcher Reihenfolge probierte Appu seine Ideen aus?
    right:
      en: Bath, banana, lullaby
      hi: नहलाना, केला, लोरी
      ta: குளியல், வாழைப்பழம், தாலாட்டு
      kn: ಸ್ನಾನ, ಬಾಳೆಹಣ್ಣು, ಜೋಗುಳ
      fr: Bain, banane, berceuse
      es: Baño, plátano, nana
      de: Bad, Banane, Schlaflied
    wrong:
      - en: Banana, bath, lullaby
        hi: केला, नहलाना, लोरी
        ta: வாழைப்பழம், குளியல், தாலாட்டு
        kn: ಬಾಳೆಹಣ್ಣು, ಸ್ನಾನ, ಜೋಗುಳ
        fr: Banane, bain, berceuse
        es: Plátano, baño, nana
        de: Banane, Bad, Schlaflied
      - en: Bath, lullaby, banana
        hi: नहलाना, लोरी, केला
        ta: குளியல், தாலாட்டு, வாழைப்பழம்
        kn: ಸ್ನಾನ, ಜೋಗುಳ, ಬಾಳೆಹಣ್ಣು
        fr: Bain, berceuse, banane
        es: Baño, nana, plátano
        de: Bad, Schlaflied, Banane
  - ask:
      en: How far up did the cloud cover the moon?
      hi: बादल ने चंदा मामा को कहाँ तक ढका?
      ta: மேகம் நிலாவை எதுவரை போர்த்தியது?
      kn: ಮೋಡ ಚಂದಮಾಮನನ್ನು ಎಲ್ಲಿಯವರೆಗೆ ಮುಚ್ಚಿತು?
      fr: Jusqu’où le nuage a-t-il couvert la lune ?
      es: ¿Hasta dónde tapó la nube a la luna?
      de: Wie weit deckte die Wolke den Mond zu?
    right:
      en: Up to its chin
      hi: ठोड़ी तक
      ta: தாடை வரை
      kn: ಅವನ ಗಲ್ಲದವರೆಗೆ
      fr: Jusqu’au menton
      es: Hasta la barbilla
      de: Bis ans Kinn
    wrong:
      - en: Up to its nose
        hi: नाक तक
        ta: மூக்கு வரை
        kn: ಅವನ ಮೂಗಿನವರೆಗೆ
        fr: Jusqu’au bout du nez
        es: Hasta la nariz
        de: Bis an die Nase
      - en: Up to its eyes
        hi: आँखों तक
        ta: கண்கள் வரை
        kn: ಅವನ ಕಣ್ಣಿನವರೆಗೆ
        fr: Jusqu’aux yeux
        es: Hasta las pestañas
        de: Bis an die Augen
  - deeper: true
    ask:
      en: Why did Appu think of a blanket for the moon?
      hi: अप्पू को चंदा मामा के कंबल का ख़याल क्यों आया?
      ta: நிலாவுக்குப் போர்வை வேண்டும் என்று அப்புவுக்கு ஏன் தோன்றியது?
      kn: ಚಂದಮಾಮನಿಗೆ ಕಂಬಳಿ ಬೇಕು ಎಂದು ಅಪ್ಪುವಿಗೆ ಏಕೆ ಅನಿಸಿತು?
      fr: Pourquoi Appou a-t-il pensé à une couverture pour la lune ?
      es: ¿Por qué pensó Appu en una manta para la luna?
      de: Warum kam Appu auf eine Decke für den Mond?
    right:
      en: Mama had just covered him
      hi: उसे अभी कंबल मिला था
      ta: அவனுக்குப் போர்வை கிடைத்ததால்
      kn: ತನಗೆ ಕಂಬಳಿ ಸಿಕ್ಕಿದ್ದರಿಂದ
      fr: Maman venait de le couvrir
      es: Mamá acababa de taparlo
      de: Er wurde gerade zugedeckt
    wrong:
      - en: He noticed the moon shivering
        hi: चंदा मामा काँप रहे थे
        ta: நிலா குளிரில் நடுங்கியதால்
        kn: ಚಂದಮಾಮ ಚಳಿಗೆ ನಡುಗಿದ್ದರಿಂದ
        fr: La lune tremblait de froid
        es: La luna temblaba de frío
        de: Er sah den Mond zittern
      - en: Frog gave him a hint
        hi: मेंढक ने इशारा किया था
        ta: தவளை அவனுக்கு யோசனை சொன்னதால்
        kn: ಕಪ್ಪೆ ಸುಳಿವು ಕೊಟ್ಟಿದ್ದರಿಂದ
        fr: Grenouille lui avait soufflé l’idée
        es: Rana le dio una pista
        de: Der Frosch riet dazu
  - deeper: true
    ask:
      en: What would Appu most likely do if a friend could not sleep?
      hi: अगर किसी दोस्त को नींद न आए, तो अप्पू शायद क्या करेगा?
      ta: ஒரு நண்பனுக்குத் தூக்கம் வராவிட்டால், அப்பு என்ன செய்வான் என்று நினைக்கிறாய்?
      kn: ಗೆಳೆಯನಿಗೆ ನಿದ್ದೆ ಬರದಿದ್ದರೆ ಅಪ್ಪು ಬಹುಶಃ ಏನು ಮಾಡುತ್ತಾನೆ?
      fr: Que ferait sans doute Appou si un ami n’arrivait pas à dormir ?
      es: ¿Qué crees que haría Appu si un amigo no pudiera dormir?
      de: Was würde Appu wohl tun, wenn ein Freund nicht einschlafen könnte?
    right:
      en: Try idea after idea
      hi: कई तरकीबें आज़माएगा
      ta: பல வழிகளில் முயல்வான்
      kn: ಬೇರೆ ಬೇರೆ ಉಪಾಯ ಮಾಡುತ್ತಾನೆ
      fr: Essayer plusieurs idées
      es: Probar una idea tras otra
      de: Viele Ideen ausprobieren
    wrong:
      - en: Wait quietly beside him
        hi: चुपचाप पास बैठा रहेगा
        ta: அமைதியாக அருகில் காத்திருப்பான்
        kn: ಸುಮ್ಮನೆ ಪಕ್ಕದಲ್ಲಿ ಕಾಯುತ್ತಾನೆ
        fr: Attendre sagement près de lui
        es: Esperar callado a su lado
        de: Still neben ihm warten
      - en: Call Mama straight away
        hi: तुरंत माँ को बुलाएगा
        ta: உடனே அம்மாவைக் கூப்பிடுவான்
        kn: ತಕ್ಷಣ ಅಮ್ಮನನ್ನು ಕರೆಯುತ್ತಾನೆ
        fr: Appeler aussitôt Maman
        es: Llamar enseguida a mamá
        de: Sofort nach seiner Mama rufen
