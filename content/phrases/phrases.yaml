who-is-reading:
  en: Who is reading today?
  hi: आज कहानी पढ़ने की बारी किसकी है?
  ta: இன்று கதை படிக்கப் போவது யார்?
  kn: ಇವತ್ತು ಕಥೆ ಓದುವವರು ಯಾರು?
  fr: Qui va lire aujourd’hui ?
  es: ¿Quién va a leer hoy?
  de: Wer liest heute?
pick-a-story:
  en: Tap a picture to choose a story!
  hi: कहानी चुनने के लिए किसी तस्वीर को छुओ!
  ta: ஒரு படத்தைத் தொட்டு, கதையைத் தேர்ந்தெடு!
  kn: ಒಂದು ಚಿತ್ರವನ್ನು ಮುಟ್ಟಿ ಕಥೆ ಆರಿಸಿಕೋ!
  fr: Touche une image pour choisir une histoire !
  es: ¡Toca un dibujo para elegir un cuento!
  de: Tippe auf ein Bild und such dir eine Geschichte aus!
tap-to-listen:
  en: Tap the big yellow button to listen.
  hi: सुनने के लिए बड़ा पीला बटन दबाओ।
  ta: கதை கேட்க, பெரிய மஞ்சள் பட்டனை அழுத்து.
  kn: ಕಥೆ ಕೇಳಲು ದೊಡ್ಡ ಹಳದಿ ಬಟನ್ ಒತ್ತು.
  fr: Appuie sur le gros bouton jaune pour écouter.
  es: Toca el botón grande y amarillo para escuchar.
  de: Tippe zum Zuhören auf den großen gelben Knopf.
quiz-time:
  en: Now it’s quiz time!
  hi: अब सवालों की बारी!
  ta: இப்போது கேள்வி நேரம்!
  kn: ಈಗ ಪ್ರಶ್ನೆಗಳ ಸಮಯ!
  fr: Et maintenant, place aux questions !
  es: ¡Llegó la hora de las preguntas!
  de: Jetzt kommt das Quiz!
right-1:
  en: That’s right!
  hi: बिल्कुल सही!
  ta: சரியான பதில்!
  kn: ಸರಿಯಾದ ಉತ್ತರ!
  fr: C’est bien ça !
  es: ¡Así es!
  de: Das stimmt!
right-2:
  en: Yes, you got it!
  hi: हाँ, तुमने सही बताया!
  ta: ஆமாம், சரியாகச் சொன்னாய்!
  kn: ಹೌದು, ನೀನು ಸರಿಯಾಗಿ ಹೇಳಿದೆ!
  fr: Oui, tu as trouvé !
  es: ¡Sí, acertaste!
  de: Ja, ganz genau!
right-3:
  en: Great answer!
  hi: वाह, बढ़िया जवाब!
  ta: அருமை, அதேதான்!
  kn: ಭೇಷ್, ಅದೇ ಸರಿ!
  fr: Très bonne réponse !
  es: ¡Muy buena respuesta!
  de: Super, richtig!
not-quite:
  en: Good try! Here is the right answer.
  hi: अच्छी कोशिश! सही जवाब यह है।
  ta: நல்ல முயற்சி! இதோ சரியான பதில்.
  kn: ಒಳ್ಳೆಯ ಪ್ರಯತ್ನ! ಸರಿಯಾದ ಉತ್ತರ ಇಲ್ಲಿದೆ.
  fr: Bien essayé ! Voici la bonne réponse.
  es: ¡Buen intento! Esta es la respuesta correcta.
  de: Guter Versuch! Hier ist die richtige Antwort.
cheer-perfect:
  en: Hooray! You got every one right!
  hi: अरे वाह! तुम्हारे सारे जवाब सही हैं!
  ta: அபாரம்! எல்லாவற்றுக்கும் சரியாகப் பதில் சொன்னாய்!
  kn: ಭಲೇ! ನಿನ್ನ ಎಲ್ಲ ಉತ್ತರಗಳೂ ಸರಿ!
  fr: Hourra ! Tu as tout bon !
  es: ¡Hurra! ¡Las acertaste todas!
  de: Hurra! Du hast alles richtig!
