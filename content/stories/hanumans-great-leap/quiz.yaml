3-5:
  - ask:
      en: What did Hanuman carry to Sita?
      hi: हनुमान सीता जी के लिए क्या ले गए?
      ta: அனுமன் சீதைக்கு என்ன கொண்டு போனார்?
      kn: ಹನುಮಂತ ಸೀತೆಗೆ ಏನು ತೆಗೆದುಕೊಂಡು ಹೋದನು?
      fr: Qu’est-ce que Hanuman a apporté à Sita ?
      es: ¿Qué le llevó Hánuman a Sita?
      de: Was brachte Hanuman zu Sita?
    right: ring
    wrong: [flower, lamp]
  - ask:
      en: Who reminded Hanuman that he was strong?
      hi: हनुमान को उनका बल किसने याद दिलाया?
      ta: அனுமனுக்கு அவர் பலத்தை நினைவூட்டியது யார்?
      kn: ಹನುಮಂತನಿಗೆ ಅವನ ಶಕ್ತಿಯನ್ನು ನೆನಪಿಸಿದ್ದು ಯಾರು?
      fr: Qui a rappelé sa force à Hanuman ?
      es: ¿Quién le recordó a Hánuman su fuerza?
      de: Wer erinnerte Hanuman an seine Kraft?
    right: bear
    wrong: [elephant, rabbit]
  - ask:
      en: What did baby Hanuman think was a mango?
      hi: नन्हे हनुमान ने किसे आम समझ लिया?
      ta: குழந்தை அனுமன் எதை மாம்பழம் என்று நினைத்தார்?
      kn: ಪುಟ್ಟ ಹನುಮಂತ ಯಾವುದನ್ನು ಮಾವಿನಹಣ್ಣೆಂದು ತಿಳಿದನು?
      fr: Qu’est-ce que le petit Hanuman a pris pour une mangue ?
      es: ¿Qué confundió el pequeño Hánuman con un mango?
      de: Was hielt der kleine Hanuman für eine Mango?
    right: sun
    wrong: [ball, kite]
  - ask:
      en: What did Hanuman leap across?
      hi: हनुमान ने छलाँग लगाकर क्या पार किया?
      ta: அனுமன் பாய்ந்து எதைத் தாண்டினார்?
      kn: ಹನುಮಂತ ಜಿಗಿದು ಏನನ್ನು ದಾಟಿದನು?
      fr: Qu’est-ce que Hanuman a traversé d’un bond ?
      es: ¿Qué cruzó Hánuman de un salto?
      de: Worüber sprang Hanuman hinweg?
    right: sea
    wrong: [train, basket]
  - ask:
      en: What rose from the waves to offer a rest?
      hi: विश्राम देने के लिए लहरों से क्या उठा?
      ta: இளைப்பாற இடம் தர அலைகளிலிருந்து எழுந்தது எது?
      kn: ವಿಶ್ರಾಂತಿ ನೀಡಲು ಅಲೆಗಳಿಂದ ಏನು ಮೇಲೆದ್ದಿತು?
      fr: Qu’est-ce qui a surgi des vagues pour offrir du repos ?
      es: ¿Qué surgió de las olas para ofrecer descanso?
      de: Was stieg aus den Wellen und bot eine Rast an?
    right: mountain
    wrong: [frog, moon]
