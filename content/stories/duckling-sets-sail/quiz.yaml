3-5:
  - ask:
      en: What was Pilu’s boat made of?
      hi: पीलू की नाव किस चीज़ की थी?
      ta: பீலுவின் படகு எதனால் ஆனது?
      kn: ಪೀಲು ಯಾವುದನ್ನು ದೋಣಿ ಮಾಡಿಕೊಂಡಳು?
      fr: Qu’est-ce qui servait de bateau à Pilou ?
      es: ¿Qué usó Pilu como barquito?
      de: Was nahm Pilu als Boot?
    right: leaf
    wrong: [basket, drum]
  - ask:
      en: What did Pilu use for a sail?
      hi: पीलू ने किस चीज़ का पाल बनाया?
      ta: பீலு எதைப் பாய்மரம் ஆக்கினாள்?
      kn: ಪೀಲು ಯಾವುದನ್ನು ಹಾಯಿ ಮಾಡಿಕೊಂಡಳು?
      fr: Qu’est-ce qui servait de voile à Pilou ?
      es: ¿Qué usó Pilu como vela del barquito?
      de: Was nahm Pilu als Segel?
    right: feather
    wrong: [blanket, kite]
  - ask:
      en: Who was having a bath?
      hi: कौन नहा रहा था?
      ta: குளித்துக்கொண்டிருந்தது யார்?
      kn: ಸ್ನಾನ ಮಾಡುತ್ತಿದ್ದದ್ದು ಯಾರು?
      fr: Qui prenait son bain ?
      es: ¿Quién se estaba bañando?
      de: Wer nahm gerade ein Bad?
    right: buffalo
    wrong: [monkey, rabbit]
  - ask:
      en: Who jumped high out of the water?
      hi: पानी से ऊँची छलाँग किसने लगाई?
      ta: தண்ணீரிலிருந்து துள்ளிக் குதித்தது யார்?
      kn: ನೀರಿನಿಂದ ಮೇಲಕ್ಕೆ ನೆಗೆದದ್ದು ಯಾರು?
      fr: Qui a sauté hors de l’eau ?
      es: ¿Quién saltó fuera del agua?
      de: Wer sprang hoch aus dem Wasser?
    right: fish
    wrong: [frog, elephant]
  - ask:
      en: What tipped the boat over?
      hi: नाव किस चीज़ से पलटी?
      ta: படகைக் கவிழ்த்தது எது?
      kn: ದೋಣಿಯನ್ನು ಮಗುಚಿದ್ದು ಯಾವುದು?
      fr: Qu’est-ce qui a renversé le bateau ?
      es: ¿Qué hizo volcar el barquito?
      de: Was kippte das Boot um?
    right: wind
    wrong: [ball, mango]