cheer-good:
  en: Well done! You listened so well!
  hi: शाबाश! तुमने कितने ध्यान से सुना!
  ta: சபாஷ்! எவ்வளவு கவனமாகக் கேட்டாய்!
  kn: ಶಭಾಷ್! ನೀನು ಎಷ್ಟು ಗಮನವಿಟ್ಟು ಕೇಳಿದೆ!
  fr: Bravo ! Tu as très bien écouté !
  es: ¡Muy bien! ¡Escuchaste con mucha atención!
  de: Gut gemacht! Du hast so gut zugehört!
cheer-finished:
  en: You finished the whole story. Well done!
  hi: तुमने कहानी पूरी कर ली। शाबाश!
  ta: முழுக் கதையையும் முடித்துவிட்டாய். சபாஷ்!
  kn: ನೀನು ಪೂರ್ತಿ ಕಥೆ ಮುಗಿಸಿದೆ. ಶಭಾಷ್!
  fr: Tu as fini toute l’histoire. Bravo !
  es: Terminaste todo el cuento. ¡Muy bien!
  de: Du hast die ganze Geschichte geschafft. Gut gemacht!
cheer-bedtime:
  en: Well done. Sweet dreams.
  hi: शाबाश। मीठे सपने देखो।
  ta: அருமை, செல்லம். இனிய கனவுகள் வரட்டும்.
  kn: ಶಭಾಷ್, ಕಂದ. ಸಿಹಿ ಕನಸು ಬೀಳಲಿ.
  fr: C’est très bien. Fais de beaux rêves.
  es: Muy bien. Dulces sueños.
  de: Gut gemacht. Träum schön.
new-badge:
  en: You have earned a new badge!
  hi: तुमने एक नया बैज जीता है!
  ta: உனக்கு ஒரு புதிய பதக்கம் கிடைத்திருக்கிறது!
  kn: ನಿನಗೆ ಹೊಸ ಪದಕ ಸಿಕ್ಕಿದೆ!
  fr: Tu as gagné un nouveau badge !
  es: ¡Ganaste una insignia nueva!
  de: Du hast dir ein neues Abzeichen verdient!
ask-a-grown-up:
  en: Ask a grown-up to open this for you.
  hi: किसी बड़े से कहो कि इसे तुम्हारे लिए खोल दें।
  ta: இதைத் திறந்து தரும்படி பெரியவர்களிடம் கேள்.
  kn: ಇದನ್ನು ತೆರೆದುಕೊಡಲು ದೊಡ್ಡವರನ್ನು ಕೇಳು.
  fr: Demande à une grande personne de l’ouvrir pour toi.
  es: Pídele a un adulto que te abra esto.
  de: Bitte einen Erwachsenen, das für dich zu öffnen.
offline:
  en: This story needs the internet. Let’s choose another one!
  hi: इस कहानी के लिए इंटरनेट चाहिए। चलो, कोई और चुनते हैं!
  ta: இந்தக் கதைக்கு இணையம் வேண்டும். வா, வேறு கதையைத் தேர்ந்தெடுப்போம்!
  kn: ಈ ಕಥೆಗೆ ಇಂಟರ್ನೆಟ್ ಬೇಕು. ಬಾ, ಬೇರೆ ಕಥೆ ಆರಿಸೋಣ!
  fr: Il faut internet pour cette histoire. On en choisit une autre !
  es: Este cuento necesita internet. ¡Vamos a elegir otro!
  de: Diese Geschichte braucht Internet. Suchen wir eine andere aus!
