3-5:
  - ask:
      en: What did Charu and Papa ride in?
      hi: चारु और पापा किसमें बैठकर गए?
      ta: சாருவும் அப்பாவும் எதில் பயணம் செய்தார்கள்?
      kn: ಚಾರು ಮತ್ತು ಅಪ್ಪ ಯಾವುದರಲ್ಲಿ ಪ್ರಯಾಣ ಮಾಡಿದರು?
      fr: Dans quoi Tcharou et Papa ont-ils voyagé ?
      es: ¿En qué viajaron Charu y papá?
      de: Womit fuhren Tscharu und Papa?
    right: train
    wrong: [boat, elephant]
  - ask:
      en: What did Charu and Papa eat?
      hi: चारु और पापा ने क्या खाया?
      ta: சாருவும் அப்பாவும் என்ன சாப்பிட்டார்கள்?
      kn: ಚಾರು ಮತ್ತು ಅಪ್ಪ ಏನು ತಿಂದರು?
      fr: Qu’ont mangé Tcharou et Papa ?
      es: ¿Qué cenaron Charu y papá?
      de: Was aßen Tscharu und Papa?
    right: rice
    wrong: [banana, carrot]
  - ask:
      en: What did Papa put on the bed?
      hi: पापा ने बिस्तर पर क्या बिछाया?
      ta: அப்பா படுக்கையில் எதைப் போட்டார்?
      kn: ಅಪ್ಪ ಹಾಸಿಗೆಯ ಮೇಲೆ ಏನು ಹಾಕಿದರು?
      fr: Qu’est-ce que Papa a mis sur le lit ?
      es: ¿Qué puso papá en la cama?
      de: Was legte Papa auf das Bett?
    right: blanket
    wrong: [drum, flower]
  - ask:
      en: What floated along in the sky beside the train?
      hi: रेल के साथ आसमान में क्या तैर रहा था?
      ta: ரயிலோடு வானத்தில் மிதந்து வந்தது எது?
      kn: ರೈಲಿನ ಜೊತೆ ಆಕಾಶದಲ್ಲಿ ತೇಲಿ ಬಂದದ್ದು ಏನು?
      fr: Qu’est-ce qui flottait dans le ciel, à côté du train ?
      es: ¿Qué flotaba en el cielo junto al tren?
      de: Was schwebte am Himmel neben dem Zug her?
    right: moon
    wrong: [kite, sun]
  - ask:
      en: What was sleeping on the river?
      hi: नदी पर कौन सो रहा था?
      ta: ஆற்றில் தூங்கிக்கொண்டிருந்தது எது?
      kn: ನದಿಯ ಮೇಲೆ ಏನು ಮಲಗಿತ್ತು?
      fr: Qu’est-ce qui dormait sur le fleuve ?
      es: ¿Qué dormía en el río?
      de: Was schlief auf dem Fluss?
    right: boat
    wrong: [rabbit, monkey]
