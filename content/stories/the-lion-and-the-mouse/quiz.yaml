3-5:
  - ask:
      en: Who did Chikki wake up?
      hi: चिक्की ने किसे जगा दिया?
      ta: சிக்கி யாரை எழுப்பிவிட்டாள்?
      kn: ಚಿಕ್ಕಿ ಯಾರನ್ನು ಎಬ್ಬಿಸಿದಳು?
      fr: Qui Tchiki a-t-elle réveillé ?
      es: ¿A quién despertó Chiqui?
      de: Wen hat Tschikki geweckt?
    right: lion
    wrong: [elephant, monkey]
  - ask:
      en: What lay on Lion’s nose while he slept?
      hi: सोते शेर की नाक पर क्या पड़ा था?
      ta: தூங்கிய சிங்கத்தின் மூக்கில் என்ன இருந்தது?
      kn: ಮಲಗಿದ್ದ ಸಿಂಹದ ಮೂಗಿನ ಮೇಲೆ ಏನು ಇತ್ತು?
      fr: Qu’y avait-il sur le nez de Lion endormi ?
      es: ¿Qué tenía León en la nariz mientras dormía?
      de: Was lag dem schlafenden Löwen auf der Nase?
    right: leaf
    wrong: [ball, banana]
  - ask:
      en: What dropped on Lion during his walk?
      hi: टहलते समय शेर पर क्या गिरा?
      ta: உலாவப் போன சிங்கத்தின் மேல் என்ன விழுந்தது?
      kn: ತಿರುಗಾಡುವಾಗ ಸಿಂಹದ ಮೇಲೆ ಏನು ಬಿತ್ತು?
      fr: Qu’est-ce qui est tombé sur Lion en promenade ?
      es: ¿Qué le cayó encima a León en su paseo?
      de: Was fiel beim Spaziergang auf den Löwen?
    right: net
    wrong: [mango, kite]
  - ask:
      en: Who chewed the ropes?
      hi: रस्सियाँ किसने कुतरीं?
      ta: கயிறுகளைக் கடித்தது யார்?
      kn: ಹಗ್ಗಗಳನ್ನು ಕಡಿದದ್ದು ಯಾರು?
      fr: Qui a rongé les cordes ?
      es: ¿Quién mordió las cuerdas?
      de: Wer hat die Seile durchgenagt?
    right: mouse
    wrong: [rabbit, crow]
  - ask:
      en: Who gave Chikki a ride home?
      hi: चिक्की किस पर बैठकर घर गई?
      ta: சிக்கி யார் மேல் ஏறி வீட்டுக்குப் போனாள்?
      kn: ಚಿಕ್ಕಿ ಯಾರ ಮೇಲೆ ಕುಳಿತು ಮನೆಗೆ ಹೋದಳು?
      fr: Qui a ramené Tchiki chez elle ?
      es: ¿Quién llevó a Chiqui a casa?
      de: Wer trug Tschikki nach Hause?
    right: lion
    wrong: [frog, sparrow]