6-8:
  - ask:
      en: Why did Pilu set sail?
      hi: पीलू नाव लेकर क्यों निकली?
      ta: பீலு ஏன் படகில் புறப்பட்டாள்?
      kn: ಪೀಲು ಏಕೆ ದೋಣಿಯಲ್ಲಿ ಹೊರಟಳು?
      fr: Pourquoi Pilou est-elle partie en bateau ?
      es: ¿Para qué salió Pilu a navegar?
      de: Warum segelte Pilu los?
    right:
      en: To see round the bend
      hi: मोड़ के आगे देखने
      ta: வளைவைத் தாண்டிப் பார்க்க
      kn: ತಿರುವಿನ ಆಚೆ ನೋಡಲು
      fr: Pour voir après le tournant
      es: Para ver tras la curva
      de: Um hinter die Kurve zu schauen
    wrong:
      - en: To look for food
        hi: खाना ढूँढने
        ta: உணவு தேடி வர
        kn: ಆಹಾರ ಹುಡುಕಲು
        fr: Pour chercher à manger
        es: Para buscar comida
        de: Um Futter zu suchen
      - en: To visit a friend
        hi: दोस्त से मिलने
        ta: தோழியைப் பார்த்து வர
        kn: ಗೆಳತಿಯನ್ನು ನೋಡಲು
        fr: Pour aller voir une amie
        es: Para ver a una amiga
        de: Um eine Freundin zu besuchen
  - ask:
      en: What did the buffalo look like at first?
      hi: भैंस पहले किसके जैसी लगी?
      ta: எருமை முதலில் எதைப் போலத் தெரிந்தது?
      kn: ಎಮ್ಮೆ ಮೊದಲು ಯಾವುದರಂತೆ ಕಂಡಿತು?
      fr: À quoi le buffle ressemblait-il d’abord ?
      es: ¿Qué parecía el búfalo al principio?
      de: Wie sah der Büffel zuerst aus?
    right:
      en: A big rock
      hi: बड़ी चट्टान जैसी
      ta: பெரிய பாறை
      kn: ದೊಡ್ಡ ಬಂಡೆಯಂತೆ
      fr: À un gros rocher
      es: Una gran roca
      de: Wie ein großer Felsen
    wrong:
      - en: A floating log
        hi: बहती लकड़ी जैसी
        ta: மிதக்கும் மரக்கட்டை
        kn: ತೇಲುವ ದಿಮ್ಮಿಯಂತೆ
        fr: À un tronc flottant
        es: Un tronco flotante
        de: Wie ein treibender Stamm
      - en: An old boat
        hi: पुरानी नाव जैसी
        ta: பழைய படகு
        kn: ಹಳೆಯ ದೋಣಿಯಂತೆ
        fr: À un vieux bateau
        es: Un barco viejo
        de: Wie ein altes Boot
  - ask:
      en: What did Pilu find out when she fell in?
      hi: पानी में गिरकर पीलू को क्या पता चला?
      ta: தண்ணீரில் விழுந்ததும் பீலு என்ன தெரிந்துகொண்டாள்?
      kn: ನೀರಿಗೆ ಬಿದ್ದಾಗ ಪೀಲುವಿಗೆ ಏನು ತಿಳಿಯಿತು?
      fr: Qu’a découvert Pilou en tombant à l’eau ?
      es: ¿Qué descubrió Pilu al caer al agua?
      de: Was merkte Pilu, als sie ins Wasser fiel?
    right:
      en: She could swim
      hi: वह तैर सकती है
      ta: தன்னால் நீந்த முடியும்
      kn: ತನಗೆ ಈಜು ಬರುತ್ತದೆ
      fr: Elle savait nager
      es: Que sabía nadar
      de: Sie konnte schwimmen
    wrong:
      - en: She could fly
        hi: वह उड़ सकती है
        ta: தன்னால் பறக்க முடியும்
        kn: ತನಗೆ ಹಾರಲು ಬರುತ್ತದೆ
        fr: Elle savait voler
        es: Que sabía volar
        de: Sie konnte fliegen
      - en: The water was salty
        hi: पानी बहुत खारा है
        ta: தண்ணீர் உப்பாக இருக்கிறது
        kn: ನೀರು ಉಪ್ಪಾಗಿದೆ
        fr: L’eau était salée
        es: Que el agua era salada
        de: Das Wasser war salzig
  - ask:
      en: How did Pilu feel as the sun went down?
      hi: सूरज ढलते समय पीलू को कैसा लगा?
      ta: சூரியன் மறைந்தபோது பீலுவுக்கு எப்படி இருந்தது?
      kn: ಸೂರ್ಯ ಮುಳುಗುವಾಗ ಪೀಲುವಿಗೆ ಹೇಗೆ ಅನಿಸಿತು?
      fr: Que ressentait Pilou au coucher du soleil ?
      es: ¿Qué sintió Pilu al ponerse el sol?
      de: Wie ging es Pilu, als die Sonne unterging?
    right:
      en: She missed Mama
      hi: माँ की याद आई
      ta: அம்மா நினைவு வந்தது
      kn: ಅಮ್ಮನ ನೆನಪಾಯಿತು
      fr: Sa maman lui manquait
      es: Quería ver a mamá
      de: Sie vermisste Mama
    wrong:
      - en: She felt hungry
        hi: बहुत भूख लगी
        ta: மிகவும் பசித்தது
        kn: ತುಂಬಾ ಹಸಿವಾಯಿತು
        fr: Elle avait très faim
        es: Tenía mucha hambre
        de: Sie hatte Hunger
      - en: She felt cold
        hi: बहुत ठंड लगी
        ta: மிகவும் குளிராக இருந்தது
        kn: ತುಂಬಾ ಚಳಿಯಾಯಿತು
        fr: Elle avait froid
        es: Tenía frío
        de: Ihr war kalt
  - ask:
      en: Who looked like a soft white cloud?
      hi: नरम सफ़ेद बादल जैसा कौन दिखा?
      ta: வெள்ளைப் பஞ்சு மேகம் போலத் தெரிந்தது யார்?
      kn: ಮೆತ್ತನೆಯ ಬಿಳಿ ಮೋಡದಂತೆ ಕಂಡದ್ದು ಯಾರು?
      fr: Qui ressemblait à un doux nuage blanc ?
      es: ¿Quién parecía una nube blanca y suave?
      de: Wer sah aus wie eine weiche weiße Wolke?
    right:
      en: Mama Duck
      hi: पीलू की माँ
      ta: அம்மா வாத்து
      kn: ಅಮ್ಮ ಬಾತು
      fr: Maman Cane
      es: Mamá Pata
      de: Mama Ente
    wrong:
      - en: A little lamb
        hi: छोटा मेमना
        ta: சின்ன ஆட்டுக்குட்டி
        kn: ಪುಟ್ಟ ಕುರಿಮರಿ
        fr: Un petit agneau
        es: Un corderito
        de: Ein kleines Lamm
      - en: A swan
        hi: एक हंस
        ta: ஓர் அன்னம்
        kn: ಒಂದು ಹಂಸ
        fr: Un cygne
        es: Un cisne
        de: Ein Schwan
