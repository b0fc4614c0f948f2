3-5:
  - ask:
      en: What did Greta’s lantern look like?
      hi: ग्रेटा की कंदील किसके जैसी थी?
      ta: கிரேட்டாவின் விளக்கு எதைப் போல இருந்தது?
      kn: ಗ್ರೇಟಾಳ ಗೂಡುದೀಪ ಯಾವುದರಂತೆ ಇತ್ತು?
      fr: À quoi ressemblait la lanterne de Greta ?
      es: ¿Qué forma tenía el farolillo de Greta?
      de: Wie sah Gretas Laterne aus?
    right: moon
    wrong: [flower, frog]
  - ask:
      en: What did Saint Martin ride?
      hi: संत मार्टिन किस पर सवार थे?
      ta: புனித மார்ட்டின் எதன் மேல் அமர்ந்திருந்தார்?
      kn: ಸಂತ ಮಾರ್ಟಿನ್ ಯಾವುದರ ಮೇಲೆ ಕುಳಿತಿದ್ದರು?
      fr: Quel animal portait saint Martin ?
      es: ¿Qué animal llevaba a san Martín?
      de: Welches Tier trug Sankt Martin?
    right: horse
    wrong: [elephant, peacock]
  - ask:
      en: What did Emil’s first lantern look like?
      hi: एमिल की पहली कंदील किसके जैसी थी?
      ta: எமிலின் முதல் விளக்கு எதைப் போல இருந்தது?
      kn: ಎಮಿಲನ ಮೊದಲ ಗೂಡುದೀಪ ಯಾವುದರಂತೆ ಇತ್ತು?
      fr: À quoi ressemblait la première lanterne d’Émile ?
      es: ¿Qué forma tenía el primer farolillo de Emil?
      de: Wie sah Emils erste Laterne aus?
    right: fish
    wrong: [star, rabbit]
  - ask:
      en: Splash! What did Emil’s lantern fall into?
      hi: छपाक! एमिल की कंदील किसमें गिरी?
      ta: சளக்! எமிலின் விளக்கு எதில் விழுந்தது?
      kn: ಪಚಕ್! ಎಮಿಲನ ಗೂಡುದೀಪ ಯಾವುದರಲ್ಲಿ ಬಿತ್ತು?
      fr: Plaf ! Dans quoi la lanterne d’Émile est-elle tombée ?
      es: ¡Chof! ¿Dónde cayó el farolillo de Emil?
      de: Platsch! Wo fiel Emils Laterne hinein?
    right: water
    wrong: [basket, boat]
  - ask:
      en: What did Greta and Emil eat together?
      hi: ग्रेटा और एमिल ने मिलकर क्या खाया?
      ta: கிரேட்டாவும் எமிலும் சேர்ந்து என்ன சாப்பிட்டார்கள்?
      kn: ಗ್ರೇಟಾ ಮತ್ತು ಎಮಿಲ್ ಸೇರಿ ಏನು ತಿಂದರು?
      fr: Qu’ont mangé Greta et Émile ensemble ?
      es: ¿Qué comieron juntos Greta y Emil?
      de: Was aßen Greta und Emil zusammen?
    right: bread
    wrong: [banana, carrot]
