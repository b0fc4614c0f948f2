3-5:
  - ask:
      en: Who looked after the shop?
      hi: दुकान कौन सँभालता था?
      ta: கடையைக் கவனித்தது யார்?
      kn: ಅಂಗಡಿಯನ್ನು ನೋಡಿಕೊಳ್ಳುತ್ತಿದ್ದದ್ದು ಯಾರು?
      fr: Qui tenait la boutique ?
      es: ¿Quién atendía la tienda?
      de: Wer führte den Laden?
    right: parrot
    wrong: [monkey, rabbit]
  - ask:
      en: Who came to visit Nikhil?
      hi: निखिल से मिलने कौन आया?
      ta: நிகிலைப் பார்க்க வந்தது யார்?
      kn: ನಿಖಿಲನನ್ನು ನೋಡಲು ಬಂದವರು ಯಾರು?
      fr: Qui est venu voir Nikhil ?
      es: ¿Quién vino a visitar a Nikhil?
      de: Wer kam Nikhil besuchen?
    right: grandmother
    wrong: [king, girl]
  - ask:
      en: What was each word kept in?
      hi: हर शब्द किसमें रखा था?
      ta: ஒவ்வொரு சொல்லும் எதில் இருந்தது?
      kn: ಪ್ರತಿ ಪದವನ್ನೂ ಯಾವುದರಲ್ಲಿ ಇಡಲಾಗಿತ್ತು?
      fr: Dans quoi chaque mot était-il rangé ?
      es: ¿Dónde se guardaba cada palabra?
      de: Worin wurde jedes Wort aufbewahrt?
    right: jar
    wrong: [basket, sock]
  - ask:
      en: What was Grandmother looking at in the kitchen?
      hi: रसोई में दादी क्या देख रही थीं?
      ta: சமையலறையில் பாட்டி எதைப் பார்த்துக்கொண்டிருந்தார்?
      kn: ಅಡುಗೆಮನೆಯಲ್ಲಿ ಅಜ್ಜಿ ಏನನ್ನು ನೋಡುತ್ತಿದ್ದರು?
      fr: Que regardait Grand-mère dans la cuisine ?
      es: ¿Qué miraba la abuela en la cocina?
      de: Was schaute Großmutter in der Küche an?
    right: book
    wrong: [tablet, flower]
  - ask:
      en: What did Nikhil and Grandmother slice together?
      hi: निखिल और दादी ने मिलकर क्या काटा?
      ta: நிகிலும் பாட்டியும் சேர்ந்து எதை நறுக்கினார்கள்?
      kn: ನಿಖಿಲ್ ಮತ್ತು ಅಜ್ಜಿ ಒಟ್ಟಿಗೆ ಏನನ್ನು ಹೆಚ್ಚಿದರು?
      fr: Qu’ont coupé ensemble Nikhil et Grand-mère ?
      es: ¿Qué cortaron juntos Nikhil y la abuela?
      de: Was schnitten Nikhil und Großmutter zusammen?
    right: mango
    wrong: [banana, carrot]
