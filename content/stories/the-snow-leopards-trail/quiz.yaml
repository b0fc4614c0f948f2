3-5:
  - ask:
      en: Who was lost in the snow?
      hi: बर्फ़ में कौन खो गया था?
      ta: பனியில் காணாமல் போனது யார்?
      kn: ಹಿಮದಲ್ಲಿ ಕಳೆದುಹೋದದ್ದು ಯಾರು?
      fr: Qui s’était perdu dans la neige ?
      es: ¿Quién se perdió en la nieve?
      de: Wer hatte sich im Schnee verlaufen?
    right: yak
    wrong: [rabbit, donkey]
  - ask:
      en: Who went with Dolma to look for Momo?
      hi: मोमो को ढूँढ़ने डोल्मा के साथ कौन गया?
      ta: மோமோவைத் தேட டோல்மாவுடன் போனது யார்?
      kn: ಮೋಮೋವನ್ನು ಹುಡುಕಲು ಡೋಲ್ಮಾ ಜೊತೆ ಹೋದವರು ಯಾರು?
      fr: Qui est parti chercher Momo avec Dolma ?
      es: ¿Quién fue con Dolma a buscar a Momo?
      de: Wer suchte mit Dolma nach Momo?
    right: grandfather
    wrong: [king, monkey]
  - ask:
      en: Who looked just like a rock?
      hi: कौन बिल्कुल चट्टान जैसा दिख रहा था?
      ta: பாறை போலவே தெரிந்தது யார்?
      kn: ಬಂಡೆಯಂತೆಯೇ ಕಂಡದ್ದು ಯಾರು?
      fr: Qui ressemblait à un rocher ?
      es: ¿Quién parecía una roca?
      de: Wer sah aus wie ein Felsen?
    right: snow-leopard
    wrong: [elephant, frog]
  - ask:
      en: What did Dolma climb to find Momo?
      hi: मोमो को ढूँढ़ने डोल्मा किस पर चढ़ी?
      ta: மோமோவைத் தேடி டோல்மா எதில் ஏறினாள்?
      kn: ಮೋಮೋವನ್ನು ಹುಡುಕಲು ಡೋಲ್ಮಾ ಏನನ್ನು ಹತ್ತಿದಳು?
      fr: Sur quoi Dolma a-t-elle grimpé pour trouver Momo ?
      es: ¿Adónde subió Dolma para encontrar a Momo?
      de: Worauf stieg Dolma, um Momo zu finden?
    right: mountain
    wrong: [train, bed]
  - ask:
      en: What swept the snow off the rocks?
      hi: चट्टानों से बर्फ़ किसने बुहार दी?
      ta: பாறைகளிலிருந்து பனியைத் துடைத்தது எது?
      kn: ಬಂಡೆಗಳ ಮೇಲಿನ ಹಿಮವನ್ನು ಗುಡಿಸಿದ್ದು ಯಾವುದು?
      fr: Qui a balayé la neige des rochers ?
      es: ¿Qué barrió la nieve de las rocas?
      de: Wer fegte den Schnee von den Felsen?
    right: wind
    wrong: [crow, bear]
