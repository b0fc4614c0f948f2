3-5:
  - ask:
      en: Who pulled Katrin’s washtub?
      hi: कैटरिन का टब किसने खींचा?
      ta: காத்ரினின் தொட்டியை இழுத்தது யார்?
      kn: ಕಾತ್ರಿನಳ ತೊಟ್ಟಿಯನ್ನು ಎಳೆದದ್ದು ಯಾರು?
      fr: Qui tirait le baquet de Catherine ?
      es: ¿Quién arrastró la tina de Katrin?
      de: Wer zog Katrins Waschzuber?
    right: donkey
    wrong: [elephant, bear]
  - ask:
      en: What flew out of the window?
      hi: खिड़की से क्या उड़ गया?
      ta: ஜன்னல் வழியே பறந்து போனது எது?
      kn: ಕಿಟಕಿಯಿಂದ ಏನು ಹಾರಿಹೋಯಿತು?
      fr: Qu’est-ce qui s’est envolé par la fenêtre ?
      es: ¿Qué salió volando por la ventana?
      de: Was flog zum Fenster hinaus?
    right: pigeon
    wrong: [kite, leaf]
  - ask:
      en: Who woke up in a field?
      hi: खेत में किसकी आँख खुली?
      ta: வயலில் கண் விழித்தது யார்?
      kn: ಹೊಲದಲ್ಲಿ ನಿದ್ದೆಯಿಂದ ಎದ್ದದ್ದು ಯಾರು?
      fr: Qui s’est réveillé dans un champ ?
      es: ¿Quién despertó en un campo?
      de: Wer wachte auf einem Acker auf?
    right: king
    wrong: [grandmother, rabbit]
  - ask:
      en: What did the donkey pull at night?
      hi: रात को गधे ने क्या खींचा?
      ta: இரவில் கழுதை எதை இழுத்தது?
      kn: ರಾತ್ರಿ ಕತ್ತೆ ಏನನ್ನು ಎಳೆಯಿತು?
      fr: Qu’est-ce que l’âne a tiré pendant la nuit ?
      es: ¿Qué arrastró el burro por la noche?
      de: Was zog der Esel in der Nacht?
    right: bed
    wrong: [train, drum]
  - ask:
      en: Who knew a hundred riddles?
      hi: सौ पहेलियाँ किसे आती थीं?
      ta: நூறு விடுகதைகள் யாருக்குத் தெரியும்?
      kn: ನೂರು ಒಗಟುಗಳು ಯಾರಿಗೆ ಗೊತ್ತಿದ್ದವು?
      fr: Qui connaissait cent devinettes ?
      es: ¿Quién sabía cien adivinanzas?
      de: Wer kannte hundert Rätsel?
    right: girl
    wrong: [monkey, crow]
