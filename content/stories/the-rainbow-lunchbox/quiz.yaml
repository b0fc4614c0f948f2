3-5:
  - ask:
      en: Which white food did Nakul eat?
      hi: नकुल कौन सी सफ़ेद चीज़ खाता था?
      ta: நகுல் எந்த வெள்ளை உணவைச் சாப்பிட்டான்?
      kn: ನಕುಲ ಯಾವ ಬಿಳಿ ಊಟ ತಿನ್ನುತ್ತಿದ್ದನು?
      fr: Quel aliment blanc Nakoul mangeait-il ?
      es: ¿Qué cosa blanca comía Nakul?
      de: Welches weiße Essen mochte Nakul?
    right: rice
    wrong: [carrot, tomato]
  - ask:
      en: What did Nakul paint all day long?
      hi: नकुल दिन भर किसके चित्र बनाता था?
      ta: நகுல் நாள் முழுவதும் எதை வரைந்தான்?
      kn: ನಕುಲ ದಿನವಿಡೀ ಯಾವುದರ ಚಿತ್ರ ಬಿಡಿಸುತ್ತಿದ್ದನು?
      fr: Que peignait Nakoul toute la journée ?
      es: ¿Qué pintaba Nakul todo el día?
      de: Was malte Nakul den ganzen Tag?
    right: rainbow
    wrong: [elephant, train]
  - ask:
      en: What did Nakul look for under the bench?
      hi: नकुल बेंच के नीचे क्या ढूँढ रहा था?
      ta: நகுல் பெஞ்சுக்கு அடியில் எதைத் தேடினான்?
      kn: ನಕುಲ ಬೆಂಚಿನ ಕೆಳಗೆ ಏನು ಹುಡುಕಿದನು?
      fr: Que cherchait Nakoul sous le banc ?
      es: ¿Qué buscaba Nakul bajo el banco?
      de: Was suchte Nakul unter der Bank?
    right: spoon
    wrong: [ball, frog]
  - ask:
      en: What was red and juicy?
      hi: लाल और रसीला क्या था?
      ta: சிவப்பாகவும் சாறு நிறைந்தும் இருந்தது எது?
      kn: ಕೆಂಪಗೆ, ರಸ ತುಂಬಿಕೊಂಡಿದ್ದದ್ದು ಯಾವುದು?
      fr: Qu’est-ce qui était rouge et juteux ?
      es: ¿Qué era rojo y jugoso?
      de: Was war rot und saftig?
    right: tomato
    wrong: [banana, rice]
  - ask:
      en: What was so sweet that Nakul took eleven bites?
      hi: कौन सी चीज़ इतनी मीठी थी कि नकुल ग्यारह कौर खा गया?
      ta: இனிப்பாக இருந்ததால் நகுல் எதைப் பதினொரு முறை கடித்தான்?
      kn: ಸಿಹಿಯಾಗಿದೆ ಎಂದು ನಕುಲ ಯಾವುದನ್ನು ಹನ್ನೊಂದು ತುತ್ತು ತಿಂದನು?
      fr: Qu’est-ce qui était si sucré que Nakoul a pris onze bouchées ?
      es: ¿Qué era tan dulce que Nakul le dio once bocaditos?
      de: Was war so süß, dass Nakul elf Bissen nahm?
    right: mango
    wrong: [banana, sweets]
