3-5:
  - ask:
      en: What did Madho look at all night?
      hi: माधो रात भर क्या देखता रहा?
      ta: மாதோ இரவு முழுக்க எதைப் பார்த்தார்?
      kn: ಮಾಧೋ ರಾತ್ರಿಯಿಡೀ ಏನನ್ನು ನೋಡಿದನು?
      fr: Qu’est-ce que Madho a regardé toute la nuit ?
      es: ¿Qué miró Madho toda la noche?
      de: Was schaute Madho die ganze Nacht an?
    right: lamp
    wrong: [kite, flower]
  - ask:
      en: What was so cold when Akbar touched it?
      hi: अकबर ने क्या छुआ जो बहुत ठंडा था?
      ta: அக்பர் தொட்டபோது எது ஜில்லென்று இருந்தது?
      kn: ಅಕ್ಬರ್ ಮುಟ್ಟಿದಾಗ ಯಾವುದು ತುಂಬಾ ತಣ್ಣಗಿತ್ತು?
      fr: Qu’est-ce qu’Akbar a touché de si froid ?
      es: ¿Qué tocó Akbar que estaba tan frío?
      de: Was war so kalt, als Akbar es berührte?
    right: water
    wrong: [drum, mango]
  - ask:
      en: What did Birbal hang up high?
      hi: बीरबल ने ऊपर क्या लटकाया?
      ta: பீர்பால் உயரத்தில் எதைத் தொங்கவிட்டார்?
      kn: ಬೀರಬಲ್ ಎತ್ತರದಲ್ಲಿ ಏನನ್ನು ನೇತುಹಾಕಿದನು?
      fr: Qu’est-ce que Birbal a suspendu tout en haut ?
      es: ¿Qué colgó Birbal muy alto?
      de: Was hängte Birbal hoch hinauf?
    right: clay-pot
    wrong: [basket, drum]
  - ask:
      en: Who dozed on the lid?
      hi: ढक्कन पर कौन ऊँघ रहा था?
      ta: மூடியின் மேல் தூங்கியது யார்?
      kn: ಮುಚ್ಚಳದ ಮೇಲೆ ತೂಕಡಿಸುತ್ತಿದ್ದದ್ದು ಯಾರು?
      fr: Qui somnolait sur le couvercle ?
      es: ¿Quién dormitaba sobre la tapa?
      de: Wer döste auf dem Deckel?
    right: pigeon
    wrong: [monkey, frog]
  - ask:
      en: What did each of Madho’s children get?
      hi: माधो के हर बच्चे को क्या मिला?
      ta: மாதோவின் குழந்தைகளுக்கு என்ன கிடைத்தது?
      kn: ಮಾಧೋನ ಮಕ್ಕಳಿಗೆ ಏನು ಸಿಕ್ಕಿತು?
      fr: Qu’a reçu chaque enfant de Madho ?
      es: ¿Qué recibió cada hijo de Madho?
      de: Was bekam jedes von Madhos Kindern?
    right: blanket
    wrong: [ball, kite]
