3-5:
  - ask:
      en: What did Grandpa grow?
      hi: दादाजी ने क्या उगाया?
      ta: தாத்தா எதை வளர்த்தார்?
      kn: ಅಜ್ಜ ಏನನ್ನು ಬೆಳೆಸಿದರು?
      fr: Qu’est-ce que Papi a fait pousser ?
      es: ¿Qué cultivó el abuelo?
      de: Was ist bei Opa gewachsen?
    right: turnip
    wrong: [banana, mango]
  - ask:
      en: What did Grandpa want to make?
      hi: दादाजी क्या बनाना चाहते थे?
      ta: தாத்தா என்ன செய்ய ஆசைப்பட்டார்?
      kn: ಅಜ್ಜ ಏನನ್ನು ತಯಾರಿಸಲು ಬಯಸಿದರು?
      fr: Qu’est-ce que Papi voulait préparer ?
      es: ¿Qué quería preparar el abuelo?
      de: Was wollte Opa machen?
    right: soup
    wrong: [sweets, kite]
  - ask:
      en: Who held on to Grandpa?
      hi: दादाजी को किसने पकड़ा?
      ta: தாத்தாவைப் பிடித்துக்கொண்டது யார்?
      kn: ಅಜ್ಜನನ್ನು ಹಿಡಿದುಕೊಂಡದ್ದು ಯಾರು?
      fr: Qui s’est accroché à Papi ?
      es: ¿Quién se agarró al abuelo?
      de: Wer zog an Opa?
    right: grandmother
    wrong: [monkey, elephant]
  - ask:
      en: Who held on to Grandma?
      hi: दादी को किसने पकड़ा?
      ta: பாட்டியைப் பிடித்துக்கொண்டது யார்?
      kn: ಅಜ್ಜಿಯನ್ನು ಹಿಡಿದುಕೊಂಡದ್ದು ಯಾರು?
      fr: Qui s’est accroché à Mamie ?
      es: ¿Quién se agarró a la abuela?
      de: Wer zog an Oma?
    right: girl
    wrong: [rabbit, crow]
  - ask:
      en: Who was the last to come and pull?
      hi: खींचने के लिए सबसे आख़िर में कौन आया?
      ta: இழுப்பதற்குக் கடைசியாக வந்தது யார்?
      kn: ಎಳೆಯಲು ಕೊನೆಯಲ್ಲಿ ಬಂದದ್ದು ಯಾರು?
      fr: Qui est venu tirer en dernier ?
      es: ¿Quién llegó al final para tirar?
      de: Wer kam zuletzt zum Ziehen?
    right: snail
    wrong: [frog, sparrow]