6-8:
  - ask:
      en: Where were Charu and Papa going?
      hi: चारु और पापा कहाँ जा रहे थे?
      ta: சாருவும் அப்பாவும் எங்கே போனார்கள்?
      kn: ಚಾರು ಮತ್ತು ಅಪ್ಪ ಎಲ್ಲಿಗೆ ಹೋಗುತ್ತಿದ್ದರು?
      fr: Où allaient Tcharou et Papa ?
      es: ¿Adónde iban Charu y papá?
      de: Wohin fuhren Tscharu und Papa?
    right:
      en: To Grandpa’s village
      hi: दादाजी के गाँव
      ta: தாத்தாவின் ஊருக்கு
      kn: ಅಜ್ಜನ ಊರಿಗೆ
      fr: Au village de Papi
      es: Al pueblo del abuelo
      de: In Opas Dorf
    wrong:
      - en: To an aunt’s wedding
        hi: बुआ की शादी में
        ta: அத்தையின் திருமணத்துக்கு
        kn: ಅತ್ತೆಯ ಮದುವೆಗೆ
        fr: Au mariage d’une tante
        es: A la boda de una tía
        de: Zur Hochzeit einer Tante
      - en: To the seaside
        hi: समुद्र किनारे
        ta: கடற்கரைக்கு
        kn: ಕಡಲ ತೀರಕ್ಕೆ
        fr: À la mer
        es: A la playa
        de: Ans Meer
  - ask:
      en: How did Charu try to stay awake?
      hi: जागते रहने के लिए चारु ने क्या किया?
      ta: விழித்திருக்க சாரு என்ன செய்தாள்?
      kn: ಎಚ್ಚರವಾಗಿರಲು ಚಾರು ಏನು ಮಾಡಿದಳು?
      fr: Qu’a fait Tcharou pour rester éveillée ?
      es: ¿Qué hizo Charu para no dormirse?
      de: Wie versuchte Tscharu, wach zu bleiben?
    right:
      en: She held her eyes open
      hi: उँगलियों से आँखें खोले रही
      ta: கண்களைத் திறந்து பிடித்தாள்
      kn: ಕಣ್ಣುಗಳನ್ನು ಅಗಲಿಸಿ ಹಿಡಿದಳು
      fr: Elle a tenu ses yeux ouverts
      es: Se abrió bien los ojos
      de: Sie hielt sich die Augen auf
    wrong:
      - en: She washed her face
        hi: ठंडे पानी से मुँह धोया
        ta: தண்ணீரில் முகம் கழுவினாள்
        kn: ತಣ್ಣೀರಿನಲ್ಲಿ ಮುಖ ತೊಳೆದಳು
        fr: Elle s’est lavé le visage
        es: Se lavó la cara
        de: Sie wusch sich das Gesicht
      - en: She sang a loud song
        hi: ज़ोर से गाना गाया
        ta: சத்தமாகப் பாட்டுப் பாடினாள்
        kn: ಜೋರಾಗಿ ಹಾಡು ಹೇಳಿದಳು
        fr: Elle a chanté très fort
        es: Cantó una canción muy alto
        de: Sie sang ein lautes Lied
  - ask:
      en: Who was asleep in a tree?
      hi: पेड़ पर कौन सो रहा था?
      ta: மரத்தில் தூங்கிக்கொண்டிருந்தவை எவை?
      kn: ಮರದಲ್ಲಿ ಯಾರು ಮಲಗಿದ್ದರು?
      fr: Qui dormait dans un arbre ?
      es: ¿Quiénes dormían en un árbol?
      de: Wer schlief in einem Baum?
    right:
      en: White herons
      hi: सफ़ेद बगुले
      ta: வெள்ளைக் கொக்குகள்
      kn: ಬೆಳ್ಳಕ್ಕಿಗಳ ಹಿಂಡು
      fr: Des hérons blancs
      es: Garzas blancas
      de: Weiße Reiher
    wrong:
      - en: Green parrots
        hi: हरे तोते
        ta: பச்சைக் கிளிகள்
        kn: ಹಸಿರು ಗಿಳಿಗಳ ಹಿಂಡು
        fr: Des perroquets verts
        es: Papagayos verdes
        de: Grüne Papageien
      - en: Baby monkeys
        hi: बंदर के बच्चे
        ta: குட்டிக் குரங்குகள்
        kn: ಕೋತಿಗಳ ಹಿಂಡು
        fr: Des bébés singes
        es: Monos pequeños
        de: Kleine Affen
  - ask:
      en: Who fell asleep first on the train?
      hi: रेल में सबसे पहले कौन सो गया?
      ta: ரயிலில் முதலில் தூங்கியது யார்?
      kn: ರೈಲಿನಲ್ಲಿ ಮೊದಲು ನಿದ್ದೆ ಹೋದದ್ದು ಯಾರು?
      fr: Qui s’est endormi en premier dans le train ?
      es: ¿Quién se durmió primero en el tren?
      de: Wer schlief im Zug zuerst ein?
    right:
      en: Charu’s father
      hi: चारु के पापा
      ta: சாருவின் அப்பா
      kn: ಚಾರುವಿನ ಅಪ್ಪ
      fr: Le papa de Tcharou
      es: El papá de Charu
      de: Tscharus Papa
    wrong:
      - en: Little Charu
        hi: नन्ही चारु
        ta: குட்டி சாரு
        kn: ಪುಟ್ಟ ಚಾರು
        fr: La petite Tcharou
        es: La pequeña Charu
        de: Die kleine Tscharu
      - en: The ticket collector
        hi: टिकट वाली आंटी
        ta: டிக்கெட் பரிசோதகர்
        kn: ಟಿಕೆಟ್ ಆಂಟಿ
        fr: La contrôleuse
        es: La revisora
        de: Die Schaffnerin
  - ask:
      en: What did the ticket collector slip into Charu’s hand?
      hi: टिकट वाली आंटी ने चारु के हाथ में क्या रखा?
      ta: பரிசோதகர் சாருவின் கையில் எதை வைத்தார்?
      kn: ಟಿಕೆಟ್ ಆಂಟಿ ಚಾರುವಿನ ಕೈಯಲ್ಲಿ ಏನು ಇಟ್ಟರು?
      fr: Qu’a glissé la contrôleuse dans la main de Tcharou ?
      es: ¿Qué dejó la revisora en la mano de Charu?
      de: Was schob die Schaffnerin Tscharu in die Hand?
    right:
      en: A picture she drew
      hi: अपना बनाया चित्र
      ta: தான் வரைந்த படம்
      kn: ತಾವು ಬಿಡಿಸಿದ ಚಿತ್ರ
      fr: Un joli dessin
      es: Un dibujo hecho por ella
      de: Ein selbst gemaltes Bild
    wrong:
      - en: A train ticket
        hi: रेल का टिकट
        ta: ரயில் டிக்கெட்
        kn: ರೈಲಿನ ಟಿಕೆಟ್
        fr: Un billet de train
        es: Un billete de tren
        de: Eine neue Fahrkarte
      - en: A paper boat
        hi: काग़ज़ की नाव
        ta: காகிதப் படகு
        kn: ಕಾಗದದ ದೋಣಿ
        fr: Un bateau en papier
        es: Un barquito de papel
        de: Ein Boot aus Papier