6-8:
  - ask:
      en: What did Greta make her lantern from?
      hi: ग्रेटा ने अपनी कंदील किससे बनाई?
      ta: கிரேட்டா எதைக் கொண்டு விளக்கு செய்தாள்?
      kn: ಗ್ರೇಟಾ ಗೂಡುದೀಪವನ್ನು ಯಾವುದರಿಂದ ಮಾಡಿದಳು?
      fr: Avec quoi Greta a-t-elle fabriqué sa lanterne ?
      es: ¿Con qué hizo Greta su farolillo?
      de: Woraus bastelte Greta ihre Laterne?
    right:
      en: Two paper bowls
      hi: काग़ज़ के दो कटोरों से
      ta: இரண்டு காகிதக் கிண்ணங்கள்
      kn: ಎರಡು ಕಾಗದದ ಬಟ್ಟಲುಗಳಿಂದ
      fr: Deux bols en papier
      es: Dos cuencos de papel
      de: Aus zwei Papierschalen
    wrong:
      - en: Two glass jars
        hi: काँच की दो शीशियों से
        ta: இரண்டு கண்ணாடி ஜாடிகள்
        kn: ಎರಡು ಗಾಜಿನ ಜಾಡಿಗಳಿಂದ
        fr: Deux pots en verre
        es: Dos tarros de cristal
        de: Aus zwei Gläsern
      - en: Two cardboard boxes
        hi: गत्ते के दो डिब्बों से
        ta: இரண்டு அட்டைப் பெட்டிகள்
        kn: ಎರಡು ರಟ್ಟಿನ ಪೆಟ್ಟಿಗೆಗಳಿಂದ
        fr: Deux boîtes en carton
        es: Dos cajas de cartón
        de: Aus zwei Pappschachteln
  - ask:
      en: What did Greta think had happened to the cloak?
      hi: ग्रेटा को क्या लगा कि चोगे का क्या हुआ?
      ta: போர்வைக்கு என்ன ஆனது என்று கிரேட்டா நினைத்தாள்?
      kn: ಹೊದಿಕೆಗೆ ಏನಾಗಿದೆ ಎಂದು ಗ್ರೇಟಾ ಅಂದುಕೊಂಡಳು?
      fr: D’après Greta, qu’était-il arrivé au manteau ?
      es: ¿Qué creyó Greta que le había pasado a la capa?
      de: Was, dachte Greta, war mit dem Mantel passiert?
    right:
      en: The horse had eaten it
      hi: उसे घोड़ा खा गया
      ta: குதிரை தின்றுவிட்டது
      kn: ಕುದುರೆ ತಿಂದುಬಿಟ್ಟಿದೆ
      fr: Le cheval l’avait mangé
      es: Se la comió el caballo
      de: Das Pferd hatte ihn angefressen
    wrong:
      - en: The wind had torn it
        hi: वह हवा में फट गया
        ta: காற்றில் கிழிந்துவிட்டது
        kn: ಗಾಳಿಗೆ ಹರಿದುಹೋಗಿದೆ
        fr: Le vent l’avait déchiré
        es: La rompió el viento
        de: Der Wind hatte ihn zerrissen
      - en: It had shrunk
        hi: वह धुलकर सिकुड़ गया
        ta: துவைத்ததில் சுருங்கியது
        kn: ಒಗೆದಾಗ ಕುಗ್ಗಿದೆ
        fr: Il avait rétréci
        es: Encogió al lavarla
        de: Er war eingelaufen
  - ask:
      en: Why did Emil’s light go out?
      hi: एमिल की बत्ती क्यों बुझ गई?
      ta: எமிலின் விளக்கு ஏன் அணைந்தது?
      kn: ಎಮಿಲನ ದೀಪ ಏಕೆ ಆರಿಹೋಯಿತು?
      fr: Pourquoi la lanterne d’Émile s’est-elle éteinte ?
      es: ¿Por qué se apagó el farolillo de Emil?
      de: Warum ging Emils Laterne aus?
    right:
      en: It fell in a puddle
      hi: कंदील पानी में गिर गई
      ta: தேங்கிய நீரில் விழுந்தது
      kn: ಕೆಸರು ನೀರಿಗೆ ಬಿತ್ತು
      fr: Elle est tombée dans une flaque
      es: Se cayó en un charco
      de: Sie fiel in eine Pfütze
    wrong:
      - en: The wind blew it out
        hi: अचानक बहुत तेज़ हवा चल पड़ी
        ta: காற்று பலமாக அடித்தது
        kn: ಜೋರಾಗಿ ಗಾಳಿ ಬೀಸಿತು
        fr: Le vent a soufflé dessus
        es: Sopló mucho viento
        de: Der Wind blies sie aus
      - en: The horse stepped on it
        hi: घोड़े ने पैर रख दिया
        ta: குதிரை மிதித்துவிட்டது
        kn: ಕುದುರೆ ತುಳಿದುಬಿಟ್ಟಿತು
        fr: Le cheval a marché dessus
        es: Lo pisó el caballo
        de: Das Pferd trat darauf
  - ask:
      en: Who tied the half moon to Emil’s stick?
      hi: आधा चाँद एमिल की डंडी से किसने बाँधा?
      ta: பாதி நிலாவை எமிலின் குச்சியில் கட்டியது யார்?
      kn: ಅರ್ಧ ಚಂದ್ರನನ್ನು ಎಮಿಲನ ಕೋಲಿಗೆ ಕಟ್ಟಿದವರು ಯಾರು?
      fr: Qui a attaché la demi-lune au bâton d’Émile ?
      es: ¿Quién ató la media luna al palo de Emil?
      de: Wer band den halben Mond an Emils Stab?
    right:
      en: Greta’s mother
      hi: ग्रेटा की माँ ने
      ta: கிரேட்டாவின் அம்மா
      kn: ಗ್ರೇಟಾಳ ಅಮ್ಮ
      fr: La maman de Greta
      es: La mamá de Greta
      de: Gretas Mama
    wrong:
      - en: Emil’s father
        hi: एमिल के पापा ने
        ta: எமிலின் அப்பா
        kn: ಎಮಿಲನ ಅಪ್ಪ
        fr: Le papa d’Émile
        es: El papá de Emil
        de: Emils Papa
      - en: Saint Martin
        hi: संत मार्टिन ने
        ta: புனித மார்ட்டின்
        kn: ಸಂತ ಮಾರ್ಟಿನ್
        fr: Saint Martin
        es: San Martín
        de: Sankt Martin
  - ask:
      en: What did Emil see over the rooftops?
      hi: एमिल को छतों के ऊपर क्या दिखा?
      ta: கூரைகளுக்கு மேல் எமில் எதைப் பார்த்தான்?
      kn: ಮನೆಗಳ ಮೇಲೆ ಎಮಿಲನಿಗೆ ಏನು ಕಂಡಿತು?
      fr: Qu’a vu Émile au-dessus des toits ?
      es: ¿Qué vio Emil sobre los tejados?
      de: Was sah Emil über den Dächern?
    right:
      en: Half a moon
      hi: आधा चाँद
      ta: பாதி நிலா
      kn: ಅರ್ಧ ಚಂದ್ರ
      fr: Une demi-lune
      es: Una media luna
      de: Einen halben Mond
    wrong:
      - en: A full moon
        hi: पूरा चाँद
        ta: முழு நிலா
        kn: ಪೂರ್ಣ ಚಂದ್ರ
        fr: La pleine lune
        es: La luna llena
        de: Den Vollmond
      - en: A shooting star
        hi: टूटता तारा
        ta: எரி நட்சத்திரம்
        kn: ಬೀಳುವ ತಾರೆ
        fr: Une étoile filante
        es: Una estrella fugaz
        de: Eine Sternschnuppe