6-8:
  - ask:
      en: Why did Chikki climb onto the sleeping lion?
      hi: चिक्की सोते शेर पर क्यों चढ़ी?
      ta: தூங்கிய சிங்கத்தின் மேல் சிக்கி ஏன் ஏறினாள்?
      kn: ಮಲಗಿದ್ದ ಸಿಂಹದ ಮೇಲೆ ಚಿಕ್ಕಿ ಏಕೆ ಹತ್ತಿದಳು?
      fr: Pourquoi Tchiki a-t-elle grimpé sur le lion endormi ?
      es: ¿Para qué trepó Chiqui al león dormido?
      de: Warum kletterte Tschikki auf den schlafenden Löwen?
    right:
      en: To lift off a leaf
      hi: पत्ता हटाने के लिए
      ta: இலையை எடுக்க
      kn: ಎಲೆಯನ್ನು ತೆಗೆಯಲು
      fr: Pour enlever une feuille
      es: Para quitarle una hoja
      de: Um ein Blatt wegzunehmen
    wrong:
      - en: To hide in his mane
        hi: बालों में छिपने के लिए
        ta: பிடரியில் ஒளிந்துகொள்ள
        kn: ಕೂದಲಿನಲ್ಲಿ ಅಡಗಿಕೊಳ್ಳಲು
        fr: Pour se cacher dans sa crinière
        es: Para esconderse en su melena
        de: Um sich dort zu verstecken
      - en: To see far away
        hi: दूर तक देखने के लिए
        ta: தூரத்தில் பார்க்க
        kn: ದೂರಕ್ಕೆ ನೋಡಲು
        fr: Pour voir au loin
        es: Para ver a lo lejos
        de: Um weit zu sehen
  - ask:
      en: What did Lion do when Chikki offered to help him?
      hi: चिक्की ने मदद की बात की, तो शेर ने क्या किया?
      ta: சிக்கி உதவுவேன் என்றதும் சிங்கம் என்ன செய்தது?
      kn: ಚಿಕ್ಕಿ ಸಹಾಯ ಮಾಡುವೆ ಎಂದಾಗ ಸಿಂಹ ಏನು ಮಾಡಿತು?
      fr: Qu’a fait Lion quand Tchiki a proposé son aide ?
      es: ¿Qué hizo León cuando Chiqui le ofreció ayuda?
      de: Was tat der Löwe, als Tschikki ihre Hilfe anbot?
    right:
      en: He rolled over laughing
      hi: हँसकर लोटपोट हो गया
      ta: உருண்டு உருண்டு சிரித்தது
      kn: ಉರುಳಾಡಿ ನಕ್ಕಿತು
      fr: Il a éclaté de rire
      es: Se revolcó de risa
      de: Er kugelte sich vor Lachen
    wrong:
      - en: He went back to sleep
        hi: फिर से सो गया
        ta: மீண்டும் தூங்கியது
        kn: ಮತ್ತೆ ಮಲಗಿತು
        fr: Il s’est rendormi
        es: Se volvió a dormir
        de: Er schlief wieder ein
      - en: He walked away
        hi: उठकर चला गया
        ta: எழுந்து போய்விட்டது
        kn: ಎದ್ದು ಹೊರಟುಹೋಯಿತು
        fr: Il est parti
        es: Se fue de allí
        de: Er ging einfach weg
  - ask:
      en: When was Lion caught in the net?
      hi: शेर जाल में कब फँसा?
      ta: சிங்கம் எப்போது வலையில் மாட்டியது?
      kn: ಸಿಂಹ ಯಾವಾಗ ಬಲೆಗೆ ಸಿಕ್ಕಿಬಿತ್ತು?
      fr: Quand Lion a-t-il été pris dans le filet ?
      es: ¿Cuándo quedó León atrapado en la red?
      de: Wann geriet der Löwe ins Netz?
    right:
      en: The next day
      hi: अगले ही दिन
      ta: மறுநாள்
      kn: ಮರುದಿನ
      fr: Le lendemain
      es: Al día siguiente
      de: Am nächsten Tag
    wrong:
      - en: That same night
        hi: उसी रात
        ta: அன்று இரவே
        kn: ಅದೇ ರಾತ್ರಿ
        fr: La nuit même
        es: Esa misma noche
        de: In derselben Nacht
      - en: A week later
        hi: एक हफ़्ते बाद
        ta: ஒரு வாரம் கழித்து
        kn: ಒಂದು ವಾರದ ನಂತರ
        fr: Une semaine après
        es: Una semana después
        de: Eine Woche später
  - ask:
      en: How did Chikki set Lion free?
      hi: चिक्की ने शेर को कैसे छुड़ाया?
      ta: சிக்கி சிங்கத்தை எப்படி விடுவித்தாள்?
      kn: ಚಿಕ್ಕಿ ಸಿಂಹವನ್ನು ಹೇಗೆ ಬಿಡಿಸಿದಳು?
      fr: Comment Tchiki a-t-elle libéré Lion ?
      es: ¿Cómo liberó Chiqui a León?
      de: Wie befreite Tschikki den Löwen?
    right:
      en: She chewed the ropes
      hi: रस्सियाँ कुतरकर
      ta: கயிறுகளைக் கடித்தாள்
      kn: ಹಗ್ಗಗಳನ್ನು ಕಡಿದಳು
      fr: Elle a rongé les cordes
      es: Mordió las cuerdas
      de: Sie zernagte die Seile
    wrong:
      - en: She untied the knots
        hi: गाँठें खोलकर
        ta: முடிச்சுகளை அவிழ்த்தாள்
        kn: ಗಂಟು ಬಿಚ್ಚಿದಳು
        fr: Elle a défait les nœuds
        es: Desató los nudos
        de: Sie löste die Knoten
      - en: She dug a long tunnel
        hi: लंबी सुरंग खोदकर
        ta: சுரங்கம் தோண்டினாள்
        kn: ಸುರಂಗ ತೋಡಿದಳು
        fr: Elle a creusé un tunnel
        es: Cavó un túnel
        de: Sie grub einen langen Tunnel
  - ask:
      en: Why did Lion give Chikki a ride?
      hi: शेर ने चिक्की को सवारी क्यों कराई?
      ta: சிங்கம் சிக்கியை ஏன் சுமந்து சென்றது?
      kn: ಸಿಂಹ ಚಿಕ್ಕಿಯನ್ನು ಏಕೆ ಹೊತ್ತುಕೊಂಡು ಹೋಯಿತು?
      fr: Pourquoi Lion a-t-il porté Tchiki ?
      es: ¿Por qué llevó León a Chiqui?
      de: Warum ließ der Löwe Tschikki aufsteigen?
    right:
      en: Her feet were tired
      hi: उसके पैर थक गए थे
      ta: அவள் கால்கள் களைத்திருந்தன
      kn: ಅವಳ ಕಾಲುಗಳು ದಣಿದಿದ್ದವು
      fr: Elle était très fatiguée
      es: Estaba muy cansada
      de: Ihre Füße waren müde
    wrong:
      - en: She was lost
        hi: वह रास्ता भूल गई थी
        ta: அவள் வழி தவறிவிட்டாள்
        kn: ಅವಳಿಗೆ ದಾರಿ ತಪ್ಪಿತ್ತು
        fr: Elle était perdue
        es: Se había perdido
        de: Sie hatte sich verirrt
      - en: The path was wet
        hi: रास्ता गीला था
        ta: பாதை ஈரமாக இருந்தது
        kn: ದಾರಿ ಒದ್ದೆಯಾಗಿತ್ತು
        fr: Le chemin était mouillé
        es: El camino estaba mojado
        de: Der Weg war nass
