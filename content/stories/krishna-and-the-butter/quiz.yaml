3-5:
  - ask:
      en: What did Krishna want to eat?
      hi: कृष्ण क्या खाना चाहते थे?
      ta: கிருஷ்ணன் எதைச் சாப்பிட ஆசைப்பட்டான்?
      kn: ಕೃಷ್ಣ ಏನನ್ನು ತಿನ್ನಲು ಬಯಸಿದನು?
      fr: Que voulait manger Krishna ?
      es: ¿Qué quería comer Krishna?
      de: Was wollte Krishna essen?
    right: butter
    wrong: [carrot, banana]
  - ask:
      en: Who was Krishna’s hungry friend?
      hi: कृष्ण का भूखा दोस्त कौन था?
      ta: கிருஷ்ணனின் எந்த நண்பனுக்குப் பசித்தது?
      kn: ಕೃಷ್ಣನ ಹಸಿದ ಗೆಳೆಯ ಯಾರು?
      fr: Quel ami de Krishna avait faim ?
      es: ¿Qué amigo de Krishna tenía hambre?
      de: Wer war Krishnas hungriger Freund?
    right: monkey
    wrong: [elephant, frog]
  - ask:
      en: What did Yashoda hang up high?
      hi: यशोदा मैया ने ऊपर क्या टाँगा?
      ta: யசோதை எதை உயரே தொங்கவிட்டார்?
      kn: ಯಶೋದೆ ಏನನ್ನು ಎತ್ತರದಲ್ಲಿ ತೂಗುಹಾಕಿದಳು?
      fr: Qu’est-ce que Yashoda a suspendu là-haut ?
      es: ¿Qué colgó Yashoda bien alto?
      de: Was hängte Yashoda hoch hinauf?
    right: clay-pot
    wrong: [kite, blanket]
  - ask:
      en: What did Krishna climb on?
      hi: कृष्ण किस पर चढ़े?
      ta: கிருஷ்ணன் எதன் மேல் ஏறினான்?
      kn: ಕೃಷ್ಣ ಯಾವುದರ ಮೇಲೆ ಹತ್ತಿದನು?
      fr: Sur quoi Krishna a-t-il grimpé ?
      es: ¿A qué se subió Krishna?
      de: Worauf kletterte Krishna?
    right: stool
    wrong: [drum, ball]
  - ask:
      en: What did Yashoda go to fetch?
      hi: यशोदा मैया क्या लाने गईं?
      ta: யசோதை எதை எடுக்கப் போனார்?
      kn: ಯಶೋದೆ ಏನನ್ನು ತರಲು ಹೋದಳು?
      fr: Qu’est-ce que Yashoda est allée chercher ?
      es: ¿Qué fue a buscar Yashoda?
      de: Was ging Yashoda holen?
    right: water
    wrong: [flower, mango]
