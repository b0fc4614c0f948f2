3-5:
  - ask:
      en: Who started the band?
      hi: गाने की मंडली किसने बनाई?
      ta: பாட்டுக் குழுவைத் தொடங்கியது யார்?
      kn: ಹಾಡಿನ ತಂಡ ಕಟ್ಟಿದ್ದು ಯಾರು?
      fr: Qui a eu l’idée de l’orchestre ?
      es: ¿Quién formó la banda?
      de: Wer hatte die Idee mit der Kapelle?
    right: donkey
    wrong: [elephant, rabbit]
  - ask:
      en: Who was lying sadly on the road?
      hi: रास्ते में कौन उदास पड़ा था?
      ta: வழியில் சோகமாகப் படுத்திருந்தது யார்?
      kn: ದಾರಿಯಲ್ಲಿ ಸಪ್ಪಗೆ ಮಲಗಿದ್ದದ್ದು ಯಾರು?
      fr: Qui était couché, tout triste, sur la route ?
      es: ¿Quién estaba echado en el camino, muy triste?
      de: Wer lag traurig am Weg?
    right: dog
    wrong: [frog, monkey]
  - ask:
      en: What fell off the tree when the friends sang?
      hi: दोस्तों ने गाया, तो पेड़ से क्या गिरा?
      ta: நண்பர்கள் பாடியபோது மரத்திலிருந்து என்ன விழுந்தது?
      kn: ಗೆಳೆಯರು ಹಾಡಿದಾಗ ಮರದಿಂದ ಏನು ಬಿತ್ತು?
      fr: Qu’est-ce qui est tombé de l’arbre quand les amis ont chanté ?
      es: ¿Qué cayó del árbol cuando cantaron los amigos?
      de: Was fiel vom Baum, als die Freunde sangen?
    right: leaf
    wrong: [mango, kite]
  - ask:
      en: What did the rooster see from the branch?
      hi: मुर्गे को डाल पर से क्या दिखा?
      ta: கிளையிலிருந்து சேவல் எதைப் பார்த்தது?
      kn: ಕೊಂಬೆಯ ಮೇಲಿಂದ ಹುಂಜಕ್ಕೆ ಏನು ಕಂಡಿತು?
      fr: Qu’a vu le coq depuis sa branche ?
      es: ¿Qué vio el gallo desde la rama?
      de: Was sah der Hahn vom Ast aus?
    right: house
    wrong: [boat, train]
  - ask:
      en: Who did the robber trip over in the dark?
      hi: अँधेरे में चोर किससे टकराकर गिरा?
      ta: இருட்டில் திருடன் யார் மேல் தடுக்கி விழுந்தான்?
      kn: ಕತ್ತಲಲ್ಲಿ ಕಳ್ಳ ಯಾರನ್ನು ಎಡವಿ ಬಿದ್ದನು?
      fr: Sur qui le brigand a-t-il trébuché dans le noir ?
      es: ¿Con quién tropezó el ladrón a oscuras?
      de: Über wen stolperte der Räuber im Dunkeln?
    right: cat
    wrong: [rabbit, crow]
