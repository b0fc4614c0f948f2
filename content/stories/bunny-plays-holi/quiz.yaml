3-5:
  - ask:
      en: Who was shy of the colours?
      hi: रंगों से कौन शरमा रहा था?
      ta: வண்ணங்களைப் பார்த்துக் கூச்சப்பட்டது யார்?
      kn: ಬಣ್ಣಗಳನ್ನು ಕಂಡು ನಾಚಿದ್ದು ಯಾರು?
      fr: Qui n’osait pas jouer avec les couleurs ?
      es: ¿Quién no se atrevía a jugar con los colores?
      de: Wer traute sich nicht an die Farben?
    right: rabbit
    wrong: [monkey, elephant]
  - ask:
      en: What did Rumi hide behind?
      hi: रूमी किसके पीछे छिपी थी?
      ta: ரூமி எதன் பின்னால் ஒளிந்திருந்தாள்?
      kn: ರೂಮಿ ಯಾವುದರ ಹಿಂದೆ ಅಡಗಿದ್ದಳು?
      fr: Derrière quoi Roumi se cachait-elle ?
      es: ¿Detrás de qué se escondía Rumi?
      de: Wohinter versteckte sich Rumi?
    right: tree
    wrong: [basket, clay-pot]
  - ask:
      en: What did Bear play?
      hi: भालू ने क्या बजाया?
      ta: கரடி எதை வாசித்தது?
      kn: ಕರಡಿ ಏನನ್ನು ಬಾರಿಸಿತು?
      fr: Sur quoi Ours tapait-il ?
      es: ¿Qué tocaba Oso?
      de: Worauf spielte der Bär?
    right: drum
    wrong: [clay-pot, basket]
  - ask:
      en: Who brought the green powder?
      hi: हरा गुलाल कौन लाया?
      ta: பச்சைப் பொடியைக் கொண்டு வந்தது யார்?
      kn: ಹಸಿರು ಬಣ್ಣ ತಂದದ್ದು ಯಾರು?
      fr: Qui a apporté la poudre verte ?
      es: ¿Quién trajo el polvo verde?
      de: Wer brachte das grüne Pulver?
    right: parrot
    wrong: [bear, frog]
  - ask:
      en: What did the friends eat with Rumi?
      hi: दोस्तों ने रूमी के साथ क्या खाया?
      ta: நண்பர்கள் ரூமியோடு என்ன சாப்பிட்டார்கள்?
      kn: ಗೆಳೆಯರು ರೂಮಿಯೊಂದಿಗೆ ಏನು ತಿಂದರು?
      fr: Qu’est-ce que les amis ont mangé avec Roumi ?
      es: ¿Qué comieron los amigos con Rumi?
      de: Was aßen die Freunde mit Rumi?
    right: sweets
    wrong: [carrot, banana]
