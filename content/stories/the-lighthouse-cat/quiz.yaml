3-5:
  - ask:
      en: Which animal lived in the lighthouse?
      hi: लाइटहाउस में कौन सा जानवर रहता था?
      ta: கலங்கரை விளக்கத்தில் எந்த விலங்கு வாழ்ந்தது?
      kn: ದೀಪಸ್ತಂಭದಲ್ಲಿ ಯಾವ ಪ್ರಾಣಿ ಇತ್ತು?
      fr: Quel animal vivait dans le phare ?
      es: ¿Qué animal vivía en el faro?
      de: Welches Tier wohnte im Leuchtturm?
    right: cat
    wrong: [dog, rabbit]
  - ask:
      en: Ding, ding! What made that sound?
      hi: टन, टन! यह किसकी आवाज़ थी?
      ta: டிங், டிங்! இது எதன் சத்தம்?
      kn: ಢಣ್, ಢಣ್! ಇದು ಯಾವುದರ ಸದ್ದು?
      fr: Ding, ding ! Qu’est-ce qui faisait ce bruit ?
      es: ¡Tilín, tilín! ¿Qué sonaba así?
      de: Bim, bim! Was klang so?
    right: bell
    wrong: [drum, frog]
  - ask:
      en: What did Annick toss to Pompon every evening?
      hi: आनिक हर शाम पोंपों को क्या देती थी?
      ta: தினமும் மாலை ஆனிக் பொம்பொனுக்கு என்ன கொடுத்தாள்?
      kn: ಪ್ರತಿ ಸಂಜೆ ಆನಿಕ್ ಪೊಂಪೊಗೆ ಏನು ಕೊಡುತ್ತಿದ್ದಳು?
      fr: Que lançait Annick à Pompon chaque soir ?
      es: ¿Qué le lanzaba Annick a Pompón cada tarde?
      de: Was warf Annick Pompon jeden Abend zu?
    right: fish
    wrong: [ball, carrot]
  - ask:
      en: What did Pompon hate to have on his paws?
      hi: पोंपों को पंजों पर क्या लगना पसंद नहीं था?
      ta: கால்களில் என்ன படுவது பொம்பொனுக்குப் பிடிக்காது?
      kn: ಕಾಲಿಗೆ ಏನು ತಾಗುವುದು ಪೊಂಪೊಗೆ ಇಷ್ಟವಿರಲಿಲ್ಲ?
      fr: Qu’est-ce que Pompon détestait avoir sur les pattes ?
      es: ¿Qué odiaba tener Pompón en las patas?
      de: Was mochte Pompon gar nicht an den Pfoten?
    right: water
    wrong: [blanket, flower]
  - ask:
      en: What did Pompon jump into to find Annick?
      hi: आनिक को ढूँढने के लिए पोंपों किसमें कूदा?
      ta: ஆனிக்கைத் தேடப் பொம்பொன் எதற்குள் குதித்தது?
      kn: ಆನಿಕ್ಕಳನ್ನು ಹುಡುಕಲು ಪೊಂಪೊ ಯಾವುದರೊಳಗೆ ಜಿಗಿಯಿತು?
      fr: Dans quoi Pompon a-t-il sauté pour retrouver Annick ?
      es: ¿Adónde saltó Pompón para buscar a Annick?
      de: Wo sprang Pompon hinein, um Annick zu finden?
    right: boat
    wrong: [train, clay-pot]