6-8:
  - ask:
      en: What did the donkey want to be in Bremen?
      hi: गधा ब्रेमेन जाकर क्या बनना चाहता था?
      ta: பிரேமன் நகரில் கழுதை என்னவாக விரும்பியது?
      kn: ಬ್ರೆಮೆನ್ ಊರಿನಲ್ಲಿ ಕತ್ತೆ ಏನಾಗಲು ಬಯಸಿತು?
      fr: Que voulait devenir l’âne à Brême ?
      es: ¿Qué quería ser el burro en Bremen?
      de: Was wollte der Esel in Bremen werden?
    right:
      en: A musician
      hi: एक गवैया
      ta: ஒரு பாடகன்
      kn: ಒಬ್ಬ ಹಾಡುಗಾರ
      fr: Un musicien
      es: Un músico
      de: Ein Musikant
    wrong:
      - en: A cook
        hi: एक रसोइया
        ta: ஒரு சமையல்காரன்
        kn: ಒಬ್ಬ ಅಡುಗೆಯವನು
        fr: Un cuisinier
        es: Un cocinero
        de: Ein Koch
      - en: A gardener
        hi: एक माली
        ta: ஒரு தோட்டக்காரன்
        kn: ಒಬ್ಬ ತೋಟಗಾರ
        fr: Un jardinier
        es: Un jardinero
        de: Ein Gärtner
  - ask:
      en: Why was the old dog sad?
      hi: बूढ़ा कुत्ता उदास क्यों था?
      ta: வயதான நாய் ஏன் சோகமாக இருந்தது?
      kn: ಮುದಿ ನಾಯಿ ಏಕೆ ಸಪ್ಪಗಿತ್ತು?
      fr: Pourquoi le vieux chien était-il triste ?
      es: ¿Por qué estaba triste el perro viejo?
      de: Warum war der alte Hund traurig?
    right:
      en: He was too slow to hunt
      hi: वह शिकार नहीं कर पाता था
      ta: வேட்டைக்கு ஓட முடியவில்லை
      kn: ಬೇಟೆಗೆ ಓಡಲು ಆಗುತ್ತಿರಲಿಲ್ಲ
      fr: Il était trop lent pour chasser
      es: Era muy lento para cazar
      de: Er war zu langsam zum Jagen
    wrong:
      - en: He had lost his bone
        hi: उसकी हड्डी खो गई थी
        ta: அதன் எலும்பு தொலைந்துவிட்டது
        kn: ಅದರ ಮೂಳೆ ಕಳೆದುಹೋಗಿತ್ತು
        fr: Il avait perdu son os
        es: Había perdido su hueso
        de: Er hatte seinen Knochen verloren
      - en: He had a sore throat
        hi: उसका गला ख़राब था
        ta: அதற்குத் தொண்டை வலித்தது
        kn: ಅದಕ್ಕೆ ಗಂಟಲು ನೋವಿತ್ತು
        fr: Il avait mal à la gorge
        es: Le dolía la garganta
        de: Er hatte Halsweh
  - ask:
      en: Who was at the very top when the friends climbed up?
      hi: दोस्त एक दूसरे पर चढ़े, तो सबसे ऊपर कौन था?
      ta: நண்பர்கள் ஒருவர் மேல் ஒருவர் ஏறியபோது உச்சியில் இருந்தது யார்?
      kn: ಗೆಳೆಯರು ಒಬ್ಬರ ಮೇಲೊಬ್ಬರು ಹತ್ತಿದಾಗ ತುದಿಯಲ್ಲಿ ಯಾರಿದ್ದರು?
      fr: Qui était tout en haut de la pyramide des amis ?
      es: ¿Quién quedó en lo más alto de la torre de amigos?
      de: Wer stand ganz oben, als die Freunde aufeinanderstiegen?
    right:
      en: The rooster
      hi: मुर्गा था
      ta: சேவல் இருந்தது
      kn: ಹುಂಜ ಇತ್ತು
      fr: Le coq
      es: El gallo
      de: Der Hahn
    wrong:
      - en: The cat
        hi: बिल्ली थी
        ta: பூனை இருந்தது
        kn: ಬೆಕ್ಕು ಇತ್ತು
        fr: Le chat
        es: La gata
        de: Die Katze
      - en: The dog
        hi: कुत्ता था
        ta: நாய் இருந்தது
        kn: ನಾಯಿ ಇತ್ತು
        fr: Le chien
        es: El perro
        de: Der Hund
  - ask:
      en: How did the band get into the house?
      hi: मंडली घर के अंदर कैसे पहुँची?
      ta: பாட்டுக் குழு எப்படி வீட்டுக்குள் வந்தது?
      kn: ಹಾಡಿನ ತಂಡ ಮನೆಯೊಳಗೆ ಹೇಗೆ ಬಂತು?
      fr: Par où l’orchestre est-il entré dans la maison ?
      es: ¿Por dónde entró la banda en la casa?
      de: Wie kamen die vier ins Haus?
    right:
      en: Through the window
      hi: खिड़की से होकर
      ta: ஜன்னல் வழியாக
      kn: ಕಿಟಕಿಯ ಮೂಲಕ
      fr: Par la fenêtre
      es: Por la ventana
      de: Durch das Fenster
    wrong:
      - en: Through the chimney
        hi: चिमनी से होकर
        ta: புகைபோக்கி வழியாக
        kn: ಹೊಗೆಗೂಡಿನ ಮೂಲಕ
        fr: Par la cheminée
        es: Por la chimenea
        de: Durch den Schornstein
      - en: Through the door
        hi: दरवाज़े से होकर
        ta: கதவு வழியாக
        kn: ಬಾಗಿಲಿನ ಮೂಲಕ
        fr: Par la porte
        es: Por la puerta
        de: Durch die Tür
  - ask:
      en: What did the robbers think they saw?
      hi: चोरों ने जानवरों को क्या समझा?
      ta: திருடர்கள் விலங்குகளை என்னவென்று நினைத்தார்கள்?
      kn: ಕಳ್ಳರು ಪ್ರಾಣಿಗಳನ್ನು ಏನೆಂದು ತಿಳಿದರು?
      fr: Qu’est-ce que les brigands ont cru voir ?
      es: ¿Qué creyeron ver los ladrones?
      de: Wofür hielten die Räuber die Tiere?
    right:
      en: A monster with four heads
      hi: चार सिर वाला राक्षस
      ta: நான்கு தலை பூதம்
      kn: ನಾಲ್ಕು ತಲೆಯ ರಾಕ್ಷಸ
      fr: Un monstre à quatre têtes
      es: Un monstruo de cuatro cabezas
      de: Für ein Ungeheuer
    wrong:
      - en: A hungry bear from the forest
        hi: जंगल का बड़ा भूखा भालू
        ta: பசித்த காட்டுக் கரடி
        kn: ಕಾಡಿನ ಹಸಿದ ದೊಡ್ಡ ಕರಡಿ
        fr: Un ours affamé de la forêt
        es: Un oso hambriento del bosque
        de: Für einen Bären
      - en: The king’s soldiers
        hi: राजा के सिपाही
        ta: ராஜாவின் வீரர்கள்
        kn: ರಾಜನ ಸೈನಿಕರು
        fr: Les soldats du roi
        es: A los soldados del rey
        de: Für Soldaten des Königs