6-8:
  - ask:
      en: How big did the turnip grow?
      hi: शलजम कितना बड़ा हो गया?
      ta: கிழங்கு எவ்வளவு பெரிதாக வளர்ந்தது?
      kn: ಗೆಡ್ಡೆ ಎಷ್ಟು ದೊಡ್ಡದಾಗಿ ಬೆಳೆಯಿತು?
      fr: De quelle taille était le navet ?
      es: ¿De qué tamaño se hizo el nabo?
      de: Wie groß wurde die Rübe?
    right:
      en: Bigger than Grandpa
      hi: दादाजी से भी बड़ा
      ta: தாத்தாவைவிடப் பெரிதாக
      kn: ಅಜ್ಜನಿಗಿಂತ ದೊಡ್ಡದಾಗಿ
      fr: Plus grand que Papi
      es: Más grande que el abuelo
      de: Größer als Opa
    wrong:
      - en: As big as a bowl
        hi: कटोरे जितना बड़ा
        ta: ஒரு கிண்ணம் அளவுக்கு
        kn: ಬಟ್ಟಲಿನಷ್ಟು ದೊಡ್ಡದಾಗಿ
        fr: Grand comme un bol
        es: Grande como un tazón
        de: So groß wie eine Schüssel
      - en: Bigger than a hill
        hi: पहाड़ से भी बड़ा
        ta: மலையைவிடப் பெரிதாக
        kn: ಬೆಟ್ಟಕ್ಕಿಂತ ದೊಡ್ಡದಾಗಿ
        fr: Plus grand qu’une colline
        es: Más grande que un monte
        de: Größer als ein Hügel
  - ask:
      en: Who did Goat hold on to?
      hi: बकरी ने किसे पकड़ा?
      ta: ஆடு யாரைப் பிடித்துக்கொண்டது?
      kn: ಮೇಕೆ ಯಾರನ್ನು ಹಿಡಿದುಕೊಂಡಿತು?
      fr: À qui Chèvre s’est-elle accrochée ?
      es: ¿A quién se agarró Cabra?
      de: An wem zog die Ziege?
    right:
      en: Little Tanya
      hi: नन्ही तान्या को
      ta: குட்டி தான்யாவை
      kn: ಪುಟ್ಟ ತಾನ್ಯಾಳನ್ನು
      fr: À la petite Tania
      es: A la pequeña Tania
      de: An der kleinen Tanja
    wrong:
      - en: Hungry Grandpa
        hi: भूखे दादाजी को
        ta: பசியோடு இருந்த தாத்தாவை
        kn: ಹಸಿದ ಅಜ್ಜನನ್ನು
        fr: Au papi affamé
        es: Al abuelo hambriento
        de: Am hungrigen Opa
      - en: Kind Grandma
        hi: प्यारी दादी को
        ta: அன்பான பாட்டியை
        kn: ಪ್ರೀತಿಯ ಅಜ್ಜಿಯನ್ನು
        fr: À la gentille mamie
        es: A la buena abuela
        de: An der lieben Oma
  - ask:
      en: What did Snail hold on to?
      hi: घोंघे ने क्या पकड़ा?
      ta: நத்தை எதைப் பிடித்துக்கொண்டது?
      kn: ಬಸವನಹುಳು ಏನನ್ನು ಹಿಡಿದುಕೊಂಡಿತು?
      fr: À quoi Escargot s’est-il accroché ?
      es: ¿A qué se agarró Caracol?
      de: Was packte die Schnecke?
    right:
      en: Goat’s tail
      hi: बकरी की पूँछ
      ta: ஆட்டின் வாலை
      kn: ಮೇಕೆಯ ಬಾಲ
      fr: À la queue de Chèvre
      es: A la cola de Cabra
      de: Den Schwanz der Ziege
    wrong:
      - en: Tanya’s shoe
        hi: तान्या का जूता
        ta: தான்யாவின் செருப்பை
        kn: ತಾನ್ಯಾಳ ಚಪ್ಪಲಿ
        fr: Au soulier de Tania
        es: Al zapato de Tania
        de: Den Schuh von Tanja
      - en: Goat’s ear
        hi: बकरी का कान
        ta: ஆட்டின் காதை
        kn: ಮೇಕೆಯ ಕಿವಿ
        fr: À l’oreille de Chèvre
        es: A la oreja de Cabra
        de: Das Ohr der Ziege
  - ask:
      en: What did Snail want to do on arriving?
      hi: पहुँचते ही घोंघा क्या करना चाहता था?
      ta: வந்தவுடன் நத்தை என்ன செய்ய விரும்பியது?
      kn: ಬಂದ ಕೂಡಲೇ ಬಸವನಹುಳು ಏನು ಮಾಡಲು ಬಯಸಿತು?
      fr: Que voulait faire Escargot en arrivant ?
      es: ¿Qué quiso hacer Caracol al llegar?
      de: Was wollte die Schnecke tun, als sie ankam?
    right:
      en: Try once more
      hi: एक बार और खींचना
      ta: இன்னொரு முறை இழுக்க
      kn: ಇನ್ನೊಮ್ಮೆ ಎಳೆದು ನೋಡಲು
      fr: Essayer encore une fois
      es: Probar otra vez
      de: Es noch einmal versuchen
    wrong:
      - en: Take a long nap
        hi: लंबी झपकी लेना
        ta: நன்றாகத் தூங்க
        kn: ಚೆನ್ನಾಗಿ ಮಲಗಲು
        fr: Faire une bonne sieste
        es: Dormir una siesta
        de: Ein langes Schläfchen machen
      - en: Fetch a spade
        hi: फावड़ा लेकर आना
        ta: மண்வெட்டி எடுத்து வர
        kn: ಗುದ್ದಲಿ ತರಲು
        fr: Chercher une pelle
        es: Buscar una pala
        de: Einen Spaten holen
  - ask:
      en: What did Grandpa come running with?
      hi: दादाजी क्या लेकर दौड़े आए?
      ta: தாத்தா எதை எடுத்துக்கொண்டு ஓடி வந்தார்?
      kn: ಅಜ್ಜ ಏನನ್ನು ಹಿಡಿದು ಓಡಿ ಬಂದರು?
      fr: Avec quoi Papi est-il arrivé en courant ?
      es: ¿Con qué vino corriendo el abuelo?
      de: Womit kam Opa angerannt?
    right:
      en: His soup bowl
      hi: सूप का कटोरा
      ta: சூப் கிண்ணம்
      kn: ಸೂಪಿನ ಬಟ್ಟಲು
      fr: Son bol à soupe
      es: Con su tazón
      de: Mit seiner Schüssel
    wrong:
      - en: His big spoon
        hi: बड़ा सा चम्मच
        ta: பெரிய கரண்டி
        kn: ದೊಡ್ಡ ಚಮಚ
        fr: Sa cuillère
        es: Con su cuchara
        de: Mit seinem Löffel
      - en: His watering can
        hi: पानी की बाल्टी
        ta: தண்ணீர் வாளி
        kn: ನೀರಿನ ಬಿಂದಿಗೆ
        fr: Son arrosoir
        es: Con su regadera
        de: Mit seiner Gießkanne
