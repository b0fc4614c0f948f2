3-5:
  - ask:
      en: What did both brothers want?
      hi: दोनों भाइयों को क्या चाहिए था?
      ta: அண்ணனும் தம்பியும் எதைக் கேட்டார்கள்?
      kn: ಇಬ್ಬರು ಸಹೋದರರಿಗೂ ಏನು ಬೇಕಿತ್ತು?
      fr: Que voulaient les deux frères ?
      es: ¿Qué querían los dos hermanos?
      de: Was wollten beide Brüder haben?
    right: mango
    wrong: [banana, carrot]
  - ask:
      en: Who did Kartikeya fly on?
      hi: कार्तिकेय किस पर बैठकर उड़े?
      ta: முருகன் எதன் மேல் ஏறிப் பறந்தார்?
      kn: ಕಾರ್ತಿಕೇಯ ಯಾವುದರ ಮೇಲೆ ಕುಳಿತು ಹಾರಿದನು?
      fr: Sur qui Kartikéya s’est-il envolé ?
      es: ¿Sobre quién voló Kartikeya?
      de: Auf wem flog Kartikeya?
    right: peacock
    wrong: [crow, sparrow]
  - ask:
      en: Who huffed and puffed and carried Ganesha?
      hi: हाँफते हाँफते गणेश को कौन ले गया?
      ta: மூச்சு வாங்கப் பிள்ளையாரைச் சுமந்தது யார்?
      kn: ಏದುಸಿರು ಬಿಡುತ್ತಾ ಗಣೇಶನನ್ನು ಹೊತ್ತದ್ದು ಯಾರು?
      fr: Qui a porté Ganesh en soufflant très fort ?
      es: ¿Quién llevó a Ganesha resoplando?
      de: Wer schnaufte und trug Ganesha?
    right: mouse
    wrong: [rabbit, frog]
  - ask:
      en: What was in Kartikeya’s hair when he came back?
      hi: कार्तिकेय लौटे, तो उनके बालों में क्या था?
      ta: திரும்பி வந்த முருகனின் தலைமுடியில் என்ன இருந்தது?
      kn: ಮರಳಿ ಬಂದ ಕಾರ್ತಿಕೇಯನ ಕೂದಲಲ್ಲಿ ಏನಿತ್ತು?
      fr: Qu’avait Kartikéya dans les cheveux à son retour ?
      es: ¿Qué traía Kartikeya en el pelo al volver?
      de: Was hatte Kartikeya in den Haaren, als er zurückkam?
    right: cloud
    wrong: [leaf, pebbles]
  - ask:
      en: Which animal did Kartikeya tell his family about?
      hi: कार्तिकेय ने परिवार को किस जानवर की बातें सुनाईं?
      ta: முருகன் தன் குடும்பத்திடம் எந்த விலங்கைப் பற்றிச் சொன்னார்?
      kn: ಕಾರ್ತಿಕೇಯ ಮನೆಯವರಿಗೆ ಯಾವ ಪ್ರಾಣಿಯ ಕಥೆ ಹೇಳಿದನು?
      fr: De quel animal Kartikéya a-t-il parlé à sa famille ?
      es: ¿De qué animal le habló Kartikeya a su familia?
      de: Von welchem Tier erzählte Kartikeya seiner Familie?
    right: whale
    wrong: [monkey, rabbit]