6-8:
  - ask:
      en: What did Katrin’s father dig up?
      hi: कैटरिन के पिता को खुदाई में क्या मिला?
      ta: காத்ரினின் அப்பா தோண்டியபோது என்ன கிடைத்தது?
      kn: ಕಾತ್ರಿನಳ ಅಪ್ಪನಿಗೆ ಅಗೆಯುವಾಗ ಏನು ಸಿಕ್ಕಿತು?
      fr: Qu’a déterré le père de Catherine ?
      es: ¿Qué desenterró el padre de Katrin?
      de: Was grub Katrins Vater aus?
    right:
      en: A golden mortar
      hi: सोने की ओखली
      ta: தங்க உரல்
      kn: ಚಿನ್ನದ ಒರಳು
      fr: Un mortier en or
      es: Un mortero de oro
      de: Einen goldenen Mörser
    wrong:
      - en: A golden crown
        hi: सोने का मुकुट
        ta: தங்கக் கிரீடம்
        kn: ಚಿನ್ನದ ಕಿರೀಟ
        fr: Une couronne en or
        es: Una corona de oro
        de: Eine goldene Krone
      - en: A silver bell
        hi: चाँदी की घंटी
        ta: வெள்ளி மணி
        kn: ಬೆಳ್ಳಿಯ ಗಂಟೆ
        fr: Une cloche en argent
        es: Una campana de plata
        de: Eine silberne Glocke
  - ask:
      en: What did Katrin wrap herself in?
      hi: कैटरिन ने अपने ऊपर क्या लपेटा?
      ta: காத்ரின் எதைச் சுற்றிக்கொண்டாள்?
      kn: ಕಾತ್ರಿನ್ ಏನನ್ನು ಸುತ್ತಿಕೊಂಡಳು?
      fr: Dans quoi Catherine s’est-elle enroulée ?
      es: ¿En qué se envolvió Katrin?
      de: Worin wickelte sich Katrin ein?
    right:
      en: Fishing nets
      hi: मछली के जाल
      ta: மீன் வலைகள்
      kn: ಮೀನಿನ ಬಲೆಗಳು
      fr: Des filets de pêche
      es: En redes de pesca
      de: In Fischernetze
    wrong:
      - en: Turnip leaves
        hi: शलजम के पत्ते
        ta: முள்ளங்கி இலைகள்
        kn: ಮೂಲಂಗಿ ಎಲೆಗಳು
        fr: Des feuilles de navet
        es: En hojas de nabo
        de: In Rübenblätter
      - en: Flour sacks
        hi: आटे के बोरे
        ta: மாவுச் சாக்குகள்
        kn: ಹಿಟ್ಟಿನ ಚೀಲಗಳು
        fr: Des sacs de farine
        es: En sacos de harina
        de: In Mehlsäcke
  - ask:
      en: Where did the foal lie down?
      hi: घोड़ी का बच्चा कहाँ जा लेटा?
      ta: குதிரைக்குட்டி எங்கே படுத்துக்கொண்டது?
      kn: ಕುದುರೆಮರಿ ಎಲ್ಲಿ ಮಲಗಿತು?
      fr: Où le poulain s’est-il couché ?
      es: ¿Dónde se echó el potrillo?
      de: Wohin legte sich das Fohlen?
    right:
      en: Beside an ox
      hi: बैल के पास
      ta: காளை அருகே
      kn: ಎತ್ತಿನ ಪಕ್ಕ
      fr: Près d’un bœuf
      es: Junto a un buey
      de: Zu einem Ochsen
    wrong:
      - en: Beside a donkey
        hi: गधे के पास
        ta: கழுதை அருகே
        kn: ಕತ್ತೆಯ ಪಕ್ಕ
        fr: Près d’un âne
        es: Junto a un burro
        de: Zu einem Esel
      - en: Beside a goat
        hi: बकरी के पास
        ta: ஆட்டின் அருகே
        kn: ಮೇಕೆಯ ಪಕ್ಕ
        fr: Près d’une chèvre
        es: Junto a una cabra
        de: Zu einer Ziege
  - ask:
      en: What was Katrin doing in the courtyard?
      hi: कैटरिन आँगन में क्या कर रही थी?
      ta: காத்ரின் முற்றத்தில் என்ன செய்தாள்?
      kn: ಕಾತ್ರಿನ್ ಅಂಗಳದಲ್ಲಿ ಏನು ಮಾಡಿದಳು?
      fr: Que faisait Catherine dans la cour ?
      es: ¿Qué hacía Katrin en el patio?
      de: Was tat Katrin im Hof?
    right:
      en: Fishing on dry stones
      hi: पत्थरों पर मछली पकड़ रही थी
      ta: கல்தரையில் தூண்டில் போட்டாள்
      kn: ಒಣ ಕಲ್ಲಿನ ಮೇಲೆ ಗಾಳ ಹಾಕಿದಳು
      fr: Elle pêchait sur les pavés
      es: Pescaba en los adoquines
      de: Sie angelte auf dem Pflaster
    wrong:
      - en: Sowing turnip seeds
        hi: शलजम के बीज बो रही थी
        ta: முள்ளங்கி விதை விதைத்தாள்
        kn: ಮೂಲಂಗಿ ಬೀಜ ಬಿತ್ತಿದಳು
        fr: Elle semait des navets
        es: Sembraba semillas de nabo
        de: Sie säte Rüben aus
      - en: Bathing the donkey
        hi: गधे को टब में नहला रही थी
        ta: கழுதையைக் குளிப்பாட்டினாள்
        kn: ಕತ್ತೆಗೆ ಸ್ನಾನ ಮಾಡಿಸಿದಳು
        fr: Elle lavait son âne
        es: Bañaba al burro
        de: Sie badete den Esel
  - ask:
      en: What did the angry king say Katrin could take?
      hi: ग़ुस्से में राजा ने कैटरिन से क्या ले जाने को कहा?
      ta: கோபத்தில் அரசன் காத்ரினிடம் எதை எடுத்துக்கொள்ளச் சொன்னான்?
      kn: ಸಿಟ್ಟಿನಲ್ಲಿ ರಾಜ ಕಾತ್ರಿನಳಿಗೆ ಏನನ್ನು ತೆಗೆದುಕೊಳ್ಳಲು ಹೇಳಿದನು?
      fr: Qu’est-ce que le roi fâché a permis à Catherine d’emporter ?
      es: ¿Qué le dijo el rey enfadado a Katrin que se llevara?
      de: Was durfte Katrin mitnehmen, als der König zornig war?
    right:
      en: What she loved best
      hi: जो सबसे प्यारा हो
      ta: மிகவும் பிடித்ததை
      kn: ಅತ್ಯಂತ ಪ್ರಿಯವಾದದ್ದನ್ನು
      fr: Ce qu’elle aimait le plus
      es: Lo que más quisiera
      de: Was ihr am liebsten war
    wrong:
      - en: What cost the most
        hi: जो सबसे महँगा हो
        ta: மிகவும் விலை உயர்ந்ததை
        kn: ಅತ್ಯಂತ ದುಬಾರಿಯಾದದ್ದನ್ನು
        fr: Ce qui coûtait le plus
        es: Lo que más costara
        de: Was am meisten kostete
      - en: What she had come with
        hi: जो वह साथ लाई थी
        ta: அவள் கொண்டுவந்ததை
        kn: ಅವಳು ತಂದಿದ್ದನ್ನು
        fr: Ce qu’elle avait apporté
        es: Lo que había traído
        de: Was sie mitgebracht hatte