6-8:
  - ask:
      en: What did Krishna try first to reach the pot?
      hi: मटकी तक पहुँचने के लिए कृष्ण ने पहले क्या किया?
      ta: பானையை எட்ட கிருஷ்ணன் முதலில் என்ன செய்தான்?
      kn: ಗಡಿಗೆ ಮುಟ್ಟಲು ಕೃಷ್ಣ ಮೊದಲು ಏನು ಮಾಡಿದನು?
      fr: Qu’a d’abord essayé Krishna pour atteindre le pot ?
      es: ¿Qué probó primero Krishna para alcanzar la vasija?
      de: Wie wollte Krishna den Topf zuerst erreichen?
    right:
      en: Standing on tiptoe
      hi: पंजों पर खड़े हुए
      ta: எக்கி நின்றான்
      kn: ತುದಿಗಾಲಲ್ಲಿ ನಿಂತನು
      fr: Se dresser sur la pointe des pieds
      es: Ponerse de puntillas
      de: Auf Zehenspitzen
    wrong:
      - en: Climbing on a stool
        hi: चौकी पर चढ़े
        ta: முக்காலியில் ஏறினான்
        kn: ಮಣೆಯ ಮೇಲೆ ಹತ್ತಿದನು
        fr: Grimper sur un tabouret
        es: Subirse a un taburete
        de: Auf einem Hocker
      - en: Using a long stick
        hi: लंबी छड़ी उठाई
        ta: நீண்ட குச்சியை எடுத்தான்
        kn: ಉದ್ದದ ಕೋಲು ತಂದನು
        fr: Prendre un long bâton
        es: Usar un palo largo
        de: Mit einem Stock
  - ask:
      en: What jingled when Krishna stretched up?
      hi: कृष्ण उचके, तो छम छम क्या बजा?
      ta: கிருஷ்ணன் எக்கியபோது ஜல் ஜல் என்று ஒலித்தது எது?
      kn: ಕೃಷ್ಣ ತುದಿಗಾಲಲ್ಲಿ ನಿಂತಾಗ ಘಲ್ ಎಂದದ್ದು ಯಾವುದು?
      fr: Qu’est-ce qui a tinté quand Krishna s’est étiré ?
      es: ¿Qué hizo tilín cuando Krishna se estiró?
      de: Was klingelte, als Krishna sich streckte?
    right:
      en: His little anklets
      hi: उनकी नन्ही पायल
      ta: அவனுடைய கால் கொலுசு
      kn: ಅವನ ಪುಟ್ಟ ಕಾಲ್ಗೆಜ್ಜೆ
      fr: Ses petits grelots
      es: Sus cascabeles
      de: Seine Fußglöckchen
    wrong:
      - en: Yashoda’s bangles
        hi: मैया की चूड़ियाँ
        ta: யசோதையின் வளையல்
        kn: ಯಶೋದೆಯ ಬಳೆಗಳು
        fr: Les bracelets de Yashoda
        es: Las pulseras de Yashoda
        de: Yashodas Armreifen
      - en: A cow’s bell
        hi: गाय की घंटी
        ta: பசுவின் மணி
        kn: ಹಸುವಿನ ಗಂಟೆ
        fr: Une cloche de vache
        es: Un cencerro
        de: Eine Kuhglocke
  - ask:
      en: How did Monkey reach the pot?
      hi: बंदर मटकी तक कैसे पहुँचा?
      ta: குரங்கு பானையை எப்படி எட்டியது?
      kn: ಕೋತಿ ಗಡಿಗೆಯನ್ನು ಹೇಗೆ ಮುಟ್ಟಿತು?
      fr: Comment Singe a-t-il atteint le pot ?
      es: ¿Cómo alcanzó Mono la vasija?
      de: Wie kam der Affe an den Topf?
    right:
      en: On Krishna’s shoulders
      hi: कृष्ण के कंधों पर चढ़कर
      ta: கிருஷ்ணனின் தோளில் ஏறி
      kn: ಕೃಷ್ಣನ ಹೆಗಲು ಹತ್ತಿ
      fr: Sur les épaules de Krishna
      es: A hombros de Krishna
      de: Auf Krishnas Schultern
    wrong:
      - en: By swinging on a rope
        hi: रस्सी पर झूलकर
        ta: கயிற்றில் ஊஞ்சலாடி
        kn: ಹಗ್ಗದಲ್ಲಿ ಜೋಕಾಲಿಯಾಡಿ
        fr: Au bout d’une corde
        es: Colgado de una cuerda
        de: An einem langen Seil
      - en: From the window
        hi: खिड़की से कूदकर
        ta: ஜன்னலிலிருந்து தாவி
        kn: ಕಿಟಕಿಯಿಂದ ಜಿಗಿದು
        fr: Depuis la fenêtre
        es: Desde la ventana
        de: Vom Fenster aus
  - ask:
      en: Who got the biggest lump of butter?
      hi: माखन का सबसे बड़ा गोला किसे मिला?
      ta: பெரிய வெண்ணெய் உருண்டை யாருக்குக் கிடைத்தது?
      kn: ದೊಡ್ಡ ಬೆಣ್ಣೆ ಮುದ್ದೆ ಯಾರಿಗೆ ಸಿಕ್ಕಿತು?
      fr: Qui a eu le plus gros morceau de beurre ?
      es: ¿Quién recibió el trozo más grande de mantequilla?
      de: Wer bekam den größten Klecks Butter?
    right:
      en: The monkey
      hi: दोस्त बंदर को
      ta: நண்பன் குரங்குக்கு
      kn: ಗೆಳೆಯ ಕೋತಿಗೆ
      fr: L’ami Singe
      es: El amigo Mono
      de: Der Affe
    wrong:
      - en: Little Krishna
        hi: नन्हे कृष्ण को
        ta: குட்டிக் கிருஷ்ணனுக்கு
        kn: ಪುಟ್ಟ ಕೃಷ್ಣನಿಗೆ
        fr: Le petit Krishna
        es: El pequeño Krishna
        de: Der kleine Krishna
      - en: Mother Yashoda
        hi: यशोदा मैया को
        ta: யசோதை அம்மாவுக்கு
        kn: ತಾಯಿ ಯಶೋದೆಗೆ
        fr: Maman Yashoda
        es: Mamá Yashoda
        de: Mama Yashoda
  - ask:
      en: What did Krishna give Yashoda at the end?
      hi: आख़िर में कृष्ण ने मैया को क्या दिया?
      ta: கடைசியில் கிருஷ்ணன் அம்மாவுக்கு என்ன தந்தான்?
      kn: ಕೊನೆಗೆ ಕೃಷ್ಣ ಅಮ್ಮನಿಗೆ ಏನು ಕೊಟ್ಟನು?
      fr: Qu’a donné Krishna à Yashoda à la fin ?
      es: ¿Qué le dio Krishna a Yashoda al final?
      de: Was gab Krishna seiner Mama am Ende?
    right:
      en: A buttery kiss
      hi: माखन वाली पप्पी
      ta: வெண்ணெய் முத்தம்
      kn: ಬೆಣ್ಣೆಯ ಮುತ್ತು
      fr: Un bisou au beurre
      es: Un beso de mantequilla
      de: Einen Butterkuss
    wrong:
      - en: His peacock feather
        hi: अपना सुंदर मोरपंख
        ta: தன் அழகான மயிலிறகு
        kn: ತನ್ನ ನವಿಲುಗರಿ
        fr: Sa jolie plume de paon
        es: Su pluma de pavo real
        de: Seine Pfauenfeder
      - en: The empty pot
        hi: खाली मटकी
        ta: காலிப் பானை
        kn: ಖಾಲಿ ಗಡಿಗೆ
        fr: Le pot vide
        es: La vasija vacía
        de: Den leeren Topf
