moon:
  en: The moon
  hi: चंदा मामा
  ta: நிலா
  kn: ಚಂದಮಾಮ
  fr: La lune
  es: La luna
  de: Der Mond
star:
  en: The star
  hi: तारा
  ta: நட்சத்திரம்
  kn: ನಕ್ಷತ್ರ
  fr: L’étoile
  es: La estrella
  de: Der Stern
cloud:
  en: The cloud
  hi: बादल
  ta: மேகம்
  kn: ಮೋಡ
  fr: Le nuage
  es: La nube
  de: Die Wolke
banana:
  en: The banana
  hi: केला
  ta: வாழைப்பழம்
  kn: ಬಾಳೆಹಣ್ಣು
  fr: La banane
  es: El plátano
  de: Die Banane
carrot:
  en: The carrot
  hi: गाजर
  ta: கேரட்
  kn: ಕ್ಯಾರೆಟ್
  fr: La carotte
  es: La zanahoria
  de: Die Karotte
elephant:
  en: The elephant
  hi: हाथी
  ta: யானை
  kn: ಆನೆ
  fr: L’éléphant
  es: El elefante
  de: Der Elefant
frog:
  en: The frog
  hi: मेंढक
  ta: தவளை
  kn: ಕಪ್ಪೆ
  fr: La grenouille
  es: La rana
  de: Der Frosch
rabbit:
  en: The rabbit
  hi: खरगोश
  ta: முயல்
  kn: ಮೊಲ
  fr: Le lapin
  es: El conejo
  de: Das Kaninchen
blanket:
  en: The blanket
  hi: कंबल
  ta: போர்வை
  kn: ಕಂಬಳಿ
  fr: La couverture
  es: La manta
  de: Die Decke
ball:
  en: The ball
  hi: एक गेंद
  ta: பந்து
  kn: ಚೆಂಡು
  fr: Le ballon
  es: La pelota
  de: Der Ball
sun:
  en: The sun
  hi: सूरज
  ta: சூரியன்
  kn: ಸೂರ್ಯ
  fr: Le soleil
  es: El sol
  de: Die Sonne
crow:
  en: The crow
  hi: कौवा
  ta: காகம்
  kn: ಕಾಗೆ
  fr: La corneille
  es: El cuervo
  de: Die Krähe
sparrow:
  en: The sparrow
  hi: गौरैया
  ta: சிட்டுக்குருவி
  kn: ಗುಬ್ಬಚ್ಚಿ
  fr: Le moineau
  es: El gorrión
  de: Der Spatz
pebbles:
  en: The pebbles
  hi: कंकड़
  ta: கூழாங்கற்கள்
  kn: ಸಣ್ಣ ಕಲ್ಲುಗಳು
  fr: Les cailloux
  es: Las piedritas
  de: Die Kiesel
leaf:
  en: The leaf
  hi: पत्ता
  ta: இலை
  kn: ಎಲೆ
  fr: La feuille
  es: La hoja
  de: Das Blatt
clay-pot:
  en: The clay pot
  hi: मिट्टी का घड़ा
  ta: மண் பானை
  kn: ಮಣ್ಣಿನ ಮಡಕೆ
  fr: La cruche en terre
  es: El cántaro de barro
  de: Der Tonkrug
basket:
  en: The basket
  hi: टोकरी
  ta: கூடை
  kn: ಬುಟ್ಟಿ
  fr: Le panier
  es: La cesta
  de: Der Korb
water:
  en: The water
  hi: पानी
  ta: தண்ணீர்
  kn: ನೀರು
  fr: De l’eau
  es: El agua
  de: Das Wasser
mango:
  en: The mango
  hi: एक आम
  ta: மாம்பழம்
  kn: ಮಾವಿನ ಹಣ್ಣು
  fr: La mangue
  es: El mango
  de: Die Mango
monkey:
  en: The monkey
  hi: बंदर
  ta: குரங்கு
  kn: ಕೋತಿ
  fr: Le singe
  es: El mono
  de: Der Affe
