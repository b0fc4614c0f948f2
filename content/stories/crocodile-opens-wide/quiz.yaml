3-5:
  - ask:
      en: Who did not want to brush his teeth?
      hi: कौन दाँत साफ़ नहीं करना चाहता था?
      ta: பல் துலக்க மறுத்தது யார்?
      kn: ಹಲ್ಲುಜ್ಜುವುದು ಬೇಡ ಎಂದದ್ದು ಯಾರು?
      fr: Qui ne voulait pas se brosser les dents ?
      es: ¿Quién no quería cepillarse los dientes?
      de: Wer wollte sich nicht die Zähne putzen?
    right: crocodile
    wrong: [rabbit, monkey]
  - ask:
      en: What did Bruno love to munch?
      hi: ब्रूनो को क्या खाना पसंद था?
      ta: புரூனோவுக்கு எதைத் தின்னப் பிடிக்கும்?
      kn: ಬ್ರೂನೋಗೆ ಏನು ತಿನ್ನಲು ಇಷ್ಟ?
      fr: Qu’est-ce que Bruno adorait croquer ?
      es: ¿Qué le encantaba comer a Bruno?
      de: Was mampfte Bruno so gern?
    right: mango
    wrong: [carrot, banana]
  - ask:
      en: What did Tuli bring for Bruno?
      hi: टूली ब्रूनो के लिए क्या लाई?
      ta: டூலி புரூனோவுக்கு என்ன கொண்டு வந்தாள்?
      kn: ಟೂಲಿ ಬ್ರೂನೋಗೆ ಏನು ತಂದಳು?
      fr: Qu’est-ce que Touli a apporté à Bruno ?
      es: ¿Qué le trajo Tuli a Bruno?
      de: Was brachte Tuli für Bruno mit?
    right: toothbrush
    wrong: [ball, kite]
  - ask:
      en: What flopped over when Bruno sang?
      hi: ब्रूनो ने गाना गाया, तो क्या लटक गया?
      ta: புரூனோ பாடியபோது துவண்டது எது?
      kn: ಬ್ರೂನೋ ಹಾಡಿದಾಗ ಬಾಡಿದ್ದು ಯಾವುದು?
      fr: Qu’est-ce qui s’est affaissé quand Bruno a chanté ?
      es: ¿Qué se dobló cuando Bruno cantó?
      de: Was kippte um, als Bruno sang?
    right: flower
    wrong: [basket, lamp]
  - ask:
      en: Who danced to Bruno’s song?
      hi: ब्रूनो के गाने पर कौन नाचा?
      ta: புரூனோவின் பாட்டுக்கு ஆடியது யார்?
      kn: ಬ್ರೂನೋನ ಹಾಡಿಗೆ ಕುಣಿದದ್ದು ಯಾರು?
      fr: Qui a dansé sur la chanson de Bruno ?
      es: ¿Quién bailó con la canción de Bruno?
      de: Wer tanzte zu Brunos Lied?
    right: turtle
    wrong: [elephant, rabbit]