9-12:
  - ask:
      en: Who did Martin give half his cloak to?
      hi: मार्टिन ने आधा चोगा किसे दिया?
      ta: மார்ட்டின் பாதிப் போர்வையை யாருக்குக் கொடுத்தார்?
      kn: ಮಾರ್ಟಿನ್ ಅರ್ಧ ಹೊದಿಕೆಯನ್ನು ಯಾರಿಗೆ ಕೊಟ್ಟರು?
      fr: À qui Martin a-t-il donné la moitié de son manteau ?
      es: ¿A quién le dio Martín la mitad de su capa?
      de: Wem gab Martin die Hälfte seines Mantels?
    right:
      en: A man in the snow
      hi: बर्फ़ में ठिठुरते आदमी को
      ta: பனியில் நடுங்கிய மனிதருக்கு
      kn: ಹಿಮದಲ್ಲಿ ನಡುಗುತ್ತಿದ್ದವನಿಗೆ
      fr: À un homme dans la neige
      es: A un hombre en la nieve
      de: Einem Mann im Schnee
    wrong:
      - en: A child in the rain
        hi: बारिश में भीगते बच्चे को
        ta: மழையில் நனைந்த குழந்தைக்கு
        kn: ಮಳೆಯಲ್ಲಿ ನೆನೆದ ಮಗುವಿಗೆ
        fr: À un enfant sous la pluie
        es: A un niño bajo la lluvia
        de: Einem Kind im Regen
      - en: A wounded soldier
        hi: एक घायल सिपाही को
        ta: போரில் காயமடைந்த ஒரு வீரருக்கு
        kn: ಗಾಯಗೊಂಡ ಒಬ್ಬ ಸೈನಿಕನಿಗೆ
        fr: À un soldat blessé
        es: A un soldado herido
        de: Einem verletzten Soldaten
  - ask:
      en: Besides half her lantern, what did Greta give up for Emil?
      hi: आधी कंदील के अलावा ग्रेटा ने एमिल के लिए क्या छोड़ा?
      ta: பாதி விளக்கைத் தவிர, கிரேட்டா எமிலுக்காக எதை விட்டுக்கொடுத்தாள்?
      kn: ಅರ್ಧ ಗೂಡುದೀಪವಲ್ಲದೆ, ಗ್ರೇಟಾ ಎಮಿಲನಿಗಾಗಿ ಏನು ಬಿಟ್ಟುಕೊಟ್ಟಳು?
      fr: À part sa moitié de lanterne, à quoi Greta a-t-elle renoncé pour Émile ?
      es: Además de medio farolillo, ¿a qué renunció Greta por Emil?
      de: Worauf verzichtete Greta für Emil, außer auf die halbe Laterne?
    right:
      en: Her place at the front
      hi: सबसे आगे की अपनी जगह
      ta: முன்வரிசையில் தன் இடத்தை
      kn: ಮುಂದಿನ ಸಾಲಿನ ತನ್ನ ಜಾಗ
      fr: À sa place tout devant
      es: A ir la primera
      de: Auf ihren Platz ganz vorn
    wrong:
      - en: Her ride on the horse
        hi: सफ़ेद घोड़े पर अपनी सवारी
        ta: தன் குதிரைச் சவாரியை
        kn: ತನ್ನ ಕುದುರೆ ಸವಾರಿ
        fr: À son tour à cheval
        es: A montar a caballo
        de: Auf ihren Ritt zu Pferd
      - en: Her warm red coat
        hi: अपना गरम लाल कोट
        ta: தன் சிவப்புக் கம்பளிச் சட்டையை
        kn: ತನ್ನ ಬೆಚ್ಚನೆಯ ಕೆಂಪು ಕೋಟು
        fr: À son manteau rouge
        es: A su abrigo rojo
        de: Auf ihre warme Jacke
  - ask:
      en: Why could both halves of the lantern shine?
      hi: कंदील के दोनों हिस्से क्यों चमक पाए?
      ta: விளக்கின் இரண்டு பாதிகளும் எப்படி ஒளிர்ந்தன?
      kn: ಗೂಡುದೀಪದ ಎರಡೂ ಅರ್ಧಗಳು ಹೇಗೆ ಬೆಳಗಿದವು?
      fr: Pourquoi les deux moitiés de la lanterne pouvaient-elles briller ?
      es: ¿Por qué podían brillar las dos mitades del farolillo?
      de: Warum konnten beide Hälften der Laterne leuchten?
    right:
      en: Greta had put in two lights
      hi: ग्रेटा ने दो बत्तियाँ रखी थीं
      ta: உள்ளே இரண்டு பல்புகள் இருந்தன
      kn: ಗ್ರೇಟಾ ಎರಡು ದೀಪ ಇಟ್ಟಿದ್ದಳು
      fr: Greta avait mis deux lumières
      es: Greta había puesto dos luces
      de: Greta hatte zwei Lämpchen hineingesetzt
    wrong:
      - en: Mama had brought a spare light
        hi: माँ अपने साथ दूसरी बत्ती लाई थीं
        ta: அம்மாவிடம் இன்னொரு பல்பு இருந்தது
        kn: ಅಮ್ಮ ಇನ್ನೊಂದು ದೀಪ ತಂದಿದ್ದರು
        fr: Maman avait une lumière de rechange
        es: Mamá llevaba otra luz
        de: Mama hatte ein Ersatzlämpchen dabei
      - en: Emil’s light worked again
        hi: एमिल की बत्ती फिर जल उठी
        ta: எமிலின் பல்பு மீண்டும் எரிந்தது
        kn: ಎಮಿಲನ ದೀಪ ಮತ್ತೆ ಉರಿಯಿತು
        fr: La lumière d’Émile remarchait
        es: La luz de Emil se arregló
        de: Emils Licht ging wieder an
  - deeper: true
    ask:
      en: How were Greta and Saint Martin alike?
      hi: ग्रेटा और संत मार्टिन किस बात में एक जैसे थे?
      ta: கிரேட்டாவுக்கும் புனித மார்ட்டினுக்கும் என்ன ஒற்றுமை?
      kn: ಗ್ರೇಟಾ ಮತ್ತು ಸಂತ ಮಾರ್ಟಿನ್ ನಡುವೆ ಏನು ಹೋಲಿಕೆ ಇತ್ತು?
      fr: En quoi Greta et saint Martin se ressemblaient-ils ?
      es: ¿En qué se parecían Greta y san Martín?
      de: Was hatten Greta und Sankt Martin gemeinsam?
    right:
      en: Both shared with someone in need
      hi: दोनों ने ज़रूरतमंद के साथ बाँटा
      ta: இருவரும் இல்லாதவரோடு பகிர்ந்தார்கள்
      kn: ಇಬ್ಬರೂ ಇಲ್ಲದವರ ಜೊತೆ ಹಂಚಿಕೊಂಡರು
      fr: Tous deux avaient su partager
      es: Los dos compartieron lo que tenían
      de: Beide hatten mit jemandem geteilt
    wrong:
      - en: Both lost something on the way
        hi: दोनों का रास्ते में सामान खो गया
        ta: இருவரும் வழியில் எதையோ தொலைத்தார்கள்
        kn: ಇಬ್ಬರೂ ದಾರಿಯಲ್ಲಿ ಏನೋ ಕಳೆದುಕೊಂಡರು
        fr: Tous deux avaient perdu quelque chose
        es: Los dos perdieron algo
        de: Beide hatten unterwegs etwas verloren
      - en: Both led the whole walk
        hi: दोनों पूरे रास्ते सबसे आगे रहे
        ta: இருவரும் கடைசிவரை முன்னால் சென்றார்கள்
        kn: ಇಬ್ಬರೂ ಕೊನೆಯವರೆಗೂ ಮುಂದಿದ್ದರು
        fr: Tous deux étaient restés devant
        es: Los dos fueron siempre delante
        de: Beide blieben immer ganz vorn
  - deeper: true
    ask:
      en: Why did Greta take one step and then stop?
      hi: ग्रेटा एक क़दम चलकर क्यों रुक गई?
      ta: கிரேட்டா ஓர் அடி வைத்துவிட்டு ஏன் நின்றாள்?
      kn: ಗ್ರೇಟಾ ಒಂದು ಹೆಜ್ಜೆ ಇಟ್ಟು ಏಕೆ ನಿಂತಳು?
      fr: Pourquoi Greta s’est-elle arrêtée après un seul pas ?
      es: ¿Por qué se detuvo Greta después de dar un paso?
      de: Warum blieb Greta nach einem Schritt stehen?
    right:
      en: She felt sorry for Emil
      hi: उसे एमिल के लिए बुरा लगा
      ta: எமிலைப் பார்க்கப் பாவமாக இருந்தது
      kn: ಎಮಿಲನನ್ನು ಕಂಡು ಪಾಪ ಎನಿಸಿತು
      fr: Émile lui faisait de la peine
      es: Sintió pena por Emil
      de: Emil tat ihr leid
    wrong:
      - en: She was scared of the horse
        hi: उसे घोड़े से डर लगा
        ta: குதிரையைப் பார்க்கப் பயமாக இருந்தது
        kn: ಕುದುರೆಯನ್ನು ಕಂಡು ಭಯವಾಯಿತು
        fr: Le cheval lui faisait peur
        es: Le dio miedo el caballo
        de: Das Pferd machte ihr Angst
      - en: Mama told her to wait
        hi: माँ ने उसे रुकने को कहा
        ta: அம்மா அவளை நிற்கச் சொன்னார்
        kn: ಅಮ್ಮ ನಿಲ್ಲಲು ಹೇಳಿದರು
        fr: Maman lui avait dit d’attendre
        es: Mamá le mandó esperar
        de: Mama sagte, sie soll warten