almost-time:
  en: Two more minutes, then it’s time for a break.
  hi: बस दो मिनट और, फिर आराम का समय।
  ta: இன்னும் இரண்டு நிமிடம்தான், பிறகு ஓய்வு நேரம்.
  kn: ಇನ್ನು ಎರಡು ನಿಮಿಷ, ಆಮೇಲೆ ವಿರಾಮದ ಸಮಯ.
  fr: Encore deux minutes, puis on fait une pause.
  es: Dos minutos más, y luego toca descansar.
  de: Noch zwei Minuten, dann ist Zeit für eine Pause.
times-up:
  en: That’s all for today. See you tomorrow!
  hi: आज के लिए बस इतना ही। कल मिलेंगे!
  ta: இன்றைக்கு இவ்வளவுதான். நாளை பார்க்கலாம்!
  kn: ಇವತ್ತಿಗೆ ಇಷ್ಟು ಸಾಕು. ನಾಳೆ ಸಿಗೋಣ!
  fr: C’est tout pour aujourd’hui. À demain !
  es: Eso es todo por hoy. ¡Hasta mañana!
  de: Das war alles für heute. Bis morgen!
sleepy-time:
  en: It’s bedtime. Let’s choose a sleepy story.
  hi: सोने का समय हो गया। चलो, नींद वाली कहानी चुनें।
  ta: தூங்கும் நேரம் வந்துவிட்டது. இதமான ஒரு கதை கேட்கலாம்.
  kn: ಮಲಗುವ ಸಮಯವಾಯಿತು. ಒಂದು ನಿದ್ದೆಯ ಕಥೆ ಕೇಳೋಣ.
  fr: C’est l’heure du dodo. Choisissons une histoire toute douce.
  es: Es hora de dormir. Vamos a elegir un cuento tranquilo.
  de: Schlafenszeit. Such dir eine Gutenachtgeschichte aus.
until-morning:
  en: This story is asleep until the morning.
  hi: यह कहानी सुबह तक सो रही है।
  ta: இந்தக் கதை காலை வரை தூங்குகிறது.
  kn: ಈ ಕಥೆ ಬೆಳಗಿನವರೆಗೆ ಮಲಗಿರುತ್ತದೆ.
  fr: Cette histoire dort jusqu’à demain matin.
  es: Este cuento duerme hasta mañana.
  de: Diese Geschichte schläft bis morgen früh.
word-game:
  en: Listen, and tap the right picture!
  hi: सुनो, और सही तस्वीर को छुओ!
  ta: கேட்டுவிட்டு, சரியான படத்தைத் தொடு!
  kn: ಕೇಳಿಸಿಕೊಂಡು, ಸರಿಯಾದ ಚಿತ್ರವನ್ನು ಮುಟ್ಟು!
  fr: Écoute, et touche la bonne image !
  es: ¡Escucha y toca el dibujo correcto!
  de: Hör zu und tippe auf das richtige Bild!
milestone-first-story:
  en: First Story
  hi: पहली कहानी
  ta: முதல் கதை
  kn: ಮೊದಲ ಕಥೆ
  fr: Première histoire
  es: Primer cuento
  de: Erste Geschichte
milestone-story-sprout:
  en: Story Sprout
  hi: कहानी का अंकुर
  ta: கதைத் தளிர்
  kn: ಕಥೆಯ ಚಿಗುರು
  fr: Graine d’histoires
  es: Brote de cuentos
  de: Kleiner Lesespross
milestone-bookworm:
  en: Busy Bookworm
  hi: किताबी कीड़ा
  ta: புத்தகப் புழு
  kn: ಪುಸ್ತಕದ ಹುಳು
  fr: Souris de bibliothèque
  es: Ratón de biblioteca
  de: Fleißiger Bücherwurm
milestone-story-explorer:
  en: Story Explorer
  hi: कहानियों की खोज
  ta: கதைப் பயணி
  kn: ಕಥೆಗಳ ಯಾತ್ರಿ
  fr: Safari des histoires
  es: Safari de cuentos
  de: Auf Entdeckungsreise
