3-5:
  - ask:
      en: What did Meera carry to Velu?
      hi: मीरा वेलु काका के लिए क्या ले गई?
      ta: மீரா வேலு தாத்தாவுக்கு என்ன கொண்டு போனாள்?
      kn: ಮೀರಾ ವೇಲು ತಾತನಿಗೆ ಏನು ತೆಗೆದುಕೊಂಡು ಹೋದಳು?
      fr: Qu’est-ce que Mira a apporté à Vélou ?
      es: ¿Qué le llevó Meera a Velu?
      de: Was brachte Meera zu Velu?
    right: lamp
    wrong: [kite, flower]
  - ask:
      en: Who sat on the steps and helped Meera?
      hi: सीढ़ियों पर बैठकर मीरा की मदद किसने की?
      ta: வாசல் படியில் உட்கார்ந்து மீராவுக்கு உதவியது யார்?
      kn: ಮೆಟ್ಟಿಲ ಮೇಲೆ ಕುಳಿತು ಮೀರಾಗೆ ಸಹಾಯ ಮಾಡಿದ್ದು ಯಾರು?
      fr: Qui aidait Mira sur les marches ?
      es: ¿Quién ayudaba a Meera en los escalones?
      de: Wer saß auf den Stufen und half Meera?
    right: grandmother
    wrong: [monkey, rabbit]
  - ask:
      en: Who was sitting by the dark door?
      hi: अँधेरे दरवाज़े के पास कौन बैठा था?
      ta: இருட்டான வாசலில் உட்கார்ந்திருந்தது யார்?
      kn: ಕತ್ತಲ ಬಾಗಿಲಿನ ಬಳಿ ಕುಳಿತಿದ್ದವರು ಯಾರು?
      fr: Qui était assis près de la porte sombre ?
      es: ¿Quién estaba junto a la puerta oscura?
      de: Wer saß an der dunklen Tür?
    right: potter
    wrong: [grandmother, crow]
  - ask:
      en: What made the lights go out?
      hi: दीये किसने बुझा दिए?
      ta: விளக்குகளை அணைத்தது எது?
      kn: ದೀಪಗಳು ಯಾವುದರಿಂದ ಆರಿಹೋದವು?
      fr: Qu’est-ce qui a éteint les lumières ?
      es: ¿Qué apagó las luces?
      de: Was hat die Lichter ausgelöscht?
    right: wind
    wrong: [elephant, drum]
  - ask:
      en: What did Velu and Grandmother eat together?
      hi: वेलु काका और दादी ने मिलकर क्या खाया?
      ta: வேலு தாத்தாவும் பாட்டியும் சேர்ந்து என்ன சாப்பிட்டார்கள்?
      kn: ವೇಲು ತಾತ ಮತ್ತು ಅಜ್ಜಿ ಒಟ್ಟಿಗೆ ಏನು ತಿಂದರು?
      fr: Qu’est-ce que Vélou et Grand-mère ont mangé ensemble ?
      es: ¿Qué comieron juntos Velu y la abuela?
      de: Was aßen Velu und Großmutter zusammen?
    right: sweets
    wrong: [banana, carrot]