6-8:
  - ask:
      en: What did Annick call Pompon?
      hi: आनिक पोंपों को क्या कहकर बुलाती थी?
      ta: ஆனிக் பொம்பொனை எப்படிக் கூப்பிட்டாள்?
      kn: ಆನಿಕ್ ಪೊಂಪೊವನ್ನು ಏನೆಂದು ಕರೆಯುತ್ತಿದ್ದಳು?
      fr: Comment Annick appelait-elle Pompon ?
      es: ¿Cómo llamaba Annick a Pompón?
      de: Wie nannte Annick Pompon?
    right:
      en: She called him Captain
      hi: कप्तान कहकर
      ta: கேப்டன் என்று
      kn: ಕ್ಯಾಪ್ಟನ್ ಎಂದು
      fr: Elle l’appelait capitaine
      es: Lo llamaba capitán
      de: Sie nannte ihn Kapitän
    wrong:
      - en: She called him Sailor
        hi: नाविक कहकर
        ta: மாலுமி என்று
        kn: ನಾವಿಕ ಎಂದು
        fr: Elle l’appelait matelot
        es: Lo llamaba marinero
        de: Sie nannte ihn Matrose
      - en: She called him Prince
        hi: राजकुमार कहकर
        ta: ராஜா என்று
        kn: ರಾಜಕುಮಾರ ಎಂದು
        fr: Elle l’appelait prince
        es: Lo llamaba príncipe
        de: Sie nannte ihn Prinz
  - ask:
      en: Why could Annick not see the lighthouse?
      hi: आनिक को लाइटहाउस क्यों नहीं दिख रहा था?
      ta: ஆனிக்குக்கு ஏன் கலங்கரை விளக்கம் தெரியவில்லை?
      kn: ಆನಿಕ್ಕಳಿಗೆ ದೀಪಸ್ತಂಭ ಏಕೆ ಕಾಣಲಿಲ್ಲ?
      fr: Pourquoi Annick ne voyait-elle pas le phare ?
      es: ¿Por qué no podía Annick ver el faro?
      de: Warum konnte Annick den Leuchtturm nicht sehen?
    right:
      en: The fog was too thick
      hi: कोहरा बहुत घना था
      ta: மூடுபனி அடர்ந்திருந்தது
      kn: ಮಂಜು ತುಂಬಾ ದಟ್ಟವಾಗಿತ್ತು
      fr: Le brouillard était trop épais
      es: La niebla era muy espesa
      de: Der Nebel war zu dicht
    wrong:
      - en: The lamp was broken
        hi: बत्ती ख़राब हो गई थी
        ta: விளக்கு உடைந்திருந்தது
        kn: ದೀಪ ಕೆಟ್ಟುಹೋಗಿತ್ತು
        fr: La lampe était cassée
        es: La lámpara estaba rota
        de: Die Lampe war kaputt
      - en: The waves were too high
        hi: लहरें बहुत ऊँची थीं
        ta: அலைகள் மிக உயரமாக இருந்தன
        kn: ಅಲೆಗಳು ತುಂಬಾ ಎತ್ತರವಿದ್ದವು
        fr: Les vagues étaient trop hautes
        es: Las olas eran muy altas
        de: Die Wellen waren zu hoch
  - ask:
      en: How did Pompon show the way to Annick?
      hi: पोंपों ने आनिक तक का रास्ता कैसे दिखाया?
      ta: ஆனிக் இருக்கும் இடத்துக்குப் பொம்பொன் எப்படி வழி காட்டியது?
      kn: ಆನಿಕ್ ಇದ್ದಲ್ಲಿಗೆ ಪೊಂಪೊ ಹೇಗೆ ದಾರಿ ತೋರಿಸಿತು?
      fr: Comment Pompon a-t-il guidé Yann jusqu’à Annick ?
      es: ¿Cómo señaló Pompón el camino hasta Annick?
      de: Wie zeigte Pompon den Weg zu Annick?
    right:
      en: By turning his ears
      hi: कान घुमाकर
      ta: காதுகளைத் திருப்பி
      kn: ಕಿವಿ ತಿರುಗಿಸಿ
      fr: En tournant les oreilles
      es: Girando las orejas
      de: Er drehte die Ohren
    wrong:
      - en: By waving his tail
        hi: पूँछ हिलाकर
        ta: வாலை ஆட்டிக் காட்டி
        kn: ಬಾಲ ಅಲ್ಲಾಡಿಸಿ
        fr: En remuant la queue
        es: Moviendo la cola
        de: Er schwenkte den Schwanz
      - en: By pointing his paw
        hi: पंजा उठाकर
        ta: காலை நீட்டி
        kn: ಕಾಲು ಚಾಚಿ
        fr: En tendant la patte
        es: Levantando una pata
        de: Er hob die Pfote
  - ask:
      en: Which smell led the boats home?
      hi: किसकी महक से घर का रास्ता मिला?
      ta: எதன் வாசனை வீட்டுக்கு வழி காட்டியது?
      kn: ಯಾವುದರ ವಾಸನೆ ಮನೆಯ ದಾರಿ ತೋರಿಸಿತು?
      fr: Quelle odeur a ramené les bateaux à la maison ?
      es: ¿Qué olor guio las barcas a casa?
      de: Welcher Duft führte die Boote nach Hause?
    right:
      en: Buttery pancakes
      hi: मक्खन वाले चीलों की
      ta: வெண்ணெய்த் தோசை
      kn: ಬೆಣ್ಣೆ ದೋಸೆ
      fr: Les crêpes au beurre
      es: Crepes con mantequilla
      de: Pfannkuchen mit Butter
    wrong:
      - en: Fried sardines
        hi: तली मछलियों की
        ta: வறுத்த மத்தி மீன்
        kn: ಹುರಿದ ಮೀನು
        fr: Les sardines grillées
        es: Sardinas fritas
        de: Gebratene Sardinen
      - en: Smoke from the stove
        hi: चूल्हे के धुएँ की
        ta: அடுப்புப் புகை
        kn: ಉರಿವ ಒಲೆಯ ಹೊಗೆ
        fr: La fumée du vieux poêle
        es: Humo de la estufa
        de: Rauch aus dem Ofen
  - ask:
      en: Where was Pompon sitting the next morning?
      hi: अगली सुबह पोंपों कहाँ बैठा था?
      ta: மறுநாள் காலை பொம்பொன் எங்கே உட்கார்ந்திருந்தது?
      kn: ಮರುದಿನ ಬೆಳಗ್ಗೆ ಪೊಂಪೊ ಎಲ್ಲಿ ಕುಳಿತಿತ್ತು?
      fr: Où Pompon était-il assis le lendemain matin ?
      es: ¿Dónde estaba sentado Pompón a la mañana siguiente?
      de: Wo saß Pompon am nächsten Morgen?
    right:
      en: In Annick’s bucket
      hi: आनिक की बाल्टी में
      ta: ஆனிக்கின் வாளிக்குள்
      kn: ಆನಿಕ್ಕಳ ಬಕೆಟ್ಟಿನಲ್ಲಿ
      fr: Dans le seau d’Annick
      es: En el cubo de Annick
      de: In Annicks Eimer
    wrong:
      - en: On Yann’s shoulder
        hi: काका के कंधे पर
        ta: யானின் தோள் மேல்
        kn: ಯಾನ್ ಅವರ ಹೆಗಲ ಮೇಲೆ
        fr: Sur l’épaule de Yann
        es: En el hombro de Yann
        de: Auf Yanns Schulter
      - en: By the warm stove
        hi: गरम चूल्हे के पास
        ta: அடுப்புக்கு அருகே
        kn: ಬೆಚ್ಚನೆಯ ಒಲೆಯ ಬಳಿ
        fr: Près du poêle chaud
        es: Junto a la estufa
        de: Am warmen Ofen