6-8:
  - ask:
      en: Who asked to colour Rumi first?
      hi: सबसे पहले किसने रूमी को रंग लगाना चाहा?
      ta: வண்ணம் பூசட்டுமா என்று ரூமியிடம் முதலில் கேட்டது யார்?
      kn: ಬಣ್ಣ ಹಚ್ಚಲಾ ಎಂದು ರೂಮಿಯನ್ನು ಮೊದಲು ಕೇಳಿದ್ದು ಯಾರು?
      fr: Qui a proposé de la couleur à Roumi en premier ?
      es: ¿Quién quiso pintar a Rumi primero?
      de: Wer wollte Rumi zuerst anmalen?
    right:
      en: The little squirrel
      hi: नन्ही गिलहरी ने
      ta: குட்டி அணில்
      kn: ಪುಟ್ಟ ಅಳಿಲು
      fr: Le petit écureuil
      es: La pequeña ardilla
      de: Das kleine Eichhörnchen
    wrong:
      - en: The green parrot
        hi: हरे तोते ने
        ta: பச்சைக் கிளி
        kn: ಹಸಿರು ಗಿಳಿ
        fr: Le perroquet vert
        es: El loro verde
        de: Der grüne Papagei
      - en: The big bear
        hi: बड़े भालू ने
        ta: பெரிய கரடி
        kn: ದೊಡ್ಡ ಕರಡಿ
        fr: Le gros ours
        es: El gran oso
        de: Der große Bär
  - ask:
      en: How did the powder feel to Rumi?
      hi: गुलाल छूने पर रूमी को कैसा लगा?
      ta: தொட்டபோது பொடி ரூமிக்கு எப்படி இருந்தது?
      kn: ಮುಟ್ಟಿದಾಗ ಬಣ್ಣ ರೂಮಿಗೆ ಹೇಗೆ ಅನಿಸಿತು?
      fr: Comment Roumi a-t-elle trouvé la poudre ?
      es: ¿Qué le pareció el polvo a Rumi?
      de: Wie fühlte sich das Pulver für Rumi an?
    right:
      en: Very soft
      hi: बहुत मुलायम
      ta: மிகவும் மென்மையாக
      kn: ತುಂಬಾ ಮೆತ್ತಗೆ
      fr: Très douce
      es: Muy suave
      de: Ganz weich
    wrong:
      - en: Very cold
        hi: बहुत ठंडा
        ta: மிகவும் குளிர்ச்சியாக
        kn: ತುಂಬಾ ತಣ್ಣಗೆ
        fr: Très froide
        es: Muy frío
        de: Ganz kalt
      - en: Very sticky
        hi: बहुत चिपचिपा
        ta: மிகவும் பிசுபிசுப்பாக
        kn: ತುಂಬಾ ಅಂಟಂಟಾಗಿ
        fr: Très collante
        es: Muy pegajoso
        de: Ganz klebrig
  - ask:
      en: Where did Rumi make her paw prints?
      hi: रूमी ने अपने पंजे कहाँ छापे?
      ta: ரூமி தன் கைத்தடங்களை எங்கே பதித்தாள்?
      kn: ರೂಮಿ ತನ್ನ ಕೈಗುರುತುಗಳನ್ನು ಎಲ್ಲಿ ಮೂಡಿಸಿದಳು?
      fr: Où Roumi a-t-elle laissé ses empreintes ?
      es: ¿Dónde dejó Rumi sus huellitas?
      de: Wohin machte Rumi ihre Pfotenabdrücke?
    right:
      en: On Bear’s tummy
      hi: भालू के पेट पर
      ta: கரடியின் தொப்பையில்
      kn: ಕರಡಿಯ ಹೊಟ್ಟೆಯ ಮೇಲೆ
      fr: Sur le ventre d’Ours
      es: En la barriga de Oso
      de: Auf den Bauch des Bären
    wrong:
      - en: On Bear’s drum
        hi: भालू की ढोलक पर
        ta: கரடியின் மேளத்தில்
        kn: ಕರಡಿಯ ಡೋಲಿನ ಮೇಲೆ
        fr: Sur le tambour d’Ours
        es: En el tambor de Oso
        de: Auf die Trommel des Bären
      - en: On the tree trunk
        hi: पेड़ के तने पर
        ta: அடிமரத்தின் மேல்
        kn: ಮರದ ಕಾಂಡದ ಮೇಲೆ
        fr: Sur le tronc
        es: En el tronco
        de: Auf den Baumstamm
  - ask:
      en: What did Rumi let her friends colour?
      hi: रूमी ने दोस्तों को कहाँ रंग लगाने दिया?
      ta: நண்பர்களை ரூமி எங்கே வண்ணம் பூச விட்டாள்?
      kn: ರೂಮಿ ಗೆಳೆಯರಿಗೆ ಎಲ್ಲಿ ಬಣ್ಣ ಹಚ್ಚಲು ಬಿಟ್ಟಳು?
      fr: Qu’est-ce que Roumi a laissé ses amis colorer ?
      es: ¿Qué se dejó pintar Rumi?
      de: Was durften die Freunde bei Rumi anmalen?
    right:
      en: Only her ears
      hi: सिर्फ़ कानों पर
      ta: காதுகளில் மட்டும்
      kn: ಕಿವಿಗಳಿಗೆ ಮಾತ್ರ
      fr: Seulement ses oreilles
      es: Solo las orejas
      de: Nur die Ohren
    wrong:
      - en: Only her nose
        hi: सिर्फ़ नाक पर
        ta: மூக்கில் மட்டும்
        kn: ಮೂಗಿಗೆ ಮಾತ್ರ
        fr: Seulement son nez
        es: Solo la nariz
        de: Nur die Nase
      - en: Only her cheeks
        hi: सिर्फ़ गालों पर
        ta: கன்னங்களில் மட்டும்
        kn: ಕೆನ್ನೆಗಳಿಗೆ ಮಾತ್ರ
        fr: Seulement ses joues
        es: Solo las mejillas
        de: Nur die Wangen
  - ask:
      en: How did Rumi’s tail turn yellow?
      hi: रूमी की पूँछ पीली कैसे हुई?
      ta: ரூமியின் வால் எப்படி மஞ்சளானது?
      kn: ರೂಮಿಯ ಬಾಲ ಹೇಗೆ ಹಳದಿಯಾಯಿತು?
      fr: Comment la queue de Roumi est-elle devenue jaune ?
      es: ¿Cómo se volvió amarilla la colita de Rumi?
      de: Wie wurde Rumis Puschel gelb?
    right:
      en: She sat in the powder
      hi: वह गुलाल में बैठ गई
      ta: பொடியில் உட்கார்ந்தாள்
      kn: ಬಣ್ಣದಲ್ಲಿ ಕುಳಿತುಬಿಟ್ಟಳು
      fr: Elle s’est assise dans la poudre
      es: Se sentó en el polvo
      de: Sie plumpste ins Pulver
    wrong:
      - en: Bear painted it
        hi: भालू ने रंग लगाया
        ta: கரடி பூசிவிட்டது
        kn: ಕರಡಿ ಬಣ್ಣ ಹಚ್ಚಿತು
        fr: Ours l’a peinte
        es: Oso se la pintó
        de: Der Bär malte ihn an
      - en: Parrot spilled the powder
        hi: तोते से गुलाल गिर गया
        ta: கிளி பொடியைக் கொட்டியது
        kn: ಗಿಳಿ ಬಣ್ಣ ಚೆಲ್ಲಿತು
        fr: Perroquet a renversé la poudre
        es: Loro derramó el polvo
        de: Der Papagei verschüttete Pulver