6-8:
  - ask:
      en: Who gave the mango to Shiva and Parvati?
      hi: शिव और पार्वती को आम किसने दिया?
      ta: சிவனுக்கும் பார்வதிக்கும் மாம்பழம் தந்தது யார்?
      kn: ಶಿವ ಪಾರ್ವತಿಯರಿಗೆ ಮಾವಿನಹಣ್ಣು ಕೊಟ್ಟವರು ಯಾರು?
      fr: Qui a offert la mangue à Shiva et Parvati ?
      es: ¿Quién les regaló el mango a Shiva y Parvati?
      de: Von wem hatten Shiva und Parvati die Mango?
    right:
      en: The sage Narada
      hi: नारद मुनि ने
      ta: நாரத முனிவர்
      kn: ನಾರದ ಮುನಿ
      fr: Le sage Narada
      es: El sabio Nárada
      de: Vom weisen Narada
    wrong:
      - en: The goddess Lakshmi
        hi: देवी लक्ष्मी ने
        ta: லட்சுமி தேவி
        kn: ಲಕ್ಷ್ಮೀ ದೇವಿ
        fr: La déesse Lakshmi
        es: La diosa Lakshmi
        de: Von der Göttin Lakshmi
      - en: King Indra
        hi: इंद्र देव ने
        ta: இந்திர தேவன்
        kn: ಇಂದ್ರ ದೇವ
        fr: Le roi Indra
        es: El rey Indra
        de: Von König Indra
  - ask:
      en: How many times did the brothers have to go around the world?
      hi: भाइयों को दुनिया के कितने चक्कर लगाने थे?
      ta: சகோதரர்கள் உலகை எத்தனை முறை சுற்ற வேண்டும்?
      kn: ಸಹೋದರರು ಜಗತ್ತನ್ನು ಎಷ್ಟು ಸಲ ಸುತ್ತಬೇಕಿತ್ತು?
      fr: Combien de tours du monde les frères devaient-ils faire ?
      es: ¿Cuántas vueltas al mundo debían dar los hermanos?
      de: Wie oft sollten die Brüder um die Welt reisen?
    right:
      en: Three times
      hi: तीन चक्कर
      ta: மூன்று முறை
      kn: ಮೂರು ಸಲ
      fr: Trois tours
      es: Tres vueltas
      de: Genau dreimal
    wrong:
      - en: Seven times
        hi: सात चक्कर
        ta: ஏழு முறை
        kn: ಏಳು ಸಲ
        fr: Sept tours
        es: Siete vueltas
        de: Genau siebenmal
      - en: Four times
        hi: चार चक्कर
        ta: நான்கு முறை
        kn: ನಾಲ್ಕು ಸಲ
        fr: Quatre tours
        es: Cuatro vueltas
        de: Genau viermal
  - ask:
      en: How far did the mouse carry Ganesha?
      hi: चूहा गणेश को कहाँ तक ले गया?
      ta: எலி பிள்ளையாரை எது வரை சுமந்து சென்றது?
      kn: ಇಲಿ ಗಣೇಶನನ್ನು ಎಲ್ಲಿಯವರೆಗೆ ಹೊತ್ತೊಯ್ದಿತು?
      fr: Jusqu’où la souris a-t-elle porté Ganesh ?
      es: ¿Hasta dónde llevó el ratón a Ganesha?
      de: Wie weit trug die Maus Ganesha?
    right:
      en: To the nearest rock
      hi: पास वाली चट्टान तक
      ta: பக்கத்துப் பாறை வரை
      kn: ಪಕ್ಕದ ಬಂಡೆಯವರೆಗೆ
      fr: Jusqu’au premier rocher
      es: Hasta la roca más cercana
      de: Bis zum nächsten Felsen
    wrong:
      - en: To the seashore
        hi: समुद्र के तट तक
        ta: கடற்கரை வரை
        kn: ಕಡಲ ತೀರದವರೆಗೆ
        fr: Jusqu’à la mer
        es: Hasta la orilla del mar
        de: Bis ans Meer
      - en: To the desert
        hi: दूर रेगिस्तान तक
        ta: பாலைவனம் வரை
        kn: ದೂರದ ಮರುಭೂಮಿಯವರೆಗೆ
        fr: Jusqu’au désert
        es: Hasta el desierto
        de: Bis in die Wüste
  - ask:
      en: What did Ganesha do to win the race?
      hi: दौड़ जीतने के लिए गणेश ने क्या किया?
      ta: போட்டியில் ஜெயிக்கப் பிள்ளையார் என்ன செய்தார்?
      kn: ಪಂದ್ಯ ಗೆಲ್ಲಲು ಗಣೇಶ ಏನು ಮಾಡಿದನು?
      fr: Qu’a fait Ganesh pour gagner la course ?
      es: ¿Qué hizo Ganesha para ganar la carrera?
      de: Wie gewann Ganesha das Rennen?
    right:
      en: He circled his parents
      hi: माता पिता के चक्कर लगाए
      ta: பெற்றோரைச் சுற்றி வந்தார்
      kn: ಅಮ್ಮ ಅಪ್ಪನನ್ನು ಸುತ್ತಿದನು
      fr: Le tour de ses parents
      es: Caminó alrededor de sus padres
      de: Er umrundete seine Eltern
    wrong:
      - en: He circled the mountain
        hi: कैलाश पर्वत के चक्कर लगाए
        ta: கயிலை மலையைச் சுற்றி வந்தார்
        kn: ಕೈಲಾಸ ಪರ್ವತವನ್ನು ಸುತ್ತಿದನು
        fr: Le tour de la montagne
        es: Caminó alrededor de la montaña
        de: Er umrundete den Berg
      - en: He borrowed the peacock
        hi: भाई का मोर माँग लिया
        ta: மயிலை இரவல் வாங்கினார்
        kn: ನವಿಲನ್ನು ಕೇಳಿ ಪಡೆದನು
        fr: Un voyage sur le paon
        es: Pidió prestado el pavo real
        de: Er lieh sich den Pfau
  - ask:
      en: Where did Kartikeya go when he was upset?
      hi: कार्तिकेय रूठकर कहाँ गए?
      ta: முருகன் கோபித்துக்கொண்டு எங்கே போனார்?
      kn: ಕಾರ್ತಿಕೇಯ ಮುನಿಸಿಕೊಂಡು ಎಲ್ಲಿಗೆ ಹೋದನು?
      fr: Où Kartikéya est-il parti, tout vexé ?
      es: ¿Adónde se fue Kartikeya, dolido?
      de: Wohin flog Kartikeya, als er gekränkt war?
    right:
      en: To the hill of Palani
      hi: पलनी की पहाड़ी पर
      ta: பழனி மலைக்கு
      kn: ಪಳನಿ ಬೆಟ್ಟಕ್ಕೆ
      fr: Sur la colline de Palani
      es: A la colina de Palani
      de: Zum Hügel von Palani
    wrong:
      - en: To Narada’s home
        hi: नारद जी के घर
        ta: நாரதர் வீட்டுக்கு
        kn: ನಾರದರ ಮನೆಗೆ
        fr: Chez le sage Narada
        es: A casa de Nárada
        de: Zu Naradas Haus
      - en: To a faraway island
        hi: दूर के एक टापू पर
        ta: ஒரு தீவுக்கு
        kn: ದೂರದ ದ್ವೀಪಕ್ಕೆ
        fr: Sur une île lointaine
        es: A una isla lejana
        de: Auf eine einsame Insel
