3-5:
  - ask:
      en: Who flew over the dry fields?
      hi: सूखे खेतों के ऊपर कौन उड़ रहा था?
      ta: வறண்ட வயல்களின் மேல் பறந்தது யார்?
      kn: ಒಣಗಿದ ಹೊಲಗಳ ಮೇಲೆ ಹಾರಿದ್ದು ಯಾರು?
      fr: Qui survolait les champs tout secs ?
      es: ¿Quién volaba sobre los campos secos?
      de: Wer flog über die trockenen Felder?
    right: crow
    wrong: [sparrow, kite]
  - ask:
      en: What was Kala looking for?
      hi: कला क्या ढूँढ रही थी?
      ta: கலா எதைத் தேடியது?
      kn: ಕಲಾ ಏನನ್ನು ಹುಡುಕುತ್ತಿತ್ತು?
      fr: Que cherchait Kala ?
      es: ¿Qué buscaba Kala?
      de: Was suchte Kala?
    right: water
    wrong: [mango, ball]
  - ask:
      en: Who was sitting in the dry pond?
      hi: सूखे तालाब में कौन बैठा था?
      ta: வற்றிய குளத்தில் உட்கார்ந்திருந்தது யார்?
      kn: ಬತ್ತಿದ ಕೆರೆಯಲ್ಲಿ ಕುಳಿತಿದ್ದದ್ದು ಯಾರು?
      fr: Qui était dans la mare asséchée ?
      es: ¿Quién estaba en la charca seca?
      de: Wer saß im trockenen Teich?
    right: sparrow
    wrong: [frog, elephant]
  - ask:
      en: What did Kala find under the tree?
      hi: कला को पेड़ के नीचे क्या मिला?
      ta: மரத்தடியில் கலா எதைப் பார்த்தது?
      kn: ಮರದ ಕೆಳಗೆ ಕಲಾಗೆ ಏನು ಸಿಕ್ಕಿತು?
      fr: Qu’est-ce que Kala a trouvé sous l’arbre ?
      es: ¿Qué encontró Kala bajo el árbol?
      de: Was fand Kala unter dem Baum?
    right: clay-pot
    wrong: [basket, drum]
  - ask:
      en: Plop, plop, plop! What did Kala drop in?
      hi: टुप, टुप, टुप! कला ने अंदर क्या डाला?
      ta: தொபுக், தொபுக், தொபுக்! கலா உள்ளே எதைப் போட்டது?
      kn: ಪುಳಕ್, ಪುಳಕ್, ಪುಳಕ್! ಕಲಾ ಒಳಗೆ ಏನು ಹಾಕಿತು?
      fr: Plouf, plouf, plouf ! Qu’est-ce que Kala a fait tomber ?
      es: ¡Plof, plof, plof! ¿Qué echó Kala dentro?
      de: Plumps, plumps, plumps! Was warf Kala hinein?
    right: pebbles
    wrong: [leaf, flower]