9-12:
  - ask:
      en: Why did Katrin tell her father not to go to the king?
      hi: कैटरिन ने पिता को राजा के पास जाने से क्यों रोका?
      ta: அரசனிடம் போக வேண்டாம் என்று காத்ரின் ஏன் சொன்னாள்?
      kn: ರಾಜನ ಬಳಿ ಹೋಗಬೇಡ ಎಂದು ಕಾತ್ರಿನ್ ಏಕೆ ಹೇಳಿದಳು?
      fr: Pourquoi Catherine a-t-elle dit à son père de ne pas aller voir le roi ?
      es: ¿Por qué le dijo Katrin a su padre que no fuera a ver al rey?
      de: Warum riet Katrin ihrem Vater, nicht zum König zu gehen?
    right:
      en: He would want the pestle too
      hi: राजा मूसल भी माँगेगा
      ta: அரசன் உலக்கையையும் கேட்பான்
      kn: ರಾಜ ಒನಕೆಯನ್ನೂ ಕೇಳುತ್ತಾನೆ
      fr: Il voudrait aussi le pilon
      es: Querría también el mazo
      de: Er würde auch den Stößel wollen
    wrong:
      - en: He would take their field
        hi: राजा खेत छीन लेगा
        ta: அரசன் வயலைப் பறிப்பான்
        kn: ರಾಜ ಹೊಲ ಕಸಿಯುತ್ತಾನೆ
        fr: Il prendrait leur champ
        es: Les quitaría el campo
        de: Er würde ihnen den Acker nehmen
      - en: He would laugh at the gift
        hi: राजा तोहफ़े पर हँसेगा
        ta: அரசன் பரிசைக் கேலி செய்வான்
        kn: ರಾಜ ಗೇಲಿ ಮಾಡುತ್ತಾನೆ
        fr: Il rirait du cadeau
        es: Se reiría del regalo
        de: Er würde über das Geschenk lachen
  - ask:
      en: Why did Anton judge so carelessly about the foal?
      hi: घोड़ी के बच्चे पर आंतोन ने बिना सोचे फ़ैसला क्यों सुनाया?
      ta: குதிரைக்குட்டி வழக்கில் ஆன்டன் ஏன் யோசிக்காமல் தீர்ப்பளித்தான்?
      kn: ಕುದುರೆಮರಿಯ ಬಗ್ಗೆ ಆಂಟನ್ ಏಕೆ ಯೋಚಿಸದೆ ತೀರ್ಪು ಕೊಟ್ಟನು?
      fr: Pourquoi Anton a-t-il si mal jugé l’affaire du poulain ?
      es: ¿Por qué juzgó Antón tan a la ligera el caso del potrillo?
      de: Warum urteilte Anton so achtlos über das Fohlen?
    right:
      en: He wanted his lunch
      hi: उसे खाने की जल्दी थी
      ta: சாப்பிடும் அவசரம்
      kn: ಊಟದ ಅವಸರವಿತ್ತು
      fr: Il voulait déjeuner
      es: Quería irse a almorzar
      de: Er wollte zum Mittagessen
    wrong:
      - en: He feared the miller
        hi: वह चक्कीवाले से डरता था
        ta: ஆலைக்காரரிடம் பயம்
        kn: ಗಿರಣಿಯವನ ಭಯವಿತ್ತು
        fr: Il craignait le meunier
        es: Temía al molinero
        de: Er fürchtete den Müller
      - en: He needed a nap
        hi: उसे नींद आ रही थी
        ta: தூக்கக் கலக்கம்
        kn: ನಿದ್ದೆ ಬರುತ್ತಿತ್ತು
        fr: Il avait sommeil
        es: Tenía mucho sueño
        de: Er wollte ein Nickerchen machen
  - deeper: true
    ask:
      en: Why was the dove a gift that was no gift?
      hi: कबूतर तोहफ़ा होकर भी तोहफ़ा क्यों नहीं था?
      ta: அந்தப் புறா ஏன் பரிசு அல்லாத பரிசு?
      kn: ಪಾರಿವಾಳ ಏಕೆ ಉಡುಗೊರೆಯಲ್ಲದ ಉಡುಗೊರೆ?
      fr: Pourquoi le pigeon était-il un cadeau sans en être un ?
      es: ¿Por qué la paloma era un regalo que no era regalo?
      de: Warum war die Taube ein Geschenk, das keines war?
    right:
      en: The king could not keep it
      hi: राजा उसे रख नहीं सका
      ta: அது அரசனிடம் தங்கவில்லை
      kn: ಅದು ರಾಜನ ಬಳಿ ಉಳಿಯಲಿಲ್ಲ
      fr: Le roi ne pouvait pas le garder
      es: El rey no pudo quedársela
      de: Der König konnte sie nicht behalten
    wrong:
      - en: The king did not like birds
        hi: राजा को पक्षी पसंद नहीं थे
        ta: அரசனுக்குப் பறவைகள் பிடிக்காது
        kn: ರಾಜನಿಗೆ ಹಕ್ಕಿಗಳು ಇಷ್ಟವಿರಲಿಲ್ಲ
        fr: Le roi n’aimait pas les oiseaux
        es: Al rey no le gustaban las aves
        de: Der König mochte keine Vögel
      - en: The king had paid for it
        hi: राजा ने उसके दाम दिए थे
        ta: அரசன் அதற்கு விலை கொடுத்தான்
        kn: ರಾಜ ಅದಕ್ಕೆ ಹಣ ಕೊಟ್ಟಿದ್ದನು
        fr: Le roi l’avait déjà payé
        es: El rey la había pagado
        de: Der König hatte sie bezahlt
  - deeper: true
    ask:
      en: What was Katrin showing by fishing on the stones?
      hi: पत्थरों पर मछली पकड़ने के बहाने कैटरिन क्या दिखा रही थी?
      ta: கல்தரையில் தூண்டில் போட்டு காத்ரின் எதை உணர்த்தினாள்?
      kn: ಕಲ್ಲಿನ ಮೇಲೆ ಗಾಳ ಹಾಕಿ ಕಾತ್ರಿನ್ ಏನು ತೋರಿಸಿದಳು?
      fr: Que montrait Catherine en pêchant sur les pavés ?
      es: ¿Qué demostraba Katrin al pescar en los adoquines?
      de: Was zeigte Katrin, als sie auf dem Pflaster angelte?
    right:
      en: The ruling made no sense
      hi: फ़ैसला बेतुका था
      ta: தீர்ப்பில் அர்த்தமே இல்லை
      kn: ತೀರ್ಪಿಗೆ ಅರ್ಥವೇ ಇರಲಿಲ್ಲ
      fr: Le jugement était absurde
      es: La sentencia era absurda
      de: Das Urteil war Unsinn
    wrong:
      - en: The palace needed a pond
        hi: महल में तालाब चाहिए था
        ta: அரண்மனைக்குக் குளம் தேவை
        kn: ಅರಮನೆಗೆ ಕೊಳ ಬೇಕಿತ್ತು
        fr: Il manquait un étang
        es: Hacía falta un estanque
        de: Dem Schloss fehlte ein Teich
      - en: The town was short of food
        hi: नगर में खाने की कमी थी
        ta: ஊரில் உணவு போதவில்லை
        kn: ಊರಿನಲ್ಲಿ ಆಹಾರದ ಕೊರತೆಯಿತ್ತು
        fr: La ville manquait de vivres
        es: El pueblo pasaba hambre
        de: Der Stadt fehlte es an Essen
  - deeper: true
    ask:
      en: Why did Katrin set a condition before coming back?
      hi: लौटने से पहले कैटरिन ने शर्त क्यों रखी?
      ta: திரும்பி வர காத்ரின் ஏன் நிபந்தனை வைத்தாள்?
      kn: ಮರಳುವ ಮೊದಲು ಕಾತ್ರಿನ್ ಏಕೆ ಷರತ್ತು ಹಾಕಿದಳು?
      fr: Pourquoi Catherine a-t-elle posé une condition à son retour ?
      es: ¿Por qué puso Katrin una condición para volver?
      de: Warum stellte Katrin vor ihrer Rückkehr eine Bedingung?
    right:
      en: To have an equal say
      hi: ताकि उसकी भी बराबर चले
      ta: தன் கருத்துக்கும் சம மதிப்புப் பெற
      kn: ತನ್ನ ಮಾತಿಗೂ ಸಮಾನ ಬೆಲೆ ಸಿಗಲು
      fr: Pour décider à égalité
      es: Para decidir de igual a igual
      de: Um gleichberechtigt zu sein
    wrong:
      - en: To rule all alone
        hi: ताकि अकेले राज करे
        ta: தனியாக ஆட்சி செய்ய
        kn: ಒಬ್ಬಳೇ ರಾಜ್ಯ ಆಳಲು
        fr: Pour régner toute seule
        es: Para reinar ella sola
        de: Um allein zu regieren
      - en: To embarrass Anton again
        hi: ताकि आंतोन फिर शर्मिंदा हो
        ta: ஆன்டனை மீண்டும் அவமானப்படுத்த
        kn: ಆಂಟನನಿಗೆ ಮತ್ತೆ ಮುಜುಗರ ತರಲು
        fr: Pour vexer encore Anton
        es: Para avergonzar a Antón
        de: Um Anton wieder zu blamieren