6-8:
  - ask:
      en: How did Momo get out?
      hi: मोमो बाहर कैसे निकली?
      ta: மோமோ எப்படி வெளியே போனது?
      kn: ಮೋಮೋ ಹೇಗೆ ಹೊರಗೆ ಹೋಯಿತು?
      fr: Comment Momo est-elle sortie ?
      es: ¿Cómo se escapó Momo?
      de: Wie kam Momo hinaus?
    right:
      en: The gate was not tied
      hi: फाटक बँधा नहीं था
      ta: கதவு கட்டப்படவில்லை
      kn: ಬಾಗಿಲು ಕಟ್ಟಿರಲಿಲ್ಲ
      fr: La barrière n’était pas attachée
      es: La puerta no estaba atada
      de: Das Gatter war nicht zugebunden
    wrong:
      - en: She jumped over the wall
        hi: वह दीवार फाँद गई
        ta: சுவரைத் தாண்டிக் குதித்தது
        kn: ಗೋಡೆಯನ್ನು ಹಾರಿತು
        fr: Elle a sauté par-dessus le grand mur
        es: Saltó por encima del muro
        de: Sie sprang über die Mauer
      - en: A storm broke the fence
        hi: आँधी ने बाड़ तोड़ दी
        ta: புயல் வேலியை உடைத்தது
        kn: ಬಿರುಗಾಳಿ ಬೇಲಿ ಮುರಿಯಿತು
        fr: L’orage a cassé la clôture
        es: Una tormenta rompió la cerca
        de: Ein Sturm zerbrach den Zaun
  - ask:
      en: What did Grandfather keep asking?
      hi: दादाजी बार-बार क्या पूछते थे?
      ta: தாத்தா திரும்பத் திரும்ப என்ன கேட்டார்?
      kn: ಅಜ್ಜ ಮತ್ತೆ ಮತ್ತೆ ಏನು ಕೇಳಿದರು?
      fr: Que demandait sans cesse Grand-père ?
      es: ¿Qué preguntaba el abuelo una y otra vez?
      de: Was fragte Großvater immer wieder?
    right:
      en: What does the snow say?
      hi: बर्फ़ क्या कहती है?
      ta: பனி என்ன சொல்கிறது?
      kn: ಹಿಮ ಏನು ಹೇಳುತ್ತದೆ?
      fr: Que dit la neige ?
      es: ¿Qué dice la nieve?
      de: Was sagt der Schnee?
    wrong:
      - en: What does the wind say?
        hi: हवा क्या कहती है?
        ta: காற்று என்ன சொல்கிறது?
        kn: ಗಾಳಿ ಏನು ಹೇಳುತ್ತದೆ?
        fr: Que dit le vent ?
        es: ¿Qué dice el viento?
        de: Was sagt der Wind?
      - en: What does the sky say?
        hi: आसमान क्या कहता है?
        ta: வானம் என்ன சொல்கிறது?
        kn: ಬಾನು ಏನು ಹೇಳುತ್ತದೆ?
        fr: Que dit le ciel ?
        es: ¿Qué dice el cielo?
        de: Was sagt der Himmel?
  - ask:
      en: What did Dolma find on the thorn bush?
      hi: कँटीली झाड़ी में डोल्मा को क्या मिला?
      ta: முள்செடியில் டோல்மா எதைக் கண்டாள்?
      kn: ಮುಳ್ಳಿನ ಪೊದೆಯಲ್ಲಿ ಡೋಲ್ಮಾಗೆ ಏನು ಕಂಡಿತು?
      fr: Qu’a trouvé Dolma sur le buisson d’épines ?
      es: ¿Qué encontró Dolma en el espino?
      de: Was fand Dolma am Dornbusch?
    right:
      en: A tuft of black wool
      hi: काली ऊन का गुच्छा
      ta: கறுப்பு முடிக் கொத்து
      kn: ಕಪ್ಪು ಉಣ್ಣೆ
      fr: Une touffe de laine noire
      es: Un mechón de lana negra
      de: Ein Büschel schwarzer Wolle
    wrong:
      - en: A little brass bell
        hi: पीतल की छोटी घंटी
        ta: சின்னப் பித்தளை மணி
        kn: ಹಿತ್ತಾಳೆಯ ಗಂಟೆ
        fr: Une petite clochette en laiton
        es: Un pequeño cencerro
        de: Ein Glöckchen aus Messing
      - en: A piece of rope
        hi: रस्सी का टुकड़ा
        ta: ஒரு கயிற்றுத் துண்டு
        kn: ಹಗ್ಗದ ತುಂಡು
        fr: Un bout de corde
        es: Un trozo de cuerda
        de: Ein Stück Seil
  - ask:
      en: Where did they find Momo?
      hi: उन्हें मोमो कहाँ मिली?
      ta: மோமோவை எங்கே கண்டுபிடித்தார்கள்?
      kn: ಮೋಮೋ ಎಲ್ಲಿ ಸಿಕ್ಕಿತು?
      fr: Où ont-ils trouvé Momo ?
      es: ¿Dónde encontraron a Momo?
      de: Wo fanden sie Momo?
    right:
      en: In a snowdrift
      hi: बर्फ़ के ढेर में
      ta: பனிக் குவியலில்
      kn: ಹಿಮದ ರಾಶಿಯಲ್ಲಿ
      fr: Dans un tas de neige
      es: Hundida en la nieve
      de: Tief im Schnee
    wrong:
      - en: In a dark cave
        hi: अँधेरी गुफा में
        ta: இருண்ட குகையில்
        kn: ಕತ್ತಲ ಗುಹೆಯಲ್ಲಿ
        fr: Dans une grotte sombre
        es: En una cueva oscura
        de: In einer Höhle
      - en: On the frozen stream
        hi: जमे हुए नाले पर
        ta: உறைந்த ஓடையின் மேல்
        kn: ಹೆಪ್ಪುಗಟ್ಟಿದ ತೊರೆಯಲ್ಲಿ
        fr: Sur le ruisseau gelé
        es: Sobre el arroyo helado
        de: Auf dem gefrorenen Bach
  - ask:
      en: How many knots did Dolma tie at the end?
      hi: अंत में डोल्मा ने कितनी गाँठें लगाईं?
      ta: கடைசியில் டோல்மா எத்தனை முடிச்சுப் போட்டாள்?
      kn: ಕೊನೆಯಲ್ಲಿ ಡೋಲ್ಮಾ ಎಷ್ಟು ಗಂಟು ಹಾಕಿದಳು?
      fr: Combien de nœuds Dolma a-t-elle faits à la fin ?
      es: ¿Cuántos nudos hizo Dolma al final?
      de: Wie viele Knoten machte Dolma am Ende?
    right:
      en: Three knots
      hi: तीन गाँठें
      ta: மூன்று முடிச்சு
      kn: ಮೂರು ಗಂಟು
      fr: Trois nœuds
      es: Tres nudos
      de: Drei Knoten
    wrong:
      - en: Two knots
        hi: दो गाँठें
        ta: இரண்டு முடிச்சு
        kn: ಎರಡು ಗಂಟು
        fr: Deux nœuds
        es: Dos nudos
        de: Zwei Knoten
      - en: Seven knots
        hi: सात गाँठें
        ta: ஏழு முடிச்சு
        kn: ಏಳು ಗಂಟು
        fr: Sept nœuds
        es: Siete nudos
        de: Sieben Knoten