6-8:
  - ask:
      en: Where had Ravana taken Sita?
      hi: रावण सीता जी को कहाँ ले गया था?
      ta: ராவணன் சீதையை எங்கே கொண்டு போனான்?
      kn: ರಾವಣ ಸೀತೆಯನ್ನು ಎಲ್ಲಿಗೆ ಒಯ್ದಿದ್ದನು?
      fr: Où Ravana avait-il emporté Sita ?
      es: ¿Adónde se había llevado Rávana a Sita?
      de: Wohin hatte Ravana Sita gebracht?
    right:
      en: To Lanka
      hi: लंका नगरी
      ta: இலங்கை நகருக்கு
      kn: ಲಂಕಾ ನಗರಕ್ಕೆ
      fr: À Lanka
      es: A Lanka
      de: Nach Lanka
    wrong:
      - en: To Ayodhya
        hi: अयोध्या नगरी
        ta: அயோத்தி நகருக்கு
        kn: ಅಯೋಧ್ಯಾ ನಗರಕ್ಕೆ
        fr: À Ayodhya
        es: A Ayodhya
        de: Nach Ayodhya
      - en: To Kashi
        hi: काशी नगरी
        ta: காசி நகருக்கு
        kn: ಕಾಶಿ ನಗರಕ್ಕೆ
        fr: À Kashi
        es: A Kashi
        de: Nach Kashi
  - ask:
      en: Whose son is Hanuman?
      hi: हनुमान किसके पुत्र हैं?
      ta: அனுமன் யாருடைய மகன்?
      kn: ಹನುಮಂತ ಯಾರ ಮಗ?
      fr: De qui Hanuman est-il le fils ?
      es: ¿De quién es hijo Hánuman?
      de: Wessen Sohn ist Hanuman?
    right:
      en: The Wind’s
      hi: पवनदेव के
      ta: வாயுவின் மகன்
      kn: ವಾಯುವಿನ ಮಗ
      fr: Du Vent
      es: Del Viento
      de: Der Sohn des Windes
    wrong:
      - en: The Sun’s
        hi: सूर्यदेव के
        ta: சூரியனின் மகன்
        kn: ಸೂರ್ಯನ ಮಗ
        fr: Du Soleil
        es: Del Sol
        de: Der Sohn der Sonne
      - en: The Moon’s
        hi: चंद्रदेव के
        ta: சந்திரனின் மகன்
        kn: ಚಂದ್ರನ ಮಗ
        fr: De la Lune
        es: De la Luna
        de: Der Sohn des Mondes
  - ask:
      en: How did Hanuman get past Surasa?
      hi: हनुमान सुरसा से आगे कैसे निकले?
      ta: அனுமன் சுரசையை எப்படிக் கடந்தார்?
      kn: ಹನುಮಂತ ಸುರಸೆಯನ್ನು ಹೇಗೆ ದಾಟಿದನು?
      fr: Comment Hanuman a-t-il échappé à Sourassa ?
      es: ¿Cómo logró Hánuman que Surasa lo dejara pasar?
      de: Wie kam Hanuman an Surasa vorbei?
    right:
      en: He made himself tiny
      hi: बहुत ही छोटे बनकर
      ta: மிகச் சிறியவராக மாறி
      kn: ತುಂಬಾ ಚಿಕ್ಕವನಾಗಿ
      fr: Il s’est fait tout petit
      es: Se volvió diminuto
      de: Er machte sich winzig
    wrong:
      - en: He swam underneath
        hi: नीचे से तैरकर
        ta: அடியில் நீந்தி
        kn: ಕೆಳಗಿನಿಂದ ಈಜಿ
        fr: Il a nagé par-dessous
        es: Nadó por debajo
        de: Er tauchte unter ihr durch
      - en: He sang a lullaby
        hi: लोरी सुनाकर
        ta: தாலாட்டுப் பாடி
        kn: ಜೋಗುಳ ಹಾಡಿ
        fr: Il a chanté une berceuse
        es: Le cantó una nana
        de: Er sang ein Schlaflied
  - ask:
      en: Where did Hanuman find Sita?
      hi: हनुमान को सीता जी कहाँ मिलीं?
      ta: அனுமன் சீதையை எங்கே கண்டார்?
      kn: ಹನುಮಂತ ಸೀತೆಯನ್ನು ಎಲ್ಲಿ ಕಂಡನು?
      fr: Où Hanuman a-t-il trouvé Sita ?
      es: ¿Dónde encontró Hánuman a Sita?
      de: Wo fand Hanuman Sita?
    right:
      en: Under a tree
      hi: पेड़ के नीचे
      ta: மரத்தின் அடியில்
      kn: ಮರದ ಕೆಳಗೆ
      fr: Sous un arbre
      es: Bajo un árbol
      de: Unter einem Baum
    wrong:
      - en: In a tall tower
        hi: ऊँची मीनार में
        ta: உயர்ந்த கோபுரத்தில்
        kn: ಎತ್ತರದ ಗೋಪುರದಲ್ಲಿ
        fr: Dans une tour
        es: En una torre
        de: In einem Turm
      - en: On the shore
        hi: समुद्र तट पर
        ta: கடல் ஓரத்தில்
        kn: ಕಡಲ ತೀರದಲ್ಲಿ
        fr: Sur le rivage
        es: En la orilla
        de: Am Ufer
  - ask:
      en: What did Sita give Hanuman to carry back?
      hi: सीता जी ने हनुमान को ले जाने के लिए क्या दिया?
      ta: சீதை அனுமனிடம் என்ன கொடுத்தனுப்பினார்?
      kn: ಸೀತೆ ಹನುಮಂತನಿಗೆ ಒಯ್ಯಲು ಏನು ಕೊಟ್ಟಳು?
      fr: Qu’est-ce que Sita a confié à Hanuman ?
      es: ¿Qué le dio Sita a Hánuman?
      de: Was gab Sita Hanuman mit?
    right:
      en: A jewel from her hair
      hi: बालों की चूड़ामणि
      ta: கூந்தலின் சூடாமணி
      kn: ಮುಡಿಯ ಚೂಡಾಮಣಿ
      fr: Le joyau de ses cheveux
      es: La joya de su cabello
      de: Ein Juwel aus ihrem Haar
    wrong:
      - en: A bangle from her wrist
        hi: हाथ का कंगन
        ta: கையின் வளையல்
        kn: ಕೈಯ ಬಳೆ
        fr: Le bracelet de son poignet
        es: La pulsera de su muñeca
        de: Einen Reif von ihrem Arm
      - en: A letter on a leaf
        hi: पत्ते पर लिखी चिट्ठी
        ta: ஓலையில் எழுதிய கடிதம்
        kn: ಎಲೆಯಲ್ಲಿ ಬರೆದ ಪತ್ರ
        fr: Une lettre sur une feuille
        es: Una carta en una hoja
        de: Einen Brief auf einem Blatt
