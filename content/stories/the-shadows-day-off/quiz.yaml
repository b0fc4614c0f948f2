3-5:
  - ask:
      en: Who did Shadow copy every day?
      hi: परछाईं रोज़ किसकी नकल करती थी?
      ta: நிழல் தினமும் யாரைப் போலச் செய்தது?
      kn: ನೆರಳು ದಿನವೂ ಯಾರ ನಕಲು ಮಾಡುತ್ತಿತ್ತು?
      fr: Qui Ombre imitait-elle tous les jours ?
      es: ¿A quién copiaba Sombra todos los días?
      de: Wen machte der Schatten jeden Tag nach?
    right: girl
    wrong: [monkey, elephant]
  - ask:
      en: Who was hot and panting?
      hi: गरमी से कौन हाँफ रहा था?
      ta: வெயிலில் மூச்சிரைத்தது யார்?
      kn: ಬಿಸಿಲಿಗೆ ಏದುಸಿರು ಬಿಡುತ್ತಿದ್ದದ್ದು ಯಾರು?
      fr: Qui avait chaud et tirait la langue ?
      es: ¿Quién jadeaba de calor?
      de: Wer hechelte in der Hitze?
    right: dog
    wrong: [rabbit, frog]
  - ask:
      en: What did Shadow become to keep the sun off?
      hi: धूप रोकने के लिए परछाईं क्या बनी?
      ta: வெயிலை மறைக்க நிழல் என்னவாக மாறியது?
      kn: ಬಿಸಿಲು ತಡೆಯಲು ನೆರಳು ಏನಾಯಿತು?
      fr: En quoi Ombre s’est-elle changée pour protéger du soleil ?
      es: ¿En qué se convirtió Sombra para tapar el sol?
      de: In was verwandelte sich der Schatten, um die Sonne abzuhalten?
    right: umbrella
    wrong: [boat, kite]
  - ask:
      en: What played the music for the dance?
      hi: नाच के लिए क्या बजा?
      ta: நடனத்துக்கு எது ஒலித்தது?
      kn: ಕುಣಿತಕ್ಕೆ ಯಾವ ವಾದ್ಯ ನುಡಿಯಿತು?
      fr: Quel instrument jouait pour la danse ?
      es: ¿Qué instrumento sonó para el baile?
      de: Welches Instrument spielte zum Tanz?
    right: guitar
    wrong: [drum, bell]
  - ask:
      en: What was Shadow hiding behind?
      hi: परछाईं किसके पीछे छिपी थी?
      ta: நிழல் எதன் பின்னால் ஒளிந்திருந்தது?
      kn: ನೆರಳು ಯಾವುದರ ಹಿಂದೆ ಅಡಗಿತ್ತು?
      fr: Derrière quoi Ombre était-elle cachée ?
      es: ¿Detrás de qué se escondía Sombra?
      de: Wohinter versteckte sich der Schatten?
    right: tree
    wrong: [train, basket]