6-8:
  - ask:
      en: What did Bruno keep telling Tuli?
      hi: ब्रूनो टूली से बार बार क्या कहता था?
      ta: புரூனோ டூலியிடம் திரும்பத் திரும்ப என்ன சொன்னான்?
      kn: ಬ್ರೂನೋ ಟೂಲಿಗೆ ಮತ್ತೆ ಮತ್ತೆ ಏನು ಹೇಳಿದನು?
      fr: Que répondait toujours Bruno à Touli ?
      es: ¿Qué le respondía siempre Bruno a Tuli?
      de: Was sagte Bruno immer wieder zu Tuli?
    right:
      en: Not today
      hi: आज नहीं
      ta: இன்று வேண்டாம்
      kn: ಇವತ್ತು ಬೇಡ
      fr: Pas aujourd’hui
      es: Hoy no
      de: Heute nicht
    wrong:
      - en: After lunch
        hi: खाने के बाद
        ta: சாப்பிட்ட பிறகு
        kn: ಊಟ ಆದ ಮೇಲೆ
        fr: Après le déjeuner
        es: Después de comer
        de: Nach dem Essen
      - en: You first
        hi: पहले तुम
        ta: முதலில் நீ
        kn: ಮೊದಲು ನೀನು
        fr: Toi d’abord
        es: Tú primero
        de: Du zuerst
  - ask:
      en: What did Turtle do the first time Bruno sang?
      hi: ब्रूनो का गाना पहली बार सुनकर कछुए ने क्या किया?
      ta: புரூனோ முதலில் பாடியபோது ஆமை என்ன செய்தது?
      kn: ಬ್ರೂನೋ ಮೊದಲು ಹಾಡಿದಾಗ ಆಮೆ ಏನು ಮಾಡಿತು?
      fr: Qu’a fait Tortue la première fois que Bruno a chanté ?
      es: ¿Qué hizo Tortuga la primera vez que Bruno le cantó?
      de: Was tat die Schildkröte, als Bruno zum ersten Mal für sie sang?
    right:
      en: She hid her head
      hi: अपना सिर छिपा लिया
      ta: தலையை உள்ளே இழுத்தது
      kn: ತಲೆ ಅಡಗಿಸಿಕೊಂಡಿತು
      fr: Elle a rentré la tête
      es: Escondió la cabeza
      de: Sie zog den Kopf ein
    wrong:
      - en: She swam away
        hi: तैरकर दूर चला गया
        ta: தூரமாக நீந்திப் போய்விட்டது
        kn: ಈಜಿ ದೂರ ಹೋಯಿತು
        fr: Elle a plongé
        es: Se fue nadando
        de: Sie schwamm weg
      - en: She sang along
        hi: साथ में गाया
        ta: சேர்ந்து பாடியது
        kn: ಜೊತೆಗೆ ಹಾಡಿತು
        fr: Elle a chanté aussi
        es: Cantó con él
        de: Sie sang mit
  - ask:
      en: Where did Tuli try the brush first?
      hi: टूली ने ब्रश सबसे पहले कहाँ फेरा?
      ta: டூலி பிரஷ்ஷால் முதலில் எங்கே தேய்த்தாள்?
      kn: ಟೂಲಿ ಮೊದಲು ಎಲ್ಲಿ ಬ್ರಷ್ ಸವರಿದಳು?
      fr: Où est-ce que Touli a d’abord passé la brosse ?
      es: ¿Por dónde pasó Tuli el cepillo primero?
      de: Wo probierte Tuli die Bürste zuerst aus?
    right:
      en: On Bruno’s nose
      hi: ब्रूनो की नाक पर
      ta: புரூனோவின் மூக்கில்
      kn: ಬ್ರೂನೋನ ಮೂಗಿಗೆ
      fr: Sur le nez de Bruno
      es: Por la nariz de Bruno
      de: An Brunos Nase
    wrong:
      - en: On Bruno’s tail
        hi: ब्रूनो की पूँछ पर
        ta: புரூனோவின் வாலில்
        kn: ಬ್ರೂನೋನ ಬಾಲಕ್ಕೆ
        fr: Sur la queue de Bruno
        es: Por la cola de Bruno
        de: An Brunos Schwanz
      - en: On Bruno’s back
        hi: ब्रूनो की पीठ पर
        ta: புரூனோவின் முதுகில்
        kn: ಬ್ರೂನೋನ ಬೆನ್ನಿಗೆ
        fr: Sur le dos de Bruno
        es: Por el lomo de Bruno
        de: An Brunos Rücken
  - ask:
      en: What colour was the toothbrush?
      hi: ब्रश किस रंग का था?
      ta: பிரஷ் என்ன நிறம்?
      kn: ಬ್ರಷ್ ಯಾವ ಬಣ್ಣದ್ದು?
      fr: De quelle couleur était la brosse à dents ?
      es: ¿De qué color era el cepillo?
      de: Welche Farbe hatte die Zahnbürste?
    right:
      en: It was red
      hi: लाल रंग का
      ta: சிவப்பு நிறம்
      kn: ಕೆಂಪು ಬಣ್ಣ
      fr: Elle était rouge
      es: Era rojo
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
      en: When did Bruno brush again?
      hi: ब्रूनो ने दोबारा ब्रश कब किया?
      ta: புரூனோ மீண்டும் எப்போது பல் துலக்கினான்?
      kn: ಬ್ರೂನೋ ಮತ್ತೆ ಯಾವಾಗ ಹಲ್ಲುಜ್ಜಿದನು?
      fr: Quand Bruno s’est-il de nouveau brossé les dents ?
      es: ¿Cuándo volvió a cepillarse Bruno?
      de: Wann putzte Bruno wieder seine Zähne?
    right:
      en: Before going to bed
      hi: रात को सोने से पहले
      ta: இரவில் தூங்கும் முன்
      kn: ರಾತ್ರಿ ಮಲಗುವ ಮುನ್ನ
      fr: Avant de se coucher
      es: Antes de irse a dormir
      de: Vor dem Schlafengehen
    wrong:
      - en: After a swim
        hi: तैरने के बाद
        ta: நீந்திய பிறகு
        kn: ಈಜಿದ ನಂತರ
        fr: Après la baignade
        es: Después de nadar
        de: Nach dem Schwimmen
      - en: The next week
        hi: अगले हफ़्ते
        ta: அடுத்த வாரம்
        kn: ಮುಂದಿನ ವಾರ
        fr: Une semaine après
        es: Una semana después
        de: Eine Woche später