6-8:
  - ask:
      en: Why could Chinni not fly?
      hi: चिन्नी उड़ क्यों नहीं पा रही थी?
      ta: சின்னியால் ஏன் பறக்க முடியவில்லை?
      kn: ಚಿನ್ನಿಗೆ ಏಕೆ ಹಾರಲು ಆಗಲಿಲ್ಲ?
      fr: Pourquoi Tchinni ne pouvait-elle pas voler ?
      es: ¿Por qué no podía volar Chinni?
      de: Warum konnte Tschinni nicht fliegen?
    right:
      en: She was too thirsty
      hi: वह बहुत प्यासी थी
      ta: மிகவும் தாகமாக இருந்தது
      kn: ತುಂಬಾ ಬಾಯಾರಿಕೆ ಆಗಿತ್ತು
      fr: Elle avait trop soif
      es: Tenía demasiada sed
      de: Sie war zu durstig
    wrong:
      - en: She had hurt her wing
        hi: उसके पंख में चोट थी
        ta: சிறகில் அடிபட்டிருந்தது
        kn: ರೆಕ್ಕೆಗೆ ಪೆಟ್ಟಾಗಿತ್ತು
        fr: Son aile était blessée
        es: Tenía un ala herida
        de: Ihr Flügel war verletzt
      - en: She was too hungry
        hi: वह बहुत भूखी थी
        ta: மிகவும் பசியாக இருந்தது
        kn: ತುಂಬಾ ಹಸಿವು ಆಗಿತ್ತು
        fr: Elle avait trop faim
        es: Tenía demasiada hambre
        de: Sie war zu hungrig
  - ask:
      en: Where did Kala find the pot?
      hi: कला को घड़ा कहाँ मिला?
      ta: கலா பானையை எங்கே பார்த்தது?
      kn: ಕಲಾಗೆ ಮಡಕೆ ಎಲ್ಲಿ ಸಿಕ್ಕಿತು?
      fr: Où Kala a-t-elle trouvé la cruche ?
      es: ¿Dónde encontró Kala el cántaro?
      de: Wo fand Kala den Krug?
    right:
      en: Beside a hut
      hi: झोपड़ी के पास
      ta: குடிசை அருகே
      kn: ಗುಡಿಸಲಿನ ಪಕ್ಕ
      fr: Près d’une cabane
      es: Junto a una choza
      de: Neben einer Hütte
    wrong:
      - en: Beside a well
        hi: कुएँ के पास
        ta: கிணறு அருகே
        kn: ಬಾವಿಯ ಪಕ್ಕ
        fr: Près d’un puits
        es: Junto a un pozo
        de: Neben einem Brunnen
      - en: In the pond
        hi: सूखे तालाब में
        ta: வற்றிய குளத்தில்
        kn: ಬತ್ತಿದ ಕೆರೆಯಲ್ಲಿ
        fr: Au fond de la mare
        es: En la charca seca
        de: Mitten im Teich
  - ask:
      en: Why could Kala not drink straight away?
      hi: कला तुरंत पानी क्यों नहीं पी पाई?
      ta: கலாவால் ஏன் உடனே தண்ணீர் குடிக்க முடியவில்லை?
      kn: ಕಲಾಗೆ ತಕ್ಷಣ ನೀರು ಕುಡಿಯಲು ಏಕೆ ಆಗಲಿಲ್ಲ?
      fr: Pourquoi Kala n’a-t-elle pas pu boire tout de suite ?
      es: ¿Por qué no pudo Kala beber enseguida?
      de: Warum konnte Kala nicht gleich trinken?
    right:
      en: The water was too low
      hi: पानी बहुत नीचे था
      ta: தண்ணீர் அடியில் இருந்தது
      kn: ನೀರು ತುಂಬಾ ಕೆಳಗಿತ್ತು
      fr: L’eau était trop basse
      es: El agua estaba muy abajo
      de: Das Wasser stand zu niedrig
    wrong:
      - en: The water was too hot
        hi: पानी बहुत गरम था
        ta: தண்ணீர் சூடாக இருந்தது
        kn: ನೀರು ತುಂಬಾ ಬಿಸಿಯಾಗಿತ್ತು
        fr: L’eau était trop chaude
        es: El agua estaba muy caliente
        de: Das Wasser war zu heiß
      - en: The pot had a lid
        hi: घड़े पर ढक्कन लगा था
        ta: பானை மூடி இருந்தது
        kn: ಮಡಕೆಗೆ ಮುಚ್ಚಳ ಇತ್ತು
        fr: La cruche était fermée
        es: El cántaro tenía tapa
        de: Der Krug hatte einen Deckel
  - ask:
      en: What happened when Kala pushed the pot?
      hi: कला ने घड़े को धक्का दिया, तो क्या हुआ?
      ta: கலா பானையைத் தள்ளியபோது என்ன நடந்தது?
      kn: ಕಲಾ ಮಡಕೆಯನ್ನು ತಳ್ಳಿದಾಗ ಏನಾಯಿತು?
      fr: Que s’est-il passé quand Kala a poussé la cruche ?
      es: ¿Qué pasó cuando Kala empujó el cántaro?
      de: Was geschah, als Kala gegen den Krug drückte?
    right:
      en: Kala fell on her tail
      hi: कला ख़ुद लुढ़क गई
      ta: கலா கீழே விழுந்தது
      kn: ಕಲಾ ಕೆಳಗೆ ಬಿತ್ತು
      fr: Kala est tombée en arrière
      es: Kala cayó patas arriba
      de: Kala kippte selbst um
    wrong:
      - en: The pot cracked
        hi: घड़ा चटक गया
        ta: பானையில் விரிசல் விழுந்தது
        kn: ಮಡಕೆ ಬಿರುಕು ಬಿಟ್ಟಿತು
        fr: La cruche s’est fendue
        es: El cántaro se rompió
        de: Der Krug bekam Risse
      - en: The water spilled
        hi: थोड़ा पानी छलक गया
        ta: தண்ணீர் சிந்தியது
        kn: ನೀರು ಚೆಲ್ಲಿತು
        fr: L’eau s’est renversée
        es: El agua se derramó
        de: Das Wasser lief aus
  - ask:
      en: What did Chinni bring to help Kala?
      hi: कला की मदद के लिए चिन्नी क्या लाई?
      ta: கலாவுக்கு உதவ சின்னி என்ன கொண்டு வந்தது?
      kn: ಕಲಾಗೆ ಸಹಾಯ ಮಾಡಲು ಚಿನ್ನಿ ಏನು ತಂದಿತು?
      fr: Qu’est-ce que Tchinni a apporté pour aider Kala ?
      es: ¿Qué trajo Chinni para ayudar a Kala?
      de: Was brachte Tschinni, um Kala zu helfen?
    right:
      en: One little pebble
      hi: एक नन्हा कंकड़
      ta: ஒரு குட்டிக் கல்
      kn: ಒಂದು ಪುಟ್ಟ ಕಲ್ಲು
      fr: Un petit caillou
      es: Una piedrita diminuta
      de: Einen kleinen Kiesel
    wrong:
      - en: One long, thin straw
        hi: एक लंबा तिनका
        ta: ஒரு நீளமான வைக்கோல்
        kn: ಒಂದು ಉದ್ದ ಹುಲ್ಲುಕಡ್ಡಿ
        fr: Une longue paille
        es: Una brizna de paja seca
        de: Einen langen Strohhalm
      - en: One green leaf
        hi: एक ताज़ा हरा पत्ता
        ta: ஒரு பச்சை இலை
        kn: ಒಂದು ಹಸಿರು ಎಲೆ
        fr: Une feuille verte
        es: Una hojita verde
        de: Ein grünes Blatt