6-8:
  - ask:
      en: Why did Shadow want a day off?
      hi: परछाईं को छुट्टी क्यों चाहिए थी?
      ta: நிழல் ஏன் விடுமுறை கேட்டது?
      kn: ನೆರಳು ಏಕೆ ರಜೆ ಕೇಳಿತು?
      fr: Pourquoi Ombre voulait-elle un jour de congé ?
      es: ¿Por qué quería Sombra un día libre?
      de: Warum wollte der Schatten einen Tag frei?
    right:
      en: She was tired of copying
      hi: वह नकल करके थक गई थी
      ta: அவளைப் போலவே செய்து சலித்துவிட்டது
      kn: ನಕಲು ಮಾಡಿ ಸಾಕಾಗಿತ್ತು
      fr: Elle en avait assez d’imiter
      es: Estaba cansada de copiar
      de: Er hatte das Nachmachen satt
    wrong:
      - en: She was afraid of dancing
        hi: उसे नाचने से डर लगता था
        ta: நடனம் ஆடப் பயமாக இருந்தது
        kn: ಕುಣಿಯಲು ಭಯವಾಗಿತ್ತು
        fr: Elle avait bien trop peur de danser
        es: Le daba miedo bailar
        de: Er hatte Angst vorm Tanzen
      - en: Her feet were sore
        hi: उसके पैर दुख रहे थे
        ta: அதன் கால்கள் வலித்தன
        kn: ಕಾಲುಗಳು ನೋಯುತ್ತಿದ್ದವು
        fr: Elle avait mal aux pieds
        es: Le dolían los pies
        de: Ihm taten die Füße weh
  - ask:
      en: What did Shadow do along the white walls?
      hi: परछाईं ने सफ़ेद दीवारों पर क्या किया?
      ta: வெள்ளைச் சுவர்களில் நிழல் என்ன செய்தது?
      kn: ಬಿಳಿ ಗೋಡೆಗಳ ಮೇಲೆ ನೆರಳು ಏನು ಮಾಡಿತು?
      fr: Que faisait Ombre le long des murs blancs ?
      es: ¿Qué hacía Sombra por las paredes blancas?
      de: Was machte der Schatten an den weißen Mauern?
    right:
      en: She turned cartwheels
      hi: कलाबाज़ियाँ खाईं
      ta: குட்டிக்கரணம் அடித்தது
      kn: ಲಾಗ ಹಾಕಿತು
      fr: Elle faisait la roue
      es: Daba volteretas
      de: Er schlug Rad
    wrong:
      - en: She painted pictures
        hi: चित्र बनाए
        ta: படங்கள் வரைந்தது
        kn: ಚಿತ್ರ ಬಿಡಿಸಿತು
        fr: Elle faisait des dessins
        es: Pintaba dibujos
        de: Er malte Bilder
      - en: She chased lizards
        hi: छिपकलियाँ पकड़ीं
        ta: பல்லிகளைத் துரத்தியது
        kn: ಹಲ್ಲಿ ಓಡಿಸಿತು
        fr: Elle chassait les lézards
        es: Perseguía lagartijas
        de: Er jagte Eidechsen
  - ask:
      en: Which funny shape did Shadow make?
      hi: परछाईं ने कौन सा मज़ेदार रूप बनाया?
      ta: நிழல் எந்த வேடிக்கையான உருவமாக மாறியது?
      kn: ನೆರಳು ಯಾವ ತಮಾಷೆಯ ಆಕಾರ ತಾಳಿತು?
      fr: Quelle drôle de forme Ombre a-t-elle prise ?
      es: ¿Qué forma graciosa tomó Sombra?
      de: Welche lustige Gestalt nahm der Schatten an?
    right:
      en: A teapot with legs
      hi: टाँगों वाली केतली
      ta: கால் முளைத்த கெண்டி
      kn: ಕಾಲಿರುವ ಚಹಾ ಕೆಟಲ್
      fr: Une théière à pattes
      es: Una tetera con patas
      de: Eine Teekanne mit Beinen
    wrong:
      - en: A spoon with wings
        hi: पंखों वाला चम्मच
        ta: சிறகு முளைத்த கரண்டி
        kn: ರೆಕ್ಕೆಯಿರುವ ಚಮಚ
        fr: Une cuillère à ailes
        es: Una cuchara con alas
        de: Ein Löffel mit Flügeln
      - en: A chair with horns
        hi: सींगों वाली कुर्सी
        ta: கொம்பு முளைத்த நாற்காலி
        kn: ಕೊಂಬಿರುವ ಕುರ್ಚಿ
        fr: Une chaise à cornes
        es: Una silla con cuernos
        de: Ein Stuhl mit Hörnern
  - ask:
      en: What happened to Pilar when the guitar began?
      hi: गिटार बजा, तो पिलार के साथ क्या हुआ?
      ta: கிட்டார் ஒலித்ததும் பிலாருக்கு என்ன ஆனது?
      kn: ಗಿಟಾರ್ ಶುರುವಾದಾಗ ಪಿಲಾರಳಿಗೆ ಏನಾಯಿತು?
      fr: Qu’est-il arrivé à Pilar quand la guitare a commencé ?
      es: ¿Qué le pasó a Pilar cuando sonó la guitarra?
      de: Was passierte Pilar, als die Gitarre begann?
    right:
      en: She forgot her steps
      hi: वह अपना सारा नाच भूल गई
      ta: நடனம் மறந்துவிட்டது
      kn: ಹೆಜ್ಜೆಗಳು ಮರೆತುಹೋದವು
      fr: Elle a oublié ses pas
      es: Olvidó los pasos
      de: Sie vergaß ihre Schritte
    wrong:
      - en: She lost her shoe
        hi: उसकी जूती खो गई
        ta: செருப்பு தொலைந்துவிட்டது
        kn: ಚಪ್ಪಲಿ ಕಳೆದುಹೋಯಿತು
        fr: Elle a perdu sa chaussure
        es: Perdió un zapato
        de: Sie verlor einen Schuh
      - en: She tore her new dress
        hi: उसकी नई फ़्रॉक फट गई
        ta: உடை கிழிந்துவிட்டது
        kn: ಉಡುಪು ಹರಿದುಹೋಯಿತು
        fr: Elle a déchiré sa robe
        es: Se le rompió el vestido
        de: Sie zerriss ihr Kleid
  - ask:
      en: Who bowed first after the dance?
      hi: नाच के बाद पहले किसने सिर झुकाया?
      ta: நடனம் முடிந்ததும் முதலில் வணங்கியது யார்?
      kn: ಕುಣಿತದ ನಂತರ ಮೊದಲು ತಲೆಬಾಗಿದ್ದು ಯಾರು?
      fr: Qui a salué en premier après la danse ?
      es: ¿Quién saludó primero después del baile?
      de: Wer verbeugte sich nach dem Tanz zuerst?
    right:
      en: Pilar’s shadow
      hi: पिलार की परछाईं ने
      ta: பிலாரின் நிழல்
      kn: ಪಿಲಾರಳ ನೆರಳು
      fr: L’ombre de Pilar
      es: La sombra de Pilar
      de: Pilars Schatten
    wrong:
      - en: Pilar herself
        hi: ख़ुद पिलार ने
        ta: சிறுமி பிலார்
        kn: ಸ್ವತಃ ಪಿಲಾರ್
        fr: Pilar elle-même
        es: La propia Pilar
        de: Pilar selbst
      - en: The guitar player
        hi: गिटार बजाने वाले ने
        ta: கிட்டார் வாசித்தவர்
        kn: ಗಿಟಾರ್ ನುಡಿಸಿದವರು
        fr: Le guitariste
        es: El guitarrista
        de: Der Gitarrenspieler
