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