9-12:
  - ask:
      en: What was Chikki looking for at the start?
      hi: शुरू में चिक्की क्या ढूँढ रही थी?
      ta: தொடக்கத்தில் சிக்கி எதைத் தேடினாள்?
      kn: ಆರಂಭದಲ್ಲಿ ಚಿಕ್ಕಿ ಏನನ್ನು ಹುಡುಕುತ್ತಿದ್ದಳು?
      fr: Que cherchait Tchiki au début ?
      es: ¿Qué buscaba Chiqui al principio?
      de: Was suchte Tschikki am Anfang?
    right:
      en: A chance to help
      hi: मदद का मौका
      ta: உதவ ஒரு வாய்ப்பு
      kn: ಸಹಾಯ ಮಾಡುವ ಅವಕಾಶ
      fr: Une occasion d’aider
      es: Una ocasión de ayudar
      de: Eine Gelegenheit zu helfen
    wrong:
      - en: A place to sleep
        hi: सोने की जगह
        ta: தூங்க ஓர் இடம்
        kn: ಮಲಗಲು ಒಂದು ಜಾಗ
        fr: Un endroit pour dormir
        es: Un lugar donde dormir
        de: Einen Platz zum Schlafen
      - en: Something to nibble
        hi: कुछ खाने को
        ta: கொறிக்கக் கொஞ்சம் தீனி
        kn: ತಿನ್ನಲು ಸ್ವಲ್ಪ ತಿಂಡಿ
        fr: De quoi grignoter
        es: Algo para comer
        de: Etwas zum Knabbern
  - ask:
      en: What did Lion try in the net before he roared?
      hi: जाल में दहाड़ने से पहले शेर ने क्या किया?
      ta: கர்ஜிக்கும் முன் சிங்கம் வலையில் என்ன செய்தது?
      kn: ಗರ್ಜಿಸುವ ಮೊದಲು ಸಿಂಹ ಬಲೆಯಲ್ಲಿ ಏನು ಮಾಡಿತು?
      fr: Qu’a essayé Lion dans le filet avant de rugir ?
      es: ¿Qué intentó León en la red antes de rugir?
      de: Was versuchte der Löwe im Netz, bevor er brüllte?
    right:
      en: Pushing and pulling
      hi: धकेला और खींचा
      ta: தள்ளியது, இழுத்தது
      kn: ತಳ್ಳಿತು, ಎಳೆಯಿತು
      fr: Pousser et tirer
      es: Empujar y tirar
      de: Drücken und Ziehen
    wrong:
      - en: Biting and scratching
        hi: काटा और खरोंचा
        ta: கடித்தது, பிறாண்டியது
        kn: ಕಚ್ಚಿತು, ಪರಚಿತು
        fr: Mordre et griffer
        es: Morder y arañar
        de: Beißen und Kratzen
      - en: Digging and crawling
        hi: खोदा और रेंगा
        ta: தோண்டியது, தவழ்ந்தது
        kn: ಅಗೆಯಿತು, ತೆವಳಿತು
        fr: Creuser et ramper
        es: Cavar y arrastrarse
        de: Graben und Kriechen
  - ask:
      en: What did Lion call Chikki once he was free?
      hi: छूटने के बाद शेर ने चिक्की को क्या कहकर पुकारा?
      ta: வெளியே வந்ததும் சிங்கம் சிக்கியை எப்படி அழைத்தது?
      kn: ಹೊರಬಂದ ಮೇಲೆ ಸಿಂಹ ಚಿಕ್ಕಿಯನ್ನು ಏನೆಂದು ಕರೆಯಿತು?
      fr: Comment Lion a-t-il appelé Tchiki, une fois libre ?
      es: ¿Cómo llamó León a Chiqui al quedar libre?
      de: Wie nannte der befreite Löwe Tschikki?
    right:
      en: His friend
      hi: अपनी दोस्त
      ta: தோழி என்று
      kn: ಗೆಳತಿ ಎಂದು
      fr: Son amie
      es: Su amiga
      de: Seine Freundin
    wrong:
      - en: His sister
        hi: अपनी बहन
        ta: தங்கை என்று
        kn: ತಂಗಿ ಎಂದು
        fr: Sa sœur
        es: Su hermana
        de: Seine Schwester
      - en: His queen
        hi: अपनी रानी
        ta: ராணி என்று
        kn: ರಾಣಿ ಎಂದು
        fr: Sa reine
        es: Su reina
        de: Seine Königin
  - deeper: true
    ask:
      en: Why did Lion find Chikki’s offer so funny?
      hi: शेर को चिक्की की बात पर इतनी हँसी क्यों आई?
      ta: சிக்கி சொன்னதைக் கேட்டுச் சிங்கம் ஏன் சிரித்தது?
      kn: ಚಿಕ್ಕಿಯ ಮಾತಿಗೆ ಸಿಂಹಕ್ಕೆ ಏಕೆ ನಗು ಬಂತು?
      fr: Pourquoi l’offre de Tchiki a-t-elle tant amusé Lion ?
      es: ¿Por qué le hizo tanta gracia a León la oferta de Chiqui?
      de: Warum fand der Löwe Tschikkis Angebot so lustig?
    right:
      en: She seemed too small to help
      hi: वह मदद के लिए बहुत छोटी लगी
      ta: அவள் மிகச் சிறியவளாகத் தெரிந்தாள்
      kn: ಅವಳು ತುಂಬಾ ಚಿಕ್ಕವಳಾಗಿ ಕಂಡಳು
      fr: Elle semblait bien trop petite
      es: Parecía demasiado pequeña
      de: Sie schien ihm viel zu klein
    wrong:
      - en: Her voice was very squeaky
        hi: उसकी आवाज़ बहुत पतली थी
        ta: அவள் குரல் கீச்சென்று இருந்தது
        kn: ಅವಳ ಧ್ವನಿ ತುಂಬಾ ಕೀರಲಾಗಿತ್ತು
        fr: Sa voix était très aiguë
        es: Su voz era muy chillona
        de: Ihre Stimme war so piepsig
      - en: She mixed up her words
        hi: उसने शब्द उलटे बोल दिए
        ta: அவள் சொற்களை மாற்றிச் சொன்னாள்
        kn: ಅವಳು ಪದಗಳನ್ನು ತಪ್ಪಾಗಿ ಹೇಳಿದಳು
        fr: Elle mélangeait ses mots
        es: Confundía las palabras
        de: Sie verdrehte die Wörter
  - deeper: true
    ask:
      en: What might Lion do if an ant offered to help him now?
      hi: अब कोई चींटी मदद करना चाहे, तो शेर क्या करेगा?
      ta: இனி ஓர் எறும்பு உதவ வந்தால், சிங்கம் என்ன செய்யும்?
      kn: ಈಗ ಇರುವೆ ಸಹಾಯಕ್ಕೆ ಬಂದರೆ ಸಿಂಹ ಏನು ಮಾಡಬಹುದು?
      fr: Que ferait Lion maintenant si une fourmi voulait l’aider ?
      es: ¿Qué haría León ahora si una hormiga quisiera ayudarlo?
      de: Was täte der Löwe jetzt, wenn eine Ameise ihm helfen wollte?
    right:
      en: Give her a chance
      hi: उसे मौका देगा
      ta: ஒரு வாய்ப்புக் கொடுக்கும்
      kn: ಒಂದು ಅವಕಾಶ ಕೊಡಬಹುದು
      fr: Lui donner sa chance
      es: Darle una oportunidad
      de: Ihr eine Chance geben
    wrong:
      - en: Laugh even louder
        hi: और ज़ोर से हँसेगा
        ta: இன்னும் சத்தமாகச் சிரிக்கும்
        kn: ಇನ್ನೂ ಜೋರಾಗಿ ನಗಬಹುದು
        fr: Rire encore plus fort
        es: Reírse aún más
        de: Noch lauter lachen
      - en: Wait for someone bigger
        hi: किसी बड़े का इंतज़ार करेगा
        ta: பெரிய விலங்குக்காகக் காத்திருக்கும்
        kn: ದೊಡ್ಡ ಪ್ರಾಣಿಗಾಗಿ ಕಾಯಬಹುದು
        fr: Attendre quelqu’un de plus grand
        es: Esperar a alguien más grande
        de: Auf jemand Größeren warten