9-12:
  - ask:
      en: What was Yashoda doing when the story began?
      hi: कहानी की शुरुआत में यशोदा मैया क्या कर रही थीं?
      ta: கதையின் தொடக்கத்தில் யசோதை என்ன செய்தார்?
      kn: ಕಥೆಯ ಆರಂಭದಲ್ಲಿ ಯಶೋದೆ ಏನು ಮಾಡುತ್ತಿದ್ದಳು?
      fr: Que faisait Yashoda au début de l’histoire ?
      es: ¿Qué hacía Yashoda al empezar el cuento?
      de: Was tat Yashoda am Anfang der Geschichte?
    right:
      en: Churning butter
      hi: माखन निकाल रही थीं
      ta: வெண்ணெய் கடைந்தார்
      kn: ಬೆಣ್ಣೆ ಕಡೆಯುತ್ತಿದ್ದಳು
      fr: Elle battait le beurre
      es: Batía mantequilla
      de: Sie rührte Butter
    wrong:
      - en: Milking a cow
        hi: गाय दुह रही थीं
        ta: பால் கறந்தார்
        kn: ಹಾಲು ಕರೆಯುತ್ತಿದ್ದಳು
        fr: Elle trayait une vache
        es: Ordeñaba una vaca
        de: Sie melkte eine Kuh
      - en: Sweeping the yard
        hi: आँगन बुहार रही थीं
        ta: முற்றம் பெருக்கினார்
        kn: ಅಂಗಳ ಗುಡಿಸುತ್ತಿದ್ದಳು
        fr: Elle balayait la cour
        es: Barría el patio
        de: Sie fegte den Hof
  - ask:
      en: What was Krishna’s excuse for his buttery face?
      hi: मुँह पर लगे माखन का कृष्ण ने क्या बहाना बनाया?
      ta: முகத்தில் இருந்த வெண்ணெய்க்குக் கிருஷ்ணன் என்ன சாக்குச் சொன்னான்?
      kn: ಮುಖದ ಮೇಲಿನ ಬೆಣ್ಣೆಗೆ ಕೃಷ್ಣ ಯಾವ ನೆಪ ಹೇಳಿದನು?
      fr: Comment Krishna a-t-il expliqué le beurre sur sa figure ?
      es: ¿Cómo explicó Krishna la mantequilla de su cara?
      de: Wie erklärte Krishna die Butter in seinem Gesicht?
    right:
      en: The butter jumped there
      hi: माखन खुद कूद पड़ा
      ta: அதுவாகவே குதித்தது
      kn: ಬೆಣ್ಣೆ ತಾನೇ ಹಾರಿತು
      fr: Le beurre avait sauté tout seul
      es: La mantequilla saltó sola
      de: Die Butter war dorthin gehüpft
    wrong:
      - en: Monkey threw it at him
        hi: बंदर ने फेंक दिया
        ta: குரங்கு வீசி எறிந்தது
        kn: ಕೋತಿ ಅದನ್ನು ಎಸೆಯಿತು
        fr: Singe le lui avait lancé
        es: Mono se la lanzó
        de: Der Affe hatte sie geworfen
      - en: He slipped and fell
        hi: पैर फिसल गया था
        ta: வழுக்கி விழுந்தானாம்
        kn: ಕಾಲು ಜಾರಿ ಬಿದ್ದನಂತೆ
        fr: Il était tombé dedans
        es: Se resbaló y se cayó
        de: Er war ausgerutscht
  - ask:
      en: What showed that Monkey was hungry?
      hi: कैसे पता चला कि बंदर भूखा था?
      ta: குரங்குக்குப் பசி என்பது எப்படித் தெரிந்தது?
      kn: ಕೋತಿಗೆ ಹಸಿವಾಗಿದೆ ಎಂದು ಹೇಗೆ ತಿಳಿಯಿತು?
      fr: Qu’est-ce qui montrait que Singe avait faim ?
      es: ¿En qué se notaba que Mono tenía hambre?
      de: Woran merkte man, dass der Affe Hunger hatte?
    right:
      en: His tummy rumbled
      hi: उसका पेट गुड़गुड़ाया
      ta: வயிறு சத்தம் போட்டது
      kn: ಹೊಟ್ಟೆ ಚುರುಗುಟ್ಟಿತು
      fr: Son ventre gargouillait
      es: Le rugía la barriga
      de: Sein Bauch knurrte
    wrong:
      - en: He began to cry
        hi: वह रोने लगा
        ta: அது அழத் தொடங்கியது
        kn: ಅದು ಅಳಲು ಶುರುಮಾಡಿತು
        fr: Il s’est mis à pleurer
        es: Se puso a llorar
        de: Er fing an zu weinen
      - en: He chewed the stool
        hi: वह चौकी चबाने लगा
        ta: முக்காலியைக் கடித்தது
        kn: ಮಣೆಯನ್ನು ಕಚ್ಚಿತು
        fr: Il mordillait le tabouret
        es: Mordía el taburete
        de: Er nagte am Hocker
  - deeper: true
    ask:
      en: Why do you think Yashoda hung the pot so high?
      hi: यशोदा मैया ने मटकी इतनी ऊँची क्यों टाँगी होगी?
      ta: யசோதை பானையை ஏன் அவ்வளவு உயரத்தில் வைத்திருப்பார்?
      kn: ಯಶೋದೆ ಗಡಿಗೆಯನ್ನು ಅಷ್ಟು ಎತ್ತರದಲ್ಲಿ ಏಕೆ ಇಟ್ಟಿರಬಹುದು?
      fr: À ton avis, pourquoi Yashoda a-t-elle suspendu le pot si haut ?
      es: ¿Por qué crees que Yashoda colgó la vasija tan alto?
      de: Warum hängte Yashoda den Topf wohl so hoch?
    right:
      en: She knew Krishna’s tricks
      hi: कृष्ण की शरारतें जानती थीं
      ta: கிருஷ்ணனின் குறும்பு அவருக்குத் தெரியும்
      kn: ಕೃಷ್ಣನ ತುಂಟಾಟ ಗೊತ್ತಿತ್ತು
      fr: Elle connaissait son petit coquin
      es: Conocía bien a Krishna
      de: Sie kannte Krishnas Streiche
    wrong:
      - en: The floor was still wet
        hi: फ़र्श अभी गीला था
        ta: தரை இன்னும் ஈரமாக இருந்தது
        kn: ನೆಲ ಇನ್ನೂ ಒದ್ದೆಯಾಗಿತ್ತು
        fr: Le sol était encore mouillé
        es: El suelo seguía mojado
        de: Der Boden war noch nass
      - en: It looked pretty there
        hi: मटकी वहाँ सुंदर लगती थी
        ta: அங்கே பானை அழகாக இருந்தது
        kn: ಅಲ್ಲಿ ಗಡಿಗೆ ಚೆಂದ ಕಾಣುತ್ತಿತ್ತು
        fr: Le pot était plus joli là-haut
        es: Allí quedaba más bonita
        de: Dort sah er hübscher aus
  - deeper: true
    ask:
      en: What best shows that Krishna is a caring friend?
      hi: किस बात से पता चलता है कि कृष्ण अच्छे दोस्त हैं?
      ta: கிருஷ்ணன் அன்பான நண்பன் என்பதைக் காட்டுவது எது?
      kn: ಕೃಷ್ಣ ಒಳ್ಳೆಯ ಗೆಳೆಯ ಎಂದು ಯಾವುದು ತೋರಿಸುತ್ತದೆ?
      fr: Qu’est-ce qui montre que Krishna est un ami attentionné ?
      es: ¿Qué demuestra que Krishna es un buen amigo?
      de: Was zeigt, dass Krishna ein guter Freund ist?
    right:
      en: He fed Monkey first
      hi: पहले बंदर को खिलाया
      ta: முதலில் குரங்குக்கு உணவு தந்தான்
      kn: ಮೊದಲು ಕೋತಿಗೆ ತಿನ್ನಿಸಿದನು
      fr: Il a servi Singe d’abord
      es: Sirvió primero a Mono
      de: Er ließ den Affen zuerst essen
    wrong:
      - en: He gave Monkey his feather
        hi: बंदर को अपना मोरपंख दिया
        ta: குரங்குக்குத் தன் மயிலிறகைத் தந்தான்
        kn: ಕೋತಿಗೆ ತನ್ನ ನವಿಲುಗರಿ ಕೊಟ್ಟನು
        fr: Il a offert sa plume à Singe
        es: Le regaló su pluma a Mono
        de: Er schenkte dem Affen seine Feder
      - en: He washed Monkey’s face
        hi: बंदर का मुँह धोया
        ta: குரங்கின் முகத்தைக் கழுவினான்
        kn: ಕೋತಿಯ ಮುಖ ತೊಳೆದನು
        fr: Il a débarbouillé Singe
        es: Le lavó la cara a Mono
        de: Er wusch dem Affen das Gesicht