6-8:
  - ask:
      en: What reward did Akbar offer?
      hi: अकबर ने क्या इनाम रखा?
      ta: அக்பர் என்ன பரிசு அறிவித்தார்?
      kn: ಅಕ್ಬರ್ ಯಾವ ಬಹುಮಾನ ಘೋಷಿಸಿದನು?
      fr: Quelle récompense Akbar a-t-il promise ?
      es: ¿Qué premio ofreció Akbar?
      de: Welche Belohnung versprach Akbar?
    right:
      en: A thousand gold coins
      hi: हज़ार अशर्फ़ियाँ
      ta: ஆயிரம் பொற்காசுகள்
      kn: ಸಾವಿರ ಚಿನ್ನದ ನಾಣ್ಯ
      fr: Mille pièces d’or
      es: Mil monedas de oro
      de: Tausend Goldmünzen
    wrong:
      - en: A hundred white horses
        hi: सौ सफ़ेद घोड़े
        ta: நூறு வெள்ளைக் குதிரைகள்
        kn: ನೂರು ಬಿಳಿ ಕುದುರೆಗಳು
        fr: Cent chevaux blancs
        es: Cien caballos blancos
        de: Hundert weiße Pferde
      - en: A house by the lake
        hi: झील किनारे एक घर
        ta: ஏரிக்கரையில் ஒரு வீடு
        kn: ಕೆರೆಯ ಬಳಿ ಒಂದು ಮನೆ
        fr: Une maison près du lac
        es: Una casa junto al lago
        de: Ein Haus am See
  - ask:
      en: What was Madho’s work?
      hi: माधो क्या काम करता था?
      ta: மாதோவின் வேலை என்ன?
      kn: ಮಾಧೋನ ಕೆಲಸ ಏನು?
      fr: Quel était le travail de Madho ?
      es: ¿Cuál era el trabajo de Madho?
      de: Was war Madhos Arbeit?
    right:
      en: Washing clothes
      hi: कपड़े धोना
      ta: துணி துவைப்பது
      kn: ಬಟ್ಟೆ ಒಗೆಯುವುದು
      fr: Laver le linge
      es: Lavar ropa
      de: Wäsche waschen
    wrong:
      - en: Lighting lamps
        hi: दीये जलाना
        ta: விளக்கு ஏற்றுவது
        kn: ದೀಪ ಹಚ್ಚುವುದು
        fr: Allumer les lampes
        es: Encender lámparas
        de: Lampen anzünden
      - en: Making pots
        hi: बरतन बनाना
        ta: பானை செய்வது
        kn: ಮಡಕೆ ಮಾಡುವುದು
        fr: Faire des pots
        es: Hacer ollas
        de: Töpfe formen
  - ask:
      en: What is khichdi made of?
      hi: खिचड़ी किससे बनती है?
      ta: கதையில் கிச்சடி எதனால் செய்யப்படுகிறது?
      kn: ಖಿಚಡಿಯನ್ನು ಯಾವುದರಿಂದ ಮಾಡುತ್ತಾರೆ?
      fr: Avec quoi fait-on le khichdi ?
      es: ¿De qué se hace el khichdi?
      de: Woraus kocht man Khichdi?
    right:
      en: Rice and lentils
      hi: दाल और चावल से
      ta: அரிசியும் பருப்பும்
      kn: ಅಕ್ಕಿ ಮತ್ತು ಬೇಳೆ
      fr: Du riz et des lentilles
      es: De arroz y lentejas
      de: Aus Reis und Linsen
    wrong:
      - en: Rice and milk
        hi: दूध और चावल से
        ta: அரிசியும் பாலும்
        kn: ಅಕ್ಕಿ ಮತ್ತು ಹಾಲು
        fr: Du riz et du lait
        es: De arroz y leche
        de: Aus Reis und Milch
      - en: Flour and peas
        hi: आटे और मटर से
        ta: மாவும் பட்டாணியும்
        kn: ಹಿಟ್ಟು ಮತ್ತು ಬಟಾಣಿ
        fr: De la farine et des pois
        es: De harina y guisantes
        de: Aus Mehl und Erbsen
  - ask:
      en: How many times did the guard run to Birbal?
      hi: सिपाही कितनी बार बीरबल के पास दौड़ा?
      ta: காவலர் எத்தனை முறை பீர்பாலிடம் ஓடினார்?
      kn: ಕಾವಲುಗಾರ ಎಷ್ಟು ಸಲ ಬೀರಬಲ್ಲನ ಬಳಿ ಓಡಿದನು?
      fr: Combien de fois le garde a-t-il couru chez Birbal ?
      es: ¿Cuántas veces corrió el guardia a casa de Birbal?
      de: Wie oft rannte der Wächter zu Birbal?
    right:
      en: Five times
      hi: पाँच बार
      ta: ஐந்து முறை
      kn: ಐದು ಸಲ
      fr: Cinq fois
      es: Cinco veces
      de: Fünfmal
    wrong:
      - en: Three times
        hi: तीन बार
        ta: மூன்று முறை
        kn: ಮೂರು ಸಲ
        fr: Trois fois
        es: Tres veces
        de: Dreimal
      - en: Seven times
        hi: सात बार
        ta: ஏழு முறை
        kn: ಏಳು ಸಲ
        fr: Sept fois
        es: Siete veces
        de: Siebenmal
  - ask:
      en: Why would the khichdi not cook?
      hi: खिचड़ी पक क्यों नहीं रही थी?
      ta: கிச்சடி ஏன் வேகவில்லை?
      kn: ಖಿಚಡಿ ಏಕೆ ಬೇಯಲಿಲ್ಲ?
      fr: Pourquoi le khichdi ne cuisait-il pas ?
      es: ¿Por qué no se cocía el khichdi?
      de: Warum wurde das Khichdi nicht gar?
    right:
      en: The pot hung too high
      hi: हाँडी बहुत ऊँची लटकी थी
      ta: பானை மிக உயரத்தில் இருந்தது
      kn: ಮಡಕೆ ತುಂಬಾ ಎತ್ತರದಲ್ಲಿತ್ತು
      fr: La marmite pendait trop haut
      es: La olla colgaba muy alto
      de: Der Topf hing zu hoch
    wrong:
      - en: The fire had gone out
        hi: आग बुझ चुकी थी
        ta: நெருப்பு அணைந்துவிட்டது
        kn: ಬೆಂಕಿ ಆರಿಹೋಗಿತ್ತು
        fr: Le feu s’était éteint
        es: El fuego se había apagado
        de: Das Feuer war ausgegangen
      - en: The pot had no lid
        hi: हाँडी पर ढक्कन नहीं था
        ta: பானைக்கு மூடி இல்லை
        kn: ಮಡಕೆಗೆ ಮುಚ್ಚಳ ಇರಲಿಲ್ಲ
        fr: Il manquait le couvercle
        es: La olla no tenía tapa
        de: Der Deckel fehlte