9-12:
  - ask:
      en: How many were pulling when the turnip came out?
      hi: शलजम निकला, तब कितने खींच रहे थे?
      ta: கிழங்கு வந்தபோது எத்தனை பேர் இழுத்தார்கள்?
      kn: ಗೆಡ್ಡೆ ಹೊರಬಂದಾಗ ಎಷ್ಟು ಮಂದಿ ಎಳೆಯುತ್ತಿದ್ದರು?
      fr: Combien étaient-ils à tirer quand le navet est sorti ?
      es: ¿Cuántos tiraban cuando salió el nabo?
      de: Wie viele zogen, als die Rübe herauskam?
    right:
      en: Five of them
      hi: कुल पाँच
      ta: ஐந்து பேர்
      kn: ಐದು ಮಂದಿ
      fr: Ils étaient cinq
      es: Eran cinco
      de: Es waren fünf
    wrong:
      - en: Four of them
        hi: कुल चार
        ta: நான்கு பேர்
        kn: ನಾಲ್ಕು ಮಂದಿ
        fr: Ils étaient quatre
        es: Eran cuatro
        de: Es waren vier
      - en: Seven of them
        hi: कुल सात
        ta: ஏழு பேர்
        kn: ಏಳು ಮಂದಿ
        fr: Ils étaient sept
        es: Eran siete
        de: Es waren sieben
  - ask:
      en: In which order did the helpers join Grandpa?
      hi: दादाजी की मदद को सब किस क्रम में आए?
      ta: தாத்தாவுக்கு உதவ எந்த வரிசையில் வந்தார்கள்?
      kn: ಅಜ್ಜನ ಸಹಾಯಕ್ಕೆ ಯಾವ ಕ್ರಮದಲ್ಲಿ ಬಂದರು?
      fr: Dans quel ordre sont-elles venues aider Papi ?
      es: ¿En qué orden llegaron a ayudar al abuelo?
      de: In welcher Reihenfolge kamen Opas Helferinnen?
    right:
      en: Grandma, Tanya, Goat
      hi: दादी, तान्या, बकरी
      ta: பாட்டி, தான்யா, ஆடு
      kn: ಅಜ್ಜಿ, ತಾನ್ಯಾ, ಮೇಕೆ
      fr: Mamie, Tania, Chèvre
      es: Abuela, Tania, Cabra
      de: Oma, Tanja, Ziege
    wrong:
      - en: Tanya, Grandma, Goat
        hi: तान्या, दादी, बकरी
        ta: தான்யா, பாட்டி, ஆடு
        kn: ತಾನ್ಯಾ, ಅಜ್ಜಿ, ಮೇಕೆ
        fr: Tania, Mamie, Chèvre
        es: Tania, Abuela, Cabra
        de: Tanja, Oma, Ziege
      - en: Grandma, Goat, Tanya
        hi: दादी, बकरी, तान्या
        ta: பாட்டி, ஆடு, தான்யா
        kn: ಅಜ್ಜಿ, ಮೇಕೆ, ತಾನ್ಯಾ
        fr: Mamie, Chèvre, Tania
        es: Abuela, Cabra, Tania
        de: Oma, Ziege, Tanja
  - ask:
      en: What were the others doing when Snail arrived?
      hi: घोंघा पहुँचा, तब बाकी सब क्या कर रहे थे?
      ta: நத்தை வந்தபோது மற்றவர்கள் என்ன செய்துகொண்டிருந்தார்கள்?
      kn: ಬಸವನಹುಳು ಬಂದಾಗ ಉಳಿದವರು ಏನು ಮಾಡುತ್ತಿದ್ದರು?
      fr: Que faisaient les autres quand Escargot est arrivé ?
      es: ¿Qué hacían los demás cuando llegó Caracol?
      de: Was taten die anderen, als die Schnecke ankam?
    right:
      en: Resting on the ground
      hi: थककर बैठे थे
      ta: களைத்து உட்கார்ந்திருந்தார்கள்
      kn: ಸುಸ್ತಾಗಿ ಕೆಳಗೆ ಕುಳಿತಿದ್ದರು
      fr: Ils se reposaient par terre
      es: Descansaban en el suelo
      de: Sie saßen erschöpft da
    wrong:
      - en: Walking back home
        hi: घर लौट रहे थे
        ta: வீட்டுக்குத் திரும்பினார்கள்
        kn: ಮನೆಗೆ ಹೋಗುತ್ತಿದ್ದರು
        fr: Ils rentraient chez eux
        es: Volvían a casa
        de: Sie gingen nach Hause
      - en: Digging a deep hole
        hi: गड्ढा खोद रहे थे
        ta: குழி தோண்டினார்கள்
        kn: ಗುಂಡಿ ತೋಡುತ್ತಿದ್ದರು
        fr: Ils creusaient un trou
        es: Cavaban un hoyo
        de: Sie gruben ein tiefes Loch
  - deeper: true
    ask:
      en: Why was Snail’s tiny pull enough?
      hi: घोंघे का ज़रा सा ज़ोर काफ़ी क्यों था?
      ta: நத்தையின் சிறு பலமே ஏன் போதுமானதாக இருந்தது?
      kn: ಬಸವನಹುಳುವಿನ ಪುಟ್ಟ ಬಲವೇ ಏಕೆ ಸಾಕಾಯಿತು?
      fr: Pourquoi le petit effort d’Escargot a-t-il suffi ?
      es: ¿Por qué bastó el tironcito de Caracol?
      de: Warum reichte die winzige Kraft der Schnecke?
    right:
      en: It added to everyone else’s
      hi: उसमें सबका ज़ोर जुड़ा था
      ta: எல்லோர் பலமும் சேர்ந்தது
      kn: ಎಲ್ಲರ ಬಲವೂ ಸೇರಿತ್ತು
      fr: Il s’ajoutait à celui des autres
      es: Se sumó al de los demás
      de: Alle anderen zogen mit
    wrong:
      - en: Rain had softened the soil
        hi: बारिश से मिट्टी नरम हो गई थी
        ta: மழையில் மண் இளகியது
        kn: ಮಳೆಗೆ ಮಣ್ಣು ಮೆತ್ತಗಾಗಿತ್ತು
        fr: La pluie avait ramolli la terre
        es: La lluvia ablandó la tierra
        de: Regen hatte die Erde aufgeweicht
      - en: The turnip had shrunk
        hi: शलजम सिकुड़ गया था
        ta: கிழங்கு சுருங்கிவிட்டது
        kn: ಗೆಡ್ಡೆ ಚಿಕ್ಕದಾಗಿತ್ತು
        fr: Le navet avait rétréci
        es: El nabo había encogido
        de: Die Rübe war geschrumpft
  - deeper: true
    ask:
      en: What would likely have happened if Snail had turned back?
      hi: घोंघा रास्ते से लौट जाता, तो शायद क्या होता?
      ta: நத்தை பாதியில் திரும்பியிருந்தால் என்ன நடந்திருக்கும்?
      kn: ಬಸವನಹುಳು ಅರ್ಧದಲ್ಲೇ ಹಿಂದಿರುಗಿದ್ದರೆ ಏನು ಆಗುತ್ತಿತ್ತು?
      fr: Que serait-il arrivé si Escargot avait fait demi-tour ?
      es: ¿Qué habría pasado si Caracol hubiera dado media vuelta?
      de: Was wäre wohl passiert, wenn die Schnecke umgekehrt wäre?
    right:
      en: They would have given up
      hi: सब हार मान लेते
      ta: முயற்சியைக் கைவிட்டிருப்பார்கள்
      kn: ಎಲ್ಲರೂ ಪ್ರಯತ್ನ ಬಿಡುತ್ತಿದ್ದರು
      fr: Ils auraient abandonné
      es: Se habrían rendido
      de: Sie hätten aufgegeben
    wrong:
      - en: Goat would have managed alone
        hi: बकरी अकेले निकाल लेती
        ta: ஆடு தனியாகப் பிடுங்கியிருக்கும்
        kn: ಮೇಕೆ ಒಂದೇ ಕೀಳುತ್ತಿತ್ತು
        fr: Chèvre aurait réussi seule
        es: Cabra lo habría logrado sola
        de: Die Ziege hätte es allein geschafft
      - en: They would have eaten sooner
        hi: सूप जल्दी बन जाता
        ta: சூப் சீக்கிரம் கிடைத்திருக்கும்
        kn: ಸೂಪ್ ಬೇಗ ಸಿದ್ಧವಾಗುತ್ತಿತ್ತು
        fr: Ils auraient mangé plus tôt
        es: Habrían comido antes
        de: Sie hätten früher gegessen