6-8:
  - ask:
      en: What did Nakul say colours were for?
      hi: नकुल के हिसाब से रंग किसलिए होते हैं?
      ta: வண்ணங்கள் எதற்கு என்று நகுல் சொன்னான்?
      kn: ಬಣ್ಣಗಳು ಇರುವುದು ಯಾವುದಕ್ಕೆ ಎಂದು ನಕುಲ ಹೇಳಿದನು?
      fr: D’après Nakoul, à quoi servaient les couleurs ?
      es: ¿Para qué decía Nakul que eran los colores?
      de: Wozu waren Farben für Nakul da?
    right:
      en: For painting pictures
      hi: चित्र बनाने के लिए
      ta: படம் வரைவதற்கு
      kn: ಚಿತ್ರ ಬಿಡಿಸಲು
      fr: À peindre des images
      es: Para pintar dibujos
      de: Zum Malen von Bildern
    wrong:
      - en: For dyeing clothes
        hi: कपड़े रँगने के लिए
        ta: துணிக்குச் சாயம் போட
        kn: ಬಟ್ಟೆಗೆ ಬಣ್ಣ ಹಾಕಲು
        fr: À teindre les habits
        es: Para teñir la ropa
        de: Zum Färben von Kleidern
      - en: For decorating cakes
        hi: केक सजाने के लिए
        ta: கேக்கை அலங்கரிக்க
        kn: ಕೇಕ್ ಅಲಂಕರಿಸಲು
        fr: À décorer les gâteaux
        es: Para decorar tartas
        de: Zum Verzieren von Kuchen
  - ask:
      en: Which food did Nakul not like?
      hi: नकुल को क्या पसंद नहीं आया?
      ta: நகுலுக்கு எந்த உணவு பிடிக்கவில்லை?
      kn: ನಕುಲನಿಗೆ ಯಾವುದು ಇಷ್ಟವಾಗಲಿಲ್ಲ?
      fr: Qu’est-ce que Nakoul n’a pas aimé ?
      es: ¿Qué no le gustó a Nakul?
      de: Was schmeckte Nakul nicht?
    right:
      en: Green spinach
      hi: हरा पालक
      ta: பச்சைக் கீரை
      kn: ಹಸಿರು ಪಾಲಕ್ ಸೊಪ್ಪು
      fr: Les épinards
      es: Las espinacas
      de: Der grüne Spinat
    wrong:
      - en: Green peas
        hi: हरे मटर
        ta: பச்சைப் பட்டாணி
        kn: ಹಸಿರು ಬಟಾಣಿ ಕಾಳು
        fr: Les petits pois
        es: Los guisantes
        de: Die grünen Erbsen
      - en: Red tomato
        hi: लाल टमाटर
        ta: சிவப்புத் தக்காளி
        kn: ಕೆಂಪು ಟೊಮೆಟೊ
        fr: La tomate
        es: El tomate
        de: Die rote Tomate
  - ask:
      en: What happened to Zoya’s lunch on Friday?
      hi: शुक्रवार को ज़ोया के खाने का क्या हुआ?
      ta: வெள்ளியன்று ஜோயாவின் சாப்பாட்டுக்கு என்ன ஆனது?
      kn: ಶುಕ್ರವಾರ ಜೋಯಾಳ ಊಟಕ್ಕೆ ಏನಾಯಿತು?
      fr: Qu’est-il arrivé au déjeuner de Zoya vendredi ?
      es: ¿Qué le pasó al almuerzo de Zoya el viernes?
      de: Was geschah am Freitag mit Zoyas Essen?
    right:
      en: It fell in a puddle
      hi: वह कीचड़ में गिर गया
      ta: சேற்று நீரில் விழுந்துவிட்டது
      kn: ಕೆಸರು ನೀರಿಗೆ ಬಿತ್ತು
      fr: Il est tombé dans une flaque
      es: Se cayó en un charco
      de: Es fiel in eine Pfütze
    wrong:
      - en: A crow flew off with it
        hi: उसे कौआ ले उड़ा
        ta: காகம் கொத்திச் சென்றது
        kn: ಕಾಗೆ ಕಚ್ಚಿಕೊಂಡು ಹೋಯಿತು
        fr: Un corbeau l’a emporté
        es: Se lo llevó un cuervo
        de: Eine Krähe stahl es
      - en: She left it at home
        hi: वह घर पर छूट गया
        ta: வீட்டிலேயே மறந்து வைத்துவிட்டாள்
        kn: ಮನೆಯಲ್ಲೇ ಉಳಿಯಿತು
        fr: Il est resté à la maison
        es: Se quedó en casa
        de: Es blieb zu Hause
  - ask:
      en: Where did Nakul take his mother?
      hi: नकुल अपनी माँ को कहाँ ले गया?
      ta: நகுல் அம்மாவை எங்கே கூட்டிப் போனான்?
      kn: ನಕುಲ ಅಮ್ಮನನ್ನು ಎಲ್ಲಿಗೆ ಕರೆದುಕೊಂಡು ಹೋದನು?
      fr: Où Nakoul a-t-il emmené sa maman ?
      es: ¿Adónde llevó Nakul a su madre?
      de: Wohin nahm Nakul seine Mama mit?
    right:
      en: To the market
      hi: सब्ज़ी बाज़ार
      ta: காய்கறிச் சந்தைக்கு
      kn: ತರಕಾರಿ ಸಂತೆಗೆ
      fr: Au marché
      es: Al mercado
      de: Zum Markt
    wrong:
      - en: To the garden
        hi: फलों के बाग़
        ta: பழத் தோட்டத்துக்கு
        kn: ಹಣ್ಣಿನ ತೋಟಕ್ಕೆ
        fr: Au potager
        es: Al huerto
        de: In den Garten
      - en: To Zoya’s house
        hi: ज़ोया के घर
        ta: ஜோயா வீட்டுக்கு
        kn: ಜೋಯಾಳ ಮನೆಗೆ
        fr: Chez Zoya
        es: A casa de Zoya
        de: Zu Zoya
  - ask:
      en: What were the two idlis meant to be?
      hi: नकुल के हिसाब से दो इडलियाँ क्या थीं?
      ta: இரண்டு இட்லிகளையும் நகுல் என்னவென்று சொன்னான்?
      kn: ಎರಡು ಇಡ್ಲಿಗಳನ್ನು ನಕುಲ ಏನೆಂದು ಕರೆದನು?
      fr: Que représentaient les deux idlis ?
      es: ¿Qué eran los dos idlis, según Nakul?
      de: Was sollten die zwei Idlis sein?
    right:
      en: Two clouds
      hi: दो बादल
      ta: இரண்டு மேகங்கள்
      kn: ಎರಡು ಮೋಡಗಳು
      fr: Deux nuages
      es: Dos nubes
      de: Zwei Wolken
    wrong:
      - en: Two moons
        hi: दो चाँद
        ta: இரண்டு நிலாக்கள்
        kn: ಎರಡು ಚಂದ್ರಗಳು
        fr: Deux lunes
        es: Dos lunas
        de: Zwei Monde
      - en: Two pillows
        hi: दो तकिए
        ta: இரண்டு தலையணைகள்
        kn: ಎರಡು ದಿಂಬುಗಳು
        fr: Deux oreillers
        es: Dos almohadas
        de: Zwei Kissen