6-8:
  - ask:
      en: What colour was the shop’s door?
      hi: दुकान का दरवाज़ा किस रंग का था?
      ta: கடையின் கதவு என்ன நிறம்?
      kn: ಅಂಗಡಿಯ ಬಾಗಿಲು ಯಾವ ಬಣ್ಣದ್ದು?
      fr: De quelle couleur était la porte de la boutique ?
      es: ¿De qué color era la puerta de la tienda?
      de: Welche Farbe hatte die Ladentür?
    right:
      en: It was green
      hi: हरे रंग का
      ta: பச்சை நிறம்
      kn: ಹಸಿರು ಬಣ್ಣ
      fr: Elle était verte
      es: Era verde
      de: Sie war grün
    wrong:
      - en: It was red
        hi: लाल रंग का
        ta: சிவப்பு நிறம்
        kn: ಕೆಂಪು ಬಣ್ಣ
        fr: Elle était rouge
        es: Era roja
        de: Sie war rot
      - en: It was blue
        hi: नीले रंग का
        ta: நீல நிறம்
        kn: ನೀಲಿ ಬಣ್ಣ
        fr: Elle était bleue
        es: Era azul
        de: Sie war blau
  - ask:
      en: What did each word cost?
      hi: हर शब्द का दाम क्या था?
      ta: ஒரு சொல்லின் விலை என்ன?
      kn: ಒಂದು ಪದದ ಬೆಲೆ ಏನು?
      fr: Combien coûtait chaque mot ?
      es: ¿Cuánto costaba cada palabra?
      de: Was kostete jedes Wort?
    right:
      en: One mistake
      hi: एक ग़लती
      ta: ஒரு தப்பு
      kn: ಒಂದು ತಪ್ಪು
      fr: Une faute
      es: Un error
      de: Einen Fehler
    wrong:
      - en: One secret
        hi: एक राज़
        ta: ஒரு ரகசியம்
        kn: ಒಂದು ಗುಟ್ಟು
        fr: Un secret
        es: Un secreto
        de: Ein Geheimnis
      - en: One song
        hi: एक गाना
        ta: ஒரு பாடல்
        kn: ಒಂದು ಹಾಡು
        fr: Une chanson
        es: Una canción
        de: Ein Lied
  - ask:
      en: What did Nikhil hear in one of the jars?
      hi: एक मर्तबान में निखिल को क्या सुनाई दिया?
      ta: ஒரு ஜாடியில் நிகிலுக்கு என்ன கேட்டது?
      kn: ಒಂದು ಜಾಡಿಯಲ್ಲಿ ನಿಖಿಲನಿಗೆ ಏನು ಕೇಳಿಸಿತು?
      fr: Qu’a entendu Nikhil dans l’un des bocaux ?
      es: ¿Qué oyó Nikhil en uno de los frascos?
      de: Was hörte Nikhil in einem der Gläser?
    right:
      en: Rain on a roof
      hi: छत पर बारिश
      ta: கூரையில் மழைச் சத்தம்
      kn: ಹೆಂಚಿನ ಮೇಲೆ ಮಳೆ
      fr: La pluie sur un toit
      es: Lluvia en un tejado
      de: Regen auf einem Dach
    wrong:
      - en: Waves on a beach
        hi: किनारे पर लहरें
        ta: கடல் அலைச் சத்தம்
        kn: ಕಡಲಿನ ಅಲೆಗಳು
        fr: Les vagues sur une plage
        es: Olas en una playa
        de: Wellen am Strand
      - en: A school bell
        hi: स्कूल की घंटी
        ta: பள்ளி மணிச் சத்தம்
        kn: ಶಾಲೆಯ ಗಂಟೆ
        fr: La cloche de l’école
        es: El timbre de la escuela
        de: Eine Schulglocke
  - ask:
      en: What did Nikhil say instead of “my name”?
      hi: निखिल ने नाम की जगह क्या कह दिया?
      ta: பெயர் என்பதற்குப் பதிலாக நிகில் என்ன சொன்னான்?
      kn: ಹೆಸರು ಎನ್ನುವ ಬದಲು ನಿಖಿಲ್ ಏನು ಹೇಳಿದನು?
      fr: Qu’a dit Nikhil au lieu de « mon nom » ?
      es: ¿Qué dijo Nikhil en vez de «mi nombre»?
      de: Was sagte Nikhil statt „mein Name“?
    right:
      en: My pumpkin
      hi: मेरा कद्दू
      ta: என் பூசணிக்காய்
      kn: ನನ್ನ ಕುಂಬಳಕಾಯಿ
      fr: Mon potiron
      es: Mi calabaza
      de: Mein Kürbis
    wrong:
      - en: My umbrella
        hi: मेरा छाता
        ta: என் குடை
        kn: ನನ್ನ ಕೊಡೆ
        fr: Mon parapluie
        es: Mi paraguas
        de: Mein Schirm
      - en: My slipper
        hi: मेरी चप्पल
        ta: என் செருப்பு
        kn: ನನ್ನ ಚಪ್ಪಲಿ
        fr: Mon chausson
        es: Mi zapato
        de: Mein Pantoffel
  - ask:
      en: What did Grandmother’s soft word mean?
      hi: दादी के कोमल शब्द का मतलब क्या था?
      ta: பாட்டியின் செல்லச் சொல்லுக்கு என்ன பொருள்?
      kn: ಅಜ್ಜಿಯ ಮುದ್ದಿನ ಪದದ ಅರ್ಥ ಏನು?
      fr: Que voulait dire le mot tout doux de Grand-mère ?
      es: ¿Qué significaba la palabra dulce de la abuela?
      de: Was bedeutete Großmutters zärtliches Wort?
    right:
      en: Little piece of the moon
      hi: चाँद का टुकड़ा
      ta: குட்டி நிலாத் துண்டு
      kn: ಚಂದ್ರನ ಪುಟ್ಟ ತುಣುಕು
      fr: Petit morceau de lune
      es: Pedacito de luna
      de: Kleines Stück vom Mond
    wrong:
      - en: Little drop of rain
        hi: बारिश की बूँद
        ta: குட்டி மழைத் துளி
        kn: ಮಳೆಯ ಪುಟ್ಟ ಹನಿ
        fr: Petite goutte de pluie
        es: Gotita de lluvia
        de: Kleiner Regentropfen
      - en: Sweetest mango on the tree
        hi: सबसे मीठा आम
        ta: மிக இனிப்பான மாம்பழம்
        kn: ಅತಿ ಸಿಹಿಯಾದ ಮಾವಿನಹಣ್ಣು
        fr: Mangue la plus sucrée
        es: El mango más dulce
        de: Süßeste Mango am Baum