9-12:
  - ask:
      en: How did Pompon know that a rock was near?
      hi: पोंपों को कैसे पता चला कि चट्टान पास है?
      ta: பாறை அருகில் இருப்பது பொம்பொனுக்கு எப்படித் தெரிந்தது?
      kn: ಬಂಡೆ ಹತ್ತಿರವಿದೆ ಎಂದು ಪೊಂಪೊಗೆ ಹೇಗೆ ಗೊತ್ತಾಯಿತು?
      fr: Comment Pompon a-t-il su qu’un rocher était proche ?
      es: ¿Cómo supo Pompón que había una roca cerca?
      de: Woher wusste Pompon, dass ein Felsen nah war?
    right:
      en: He heard waves hitting it
      hi: उससे टकराती लहरें सुनीं
      ta: அலை மோதுவது கேட்டது
      kn: ಅಲೆ ಬಡಿಯುವುದು ಕೇಳಿಸಿತು
      fr: Il a entendu l’eau le frapper
      es: Oyó las olas golpearla
      de: Er hörte Wellen daran klatschen
    wrong:
      - en: He smelled seaweed on it
        hi: उस पर उगी घास की गंध आई
        ta: பாசியின் வாசனை வந்தது
        kn: ಪಾಚಿಯ ವಾಸನೆ ಬಂತು
        fr: Il a senti ses algues
        es: Olió las algas que tenía
        de: Er roch den Seetang darauf
      - en: He saw its shadow
        hi: उसकी परछाईं दिखी
        ta: அதன் நிழல் தெரிந்தது
        kn: ಅದರ ನೆರಳು ಕಾಣಿಸಿತು
        fr: Il a vu son ombre
        es: Vio su sombra
        de: Er sah seinen Schatten
  - ask:
      en: What went wrong after they found Annick?
      hi: आनिक के मिलने के बाद क्या मुश्किल आई?
      ta: ஆனிக்கைக் கண்டுபிடித்த பிறகு என்ன சிக்கல் வந்தது?
      kn: ಆನಿಕ್ ಸಿಕ್ಕ ಮೇಲೆ ಯಾವ ತೊಂದರೆ ಬಂತು?
      fr: Quel problème ont-ils eu après avoir retrouvé Annick ?
      es: ¿Qué problema tuvieron tras encontrar a Annick?
      de: Was ging schief, nachdem sie Annick gefunden hatten?
    right:
      en: They lost their way
      hi: वे घर का रास्ता भूल गए
      ta: வீட்டுக்கு வழி தெரியவில்லை
      kn: ಮನೆಯ ದಾರಿ ತಿಳಿಯಲಿಲ್ಲ
      fr: Ils étaient perdus
      es: No sabían cómo volver
      de: Sie wussten den Heimweg nicht
    wrong:
      - en: They dropped an oar
        hi: एक चप्पू गिर गया
        ta: துடுப்பு கடலில் விழுந்தது
        kn: ದೋಣಿಯ ಹುಟ್ಟು ಬಿದ್ದುಹೋಯಿತು
        fr: Une rame est tombée
        es: Se les cayó un remo
        de: Ein Ruder fiel ins Wasser
      - en: The rope came undone
        hi: नावों की रस्सी खुल गई
        ta: கயிறு அவிழ்ந்துவிட்டது
        kn: ಹಗ್ಗ ಬಿಚ್ಚಿಹೋಯಿತು
        fr: La corde s’est détachée
        es: Se soltó la cuerda
        de: Das Seil löste sich
  - ask:
      en: Where was Pompon’s lighthouse?
      hi: पोंपों का लाइटहाउस कहाँ था?
      ta: பொம்பொனின் கலங்கரை விளக்கம் எங்கே இருந்தது?
      kn: ಪೊಂಪೊವಿನ ದೀಪಸ್ತಂಭ ಎಲ್ಲಿತ್ತು?
      fr: Où se trouvait le phare de Pompon ?
      es: ¿Dónde estaba el faro de Pompón?
      de: Wo stand Pompons Leuchtturm?
    right:
      en: In Brittany
      hi: ब्रिटनी में
      ta: பிரிட்டனி பகுதியில்
      kn: ಬ್ರಿಟನಿ ನಾಡಿನಲ್ಲಿ
      fr: En Bretagne
      es: En Bretaña
      de: In der Bretagne
    wrong:
      - en: In Normandy
        hi: नॉरमंडी में
        ta: நார்மண்டி பகுதியில்
        kn: ನಾರ್ಮಂಡಿ ನಾಡಿನಲ್ಲಿ
        fr: En Normandie
        es: En Normandía
        de: In der Normandie
      - en: In Sicily
        hi: सिसिली में
        ta: சிசிலி பகுதியில்
        kn: ಸಿಸಿಲಿ ನಾಡಿನಲ್ಲಿ
        fr: En Sicile
        es: En Sicilia
        de: Auf Sizilien
  - deeper: true
    ask:
      en: Why did Pompon jump aboard, though he hated getting wet?
      hi: भीगने से चिढ़ होने पर भी पोंपों नाव में क्यों कूदा?
      ta: நனையப் பிடிக்காத பொம்பொன் ஏன் படகில் குதித்தது?
      kn: ಒದ್ದೆಯಾಗಲು ಇಷ್ಟವಿಲ್ಲದಿದ್ದರೂ ಪೊಂಪೊ ಏಕೆ ದೋಣಿಗೆ ಜಿಗಿಯಿತು?
      fr: Pourquoi Pompon a-t-il sauté à bord, lui qui détestait l’eau ?
      es: ¿Por qué saltó Pompón a bordo, si odiaba mojarse?
      de: Warum sprang Pompon an Bord, obwohl er Nässe hasste?
    right:
      en: Annick mattered more than dry paws
      hi: उसे आनिक की ज़्यादा फ़िक्र थी
      ta: அதற்கு ஆனிக்தான் முக்கியம்
      kn: ಅದಕ್ಕೆ ಆನಿಕ್ ಹೆಚ್ಚು ಮುಖ್ಯ
      fr: Annick comptait plus que ses pattes
      es: Annick le importaba más
      de: Annick war ihm wichtiger
    wrong:
      - en: He was afraid to stay alone
        hi: उसे अकेले रहने से डर लगा
        ta: தனியாக இருக்கப் பயந்தது
        kn: ಒಂಟಿಯಾಗಿರಲು ಹೆದರಿತು
        fr: Il avait peur de rester seul
        es: Temía quedarse solo
        de: Er wollte nicht allein bleiben
      - en: Yann had promised him sardines
        hi: काका ने मछली का वादा किया था
        ta: யான் மீன் தருவதாகச் சொன்னார்
        kn: ಯಾನ್ ಮೀನು ಕೊಡುವುದಾಗಿ ಹೇಳಿದ್ದರು
        fr: Yann lui avait promis des sardines
        es: Yann le prometió sardinas
        de: Yann hatte ihm Sardinen versprochen
  - deeper: true
    ask:
      en: What might have happened if Annick had not rung her bell?
      hi: आनिक घंटी न बजाती, तो क्या हो सकता था?
      ta: ஆனிக் மணி அடிக்காமல் இருந்திருந்தால் என்ன ஆகியிருக்கும்?
      kn: ಆನಿಕ್ ಗಂಟೆ ಬಾರಿಸದಿದ್ದರೆ ಏನಾಗುತ್ತಿತ್ತು?
      fr: Que serait-il arrivé si Annick n’avait pas sonné sa cloche ?
      es: ¿Qué habría pasado si Annick no hubiera tocado la campana?
      de: Was wäre wohl passiert, wenn Annick nicht geläutet hätte?
    right:
      en: Finding her would have taken longer
      hi: उसे ढूँढने में देर लगती
      ta: அவளைத் தேட நேரம் ஆகியிருக்கும்
      kn: ಅವಳನ್ನು ಹುಡುಕಲು ತಡವಾಗುತ್ತಿತ್ತು
      fr: On l’aurait cherchée plus longtemps
      es: Habrían tardado más en encontrarla
      de: Die Suche hätte länger gedauert
    wrong:
      - en: Yann would have seen her sooner
        hi: काका उसे जल्दी देख लेते
        ta: யான் சீக்கிரமே பார்த்திருப்பார்
        kn: ಯಾನ್ ಅವಳನ್ನು ಬೇಗ ನೋಡುತ್ತಿದ್ದರು
        fr: Yann l’aurait vue plus tôt
        es: Yann la habría visto antes
        de: Yann hätte sie früher gesehen
      - en: The lamp would have guided her home
        hi: बत्ती उसे घर पहुँचा देती
        ta: விளக்கு வழி காட்டியிருக்கும்
        kn: ದೀಪವೇ ಅವಳಿಗೆ ದಾರಿ ತೋರಿಸುತ್ತಿತ್ತು
        fr: La lampe l’aurait guidée jusqu’au phare
        es: La lámpara la habría guiado a casa
        de: Die Lampe hätte sie heimgeführt