milestone-page-turner:
  en: Page Turner
  hi: पन्ने पर पन्ना
  ta: பறக்கும் பக்கங்கள்
  kn: ಪುಟದ ಮೇಲೆ ಪುಟ
  fr: Page après page
  es: Página tras página
  de: Seite um Seite
milestone-story-sailor:
  en: Story Sailor
  hi: कहानियों की नाव
  ta: கதைக் கப்பல்
  kn: ಕಥೆಗಳ ದೋಣಿ
  fr: Voilier des histoires
  es: Velero de cuentos
  de: Volle Segel
milestone-treasure-hunter:
  en: Treasure Hunter
  hi: ख़ज़ाने की खोज
  ta: புதையல் வேட்டை
  kn: ನಿಧಿಯ ಬೇಟೆ
  fr: Chasse au trésor
  es: Búsqueda del tesoro
  de: Große Schatzsuche
milestone-star-reader:
  en: Star Reader
  hi: किताबों का सितारा
  ta: வாசிப்பு நட்சத்திரம்
  kn: ಓದಿನ ತಾರೆ
  fr: Étoile des livres
  es: Estrella lectora
  de: Heller Lesestern
milestone-story-wizard:
  en: Story Wizard
  hi: कहानियों का जादू
  ta: கதை மாயாஜாலம்
  kn: ಕಥೆಗಳ ಜಾದೂ
  fr: Magie des histoires
  es: Magia de cuentos
  de: Zauber der Geschichten
milestone-dragon-rider:
  en: Dragon Rider
  hi: ड्रैगन की सवारी
  ta: டிராகன் சவாரி
  kn: ಡ್ರ್ಯಾಗನ್ ಸವಾರಿ
  fr: Vol du dragon
  es: Jinete de dragones
  de: Wilder Drachenritt
milestone-story-champion:
  en: Story Champion
  hi: कहानी चैंपियन
  ta: கதை சாம்பியன்
  kn: ಕಥೆಗಳ ಚಾಂಪಿಯನ್
  fr: As des histoires
  es: Trofeo de cuentos
  de: Goldener Lesepokal
milestone-grandmaster:
  en: Grandmaster
  hi: ग्रैंडमास्टर
  ta: கிராண்ட் மாஸ்டர்
  kn: ಗ್ರ್ಯಾಂಡ್ ಮಾಸ್ಟರ್
  fr: Légende des livres
  es: Leyenda lectora
  de: Große Leselegende
milestone-curious-cub:
  en: Curious Cub
  hi: जिज्ञासु शावक
  ta: ஆர்வக் குட்டி
  kn: ಕುತೂಹಲದ ಮರಿ
  fr: Petit tigre curieux
  es: Cachorro curioso
  de: Neugieriger Tiger
milestone-bright-spark:
  en: Bright Spark
  hi: चमकती चिंगारी
  ta: அறிவுச் சுடர்
  kn: ಹೊಳೆಯುವ ಕಿಡಿ
  fr: Vive étincelle
  es: Chispa brillante
  de: Heller Funke
milestone-clever-crow:
  en: Clever Crow
  hi: चतुर कौवा
  ta: புத்திசாலிக் காகம்
  kn: ಜಾಣ ಕಾಗೆ
  fr: Corneille futée
  es: Cuervo astuto
  de: Kluge Krähe
milestone-puzzle-solver:
  en: Puzzle Solver
  hi: पहेली की चाबी
  ta: புதிர்ப் புலி
  kn: ಒಗಟಿನ ಕೀಲಿಕೈ
  fr: Détective des énigmes
  es: Detective de enigmas
  de: Schlauer Rätselfuchs
milestone-wise-owl:
  en: Wise Owl
  hi: ज्ञानी पंछी
  ta: அறிவாளி ஆந்தை
  kn: ಜ್ಞಾನಿ ಹಕ್ಕಿ
  fr: Chouette savante
  es: Búho sabio
  de: Weise Eule