9-12:
  - ask:
      en: Why had Nikhil stopped using Grandmother’s language?
      hi: निखिल ने दादी की भाषा बोलना क्यों छोड़ दिया था?
      ta: நிகில் ஏன் பாட்டியின் மொழியைப் பேசுவதை நிறுத்தினான்?
      kn: ನಿಖಿಲ್ ಅಜ್ಜಿಯ ಭಾಷೆ ಬಳಸುವುದನ್ನು ಏಕೆ ಬಿಟ್ಟಿದ್ದನು?
      fr: Pourquoi Nikhil ne parlait-il plus la langue de Grand-mère ?
      es: ¿Por qué dejó Nikhil de usar el idioma de la abuela?
      de: Warum sprach Nikhil Großmutters Sprache nicht mehr?
    right:
      en: Somebody at school laughed
      hi: स्कूल में कोई हँस पड़ा था
      ta: பள்ளியில் யாரோ சிரித்தார்கள்
      kn: ಶಾಲೆಯಲ್ಲಿ ಯಾರೋ ನಕ್ಕರು
      fr: Quelqu’un avait ri à l’école
      es: Alguien se rio en la escuela
      de: In der Schule hatte jemand gelacht
    wrong:
      - en: His teacher forbade it
        hi: शिक्षक ने मना किया था
        ta: ஆசிரியர் தடை செய்தார்
        kn: ಶಿಕ್ಷಕರು ಬೇಡ ಎಂದಿದ್ದರು
        fr: Son maître l’interdisait
        es: Su maestro lo prohibió
        de: Sein Lehrer hatte es verboten
      - en: He found it too difficult
        hi: उसे वह बहुत कठिन लगी
        ta: அது மிகக் கடினமாக இருந்தது
        kn: ಅದು ತುಂಬಾ ಕಷ್ಟವೆನಿಸಿತು
        fr: Il la trouvait trop dure
        es: Le parecía muy difícil
        de: Er fand sie zu schwer
  - ask:
      en: Why was the smallest jar empty?
      hi: सबसे छोटा मर्तबान ख़ाली क्यों था?
      ta: மிகச் சிறிய ஜாடி ஏன் காலியாக இருந்தது?
      kn: ಅತಿ ಚಿಕ್ಕ ಜಾಡಿ ಏಕೆ ಖಾಲಿಯಿತ್ತು?
      fr: Pourquoi le plus petit bocal était-il vide ?
      es: ¿Por qué estaba vacío el frasco más pequeño?
      de: Warum war das kleinste Glas leer?
    right:
      en: Grandmother still used the word
      hi: दादी अब भी वह शब्द बोलती थीं
      ta: பாட்டி இன்னும் அதைச் சொல்லிவந்தார்
      kn: ಅಜ್ಜಿ ಇನ್ನೂ ಆ ಪದ ಬಳಸುತ್ತಿದ್ದರು
      fr: Grand-mère disait encore ce mot
      es: La abuela aún usaba la palabra
      de: Großmutter benutzte das Wort noch
    wrong:
      - en: The parrot had sold the word
        hi: तोती वह शब्द बेच चुकी थी
        ta: கிளி அந்தச் சொல்லை விற்றுவிட்டது
        kn: ಗಿಳಿ ಆ ಪದವನ್ನು ಮಾರಿಬಿಟ್ಟಿತ್ತು
        fr: Le perroquet avait vendu ce mot
        es: La lora había vendido la palabra
        de: Das Wort war schon verkauft
      - en: The word had slowly faded away
        hi: वह शब्द धीरे-धीरे मिट गया था
        ta: அந்தச் சொல் மெல்ல மங்கி மறைந்துவிட்டது
        kn: ಆ ಪದ ನಿಧಾನವಾಗಿ ಮಾಸಿಹೋಗಿತ್ತು
        fr: Ce mot s’était effacé
        es: La palabra se había borrado
        de: Das Wort war langsam verblasst
  - deeper: true
    ask:
      en: Why do you think the parrot asked to be paid in mistakes?
      hi: तुम्हारे ख़याल से तोती ने दाम में ग़लतियाँ क्यों माँगीं?
      ta: கிளி ஏன் தப்புகளை விலையாகக் கேட்டிருக்கும்?
      kn: ಗಿಳಿ ಏಕೆ ತಪ್ಪುಗಳನ್ನೇ ಬೆಲೆಯಾಗಿ ಕೇಳಿರಬಹುದು?
      fr: À ton avis, pourquoi le perroquet se faisait-il payer en fautes ?
      es: ¿Por qué crees que la lora cobraba en errores?
      de: Warum ließ sich die Papageiendame wohl mit Fehlern bezahlen?
    right:
      en: So he would dare to speak
      hi: ताकि वह बोलने की हिम्मत करे
      ta: அவன் துணிந்து பேசுவதற்காக
      kn: ಅವನು ಧೈರ್ಯವಾಗಿ ಮಾತಾಡಲೆಂದು
      fr: Pour qu’il ose parler
      es: Para que se atreviera a hablar
      de: Damit er sich zu sprechen traut
    wrong:
      - en: So she could make fun of him
        hi: ताकि उसका मज़ाक उड़ा सके
        ta: அவனைக் கேலி செய்வதற்காக
        kn: ಅವನನ್ನು ಗೇಲಿ ಮಾಡಲೆಂದು
        fr: Pour se moquer de lui
        es: Para burlarse de él
        de: Damit sie ihn auslachen kann
      - en: So he would buy fewer words
        hi: ताकि वह कम शब्द ख़रीदे
        ta: அவன் குறைவாக வாங்குவதற்காக
        kn: ಅವನು ಕಡಿಮೆ ಪದ ಕೊಳ್ಳಲೆಂದು
        fr: Pour qu’il achète moins
        es: Para que comprara menos
        de: Damit er weniger Wörter kauft
  - deeper: true
    ask:
      en: What did the picture dictionary tell Nikhil about Grandmother?
      hi: चित्रों वाले शब्दकोश से निखिल ने दादी के बारे में क्या जाना?
      ta: பட அகராதியைப் பார்த்ததும் பாட்டியைப் பற்றி நிகிலுக்கு என்ன புரிந்தது?
      kn: ಚಿತ್ರ ನಿಘಂಟನ್ನು ನೋಡಿ ಅಜ್ಜಿಯ ಬಗ್ಗೆ ನಿಖಿಲನಿಗೆ ಏನು ತಿಳಿಯಿತು?
      fr: Qu’est-ce que l’imagier a appris à Nikhil sur Grand-mère ?
      es: ¿Qué entendió Nikhil sobre la abuela al ver el diccionario?
      de: Was verriet das Bildwörterbuch Nikhil über Großmutter?
    right:
      en: She longed to talk too
      hi: वे भी बात करने को तरस रही थीं
      ta: அவரும் பேச ஏங்கினார்
      kn: ಅವರೂ ಮಾತಾಡಲು ಹಂಬಲಿಸುತ್ತಿದ್ದರು
      fr: Elle aussi rêvait de lui parler
      es: Ella también deseaba hablarle
      de: Auch sie wollte so gern reden
    wrong:
      - en: She was tidying his books
        hi: वे उसकी किताबें जमा रही थीं
        ta: புத்தகங்களை அடுக்கினார்
        kn: ಪುಸ್ತಕ ಜೋಡಿಸುತ್ತಿದ್ದರು
        fr: Elle rangeait ses livres
        es: Estaba ordenando sus libros
        de: Sie räumte seine Bücher auf
      - en: She had forgotten her language
        hi: वे अपनी भाषा भूल गई थीं
        ta: தன் மொழியை மறந்துவிட்டார்
        kn: ತಮ್ಮ ಭಾಷೆಯನ್ನು ಮರೆತಿದ್ದರು
        fr: Elle avait oublié sa langue
        es: Había olvidado su idioma
        de: Sie hatte ihre Sprache vergessen
  - deeper: true
    ask:
      en: Why was the parrot happy that the shelf was empty?
      hi: अलमारी ख़ाली होने पर तोती ख़ुश क्यों थी?
      ta: அலமாரி காலியானதில் கிளிக்கு ஏன் மகிழ்ச்சி?
      kn: ಕಪಾಟು ಖಾಲಿಯಾದದ್ದಕ್ಕೆ ಗಿಳಿಗೆ ಏಕೆ ಖುಷಿಯಾಯಿತು?
      fr: Pourquoi le perroquet se réjouissait-il de l’étagère vide ?
      es: ¿Por qué se alegraba la lora del estante vacío?
      de: Warum freute sich die Papageiendame über das leere Regal?
    right:
      en: The words were spoken again
      hi: शब्द फिर बोले जा रहे थे
      ta: சொற்கள் மீண்டும் பேசப்பட்டன
      kn: ಪದಗಳು ಮತ್ತೆ ಬಳಕೆಗೆ ಬಂದವು
      fr: Les mots servaient de nouveau
      es: Las palabras volvían a usarse
      de: Die Wörter wurden wieder gesprochen
    wrong:
      - en: She had earned lots of money
        hi: उसने ख़ूब पैसे कमाए थे
        ta: நிறையப் பணம் சம்பாதித்தது
        kn: ತುಂಬಾ ಹಣ ಸಂಪಾದಿಸಿತ್ತು
        fr: Sa caisse était pleine d’argent
        es: Había ganado mucho dinero
        de: Sie hatte viel Geld verdient
      - en: She could close the shop early
        hi: दुकान जल्दी बंद हो सकती थी
        ta: கடையைச் சீக்கிரம் மூடலாம்
        kn: ಅಂಗಡಿಯನ್ನು ಬೇಗ ಮುಚ್ಚಬಹುದಿತ್ತು
        fr: La boutique fermerait plus tôt
        es: Podía cerrar la tienda temprano
        de: Sie konnte den Laden früher schließen