9-12:
  - ask:
      en: What worried Prince Angada about the leap?
      hi: छलाँग को लेकर अंगद को क्या चिंता थी?
      ta: கடலைத் தாண்டுவது பற்றி அங்கதனுக்கு என்ன கவலை?
      kn: ಜಿಗಿತದ ಬಗ್ಗೆ ಅಂಗದನಿಗೆ ಯಾವ ಚಿಂತೆ ಇತ್ತು?
      fr: Que craignait le prince Angada ?
      es: ¿Qué le preocupaba al príncipe Ángada?
      de: Was fürchtete Prinz Angada bei dem Sprung?
    right:
      en: He might not get back
      hi: शायद लौट न पाएँ
      ta: திரும்ப முடியாமல் போகலாம்
      kn: ಮರಳಿ ಬರಲು ಆಗದಿರಬಹುದು
      fr: De ne pas pouvoir revenir
      es: No poder volver
      de: Nicht zurückzukommen
    wrong:
      - en: He might drop the ring
        hi: शायद अँगूठी गिर जाए
        ta: மோதிரம் விழுந்துவிடலாம்
        kn: ಉಂಗುರ ಬೀಳಬಹುದು
        fr: De perdre la bague
        es: Perder el anillo
        de: Den Ring zu verlieren
      - en: He might be seen
        hi: शायद कोई देख ले
        ta: யாராவது பார்த்துவிடலாம்
        kn: ಯಾರಾದರೂ ನೋಡಬಹುದು
        fr: De se faire repérer
        es: Que alguien lo viera
        de: Gesehen zu werden
  - ask:
      en: Why had the sages made Hanuman forget his strength?
      hi: ऋषियों ने क्यों कहा कि हनुमान अपना बल भूले रहेंगे?
      ta: முனிவர்கள் ஏன் அனுமன் தன் பலத்தை மறக்கும்படி செய்தார்கள்?
      kn: ಹನುಮಂತ ತನ್ನ ಶಕ್ತಿ ಮರೆಯುವಂತೆ ಋಷಿಗಳು ಏಕೆ ಮಾಡಿದರು?
      fr: Pourquoi les sages avaient-ils fait oublier sa force à Hanuman ?
      es: ¿Por qué hicieron los sabios que Hánuman olvidara su fuerza?
      de: Warum ließen die Weisen Hanuman seine Kraft vergessen?
    right:
      en: He played too many pranks
      hi: वे बहुत ज़्यादा शरारतें करते थे
      ta: அதிகம் குறும்பு செய்தார்
      kn: ತುಂಬಾ ತುಂಟಾಟ ಮಾಡುತ್ತಿದ್ದನು
      fr: Il faisait trop de farces
      es: Hacía demasiadas travesuras
      de: Er spielte zu viele Streiche
    wrong:
      - en: He had asked them to
        hi: उन्होंने ख़ुद यह माँगा था
        ta: அவரே கேட்டுக்கொண்டார்
        kn: ಅವನೇ ಕೇಳಿಕೊಂಡಿದ್ದನು
        fr: Il le leur avait demandé
        es: Él se lo había pedido
        de: Er hatte sie darum gebeten
      - en: He had broken a promise
        hi: उन्होंने वचन तोड़ा था
        ta: கொடுத்த வாக்கை மீறினார்
        kn: ಕೊಟ್ಟ ಮಾತು ತಪ್ಪಿದ್ದನು
        fr: Il avait trahi sa parole
        es: Había roto una promesa
        de: Er hatte sein Wort gebrochen
  - deeper: true
    ask:
      en: What did Jambavan really give Hanuman?
      hi: जांबवान ने असल में हनुमान को क्या दिया?
      ta: ஜாம்பவான் உண்மையில் அனுமனுக்கு என்ன தந்தார்?
      kn: ಜಾಂಬವಂತ ನಿಜವಾಗಿ ಹನುಮಂತನಿಗೆ ಏನು ಕೊಟ್ಟನು?
      fr: Qu’est-ce que Jambavan a vraiment donné à Hanuman ?
      es: ¿Qué le dio en realidad Yámbavan a Hánuman?
      de: Was schenkte Dschambavan Hanuman in Wahrheit?
    right:
      en: Belief in himself
      hi: ख़ुद पर भरोसा
      ta: தன் மீது நம்பிக்கை
      kn: ತನ್ನ ಮೇಲೆ ನಂಬಿಕೆ
      fr: La confiance en soi
      es: Confianza en sí mismo
      de: Vertrauen in sich selbst
    wrong:
      - en: A brand new power
        hi: एक नई शक्ति
        ta: ஒரு புதிய சக்தி
        kn: ಒಂದು ಹೊಸ ಶಕ್ತಿ
        fr: Un pouvoir tout neuf
        es: Un poder nuevo
        de: Eine ganz neue Kraft
      - en: Directions to Lanka
        hi: लंका का रास्ता
        ta: இலங்கைக்குப் போகும் வழி
        kn: ಲಂಕೆಯ ದಾರಿಯ ವಿವರ
        fr: Le chemin de Lanka
        es: La ruta hacia Lanka
        de: Eine Wegbeschreibung nach Lanka
  - deeper: true
    ask:
      en: Why did Hanuman sing before showing himself?
      hi: सामने आने से पहले हनुमान ने गाया क्यों?
      ta: எதிரே வருவதற்கு முன் அனுமன் ஏன் பாடினார்?
      kn: ಎದುರು ಬರುವ ಮೊದಲು ಹನುಮಂತ ಏಕೆ ಹಾಡಿದನು?
      fr: Pourquoi Hanuman a-t-il chanté avant de se montrer ?
      es: ¿Por qué cantó Hánuman antes de dejarse ver?
      de: Warum sang Hanuman, bevor er sich zeigte?
    right:
      en: To help Sita feel safe
      hi: ताकि सीता जी घबराएँ नहीं
      ta: சீதை பயப்படாமல் இருக்க
      kn: ಸೀತೆಗೆ ಭಯವಾಗದಿರಲು
      fr: Pour rassurer Sita
      es: Para tranquilizar a Sita
      de: Damit Sita sich sicher fühlt
    wrong:
      - en: To send the guards to sleep
        hi: ताकि पहरेदार सो जाएँ
        ta: காவலர்களைத் தூங்க வைக்க
        kn: ಕಾವಲಿನವರನ್ನು ಮಲಗಿಸಲು
        fr: Pour endormir les gardes
        es: Para dormir a los guardias
        de: Damit die Wachen einschlafen
      - en: To call the monkey army
        hi: ताकि वानर सेना आ जाए
        ta: வானரப் படையை அழைக்க
        kn: ವಾನರ ಸೇನೆಯನ್ನು ಕರೆಯಲು
        fr: Pour appeler les singes
        es: Para llamar a los monos
        de: Damit das Affenheer kommt
  - deeper: true
    ask:
      en: Why did the sea look less wide at the end?
      hi: अंत में समुद्र कम चौड़ा क्यों लगा?
      ta: கடைசியில் கடல் ஏன் அவ்வளவு அகலமாகத் தெரியவில்லை?
      kn: ಕೊನೆಯಲ್ಲಿ ಕಡಲು ಏಕೆ ಅಷ್ಟು ಅಗಲವಾಗಿ ಕಾಣಲಿಲ್ಲ?
      fr: Pourquoi la mer semblait-elle moins large à la fin ?
      es: ¿Por qué al final el mar parecía menos ancho?
      de: Warum sah das Meer am Ende weniger weit aus?
    right:
      en: Hanuman now knew his strength
      hi: हनुमान अपना बल जान चुके थे
      ta: அனுமன் தன் பலத்தை அறிந்துவிட்டார்
      kn: ಹನುಮಂತನಿಗೆ ತನ್ನ ಶಕ್ತಿ ತಿಳಿದಿತ್ತು
      fr: Hanuman connaissait enfin sa force
      es: Hánuman ya conocía su fuerza
      de: Hanuman kannte nun seine Kraft
    wrong:
      - en: The tide had gone out
        hi: समुद्र का पानी उतर गया था
        ta: கடல் நீர் உள்வாங்கியிருந்தது
        kn: ಕಡಲಿನ ನೀರು ಇಳಿದಿತ್ತು
        fr: La marée était descendue
        es: La marea había bajado
        de: Es war gerade Ebbe
      - en: Mainaka had made a bridge
        hi: मैनाक ने पुल बना दिया था
        ta: மைநாக மலை பாலம் அமைத்துத் தந்திருந்தது
        kn: ಮೈನಾಕ ಸೇತುವೆ ಕಟ್ಟಿಕೊಟ್ಟಿತ್ತು
        fr: Mainaka avait bâti un pont
        es: Mainaka había hecho un puente
        de: Mainaka hatte eine Brücke gebaut