lamp:
  en: The lamp
  hi: दीया
  ta: அகல் விளக்கு
  kn: ಹಣತೆ
  fr: La lampe
  es: La lámpara
  de: Die Lampe
girl:
  en: The girl
  hi: लड़की
  ta: சிறுமி
  kn: ಹುಡುಗಿ
  fr: La fille
  es: La niña
  de: Das Mädchen
grandmother:
  en: The grandmother
  hi: दादी
  ta: பாட்டி
  kn: ಅಜ್ಜಿ
  fr: La grand-mère
  es: La abuela
  de: Die Großmutter
potter:
  en: The potter
  hi: कुम्हार
  ta: குயவர்
  kn: ಕುಂಬಾರ
  fr: Le potier
  es: El alfarero
  de: Der Töpfer
wind:
  en: The wind
  hi: हवा
  ta: காற்று
  kn: ಗಾಳಿ
  fr: Le vent
  es: El viento
  de: Der Wind
flower:
  en: The flower
  hi: एक फूल
  ta: ஒரு பூ
  kn: ಹೂವು
  fr: La fleur
  es: La flor
  de: Die Blume
kite:
  en: The kite
  hi: पतंग
  ta: பட்டம்
  kn: ಗಾಳಿಪಟ
  fr: Le cerf-volant
  es: La cometa
  de: Der Drachen
drum:
  en: The drum
  hi: ढोलक
  ta: மேளம்
  kn: ಡೋಲು
  fr: Le tambour
  es: El tambor
  de: Die Trommel
sweets:
  en: The sweets
  hi: मिठाई
  ta: இனிப்புகள்
  kn: ಸಿಹಿ ತಿಂಡಿ
  fr: Les douceurs
  es: Los dulces
  de: Die Süßigkeiten
bear:
  en: The bear
  hi: भालू
  ta: கரடி
  kn: ಕರಡಿ
  fr: L’ours
  es: El oso
  de: Der Bär
bed:
  en: The bed
  hi: पलंग
  ta: கட்டில்
  kn: ಮಂಚ
  fr: Le lit
  es: La cama
  de: Das Bett
bell:
  en: The bell
  hi: घंटी
  ta: மணி
  kn: ಗಂಟೆ
  fr: La cloche
  es: La campana
  de: Die Glocke
boat:
  en: The boat
  hi: नाव
  ta: படகு
  kn: ದೋಣಿ
  fr: Le bateau
  es: La barca
  de: Das Boot
book:
  en: The book
  hi: किताब
  ta: புத்தகம்
  kn: ಪುಸ್ತಕ
  fr: Le livre
  es: El libro
  de: Das Buch
bread:
  en: The bread
  hi: ब्रेड
  ta: ரொட்டி
  kn: ಬ್ರೆಡ್
  fr: Le pain
  es: El pan
  de: Das Brot
bubbles:
  en: The bubbles
  hi: बुलबुले
  ta: குமிழிகள்
  kn: ಗುಳ್ಳೆಗಳು
  fr: Les bulles
  es: Las burbujas
  de: Die Seifenblasen
buffalo:
  en: The buffalo
  hi: भैंस
  ta: எருமை
  kn: ಎಮ್ಮೆ
  fr: Le buffle
  es: El búfalo
  de: Der Büffel
butter:
  en: The butter
  hi: माखन
  ta: வெண்ணெய்
  kn: ಬೆಣ್ಣೆ
  fr: Le beurre
  es: La mantequilla
  de: Die Butter
cat:
  en: The cat
  hi: बिल्ली
  ta: பூனை
  kn: ಬೆಕ್ಕು
  fr: Le chat
  es: El gato
  de: Die Katze
corn:
  en: The corn
  hi: भुट्टा
  ta: சோளம்
  kn: ಜೋಳ
  fr: Le maïs
  es: El maíz
  de: Der Mais