9-12:
  - ask:
      en: Why did the animals sing at the window?
      hi: जानवरों ने खिड़की पर गाना क्यों गाया?
      ta: விலங்குகள் ஏன் ஜன்னல் அருகே பாடின?
      kn: ಪ್ರಾಣಿಗಳು ಕಿಟಕಿಯ ಬಳಿ ಏಕೆ ಹಾಡಿದವು?
      fr: Pourquoi les animaux ont-ils chanté à la fenêtre ?
      es: ¿Por qué cantaron los animales junto a la ventana?
      de: Warum sangen die Tiere am Fenster?
    right:
      en: To earn some supper
      hi: खाना पाने के लिए
      ta: சாப்பாடு பெறுவதற்காக
      kn: ಸ್ವಲ್ಪ ಊಟ ಪಡೆಯಲು
      fr: Pour gagner leur dîner
      es: Para ganarse la cena
      de: Um etwas zu essen zu bekommen
    wrong:
      - en: To scare the robbers
        hi: चोरों को डराने के लिए
        ta: திருடர்களைப் பயமுறுத்த
        kn: ಕಳ್ಳರನ್ನು ಹೆದರಿಸಲು
        fr: Pour effrayer les brigands
        es: Para asustar a los ladrones
        de: Um die Räuber zu erschrecken
      - en: To keep warm
        hi: ठंड भगाने के लिए
        ta: குளிரைப் போக்க
        kn: ಚಳಿ ಓಡಿಸಲು
        fr: Pour se réchauffer
        es: Para entrar en calor
        de: Um sich aufzuwärmen
  - ask:
      en: Why did the cat sing her highest note at midnight?
      hi: आधी रात को बिल्ली ने सबसे ऊँचा सुर क्यों लगाया?
      ta: நள்ளிரவில் பூனை ஏன் உச்சக் குரலில் பாடியது?
      kn: ನಡುರಾತ್ರಿ ಬೆಕ್ಕು ಏಕೆ ಎತ್ತರದ ಸ್ವರ ತೆಗೆಯಿತು?
      fr: Pourquoi le chat a-t-il poussé sa note la plus aiguë ?
      es: ¿Por qué soltó la gata su nota más aguda?
      de: Warum sang die Katze um Mitternacht ihren höchsten Ton?
    right:
      en: A robber tripped over her
      hi: एक चोर उससे टकरा गया
      ta: திருடன் அதன் மேல் தடுக்கி விழுந்தான்
      kn: ಕಳ್ಳ ಅದನ್ನು ಎಡವಿದನು
      fr: Un brigand a trébuché sur lui
      es: Un ladrón tropezó con ella
      de: Ein Räuber stolperte über sie
    wrong:
      - en: She had spotted a mouse
        hi: उसे एक चूहा दिख गया
        ta: அது ஓர் எலியைப் பார்த்தது
        kn: ಅದಕ್ಕೆ ಒಂದು ಇಲಿ ಕಂಡಿತು
        fr: Il avait vu une souris
        es: Había visto un ratón
        de: Sie hatte eine Maus entdeckt
      - en: She was practising for Bremen
        hi: वह गाने का अभ्यास कर रही थी
        ta: அது பாட்டுப் பயிற்சி செய்தது
        kn: ಅದು ಹಾಡಿನ ಅಭ್ಯಾಸ ಮಾಡುತ್ತಿತ್ತು
        fr: Il répétait pour Brême
        es: Estaba ensayando para Bremen
        de: Sie übte für den Auftritt in Bremen
  - ask:
      en: Where did the four friends live in the end?
      hi: आख़िर में चारों दोस्त कहाँ रहने लगे?
      ta: கடைசியில் நான்கு நண்பர்களும் எங்கே வாழ்ந்தார்கள்?
      kn: ಕೊನೆಗೆ ನಾಲ್ವರು ಗೆಳೆಯರು ಎಲ್ಲಿ ವಾಸಿಸಿದರು?
      fr: Où les quatre amis se sont-ils installés à la fin ?
      es: ¿Dónde se quedaron a vivir los cuatro amigos?
      de: Wo wohnten die vier Freunde am Ende?
    right:
      en: In the forest house
      hi: जंगल वाले घर में
      ta: காட்டில் இருந்த வீட்டில்
      kn: ಕಾಡಿನ ಪುಟ್ಟ ಮನೆಯಲ್ಲಿ
      fr: Dans la maison des bois
      es: En la casita del bosque
      de: Im Häuschen im Wald
    wrong:
      - en: In the town of Bremen
        hi: ब्रेमेन शहर में
        ta: பிரேமன் நகரத்தில்
        kn: ಬ್ರೆಮೆನ್ ಊರಿನಲ್ಲಿ
        fr: Dans la ville de Brême
        es: En la ciudad de Bremen
        de: In der Stadt Bremen
      - en: On an old farm
        hi: एक पुराने खेत पर
        ta: ஒரு பழைய பண்ணையில்
        kn: ಒಂದು ಹಳೆಯ ತೋಟದಲ್ಲಿ
        fr: Dans une vieille ferme
        es: En una vieja granja
        de: Auf einem alten Bauernhof
  - deeper: true
    ask:
      en: What did the donkey understand when his ears drooped?
      hi: जब गधे के कान लटक गए, तब उसे क्या समझ आया?
      ta: காதுகள் தொங்கியபோது கழுதைக்கு என்ன புரிந்தது?
      kn: ಕಿವಿಗಳು ಜೋತುಬಿದ್ದಾಗ ಕತ್ತೆಗೆ ಏನು ಅರ್ಥವಾಯಿತು?
      fr: Qu’a compris l’âne quand il a baissé les oreilles ?
      es: ¿Qué comprendió el burro cuando agachó las orejas?
      de: Was begriff der Esel, als er die Ohren hängen ließ?
    right:
      en: His singing had scared them
      hi: चोर गाने से डरकर भागे थे
      ta: பாட்டு அவர்களைப் பயமுறுத்தியது
      kn: ಹಾಡು ಅವರನ್ನು ಹೆದರಿಸಿತ್ತು
      fr: Sa chanson les avait effrayés
      es: Su canción los había asustado
      de: Sein Gesang hatte sie verjagt
    wrong:
      - en: His friends wanted to leave him
        hi: दोस्त उसे छोड़ना चाहते थे
        ta: நண்பர்கள் பிரிந்து போக விரும்பினர்
        kn: ಗೆಳೆಯರು ಬಿಟ್ಟು ಹೋಗಲು ಬಯಸಿದ್ದರು
        fr: Ses amis voulaient l’abandonner
        es: Sus amigos querían abandonarlo
        de: Seine Freunde wollten ihn verlassen
      - en: He had taken the wrong road
        hi: वह ग़लत रास्ते पर आ गया था
        ta: தான் வந்த வழி தவறானது
        kn: ತಾನು ಬಂದ ದಾರಿ ತಪ್ಪಾಗಿತ್ತು
        fr: Il s’était trompé de route
        es: Se había equivocado de camino
        de: Er hatte sich verlaufen
  - deeper: true
    ask:
      en: Why did the donkey no longer need Bremen?
      hi: गधे को अब ब्रेमेन जाने की ज़रूरत क्यों नहीं रही?
      ta: கழுதைக்கு ஏன் இனி பிரேமன் போகத் தேவையில்லை?
      kn: ಕತ್ತೆಗೆ ಇನ್ನು ಬ್ರೆಮೆನ್ ಊರು ಏಕೆ ಬೇಕಿರಲಿಲ್ಲ?
      fr: Pourquoi l’âne n’avait-il plus besoin d’aller à Brême ?
      es: ¿Por qué el burro ya no necesitaba ir a Bremen?
      de: Warum musste der Esel nicht mehr nach Bremen?
    right:
      en: His friends loved his singing
      hi: दोस्तों को उसका गाना पसंद था
      ta: நண்பர்கள் அதன் பாட்டை ரசித்தனர்
      kn: ಗೆಳೆಯರು ಅದರ ಹಾಡು ಮೆಚ್ಚಿದರು
      fr: Ses amis aimaient l’écouter
      es: A sus amigos les gustaba oírlo
      de: Seine Freunde hörten ihm gern zu
    wrong:
      - en: He had given up singing
        hi: उसने गाना छोड़ दिया था
        ta: அது பாடுவதை நிறுத்திவிட்டது
        kn: ಅದು ಹಾಡುವುದನ್ನೇ ಬಿಟ್ಟಿತ್ತು
        fr: Il avait renoncé à chanter
        es: Había dejado de cantar
        de: Er hatte das Singen aufgegeben
      - en: He had found the robbers’ gold
        hi: उसे चोरों का ख़ज़ाना मिल गया था
        ta: திருடர்களின் தங்கம் கிடைத்துவிட்டது
        kn: ಅದಕ್ಕೆ ಕಳ್ಳರ ಚಿನ್ನ ಸಿಕ್ಕಿತ್ತು
        fr: Il avait trouvé l’or des brigands
        es: Encontró el oro de los ladrones
        de: Er hatte das Räubergold gefunden