9-12:
  - ask:
      en: What did Kala hope was not in the pot?
      hi: कला को घड़े में क्या निकलने का डर था?
      ta: பானையில் எது இருக்கக் கூடாது என்று கலா நினைத்தது?
      kn: ಮಡಕೆಯಲ್ಲಿ ಏನು ಇರಬಾರದು ಎಂದು ಕಲಾ ಬಯಸಿತು?
      fr: Qu’est-ce que Kala espérait ne pas trouver dans la cruche ?
      es: ¿Qué no quería encontrar Kala en el cántaro?
      de: Was wollte Kala auf keinen Fall im Krug finden?
    right:
      en: Sour pickles
      hi: खट्टा अचार
      ta: கார ஊறுகாய்
      kn: ಖಾರದ ಉಪ್ಪಿನಕಾಯಿ
      fr: Des cornichons
      es: Unos pepinillos
      de: Saure Gurken
    wrong:
      - en: Dry lentils
        hi: सूखी दाल
        ta: காய்ந்த பருப்பு
        kn: ಒಣಗಿದ ಬೇಳೆ
        fr: Des lentilles
        es: Unas lentejas
        de: Trockene Linsen
      - en: Hot chillies
        hi: तीखी मिर्च
        ta: பச்சை மிளகாய்
        kn: ಹಸಿರು ಮೆಣಸಿನಕಾಯಿ
        fr: Des piments forts
        es: Unos chiles picantes
        de: Scharfe Chilis
  - ask:
      en: How did the first pebble get into the pot?
      hi: पहला कंकड़ घड़े में कैसे पहुँचा?
      ta: முதல் கல் பானைக்குள் எப்படி விழுந்தது?
      kn: ಮೊದಲ ಕಲ್ಲು ಮಡಕೆಯೊಳಗೆ ಹೇಗೆ ಬಿತ್ತು?
      fr: Comment le premier caillou est-il arrivé dans la cruche ?
      es: ¿Cómo llegó la primera piedrita al cántaro?
      de: Wie kam der erste Kiesel in den Krug?
    right:
      en: Kala kicked it
      hi: कला की ठोकर से
      ta: கலா அதை உதைத்ததால்
      kn: ಕಲಾ ಅದನ್ನು ಒದ್ದಿದ್ದರಿಂದ
      fr: Kala a tapé dedans
      es: Kala le dio una patada
      de: Kala trat dagegen
    wrong:
      - en: Chinni dropped it
        hi: चिन्नी की चोंच से
        ta: சின்னி அதைப் போட்டதால்
        kn: ಚಿನ್ನಿ ಅದನ್ನು ಹಾಕಿದ್ದರಿಂದ
        fr: Tchinni l’a lâché
        es: Chinni la dejó caer
        de: Tschinni warf ihn
      - en: The wind blew it
        hi: हवा के झोंके से
        ta: காற்று அடித்ததால்
        kn: ಗಾಳಿ ಬೀಸಿದ್ದರಿಂದ
        fr: Le vent l’a poussé
        es: El viento la empujó
        de: Der Wind blies ihn hinein
  - ask:
      en: Why did the water rise in the pot?
      hi: घड़े में पानी ऊपर क्यों आया?
      ta: பானையில் தண்ணீர் ஏன் மேலே வந்தது?
      kn: ಮಡಕೆಯಲ್ಲಿ ನೀರು ಏಕೆ ಮೇಲೆ ಬಂತು?
      fr: Pourquoi l’eau est-elle montée dans la cruche ?
      es: ¿Por qué subió el agua en el cántaro?
      de: Warum stieg das Wasser im Krug?
    right:
      en: The pebbles took up space
      hi: कंकड़ों ने जगह घेर ली
      ta: கற்கள் இடத்தை அடைத்தன
      kn: ಕಲ್ಲುಗಳು ಜಾಗ ಹಿಡಿದವು
      fr: Les cailloux prenaient sa place
      es: Las piedritas ocupaban espacio
      de: Die Kiesel brauchten Platz
    wrong:
      - en: The pebbles warmed it up
        hi: कंकड़ों ने उसे गरम किया
        ta: கற்கள் அதைச் சூடாக்கின
        kn: ಕಲ್ಲುಗಳು ಅದನ್ನು ಬಿಸಿಮಾಡಿದವು
        fr: Les cailloux la réchauffaient
        es: Las piedritas la calentaban
        de: Die Kiesel wärmten es
      - en: The pebbles leaked more water
        hi: कंकड़ों से पानी निकला
        ta: கற்களிலிருந்து நீர் கசிந்தது
        kn: ಕಲ್ಲುಗಳಿಂದ ನೀರು ಜಿನುಗಿತು
        fr: Les cailloux libéraient de l’eau
        es: Las piedritas soltaban más agua
        de: Die Kiesel gaben Wasser ab
  - deeper: true
    ask:
      en: If you had no pebbles, what would you drop in to raise the water?
      hi: कंकड़ न हों, तो पानी ऊपर लाने के लिए तुम्हें क्या डालना चाहिए?
      ta: கற்கள் இல்லாவிட்டால், தண்ணீரை மேலே கொண்டு வர நீ எதைப் போடுவாய்?
      kn: ಕಲ್ಲುಗಳು ಇಲ್ಲದಿದ್ದರೆ, ನೀರು ಮೇಲೆ ಬರಲು ನೀನು ಏನು ಹಾಕುತ್ತೀಯ?
      fr: Sans cailloux, que mettrais-tu dans la cruche pour faire monter l’eau ?
      es: Si no tuvieras piedritas, ¿qué echarías para hacer subir el agua?
      de: Was würdest du statt der Kiesel hineinwerfen, damit das Wasser steigt?
    right:
      en: Glass marbles
      hi: काँच के कंचे
      ta: கோலிக் குண்டுகள்
      kn: ಗಾಜಿನ ಗೋಲಿಗಳು
      fr: Des billes de verre
      es: Canicas de vidrio
      de: Murmeln aus Glas
    wrong:
      - en: Dry leaves
        hi: सूखे पत्ते
        ta: காய்ந்த இலைகள்
        kn: ಒಣಗಿದ ಎಲೆಗಳು
        fr: Des feuilles sèches
        es: Hojas secas
        de: Trockene Blätter
      - en: Balls of cotton
        hi: रुई के गोले
        ta: பஞ்சு உருண்டைகள்
        kn: ಹತ್ತಿಯ ಉಂಡೆಗಳು
        fr: Des boules de coton
        es: Bolitas de algodón
        de: Bällchen aus Watte
  - deeper: true
    ask:
      en: Why did Kala keep going when her wings ached?
      hi: पंख दुखने पर भी कला क्यों नहीं रुकी?
      ta: சிறகுகள் வலித்தபோதும் கலா ஏன் நிறுத்தவில்லை?
      kn: ರೆಕ್ಕೆ ನೋಯುತ್ತಿದ್ದರೂ ಕಲಾ ಏಕೆ ನಿಲ್ಲಿಸಲಿಲ್ಲ?
      fr: Pourquoi Kala a-t-elle continué malgré ses ailes douloureuses ?
      es: ¿Por qué siguió Kala aunque le dolían las alas?
      de: Warum machte Kala weiter, obwohl ihre Flügel wehtaten?
    right:
      en: To keep her promise
      hi: अपना वादा निभाने के लिए
      ta: கொடுத்த வாக்கைக் காப்பாற்ற
      kn: ಕೊಟ್ಟ ಮಾತು ಉಳಿಸಿಕೊಳ್ಳಲು
      fr: Pour tenir sa promesse
      es: Para cumplir su promesa
      de: Um ihr Versprechen zu halten
    wrong:
      - en: To teach Chinni a trick
        hi: चिन्नी को सिखाने के लिए
        ta: சின்னிக்கு வித்தை கற்றுக்கொடுக்க
        kn: ಚಿನ್ನಿಗೆ ಉಪಾಯ ಕಲಿಸಲು
        fr: Pour montrer l’astuce à Tchinni
        es: Para enseñarle algo a Chinni
        de: Um Tschinni etwas beizubringen
      - en: To help her chicks
        hi: अपने बच्चों की ख़ातिर
        ta: தன் குஞ்சுகளுக்கு உதவ
        kn: ತನ್ನ ಮರಿಗಳಿಗೆ ಸಹಾಯ ಮಾಡಲು
        fr: Pour aider ses petits
        es: Para ayudar a sus polluelos
        de: Um ihren Küken zu helfen