crab:
  en: The crab
  hi: केकड़ा
  ta: நண்டு
  kn: ಏಡಿ
  fr: Le crabe
  es: El cangrejo
  de: Die Krabbe
crocodile:
  en: The crocodile
  hi: मगरमच्छ
  ta: முதலை
  kn: ಮೊಸಳೆ
  fr: Le crocodile
  es: El cocodrilo
  de: Das Krokodil
dog:
  en: The dog
  hi: कुत्ता
  ta: நாய்
  kn: ನಾಯಿ
  fr: Le chien
  es: El perro
  de: Der Hund
donkey:
  en: The donkey
  hi: गधा
  ta: கழுதை
  kn: ಕತ್ತೆ
  fr: L’âne
  es: El burro
  de: Der Esel
feather:
  en: The feather
  hi: पंख
  ta: இறகு
  kn: ಗರಿ
  fr: La plume
  es: La pluma
  de: Die Feder
fish:
  en: The fish
  hi: मछली
  ta: மீன்
  kn: ಮೀನು
  fr: Le poisson
  es: El pez
  de: Der Fisch
grandfather:
  en: The grandfather
  hi: दादाजी
  ta: தாத்தா
  kn: ಅಜ್ಜ
  fr: Le grand-père
  es: El abuelo
  de: Der Großvater
guitar:
  en: The guitar
  hi: गिटार
  ta: கிட்டார்
  kn: ಗಿಟಾರ್
  fr: La guitare
  es: La guitarra
  de: Die Gitarre
horse:
  en: The horse
  hi: घोड़ा
  ta: குதிரை
  kn: ಕುದುರೆ
  fr: Le cheval
  es: El caballo
  de: Das Pferd
house:
  en: The house
  hi: घर
  ta: வீடு
  kn: ಮನೆ
  fr: La maison
  es: La casa
  de: Das Haus
jar:
  en: The jar
  hi: मर्तबान
  ta: ஜாடி
  kn: ಜಾಡಿ
  fr: Le bocal
  es: El frasco
  de: Das Glas
king:
  en: The king
  hi: राजा
  ta: ராஜா
  kn: ರಾಜ
  fr: Le roi
  es: El rey
  de: Der König
lion:
  en: The lion
  hi: शेर
  ta: சிங்கம்
  kn: ಸಿಂಹ
  fr: Le lion
  es: El león
  de: Der Löwe
mountain:
  en: The mountain
  hi: पहाड़
  ta: மலை
  kn: ಬೆಟ್ಟ
  fr: La montagne
  es: La montaña
  de: Der Berg
mouse:
  en: The mouse
  hi: चूहा
  ta: சுண்டெலி
  kn: ಇಲಿ
  fr: La souris
  es: El ratón
  de: Die Maus
net:
  en: The net
  hi: जाल
  ta: வலை
  kn: ಬಲೆ
  fr: Le filet
  es: La red
  de: Das Netz
parrot:
  en: The parrot
  hi: तोता
  ta: கிளி
  kn: ಗಿಳಿ
  fr: Le perroquet
  es: El loro
  de: Der Papagei
peacock:
  en: The peacock
  hi: मोर
  ta: மயில்
  kn: ನವಿಲು
  fr: Le paon
  es: El pavo real
  de: Der Pfau
pigeon:
  en: The pigeon
  hi: कबूतर
  ta: புறா
  kn: ಪಾರಿವಾಳ
  fr: Le pigeon
  es: La paloma
  de: Die Taube
rainbow:
  en: The rainbow
  hi: इंद्रधनुष
  ta: வானவில்
  kn: ಕಾಮನಬಿಲ್ಲು
  fr: L’arc-en-ciel
  es: El arcoíris
  de: Der Regenbogen
rice:
  en: The rice
  hi: चावल
  ta: சாதம்
  kn: ಅನ್ನ
  fr: Le riz
  es: El arroz
  de: Der Reis