9-12:
  - ask:
      en: What did Parvati call the mango?
      hi: पार्वती ने आम को कैसा फल बताया?
      ta: பார்வதி மாம்பழத்தை என்னவென்று சொன்னார்?
      kn: ಪಾರ್ವತಿ ಮಾವಿನಹಣ್ಣನ್ನು ಏನೆಂದು ಕರೆದಳು?
      fr: Comment Parvati a-t-elle appelé la mangue ?
      es: ¿Cómo llamó Parvati al mango?
      de: Wie nannte Parvati die Mango?
    right:
      en: The fruit of wisdom
      hi: ज्ञान का फल
      ta: ஞானம் தரும் பழம்
      kn: ಜ್ಞಾನದ ಹಣ್ಣು
      fr: Le fruit de la sagesse
      es: El fruto de la sabiduría
      de: Die Frucht der Weisheit
    wrong:
      - en: The fruit of strength
        hi: बल का फल
        ta: பலம் தரும் பழம்
        kn: ಬಲದ ಹಣ್ಣು
        fr: Le fruit de la force
        es: El fruto de la fuerza
        de: Die Frucht der Stärke
      - en: The fruit of luck
        hi: सौभाग्य का फल
        ta: அதிர்ஷ்டம் தரும் பழம்
        kn: ಅದೃಷ್ಟದ ಹಣ್ಣು
        fr: Le fruit de la chance
        es: El fruto de la suerte
        de: Die Frucht des Glücks
  - ask:
      en: Why did Ganesha climb down from the mouse?
      hi: गणेश चूहे से क्यों उतर गए?
      ta: பிள்ளையார் ஏன் எலியின் மேலிருந்து இறங்கினார்?
      kn: ಗಣೇಶ ಇಲಿಯ ಮೇಲಿಂದ ಏಕೆ ಇಳಿದನು?
      fr: Pourquoi Ganesh est-il descendu de sa souris ?
      es: ¿Por qué se bajó Ganesha del ratón?
      de: Warum stieg Ganesha von der Maus ab?
    right:
      en: To let it rest
      hi: उसे आराम देने के लिए
      ta: அதற்கு ஓய்வு கொடுக்க
      kn: ಅದಕ್ಕೆ ವಿಶ್ರಾಂತಿ ಕೊಡಲು
      fr: Pour la laisser se reposer
      es: Para dejarlo descansar
      de: Damit sie ausruhen konnte
    wrong:
      - en: To run ahead
        hi: ख़ुद आगे दौड़ने के लिए
        ta: தானே முன்னால் ஓட
        kn: ತಾನೇ ಮುಂದೆ ಓಡಲು
        fr: Pour courir devant
        es: Para adelantarse corriendo
        de: Damit er vorauslaufen konnte
      - en: To ask the way
        hi: रास्ता पूछने के लिए
        ta: யாரிடமாவது வழி கேட்க
        kn: ಯಾರನ್ನಾದರೂ ದಾರಿ ಕೇಳಲು
        fr: Pour demander son chemin
        es: Para preguntar el camino
        de: Um nach dem Weg zu fragen
  - ask:
      en: How could the brothers share the mango and keep Narada’s rule?
      hi: नारद जी की बात मानते हुए भाई आम कैसे बाँट सकते थे?
      ta: நாரதர் சொல்லை மீறாமல் இருவரும் பழத்தை எப்படிப் பகிரலாம்?
      kn: ನಾರದರ ಮಾತು ಮೀರದೆ ಇಬ್ಬರೂ ಹಣ್ಣನ್ನು ಹೇಗೆ ಹಂಚಿಕೊಳ್ಳಬಹುದಿತ್ತು?
      fr: Comment partager la mangue sans désobéir à Narada ?
      es: ¿Cómo podían compartir el mango sin desobedecer a Nárada?
      de: Wie konnten die Brüder die Mango teilen und Naradas Regel einhalten?
    right:
      en: By taking bites
      hi: बारी बारी चखकर
      ta: மாறி மாறிக் கடித்து
      kn: ಸರದಿಯಲ್ಲಿ ಕಚ್ಚಿ ತಿಂದು
      fr: En croquant dedans
      es: Dándole mordiscos
      de: Indem sie abbissen
    wrong:
      - en: By slicing it thinly
        hi: पतली फाँकें बनाकर
        ta: மெல்லிய துண்டுகளாக்கி
        kn: ತೆಳುವಾದ ಹೋಳು ಮಾಡಿ
        fr: En faisant de fines tranches
        es: Haciendo rodajas finas
        de: Indem sie dünne Scheiben machten
      - en: With a golden knife
        hi: सोने के चाकू से
        ta: தங்கக் கத்தியால்
        kn: ಚಿನ್ನದ ಚಾಕು ಬಳಸಿ
        fr: Avec un couteau en or
        es: Con un cuchillo de oro
        de: Mit einem goldenen Messer
  - deeper: true
    ask:
      en: What gave Ganesha his idea?
      hi: गणेश को यह उपाय किस बात से सूझा?
      ta: பிள்ளையாருக்கு அந்த யோசனையைத் தந்தது எது?
      kn: ಗಣೇಶನಿಗೆ ಆ ಉಪಾಯ ಯಾವುದರಿಂದ ಹೊಳೆಯಿತು?
      fr: Qu’est-ce qui a donné son idée à Ganesh ?
      es: ¿Qué le dio la idea a Ganesha?
      de: Was brachte Ganesha auf seine Idee?
    right:
      en: Feeling his parents’ love
      hi: माता पिता के प्यार से
      ta: பெற்றோர் காட்டிய அன்பு
      kn: ಅಮ್ಮ ಅಪ್ಪ ತೋರಿದ ಪ್ರೀತಿಯಿಂದ
      fr: La tendresse de ses parents
      es: El cariño de sus padres
      de: Die Liebe seiner Eltern
    wrong:
      - en: A whisper from the mouse
        hi: चूहे की सलाह से
        ta: எலி சொன்ன ரகசியம்
        kn: ಇಲಿ ಹೇಳಿದ ಗುಟ್ಟಿನಿಂದ
        fr: Un conseil de la souris
        es: Un consejo del ratón
        de: Ein Flüstern der Maus
      - en: The mango’s round shape
        hi: आम के गोल आकार से
        ta: பழத்தின் உருண்டை வடிவம்
        kn: ಹಣ್ಣಿನ ದುಂಡು ಆಕಾರದಿಂದ
        fr: La forme ronde de la mangue
        es: La forma redonda del mango
        de: Die runde Form der Mango
  - deeper: true
    ask:
      en: Why did Ganesha ask Kartikeya about the seas?
      hi: गणेश ने कार्तिकेय से समुद्रों के बारे में क्यों पूछा?
      ta: பிள்ளையார் ஏன் முருகனிடம் கடல்களைப் பற்றிக் கேட்டார்?
      kn: ಗಣೇಶ ಕಾರ್ತಿಕೇಯನನ್ನು ಸಮುದ್ರಗಳ ಬಗ್ಗೆ ಏಕೆ ಕೇಳಿದನು?
      fr: Pourquoi Ganesh a-t-il demandé à Kartikéya de parler des mers ?
      es: ¿Por qué le preguntó Ganesha a Kartikeya por los mares?
      de: Warum fragte Ganesha Kartikeya nach den Meeren?
    right:
      en: To show his journey mattered
      hi: उनकी यात्रा को मान देने के लिए
      ta: அவர் பயணத்தை மதிப்பதைக் காட்ட
      kn: ಅವನ ಪ್ರಯಾಣಕ್ಕೆ ಗೌರವ ಕೊಡಲು
      fr: Pour montrer que son voyage comptait
      es: Para dar valor a su viaje
      de: Um seine Reise zu würdigen
    wrong:
      - en: To check he had not cheated
        hi: उनकी बात की सच्चाई परखने के लिए
        ta: அவர் சொன்னது உண்மையா என்று சோதிக்க
        kn: ಅವನ ಮಾತು ನಿಜವೇ ಎಂದು ಪರೀಕ್ಷಿಸಲು
        fr: Pour vérifier qu’il n’avait pas triché
        es: Para ver si hizo trampa
        de: Um zu prüfen, ob er geschummelt hatte
      - en: To get ready for another race
        hi: अगली दौड़ की तैयारी के लिए
        ta: அடுத்த போட்டிக்குத் தயாராக
        kn: ಮುಂದಿನ ಪಂದ್ಯಕ್ಕೆ ಸಿದ್ಧನಾಗಲು
        fr: Pour préparer une autre course
        es: Para preparar otra carrera
        de: Um ein neues Rennen zu planen