9-12:
  - ask:
      en: What excuse did Akbar give for refusing the reward?
      hi: इनाम न देने के लिए अकबर ने क्या बहाना बनाया?
      ta: பரிசை மறுக்க அக்பர் என்ன சாக்குச் சொன்னார்?
      kn: ಬಹುಮಾನ ಕೊಡದಿರಲು ಅಕ್ಬರ್ ಯಾವ ನೆಪ ಹೇಳಿದನು?
      fr: Sous quel prétexte Akbar a-t-il refusé la récompense ?
      es: ¿Con qué excusa negó Akbar el premio?
      de: Mit welcher Ausrede verweigerte Akbar die Belohnung?
    right:
      en: A lamp had warmed Madho
      hi: दीये ने माधो को गरमी दी
      ta: விளக்கு மாதோவுக்குச் சூடு தந்தது
      kn: ದೀಪ ಮಾಧೋಗೆ ಶಾಖ ಕೊಟ್ಟಿತು
      fr: Une lampe avait réchauffé Madho
      es: Una lámpara calentó a Madho
      de: Eine Lampe hatte Madho gewärmt
    wrong:
      - en: Madho had left before dawn
        hi: माधो भोर से पहले निकल आया
        ta: மாதோ விடியும் முன்பே வெளியேறினார்
        kn: ಮಾಧೋ ಬೆಳಗಾಗುವ ಮೊದಲೇ ಹೊರಬಂದನು
        fr: Madho était sorti avant l’aube
        es: Madho salió antes del amanecer
        de: Madho war zu früh gegangen
      - en: Nobody had seen Madho
        hi: माधो को किसी ने नहीं देखा
        ta: மாதோவை யாரும் பார்க்கவில்லை
        kn: ಮಾಧೋನನ್ನು ಯಾರೂ ನೋಡಲಿಲ್ಲ
        fr: Personne n’avait vu Madho
        es: Nadie había visto a Madho
        de: Niemand hatte Madho gesehen
  - ask:
      en: What was Akbar’s real reason for refusing?
      hi: अकबर के मना करने की असली वजह क्या थी?
      ta: அக்பர் மறுத்ததற்கு உண்மையான காரணம் என்ன?
      kn: ಅಕ್ಬರ್ ನಿರಾಕರಿಸಲು ನಿಜವಾದ ಕಾರಣ ಏನು?
      fr: Quelle était la vraie raison du refus d’Akbar ?
      es: ¿Por qué se negó Akbar en realidad?
      de: Was war Akbars wahrer Grund, nicht zu zahlen?
    right:
      en: He hated being wrong
      hi: ग़लत ठहरना पसंद नहीं था
      ta: தவறை ஏற்க மனமில்லை
      kn: ತಪ್ಪು ಒಪ್ಪಲು ಇಷ್ಟವಿರಲಿಲ್ಲ
      fr: Il détestait avoir tort
      es: Odiaba equivocarse
      de: Er hatte ungern unrecht
    wrong:
      - en: He hated losing gold
        hi: सोना गँवाना पसंद नहीं था
        ta: பொன்னை இழக்க மனமில்லை
        kn: ಚಿನ್ನ ಕಳೆದುಕೊಳ್ಳಲು ಇಷ್ಟವಿರಲಿಲ್ಲ
        fr: Il détestait perdre de l’or
        es: Odiaba perder oro
        de: Er verlor ungern Gold
      - en: He was testing Birbal
        hi: बीरबल को परखना था
        ta: பீர்பாலைச் சோதிக்க நினைத்தார்
        kn: ಬೀರಬಲ್ಲನನ್ನು ಪರೀಕ್ಷಿಸಬೇಕಿತ್ತು
        fr: Il voulait tester Birbal
        es: Ponía a prueba a Birbal
        de: Er wollte Birbal prüfen
  - deeper: true
    ask:
      en: Why did Birbal cook instead of arguing?
      hi: बीरबल ने बहस करने के बजाय खिचड़ी क्यों चढ़ाई?
      ta: பீர்பால் வாதாடாமல் ஏன் கிச்சடி சமைத்தார்?
      kn: ಬೀರಬಲ್ ವಾದಿಸುವ ಬದಲು ಏಕೆ ಅಡುಗೆ ಮಾಡಿದನು?
      fr: Pourquoi Birbal a-t-il cuisiné au lieu de discuter ?
      es: ¿Por qué cocinó Birbal en vez de discutir?
      de: Warum kochte Birbal, statt zu streiten?
    right:
      en: So Akbar would see for himself
      hi: ताकि अकबर ख़ुद समझ जाएँ
      ta: அக்பர் தானாகவே புரிந்துகொள்ள
      kn: ಅಕ್ಬರನಿಗೆ ತಾನಾಗಿಯೇ ಅರ್ಥವಾಗಲೆಂದು
      fr: Pour qu’Akbar comprenne tout seul
      es: Para que Akbar lo entendiera solo
      de: Damit Akbar es selbst erkennt
    wrong:
      - en: So Madho would get a meal
        hi: ताकि माधो को खाना मिल जाए
        ta: மாதோவுக்கு உணவு கிடைக்க
        kn: ಮಾಧೋಗೆ ಊಟ ಸಿಗಲೆಂದು
        fr: Pour que Madho ait un repas
        es: Para que Madho pudiera comer
        de: Damit Madho etwas zu essen hat
      - en: So Akbar would forget it all
        hi: ताकि अकबर सब भूल जाएँ
        ta: அக்பர் எல்லாவற்றையும் மறக்க
        kn: ಅಕ್ಬರ್ ಎಲ್ಲವನ್ನೂ ಮರೆಯಲೆಂದು
        fr: Pour qu’Akbar oublie tout
        es: Para que Akbar lo olvidara todo
        de: Damit Akbar alles vergisst
  - deeper: true
    ask:
      en: For Akbar, what was like stepping into cold water?
      hi: अकबर के लिए क्या करना ठंडे पानी में उतरने जैसा था?
      ta: அக்பருக்கு எது குளிர்ந்த நீரில் இறங்குவது போலிருந்தது?
      kn: ಅಕ್ಬರನಿಗೆ ಯಾವುದು ತಣ್ಣೀರಿಗೆ ಇಳಿದಂತಿತ್ತು?
      fr: Pour Akbar, qu’est-ce qui était comme entrer dans l’eau froide ?
      es: Para Akbar, ¿qué fue como meterse en agua fría?
      de: Was war für Akbar wie ein Schritt ins kalte Wasser?
    right:
      en: Admitting his mistake
      hi: अपनी ग़लती मानना
      ta: தவறை ஒப்புக்கொள்வது
      kn: ತಪ್ಪು ಒಪ್ಪಿಕೊಳ್ಳುವುದು
      fr: Reconnaître son erreur
      es: Reconocer su error
      de: Seinen Fehler zuzugeben
    wrong:
      - en: Leaving his palace
        hi: महल से बाहर जाना
        ta: அரண்மனையை விட்டுப் போவது
        kn: ಅರಮನೆಯಿಂದ ಹೊರಹೋಗುವುದು
        fr: Quitter son palais
        es: Salir de su palacio
        de: Seinen Palast zu verlassen
      - en: Eating a plain meal
        hi: सादा खाना खाना
        ta: எளிய உணவைச் சாப்பிடுவது
        kn: ಸರಳ ಊಟ ಮಾಡುವುದು
        fr: Manger un plat tout simple
        es: Comer algo sencillo
        de: Etwas Einfaches zu essen
  - deeper: true
    ask:
      en: What was Birbal hinting when he told Akbar just to look at the food?
      hi: खिचड़ी को बस देखने की बात कहकर बीरबल क्या जता रहे थे?
      ta: கிச்சடியைப் பார்த்தாலே போதாதா என்று கேட்டு பீர்பால் எதை உணர்த்தினார்?
      kn: ಖಿಚಡಿಯನ್ನು ಬರೀ ನೋಡಲು ಹೇಳಿ ಬೀರಬಲ್ ಏನು ಸೂಚಿಸಿದನು?
      fr: Que sous-entendait Birbal en proposant de simplement regarder le plat ?
      es: ¿Qué insinuaba Birbal al proponer solo mirar la comida?
      de: Was meinte Birbal damit, dass Akbar das Essen nur anschauen solle?
    right:
      en: Looking neither feeds nor warms
      hi: देखने से न ठंड मिटे, न भूख
      ta: பார்த்தால் பசியும் குளிரும் போகாது
      kn: ನೋಡಿದರೆ ಹಸಿವೂ ಚಳಿಯೂ ಹೋಗದು
      fr: Regarder ne nourrit ni ne réchauffe
      es: Mirar ni alimenta ni calienta
      de: Anschauen macht weder satt noch warm
    wrong:
      - en: The khichdi was still raw
        hi: खिचड़ी अब भी कच्ची थी
        ta: கிச்சடி இன்னும் வேகவில்லை
        kn: ಖಿಚಡಿ ಇನ್ನೂ ಬೆಂದಿರಲಿಲ್ಲ
        fr: Le khichdi était encore cru
        es: El khichdi seguía crudo
        de: Das Khichdi war noch roh
      - en: Emperors must not eat plain food
        hi: बादशाहों को सादा खाना नहीं खाना चाहिए
        ta: அரசர்கள் எளிய உணவைச் சாப்பிடக் கூடாது
        kn: ಚಕ್ರವರ್ತಿಗಳು ಸರಳ ಊಟ ಮಾಡಬಾರದು
        fr: Ce plat est indigne d’un empereur
        es: Un emperador no come platos sencillos
        de: Kaiser dürfen nichts Einfaches essen