6-8:
  - ask:
      en: How many lamps did Meera need for her ring?
      hi: मीरा को अपने घेरे के लिए कितने दीये चाहिए थे?
      ta: மீராவின் வட்டத்துக்கு எத்தனை விளக்குகள் தேவைப்பட்டன?
      kn: ಮೀರಾಳ ವೃತ್ತಕ್ಕೆ ಎಷ್ಟು ಹಣತೆಗಳು ಬೇಕಿದ್ದವು?
      fr: Combien de lampes fallait-il à Mira pour son cercle ?
      es: ¿Cuántas lámparas necesitaba Meera para su círculo?
      de: Wie viele Lampen brauchte Meera für ihren Kreis?
    right:
      en: Twelve lamps
      hi: बारह दीये
      ta: பன்னிரண்டு விளக்குகள்
      kn: ಹನ್ನೆರಡು ಹಣತೆಗಳು
      fr: Douze lampes
      es: Doce lámparas
      de: Zwölf Lampen
    wrong:
      - en: Ten lamps
        hi: दस दीये
        ta: பத்து விளக்குகள்
        kn: ಹತ್ತು ಹಣತೆಗಳು
        fr: Dix lampes
        es: Diez lámparas
        de: Zehn Lampen
      - en: Fourteen lamps
        hi: चौदह दीये
        ta: பதினான்கு விளக்குகள்
        kn: ಹದಿನಾಲ್ಕು ಹಣತೆಗಳು
        fr: Quatorze lampes
        es: Catorce lámparas
        de: Vierzehn Lampen
  - ask:
      en: Why did Velu sell all his lamps?
      hi: वेलु काका ने अपने सारे दीये क्यों बेच दिए?
      ta: வேலு தாத்தா ஏன் எல்லா விளக்குகளையும் விற்றார்?
      kn: ವೇಲು ತಾತ ಎಲ್ಲ ಹಣತೆಗಳನ್ನು ಏಕೆ ಮಾರಿದರು?
      fr: Pourquoi Vélou a-t-il vendu toutes ses lampes ?
      es: ¿Para qué vendió Velu todas sus lámparas?
      de: Warum verkaufte Velu alle seine Lampen?
    right:
      en: To mend his roof
      hi: छत ठीक कराने के लिए
      ta: கூரையைச் சரிசெய்ய
      kn: ಚಾವಣಿ ಸರಿಮಾಡಿಸಲು
      fr: Pour réparer son toit
      es: Para arreglar el tejado
      de: Um sein Dach zu flicken
    wrong:
      - en: To buy more clay
        hi: और मिट्टी ख़रीदने के लिए
        ta: களிமண் வாங்க
        kn: ಜೇಡಿಮಣ್ಣು ಕೊಳ್ಳಲು
        fr: Pour acheter de l’argile
        es: Para comprar más barro
        de: Um neuen Ton zu kaufen
      - en: To pay the doctor
        hi: इलाज कराने के लिए
        ta: மருத்துவச் செலவுக்கு
        kn: ವೈದ್ಯರಿಗೆ ಹಣ ಕೊಡಲು
        fr: Pour payer le médecin
        es: Para pagarle a su médico
        de: Um den Arzt zu bezahlen
  - ask:
      en: Where did Velu put the lamp that Meera brought?
      hi: मीरा का लाया दीया वेलु काका ने कहाँ रखा?
      ta: மீரா கொண்டு வந்த விளக்கை வேலு தாத்தா எங்கே வைத்தார்?
      kn: ಮೀರಾ ತಂದ ಹಣತೆಯನ್ನು ವೇಲು ತಾತ ಎಲ್ಲಿ ಇಟ್ಟರು?
      fr: Où Vélou a-t-il posé la lampe de Mira ?
      es: ¿Dónde puso Velu la lámpara que le llevó Meera?
      de: Wohin stellte Velu die Lampe von Meera?
    right:
      en: In a deep niche
      hi: गहरे आले में
      ta: ஆழமான மாடத்தில்
      kn: ಆಳವಾದ ಗೂಡಿನಲ್ಲಿ
      fr: Dans la niche du mur
      es: Al fondo de un nicho
      de: In eine tiefe Nische
    wrong:
      - en: On an empty shelf
        hi: ख़ाली तख़्ते पर
        ta: காலி அலமாரியில்
        kn: ಖಾಲಿ ಕಪಾಟಿನಲ್ಲಿ
        fr: Sur une étagère vide
        es: En un estante vacío
        de: In ein leeres Regal
      - en: On his doorstep
        hi: अपनी चौखट पर
        ta: வாசல் படியில்
        kn: ಹೊಸ್ತಿಲಿನ ಮೇಲೆ
        fr: Devant sa porte
        es: Delante de su puerta
        de: Auf seine Türschwelle
  - ask:
      en: Why could Grandmother not light the lamps again?
      hi: दादी दीये दोबारा क्यों नहीं जला पाईं?
      ta: பாட்டியால் ஏன் மீண்டும் விளக்கேற்ற முடியவில்லை?
      kn: ಅಜ್ಜಿಗೆ ಮತ್ತೆ ದೀಪ ಹಚ್ಚಲು ಏಕೆ ಆಗಲಿಲ್ಲ?
      fr: Pourquoi Grand-mère n’a-t-elle pas pu rallumer les lampes ?
      es: ¿Por qué no pudo la abuela volver a encender las lámparas?
      de: Warum konnte Großmutter die Lampen nicht wieder anzünden?
    right:
      en: The matches were wet
      hi: माचिस भीग गई थी
      ta: தீக்குச்சிகள் நனைந்திருந்தன
      kn: ಬೆಂಕಿಕಡ್ಡಿಗಳು ಒದ್ದೆಯಾಗಿದ್ದವು
      fr: Les allumettes étaient trempées
      es: Los fósforos estaban mojados
      de: Die Streichhölzer waren nass
    wrong:
      - en: The oil had run out
        hi: तेल ख़त्म हो गया था
        ta: எண்ணெய் தீர்ந்து போயிருந்தது
        kn: ಎಣ್ಣೆ ಮುಗಿದು ಹೋಗಿತ್ತು
        fr: Il ne restait plus d’huile
        es: Se había acabado el aceite
        de: Das Öl war aufgebraucht
      - en: The lamps were broken
        hi: दीये टूट गए थे
        ta: விளக்குகள் உடைந்திருந்தன
        kn: ಹಣತೆಗಳೆಲ್ಲ ಒಡೆದು ಹೋಗಿದ್ದವು
        fr: Les lampes étaient toutes cassées
        es: Las lámparas se habían roto
        de: Die Lampen waren zerbrochen
  - ask:
      en: What did Velu say the gap in the ring looked like?
      hi: वेलु काका को घेरे की ख़ाली जगह कैसी लगी?
      ta: வட்டத்தின் இடைவெளி எதைப் போல இருப்பதாக வேலு தாத்தா சொன்னார்?
      kn: ವೃತ್ತದ ಖಾಲಿ ಜಾಗ ಹೇಗೆ ಕಾಣುತ್ತದೆ ಎಂದು ವೇಲು ತಾತ ಹೇಳಿದರು?
      fr: Pour Vélou, à quoi ressemblait le trou dans le cercle ?
      es: Según Velu, ¿qué parecía el hueco del círculo?
      de: Wie sah die Lücke im Kreis für Velu aus?
    right:
      en: An open door
      hi: खुले दरवाज़े जैसी
      ta: திறந்த கதவு போல
      kn: ತೆರೆದ ಬಾಗಿಲಿನಂತೆ
      fr: À une porte ouverte
      es: Una puerta abierta
      de: Wie eine offene Tür
    wrong:
      - en: A missing tooth
        hi: टूटे दाँत जैसी
        ta: பல் விழுந்தது போல
        kn: ಹಲ್ಲು ಬಿದ್ದಂತೆ
        fr: À une dent en moins
        es: Un diente que falta
        de: Wie eine Zahnlücke
      - en: A tiny window
        hi: छोटी सी खिड़की जैसी
        ta: சிறிய ஜன்னல் போல
        kn: ಪುಟ್ಟ ಕಿಟಕಿಯಂತೆ
        fr: À une petite fenêtre
        es: Una ventana pequeña
        de: Wie ein kleines Fenster