9-12:
  - ask:
      en: Why did Nakul miss the rainbow on Monday?
      hi: सोमवार को नकुल इंद्रधनुष क्यों नहीं देख पाया?
      ta: திங்களன்று நகுல் ஏன் வானவில்லைப் பார்க்கவில்லை?
      kn: ಸೋಮವಾರ ನಕುಲ ಕಾಮನಬಿಲ್ಲನ್ನು ಏಕೆ ನೋಡಲಿಲ್ಲ?
      fr: Pourquoi Nakoul a-t-il raté l’arc-en-ciel lundi ?
      es: ¿Por qué se perdió Nakul el arcoíris del lunes?
      de: Warum verpasste Nakul am Montag den Regenbogen?
    right:
      en: He was under the bench
      hi: वह बेंच के नीचे था
      ta: பெஞ்சுக்கு அடியில் இருந்தான்
      kn: ಬೆಂಚಿನ ಕೆಳಗೆ ಇದ್ದನು
      fr: Il était sous le banc
      es: Estaba debajo del banco
      de: Er war unter der Bank
    wrong:
      - en: He was busy painting
        hi: वह चित्र बना रहा था
        ta: படம் வரைந்துகொண்டிருந்தான்
        kn: ಚಿತ್ರ ಬಿಡಿಸುತ್ತಿದ್ದನು
        fr: Il était occupé à peindre
        es: Estaba pintando
        de: Er malte gerade
      - en: He was at the market
        hi: वह बाज़ार गया था
        ta: சந்தைக்குப் போயிருந்தான்
        kn: ಸಂತೆಗೆ ಹೋಗಿದ್ದನು
        fr: Il était au marché
        es: Estaba en el mercado
        de: Er war auf dem Markt
  - ask:
      en: Which two colours did Zoya lose in the puddle?
      hi: ज़ोया के कौन से दो रंग कीचड़ में गिरे?
      ta: ஜோயாவின் எந்த இரண்டு நிறங்கள் சேற்றில் விழுந்தன?
      kn: ಜೋಯಾಳ ಯಾವ ಎರಡು ಬಣ್ಣಗಳು ಕೆಸರಿಗೆ ಬಿದ್ದವು?
      fr: Quelles couleurs Zoya a-t-elle perdues dans la flaque ?
      es: ¿Qué dos colores perdió Zoya en el charco?
      de: Welche zwei Farben landeten in der Pfütze?
    right:
      en: Blue and purple
      hi: नीला और बैंगनी
      ta: நீலமும் ஊதாவும்
      kn: ನೀಲಿ ಮತ್ತು ನೇರಳೆ
      fr: Le bleu et le violet
      es: El azul y el morado
      de: Blau und Lila
    wrong:
      - en: Orange and yellow
        hi: नारंगी और पीला
        ta: ஆரஞ்சும் மஞ்சளும்
        kn: ಕಿತ್ತಳೆ ಮತ್ತು ಹಳದಿ
        fr: L’orange et le jaune
        es: El naranja y el amarillo
        de: Orange und Gelb
      - en: Green and blue
        hi: हरा और नीला
        ta: பச்சையும் நீலமும்
        kn: ಹಸಿರು ಮತ್ತು ನೀಲಿ
        fr: Le vert et le bleu
        es: El verde y el azul
        de: Grün und Blau
  - ask:
      en: What was the carrot’s crunch like?
      hi: गाजर की आवाज़ किसके जैसी थी?
      ta: கேரட்டைக் கடித்த சத்தம் எதைப் போல இருந்தது?
      kn: ಕ್ಯಾರೆಟ್ ಕಚ್ಚಿದ ಸದ್ದು ಯಾವುದರಂತೆ ಇತ್ತು?
      fr: Comment la carotte craquait-elle ?
      es: ¿Cómo crujía la zanahoria?
      de: Wie krachte die Möhre?
    right:
      en: Like a clap of thunder
      hi: कड़कती बिजली जैसी
      ta: வானத்து இடி போல
      kn: ಆಕಾಶದ ಗುಡುಗಿನಂತೆ
      fr: Comme le tonnerre
      es: Como un gran trueno
      de: Wie ein Donnerschlag
    wrong:
      - en: Like a firecracker
        hi: फूटते पटाखे जैसी
        ta: பட்டாசு போல
        kn: ಸಿಡಿವ ಪಟಾಕಿಯಂತೆ
        fr: Comme un pétard
        es: Como un petardo
        de: Wie ein Feuerwerk
      - en: Like dry leaves
        hi: सूखे पत्तों जैसी
        ta: காய்ந்த இலை போல
        kn: ಒಣಗಿದ ಎಲೆಯಂತೆ
        fr: Comme des feuilles sèches
        es: Como hojas secas
        de: Wie trockenes Laub
  - deeper: true
    ask:
      en: Why did Zoya’s plan work so well?
      hi: ज़ोया की तरकीब इतनी अच्छी क्यों चली?
      ta: ஜோயாவின் திட்டம் ஏன் நன்றாக வேலை செய்தது?
      kn: ಜೋಯಾಳ ಉಪಾಯ ಏಕೆ ಅಷ್ಟು ಚೆನ್ನಾಗಿ ಫಲಿಸಿತು?
      fr: Pourquoi l’idée de Zoya a-t-elle si bien marché ?
      es: ¿Por qué funcionó tan bien el plan de Zoya?
      de: Warum klappte Zoyas Plan so gut?
    right:
      en: She made tasting a game
      hi: उसने चखने को खेल बना दिया
      ta: ருசிப்பதை விளையாட்டாக மாற்றினாள்
      kn: ರುಚಿ ನೋಡುವುದನ್ನು ಆಟವಾಗಿಸಿದಳು
      fr: Goûter est devenu un jeu
      es: Hizo que probar fuera un juego
      de: Probieren wurde zum Spiel
    wrong:
      - en: She hid vegetables in his rice
        hi: उसने चावल में सब्ज़ियाँ छिपा दीं
        ta: சாதத்தில் காய்களை ஒளித்து வைத்தாள்
        kn: ಅನ್ನದಲ್ಲಿ ತರಕಾರಿ ಬಚ್ಚಿಟ್ಟಳು
        fr: Les légumes étaient bien cachés
        es: Escondió verduras en el arroz
        de: Sie versteckte Gemüse im Reis
      - en: She promised him sweets
        hi: उसने मिठाई का लालच दिया
        ta: மிட்டாய் தருவதாகச் சொன்னாள்
        kn: ಮಿಠಾಯಿಯ ಆಸೆ ತೋರಿಸಿದಳು
        fr: Elle a promis des bonbons
        es: Le prometió caramelos
        de: Sie versprach ihm Bonbons
  - deeper: true
    ask:
      en: What best shows that Nakul had changed?
      hi: किस बात से सबसे साफ़ पता चलता है कि नकुल बदल गया?
      ta: நகுல் மாறிவிட்டான் என்பதை எது நன்றாகக் காட்டுகிறது?
      kn: ನಕುಲ ಬದಲಾದನು ಎಂಬುದನ್ನು ಯಾವುದು ಚೆನ್ನಾಗಿ ತೋರಿಸುತ್ತದೆ?
      fr: Qu’est-ce qui montre le mieux que Nakoul a changé ?
      es: ¿Qué demuestra mejor que Nakul había cambiado?
      de: Woran merkt man am besten, dass Nakul sich verändert hat?
    right:
      en: He chose colourful food himself
      hi: उसने ख़ुद रंगीन खाना चुना
      ta: வண்ண உணவைத் தானே தேர்ந்தெடுத்தான்
      kn: ಬಣ್ಣದ ಊಟವನ್ನು ತಾನೇ ಆರಿಸಿದನು
      fr: Il a choisi des aliments colorés
      es: Él mismo eligió comida de colores
      de: Er suchte selbst buntes Essen aus
    wrong:
      - en: He stopped eating anything white
        hi: उसने सफ़ेद खाना छोड़ दिया
        ta: வெள்ளை உணவையே விட்டுவிட்டான்
        kn: ಬಿಳಿ ಊಟ ತಿನ್ನುವುದನ್ನೇ ಬಿಟ್ಟನು
        fr: Il ne mange plus rien de blanc
        es: Dejó de comer cosas blancas
        de: Er aß gar nichts Weißes mehr
      - en: He learned to love spinach
        hi: उसे पालक अच्छा लगने लगा
        ta: கீரையை விரும்பிச் சாப்பிடத் தொடங்கினான்
        kn: ಪಾಲಕ್ ಸೊಪ್ಪನ್ನು ಇಷ್ಟಪಟ್ಟನು
        fr: Il adore enfin les épinards
        es: Acabaron gustándole las espinacas
        de: Er mochte auf einmal Spinat