9-12:
  - ask:
      en: Why did Charu want to stay awake?
      hi: चारु क्यों जागते रहना चाहती थी?
      ta: சாரு ஏன் விழித்திருக்க விரும்பினாள்?
      kn: ಚಾರು ಏಕೆ ಎಚ್ಚರವಾಗಿರಲು ಬಯಸಿದಳು?
      fr: Pourquoi Tcharou voulait-elle rester éveillée ?
      es: ¿Por qué quería Charu seguir despierta?
      de: Warum wollte Tscharu wach bleiben?
    right:
      en: To tell Grandpa everything
      hi: दादाजी को सब बताने के लिए
      ta: தாத்தாவிடம் எல்லாம் சொல்ல
      kn: ಅಜ್ಜನಿಗೆ ಎಲ್ಲವನ್ನೂ ಹೇಳಲು
      fr: Pour tout raconter à Papi
      es: Para contárselo todo al abuelo
      de: Um Opa alles zu erzählen
    wrong:
      - en: To watch over their luggage
        hi: सामान की रखवाली करने के लिए
        ta: பெட்டிகளைப் பார்த்துக்கொள்ள
        kn: ತಮ್ಮ ಸಾಮಾನುಗಳನ್ನು ನೋಡಿಕೊಳ್ಳಲು
        fr: Pour surveiller les bagages
        es: Para vigilar las maletas
        de: Um das Gepäck zu bewachen
      - en: To win a bet with Papa
        hi: पापा से शर्त जीतने के लिए
        ta: அப்பாவிடம் பந்தயம் ஜெயிக்க
        kn: ಅಪ್ಪನ ಜೊತೆ ಪಂದ್ಯ ಗೆಲ್ಲಲು
        fr: Pour gagner un pari
        es: Para ganarle una apuesta a papá
        de: Um eine Wette zu gewinnen
  - ask:
      en: What did the ticket collector describe to Charu?
      hi: टिकट वाली आंटी ने चारु को किसके बारे में बताया?
      ta: பரிசோதகர் சாருவிடம் எதைப் பற்றிச் சொன்னார்?
      kn: ಟಿಕೆಟ್ ಆಂಟಿ ಚಾರುವಿಗೆ ಯಾವುದರ ಬಗ್ಗೆ ಹೇಳಿದರು?
      fr: Qu’est-ce que la contrôleuse a décrit à Tcharou ?
      es: ¿Qué le describió la revisora a Charu?
      de: Wovon erzählte die Schaffnerin Tscharu?
    right:
      en: A river with boats
      hi: नदी और नावें
      ta: ஆறும் படகுகளும்
      kn: ನದಿ ಮತ್ತು ದೋಣಿಗಳು
      fr: Un fleuve et des bateaux
      es: Un río con barcas
      de: Einen Fluss mit Booten
    wrong:
      - en: A field with buffaloes
        hi: खेत और भैंसें
        ta: வயலும் எருமைகளும்
        kn: ಹೊಲ ಮತ್ತು ಎಮ್ಮೆಗಳು
        fr: Un champ et des buffles
        es: Un campo con búfalos
        de: Ein Feld mit Büffeln
      - en: A city with lights
        hi: शहर और बत्तियाँ
        ta: நகரமும் விளக்குகளும்
        kn: ನಗರ ಮತ್ತು ದೀಪಗಳು
        fr: Une ville et ses lumières
        es: Una ciudad con luces
        de: Eine Stadt mit Lichtern
  - ask:
      en: When did Charu reach Grandpa?
      hi: चारु दादाजी के पास कब पहुँची?
      ta: சாரு எப்போது தாத்தாவிடம் வந்து சேர்ந்தாள்?
      kn: ಚಾರು ಅಜ್ಜನ ಬಳಿಗೆ ಯಾವಾಗ ತಲುಪಿದಳು?
      fr: Quand Tcharou est-elle arrivée auprès de Papi ?
      es: ¿Cuándo llegó Charu junto al abuelo?
      de: Wann kam Tscharu bei Opa an?
    right:
      en: Before the sun rose
      hi: सूरज निकलने से पहले
      ta: சூரியன் உதிப்பதற்கு முன்
      kn: ಸೂರ್ಯ ಹುಟ್ಟುವ ಮೊದಲು
      fr: Avant le lever du soleil
      es: Antes de salir el sol
      de: Vor Sonnenaufgang
    wrong:
      - en: After breakfast
        hi: नाश्ते के बाद
        ta: காலை உணவுக்குப் பிறகு
        kn: ಬೆಳಗಿನ ತಿಂಡಿಯ ನಂತರ
        fr: Après le petit déjeuner
        es: Después del desayuno
        de: Nach dem Frühstück
      - en: Just at sunset
        hi: सूरज डूबते समय
        ta: சூரியன் மறையும்போது
        kn: ಸೂರ್ಯ ಮುಳುಗುವ ಹೊತ್ತಿಗೆ
        fr: Au coucher du soleil
        es: Al ponerse el sol
        de: Bei Sonnenuntergang
  - deeper: true
    ask:
      en: Why could Charu finally let herself rest?
      hi: आख़िर चारु बेफ़िक्र होकर क्यों लेट गई?
      ta: கடைசியில் சாரு ஏன் நிம்மதியாகப் படுத்தாள்?
      kn: ಕೊನೆಗೆ ಚಾರು ಏಕೆ ನೆಮ್ಮದಿಯಿಂದ ಮಲಗಿದಳು?
      fr: Pourquoi Tcharou a-t-elle enfin accepté de se reposer ?
      es: ¿Por qué pudo Charu descansar tranquila al fin?
      de: Warum konnte sich Tscharu endlich beruhigt hinlegen?
    right:
      en: Someone took over her job
      hi: किसी ने उसका काम सँभाल लिया
      ta: அவள் வேலையை வேறொருவர் ஏற்றார்
      kn: ಅವಳ ಕೆಲಸವನ್ನು ಬೇರೆಯವರು ವಹಿಸಿಕೊಂಡರು
      fr: Quelqu’un prenait le relais
      es: Alguien se ocupó de su tarea
      de: Jemand übernahm ihre Aufgabe
    wrong:
      - en: There was nothing left to see
        hi: देखने को कुछ बचा ही नहीं था
        ta: பார்ப்பதற்கு எதுவும் மீதி இல்லை
        kn: ಹೊರಗೆ ನೋಡಲು ಇನ್ನೇನೂ ಉಳಿದಿರಲಿಲ್ಲ
        fr: Il n’y avait plus rien à voir
        es: Ya no quedaba nada más que ver
        de: Es gab gar nichts mehr zu sehen
      - en: She forgot about Grandpa
        hi: वह दादाजी को भूल गई
        ta: அவள் தாத்தாவை மறந்துவிட்டாள்
        kn: ಅವಳು ಅಜ್ಜನನ್ನು ಮರೆತಳು
        fr: Elle avait oublié Papi
        es: Se olvidó del abuelo
        de: Sie hatte Opa vergessen
  - deeper: true
    ask:
      en: Why did Grandpa say that he had seen everything?
      hi: दादाजी ने क्यों कहा कि उन्होंने सब देख लिया?
      ta: எல்லாவற்றையும் பார்த்துவிட்டதாகத் தாத்தா ஏன் சொன்னார்?
      kn: ಎಲ್ಲವನ್ನೂ ನೋಡಿದೆ ಎಂದು ಅಜ್ಜ ಏಕೆ ಹೇಳಿದರು?
      fr: Pourquoi Papi a-t-il dit qu’il avait tout vu ?
      es: ¿Por qué dijo el abuelo que ya lo había visto todo?
      de: Warum sagte Opa, er habe alles gesehen?
    right:
      en: The picture showed the journey
      hi: चित्र में पूरा सफ़र था
      ta: படம் பயணத்தைக் காட்டியது
      kn: ಚಿತ್ರವೇ ಪ್ರಯಾಣವನ್ನು ತೋರಿಸಿತು
      fr: Le dessin montrait le voyage
      es: El dibujo mostraba el viaje
      de: Das Bild zeigte ihm die Reise
    wrong:
      - en: He was on the train too
        hi: वे भी उसी रेल में थे
        ta: அவரும் ரயிலில் வந்தார்
        kn: ಅವರೂ ಅದೇ ರೈಲಿನಲ್ಲಿದ್ದರು
        fr: Il était aussi dans le train
        es: Él también iba en el tren
        de: Er war auch im Zug
      - en: Charu had talked in her sleep
        hi: चारु नींद में सब बोल गई
        ta: சாரு தூக்கத்தில் பேசினாள்
        kn: ಚಾರು ನಿದ್ದೆಯಲ್ಲೇ ಎಲ್ಲವನ್ನೂ ಹೇಳಿದಳು
        fr: Tcharou avait parlé en dormant
        es: Charu había hablado en sueños
        de: Tscharu hatte im Schlaf geredet
