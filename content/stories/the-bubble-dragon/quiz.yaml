3-5:
  - ask:
      en: What came out when Miko blew?
      hi: मीको ने फूँक मारी, तो क्या निकला?
      ta: மீக்கோ ஊதியபோது என்ன வந்தது?
      kn: ಮೀಕೋ ಊದಿದಾಗ ಏನು ಬಂತು?
      fr: Qu’est-ce qui sortait quand Miko soufflait ?
      es: ¿Qué salía cuando Miko soplaba?
      de: Was kam heraus, wenn Miko pustete?
    right: bubbles
    wrong: [pebbles, flower]
  - ask:
      en: What did Miko want to roast?
      hi: मीको क्या भूनना चाहता था?
      ta: மீக்கோ எதைச் சுட நினைத்தான்?
      kn: ಮೀಕೋ ಏನನ್ನು ಸುಡಲು ಬಯಸಿದನು?
      fr: Qu’est-ce que Miko voulait griller ?
      es: ¿Qué quería asar Miko?
      de: Was wollte Miko rösten?
    right: corn
    wrong: [carrot, mango]
  - ask:
      en: What did Miko put on to get hot?
      hi: गरम होने के लिए मीको ने क्या लपेटा?
      ta: உடம்பு சூடாக மீக்கோ எதைச் சுற்றிக்கொண்டான்?
      kn: ಮೈ ಬಿಸಿಯಾಗಲು ಮೀಕೋ ಏನು ಸುತ್ತಿಕೊಂಡನು?
      fr: Qu’a mis Miko pour avoir chaud ?
      es: ¿Qué se puso Miko para estar calentito?
      de: Was zog Miko an, damit ihm heiß wurde?
    right: scarf
    wrong: [leaf, basket]
  - ask:
      en: What made the baby giggle?
      hi: मुन्नी किस चीज़ से खिलखिलाई?
      ta: பாப்பாவைச் சிரிக்க வைத்தது எது?
      kn: ಪಾಪುವನ್ನು ನಗಿಸಿದ್ದು ಯಾವುದು?
      fr: Qu’est-ce qui a fait rire le bébé ?
      es: ¿Qué hizo reír a la bebé?
      de: Was brachte das Baby zum Kichern?
    right: bubbles
    wrong: [drum, ball]
  - ask:
      en: What did Papa’s puff of smoke look like?
      hi: पापा की फूँक का धुआँ किसके जैसा दिखा?
      ta: அப்பா ஊதிய புகை எதைப் போல இருந்தது?
      kn: ಅಪ್ಪ ಊದಿದ ಹೊಗೆ ಯಾವುದರಂತೆ ಕಂಡಿತು?
      fr: À quoi ressemblait la fumée de Papa ?
      es: ¿A qué se parecía el humo de papá?
      de: Wie sah Papas Rauch aus?
    right: cloud
    wrong: [kite, banana]