9-12:
  - ask:
      en: Where did Shadow make up her own dance?
      hi: परछाईं ने अपना नाच कहाँ बनाया?
      ta: நிழல் தன் நடனத்தை எங்கே உருவாக்கியது?
      kn: ನೆರಳು ತನ್ನ ಕುಣಿತವನ್ನು ಎಲ್ಲಿ ಕಂಡುಹಿಡಿಯಿತು?
      fr: Où Ombre a-t-elle inventé sa danse ?
      es: ¿Dónde se inventó Sombra su baile?
      de: Wo erfand der Schatten seinen Tanz?
    right:
      en: By the fountain
      hi: फ़व्वारे के पास
      ta: நீரூற்றின் அருகே
      kn: ಕಾರಂಜಿಯ ಬಳಿ
      fr: Près de la fontaine
      es: Junto a la fuente
      de: Am Brunnen
    wrong:
      - en: Under the orange tree
        hi: संतरे के पेड़ तले
        ta: ஆரஞ்சு மரத்தடியில்
        kn: ಕಿತ್ತಳೆ ಮರದ ಕೆಳಗೆ
        fr: Sous l’oranger
        es: Bajo el naranjo
        de: Unter dem Orangenbaum
      - en: On the stage
        hi: मंच के ऊपर
        ta: மேடையின் மேல்
        kn: ವೇದಿಕೆಯ ಮೇಲೆ
        fr: Sur la scène
        es: Sobre el escenario
        de: Auf der Bühne
  - ask:
      en: How often does Shadow lead now?
      hi: अब परछाईं की कब कब चलती है?
      ta: இப்போது நிழல் எப்போதெல்லாம் தலைவி ஆகிறது?
      kn: ಈಗ ನೆರಳು ಯಾವಾಗೆಲ್ಲ ನಾಯಕಿ ಆಗುತ್ತದೆ?
      fr: Quand Ombre décide-t-elle, maintenant ?
      es: ¿Cada cuánto manda ahora Sombra?
      de: Wie oft bestimmt jetzt der Schatten?
    right:
      en: Every other day
      hi: हर दूसरे दिन
      ta: ஒரு நாள் விட்டு ஒரு நாள்
      kn: ದಿನ ಬಿಟ್ಟು ದಿನ
      fr: Un jour sur deux
      es: Un día sí y otro no
      de: Jeden zweiten Tag
    wrong:
      - en: Only on Sundays
        hi: सिर्फ़ रविवार को
        ta: ஞாயிற்றுக்கிழமை மட்டும்
        kn: ಭಾನುವಾರ ಮಾತ್ರ
        fr: Seulement le dimanche
        es: Solamente los domingos
        de: Nur am Sonntag
      - en: Once every year
        hi: साल में एक बार
        ta: வருடத்துக்கு ஒரு முறை
        kn: ವರ್ಷಕ್ಕೆ ಒಂದು ಸಲ
        fr: Une fois par an
        es: Una vez al año
        de: Einmal im Jahr
  - deeper: true
    ask:
      en: What shows that Shadow missed Pilar?
      hi: किस बात से पता चलता है कि परछाईं को पिलार की याद आई?
      ta: நிழல் பிலாரை நினைத்து ஏங்கியதை எது காட்டுகிறது?
      kn: ನೆರಳಿಗೆ ಪಿಲಾರಳ ನೆನಪಾಯಿತು ಎಂದು ಯಾವುದು ತೋರಿಸುತ್ತದೆ?
      fr: Qu’est-ce qui montre que Pilar manquait à Ombre ?
      es: ¿Qué demuestra que Sombra echaba de menos a Pilar?
      de: Woran merkt man, dass der Schatten Pilar vermisste?
    right:
      en: She wanted Pilar to watch
      hi: वह चाहती थी कि पिलार देखे
      ta: தன்னைப் பார்க்கப் பிலாரை அழைத்தது
      kn: ನೋಡು ಎಂದು ಪಿಲಾರಳನ್ನು ಕರೆಯಿತು
      fr: Elle voulait que Pilar la regarde
      es: Quería que Pilar la mirara
      de: Er wollte, dass Pilar zuschaut
    wrong:
      - en: She cried by the fountain
        hi: वह फ़व्वारे के पास रोई
        ta: நீரூற்றின் அருகே அழுதது
        kn: ಕಾರಂಜಿಯ ಬಳಿ ಕುಳಿತು ಅತ್ತಿತು
        fr: Elle a pleuré près de la fontaine
        es: Lloró sola junto a la fuente
        de: Er weinte am Brunnen
      - en: She ran home at noon
        hi: वह दोपहर में घर लौट गई
        ta: நண்பகலிலேயே வீட்டுக்கு ஓடியது
        kn: ಮಧ್ಯಾಹ್ನವೇ ಮನೆಗೆ ಓಡಿತು
        fr: Elle est rentrée à midi
        es: Volvió a casa a mediodía
        de: Er lief schon mittags nach Hause
  - deeper: true
    ask:
      en: Why did Shadow come back before her day off was over?
      hi: छुट्टी ख़त्म होने से पहले ही परछाईं क्यों लौट आई?
      ta: விடுமுறை முடியும் முன்பே நிழல் ஏன் திரும்பி வந்தது?
      kn: ರಜೆ ಮುಗಿಯುವ ಮೊದಲೇ ನೆರಳು ಏಕೆ ಮರಳಿ ಬಂತು?
      fr: Pourquoi Ombre est-elle revenue avant la fin de son congé ?
      es: ¿Por qué volvió Sombra antes de acabar su día libre?
      de: Warum kam der Schatten zurück, obwohl er noch frei hatte?
    right:
      en: Pilar needed her
      hi: पिलार को उसकी ज़रूरत थी
      ta: பிலாருக்கு அதன் உதவி தேவைப்பட்டது
      kn: ಪಿಲಾರಳಿಗೆ ಅದರ ಸಹಾಯ ಬೇಕಿತ್ತು
      fr: Pilar avait besoin d’elle
      es: Pilar la necesitaba
      de: Pilar brauchte ihn
    wrong:
      - en: She feared the dark
        hi: उसे अँधेरे से डर लगा
        ta: இருட்டைக் கண்டு பயந்தது
        kn: ಅದು ಕತ್ತಲಿಗೆ ಹೆದರಿತು
        fr: Elle avait peur du noir
        es: Le daba miedo la oscuridad
        de: Er fürchtete die Nacht
      - en: Pilar ordered her back
        hi: पिलार ने उसे डाँटकर बुलाया
        ta: பிலார் அதட்டிக் கூப்பிட்டாள்
        kn: ಪಿಲಾರ್ ಗದರಿಸಿ ಕರೆದಳು
        fr: Pilar le lui avait ordonné
        es: Pilar se lo ordenó
        de: Pilar befahl es ihm
  - deeper: true
    ask:
      en: Why did Pilar offer to take turns?
      hi: पिलार ने बारी बारी से करने को क्यों कहा?
      ta: மாறி மாறிச் செய்யலாம் என்று பிலார் ஏன் சொன்னாள்?
      kn: ಸರದಿಯಂತೆ ಮಾಡೋಣ ಎಂದು ಪಿಲಾರ್ ಏಕೆ ಹೇಳಿದಳು?
      fr: Pourquoi Pilar a-t-elle proposé de faire chacune son tour ?
      es: ¿Por qué propuso Pilar turnarse?
      de: Warum schlug Pilar vor, sich abzuwechseln?
    right:
      en: She understood how Shadow felt
      hi: वह परछाईं का मन समझ गई
      ta: நிழலின் கஷ்டம் அவளுக்குப் புரிந்தது
      kn: ನೆರಳಿನ ಕಷ್ಟ ಅವಳಿಗೆ ಅರ್ಥವಾಯಿತು
      fr: Elle comprenait enfin son ombre
      es: Entendió cómo se sentía Sombra
      de: Sie verstand nun ihren Schatten
    wrong:
      - en: She had run out of ideas
        hi: उसे कुछ नया नहीं सूझता था
        ta: அவளுக்குப் புதிய யோசனைகள் வரவில்லை
        kn: ಅವಳಿಗೆ ಹೊಸದೇನೂ ಹೊಳೆಯುತ್ತಿರಲಿಲ್ಲ
        fr: Elle n’avait plus d’idées
        es: Se había quedado sin ideas
        de: Ihr fiel nichts mehr ein
      - en: The crowd told her to
        hi: लोगों ने उससे ऐसा कहा था
        ta: ஊர் மக்கள் அப்படிச் செய்யச் சொன்னார்கள்
        kn: ಜನರು ಹಾಗೆ ಮಾಡಲು ಹೇಳಿದರು
        fr: Le public le lui avait demandé
        es: El público se lo pidió
        de: Die Zuschauer hatten es verlangt