9-12:
  - ask:
      en: What did the friends do after Rumi said “not yet” to all three?
      hi: रूमी ने तीनों को मना किया, तो दोस्तों ने क्या किया?
      ta: மூவரிடமும் ரூமி வேண்டாம் என்றதும் நண்பர்கள் என்ன செய்தார்கள்?
      kn: ರೂಮಿ ಮೂವರಿಗೂ ಬೇಡ ಎಂದಾಗ ಗೆಳೆಯರು ಏನು ಮಾಡಿದರು?
      fr: Qu’ont fait les amis après les trois refus de Roumi ?
      es: ¿Qué hicieron los amigos cuando Rumi les dijo que no a los tres?
      de: Was taten die Freunde, nachdem Rumi dreimal abgelehnt hatte?
    right:
      en: Shared sweets with her
      hi: उसके साथ मीठी गुझिया खाई
      ta: அவளோடு இனிப்புச் சாப்பிட்டார்கள்
      kn: ಅವಳೊಂದಿಗೆ ಸಿಹಿ ಹಂಚಿಕೊಂಡರು
      fr: Ils ont partagé des friandises
      es: Compartieron dulces con ella
      de: Sie teilten Süßes mit ihr
    wrong:
      - en: Played without her
        hi: उसके बिना खेलने लगे
        ta: அவளை விட்டு விளையாடினார்கள்
        kn: ಅವಳನ್ನು ಬಿಟ್ಟು ತಾವೇ ಆಡಿದರು
        fr: Ils ont joué sans elle
        es: Jugaron sin ella
        de: Sie spielten ohne sie
      - en: Fetched new colours
        hi: नए रंग लेकर आए
        ta: புது வண்ணம் கொண்டு வந்தார்கள்
        kn: ಹೊಸ ಬಣ್ಣಗಳನ್ನು ತಂದರು
        fr: Ils ont pris d’autres couleurs
        es: Trajeron otros colores
        de: Sie holten neue Farben
  - ask:
      en: What colours were Rumi’s ears at the end?
      hi: आख़िर में रूमी के कान किन रंगों के थे?
      ta: கடைசியில் ரூமியின் காதுகள் என்ன நிறங்களில் இருந்தன?
      kn: ಕೊನೆಯಲ್ಲಿ ರೂಮಿಯ ಕಿವಿಗಳು ಯಾವ ಬಣ್ಣದಲ್ಲಿದ್ದವು?
      fr: De quelles couleurs étaient les oreilles de Roumi à la fin ?
      es: ¿De qué colores acabaron las orejas de Rumi?
      de: Welche Farben hatten Rumis Ohren am Ende?
    right:
      en: Pink and green
      hi: गुलाबी और हरा
      ta: இளஞ்சிவப்பும் பச்சையும்
      kn: ಗುಲಾಬಿ ಮತ್ತು ಹಸಿರು
      fr: Rose et vert
      es: Rosa y verde
      de: Rosa und Grün
    wrong:
      - en: Pink and yellow
        hi: गुलाबी और पीला
        ta: இளஞ்சிவப்பும் மஞ்சளும்
        kn: ಗುಲಾಬಿ ಮತ್ತು ಹಳದಿ
        fr: Rose et jaune
        es: Rosa y amarillo
        de: Rosa und Gelb
      - en: Red and green
        hi: लाल और हरा
        ta: சிவப்பும் பச்சையும்
        kn: ಕೆಂಪು ಮತ್ತು ಹಸಿರು
        fr: Rouge et vert
        es: Rojo y verde
        de: Rot und Grün
  - ask:
      en: What did Rumi do just before she coloured Bear?
      hi: भालू को रंग लगाने से ठीक पहले रूमी ने क्या किया?
      ta: கரடிக்கு வண்ணம் பூசும் முன் ரூமி என்ன செய்தாள்?
      kn: ಕರಡಿಗೆ ಬಣ್ಣ ಹಚ್ಚುವ ಮುನ್ನ ರೂಮಿ ಏನು ಮಾಡಿದಳು?
      fr: Qu’a fait Roumi juste avant de colorer Ours ?
      es: ¿Qué hizo Rumi justo antes de pintar a Oso?
      de: Was tat Rumi, kurz bevor sie den Bären anmalte?
    right:
      en: She asked him
      hi: उससे पूछा
      ta: அனுமதி கேட்டாள்
      kn: ಒಪ್ಪಿಗೆ ಕೇಳಿದಳು
      fr: Elle a demandé la permission
      es: Le pidió permiso
      de: Sie fragte ihn
    wrong:
      - en: She shut her eyes
        hi: आँखें बंद कीं
        ta: கண்களை மூடினாள்
        kn: ಕಣ್ಣು ಮುಚ್ಚಿದಳು
        fr: Elle a fermé les yeux
        es: Cerró los ojos
        de: Sie schloss die Augen
      - en: She beat his drum
        hi: ढोलक बजाई
        ta: மேளம் கொட்டினாள்
        kn: ಡೋಲು ಬಾರಿಸಿದಳು
        fr: Elle a joué du tambour
        es: Tocó su gran tambor
        de: Sie trommelte
  - deeper: true
    ask:
      en: What helped Rumi feel brave enough to play?
      hi: रूमी को खेलने की हिम्मत किस बात से मिली?
      ta: விளையாடும் துணிச்சல் ரூமிக்கு எதனால் வந்தது?
      kn: ರೂಮಿಗೆ ಆಡುವ ಧೈರ್ಯ ಯಾವುದರಿಂದ ಬಂತು?
      fr: Qu’est-ce qui a donné à Roumi le courage de jouer ?
      es: ¿Qué ayudó a Rumi a atreverse a jugar?
      de: Was machte Rumi Mut zum Mitspielen?
    right:
      en: Nobody hurried her
      hi: किसी ने जल्दी नहीं मचाई
      ta: யாரும் அவசரப்படுத்தவில்லை
      kn: ಯಾರೂ ಒತ್ತಾಯ ಮಾಡಲಿಲ್ಲ
      fr: Personne ne l’a pressée
      es: Nadie la presionó
      de: Niemand drängte sie
    wrong:
      - en: Bear promised a prize
        hi: भालू ने इनाम का वादा किया
        ta: கரடி பரிசு தருவதாகச் சொன்னது
        kn: ಕರಡಿ ಬಹುಮಾನ ಕೊಡುವೆ ಎಂದಿತು
        fr: Ours a promis un cadeau
        es: Oso le prometió un premio
        de: Der Bär versprach einen Preis
      - en: Parrot dared her
        hi: तोते ने चुनौती दी
        ta: கிளி சவால் விட்டது
        kn: ಗಿಳಿ ಸವಾಲು ಹಾಕಿತು
        fr: Perroquet l’a défiée
        es: Loro la desafió
        de: Der Papagei forderte sie heraus
  - deeper: true
    ask:
      en: What did Rumi mean when she said “not yet” for the last time?
      hi: आख़िरी बार “अभी नहीं” कहने से रूमी का क्या मतलब था?
      ta: கடைசியாக “இப்போது வேண்டாம்” என்று ரூமி சொன்னதன் பொருள் என்ன?
      kn: ಕೊನೆಯ ಬಾರಿ ರೂಮಿ “ಈಗಲೇ ಬೇಡ” ಎಂದದ್ದರ ಅರ್ಥ ಏನು?
      fr: Que voulait dire le dernier « pas encore » de Roumi ?
      es: ¿Qué significaba el último «todavía no» de Rumi?
      de: Was bedeutete Rumis letztes „Noch nicht“?
    right:
      en: She wanted to keep playing
      hi: वह अभी और खेलना चाहती थी
      ta: இன்னும் விளையாட ஆசை
      kn: ಇನ್ನೂ ಆಡುವ ಆಸೆ ಇತ್ತು
      fr: Elle voulait continuer à jouer
      es: Quería seguir jugando
      de: Sie wollte gern weiterspielen
    wrong:
      - en: She was still feeling shy
        hi: वह अब भी शरमा रही थी
        ta: இன்னும் கூச்சம் போகவில்லை
        kn: ಇನ್ನೂ ನಾಚಿಕೆ ಹೋಗಿರಲಿಲ್ಲ
        fr: Elle était toujours timide
        es: Aún sentía timidez
        de: Sie war noch schüchtern
      - en: She was afraid of water
        hi: उसे पानी से डर लगता था
        ta: தண்ணீர் என்றால் பயம்
        kn: ನೀರೆಂದರೆ ಭಯ ಇತ್ತು
        fr: Elle avait peur de l’eau
        es: Le daba miedo el agua
        de: Sie hatte Angst vor Wasser