ring:
  en: The ring
  hi: अँगूठी
  ta: மோதிரம்
  kn: ಉಂಗುರ
  fr: La bague
  es: El anillo
  de: Der Ring
scarf:
  en: The scarf
  hi: मफ़लर
  ta: மப்ளர்
  kn: ಮಫ್ಲರ್
  fr: L’écharpe
  es: La bufanda
  de: Der Schal
sea:
  en: The sea
  hi: समुद्र
  ta: கடல்
  kn: ಸಮುದ್ರ
  fr: La mer
  es: El mar
  de: Das Meer
snail:
  en: The snail
  hi: घोंघा
  ta: நத்தை
  kn: ಬಸವನಹುಳು
  fr: L’escargot
  es: El caracol
  de: Die Schnecke
snow-leopard:
  en: The snow leopard
  hi: हिम तेंदुआ
  ta: பனிச்சிறுத்தை
  kn: ಹಿಮಚಿರತೆ
  fr: La panthère des neiges
  es: El leopardo de las nieves
  de: Der Schneeleopard
sock:
  en: The sock
  hi: मोज़ा
  ta: காலுறை
  kn: ಕಾಲುಚೀಲ
  fr: La chaussette
  es: El calcetín
  de: Die Socke
soup:
  en: The soup
  hi: सूप
  ta: சூப்
  kn: ಸೂಪ್
  fr: La soupe
  es: La sopa
  de: Die Suppe
spoon:
  en: The spoon
  hi: चम्मच
  ta: கரண்டி
  kn: ಚಮಚ
  fr: La cuillère
  es: La cuchara
  de: Der Löffel
stool:
  en: The stool
  hi: चौकी
  ta: முக்காலி
  kn: ಮಣೆ
  fr: Le tabouret
  es: El taburete
  de: Der Hocker
tablet:
  en: The tablet
  hi: टैबलेट
  ta: டேப்லெட்
  kn: ಟ್ಯಾಬ್ಲೆಟ್
  fr: La tablette
  es: La tableta
  de: Das Tablet
tomato:
  en: The tomato
  hi: टमाटर
  ta: தக்காளி
  kn: ಟೊಮೆಟೊ
  fr: La tomate
  es: El tomate
  de: Die Tomate
toothbrush:
  en: The toothbrush
  hi: टूथब्रश
  ta: பல் துலக்கும் பிரஷ்
  kn: ಹಲ್ಲುಜ್ಜುವ ಬ್ರಷ್
  fr: La brosse à dents
  es: El cepillo de dientes
  de: Die Zahnbürste
train:
  en: The train
  hi: रेलगाड़ी
  ta: ரயில்
  kn: ರೈಲು
  fr: Le train
  es: El tren
  de: Der Zug
tree:
  en: The tree
  hi: पेड़
  ta: மரம்
  kn: ಮರ
  fr: L’arbre
  es: El árbol
  de: Der Baum
turnip:
  en: The turnip
  hi: शलजम
  ta: டர்னிப் கிழங்கு
  kn: ಟರ್ನಿಪ್ ಗೆಡ್ಡೆ
  fr: Le navet
  es: El nabo
  de: Die Rübe
turtle:
  en: The turtle
  hi: कछुआ
  ta: ஆமை
  kn: ಆಮೆ
  fr: La tortue
  es: La tortuga
  de: Die Schildkröte
umbrella:
  en: The umbrella
  hi: छाता
  ta: குடை
  kn: ಛತ್ರಿ
  fr: Le parapluie
  es: El paraguas
  de: Der Schirm
whale:
  en: The whale
  hi: व्हेल
  ta: திமிங்கிலம்
  kn: ತಿಮಿಂಗಿಲ
  fr: La baleine
  es: La ballena
  de: Der Wal
yak:
  en: The yak
  hi: याक
  ta: யாக் மாடு
  kn: ಯಾಕ್
  fr: Le yak
  es: El yak
  de: Der Yak