9-12:
  - ask:
      en: In which order did Pilu meet her surprises?
      hi: पीलू को ये सब किस क्रम में मिले?
      ta: பீலு இவற்றை எந்த வரிசையில் சந்தித்தாள்?
      kn: ಪೀಲುವಿಗೆ ಇವು ಯಾವ ಕ್ರಮದಲ್ಲಿ ಎದುರಾದವು?
      fr: Dans quel ordre Pilou a-t-elle fait ses rencontres ?
      es: ¿En qué orden llegaron las sorpresas de Pilu?
      de: In welcher Reihenfolge kamen Pilus Überraschungen?
    right:
      en: Buffalo, fish, wind
      hi: भैंस, मछली, हवा
      ta: எருமை, மீன், காற்று
      kn: ಎಮ್ಮೆ, ಮೀನು, ಗಾಳಿ
      fr: Buffle, poisson, vent
      es: Búfalo, pez, viento
      de: Büffel, Fisch, Wind
    wrong:
      - en: Fish, buffalo, wind
        hi: मछली, भैंस, हवा
        ta: மீன், எருமை, காற்று
        kn: ಮೀನು, ಎಮ್ಮೆ, ಗಾಳಿ
        fr: Poisson, buffle, vent
        es: Pez, búfalo, viento
        de: Fisch, Büffel, Wind
      - en: Buffalo, wind, fish
        hi: भैंस, हवा, मछली
        ta: எருமை, காற்று, மீன்
        kn: ಎಮ್ಮೆ, ಗಾಳಿ, ಮೀನು
        fr: Buffle, vent, poisson
        es: Búfalo, viento, pez
        de: Büffel, Wind, Fisch
  - ask:
      en: How did Pilu get back to Mama?
      hi: पीलू माँ के पास वापस कैसे पहुँची?
      ta: பீலு அம்மாவிடம் எப்படித் திரும்பி வந்தாள்?
      kn: ಪೀಲು ಅಮ್ಮನ ಬಳಿಗೆ ಹೇಗೆ ಮರಳಿದಳು?
      fr: Comment Pilou a-t-elle retrouvé Maman ?
      es: ¿Cómo volvió Pilu con mamá?
      de: Wie kam Pilu zu Mama zurück?
    right:
      en: She went round the island
      hi: टापू का चक्कर लगाकर
      ta: தீவைச் சுற்றி வந்தாள்
      kn: ದ್ವೀಪವನ್ನು ಸುತ್ತಿ ಬಂದಳು
      fr: En faisant le tour de l’île
      es: Dio la vuelta a la isla
      de: Sie umrundete die Insel
    wrong:
      - en: She followed the fish
        hi: मछली के पीछे तैरकर
        ta: மீனைப் பின்தொடர்ந்தாள்
        kn: ಮೀನನ್ನು ಹಿಂಬಾಲಿಸಿದಳು
        fr: En suivant le poisson
        es: Siguió al pez
        de: Sie folgte dem Fisch
      - en: She rode on the buffalo
        hi: भैंस की पीठ पर बैठकर
        ta: எருமை மேல் ஏறி வந்தாள்
        kn: ಎಮ್ಮೆಯ ಮೇಲೆ ಕುಳಿತು ಬಂದಳು
        fr: Sur le dos du buffle
        es: Se montó en el búfalo
        de: Sie ritt auf dem Büffel
  - ask:
      en: What did the jumping fish look like?
      hi: उछलती मछली किसके जैसी लगी?
      ta: துள்ளிய மீன் எதைப் போலத் தெரிந்தது?
      kn: ನೆಗೆದ ಮೀನು ಯಾವುದರಂತೆ ಕಂಡಿತು?
      fr: À quoi ressemblait le poisson qui sautait ?
      es: ¿Qué parecía el pez que saltaba?
      de: Wie sah der springende Fisch aus?
    right:
      en: A flying flower
      hi: उड़ते फूल जैसी
      ta: பறக்கும் பூ
      kn: ಹಾರುವ ಹೂವಿನಂತೆ
      fr: À une fleur volante
      es: Una flor voladora
      de: Wie eine fliegende Blume
    wrong:
      - en: A falling star
        hi: टूटते तारे जैसी
        ta: விழும் நட்சத்திரம்
        kn: ಬೀಳುವ ನಕ್ಷತ್ರದಂತೆ
        fr: À une étoile filante
        es: Una estrella fugaz
        de: Wie eine Sternschnuppe
      - en: A little kite
        hi: छोटी पतंग जैसी
        ta: சிறு பட்டம்
        kn: ಪುಟ್ಟ ಗಾಳಿಪಟದಂತೆ
        fr: À un cerf-volant
        es: Una cometa
        de: Wie ein Papierdrachen
  - deeper: true
    ask:
      en: Why might Mama have let Pilu go so calmly?
      hi: माँ ने पीलू को बिना घबराए क्यों जाने दिया होगा?
      ta: அம்மா ஏன் கவலைப்படாமல் பீலுவை அனுப்பியிருப்பார்?
      kn: ಅಮ್ಮ ಚಿಂತೆಯಿಲ್ಲದೆ ಪೀಲುವನ್ನು ಏಕೆ ಕಳುಹಿಸಿರಬಹುದು?
      fr: Pourquoi Maman a-t-elle laissé partir Pilou sans s’inquiéter ?
      es: ¿Por qué dejaría mamá ir a Pilu con tanta calma?
      de: Warum ließ Mama Pilu wohl so ruhig ziehen?
    right:
      en: The way led back home
      hi: रास्ता घर ही लौटता था
      ta: அந்த வழி வீட்டுக்கே திரும்பும்
      kn: ಆ ದಾರಿ ಮನೆಗೇ ಮರಳುತ್ತಿತ್ತು
      fr: Le chemin ramenait au nid
      es: El camino volvía a casa
      de: Der Weg führte wieder heim
    wrong:
      - en: The boat could never tip
        hi: नाव पलट ही नहीं सकती थी
        ta: அந்தப் படகு கவிழவே கவிழாது
        kn: ದೋಣಿ ಮಗುಚಲು ಸಾಧ್ಯವೇ ಇರಲಿಲ್ಲ
        fr: Le bateau ne pouvait pas chavirer
        es: El barquito no podía volcar
        de: Das Boot konnte nicht kippen
      - en: Pilu had often gone before
        hi: पीलू कई बार जा चुकी थी
        ta: பீலு பல முறை போயிருக்கிறாள்
        kn: ಪೀಲು ಹಲವು ಬಾರಿ ಹೋಗಿದ್ದಳು
        fr: Pilou y allait souvent
        es: Pilu iba allí a menudo
        de: Pilu war schon oft dort
  - deeper: true
    ask:
      en: What does Pilu’s favourite bend tell us about her?
      hi: पीलू के मनपसंद मोड़ से उसके बारे में क्या पता चलता है?
      ta: பீலுவுக்குப் பிடித்த வளைவு அவளைப் பற்றி என்ன சொல்கிறது?
      kn: ಪೀಲುವಿನ ಇಷ್ಟದ ತಿರುವು ಅವಳ ಬಗ್ಗೆ ಏನು ಹೇಳುತ್ತದೆ?
      fr: Que nous apprend sur Pilou son tournant préféré ?
      es: ¿Qué nos dice de Pilu su curva favorita?
      de: Was verrät Pilus Lieblingskurve über sie?
    right:
      en: She loves Mama most of all
      hi: उसे माँ सबसे प्यारी हैं
      ta: அம்மாவைத்தான் மிகவும் பிடிக்கும்
      kn: ಅಮ್ಮನೇ ಎಲ್ಲಕ್ಕಿಂತ ಹೆಚ್ಚು ಇಷ್ಟ
      fr: Elle aime Maman plus que tout
      es: Quiere a mamá más que nada
      de: Sie hat Mama am liebsten
    wrong:
      - en: She found the trip boring
        hi: उसे सैर में मज़ा नहीं आया
        ta: பயணம் சலிப்பாக இருந்தது
        kn: ಪಯಣ ಅವಳಿಗೆ ಬೇಸರ ತಂದಿತು
        fr: Le voyage l’a ennuyée
        es: El viaje le pareció aburrido
        de: Sie fand die Reise langweilig
      - en: She is afraid of water
        hi: वह पानी से डरती है
        ta: தண்ணீரைக் கண்டால் பயம்
        kn: ಅವಳಿಗೆ ನೀರೆಂದರೆ ಭಯ
        fr: Elle a peur de l’eau
        es: Le tiene miedo al agua
        de: Sie hat Angst vor Wasser