9-12:
  - ask:
      en: Which teeth did Bruno brush himself?
      hi: ब्रूनो ने कौन से दाँत खुद साफ़ किए?
      ta: புரூனோ எந்தப் பற்களைத் தானே துலக்கினான்?
      kn: ಬ್ರೂನೋ ಯಾವ ಹಲ್ಲುಗಳನ್ನು ತಾನೇ ಉಜ್ಜಿದನು?
      fr: Quelles dents Bruno a-t-il brossées tout seul ?
      es: ¿Qué dientes se cepilló Bruno él solo?
      de: Welche Zähne putzte Bruno selbst?
    right:
      en: The back ones
      hi: पीछे के दाँत
      ta: கடைவாய்ப் பற்கள்
      kn: ಹಿಂದಿನ ಹಲ್ಲುಗಳು
      fr: Celles du fond
      es: Las muelas
      de: Die hinteren
    wrong:
      - en: The front ones
        hi: सामने के दाँत
        ta: முன் பற்கள்
        kn: ಮುಂದಿನ ಹಲ್ಲುಗಳು
        fr: Celles de devant
        es: Los de delante
        de: Die vorderen
      - en: The top ones
        hi: ऊपर के दाँत
        ta: மேல் பற்கள்
        kn: ಮೇಲಿನ ಹಲ್ಲುಗಳು
        fr: Celles du haut
        es: Los de arriba
        de: Die oberen
  - ask:
      en: Why did Bruno cry?
      hi: ब्रूनो क्यों रोया?
      ta: புரூனோ ஏன் அழுதான்?
      kn: ಬ್ರೂನೋ ಏಕೆ ಅತ್ತನು?
      fr: Pourquoi Bruno a-t-il pleuré ?
      es: ¿Por qué lloró Bruno?
      de: Warum weinte Bruno?
    right:
      en: Nobody wanted to listen
      hi: कोई सुनना नहीं चाहता था
      ta: யாரும் பாட்டைக் கேட்கவில்லை
      kn: ಯಾರೂ ಅವನ ಹಾಡು ಕೇಳಲಿಲ್ಲ
      fr: Personne ne voulait l’écouter
      es: Nadie quería oírlo cantar
      de: Niemand wollte ihm zuhören
    wrong:
      - en: His tooth was aching
        hi: दाँत में दर्द था
        ta: அவனுக்குப் பல் வலித்தது
        kn: ಹಲ್ಲು ನೋಯುತ್ತಿತ್ತು
        fr: Il avait mal aux dents
        es: Le dolía un diente
        de: Ihm tat ein Zahn weh
      - en: The mangoes were all gone
        hi: आम खत्म हो गए थे
        ta: மாம்பழம் எல்லாம் தீர்ந்துவிட்டது
        kn: ಮಾವಿನಹಣ್ಣು ಮುಗಿದಿತ್ತು
        fr: Il n’avait plus de mangues
        es: Se acabaron los mangos
        de: Die Mangos waren alle
  - ask:
      en: What surprised Bruno at the very end?
      hi: आख़िर में ब्रूनो किस बात पर हैरान हुआ?
      ta: கடைசியில் புரூனோ எதைப் பார்த்து வியந்தான்?
      kn: ಕೊನೆಯಲ್ಲಿ ಬ್ರೂನೋಗೆ ಏಕೆ ಆಶ್ಚರ್ಯವಾಯಿತು?
      fr: Qu’est-ce qui a surpris Bruno tout à la fin ?
      es: ¿Qué sorprendió a Bruno al final?
      de: Was überraschte Bruno ganz am Ende?
    right:
      en: Tuli had no teeth
      hi: टूली के दाँत नहीं थे
      ta: டூலிக்குப் பல்லே இல்லை
      kn: ಟೂಲಿಗೆ ಹಲ್ಲೇ ಇರಲಿಲ್ಲ
      fr: Touli n’avait pas de dents
      es: Tuli no tenía dientes
      de: Tuli hatte keine Zähne
    wrong:
      - en: Tuli had lost the brush
        hi: टूली से ब्रश खो गया था
        ta: டூலி பிரஷ்ஷைத் தொலைத்தாள்
        kn: ಟೂಲಿ ಬ್ರಷ್ ಕಳೆದುಕೊಂಡಿದ್ದಳು
        fr: Touli avait perdu la brosse
        es: Tuli había perdido el cepillo
        de: Tuli hatte die Bürste verloren
      - en: Tuli was asleep
        hi: टूली सो गई थी
        ta: டூலி தூங்கிவிட்டாள்
        kn: ಟೂಲಿ ಮಲಗಿದ್ದಳು
        fr: Touli dormait déjà
        es: Tuli ya dormía
        de: Tuli schlief schon
  - deeper: true
    ask:
      en: What was the real reason Bruno would not brush?
      hi: ब्रूनो के ब्रश न करने की असली वजह क्या थी?
      ta: புரூனோ பல் துலக்க மறுத்ததன் உண்மைக் காரணம் என்ன?
      kn: ಬ್ರೂನೋ ಹಲ್ಲುಜ್ಜದಿರಲು ನಿಜವಾದ ಕಾರಣ ಏನು?
      fr: Au fond, pourquoi Bruno refusait-il la brosse ?
      es: En el fondo, ¿por qué no quería cepillarse Bruno?
      de: Warum wollte Bruno in Wahrheit nicht putzen?
    right:
      en: He feared it would hurt
      hi: उसे दर्द का डर था
      ta: வலிக்குமோ என்று பயந்தான்
      kn: ನೋವಾಗಬಹುದೆಂದು ಹೆದರಿದ್ದನು
      fr: Il avait peur d’avoir mal
      es: Temía que le doliera
      de: Er hatte Angst vor Schmerzen
    wrong:
      - en: He was too busy singing
        hi: गाने से फ़ुरसत नहीं थी
        ta: பாடவே நேரம் போதவில்லை
        kn: ಹಾಡುವುದರಲ್ಲೇ ಮುಳುಗಿದ್ದನು
        fr: Il était trop occupé à chanter
        es: Estaba ocupado cantando
        de: Er war mit Singen beschäftigt
      - en: He disliked the red brush
        hi: लाल ब्रश पसंद नहीं था
        ta: சிவப்பு பிரஷ் பிடிக்கவில்லை
        kn: ಕೆಂಪು ಬ್ರಷ್ ಇಷ್ಟವಿರಲಿಲ್ಲ
        fr: Il n’aimait pas le rouge
        es: No le gustaba el rojo
        de: Er mochte kein Rot
  - deeper: true
    ask:
      en: Why did Tuli not start with Bruno’s teeth?
      hi: टूली ने सीधे दाँतों से शुरुआत क्यों नहीं की?
      ta: டூலி ஏன் எடுத்தவுடன் பற்களைத் துலக்கவில்லை?
      kn: ಟೂಲಿ ಏಕೆ ನೇರವಾಗಿ ಹಲ್ಲಿನಿಂದಲೇ ಶುರುಮಾಡಲಿಲ್ಲ?
      fr: Pourquoi est-ce que Touli n’a pas commencé par les dents ?
      es: ¿Por qué no empezó Tuli por los dientes?
      de: Warum fing Tuli nicht gleich mit den Zähnen an?
    right:
      en: To show the brush was gentle
      hi: दिखाना था कि ब्रश नरम है
      ta: பிரஷ் மென்மையானது என்று காட்ட
      kn: ಬ್ರಷ್ ಮೆತ್ತಗಿದೆ ಎಂದು ತೋರಿಸಲು
      fr: Pour montrer que c’était doux
      es: Para mostrar que era suave
      de: Um Bruno Mut zu machen
    wrong:
      - en: To wipe off some mud first
        hi: पहले कीचड़ पोंछना था
        ta: முதலில் சேற்றைத் துடைக்க
        kn: ಮೊದಲು ಕೆಸರು ಒರೆಸಲು
        fr: Pour enlever d’abord la boue
        es: Para quitarle antes el barro
        de: Um erst Schlamm abzuwischen
      - en: To make him sneeze
        hi: उसे छींक दिलानी थी
        ta: அவனைத் தும்ம வைக்க
        kn: ಅವನಿಗೆ ಸೀನು ಬರಿಸಲು
        fr: Pour le faire éternuer
        es: Para hacerlo estornudar
        de: Um ihn zum Niesen zu bringen