6-8:
  - ask:
      en: What did Miko wish he could do?
      hi: मीको क्या करना चाहता था?
      ta: மீக்கோ என்ன செய்ய ஆசைப்பட்டான்?
      kn: ಮೀಕೋಗೆ ಏನು ಮಾಡುವ ಆಸೆ ಇತ್ತು?
      fr: De quoi Miko rêvait-il ?
      es: ¿Qué deseaba poder hacer Miko?
      de: Was wollte Miko so gern können?
    right:
      en: Blow fire like Papa
      hi: पापा की तरह आग निकालना
      ta: அப்பா போல நெருப்பு ஊத
      kn: ಅಪ್ಪನಂತೆ ಬೆಂಕಿ ಊದುವುದು
      fr: De faire du feu comme Papa
      es: Echar fuego como papá
      de: Feuer pusten wie Papa
    wrong:
      - en: Fly like Mama
        hi: माँ की तरह उड़ना
        ta: அம்மா போலப் பறக்க
        kn: ಅಮ್ಮನಂತೆ ಹಾರುವುದು
        fr: De voler comme Maman
        es: Volar como mamá
        de: Fliegen wie Mama
      - en: Roar like Papa
        hi: पापा की तरह दहाड़ना
        ta: அப்பா போலச் சத்தமாக உறும
        kn: ಅಪ್ಪನಂತೆ ಗರ್ಜಿಸುವುದು
        fr: De rugir comme Papa
        es: Rugir como papá
        de: Brüllen wie Papa
  - ask:
      en: How many scarves did Miko put on?
      hi: मीको ने कितने मफ़लर लपेटे?
      ta: மீக்கோ எத்தனை மப்ளர்களைச் சுற்றிக்கொண்டான்?
      kn: ಮೀಕೋ ಎಷ್ಟು ಮಫ್ಲರ್ ಸುತ್ತಿಕೊಂಡನು?
      fr: Combien d’écharpes Miko a-t-il mises ?
      es: ¿Cuántas bufandas se puso Miko?
      de: Wie viele Schals zog Miko an?
    right:
      en: Three scarves
      hi: तीन मफ़लर
      ta: மூன்று மப்ளர்கள்
      kn: ಮೂರು ಮಫ್ಲರ್
      fr: Trois écharpes
      es: Tres bufandas
      de: Drei Schals
    wrong:
      - en: Two scarves
        hi: दो मफ़लर
        ta: இரண்டு மப்ளர்கள்
        kn: ಎರಡು ಮಫ್ಲರ್
        fr: Deux écharpes
        es: Dos bufandas
        de: Zwei Schals
      - en: Seven scarves
        hi: सात मफ़लर
        ta: ஏழு மப்ளர்கள்
        kn: ಏಳು ಮಫ್ಲರ್
        fr: Sept écharpes
        es: Siete bufandas
        de: Sieben Schals
  - ask:
      en: What did Mama blow for the baby?
      hi: माँ ने मुन्नी के लिए क्या उड़ाया?
      ta: அம்மா பாப்பாவுக்காக என்ன ஊதினார்?
      kn: ಅಮ್ಮ ಪಾಪುವಿಗಾಗಿ ಏನು ಊದಿದಳು?
      fr: Qu’a soufflé Maman pour le bébé ?
      es: ¿Qué sopló mamá para la bebé?
      de: Was pustete Mama für das Baby?
    right:
      en: Golden sparks
      hi: सुनहरी चिंगारियाँ
      ta: தங்கத் தீப்பொறி
      kn: ಚಿನ್ನದ ಕಿಡಿಗಳು
      fr: Des étincelles dorées
      es: Chispas doradas
      de: Goldene Funken
    wrong:
      - en: Rings of fire
        hi: आग के छल्ले
        ta: நெருப்பு வளையம்
        kn: ಬೆಂಕಿಯ ಬಳೆಗಳು
        fr: Des ronds de feu
        es: Aros de fuego
        de: Ringe aus Feuer
      - en: Little pink clouds
        hi: छोटे गुलाबी बादल
        ta: இளஞ்சிவப்பு மேகம்
        kn: ಗುಲಾಬಿ ಮೋಡಗಳು
        fr: De petits nuages roses
        es: Nubecitas rosadas
        de: Rosa Wölkchen
  - ask:
      en: Where did a bubble land?
      hi: एक बुलबुला कहाँ जा बैठा?
      ta: ஒரு குமிழி எங்கே உட்கார்ந்தது?
      kn: ತೇಲಿ ಬಂದ ಗುಳ್ಳೆ ಎಲ್ಲಿಗೆ ತಾಗಿತು?
      fr: Où une bulle s’est-elle posée ?
      es: ¿Dónde se posó una burbuja?
      de: Wo landete eine Seifenblase?
    right:
      en: On the baby’s nose
      hi: मुन्नी की नाक पर
      ta: பாப்பாவின் மூக்கில்
      kn: ಪಾಪುವಿನ ಮೂಗಿಗೆ
      fr: Sur le nez du bébé
      es: En la nariz de la bebé
      de: Auf der Nase des Babys
    wrong:
      - en: On the baby’s tummy
        hi: मुन्नी के पेट पर
        ta: பாப்பாவின் வயிற்றில்
        kn: ಪಾಪುವಿನ ಹೊಟ್ಟೆಗೆ
        fr: Sur le ventre du bébé
        es: En la barriga de la bebé
        de: Auf dem Bauch des Babys
      - en: On Papa’s ear
        hi: पापा के कान पर
        ta: அப்பாவின் காதில்
        kn: ಅಪ್ಪನ ಕಿವಿಗೆ
        fr: Sur l’oreille de Papa
        es: En la oreja de papá
        de: Auf Papas Ohr
  - ask:
      en: What came out when Papa tried to blow bubbles?
      hi: पापा ने बुलबुले निकालने चाहे, तो क्या निकला?
      ta: அப்பா குமிழி ஊத முயன்றபோது என்ன வந்தது?
      kn: ಅಪ್ಪ ಗುಳ್ಳೆ ಊದಲು ಹೋದಾಗ ಏನು ಬಂತು?
      fr: Qu’est-ce qui est sorti quand Papa a voulu faire des bulles ?
      es: ¿Qué salió cuando papá quiso echar burbujas?
      de: Was kam heraus, als Papa Seifenblasen pusten wollte?
    right:
      en: Nothing but smoke
      hi: बस धुआँ ही धुआँ
      ta: வெறும் புகை மட்டுமே
      kn: ಬರೀ ಹೊಗೆಯೋ ಹೊಗೆ
      fr: Rien que de la fumée
      es: Nada más que humo
      de: Nichts als Rauch
    wrong:
      - en: One tiny bubble
        hi: एक नन्हा बुलबुला
        ta: ஒரு குட்டிக் குமிழி
        kn: ಒಂದು ಪುಟ್ಟ ಗುಳ್ಳೆ
        fr: Une petite bulle
        es: Una burbujita
        de: Eine winzige Blase
      - en: A loud hiccup
        hi: ज़ोर की हिचकी
        ta: பெரிய விக்கல்
        kn: ಜೋರು ಬಿಕ್ಕಳಿಕೆ
        fr: Un gros hoquet
        es: Un hipo enorme
        de: Ein lauter Hickser