9-12:
  - ask:
      en: How did Dolma know that the leopard had passed first?
      hi: डोल्मा ने कैसे जाना कि तेंदुआ पहले गुज़रा था?
      ta: சிறுத்தைதான் முதலில் போனது என்று டோல்மா எப்படி அறிந்தாள்?
      kn: ಚಿರತೆಯೇ ಮೊದಲು ಹೋಗಿದೆ ಎಂದು ಡೋಲ್ಮಾಗೆ ಹೇಗೆ ತಿಳಿಯಿತು?
      fr: Comment Dolma a-t-elle su que la panthère était passée d’abord ?
      es: ¿Cómo supo Dolma que el leopardo había pasado primero?
      de: Woran erkannte Dolma, dass der Leopard zuerst da war?
    right:
      en: The hoofprint was on top
      hi: खुर का निशान ऊपर था
      ta: குளம்புத் தடம் மேலே இருந்தது
      kn: ಗೊರಸಿನ ಗುರುತು ಮೇಲಿತ್ತು
      fr: La trace de sabot était dessus
      es: La huella de pezuña estaba encima
      de: Der Hufabdruck lag oben
    wrong:
      - en: The paw print was on top
        hi: पंजे का निशान ऊपर था
        ta: சிறுத்தைத் தடம் மேலே இருந்தது
        kn: ಪಂಜದ ಗುರುತು ಮೇಲಿತ್ತು
        fr: La trace de patte était dessus
        es: La huella de zarpa estaba encima
        de: Der Tatzenabdruck lag oben
      - en: The paw print had melted
        hi: पंजे का निशान पिघल गया था
        ta: சிறுத்தைத் தடம் உருகியிருந்தது
        kn: ಪಂಜದ ಗುರುತು ಕರಗಿತ್ತು
        fr: La trace de patte avait fondu
        es: La huella de zarpa estaba derretida
        de: Der Tatzenabdruck war geschmolzen
  - ask:
      en: What showed Dolma that the leopard was calm?
      hi: डोल्मा को कैसे पता चला कि तेंदुआ शांत है?
      ta: சிறுத்தை அமைதியாக இருப்பதை டோல்மாவுக்கு எது காட்டியது?
      kn: ಚಿರತೆ ಶಾಂತವಾಗಿದೆ ಎಂದು ಡೋಲ್ಮಾ ಏನನ್ನು ನೋಡಿ ತಿಳಿದಳು?
      fr: À quoi Dolma a-t-elle vu que la panthère était calme ?
      es: ¿En qué notó Dolma que la madre leopardo estaba tranquila?
      de: Woran sah Dolma, dass die Leopardin ruhig war?
    right:
      en: Her ears and her tail
      hi: कानों और पूँछ से
      ta: அதன் காதுகளும் வாலும்
      kn: ಅದರ ಕಿವಿ ಮತ್ತು ಬಾಲ
      fr: À ses oreilles et sa queue
      es: En las orejas y la cola
      de: An Ohren und Schwanz
    wrong:
      - en: Her loud purring
        hi: उसके घुरघुराने से
        ta: அதன் மெல்லிய உறுமல்
        kn: ಅದರ ಗುರುಗುರು ಸದ್ದು
        fr: À son ronronnement
        es: En su fuerte ronroneo
        de: An ihrem lauten Schnurren
      - en: Her great big yawn
        hi: लंबी जम्हाई से
        ta: அதன் பெரிய கொட்டாவி
        kn: ಅದರ ದೊಡ್ಡ ಆಕಳಿಕೆ
        fr: À son très long bâillement
        es: En su gran bostezo
        de: An ihrem Gähnen
  - deeper: true
    ask:
      en: What did Grandfather want Dolma to do when she was afraid?
      hi: डोल्मा के डरने पर दादाजी उससे क्या चाहते थे?
      ta: டோல்மா பயந்தபோது அவள் என்ன செய்ய வேண்டும் என்று தாத்தா விரும்பினார்?
      kn: ಡೋಲ್ಮಾ ಹೆದರಿದಾಗ ಅವಳು ಏನು ಮಾಡಬೇಕೆಂದು ಅಜ್ಜ ಬಯಸಿದರು?
      fr: Qu’attendait Grand-père de Dolma quand elle a eu peur ?
      es: ¿Qué quería el abuelo que hiciera Dolma al sentir miedo?
      de: Was sollte Dolma nach Großvaters Wunsch tun, als sie Angst hatte?
    right:
      en: Check what was really there
      hi: ध्यान से देखे कि सच क्या है
      ta: உண்மையைக் கவனித்துப் பார்க்க வேண்டும்
      kn: ನಿಜವೇನೆಂದು ಗಮನಿಸಿ ನೋಡಬೇಕು
      fr: Qu’elle observe les faits
      es: Mirar lo que había de verdad
      de: Prüfen, was wirklich da war
    wrong:
      - en: Trust her first feeling
        hi: अपने पहले ख़याल को माने
        ta: முதலில் தோன்றியதை நம்ப வேண்டும்
        kn: ಮೊದಲು ಅನಿಸಿದ್ದನ್ನು ನಂಬಬೇಕು
        fr: Qu’elle suive sa première idée
        es: Fiarse de su primera idea
        de: Dem ersten Gefühl trauen
      - en: Hurry home for help
        hi: मदद लेने घर दौड़े
        ta: உதவி கேட்க வீட்டுக்கு ஓட வேண்டும்
        kn: ಸಹಾಯಕ್ಕೆ ಮನೆಗೆ ಓಡಬೇಕು
        fr: Qu’elle coure chercher de l’aide
        es: Correr a pedir ayuda
        de: Schnell Hilfe holen
  - deeper: true
    ask:
      en: Why did Dolma look for food where the path split?
      hi: दोराहे पर डोल्मा ने खाने की चीज़ क्यों ढूँढ़ी?
      ta: பாதை பிரிந்த இடத்தில் டோல்மா ஏன் தீனியைத் தேடினாள்?
      kn: ಕವಲುದಾರಿಯಲ್ಲಿ ಡೋಲ್ಮಾ ಏಕೆ ತಿನ್ನಲು ಏನಾದರೂ ಇದೆಯೇ ಎಂದು ಹುಡುಕಿದಳು?
      fr: Pourquoi Dolma a-t-elle cherché de la nourriture à la fourche ?
      es: ¿Por qué buscó Dolma comida donde el sendero se dividía?
      de: Warum suchte Dolma an der Gabelung nach Futter?
    right:
      en: She was thinking like Momo
      hi: वह मोमो की तरह सोच रही थी
      ta: மோமோவைப் போல யோசித்தாள்
      kn: ಮೋಮೋವಿನಂತೆ ಯೋಚಿಸುತ್ತಿದ್ದಳು
      fr: Elle raisonnait comme Momo
      es: Estaba pensando como Momo
      de: Sie dachte wie Momo
    wrong:
      - en: She had missed breakfast
        hi: उसने नाश्ता नहीं किया था
        ta: காலையில் சாப்பிடவில்லை
        kn: ಬೆಳಿಗ್ಗೆ ತಿಂಡಿ ತಿಂದಿರಲಿಲ್ಲ
        fr: Elle avait très faim
        es: No había desayunado
        de: Sie hatte Hunger
      - en: She needed bait for the leopard
        hi: उसे तेंदुए को ललचाना था
        ta: சிறுத்தைக்கு இரை தேடினாள்
        kn: ಚಿರತೆಯನ್ನು ಸೆಳೆಯಬೇಕಿತ್ತು
        fr: Elle voulait attirer la panthère
        es: Quería atraer al leopardo
        de: Sie wollte den Leoparden anlocken
  - deeper: true
    ask:
      en: What did Grandfather mean by counting two trackers?
      hi: दो खोजी गिनकर दादाजी क्या कहना चाहते थे?
      ta: தடம் பார்ப்பவர் இருவர் என்று தாத்தா சொன்னதன் பொருள் என்ன?
      kn: ಜಾಡು ಹಿಡಿಯುವವರು ಇಬ್ಬರು ಎಂಬ ಅಜ್ಜನ ಮಾತಿನ ಅರ್ಥ ಏನು?
      fr: Que voulait dire Grand-père en comptant deux pisteurs ?
      es: ¿Qué quiso decir el abuelo al contar dos rastreadores?
      de: Was meinte Großvater, als er zwei Spurenleser zählte?
    right:
      en: Dolma had become one too
      hi: डोल्मा भी खोजी बन गई थी
      ta: டோல்மாவும் தடம் பார்க்கக் கற்றுவிட்டாள்
      kn: ಡೋಲ್ಮಾ ಕೂಡ ಜಾಡು ಹಿಡಿಯಲು ಕಲಿತಳು
      fr: Dolma savait pister, elle aussi
      es: Dolma ya sabía rastrear
      de: Dolma konnte nun auch Spuren lesen
    wrong:
      - en: Someone had followed them
        hi: कोई उनके पीछे आया था
        ta: யாரோ அவர்களைப் பின்தொடர்ந்தார்கள்
        kn: ಯಾರೋ ಅವರನ್ನು ಹಿಂಬಾಲಿಸಿದ್ದರು
        fr: Quelqu’un les avait suivis
        es: Alguien los había seguido
        de: Jemand war ihnen gefolgt
      - en: He was seeing double
        hi: उन्हें दो-दो दिख रहे थे
        ta: அவருக்கு இரண்டிரண்டாகத் தெரிந்தது
        kn: ಅವರಿಗೆ ಎರಡೆರಡು ಕಾಣುತ್ತಿತ್ತು
        fr: Il voyait double
        es: Estaba viendo doble
        de: Er sah alles doppelt