milestone-quiz-rocket:
  en: Quiz Rocket
  hi: जवाबों का रॉकेट
  ta: வினா ராக்கெட்
  kn: ರಸಪ್ರಶ್ನೆ ರಾಕೆಟ್
  fr: Fusée des quiz
  es: Cohete de respuestas
  de: Flinke Quizrakete
milestone-quiz-genius:
  en: Quiz Genius
  hi: क्विज़ जीनियस
  ta: வினாடி வினா மேதை
  kn: ರಸಪ್ರಶ್ನೆ ಪ್ರತಿಭೆ
  fr: Génie des quiz
  es: Mente genial
  de: Großes Quizgenie
milestone-little-lamp:
  en: Little Lamp
  hi: नन्हा दीया
  ta: குட்டி விளக்கு
  kn: ಪುಟ್ಟ ಹಣತೆ
  fr: Petite lampe
  es: Pequeña lámpara
  de: Kleine Lampe
milestone-campfire:
  en: Cosy Campfire
  hi: जलता अलाव
  ta: முகாம் நெருப்பு
  kn: ಶಿಬಿರದ ಬೆಂಕಿ
  fr: Feu de camp
  es: Fogata de campamento
  de: Warmes Lagerfeuer
milestone-rainbow-week:
  en: Rainbow Week
  hi: सतरंगी हफ़्ता
  ta: வானவில் வாரம்
  kn: ಕಾಮನಬಿಲ್ಲಿನ ವಾರ
  fr: Semaine arc-en-ciel
  es: Semana arcoíris
  de: Bunte Regenbogenwoche
milestone-growing-tree:
  en: Growing Tree
  hi: बढ़ता पेड़
  ta: வளரும் மரம்
  kn: ಬೆಳೆಯುವ ಮರ
  fr: Arbre qui grandit
  es: Árbol que crece
  de: Wachsender Baum
milestone-full-moon:
  en: Full Moon
  hi: पूनम का चाँद
  ta: முழு நிலா
  kn: ಹುಣ್ಣಿಮೆ ಚಂದ್ರ
  fr: Pleine lune
  es: Luna llena
  de: Runder Vollmond
milestone-mountain-climber:
  en: Mountain Climber
  hi: पहाड़ की चोटी
  ta: மலைச் சிகரம்
  kn: ಬೆಟ್ಟದ ಶಿಖರ
  fr: Jusqu’au sommet
  es: Hasta la cima
  de: Auf dem Gipfel
milestone-shining-sun:
  en: Shining Sun
  hi: चमकता सूरज
  ta: ஒளிரும் சூரியன்
  kn: ಹೊಳೆಯುವ ಸೂರ್ಯ
  fr: Soleil radieux
  es: Sol radiante
  de: Strahlende Sonne
milestone-two-voices:
  en: Two Voices
  hi: दो आवाज़ें
  ta: இரண்டு குரல்கள்
  kn: ಎರಡು ಧ್ವನಿಗಳು
  fr: À deux voix
  es: Dos voces
  de: Zwei Stimmen
milestone-chatty-parrot:
  en: Chatty Parrot
  hi: बातूनी तोता
  ta: பேசும் கிளி
  kn: ಮಾತಿನ ಗಿಳಿ
  fr: Perroquet bavard
  es: Loro parlanchín
  de: Plappernder Papagei
milestone-bridge-builder:
  en: Bridge Builder
  hi: भाषाओं का पुल
  ta: மொழிப் பாலம்
  kn: ಭಾಷೆಗಳ ಸೇತುವೆ
  fr: Pont des langues
  es: Puente de idiomas
  de: Brücke der Sprachen
milestone-world-friend:
  en: World Friend
  hi: दुनिया से दोस्ती
  ta: உலக நட்பு
  kn: ಜಗದ ಗೆಳೆತನ
  fr: Amitié sans frontières
  es: Amistad sin fronteras
  de: Freundschaft ohne Grenzen