9-12:
  - ask:
      en: Why did Miko put on the scarves?
      hi: मीको ने मफ़लर क्यों लपेटे?
      ta: மீக்கோ ஏன் மப்ளர்களைச் சுற்றிக்கொண்டான்?
      kn: ಮೀಕೋ ಏಕೆ ಮಫ್ಲರ್ ಸುತ್ತಿಕೊಂಡನು?
      fr: Pourquoi Miko a-t-il mis des écharpes ?
      es: ¿Para qué se puso Miko las bufandas?
      de: Warum wickelte Miko sich in die Schals?
    right:
      en: To get hot enough for fire
      hi: ताकि गरम होकर आग निकाले
      ta: சூடாகி நெருப்பு ஊத
      kn: ಬಿಸಿಯಾಗಿ ಬೆಂಕಿ ಊದಲು
      fr: Pour se réchauffer et faire du feu
      es: Para calentarse y echar fuego
      de: Um heiß genug für Feuer zu werden
    wrong:
      - en: To soothe a sore throat
        hi: ताकि गले की खराश मिटे
        ta: தொண்டை வலி தீர
        kn: ಗಂಟಲು ನೋವು ಹೋಗಲು
        fr: Pour soigner son mal de gorge
        es: Para curarse la garganta
        de: Um sein Halsweh zu lindern
      - en: To look as big as Papa
        hi: ताकि पापा जितना बड़ा दिखे
        ta: அப்பா போலப் பெரிதாகத் தெரிய
        kn: ಅಪ್ಪನಷ್ಟು ದೊಡ್ಡದಾಗಿ ಕಾಣಲು
        fr: Pour paraître grand comme Papa
        es: Para verse grande como papá
        de: Um so groß wie Papa auszusehen
  - ask:
      en: What did the baby do when she saw fire and sparks?
      hi: आग और चिंगारियाँ देखकर मुन्नी ने क्या किया?
      ta: நெருப்பையும் தீப்பொறியையும் பார்த்த பாப்பா என்ன செய்தாள்?
      kn: ಬೆಂಕಿ ಮತ್ತು ಕಿಡಿಗಳನ್ನು ನೋಡಿ ಪಾಪು ಏನು ಮಾಡಿದಳು?
      fr: Qu’a fait la petite sœur devant le feu et les étincelles ?
      es: ¿Qué hizo la bebé al ver el fuego y las chispas?
      de: Was tat das Baby, als es Feuer und Funken sah?
    right:
      en: She cried louder
      hi: और ज़ोर से रोई
      ta: இன்னும் சத்தமாக அழுதாள்
      kn: ಇನ್ನೂ ಜೋರಾಗಿ ಅತ್ತಳು
      fr: Elle a pleuré plus fort
      es: Lloró más fuerte
      de: Es weinte noch mehr
    wrong:
      - en: She clapped happily
        hi: खुश होकर ताली बजाई
        ta: மகிழ்ச்சியாகக் கை தட்டினாள்
        kn: ಚಪ್ಪಾಳೆ ತಟ್ಟಿದಳು
        fr: Elle a applaudi
        es: Aplaudió contenta
        de: Es klatschte fröhlich
      - en: She fell asleep
        hi: फिर से सो गई
        ta: மீண்டும் தூங்கினாள்
        kn: ಮತ್ತೆ ಮಲಗಿದಳು
        fr: Elle s’est rendormie
        es: Se durmió
        de: Es schlief ein
  - ask:
      en: Why did Papa cover his ears?
      hi: पापा ने कान क्यों ढके?
      ta: அப்பா ஏன் காதைப் பொத்தினார்?
      kn: ಅಪ್ಪ ಏಕೆ ಕಿವಿ ಮುಚ್ಚಿಕೊಂಡನು?
      fr: Pourquoi Papa s’est-il bouché les oreilles ?
      es: ¿Por qué se tapó papá los oídos?
      de: Warum hielt Papa sich die Ohren zu?
    right:
      en: The baby was howling
      hi: मुन्नी रो रही थी
      ta: பாப்பா கத்தி அழுதாள்
      kn: ಪಾಪು ಅಳುತ್ತಿದ್ದಳು
      fr: Le bébé hurlait
      es: La bebé lloraba a gritos
      de: Das Baby schrie
    wrong:
      - en: The bubbles were popping
        hi: बुलबुले फूट रहे थे
        ta: குமிழிகள் வெடித்தன
        kn: ಗುಳ್ಳೆಗಳು ಒಡೆಯುತ್ತಿದ್ದವು
        fr: Les bulles éclataient
        es: Las burbujas estallaban
        de: Die Blasen platzten
      - en: Miko was singing
        hi: मीको गा रहा था
        ta: மீக்கோ பாடினான்
        kn: ಮೀಕೋ ಹಾಡುತ್ತಿದ್ದನು
        fr: Miko chantait
        es: Miko estaba cantando
        de: Miko sang
  - deeper: true
    ask:
      en: What changed how Miko felt about his bubbles?
      hi: बुलबुलों के बारे में मीको की सोच किस बात से बदली?
      ta: குமிழிகளைப் பற்றிய மீக்கோவின் எண்ணம் எதனால் மாறியது?
      kn: ಗುಳ್ಳೆಗಳ ಬಗ್ಗೆ ಮೀಕೋನ ಭಾವನೆ ಏಕೆ ಬದಲಾಯಿತು?
      fr: Pourquoi Miko a-t-il changé d’avis sur ses bulles ?
      es: ¿Por qué cambió Miko de opinión sobre sus burbujas?
      de: Warum dachte Miko später anders über seine Seifenblasen?
    right:
      en: They helped when fire could not
      hi: वे आग से ज़्यादा काम आए
      ta: நெருப்பால் முடியாததை அவை செய்தன
      kn: ಬೆಂಕಿಗೆ ಆಗದ್ದನ್ನು ಅವು ಮಾಡಿದವು
      fr: Elles ont fait mieux que le feu
      es: Ayudaron más que el fuego
      de: Sie halfen besser als Feuer
    wrong:
      - en: They finally turned into flames
        hi: वे आख़िर में आग बन गए
        ta: அவை கடைசியில் நெருப்பாக மாறின
        kn: ಅವು ಕೊನೆಗೆ ಬೆಂಕಿಯಾದವು
        fr: Elles sont enfin devenues des flammes
        es: Por fin se volvieron llamas
        de: Sie wurden endlich zu Flammen
      - en: They roasted his corn
        hi: उनसे भुट्टा भुन गया
        ta: அவை சோளத்தைச் சுட்டன
        kn: ಅವು ಜೋಳವನ್ನು ಸುಟ್ಟವು
        fr: Elles ont grillé son maïs
        es: Asaron su mazorca
        de: Sie rösteten seinen Mais
  - deeper: true
    ask:
      en: Why did Miko know just how to comfort Papa?
      hi: मीको पापा का मन इतनी अच्छी तरह क्यों समझ पाया?
      ta: அப்பாவின் வருத்தம் மீக்கோவுக்கு ஏன் நன்றாகப் புரிந்தது?
      kn: ಅಪ್ಪನ ಬೇಸರ ಮೀಕೋಗೆ ಏಕೆ ಚೆನ್ನಾಗಿ ಅರ್ಥವಾಯಿತು?
      fr: Pourquoi Miko a-t-il si bien su consoler Papa ?
      es: ¿Por qué supo Miko consolar tan bien a papá?
      de: Warum konnte Miko seinen Papa so gut trösten?
    right:
      en: He had felt the same
      hi: उसे भी ऐसा ही लगा था
      ta: அவனுக்கும் அப்படி நடந்திருந்தது
      kn: ಅವನಿಗೂ ಹಾಗೆಯೇ ಆಗಿತ್ತು
      fr: Il avait vécu la même chose
      es: Él había sentido lo mismo
      de: Er kannte das Gefühl selbst
    wrong:
      - en: Mama had explained it
        hi: माँ ने उसे समझाया था
        ta: அம்மா விளக்கிச் சொன்னார்
        kn: ಅಮ್ಮ ವಿವರಿಸಿ ಹೇಳಿದ್ದಳು
        fr: Maman lui avait expliqué
        es: Mamá se lo había explicado
        de: Mama hatte es ihm erklärt
      - en: He had read about it
        hi: उसने किताब में पढ़ा था
        ta: புத்தகத்தில் படித்திருந்தான்
        kn: ಪುಸ್ತಕದಲ್ಲಿ ಓದಿದ್ದನು
        fr: Il l’avait lu dans un livre
        es: Lo leyó en un libro
        de: Er hatte davon gelesen