9-12:
  - ask:
      en: What did Meera want at the start of the story?
      hi: कहानी की शुरुआत में मीरा क्या चाहती थी?
      ta: கதையின் தொடக்கத்தில் மீரா விரும்பியது என்ன?
      kn: ಕಥೆಯ ಆರಂಭದಲ್ಲಿ ಮೀರಾಗೆ ಏನು ಬೇಕಿತ್ತು?
      fr: Que voulait Mira au début de l’histoire ?
      es: ¿Qué quería Meera al principio del cuento?
      de: Was wollte Meera am Anfang der Geschichte haben?
    right:
      en: The brightest doorstep
      hi: सबसे जगमग चौखट
      ta: மிகப் பிரகாசமான வாசல்
      kn: ಹೆಚ್ಚು ಬೆಳಗುವ ಹೊಸ್ತಿಲು
      fr: La porte la plus illuminée
      es: La entrada más luminosa
      de: Die hellste Türschwelle
    wrong:
      - en: The biggest rangoli
        hi: सबसे बड़ी रंगोली
        ta: மிகப் பெரிய கோலம்
        kn: ಅತಿ ದೊಡ್ಡ ರಂಗೋಲಿ
        fr: Le rangoli le plus grand
        es: El rangoli más grande
        de: Das größte Rangoli
      - en: The loudest firecrackers
        hi: सबसे ज़ोरदार पटाखे
        ta: அதிகச் சத்தமான பட்டாசு
        kn: ಹೆಚ್ಚು ಸದ್ದು ಮಾಡುವ ಪಟಾಕಿ
        fr: Les pétards les plus bruyants
        es: Los petardos más ruidosos
        de: Das allerlauteste Feuerwerk
  - ask:
      en: What had nobody done for Velu in fifty years?
      hi: पचास साल में किसी ने वेलु काका के लिए क्या नहीं किया था?
      ta: ஐம்பது வருடங்களில் வேலு தாத்தாவுக்கு யாரும் செய்யாதது என்ன?
      kn: ಐವತ್ತು ವರ್ಷಗಳಲ್ಲಿ ವೇಲು ತಾತನಿಗಾಗಿ ಯಾರೂ ಮಾಡದ ಕೆಲಸ ಯಾವುದು?
      fr: Qu’est-ce que personne n’avait fait pour Vélou en cinquante ans ?
      es: ¿Qué no había hecho nadie por Velu en cincuenta años?
      de: Was hatte in fünfzig Jahren niemand für Velu getan?
    right:
      en: Brought him a lamp
      hi: उनके लिए दीया लाना
      ta: விளக்கு கொண்டு வருவது
      kn: ಹಣತೆ ತಂದುಕೊಡುವುದು
      fr: Lui apporter une lampe
      es: Llevarle una lámpara
      de: Ihm eine Lampe gebracht
    wrong:
      - en: Drawn him a rangoli
        hi: उनके लिए रंगोली बनाना
        ta: கோலம் போட்டுத் தருவது
        kn: ರಂಗೋಲಿ ಹಾಕಿಕೊಡುವುದು
        fr: Lui dessiner un rangoli
        es: Dibujarle un rangoli
        de: Ihm ein Rangoli gemalt
      - en: Made him sweets
        hi: उनके लिए मिठाई बनाना
        ta: இனிப்பு செய்து தருவது
        kn: ಸಿಹಿ ಮಾಡಿಕೊಡುವುದು
        fr: Lui faire des douceurs
        es: Prepararle dulces
        de: Ihm Süßigkeiten gemacht
  - ask:
      en: What did Meera notice about Velu’s flame after it had lit the other lamps?
      hi: बाक़ी दीये जलाने के बाद मीरा को वेलु काका के दीये की लौ कैसी दिखी?
      ta: மற்ற விளக்குகளை ஏற்றிய பிறகு, வேலு தாத்தாவின் விளக்குச் சுடர் எப்படி இருந்தது?
      kn: ಉಳಿದ ಹಣತೆಗಳನ್ನು ಹಚ್ಚಿದ ಮೇಲೆ ವೇಲು ತಾತನ ದೀಪದ ಬೆಳಕು ಹೇಗಿತ್ತು?
      fr: Comment était la flamme de Vélou après avoir allumé les autres lampes ?
      es: ¿Cómo estaba la llama de Velu después de encender las demás lámparas?
      de: Wie sah Velus Flamme aus, nachdem sie die anderen Lampen entzündet hatte?
    right:
      en: It was the same size
      hi: पहले जितनी ही
      ta: முன்பு போலவே இருந்தது
      kn: ಮೊದಲಿನಷ್ಟೇ ಇತ್ತು
      fr: Aussi grande qu’avant
      es: Igual que antes
      de: So groß wie vorher
    wrong:
      - en: It was a little smaller
        hi: पहले से छोटी
        ta: கொஞ்சம் குறைந்திருந்தது
        kn: ಸ್ವಲ್ಪ ಕಡಿಮೆಯಾಗಿತ್ತು
        fr: Un peu plus petite
        es: Un poco más pequeña
        de: Ein bisschen kleiner
      - en: It was much taller
        hi: पहले से बहुत ऊँची
        ta: மிகவும் பெரிதாகியிருந்தது
        kn: ತುಂಬಾ ಹೆಚ್ಚಾಗಿತ್ತು
        fr: Bien plus haute qu’avant
        es: Mucho más alta
        de: Viel höher als vorher
  - deeper: true
    ask:
      en: If Meera had kept all twelve lamps, how many would have been burning after the storm?
      hi: अगर मीरा सारे बारह दीये रख लेती, तो आँधी के बाद कितने जलते रहते?
      ta: பன்னிரண்டு விளக்குகளையும் மீராவே வைத்திருந்தால், புயலுக்குப் பிறகு எத்தனை எரிந்துகொண்டிருக்கும்?
      kn: ಹನ್ನೆರಡೂ ಹಣತೆಗಳನ್ನು ಮೀರಾ ತಾನೇ ಇಟ್ಟುಕೊಂಡಿದ್ದರೆ, ಬಿರುಗಾಳಿಯ ನಂತರ ಎಷ್ಟು ಉರಿಯುತ್ತಿದ್ದವು?
      fr: Si Mira avait gardé ses douze lampes, combien seraient restées allumées après l’orage ?
      es: Si Meera se hubiera quedado con las doce lámparas, ¿cuántas habrían seguido encendidas tras la tormenta?
      de: Wie viele Lampen hätten nach dem Sturm noch gebrannt, wenn Meera alle zwölf behalten hätte?
    right:
      en: None at all
      hi: एक भी नहीं
      ta: ஒன்றுகூட இல்லை
      kn: ಒಂದೂ ಇಲ್ಲ
      fr: Pas une seule
      es: Ni una sola
      de: Keine einzige
    wrong:
      - en: Just the last one
        hi: सिर्फ़ आख़िरी वाला
        ta: கடைசி ஒன்று மட்டும்
        kn: ಕೊನೆಯದು ಮಾತ್ರ
        fr: Juste la dernière
        es: Solo la última
        de: Nur die letzte
      - en: All twelve
        hi: पूरे बारह
        ta: எல்லா விளக்குகளும்
        kn: ಎಲ್ಲ ಹನ್ನೆರಡೂ
        fr: Les douze
        es: Las doce
        de: Alle zwölf
  - deeper: true
    ask:
      en: Why do you think Grandmother said nothing while Meera stared at her ring?
      hi: तुम्हें क्या लगता है, जब मीरा घेरे को ताक रही थी, तब दादी चुप क्यों रहीं?
      ta: மீரா வட்டத்தையே பார்த்துக்கொண்டிருந்தபோது, பாட்டி ஏன் ஒன்றும் சொல்லவில்லை?
      kn: ಮೀರಾ ವೃತ್ತವನ್ನೇ ನೋಡುತ್ತಿದ್ದಾಗ ಅಜ್ಜಿ ಏಕೆ ಸುಮ್ಮನಿದ್ದರು?
      fr: À ton avis, pourquoi Grand-mère se taisait-elle quand Mira fixait son cercle ?
      es: ¿Por qué crees que la abuela calló mientras Meera contemplaba su círculo?
      de: Warum schwieg Großmutter wohl, als Meera ihren Kreis anstarrte?
    right:
      en: To let Meera decide
      hi: ताकि मीरा ख़ुद फ़ैसला करे
      ta: மீராவே முடிவு எடுக்கட்டும் என்று
      kn: ಮೀರಾ ತಾನೇ ನಿರ್ಧರಿಸಲಿ ಎಂದು
      fr: Pour laisser Mira décider
      es: Para dejar decidir a Meera
      de: Damit Meera selbst entscheidet
    wrong:
      - en: To keep a secret
        hi: ताकि एक राज़ छिपा रहे
        ta: ஒரு ரகசியத்தைக் காப்பதற்காக
        kn: ಒಂದು ಗುಟ್ಟು ಕಾಪಾಡಲು
        fr: Pour garder un secret
        es: Para guardar un secreto
        de: Damit ein Geheimnis geheim bleibt
      - en: To keep the ring whole
        hi: ताकि घेरा पूरा बना रहे
        ta: வட்டம் முழுதாக இருக்கட்டும் என்று
        kn: ವೃತ್ತ ಪೂರ್ತಿಯಾಗಿಯೇ ಇರಲಿ ಎಂದು
        fr: Pour garder le cercle entier
        es: Para conservar entero el círculo
        de: Damit der Kreis ganz bleibt
