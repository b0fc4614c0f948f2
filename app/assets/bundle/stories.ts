// Written by `npm run content -- bundle`. Edit the files in content/ instead.

import type { Story } from "@story/core";

export const bundledStories: Story[] = [
  {
    "summary": {
      "id": "appu-and-the-moon",
      "title": {
        "en": {
          "text": "Appu and the Moon",
          "audio": "catalog/38557df8ffcda9b2cf83c2e4cba43b26.m4a"
        },
        "hi": {
          "text": "अप्पू और चंदा मामा",
          "audio": "catalog/4a1ce44c7da5351649672dc77a532e30.m4a",
          "latin": "Appu aur chanda maama"
        },
        "ta": {
          "text": "அப்புவும் நிலாவும்",
          "audio": "catalog/bac7464446280d5143afd41fa469f4ee.m4a",
          "latin": "Appuvum nilaavum"
        },
        "kn": {
          "text": "ಅಪ್ಪು ಮತ್ತು ಚಂದಮಾಮ",
          "audio": "catalog/21e86bd6562d4cd1cf27b7396d2ddfed.m4a",
          "latin": "Appu mattu chandamaama"
        },
        "fr": {
          "text": "Appou et la lune",
          "audio": "catalog/218355b66252ea153a3c7768ff43cfd0.m4a"
        },
        "es": {
          "text": "Appu y la luna",
          "audio": "catalog/b471c0d1be7705f510c9408fdb9fc364.m4a"
        },
        "de": {
          "text": "Appu und der Mond",
          "audio": "catalog/ae826f45133e7e295ebcdeb568407736.m4a"
        }
      },
      "cover": "catalog/f1dc0462dafe9455fb31e3d6ac72c067.webp",
      "theme": "bedtime",
      "ageBand": "3-5",
      "isFree": true,
      "hasMagic": true,
      "languages": [
        "en",
        "hi",
        "ta",
        "kn",
        "fr",
        "es",
        "de"
      ],
      "pageCount": 8,
      "durationMs": {
        "en": 62620,
        "hi": 75460,
        "ta": 80420,
        "kn": 82850,
        "fr": 57000,
        "es": 63480,
        "de": 62040
      },
      "publishedOn": "2027-01-07",
      "credits": "An original story. Model-written, model-translated.",
      "revision": "9f3663b3bd7b825ae23b81e5d5cb24e0"
    },
    "content": {
      "id": "appu-and-the-moon",
      "revision": "9f3663b3bd7b825ae23b81e5d5cb24e0",
      "pages": [
        {
          "picture": "appu-and-the-moon/28349d9715ed1b19f23e34adc7a0c7fa.webp",
          "lines": {
            "en": [
              {
                "text": "“Bedtime, little Appu,” says Mama Elephant.",
                "audio": "appu-and-the-moon/d3b725d48da5200f96fb921a29436608.m4a",
                "durationMs": 3500,
                "words": [
                  { "from": 1, "to": 8, "startMs": 80, "endMs": 580 },
                  { "from": 10, "to": 16, "startMs": 630, "endMs": 830 },
                  { "from": 17, "to": 21, "startMs": 880, "endMs": 1380 },
                  { "from": 24, "to": 28, "startMs": 1580, "endMs": 1780 },
                  { "from": 29, "to": 33, "startMs": 1830, "endMs": 2105 },
                  { "from": 34, "to": 42, "startMs": 2155, "endMs": 2800 }
                ]
              },
              {
                "text": "Appu points up. “But the moon is still awake!”",
                "audio": "appu-and-the-moon/c2c498f5296d55c81607b8475ea56a9b.m4a",
                "durationMs": 3720,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 260 },
                  { "from": 5, "to": 11, "startMs": 310, "endMs": 585 },
                  { "from": 12, "to": 14, "startMs": 635, "endMs": 1060 },
                  { "from": 17, "to": 20, "startMs": 1485, "endMs": 1585 },
                  { "from": 21, "to": 24, "startMs": 1610, "endMs": 1685 },
                  { "from": 25, "to": 29, "startMs": 1785, "endMs": 2060 },
                  { "from": 30, "to": 32, "startMs": 2110, "endMs": 2185 },
                  { "from": 33, "to": 38, "startMs": 2235, "endMs": 2435 },
                  { "from": 39, "to": 44, "startMs": 2485, "endMs": 3020 }
                ]
              }
            ],
            "hi": [
              {
                "text": "“चलो नन्हे अप्पू, सो जाओ,” हथिनी माँ कहती हैं।",
                "audio": "appu-and-the-moon/f6aa16b89f0f3c4d85ad7ec6bb1a1fee.m4a",
                "durationMs": 4340,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 340 },
                  { "from": 5, "to": 10, "startMs": 390, "endMs": 765 },
                  { "from": 11, "to": 16, "startMs": 840, "endMs": 1365 },
                  { "from": 18, "to": 20, "startMs": 1565, "endMs": 1740 },
                  { "from": 21, "to": 24, "startMs": 1790, "endMs": 2190 },
                  { "from": 27, "to": 32, "startMs": 2290, "endMs": 2715 },
                  { "from": 33, "to": 36, "startMs": 2765, "endMs": 2915 },
                  { "from": 37, "to": 41, "startMs": 2965, "endMs": 3340 },
                  { "from": 42, "to": 45, "startMs": 3390, "endMs": 3640 }
                ],
                "latin": "“Chalo nanhe appu, so jaao,” hathini maa kehti hain."
              },
              {
                "text": "अप्पू सूँड उठाता है। “पर चंदा मामा तो जाग रहे हैं!”",
                "audio": "appu-and-the-moon/badf2fe803916acd3f8a5243c14dc187.m4a",
                "durationMs": 4860,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 10, "startMs": 480, "endMs": 805 },
                  { "from": 11, "to": 16, "startMs": 880, "endMs": 1405 },
                  { "from": 17, "to": 19, "startMs": 1455, "endMs": 1755 },
                  { "from": 22, "to": 24, "startMs": 2155, "endMs": 2330 },
                  { "from": 25, "to": 29, "startMs": 2405, "endMs": 2805 },
                  { "from": 30, "to": 34, "startMs": 2855, "endMs": 3180 },
                  { "from": 35, "to": 37, "startMs": 3230, "endMs": 3355 },
                  { "from": 38, "to": 41, "startMs": 3405, "endMs": 3680 },
                  { "from": 42, "to": 45, "startMs": 3705, "endMs": 3905 },
                  { "from": 46, "to": 49, "startMs": 3955, "endMs": 4160 }
                ],
                "latin": "Appu soond uthaata hai. “Par chanda maama to jaag rahe hain!”"
              }
            ],
            "ta": [
              {
                "text": "“தூங்கும் நேரம், அப்புக் குட்டி,” என்கிறார் அம்மா யானை.",
                "audio": "appu-and-the-moon/bb62e68d37e8ff1c9db96bc7d8edabf3.m4a",
                "durationMs": 4420,
                "words": [
                  { "from": 1, "to": 9, "startMs": 50, "endMs": 435 },
                  { "from": 10, "to": 15, "startMs": 485, "endMs": 985 },
                  { "from": 17, "to": 24, "startMs": 1135, "endMs": 1485 },
                  { "from": 25, "to": 31, "startMs": 1535, "endMs": 2060 },
                  { "from": 34, "to": 43, "startMs": 2260, "endMs": 2835 },
                  { "from": 44, "to": 49, "startMs": 2910, "endMs": 3235 },
                  { "from": 50, "to": 54, "startMs": 3285, "endMs": 3720 }
                ],
                "latin": "“Thoongum neram, appu kutti,” engiraar ammaa yaanai."
              },
              {
                "text": "அப்பு மேலே காட்டுகிறான். “ஆனால் நிலா இன்னும் தூங்கவில்லையே!”",
                "audio": "appu-and-the-moon/ee507326402791c53166c0f54fd5dc3d.m4a",
                "durationMs": 5090,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 330 },
                  { "from": 6, "to": 10, "startMs": 405, "endMs": 730 },
                  { "from": 11, "to": 23, "startMs": 805, "endMs": 1805 },
                  { "from": 26, "to": 31, "startMs": 2280, "endMs": 2655 },
                  { "from": 32, "to": 36, "startMs": 2730, "endMs": 3055 },
                  { "from": 37, "to": 44, "startMs": 3130, "endMs": 3480 },
                  { "from": 45, "to": 58, "startMs": 3555, "endMs": 4390 }
                ],
                "latin": "Appu mele kaattugiraan. “Aanaal nilaa innum thoongavillaiye!”"
              }
            ],
            "kn": [
              {
                "text": "“ಮಲಗುವ ಹೊತ್ತಾಯಿತು, ಅಪ್ಪು ಮರಿ,” ಎನ್ನುತ್ತಾಳೆ ಅಮ್ಮ ಆನೆ.",
                "audio": "appu-and-the-moon/9bfc4c8ae5f57a092e9aeeb1581a5338.m4a",
                "durationMs": 4850,
                "words": [
                  { "from": 1, "to": 6, "startMs": 120, "endMs": 720 },
                  { "from": 7, "to": 17, "startMs": 795, "endMs": 1595 },
                  { "from": 19, "to": 24, "startMs": 1770, "endMs": 2070 },
                  { "from": 25, "to": 28, "startMs": 2120, "endMs": 2470 },
                  { "from": 31, "to": 42, "startMs": 2645, "endMs": 3295 },
                  { "from": 43, "to": 47, "startMs": 3370, "endMs": 3695 },
                  { "from": 48, "to": 51, "startMs": 3770, "endMs": 4150 }
                ],
                "latin": "“Malaguva hottaayitu, appu mari,” ennuttaale amma aane."
              },
              {
                "text": "ಅಪ್ಪು ಮೇಲೆ ತೋರಿಸುತ್ತಾನೆ. “ಆದರೆ ಚಂದಮಾಮ ಇನ್ನೂ ಮಲಗಿಲ್ಲ!”",
                "audio": "appu-and-the-moon/c85ec8f7c3068c6d2324ed47bbc1e669.m4a",
                "durationMs": 5510,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 10, "startMs": 430, "endMs": 830 },
                  { "from": 11, "to": 23, "startMs": 955, "endMs": 1955 },
                  { "from": 26, "to": 30, "startMs": 2480, "endMs": 2880 },
                  { "from": 31, "to": 37, "startMs": 2955, "endMs": 3705 },
                  { "from": 38, "to": 43, "startMs": 3805, "endMs": 4105 },
                  { "from": 44, "to": 51, "startMs": 4155, "endMs": 4810 }
                ],
                "latin": "Appu mele torisuttaane. “Aadare chandamaama innoo malagilla!”"
              }
            ],
            "fr": [
              {
                "text": "« Au lit, mon petit Appou », dit Maman Éléphant.",
                "audio": "appu-and-the-moon/8b3bb797b2f4a7cb9312dd334cbbff3d.m4a",
                "durationMs": 3010,
                "words": [
                  { "from": 2, "to": 4, "startMs": 100, "endMs": 175 },
                  { "from": 5, "to": 8, "startMs": 225, "endMs": 350 },
                  { "from": 10, "to": 13, "startMs": 400, "endMs": 525 },
                  { "from": 14, "to": 19, "startMs": 575, "endMs": 875 },
                  { "from": 20, "to": 25, "startMs": 925, "endMs": 1275 },
                  { "from": 29, "to": 32, "startMs": 1400, "endMs": 1500 },
                  { "from": 33, "to": 38, "startMs": 1550, "endMs": 1775 },
                  { "from": 39, "to": 47, "startMs": 1800, "endMs": 2310 }
                ]
              },
              {
                "text": "Appou montre le ciel. « Mais la lune ne dort pas ! »",
                "audio": "appu-and-the-moon/7f57412da7879276742381a1c3e3399b.m4a",
                "durationMs": 3650,
                "words": [
                  { "from": 0, "to": 5, "startMs": 100, "endMs": 350 },
                  { "from": 6, "to": 12, "startMs": 400, "endMs": 600 },
                  { "from": 13, "to": 15, "startMs": 650, "endMs": 750 },
                  { "from": 16, "to": 20, "startMs": 850, "endMs": 1375 },
                  { "from": 24, "to": 28, "startMs": 1800, "endMs": 1900 },
                  { "from": 29, "to": 31, "startMs": 1950, "endMs": 2050 },
                  { "from": 32, "to": 36, "startMs": 2100, "endMs": 2275 },
                  { "from": 37, "to": 39, "startMs": 2300, "endMs": 2400 },
                  { "from": 40, "to": 44, "startMs": 2450, "endMs": 2625 },
                  { "from": 45, "to": 48, "startMs": 2700, "endMs": 2950 }
                ]
              }
            ],
            "es": [
              {
                "text": "«A dormir, pequeño Appu», dice Mamá Elefanta.",
                "audio": "appu-and-the-moon/cfe547f120c8c575fe8e270084faea25.m4a",
                "durationMs": 3590,
                "words": [
                  { "from": 1, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 9, "startMs": 125, "endMs": 625 },
                  { "from": 11, "to": 18, "startMs": 700, "endMs": 1150 },
                  { "from": 19, "to": 23, "startMs": 1200, "endMs": 1625 },
                  { "from": 26, "to": 30, "startMs": 1725, "endMs": 2000 },
                  { "from": 31, "to": 35, "startMs": 2025, "endMs": 2225 },
                  { "from": 36, "to": 44, "startMs": 2250, "endMs": 2875 }
                ]
              },
              {
                "text": "Appu señala el cielo. «¡Pero la luna sigue despierta!»",
                "audio": "appu-and-the-moon/0dbe17615b0958d3e3519eb467ba105a.m4a",
                "durationMs": 4360,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 300 },
                  { "from": 5, "to": 11, "startMs": 350, "endMs": 775 },
                  { "from": 12, "to": 14, "startMs": 800, "endMs": 900 },
                  { "from": 15, "to": 20, "startMs": 1000, "endMs": 1550 },
                  { "from": 24, "to": 28, "startMs": 1975, "endMs": 2150 },
                  { "from": 29, "to": 31, "startMs": 2175, "endMs": 2275 },
                  { "from": 32, "to": 36, "startMs": 2325, "endMs": 2550 },
                  { "from": 37, "to": 42, "startMs": 2600, "endMs": 2850 },
                  { "from": 43, "to": 52, "startMs": 2875, "endMs": 3650 }
                ]
              }
            ],
            "de": [
              {
                "text": "„Schlafenszeit, kleiner Appu“, sagt Mama Elefant.",
                "audio": "appu-and-the-moon/0c950435c9083bbcf772b43d5a838958.m4a",
                "durationMs": 3660,
                "words": [
                  { "from": 1, "to": 14, "startMs": 100, "endMs": 775 },
                  { "from": 16, "to": 23, "startMs": 850, "endMs": 1175 },
                  { "from": 24, "to": 28, "startMs": 1225, "endMs": 1475 },
                  { "from": 31, "to": 35, "startMs": 1550, "endMs": 1825 },
                  { "from": 36, "to": 40, "startMs": 1875, "endMs": 2125 },
                  { "from": 41, "to": 48, "startMs": 2150, "endMs": 2960 }
                ]
              },
              {
                "text": "Appu zeigt nach oben. „Aber der Mond ist noch wach!“",
                "audio": "appu-and-the-moon/c8f1bffb0285fec4c7cb9983adae3470.m4a",
                "durationMs": 4080,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 250 },
                  { "from": 5, "to": 10, "startMs": 300, "endMs": 600 },
                  { "from": 11, "to": 15, "startMs": 650, "endMs": 850 },
                  { "from": 16, "to": 20, "startMs": 900, "endMs": 1275 },
                  { "from": 23, "to": 27, "startMs": 1675, "endMs": 1900 },
                  { "from": 28, "to": 31, "startMs": 1950, "endMs": 2100 },
                  { "from": 32, "to": 36, "startMs": 2150, "endMs": 2400 },
                  { "from": 37, "to": 40, "startMs": 2450, "endMs": 2625 },
                  { "from": 41, "to": 45, "startMs": 2675, "endMs": 2850 },
                  { "from": 46, "to": 50, "startMs": 2900, "endMs": 3380 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/54b9d89c4642a1db64bfbe88e77090e4.webp",
          "lines": {
            "en": [
              {
                "text": "“I know! I will put the moon to bed!”",
                "audio": "appu-and-the-moon/6c13b0b445dcd55e88724c853c604458.m4a",
                "durationMs": 2890,
                "words": [
                  { "from": 1, "to": 2, "startMs": 50, "endMs": 90 },
                  { "from": 3, "to": 7, "startMs": 165, "endMs": 540 },
                  { "from": 9, "to": 10, "startMs": 965, "endMs": 990 },
                  { "from": 11, "to": 15, "startMs": 1015, "endMs": 1090 },
                  { "from": 16, "to": 19, "startMs": 1140, "endMs": 1240 },
                  { "from": 20, "to": 23, "startMs": 1265, "endMs": 1315 },
                  { "from": 24, "to": 28, "startMs": 1365, "endMs": 1615 },
                  { "from": 29, "to": 31, "startMs": 1665, "endMs": 1715 },
                  { "from": 32, "to": 35, "startMs": 1765, "endMs": 2190 }
                ]
              },
              {
                "text": "Stomp, stomp, stomp! Off to the river he goes.",
                "audio": "appu-and-the-moon/fd7e869769fa64938acd4f87bfa0030e.m4a",
                "durationMs": 4080,
                "words": [
                  { "from": 0, "to": 5, "startMs": 100, "endMs": 425 },
                  { "from": 7, "to": 12, "startMs": 500, "endMs": 825 },
                  { "from": 14, "to": 19, "startMs": 925, "endMs": 1525 },
                  { "from": 21, "to": 24, "startMs": 2025, "endMs": 2225 },
                  { "from": 25, "to": 27, "startMs": 2275, "endMs": 2325 },
                  { "from": 28, "to": 31, "startMs": 2350, "endMs": 2400 },
                  { "from": 32, "to": 37, "startMs": 2450, "endMs": 2675 },
                  { "from": 38, "to": 40, "startMs": 2725, "endMs": 2825 },
                  { "from": 41, "to": 45, "startMs": 2875, "endMs": 3380 }
                ]
              }
            ],
            "hi": [
              {
                "text": "“अरे हाँ! चंदा मामा को मैं सुलाऊँगा!”",
                "audio": "appu-and-the-moon/7154ddb3ff4e7a5df0b8c5625bb07462.m4a",
                "durationMs": 3750,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 290 },
                  { "from": 5, "to": 8, "startMs": 340, "endMs": 615 },
                  { "from": 10, "to": 14, "startMs": 1065, "endMs": 1490 },
                  { "from": 15, "to": 19, "startMs": 1565, "endMs": 1915 },
                  { "from": 20, "to": 22, "startMs": 1965, "endMs": 2090 },
                  { "from": 23, "to": 26, "startMs": 2140, "endMs": 2290 },
                  { "from": 27, "to": 35, "startMs": 2340, "endMs": 3050 }
                ],
                "latin": "“Arre haan! Chanda maama ko main sulaaoonga!”"
              },
              {
                "text": "धम, धम, धम! अप्पू चला नदी की ओर।",
                "audio": "appu-and-the-moon/2bfb1c9ba59fa32f98e9ecd4dc91da0c.m4a",
                "durationMs": 4250,
                "words": [
                  { "from": 0, "to": 2, "startMs": 115, "endMs": 465 },
                  { "from": 4, "to": 6, "startMs": 590, "endMs": 965 },
                  { "from": 8, "to": 10, "startMs": 1115, "endMs": 1515 },
                  { "from": 12, "to": 17, "startMs": 1965, "endMs": 2290 },
                  { "from": 18, "to": 21, "startMs": 2365, "endMs": 2665 },
                  { "from": 22, "to": 25, "startMs": 2715, "endMs": 2965 },
                  { "from": 26, "to": 28, "startMs": 3015, "endMs": 3140 },
                  { "from": 29, "to": 31, "startMs": 3215, "endMs": 3550 }
                ],
                "latin": "Dham, dham, dham! Appu chala nadi ki or."
              }
            ],
            "ta": [
              {
                "text": "“ஒரு யோசனை! நானே நிலாவைத் தூங்க வைக்கிறேன்!”",
                "audio": "appu-and-the-moon/e8ddd380afb76469b4e2fd3dc858c6a2.m4a",
                "durationMs": 4500,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 390 },
                  { "from": 5, "to": 10, "startMs": 490, "endMs": 1140 },
                  { "from": 12, "to": 16, "startMs": 1740, "endMs": 2065 },
                  { "from": 17, "to": 25, "startMs": 2140, "endMs": 2615 },
                  { "from": 26, "to": 31, "startMs": 2690, "endMs": 3040 },
                  { "from": 32, "to": 42, "startMs": 3090, "endMs": 3800 }
                ],
                "latin": "“Oru yosanai! Naane nilaavai thoonga vaikkiren!”"
              },
              {
                "text": "தொம், தொம், தொம்! அப்பு ஆற்றுக்குப் போகிறான்.",
                "audio": "appu-and-the-moon/233fba238e93bb852bfd2b6eeccf3724.m4a",
                "durationMs": 4280,
                "words": [
                  { "from": 0, "to": 4, "startMs": 115, "endMs": 415 },
                  { "from": 6, "to": 10, "startMs": 540, "endMs": 890 },
                  { "from": 12, "to": 16, "startMs": 1040, "endMs": 1440 },
                  { "from": 18, "to": 23, "startMs": 1890, "endMs": 2215 },
                  { "from": 24, "to": 35, "startMs": 2315, "endMs": 2890 },
                  { "from": 36, "to": 44, "startMs": 2940, "endMs": 3580 }
                ],
                "latin": "Thom, thom, thom! Appu aatrukku pogiraan."
              }
            ],
            "kn": [
              {
                "text": "“ಒಂದು ಉಪಾಯ! ಚಂದಮಾಮನನ್ನು ನಾನೇ ಮಲಗಿಸುತ್ತೇನೆ!”",
                "audio": "appu-and-the-moon/814931870909785808b8f183a51f4237.m4a",
                "durationMs": 4740,
                "words": [
                  { "from": 1, "to": 5, "startMs": 50, "endMs": 430 },
                  { "from": 6, "to": 10, "startMs": 505, "endMs": 1130 },
                  { "from": 12, "to": 23, "startMs": 1630, "endMs": 2580 },
                  { "from": 24, "to": 28, "startMs": 2655, "endMs": 3055 },
                  { "from": 29, "to": 41, "startMs": 3130, "endMs": 4040 }
                ],
                "latin": "“Ondu upaaya! Chandamaamanannu naane malagisuttene!”"
              },
              {
                "text": "ಧಪ್, ಧಪ್, ಧಪ್! ಅಪ್ಪು ನದಿಯ ಕಡೆಗೆ ಹೊರಡುತ್ತಾನೆ.",
                "audio": "appu-and-the-moon/1181adac1933440276a54c6363231da3.m4a",
                "durationMs": 4600,
                "words": [
                  { "from": 0, "to": 3, "startMs": 115, "endMs": 440 },
                  { "from": 5, "to": 8, "startMs": 565, "endMs": 865 },
                  { "from": 10, "to": 13, "startMs": 990, "endMs": 1415 },
                  { "from": 15, "to": 20, "startMs": 1890, "endMs": 2190 },
                  { "from": 21, "to": 25, "startMs": 2240, "endMs": 2565 },
                  { "from": 26, "to": 31, "startMs": 2615, "endMs": 3015 },
                  { "from": 32, "to": 43, "startMs": 3065, "endMs": 3900 }
                ],
                "latin": "Dhap, dhap, dhap! Appu nadiya kadege horaduttaane."
              }
            ],
            "fr": [
              {
                "text": "« Je sais ! Je vais mettre la lune au lit ! »",
                "audio": "appu-and-the-moon/1913152bf579fdc02b79b873e9654c0f.m4a",
                "durationMs": 2510,
                "words": [
                  { "from": 2, "to": 4, "startMs": 125, "endMs": 225 },
                  { "from": 5, "to": 9, "startMs": 325, "endMs": 525 },
                  { "from": 12, "to": 14, "startMs": 600, "endMs": 675 },
                  { "from": 15, "to": 19, "startMs": 725, "endMs": 800 },
                  { "from": 20, "to": 26, "startMs": 850, "endMs": 1075 },
                  { "from": 27, "to": 29, "startMs": 1125, "endMs": 1225 },
                  { "from": 30, "to": 34, "startMs": 1275, "endMs": 1450 },
                  { "from": 35, "to": 37, "startMs": 1500, "endMs": 1550 },
                  { "from": 38, "to": 41, "startMs": 1600, "endMs": 1810 }
                ]
              },
              {
                "text": "Boum, boum, boum ! En route pour la rivière.",
                "audio": "appu-and-the-moon/649d738de77671755212dfe9a4eec695.m4a",
                "durationMs": 3410,
                "words": [
                  { "from": 0, "to": 4, "startMs": 125, "endMs": 350 },
                  { "from": 6, "to": 10, "startMs": 425, "endMs": 650 },
                  { "from": 12, "to": 16, "startMs": 725, "endMs": 1050 },
                  { "from": 19, "to": 21, "startMs": 1500, "endMs": 1575 },
                  { "from": 22, "to": 27, "startMs": 1625, "endMs": 1800 },
                  { "from": 28, "to": 32, "startMs": 1850, "endMs": 1975 },
                  { "from": 33, "to": 35, "startMs": 2000, "endMs": 2075 },
                  { "from": 36, "to": 43, "startMs": 2125, "endMs": 2710 }
                ]
              }
            ],
            "es": [
              {
                "text": "«¡Ya sé! ¡Yo voy a acostar a la luna!»",
                "audio": "appu-and-the-moon/5efff02a687c768635985c7593b0ab71.m4a",
                "durationMs": 3160,
                "words": [
                  { "from": 2, "to": 4, "startMs": 50, "endMs": 225 },
                  { "from": 5, "to": 7, "startMs": 300, "endMs": 500 },
                  { "from": 10, "to": 12, "startMs": 925, "endMs": 1075 },
                  { "from": 13, "to": 16, "startMs": 1125, "endMs": 1300 },
                  { "from": 17, "to": 18, "startMs": 1325, "endMs": 1350 },
                  { "from": 19, "to": 26, "startMs": 1375, "endMs": 1850 },
                  { "from": 27, "to": 28, "startMs": 1875, "endMs": 1900 },
                  { "from": 29, "to": 31, "startMs": 1925, "endMs": 2000 },
                  { "from": 32, "to": 36, "startMs": 2050, "endMs": 2450 }
                ]
              },
              {
                "text": "¡Pum, pum, pum! Allá va, camino del río.",
                "audio": "appu-and-the-moon/309f699ebc9f476f5af6c2e44b2a1756.m4a",
                "durationMs": 3530,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 270 },
                  { "from": 6, "to": 9, "startMs": 345, "endMs": 595 },
                  { "from": 11, "to": 14, "startMs": 695, "endMs": 1045 },
                  { "from": 16, "to": 20, "startMs": 1470, "endMs": 1670 },
                  { "from": 21, "to": 23, "startMs": 1695, "endMs": 1845 },
                  { "from": 25, "to": 31, "startMs": 1895, "endMs": 2220 },
                  { "from": 32, "to": 35, "startMs": 2245, "endMs": 2395 },
                  { "from": 36, "to": 39, "startMs": 2445, "endMs": 2820 }
                ]
              }
            ],
            "de": [
              {
                "text": "„Ich weiß was! Ich bringe den Mond ins Bett!“",
                "audio": "appu-and-the-moon/40bca87521a18aaaa722b7352a974b6b.m4a",
                "durationMs": 3690,
                "words": [
                  { "from": 1, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 9, "startMs": 275, "endMs": 575 },
                  { "from": 10, "to": 13, "startMs": 625, "endMs": 975 },
                  { "from": 15, "to": 18, "startMs": 1350, "endMs": 1450 },
                  { "from": 19, "to": 25, "startMs": 1500, "endMs": 1750 },
                  { "from": 26, "to": 29, "startMs": 1800, "endMs": 1975 },
                  { "from": 30, "to": 34, "startMs": 2025, "endMs": 2250 },
                  { "from": 35, "to": 38, "startMs": 2300, "endMs": 2475 },
                  { "from": 39, "to": 43, "startMs": 2525, "endMs": 2990 }
                ]
              },
              {
                "text": "Stampf, stampf, stampf! Schon marschiert er zum Fluss.",
                "audio": "appu-and-the-moon/069151d563a4d94e03f64b8240aa5949.m4a",
                "durationMs": 3770,
                "words": [
                  { "from": 0, "to": 6, "startMs": 110, "endMs": 460 },
                  { "from": 8, "to": 14, "startMs": 535, "endMs": 860 },
                  { "from": 16, "to": 22, "startMs": 935, "endMs": 1310 },
                  { "from": 24, "to": 29, "startMs": 1410, "endMs": 1610 },
                  { "from": 30, "to": 40, "startMs": 1635, "endMs": 2110 },
                  { "from": 41, "to": 43, "startMs": 2160, "endMs": 2260 },
                  { "from": 44, "to": 47, "startMs": 2310, "endMs": 2460 },
                  { "from": 48, "to": 53, "startMs": 2535, "endMs": 3070 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/8e3ccde9c1c3581372f4461fdf5e50f9.webp",
          "lines": {
            "en": [
              {
                "text": "First, a bath. Splish, splash! “Oops! Sorry, Frog!”",
                "audio": "appu-and-the-moon/b07cc56e9e65d477fd7689d0e6606cbf.m4a",
                "durationMs": 5260,
                "words": [
                  { "from": 0, "to": 5, "startMs": 80, "endMs": 355 },
                  { "from": 7, "to": 8, "startMs": 405, "endMs": 430 },
                  { "from": 9, "to": 13, "startMs": 480, "endMs": 1030 },
                  { "from": 15, "to": 21, "startMs": 1480, "endMs": 1755 },
                  { "from": 23, "to": 29, "startMs": 1830, "endMs": 2355 },
                  { "from": 32, "to": 36, "startMs": 2780, "endMs": 3180 },
                  { "from": 38, "to": 43, "startMs": 3655, "endMs": 3980 },
                  { "from": 45, "to": 49, "startMs": 4080, "endMs": 4560 }
                ]
              },
              {
                "text": "All clean. But the moon is still awake!",
                "audio": "appu-and-the-moon/079e1745a43ecc96d9d6114e485667d5.m4a",
                "durationMs": 3490,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 240 },
                  { "from": 4, "to": 9, "startMs": 290, "endMs": 890 },
                  { "from": 11, "to": 14, "startMs": 1315, "endMs": 1415 },
                  { "from": 15, "to": 18, "startMs": 1440, "endMs": 1515 },
                  { "from": 19, "to": 23, "startMs": 1615, "endMs": 1865 },
                  { "from": 24, "to": 26, "startMs": 1890, "endMs": 1965 },
                  { "from": 27, "to": 32, "startMs": 2015, "endMs": 2215 },
                  { "from": 33, "to": 38, "startMs": 2265, "endMs": 2790 }
                ]
              }
            ],
            "hi": [
              {
                "text": "पहले नहाने की बारी। छपाक, छपाक! “माफ़ करना, मेंढक भाई!”",
                "audio": "appu-and-the-moon/51c2c4c82eb94257f6abe8dd220e7b72.m4a",
                "durationMs": 6100,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 345 },
                  { "from": 5, "to": 10, "startMs": 395, "endMs": 820 },
                  { "from": 11, "to": 13, "startMs": 870, "endMs": 970 },
                  { "from": 14, "to": 18, "startMs": 1045, "endMs": 1495 },
                  { "from": 20, "to": 24, "startMs": 1970, "endMs": 2470 },
                  { "from": 26, "to": 30, "startMs": 2620, "endMs": 3145 },
                  { "from": 33, "to": 37, "startMs": 3620, "endMs": 3870 },
                  { "from": 38, "to": 42, "startMs": 3920, "endMs": 4345 },
                  { "from": 44, "to": 49, "startMs": 4495, "endMs": 4920 },
                  { "from": 50, "to": 53, "startMs": 4970, "endMs": 5400 }
                ],
                "latin": "Pehle nahaane ki baari. Chhapaak, chhapaak! “Maaf karna, mendhak bhaai!”"
              },
              {
                "text": "एकदम साफ़। पर चंदा मामा तो जाग रहे हैं!",
                "audio": "appu-and-the-moon/74621588615ce3e5b62d080c766bec04.m4a",
                "durationMs": 4320,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 565 },
                  { "from": 5, "to": 9, "startMs": 665, "endMs": 1140 },
                  { "from": 11, "to": 13, "startMs": 1590, "endMs": 1790 },
                  { "from": 14, "to": 18, "startMs": 1865, "endMs": 2265 },
                  { "from": 19, "to": 23, "startMs": 2315, "endMs": 2640 },
                  { "from": 24, "to": 26, "startMs": 2690, "endMs": 2815 },
                  { "from": 27, "to": 30, "startMs": 2865, "endMs": 3140 },
                  { "from": 31, "to": 34, "startMs": 3165, "endMs": 3365 },
                  { "from": 35, "to": 38, "startMs": 3415, "endMs": 3620 }
                ],
                "latin": "Ekdam saaf. Par chanda maama to jaag rahe hain!"
              }
            ],
            "ta": [
              {
                "text": "முதலில் குளியல். சளக், புளக்! “அடடா! மன்னித்துவிடு, தவளையே!”",
                "audio": "appu-and-the-moon/156396312b799a346e677a32629d9038.m4a",
                "durationMs": 6080,
                "words": [
                  { "from": 0, "to": 7, "startMs": 120, "endMs": 570 },
                  { "from": 8, "to": 15, "startMs": 645, "endMs": 1245 },
                  { "from": 17, "to": 21, "startMs": 1745, "endMs": 2195 },
                  { "from": 23, "to": 28, "startMs": 2320, "endMs": 2645 },
                  { "from": 31, "to": 35, "startMs": 3045, "endMs": 3570 },
                  { "from": 37, "to": 50, "startMs": 4020, "endMs": 4745 },
                  { "from": 52, "to": 58, "startMs": 4820, "endMs": 5380 }
                ],
                "latin": "Mudhalil kuliyal. Salak, pulak! “Adadaa! Mannithuvidu, thavalaiye!”"
              },
              {
                "text": "குளியல் முடிந்தது. ஆனால் நிலா இன்னும் தூங்கவில்லையே!",
                "audio": "appu-and-the-moon/fd8018d451f78b7ff522ad9448f53801.m4a",
                "durationMs": 4680,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 475 },
                  { "from": 8, "to": 17, "startMs": 550, "endMs": 1325 },
                  { "from": 19, "to": 24, "startMs": 1825, "endMs": 2200 },
                  { "from": 25, "to": 29, "startMs": 2275, "endMs": 2600 },
                  { "from": 30, "to": 37, "startMs": 2675, "endMs": 3025 },
                  { "from": 38, "to": 51, "startMs": 3100, "endMs": 3980 }
                ],
                "latin": "Kuliyal mudindhadhu. Aanaal nilaa innum thoongavillaiye!"
              }
            ],
            "kn": [
              {
                "text": "ಮೊದಲು ಸ್ನಾನ. ಪಚಕ್, ಪಚಕ್! “ಅಯ್ಯೋ! ಕ್ಷಮಿಸು, ಕಪ್ಪೆಯಣ್ಣ!”",
                "audio": "appu-and-the-moon/625ba87dd849e3b4e63171f8f993a0a6.m4a",
                "durationMs": 5620,
                "words": [
                  { "from": 0, "to": 5, "startMs": 130, "endMs": 555 },
                  { "from": 6, "to": 11, "startMs": 655, "endMs": 1155 },
                  { "from": 13, "to": 17, "startMs": 1605, "endMs": 2005 },
                  { "from": 19, "to": 23, "startMs": 2080, "endMs": 2605 },
                  { "from": 26, "to": 31, "startMs": 3055, "endMs": 3305 },
                  { "from": 33, "to": 40, "startMs": 3680, "endMs": 4080 },
                  { "from": 42, "to": 51, "startMs": 4155, "endMs": 4920 }
                ],
                "latin": "Modalu snaana. Pachak, pachak! “Ayyo! Kshamisu, kappeyanna!”"
              },
              {
                "text": "ಸ್ನಾನ ಮುಗಿಯಿತು. ಆದರೆ ಚಂದಮಾಮ ಇನ್ನೂ ಮಲಗಿಲ್ಲ!",
                "audio": "appu-and-the-moon/6e5a5bf11733950ab5f5f9b2a5022aaf.m4a",
                "durationMs": 4970,
                "words": [
                  { "from": 0, "to": 5, "startMs": 115, "endMs": 565 },
                  { "from": 6, "to": 14, "startMs": 665, "endMs": 1390 },
                  { "from": 16, "to": 20, "startMs": 1940, "endMs": 2340 },
                  { "from": 21, "to": 27, "startMs": 2415, "endMs": 3165 },
                  { "from": 28, "to": 33, "startMs": 3265, "endMs": 3565 },
                  { "from": 34, "to": 41, "startMs": 3615, "endMs": 4270 }
                ],
                "latin": "Snaana mugiyitu. Aadare chandamaama innoo malagilla!"
              }
            ],
            "fr": [
              {
                "text": "D’abord, le bain. Plif, plouf ! « Oups ! Pardon, Grenouille ! »",
                "audio": "appu-and-the-moon/c99a5f541adf1e379129fa7826f58ee4.m4a",
                "durationMs": 4510,
                "words": [
                  { "from": 0, "to": 7, "startMs": 100, "endMs": 450 },
                  { "from": 9, "to": 11, "startMs": 500, "endMs": 600 },
                  { "from": 12, "to": 16, "startMs": 650, "endMs": 875 },
                  { "from": 18, "to": 22, "startMs": 1275, "endMs": 1500 },
                  { "from": 24, "to": 29, "startMs": 1575, "endMs": 1900 },
                  { "from": 34, "to": 38, "startMs": 2300, "endMs": 2475 },
                  { "from": 41, "to": 47, "startMs": 2850, "endMs": 3150 },
                  { "from": 49, "to": 59, "startMs": 3200, "endMs": 3810 }
                ]
              },
              {
                "text": "Tout est propre. Mais la lune ne dort pas !",
                "audio": "appu-and-the-moon/1c667ad0870f7cf833887c573a4f2170.m4a",
                "durationMs": 3180,
                "words": [
                  { "from": 0, "to": 4, "startMs": 70, "endMs": 245 },
                  { "from": 5, "to": 8, "startMs": 295, "endMs": 345 },
                  { "from": 9, "to": 15, "startMs": 395, "endMs": 895 },
                  { "from": 17, "to": 21, "startMs": 1345, "endMs": 1445 },
                  { "from": 22, "to": 24, "startMs": 1470, "endMs": 1570 },
                  { "from": 25, "to": 29, "startMs": 1620, "endMs": 1795 },
                  { "from": 30, "to": 32, "startMs": 1820, "endMs": 1920 },
                  { "from": 33, "to": 37, "startMs": 1970, "endMs": 2145 },
                  { "from": 38, "to": 41, "startMs": 2220, "endMs": 2480 }
                ]
              }
            ],
            "es": [
              {
                "text": "Primero, un baño. ¡Chip, chap! «¡Uy! ¡Perdón, Rana!»",
                "audio": "appu-and-the-moon/699381a602dedaf732a2168632c6c316.m4a",
                "durationMs": 4180,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 370 },
                  { "from": 9, "to": 11, "startMs": 420, "endMs": 520 },
                  { "from": 12, "to": 16, "startMs": 570, "endMs": 995 },
                  { "from": 19, "to": 23, "startMs": 1420, "endMs": 1620 },
                  { "from": 25, "to": 29, "startMs": 1695, "endMs": 1995 },
                  { "from": 33, "to": 35, "startMs": 2395, "endMs": 2570 },
                  { "from": 38, "to": 44, "startMs": 2645, "endMs": 2970 },
                  { "from": 46, "to": 50, "startMs": 3045, "endMs": 3470 }
                ]
              },
              {
                "text": "Ya está limpita. ¡Pero la luna sigue despierta!",
                "audio": "appu-and-the-moon/53cefdf4d3c2291aacd9a1dda303c582.m4a",
                "durationMs": 4090,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 175 },
                  { "from": 3, "to": 7, "startMs": 200, "endMs": 450 },
                  { "from": 8, "to": 15, "startMs": 475, "endMs": 1225 },
                  { "from": 18, "to": 22, "startMs": 1650, "endMs": 1825 },
                  { "from": 23, "to": 25, "startMs": 1875, "endMs": 1975 },
                  { "from": 26, "to": 30, "startMs": 2025, "endMs": 2275 },
                  { "from": 31, "to": 36, "startMs": 2325, "endMs": 2575 },
                  { "from": 37, "to": 46, "startMs": 2600, "endMs": 3375 }
                ]
              }
            ],
            "de": [
              {
                "text": "Zuerst wird gebadet. Plitsch, platsch! „Hoppla! Entschuldige, Frosch!“",
                "audio": "appu-and-the-moon/dae733aedd842782de33cc09b9aefea9.m4a",
                "durationMs": 4700,
                "words": [
                  { "from": 0, "to": 6, "startMs": 110, "endMs": 410 },
                  { "from": 7, "to": 11, "startMs": 460, "endMs": 660 },
                  { "from": 12, "to": 19, "startMs": 710, "endMs": 1285 },
                  { "from": 21, "to": 28, "startMs": 1660, "endMs": 1935 },
                  { "from": 30, "to": 37, "startMs": 2010, "endMs": 2285 },
                  { "from": 40, "to": 46, "startMs": 2360, "endMs": 2735 },
                  { "from": 48, "to": 60, "startMs": 2810, "endMs": 3360 },
                  { "from": 62, "to": 68, "startMs": 3435, "endMs": 4000 }
                ]
              },
              {
                "text": "Alles sauber. Aber der Mond ist noch wach!",
                "audio": "appu-and-the-moon/4f2d87ac2cc8363adc78755c333b2331.m4a",
                "durationMs": 3620,
                "words": [
                  { "from": 0, "to": 5, "startMs": 75, "endMs": 350 },
                  { "from": 6, "to": 12, "startMs": 400, "endMs": 825 },
                  { "from": 14, "to": 18, "startMs": 1200, "endMs": 1425 },
                  { "from": 19, "to": 22, "startMs": 1475, "endMs": 1625 },
                  { "from": 23, "to": 27, "startMs": 1675, "endMs": 1925 },
                  { "from": 28, "to": 31, "startMs": 1975, "endMs": 2150 },
                  { "from": 32, "to": 36, "startMs": 2200, "endMs": 2375 },
                  { "from": 37, "to": 41, "startMs": 2425, "endMs": 2920 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/282de33f05dabcfc48229e7556bc43f6.webp",
          "lines": {
            "en": [
              {
                "text": "Next, a banana. “Open wide, Moon!”",
                "audio": "appu-and-the-moon/dbe9721828cddbccefcdd09fc39afc15.m4a",
                "durationMs": 3560,
                "words": [
                  { "from": 0, "to": 4, "startMs": 95, "endMs": 395 },
                  { "from": 6, "to": 7, "startMs": 445, "endMs": 470 },
                  { "from": 8, "to": 14, "startMs": 520, "endMs": 1145 },
                  { "from": 17, "to": 21, "startMs": 1670, "endMs": 1995 },
                  { "from": 22, "to": 26, "startMs": 2045, "endMs": 2345 },
                  { "from": 28, "to": 32, "startMs": 2420, "endMs": 2860 }
                ]
              },
              {
                "text": "Appu wobbles on tiptoe. But the moon is still awake!",
                "audio": "appu-and-the-moon/7e8c8b406c917337a6bcfdf731663b99.m4a",
                "durationMs": 4340,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 290 },
                  { "from": 5, "to": 12, "startMs": 365, "endMs": 740 },
                  { "from": 13, "to": 15, "startMs": 765, "endMs": 915 },
                  { "from": 16, "to": 22, "startMs": 965, "endMs": 1640 },
                  { "from": 24, "to": 27, "startMs": 2115, "endMs": 2215 },
                  { "from": 28, "to": 31, "startMs": 2240, "endMs": 2315 },
                  { "from": 32, "to": 36, "startMs": 2415, "endMs": 2690 },
                  { "from": 37, "to": 39, "startMs": 2740, "endMs": 2815 },
                  { "from": 40, "to": 45, "startMs": 2865, "endMs": 3065 },
                  { "from": 46, "to": 51, "startMs": 3115, "endMs": 3640 }
                ]
              }
            ],
            "hi": [
              {
                "text": "अब एक केला। “मुँह खोलो, चंदा मामा!”",
                "audio": "appu-and-the-moon/23e61242fea9ea9e74523dfde7840dc5.m4a",
                "durationMs": 3980,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 290 },
                  { "from": 3, "to": 5, "startMs": 365, "endMs": 540 },
                  { "from": 6, "to": 10, "startMs": 590, "endMs": 1090 },
                  { "from": 13, "to": 17, "startMs": 1565, "endMs": 1815 },
                  { "from": 18, "to": 22, "startMs": 1865, "endMs": 2265 },
                  { "from": 24, "to": 28, "startMs": 2365, "endMs": 2765 },
                  { "from": 29, "to": 33, "startMs": 2815, "endMs": 3280 }
                ],
                "latin": "Ab ek kela. “Munh kholo, chanda maama!”"
              },
              {
                "text": "अप्पू पंजों पर डगमग। पर चंदा मामा तो जाग रहे हैं!",
                "audio": "appu-and-the-moon/3ebad99ecd7e85b5694ad653c6c9bd7d.m4a",
                "durationMs": 5270,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 11, "startMs": 430, "endMs": 830 },
                  { "from": 12, "to": 14, "startMs": 905, "endMs": 1305 },
                  { "from": 15, "to": 19, "startMs": 1430, "endMs": 1955 },
                  { "from": 21, "to": 23, "startMs": 2405, "endMs": 2655 },
                  { "from": 24, "to": 28, "startMs": 2755, "endMs": 3155 },
                  { "from": 29, "to": 33, "startMs": 3205, "endMs": 3555 },
                  { "from": 34, "to": 36, "startMs": 3630, "endMs": 3755 },
                  { "from": 37, "to": 40, "startMs": 3805, "endMs": 4080 },
                  { "from": 41, "to": 44, "startMs": 4105, "endMs": 4305 },
                  { "from": 45, "to": 48, "startMs": 4355, "endMs": 4570 }
                ],
                "latin": "Appu panjon par dagmag. Par chanda maama to jaag rahe hain!"
              }
            ],
            "ta": [
              {
                "text": "அடுத்து ஒரு வாழைப்பழம். “வாயைத் திற, நிலாவே!”",
                "audio": "appu-and-the-moon/1c6af662a7eab65078a83641469e8bd5.m4a",
                "durationMs": 4500,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 515 },
                  { "from": 8, "to": 11, "startMs": 615, "endMs": 940 },
                  { "from": 12, "to": 22, "startMs": 1040, "endMs": 1740 },
                  { "from": 25, "to": 31, "startMs": 2215, "endMs": 2565 },
                  { "from": 32, "to": 35, "startMs": 2615, "endMs": 2990 },
                  { "from": 37, "to": 43, "startMs": 3165, "endMs": 3800 }
                ],
                "latin": "Aduthu oru vaazhaippazham. “Vaayai thira, nilaave!”"
              },
              {
                "text": "அப்பு எக்கி நிற்கிறான். ஆனால் நிலா இன்னும் தூங்கவில்லையே!",
                "audio": "appu-and-the-moon/2eab6d9f5df7c2b9006546eefa973a53.m4a",
                "durationMs": 4990,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 11, "startMs": 455, "endMs": 830 },
                  { "from": 12, "to": 22, "startMs": 930, "endMs": 1705 },
                  { "from": 24, "to": 29, "startMs": 2205, "endMs": 2580 },
                  { "from": 30, "to": 34, "startMs": 2630, "endMs": 2955 },
                  { "from": 35, "to": 42, "startMs": 3030, "endMs": 3380 },
                  { "from": 43, "to": 56, "startMs": 3455, "endMs": 4290 }
                ],
                "latin": "Appu ekki nirkiraan. Aanaal nilaa innum thoongavillaiye!"
              }
            ],
            "kn": [
              {
                "text": "ಈಗ ಒಂದು ಬಾಳೆಹಣ್ಣು. “ಬಾಯಿ ತೆರೆ, ಚಂದಮಾಮ!”",
                "audio": "appu-and-the-moon/fba1e58c2741707df8f5294e578368ca.m4a",
                "durationMs": 4390,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 355 },
                  { "from": 3, "to": 7, "startMs": 430, "endMs": 755 },
                  { "from": 8, "to": 17, "startMs": 880, "endMs": 1630 },
                  { "from": 20, "to": 24, "startMs": 2180, "endMs": 2480 },
                  { "from": 25, "to": 29, "startMs": 2530, "endMs": 2830 },
                  { "from": 31, "to": 37, "startMs": 2955, "endMs": 3690 }
                ],
                "latin": "Eega ondu baalehannu. “Baayi tere, chandamaama!”"
              },
              {
                "text": "ಅಪ್ಪು ತುದಿಗಾಲಲ್ಲಿ ಓಲಾಡುತ್ತಾನೆ. ಆದರೆ ಚಂದಮಾಮ ಇನ್ನೂ ಮಲಗಿಲ್ಲ!",
                "audio": "appu-and-the-moon/3b5ed5647d02063936e1dec3efd12787.m4a",
                "durationMs": 6110,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 17, "startMs": 430, "endMs": 1355 },
                  { "from": 18, "to": 29, "startMs": 1480, "endMs": 2530 },
                  { "from": 31, "to": 35, "startMs": 3105, "endMs": 3480 },
                  { "from": 36, "to": 42, "startMs": 3555, "endMs": 4305 },
                  { "from": 43, "to": 48, "startMs": 4405, "endMs": 4705 },
                  { "from": 49, "to": 56, "startMs": 4780, "endMs": 5410 }
                ],
                "latin": "Appu tudigaalalli olaaduttaane. Aadare chandamaama innoo malagilla!"
              }
            ],
            "fr": [
              {
                "text": "Ensuite, une banane. « Ouvre grand la bouche, Lune ! »",
                "audio": "appu-and-the-moon/1f941d358f804320245b8335f02a9663.m4a",
                "durationMs": 3620,
                "words": [
                  { "from": 0, "to": 7, "startMs": 75, "endMs": 450 },
                  { "from": 9, "to": 12, "startMs": 500, "endMs": 575 },
                  { "from": 13, "to": 19, "startMs": 625, "endMs": 1150 },
                  { "from": 23, "to": 28, "startMs": 1575, "endMs": 1775 },
                  { "from": 29, "to": 34, "startMs": 1825, "endMs": 1975 },
                  { "from": 35, "to": 37, "startMs": 2000, "endMs": 2100 },
                  { "from": 38, "to": 44, "startMs": 2150, "endMs": 2425 },
                  { "from": 46, "to": 50, "startMs": 2500, "endMs": 2920 }
                ]
              },
              {
                "text": "Appou se hisse bien haut. Mais la lune ne dort pas !",
                "audio": "appu-and-the-moon/1f803edc3cf6bd842a00b694d51a13e9.m4a",
                "durationMs": 3480,
                "words": [
                  { "from": 0, "to": 5, "startMs": 100, "endMs": 325 },
                  { "from": 6, "to": 8, "startMs": 375, "endMs": 475 },
                  { "from": 9, "to": 14, "startMs": 500, "endMs": 625 },
                  { "from": 15, "to": 19, "startMs": 675, "endMs": 925 },
                  { "from": 20, "to": 24, "startMs": 975, "endMs": 1200 },
                  { "from": 26, "to": 30, "startMs": 1625, "endMs": 1725 },
                  { "from": 31, "to": 33, "startMs": 1775, "endMs": 1875 },
                  { "from": 34, "to": 38, "startMs": 1925, "endMs": 2100 },
                  { "from": 39, "to": 41, "startMs": 2125, "endMs": 2225 },
                  { "from": 42, "to": 46, "startMs": 2275, "endMs": 2450 },
                  { "from": 47, "to": 50, "startMs": 2525, "endMs": 2780 }
                ]
              }
            ],
            "es": [
              {
                "text": "Luego, un plátano. «¡Abre bien la boca, Luna!»",
                "audio": "appu-and-the-moon/f3016ec94dabe4f45cdaa4cbfff4af37.m4a",
                "durationMs": 3790,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 400 },
                  { "from": 7, "to": 9, "startMs": 450, "endMs": 550 },
                  { "from": 10, "to": 17, "startMs": 600, "endMs": 1225 },
                  { "from": 21, "to": 25, "startMs": 1675, "endMs": 1925 },
                  { "from": 26, "to": 30, "startMs": 1950, "endMs": 2150 },
                  { "from": 31, "to": 33, "startMs": 2175, "endMs": 2275 },
                  { "from": 34, "to": 38, "startMs": 2300, "endMs": 2600 },
                  { "from": 40, "to": 44, "startMs": 2675, "endMs": 3075 }
                ]
              },
              {
                "text": "Appu se tambalea de puntillas. ¡Pero la luna sigue despierta!",
                "audio": "appu-and-the-moon/2e44b1b935eb459f955c11efb5bb39ee.m4a",
                "durationMs": 4880,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 300 },
                  { "from": 5, "to": 7, "startMs": 350, "endMs": 450 },
                  { "from": 8, "to": 16, "startMs": 500, "endMs": 1050 },
                  { "from": 17, "to": 19, "startMs": 1075, "endMs": 1125 },
                  { "from": 20, "to": 29, "startMs": 1175, "endMs": 2075 },
                  { "from": 32, "to": 36, "startMs": 2475, "endMs": 2650 },
                  { "from": 37, "to": 39, "startMs": 2675, "endMs": 2775 },
                  { "from": 40, "to": 44, "startMs": 2825, "endMs": 3075 },
                  { "from": 45, "to": 50, "startMs": 3125, "endMs": 3375 },
                  { "from": 51, "to": 60, "startMs": 3400, "endMs": 4175 }
                ]
              }
            ],
            "de": [
              {
                "text": "Dann eine Banane. „Mund auf, lieber Mond!“",
                "audio": "appu-and-the-moon/eb37dad7538278ad1d96c87b7fdb8d6f.m4a",
                "durationMs": 3480,
                "words": [
                  { "from": 0, "to": 4, "startMs": 95, "endMs": 245 },
                  { "from": 5, "to": 9, "startMs": 270, "endMs": 470 },
                  { "from": 10, "to": 16, "startMs": 520, "endMs": 1045 },
                  { "from": 19, "to": 23, "startMs": 1445, "endMs": 1595 },
                  { "from": 24, "to": 27, "startMs": 1620, "endMs": 1820 },
                  { "from": 29, "to": 35, "startMs": 1895, "endMs": 2220 },
                  { "from": 36, "to": 40, "startMs": 2270, "endMs": 2780 }
                ]
              },
              {
                "text": "Appu wackelt auf Zehenspitzen. Aber der Mond ist noch wach!",
                "audio": "appu-and-the-moon/22f6becc463175d86d025fff4ac4e220.m4a",
                "durationMs": 4620,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 240 },
                  { "from": 5, "to": 12, "startMs": 290, "endMs": 665 },
                  { "from": 13, "to": 16, "startMs": 715, "endMs": 815 },
                  { "from": 17, "to": 29, "startMs": 865, "endMs": 1740 },
                  { "from": 31, "to": 35, "startMs": 2140, "endMs": 2390 },
                  { "from": 36, "to": 39, "startMs": 2440, "endMs": 2590 },
                  { "from": 40, "to": 44, "startMs": 2640, "endMs": 2965 },
                  { "from": 45, "to": 48, "startMs": 3015, "endMs": 3190 },
                  { "from": 49, "to": 53, "startMs": 3240, "endMs": 3415 },
                  { "from": 54, "to": 58, "startMs": 3465, "endMs": 3920 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/7229ba0566bfece82ca6a53faa4f2c70.webp",
          "lines": {
            "en": [
              {
                "text": "Then, a lullaby. “Little moon, little moon, sleep soon.”",
                "audio": "appu-and-the-moon/6cae854c7404b82a16e37a98924b7341.m4a",
                "durationMs": 4170,
                "words": [
                  { "from": 0, "to": 4, "startMs": 85, "endMs": 360 },
                  { "from": 6, "to": 7, "startMs": 435, "endMs": 485 },
                  { "from": 8, "to": 15, "startMs": 535, "endMs": 1235 },
                  { "from": 18, "to": 24, "startMs": 1735, "endMs": 1885 },
                  { "from": 25, "to": 29, "startMs": 1935, "endMs": 2135 },
                  { "from": 31, "to": 37, "startMs": 2185, "endMs": 2335 },
                  { "from": 38, "to": 42, "startMs": 2385, "endMs": 2710 },
                  { "from": 44, "to": 49, "startMs": 2810, "endMs": 3035 },
                  { "from": 50, "to": 54, "startMs": 3085, "endMs": 3470 }
                ]
              },
              {
                "text": "Frog is snoring. But the moon is still awake!",
                "audio": "appu-and-the-moon/c6fe904fd8a3c5df8b43387821f95410.m4a",
                "durationMs": 3970,
                "words": [
                  { "from": 0, "to": 4, "startMs": 115, "endMs": 440 },
                  { "from": 5, "to": 7, "startMs": 490, "endMs": 565 },
                  { "from": 8, "to": 15, "startMs": 640, "endMs": 1340 },
                  { "from": 17, "to": 20, "startMs": 1765, "endMs": 1865 },
                  { "from": 21, "to": 24, "startMs": 1890, "endMs": 1965 },
                  { "from": 25, "to": 29, "startMs": 2065, "endMs": 2340 },
                  { "from": 30, "to": 32, "startMs": 2390, "endMs": 2465 },
                  { "from": 33, "to": 38, "startMs": 2515, "endMs": 2715 },
                  { "from": 39, "to": 44, "startMs": 2765, "endMs": 3270 }
                ]
              }
            ],
            "hi": [
              {
                "text": "फिर एक लोरी। “सो जाओ, चंदा मामा, सो जाओ।”",
                "audio": "appu-and-the-moon/e695d356d0454f3ccfe7e7b4d25a34d6.m4a",
                "durationMs": 4440,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 255 },
                  { "from": 4, "to": 6, "startMs": 305, "endMs": 505 },
                  { "from": 7, "to": 11, "startMs": 580, "endMs": 980 },
                  { "from": 14, "to": 16, "startMs": 1480, "endMs": 1630 },
                  { "from": 17, "to": 20, "startMs": 1680, "endMs": 2105 },
                  { "from": 22, "to": 26, "startMs": 2280, "endMs": 2680 },
                  { "from": 27, "to": 31, "startMs": 2730, "endMs": 3080 },
                  { "from": 33, "to": 35, "startMs": 3180, "endMs": 3330 },
                  { "from": 36, "to": 39, "startMs": 3380, "endMs": 3740 }
                ],
                "latin": "Phir ek lori. “So jaao, chanda maama, so jaao.”"
              },
              {
                "text": "मेंढक के खर्राटे शुरू। पर चंदा मामा तो जाग रहे हैं!",
                "audio": "appu-and-the-moon/ee43a586709ff594ed2c62b0433ed831.m4a",
                "durationMs": 5210,
                "words": [
                  { "from": 0, "to": 5, "startMs": 105, "endMs": 580 },
                  { "from": 6, "to": 8, "startMs": 630, "endMs": 830 },
                  { "from": 9, "to": 16, "startMs": 905, "endMs": 1530 },
                  { "from": 17, "to": 21, "startMs": 1630, "endMs": 2080 },
                  { "from": 23, "to": 25, "startMs": 2505, "endMs": 2680 },
                  { "from": 26, "to": 30, "startMs": 2755, "endMs": 3155 },
                  { "from": 31, "to": 35, "startMs": 3205, "endMs": 3530 },
                  { "from": 36, "to": 38, "startMs": 3580, "endMs": 3705 },
                  { "from": 39, "to": 42, "startMs": 3755, "endMs": 4030 },
                  { "from": 43, "to": 46, "startMs": 4055, "endMs": 4255 },
                  { "from": 47, "to": 50, "startMs": 4305, "endMs": 4510 }
                ],
                "latin": "Mendhak ke kharraate shuru. Par chanda maama to jaag rahe hain!"
              }
            ],
            "ta": [
              {
                "text": "பிறகு ஒரு தாலாட்டு. “ஆராரோ, குட்டி நிலாவே, கண்ணுறங்கு.”",
                "audio": "appu-and-the-moon/ef8ac8d5b5f27c9160419b0d9eec5744.m4a",
                "durationMs": 5290,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 435 },
                  { "from": 6, "to": 9, "startMs": 535, "endMs": 785 },
                  { "from": 10, "to": 18, "startMs": 860, "endMs": 1585 },
                  { "from": 21, "to": 26, "startMs": 2085, "endMs": 2685 },
                  { "from": 28, "to": 34, "startMs": 2835, "endMs": 3235 },
                  { "from": 35, "to": 41, "startMs": 3310, "endMs": 3785 },
                  { "from": 43, "to": 53, "startMs": 3885, "endMs": 4590 }
                ],
                "latin": "Piragu oru thaalaattu. “Aaraaro, kutti nilaave, kannurangu.”"
              },
              {
                "text": "தவளை குறட்டை விடுகிறது. ஆனால் நிலா இன்னும் தூங்கவில்லையே!",
                "audio": "appu-and-the-moon/95fe8ca69e058965ed404cb1ae5e7fd2.m4a",
                "durationMs": 5220,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 385 },
                  { "from": 5, "to": 12, "startMs": 460, "endMs": 910 },
                  { "from": 13, "to": 22, "startMs": 1010, "endMs": 1860 },
                  { "from": 24, "to": 29, "startMs": 2385, "endMs": 2760 },
                  { "from": 30, "to": 34, "startMs": 2835, "endMs": 3160 },
                  { "from": 35, "to": 42, "startMs": 3235, "endMs": 3585 },
                  { "from": 43, "to": 56, "startMs": 3660, "endMs": 4520 }
                ],
                "latin": "Thavalai kurattai vidugiradhu. Aanaal nilaa innum thoongavillaiye!"
              }
            ],
            "kn": [
              {
                "text": "ಆಮೇಲೆ ಒಂದು ಜೋಗುಳ. “ಜೋ ಜೋ, ಮಲಗು ಚಂದಮಾಮ.”",
                "audio": "appu-and-the-moon/efc413a3918c5c8c9657c4f079fae494.m4a",
                "durationMs": 4640,
                "words": [
                  { "from": 0, "to": 5, "startMs": 55, "endMs": 555 },
                  { "from": 6, "to": 10, "startMs": 630, "endMs": 930 },
                  { "from": 11, "to": 16, "startMs": 1030, "endMs": 1630 },
                  { "from": 19, "to": 21, "startMs": 2155, "endMs": 2330 },
                  { "from": 22, "to": 24, "startMs": 2380, "endMs": 2605 },
                  { "from": 26, "to": 30, "startMs": 2755, "endMs": 3130 },
                  { "from": 31, "to": 37, "startMs": 3205, "endMs": 3940 }
                ],
                "latin": "Aamele ondu jogula. “Jo jo, malagu chandamaama.”"
              },
              {
                "text": "ಕಪ್ಪೆ ಗೊರಕೆ ಹೊಡೆಯುತ್ತಿದೆ. ಆದರೆ ಚಂದಮಾಮ ಇನ್ನೂ ಮಲಗಿಲ್ಲ!",
                "audio": "appu-and-the-moon/342250a7f93bc60efe82bbc1d6d5c528.m4a",
                "durationMs": 5560,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 405 },
                  { "from": 6, "to": 11, "startMs": 505, "endMs": 1005 },
                  { "from": 12, "to": 24, "startMs": 1105, "endMs": 2005 },
                  { "from": 26, "to": 30, "startMs": 2530, "endMs": 2930 },
                  { "from": 31, "to": 37, "startMs": 3005, "endMs": 3755 },
                  { "from": 38, "to": 43, "startMs": 3855, "endMs": 4155 },
                  { "from": 44, "to": 51, "startMs": 4205, "endMs": 4860 }
                ],
                "latin": "Kappe gorake hodeyuttide. Aadare chandamaama innoo malagilla!"
              }
            ],
            "fr": [
              {
                "text": "Puis, une berceuse. « Dodo, petite lune, fais dodo. »",
                "audio": "appu-and-the-moon/9b830becc58f224ab894881ea5018c25.m4a",
                "durationMs": 3790,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 200 },
                  { "from": 6, "to": 9, "startMs": 250, "endMs": 325 },
                  { "from": 10, "to": 18, "startMs": 375, "endMs": 1075 },
                  { "from": 22, "to": 26, "startMs": 1500, "endMs": 1775 },
                  { "from": 28, "to": 34, "startMs": 1850, "endMs": 2175 },
                  { "from": 35, "to": 39, "startMs": 2225, "endMs": 2450 },
                  { "from": 41, "to": 45, "startMs": 2525, "endMs": 2625 },
                  { "from": 46, "to": 50, "startMs": 2675, "endMs": 3090 }
                ]
              },
              {
                "text": "Grenouille ronfle déjà. Mais la lune ne dort pas !",
                "audio": "appu-and-the-moon/9cc16a961150cd6dae69ffc42dca1ec7.m4a",
                "durationMs": 3740,
                "words": [
                  { "from": 0, "to": 10, "startMs": 125, "endMs": 525 },
                  { "from": 11, "to": 17, "startMs": 575, "endMs": 875 },
                  { "from": 18, "to": 22, "startMs": 925, "endMs": 1475 },
                  { "from": 24, "to": 28, "startMs": 1900, "endMs": 2000 },
                  { "from": 29, "to": 31, "startMs": 2050, "endMs": 2150 },
                  { "from": 32, "to": 36, "startMs": 2200, "endMs": 2375 },
                  { "from": 37, "to": 39, "startMs": 2400, "endMs": 2500 },
                  { "from": 40, "to": 44, "startMs": 2550, "endMs": 2725 },
                  { "from": 45, "to": 48, "startMs": 2800, "endMs": 3040 }
                ]
              }
            ],
            "es": [
              {
                "text": "Después, una nana. «Luna, lunita, duérmete ya».",
                "audio": "appu-and-the-moon/ffbc615d9fa02ab7f1fb15a12860b7ed.m4a",
                "durationMs": 4060,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 475 },
                  { "from": 9, "to": 12, "startMs": 525, "endMs": 700 },
                  { "from": 13, "to": 17, "startMs": 750, "endMs": 1250 },
                  { "from": 20, "to": 24, "startMs": 1725, "endMs": 2000 },
                  { "from": 26, "to": 32, "startMs": 2050, "endMs": 2550 },
                  { "from": 34, "to": 42, "startMs": 2625, "endMs": 3050 },
                  { "from": 43, "to": 45, "startMs": 3100, "endMs": 3350 }
                ]
              },
              {
                "text": "Rana ya ronca. ¡Pero la luna sigue despierta!",
                "audio": "appu-and-the-moon/188997d339c451d671a29725b58ee369.m4a",
                "durationMs": 3890,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 325 },
                  { "from": 5, "to": 7, "startMs": 375, "endMs": 525 },
                  { "from": 8, "to": 13, "startMs": 575, "endMs": 1125 },
                  { "from": 16, "to": 20, "startMs": 1525, "endMs": 1700 },
                  { "from": 21, "to": 23, "startMs": 1725, "endMs": 1825 },
                  { "from": 24, "to": 28, "startMs": 1875, "endMs": 2100 },
                  { "from": 29, "to": 34, "startMs": 2150, "endMs": 2400 },
                  { "from": 35, "to": 44, "startMs": 2425, "endMs": 3175 }
                ]
              }
            ],
            "de": [
              {
                "text": "Nun ein Schlaflied. „Schlaf, kleiner Mond, schlaf ein.“",
                "audio": "appu-and-the-moon/ac6207a666c6fb21ab135ec20f1c0fbc.m4a",
                "durationMs": 3990,
                "words": [
                  { "from": 0, "to": 3, "startMs": 100, "endMs": 300 },
                  { "from": 4, "to": 7, "startMs": 350, "endMs": 450 },
                  { "from": 8, "to": 18, "startMs": 525, "endMs": 1050 },
                  { "from": 21, "to": 27, "startMs": 1450, "endMs": 1750 },
                  { "from": 29, "to": 36, "startMs": 1825, "endMs": 2125 },
                  { "from": 37, "to": 41, "startMs": 2175, "endMs": 2400 },
                  { "from": 43, "to": 49, "startMs": 2500, "endMs": 2825 },
                  { "from": 50, "to": 53, "startMs": 2875, "endMs": 3290 }
                ]
              },
              {
                "text": "Der Frosch schnarcht. Aber der Mond ist noch wach!",
                "audio": "appu-and-the-moon/1cd7dfb74e165b058785dd7c822a843b.m4a",
                "durationMs": 3920,
                "words": [
                  { "from": 0, "to": 3, "startMs": 85, "endMs": 235 },
                  { "from": 4, "to": 10, "startMs": 285, "endMs": 535 },
                  { "from": 11, "to": 20, "startMs": 610, "endMs": 1135 },
                  { "from": 22, "to": 26, "startMs": 1510, "endMs": 1735 },
                  { "from": 27, "to": 30, "startMs": 1785, "endMs": 1935 },
                  { "from": 31, "to": 35, "startMs": 1985, "endMs": 2235 },
                  { "from": 36, "to": 39, "startMs": 2285, "endMs": 2460 },
                  { "from": 40, "to": 44, "startMs": 2510, "endMs": 2685 },
                  { "from": 45, "to": 49, "startMs": 2735, "endMs": 3220 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/566ab5a29e97314d018d4bdb20561ff1.webp",
          "lines": {
            "en": [
              {
                "text": "Appu yawns. Mama covers him with his red blanket.",
                "audio": "appu-and-the-moon/9cea2a90e473cb1a076a8814c938456e.m4a",
                "durationMs": 4430,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 330 },
                  { "from": 5, "to": 10, "startMs": 405, "endMs": 1130 },
                  { "from": 12, "to": 16, "startMs": 1605, "endMs": 1880 },
                  { "from": 17, "to": 23, "startMs": 1955, "endMs": 2280 },
                  { "from": 24, "to": 27, "startMs": 2305, "endMs": 2480 },
                  { "from": 28, "to": 32, "startMs": 2530, "endMs": 2630 },
                  { "from": 33, "to": 36, "startMs": 2655, "endMs": 2780 },
                  { "from": 37, "to": 40, "startMs": 2830, "endMs": 3030 },
                  { "from": 41, "to": 48, "startMs": 3080, "endMs": 3730 }
                ]
              },
              {
                "text": "“Mama, look! The moon has no blanket!”",
                "audio": "appu-and-the-moon/0dba9baac60c150ffc1800e7c08ea6e1.m4a",
                "durationMs": 3490,
                "words": [
                  { "from": 1, "to": 5, "startMs": 75, "endMs": 400 },
                  { "from": 7, "to": 11, "startMs": 475, "endMs": 900 },
                  { "from": 13, "to": 16, "startMs": 1325, "endMs": 1400 },
                  { "from": 17, "to": 21, "startMs": 1450, "endMs": 1700 },
                  { "from": 22, "to": 25, "startMs": 1750, "endMs": 1900 },
                  { "from": 26, "to": 28, "startMs": 1950, "endMs": 2075 },
                  { "from": 29, "to": 36, "startMs": 2125, "endMs": 2790 }
                ]
              }
            ],
            "hi": [
              {
                "text": "अप्पू उबासी लेता है। माँ उसे लाल कंबल ओढ़ाती हैं।",
                "audio": "appu-and-the-moon/834e86cd6651a16798c7cd625610c8d3.m4a",
                "durationMs": 5160,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 430 },
                  { "from": 6, "to": 11, "startMs": 530, "endMs": 1005 },
                  { "from": 12, "to": 16, "startMs": 1055, "endMs": 1380 },
                  { "from": 17, "to": 19, "startMs": 1430, "endMs": 1755 },
                  { "from": 21, "to": 24, "startMs": 2205, "endMs": 2430 },
                  { "from": 25, "to": 28, "startMs": 2480, "endMs": 2730 },
                  { "from": 29, "to": 32, "startMs": 2805, "endMs": 3105 },
                  { "from": 33, "to": 37, "startMs": 3180, "endMs": 3630 },
                  { "from": 38, "to": 44, "startMs": 3705, "endMs": 4180 },
                  { "from": 45, "to": 48, "startMs": 4230, "endMs": 4460 }
                ],
                "latin": "Appu ubaasi leta hai. Maa use laal kambal odhaati hain."
              },
              {
                "text": "“माँ, देखो! चंदा मामा के पास कंबल ही नहीं!”",
                "audio": "appu-and-the-moon/48c4a69795774265c84a638a22b5508c.m4a",
                "durationMs": 4600,
                "words": [
                  { "from": 1, "to": 4, "startMs": 120, "endMs": 395 },
                  { "from": 6, "to": 10, "startMs": 520, "endMs": 1020 },
                  { "from": 12, "to": 16, "startMs": 1520, "endMs": 1945 },
                  { "from": 17, "to": 21, "startMs": 2020, "endMs": 2370 },
                  { "from": 22, "to": 24, "startMs": 2420, "endMs": 2545 },
                  { "from": 25, "to": 28, "startMs": 2620, "endMs": 2945 },
                  { "from": 29, "to": 33, "startMs": 2995, "endMs": 3345 },
                  { "from": 34, "to": 36, "startMs": 3395, "endMs": 3495 },
                  { "from": 37, "to": 41, "startMs": 3545, "endMs": 3900 }
                ],
                "latin": "“Maa, dekho! Chanda maama ke paas kambal hi nahin!”"
              }
            ],
            "ta": [
              {
                "text": "அப்பு கொட்டாவி விடுகிறான். அம்மா அவனுக்குச் சிவப்புப் போர்வை போர்த்துகிறார்.",
                "audio": "appu-and-the-moon/d6c19c56f7d69f1c3ca76e71082c6b89.m4a",
                "durationMs": 6470,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 330 },
                  { "from": 6, "to": 14, "startMs": 405, "endMs": 1130 },
                  { "from": 15, "to": 25, "startMs": 1255, "endMs": 2130 },
                  { "from": 27, "to": 32, "startMs": 2630, "endMs": 3055 },
                  { "from": 33, "to": 43, "startMs": 3130, "endMs": 3780 },
                  { "from": 44, "to": 53, "startMs": 3880, "endMs": 4430 },
                  { "from": 54, "to": 60, "startMs": 4530, "endMs": 4855 },
                  { "from": 61, "to": 75, "startMs": 4930, "endMs": 5770 }
                ],
                "latin": "Appu kottaavi vidugiraan. Ammaa avanukku sivappu porvai porthugiraar."
              },
              {
                "text": "“அம்மா, பாருங்கள்! நிலாவுக்குப் போர்வையே இல்லை!”",
                "audio": "appu-and-the-moon/c58f2b167459b5510b69994879564302.m4a",
                "durationMs": 4280,
                "words": [
                  { "from": 1, "to": 6, "startMs": 50, "endMs": 465 },
                  { "from": 8, "to": 17, "startMs": 590, "endMs": 1340 },
                  { "from": 19, "to": 31, "startMs": 1865, "endMs": 2515 },
                  { "from": 32, "to": 40, "startMs": 2590, "endMs": 3040 },
                  { "from": 41, "to": 46, "startMs": 3090, "endMs": 3580 }
                ],
                "latin": "“Ammaa, paarungal! Nilaavukku porvaiye illai!”"
              }
            ],
            "kn": [
              {
                "text": "ಅಪ್ಪು ಆಕಳಿಸುತ್ತಾನೆ. ಅಮ್ಮ ಅವನಿಗೆ ಕೆಂಪು ಕಂಬಳಿ ಹೊದಿಸುತ್ತಾಳೆ.",
                "audio": "appu-and-the-moon/8e881d847c9902c7a09f158c34616599.m4a",
                "durationMs": 5750,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 415 },
                  { "from": 6, "to": 18, "startMs": 540, "endMs": 1640 },
                  { "from": 20, "to": 24, "startMs": 2140, "endMs": 2515 },
                  { "from": 25, "to": 31, "startMs": 2590, "endMs": 3090 },
                  { "from": 32, "to": 37, "startMs": 3165, "endMs": 3515 },
                  { "from": 38, "to": 43, "startMs": 3590, "endMs": 4090 },
                  { "from": 44, "to": 56, "startMs": 4165, "endMs": 5050 }
                ],
                "latin": "Appu aakalisuttaane. Amma avanige kempu kambali hodisuttaale."
              },
              {
                "text": "“ಅಮ್ಮಾ, ನೋಡು! ಚಂದಮಾಮನಿಗೆ ಕಂಬಳಿಯೇ ಇಲ್ಲ!”",
                "audio": "appu-and-the-moon/dbdb2cb07eaba6710ed4e75eb8e51a73.m4a",
                "durationMs": 4300,
                "words": [
                  { "from": 1, "to": 6, "startMs": 50, "endMs": 505 },
                  { "from": 8, "to": 12, "startMs": 655, "endMs": 1155 },
                  { "from": 14, "to": 24, "startMs": 1655, "endMs": 2530 },
                  { "from": 25, "to": 32, "startMs": 2605, "endMs": 3130 },
                  { "from": 33, "to": 37, "startMs": 3180, "endMs": 3600 }
                ],
                "latin": "“Ammaa, nodu! Chandamaamanige kambaliye illa!”"
              }
            ],
            "fr": [
              {
                "text": "Appou bâille. Maman l’enveloppe dans sa couverture rouge.",
                "audio": "appu-and-the-moon/d1f6b5d21db612813d1ab42d6b761fd7.m4a",
                "durationMs": 3990,
                "words": [
                  { "from": 0, "to": 5, "startMs": 75, "endMs": 325 },
                  { "from": 6, "to": 12, "startMs": 400, "endMs": 825 },
                  { "from": 14, "to": 19, "startMs": 1275, "endMs": 1525 },
                  { "from": 20, "to": 31, "startMs": 1550, "endMs": 1925 },
                  { "from": 32, "to": 36, "startMs": 1950, "endMs": 2050 },
                  { "from": 37, "to": 39, "startMs": 2100, "endMs": 2200 },
                  { "from": 40, "to": 50, "startMs": 2250, "endMs": 2750 },
                  { "from": 51, "to": 56, "startMs": 2800, "endMs": 3290 }
                ]
              },
              {
                "text": "« Maman, regarde ! La lune n’a pas de couverture ! »",
                "audio": "appu-and-the-moon/b5db05dcab92fde4219847c41772673d.m4a",
                "durationMs": 3790,
                "words": [
                  { "from": 2, "to": 7, "startMs": 100, "endMs": 375 },
                  { "from": 9, "to": 16, "startMs": 450, "endMs": 1100 },
                  { "from": 19, "to": 21, "startMs": 1550, "endMs": 1650 },
                  { "from": 22, "to": 26, "startMs": 1700, "endMs": 1900 },
                  { "from": 27, "to": 30, "startMs": 1925, "endMs": 2025 },
                  { "from": 31, "to": 34, "startMs": 2075, "endMs": 2175 },
                  { "from": 35, "to": 37, "startMs": 2200, "endMs": 2275 },
                  { "from": 38, "to": 48, "startMs": 2325, "endMs": 3090 }
                ]
              }
            ],
            "es": [
              {
                "text": "Appu bosteza. Mamá lo tapa con su manta roja.",
                "audio": "appu-and-the-moon/98354c91c3a95ff1c0d70dad1bbc73b9.m4a",
                "durationMs": 4160,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 300 },
                  { "from": 5, "to": 12, "startMs": 350, "endMs": 1075 },
                  { "from": 14, "to": 18, "startMs": 1525, "endMs": 1775 },
                  { "from": 19, "to": 21, "startMs": 1800, "endMs": 1900 },
                  { "from": 22, "to": 26, "startMs": 1950, "endMs": 2250 },
                  { "from": 27, "to": 30, "startMs": 2300, "endMs": 2450 },
                  { "from": 31, "to": 33, "startMs": 2500, "endMs": 2600 },
                  { "from": 34, "to": 39, "startMs": 2625, "endMs": 2950 },
                  { "from": 40, "to": 44, "startMs": 3000, "endMs": 3450 }
                ]
              },
              {
                "text": "«¡Mira, mamá! ¡La luna no tiene manta!»",
                "audio": "appu-and-the-moon/01b2385ffdddec879449d6e9251cee2d.m4a",
                "durationMs": 3290,
                "words": [
                  { "from": 2, "to": 6, "startMs": 50, "endMs": 325 },
                  { "from": 8, "to": 12, "startMs": 375, "endMs": 775 },
                  { "from": 15, "to": 17, "startMs": 1175, "endMs": 1275 },
                  { "from": 18, "to": 22, "startMs": 1325, "endMs": 1550 },
                  { "from": 23, "to": 25, "startMs": 1575, "endMs": 1675 },
                  { "from": 26, "to": 31, "startMs": 1725, "endMs": 2000 },
                  { "from": 32, "to": 37, "startMs": 2050, "endMs": 2575 }
                ]
              }
            ],
            "de": [
              {
                "text": "Appu gähnt. Mama legt ihm seine rote Decke um.",
                "audio": "appu-and-the-moon/9aeb00ebc53cc80b1e00e12e6fbb0237.m4a",
                "durationMs": 3560,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 275 },
                  { "from": 5, "to": 10, "startMs": 325, "endMs": 700 },
                  { "from": 12, "to": 16, "startMs": 775, "endMs": 1025 },
                  { "from": 17, "to": 21, "startMs": 1075, "endMs": 1375 },
                  { "from": 22, "to": 25, "startMs": 1425, "endMs": 1525 },
                  { "from": 26, "to": 31, "startMs": 1575, "endMs": 1800 },
                  { "from": 32, "to": 36, "startMs": 1825, "endMs": 2075 },
                  { "from": 37, "to": 42, "startMs": 2125, "endMs": 2400 },
                  { "from": 43, "to": 45, "startMs": 2450, "endMs": 2860 }
                ]
              },
              {
                "text": "„Mama, schau! Der Mond hat gar keine Decke!“",
                "audio": "appu-and-the-moon/a0b3c89d52ed65f854464c3765cb886b.m4a",
                "durationMs": 3320,
                "words": [
                  { "from": 1, "to": 5, "startMs": 100, "endMs": 375 },
                  { "from": 7, "to": 12, "startMs": 475, "endMs": 675 },
                  { "from": 14, "to": 17, "startMs": 750, "endMs": 900 },
                  { "from": 18, "to": 22, "startMs": 950, "endMs": 1150 },
                  { "from": 23, "to": 26, "startMs": 1200, "endMs": 1350 },
                  { "from": 27, "to": 30, "startMs": 1400, "endMs": 1625 },
                  { "from": 31, "to": 36, "startMs": 1675, "endMs": 1950 },
                  { "from": 37, "to": 42, "startMs": 2000, "endMs": 2620 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/a36a0783cf5e0072a6d37b81d2641b98.webp",
          "lines": {
            "en": [
              {
                "text": "Up go two trunks. One, two, three, blow!",
                "audio": "appu-and-the-moon/bdf00d5a76bb4e36739a9c7c1e191ea4.m4a",
                "durationMs": 3690,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 175 },
                  { "from": 3, "to": 5, "startMs": 225, "endMs": 350 },
                  { "from": 6, "to": 9, "startMs": 425, "endMs": 575 },
                  { "from": 10, "to": 16, "startMs": 625, "endMs": 1250 },
                  { "from": 18, "to": 21, "startMs": 1700, "endMs": 1900 },
                  { "from": 23, "to": 26, "startMs": 1975, "endMs": 2150 },
                  { "from": 28, "to": 33, "startMs": 2250, "endMs": 2475 },
                  { "from": 35, "to": 39, "startMs": 2550, "endMs": 2990 }
                ]
              },
              {
                "text": "A soft cloud covers the moon, up to its chin.",
                "audio": "appu-and-the-moon/ab98c376a272444a262b1528036c52f3.m4a",
                "durationMs": 3560,
                "words": [
                  { "from": 0, "to": 1, "startMs": 50, "endMs": 95 },
                  { "from": 2, "to": 6, "startMs": 195, "endMs": 495 },
                  { "from": 7, "to": 12, "startMs": 545, "endMs": 845 },
                  { "from": 13, "to": 19, "startMs": 895, "endMs": 1170 },
                  { "from": 20, "to": 23, "startMs": 1195, "endMs": 1245 },
                  { "from": 24, "to": 28, "startMs": 1295, "endMs": 1770 },
                  { "from": 30, "to": 32, "startMs": 1895, "endMs": 2045 },
                  { "from": 33, "to": 35, "startMs": 2095, "endMs": 2195 },
                  { "from": 36, "to": 39, "startMs": 2245, "endMs": 2395 },
                  { "from": 40, "to": 44, "startMs": 2470, "endMs": 2860 }
                ]
              }
            ],
            "hi": [
              {
                "text": "दो सूँडें ऊपर उठती हैं। एक, दो, तीन, फूँको!",
                "audio": "appu-and-the-moon/3912d3e011a3c5a155e6bf0b89c8f176.m4a",
                "durationMs": 4690,
                "words": [
                  { "from": 0, "to": 2, "startMs": 130, "endMs": 305 },
                  { "from": 3, "to": 9, "startMs": 405, "endMs": 830 },
                  { "from": 10, "to": 13, "startMs": 905, "endMs": 1205 },
                  { "from": 14, "to": 18, "startMs": 1255, "endMs": 1655 },
                  { "from": 19, "to": 22, "startMs": 1705, "endMs": 2055 },
                  { "from": 24, "to": 26, "startMs": 2505, "endMs": 2730 },
                  { "from": 28, "to": 30, "startMs": 2830, "endMs": 3005 },
                  { "from": 32, "to": 35, "startMs": 3080, "endMs": 3330 },
                  { "from": 37, "to": 42, "startMs": 3405, "endMs": 3990 }
                ],
                "latin": "Do soondein oopar uthti hain. Ek, do, teen, phoonko!"
              },
              {
                "text": "नरम बादल चंदा मामा को ठोड़ी तक ढक देता है।",
                "audio": "appu-and-the-moon/56bbff843c7240d3eb662c54c10af24c.m4a",
                "durationMs": 4640,
                "words": [
                  { "from": 0, "to": 3, "startMs": 110, "endMs": 460 },
                  { "from": 4, "to": 8, "startMs": 535, "endMs": 985 },
                  { "from": 9, "to": 13, "startMs": 1085, "endMs": 1560 },
                  { "from": 14, "to": 18, "startMs": 1660, "endMs": 2010 },
                  { "from": 19, "to": 21, "startMs": 2060, "endMs": 2285 },
                  { "from": 22, "to": 27, "startMs": 2410, "endMs": 2735 },
                  { "from": 28, "to": 30, "startMs": 2785, "endMs": 3010 },
                  { "from": 31, "to": 33, "startMs": 3085, "endMs": 3310 },
                  { "from": 34, "to": 38, "startMs": 3360, "endMs": 3685 },
                  { "from": 39, "to": 41, "startMs": 3735, "endMs": 3940 }
                ],
                "latin": "Naram baadal chanda maama ko thodi tak dhak deta hai."
              }
            ],
            "ta": [
              {
                "text": "இரண்டு தும்பிக்கைகள் உயர்கின்றன. ஒன்று, இரண்டு, மூன்று, ஊது!",
                "audio": "appu-and-the-moon/40ce8912b206ed074b8649fb6c7ad2de.m4a",
                "durationMs": 5410,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 405 },
                  { "from": 7, "to": 20, "startMs": 480, "endMs": 1255 },
                  { "from": 21, "to": 31, "startMs": 1355, "endMs": 2105 },
                  { "from": 33, "to": 38, "startMs": 2580, "endMs": 3055 },
                  { "from": 40, "to": 46, "startMs": 3205, "endMs": 3655 },
                  { "from": 48, "to": 54, "startMs": 3805, "endMs": 4180 },
                  { "from": 56, "to": 59, "startMs": 4280, "endMs": 4710 }
                ],
                "latin": "Irandu thumbikkaigal uyargindrana. Ondru, irandu, moondru, oodhu!"
              },
              {
                "text": "பஞ்சு மேகம் நிலாவைத் தாடை வரை போர்த்துகிறது.",
                "audio": "appu-and-the-moon/e831da2508096f1e3af1794fd3be23c6.m4a",
                "durationMs": 4240,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 360 },
                  { "from": 6, "to": 11, "startMs": 460, "endMs": 1060 },
                  { "from": 12, "to": 20, "startMs": 1210, "endMs": 1785 },
                  { "from": 21, "to": 25, "startMs": 1860, "endMs": 2260 },
                  { "from": 26, "to": 29, "startMs": 2335, "endMs": 2560 },
                  { "from": 30, "to": 43, "startMs": 2635, "endMs": 3540 }
                ],
                "latin": "Panju megam nilaavai thaadai varai porthugiradhu."
              }
            ],
            "kn": [
              {
                "text": "ಎರಡು ಸೊಂಡಿಲುಗಳು ಮೇಲೇಳುತ್ತವೆ. ಒಂದು, ಎರಡು, ಮೂರು, ಊದು!",
                "audio": "appu-and-the-moon/4df2ccfe844985e6daa5939470e2a1fe.m4a",
                "durationMs": 5520,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 390 },
                  { "from": 5, "to": 15, "startMs": 490, "endMs": 1240 },
                  { "from": 16, "to": 27, "startMs": 1365, "endMs": 2265 },
                  { "from": 29, "to": 33, "startMs": 2815, "endMs": 3240 },
                  { "from": 35, "to": 39, "startMs": 3390, "endMs": 3815 },
                  { "from": 41, "to": 45, "startMs": 3965, "endMs": 4290 },
                  { "from": 47, "to": 50, "startMs": 4390, "endMs": 4820 }
                ],
                "latin": "Eradu sondilugalu meleluttave. Ondu, eradu, mooru, oodu!"
              },
              {
                "text": "ಮೆತ್ತನೆಯ ಮೋಡ ಚಂದಮಾಮನನ್ನು ಗಲ್ಲದವರೆಗೆ ಮುಚ್ಚುತ್ತದೆ.",
                "audio": "appu-and-the-moon/e5709115e541115e9877cc8e02122c5a.m4a",
                "durationMs": 5320,
                "words": [
                  { "from": 0, "to": 8, "startMs": 110, "endMs": 860 },
                  { "from": 9, "to": 12, "startMs": 1010, "endMs": 1360 },
                  { "from": 13, "to": 24, "startMs": 1460, "endMs": 2685 },
                  { "from": 25, "to": 35, "startMs": 2860, "endMs": 3735 },
                  { "from": 36, "to": 47, "startMs": 3835, "endMs": 4620 }
                ],
                "latin": "Mettaneya moda chandamaamanannu galladavarege mucchuttade."
              }
            ],
            "fr": [
              {
                "text": "Deux trompes se lèvent. Un, deux, trois, soufflez !",
                "audio": "appu-and-the-moon/d468bf744b5ae78e1fd3c5be00383052.m4a",
                "durationMs": 3490,
                "words": [
                  { "from": 0, "to": 4, "startMs": 125, "endMs": 275 },
                  { "from": 5, "to": 12, "startMs": 325, "endMs": 575 },
                  { "from": 13, "to": 15, "startMs": 625, "endMs": 725 },
                  { "from": 16, "to": 22, "startMs": 775, "endMs": 1250 },
                  { "from": 24, "to": 26, "startMs": 1700, "endMs": 1825 },
                  { "from": 28, "to": 32, "startMs": 1875, "endMs": 1975 },
                  { "from": 34, "to": 39, "startMs": 2050, "endMs": 2250 },
                  { "from": 41, "to": 49, "startMs": 2325, "endMs": 2790 }
                ]
              },
              {
                "text": "Un nuage tout doux borde la lune jusqu’au menton.",
                "audio": "appu-and-the-moon/cc8eec0ae01f5fd6830c455f4a21770f.m4a",
                "durationMs": 3220,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 8, "startMs": 250, "endMs": 725 },
                  { "from": 9, "to": 13, "startMs": 825, "endMs": 925 },
                  { "from": 14, "to": 18, "startMs": 975, "endMs": 1050 },
                  { "from": 19, "to": 24, "startMs": 1100, "endMs": 1350 },
                  { "from": 25, "to": 27, "startMs": 1400, "endMs": 1500 },
                  { "from": 28, "to": 32, "startMs": 1550, "endMs": 1725 },
                  { "from": 33, "to": 41, "startMs": 1775, "endMs": 2050 },
                  { "from": 42, "to": 48, "startMs": 2075, "endMs": 2520 }
                ]
              }
            ],
            "es": [
              {
                "text": "Arriba las dos trompas. Una, dos, tres, ¡a soplar!",
                "audio": "appu-and-the-moon/0bffb1738b2bd00e72ede5e9d8fc5705.m4a",
                "durationMs": 4310,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 325 },
                  { "from": 7, "to": 10, "startMs": 350, "endMs": 475 },
                  { "from": 11, "to": 14, "startMs": 500, "endMs": 675 },
                  { "from": 15, "to": 22, "startMs": 725, "endMs": 1450 },
                  { "from": 24, "to": 27, "startMs": 1900, "endMs": 2150 },
                  { "from": 29, "to": 32, "startMs": 2225, "endMs": 2525 },
                  { "from": 34, "to": 38, "startMs": 2600, "endMs": 2875 },
                  { "from": 41, "to": 42, "startMs": 2925, "endMs": 2975 },
                  { "from": 43, "to": 49, "startMs": 3025, "endMs": 3610 }
                ]
              },
              {
                "text": "Una nube suave arropa a la luna hasta la barbilla.",
                "audio": "appu-and-the-moon/535846a40e1dd48d24b2855c6b701779.m4a",
                "durationMs": 3890,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 225 },
                  { "from": 4, "to": 8, "startMs": 275, "endMs": 575 },
                  { "from": 9, "to": 14, "startMs": 650, "endMs": 1000 },
                  { "from": 15, "to": 21, "startMs": 1075, "endMs": 1450 },
                  { "from": 22, "to": 23, "startMs": 1500, "endMs": 1525 },
                  { "from": 24, "to": 26, "startMs": 1550, "endMs": 1650 },
                  { "from": 27, "to": 31, "startMs": 1700, "endMs": 2125 },
                  { "from": 32, "to": 37, "startMs": 2200, "endMs": 2425 },
                  { "from": 38, "to": 40, "startMs": 2450, "endMs": 2525 },
                  { "from": 41, "to": 49, "startMs": 2550, "endMs": 3190 }
                ]
              }
            ],
            "de": [
              {
                "text": "Zwei Rüssel gehen hoch. Eins, zwei, drei, pusten!",
                "audio": "appu-and-the-moon/3fafaf6d4c40b2ced718b7d7b04459bb.m4a",
                "durationMs": 4060,
                "words": [
                  { "from": 0, "to": 4, "startMs": 75, "endMs": 250 },
                  { "from": 5, "to": 11, "startMs": 300, "endMs": 625 },
                  { "from": 12, "to": 17, "startMs": 675, "endMs": 975 },
                  { "from": 18, "to": 22, "startMs": 1025, "endMs": 1375 },
                  { "from": 24, "to": 28, "startMs": 1750, "endMs": 2000 },
                  { "from": 30, "to": 34, "startMs": 2075, "endMs": 2325 },
                  { "from": 36, "to": 40, "startMs": 2400, "endMs": 2650 },
                  { "from": 42, "to": 48, "startMs": 2725, "endMs": 3360 }
                ]
              },
              {
                "text": "Eine weiche Wolke deckt den Mond zu, bis ans Kinn.",
                "audio": "appu-and-the-moon/6af0926536867c3ca046497e6537f7cf.m4a",
                "durationMs": 3590,
                "words": [
                  { "from": 0, "to": 4, "startMs": 60, "endMs": 260 },
                  { "from": 5, "to": 11, "startMs": 310, "endMs": 560 },
                  { "from": 12, "to": 17, "startMs": 610, "endMs": 910 },
                  { "from": 18, "to": 23, "startMs": 960, "endMs": 1210 },
                  { "from": 24, "to": 27, "startMs": 1260, "endMs": 1460 },
                  { "from": 28, "to": 32, "startMs": 1510, "endMs": 1735 },
                  { "from": 33, "to": 35, "startMs": 1810, "endMs": 1960 },
                  { "from": 37, "to": 40, "startMs": 2010, "endMs": 2160 },
                  { "from": 41, "to": 44, "startMs": 2210, "endMs": 2385 },
                  { "from": 45, "to": 49, "startMs": 2435, "endMs": 2890 }
                ]
              }
            ]
          }
        },
        {
          "picture": "appu-and-the-moon/fc6012154b72511ff89be6ffd3d3d76a.webp",
          "lines": {
            "en": [
              {
                "text": "The moon shuts its eyes. Is Appu still awake?",
                "audio": "appu-and-the-moon/942bc16c3b90125c194a16deb30932ba.m4a",
                "durationMs": 3940,
                "words": [
                  { "from": 0, "to": 3, "startMs": 55, "endMs": 130 },
                  { "from": 4, "to": 8, "startMs": 180, "endMs": 455 },
                  { "from": 9, "to": 14, "startMs": 555, "endMs": 780 },
                  { "from": 15, "to": 18, "startMs": 805, "endMs": 930 },
                  { "from": 19, "to": 23, "startMs": 980, "endMs": 1580 },
                  { "from": 25, "to": 27, "startMs": 2055, "endMs": 2155 },
                  { "from": 28, "to": 32, "startMs": 2205, "endMs": 2430 },
                  { "from": 33, "to": 38, "startMs": 2480, "endMs": 2680 },
                  { "from": 39, "to": 44, "startMs": 2730, "endMs": 3240 }
                ]
              },
              {
                "text": "No, he’s fast asleep beside Mama. Good night, Appu.",
                "audio": "appu-and-the-moon/b85da6623c5a8ae7bf3058e0d1851604.m4a",
                "durationMs": 4530,
                "words": [
                  { "from": 0, "to": 2, "startMs": 85, "endMs": 335 },
                  { "from": 4, "to": 8, "startMs": 410, "endMs": 585 },
                  { "from": 9, "to": 13, "startMs": 635, "endMs": 910 },
                  { "from": 14, "to": 20, "startMs": 935, "endMs": 1260 },
                  { "from": 21, "to": 27, "startMs": 1310, "endMs": 1660 },
                  { "from": 28, "to": 32, "startMs": 1710, "endMs": 2260 },
                  { "from": 34, "to": 38, "startMs": 2810, "endMs": 2985 },
                  { "from": 39, "to": 44, "startMs": 3035, "endMs": 3310 },
                  { "from": 46, "to": 50, "startMs": 3385, "endMs": 3830 }
                ]
              }
            ],
            "hi": [
              {
                "text": "चंदा मामा की आँखें बंद। क्या अप्पू जाग रहा है?",
                "audio": "appu-and-the-moon/3f858af9e5bb246130afd4d4cda8d250.m4a",
                "durationMs": 4800,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 440 },
                  { "from": 5, "to": 9, "startMs": 515, "endMs": 890 },
                  { "from": 10, "to": 12, "startMs": 965, "endMs": 1140 },
                  { "from": 13, "to": 18, "startMs": 1265, "endMs": 1715 },
                  { "from": 19, "to": 22, "startMs": 1790, "endMs": 2140 },
                  { "from": 24, "to": 28, "startMs": 2640, "endMs": 2890 },
                  { "from": 29, "to": 34, "startMs": 2965, "endMs": 3290 },
                  { "from": 35, "to": 38, "startMs": 3340, "endMs": 3590 },
                  { "from": 39, "to": 42, "startMs": 3615, "endMs": 3865 },
                  { "from": 43, "to": 45, "startMs": 3915, "endMs": 4100 }
                ],
                "latin": "Chanda maama ki aankhein band. Kya appu jaag raha hai?"
              },
              {
                "text": "नहीं, वह माँ से लगकर सो गया। शुभ रात्रि, अप्पू।",
                "audio": "appu-and-the-moon/f9d6fefcc9ab8a557bd92d2bb53aa39e.m4a",
                "durationMs": 5050,
                "words": [
                  { "from": 0, "to": 4, "startMs": 115, "endMs": 490 },
                  { "from": 6, "to": 8, "startMs": 590, "endMs": 765 },
                  { "from": 9, "to": 12, "startMs": 890, "endMs": 1090 },
                  { "from": 13, "to": 15, "startMs": 1165, "endMs": 1315 },
                  { "from": 16, "to": 20, "startMs": 1390, "endMs": 1790 },
                  { "from": 21, "to": 23, "startMs": 1865, "endMs": 2015 },
                  { "from": 24, "to": 27, "startMs": 2065, "endMs": 2515 },
                  { "from": 29, "to": 32, "startMs": 3015, "endMs": 3240 },
                  { "from": 33, "to": 39, "startMs": 3290, "endMs": 3765 },
                  { "from": 41, "to": 46, "startMs": 3890, "endMs": 4350 }
                ],
                "latin": "Nahin, woh maa se lagkar so gaya. Shubh raatri, appu."
              }
            ],
            "ta": [
              {
                "text": "நிலா கண்களை மூடுகிறது. அப்பு இன்னும் விழித்திருக்கிறானா?",
                "audio": "appu-and-the-moon/9f0c4244feff618092f647452b9f1a6a.m4a",
                "durationMs": 5370,
                "words": [
                  { "from": 0, "to": 4, "startMs": 110, "endMs": 410 },
                  { "from": 5, "to": 11, "startMs": 485, "endMs": 1135 },
                  { "from": 12, "to": 21, "startMs": 1285, "endMs": 2110 },
                  { "from": 23, "to": 28, "startMs": 2610, "endMs": 2960 },
                  { "from": 29, "to": 36, "startMs": 3060, "endMs": 3460 },
                  { "from": 37, "to": 55, "startMs": 3535, "endMs": 4670 }
                ],
                "latin": "Nilaa kangalai moodugiradhu. Appu innum vizhithirukkiraanaa?"
              },
              {
                "text": "இல்லை, அம்மா அருகில் தூங்கிவிட்டான். நன்றாகத் தூங்கு, அப்பு.",
                "audio": "appu-and-the-moon/e794f93267c4cff58c3635faa705c4fc.m4a",
                "durationMs": 5600,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 490 },
                  { "from": 7, "to": 12, "startMs": 665, "endMs": 1090 },
                  { "from": 13, "to": 20, "startMs": 1165, "endMs": 1615 },
                  { "from": 21, "to": 35, "startMs": 1715, "endMs": 2740 },
                  { "from": 37, "to": 45, "startMs": 3265, "endMs": 3840 },
                  { "from": 46, "to": 52, "startMs": 3915, "endMs": 4340 },
                  { "from": 54, "to": 59, "startMs": 4465, "endMs": 4900 }
                ],
                "latin": "Illai, ammaa arugil thoongivittaan. Nandraaga thoongu, appu."
              }
            ],
            "kn": [
              {
                "text": "ಚಂದಮಾಮ ಕಣ್ಣು ಮುಚ್ಚುತ್ತಾನೆ. ಅಪ್ಪು ಇನ್ನೂ ಎಚ್ಚರವಾಗಿದ್ದಾನಾ?",
                "audio": "appu-and-the-moon/db85c50339435d8a2f56f8ac6084fcbc.m4a",
                "durationMs": 5400,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 750 },
                  { "from": 7, "to": 12, "startMs": 850, "endMs": 1175 },
                  { "from": 13, "to": 25, "startMs": 1250, "endMs": 2075 },
                  { "from": 27, "to": 32, "startMs": 2600, "endMs": 2950 },
                  { "from": 33, "to": 38, "startMs": 3025, "endMs": 3450 },
                  { "from": 39, "to": 54, "startMs": 3525, "endMs": 4700 }
                ],
                "latin": "Chandamaama kannu mucchuttaane. Appu innoo eccharavaagiddaanaa?"
              },
              {
                "text": "ಇಲ್ಲ, ಅಮ್ಮನ ಪಕ್ಕ ಮಲಗಿಬಿಟ್ಟಿದ್ದಾನೆ. ಶುಭ ರಾತ್ರಿ, ಅಪ್ಪು.",
                "audio": "appu-and-the-moon/b2f2053a5c1e8afd1463f21960d921bc.m4a",
                "durationMs": 5570,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 490 },
                  { "from": 6, "to": 11, "startMs": 615, "endMs": 1040 },
                  { "from": 12, "to": 16, "startMs": 1115, "endMs": 1565 },
                  { "from": 17, "to": 33, "startMs": 1690, "endMs": 2915 },
                  { "from": 35, "to": 38, "startMs": 3465, "endMs": 3765 },
                  { "from": 39, "to": 45, "startMs": 3815, "endMs": 4315 },
                  { "from": 47, "to": 52, "startMs": 4440, "endMs": 4870 }
                ],
                "latin": "Illa, ammana pakka malagibittiddaane. Shubha raatri, appu."
              }
            ],
            "fr": [
              {
                "text": "La lune ferme les yeux. Appou est-il encore réveillé ?",
                "audio": "appu-and-the-moon/81a98f8dff04867243d0923d6d691bfa.m4a",
                "durationMs": 3980,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 7, "startMs": 250, "endMs": 425 },
                  { "from": 8, "to": 13, "startMs": 500, "endMs": 750 },
                  { "from": 14, "to": 17, "startMs": 800, "endMs": 1000 },
                  { "from": 18, "to": 22, "startMs": 1050, "endMs": 1375 },
                  { "from": 24, "to": 29, "startMs": 1850, "endMs": 2125 },
                  { "from": 30, "to": 36, "startMs": 2175, "endMs": 2425 },
                  { "from": 37, "to": 43, "startMs": 2450, "endMs": 2725 },
                  { "from": 44, "to": 52, "startMs": 2775, "endMs": 3280 }
                ]
              },
              {
                "text": "Non, il dort tout contre Maman. Bonne nuit, Appou.",
                "audio": "appu-and-the-moon/64a76717e7ab8f910b25c470bdd8b03b.m4a",
                "durationMs": 3630,
                "words": [
                  { "from": 0, "to": 3, "startMs": 100, "endMs": 275 },
                  { "from": 5, "to": 7, "startMs": 350, "endMs": 425 },
                  { "from": 8, "to": 12, "startMs": 475, "endMs": 650 },
                  { "from": 13, "to": 17, "startMs": 700, "endMs": 800 },
                  { "from": 18, "to": 24, "startMs": 850, "endMs": 1100 },
                  { "from": 25, "to": 30, "startMs": 1150, "endMs": 1550 },
                  { "from": 32, "to": 37, "startMs": 2000, "endMs": 2200 },
                  { "from": 38, "to": 42, "startMs": 2250, "endMs": 2450 },
                  { "from": 44, "to": 49, "startMs": 2575, "endMs": 2930 }
                ]
              }
            ],
            "es": [
              {
                "text": "La luna cierra los ojos. ¿Y Appu sigue despierto?",
                "audio": "appu-and-the-moon/c881dc7d6cfc4d5f6bf1bd508c762ed8.m4a",
                "durationMs": 4110,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 7, "startMs": 175, "endMs": 400 },
                  { "from": 8, "to": 14, "startMs": 450, "endMs": 775 },
                  { "from": 15, "to": 18, "startMs": 800, "endMs": 975 },
                  { "from": 19, "to": 23, "startMs": 1025, "endMs": 1525 },
                  { "from": 26, "to": 27, "startMs": 1950, "endMs": 2000 },
                  { "from": 28, "to": 32, "startMs": 2050, "endMs": 2325 },
                  { "from": 33, "to": 38, "startMs": 2375, "endMs": 2600 },
                  { "from": 39, "to": 48, "startMs": 2625, "endMs": 3400 }
                ]
              },
              {
                "text": "No, ya duerme junto a mamá. Buenas noches, Appu.",
                "audio": "appu-and-the-moon/46c7e4460a1e584eba912f430cd20437.m4a",
                "durationMs": 4190,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 200 },
                  { "from": 4, "to": 6, "startMs": 275, "endMs": 400 },
                  { "from": 7, "to": 13, "startMs": 425, "endMs": 725 },
                  { "from": 14, "to": 19, "startMs": 775, "endMs": 1075 },
                  { "from": 20, "to": 21, "startMs": 1100, "endMs": 1125 },
                  { "from": 22, "to": 26, "startMs": 1150, "endMs": 1600 },
                  { "from": 28, "to": 34, "startMs": 2075, "endMs": 2450 },
                  { "from": 35, "to": 41, "startMs": 2500, "endMs": 2950 },
                  { "from": 43, "to": 47, "startMs": 3025, "endMs": 3475 }
                ]
              }
            ],
            "de": [
              {
                "text": "Der Mond schließt die Augen. Ist Appu noch wach?",
                "audio": "appu-and-the-moon/ba38dcb9cecb6b3bd14185bbd95b550b.m4a",
                "durationMs": 3800,
                "words": [
                  { "from": 0, "to": 3, "startMs": 85, "endMs": 235 },
                  { "from": 4, "to": 8, "startMs": 285, "endMs": 510 },
                  { "from": 9, "to": 17, "startMs": 585, "endMs": 860 },
                  { "from": 18, "to": 21, "startMs": 910, "endMs": 1035 },
                  { "from": 22, "to": 27, "startMs": 1085, "endMs": 1535 },
                  { "from": 29, "to": 32, "startMs": 1960, "endMs": 2135 },
                  { "from": 33, "to": 37, "startMs": 2185, "endMs": 2385 },
                  { "from": 38, "to": 42, "startMs": 2410, "endMs": 2585 },
                  { "from": 43, "to": 47, "startMs": 2635, "endMs": 3100 }
                ]
              },
              {
                "text": "Nein, er schläft fest bei Mama. Gute Nacht, Appu.",
                "audio": "appu-and-the-moon/762fce5ece0a1670829efe0cbd7684c9.m4a",
                "durationMs": 4180,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 350 },
                  { "from": 6, "to": 8, "startMs": 425, "endMs": 525 },
                  { "from": 9, "to": 16, "startMs": 600, "endMs": 875 },
                  { "from": 17, "to": 21, "startMs": 925, "endMs": 1150 },
                  { "from": 22, "to": 25, "startMs": 1200, "endMs": 1325 },
                  { "from": 26, "to": 30, "startMs": 1375, "endMs": 1775 },
                  { "from": 32, "to": 36, "startMs": 2200, "endMs": 2450 },
                  { "from": 37, "to": 42, "startMs": 2500, "endMs": 2850 },
                  { "from": 44, "to": 48, "startMs": 2925, "endMs": 3480 }
                ]
              }
            ]
          }
        }
      ],
      "quizzes": {
        "3-5": {
          "id": "appu-and-the-moon-3-5",
          "questions": [
            {
              "id": "appu-and-the-moon-3-5-1",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Who did Appu want to put to bed?",
                  "audio": "appu-and-the-moon/d6dd50337308d8d7c5b9c3060b91c437.m4a"
                },
                "hi": {
                  "text": "अप्पू किसे सुलाना चाहता था?",
                  "audio": "appu-and-the-moon/41b5278aa1214cad99c00159fb40780f.m4a"
                },
                "ta": {
                  "text": "அப்பு யாரைத் தூங்க வைக்க நினைத்தான்?",
                  "audio": "appu-and-the-moon/94b17d89db5991ad73385ed1becc0ca2.m4a"
                },
                "kn": {
                  "text": "ಅಪ್ಪು ಯಾರನ್ನು ಮಲಗಿಸಲು ಹೊರಟನು?",
                  "audio": "appu-and-the-moon/7148a3b9fc68fdc85bafc0e4fe35d53b.m4a"
                },
                "fr": {
                  "text": "Qui Appou voulait-il mettre au lit ?",
                  "audio": "appu-and-the-moon/f4c5097b13f44adbd6c6b272c9623ae7.m4a"
                },
                "es": {
                  "text": "¿A quién quería acostar Appu?",
                  "audio": "appu-and-the-moon/ae2c62554337adf9849f928d89442b8e.m4a"
                },
                "de": {
                  "text": "Wen wollte Appu ins Bett bringen?",
                  "audio": "appu-and-the-moon/9d086fd0c14ccc6d39ad62b4af76522e.m4a"
                }
              },
              "answers": [
                {
                  "id": "moon",
                  "label": {
                    "en": {
                      "text": "The moon",
                      "audio": "catalog/e25f9ef2fa79ba39c239d354ca33477b.m4a"
                    },
                    "hi": {
                      "text": "चंदा मामा",
                      "audio": "catalog/f87dbdcb2c073957731e39d14246c335.m4a"
                    },
                    "ta": {
                      "text": "நிலா",
                      "audio": "catalog/8db6cbbfec207a73f09c44dcc3c9997b.m4a"
                    },
                    "kn": {
                      "text": "ಚಂದಮಾಮ",
                      "audio": "catalog/1d82fe29c05947d604964446779b1256.m4a"
                    },
                    "fr": {
                      "text": "La lune",
                      "audio": "catalog/38d4a539450ab097568741b28098a306.m4a"
                    },
                    "es": {
                      "text": "La luna",
                      "audio": "catalog/6295385f1f1785a56e071ba7d25060a5.m4a"
                    },
                    "de": {
                      "text": "Der Mond",
                      "audio": "catalog/f22d0d5ee5a1df919de8d061d6b1697f.m4a"
                    }
                  },
                  "picture": "catalog/26b86002923ba0916e8584168aa6a6ad.webp"
                },
                {
                  "id": "rabbit",
                  "label": {
                    "en": {
                      "text": "The rabbit",
                      "audio": "catalog/f4945458d2ba2e798f20d9fce06997af.m4a"
                    },
                    "hi": {
                      "text": "खरगोश",
                      "audio": "catalog/ffb508318309584262dc0bc1381befef.m4a"
                    },
                    "ta": {
                      "text": "முயல்",
                      "audio": "catalog/8ad08d710cca93b4650621056a153a11.m4a"
                    },
                    "kn": {
                      "text": "ಮೊಲ",
                      "audio": "catalog/ca793a180dab1876a95db7bd90d147e6.m4a"
                    },
                    "fr": {
                      "text": "Le lapin",
                      "audio": "catalog/269030652f1be1d631869e7b8484e7b1.m4a"
                    },
                    "es": {
                      "text": "El conejo",
                      "audio": "catalog/3f0f08dc550bc4fcf6d8d2eee7ce326e.m4a"
                    },
                    "de": {
                      "text": "Das Kaninchen",
                      "audio": "catalog/f18b730704d4d33611d02ef5e11f0e14.m4a"
                    }
                  },
                  "picture": "catalog/09226d7dd80dcf82b4195c4080dff645.webp"
                },
                {
                  "id": "star",
                  "label": {
                    "en": {
                      "text": "The star",
                      "audio": "catalog/48c2ba4ef975ed0c5bb8e60ee39fa566.m4a"
                    },
                    "hi": {
                      "text": "तारा",
                      "audio": "catalog/5cdabcb1099b68726c6177b053003a64.m4a"
                    },
                    "ta": {
                      "text": "நட்சத்திரம்",
                      "audio": "catalog/f1cb6df4315c9cd1ce07fedb25ccf7fc.m4a"
                    },
                    "kn": {
                      "text": "ನಕ್ಷತ್ರ",
                      "audio": "catalog/706ac29e695a9c012ce16a2fb776452e.m4a"
                    },
                    "fr": {
                      "text": "L’étoile",
                      "audio": "catalog/9684a0bbf3e6178050caf26fda3298cf.m4a"
                    },
                    "es": {
                      "text": "La estrella",
                      "audio": "catalog/2b8953ffa21fc351ab2b406b4b0f08d0.m4a"
                    },
                    "de": {
                      "text": "Der Stern",
                      "audio": "catalog/c4a6e3caf0923f6244c65b5a7f2f59cb.m4a"
                    }
                  },
                  "picture": "catalog/7ee9b92b28901b4144439ff2c676b875.webp"
                }
              ],
              "rightAnswerId": "moon"
            },
            {
              "id": "appu-and-the-moon-3-5-2",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Who got wet when Appu splashed the water?",
                  "audio": "appu-and-the-moon/1b1b76483e2b7a82613805a7dba75135.m4a"
                },
                "hi": {
                  "text": "अप्पू ने पानी उछाला, तो कौन भीग गया?",
                  "audio": "appu-and-the-moon/109f63b1eb940192d7b2a68a36774b8d.m4a"
                },
                "ta": {
                  "text": "அப்பு தண்ணீர் தெளித்தபோது நனைந்தது யார்?",
                  "audio": "appu-and-the-moon/b13ff450d1eb4646007ab6717ffe9f1c.m4a"
                },
                "kn": {
                  "text": "ಅಪ್ಪು ನೀರು ಎರಚಿದಾಗ ಒದ್ದೆಯಾಗಿದ್ದು ಯಾರು?",
                  "audio": "appu-and-the-moon/85cac25d9874181c51adf80a4c3e1904.m4a"
                },
                "fr": {
                  "text": "Qui Appou a-t-il éclaboussé sans le faire exprès ?",
                  "audio": "appu-and-the-moon/33d5bd325990c431eeb6725826382cd7.m4a"
                },
                "es": {
                  "text": "¿A quién mojó Appu sin querer?",
                  "audio": "appu-and-the-moon/3ff93b12fdbb7102ac91ea7e9bb78732.m4a"
                },
                "de": {
                  "text": "Wen hat Appu aus Versehen nass gespritzt?",
                  "audio": "appu-and-the-moon/2df1763b56c35d13daeb002c9cec4946.m4a"
                }
              },
              "answers": [
                {
                  "id": "frog",
                  "label": {
                    "en": {
                      "text": "The frog",
                      "audio": "catalog/c0173b35d3ea443f481980bcae13016e.m4a"
                    },
                    "hi": {
                      "text": "मेंढक",
                      "audio": "catalog/b071037573e0ce40c57b9e24790a12b9.m4a"
                    },
                    "ta": {
                      "text": "தவளை",
                      "audio": "catalog/ba8db4192b80cbab3949b29fbecdcf9d.m4a"
                    },
                    "kn": {
                      "text": "ಕಪ್ಪೆ",
                      "audio": "catalog/ca56114e8c911e3a784aad7d2b7081cb.m4a"
                    },
                    "fr": {
                      "text": "La grenouille",
                      "audio": "catalog/ddaec6afae0cdfc30e805af0e5cebb15.m4a"
                    },
                    "es": {
                      "text": "La rana",
                      "audio": "catalog/a595cbfddc749acf37a15d53f68115bd.m4a"
                    },
                    "de": {
                      "text": "Der Frosch",
                      "audio": "catalog/c0b3af9d8cf76acb1bf29117ae1774b3.m4a"
                    }
                  },
                  "picture": "catalog/90477c2b0723fdafac8f9153efbdc23e.webp"
                },
                {
                  "id": "monkey",
                  "label": {
                    "en": {
                      "text": "The monkey",
                      "audio": "catalog/6c6bb30e894fcc37ecefc35e9747788a.m4a"
                    },
                    "hi": {
                      "text": "बंदर",
                      "audio": "catalog/04f63698ad4991c955818c634915d2c0.m4a"
                    },
                    "ta": {
                      "text": "குரங்கு",
                      "audio": "catalog/2eb34fcaa6923c90ff6caf7d9ae068d2.m4a"
                    },
                    "kn": {
                      "text": "ಕೋತಿ",
                      "audio": "catalog/3e204eae8ee782e636447897bf7c7e60.m4a"
                    },
                    "fr": {
                      "text": "Le singe",
                      "audio": "catalog/6fcb780baebed2c3fb70a8e70bd70753.m4a"
                    },
                    "es": {
                      "text": "El mono",
                      "audio": "catalog/06955e1fbf13a01e3a6e4b79a369db1c.m4a"
                    },
                    "de": {
                      "text": "Der Affe",
                      "audio": "catalog/0dcdeb8ae50674511ccdc299cefee462.m4a"
                    }
                  },
                  "picture": "catalog/a7d41b73612aba6f60603b647e90ee88.webp"
                },
                {
                  "id": "rabbit",
                  "label": {
                    "en": {
                      "text": "The rabbit",
                      "audio": "catalog/f4945458d2ba2e798f20d9fce06997af.m4a"
                    },
                    "hi": {
                      "text": "खरगोश",
                      "audio": "catalog/ffb508318309584262dc0bc1381befef.m4a"
                    },
                    "ta": {
                      "text": "முயல்",
                      "audio": "catalog/8ad08d710cca93b4650621056a153a11.m4a"
                    },
                    "kn": {
                      "text": "ಮೊಲ",
                      "audio": "catalog/ca793a180dab1876a95db7bd90d147e6.m4a"
                    },
                    "fr": {
                      "text": "Le lapin",
                      "audio": "catalog/269030652f1be1d631869e7b8484e7b1.m4a"
                    },
                    "es": {
                      "text": "El conejo",
                      "audio": "catalog/3f0f08dc550bc4fcf6d8d2eee7ce326e.m4a"
                    },
                    "de": {
                      "text": "Das Kaninchen",
                      "audio": "catalog/f18b730704d4d33611d02ef5e11f0e14.m4a"
                    }
                  },
                  "picture": "catalog/09226d7dd80dcf82b4195c4080dff645.webp"
                }
              ],
              "rightAnswerId": "frog"
            },
            {
              "id": "appu-and-the-moon-3-5-3",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What did Appu hold up for a snack?",
                  "audio": "appu-and-the-moon/9bdbf1de5a2db1946c61cfd7af4c910b.m4a"
                },
                "hi": {
                  "text": "अप्पू ने खिलाने के लिए क्या उठाया?",
                  "audio": "appu-and-the-moon/4d9254fc0082d439246a5732a5cf1834.m4a"
                },
                "ta": {
                  "text": "சாப்பிடக் கொடுக்க அப்பு எதை நீட்டினான்?",
                  "audio": "appu-and-the-moon/0a526d3e31be76d8e569161c278d8825.m4a"
                },
                "kn": {
                  "text": "ತಿನ್ನಿಸಲು ಅಪ್ಪು ಏನನ್ನು ಎತ್ತಿ ಹಿಡಿದನು?",
                  "audio": "appu-and-the-moon/11df274d6f0f722c5d2a9efbfd997f60.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce qu’Appou a offert à manger ?",
                  "audio": "appu-and-the-moon/93ac1d2eb9dba8f3f6866d0cd8fb6776.m4a"
                },
                "es": {
                  "text": "¿Qué ofreció Appu para comer?",
                  "audio": "appu-and-the-moon/d18236dd14bab6d363fadc72b6ff7d78.m4a"
                },
                "de": {
                  "text": "Was hielt Appu zum Essen hoch?",
                  "audio": "appu-and-the-moon/cefd5ec49ecb6663f911fec775fbf5c4.m4a"
                }
              },
              "answers": [
                {
                  "id": "banana",
                  "label": {
                    "en": {
                      "text": "The banana",
                      "audio": "catalog/a389317571a9805430d847b6e28cc356.m4a"
                    },
                    "hi": {
                      "text": "केला",
                      "audio": "catalog/83c443181abaca8914ba24fe16610277.m4a"
                    },
                    "ta": {
                      "text": "வாழைப்பழம்",
                      "audio": "catalog/02caff57d08c67b43b06a3e3fb49cfc5.m4a"
                    },
                    "kn": {
                      "text": "ಬಾಳೆಹಣ್ಣು",
                      "audio": "catalog/3ab6b67a6217dbc1ea8bee55f64f8130.m4a"
                    },
                    "fr": {
                      "text": "La banane",
                      "audio": "catalog/e797a10f2e11dede70ec7a603d80409d.m4a"
                    },
                    "es": {
                      "text": "El plátano",
                      "audio": "catalog/32bc46c7642c4a59fc4587800e9402da.m4a"
                    },
                    "de": {
                      "text": "Die Banane",
                      "audio": "catalog/57daafa74f4d0df87f2fa846d7dec1c8.m4a"
                    }
                  },
                  "picture": "catalog/d547e5c23ddb5828fa53c38c02c6de92.webp"
                },
                {
                  "id": "carrot",
                  "label": {
                    "en": {
                      "text": "The carrot",
                      "audio": "catalog/c2a6b24db86c1490132a8b50fdd20b58.m4a"
                    },
                    "hi": {
                      "text": "गाजर",
                      "audio": "catalog/88a6646f22f2040bfda4be5b1b299637.m4a"
                    },
                    "ta": {
                      "text": "கேரட்",
                      "audio": "catalog/0a70a9ebed467e355a8eea6c5a8a42a3.m4a"
                    },
                    "kn": {
                      "text": "ಕ್ಯಾರೆಟ್",
                      "audio": "catalog/c446647eb56c4324ae56d90a585edfd3.m4a"
                    },
                    "fr": {
                      "text": "La carotte",
                      "audio": "catalog/01be8dea9e8fb748f51a873c43bca63d.m4a"
                    },
                    "es": {
                      "text": "La zanahoria",
                      "audio": "catalog/ed37360344169680031232c27382d69b.m4a"
                    },
                    "de": {
                      "text": "Die Karotte",
                      "audio": "catalog/0b41f839de828a92ddbae9469f779bb3.m4a"
                    }
                  },
                  "picture": "catalog/b77b11125408dc8fc99e90a6c48b12d5.webp"
                },
                {
                  "id": "mango",
                  "label": {
                    "en": {
                      "text": "The mango",
                      "audio": "catalog/0492965e3d4820bac9cb364a2bab5dc3.m4a"
                    },
                    "hi": {
                      "text": "एक आम",
                      "audio": "catalog/1dfca2f4fcb202f699fe914c1cffe231.m4a"
                    },
                    "ta": {
                      "text": "மாம்பழம்",
                      "audio": "catalog/deecbda02b1258b6f621c63c988ae37b.m4a"
                    },
                    "kn": {
                      "text": "ಮಾವಿನ ಹಣ್ಣು",
                      "audio": "catalog/d2f6da2181dc19f4ce4da7e1d8070909.m4a"
                    },
                    "fr": {
                      "text": "La mangue",
                      "audio": "catalog/f58042e15c1ad05edfb53b0f31618d84.m4a"
                    },
                    "es": {
                      "text": "El mango",
                      "audio": "catalog/0176a3dd7f60e933eff31a6478528dd7.m4a"
                    },
                    "de": {
                      "text": "Die Mango",
                      "audio": "catalog/9eccd4932b47f94d32c3ca1350ade524.m4a"
                    }
                  },
                  "picture": "catalog/1fe80acc3ded9f2a430e9672d0424638.webp"
                }
              ],
              "rightAnswerId": "banana"
            },
            {
              "id": "appu-and-the-moon-3-5-4",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What did Mama cover Appu with?",
                  "audio": "appu-and-the-moon/115290679ea7d0e7d2ba711f11cce6cc.m4a"
                },
                "hi": {
                  "text": "माँ ने अप्पू को किससे ढका?",
                  "audio": "appu-and-the-moon/b3884dca87cad96f4004d0ae724edd9f.m4a"
                },
                "ta": {
                  "text": "அம்மா அப்புவுக்கு எதைப் போர்த்திவிட்டார்?",
                  "audio": "appu-and-the-moon/7313668c872fea5ff76b915499499333.m4a"
                },
                "kn": {
                  "text": "ಅಮ್ಮ ಅಪ್ಪುವಿಗೆ ಏನು ಹೊದಿಸಿದಳು?",
                  "audio": "appu-and-the-moon/46cc5b878a4ca3613a19ebb85fc2b4cf.m4a"
                },
                "fr": {
                  "text": "Avec quoi Maman a-t-elle couvert Appou ?",
                  "audio": "appu-and-the-moon/001024abd8233739b5d4ae21e982d825.m4a"
                },
                "es": {
                  "text": "¿Con qué tapó mamá a Appu?",
                  "audio": "appu-and-the-moon/f44c417d9803fce0867b9fb5ed850244.m4a"
                },
                "de": {
                  "text": "Was legte Mama dem müden Appu um?",
                  "audio": "appu-and-the-moon/5a0475eece89a7c88a300bd4e1dd77fa.m4a"
                }
              },
              "answers": [
                {
                  "id": "basket",
                  "label": {
                    "en": {
                      "text": "The basket",
                      "audio": "catalog/94201e7b0baf08486b17145e91cd040b.m4a"
                    },
                    "hi": {
                      "text": "टोकरी",
                      "audio": "catalog/c953592d15f5afeecbbe5cad5b15ea42.m4a"
                    },
                    "ta": {
                      "text": "கூடை",
                      "audio": "catalog/a5d16ebf3e99c4ba7ecb0cff62e41bb7.m4a"
                    },
                    "kn": {
                      "text": "ಬುಟ್ಟಿ",
                      "audio": "catalog/93d9cc69f4cf88dba8946a019e0f13c8.m4a"
                    },
                    "fr": {
                      "text": "Le panier",
                      "audio": "catalog/b417ccd5ff27d0de31211f667d5f0c37.m4a"
                    },
                    "es": {
                      "text": "La cesta",
                      "audio": "catalog/afbdf522d9f38b1855de39af5bf10712.m4a"
                    },
                    "de": {
                      "text": "Der Korb",
                      "audio": "catalog/dec5d73f6c31351266251a1946876266.m4a"
                    }
                  },
                  "picture": "catalog/8855a98692431731feaa26f3d7ea5baf.webp"
                },
                {
                  "id": "blanket",
                  "label": {
                    "en": {
                      "text": "The blanket",
                      "audio": "catalog/4c6a23319d4a20ff1af873af934ce444.m4a"
                    },
                    "hi": {
                      "text": "कंबल",
                      "audio": "catalog/0bc93c904d087e2203d175de4b426860.m4a"
                    },
                    "ta": {
                      "text": "போர்வை",
                      "audio": "catalog/2481d96ff1b7deef080e2d98ac8f37ae.m4a"
                    },
                    "kn": {
                      "text": "ಕಂಬಳಿ",
                      "audio": "catalog/c008d7c9a4d835d3330fee1187b811f4.m4a"
                    },
                    "fr": {
                      "text": "La couverture",
                      "audio": "catalog/975db9a381087cf9ae99a396b418d6af.m4a"
                    },
                    "es": {
                      "text": "La manta",
                      "audio": "catalog/c1ed3bfaf91b88ff1fdd646f6ca2259f.m4a"
                    },
                    "de": {
                      "text": "Die Decke",
                      "audio": "catalog/6b13340908ab79de55cd222f77ad1ceb.m4a"
                    }
                  },
                  "picture": "catalog/ef1018118df7b659561b6a2f6f456709.webp"
                },
                {
                  "id": "leaf",
                  "label": {
                    "en": {
                      "text": "The leaf",
                      "audio": "catalog/c69269e0d5cc615caf65797fd0bfb659.m4a"
                    },
                    "hi": {
                      "text": "पत्ता",
                      "audio": "catalog/1a8ad4408d8da23ba459f89bc643e205.m4a"
                    },
                    "ta": {
                      "text": "இலை",
                      "audio": "catalog/a8678b26c3e3a7cc2ecf9f7bf23b7a34.m4a"
                    },
                    "kn": {
                      "text": "ಎಲೆ",
                      "audio": "catalog/9dbdf355d79024b32d2c2a323ce0eb8b.m4a"
                    },
                    "fr": {
                      "text": "La feuille",
                      "audio": "catalog/39c746424741cba1c3314d4e5aa6faf0.m4a"
                    },
                    "es": {
                      "text": "La hoja",
                      "audio": "catalog/18c8a96c5579e8a99e71e17d9de39345.m4a"
                    },
                    "de": {
                      "text": "Das Blatt",
                      "audio": "catalog/4f571515a2d4392e1fc50bc147fe7da4.m4a"
                    }
                  },
                  "picture": "catalog/308afd9c8309b16a50c43bda0544b04d.webp"
                }
              ],
              "rightAnswerId": "blanket"
            },
            {
              "id": "appu-and-the-moon-3-5-5",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What did Appu and Mama blow across the sky?",
                  "audio": "appu-and-the-moon/8a3687bbc6ff594a704e11c694168ff3.m4a"
                },
                "hi": {
                  "text": "अप्पू और माँ ने फूँक मारकर आसमान में क्या उड़ाया?",
                  "audio": "appu-and-the-moon/231d206b4d0fbfa13e952533718475d9.m4a"
                },
                "ta": {
                  "text": "அப்புவும் அம்மாவும் வானத்தில் எதை ஊதித் தள்ளினார்கள்?",
                  "audio": "appu-and-the-moon/e3af53a7e90c975ab243c132e964c757.m4a"
                },
                "kn": {
                  "text": "ಅಪ್ಪು ಮತ್ತು ಅಮ್ಮ ಆಕಾಶದಲ್ಲಿ ಏನನ್ನು ಊದಿ ತಳ್ಳಿದರು?",
                  "audio": "appu-and-the-moon/b50ddc5a70396472b54823649a860e83.m4a"
                },
                "fr": {
                  "text": "Sur quoi Appou et Maman ont-ils soufflé dans le ciel ?",
                  "audio": "appu-and-the-moon/8797916af7f0d441efc5e9e402333e68.m4a"
                },
                "es": {
                  "text": "¿Qué movieron Appu y mamá por el cielo al soplar?",
                  "audio": "appu-and-the-moon/e2bd467f8f7dfcd598fa3784b8571bd6.m4a"
                },
                "de": {
                  "text": "Was pusteten Appu und Mama über den Himmel?",
                  "audio": "appu-and-the-moon/12df89ee96a539bc24223e9b18a21bbc.m4a"
                }
              },
              "answers": [
                {
                  "id": "ball",
                  "label": {
                    "en": {
                      "text": "The ball",
                      "audio": "catalog/cfd8e2c18564406eb0d1ad8dad80f098.m4a"
                    },
                    "hi": {
                      "text": "एक गेंद",
                      "audio": "catalog/8c0e22560f46df2706e78cd22b86d5be.m4a"
                    },
                    "ta": {
                      "text": "பந்து",
                      "audio": "catalog/2e7a000b8b481f0a1e56a1bf55ea96e2.m4a"
                    },
                    "kn": {
                      "text": "ಚೆಂಡು",
                      "audio": "catalog/8dc19b24b57770f987e500d28a766ffd.m4a"
                    },
                    "fr": {
                      "text": "Le ballon",
                      "audio": "catalog/c182ecb4786543ec6c3d22d59ce8e48b.m4a"
                    },
                    "es": {
                      "text": "La pelota",
                      "audio": "catalog/e30286ef8a05bb1e78a4dca629f1da29.m4a"
                    },
                    "de": {
                      "text": "Der Ball",
                      "audio": "catalog/ef6d1d57b7c58f948bfc6ddf2bfbb0a3.m4a"
                    }
                  },
                  "picture": "catalog/1e0ba6319030c63f564705f85734e43b.webp"
                },
                {
                  "id": "cloud",
                  "label": {
                    "en": {
                      "text": "The cloud",
                      "audio": "catalog/7f4b3c78f29b5cf91bb0fe7a7f015055.m4a"
                    },
                    "hi": {
                      "text": "बादल",
                      "audio": "catalog/98beb401bb561c4e1987e5253337121f.m4a"
                    },
                    "ta": {
                      "text": "மேகம்",
                      "audio": "catalog/4ee5d5fd854bd5112f733405532f33f0.m4a"
                    },
                    "kn": {
                      "text": "ಮೋಡ",
                      "audio": "catalog/5e70c2d61717bd9d9461e5d34c307d4d.m4a"
                    },
                    "fr": {
                      "text": "Le nuage",
                      "audio": "catalog/e20832b444970ea12d3edf0323f9882a.m4a"
                    },
                    "es": {
                      "text": "La nube",
                      "audio": "catalog/612add78d1ef39e6f3a1814f9850df2f.m4a"
                    },
                    "de": {
                      "text": "Die Wolke",
                      "audio": "catalog/7423bd16c2c3851b47518b541f7f372f.m4a"
                    }
                  },
                  "picture": "catalog/96d4134b3fc26c7fbec23b5d2f6b7606.webp"
                },
                {
                  "id": "kite",
                  "label": {
                    "en": {
                      "text": "The kite",
                      "audio": "catalog/6735d0967402068b0ebcd007887251a6.m4a"
                    },
                    "hi": {
                      "text": "पतंग",
                      "audio": "catalog/af1187b92c67a90cf84053157c79e231.m4a"
                    },
                    "ta": {
                      "text": "பட்டம்",
                      "audio": "catalog/37dd268e19053b86987327f858c7d930.m4a"
                    },
                    "kn": {
                      "text": "ಗಾಳಿಪಟ",
                      "audio": "catalog/3630557ddfb6bc9bff6220b7677e1223.m4a"
                    },
                    "fr": {
                      "text": "Le cerf-volant",
                      "audio": "catalog/a599254209feafac72b30f706616ea99.m4a"
                    },
                    "es": {
                      "text": "La cometa",
                      "audio": "catalog/3c23f488e52e512efcca8ae9368392f3.m4a"
                    },
                    "de": {
                      "text": "Der Drachen",
                      "audio": "catalog/46ccfb6ef0487fe8e9d32e3345dc9191.m4a"
                    }
                  },
                  "picture": "catalog/b712a3ce3b968875a302da057643764a.webp"
                }
              ],
              "rightAnswerId": "cloud"
            }
          ]
        },
        "6-8": {
          "id": "appu-and-the-moon-6-8",
          "questions": [
            {
              "id": "appu-and-the-moon-6-8-1",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What did Appu try first to make the moon sleepy?",
                  "audio": "appu-and-the-moon/debe454197b56691f0a0c35431d59601.m4a"
                },
                "hi": {
                  "text": "चंदा मामा को सुलाने के लिए अप्पू ने सबसे पहले क्या किया?",
                  "audio": "appu-and-the-moon/4818db31a32d187693420a3242f1f5d2.m4a"
                },
                "ta": {
                  "text": "நிலாவைத் தூங்க வைக்க அப்பு முதலில் என்ன செய்தான்?",
                  "audio": "appu-and-the-moon/2b4efb981ee8252973671d5f16f68667.m4a"
                },
                "kn": {
                  "text": "ಚಂದಮಾಮನನ್ನು ಮಲಗಿಸಲು ಅಪ್ಪು ಮೊದಲು ಏನು ಮಾಡಿದನು?",
                  "audio": "appu-and-the-moon/066edd786b9fec8cedd96c5a241527f4.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce qu’Appou a essayé en premier pour endormir la lune ?",
                  "audio": "appu-and-the-moon/a1a051c364ccb914464cd7dcca2936d7.m4a"
                },
                "es": {
                  "text": "¿Qué probó Appu primero para dormir a la luna?",
                  "audio": "appu-and-the-moon/ec52a7a8b26f734f14868906adde7c1e.m4a"
                },
                "de": {
                  "text": "Womit wollte Appu den Mond zuerst müde machen?",
                  "audio": "appu-and-the-moon/765f50d5c64f71e738dc9b0350f243ba.m4a"
                }
              },
              "answers": [
                {
                  "id": "3c95486ef5cf",
                  "label": {
                    "en": {
                      "text": "A splashy bath",
                      "audio": "appu-and-the-moon/c8f22b4eec45f4e0d4feaf60d08831bb.m4a"
                    },
                    "hi": {
                      "text": "उन्हें नहलाया",
                      "audio": "appu-and-the-moon/ef60507cd937f737ee83891c9f602271.m4a"
                    },
                    "ta": {
                      "text": "குளிக்க வைத்தான்",
                      "audio": "appu-and-the-moon/8c125ef5c4347f82ee2eb9f807956ff9.m4a"
                    },
                    "kn": {
                      "text": "ಸ್ನಾನ ಮಾಡಿಸಿದನು",
                      "audio": "appu-and-the-moon/3617452a7721c1648479402eab28aac3.m4a"
                    },
                    "fr": {
                      "text": "Un bon bain",
                      "audio": "appu-and-the-moon/50ed890527bf245a88e0ec1e296ab11a.m4a"
                    },
                    "es": {
                      "text": "Un buen baño",
                      "audio": "appu-and-the-moon/8e951102a7668624ee38c78091473570.m4a"
                    },
                    "de": {
                      "text": "Mit einem Bad",
                      "audio": "appu-and-the-moon/79f059bb5b2db78ce0f90c26e24f4bb8.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "c045c9b2ed4b",
                  "label": {
                    "en": {
                      "text": "A gentle song",
                      "audio": "appu-and-the-moon/62c6f5288e9622f516555b8eb25b8392.m4a"
                    },
                    "hi": {
                      "text": "लोरी सुनाई",
                      "audio": "appu-and-the-moon/694ec20606ee314c35d12857078ffe91.m4a"
                    },
                    "ta": {
                      "text": "தாலாட்டுப் பாடினான்",
                      "audio": "appu-and-the-moon/082450d48809529503218a590b72a964.m4a"
                    },
                    "kn": {
                      "text": "ಜೋಗುಳ ಹಾಡಿದನು",
                      "audio": "appu-and-the-moon/cb52e35ea65c7a86af0805f60f5baa31.m4a"
                    },
                    "fr": {
                      "text": "Une chanson douce",
                      "audio": "appu-and-the-moon/151a7ef00441465127c0ebed397a4073.m4a"
                    },
                    "es": {
                      "text": "Una canción suave",
                      "audio": "appu-and-the-moon/f6471f814bbdf6befa89ca32fceacc7c.m4a"
                    },
                    "de": {
                      "text": "Mit einem Lied",
                      "audio": "appu-and-the-moon/18a8386aaadac9f708368bcc51ac88a4.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "cb3515cb1534",
                  "label": {
                    "en": {
                      "text": "A ripe banana",
                      "audio": "appu-and-the-moon/324f73da95abcf7aa3fdb009507ee619.m4a"
                    },
                    "hi": {
                      "text": "उन्हें केला दिया",
                      "audio": "appu-and-the-moon/a4ab28b7d50d5147dd1bb66cf6f2347e.m4a"
                    },
                    "ta": {
                      "text": "பழம் கொடுத்தான்",
                      "audio": "appu-and-the-moon/8cb1c4689c3de5ddeba50bcf32b25d72.m4a"
                    },
                    "kn": {
                      "text": "ಬಾಳೆಹಣ್ಣು ಕೊಟ್ಟನು",
                      "audio": "appu-and-the-moon/4781220e5dbd3f21300de41caffef3ce.m4a"
                    },
                    "fr": {
                      "text": "Une banane",
                      "audio": "appu-and-the-moon/6adf75b5dd73b72e2d61d85ebd863250.m4a"
                    },
                    "es": {
                      "text": "Un plátano",
                      "audio": "appu-and-the-moon/62cb12e01d54aa5fc2913672896a6282.m4a"
                    },
                    "de": {
                      "text": "Mit einer Banane",
                      "audio": "appu-and-the-moon/75d3d86581b3e71e88b3e6bd5adad081.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "3c95486ef5cf"
            },
            {
              "id": "appu-and-the-moon-6-8-2",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Where did Appu go to put the moon to bed?",
                  "audio": "appu-and-the-moon/757a627898fb1799c460798416359327.m4a"
                },
                "hi": {
                  "text": "चंदा मामा को सुलाने अप्पू कहाँ गया?",
                  "audio": "appu-and-the-moon/872f9c8457bee71d85245e270423e595.m4a"
                },
                "ta": {
                  "text": "நிலாவைத் தூங்க வைக்க அப்பு எங்கே போனான்?",
                  "audio": "appu-and-the-moon/4b2578a81336a19a7e364c19bb5b85c4.m4a"
                },
                "kn": {
                  "text": "ಚಂದಮಾಮನನ್ನು ಮಲಗಿಸಲು ಅಪ್ಪು ಎಲ್ಲಿಗೆ ಹೋದನು?",
                  "audio": "appu-and-the-moon/c105b4727b96131db0f557e2c71c62af.m4a"
                },
                "fr": {
                  "text": "Où Appou est-il allé pour coucher la lune ?",
                  "audio": "appu-and-the-moon/f49bc5f70062de545d548db33ac825f8.m4a"
                },
                "es": {
                  "text": "¿Adónde fue Appu para acostar a la luna?",
                  "audio": "appu-and-the-moon/a4d35a463370d6af1b6b7eeca2889e66.m4a"
                },
                "de": {
                  "text": "Wohin ging Appu, um den Mond ins Bett zu bringen?",
                  "audio": "appu-and-the-moon/c33ab8d075f69a224ee2e97fa7f34b1a.m4a"
                }
              },
              "answers": [
                {
                  "id": "21acbe0bbac4",
                  "label": {
                    "en": {
                      "text": "To the river bank",
                      "audio": "appu-and-the-moon/6c5a08abb6be3aee26af54a7ce6bd57f.m4a"
                    },
                    "hi": {
                      "text": "नदी के किनारे",
                      "audio": "appu-and-the-moon/29e17cf0d3527b88dda45f0a3f4487b1.m4a"
                    },
                    "ta": {
                      "text": "ஆற்றின் கரைக்கு",
                      "audio": "appu-and-the-moon/7f40ffe17954dbf3cec838a326cf11e2.m4a"
                    },
                    "kn": {
                      "text": "ನದಿಯ ದಡಕ್ಕೆ",
                      "audio": "appu-and-the-moon/a7fde9fe22991c2aa2a1377de42058ef.m4a"
                    },
                    "fr": {
                      "text": "Au bord de la rivière",
                      "audio": "appu-and-the-moon/07e90c71ff68669e469f1fa4c8e11fee.m4a"
                    },
                    "es": {
                      "text": "A la orilla del río",
                      "audio": "appu-and-the-moon/86044255187510a7c78d34f3e3ac0357.m4a"
                    },
                    "de": {
                      "text": "Ans Ufer des Flusses",
                      "audio": "appu-and-the-moon/d41dafe2e8364c49d6d0d96141d98f6e.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "42738802878b",
                  "label": {
                    "en": {
                      "text": "Into the village",
                      "audio": "appu-and-the-moon/4ab6c4bc538a6573ba2d7c1941236ead.m4a"
                    },
                    "hi": {
                      "text": "गाँव के अंदर",
                      "audio": "appu-and-the-moon/9ecae3b796b96d6ab8cdb43941f7778f.m4a"
                    },
                    "ta": {
                      "text": "பக்கத்து ஊருக்கு",
                      "audio": "appu-and-the-moon/e2ac06acbae512e9be2417afacdbf80d.m4a"
                    },
                    "kn": {
                      "text": "ಪಕ್ಕದ ಹಳ್ಳಿಗೆ",
                      "audio": "appu-and-the-moon/cfcd1201222d4e53870a1b6a80e2f453.m4a"
                    },
                    "fr": {
                      "text": "Au milieu du village",
                      "audio": "appu-and-the-moon/840b767ae22694c7dce76e596b6250b5.m4a"
                    },
                    "es": {
                      "text": "Al centro del pueblo",
                      "audio": "appu-and-the-moon/3fe5d0d0c9d975059fa817a99dea09cb.m4a"
                    },
                    "de": {
                      "text": "Mitten ins Dorf",
                      "audio": "appu-and-the-moon/e8618f6cf96515552daa569cbecf24ae.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "61d355aff0db",
                  "label": {
                    "en": {
                      "text": "To the hilltop",
                      "audio": "appu-and-the-moon/86f516a9712dac2e98ec6df8d7400ec4.m4a"
                    },
                    "hi": {
                      "text": "पहाड़ी पर",
                      "audio": "appu-and-the-moon/16a1c8d8a6bb7749f3ee443efabf5d56.m4a"
                    },
                    "ta": {
                      "text": "மலை உச்சிக்கு",
                      "audio": "appu-and-the-moon/d4845dd047ff522f063bf1b97cce4d1c.m4a"
                    },
                    "kn": {
                      "text": "ಬೆಟ್ಟದ ತುದಿಗೆ",
                      "audio": "appu-and-the-moon/5cc11a8f4b55068fb0c5c38afa3ee2d3.m4a"
                    },
                    "fr": {
                      "text": "Sur la colline",
                      "audio": "appu-and-the-moon/9cb92ff357bcc98d1b86e122aa265e60.m4a"
                    },
                    "es": {
                      "text": "A lo alto del monte",
                      "audio": "appu-and-the-moon/452313c896420267c22908a07d2f1687.m4a"
                    },
                    "de": {
                      "text": "Auf einen Hügel",
                      "audio": "appu-and-the-moon/73f4590a3d0d24646a249942f03d40c5.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "21acbe0bbac4"
            },
            {
              "id": "appu-and-the-moon-6-8-3",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Who fell asleep during the lullaby?",
                  "audio": "appu-and-the-moon/cb6ce0f0e7ddc3b6b4bd96589a1f12a6.m4a"
                },
                "hi": {
                  "text": "लोरी सुनते सुनते किसे नींद आ गई?",
                  "audio": "appu-and-the-moon/6c834785922109742b34b6fd06736066.m4a"
                },
                "ta": {
                  "text": "தாலாட்டைக் கேட்டுத் தூங்கியது யார்?",
                  "audio": "appu-and-the-moon/d2a297d07490b5b15e814c92988c338b.m4a"
                },
                "kn": {
                  "text": "ಜೋಗುಳ ಕೇಳುತ್ತಾ ನಿದ್ದೆ ಹೋಗಿದ್ದು ಯಾರು?",
                  "audio": "appu-and-the-moon/951b4331e639b0b38cccaf400139c3ad.m4a"
                },
                "fr": {
                  "text": "Qui s’est endormi pendant la berceuse ?",
                  "audio": "appu-and-the-moon/d63f97e66c795bd834df3030714a45b7.m4a"
                },
                "es": {
                  "text": "¿Quién se durmió con la nana?",
                  "audio": "appu-and-the-moon/50f61cdbfacf3ea8e10d5a69af39b124.m4a"
                },
                "de": {
                  "text": "Wer schlief beim Schlaflied ein?",
                  "audio": "appu-and-the-moon/30fde2d4071df539798dfaaa7e33660d.m4a"
                }
              },
              "answers": [
                {
                  "id": "246e178e6eb1",
                  "label": {
                    "en": {
                      "text": "The little frog",
                      "audio": "appu-and-the-moon/07da507a8126e1c65e2fe76eb2122e83.m4a"
                    },
                    "hi": {
                      "text": "छोटे मेंढक को",
                      "audio": "appu-and-the-moon/e0da0ef82e62003b9e7252cd6d3d199f.m4a"
                    },
                    "ta": {
                      "text": "குட்டித் தவளை",
                      "audio": "appu-and-the-moon/284c6e5d841188741dcbbfc785e4a708.m4a"
                    },
                    "kn": {
                      "text": "ಪುಟ್ಟ ಕಪ್ಪೆ",
                      "audio": "appu-and-the-moon/f463fc243244c82f564bb74e166235d4.m4a"
                    },
                    "fr": {
                      "text": "La grenouille",
                      "audio": "appu-and-the-moon/58e5012ca924222e41054a628ea25614.m4a"
                    },
                    "es": {
                      "text": "La ranita",
                      "audio": "appu-and-the-moon/305f1c358f949b5a2ebd7faeb7d39f6c.m4a"
                    },
                    "de": {
                      "text": "Der kleine Frosch",
                      "audio": "appu-and-the-moon/949c58a37e0614c05609e672dd986fea.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "a9d662ad8f22",
                  "label": {
                    "en": {
                      "text": "The big round moon",
                      "audio": "appu-and-the-moon/9bf36df70409ccbe8f71a579acf491da.m4a"
                    },
                    "hi": {
                      "text": "गोल चंदा मामा को",
                      "audio": "appu-and-the-moon/c38bd51e3a04930d3db338dd20b47ae2.m4a"
                    },
                    "ta": {
                      "text": "வட்ட நிலா",
                      "audio": "appu-and-the-moon/938c6ec4a814310bfd5c44c06a474a74.m4a"
                    },
                    "kn": {
                      "text": "ದುಂಡು ಚಂದಮಾಮ",
                      "audio": "appu-and-the-moon/95e94f4bad92d74642d66007a24b9bce.m4a"
                    },
                    "fr": {
                      "text": "La lune ronde",
                      "audio": "appu-and-the-moon/228f3f95892175d993bfe06d149be5d6.m4a"
                    },
                    "es": {
                      "text": "La luna redonda",
                      "audio": "appu-and-the-moon/f13e7f58ce5718c5393217b77dd635b5.m4a"
                    },
                    "de": {
                      "text": "Der große, runde Mond",
                      "audio": "appu-and-the-moon/cf2253e22f54c008b4e8bb5bc5bdacbe.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f1f191471b9b",
                  "label": {
                    "en": {
                      "text": "Mama Elephant",
                      "audio": "appu-and-the-moon/f4ee7b7cd184d2558d0a1c7624aa5f8e.m4a"
                    },
                    "hi": {
                      "text": "हथिनी माँ को",
                      "audio": "appu-and-the-moon/fd3240f2ce5623242b99a2161d51b236.m4a"
                    },
                    "ta": {
                      "text": "அப்புவின் அம்மா",
                      "audio": "appu-and-the-moon/7911b065ada3dc2c690df50ffb8ac064.m4a"
                    },
                    "kn": {
                      "text": "ಅಮ್ಮ ಆನೆ",
                      "audio": "appu-and-the-moon/cfad18fbf3643246c7485940f5ce4484.m4a"
                    },
                    "fr": {
                      "text": "Maman Éléphant",
                      "audio": "appu-and-the-moon/3905a9678ac723c82944627ae412f757.m4a"
                    },
                    "es": {
                      "text": "Mamá Elefanta",
                      "audio": "appu-and-the-moon/7681c355d22dd23370ecf17938eeb4bb.m4a"
                    },
                    "de": {
                      "text": "Mama Elefant",
                      "audio": "appu-and-the-moon/a8d6de9f082f3fe7a90ec512a56cb014.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "246e178e6eb1"
            },
            {
              "id": "appu-and-the-moon-6-8-4",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What colour was Appu’s blanket?",
                  "audio": "appu-and-the-moon/0d9825a2998cbdf00ad8cd3cbb4cb99b.m4a"
                },
                "hi": {
                  "text": "अप्पू का कंबल किस रंग का था?",
                  "audio": "appu-and-the-moon/87e4f0fc769b978d2716c61a406568bb.m4a"
                },
                "ta": {
                  "text": "அப்புவின் போர்வை என்ன நிறம்?",
                  "audio": "appu-and-the-moon/adaad4163dc79422c2ee8804c96d00f7.m4a"
                },
                "kn": {
                  "text": "ಅಪ್ಪುವಿನ ಕಂಬಳಿ ಯಾವ ಬಣ್ಣದ್ದು?",
                  "audio": "appu-and-the-moon/6a3ccd1b732e0fd05741b3c07079c8a0.m4a"
                },
                "fr": {
                  "text": "De quelle couleur était la couverture d’Appou ?",
                  "audio": "appu-and-the-moon/746332b53832f375c802bea507b1faca.m4a"
                },
                "es": {
                  "text": "¿De qué color era la manta de Appu?",
                  "audio": "appu-and-the-moon/5955542675006360360a3bf763e058fc.m4a"
                },
                "de": {
                  "text": "Welche Farbe hatte Appus Decke?",
                  "audio": "appu-and-the-moon/bfcc4429b4b39738f590683e8400c815.m4a"
                }
              },
              "answers": [
                {
                  "id": "00c9d881be2c",
                  "label": {
                    "en": {
                      "text": "It was blue",
                      "audio": "appu-and-the-moon/6ed10a585cea303235477b00082d9958.m4a"
                    },
                    "hi": {
                      "text": "नीले रंग का",
                      "audio": "appu-and-the-moon/c588ceb1bd95b90b8fb611e8fed4e1c6.m4a"
                    },
                    "ta": {
                      "text": "நீல நிறம்",
                      "audio": "appu-and-the-moon/fc73ccc85409b94fdaef5adbe7b0de09.m4a"
                    },
                    "kn": {
                      "text": "ನೀಲಿ ಬಣ್ಣ",
                      "audio": "appu-and-the-moon/233a0372ea9492088ac0c3659c21ec57.m4a"
                    },
                    "fr": {
                      "text": "Elle était bleue",
                      "audio": "appu-and-the-moon/4e06efb3ad3f16ec8102087bfda88e2e.m4a"
                    },
                    "es": {
                      "text": "Era azul",
                      "audio": "appu-and-the-moon/15d66278fe921afab870fed35424c84b.m4a"
                    },
                    "de": {
                      "text": "Sie war blau",
                      "audio": "appu-and-the-moon/fbb7fb0baaab9a90079e02e8e4a14759.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "d423d3ecf152",
                  "label": {
                    "en": {
                      "text": "It was green",
                      "audio": "appu-and-the-moon/8db76614da4c262e8d7b4ff6f2ddbfe2.m4a"
                    },
                    "hi": {
                      "text": "हरे रंग का",
                      "audio": "appu-and-the-moon/0be133f39c9e5dc6f259db16daae0926.m4a"
                    },
                    "ta": {
                      "text": "பச்சை நிறம்",
                      "audio": "appu-and-the-moon/b7dc22bf7e8b2b26894d8d5c78b93b45.m4a"
                    },
                    "kn": {
                      "text": "ಹಸಿರು ಬಣ್ಣ",
                      "audio": "appu-and-the-moon/48e51b315a3d730487630ff998581ac2.m4a"
                    },
                    "fr": {
                      "text": "Elle était verte",
                      "audio": "appu-and-the-moon/c7dcadfbbd9b74597311b9914e215e45.m4a"
                    },
                    "es": {
                      "text": "Era verde",
                      "audio": "appu-and-the-moon/d022a8a74d9013001a3af3c1a9c93cef.m4a"
                    },
                    "de": {
                      "text": "Sie war grün",
                      "audio": "appu-and-the-moon/8d60f8b3bae23f9b1444dec0adf1a66d.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "ef8b8cea9346",
                  "label": {
                    "en": {
                      "text": "It was red",
                      "audio": "appu-and-the-moon/403ca759029c2cd4f4f0e478d4da3fa7.m4a"
                    },
                    "hi": {
                      "text": "लाल रंग का",
                      "audio": "appu-and-the-moon/5ba924cad1a241e825c32e29fe9ceafd.m4a"
                    },
                    "ta": {
                      "text": "சிவப்பு நிறம்",
                      "audio": "appu-and-the-moon/56df010346cb0993234a9df466a1bccd.m4a"
                    },
                    "kn": {
                      "text": "ಕೆಂಪು ಬಣ್ಣ",
                      "audio": "appu-and-the-moon/0130f9f8eeb48d68c2dcdb4e208812f6.m4a"
                    },
                    "fr": {
                      "text": "Elle était rouge",
                      "audio": "appu-and-the-moon/f44329ea01755f01a30b945430e7852f.m4a"
                    },
                    "es": {
                      "text": "Era roja",
                      "audio": "appu-and-the-moon/eeae648f2cf52089b48d1f9c09df4676.m4a"
                    },
                    "de": {
                      "text": "Sie war rot",
                      "audio": "appu-and-the-moon/4525d9da6ba5e6a3acff01b0bfd3667e.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "ef8b8cea9346"
            },
            {
              "id": "appu-and-the-moon-6-8-5",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What helped the moon fall asleep at last?",
                  "audio": "appu-and-the-moon/55a6c68b52ddb6a2e54fa7100836325c.m4a"
                },
                "hi": {
                  "text": "आख़िर चंदा मामा को किस चीज़ से नींद आई?",
                  "audio": "appu-and-the-moon/493c4c0543ba8bab9066c79559bd3d4d.m4a"
                },
                "ta": {
                  "text": "கடைசியில் நிலா தூங்க உதவியது எது?",
                  "audio": "appu-and-the-moon/3a8ad9cff8894f6cc4bb8c988ba84fb5.m4a"
                },
                "kn": {
                  "text": "ಕೊನೆಗೆ ಚಂದಮಾಮನಿಗೆ ಯಾವುದರಿಂದ ನಿದ್ದೆ ಬಂತು?",
                  "audio": "appu-and-the-moon/908e00de79076612c14a0830e923446a.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce qui a enfin aidé la lune à s’endormir ?",
                  "audio": "appu-and-the-moon/5c4f75602cfcda2028ce0b97808dcd0e.m4a"
                },
                "es": {
                  "text": "¿Qué ayudó por fin a la luna a dormirse?",
                  "audio": "appu-and-the-moon/0e9a1db63eb49ae74638a3fab5668732.m4a"
                },
                "de": {
                  "text": "Was half dem Mond endlich beim Einschlafen?",
                  "audio": "appu-and-the-moon/acb668b210d8e27cd4cf1541c20764c7.m4a"
                }
              },
              "answers": [
                {
                  "id": "b5101a194884",
                  "label": {
                    "en": {
                      "text": "A long story",
                      "audio": "appu-and-the-moon/3c1f2d3bf5a79de4b2caf2cbfe968432.m4a"
                    },
                    "hi": {
                      "text": "लंबी कहानी से",
                      "audio": "appu-and-the-moon/cfbbd8f9baf7ae1c3426d6a85cec9702.m4a"
                    },
                    "ta": {
                      "text": "நீண்ட கதை",
                      "audio": "appu-and-the-moon/9f91d602a924b6780ec0821e5d435057.m4a"
                    },
                    "kn": {
                      "text": "ಉದ್ದದ ಕಥೆಯಿಂದ",
                      "audio": "appu-and-the-moon/c922bc54bc9bed38d5cddcd5ffadc9a2.m4a"
                    },
                    "fr": {
                      "text": "Une longue histoire",
                      "audio": "appu-and-the-moon/28c8883d779899163c7c71a415dac890.m4a"
                    },
                    "es": {
                      "text": "Un cuento largo",
                      "audio": "appu-and-the-moon/3b73b3879e0174455ca539f28e0875a9.m4a"
                    },
                    "de": {
                      "text": "Eine lange Geschichte",
                      "audio": "appu-and-the-moon/6607344ca83a7470217e66fbea8c3457.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f7be93175187",
                  "label": {
                    "en": {
                      "text": "A soft cloud",
                      "audio": "appu-and-the-moon/0303355e2555ef9e76d382229b89c44e.m4a"
                    },
                    "hi": {
                      "text": "नरम बादल से",
                      "audio": "appu-and-the-moon/98b60d227b569fb1ed06f123106d5a26.m4a"
                    },
                    "ta": {
                      "text": "பஞ்சு மேகம்",
                      "audio": "appu-and-the-moon/4e1ccfbb3d01310f8ad294fdf6e326d8.m4a"
                    },
                    "kn": {
                      "text": "ಮೆತ್ತನೆಯ ಮೋಡದಿಂದ",
                      "audio": "appu-and-the-moon/f72c5394c44215726c09eaa8ce33f965.m4a"
                    },
                    "fr": {
                      "text": "Un nuage tout doux",
                      "audio": "appu-and-the-moon/8ddd139d3834b39e0b15fc7b168ad341.m4a"
                    },
                    "es": {
                      "text": "Una nube suave",
                      "audio": "appu-and-the-moon/31ed7a89fcb2f9cb6b33fa280a2ed06b.m4a"
                    },
                    "de": {
                      "text": "Eine weiche Wolke",
                      "audio": "appu-and-the-moon/4474392e6f11c839514bf730ac0b1368.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f9328611e13e",
                  "label": {
                    "en": {
                      "text": "Some warm milk",
                      "audio": "appu-and-the-moon/c1917aebdfddc9c988d9c5ac66fd17e6.m4a"
                    },
                    "hi": {
                      "text": "गरम दूध से",
                      "audio": "appu-and-the-moon/9ea787f873dfde52745e41b616ef863f.m4a"
                    },
                    "ta": {
                      "text": "சூடான பசும்பால்",
                      "audio": "appu-and-the-moon/ba008573098172b311fbca4cde999969.m4a"
                    },
                    "kn": {
                      "text": "ಬೆಚ್ಚನೆಯ ಹಾಲಿನಿಂದ",
                      "audio": "appu-and-the-moon/2b431d16bc649656a277c3071d90b577.m4a"
                    },
                    "fr": {
                      "text": "Du lait chaud",
                      "audio": "appu-and-the-moon/c6d284dff978ef5967d12986e05f0084.m4a"
                    },
                    "es": {
                      "text": "Leche calentita",
                      "audio": "appu-and-the-moon/6e0505c8aff7c4de8bb8fd6f719cbe14.m4a"
                    },
                    "de": {
                      "text": "Warme Milch",
                      "audio": "appu-and-the-moon/04ddff5f05565229e815e124b4c71995.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "f7be93175187"
            }
          ]
        },
        "9-12": {
          "id": "appu-and-the-moon-9-12",
          "questions": [
            {
              "id": "appu-and-the-moon-9-12-1",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What was Appu’s reason for not going to bed?",
                  "audio": "appu-and-the-moon/a8d0b7582876c3d8b95872658617d61a.m4a"
                },
                "hi": {
                  "text": "अप्पू ने न सोने की क्या वजह बताई?",
                  "audio": "appu-and-the-moon/d6b8f8efc1a63e72493ff9161255b5da.m4a"
                },
                "ta": {
                  "text": "தூங்கப் போகாமல் இருக்க அப்பு என்ன காரணம் சொன்னான்?",
                  "audio": "appu-and-the-moon/2955681c8ffaa7ed6242447dbb5cb589.m4a"
                },
                "kn": {
                  "text": "ಮಲಗದೆ ಇರಲು ಅಪ್ಪು ಯಾವ ಕಾರಣ ಕೊಟ್ಟನು?",
                  "audio": "appu-and-the-moon/ed1bad9d36ed17bb4f434f60b1a92230.m4a"
                },
                "fr": {
                  "text": "Pourquoi Appou ne voulait-il pas se coucher ?",
                  "audio": "appu-and-the-moon/1f0abde4acf1bf74fc1f8192e10a3f7e.m4a"
                },
                "es": {
                  "text": "¿Por qué no quería acostarse Appu?",
                  "audio": "appu-and-the-moon/7e3f809fd5b694b475631fc1ed0b3ea7.m4a"
                },
                "de": {
                  "text": "Warum wollte Appu nicht schlafen gehen?",
                  "audio": "appu-and-the-moon/a35b4ed92b6ecb53b12accaf29a3e4ff.m4a"
                }
              },
              "answers": [
                {
                  "id": "730bfdec7106",
                  "label": {
                    "en": {
                      "text": "He was hungry",
                      "audio": "appu-and-the-moon/a5fdcb001f11f12be6fcc5996aa7c663.m4a"
                    },
                    "hi": {
                      "text": "उसे भूख लगी थी",
                      "audio": "appu-and-the-moon/fb530986ea079a869fb9fa2d483ca3cc.m4a"
                    },
                    "ta": {
                      "text": "அவனுக்குப் பசித்தது",
                      "audio": "appu-and-the-moon/e8f22ddf66812fa7fb3153d1b28558ff.m4a"
                    },
                    "kn": {
                      "text": "ಇನ್ನೂ ಹಸಿವಾಗುತ್ತಿದೆ",
                      "audio": "appu-and-the-moon/5814b56b9d5a4679b03cc96955dd8c4a.m4a"
                    },
                    "fr": {
                      "text": "Il avait encore faim",
                      "audio": "appu-and-the-moon/df9310babf044d4c4dd7ff0bfd5ab57d.m4a"
                    },
                    "es": {
                      "text": "Todavía tenía hambre",
                      "audio": "appu-and-the-moon/fc4aa238b16857ba0aaa42ca1665e0e1.m4a"
                    },
                    "de": {
                      "text": "Er hatte Hunger",
                      "audio": "appu-and-the-moon/4ad01f9ff4d926fcc722dbe5beedc99e.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "7b1fe6f3e461",
                  "label": {
                    "en": {
                      "text": "The frog was noisy",
                      "audio": "appu-and-the-moon/2efee50b2bcdd10ad09435a83c501981.m4a"
                    },
                    "hi": {
                      "text": "मेंढक शोर मचा रहा था",
                      "audio": "appu-and-the-moon/c23dbc16508416583fe4fd4b6d4188b0.m4a"
                    },
                    "ta": {
                      "text": "தவளை சத்தம் போட்டது",
                      "audio": "appu-and-the-moon/4fec3b53ebcaacc52acd0ca1dc0ccddf.m4a"
                    },
                    "kn": {
                      "text": "ಕಪ್ಪೆ ಗಲಾಟೆ ಮಾಡುತ್ತಿದೆ",
                      "audio": "appu-and-the-moon/1a15c0ee859c96d24f3eb6f71cd030f4.m4a"
                    },
                    "fr": {
                      "text": "La grenouille faisait du bruit",
                      "audio": "appu-and-the-moon/473246088f6b6833556d08afbac8c9d7.m4a"
                    },
                    "es": {
                      "text": "La rana hacía ruido",
                      "audio": "appu-and-the-moon/e8170de975322c752600d5a7b7eda875.m4a"
                    },
                    "de": {
                      "text": "Der Frosch war laut",
                      "audio": "appu-and-the-moon/34cbe0a23e8bee7c25a0e203e426e646.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "e9b12414da53",
                  "label": {
                    "en": {
                      "text": "The moon was awake",
                      "audio": "appu-and-the-moon/ba46dae108a700a6d16fc14072c4ecba.m4a"
                    },
                    "hi": {
                      "text": "चंदा मामा जाग रहे थे",
                      "audio": "appu-and-the-moon/eb8b55e4eb71525499d23b420ce590f8.m4a"
                    },
                    "ta": {
                      "text": "நிலா தூங்கவில்லை",
                      "audio": "appu-and-the-moon/cf557dc4b488fcffbe94fb96bf0b6ba9.m4a"
                    },
                    "kn": {
                      "text": "ಚಂದಮಾಮ ಇನ್ನೂ ಮಲಗಿಲ್ಲ",
                      "audio": "appu-and-the-moon/243d1b25d2728c2a984e20a6b2d7f6be.m4a"
                    },
                    "fr": {
                      "text": "La lune ne dormait pas",
                      "audio": "appu-and-the-moon/34871c635b4483c8b42ef3b4909425b2.m4a"
                    },
                    "es": {
                      "text": "La luna seguía despierta",
                      "audio": "appu-and-the-moon/5130360b62beb5ccfe4df74613773f45.m4a"
                    },
                    "de": {
                      "text": "Der Mond war wach",
                      "audio": "appu-and-the-moon/03d107feb62d8ee06894369486bfa19c.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "e9b12414da53"
            },
            {
              "id": "appu-and-the-moon-9-12-2",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "In which order did Appu try his ideas?",
                  "audio": "appu-and-the-moon/5c4b78e6ab04ac28347504c11056ed51.m4a"
                },
                "hi": {
                  "text": "अप्पू ने अपनी तरकीबें किस क्रम में आज़माईं?",
                  "audio": "appu-and-the-moon/6c4f7d8c406952897a8e465fcffd72f1.m4a"
                },
                "ta": {
                  "text": "அப்பு தன் யோசனைகளை எந்த வரிசையில் செய்து பார்த்தான்?",
                  "audio": "appu-and-the-moon/a239488d50ab719a5a275194a556cdbf.m4a"
                },
                "kn": {
                  "text": "ಅಪ್ಪು ತನ್ನ ಉಪಾಯಗಳನ್ನು ಯಾವ ಕ್ರಮದಲ್ಲಿ ಮಾಡಿ ನೋಡಿದನು?",
                  "audio": "appu-and-the-moon/47276502b9e866f7de738a5005d5d3d8.m4a"
                },
                "fr": {
                  "text": "Dans quel ordre Appou a-t-il essayé ses idées ?",
                  "audio": "appu-and-the-moon/1e4e485245a25356bf79382fe453c6f9.m4a"
                },
                "es": {
                  "text": "¿En qué orden probó Appu sus ideas?",
                  "audio": "appu-and-the-moon/3748d5cf2a7eb0c0eee97f74c3c2f7ee.m4a"
                },
                "de": {
                  "text": "In welcher Reihenfolge probierte Appu seine Ideen aus?",
                  "audio": "appu-and-the-moon/faf4957b85c191d311ccac041674ae6a.m4a"
                }
              },
              "answers": [
                {
                  "id": "3c8b7c229f83",
                  "label": {
                    "en": {
                      "text": "Bath, banana, lullaby",
                      "audio": "appu-and-the-moon/ae6986a30ca0790c7a1537bc6bd0542d.m4a"
                    },
                    "hi": {
                      "text": "नहलाना, केला, लोरी",
                      "audio": "appu-and-the-moon/25bb8e730b683e71f2ee404b3c5e5eb8.m4a"
                    },
                    "ta": {
                      "text": "குளியல், வாழைப்பழம், தாலாட்டு",
                      "audio": "appu-and-the-moon/f04a453151d55fc7ed0143c9fe229b4f.m4a"
                    },
                    "kn": {
                      "text": "ಸ್ನಾನ, ಬಾಳೆಹಣ್ಣು, ಜೋಗುಳ",
                      "audio": "appu-and-the-moon/bda6a953cc1a155005ceeb0a2bc061b3.m4a"
                    },
                    "fr": {
                      "text": "Bain, banane, berceuse",
                      "audio": "appu-and-the-moon/d897f4ff0c48b56e5646643afe67acef.m4a"
                    },
                    "es": {
                      "text": "Baño, plátano, nana",
                      "audio": "appu-and-the-moon/e963b2cb59c3b0d1a167b2432cbd76b6.m4a"
                    },
                    "de": {
                      "text": "Bad, Banane, Schlaflied",
                      "audio": "appu-and-the-moon/5755831994455d35559df73223c8be11.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "45859077ec56",
                  "label": {
                    "en": {
                      "text": "Bath, lullaby, banana",
                      "audio": "appu-and-the-moon/b33f3436163ec99023918d524776acbd.m4a"
                    },
                    "hi": {
                      "text": "नहलाना, लोरी, केला",
                      "audio": "appu-and-the-moon/432b43cfb5c177f2ea74bb6268c8dff2.m4a"
                    },
                    "ta": {
                      "text": "குளியல், தாலாட்டு, வாழைப்பழம்",
                      "audio": "appu-and-the-moon/b6fd5fc6e402cef59505e5bb4e9a8a51.m4a"
                    },
                    "kn": {
                      "text": "ಸ್ನಾನ, ಜೋಗುಳ, ಬಾಳೆಹಣ್ಣು",
                      "audio": "appu-and-the-moon/441fa8a1dd27cf687453f763507981fa.m4a"
                    },
                    "fr": {
                      "text": "Bain, berceuse, banane",
                      "audio": "appu-and-the-moon/ec3a49caffeb37d8175185e44c282ed1.m4a"
                    },
                    "es": {
                      "text": "Baño, nana, plátano",
                      "audio": "appu-and-the-moon/de7cef255c002ad398349c55fcb07e09.m4a"
                    },
                    "de": {
                      "text": "Bad, Schlaflied, Banane",
                      "audio": "appu-and-the-moon/09c9709b730b7f173467324015522d39.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "b2d47ee41d52",
                  "label": {
                    "en": {
                      "text": "Banana, bath, lullaby",
                      "audio": "appu-and-the-moon/52090d561951e3858c86831d82fb2cc8.m4a"
                    },
                    "hi": {
                      "text": "केला, नहलाना, लोरी",
                      "audio": "appu-and-the-moon/ec51946b9e6cce01fbea7d1628e75176.m4a"
                    },
                    "ta": {
                      "text": "வாழைப்பழம், குளியல், தாலாட்டு",
                      "audio": "appu-and-the-moon/81c3cdb052185fef23324be600ea6d65.m4a"
                    },
                    "kn": {
                      "text": "ಬಾಳೆಹಣ್ಣು, ಸ್ನಾನ, ಜೋಗುಳ",
                      "audio": "appu-and-the-moon/ec33d8082cd4a82cca31148a0ae192d1.m4a"
                    },
                    "fr": {
                      "text": "Banane, bain, berceuse",
                      "audio": "appu-and-the-moon/6998d3c15c80b112f420df9fe07e2db5.m4a"
                    },
                    "es": {
                      "text": "Plátano, baño, nana",
                      "audio": "appu-and-the-moon/3544f4fcf580c8399a7bfb70e8ac92f9.m4a"
                    },
                    "de": {
                      "text": "Banane, Bad, Schlaflied",
                      "audio": "appu-and-the-moon/56ad67561bc8f03521456b30ef206231.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "3c8b7c229f83"
            },
            {
              "id": "appu-and-the-moon-9-12-3",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "How far up did the cloud cover the moon?",
                  "audio": "appu-and-the-moon/43a07e12a451a71d957132330db05347.m4a"
                },
                "hi": {
                  "text": "बादल ने चंदा मामा को कहाँ तक ढका?",
                  "audio": "appu-and-the-moon/76a1f5e871e36de4a1f38408b3bb47c4.m4a"
                },
                "ta": {
                  "text": "மேகம் நிலாவை எதுவரை போர்த்தியது?",
                  "audio": "appu-and-the-moon/41928517fd5ef817b11b574b678eb115.m4a"
                },
                "kn": {
                  "text": "ಮೋಡ ಚಂದಮಾಮನನ್ನು ಎಲ್ಲಿಯವರೆಗೆ ಮುಚ್ಚಿತು?",
                  "audio": "appu-and-the-moon/cfd70b062c2408836b1a233de10d7180.m4a"
                },
                "fr": {
                  "text": "Jusqu’où le nuage a-t-il couvert la lune ?",
                  "audio": "appu-and-the-moon/7ff6bd4805410a88224e904338a7ff4a.m4a"
                },
                "es": {
                  "text": "¿Hasta dónde tapó la nube a la luna?",
                  "audio": "appu-and-the-moon/09be73ecca2c9d5ecd19d4a0ada93495.m4a"
                },
                "de": {
                  "text": "Wie weit deckte die Wolke den Mond zu?",
                  "audio": "appu-and-the-moon/d6b45410f8f9f349a16da4cce2b56864.m4a"
                }
              },
              "answers": [
                {
                  "id": "2a756764536b",
                  "label": {
                    "en": {
                      "text": "Up to its eyes",
                      "audio": "appu-and-the-moon/c57a3d587d2a6119eff5d42bfff99e98.m4a"
                    },
                    "hi": {
                      "text": "आँखों तक",
                      "audio": "appu-and-the-moon/68c00e6067391601a8575976b6765008.m4a"
                    },
                    "ta": {
                      "text": "கண்கள் வரை",
                      "audio": "appu-and-the-moon/3bf92b7c61751467d093b6cdb4e7769e.m4a"
                    },
                    "kn": {
                      "text": "ಅವನ ಕಣ್ಣಿನವರೆಗೆ",
                      "audio": "appu-and-the-moon/a10bca973da953c774dd1653fdc7fd4e.m4a"
                    },
                    "fr": {
                      "text": "Jusqu’aux yeux",
                      "audio": "appu-and-the-moon/de2bf0e26df8428369d17c5b277b70fd.m4a"
                    },
                    "es": {
                      "text": "Hasta las pestañas",
                      "audio": "appu-and-the-moon/c1892889b5f4dfd0691bbb1270d90ed7.m4a"
                    },
                    "de": {
                      "text": "Bis an die Augen",
                      "audio": "appu-and-the-moon/8fcb503bc09fdec8b2f06309e0904884.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "33488fb303d4",
                  "label": {
                    "en": {
                      "text": "Up to its nose",
                      "audio": "appu-and-the-moon/1322caaba8691dba429e1e66401eaa9f.m4a"
                    },
                    "hi": {
                      "text": "नाक तक",
                      "audio": "appu-and-the-moon/4fcc3499529c2cc9c6fd46a7d60a21b8.m4a"
                    },
                    "ta": {
                      "text": "மூக்கு வரை",
                      "audio": "appu-and-the-moon/c52e8d950232cac286e0a1ab319d5103.m4a"
                    },
                    "kn": {
                      "text": "ಅವನ ಮೂಗಿನವರೆಗೆ",
                      "audio": "appu-and-the-moon/bf8b79a35fbc051a9826b682e891ef52.m4a"
                    },
                    "fr": {
                      "text": "Jusqu’au bout du nez",
                      "audio": "appu-and-the-moon/9ac26c41ebc97ce2f1f06881a44489f9.m4a"
                    },
                    "es": {
                      "text": "Hasta la nariz",
                      "audio": "appu-and-the-moon/9853fe14019f67d261c50c73bd1b9974.m4a"
                    },
                    "de": {
                      "text": "Bis an die Nase",
                      "audio": "appu-and-the-moon/baf44dbb2e04469e38eedd748bcb16a6.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "9bf02cad54ce",
                  "label": {
                    "en": {
                      "text": "Up to its chin",
                      "audio": "appu-and-the-moon/a2bd3b7265e891fd893d9c4687d3313a.m4a"
                    },
                    "hi": {
                      "text": "ठोड़ी तक",
                      "audio": "appu-and-the-moon/d34c1c11aa01e633f6f630a79f005da4.m4a"
                    },
                    "ta": {
                      "text": "தாடை வரை",
                      "audio": "appu-and-the-moon/4880c8c33deabec7dc41d199bd032317.m4a"
                    },
                    "kn": {
                      "text": "ಅವನ ಗಲ್ಲದವರೆಗೆ",
                      "audio": "appu-and-the-moon/b1e9a9056a0710624f2a56681ae6f728.m4a"
                    },
                    "fr": {
                      "text": "Jusqu’au menton",
                      "audio": "appu-and-the-moon/ba3c26040226f6e0519f358a08a215e5.m4a"
                    },
                    "es": {
                      "text": "Hasta la barbilla",
                      "audio": "appu-and-the-moon/10a573dd19cc69da262718964826a32a.m4a"
                    },
                    "de": {
                      "text": "Bis ans Kinn",
                      "audio": "appu-and-the-moon/a32e438bb7e27ac708e64b4ed0c5dcc0.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "9bf02cad54ce"
            },
            {
              "id": "appu-and-the-moon-9-12-4",
              "kind": "deeper",
              "prompt": {
                "en": {
                  "text": "Why did Appu think of a blanket for the moon?",
                  "audio": "appu-and-the-moon/d098ebf24c76126a196843e1ac3c447a.m4a"
                },
                "hi": {
                  "text": "अप्पू को चंदा मामा के कंबल का ख़याल क्यों आया?",
                  "audio": "appu-and-the-moon/0f799cb091b012049c2eb5ce0c55dfcf.m4a"
                },
                "ta": {
                  "text": "நிலாவுக்குப் போர்வை வேண்டும் என்று அப்புவுக்கு ஏன் தோன்றியது?",
                  "audio": "appu-and-the-moon/6059d8b039183dcbcfe87e59537cedae.m4a"
                },
                "kn": {
                  "text": "ಚಂದಮಾಮನಿಗೆ ಕಂಬಳಿ ಬೇಕು ಎಂದು ಅಪ್ಪುವಿಗೆ ಏಕೆ ಅನಿಸಿತು?",
                  "audio": "appu-and-the-moon/d4d6873a38d4aab68cd1ed4d3e02851a.m4a"
                },
                "fr": {
                  "text": "Pourquoi Appou a-t-il pensé à une couverture pour la lune ?",
                  "audio": "appu-and-the-moon/b9b7991177e33e1786c0265dff16a7bf.m4a"
                },
                "es": {
                  "text": "¿Por qué pensó Appu en una manta para la luna?",
                  "audio": "appu-and-the-moon/60f79e7de16aaf56189b444363439278.m4a"
                },
                "de": {
                  "text": "Warum kam Appu auf eine Decke für den Mond?",
                  "audio": "appu-and-the-moon/08aa7fb5ce87ff24ec3747fa1baef7ea.m4a"
                }
              },
              "answers": [
                {
                  "id": "0bb569bb2b98",
                  "label": {
                    "en": {
                      "text": "Mama had just covered him",
                      "audio": "appu-and-the-moon/60ac9a687f918923055fc1763df42558.m4a"
                    },
                    "hi": {
                      "text": "उसे अभी कंबल मिला था",
                      "audio": "appu-and-the-moon/63a1f0b88aa3b16c0d93697b1d50bd29.m4a"
                    },
                    "ta": {
                      "text": "அவனுக்குப் போர்வை கிடைத்ததால்",
                      "audio": "appu-and-the-moon/b1a353dc8cdf6117716a4f084b859375.m4a"
                    },
                    "kn": {
                      "text": "ತನಗೆ ಕಂಬಳಿ ಸಿಕ್ಕಿದ್ದರಿಂದ",
                      "audio": "appu-and-the-moon/360ee6e3f54b7d14a59bd6012186462f.m4a"
                    },
                    "fr": {
                      "text": "Maman venait de le couvrir",
                      "audio": "appu-and-the-moon/e13f99884659f59d1d394d0ce434e199.m4a"
                    },
                    "es": {
                      "text": "Mamá acababa de taparlo",
                      "audio": "appu-and-the-moon/4d7423b6e1cb9bb4e34a502a146a69fb.m4a"
                    },
                    "de": {
                      "text": "Er wurde gerade zugedeckt",
                      "audio": "appu-and-the-moon/5491e839290921c1c9ca0f8a5f1e4e7f.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "77d6dbc10117",
                  "label": {
                    "en": {
                      "text": "Frog gave him a hint",
                      "audio": "appu-and-the-moon/24da3a77ef57ca1809be62608df1abd1.m4a"
                    },
                    "hi": {
                      "text": "मेंढक ने इशारा किया था",
                      "audio": "appu-and-the-moon/10c2e2a4c865c209d209720f4ee44352.m4a"
                    },
                    "ta": {
                      "text": "தவளை அவனுக்கு யோசனை சொன்னதால்",
                      "audio": "appu-and-the-moon/81f18b83667cffdf0836dc664fd57f44.m4a"
                    },
                    "kn": {
                      "text": "ಕಪ್ಪೆ ಸುಳಿವು ಕೊಟ್ಟಿದ್ದರಿಂದ",
                      "audio": "appu-and-the-moon/b20682c979fa0b17fe5c26cf33d115bc.m4a"
                    },
                    "fr": {
                      "text": "Grenouille lui avait soufflé l’idée",
                      "audio": "appu-and-the-moon/9b499b75faf656f5657e64dc3ada2f9e.m4a"
                    },
                    "es": {
                      "text": "Rana le dio una pista",
                      "audio": "appu-and-the-moon/31a9b7a99b2a326ef88a0fd90f3234aa.m4a"
                    },
                    "de": {
                      "text": "Der Frosch riet dazu",
                      "audio": "appu-and-the-moon/88011b42e5d6fe204998d2ddbc265606.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "b9ae906eb569",
                  "label": {
                    "en": {
                      "text": "He noticed the moon shivering",
                      "audio": "appu-and-the-moon/5645f0f301e7039d59b26c2d77fd1f5e.m4a"
                    },
                    "hi": {
                      "text": "चंदा मामा काँप रहे थे",
                      "audio": "appu-and-the-moon/dbc514d5bd59b82957b6d36a24f3aefd.m4a"
                    },
                    "ta": {
                      "text": "நிலா குளிரில் நடுங்கியதால்",
                      "audio": "appu-and-the-moon/d7ef8016a4411f5b7abf168c69ad4fd5.m4a"
                    },
                    "kn": {
                      "text": "ಚಂದಮಾಮ ಚಳಿಗೆ ನಡುಗಿದ್ದರಿಂದ",
                      "audio": "appu-and-the-moon/fdec0eee322fe3156ead3c981f5f6d52.m4a"
                    },
                    "fr": {
                      "text": "La lune tremblait de froid",
                      "audio": "appu-and-the-moon/999ae2304083c162771e0d853d27d860.m4a"
                    },
                    "es": {
                      "text": "La luna temblaba de frío",
                      "audio": "appu-and-the-moon/df286eb9d6f1db2f9f5c900d8130fd84.m4a"
                    },
                    "de": {
                      "text": "Er sah den Mond zittern",
                      "audio": "appu-and-the-moon/6aa97e32c431adb9462a290e4c268fec.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "0bb569bb2b98"
            },
            {
              "id": "appu-and-the-moon-9-12-5",
              "kind": "deeper",
              "prompt": {
                "en": {
                  "text": "What would Appu most likely do if a friend could not sleep?",
                  "audio": "appu-and-the-moon/ea0eaf2cb1d50e0de2a43e9198e735a8.m4a"
                },
                "hi": {
                  "text": "अगर किसी दोस्त को नींद न आए, तो अप्पू शायद क्या करेगा?",
                  "audio": "appu-and-the-moon/0d925d383d0173eb974eae956a6432b3.m4a"
                },
                "ta": {
                  "text": "ஒரு நண்பனுக்குத் தூக்கம் வராவிட்டால், அப்பு என்ன செய்வான் என்று நினைக்கிறாய்?",
                  "audio": "appu-and-the-moon/860e83c59b8da38060416e6238618366.m4a"
                },
                "kn": {
                  "text": "ಗೆಳೆಯನಿಗೆ ನಿದ್ದೆ ಬರದಿದ್ದರೆ ಅಪ್ಪು ಬಹುಶಃ ಏನು ಮಾಡುತ್ತಾನೆ?",
                  "audio": "appu-and-the-moon/b2ef1da06bc2b09c0e3a2580e1009bf6.m4a"
                },
                "fr": {
                  "text": "Que ferait sans doute Appou si un ami n’arrivait pas à dormir ?",
                  "audio": "appu-and-the-moon/f749d29bb6da0f352ed34731ad28988f.m4a"
                },
                "es": {
                  "text": "¿Qué crees que haría Appu si un amigo no pudiera dormir?",
                  "audio": "appu-and-the-moon/01f5834cc9dea8a88806979fbdcb76a2.m4a"
                },
                "de": {
                  "text": "Was würde Appu wohl tun, wenn ein Freund nicht einschlafen könnte?",
                  "audio": "appu-and-the-moon/496f1cad031cbbfd6c18e3b5df57f046.m4a"
                }
              },
              "answers": [
                {
                  "id": "4ba2bddf8dc9",
                  "label": {
                    "en": {
                      "text": "Call Mama straight away",
                      "audio": "appu-and-the-moon/cca01731ddcda83eb42b50cb7ec0638d.m4a"
                    },
                    "hi": {
                      "text": "तुरंत माँ को बुलाएगा",
                      "audio": "appu-and-the-moon/ff236effd33441fcd0dda927ffc69124.m4a"
                    },
                    "ta": {
                      "text": "உடனே அம்மாவைக் கூப்பிடுவான்",
                      "audio": "appu-and-the-moon/d62c2ad65c8ff9ba6c7b110eebb33745.m4a"
                    },
                    "kn": {
                      "text": "ತಕ್ಷಣ ಅಮ್ಮನನ್ನು ಕರೆಯುತ್ತಾನೆ",
                      "audio": "appu-and-the-moon/d690b074463887ccc709f4c5e7653bd9.m4a"
                    },
                    "fr": {
                      "text": "Appeler aussitôt Maman",
                      "audio": "appu-and-the-moon/81c03b173d2850c040a6bcaf004c8b27.m4a"
                    },
                    "es": {
                      "text": "Llamar enseguida a mamá",
                      "audio": "appu-and-the-moon/373a016904dba48e7390e35e99d6192a.m4a"
                    },
                    "de": {
                      "text": "Sofort nach seiner Mama rufen",
                      "audio": "appu-and-the-moon/f4a4e584c7a0691b7d579cf80e425f1d.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "652a5067a130",
                  "label": {
                    "en": {
                      "text": "Try idea after idea",
                      "audio": "appu-and-the-moon/33ebf8347ae1ae5f402a079060adc2a8.m4a"
                    },
                    "hi": {
                      "text": "कई तरकीबें आज़माएगा",
                      "audio": "appu-and-the-moon/aa85134aaba8116950c5114f6192a8d6.m4a"
                    },
                    "ta": {
                      "text": "பல வழிகளில் முயல்வான்",
                      "audio": "appu-and-the-moon/c84c7fc3d1ec9c044f9a2c156a0d156e.m4a"
                    },
                    "kn": {
                      "text": "ಬೇರೆ ಬೇರೆ ಉಪಾಯ ಮಾಡುತ್ತಾನೆ",
                      "audio": "appu-and-the-moon/4f78425a0cd051b8303cf33bc20c9ba6.m4a"
                    },
                    "fr": {
                      "text": "Essayer plusieurs idées",
                      "audio": "appu-and-the-moon/8e9d316fe01c7ab4cccf083fc4556bcc.m4a"
                    },
                    "es": {
                      "text": "Probar una idea tras otra",
                      "audio": "appu-and-the-moon/489c838dc2eb41271bcf6a8b93ab0694.m4a"
                    },
                    "de": {
                      "text": "Viele Ideen ausprobieren",
                      "audio": "appu-and-the-moon/bc7503e65df61f30cf761b18a2daaf64.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "a6a506040372",
                  "label": {
                    "en": {
                      "text": "Wait quietly beside him",
                      "audio": "appu-and-the-moon/b52afd23c7bbb3f35cd44652007b0d50.m4a"
                    },
                    "hi": {
                      "text": "चुपचाप पास बैठा रहेगा",
                      "audio": "appu-and-the-moon/4d77486eb9c82411a8b99f8be9e7819d.m4a"
                    },
                    "ta": {
                      "text": "அமைதியாக அருகில் காத்திருப்பான்",
                      "audio": "appu-and-the-moon/6a023f70b1d28729887821629e36de1c.m4a"
                    },
                    "kn": {
                      "text": "ಸುಮ್ಮನೆ ಪಕ್ಕದಲ್ಲಿ ಕಾಯುತ್ತಾನೆ",
                      "audio": "appu-and-the-moon/5bb88e43f5adc76987146b79aadbb892.m4a"
                    },
                    "fr": {
                      "text": "Attendre sagement près de lui",
                      "audio": "appu-and-the-moon/97a469b68d98530b6bd0ba8825663058.m4a"
                    },
                    "es": {
                      "text": "Esperar callado a su lado",
                      "audio": "appu-and-the-moon/826e93cdb7f3967729dbe681625ed5e5.m4a"
                    },
                    "de": {
                      "text": "Still neben ihm warten",
                      "audio": "appu-and-the-moon/719c5a95787fa76644d94b54ccfcc1ed.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "652a5067a130"
            }
          ]
        }
      }
    },
    "film": null
  },
  {
    "summary": {
      "id": "the-last-lamp",
      "title": {
        "en": {
          "text": "The Last Lamp",
          "audio": "catalog/591392e2b274bf042a460a10dcc0c0f4.m4a"
        },
        "hi": {
          "text": "आख़िरी दीया",
          "audio": "catalog/78c864aceec51de2976d5f68e7e91609.m4a",
          "latin": "Aakhiri deeya"
        },
        "ta": {
          "text": "கடைசி விளக்கு",
          "audio": "catalog/098f1764490ff075bf831aa3d88edeff.m4a",
          "latin": "Kadaisi vilakku"
        },
        "kn": {
          "text": "ಕೊನೆಯ ಹಣತೆ",
          "audio": "catalog/2ec72bef1b652f4b3df729ace0f4ea2a.m4a",
          "latin": "Koneya hanate"
        },
        "fr": {
          "text": "La dernière lampe",
          "audio": "catalog/4de0e94c3424ffeecc3b66c7de24b54c.m4a"
        },
        "es": {
          "text": "La última lámpara",
          "audio": "catalog/353d6faa8c91970db680080500803463.m4a"
        },
        "de": {
          "text": "Die letzte Lampe",
          "audio": "catalog/05c2fb3c0a676c6df41fd438325672da.m4a"
        }
      },
      "cover": "catalog/25ebe48832704f6add4ad29cc1ac3fb9.webp",
      "theme": "festival",
      "ageBand": "9-12",
      "isFree": true,
      "hasMagic": true,
      "languages": [
        "en",
        "hi",
        "ta",
        "kn",
        "fr",
        "es",
        "de"
      ],
      "pageCount": 12,
      "durationMs": {
        "en": 168240,
        "hi": 215360,
        "ta": 234180,
        "kn": 228110,
        "fr": 163280,
        "es": 180770,
        "de": 176440
      },
      "publishedOn": "2027-01-07",
      "credits": "An original Deepavali story. Model-written, model-translated.",
      "revision": "26cf46af394e3d59acadfa338ad95376"
    },
    "content": {
      "id": "the-last-lamp",
      "revision": "26cf46af394e3d59acadfa338ad95376",
      "pages": [
        {
          "picture": "the-last-lamp/e13487116f7ca9682ae93845d50f2218.webp",
          "lines": {
            "en": [
              {
                "text": "It was Deepavali evening, and Meera meant to have the brightest doorstep in the lane.",
                "audio": "the-last-lamp/bda4f5d04602e7f6afa52afc1158e139.m4a",
                "durationMs": 5510,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 110 },
                  { "from": 3, "to": 6, "startMs": 160, "endMs": 310 },
                  { "from": 7, "to": 16, "startMs": 385, "endMs": 1085 },
                  { "from": 17, "to": 24, "startMs": 1160, "endMs": 1935 },
                  { "from": 26, "to": 29, "startMs": 2110, "endMs": 2185 },
                  { "from": 30, "to": 35, "startMs": 2260, "endMs": 2485 },
                  { "from": 36, "to": 41, "startMs": 2535, "endMs": 2660 },
                  { "from": 42, "to": 44, "startMs": 2685, "endMs": 2735 },
                  { "from": 45, "to": 49, "startMs": 2785, "endMs": 2985 },
                  { "from": 50, "to": 53, "startMs": 3010, "endMs": 3085 },
                  { "from": 54, "to": 63, "startMs": 3160, "endMs": 3610 },
                  { "from": 64, "to": 72, "startMs": 3660, "endMs": 4160 },
                  { "from": 73, "to": 75, "startMs": 4185, "endMs": 4235 },
                  { "from": 76, "to": 79, "startMs": 4260, "endMs": 4310 },
                  { "from": 80, "to": 84, "startMs": 4360, "endMs": 4810 }
                ]
              },
              {
                "text": "Her rangoli needed a ring of exactly twelve lamps, and she had exactly twelve.",
                "audio": "the-last-lamp/9de78aea10d3454da0916293f935e2ff.m4a",
                "durationMs": 5840,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 150 },
                  { "from": 4, "to": 11, "startMs": 225, "endMs": 750 },
                  { "from": 12, "to": 18, "startMs": 825, "endMs": 1075 },
                  { "from": 19, "to": 20, "startMs": 1125, "endMs": 1175 },
                  { "from": 21, "to": 25, "startMs": 1275, "endMs": 1575 },
                  { "from": 26, "to": 28, "startMs": 1625, "endMs": 1700 },
                  { "from": 29, "to": 36, "startMs": 1750, "endMs": 2325 },
                  { "from": 37, "to": 43, "startMs": 2400, "endMs": 2700 },
                  { "from": 44, "to": 49, "startMs": 2750, "endMs": 3475 },
                  { "from": 51, "to": 54, "startMs": 3600, "endMs": 3675 },
                  { "from": 55, "to": 58, "startMs": 3725, "endMs": 3825 },
                  { "from": 59, "to": 62, "startMs": 3875, "endMs": 4000 },
                  { "from": 63, "to": 70, "startMs": 4025, "endMs": 4525 },
                  { "from": 71, "to": 77, "startMs": 4575, "endMs": 5140 }
                ]
              },
              {
                "text": "She had counted them three times.",
                "audio": "the-last-lamp/8d332fe69d3b26e5da48d7403663535f.m4a",
                "durationMs": 2470,
                "words": [
                  { "from": 0, "to": 3, "startMs": 85, "endMs": 185 },
                  { "from": 4, "to": 7, "startMs": 210, "endMs": 310 },
                  { "from": 8, "to": 15, "startMs": 360, "endMs": 685 },
                  { "from": 16, "to": 20, "startMs": 710, "endMs": 860 },
                  { "from": 21, "to": 26, "startMs": 935, "endMs": 1135 },
                  { "from": 27, "to": 32, "startMs": 1185, "endMs": 1770 }
                ]
              }
            ],
            "hi": [
              {
                "text": "दीपावली की शाम थी। मीरा ने ठान लिया था कि गली में उसी की चौखट सबसे ज़्यादा जगमगाएगी।",
                "audio": "the-last-lamp/462fd5761241c97ed405f36f89e95d6c.m4a",
                "durationMs": 8370,
                "words": [
                  { "from": 0, "to": 7, "startMs": 85, "endMs": 635 },
                  { "from": 8, "to": 10, "startMs": 685, "endMs": 810 },
                  { "from": 11, "to": 14, "startMs": 910, "endMs": 1185 },
                  { "from": 15, "to": 17, "startMs": 1235, "endMs": 1610 },
                  { "from": 19, "to": 23, "startMs": 2160, "endMs": 2460 },
                  { "from": 24, "to": 26, "startMs": 2510, "endMs": 2660 },
                  { "from": 27, "to": 30, "startMs": 2735, "endMs": 3035 },
                  { "from": 31, "to": 35, "startMs": 3085, "endMs": 3310 },
                  { "from": 36, "to": 38, "startMs": 3360, "endMs": 3735 },
                  { "from": 39, "to": 41, "startMs": 3835, "endMs": 3935 },
                  { "from": 42, "to": 45, "startMs": 3985, "endMs": 4285 },
                  { "from": 46, "to": 49, "startMs": 4335, "endMs": 4635 },
                  { "from": 50, "to": 53, "startMs": 4710, "endMs": 5010 },
                  { "from": 54, "to": 56, "startMs": 5060, "endMs": 5185 },
                  { "from": 57, "to": 61, "startMs": 5310, "endMs": 5785 },
                  { "from": 62, "to": 66, "startMs": 5860, "endMs": 6260 },
                  { "from": 67, "to": 74, "startMs": 6335, "endMs": 6735 },
                  { "from": 75, "to": 83, "startMs": 6810, "endMs": 7670 }
                ],
                "latin": "Deepaavali ki shaam thi. Meera ne thaan liya tha ki gali mein usi ki chaukhat sabse zyaada jagamgaayegi."
              },
              {
                "text": "उसकी रंगोली के घेरे में पूरे बारह दीये लगने थे, और उसके पास ठीक बारह थे।",
                "audio": "the-last-lamp/5146d7a93c74a34037991a3010658c48.m4a",
                "durationMs": 6710,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 425 },
                  { "from": 5, "to": 11, "startMs": 500, "endMs": 1025 },
                  { "from": 12, "to": 14, "startMs": 1075, "endMs": 1200 },
                  { "from": 15, "to": 19, "startMs": 1275, "endMs": 1575 },
                  { "from": 20, "to": 23, "startMs": 1625, "endMs": 1950 },
                  { "from": 24, "to": 28, "startMs": 2050, "endMs": 2350 },
                  { "from": 29, "to": 33, "startMs": 2400, "endMs": 2750 },
                  { "from": 34, "to": 38, "startMs": 2875, "endMs": 3100 },
                  { "from": 39, "to": 43, "startMs": 3150, "endMs": 3450 },
                  { "from": 44, "to": 46, "startMs": 3500, "endMs": 3900 },
                  { "from": 48, "to": 50, "startMs": 4075, "endMs": 4225 },
                  { "from": 51, "to": 55, "startMs": 4275, "endMs": 4600 },
                  { "from": 56, "to": 59, "startMs": 4675, "endMs": 5000 },
                  { "from": 60, "to": 63, "startMs": 5075, "endMs": 5325 },
                  { "from": 64, "to": 68, "startMs": 5375, "endMs": 5700 },
                  { "from": 69, "to": 71, "startMs": 5775, "endMs": 6010 }
                ],
                "latin": "Uski rangoli ke ghere mein poore baarah deeye lagne the, aur uske paas theek baarah the."
              },
              {
                "text": "वह उन्हें तीन बार गिन चुकी थी।",
                "audio": "the-last-lamp/d250c2033ac81e4e8c548513125b3a12.m4a",
                "durationMs": 3190,
                "words": [
                  { "from": 0, "to": 2, "startMs": 80, "endMs": 305 },
                  { "from": 3, "to": 9, "startMs": 430, "endMs": 830 },
                  { "from": 10, "to": 13, "startMs": 930, "endMs": 1180 },
                  { "from": 14, "to": 17, "startMs": 1255, "endMs": 1530 },
                  { "from": 18, "to": 21, "startMs": 1580, "endMs": 1755 },
                  { "from": 22, "to": 26, "startMs": 1830, "endMs": 2105 },
                  { "from": 27, "to": 29, "startMs": 2155, "endMs": 2490 }
                ],
                "latin": "Woh unhein teen baar gin chuki thi."
              }
            ],
            "ta": [
              {
                "text": "அது தீபாவளி மாலை. தெருவிலேயே தன் வாசல்தான் அதிகம் ஜொலிக்க வேண்டும் என்பது மீராவின் ஆசை.",
                "audio": "the-last-lamp/f4e8b812b11f6a988ba065992770b7b1.m4a",
                "durationMs": 8530,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 305 },
                  { "from": 4, "to": 11, "startMs": 405, "endMs": 1080 },
                  { "from": 12, "to": 16, "startMs": 1155, "endMs": 1630 },
                  { "from": 18, "to": 28, "startMs": 2155, "endMs": 2680 },
                  { "from": 29, "to": 32, "startMs": 2730, "endMs": 3105 },
                  { "from": 33, "to": 42, "startMs": 3205, "endMs": 4080 },
                  { "from": 43, "to": 49, "startMs": 4180, "endMs": 4655 },
                  { "from": 50, "to": 57, "startMs": 4755, "endMs": 5255 },
                  { "from": 58, "to": 66, "startMs": 5380, "endMs": 5830 },
                  { "from": 67, "to": 73, "startMs": 5930, "endMs": 6580 },
                  { "from": 74, "to": 82, "startMs": 6755, "endMs": 7305 },
                  { "from": 83, "to": 86, "startMs": 7405, "endMs": 7830 }
                ],
                "latin": "Adhu Deepaavali maalai. Theruvileye than vaasaldhaan adhigam jolikka vendum enbadhu meeraavin aasai."
              },
              {
                "text": "அவள் கோலத்தைச் சுற்றி வட்டமாக வைக்கப் பன்னிரண்டு விளக்குகள் தேவை. அவளிடம் சரியாகப் பன்னிரண்டு இருந்தன.",
                "audio": "the-last-lamp/a9a7a9a52971dc62c7eb84e4648fc725.m4a",
                "durationMs": 8970,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 355 },
                  { "from": 5, "to": 14, "startMs": 430, "endMs": 980 },
                  { "from": 15, "to": 21, "startMs": 1080, "endMs": 1530 },
                  { "from": 22, "to": 29, "startMs": 1630, "endMs": 2280 },
                  { "from": 30, "to": 37, "startMs": 2380, "endMs": 2980 },
                  { "from": 38, "to": 48, "startMs": 3105, "endMs": 3830 },
                  { "from": 49, "to": 59, "startMs": 3955, "endMs": 4530 },
                  { "from": 60, "to": 64, "startMs": 4605, "endMs": 5080 },
                  { "from": 66, "to": 73, "startMs": 5580, "endMs": 6130 },
                  { "from": 74, "to": 82, "startMs": 6230, "endMs": 6855 },
                  { "from": 83, "to": 93, "startMs": 6955, "endMs": 7605 },
                  { "from": 94, "to": 101, "startMs": 7705, "endMs": 8270 }
                ],
                "latin": "Aval kolathai sutri vattamaaga vaikka pannirandu vilakkugal thevai. Avalidam sariyaaga pannirandu irundhana."
              },
              {
                "text": "அவற்றை மூன்று முறை எண்ணிப் பார்த்துவிட்டாள்.",
                "audio": "the-last-lamp/6b353f2a0adb30e45928def27552f1f9.m4a",
                "durationMs": 3710,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 490 },
                  { "from": 7, "to": 13, "startMs": 590, "endMs": 1090 },
                  { "from": 14, "to": 18, "startMs": 1240, "endMs": 1590 },
                  { "from": 19, "to": 26, "startMs": 1665, "endMs": 1990 },
                  { "from": 27, "to": 43, "startMs": 2040, "endMs": 3010 }
                ],
                "latin": "Avatrai moondru murai enni paarthuvittaal."
              }
            ],
            "kn": [
              {
                "text": "ಅದು ದೀಪಾವಳಿಯ ಸಂಜೆ. ಇಡೀ ಬೀದಿಯಲ್ಲಿ ತನ್ನ ಹೊಸ್ತಿಲೇ ಹೆಚ್ಚು ಬೆಳಗಬೇಕು ಎಂಬುದು ಮೀರಾಳ ಆಸೆ.",
                "audio": "the-last-lamp/a235b918035c4ae1a8e59f080c23dc96.m4a",
                "durationMs": 8060,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 330 },
                  { "from": 4, "to": 12, "startMs": 430, "endMs": 1155 },
                  { "from": 13, "to": 17, "startMs": 1230, "endMs": 1755 },
                  { "from": 19, "to": 22, "startMs": 2280, "endMs": 2555 },
                  { "from": 23, "to": 32, "startMs": 2655, "endMs": 3255 },
                  { "from": 33, "to": 37, "startMs": 3330, "endMs": 3655 },
                  { "from": 38, "to": 46, "startMs": 3705, "endMs": 4205 },
                  { "from": 47, "to": 53, "startMs": 4280, "endMs": 4630 },
                  { "from": 54, "to": 62, "startMs": 4705, "endMs": 5530 },
                  { "from": 63, "to": 69, "startMs": 5655, "endMs": 6180 },
                  { "from": 70, "to": 75, "startMs": 6305, "endMs": 6805 },
                  { "from": 76, "to": 79, "startMs": 6880, "endMs": 7360 }
                ],
                "latin": "Adu deepaavaliya sanje. Idee beediyalli tanna hostile hecchu belagabeku embudu meeraala aase."
              },
              {
                "text": "ಅವಳ ರಂಗೋಲಿಯ ವೃತ್ತಕ್ಕೆ ಸರಿಯಾಗಿ ಹನ್ನೆರಡು ಹಣತೆಗಳು ಬೇಕಿದ್ದವು. ಅವಳ ಬಳಿ ಇದ್ದದ್ದೂ ಹನ್ನೆರಡೇ.",
                "audio": "the-last-lamp/4245ebb12932cde9bd5888604ebadc50.m4a",
                "durationMs": 8510,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 430 },
                  { "from": 4, "to": 11, "startMs": 530, "endMs": 1355 },
                  { "from": 12, "to": 21, "startMs": 1480, "endMs": 2080 },
                  { "from": 22, "to": 29, "startMs": 2180, "endMs": 2780 },
                  { "from": 30, "to": 38, "startMs": 2855, "endMs": 3455 },
                  { "from": 39, "to": 46, "startMs": 3555, "endMs": 4355 },
                  { "from": 47, "to": 56, "startMs": 4505, "endMs": 5280 },
                  { "from": 58, "to": 61, "startMs": 5780, "endMs": 6130 },
                  { "from": 62, "to": 65, "startMs": 6205, "endMs": 6580 },
                  { "from": 66, "to": 74, "startMs": 6680, "endMs": 7155 },
                  { "from": 75, "to": 83, "startMs": 7205, "endMs": 7810 }
                ],
                "latin": "Avala rangoliya vruttakke sariyaagi hanneradu hanategalu bekiddavu. Avala bali iddaddoo hannerade."
              },
              {
                "text": "ಅವುಗಳನ್ನು ಮೂರು ಸಲ ಎಣಿಸಿದ್ದಳು.",
                "audio": "the-last-lamp/fe72d38eb56948b23a5f4e6948dd3a95.m4a",
                "durationMs": 3390,
                "words": [
                  { "from": 0, "to": 9, "startMs": 50, "endMs": 955 },
                  { "from": 10, "to": 14, "startMs": 1130, "endMs": 1430 },
                  { "from": 15, "to": 17, "startMs": 1530, "endMs": 1855 },
                  { "from": 18, "to": 28, "startMs": 1930, "endMs": 2690 }
                ],
                "latin": "Avugalannu mooru sala enisiddalu."
              }
            ],
            "fr": [
              {
                "text": "C’était le soir de Dipavali, et Mira voulait la porte la plus illuminée de la ruelle.",
                "audio": "the-last-lamp/545e3c6d222f678f9c2c594824ed09bd.m4a",
                "durationMs": 5490,
                "words": [
                  { "from": 0, "to": 7, "startMs": 110, "endMs": 360 },
                  { "from": 8, "to": 10, "startMs": 385, "endMs": 485 },
                  { "from": 11, "to": 15, "startMs": 560, "endMs": 810 },
                  { "from": 16, "to": 18, "startMs": 835, "endMs": 935 },
                  { "from": 19, "to": 27, "startMs": 985, "endMs": 1785 },
                  { "from": 29, "to": 31, "startMs": 1960, "endMs": 2010 },
                  { "from": 32, "to": 36, "startMs": 2060, "endMs": 2360 },
                  { "from": 37, "to": 44, "startMs": 2410, "endMs": 2635 },
                  { "from": 45, "to": 47, "startMs": 2660, "endMs": 2760 },
                  { "from": 48, "to": 53, "startMs": 2835, "endMs": 3135 },
                  { "from": 54, "to": 56, "startMs": 3185, "endMs": 3285 },
                  { "from": 57, "to": 61, "startMs": 3335, "endMs": 3560 },
                  { "from": 62, "to": 71, "startMs": 3610, "endMs": 4035 },
                  { "from": 72, "to": 74, "startMs": 4060, "endMs": 4110 },
                  { "from": 75, "to": 77, "startMs": 4135, "endMs": 4235 },
                  { "from": 78, "to": 84, "startMs": 4285, "endMs": 4790 }
                ]
              },
              {
                "text": "Pour son rangoli, il fallait un cercle de douze lampes, et elle en avait tout juste douze.",
                "audio": "the-last-lamp/e8c20eccc4c5836fdd77960162c299a9.m4a",
                "durationMs": 5510,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 165 },
                  { "from": 5, "to": 8, "startMs": 215, "endMs": 340 },
                  { "from": 9, "to": 16, "startMs": 390, "endMs": 1015 },
                  { "from": 18, "to": 20, "startMs": 1165, "endMs": 1265 },
                  { "from": 21, "to": 28, "startMs": 1315, "endMs": 1590 },
                  { "from": 29, "to": 31, "startMs": 1640, "endMs": 1740 },
                  { "from": 32, "to": 38, "startMs": 1815, "endMs": 2115 },
                  { "from": 39, "to": 41, "startMs": 2165, "endMs": 2265 },
                  { "from": 42, "to": 47, "startMs": 2315, "endMs": 2515 },
                  { "from": 48, "to": 54, "startMs": 2565, "endMs": 3065 },
                  { "from": 56, "to": 58, "startMs": 3265, "endMs": 3315 },
                  { "from": 59, "to": 63, "startMs": 3365, "endMs": 3440 },
                  { "from": 64, "to": 66, "startMs": 3465, "endMs": 3565 },
                  { "from": 67, "to": 72, "startMs": 3590, "endMs": 3790 },
                  { "from": 73, "to": 77, "startMs": 3865, "endMs": 3965 },
                  { "from": 78, "to": 83, "startMs": 4015, "endMs": 4240 },
                  { "from": 84, "to": 89, "startMs": 4315, "endMs": 4810 }
                ]
              },
              {
                "text": "Elle les avait comptées trois fois.",
                "audio": "the-last-lamp/09694238ae02b33df05dcf082270176c.m4a",
                "durationMs": 2360,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 8, "startMs": 250, "endMs": 425 },
                  { "from": 9, "to": 14, "startMs": 475, "endMs": 625 },
                  { "from": 15, "to": 23, "startMs": 675, "endMs": 1000 },
                  { "from": 24, "to": 29, "startMs": 1050, "endMs": 1275 },
                  { "from": 30, "to": 34, "startMs": 1375, "endMs": 1660 }
                ]
              }
            ],
            "es": [
              {
                "text": "Era la noche de Dipavali, y Meera quería tener la entrada más luminosa de la calle.",
                "audio": "the-last-lamp/4d93d7bf41a607cce4441b7da7f66cbb.m4a",
                "durationMs": 5760,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 215 },
                  { "from": 4, "to": 6, "startMs": 265, "endMs": 365 },
                  { "from": 7, "to": 12, "startMs": 415, "endMs": 715 },
                  { "from": 13, "to": 15, "startMs": 740, "endMs": 790 },
                  { "from": 16, "to": 24, "startMs": 815, "endMs": 1740 },
                  { "from": 26, "to": 27, "startMs": 1890, "endMs": 1940 },
                  { "from": 28, "to": 33, "startMs": 1990, "endMs": 2215 },
                  { "from": 34, "to": 40, "startMs": 2265, "endMs": 2565 },
                  { "from": 41, "to": 46, "startMs": 2615, "endMs": 2965 },
                  { "from": 47, "to": 49, "startMs": 3015, "endMs": 3090 },
                  { "from": 50, "to": 57, "startMs": 3115, "endMs": 3565 },
                  { "from": 58, "to": 61, "startMs": 3615, "endMs": 3840 },
                  { "from": 62, "to": 70, "startMs": 3890, "endMs": 4415 },
                  { "from": 71, "to": 73, "startMs": 4440, "endMs": 4490 },
                  { "from": 74, "to": 76, "startMs": 4515, "endMs": 4615 },
                  { "from": 77, "to": 82, "startMs": 4665, "endMs": 5060 }
                ]
              },
              {
                "text": "Su rangoli necesitaba un círculo de doce lámparas justas, y ella tenía justo doce.",
                "audio": "the-last-lamp/b1000e47c71e8971db968882400f68e0.m4a",
                "durationMs": 6250,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 150 },
                  { "from": 3, "to": 10, "startMs": 200, "endMs": 675 },
                  { "from": 11, "to": 21, "startMs": 725, "endMs": 1350 },
                  { "from": 22, "to": 24, "startMs": 1375, "endMs": 1500 },
                  { "from": 25, "to": 32, "startMs": 1575, "endMs": 2025 },
                  { "from": 33, "to": 35, "startMs": 2050, "endMs": 2100 },
                  { "from": 36, "to": 40, "startMs": 2125, "endMs": 2425 },
                  { "from": 41, "to": 49, "startMs": 2475, "endMs": 2925 },
                  { "from": 50, "to": 56, "startMs": 2975, "endMs": 3825 },
                  { "from": 58, "to": 59, "startMs": 3975, "endMs": 4025 },
                  { "from": 60, "to": 64, "startMs": 4075, "endMs": 4325 },
                  { "from": 65, "to": 70, "startMs": 4375, "endMs": 4700 },
                  { "from": 71, "to": 76, "startMs": 4750, "endMs": 5075 },
                  { "from": 77, "to": 81, "startMs": 5125, "endMs": 5550 }
                ]
              },
              {
                "text": "Las había contado tres veces.",
                "audio": "the-last-lamp/e9396518b4de628fa94d49432a9477b8.m4a",
                "durationMs": 2720,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 175 },
                  { "from": 4, "to": 9, "startMs": 225, "endMs": 525 },
                  { "from": 10, "to": 17, "startMs": 575, "endMs": 1100 },
                  { "from": 18, "to": 22, "startMs": 1175, "endMs": 1425 },
                  { "from": 23, "to": 28, "startMs": 1475, "endMs": 2020 }
                ]
              }
            ],
            "de": [
              {
                "text": "Es war der Abend von Dipavali, und Meera wollte die hellste Türschwelle der ganzen Gasse haben.",
                "audio": "the-last-lamp/9e62c33197f70b7341176032bef1ca19.m4a",
                "durationMs": 6530,
                "words": [
                  { "from": 0, "to": 2, "startMs": 90, "endMs": 215 },
                  { "from": 3, "to": 6, "startMs": 265, "endMs": 440 },
                  { "from": 7, "to": 10, "startMs": 490, "endMs": 640 },
                  { "from": 11, "to": 16, "startMs": 690, "endMs": 1015 },
                  { "from": 17, "to": 20, "startMs": 1065, "endMs": 1240 },
                  { "from": 21, "to": 29, "startMs": 1290, "endMs": 2015 },
                  { "from": 31, "to": 34, "startMs": 2115, "endMs": 2290 },
                  { "from": 35, "to": 40, "startMs": 2365, "endMs": 2690 },
                  { "from": 41, "to": 47, "startMs": 2740, "endMs": 3015 },
                  { "from": 48, "to": 51, "startMs": 3065, "endMs": 3190 },
                  { "from": 52, "to": 59, "startMs": 3240, "endMs": 3590 },
                  { "from": 60, "to": 71, "startMs": 3640, "endMs": 4215 },
                  { "from": 72, "to": 75, "startMs": 4265, "endMs": 4415 },
                  { "from": 76, "to": 82, "startMs": 4465, "endMs": 4890 },
                  { "from": 83, "to": 88, "startMs": 4940, "endMs": 5290 },
                  { "from": 89, "to": 94, "startMs": 5340, "endMs": 5830 }
                ]
              },
              {
                "text": "Für ihr Rangoli brauchte sie einen Kreis aus genau zwölf Lampen, und genau zwölf hatte sie.",
                "audio": "the-last-lamp/033eb2ccf5e99dba67737a4edd266ede.m4a",
                "durationMs": 6020,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 215 },
                  { "from": 4, "to": 7, "startMs": 265, "endMs": 390 },
                  { "from": 8, "to": 15, "startMs": 440, "endMs": 815 },
                  { "from": 16, "to": 24, "startMs": 865, "endMs": 1365 },
                  { "from": 25, "to": 28, "startMs": 1415, "endMs": 1515 },
                  { "from": 29, "to": 34, "startMs": 1540, "endMs": 1790 },
                  { "from": 35, "to": 40, "startMs": 1840, "endMs": 2140 },
                  { "from": 41, "to": 44, "startMs": 2165, "endMs": 2315 },
                  { "from": 45, "to": 50, "startMs": 2365, "endMs": 2640 },
                  { "from": 51, "to": 56, "startMs": 2690, "endMs": 3040 },
                  { "from": 57, "to": 63, "startMs": 3090, "endMs": 3640 },
                  { "from": 65, "to": 68, "startMs": 3765, "endMs": 3890 },
                  { "from": 69, "to": 74, "startMs": 3940, "endMs": 4215 },
                  { "from": 75, "to": 80, "startMs": 4265, "endMs": 4640 },
                  { "from": 81, "to": 86, "startMs": 4690, "endMs": 4940 },
                  { "from": 87, "to": 90, "startMs": 4990, "endMs": 5320 }
                ]
              },
              {
                "text": "Sie hatte dreimal nachgezählt.",
                "audio": "the-last-lamp/b10e9ab07ca360c0a18a8573fe44c644.m4a",
                "durationMs": 2830,
                "words": [
                  { "from": 0, "to": 3, "startMs": 120, "endMs": 245 },
                  { "from": 4, "to": 9, "startMs": 295, "endMs": 520 },
                  { "from": 10, "to": 17, "startMs": 570, "endMs": 1045 },
                  { "from": 18, "to": 29, "startMs": 1095, "endMs": 2130 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/dc8e48405e24f31107876767b4174f9b.webp",
          "lines": {
            "en": [
              {
                "text": "On the steps, Grandmother lit one lamp, then touched it to the next.",
                "audio": "the-last-lamp/e925cdbc1e3a72fe3e7dba93dfd1a94e.m4a",
                "durationMs": 4720,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 115 },
                  { "from": 3, "to": 6, "startMs": 140, "endMs": 190 },
                  { "from": 7, "to": 12, "startMs": 265, "endMs": 715 },
                  { "from": 14, "to": 25, "startMs": 840, "endMs": 1415 },
                  { "from": 26, "to": 29, "startMs": 1465, "endMs": 1640 },
                  { "from": 30, "to": 33, "startMs": 1690, "endMs": 1890 },
                  { "from": 34, "to": 38, "startMs": 1940, "endMs": 2490 },
                  { "from": 40, "to": 44, "startMs": 2640, "endMs": 2815 },
                  { "from": 45, "to": 52, "startMs": 2890, "endMs": 3165 },
                  { "from": 53, "to": 55, "startMs": 3190, "endMs": 3240 },
                  { "from": 56, "to": 58, "startMs": 3290, "endMs": 3340 },
                  { "from": 59, "to": 62, "startMs": 3365, "endMs": 3415 },
                  { "from": 63, "to": 67, "startMs": 3465, "endMs": 4020 }
                ]
              },
              {
                "text": "“See, Meera? A flame loses nothing by lighting another.”",
                "audio": "the-last-lamp/0018a1ed52538287f1a328ec8151aac6.m4a",
                "durationMs": 4370,
                "words": [
                  { "from": 1, "to": 4, "startMs": 115, "endMs": 315 },
                  { "from": 6, "to": 11, "startMs": 390, "endMs": 915 },
                  { "from": 13, "to": 14, "startMs": 1440, "endMs": 1490 },
                  { "from": 15, "to": 20, "startMs": 1590, "endMs": 1940 },
                  { "from": 21, "to": 26, "startMs": 1990, "endMs": 2315 },
                  { "from": 27, "to": 34, "startMs": 2365, "endMs": 2690 },
                  { "from": 35, "to": 37, "startMs": 2740, "endMs": 2865 },
                  { "from": 38, "to": 46, "startMs": 2915, "endMs": 3165 },
                  { "from": 47, "to": 54, "startMs": 3215, "endMs": 3670 }
                ]
              },
              {
                "text": "“Yes, yes,” said Meera. “That one is crooked.”",
                "audio": "the-last-lamp/d503ada23852535495dfb801914d6ddd.m4a",
                "durationMs": 3550,
                "words": [
                  { "from": 1, "to": 4, "startMs": 95, "endMs": 395 },
                  { "from": 6, "to": 9, "startMs": 470, "endMs": 670 },
                  { "from": 12, "to": 16, "startMs": 745, "endMs": 945 },
                  { "from": 17, "to": 22, "startMs": 995, "endMs": 1445 },
                  { "from": 25, "to": 29, "startMs": 1920, "endMs": 2070 },
                  { "from": 30, "to": 33, "startMs": 2095, "endMs": 2195 },
                  { "from": 34, "to": 36, "startMs": 2220, "endMs": 2320 },
                  { "from": 37, "to": 44, "startMs": 2370, "endMs": 2850 }
                ]
              }
            ],
            "hi": [
              {
                "text": "सीढ़ियों पर दादी ने एक दीया जलाया, फिर उसी से दूसरा।",
                "audio": "the-last-lamp/12a5ad36dcc9ec1ba09e2088a55f5db2.m4a",
                "durationMs": 5000,
                "words": [
                  { "from": 0, "to": 8, "startMs": 115, "endMs": 565 },
                  { "from": 9, "to": 11, "startMs": 615, "endMs": 840 },
                  { "from": 12, "to": 16, "startMs": 940, "endMs": 1315 },
                  { "from": 17, "to": 19, "startMs": 1365, "endMs": 1615 },
                  { "from": 20, "to": 22, "startMs": 1715, "endMs": 1890 },
                  { "from": 23, "to": 27, "startMs": 1965, "endMs": 2215 },
                  { "from": 28, "to": 33, "startMs": 2265, "endMs": 2865 },
                  { "from": 35, "to": 38, "startMs": 2990, "endMs": 3215 },
                  { "from": 39, "to": 42, "startMs": 3265, "endMs": 3540 },
                  { "from": 43, "to": 45, "startMs": 3590, "endMs": 3740 },
                  { "from": 46, "to": 51, "startMs": 3790, "endMs": 4300 }
                ],
                "latin": "Seedhiyon par daadi ne ek deeya jalaaya, phir usi se doosra."
              },
              {
                "text": "“देखा, मीरा? दूसरा दीया जलाने से लौ का कुछ नहीं घटता।”",
                "audio": "the-last-lamp/13c5d9b2ce218789857ef45284b1d988.m4a",
                "durationMs": 5830,
                "words": [
                  { "from": 1, "to": 5, "startMs": 120, "endMs": 570 },
                  { "from": 7, "to": 11, "startMs": 695, "endMs": 1220 },
                  { "from": 13, "to": 18, "startMs": 1745, "endMs": 2220 },
                  { "from": 19, "to": 23, "startMs": 2295, "endMs": 2620 },
                  { "from": 24, "to": 29, "startMs": 2695, "endMs": 3120 },
                  { "from": 30, "to": 32, "startMs": 3195, "endMs": 3495 },
                  { "from": 33, "to": 35, "startMs": 3595, "endMs": 3795 },
                  { "from": 36, "to": 38, "startMs": 3845, "endMs": 3995 },
                  { "from": 39, "to": 42, "startMs": 4070, "endMs": 4345 },
                  { "from": 43, "to": 47, "startMs": 4395, "endMs": 4620 },
                  { "from": 48, "to": 52, "startMs": 4645, "endMs": 5130 }
                ],
                "latin": "“Dekha, meera? Doosra deeya jalaane se lau ka kuchh nahin ghatta.”"
              },
              {
                "text": "“हाँ, हाँ,” मीरा बोली। “वह वाला टेढ़ा रखा है।”",
                "audio": "the-last-lamp/f93c900ea8234f3d673bb217b7ac0399.m4a",
                "durationMs": 4540,
                "words": [
                  { "from": 1, "to": 4, "startMs": 80, "endMs": 305 },
                  { "from": 6, "to": 9, "startMs": 380, "endMs": 680 },
                  { "from": 12, "to": 16, "startMs": 855, "endMs": 1155 },
                  { "from": 17, "to": 21, "startMs": 1205, "endMs": 1680 },
                  { "from": 24, "to": 26, "startMs": 2180, "endMs": 2380 },
                  { "from": 27, "to": 31, "startMs": 2480, "endMs": 2830 },
                  { "from": 32, "to": 37, "startMs": 2905, "endMs": 3255 },
                  { "from": 38, "to": 41, "startMs": 3280, "endMs": 3580 },
                  { "from": 42, "to": 44, "startMs": 3630, "endMs": 3840 }
                ],
                "latin": "“Haan, haan,” meera boli. “Woh vaala tedha rakha hai.”"
              }
            ],
            "ta": [
              {
                "text": "வாசல் படியில் பாட்டி ஒரு விளக்கை ஏற்றி, அதிலிருந்து அடுத்ததை ஏற்றினார்.",
                "audio": "the-last-lamp/e71eed95712aecaf0d3f1b53a663e561.m4a",
                "durationMs": 6150,
                "words": [
                  { "from": 0, "to": 5, "startMs": 95, "endMs": 545 },
                  { "from": 6, "to": 13, "startMs": 620, "endMs": 1070 },
                  { "from": 14, "to": 20, "startMs": 1145, "endMs": 1670 },
                  { "from": 21, "to": 24, "startMs": 1770, "endMs": 2020 },
                  { "from": 25, "to": 32, "startMs": 2095, "endMs": 2520 },
                  { "from": 33, "to": 38, "startMs": 2595, "endMs": 3120 },
                  { "from": 40, "to": 51, "startMs": 3295, "endMs": 3995 },
                  { "from": 52, "to": 60, "startMs": 4095, "endMs": 4695 },
                  { "from": 61, "to": 70, "startMs": 4795, "endMs": 5450 }
                ],
                "latin": "Vaasal padiyil paatti oru vilakkai etri, adhilirundhu aduthadhai etrinaar."
              },
              {
                "text": "“பார்த்தாயா, மீரா? இன்னொரு விளக்கை ஏற்றுவதால் சுடருக்கு எதுவும் குறைவதில்லை.”",
                "audio": "the-last-lamp/cf253e48aafbd02f491426a4556413b4.m4a",
                "durationMs": 6390,
                "words": [
                  { "from": 1, "to": 11, "startMs": 50, "endMs": 735 },
                  { "from": 13, "to": 17, "startMs": 860, "endMs": 1435 },
                  { "from": 19, "to": 26, "startMs": 1910, "endMs": 2310 },
                  { "from": 27, "to": 34, "startMs": 2385, "endMs": 2835 },
                  { "from": 35, "to": 45, "startMs": 2935, "endMs": 3635 },
                  { "from": 46, "to": 55, "startMs": 3735, "endMs": 4385 },
                  { "from": 56, "to": 63, "startMs": 4510, "endMs": 4910 },
                  { "from": 64, "to": 75, "startMs": 4985, "endMs": 5690 }
                ],
                "latin": "“Paarthaayaa, meeraa? Innoru vilakkai etruvadhaal sudarukku edhuvum kuraivadhillai.”"
              },
              {
                "text": "“சரி, சரி,” என்றாள் மீரா. “அந்த விளக்கு கோணலாக இருக்கிறது.”",
                "audio": "the-last-lamp/28449c6f29745664c0ec17a47348e295.m4a",
                "durationMs": 5760,
                "words": [
                  { "from": 1, "to": 4, "startMs": 100, "endMs": 425 },
                  { "from": 6, "to": 9, "startMs": 550, "endMs": 975 },
                  { "from": 12, "to": 19, "startMs": 1225, "endMs": 1700 },
                  { "from": 20, "to": 24, "startMs": 1775, "endMs": 2300 },
                  { "from": 27, "to": 31, "startMs": 2775, "endMs": 3075 },
                  { "from": 32, "to": 39, "startMs": 3150, "endMs": 3575 },
                  { "from": 40, "to": 46, "startMs": 3650, "endMs": 4250 },
                  { "from": 47, "to": 57, "startMs": 4325, "endMs": 5060 }
                ],
                "latin": "“Sari, sari,” endraal meeraa. “Andha vilakku konalaaga irukkiradhu.”"
              }
            ],
            "kn": [
              {
                "text": "ಮೆಟ್ಟಿಲ ಮೇಲೆ ಅಜ್ಜಿ ಒಂದು ಹಣತೆ ಹಚ್ಚಿ, ಅದರಿಂದಲೇ ಇನ್ನೊಂದನ್ನು ಹಚ್ಚಿದರು.",
                "audio": "the-last-lamp/f71282e065705d374fd9e97f54b2f621.m4a",
                "durationMs": 6200,
                "words": [
                  { "from": 0, "to": 7, "startMs": 110, "endMs": 685 },
                  { "from": 8, "to": 12, "startMs": 760, "endMs": 1210 },
                  { "from": 13, "to": 18, "startMs": 1335, "endMs": 1760 },
                  { "from": 19, "to": 23, "startMs": 1835, "endMs": 2110 },
                  { "from": 24, "to": 28, "startMs": 2160, "endMs": 2510 },
                  { "from": 29, "to": 34, "startMs": 2560, "endMs": 3110 },
                  { "from": 36, "to": 44, "startMs": 3310, "endMs": 4035 },
                  { "from": 45, "to": 56, "startMs": 4110, "endMs": 4785 },
                  { "from": 57, "to": 65, "startMs": 4835, "endMs": 5500 }
                ],
                "latin": "Mettila mele ajji ondu hanate hacchi, adarindale innondannu hacchidaru."
              },
              {
                "text": "“ನೋಡಿದೆಯಾ, ಮೀರಾ? ಇನ್ನೊಂದು ದೀಪ ಹಚ್ಚಿದರೆ ಈ ದೀಪ ಏನನ್ನೂ ಕಳೆದುಕೊಳ್ಳುವುದಿಲ್ಲ.”",
                "audio": "the-last-lamp/139fff931e3dfd37acbae576d86fbf7b.m4a",
                "durationMs": 7050,
                "words": [
                  { "from": 1, "to": 9, "startMs": 135, "endMs": 860 },
                  { "from": 11, "to": 15, "startMs": 1060, "endMs": 1610 },
                  { "from": 17, "to": 25, "startMs": 2085, "endMs": 2560 },
                  { "from": 26, "to": 29, "startMs": 2635, "endMs": 2960 },
                  { "from": 30, "to": 38, "startMs": 3010, "endMs": 3785 },
                  { "from": 39, "to": 40, "startMs": 3885, "endMs": 3985 },
                  { "from": 41, "to": 44, "startMs": 4060, "endMs": 4460 },
                  { "from": 45, "to": 51, "startMs": 4560, "endMs": 5035 },
                  { "from": 52, "to": 70, "startMs": 5110, "endMs": 6350 }
                ],
                "latin": "“Nodideyaa, meeraa? Innondu deepa hacchidare ee deepa enannoo kaledukolluvudilla.”"
              },
              {
                "text": "“ಸರಿ, ಸರಿ,” ಎಂದಳು ಮೀರಾ. “ಆ ಹಣತೆ ಸೊಟ್ಟಗಿದೆ.”",
                "audio": "the-last-lamp/5605bd37e89e93687a6168d8f926bb7d.m4a",
                "durationMs": 4640,
                "words": [
                  { "from": 1, "to": 4, "startMs": 105, "endMs": 430 },
                  { "from": 6, "to": 9, "startMs": 555, "endMs": 980 },
                  { "from": 12, "to": 17, "startMs": 1205, "endMs": 1580 },
                  { "from": 18, "to": 22, "startMs": 1655, "endMs": 2130 },
                  { "from": 25, "to": 26, "startMs": 2605, "endMs": 2705 },
                  { "from": 27, "to": 31, "startMs": 2755, "endMs": 3130 },
                  { "from": 32, "to": 41, "startMs": 3205, "endMs": 3940 }
                ],
                "latin": "“Sari, sari,” endalu meeraa. “Aa hanate sottagide.”"
              }
            ],
            "fr": [
              {
                "text": "Sur les marches, Grand-mère alluma une lampe, puis l’approcha de la suivante.",
                "audio": "the-last-lamp/7fb85b01dfb9cce12bd06bb3efad808f.m4a",
                "durationMs": 5070,
                "words": [
                  { "from": 0, "to": 3, "startMs": 100, "endMs": 225 },
                  { "from": 4, "to": 7, "startMs": 250, "endMs": 350 },
                  { "from": 8, "to": 15, "startMs": 400, "endMs": 925 },
                  { "from": 17, "to": 27, "startMs": 1100, "endMs": 1550 },
                  { "from": 28, "to": 34, "startMs": 1600, "endMs": 1900 },
                  { "from": 35, "to": 38, "startMs": 1950, "endMs": 2050 },
                  { "from": 39, "to": 44, "startMs": 2100, "endMs": 2575 },
                  { "from": 46, "to": 50, "startMs": 2725, "endMs": 2925 },
                  { "from": 51, "to": 61, "startMs": 2975, "endMs": 3450 },
                  { "from": 62, "to": 64, "startMs": 3475, "endMs": 3525 },
                  { "from": 65, "to": 67, "startMs": 3550, "endMs": 3650 },
                  { "from": 68, "to": 76, "startMs": 3700, "endMs": 4370 }
                ]
              },
              {
                "text": "« Tu vois, Mira ? Une flamme ne perd rien à en allumer une autre. »",
                "audio": "the-last-lamp/87f66a0596997d259f03b3eec968e22a.m4a",
                "durationMs": 4380,
                "words": [
                  { "from": 2, "to": 4, "startMs": 50, "endMs": 135 },
                  { "from": 5, "to": 9, "startMs": 185, "endMs": 360 },
                  { "from": 11, "to": 15, "startMs": 435, "endMs": 910 },
                  { "from": 18, "to": 21, "startMs": 1385, "endMs": 1485 },
                  { "from": 22, "to": 28, "startMs": 1560, "endMs": 1835 },
                  { "from": 29, "to": 31, "startMs": 1885, "endMs": 1985 },
                  { "from": 32, "to": 36, "startMs": 2035, "endMs": 2235 },
                  { "from": 37, "to": 41, "startMs": 2285, "endMs": 2510 },
                  { "from": 42, "to": 43, "startMs": 2535, "endMs": 2560 },
                  { "from": 44, "to": 46, "startMs": 2585, "endMs": 2660 },
                  { "from": 47, "to": 54, "startMs": 2685, "endMs": 3010 },
                  { "from": 55, "to": 58, "startMs": 3060, "endMs": 3160 },
                  { "from": 59, "to": 64, "startMs": 3210, "endMs": 3680 }
                ]
              },
              {
                "text": "« Oui, oui, dit Mira. Celle-là est de travers. »",
                "audio": "the-last-lamp/fffa5d688c78f7454b06a5f38858c657.m4a",
                "durationMs": 3390,
                "words": [
                  { "from": 2, "to": 5, "startMs": 100, "endMs": 250 },
                  { "from": 7, "to": 10, "startMs": 325, "endMs": 475 },
                  { "from": 12, "to": 15, "startMs": 550, "endMs": 625 },
                  { "from": 16, "to": 20, "startMs": 675, "endMs": 1100 },
                  { "from": 22, "to": 30, "startMs": 1600, "endMs": 1875 },
                  { "from": 31, "to": 34, "startMs": 1900, "endMs": 1925 },
                  { "from": 35, "to": 37, "startMs": 1950, "endMs": 2050 },
                  { "from": 38, "to": 45, "startMs": 2100, "endMs": 2690 }
                ]
              }
            ],
            "es": [
              {
                "text": "En los escalones, la abuela encendió una lámpara y la acercó a la siguiente.",
                "audio": "the-last-lamp/d5581527ef55f521b3eb587942d67602.m4a",
                "durationMs": 5200,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 6, "startMs": 125, "endMs": 250 },
                  { "from": 7, "to": 16, "startMs": 275, "endMs": 1175 },
                  { "from": 18, "to": 20, "startMs": 1300, "endMs": 1375 },
                  { "from": 21, "to": 27, "startMs": 1425, "endMs": 1750 },
                  { "from": 28, "to": 36, "startMs": 1775, "endMs": 2225 },
                  { "from": 37, "to": 40, "startMs": 2250, "endMs": 2400 },
                  { "from": 41, "to": 48, "startMs": 2450, "endMs": 3000 },
                  { "from": 49, "to": 50, "startMs": 3075, "endMs": 3100 },
                  { "from": 51, "to": 53, "startMs": 3125, "endMs": 3175 },
                  { "from": 54, "to": 60, "startMs": 3200, "endMs": 3650 },
                  { "from": 61, "to": 62, "startMs": 3700, "endMs": 3725 },
                  { "from": 63, "to": 65, "startMs": 3750, "endMs": 3850 },
                  { "from": 66, "to": 75, "startMs": 3900, "endMs": 4500 }
                ]
              },
              {
                "text": "«¿Ves, Meera? Una llama no pierde nada por encender otra».",
                "audio": "the-last-lamp/6f72be90848d83023c82a83906da2fc3.m4a",
                "durationMs": 4310,
                "words": [
                  { "from": 2, "to": 5, "startMs": 50, "endMs": 300 },
                  { "from": 7, "to": 12, "startMs": 375, "endMs": 775 },
                  { "from": 14, "to": 17, "startMs": 1200, "endMs": 1400 },
                  { "from": 18, "to": 23, "startMs": 1450, "endMs": 1700 },
                  { "from": 24, "to": 26, "startMs": 1750, "endMs": 1875 },
                  { "from": 27, "to": 33, "startMs": 1925, "endMs": 2250 },
                  { "from": 34, "to": 38, "startMs": 2300, "endMs": 2525 },
                  { "from": 39, "to": 42, "startMs": 2575, "endMs": 2675 },
                  { "from": 43, "to": 51, "startMs": 2700, "endMs": 3175 },
                  { "from": 52, "to": 56, "startMs": 3200, "endMs": 3600 }
                ]
              },
              {
                "text": "«Sí, sí», dijo Meera. «Esa está torcida».",
                "audio": "the-last-lamp/ff3fee8ef73a68c3be38dedd3443c4d5.m4a",
                "durationMs": 3470,
                "words": [
                  { "from": 1, "to": 3, "startMs": 50, "endMs": 175 },
                  { "from": 5, "to": 7, "startMs": 250, "endMs": 400 },
                  { "from": 10, "to": 14, "startMs": 475, "endMs": 750 },
                  { "from": 15, "to": 20, "startMs": 800, "endMs": 1200 },
                  { "from": 23, "to": 26, "startMs": 1600, "endMs": 1800 },
                  { "from": 27, "to": 31, "startMs": 1825, "endMs": 2075 },
                  { "from": 32, "to": 39, "startMs": 2125, "endMs": 2750 }
                ]
              }
            ],
            "de": [
              {
                "text": "Auf den Stufen zündete Großmutter eine Lampe an und hielt sie an die nächste.",
                "audio": "the-last-lamp/dffc6d5d3ab1f2bea505f351d27344a0.m4a",
                "durationMs": 5100,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 215 },
                  { "from": 4, "to": 7, "startMs": 265, "endMs": 465 },
                  { "from": 8, "to": 14, "startMs": 515, "endMs": 865 },
                  { "from": 15, "to": 22, "startMs": 915, "endMs": 1315 },
                  { "from": 23, "to": 33, "startMs": 1365, "endMs": 1965 },
                  { "from": 34, "to": 38, "startMs": 1990, "endMs": 2165 },
                  { "from": 39, "to": 44, "startMs": 2215, "endMs": 2515 },
                  { "from": 45, "to": 47, "startMs": 2565, "endMs": 2640 },
                  { "from": 48, "to": 51, "startMs": 2690, "endMs": 2840 },
                  { "from": 52, "to": 57, "startMs": 2890, "endMs": 3215 },
                  { "from": 58, "to": 61, "startMs": 3290, "endMs": 3415 },
                  { "from": 62, "to": 64, "startMs": 3465, "endMs": 3540 },
                  { "from": 65, "to": 68, "startMs": 3565, "endMs": 3690 },
                  { "from": 69, "to": 76, "startMs": 3740, "endMs": 4400 }
                ]
              },
              {
                "text": "„Siehst du, Meera? Eine Flamme verliert nichts, wenn sie eine andere anzündet.“",
                "audio": "the-last-lamp/e580b602b3e327df9a05e98a0ebda798.m4a",
                "durationMs": 5390,
                "words": [
                  { "from": 1, "to": 7, "startMs": 90, "endMs": 365 },
                  { "from": 8, "to": 10, "startMs": 415, "endMs": 540 },
                  { "from": 12, "to": 17, "startMs": 615, "endMs": 1015 },
                  { "from": 19, "to": 23, "startMs": 1415, "endMs": 1615 },
                  { "from": 24, "to": 30, "startMs": 1665, "endMs": 1940 },
                  { "from": 31, "to": 39, "startMs": 1990, "endMs": 2390 },
                  { "from": 40, "to": 46, "startMs": 2440, "endMs": 2815 },
                  { "from": 48, "to": 52, "startMs": 2890, "endMs": 3065 },
                  { "from": 53, "to": 56, "startMs": 3115, "endMs": 3240 },
                  { "from": 57, "to": 61, "startMs": 3265, "endMs": 3440 },
                  { "from": 62, "to": 68, "startMs": 3490, "endMs": 3840 },
                  { "from": 69, "to": 77, "startMs": 3890, "endMs": 4690 }
                ]
              },
              {
                "text": "„Ja, ja“, sagte Meera. „Die da steht schief.“",
                "audio": "the-last-lamp/0419c840c21cfc91d596d115ef238119.m4a",
                "durationMs": 3250,
                "words": [
                  { "from": 1, "to": 3, "startMs": 110, "endMs": 260 },
                  { "from": 5, "to": 7, "startMs": 310, "endMs": 460 },
                  { "from": 10, "to": 15, "startMs": 535, "endMs": 885 },
                  { "from": 16, "to": 21, "startMs": 935, "endMs": 1260 },
                  { "from": 24, "to": 27, "startMs": 1335, "endMs": 1460 },
                  { "from": 28, "to": 30, "startMs": 1485, "endMs": 1610 },
                  { "from": 31, "to": 36, "startMs": 1660, "endMs": 1910 },
                  { "from": 37, "to": 43, "startMs": 2010, "endMs": 2550 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/06326a66684ebff5b273bd11ca3b5b87.webp",
          "lines": {
            "en": [
              {
                "text": "At last the ring was perfect. Meera stepped back to see who was admiring it.",
                "audio": "the-last-lamp/a8a7a8782edee7d31656494e6b87168f.m4a",
                "durationMs": 5740,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 7, "startMs": 175, "endMs": 500 },
                  { "from": 8, "to": 11, "startMs": 550, "endMs": 625 },
                  { "from": 12, "to": 16, "startMs": 675, "endMs": 875 },
                  { "from": 17, "to": 20, "startMs": 925, "endMs": 1050 },
                  { "from": 21, "to": 28, "startMs": 1100, "endMs": 2050 },
                  { "from": 30, "to": 35, "startMs": 2550, "endMs": 2825 },
                  { "from": 36, "to": 43, "startMs": 2875, "endMs": 3150 },
                  { "from": 44, "to": 48, "startMs": 3200, "endMs": 3450 },
                  { "from": 49, "to": 51, "startMs": 3500, "endMs": 3575 },
                  { "from": 52, "to": 55, "startMs": 3625, "endMs": 3800 },
                  { "from": 56, "to": 59, "startMs": 3850, "endMs": 3950 },
                  { "from": 60, "to": 63, "startMs": 4000, "endMs": 4100 },
                  { "from": 64, "to": 72, "startMs": 4150, "endMs": 4750 },
                  { "from": 73, "to": 75, "startMs": 4825, "endMs": 5040 }
                ]
              },
              {
                "text": "The whole lane glittered like a necklace, except for one dark door at the very end.",
                "audio": "the-last-lamp/280439921d0c93807b0aa29a646cd994.m4a",
                "durationMs": 5690,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 135 },
                  { "from": 4, "to": 9, "startMs": 210, "endMs": 410 },
                  { "from": 10, "to": 14, "startMs": 460, "endMs": 860 },
                  { "from": 15, "to": 24, "startMs": 960, "endMs": 1310 },
                  { "from": 25, "to": 29, "startMs": 1360, "endMs": 1510 },
                  { "from": 30, "to": 31, "startMs": 1535, "endMs": 1585 },
                  { "from": 32, "to": 40, "startMs": 1635, "endMs": 2485 },
                  { "from": 42, "to": 48, "startMs": 2660, "endMs": 3035 },
                  { "from": 49, "to": 52, "startMs": 3085, "endMs": 3210 },
                  { "from": 53, "to": 56, "startMs": 3285, "endMs": 3485 },
                  { "from": 57, "to": 61, "startMs": 3535, "endMs": 3760 },
                  { "from": 62, "to": 66, "startMs": 3810, "endMs": 4085 },
                  { "from": 67, "to": 69, "startMs": 4135, "endMs": 4185 },
                  { "from": 70, "to": 73, "startMs": 4210, "endMs": 4260 },
                  { "from": 74, "to": 78, "startMs": 4310, "endMs": 4560 },
                  { "from": 79, "to": 82, "startMs": 4610, "endMs": 4990 }
                ]
              }
            ],
            "hi": [
              {
                "text": "आख़िर घेरा एकदम सही बन गया। मीरा पीछे हटकर देखने लगी कि कौन उसे निहार रहा है।",
                "audio": "the-last-lamp/08371c31f1a7d4af94a01c50543b056b.m4a",
                "durationMs": 8100,
                "words": [
                  { "from": 0, "to": 5, "startMs": 65, "endMs": 440 },
                  { "from": 6, "to": 10, "startMs": 515, "endMs": 965 },
                  { "from": 11, "to": 15, "startMs": 1065, "endMs": 1515 },
                  { "from": 16, "to": 19, "startMs": 1590, "endMs": 1840 },
                  { "from": 20, "to": 22, "startMs": 1890, "endMs": 2090 },
                  { "from": 23, "to": 26, "startMs": 2140, "endMs": 2640 },
                  { "from": 28, "to": 32, "startMs": 3140, "endMs": 3490 },
                  { "from": 33, "to": 37, "startMs": 3565, "endMs": 3940 },
                  { "from": 38, "to": 42, "startMs": 3990, "endMs": 4515 },
                  { "from": 43, "to": 48, "startMs": 4615, "endMs": 4990 },
                  { "from": 49, "to": 52, "startMs": 5040, "endMs": 5390 },
                  { "from": 53, "to": 55, "startMs": 5490, "endMs": 5590 },
                  { "from": 56, "to": 59, "startMs": 5690, "endMs": 6115 },
                  { "from": 60, "to": 63, "startMs": 6215, "endMs": 6515 },
                  { "from": 64, "to": 69, "startMs": 6565, "endMs": 6915 },
                  { "from": 70, "to": 73, "startMs": 6940, "endMs": 7165 },
                  { "from": 74, "to": 76, "startMs": 7215, "endMs": 7400 }
                ],
                "latin": "Aakhir ghera ekdam sahi ban gaya. Meera peechhe hatkar dekhne lagi ki kaun use nihaar raha hai."
              },
              {
                "text": "पूरी गली हार की तरह झिलमिला रही थी। बस आख़िरी छोर पर एक दरवाज़ा अँधेरे में था।",
                "audio": "the-last-lamp/d63a66140ae31c5f91b9d365b5309cf3.m4a",
                "durationMs": 7730,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 295 },
                  { "from": 5, "to": 8, "startMs": 370, "endMs": 695 },
                  { "from": 9, "to": 12, "startMs": 770, "endMs": 1045 },
                  { "from": 13, "to": 15, "startMs": 1095, "endMs": 1220 },
                  { "from": 16, "to": 19, "startMs": 1295, "endMs": 1645 },
                  { "from": 20, "to": 27, "startMs": 1845, "endMs": 2295 },
                  { "from": 28, "to": 31, "startMs": 2320, "endMs": 2545 },
                  { "from": 32, "to": 34, "startMs": 2595, "endMs": 2945 },
                  { "from": 36, "to": 38, "startMs": 3495, "endMs": 3795 },
                  { "from": 39, "to": 45, "startMs": 3895, "endMs": 4295 },
                  { "from": 46, "to": 49, "startMs": 4395, "endMs": 4645 },
                  { "from": 50, "to": 52, "startMs": 4695, "endMs": 5070 },
                  { "from": 53, "to": 55, "startMs": 5170, "endMs": 5345 },
                  { "from": 56, "to": 63, "startMs": 5420, "endMs": 6045 },
                  { "from": 64, "to": 70, "startMs": 6145, "endMs": 6595 },
                  { "from": 71, "to": 74, "startMs": 6620, "endMs": 6745 },
                  { "from": 75, "to": 77, "startMs": 6795, "endMs": 7030 }
                ],
                "latin": "Poori gali haar ki tarah jhilmila rahi thi. Bas aakhiri chhor par ek darvaaza andhere mein tha."
              }
            ],
            "ta": [
              {
                "text": "ஒருவழியாக வட்டம் கச்சிதமாக அமைந்தது. யாரெல்லாம் ரசிக்கிறார்கள் என்று மீரா தள்ளி நின்று பார்த்தாள்.",
                "audio": "the-last-lamp/9cb4dc4a722c244bdff1d1a16417f4f4.m4a",
                "durationMs": 8720,
                "words": [
                  { "from": 0, "to": 9, "startMs": 50, "endMs": 870 },
                  { "from": 10, "to": 16, "startMs": 970, "endMs": 1420 },
                  { "from": 17, "to": 26, "startMs": 1495, "endMs": 2270 },
                  { "from": 27, "to": 35, "startMs": 2345, "endMs": 3095 },
                  { "from": 37, "to": 47, "startMs": 3670, "endMs": 4320 },
                  { "from": 48, "to": 62, "startMs": 4395, "endMs": 5520 },
                  { "from": 63, "to": 68, "startMs": 5670, "endMs": 6045 },
                  { "from": 69, "to": 73, "startMs": 6145, "endMs": 6520 },
                  { "from": 74, "to": 79, "startMs": 6595, "endMs": 6945 },
                  { "from": 80, "to": 86, "startMs": 7045, "endMs": 7345 },
                  { "from": 87, "to": 97, "startMs": 7395, "endMs": 8020 }
                ],
                "latin": "Oruvazhiyaaga vattam kachidhamaaga amaindhadhu. Yaarellaam rasikkiraargal endru meeraa thalli nindru paarthaal."
              },
              {
                "text": "தெருவே தங்கச் சங்கிலி போல மின்னியது. தெருக் கடைசியில் ஒரு வாசல் மட்டும் இருட்டாக இருந்தது.",
                "audio": "the-last-lamp/038417090f38b51f57babc440495355c.m4a",
                "durationMs": 8100,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 385 },
                  { "from": 7, "to": 13, "startMs": 460, "endMs": 1085 },
                  { "from": 14, "to": 21, "startMs": 1185, "endMs": 1585 },
                  { "from": 22, "to": 25, "startMs": 1685, "endMs": 1960 },
                  { "from": 26, "to": 35, "startMs": 2035, "endMs": 2710 },
                  { "from": 37, "to": 43, "startMs": 3210, "endMs": 3535 },
                  { "from": 44, "to": 53, "startMs": 3610, "endMs": 4285 },
                  { "from": 54, "to": 57, "startMs": 4385, "endMs": 4610 },
                  { "from": 58, "to": 63, "startMs": 4660, "endMs": 5310 },
                  { "from": 64, "to": 71, "startMs": 5435, "endMs": 5985 },
                  { "from": 72, "to": 80, "startMs": 6060, "endMs": 6685 },
                  { "from": 81, "to": 89, "startMs": 6760, "endMs": 7400 }
                ],
                "latin": "Theruve thanga sangili pola minniyadhu. Theru kadaisiyil oru vaasal mattum iruttaaga irundhadhu."
              }
            ],
            "kn": [
              {
                "text": "ಕೊನೆಗೂ ವೃತ್ತ ಅಚ್ಚುಕಟ್ಟಾಯಿತು. ಯಾರೆಲ್ಲ ಮೆಚ್ಚುತ್ತಿದ್ದಾರೆ ಎಂದು ಮೀರಾ ಹಿಂದೆ ಸರಿದು ನೋಡಿದಳು.",
                "audio": "the-last-lamp/5af80c8203d0358ce913ab720c9f388a.m4a",
                "durationMs": 7830,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 445 },
                  { "from": 7, "to": 12, "startMs": 520, "endMs": 1070 },
                  { "from": 13, "to": 27, "startMs": 1195, "endMs": 2370 },
                  { "from": 29, "to": 36, "startMs": 2920, "endMs": 3420 },
                  { "from": 37, "to": 53, "startMs": 3520, "endMs": 4595 },
                  { "from": 54, "to": 58, "startMs": 4720, "endMs": 5020 },
                  { "from": 59, "to": 63, "startMs": 5120, "endMs": 5470 },
                  { "from": 64, "to": 69, "startMs": 5545, "endMs": 5895 },
                  { "from": 70, "to": 75, "startMs": 5995, "endMs": 6395 },
                  { "from": 76, "to": 83, "startMs": 6495, "endMs": 7130 }
                ],
                "latin": "Konegoo vrutta acchukattaayitu. Yaarella mecchuttiddaare endu meeraa hinde saridu nodidalu."
              },
              {
                "text": "ಇಡೀ ಬೀದಿ ಚಿನ್ನದ ಸರದಂತೆ ಹೊಳೆಯುತ್ತಿತ್ತು. ತುದಿಯ ಒಂದು ಬಾಗಿಲು ಮಾತ್ರ ಕತ್ತಲಲ್ಲಿತ್ತು.",
                "audio": "the-last-lamp/2d7b317a04f0638606d940edea5a464e.m4a",
                "durationMs": 7360,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 355 },
                  { "from": 4, "to": 8, "startMs": 430, "endMs": 805 },
                  { "from": 9, "to": 15, "startMs": 930, "endMs": 1405 },
                  { "from": 16, "to": 22, "startMs": 1505, "endMs": 2155 },
                  { "from": 23, "to": 37, "startMs": 2255, "endMs": 3155 },
                  { "from": 39, "to": 44, "startMs": 3655, "endMs": 4130 },
                  { "from": 45, "to": 49, "startMs": 4230, "endMs": 4530 },
                  { "from": 50, "to": 56, "startMs": 4630, "endMs": 5130 },
                  { "from": 57, "to": 62, "startMs": 5255, "endMs": 5680 },
                  { "from": 63, "to": 76, "startMs": 5755, "endMs": 6660 }
                ],
                "latin": "Idee beedi chinnada saradante holeyuttittu. Tudiya ondu baagilu maatra kattalallittu."
              }
            ],
            "fr": [
              {
                "text": "Enfin, le cercle fut parfait. Mira recula pour voir qui l’admirait.",
                "audio": "the-last-lamp/64647650b3f5e37b5067c66dc4348436.m4a",
                "durationMs": 4970,
                "words": [
                  { "from": 0, "to": 5, "startMs": 75, "endMs": 450 },
                  { "from": 7, "to": 9, "startMs": 525, "endMs": 625 },
                  { "from": 10, "to": 16, "startMs": 700, "endMs": 1025 },
                  { "from": 17, "to": 20, "startMs": 1100, "endMs": 1175 },
                  { "from": 21, "to": 28, "startMs": 1225, "endMs": 1850 },
                  { "from": 30, "to": 34, "startMs": 2300, "endMs": 2550 },
                  { "from": 35, "to": 41, "startMs": 2600, "endMs": 3025 },
                  { "from": 42, "to": 46, "startMs": 3075, "endMs": 3225 },
                  { "from": 47, "to": 51, "startMs": 3275, "endMs": 3525 },
                  { "from": 52, "to": 55, "startMs": 3575, "endMs": 3650 },
                  { "from": 56, "to": 66, "startMs": 3675, "endMs": 4270 }
                ]
              },
              {
                "text": "Toute la ruelle scintillait comme un collier, sauf une porte sombre, tout au bout.",
                "audio": "the-last-lamp/912e27c1c013a0d91a4979eb3ba16bb5.m4a",
                "durationMs": 4580,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 250 },
                  { "from": 6, "to": 8, "startMs": 300, "endMs": 400 },
                  { "from": 9, "to": 15, "startMs": 450, "endMs": 700 },
                  { "from": 16, "to": 27, "startMs": 775, "endMs": 1175 },
                  { "from": 28, "to": 33, "startMs": 1225, "endMs": 1350 },
                  { "from": 34, "to": 36, "startMs": 1375, "endMs": 1425 },
                  { "from": 37, "to": 44, "startMs": 1475, "endMs": 1975 },
                  { "from": 46, "to": 50, "startMs": 2150, "endMs": 2350 },
                  { "from": 51, "to": 54, "startMs": 2400, "endMs": 2500 },
                  { "from": 55, "to": 60, "startMs": 2550, "endMs": 2775 },
                  { "from": 61, "to": 67, "startMs": 2875, "endMs": 3225 },
                  { "from": 69, "to": 73, "startMs": 3325, "endMs": 3500 },
                  { "from": 74, "to": 76, "startMs": 3550, "endMs": 3600 },
                  { "from": 77, "to": 81, "startMs": 3650, "endMs": 3880 }
                ]
              }
            ],
            "es": [
              {
                "text": "Por fin el círculo quedó perfecto. Meera dio un paso atrás para ver quién lo admiraba.",
                "audio": "the-last-lamp/6517b31f7fac71b9da7a7167b7ec5c84.m4a",
                "durationMs": 6340,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 155 },
                  { "from": 4, "to": 7, "startMs": 205, "endMs": 380 },
                  { "from": 8, "to": 10, "startMs": 430, "endMs": 530 },
                  { "from": 11, "to": 18, "startMs": 605, "endMs": 1080 },
                  { "from": 19, "to": 24, "startMs": 1130, "endMs": 1405 },
                  { "from": 25, "to": 33, "startMs": 1455, "endMs": 2355 },
                  { "from": 35, "to": 40, "startMs": 2830, "endMs": 3080 },
                  { "from": 41, "to": 44, "startMs": 3130, "endMs": 3255 },
                  { "from": 45, "to": 47, "startMs": 3280, "endMs": 3355 },
                  { "from": 48, "to": 52, "startMs": 3405, "endMs": 3705 },
                  { "from": 53, "to": 58, "startMs": 3755, "endMs": 4155 },
                  { "from": 59, "to": 63, "startMs": 4205, "endMs": 4380 },
                  { "from": 64, "to": 67, "startMs": 4405, "endMs": 4580 },
                  { "from": 68, "to": 73, "startMs": 4655, "endMs": 4880 },
                  { "from": 74, "to": 76, "startMs": 4905, "endMs": 4955 },
                  { "from": 77, "to": 85, "startMs": 4980, "endMs": 5630 }
                ]
              },
              {
                "text": "Toda la calle brillaba como un collar, menos una puerta oscura, allá al final.",
                "audio": "the-last-lamp/ca468fb55fdda061588b8ec6e33aafb2.m4a",
                "durationMs": 5350,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 195 },
                  { "from": 5, "to": 7, "startMs": 220, "endMs": 320 },
                  { "from": 8, "to": 13, "startMs": 370, "endMs": 645 },
                  { "from": 14, "to": 22, "startMs": 670, "endMs": 1145 },
                  { "from": 23, "to": 27, "startMs": 1195, "endMs": 1345 },
                  { "from": 28, "to": 30, "startMs": 1370, "endMs": 1445 },
                  { "from": 31, "to": 37, "startMs": 1495, "endMs": 2220 },
                  { "from": 39, "to": 44, "startMs": 2370, "endMs": 2670 },
                  { "from": 45, "to": 48, "startMs": 2695, "endMs": 2845 },
                  { "from": 49, "to": 55, "startMs": 2895, "endMs": 3195 },
                  { "from": 56, "to": 62, "startMs": 3220, "endMs": 3720 },
                  { "from": 64, "to": 68, "startMs": 3795, "endMs": 4020 },
                  { "from": 69, "to": 71, "startMs": 4045, "endMs": 4145 },
                  { "from": 72, "to": 77, "startMs": 4195, "endMs": 4650 }
                ]
              }
            ],
            "de": [
              {
                "text": "Endlich war der Kreis perfekt. Meera trat zurück, um zu sehen, wer ihn bewunderte.",
                "audio": "the-last-lamp/371b09c842dde7adb95dd2bc1d27e0e6.m4a",
                "durationMs": 5810,
                "words": [
                  { "from": 0, "to": 7, "startMs": 65, "endMs": 415 },
                  { "from": 8, "to": 11, "startMs": 465, "endMs": 590 },
                  { "from": 12, "to": 15, "startMs": 615, "endMs": 765 },
                  { "from": 16, "to": 21, "startMs": 815, "endMs": 1115 },
                  { "from": 22, "to": 29, "startMs": 1165, "endMs": 1740 },
                  { "from": 31, "to": 36, "startMs": 2190, "endMs": 2390 },
                  { "from": 37, "to": 41, "startMs": 2415, "endMs": 2665 },
                  { "from": 42, "to": 48, "startMs": 2740, "endMs": 3115 },
                  { "from": 50, "to": 52, "startMs": 3190, "endMs": 3290 },
                  { "from": 53, "to": 55, "startMs": 3340, "endMs": 3440 },
                  { "from": 56, "to": 61, "startMs": 3490, "endMs": 3840 },
                  { "from": 63, "to": 66, "startMs": 3915, "endMs": 4140 },
                  { "from": 67, "to": 70, "startMs": 4165, "endMs": 4240 },
                  { "from": 71, "to": 81, "startMs": 4290, "endMs": 5110 }
                ]
              },
              {
                "text": "Die ganze Gasse funkelte wie eine Halskette. Nur ganz am Ende blieb eine Tür dunkel.",
                "audio": "the-last-lamp/0d58f14a85554dbc7ca9d22ce6f90257.m4a",
                "durationMs": 6350,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 215 },
                  { "from": 4, "to": 9, "startMs": 265, "endMs": 640 },
                  { "from": 10, "to": 15, "startMs": 690, "endMs": 1015 },
                  { "from": 16, "to": 24, "startMs": 1065, "endMs": 1490 },
                  { "from": 25, "to": 28, "startMs": 1540, "endMs": 1665 },
                  { "from": 29, "to": 33, "startMs": 1690, "endMs": 1890 },
                  { "from": 34, "to": 43, "startMs": 1940, "endMs": 2840 },
                  { "from": 45, "to": 48, "startMs": 3290, "endMs": 3490 },
                  { "from": 49, "to": 53, "startMs": 3540, "endMs": 3790 },
                  { "from": 54, "to": 56, "startMs": 3840, "endMs": 3940 },
                  { "from": 57, "to": 61, "startMs": 3990, "endMs": 4265 },
                  { "from": 62, "to": 67, "startMs": 4315, "endMs": 4540 },
                  { "from": 68, "to": 72, "startMs": 4565, "endMs": 4765 },
                  { "from": 73, "to": 76, "startMs": 4815, "endMs": 5040 },
                  { "from": 77, "to": 83, "startMs": 5090, "endMs": 5650 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/f5162327546e6a570e0a6cca14312c7a.webp",
          "lines": {
            "en": [
              {
                "text": "There, by his empty shelves, sat old Velu the potter. He had made every lamp in sight.",
                "audio": "the-last-lamp/708a0573dac8074eb69a92d33a37e03d.m4a",
                "durationMs": 6640,
                "words": [
                  { "from": 0, "to": 5, "startMs": 70, "endMs": 370 },
                  { "from": 7, "to": 9, "startMs": 445, "endMs": 570 },
                  { "from": 10, "to": 13, "startMs": 620, "endMs": 745 },
                  { "from": 14, "to": 19, "startMs": 795, "endMs": 1070 },
                  { "from": 20, "to": 27, "startMs": 1170, "endMs": 1770 },
                  { "from": 29, "to": 32, "startMs": 1920, "endMs": 2170 },
                  { "from": 33, "to": 36, "startMs": 2220, "endMs": 2495 },
                  { "from": 37, "to": 41, "startMs": 2545, "endMs": 2870 },
                  { "from": 42, "to": 45, "startMs": 2895, "endMs": 2945 },
                  { "from": 46, "to": 52, "startMs": 2995, "endMs": 3745 },
                  { "from": 54, "to": 56, "startMs": 4245, "endMs": 4320 },
                  { "from": 57, "to": 60, "startMs": 4345, "endMs": 4420 },
                  { "from": 61, "to": 65, "startMs": 4445, "endMs": 4620 },
                  { "from": 66, "to": 71, "startMs": 4695, "endMs": 4945 },
                  { "from": 72, "to": 76, "startMs": 4995, "endMs": 5295 },
                  { "from": 77, "to": 79, "startMs": 5345, "endMs": 5445 },
                  { "from": 80, "to": 85, "startMs": 5520, "endMs": 5940 }
                ]
              },
              {
                "text": "“I sold them all to mend my roof,” he said. “You bought the very last one.”",
                "audio": "the-last-lamp/1df10ac1bbe0ffce57d049b3cc763c5b.m4a",
                "durationMs": 5160,
                "words": [
                  { "from": 1, "to": 2, "startMs": 50, "endMs": 90 },
                  { "from": 3, "to": 7, "startMs": 190, "endMs": 465 },
                  { "from": 8, "to": 12, "startMs": 490, "endMs": 590 },
                  { "from": 13, "to": 16, "startMs": 640, "endMs": 790 },
                  { "from": 17, "to": 19, "startMs": 840, "endMs": 890 },
                  { "from": 20, "to": 24, "startMs": 940, "endMs": 1090 },
                  { "from": 25, "to": 27, "startMs": 1140, "endMs": 1290 },
                  { "from": 28, "to": 32, "startMs": 1365, "endMs": 1665 },
                  { "from": 35, "to": 37, "startMs": 1740, "endMs": 1840 },
                  { "from": 38, "to": 42, "startMs": 1915, "endMs": 2490 },
                  { "from": 45, "to": 48, "startMs": 3015, "endMs": 3115 },
                  { "from": 49, "to": 55, "startMs": 3165, "endMs": 3365 },
                  { "from": 56, "to": 59, "startMs": 3415, "endMs": 3465 },
                  { "from": 60, "to": 64, "startMs": 3540, "endMs": 3815 },
                  { "from": 65, "to": 69, "startMs": 3865, "endMs": 4165 },
                  { "from": 70, "to": 73, "startMs": 4190, "endMs": 4460 }
                ]
              },
              {
                "text": "“Don’t look so sad! I can see everyone else’s from here.”",
                "audio": "the-last-lamp/779680465665a67b552b65cdf2d7a6f4.m4a",
                "durationMs": 4290,
                "words": [
                  { "from": 1, "to": 6, "startMs": 80, "endMs": 280 },
                  { "from": 7, "to": 11, "startMs": 330, "endMs": 480 },
                  { "from": 12, "to": 14, "startMs": 530, "endMs": 680 },
                  { "from": 15, "to": 18, "startMs": 755, "endMs": 1330 },
                  { "from": 20, "to": 21, "startMs": 1755, "endMs": 1780 },
                  { "from": 22, "to": 25, "startMs": 1830, "endMs": 1980 },
                  { "from": 26, "to": 29, "startMs": 2030, "endMs": 2180 },
                  { "from": 30, "to": 38, "startMs": 2230, "endMs": 2580 },
                  { "from": 39, "to": 45, "startMs": 2630, "endMs": 3030 },
                  { "from": 46, "to": 50, "startMs": 3080, "endMs": 3230 },
                  { "from": 51, "to": 55, "startMs": 3280, "endMs": 3590 }
                ]
              }
            ],
            "hi": [
              {
                "text": "वहाँ ख़ाली तख़्तों के पास बूढ़े कुम्हार वेलु काका बैठे थे। सारे दीये उन्हीं ने बनाए थे।",
                "audio": "the-last-lamp/ca928f795b7bf5923ca379948ad03cad.m4a",
                "durationMs": 7850,
                "words": [
                  { "from": 0, "to": 4, "startMs": 95, "endMs": 395 },
                  { "from": 5, "to": 10, "startMs": 470, "endMs": 795 },
                  { "from": 11, "to": 18, "startMs": 870, "endMs": 1270 },
                  { "from": 19, "to": 21, "startMs": 1320, "endMs": 1470 },
                  { "from": 22, "to": 25, "startMs": 1570, "endMs": 1920 },
                  { "from": 26, "to": 31, "startMs": 2020, "endMs": 2420 },
                  { "from": 32, "to": 39, "startMs": 2495, "endMs": 3045 },
                  { "from": 40, "to": 44, "startMs": 3170, "endMs": 3445 },
                  { "from": 45, "to": 49, "startMs": 3520, "endMs": 3870 },
                  { "from": 50, "to": 54, "startMs": 3920, "endMs": 4295 },
                  { "from": 55, "to": 57, "startMs": 4345, "endMs": 4745 },
                  { "from": 59, "to": 63, "startMs": 5220, "endMs": 5545 },
                  { "from": 64, "to": 68, "startMs": 5620, "endMs": 5970 },
                  { "from": 69, "to": 75, "startMs": 6045, "endMs": 6345 },
                  { "from": 76, "to": 78, "startMs": 6370, "endMs": 6470 },
                  { "from": 79, "to": 83, "startMs": 6520, "endMs": 6845 },
                  { "from": 84, "to": 86, "startMs": 6895, "endMs": 7150 }
                ],
                "latin": "Vahaan khaali takhton ke paas boodhe kumhaar velu kaaka baithe the. Saare deeye unhin ne banaaye the."
              },
              {
                "text": "“छत ठीक कराने के लिए सारे बेच दिए,” वे बोले। “आख़िरी वाला तुमने ही तो ख़रीदा था।”",
                "audio": "the-last-lamp/90b2a0df61239cda611f9c87ff7d03d4.m4a",
                "durationMs": 7270,
                "words": [
                  { "from": 1, "to": 3, "startMs": 60, "endMs": 335 },
                  { "from": 4, "to": 7, "startMs": 410, "endMs": 685 },
                  { "from": 8, "to": 13, "startMs": 760, "endMs": 1210 },
                  { "from": 14, "to": 16, "startMs": 1260, "endMs": 1385 },
                  { "from": 17, "to": 20, "startMs": 1435, "endMs": 1635 },
                  { "from": 21, "to": 25, "startMs": 1710, "endMs": 2035 },
                  { "from": 26, "to": 29, "startMs": 2110, "endMs": 2360 },
                  { "from": 30, "to": 33, "startMs": 2410, "endMs": 2835 },
                  { "from": 36, "to": 38, "startMs": 3010, "endMs": 3160 },
                  { "from": 39, "to": 43, "startMs": 3235, "endMs": 3735 },
                  { "from": 46, "to": 52, "startMs": 4210, "endMs": 4635 },
                  { "from": 53, "to": 57, "startMs": 4685, "endMs": 5035 },
                  { "from": 58, "to": 63, "startMs": 5110, "endMs": 5435 },
                  { "from": 64, "to": 66, "startMs": 5485, "endMs": 5610 },
                  { "from": 67, "to": 69, "startMs": 5660, "endMs": 5785 },
                  { "from": 70, "to": 76, "startMs": 5835, "endMs": 6260 },
                  { "from": 77, "to": 79, "startMs": 6310, "endMs": 6570 }
                ],
                "latin": "“Chhat theek karaane ke liye saare bech diye,” ve bole. “Aakhiri vaala tumne hi to khareeda tha.”"
              },
              {
                "text": "“उदास मत हो, बिटिया! यहाँ से मुझे सबके दीये दिखते हैं।”",
                "audio": "the-last-lamp/d8ee3830fee347053b92cda6ae3185bd.m4a",
                "durationMs": 5260,
                "words": [
                  { "from": 1, "to": 5, "startMs": 50, "endMs": 500 },
                  { "from": 6, "to": 8, "startMs": 575, "endMs": 800 },
                  { "from": 9, "to": 11, "startMs": 850, "endMs": 1125 },
                  { "from": 13, "to": 19, "startMs": 1275, "endMs": 1850 },
                  { "from": 21, "to": 25, "startMs": 2350, "endMs": 2650 },
                  { "from": 26, "to": 28, "startMs": 2700, "endMs": 2875 },
                  { "from": 29, "to": 33, "startMs": 2925, "endMs": 3200 },
                  { "from": 34, "to": 38, "startMs": 3275, "endMs": 3625 },
                  { "from": 39, "to": 43, "startMs": 3700, "endMs": 3925 },
                  { "from": 44, "to": 49, "startMs": 3975, "endMs": 4325 },
                  { "from": 50, "to": 53, "startMs": 4375, "endMs": 4560 }
                ],
                "latin": "“Udaas mat ho, bitiya! Yahaan se mujhe sabke deeye dikhte hain.”"
              }
            ],
            "ta": [
              {
                "text": "அங்கே காலி அலமாரி அருகே குயவர் வேலு தாத்தா உட்கார்ந்திருந்தார். அத்தனை விளக்குகளும் அவர் செய்தவைதான்.",
                "audio": "the-last-lamp/cdbfdc0c72c7bd04f63aced89b8dc86c.m4a",
                "durationMs": 8760,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 330 },
                  { "from": 6, "to": 10, "startMs": 405, "endMs": 830 },
                  { "from": 11, "to": 17, "startMs": 930, "endMs": 1555 },
                  { "from": 18, "to": 23, "startMs": 1655, "endMs": 2080 },
                  { "from": 24, "to": 30, "startMs": 2155, "endMs": 2530 },
                  { "from": 31, "to": 35, "startMs": 2605, "endMs": 2880 },
                  { "from": 36, "to": 42, "startMs": 2930, "endMs": 3605 },
                  { "from": 43, "to": 62, "startMs": 3705, "endMs": 4880 },
                  { "from": 64, "to": 70, "startMs": 5355, "endMs": 5805 },
                  { "from": 71, "to": 83, "startMs": 5905, "endMs": 6730 },
                  { "from": 84, "to": 88, "startMs": 6830, "endMs": 7180 },
                  { "from": 89, "to": 100, "startMs": 7280, "endMs": 8060 }
                ],
                "latin": "Ange kaali alamaari aruge kuyavar velu thaathaa utkaarndhirundhaar. Athanai vilakkugalum avar seydhavaidhaan."
              },
              {
                "text": "“கூரையைச் சரிசெய்ய எல்லாவற்றையும் விற்றுவிட்டேன்,” என்றார். “கடைசி விளக்கை வாங்கியது நீதான்.”",
                "audio": "the-last-lamp/b91d199ef1aa3d46dd0ede22d9e5cf42.m4a",
                "durationMs": 7730,
                "words": [
                  { "from": 1, "to": 9, "startMs": 50, "endMs": 580 },
                  { "from": 10, "to": 18, "startMs": 655, "endMs": 1355 },
                  { "from": 19, "to": 33, "startMs": 1505, "endMs": 2530 },
                  { "from": 34, "to": 48, "startMs": 2630, "endMs": 3630 },
                  { "from": 51, "to": 58, "startMs": 3855, "endMs": 4330 },
                  { "from": 61, "to": 66, "startMs": 4705, "endMs": 5205 },
                  { "from": 67, "to": 74, "startMs": 5305, "endMs": 5780 },
                  { "from": 75, "to": 84, "startMs": 5880, "endMs": 6455 },
                  { "from": 85, "to": 91, "startMs": 6530, "endMs": 7030 }
                ],
                "latin": "“Kooraiyai sariseyya ellaavatraiyum vitruvitten,” endraar. “Kadaisi vilakkai vaangiyadhu needhaan.”"
              },
              {
                "text": "“வருத்தப்படாதே, கண்ணு! இங்கிருந்தே எல்லோருடைய விளக்குகளும் எனக்குத் தெரிகின்றன.”",
                "audio": "the-last-lamp/9fe27a2ad77e0c75d31d75ae9389cfa2.m4a",
                "durationMs": 7080,
                "words": [
                  { "from": 1, "to": 14, "startMs": 120, "endMs": 1220 },
                  { "from": 16, "to": 21, "startMs": 1370, "endMs": 1895 },
                  { "from": 23, "to": 34, "startMs": 2420, "endMs": 3045 },
                  { "from": 35, "to": 45, "startMs": 3145, "endMs": 3945 },
                  { "from": 46, "to": 58, "startMs": 4070, "endMs": 4970 },
                  { "from": 59, "to": 67, "startMs": 5095, "endMs": 5595 },
                  { "from": 68, "to": 78, "startMs": 5670, "endMs": 6380 }
                ],
                "latin": "“Varuthappadaadhe, kannu! Ingirundhe ellorudaiya vilakkugalum enakku therigindrana.”"
              }
            ],
            "kn": [
              {
                "text": "ಅಲ್ಲಿ ಖಾಲಿ ಕಪಾಟಿನ ಪಕ್ಕ ಕುಂಬಾರ ವೇಲು ತಾತ ಕುಳಿತಿದ್ದರು. ಬೀದಿಯ ಎಲ್ಲ ಹಣತೆಗಳನ್ನೂ ಮಾಡಿದ್ದು ಅವರೇ.",
                "audio": "the-last-lamp/94bc2234d190ef3076e20287bbeaa300.m4a",
                "durationMs": 8810,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 10, "startMs": 430, "endMs": 830 },
                  { "from": 11, "to": 17, "startMs": 905, "endMs": 1530 },
                  { "from": 18, "to": 22, "startMs": 1630, "endMs": 2030 },
                  { "from": 23, "to": 29, "startMs": 2130, "endMs": 2655 },
                  { "from": 30, "to": 34, "startMs": 2755, "endMs": 3055 },
                  { "from": 35, "to": 38, "startMs": 3130, "endMs": 3505 },
                  { "from": 39, "to": 50, "startMs": 3580, "endMs": 4430 },
                  { "from": 52, "to": 57, "startMs": 4980, "endMs": 5430 },
                  { "from": 58, "to": 62, "startMs": 5505, "endMs": 5930 },
                  { "from": 63, "to": 73, "startMs": 6030, "endMs": 7005 },
                  { "from": 74, "to": 82, "startMs": 7105, "endMs": 7605 },
                  { "from": 83, "to": 87, "startMs": 7680, "endMs": 8110 }
                ],
                "latin": "Alli khaali kapaatina pakka kumbaara velu taata kulitiddaru. Beediya ella hanategalannoo maadiddu avare."
              },
              {
                "text": "“ಚಾವಣಿ ಸರಿಮಾಡಿಸಲು ಎಲ್ಲವನ್ನೂ ಮಾರಿಬಿಟ್ಟೆ,” ಎಂದರು. “ಕೊನೆಯ ಹಣತೆ ಕೊಂಡವಳು ನೀನೇ.”",
                "audio": "the-last-lamp/804ecd38349b92cb9332742f8a7cc18a.m4a",
                "durationMs": 7230,
                "words": [
                  { "from": 1, "to": 6, "startMs": 50, "endMs": 570 },
                  { "from": 7, "to": 17, "startMs": 670, "endMs": 1720 },
                  { "from": 18, "to": 27, "startMs": 1845, "endMs": 2520 },
                  { "from": 28, "to": 38, "startMs": 2620, "endMs": 3495 },
                  { "from": 41, "to": 46, "startMs": 3720, "endMs": 4220 },
                  { "from": 49, "to": 54, "startMs": 4670, "endMs": 4995 },
                  { "from": 55, "to": 59, "startMs": 5045, "endMs": 5470 },
                  { "from": 60, "to": 67, "startMs": 5570, "endMs": 6095 },
                  { "from": 68, "to": 72, "startMs": 6145, "endMs": 6530 }
                ],
                "latin": "“Chaavani sarimaadisalu ellavannoo maaribitte,” endaru. “Koneya hanate kondavalu neene.”"
              },
              {
                "text": "“ಬೇಸರ ಬೇಡ, ಮಗೂ! ಇಲ್ಲಿಂದಲೇ ನನಗೆ ಎಲ್ಲರ ದೀಪಗಳೂ ಕಾಣುತ್ತವೆ.”",
                "audio": "the-last-lamp/e1a00c4e683c720181ff9e04b96fb832.m4a",
                "durationMs": 5990,
                "words": [
                  { "from": 1, "to": 5, "startMs": 110, "endMs": 585 },
                  { "from": 6, "to": 9, "startMs": 635, "endMs": 1135 },
                  { "from": 11, "to": 14, "startMs": 1360, "endMs": 1860 },
                  { "from": 16, "to": 25, "startMs": 2335, "endMs": 2910 },
                  { "from": 26, "to": 30, "startMs": 2960, "endMs": 3385 },
                  { "from": 31, "to": 36, "startMs": 3485, "endMs": 3910 },
                  { "from": 37, "to": 43, "startMs": 4010, "endMs": 4535 },
                  { "from": 44, "to": 53, "startMs": 4585, "endMs": 5290 }
                ],
                "latin": "“Besara beda, magoo! Illindale nanage ellara deepagaloo kaanuttave.”"
              }
            ],
            "fr": [
              {
                "text": "Là, devant ses étagères vides, était assis Vélou. Le vieux potier avait façonné chaque lampe de la ruelle.",
                "audio": "the-last-lamp/ad13dfcf44cc24d6b787524df17c3d6b.m4a",
                "durationMs": 7200,
                "words": [
                  { "from": 0, "to": 2, "startMs": 125, "endMs": 350 },
                  { "from": 4, "to": 10, "startMs": 425, "endMs": 750 },
                  { "from": 11, "to": 14, "startMs": 800, "endMs": 975 },
                  { "from": 15, "to": 23, "startMs": 1025, "endMs": 1450 },
                  { "from": 24, "to": 29, "startMs": 1525, "endMs": 1950 },
                  { "from": 31, "to": 36, "startMs": 2125, "endMs": 2400 },
                  { "from": 37, "to": 42, "startMs": 2450, "endMs": 2700 },
                  { "from": 43, "to": 48, "startMs": 2750, "endMs": 3250 },
                  { "from": 50, "to": 52, "startMs": 3775, "endMs": 3875 },
                  { "from": 53, "to": 58, "startMs": 3925, "endMs": 4100 },
                  { "from": 59, "to": 65, "startMs": 4150, "endMs": 4525 },
                  { "from": 66, "to": 71, "startMs": 4575, "endMs": 4700 },
                  { "from": 72, "to": 79, "startMs": 4750, "endMs": 5200 },
                  { "from": 80, "to": 86, "startMs": 5275, "endMs": 5475 },
                  { "from": 87, "to": 92, "startMs": 5525, "endMs": 5725 },
                  { "from": 93, "to": 95, "startMs": 5775, "endMs": 5825 },
                  { "from": 96, "to": 98, "startMs": 5850, "endMs": 5950 },
                  { "from": 99, "to": 105, "startMs": 6000, "endMs": 6500 }
                ]
              },
              {
                "text": "« Je les ai toutes vendues pour réparer mon toit, dit-il. Tu as acheté la dernière. »",
                "audio": "the-last-lamp/4b0c0ce89db4db6079090df342aea61c.m4a",
                "durationMs": 5590,
                "words": [
                  { "from": 2, "to": 4, "startMs": 125, "endMs": 200 },
                  { "from": 5, "to": 8, "startMs": 250, "endMs": 450 },
                  { "from": 9, "to": 11, "startMs": 475, "endMs": 575 },
                  { "from": 12, "to": 18, "startMs": 675, "endMs": 850 },
                  { "from": 19, "to": 26, "startMs": 900, "endMs": 1225 },
                  { "from": 27, "to": 31, "startMs": 1275, "endMs": 1400 },
                  { "from": 32, "to": 39, "startMs": 1450, "endMs": 1825 },
                  { "from": 40, "to": 43, "startMs": 1850, "endMs": 1975 },
                  { "from": 44, "to": 48, "startMs": 2025, "endMs": 2200 },
                  { "from": 50, "to": 56, "startMs": 2300, "endMs": 2975 },
                  { "from": 58, "to": 60, "startMs": 3450, "endMs": 3550 },
                  { "from": 61, "to": 63, "startMs": 3600, "endMs": 3800 },
                  { "from": 64, "to": 70, "startMs": 3850, "endMs": 4100 },
                  { "from": 71, "to": 73, "startMs": 4125, "endMs": 4225 },
                  { "from": 74, "to": 82, "startMs": 4250, "endMs": 4890 }
                ]
              },
              {
                "text": "« Ne sois pas triste ! D’ici, je vois celles de tout le monde. »",
                "audio": "the-last-lamp/f2f940a64a4be6e1feda68646c2d6cb4.m4a",
                "durationMs": 3900,
                "words": [
                  { "from": 2, "to": 4, "startMs": 75, "endMs": 175 },
                  { "from": 5, "to": 9, "startMs": 225, "endMs": 350 },
                  { "from": 10, "to": 13, "startMs": 400, "endMs": 500 },
                  { "from": 14, "to": 20, "startMs": 550, "endMs": 900 },
                  { "from": 23, "to": 28, "startMs": 1050, "endMs": 1600 },
                  { "from": 30, "to": 32, "startMs": 1725, "endMs": 1825 },
                  { "from": 33, "to": 37, "startMs": 1875, "endMs": 2000 },
                  { "from": 38, "to": 44, "startMs": 2050, "endMs": 2225 },
                  { "from": 45, "to": 47, "startMs": 2275, "endMs": 2375 },
                  { "from": 48, "to": 52, "startMs": 2450, "endMs": 2550 },
                  { "from": 53, "to": 55, "startMs": 2575, "endMs": 2675 },
                  { "from": 56, "to": 61, "startMs": 2725, "endMs": 3200 }
                ]
              }
            ],
            "es": [
              {
                "text": "Allí, junto a sus estantes vacíos, estaba Velu, el viejo alfarero. Él había hecho todas aquellas lámparas.",
                "audio": "the-last-lamp/78f15cf4969f812776f7c1540fc79261.m4a",
                "durationMs": 7960,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 350 },
                  { "from": 6, "to": 11, "startMs": 425, "endMs": 725 },
                  { "from": 12, "to": 13, "startMs": 750, "endMs": 775 },
                  { "from": 14, "to": 17, "startMs": 800, "endMs": 950 },
                  { "from": 18, "to": 26, "startMs": 975, "endMs": 1450 },
                  { "from": 27, "to": 33, "startMs": 1500, "endMs": 2200 },
                  { "from": 35, "to": 41, "startMs": 2275, "endMs": 2650 },
                  { "from": 42, "to": 46, "startMs": 2700, "endMs": 3050 },
                  { "from": 48, "to": 50, "startMs": 3150, "endMs": 3225 },
                  { "from": 51, "to": 56, "startMs": 3275, "endMs": 3575 },
                  { "from": 57, "to": 65, "startMs": 3600, "endMs": 4575 },
                  { "from": 67, "to": 69, "startMs": 5050, "endMs": 5175 },
                  { "from": 70, "to": 75, "startMs": 5225, "endMs": 5500 },
                  { "from": 76, "to": 81, "startMs": 5525, "endMs": 5800 },
                  { "from": 82, "to": 87, "startMs": 5850, "endMs": 6150 },
                  { "from": 88, "to": 96, "startMs": 6200, "endMs": 6575 },
                  { "from": 97, "to": 105, "startMs": 6625, "endMs": 7260 }
                ]
              },
              {
                "text": "«Las vendí todas para arreglar el tejado», dijo. «Tú compraste la última».",
                "audio": "the-last-lamp/5bed7ab0ca6ad88505e1ffdcaee86dd9.m4a",
                "durationMs": 5410,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 150 },
                  { "from": 5, "to": 10, "startMs": 200, "endMs": 475 },
                  { "from": 11, "to": 16, "startMs": 525, "endMs": 875 },
                  { "from": 17, "to": 21, "startMs": 925, "endMs": 1050 },
                  { "from": 22, "to": 30, "startMs": 1075, "endMs": 1425 },
                  { "from": 31, "to": 33, "startMs": 1450, "endMs": 1550 },
                  { "from": 34, "to": 40, "startMs": 1600, "endMs": 2125 },
                  { "from": 43, "to": 47, "startMs": 2200, "endMs": 2775 },
                  { "from": 50, "to": 52, "startMs": 3250, "endMs": 3400 },
                  { "from": 53, "to": 62, "startMs": 3450, "endMs": 3975 },
                  { "from": 63, "to": 65, "startMs": 4000, "endMs": 4100 },
                  { "from": 66, "to": 72, "startMs": 4150, "endMs": 4700 }
                ]
              },
              {
                "text": "«¡No pongas esa cara triste! Desde aquí veo las de todos los demás».",
                "audio": "the-last-lamp/87b2dfc0b49f45ada9538f81e8b94da7.m4a",
                "durationMs": 5240,
                "words": [
                  { "from": 2, "to": 4, "startMs": 50, "endMs": 200 },
                  { "from": 5, "to": 11, "startMs": 250, "endMs": 675 },
                  { "from": 12, "to": 15, "startMs": 725, "endMs": 975 },
                  { "from": 16, "to": 20, "startMs": 1025, "endMs": 1275 },
                  { "from": 21, "to": 27, "startMs": 1325, "endMs": 2025 },
                  { "from": 29, "to": 34, "startMs": 2450, "endMs": 2675 },
                  { "from": 35, "to": 39, "startMs": 2700, "endMs": 2925 },
                  { "from": 40, "to": 43, "startMs": 2975, "endMs": 3200 },
                  { "from": 44, "to": 47, "startMs": 3250, "endMs": 3375 },
                  { "from": 48, "to": 50, "startMs": 3400, "endMs": 3500 },
                  { "from": 51, "to": 56, "startMs": 3550, "endMs": 3825 },
                  { "from": 57, "to": 60, "startMs": 3875, "endMs": 4000 },
                  { "from": 61, "to": 66, "startMs": 4025, "endMs": 4525 }
                ]
              }
            ],
            "de": [
              {
                "text": "Dort saß Velu, der alte Töpfer, vor leeren Regalen. Jede Lampe der Gasse hatte er gemacht.",
                "audio": "the-last-lamp/db644ec820a99d68a5b4dad6426d1eed.m4a",
                "durationMs": 6740,
                "words": [
                  { "from": 0, "to": 4, "startMs": 80, "endMs": 330 },
                  { "from": 5, "to": 8, "startMs": 380, "endMs": 655 },
                  { "from": 9, "to": 13, "startMs": 705, "endMs": 980 },
                  { "from": 15, "to": 18, "startMs": 1030, "endMs": 1155 },
                  { "from": 19, "to": 23, "startMs": 1180, "endMs": 1455 },
                  { "from": 24, "to": 30, "startMs": 1505, "endMs": 1980 },
                  { "from": 32, "to": 35, "startMs": 2055, "endMs": 2180 },
                  { "from": 36, "to": 42, "startMs": 2230, "endMs": 2505 },
                  { "from": 43, "to": 50, "startMs": 2555, "endMs": 3280 },
                  { "from": 52, "to": 56, "startMs": 3780, "endMs": 4055 },
                  { "from": 57, "to": 62, "startMs": 4105, "endMs": 4430 },
                  { "from": 63, "to": 66, "startMs": 4455, "endMs": 4605 },
                  { "from": 67, "to": 72, "startMs": 4655, "endMs": 4980 },
                  { "from": 73, "to": 78, "startMs": 5030, "endMs": 5230 },
                  { "from": 79, "to": 81, "startMs": 5255, "endMs": 5330 },
                  { "from": 82, "to": 89, "startMs": 5380, "endMs": 6040 }
                ]
              },
              {
                "text": "„Ich habe alle verkauft, um mein Dach zu flicken“, sagte er. „Die allerletzte hast du gekauft.“",
                "audio": "the-last-lamp/3e6ea6bb122b91ad34f5d861e3f7a939.m4a",
                "durationMs": 5580,
                "words": [
                  { "from": 1, "to": 4, "startMs": 90, "endMs": 165 },
                  { "from": 5, "to": 9, "startMs": 215, "endMs": 440 },
                  { "from": 10, "to": 14, "startMs": 465, "endMs": 665 },
                  { "from": 15, "to": 23, "startMs": 715, "endMs": 1340 },
                  { "from": 25, "to": 27, "startMs": 1415, "endMs": 1490 },
                  { "from": 28, "to": 32, "startMs": 1515, "endMs": 1640 },
                  { "from": 33, "to": 37, "startMs": 1665, "endMs": 1840 },
                  { "from": 38, "to": 40, "startMs": 1890, "endMs": 1990 },
                  { "from": 41, "to": 48, "startMs": 2040, "endMs": 2490 },
                  { "from": 51, "to": 56, "startMs": 2565, "endMs": 2915 },
                  { "from": 57, "to": 59, "startMs": 2965, "endMs": 3040 },
                  { "from": 62, "to": 65, "startMs": 3115, "endMs": 3240 },
                  { "from": 66, "to": 77, "startMs": 3265, "endMs": 3790 },
                  { "from": 78, "to": 82, "startMs": 3840, "endMs": 4015 },
                  { "from": 83, "to": 85, "startMs": 4040, "endMs": 4115 },
                  { "from": 86, "to": 93, "startMs": 4140, "endMs": 4880 }
                ]
              },
              {
                "text": "„Schau nicht so traurig! Von hier sehe ich die Lampen aller anderen.“",
                "audio": "the-last-lamp/8a0f0ba6e80562245ded57c684abe65f.m4a",
                "durationMs": 4430,
                "words": [
                  { "from": 1, "to": 6, "startMs": 100, "endMs": 250 },
                  { "from": 7, "to": 12, "startMs": 300, "endMs": 525 },
                  { "from": 13, "to": 15, "startMs": 575, "endMs": 700 },
                  { "from": 16, "to": 23, "startMs": 750, "endMs": 1275 },
                  { "from": 25, "to": 28, "startMs": 1350, "endMs": 1475 },
                  { "from": 29, "to": 33, "startMs": 1525, "endMs": 1725 },
                  { "from": 34, "to": 38, "startMs": 1775, "endMs": 1975 },
                  { "from": 39, "to": 42, "startMs": 2025, "endMs": 2125 },
                  { "from": 43, "to": 46, "startMs": 2175, "endMs": 2300 },
                  { "from": 47, "to": 53, "startMs": 2325, "endMs": 2700 },
                  { "from": 54, "to": 59, "startMs": 2750, "endMs": 3000 },
                  { "from": 60, "to": 67, "startMs": 3050, "endMs": 3730 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/963fcad128cf778783eb0a8a60d761b1.webp",
          "lines": {
            "en": [
              {
                "text": "Back home, Meera stared at her ring. Eleven lamps would leave a gap like a missing tooth.",
                "audio": "the-last-lamp/a5db1415a9235a74e72e1309d1c6d84c.m4a",
                "durationMs": 6390,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 245 },
                  { "from": 5, "to": 9, "startMs": 295, "endMs": 720 },
                  { "from": 11, "to": 16, "startMs": 895, "endMs": 1145 },
                  { "from": 17, "to": 23, "startMs": 1220, "endMs": 1495 },
                  { "from": 24, "to": 26, "startMs": 1520, "endMs": 1570 },
                  { "from": 27, "to": 30, "startMs": 1595, "endMs": 1695 },
                  { "from": 31, "to": 35, "startMs": 1745, "endMs": 2420 },
                  { "from": 37, "to": 43, "startMs": 2945, "endMs": 3345 },
                  { "from": 44, "to": 49, "startMs": 3395, "endMs": 3745 },
                  { "from": 50, "to": 55, "startMs": 3795, "endMs": 3920 },
                  { "from": 56, "to": 61, "startMs": 3970, "endMs": 4120 },
                  { "from": 62, "to": 63, "startMs": 4145, "endMs": 4195 },
                  { "from": 64, "to": 67, "startMs": 4270, "endMs": 4570 },
                  { "from": 68, "to": 72, "startMs": 4620, "endMs": 4745 },
                  { "from": 73, "to": 74, "startMs": 4770, "endMs": 4820 },
                  { "from": 75, "to": 82, "startMs": 4870, "endMs": 5170 },
                  { "from": 83, "to": 88, "startMs": 5245, "endMs": 5690 }
                ]
              },
              {
                "text": "“I did pay for all twelve,” she said. “And he says he doesn’t mind.”",
                "audio": "the-last-lamp/45317214927ddd9abe140ded74c2ff89.m4a",
                "durationMs": 4850,
                "words": [
                  { "from": 1, "to": 2, "startMs": 50, "endMs": 65 },
                  { "from": 3, "to": 6, "startMs": 115, "endMs": 290 },
                  { "from": 7, "to": 10, "startMs": 365, "endMs": 615 },
                  { "from": 11, "to": 14, "startMs": 665, "endMs": 740 },
                  { "from": 15, "to": 18, "startMs": 790, "endMs": 940 },
                  { "from": 19, "to": 25, "startMs": 990, "endMs": 1490 },
                  { "from": 28, "to": 31, "startMs": 1590, "endMs": 1690 },
                  { "from": 32, "to": 36, "startMs": 1765, "endMs": 2340 },
                  { "from": 39, "to": 42, "startMs": 2815, "endMs": 2890 },
                  { "from": 43, "to": 45, "startMs": 2915, "endMs": 2990 },
                  { "from": 46, "to": 50, "startMs": 3065, "endMs": 3240 },
                  { "from": 51, "to": 53, "startMs": 3290, "endMs": 3340 },
                  { "from": 54, "to": 61, "startMs": 3390, "endMs": 3615 },
                  { "from": 62, "to": 66, "startMs": 3665, "endMs": 4150 }
                ]
              },
              {
                "text": "Grandmother said nothing. She was very good at that.",
                "audio": "the-last-lamp/eb956adced57c21259a9ae9a8728e364.m4a",
                "durationMs": 3990,
                "words": [
                  { "from": 0, "to": 11, "startMs": 70, "endMs": 645 },
                  { "from": 12, "to": 16, "startMs": 695, "endMs": 870 },
                  { "from": 17, "to": 24, "startMs": 920, "endMs": 1545 },
                  { "from": 26, "to": 29, "startMs": 2020, "endMs": 2095 },
                  { "from": 30, "to": 33, "startMs": 2120, "endMs": 2245 },
                  { "from": 34, "to": 38, "startMs": 2295, "endMs": 2545 },
                  { "from": 39, "to": 43, "startMs": 2595, "endMs": 2745 },
                  { "from": 44, "to": 46, "startMs": 2770, "endMs": 2820 },
                  { "from": 47, "to": 51, "startMs": 2870, "endMs": 3290 }
                ]
              }
            ],
            "hi": [
              {
                "text": "घर लौटकर मीरा घेरे को ताकती रही। ग्यारह दीये रहे, तो ख़ाली जगह टूटे दाँत जैसी दिखेगी।",
                "audio": "the-last-lamp/a8aada488dfa07074195937605cee9c6.m4a",
                "durationMs": 8430,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 325 },
                  { "from": 3, "to": 8, "startMs": 400, "endMs": 1050 },
                  { "from": 9, "to": 13, "startMs": 1150, "endMs": 1500 },
                  { "from": 14, "to": 18, "startMs": 1575, "endMs": 1900 },
                  { "from": 19, "to": 21, "startMs": 1950, "endMs": 2075 },
                  { "from": 22, "to": 27, "startMs": 2150, "endMs": 2550 },
                  { "from": 28, "to": 31, "startMs": 2600, "endMs": 3025 },
                  { "from": 33, "to": 39, "startMs": 3600, "endMs": 3975 },
                  { "from": 40, "to": 44, "startMs": 4075, "endMs": 4325 },
                  { "from": 45, "to": 48, "startMs": 4350, "endMs": 4750 },
                  { "from": 50, "to": 52, "startMs": 4875, "endMs": 5000 },
                  { "from": 53, "to": 58, "startMs": 5075, "endMs": 5450 },
                  { "from": 59, "to": 62, "startMs": 5525, "endMs": 5850 },
                  { "from": 63, "to": 67, "startMs": 5975, "endMs": 6350 },
                  { "from": 68, "to": 72, "startMs": 6450, "endMs": 6750 },
                  { "from": 73, "to": 77, "startMs": 6800, "endMs": 7150 },
                  { "from": 78, "to": 84, "startMs": 7200, "endMs": 7730 }
                ],
                "latin": "Ghar lautkar meera ghere ko taakti rahi. Gyaarah deeye rahe, to khaali jagah toote daant jaisi dikhegi."
              },
              {
                "text": "“मैंने पूरे बारह के पैसे दिए हैं,” वह बोली। “और काका ख़ुद कहते हैं, कोई बात नहीं।”",
                "audio": "the-last-lamp/630b471fe27b6013e38b2ccc643ef0cc.m4a",
                "durationMs": 7070,
                "words": [
                  { "from": 1, "to": 6, "startMs": 120, "endMs": 420 },
                  { "from": 7, "to": 11, "startMs": 495, "endMs": 795 },
                  { "from": 12, "to": 16, "startMs": 870, "endMs": 1220 },
                  { "from": 17, "to": 19, "startMs": 1270, "endMs": 1395 },
                  { "from": 20, "to": 24, "startMs": 1470, "endMs": 1795 },
                  { "from": 25, "to": 28, "startMs": 1845, "endMs": 2045 },
                  { "from": 29, "to": 32, "startMs": 2095, "endMs": 2470 },
                  { "from": 35, "to": 37, "startMs": 2595, "endMs": 2770 },
                  { "from": 38, "to": 42, "startMs": 2895, "endMs": 3345 },
                  { "from": 45, "to": 47, "startMs": 3870, "endMs": 4020 },
                  { "from": 48, "to": 52, "startMs": 4070, "endMs": 4445 },
                  { "from": 53, "to": 57, "startMs": 4495, "endMs": 4645 },
                  { "from": 58, "to": 62, "startMs": 4695, "endMs": 5045 },
                  { "from": 63, "to": 66, "startMs": 5095, "endMs": 5370 },
                  { "from": 68, "to": 71, "startMs": 5495, "endMs": 5695 },
                  { "from": 72, "to": 75, "startMs": 5745, "endMs": 5995 },
                  { "from": 76, "to": 80, "startMs": 6045, "endMs": 6370 }
                ],
                "latin": "“Maine poore baarah ke paise diye hain,” woh boli. “Aur kaaka khud kehte hain, koi baat nahin.”"
              },
              {
                "text": "दादी चुप रहीं। इस काम में वे बड़ी माहिर थीं।",
                "audio": "the-last-lamp/526547c44c4206d4546bf300a73200e4.m4a",
                "durationMs": 4320,
                "words": [
                  { "from": 0, "to": 4, "startMs": 115, "endMs": 490 },
                  { "from": 5, "to": 8, "startMs": 590, "endMs": 815 },
                  { "from": 9, "to": 13, "startMs": 865, "endMs": 1315 },
                  { "from": 15, "to": 17, "startMs": 1740, "endMs": 1915 },
                  { "from": 18, "to": 21, "startMs": 1990, "endMs": 2240 },
                  { "from": 22, "to": 25, "startMs": 2290, "endMs": 2415 },
                  { "from": 26, "to": 28, "startMs": 2465, "endMs": 2590 },
                  { "from": 29, "to": 33, "startMs": 2640, "endMs": 2865 },
                  { "from": 34, "to": 39, "startMs": 2915, "endMs": 3265 },
                  { "from": 40, "to": 43, "startMs": 3315, "endMs": 3620 }
                ],
                "latin": "Daadi chup rahin. Is kaam mein ve badi maahir thin."
              }
            ],
            "ta": [
              {
                "text": "வீடு திரும்பிய மீரா வட்டத்தையே பார்த்தாள். பதினொரு விளக்குகள் என்றால், பல் விழுந்தது போல இடைவெளி தெரியுமே.",
                "audio": "the-last-lamp/b102e3da883042fd13e749870a789523.m4a",
                "durationMs": 8710,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 425 },
                  { "from": 5, "to": 14, "startMs": 500, "endMs": 1100 },
                  { "from": 15, "to": 19, "startMs": 1200, "endMs": 1575 },
                  { "from": 20, "to": 30, "startMs": 1650, "endMs": 2225 },
                  { "from": 31, "to": 41, "startMs": 2275, "endMs": 3025 },
                  { "from": 43, "to": 50, "startMs": 3475, "endMs": 4025 },
                  { "from": 51, "to": 61, "startMs": 4100, "endMs": 4725 },
                  { "from": 62, "to": 69, "startMs": 4825, "endMs": 5475 },
                  { "from": 71, "to": 74, "startMs": 5600, "endMs": 5800 },
                  { "from": 75, "to": 84, "startMs": 5875, "endMs": 6375 },
                  { "from": 85, "to": 88, "startMs": 6475, "endMs": 6850 },
                  { "from": 89, "to": 96, "startMs": 6950, "endMs": 7400 },
                  { "from": 97, "to": 105, "startMs": 7475, "endMs": 8010 }
                ],
                "latin": "Veedu thirumbiya meeraa vattathaiye paarthaal. Padhinoru vilakkugal endraal, pal vizhundhadhu pola idaiveli theriyume."
              },
              {
                "text": "“பன்னிரண்டையும் காசு கொடுத்துத்தானே வாங்கினேன்,” என்றாள். “அவரும் பரவாயில்லை என்கிறாரே.”",
                "audio": "the-last-lamp/98154145c8c3c530ea64585d650a2298.m4a",
                "durationMs": 7170,
                "words": [
                  { "from": 1, "to": 15, "startMs": 50, "endMs": 810 },
                  { "from": 16, "to": 20, "startMs": 910, "endMs": 1335 },
                  { "from": 21, "to": 35, "startMs": 1410, "endMs": 2285 },
                  { "from": 36, "to": 46, "startMs": 2385, "endMs": 3210 },
                  { "from": 49, "to": 56, "startMs": 3435, "endMs": 4035 },
                  { "from": 59, "to": 65, "startMs": 4510, "endMs": 4885 },
                  { "from": 66, "to": 76, "startMs": 4960, "endMs": 5710 },
                  { "from": 77, "to": 86, "startMs": 5785, "endMs": 6470 }
                ],
                "latin": "“Pannirandaiyum kaasu koduthuthaane vaanginen,” endraal. “Avarum paravaayillai engiraare.”"
              },
              {
                "text": "பாட்டி ஒன்றுமே சொல்லவில்லை. அதில் அவர் பெரிய கெட்டிக்காரர்.",
                "audio": "the-last-lamp/cb8c2f7ae7e81c40a8a65c173a07c4ec.m4a",
                "durationMs": 5330,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 520 },
                  { "from": 7, "to": 14, "startMs": 620, "endMs": 1120 },
                  { "from": 15, "to": 26, "startMs": 1245, "endMs": 2045 },
                  { "from": 28, "to": 33, "startMs": 2570, "endMs": 2895 },
                  { "from": 34, "to": 38, "startMs": 2970, "endMs": 3295 },
                  { "from": 39, "to": 44, "startMs": 3370, "endMs": 3695 },
                  { "from": 45, "to": 58, "startMs": 3745, "endMs": 4630 }
                ],
                "latin": "Paatti ondrume sollavillai. Adhil avar periya kettikkaarar."
              }
            ],
            "kn": [
              {
                "text": "ಮನೆಗೆ ಬಂದ ಮೀರಾ ವೃತ್ತವನ್ನೇ ನೋಡಿದಳು. ಹನ್ನೊಂದೇ ಹಣತೆ ಇದ್ದರೆ, ಹಲ್ಲು ಬಿದ್ದಂತೆ ಖಾಲಿ ಜಾಗ ಕಾಣುತ್ತದಲ್ಲ.",
                "audio": "the-last-lamp/96b9fb2e12f7d01c560399a7372c4ef9.m4a",
                "durationMs": 9000,
                "words": [
                  { "from": 0, "to": 5, "startMs": 90, "endMs": 540 },
                  { "from": 6, "to": 9, "startMs": 640, "endMs": 1040 },
                  { "from": 10, "to": 14, "startMs": 1140, "endMs": 1540 },
                  { "from": 15, "to": 25, "startMs": 1640, "endMs": 2340 },
                  { "from": 26, "to": 33, "startMs": 2440, "endMs": 3215 },
                  { "from": 35, "to": 43, "startMs": 3690, "endMs": 4190 },
                  { "from": 44, "to": 48, "startMs": 4240, "endMs": 4740 },
                  { "from": 49, "to": 55, "startMs": 4840, "endMs": 5440 },
                  { "from": 57, "to": 62, "startMs": 5640, "endMs": 5940 },
                  { "from": 63, "to": 71, "startMs": 6015, "endMs": 6490 },
                  { "from": 72, "to": 76, "startMs": 6565, "endMs": 6940 },
                  { "from": 77, "to": 80, "startMs": 7015, "endMs": 7365 },
                  { "from": 81, "to": 92, "startMs": 7440, "endMs": 8300 }
                ],
                "latin": "Manege banda meeraa vruttavanne nodidalu. Hannonde hanate iddare, hallu biddante khaali jaaga kaanuttadalla."
              },
              {
                "text": "“ಹನ್ನೆರಡಕ್ಕೂ ನಾನು ದುಡ್ಡು ಕೊಟ್ಟಿದ್ದೇನೆ,” ಎಂದಳು. “ಅವರೂ ಪರವಾಗಿಲ್ಲ ಅಂದರಲ್ಲ.”",
                "audio": "the-last-lamp/543afebeba851a239386f776b535fa07.m4a",
                "durationMs": 6710,
                "words": [
                  { "from": 1, "to": 12, "startMs": 50, "endMs": 850 },
                  { "from": 13, "to": 17, "startMs": 950, "endMs": 1300 },
                  { "from": 18, "to": 24, "startMs": 1400, "endMs": 1700 },
                  { "from": 25, "to": 37, "startMs": 1775, "endMs": 2700 },
                  { "from": 40, "to": 45, "startMs": 2925, "endMs": 3550 },
                  { "from": 48, "to": 52, "startMs": 4050, "endMs": 4400 },
                  { "from": 53, "to": 62, "startMs": 4475, "endMs": 5275 },
                  { "from": 63, "to": 70, "startMs": 5350, "endMs": 6010 }
                ],
                "latin": "“Hanneradakkoo naanu duddu kottiddene,” endalu. “Avaroo paravaagilla andaralla.”"
              },
              {
                "text": "ಅಜ್ಜಿ ಸುಮ್ಮನಿದ್ದರು. ಅದರಲ್ಲಿ ಅವರದು ಎತ್ತಿದ ಕೈ.",
                "audio": "the-last-lamp/0d794b941340ab4f423090097273d1a5.m4a",
                "durationMs": 4770,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 465 },
                  { "from": 6, "to": 18, "startMs": 565, "endMs": 1490 },
                  { "from": 20, "to": 27, "startMs": 1990, "endMs": 2590 },
                  { "from": 28, "to": 33, "startMs": 2690, "endMs": 3165 },
                  { "from": 34, "to": 40, "startMs": 3240, "endMs": 3665 },
                  { "from": 41, "to": 43, "startMs": 3715, "endMs": 4070 }
                ],
                "latin": "Ajji summaniddaru. Adaralli avaradu ettida kai."
              }
            ],
            "fr": [
              {
                "text": "De retour, Mira fixa son cercle. Onze lampes, cela ferait un trou, comme une dent en moins.",
                "audio": "the-last-lamp/206f4e34e1b21c38c77152cb532d9d91.m4a",
                "durationMs": 6470,
                "words": [
                  { "from": 0, "to": 2, "startMs": 110, "endMs": 210 },
                  { "from": 3, "to": 9, "startMs": 260, "endMs": 835 },
                  { "from": 11, "to": 15, "startMs": 935, "endMs": 1210 },
                  { "from": 16, "to": 20, "startMs": 1260, "endMs": 1610 },
                  { "from": 21, "to": 24, "startMs": 1660, "endMs": 1810 },
                  { "from": 25, "to": 31, "startMs": 1885, "endMs": 2485 },
                  { "from": 33, "to": 37, "startMs": 2985, "endMs": 3185 },
                  { "from": 38, "to": 44, "startMs": 3235, "endMs": 3635 },
                  { "from": 46, "to": 50, "startMs": 3760, "endMs": 3985 },
                  { "from": 51, "to": 57, "startMs": 4035, "endMs": 4335 },
                  { "from": 58, "to": 60, "startMs": 4385, "endMs": 4485 },
                  { "from": 61, "to": 65, "startMs": 4535, "endMs": 4735 },
                  { "from": 67, "to": 72, "startMs": 4835, "endMs": 4985 },
                  { "from": 73, "to": 76, "startMs": 5010, "endMs": 5110 },
                  { "from": 77, "to": 81, "startMs": 5160, "endMs": 5285 },
                  { "from": 82, "to": 84, "startMs": 5335, "endMs": 5410 },
                  { "from": 85, "to": 90, "startMs": 5460, "endMs": 5770 }
                ]
              },
              {
                "text": "« J’ai payé les douze, quand même, dit-elle. Et il dit que ça ne le dérange pas. »",
                "audio": "the-last-lamp/72ec75ce652a14115d40eaea54d63716.m4a",
                "durationMs": 5100,
                "words": [
                  { "from": 2, "to": 6, "startMs": 125, "endMs": 225 },
                  { "from": 7, "to": 11, "startMs": 275, "endMs": 500 },
                  { "from": 12, "to": 15, "startMs": 525, "endMs": 625 },
                  { "from": 16, "to": 21, "startMs": 675, "endMs": 1000 },
                  { "from": 23, "to": 28, "startMs": 1075, "endMs": 1200 },
                  { "from": 29, "to": 33, "startMs": 1250, "endMs": 1475 },
                  { "from": 35, "to": 43, "startMs": 1575, "endMs": 2325 },
                  { "from": 45, "to": 47, "startMs": 2800, "endMs": 2850 },
                  { "from": 48, "to": 50, "startMs": 2900, "endMs": 3000 },
                  { "from": 51, "to": 54, "startMs": 3050, "endMs": 3175 },
                  { "from": 55, "to": 58, "startMs": 3225, "endMs": 3325 },
                  { "from": 59, "to": 61, "startMs": 3375, "endMs": 3475 },
                  { "from": 62, "to": 64, "startMs": 3500, "endMs": 3550 },
                  { "from": 65, "to": 67, "startMs": 3575, "endMs": 3650 },
                  { "from": 68, "to": 75, "startMs": 3700, "endMs": 4075 },
                  { "from": 76, "to": 79, "startMs": 4150, "endMs": 4400 }
                ]
              },
              {
                "text": "Grand-mère ne dit rien. Elle était très douée pour ça.",
                "audio": "the-last-lamp/22e73d856bd58f62212f9d43cc5d7e2d.m4a",
                "durationMs": 3690,
                "words": [
                  { "from": 0, "to": 10, "startMs": 100, "endMs": 550 },
                  { "from": 11, "to": 13, "startMs": 600, "endMs": 700 },
                  { "from": 14, "to": 17, "startMs": 750, "endMs": 875 },
                  { "from": 18, "to": 22, "startMs": 925, "endMs": 1325 },
                  { "from": 24, "to": 28, "startMs": 1775, "endMs": 1850 },
                  { "from": 29, "to": 34, "startMs": 1875, "endMs": 2100 },
                  { "from": 35, "to": 39, "startMs": 2150, "endMs": 2300 },
                  { "from": 40, "to": 45, "startMs": 2350, "endMs": 2450 },
                  { "from": 46, "to": 50, "startMs": 2500, "endMs": 2650 },
                  { "from": 51, "to": 53, "startMs": 2750, "endMs": 2990 }
                ]
              }
            ],
            "es": [
              {
                "text": "En casa, Meera contempló su círculo. Con once lámparas quedaría un hueco, como si faltara un diente.",
                "audio": "the-last-lamp/d8c0066a3103547bd2413e5a7e421103.m4a",
                "durationMs": 7430,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 7, "startMs": 175, "endMs": 625 },
                  { "from": 9, "to": 14, "startMs": 725, "endMs": 975 },
                  { "from": 15, "to": 24, "startMs": 1025, "endMs": 1550 },
                  { "from": 25, "to": 27, "startMs": 1600, "endMs": 1700 },
                  { "from": 28, "to": 35, "startMs": 1750, "endMs": 2625 },
                  { "from": 37, "to": 40, "startMs": 3100, "endMs": 3225 },
                  { "from": 41, "to": 45, "startMs": 3250, "endMs": 3550 },
                  { "from": 46, "to": 54, "startMs": 3600, "endMs": 4075 },
                  { "from": 55, "to": 63, "startMs": 4125, "endMs": 4550 },
                  { "from": 64, "to": 66, "startMs": 4575, "endMs": 4700 },
                  { "from": 67, "to": 72, "startMs": 4750, "endMs": 5175 },
                  { "from": 74, "to": 78, "startMs": 5275, "endMs": 5475 },
                  { "from": 79, "to": 81, "startMs": 5525, "endMs": 5625 },
                  { "from": 82, "to": 89, "startMs": 5675, "endMs": 6075 },
                  { "from": 90, "to": 92, "startMs": 6100, "endMs": 6200 },
                  { "from": 93, "to": 99, "startMs": 6225, "endMs": 6725 }
                ]
              },
              {
                "text": "«Yo pagué las doce», dijo. «Y él dice que no le importa».",
                "audio": "the-last-lamp/bed9ae265033289c148edf276f0c4241.m4a",
                "durationMs": 4490,
                "words": [
                  { "from": 1, "to": 3, "startMs": 50, "endMs": 200 },
                  { "from": 4, "to": 9, "startMs": 250, "endMs": 475 },
                  { "from": 10, "to": 13, "startMs": 500, "endMs": 625 },
                  { "from": 14, "to": 18, "startMs": 675, "endMs": 1075 },
                  { "from": 21, "to": 25, "startMs": 1150, "endMs": 1725 },
                  { "from": 28, "to": 29, "startMs": 2200, "endMs": 2250 },
                  { "from": 30, "to": 32, "startMs": 2275, "endMs": 2375 },
                  { "from": 33, "to": 37, "startMs": 2425, "endMs": 2725 },
                  { "from": 38, "to": 41, "startMs": 2775, "endMs": 2875 },
                  { "from": 42, "to": 44, "startMs": 2925, "endMs": 3025 },
                  { "from": 45, "to": 47, "startMs": 3050, "endMs": 3125 },
                  { "from": 48, "to": 55, "startMs": 3150, "endMs": 3775 }
                ]
              },
              {
                "text": "La abuela no dijo nada. Eso lo hacía de maravilla.",
                "audio": "the-last-lamp/21e6ca14aaf25fe9a1dab4af460c3e1c.m4a",
                "durationMs": 4360,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 9, "startMs": 150, "endMs": 550 },
                  { "from": 10, "to": 12, "startMs": 625, "endMs": 750 },
                  { "from": 13, "to": 17, "startMs": 800, "endMs": 1075 },
                  { "from": 18, "to": 22, "startMs": 1125, "endMs": 1600 },
                  { "from": 24, "to": 27, "startMs": 2050, "endMs": 2300 },
                  { "from": 28, "to": 30, "startMs": 2350, "endMs": 2450 },
                  { "from": 31, "to": 36, "startMs": 2500, "endMs": 2875 },
                  { "from": 37, "to": 39, "startMs": 2900, "endMs": 2950 },
                  { "from": 40, "to": 49, "startMs": 2975, "endMs": 3660 }
                ]
              }
            ],
            "de": [
              {
                "text": "Zu Hause starrte Meera ihren Kreis an. Mit elf Lampen hätte er eine richtige Zahnlücke.",
                "audio": "the-last-lamp/d3934c4fa2c1e6f3b8fed2d42aa9a5ef.m4a",
                "durationMs": 6490,
                "words": [
                  { "from": 0, "to": 2, "startMs": 90, "endMs": 215 },
                  { "from": 3, "to": 8, "startMs": 265, "endMs": 565 },
                  { "from": 9, "to": 16, "startMs": 615, "endMs": 990 },
                  { "from": 17, "to": 22, "startMs": 1040, "endMs": 1365 },
                  { "from": 23, "to": 28, "startMs": 1415, "endMs": 1665 },
                  { "from": 29, "to": 34, "startMs": 1715, "endMs": 2090 },
                  { "from": 35, "to": 37, "startMs": 2140, "endMs": 2590 },
                  { "from": 39, "to": 42, "startMs": 3115, "endMs": 3265 },
                  { "from": 43, "to": 46, "startMs": 3290, "endMs": 3515 },
                  { "from": 47, "to": 53, "startMs": 3565, "endMs": 3940 },
                  { "from": 54, "to": 59, "startMs": 3990, "endMs": 4240 },
                  { "from": 60, "to": 62, "startMs": 4290, "endMs": 4365 },
                  { "from": 63, "to": 67, "startMs": 4390, "endMs": 4590 },
                  { "from": 68, "to": 76, "startMs": 4640, "endMs": 5015 },
                  { "from": 77, "to": 86, "startMs": 5065, "endMs": 5790 }
                ]
              },
              {
                "text": "„Ich habe doch alle zwölf bezahlt“, sagte sie. „Und er sagt, es macht ihm nichts aus.“",
                "audio": "the-last-lamp/b5419c370e74573021b3c572faae7268.m4a",
                "durationMs": 6020,
                "words": [
                  { "from": 1, "to": 4, "startMs": 90, "endMs": 215 },
                  { "from": 5, "to": 9, "startMs": 265, "endMs": 490 },
                  { "from": 10, "to": 14, "startMs": 540, "endMs": 715 },
                  { "from": 15, "to": 19, "startMs": 740, "endMs": 915 },
                  { "from": 20, "to": 25, "startMs": 965, "endMs": 1290 },
                  { "from": 26, "to": 33, "startMs": 1340, "endMs": 1890 },
                  { "from": 36, "to": 41, "startMs": 1965, "endMs": 2340 },
                  { "from": 42, "to": 45, "startMs": 2390, "endMs": 2715 },
                  { "from": 48, "to": 51, "startMs": 3140, "endMs": 3290 },
                  { "from": 52, "to": 54, "startMs": 3340, "endMs": 3440 },
                  { "from": 55, "to": 59, "startMs": 3490, "endMs": 3815 },
                  { "from": 61, "to": 63, "startMs": 3890, "endMs": 3990 },
                  { "from": 64, "to": 69, "startMs": 4040, "endMs": 4340 },
                  { "from": 70, "to": 73, "startMs": 4390, "endMs": 4490 },
                  { "from": 74, "to": 80, "startMs": 4540, "endMs": 4815 },
                  { "from": 81, "to": 84, "startMs": 4865, "endMs": 5320 }
                ]
              },
              {
                "text": "Großmutter sagte nichts. Das konnte sie sehr gut.",
                "audio": "the-last-lamp/c41a5492b4f8f24765c0a76b41978751.m4a",
                "durationMs": 3860,
                "words": [
                  { "from": 0, "to": 10, "startMs": 85, "endMs": 660 },
                  { "from": 11, "to": 16, "startMs": 710, "endMs": 1060 },
                  { "from": 17, "to": 23, "startMs": 1110, "endMs": 1535 },
                  { "from": 25, "to": 28, "startMs": 1610, "endMs": 1785 },
                  { "from": 29, "to": 35, "startMs": 1835, "endMs": 2135 },
                  { "from": 36, "to": 39, "startMs": 2185, "endMs": 2310 },
                  { "from": 40, "to": 44, "startMs": 2360, "endMs": 2610 },
                  { "from": 45, "to": 48, "startMs": 2660, "endMs": 3160 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/b11badaf8ae52ce2ff7cc4c64f99e187.webp",
          "lines": {
            "en": [
              {
                "text": "“Oh, all right!” said Meera, and she picked up the twelfth lamp.",
                "audio": "the-last-lamp/68d7ef095920299b1ce5abfde61c7c0b.m4a",
                "durationMs": 4680,
                "words": [
                  { "from": 1, "to": 3, "startMs": 95, "endMs": 345 },
                  { "from": 5, "to": 8, "startMs": 445, "endMs": 595 },
                  { "from": 9, "to": 14, "startMs": 645, "endMs": 1220 },
                  { "from": 17, "to": 21, "startMs": 1695, "endMs": 1895 },
                  { "from": 22, "to": 27, "startMs": 1945, "endMs": 2320 },
                  { "from": 29, "to": 32, "startMs": 2420, "endMs": 2495 },
                  { "from": 33, "to": 36, "startMs": 2545, "endMs": 2645 },
                  { "from": 37, "to": 43, "startMs": 2695, "endMs": 2920 },
                  { "from": 44, "to": 46, "startMs": 2945, "endMs": 3045 },
                  { "from": 47, "to": 50, "startMs": 3070, "endMs": 3120 },
                  { "from": 51, "to": 58, "startMs": 3170, "endMs": 3545 },
                  { "from": 59, "to": 63, "startMs": 3595, "endMs": 3980 }
                ]
              },
              {
                "text": "Down the lane she went, shielding the flame with her hand. She only looked back twice.",
                "audio": "the-last-lamp/5ea2c665cf52b4e603c23ab6c657bf64.m4a",
                "durationMs": 6090,
                "words": [
                  { "from": 0, "to": 4, "startMs": 70, "endMs": 270 },
                  { "from": 5, "to": 8, "startMs": 295, "endMs": 345 },
                  { "from": 9, "to": 13, "startMs": 395, "endMs": 670 },
                  { "from": 14, "to": 17, "startMs": 720, "endMs": 820 },
                  { "from": 18, "to": 22, "startMs": 870, "endMs": 1320 },
                  { "from": 24, "to": 33, "startMs": 1495, "endMs": 1820 },
                  { "from": 34, "to": 37, "startMs": 1845, "endMs": 1895 },
                  { "from": 38, "to": 43, "startMs": 1970, "endMs": 2295 },
                  { "from": 44, "to": 48, "startMs": 2320, "endMs": 2420 },
                  { "from": 49, "to": 52, "startMs": 2445, "endMs": 2520 },
                  { "from": 53, "to": 57, "startMs": 2570, "endMs": 3345 },
                  { "from": 59, "to": 62, "startMs": 3870, "endMs": 3970 },
                  { "from": 63, "to": 67, "startMs": 4020, "endMs": 4270 },
                  { "from": 68, "to": 74, "startMs": 4320, "endMs": 4495 },
                  { "from": 75, "to": 79, "startMs": 4545, "endMs": 4795 },
                  { "from": 80, "to": 85, "startMs": 4845, "endMs": 5390 }
                ]
              }
            ],
            "hi": [
              {
                "text": "“अच्छा बाबा, ठीक है!” मीरा ने कहा, और बारहवाँ दीया उठा लिया।",
                "audio": "the-last-lamp/0c47214a0b966a717b02589f59d45eea.m4a",
                "durationMs": 5930,
                "words": [
                  { "from": 1, "to": 6, "startMs": 50, "endMs": 455 },
                  { "from": 7, "to": 11, "startMs": 505, "endMs": 1005 },
                  { "from": 13, "to": 16, "startMs": 1155, "endMs": 1430 },
                  { "from": 17, "to": 19, "startMs": 1480, "endMs": 1855 },
                  { "from": 22, "to": 26, "startMs": 2305, "endMs": 2580 },
                  { "from": 27, "to": 29, "startMs": 2630, "endMs": 2730 },
                  { "from": 30, "to": 33, "startMs": 2780, "endMs": 3280 },
                  { "from": 35, "to": 37, "startMs": 3430, "endMs": 3580 },
                  { "from": 38, "to": 45, "startMs": 3655, "endMs": 4230 },
                  { "from": 46, "to": 50, "startMs": 4305, "endMs": 4555 },
                  { "from": 51, "to": 54, "startMs": 4605, "endMs": 4905 },
                  { "from": 55, "to": 59, "startMs": 4930, "endMs": 5230 }
                ],
                "latin": "“Accha baaba, theek hai!” meera ne kaha, aur baarehvaan deeya utha liya."
              },
              {
                "text": "लौ को हथेली की ओट में लिए वह गली में चल पड़ी। उसने बस दो बार मुड़कर देखा।",
                "audio": "the-last-lamp/06fea1a02e1caa2ef940fadf94ff41b5.m4a",
                "durationMs": 7390,
                "words": [
                  { "from": 0, "to": 2, "startMs": 110, "endMs": 310 },
                  { "from": 3, "to": 5, "startMs": 360, "endMs": 510 },
                  { "from": 6, "to": 11, "startMs": 560, "endMs": 1035 },
                  { "from": 12, "to": 14, "startMs": 1110, "endMs": 1285 },
                  { "from": 15, "to": 17, "startMs": 1385, "endMs": 1635 },
                  { "from": 18, "to": 21, "startMs": 1685, "endMs": 1810 },
                  { "from": 22, "to": 25, "startMs": 1860, "endMs": 2335 },
                  { "from": 26, "to": 28, "startMs": 2460, "endMs": 2660 },
                  { "from": 29, "to": 32, "startMs": 2785, "endMs": 3085 },
                  { "from": 33, "to": 36, "startMs": 3135, "endMs": 3310 },
                  { "from": 37, "to": 39, "startMs": 3385, "endMs": 3585 },
                  { "from": 40, "to": 44, "startMs": 3635, "endMs": 4010 },
                  { "from": 46, "to": 50, "startMs": 4535, "endMs": 4885 },
                  { "from": 51, "to": 53, "startMs": 4960, "endMs": 5235 },
                  { "from": 54, "to": 56, "startMs": 5310, "endMs": 5460 },
                  { "from": 57, "to": 60, "startMs": 5535, "endMs": 5810 },
                  { "from": 61, "to": 67, "startMs": 5885, "endMs": 6210 },
                  { "from": 68, "to": 72, "startMs": 6260, "endMs": 6690 }
                ],
                "latin": "Lau ko hatheli ki ot mein liye woh gali mein chal padi. Usne bas do baar mudkar dekha."
              }
            ],
            "ta": [
              {
                "text": "“சரி, போகட்டும்!” என்று சொல்லி, மீரா பன்னிரண்டாவது விளக்கை எடுத்தாள்.",
                "audio": "the-last-lamp/2cb8f2e25040a16542e08daed741e95b.m4a",
                "durationMs": 6300,
                "words": [
                  { "from": 1, "to": 4, "startMs": 90, "endMs": 415 },
                  { "from": 6, "to": 15, "startMs": 540, "endMs": 1340 },
                  { "from": 18, "to": 23, "startMs": 1865, "endMs": 2190 },
                  { "from": 24, "to": 30, "startMs": 2265, "endMs": 2790 },
                  { "from": 32, "to": 36, "startMs": 3040, "endMs": 3390 },
                  { "from": 37, "to": 50, "startMs": 3465, "endMs": 4440 },
                  { "from": 51, "to": 58, "startMs": 4540, "endMs": 4890 },
                  { "from": 59, "to": 68, "startMs": 4965, "endMs": 5600 }
                ],
                "latin": "“Sari, pogattum!” endru solli, meeraa pannirandaavadhu vilakkai eduthaal."
              },
              {
                "text": "சுடரைக் கையால் காத்தபடி தெருவில் நடந்தாள். இரண்டே முறைதான் திரும்பிப் பார்த்தாள்.",
                "audio": "the-last-lamp/383a6f894df7b7c950f76a79b90a3464.m4a",
                "durationMs": 6650,
                "words": [
                  { "from": 0, "to": 7, "startMs": 90, "endMs": 515 },
                  { "from": 8, "to": 14, "startMs": 590, "endMs": 1040 },
                  { "from": 15, "to": 23, "startMs": 1115, "endMs": 1840 },
                  { "from": 24, "to": 32, "startMs": 1940, "endMs": 2390 },
                  { "from": 33, "to": 41, "startMs": 2465, "endMs": 3240 },
                  { "from": 43, "to": 49, "startMs": 3740, "endMs": 4140 },
                  { "from": 50, "to": 58, "startMs": 4215, "endMs": 4715 },
                  { "from": 59, "to": 69, "startMs": 4790, "endMs": 5240 },
                  { "from": 70, "to": 80, "startMs": 5290, "endMs": 5950 }
                ],
                "latin": "Sudarai kaiyaal kaathabadi theruvil nadandhaal. Irande muraidhaan thirumbi paarthaal."
              }
            ],
            "kn": [
              {
                "text": "“ಆಯಿತು, ಹೋಗಲಿ ಬಿಡಿ!” ಎನ್ನುತ್ತಾ ಮೀರಾ ಹನ್ನೆರಡನೆಯ ಹಣತೆಯನ್ನು ಎತ್ತಿಕೊಂಡಳು.",
                "audio": "the-last-lamp/707353f821ef2fc9143b1ef5a58b1770.m4a",
                "durationMs": 6660,
                "words": [
                  { "from": 1, "to": 6, "startMs": 55, "endMs": 555 },
                  { "from": 8, "to": 13, "startMs": 680, "endMs": 1055 },
                  { "from": 14, "to": 18, "startMs": 1105, "endMs": 1580 },
                  { "from": 21, "to": 30, "startMs": 2105, "endMs": 2680 },
                  { "from": 31, "to": 35, "startMs": 2780, "endMs": 3155 },
                  { "from": 36, "to": 46, "startMs": 3230, "endMs": 4130 },
                  { "from": 47, "to": 56, "startMs": 4255, "endMs": 5030 },
                  { "from": 57, "to": 68, "startMs": 5105, "endMs": 5960 }
                ],
                "latin": "“Aayitu, hogali bidi!” ennuttaa meeraa hanneradaneya hanateyannu ettikondalu."
              },
              {
                "text": "ದೀಪಕ್ಕೆ ಕೈ ಅಡ್ಡ ಹಿಡಿದು ಬೀದಿಯಲ್ಲಿ ನಡೆದಳು. ಹಿಂತಿರುಗಿ ನೋಡಿದ್ದು ಎರಡೇ ಸಲ.",
                "audio": "the-last-lamp/fca792378ee3593f327fade16c9c5b07.m4a",
                "durationMs": 6950,
                "words": [
                  { "from": 0, "to": 7, "startMs": 110, "endMs": 660 },
                  { "from": 8, "to": 10, "startMs": 735, "endMs": 1085 },
                  { "from": 11, "to": 15, "startMs": 1185, "endMs": 1485 },
                  { "from": 16, "to": 22, "startMs": 1535, "endMs": 2110 },
                  { "from": 23, "to": 32, "startMs": 2260, "endMs": 2860 },
                  { "from": 33, "to": 39, "startMs": 2935, "endMs": 3660 },
                  { "from": 41, "to": 50, "startMs": 4160, "endMs": 4785 },
                  { "from": 51, "to": 59, "startMs": 4885, "endMs": 5385 },
                  { "from": 60, "to": 64, "startMs": 5485, "endMs": 5810 },
                  { "from": 65, "to": 67, "startMs": 5885, "endMs": 6250 }
                ],
                "latin": "Deepakke kai adda hididu beediyalli nadedalu. Hintirugi nodiddu erade sala."
              }
            ],
            "fr": [
              {
                "text": "« Bon, d’accord ! » dit Mira, et elle prit la douzième lampe.",
                "audio": "the-last-lamp/d0ea95f7a48431130328fe676aafcf85.m4a",
                "durationMs": 3680,
                "words": [
                  { "from": 2, "to": 5, "startMs": 125, "endMs": 300 },
                  { "from": 7, "to": 15, "startMs": 375, "endMs": 800 },
                  { "from": 20, "to": 23, "startMs": 875, "endMs": 950 },
                  { "from": 24, "to": 28, "startMs": 1000, "endMs": 1450 },
                  { "from": 30, "to": 32, "startMs": 1600, "endMs": 1650 },
                  { "from": 33, "to": 37, "startMs": 1700, "endMs": 1800 },
                  { "from": 38, "to": 42, "startMs": 1850, "endMs": 1975 },
                  { "from": 43, "to": 45, "startMs": 2000, "endMs": 2100 },
                  { "from": 46, "to": 54, "startMs": 2150, "endMs": 2475 },
                  { "from": 55, "to": 60, "startMs": 2525, "endMs": 2980 }
                ]
              },
              {
                "text": "Elle descendit la ruelle, une main autour de la flamme. Elle ne se retourna que deux fois.",
                "audio": "the-last-lamp/6848a0d557008b207df999bc27409483.m4a",
                "durationMs": 5830,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 14, "startMs": 275, "endMs": 675 },
                  { "from": 15, "to": 17, "startMs": 700, "endMs": 800 },
                  { "from": 18, "to": 24, "startMs": 850, "endMs": 1375 },
                  { "from": 26, "to": 29, "startMs": 1525, "endMs": 1650 },
                  { "from": 30, "to": 34, "startMs": 1700, "endMs": 1900 },
                  { "from": 35, "to": 41, "startMs": 1950, "endMs": 2200 },
                  { "from": 42, "to": 44, "startMs": 2225, "endMs": 2275 },
                  { "from": 45, "to": 47, "startMs": 2300, "endMs": 2400 },
                  { "from": 48, "to": 54, "startMs": 2475, "endMs": 3050 },
                  { "from": 56, "to": 60, "startMs": 3575, "endMs": 3650 },
                  { "from": 61, "to": 63, "startMs": 3675, "endMs": 3775 },
                  { "from": 64, "to": 66, "startMs": 3825, "endMs": 3925 },
                  { "from": 67, "to": 75, "startMs": 3975, "endMs": 4425 },
                  { "from": 76, "to": 79, "startMs": 4475, "endMs": 4575 },
                  { "from": 80, "to": 84, "startMs": 4625, "endMs": 4750 },
                  { "from": 85, "to": 89, "startMs": 4850, "endMs": 5130 }
                ]
              }
            ],
            "es": [
              {
                "text": "«¡Bueno, está bien!», dijo Meera, y levantó la lámpara número doce.",
                "audio": "the-last-lamp/6eb8cf34c7c4083150c54fd4ca2f8570.m4a",
                "durationMs": 5100,
                "words": [
                  { "from": 2, "to": 7, "startMs": 50, "endMs": 315 },
                  { "from": 9, "to": 13, "startMs": 365, "endMs": 590 },
                  { "from": 14, "to": 18, "startMs": 640, "endMs": 1090 },
                  { "from": 22, "to": 26, "startMs": 1540, "endMs": 1815 },
                  { "from": 27, "to": 32, "startMs": 1865, "endMs": 2265 },
                  { "from": 34, "to": 35, "startMs": 2365, "endMs": 2415 },
                  { "from": 36, "to": 43, "startMs": 2465, "endMs": 2940 },
                  { "from": 44, "to": 46, "startMs": 2990, "endMs": 3090 },
                  { "from": 47, "to": 54, "startMs": 3115, "endMs": 3540 },
                  { "from": 55, "to": 61, "startMs": 3590, "endMs": 3915 },
                  { "from": 62, "to": 66, "startMs": 3940, "endMs": 4390 }
                ]
              },
              {
                "text": "Se fue calle abajo, protegiendo la llama con la mano. Solo miró atrás dos veces.",
                "audio": "the-last-lamp/f199addc2657d5cfa34c9449a12b3d12.m4a",
                "durationMs": 6210,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 6, "startMs": 175, "endMs": 325 },
                  { "from": 7, "to": 12, "startMs": 375, "endMs": 650 },
                  { "from": 13, "to": 18, "startMs": 700, "endMs": 1200 },
                  { "from": 20, "to": 31, "startMs": 1300, "endMs": 1900 },
                  { "from": 32, "to": 34, "startMs": 1925, "endMs": 2025 },
                  { "from": 35, "to": 40, "startMs": 2075, "endMs": 2325 },
                  { "from": 41, "to": 44, "startMs": 2375, "endMs": 2500 },
                  { "from": 45, "to": 47, "startMs": 2525, "endMs": 2625 },
                  { "from": 48, "to": 52, "startMs": 2675, "endMs": 3325 },
                  { "from": 54, "to": 58, "startMs": 3850, "endMs": 4100 },
                  { "from": 59, "to": 63, "startMs": 4150, "endMs": 4400 },
                  { "from": 64, "to": 69, "startMs": 4450, "endMs": 4750 },
                  { "from": 70, "to": 73, "startMs": 4800, "endMs": 4975 },
                  { "from": 74, "to": 79, "startMs": 5025, "endMs": 5510 }
                ]
              }
            ],
            "de": [
              {
                "text": "„Na gut, na gut!“, sagte Meera und hob die zwölfte Lampe auf.",
                "audio": "the-last-lamp/2fd2a56c835bb7770eb18cc7a6f900c5.m4a",
                "durationMs": 4360,
                "words": [
                  { "from": 1, "to": 3, "startMs": 100, "endMs": 250 },
                  { "from": 4, "to": 7, "startMs": 300, "endMs": 550 },
                  { "from": 9, "to": 11, "startMs": 625, "endMs": 750 },
                  { "from": 12, "to": 15, "startMs": 800, "endMs": 1075 },
                  { "from": 19, "to": 24, "startMs": 1175, "endMs": 1525 },
                  { "from": 25, "to": 30, "startMs": 1575, "endMs": 1800 },
                  { "from": 31, "to": 34, "startMs": 1825, "endMs": 1925 },
                  { "from": 35, "to": 38, "startMs": 1975, "endMs": 2175 },
                  { "from": 39, "to": 42, "startMs": 2225, "endMs": 2350 },
                  { "from": 43, "to": 50, "startMs": 2400, "endMs": 2800 },
                  { "from": 51, "to": 56, "startMs": 2850, "endMs": 3150 },
                  { "from": 57, "to": 60, "startMs": 3200, "endMs": 3660 }
                ]
              },
              {
                "text": "Sie ging die Gasse hinunter, die Hand schützend vor der Flamme. Nur zweimal schaute sie zurück.",
                "audio": "the-last-lamp/91b561d9293fa218965efe65a40285ee.m4a",
                "durationMs": 6370,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 190 },
                  { "from": 4, "to": 8, "startMs": 240, "endMs": 365 },
                  { "from": 9, "to": 12, "startMs": 390, "endMs": 490 },
                  { "from": 13, "to": 18, "startMs": 515, "endMs": 840 },
                  { "from": 19, "to": 27, "startMs": 890, "endMs": 1415 },
                  { "from": 29, "to": 32, "startMs": 1490, "endMs": 1615 },
                  { "from": 33, "to": 37, "startMs": 1665, "endMs": 1890 },
                  { "from": 38, "to": 47, "startMs": 1965, "endMs": 2315 },
                  { "from": 48, "to": 51, "startMs": 2365, "endMs": 2465 },
                  { "from": 52, "to": 55, "startMs": 2515, "endMs": 2665 },
                  { "from": 56, "to": 62, "startMs": 2740, "endMs": 3340 },
                  { "from": 64, "to": 67, "startMs": 3790, "endMs": 3990 },
                  { "from": 68, "to": 75, "startMs": 4040, "endMs": 4490 },
                  { "from": 76, "to": 83, "startMs": 4590, "endMs": 4890 },
                  { "from": 84, "to": 87, "startMs": 4940, "endMs": 5040 },
                  { "from": 88, "to": 94, "startMs": 5090, "endMs": 5670 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/49c5453e7568287749250a325627f1d1.webp",
          "lines": {
            "en": [
              {
                "text": "“Fifty years I have made lamps,” Velu said softly, “and nobody ever brought me one.”",
                "audio": "the-last-lamp/24b968c6f4594adc3af479a72a63af73.m4a",
                "durationMs": 5810,
                "words": [
                  { "from": 1, "to": 6, "startMs": 90, "endMs": 365 },
                  { "from": 7, "to": 12, "startMs": 415, "endMs": 840 },
                  { "from": 13, "to": 14, "startMs": 890, "endMs": 915 },
                  { "from": 15, "to": 19, "startMs": 940, "endMs": 1090 },
                  { "from": 20, "to": 24, "startMs": 1115, "endMs": 1290 },
                  { "from": 25, "to": 30, "startMs": 1340, "endMs": 1890 },
                  { "from": 33, "to": 37, "startMs": 2040, "endMs": 2415 },
                  { "from": 38, "to": 42, "startMs": 2465, "endMs": 2665 },
                  { "from": 43, "to": 49, "startMs": 2715, "endMs": 3490 },
                  { "from": 52, "to": 55, "startMs": 3665, "endMs": 3740 },
                  { "from": 56, "to": 62, "startMs": 3790, "endMs": 4115 },
                  { "from": 63, "to": 67, "startMs": 4190, "endMs": 4365 },
                  { "from": 68, "to": 75, "startMs": 4415, "endMs": 4640 },
                  { "from": 76, "to": 78, "startMs": 4665, "endMs": 4765 },
                  { "from": 79, "to": 82, "startMs": 4815, "endMs": 5110 }
                ]
              },
              {
                "text": "He set it deep in the niche beside his door. “But it hardly shows there!” said Meera.",
                "audio": "the-last-lamp/649b7ebbced6dece7fd8f6962a39bb96.m4a",
                "durationMs": 6340,
                "words": [
                  { "from": 0, "to": 2, "startMs": 55, "endMs": 155 },
                  { "from": 3, "to": 6, "startMs": 230, "endMs": 380 },
                  { "from": 7, "to": 9, "startMs": 430, "endMs": 530 },
                  { "from": 10, "to": 14, "startMs": 630, "endMs": 905 },
                  { "from": 15, "to": 17, "startMs": 955, "endMs": 1005 },
                  { "from": 18, "to": 21, "startMs": 1030, "endMs": 1080 },
                  { "from": 22, "to": 27, "startMs": 1130, "endMs": 1330 },
                  { "from": 28, "to": 34, "startMs": 1380, "endMs": 1755 },
                  { "from": 35, "to": 38, "startMs": 1780, "endMs": 1905 },
                  { "from": 39, "to": 43, "startMs": 1955, "endMs": 2655 },
                  { "from": 46, "to": 49, "startMs": 3105, "endMs": 3205 },
                  { "from": 50, "to": 52, "startMs": 3230, "endMs": 3280 },
                  { "from": 53, "to": 59, "startMs": 3330, "endMs": 3655 },
                  { "from": 60, "to": 65, "startMs": 3755, "endMs": 4055 },
                  { "from": 66, "to": 71, "startMs": 4105, "endMs": 4530 },
                  { "from": 74, "to": 78, "startMs": 5005, "endMs": 5205 },
                  { "from": 79, "to": 84, "startMs": 5255, "endMs": 5640 }
                ]
              },
              {
                "text": "Velu smiled. “A potter knows where the wind cannot reach.”",
                "audio": "the-last-lamp/c8390cc06bfabcd312445d96e45592c0.m4a",
                "durationMs": 4830,
                "words": [
                  { "from": 0, "to": 4, "startMs": 75, "endMs": 475 },
                  { "from": 5, "to": 11, "startMs": 575, "endMs": 1325 },
                  { "from": 14, "to": 15, "startMs": 1800, "endMs": 1850 },
                  { "from": 16, "to": 22, "startMs": 1925, "endMs": 2300 },
                  { "from": 23, "to": 28, "startMs": 2350, "endMs": 2675 },
                  { "from": 29, "to": 34, "startMs": 2700, "endMs": 2800 },
                  { "from": 35, "to": 38, "startMs": 2825, "endMs": 2900 },
                  { "from": 39, "to": 43, "startMs": 2975, "endMs": 3250 },
                  { "from": 44, "to": 50, "startMs": 3300, "endMs": 3625 },
                  { "from": 51, "to": 56, "startMs": 3675, "endMs": 4130 }
                ]
              }
            ],
            "hi": [
              {
                "text": "वेलु काका धीरे से बोले, “पचास साल दीये बनाए, पर मेरे लिए कभी कोई दीया नहीं लाया।”",
                "audio": "the-last-lamp/d4a6c473b21a7c901fa6454e9c7e694e.m4a",
                "durationMs": 6940,
                "words": [
                  { "from": 0, "to": 4, "startMs": 110, "endMs": 385 },
                  { "from": 5, "to": 9, "startMs": 460, "endMs": 885 },
                  { "from": 10, "to": 14, "startMs": 960, "endMs": 1285 },
                  { "from": 15, "to": 17, "startMs": 1335, "endMs": 1460 },
                  { "from": 18, "to": 22, "startMs": 1510, "endMs": 1985 },
                  { "from": 25, "to": 29, "startMs": 2110, "endMs": 2560 },
                  { "from": 30, "to": 33, "startMs": 2635, "endMs": 2910 },
                  { "from": 34, "to": 38, "startMs": 2985, "endMs": 3185 },
                  { "from": 39, "to": 43, "startMs": 3235, "endMs": 3760 },
                  { "from": 45, "to": 47, "startMs": 3885, "endMs": 4060 },
                  { "from": 48, "to": 52, "startMs": 4135, "endMs": 4385 },
                  { "from": 53, "to": 56, "startMs": 4435, "endMs": 4635 },
                  { "from": 57, "to": 60, "startMs": 4710, "endMs": 5035 },
                  { "from": 61, "to": 64, "startMs": 5110, "endMs": 5360 },
                  { "from": 65, "to": 69, "startMs": 5435, "endMs": 5660 },
                  { "from": 70, "to": 74, "startMs": 5685, "endMs": 5910 },
                  { "from": 75, "to": 79, "startMs": 5935, "endMs": 6240 }
                ],
                "latin": "Velu kaaka dheere se bole, “pachaas saal deeye banaaye, par mere liye kabhi koi deeya nahin laaya.”"
              },
              {
                "text": "उन्होंने उसे दरवाज़े के पास गहरे आले में रखा। “वहाँ तो यह मुश्किल से दिखेगा!” मीरा बोली।",
                "audio": "the-last-lamp/7400d29a437436241db765b5d4834f79.m4a",
                "durationMs": 8360,
                "words": [
                  { "from": 0, "to": 8, "startMs": 50, "endMs": 520 },
                  { "from": 9, "to": 12, "startMs": 595, "endMs": 945 },
                  { "from": 13, "to": 20, "startMs": 1020, "endMs": 1570 },
                  { "from": 21, "to": 23, "startMs": 1620, "endMs": 1770 },
                  { "from": 24, "to": 27, "startMs": 1845, "endMs": 2195 },
                  { "from": 28, "to": 32, "startMs": 2270, "endMs": 2645 },
                  { "from": 33, "to": 36, "startMs": 2720, "endMs": 2970 },
                  { "from": 37, "to": 40, "startMs": 3020, "endMs": 3145 },
                  { "from": 41, "to": 44, "startMs": 3195, "endMs": 3745 },
                  { "from": 47, "to": 51, "startMs": 4195, "endMs": 4495 },
                  { "from": 52, "to": 54, "startMs": 4545, "endMs": 4695 },
                  { "from": 55, "to": 57, "startMs": 4745, "endMs": 4895 },
                  { "from": 58, "to": 65, "startMs": 4995, "endMs": 5420 },
                  { "from": 66, "to": 68, "startMs": 5470, "endMs": 5570 },
                  { "from": 69, "to": 75, "startMs": 5620, "endMs": 6345 },
                  { "from": 78, "to": 82, "startMs": 6845, "endMs": 7195 },
                  { "from": 83, "to": 87, "startMs": 7245, "endMs": 7660 }
                ],
                "latin": "Unhone use darvaaze ke paas gehre aale mein rakha. “Vahaan to yeh mushkil se dikhega!” meera boli."
              },
              {
                "text": "वेलु काका मुस्कुराए। “कुम्हार जानता है कि हवा कहाँ नहीं पहुँचती।”",
                "audio": "the-last-lamp/86c375b7f2040b411e703f7831428e5f.m4a",
                "durationMs": 5900,
                "words": [
                  { "from": 0, "to": 4, "startMs": 120, "endMs": 420 },
                  { "from": 5, "to": 9, "startMs": 495, "endMs": 920 },
                  { "from": 10, "to": 19, "startMs": 970, "endMs": 1745 },
                  { "from": 22, "to": 29, "startMs": 2195, "endMs": 2645 },
                  { "from": 30, "to": 35, "startMs": 2695, "endMs": 3145 },
                  { "from": 36, "to": 38, "startMs": 3195, "endMs": 3420 },
                  { "from": 39, "to": 41, "startMs": 3495, "endMs": 3595 },
                  { "from": 42, "to": 45, "startMs": 3645, "endMs": 3920 },
                  { "from": 46, "to": 50, "startMs": 3970, "endMs": 4245 },
                  { "from": 51, "to": 55, "startMs": 4295, "endMs": 4520 },
                  { "from": 56, "to": 63, "startMs": 4570, "endMs": 5200 }
                ],
                "latin": "Velu kaaka muskuraaye. “Kumhaar jaanta hai ki hava kahaan nahin pahunchti.”"
              }
            ],
            "ta": [
              {
                "text": "“ஐம்பது வருடமாக விளக்கு செய்கிறேன். எனக்கென்று யாரும் விளக்கு கொண்டு வந்ததில்லை,” என்றார் வேலு தாத்தா மெல்ல.",
                "audio": "the-last-lamp/25c572e642e7900a2403d0082125f88c.m4a",
                "durationMs": 8960,
                "words": [
                  { "from": 1, "to": 7, "startMs": 50, "endMs": 480 },
                  { "from": 8, "to": 15, "startMs": 580, "endMs": 1355 },
                  { "from": 16, "to": 23, "startMs": 1455, "endMs": 1880 },
                  { "from": 24, "to": 34, "startMs": 2005, "endMs": 2730 },
                  { "from": 36, "to": 46, "startMs": 3230, "endMs": 3905 },
                  { "from": 47, "to": 53, "startMs": 4005, "endMs": 4430 },
                  { "from": 54, "to": 61, "startMs": 4530, "endMs": 4955 },
                  { "from": 62, "to": 68, "startMs": 5055, "endMs": 5430 },
                  { "from": 69, "to": 79, "startMs": 5505, "endMs": 6355 },
                  { "from": 82, "to": 89, "startMs": 6605, "endMs": 7055 },
                  { "from": 90, "to": 94, "startMs": 7130, "endMs": 7405 },
                  { "from": 95, "to": 101, "startMs": 7455, "endMs": 7830 },
                  { "from": 102, "to": 107, "startMs": 7880, "endMs": 8260 }
                ],
                "latin": "“Aimbadhu varudamaaga vilakku seygiren. Enakkendru yaarum vilakku kondu vandhadhillai,” endraar velu thaathaa mella."
              },
              {
                "text": "கதவருகே இருந்த ஆழமான மாடத்தில் அதை வைத்தார். “அங்கே வைத்தால் சரியாகத் தெரியாதே!” என்றாள் மீரா.",
                "audio": "the-last-lamp/bcfefcd77196578bb90b1148ffef91a1.m4a",
                "durationMs": 8850,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 815 },
                  { "from": 8, "to": 14, "startMs": 915, "endMs": 1340 },
                  { "from": 15, "to": 20, "startMs": 1440, "endMs": 2115 },
                  { "from": 21, "to": 30, "startMs": 2215, "endMs": 2865 },
                  { "from": 31, "to": 34, "startMs": 2940, "endMs": 3165 },
                  { "from": 35, "to": 43, "startMs": 3240, "endMs": 3965 },
                  { "from": 46, "to": 51, "startMs": 4440, "endMs": 4740 },
                  { "from": 52, "to": 60, "startMs": 4790, "endMs": 5315 },
                  { "from": 61, "to": 69, "startMs": 5415, "endMs": 6015 },
                  { "from": 70, "to": 78, "startMs": 6065, "endMs": 6765 },
                  { "from": 81, "to": 88, "startMs": 7265, "endMs": 7740 },
                  { "from": 89, "to": 93, "startMs": 7790, "endMs": 8150 }
                ],
                "latin": "Kadhavaruge irundha aazhamaana maadathil adhai vaithaar. “Ange vaithaal sariyaaga theriyaadhe!” endraal meeraa."
              },
              {
                "text": "வேலு தாத்தா புன்னகைத்தார். “காற்று எங்கே நுழையாது என்று குயவனுக்குத் தெரியும்.”",
                "audio": "the-last-lamp/0c61ad0629a96994631a6bb2c40ce5a4.m4a",
                "durationMs": 6610,
                "words": [
                  { "from": 0, "to": 4, "startMs": 120, "endMs": 395 },
                  { "from": 5, "to": 11, "startMs": 470, "endMs": 970 },
                  { "from": 12, "to": 25, "startMs": 1070, "endMs": 2045 },
                  { "from": 28, "to": 34, "startMs": 2495, "endMs": 2945 },
                  { "from": 35, "to": 40, "startMs": 3045, "endMs": 3395 },
                  { "from": 41, "to": 49, "startMs": 3445, "endMs": 4145 },
                  { "from": 50, "to": 55, "startMs": 4295, "endMs": 4645 },
                  { "from": 56, "to": 68, "startMs": 4720, "endMs": 5395 },
                  { "from": 69, "to": 77, "startMs": 5445, "endMs": 5910 }
                ],
                "latin": "Velu thaathaa punnagaithaar. “Kaatru enge nuzhaiyaadhu endru kuyavanukku theriyum.”"
              }
            ],
            "kn": [
              {
                "text": "“ಐವತ್ತು ವರ್ಷದಿಂದ ಹಣತೆ ಮಾಡುತ್ತಿದ್ದೇನೆ. ನನಗಾಗಿ ಯಾರೂ ಒಂದನ್ನೂ ತಂದಿರಲಿಲ್ಲ,” ಎಂದರು ವೇಲು ತಾತ ಮೆಲ್ಲಗೆ.",
                "audio": "the-last-lamp/8edbbaee78e8b0a8259e606de33d4371.m4a",
                "durationMs": 9050,
                "words": [
                  { "from": 1, "to": 7, "startMs": 50, "endMs": 545 },
                  { "from": 8, "to": 16, "startMs": 620, "endMs": 1345 },
                  { "from": 17, "to": 21, "startMs": 1395, "endMs": 2045 },
                  { "from": 22, "to": 36, "startMs": 2195, "endMs": 3170 },
                  { "from": 38, "to": 44, "startMs": 3720, "endMs": 4370 },
                  { "from": 45, "to": 49, "startMs": 4470, "endMs": 4895 },
                  { "from": 50, "to": 57, "startMs": 4995, "endMs": 5470 },
                  { "from": 58, "to": 68, "startMs": 5545, "endMs": 6420 },
                  { "from": 71, "to": 76, "startMs": 6620, "endMs": 7020 },
                  { "from": 77, "to": 81, "startMs": 7095, "endMs": 7395 },
                  { "from": 82, "to": 85, "startMs": 7470, "endMs": 7795 },
                  { "from": 86, "to": 93, "startMs": 7845, "endMs": 8350 }
                ],
                "latin": "“Aivattu varshadinda hanate maaduttiddene. Nanagaagi yaaroo ondannoo tandiralilla,” endaru velu taata mellage."
              },
              {
                "text": "ಬಾಗಿಲ ಪಕ್ಕದ ಆಳವಾದ ಗೂಡಿನಲ್ಲಿ ಅದನ್ನು ಇಟ್ಟರು. “ಅಲ್ಲಿಟ್ಟರೆ ಸರಿಯಾಗಿ ಕಾಣುವುದೇ ಇಲ್ಲ!” ಎಂದಳು ಮೀರಾ.",
                "audio": "the-last-lamp/d04cde170262e7071babc09cec008774.m4a",
                "durationMs": 9170,
                "words": [
                  { "from": 0, "to": 5, "startMs": 110, "endMs": 535 },
                  { "from": 6, "to": 11, "startMs": 610, "endMs": 1135 },
                  { "from": 12, "to": 17, "startMs": 1235, "endMs": 2060 },
                  { "from": 18, "to": 27, "startMs": 2210, "endMs": 2835 },
                  { "from": 28, "to": 34, "startMs": 2910, "endMs": 3335 },
                  { "from": 35, "to": 41, "startMs": 3410, "endMs": 4085 },
                  { "from": 44, "to": 54, "startMs": 4585, "endMs": 5185 },
                  { "from": 55, "to": 62, "startMs": 5285, "endMs": 5835 },
                  { "from": 63, "to": 71, "startMs": 5910, "endMs": 6510 },
                  { "from": 72, "to": 76, "startMs": 6585, "endMs": 7085 },
                  { "from": 79, "to": 84, "startMs": 7585, "endMs": 8010 },
                  { "from": 85, "to": 89, "startMs": 8085, "endMs": 8470 }
                ],
                "latin": "Baagila pakkada aalavaada goodinalli adannu ittaru. “Allittare sariyaagi kaanuvude illa!” endalu meeraa."
              },
              {
                "text": "ವೇಲು ತಾತ ಮುಗುಳ್ನಕ್ಕರು. “ಗಾಳಿ ಎಲ್ಲಿಗೆ ತಲುಪುವುದಿಲ್ಲ ಎಂದು ಕುಂಬಾರನಿಗೆ ಗೊತ್ತು.”",
                "audio": "the-last-lamp/bd6f7edcbfdc2f8255d2dca74e168d6d.m4a",
                "durationMs": 7110,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 400 },
                  { "from": 5, "to": 8, "startMs": 475, "endMs": 875 },
                  { "from": 9, "to": 21, "startMs": 975, "endMs": 1975 },
                  { "from": 24, "to": 28, "startMs": 2500, "endMs": 2875 },
                  { "from": 29, "to": 36, "startMs": 2950, "endMs": 3425 },
                  { "from": 37, "to": 49, "startMs": 3525, "endMs": 4600 },
                  { "from": 50, "to": 54, "startMs": 4725, "endMs": 5025 },
                  { "from": 55, "to": 65, "startMs": 5100, "endMs": 5850 },
                  { "from": 66, "to": 72, "startMs": 5900, "endMs": 6410 }
                ],
                "latin": "Velu taata mugulnakkaru. “Gaali ellige talupuvudilla endu kumbaaranige gottu.”"
              }
            ],
            "fr": [
              {
                "text": "« Cinquante ans que je fais des lampes, murmura Vélou, et jamais on ne m’en avait apporté. »",
                "audio": "the-last-lamp/32037d2e822c0f17263d5e038fcbcfb9.m4a",
                "durationMs": 5520,
                "words": [
                  { "from": 2, "to": 11, "startMs": 135, "endMs": 610 },
                  { "from": 12, "to": 15, "startMs": 660, "endMs": 810 },
                  { "from": 16, "to": 19, "startMs": 860, "endMs": 960 },
                  { "from": 20, "to": 22, "startMs": 1010, "endMs": 1110 },
                  { "from": 23, "to": 27, "startMs": 1160, "endMs": 1260 },
                  { "from": 28, "to": 31, "startMs": 1310, "endMs": 1410 },
                  { "from": 32, "to": 38, "startMs": 1460, "endMs": 1835 },
                  { "from": 40, "to": 47, "startMs": 1960, "endMs": 2360 },
                  { "from": 48, "to": 53, "startMs": 2410, "endMs": 2885 },
                  { "from": 55, "to": 57, "startMs": 3085, "endMs": 3160 },
                  { "from": 58, "to": 64, "startMs": 3210, "endMs": 3560 },
                  { "from": 65, "to": 67, "startMs": 3610, "endMs": 3685 },
                  { "from": 68, "to": 70, "startMs": 3710, "endMs": 3785 },
                  { "from": 71, "to": 75, "startMs": 3835, "endMs": 3985 },
                  { "from": 76, "to": 81, "startMs": 4010, "endMs": 4210 },
                  { "from": 82, "to": 89, "startMs": 4260, "endMs": 4820 }
                ]
              },
              {
                "text": "Il la posa au fond de la niche du mur. « On la voit à peine ! » protesta Mira.",
                "audio": "the-last-lamp/1ec2a9f83b5caddc7459217362ed6ac1.m4a",
                "durationMs": 5560,
                "words": [
                  { "from": 0, "to": 2, "startMs": 75, "endMs": 175 },
                  { "from": 3, "to": 5, "startMs": 200, "endMs": 300 },
                  { "from": 6, "to": 10, "startMs": 350, "endMs": 675 },
                  { "from": 11, "to": 13, "startMs": 725, "endMs": 775 },
                  { "from": 14, "to": 18, "startMs": 850, "endMs": 975 },
                  { "from": 19, "to": 21, "startMs": 1000, "endMs": 1050 },
                  { "from": 22, "to": 24, "startMs": 1075, "endMs": 1175 },
                  { "from": 25, "to": 30, "startMs": 1225, "endMs": 1425 },
                  { "from": 31, "to": 33, "startMs": 1475, "endMs": 1575 },
                  { "from": 34, "to": 37, "startMs": 1625, "endMs": 2150 },
                  { "from": 41, "to": 43, "startMs": 2600, "endMs": 2675 },
                  { "from": 44, "to": 46, "startMs": 2700, "endMs": 2800 },
                  { "from": 47, "to": 51, "startMs": 2850, "endMs": 2975 },
                  { "from": 52, "to": 53, "startMs": 3025, "endMs": 3075 },
                  { "from": 54, "to": 59, "startMs": 3150, "endMs": 3500 },
                  { "from": 64, "to": 72, "startMs": 3900, "endMs": 4425 },
                  { "from": 73, "to": 77, "startMs": 4475, "endMs": 4860 }
                ]
              },
              {
                "text": "Vélou sourit. « Un potier sait où le vent ne peut pas entrer. »",
                "audio": "the-last-lamp/3ac75bcd33b1d3b9ee5b4dd17b6533fd.m4a",
                "durationMs": 4220,
                "words": [
                  { "from": 0, "to": 5, "startMs": 125, "endMs": 375 },
                  { "from": 6, "to": 12, "startMs": 450, "endMs": 975 },
                  { "from": 16, "to": 18, "startMs": 1450, "endMs": 1525 },
                  { "from": 19, "to": 25, "startMs": 1575, "endMs": 1925 },
                  { "from": 26, "to": 30, "startMs": 2000, "endMs": 2200 },
                  { "from": 31, "to": 33, "startMs": 2225, "endMs": 2250 },
                  { "from": 34, "to": 36, "startMs": 2275, "endMs": 2375 },
                  { "from": 37, "to": 41, "startMs": 2425, "endMs": 2575 },
                  { "from": 42, "to": 44, "startMs": 2600, "endMs": 2700 },
                  { "from": 45, "to": 49, "startMs": 2750, "endMs": 2850 },
                  { "from": 50, "to": 53, "startMs": 2900, "endMs": 3025 },
                  { "from": 54, "to": 60, "startMs": 3075, "endMs": 3520 }
                ]
              }
            ],
            "es": [
              {
                "text": "«Cincuenta años haciendo lámparas», dijo Velu en voz baja, «y nunca nadie me había traído una».",
                "audio": "the-last-lamp/26c6c1f62f42b364e7d6b1b7235533a3.m4a",
                "durationMs": 6590,
                "words": [
                  { "from": 1, "to": 10, "startMs": 50, "endMs": 500 },
                  { "from": 11, "to": 15, "startMs": 550, "endMs": 850 },
                  { "from": 16, "to": 24, "startMs": 900, "endMs": 1275 },
                  { "from": 25, "to": 33, "startMs": 1325, "endMs": 2050 },
                  { "from": 36, "to": 40, "startMs": 2175, "endMs": 2450 },
                  { "from": 41, "to": 45, "startMs": 2500, "endMs": 2700 },
                  { "from": 46, "to": 48, "startMs": 2725, "endMs": 2775 },
                  { "from": 49, "to": 52, "startMs": 2800, "endMs": 3000 },
                  { "from": 53, "to": 57, "startMs": 3050, "endMs": 3700 },
                  { "from": 60, "to": 61, "startMs": 3875, "endMs": 3925 },
                  { "from": 62, "to": 67, "startMs": 3975, "endMs": 4300 },
                  { "from": 68, "to": 73, "startMs": 4350, "endMs": 4725 },
                  { "from": 74, "to": 76, "startMs": 4775, "endMs": 4875 },
                  { "from": 77, "to": 82, "startMs": 4925, "endMs": 5175 },
                  { "from": 83, "to": 89, "startMs": 5200, "endMs": 5550 },
                  { "from": 90, "to": 93, "startMs": 5600, "endMs": 5890 }
                ]
              },
              {
                "text": "La puso al fondo del nicho, junto a su puerta. «¡Ahí casi no se ve!», dijo Meera.",
                "audio": "the-last-lamp/8da91ccdd08a8380565b27ec941df5e6.m4a",
                "durationMs": 5860,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 7, "startMs": 175, "endMs": 400 },
                  { "from": 8, "to": 10, "startMs": 425, "endMs": 525 },
                  { "from": 11, "to": 16, "startMs": 575, "endMs": 825 },
                  { "from": 17, "to": 20, "startMs": 850, "endMs": 975 },
                  { "from": 21, "to": 26, "startMs": 1025, "endMs": 1425 },
                  { "from": 28, "to": 33, "startMs": 1525, "endMs": 1825 },
                  { "from": 34, "to": 35, "startMs": 1850, "endMs": 1875 },
                  { "from": 36, "to": 38, "startMs": 1925, "endMs": 2025 },
                  { "from": 39, "to": 45, "startMs": 2075, "endMs": 2850 },
                  { "from": 49, "to": 52, "startMs": 3325, "endMs": 3475 },
                  { "from": 53, "to": 57, "startMs": 3525, "endMs": 3800 },
                  { "from": 58, "to": 60, "startMs": 3850, "endMs": 3950 },
                  { "from": 61, "to": 63, "startMs": 4000, "endMs": 4100 },
                  { "from": 64, "to": 66, "startMs": 4125, "endMs": 4325 },
                  { "from": 70, "to": 74, "startMs": 4450, "endMs": 4725 },
                  { "from": 75, "to": 80, "startMs": 4775, "endMs": 5150 }
                ]
              },
              {
                "text": "Velu sonrió. «Un alfarero sabe adónde no llega el viento».",
                "audio": "the-last-lamp/ff08ba14d1c6106853bdd9cc028db5f5.m4a",
                "durationMs": 4610,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 275 },
                  { "from": 5, "to": 11, "startMs": 325, "endMs": 950 },
                  { "from": 14, "to": 16, "startMs": 1375, "endMs": 1500 },
                  { "from": 17, "to": 25, "startMs": 1525, "endMs": 2050 },
                  { "from": 26, "to": 30, "startMs": 2125, "endMs": 2400 },
                  { "from": 31, "to": 37, "startMs": 2450, "endMs": 2800 },
                  { "from": 38, "to": 40, "startMs": 2850, "endMs": 2975 },
                  { "from": 41, "to": 46, "startMs": 3025, "endMs": 3250 },
                  { "from": 47, "to": 49, "startMs": 3275, "endMs": 3350 },
                  { "from": 50, "to": 56, "startMs": 3400, "endMs": 3900 }
                ]
              }
            ],
            "de": [
              {
                "text": "„Seit fünfzig Jahren mache ich Lampen“, sagte Velu leise, „und nie hat mir jemand eine gebracht.“",
                "audio": "the-last-lamp/0650b76ebf3e7cf2b723f2e3833c5f07.m4a",
                "durationMs": 6260,
                "words": [
                  { "from": 1, "to": 5, "startMs": 80, "endMs": 280 },
                  { "from": 6, "to": 13, "startMs": 330, "endMs": 730 },
                  { "from": 14, "to": 20, "startMs": 780, "endMs": 1080 },
                  { "from": 21, "to": 26, "startMs": 1130, "endMs": 1380 },
                  { "from": 27, "to": 30, "startMs": 1430, "endMs": 1530 },
                  { "from": 31, "to": 37, "startMs": 1580, "endMs": 2105 },
                  { "from": 40, "to": 45, "startMs": 2205, "endMs": 2555 },
                  { "from": 46, "to": 50, "startMs": 2605, "endMs": 2855 },
                  { "from": 51, "to": 56, "startMs": 2905, "endMs": 3355 },
                  { "from": 59, "to": 62, "startMs": 3455, "endMs": 3630 },
                  { "from": 63, "to": 66, "startMs": 3680, "endMs": 3780 },
                  { "from": 67, "to": 70, "startMs": 3830, "endMs": 3980 },
                  { "from": 71, "to": 74, "startMs": 4030, "endMs": 4230 },
                  { "from": 75, "to": 81, "startMs": 4280, "endMs": 4655 },
                  { "from": 82, "to": 86, "startMs": 4680, "endMs": 4855 },
                  { "from": 87, "to": 95, "startMs": 4905, "endMs": 5560 }
                ]
              },
              {
                "text": "Er stellte sie tief in die Nische neben der Tür. „Da sieht man sie kaum!“, rief Meera.",
                "audio": "the-last-lamp/35abf6d4872101cb65eab73c54684779.m4a",
                "durationMs": 5720,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 10, "startMs": 250, "endMs": 625 },
                  { "from": 11, "to": 14, "startMs": 675, "endMs": 800 },
                  { "from": 15, "to": 19, "startMs": 850, "endMs": 1075 },
                  { "from": 20, "to": 22, "startMs": 1100, "endMs": 1175 },
                  { "from": 23, "to": 26, "startMs": 1200, "endMs": 1325 },
                  { "from": 27, "to": 33, "startMs": 1375, "endMs": 1650 },
                  { "from": 34, "to": 39, "startMs": 1700, "endMs": 1975 },
                  { "from": 40, "to": 43, "startMs": 2025, "endMs": 2175 },
                  { "from": 44, "to": 47, "startMs": 2250, "endMs": 2675 },
                  { "from": 50, "to": 52, "startMs": 3100, "endMs": 3225 },
                  { "from": 53, "to": 58, "startMs": 3275, "endMs": 3500 },
                  { "from": 59, "to": 62, "startMs": 3550, "endMs": 3675 },
                  { "from": 63, "to": 66, "startMs": 3725, "endMs": 3825 },
                  { "from": 67, "to": 71, "startMs": 3875, "endMs": 4200 },
                  { "from": 75, "to": 79, "startMs": 4275, "endMs": 4500 },
                  { "from": 80, "to": 85, "startMs": 4550, "endMs": 5020 }
                ]
              },
              {
                "text": "Velu lächelte. „Ein Töpfer weiß, wo der Wind nicht hinkommt.“",
                "audio": "the-last-lamp/248fc2a8187b9f2eddc05378838da9eb.m4a",
                "durationMs": 4140,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 375 },
                  { "from": 5, "to": 13, "startMs": 425, "endMs": 950 },
                  { "from": 16, "to": 19, "startMs": 1025, "endMs": 1125 },
                  { "from": 20, "to": 26, "startMs": 1175, "endMs": 1550 },
                  { "from": 27, "to": 31, "startMs": 1600, "endMs": 1850 },
                  { "from": 33, "to": 35, "startMs": 1900, "endMs": 2000 },
                  { "from": 36, "to": 39, "startMs": 2025, "endMs": 2150 },
                  { "from": 40, "to": 44, "startMs": 2200, "endMs": 2425 },
                  { "from": 45, "to": 50, "startMs": 2475, "endMs": 2675 },
                  { "from": 51, "to": 59, "startMs": 2725, "endMs": 3440 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/e0877e10254021b81234cc12578652a1.webp",
          "lines": {
            "en": [
              {
                "text": "Meera was nearly home when the storm came roaring down the lane, all wind and rain.",
                "audio": "the-last-lamp/b2293e47dc9ad5e0c7aea74c8d0ab5d9.m4a",
                "durationMs": 5840,
                "words": [
                  { "from": 0, "to": 5, "startMs": 55, "endMs": 330 },
                  { "from": 6, "to": 9, "startMs": 380, "endMs": 505 },
                  { "from": 10, "to": 16, "startMs": 555, "endMs": 855 },
                  { "from": 17, "to": 21, "startMs": 905, "endMs": 1230 },
                  { "from": 22, "to": 26, "startMs": 1255, "endMs": 1330 },
                  { "from": 27, "to": 30, "startMs": 1355, "endMs": 1405 },
                  { "from": 31, "to": 36, "startMs": 1455, "endMs": 1780 },
                  { "from": 37, "to": 41, "startMs": 1830, "endMs": 2055 },
                  { "from": 42, "to": 49, "startMs": 2130, "endMs": 2480 },
                  { "from": 50, "to": 54, "startMs": 2530, "endMs": 2705 },
                  { "from": 55, "to": 58, "startMs": 2730, "endMs": 2780 },
                  { "from": 59, "to": 63, "startMs": 2830, "endMs": 3505 },
                  { "from": 65, "to": 68, "startMs": 3705, "endMs": 3980 },
                  { "from": 69, "to": 73, "startMs": 4080, "endMs": 4505 },
                  { "from": 74, "to": 77, "startMs": 4580, "endMs": 4655 },
                  { "from": 78, "to": 82, "startMs": 4705, "endMs": 5140 }
                ]
              },
              {
                "text": "Door after door, the lamps went out. Then the power went out too.",
                "audio": "the-last-lamp/d9f3b5ddd25b2281a42808ca70979a37.m4a",
                "durationMs": 4960,
                "words": [
                  { "from": 0, "to": 4, "startMs": 70, "endMs": 295 },
                  { "from": 5, "to": 10, "startMs": 345, "endMs": 570 },
                  { "from": 11, "to": 15, "startMs": 620, "endMs": 945 },
                  { "from": 17, "to": 20, "startMs": 1020, "endMs": 1095 },
                  { "from": 21, "to": 26, "startMs": 1145, "endMs": 1495 },
                  { "from": 27, "to": 31, "startMs": 1545, "endMs": 1670 },
                  { "from": 32, "to": 35, "startMs": 1720, "endMs": 2295 },
                  { "from": 37, "to": 41, "startMs": 2770, "endMs": 2945 },
                  { "from": 42, "to": 45, "startMs": 2970, "endMs": 3020 },
                  { "from": 46, "to": 51, "startMs": 3095, "endMs": 3445 },
                  { "from": 52, "to": 56, "startMs": 3495, "endMs": 3620 },
                  { "from": 57, "to": 60, "startMs": 3645, "endMs": 3820 },
                  { "from": 61, "to": 64, "startMs": 3895, "endMs": 4260 }
                ]
              }
            ],
            "hi": [
              {
                "text": "मीरा घर पहुँचने ही वाली थी कि आँधी और बारिश गरजती हुई गली में घुस आईं।",
                "audio": "the-last-lamp/1d8f6b9bae9ca89d5d0cbd02a940ca60.m4a",
                "durationMs": 7060,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 450 },
                  { "from": 5, "to": 7, "startMs": 500, "endMs": 775 },
                  { "from": 8, "to": 15, "startMs": 850, "endMs": 1375 },
                  { "from": 16, "to": 18, "startMs": 1425, "endMs": 1575 },
                  { "from": 19, "to": 23, "startMs": 1650, "endMs": 2000 },
                  { "from": 24, "to": 26, "startMs": 2075, "endMs": 2450 },
                  { "from": 27, "to": 29, "startMs": 2575, "endMs": 2725 },
                  { "from": 30, "to": 34, "startMs": 2825, "endMs": 3375 },
                  { "from": 35, "to": 37, "startMs": 3475, "endMs": 3625 },
                  { "from": 38, "to": 43, "startMs": 3675, "endMs": 4075 },
                  { "from": 44, "to": 49, "startMs": 4150, "endMs": 4675 },
                  { "from": 50, "to": 53, "startMs": 4750, "endMs": 4975 },
                  { "from": 54, "to": 57, "startMs": 5050, "endMs": 5325 },
                  { "from": 58, "to": 61, "startMs": 5375, "endMs": 5550 },
                  { "from": 62, "to": 65, "startMs": 5625, "endMs": 5900 },
                  { "from": 66, "to": 69, "startMs": 6000, "endMs": 6360 }
                ],
                "latin": "Meera ghar pahunchne hi vaali thi ki aandhi aur baarish garajti hui gali mein ghus aain."
              },
              {
                "text": "एक के बाद एक, हर चौखट के दीये बुझ गए। फिर बिजली भी चली गई।",
                "audio": "the-last-lamp/7b551db08667a69a163c8c758274dac3.m4a",
                "durationMs": 6090,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 275 },
                  { "from": 3, "to": 5, "startMs": 325, "endMs": 450 },
                  { "from": 6, "to": 9, "startMs": 525, "endMs": 875 },
                  { "from": 10, "to": 12, "startMs": 975, "endMs": 1325 },
                  { "from": 14, "to": 16, "startMs": 1500, "endMs": 1700 },
                  { "from": 17, "to": 21, "startMs": 1775, "endMs": 2225 },
                  { "from": 22, "to": 24, "startMs": 2275, "endMs": 2400 },
                  { "from": 25, "to": 29, "startMs": 2475, "endMs": 2700 },
                  { "from": 30, "to": 33, "startMs": 2775, "endMs": 3050 },
                  { "from": 34, "to": 36, "startMs": 3100, "endMs": 3425 },
                  { "from": 38, "to": 41, "startMs": 3875, "endMs": 4075 },
                  { "from": 42, "to": 47, "startMs": 4150, "endMs": 4500 },
                  { "from": 48, "to": 50, "startMs": 4550, "endMs": 4700 },
                  { "from": 51, "to": 54, "startMs": 4775, "endMs": 5050 },
                  { "from": 55, "to": 57, "startMs": 5100, "endMs": 5390 }
                ],
                "latin": "Ek ke baad ek, har chaukhat ke deeye bujh gaye. Phir bijli bhi chali gayi."
              }
            ],
            "ta": [
              {
                "text": "மீரா வீட்டை நெருங்கியபோது, புயல் காற்றும் மழையும் சீறிக்கொண்டு தெருவுக்குள் வந்தன.",
                "audio": "the-last-lamp/a2079811f2f15171d7e569d90348cec2.m4a",
                "durationMs": 6510,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 475 },
                  { "from": 5, "to": 11, "startMs": 575, "endMs": 975 },
                  { "from": 12, "to": 25, "startMs": 1050, "endMs": 2000 },
                  { "from": 27, "to": 32, "startMs": 2175, "endMs": 2425 },
                  { "from": 33, "to": 41, "startMs": 2500, "endMs": 3025 },
                  { "from": 42, "to": 49, "startMs": 3125, "endMs": 3600 },
                  { "from": 50, "to": 62, "startMs": 3725, "endMs": 4500 },
                  { "from": 63, "to": 75, "startMs": 4625, "endMs": 5275 },
                  { "from": 76, "to": 81, "startMs": 5325, "endMs": 5810 }
                ],
                "latin": "Meeraa veettai nerungiyabodhu, puyal kaatrum mazhaiyum seerikkondu theruvukkul vandhana."
              },
              {
                "text": "ஒவ்வொரு வாசலாக விளக்குகள் அணைந்தன. பிறகு மின்சாரமும் போய்விட்டது.",
                "audio": "the-last-lamp/d3fc107f3bf1f80d199fb81e110f3f8d.m4a",
                "durationMs": 6340,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 480 },
                  { "from": 8, "to": 14, "startMs": 555, "endMs": 1530 },
                  { "from": 15, "to": 25, "startMs": 1680, "endMs": 2355 },
                  { "from": 26, "to": 33, "startMs": 2430, "endMs": 3055 },
                  { "from": 35, "to": 40, "startMs": 3555, "endMs": 3980 },
                  { "from": 41, "to": 52, "startMs": 4080, "endMs": 4805 },
                  { "from": 53, "to": 64, "startMs": 4880, "endMs": 5640 }
                ],
                "latin": "Ovvoru vaasalaaga vilakkugal anaindhana. Piragu minsaaramum poyvittadhu."
              }
            ],
            "kn": [
              {
                "text": "ಮೀರಾ ಇನ್ನೇನು ಮನೆ ತಲುಪಬೇಕು, ಅಷ್ಟರಲ್ಲಿ ಬಿರುಗಾಳಿ ಮತ್ತು ಮಳೆ ಅಬ್ಬರಿಸುತ್ತಾ ಬೀದಿಗೆ ನುಗ್ಗಿದವು.",
                "audio": "the-last-lamp/83286a22d050b0cf1895a2451fd7eda7.m4a",
                "durationMs": 7840,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 475 },
                  { "from": 5, "to": 12, "startMs": 550, "endMs": 1100 },
                  { "from": 13, "to": 16, "startMs": 1225, "endMs": 1475 },
                  { "from": 17, "to": 25, "startMs": 1550, "endMs": 2425 },
                  { "from": 27, "to": 36, "startMs": 2625, "endMs": 3300 },
                  { "from": 37, "to": 45, "startMs": 3375, "endMs": 4000 },
                  { "from": 46, "to": 51, "startMs": 4100, "endMs": 4425 },
                  { "from": 52, "to": 55, "startMs": 4475, "endMs": 4925 },
                  { "from": 56, "to": 68, "startMs": 5050, "endMs": 5925 },
                  { "from": 69, "to": 75, "startMs": 6050, "endMs": 6500 },
                  { "from": 76, "to": 85, "startMs": 6550, "endMs": 7140 }
                ],
                "latin": "Meeraa innenu mane talupabeku, ashtaralli birugaali mattu male abbarisuttaa beedige nuggidavu."
              },
              {
                "text": "ಒಂದೊಂದೇ ಬಾಗಿಲಿನ ದೀಪಗಳು ಆರಿಹೋದವು. ಆಮೇಲೆ ಕರೆಂಟೂ ಹೋಯಿತು.",
                "audio": "the-last-lamp/a0ab6493292a6f811b0693ec276587be.m4a",
                "durationMs": 5930,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 630 },
                  { "from": 8, "to": 15, "startMs": 730, "endMs": 1405 },
                  { "from": 16, "to": 22, "startMs": 1530, "endMs": 2230 },
                  { "from": 23, "to": 31, "startMs": 2355, "endMs": 3230 },
                  { "from": 33, "to": 38, "startMs": 3730, "endMs": 4105 },
                  { "from": 39, "to": 45, "startMs": 4155, "endMs": 4655 },
                  { "from": 46, "to": 52, "startMs": 4705, "endMs": 5230 }
                ],
                "latin": "Ondonde baagilina deepagalu aarihodavu. Aamele karentoo hoyitu."
              }
            ],
            "fr": [
              {
                "text": "Mira était presque chez elle quand l’orage s’engouffra dans la ruelle, avec ses rafales et sa pluie.",
                "audio": "the-last-lamp/da7e27db8628c4ef0a2919bad3ab6b59.m4a",
                "durationMs": 6030,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 525 },
                  { "from": 5, "to": 10, "startMs": 600, "endMs": 800 },
                  { "from": 11, "to": 18, "startMs": 850, "endMs": 1200 },
                  { "from": 19, "to": 23, "startMs": 1275, "endMs": 1425 },
                  { "from": 24, "to": 28, "startMs": 1475, "endMs": 1575 },
                  { "from": 29, "to": 34, "startMs": 1625, "endMs": 1750 },
                  { "from": 35, "to": 42, "startMs": 1775, "endMs": 2200 },
                  { "from": 43, "to": 54, "startMs": 2300, "endMs": 2775 },
                  { "from": 55, "to": 59, "startMs": 2800, "endMs": 2875 },
                  { "from": 60, "to": 62, "startMs": 2900, "endMs": 3000 },
                  { "from": 63, "to": 69, "startMs": 3050, "endMs": 3700 },
                  { "from": 71, "to": 75, "startMs": 3875, "endMs": 4075 },
                  { "from": 76, "to": 79, "startMs": 4125, "endMs": 4225 },
                  { "from": 80, "to": 87, "startMs": 4275, "endMs": 4725 },
                  { "from": 88, "to": 90, "startMs": 4775, "endMs": 4825 },
                  { "from": 91, "to": 93, "startMs": 4875, "endMs": 5000 },
                  { "from": 94, "to": 99, "startMs": 5050, "endMs": 5330 }
                ]
              },
              {
                "text": "Porte après porte, les lampes s’éteignirent. Puis le courant fut coupé, lui aussi.",
                "audio": "the-last-lamp/6c76d13233abb6c2c3248097e786b100.m4a",
                "durationMs": 5160,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 275 },
                  { "from": 6, "to": 11, "startMs": 325, "endMs": 525 },
                  { "from": 12, "to": 17, "startMs": 600, "endMs": 1000 },
                  { "from": 19, "to": 22, "startMs": 1100, "endMs": 1200 },
                  { "from": 23, "to": 29, "startMs": 1250, "endMs": 1450 },
                  { "from": 30, "to": 43, "startMs": 1500, "endMs": 2300 },
                  { "from": 45, "to": 49, "startMs": 2725, "endMs": 2850 },
                  { "from": 50, "to": 52, "startMs": 2875, "endMs": 2975 },
                  { "from": 53, "to": 60, "startMs": 3025, "endMs": 3300 },
                  { "from": 61, "to": 64, "startMs": 3350, "endMs": 3450 },
                  { "from": 65, "to": 70, "startMs": 3500, "endMs": 3825 },
                  { "from": 72, "to": 75, "startMs": 3900, "endMs": 4025 },
                  { "from": 76, "to": 81, "startMs": 4075, "endMs": 4460 }
                ]
              }
            ],
            "es": [
              {
                "text": "Meera casi había llegado a casa cuando la tormenta entró rugiendo, con viento y lluvia.",
                "audio": "the-last-lamp/3a2f870226f5af133f24d5dc603d36d3.m4a",
                "durationMs": 6070,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 275 },
                  { "from": 6, "to": 10, "startMs": 325, "endMs": 700 },
                  { "from": 11, "to": 16, "startMs": 750, "endMs": 1150 },
                  { "from": 17, "to": 24, "startMs": 1225, "endMs": 1550 },
                  { "from": 25, "to": 26, "startMs": 1600, "endMs": 1650 },
                  { "from": 27, "to": 31, "startMs": 1700, "endMs": 2050 },
                  { "from": 32, "to": 38, "startMs": 2100, "endMs": 2325 },
                  { "from": 39, "to": 41, "startMs": 2350, "endMs": 2450 },
                  { "from": 42, "to": 50, "startMs": 2500, "endMs": 2975 },
                  { "from": 51, "to": 56, "startMs": 3000, "endMs": 3250 },
                  { "from": 57, "to": 65, "startMs": 3300, "endMs": 4050 },
                  { "from": 67, "to": 70, "startMs": 4175, "endMs": 4325 },
                  { "from": 71, "to": 77, "startMs": 4375, "endMs": 4775 },
                  { "from": 78, "to": 79, "startMs": 4825, "endMs": 4875 },
                  { "from": 80, "to": 86, "startMs": 4925, "endMs": 5370 }
                ]
              },
              {
                "text": "Puerta tras puerta, las lámparas se apagaron. Después se cortó también la electricidad.",
                "audio": "the-last-lamp/7f3f883d322d651bf711d2aa16aa4a09.m4a",
                "durationMs": 6460,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 305 },
                  { "from": 7, "to": 11, "startMs": 330, "endMs": 530 },
                  { "from": 12, "to": 18, "startMs": 580, "endMs": 1105 },
                  { "from": 20, "to": 23, "startMs": 1205, "endMs": 1355 },
                  { "from": 24, "to": 32, "startMs": 1405, "endMs": 1880 },
                  { "from": 33, "to": 35, "startMs": 1930, "endMs": 1980 },
                  { "from": 36, "to": 44, "startMs": 2005, "endMs": 2905 },
                  { "from": 46, "to": 53, "startMs": 3355, "endMs": 3780 },
                  { "from": 54, "to": 56, "startMs": 3830, "endMs": 3930 },
                  { "from": 57, "to": 62, "startMs": 3980, "endMs": 4355 },
                  { "from": 63, "to": 70, "startMs": 4405, "endMs": 4830 },
                  { "from": 71, "to": 73, "startMs": 4855, "endMs": 4905 },
                  { "from": 74, "to": 86, "startMs": 4930, "endMs": 5760 }
                ]
              }
            ],
            "de": [
              {
                "text": "Meera war fast zu Hause, da brauste ein Sturm mit Wind und Regen durch die Gasse.",
                "audio": "the-last-lamp/89bfb125e1583ed1b8b7c0e2545f66e8.m4a",
                "durationMs": 5550,
                "words": [
                  { "from": 0, "to": 5, "startMs": 90, "endMs": 365 },
                  { "from": 6, "to": 9, "startMs": 390, "endMs": 540 },
                  { "from": 10, "to": 14, "startMs": 590, "endMs": 840 },
                  { "from": 15, "to": 17, "startMs": 890, "endMs": 990 },
                  { "from": 18, "to": 23, "startMs": 1040, "endMs": 1590 },
                  { "from": 25, "to": 27, "startMs": 1690, "endMs": 1815 },
                  { "from": 28, "to": 35, "startMs": 1840, "endMs": 2240 },
                  { "from": 36, "to": 39, "startMs": 2290, "endMs": 2365 },
                  { "from": 40, "to": 45, "startMs": 2415, "endMs": 2715 },
                  { "from": 46, "to": 49, "startMs": 2765, "endMs": 2915 },
                  { "from": 50, "to": 54, "startMs": 2965, "endMs": 3240 },
                  { "from": 55, "to": 58, "startMs": 3290, "endMs": 3465 },
                  { "from": 59, "to": 64, "startMs": 3515, "endMs": 3815 },
                  { "from": 65, "to": 70, "startMs": 3865, "endMs": 4090 },
                  { "from": 71, "to": 74, "startMs": 4115, "endMs": 4240 },
                  { "from": 75, "to": 80, "startMs": 4290, "endMs": 4850 }
                ]
              },
              {
                "text": "Tür um Tür gingen die Lampen aus. Dann fiel auch noch der Strom aus.",
                "audio": "the-last-lamp/7dc1de700da65be3712bb0fbb57de829.m4a",
                "durationMs": 5040,
                "words": [
                  { "from": 0, "to": 3, "startMs": 75, "endMs": 300 },
                  { "from": 4, "to": 6, "startMs": 325, "endMs": 425 },
                  { "from": 7, "to": 10, "startMs": 475, "endMs": 650 },
                  { "from": 11, "to": 17, "startMs": 700, "endMs": 925 },
                  { "from": 18, "to": 21, "startMs": 975, "endMs": 1075 },
                  { "from": 22, "to": 28, "startMs": 1125, "endMs": 1475 },
                  { "from": 29, "to": 32, "startMs": 1525, "endMs": 1925 },
                  { "from": 34, "to": 38, "startMs": 2350, "endMs": 2500 },
                  { "from": 39, "to": 43, "startMs": 2575, "endMs": 2800 },
                  { "from": 44, "to": 48, "startMs": 2825, "endMs": 2975 },
                  { "from": 49, "to": 53, "startMs": 3025, "endMs": 3200 },
                  { "from": 54, "to": 57, "startMs": 3250, "endMs": 3400 },
                  { "from": 58, "to": 63, "startMs": 3450, "endMs": 3825 },
                  { "from": 64, "to": 67, "startMs": 3875, "endMs": 4340 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/51f9c73376a1954e3ec2fde3de790600.webp",
          "lines": {
            "en": [
              {
                "text": "The rain stopped as suddenly as it had begun. Never had the lane been so dark.",
                "audio": "the-last-lamp/e6ea21323917166533b574a46188c20d.m4a",
                "durationMs": 6110,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 110 },
                  { "from": 4, "to": 8, "startMs": 185, "endMs": 535 },
                  { "from": 9, "to": 16, "startMs": 635, "endMs": 1060 },
                  { "from": 17, "to": 19, "startMs": 1160, "endMs": 1260 },
                  { "from": 20, "to": 28, "startMs": 1360, "endMs": 1810 },
                  { "from": 29, "to": 31, "startMs": 1860, "endMs": 1935 },
                  { "from": 32, "to": 34, "startMs": 1985, "endMs": 2035 },
                  { "from": 35, "to": 38, "startMs": 2060, "endMs": 2135 },
                  { "from": 39, "to": 44, "startMs": 2185, "endMs": 2985 },
                  { "from": 46, "to": 51, "startMs": 3560, "endMs": 3860 },
                  { "from": 52, "to": 55, "startMs": 3910, "endMs": 4035 },
                  { "from": 56, "to": 59, "startMs": 4060, "endMs": 4135 },
                  { "from": 60, "to": 64, "startMs": 4210, "endMs": 4535 },
                  { "from": 65, "to": 69, "startMs": 4585, "endMs": 4710 },
                  { "from": 70, "to": 72, "startMs": 4760, "endMs": 4910 },
                  { "from": 73, "to": 77, "startMs": 4960, "endMs": 5410 }
                ]
              },
              {
                "text": "Grandmother struck one match, then another. They were soaked, and so were the neighbours’.",
                "audio": "the-last-lamp/8421009833cc30e69c5c6f1c7524f3d2.m4a",
                "durationMs": 5940,
                "words": [
                  { "from": 0, "to": 11, "startMs": 70, "endMs": 645 },
                  { "from": 12, "to": 18, "startMs": 695, "endMs": 970 },
                  { "from": 19, "to": 22, "startMs": 1020, "endMs": 1195 },
                  { "from": 23, "to": 28, "startMs": 1245, "endMs": 1620 },
                  { "from": 30, "to": 34, "startMs": 1695, "endMs": 1795 },
                  { "from": 35, "to": 42, "startMs": 1845, "endMs": 2595 },
                  { "from": 44, "to": 48, "startMs": 3120, "endMs": 3220 },
                  { "from": 49, "to": 53, "startMs": 3270, "endMs": 3370 },
                  { "from": 54, "to": 60, "startMs": 3470, "endMs": 3920 },
                  { "from": 62, "to": 65, "startMs": 4020, "endMs": 4095 },
                  { "from": 66, "to": 68, "startMs": 4170, "endMs": 4370 },
                  { "from": 69, "to": 73, "startMs": 4420, "endMs": 4495 },
                  { "from": 74, "to": 77, "startMs": 4520, "endMs": 4570 },
                  { "from": 78, "to": 88, "startMs": 4620, "endMs": 5240 }
                ]
              },
              {
                "text": "Meera’s eyes stung with tears. “How can it be Deepavali without a single light?”",
                "audio": "the-last-lamp/56e9fda38551e7cf0ae1bdc044f06853.m4a",
                "durationMs": 5840,
                "words": [
                  { "from": 0, "to": 7, "startMs": 75, "endMs": 425 },
                  { "from": 8, "to": 12, "startMs": 500, "endMs": 850 },
                  { "from": 13, "to": 18, "startMs": 950, "endMs": 1200 },
                  { "from": 19, "to": 23, "startMs": 1225, "endMs": 1350 },
                  { "from": 24, "to": 29, "startMs": 1425, "endMs": 2250 },
                  { "from": 32, "to": 35, "startMs": 2725, "endMs": 2900 },
                  { "from": 36, "to": 39, "startMs": 2950, "endMs": 3050 },
                  { "from": 40, "to": 42, "startMs": 3075, "endMs": 3125 },
                  { "from": 43, "to": 45, "startMs": 3150, "endMs": 3250 },
                  { "from": 46, "to": 55, "startMs": 3300, "endMs": 3950 },
                  { "from": 56, "to": 63, "startMs": 4000, "endMs": 4200 },
                  { "from": 64, "to": 65, "startMs": 4225, "endMs": 4275 },
                  { "from": 66, "to": 72, "startMs": 4375, "endMs": 4700 },
                  { "from": 73, "to": 78, "startMs": 4750, "endMs": 5140 }
                ]
              }
            ],
            "hi": [
              {
                "text": "बारिश जैसे अचानक आई थी, वैसे ही थम गई। गली में ऐसा अँधेरा कभी नहीं हुआ था।",
                "audio": "the-last-lamp/d4d926d5061617771934260ca0488842.m4a",
                "durationMs": 7860,
                "words": [
                  { "from": 0, "to": 5, "startMs": 110, "endMs": 510 },
                  { "from": 6, "to": 10, "startMs": 560, "endMs": 1035 },
                  { "from": 11, "to": 16, "startMs": 1135, "endMs": 1685 },
                  { "from": 17, "to": 19, "startMs": 1760, "endMs": 1960 },
                  { "from": 20, "to": 22, "startMs": 2010, "endMs": 2360 },
                  { "from": 24, "to": 28, "startMs": 2585, "endMs": 2935 },
                  { "from": 29, "to": 31, "startMs": 2985, "endMs": 3110 },
                  { "from": 32, "to": 34, "startMs": 3185, "endMs": 3410 },
                  { "from": 35, "to": 37, "startMs": 3460, "endMs": 3810 },
                  { "from": 39, "to": 42, "startMs": 4360, "endMs": 4660 },
                  { "from": 43, "to": 46, "startMs": 4710, "endMs": 4910 },
                  { "from": 47, "to": 50, "startMs": 4985, "endMs": 5410 },
                  { "from": 51, "to": 57, "startMs": 5510, "endMs": 5985 },
                  { "from": 58, "to": 61, "startMs": 6060, "endMs": 6335 },
                  { "from": 62, "to": 66, "startMs": 6385, "endMs": 6610 },
                  { "from": 67, "to": 70, "startMs": 6660, "endMs": 6885 },
                  { "from": 71, "to": 73, "startMs": 6935, "endMs": 7160 }
                ],
                "latin": "Baarish jaise achaanak aai thi, vaise hi tham gayi. Gali mein aisa andhera kabhi nahin hua tha."
              },
              {
                "text": "दादी ने एक तीली घिसी, फिर दूसरी। माचिस भीग चुकी थी, और पड़ोसियों की भी।",
                "audio": "the-last-lamp/0bb45bae5288fd9aa7a3895f04ef30f2.m4a",
                "durationMs": 7000,
                "words": [
                  { "from": 0, "to": 4, "startMs": 120, "endMs": 495 },
                  { "from": 5, "to": 7, "startMs": 545, "endMs": 720 },
                  { "from": 8, "to": 10, "startMs": 795, "endMs": 970 },
                  { "from": 11, "to": 15, "startMs": 1045, "endMs": 1320 },
                  { "from": 16, "to": 20, "startMs": 1370, "endMs": 1870 },
                  { "from": 22, "to": 25, "startMs": 2070, "endMs": 2295 },
                  { "from": 26, "to": 31, "startMs": 2345, "endMs": 2870 },
                  { "from": 33, "to": 38, "startMs": 3395, "endMs": 3845 },
                  { "from": 39, "to": 42, "startMs": 3895, "endMs": 4145 },
                  { "from": 43, "to": 47, "startMs": 4220, "endMs": 4520 },
                  { "from": 48, "to": 50, "startMs": 4570, "endMs": 4895 },
                  { "from": 52, "to": 54, "startMs": 5095, "endMs": 5245 },
                  { "from": 55, "to": 64, "startMs": 5295, "endMs": 5820 },
                  { "from": 65, "to": 67, "startMs": 5870, "endMs": 5970 },
                  { "from": 68, "to": 70, "startMs": 6020, "endMs": 6300 }
                ],
                "latin": "Daadi ne ek teeli ghisi, phir doosri. Maachis bheeg chuki thi, aur padosiyon ki bhi."
              },
              {
                "text": "मीरा की आँखें भर आईं। “एक भी दीया न जले, तो कैसी दीपावली?”",
                "audio": "the-last-lamp/d710e2c9d71964d046a00adff6b2db47.m4a",
                "durationMs": 6080,
                "words": [
                  { "from": 0, "to": 4, "startMs": 120, "endMs": 470 },
                  { "from": 5, "to": 7, "startMs": 520, "endMs": 670 },
                  { "from": 8, "to": 13, "startMs": 770, "endMs": 1195 },
                  { "from": 14, "to": 16, "startMs": 1245, "endMs": 1520 },
                  { "from": 17, "to": 20, "startMs": 1645, "endMs": 2120 },
                  { "from": 23, "to": 25, "startMs": 2620, "endMs": 2795 },
                  { "from": 26, "to": 28, "startMs": 2845, "endMs": 3020 },
                  { "from": 29, "to": 33, "startMs": 3095, "endMs": 3345 },
                  { "from": 34, "to": 35, "startMs": 3395, "endMs": 3495 },
                  { "from": 36, "to": 39, "startMs": 3545, "endMs": 3970 },
                  { "from": 41, "to": 43, "startMs": 4095, "endMs": 4220 },
                  { "from": 44, "to": 48, "startMs": 4295, "endMs": 4695 },
                  { "from": 49, "to": 56, "startMs": 4745, "endMs": 5380 }
                ],
                "latin": "Meera ki aankhein bhar aain. “Ek bhi deeya na jale, to kaisi deepaavali?”"
              }
            ],
            "ta": [
              {
                "text": "வந்த வேகத்திலேயே மழை நின்றது. தெரு இவ்வளவு இருட்டாக இருந்ததே இல்லை.",
                "audio": "the-last-lamp/c50fef7815bee40986606ddd12e7ff6c.m4a",
                "durationMs": 6420,
                "words": [
                  { "from": 0, "to": 4, "startMs": 95, "endMs": 470 },
                  { "from": 5, "to": 16, "startMs": 570, "endMs": 1395 },
                  { "from": 17, "to": 20, "startMs": 1520, "endMs": 1670 },
                  { "from": 21, "to": 28, "startMs": 1720, "endMs": 2320 },
                  { "from": 30, "to": 34, "startMs": 2820, "endMs": 3120 },
                  { "from": 35, "to": 42, "startMs": 3195, "endMs": 3795 },
                  { "from": 43, "to": 51, "startMs": 3895, "endMs": 4595 },
                  { "from": 52, "to": 60, "startMs": 4695, "endMs": 5195 },
                  { "from": 61, "to": 66, "startMs": 5270, "endMs": 5720 }
                ],
                "latin": "Vandha vegathileye mazhai nindradhu. Theru ivvalavu iruttaaga irundhadhe illai."
              },
              {
                "text": "பாட்டி ஒவ்வொரு தீக்குச்சியாக உரசினார். எல்லாம் நனைந்திருந்தன. பக்கத்து வீடுகளிலும் அதே கதைதான்.",
                "audio": "the-last-lamp/e75db8ad884a69faec1aa141adc8e0e4.m4a",
                "durationMs": 8780,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 470 },
                  { "from": 7, "to": 14, "startMs": 570, "endMs": 1045 },
                  { "from": 15, "to": 28, "startMs": 1145, "endMs": 2170 },
                  { "from": 29, "to": 37, "startMs": 2295, "endMs": 3045 },
                  { "from": 39, "to": 46, "startMs": 3520, "endMs": 4020 },
                  { "from": 47, "to": 60, "startMs": 4095, "endMs": 5095 },
                  { "from": 62, "to": 70, "startMs": 5595, "endMs": 6145 },
                  { "from": 71, "to": 82, "startMs": 6245, "endMs": 7070 },
                  { "from": 83, "to": 86, "startMs": 7170, "endMs": 7420 },
                  { "from": 87, "to": 94, "startMs": 7470, "endMs": 8080 }
                ],
                "latin": "Paatti ovvoru theekkuchiyaaga urasinaar. Ellaam nanaindhirundhana. Pakkathu veedugalilum adhe kadhaidhaan."
              },
              {
                "text": "மீராவின் கண்கள் கலங்கின. “ஒரு விளக்குகூட இல்லாமல் இது என்ன தீபாவளி?”",
                "audio": "the-last-lamp/62aa36822b66d2c87137c6d2f69c7f47.m4a",
                "durationMs": 6660,
                "words": [
                  { "from": 0, "to": 8, "startMs": 100, "endMs": 675 },
                  { "from": 9, "to": 15, "startMs": 775, "endMs": 1200 },
                  { "from": 16, "to": 23, "startMs": 1275, "endMs": 2050 },
                  { "from": 26, "to": 29, "startMs": 2550, "endMs": 2825 },
                  { "from": 30, "to": 40, "startMs": 2900, "endMs": 3700 },
                  { "from": 41, "to": 49, "startMs": 3800, "endMs": 4425 },
                  { "from": 50, "to": 53, "startMs": 4525, "endMs": 4850 },
                  { "from": 54, "to": 58, "startMs": 4975, "endMs": 5300 },
                  { "from": 59, "to": 66, "startMs": 5350, "endMs": 5960 }
                ],
                "latin": "Meeraavin kangal kalangina. “Oru vilakkugooda illaamal idhu enna Deepaavali?”"
              }
            ],
            "kn": [
              {
                "text": "ಮಳೆ ಬಂದಷ್ಟೇ ಬೇಗ ನಿಂತಿತು. ಬೀದಿಯಲ್ಲಿ ಇಷ್ಟು ಕತ್ತಲು ಎಂದೂ ಇರಲಿಲ್ಲ.",
                "audio": "the-last-lamp/a40cfb1b18e08e6fe1e55b4f34ffae34.m4a",
                "durationMs": 6380,
                "words": [
                  { "from": 0, "to": 3, "startMs": 100, "endMs": 400 },
                  { "from": 4, "to": 11, "startMs": 475, "endMs": 1100 },
                  { "from": 12, "to": 15, "startMs": 1225, "endMs": 1550 },
                  { "from": 16, "to": 23, "startMs": 1625, "endMs": 2300 },
                  { "from": 25, "to": 34, "startMs": 2875, "endMs": 3500 },
                  { "from": 35, "to": 40, "startMs": 3575, "endMs": 3925 },
                  { "from": 41, "to": 47, "startMs": 4000, "endMs": 4575 },
                  { "from": 48, "to": 52, "startMs": 4675, "endMs": 4975 },
                  { "from": 53, "to": 60, "startMs": 5050, "endMs": 5680 }
                ],
                "latin": "Male bandashte bega nintitu. Beediyalli ishtu kattalu endoo iralilla."
              },
              {
                "text": "ಅಜ್ಜಿ ಒಂದೊಂದೇ ಬೆಂಕಿಕಡ್ಡಿ ಗೀರಿದರು. ಎಲ್ಲವೂ ಒದ್ದೆಯಾಗಿದ್ದವು. ಅಕ್ಕಪಕ್ಕದ ಮನೆಗಳಲ್ಲೂ ಅದೇ ಕಥೆ.",
                "audio": "the-last-lamp/f374b8f6a298a491041486b08ede3f17.m4a",
                "durationMs": 8720,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 415 },
                  { "from": 6, "to": 13, "startMs": 515, "endMs": 1065 },
                  { "from": 14, "to": 24, "startMs": 1165, "endMs": 1865 },
                  { "from": 25, "to": 32, "startMs": 1990, "endMs": 2740 },
                  { "from": 34, "to": 40, "startMs": 3265, "endMs": 3790 },
                  { "from": 41, "to": 55, "startMs": 3890, "endMs": 4940 },
                  { "from": 57, "to": 66, "startMs": 5465, "endMs": 6340 },
                  { "from": 67, "to": 76, "startMs": 6465, "endMs": 7240 },
                  { "from": 77, "to": 80, "startMs": 7315, "endMs": 7540 },
                  { "from": 81, "to": 84, "startMs": 7590, "endMs": 8020 }
                ],
                "latin": "Ajji ondonde benkikaddi geeridaru. Ellavoo oddeyaagiddavu. Akkapakkada manegalalloo ade kathe."
              },
              {
                "text": "ಮೀರಾಳ ಕಣ್ಣು ತುಂಬಿ ಬಂತು. “ಒಂದು ದೀಪವೂ ಇಲ್ಲದೆ ಇದೆಂಥ ದೀಪಾವಳಿ?”",
                "audio": "the-last-lamp/c3ef884ca543a8331907f8e2ea5cef9a.m4a",
                "durationMs": 6100,
                "words": [
                  { "from": 0, "to": 5, "startMs": 100, "endMs": 625 },
                  { "from": 6, "to": 11, "startMs": 725, "endMs": 1075 },
                  { "from": 12, "to": 17, "startMs": 1175, "endMs": 1450 },
                  { "from": 18, "to": 22, "startMs": 1500, "endMs": 2075 },
                  { "from": 25, "to": 29, "startMs": 2600, "endMs": 2925 },
                  { "from": 30, "to": 35, "startMs": 3025, "endMs": 3550 },
                  { "from": 36, "to": 42, "startMs": 3625, "endMs": 4125 },
                  { "from": 43, "to": 48, "startMs": 4225, "endMs": 4700 },
                  { "from": 49, "to": 56, "startMs": 4750, "endMs": 5400 }
                ],
                "latin": "Meeraala kannu tumbi bantu. “Ondu deepavoo illade identha deepaavali?”"
              }
            ],
            "fr": [
              {
                "text": "La pluie cessa aussi vite qu’elle était venue. Jamais la ruelle n’avait été si noire.",
                "audio": "the-last-lamp/5f514174a3665f0c620d92816507a3d9.m4a",
                "durationMs": 5730,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 8, "startMs": 275, "endMs": 525 },
                  { "from": 9, "to": 14, "startMs": 575, "endMs": 1050 },
                  { "from": 15, "to": 20, "startMs": 1150, "endMs": 1450 },
                  { "from": 21, "to": 25, "startMs": 1500, "endMs": 1725 },
                  { "from": 26, "to": 33, "startMs": 1775, "endMs": 1900 },
                  { "from": 34, "to": 39, "startMs": 1925, "endMs": 2075 },
                  { "from": 40, "to": 45, "startMs": 2125, "endMs": 2600 },
                  { "from": 47, "to": 53, "startMs": 3125, "endMs": 3375 },
                  { "from": 54, "to": 56, "startMs": 3400, "endMs": 3500 },
                  { "from": 57, "to": 63, "startMs": 3550, "endMs": 3900 },
                  { "from": 64, "to": 71, "startMs": 3950, "endMs": 4225 },
                  { "from": 72, "to": 75, "startMs": 4250, "endMs": 4425 },
                  { "from": 76, "to": 78, "startMs": 4475, "endMs": 4575 },
                  { "from": 79, "to": 84, "startMs": 4625, "endMs": 5030 }
                ]
              },
              {
                "text": "Grand-mère frotta une allumette, puis une autre. Elles étaient trempées, et celles des voisins aussi.",
                "audio": "the-last-lamp/e7eb73416f9a6d916d059173bfac60b4.m4a",
                "durationMs": 6240,
                "words": [
                  { "from": 0, "to": 10, "startMs": 100, "endMs": 500 },
                  { "from": 11, "to": 17, "startMs": 550, "endMs": 875 },
                  { "from": 18, "to": 21, "startMs": 925, "endMs": 1025 },
                  { "from": 22, "to": 31, "startMs": 1075, "endMs": 1550 },
                  { "from": 33, "to": 37, "startMs": 1650, "endMs": 1900 },
                  { "from": 38, "to": 41, "startMs": 1950, "endMs": 2050 },
                  { "from": 42, "to": 47, "startMs": 2100, "endMs": 2675 },
                  { "from": 49, "to": 54, "startMs": 3175, "endMs": 3300 },
                  { "from": 55, "to": 62, "startMs": 3325, "endMs": 3475 },
                  { "from": 63, "to": 71, "startMs": 3525, "endMs": 4050 },
                  { "from": 73, "to": 75, "startMs": 4200, "endMs": 4275 },
                  { "from": 76, "to": 82, "startMs": 4350, "endMs": 4550 },
                  { "from": 83, "to": 86, "startMs": 4600, "endMs": 4700 },
                  { "from": 87, "to": 94, "startMs": 4750, "endMs": 5100 },
                  { "from": 95, "to": 100, "startMs": 5150, "endMs": 5540 }
                ]
              },
              {
                "text": "Mira avait les larmes aux yeux. « Comment fêter Dipavali sans une seule lumière ? »",
                "audio": "the-last-lamp/2c537ae00bc55713c29579edd509a704.m4a",
                "durationMs": 5360,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 475 },
                  { "from": 5, "to": 10, "startMs": 550, "endMs": 700 },
                  { "from": 11, "to": 14, "startMs": 750, "endMs": 850 },
                  { "from": 15, "to": 21, "startMs": 900, "endMs": 1225 },
                  { "from": 22, "to": 25, "startMs": 1300, "endMs": 1450 },
                  { "from": 26, "to": 30, "startMs": 1500, "endMs": 1850 },
                  { "from": 34, "to": 41, "startMs": 2300, "endMs": 2525 },
                  { "from": 42, "to": 47, "startMs": 2575, "endMs": 2850 },
                  { "from": 48, "to": 56, "startMs": 2900, "endMs": 3475 },
                  { "from": 57, "to": 61, "startMs": 3525, "endMs": 3700 },
                  { "from": 62, "to": 65, "startMs": 3725, "endMs": 3825 },
                  { "from": 66, "to": 71, "startMs": 3900, "endMs": 4075 },
                  { "from": 72, "to": 79, "startMs": 4100, "endMs": 4660 }
                ]
              }
            ],
            "es": [
              {
                "text": "La lluvia paró tan de repente como había empezado. La calle nunca había estado tan oscura.",
                "audio": "the-last-lamp/3445b330645f06d3f371e3ab773965b1.m4a",
                "durationMs": 6710,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 9, "startMs": 175, "endMs": 475 },
                  { "from": 10, "to": 14, "startMs": 525, "endMs": 750 },
                  { "from": 15, "to": 18, "startMs": 800, "endMs": 975 },
                  { "from": 19, "to": 21, "startMs": 1025, "endMs": 1075 },
                  { "from": 22, "to": 29, "startMs": 1125, "endMs": 1625 },
                  { "from": 30, "to": 34, "startMs": 1675, "endMs": 1850 },
                  { "from": 35, "to": 40, "startMs": 1900, "endMs": 2125 },
                  { "from": 41, "to": 49, "startMs": 2150, "endMs": 3175 },
                  { "from": 51, "to": 53, "startMs": 3625, "endMs": 3725 },
                  { "from": 54, "to": 59, "startMs": 3775, "endMs": 4100 },
                  { "from": 60, "to": 65, "startMs": 4150, "endMs": 4500 },
                  { "from": 66, "to": 71, "startMs": 4550, "endMs": 4800 },
                  { "from": 72, "to": 78, "startMs": 4825, "endMs": 5200 },
                  { "from": 79, "to": 82, "startMs": 5250, "endMs": 5400 },
                  { "from": 83, "to": 89, "startMs": 5450, "endMs": 6000 }
                ]
              },
              {
                "text": "La abuela probó un fósforo, y luego otro. Estaban empapados, y los de los vecinos también.",
                "audio": "the-last-lamp/4207c3b8ebd7d6540ab0910ed89b0cd1.m4a",
                "durationMs": 6830,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 9, "startMs": 150, "endMs": 475 },
                  { "from": 10, "to": 15, "startMs": 525, "endMs": 800 },
                  { "from": 16, "to": 18, "startMs": 825, "endMs": 950 },
                  { "from": 19, "to": 26, "startMs": 1025, "endMs": 1650 },
                  { "from": 28, "to": 29, "startMs": 1775, "endMs": 1825 },
                  { "from": 30, "to": 35, "startMs": 1875, "endMs": 2175 },
                  { "from": 36, "to": 40, "startMs": 2225, "endMs": 2950 },
                  { "from": 42, "to": 49, "startMs": 3425, "endMs": 3825 },
                  { "from": 50, "to": 59, "startMs": 3850, "endMs": 4625 },
                  { "from": 61, "to": 62, "startMs": 4700, "endMs": 4725 },
                  { "from": 63, "to": 66, "startMs": 4775, "endMs": 4900 },
                  { "from": 67, "to": 69, "startMs": 4925, "endMs": 4975 },
                  { "from": 70, "to": 73, "startMs": 5000, "endMs": 5125 },
                  { "from": 74, "to": 81, "startMs": 5175, "endMs": 5575 },
                  { "from": 82, "to": 89, "startMs": 5625, "endMs": 6125 }
                ]
              },
              {
                "text": "A Meera se le saltaban las lágrimas. «¿Cómo va a ser Dipavali sin una sola luz?»",
                "audio": "the-last-lamp/215f3d53b09597686788971731005d66.m4a",
                "durationMs": 5860,
                "words": [
                  { "from": 0, "to": 1, "startMs": 50, "endMs": 100 },
                  { "from": 2, "to": 7, "startMs": 150, "endMs": 425 },
                  { "from": 8, "to": 10, "startMs": 475, "endMs": 550 },
                  { "from": 11, "to": 13, "startMs": 575, "endMs": 675 },
                  { "from": 14, "to": 22, "startMs": 725, "endMs": 1250 },
                  { "from": 23, "to": 26, "startMs": 1300, "endMs": 1425 },
                  { "from": 27, "to": 35, "startMs": 1475, "endMs": 2325 },
                  { "from": 39, "to": 43, "startMs": 2775, "endMs": 3000 },
                  { "from": 44, "to": 46, "startMs": 3050, "endMs": 3150 },
                  { "from": 47, "to": 48, "startMs": 3175, "endMs": 3225 },
                  { "from": 49, "to": 52, "startMs": 3275, "endMs": 3450 },
                  { "from": 53, "to": 61, "startMs": 3475, "endMs": 4075 },
                  { "from": 62, "to": 65, "startMs": 4125, "endMs": 4250 },
                  { "from": 66, "to": 69, "startMs": 4275, "endMs": 4425 },
                  { "from": 70, "to": 74, "startMs": 4475, "endMs": 4725 },
                  { "from": 75, "to": 78, "startMs": 4775, "endMs": 5150 }
                ]
              }
            ],
            "de": [
              {
                "text": "Der Regen endete so plötzlich, wie er begonnen hatte. Nie war die Gasse so dunkel gewesen.",
                "audio": "the-last-lamp/243ce650555203d6980a6514c9785757.m4a",
                "durationMs": 6670,
                "words": [
                  { "from": 0, "to": 3, "startMs": 80, "endMs": 230 },
                  { "from": 4, "to": 9, "startMs": 280, "endMs": 605 },
                  { "from": 10, "to": 16, "startMs": 655, "endMs": 1005 },
                  { "from": 17, "to": 19, "startMs": 1055, "endMs": 1180 },
                  { "from": 20, "to": 29, "startMs": 1230, "endMs": 1830 },
                  { "from": 31, "to": 34, "startMs": 1905, "endMs": 2030 },
                  { "from": 35, "to": 37, "startMs": 2080, "endMs": 2155 },
                  { "from": 38, "to": 46, "startMs": 2205, "endMs": 2630 },
                  { "from": 47, "to": 52, "startMs": 2680, "endMs": 3280 },
                  { "from": 54, "to": 57, "startMs": 3755, "endMs": 3880 },
                  { "from": 58, "to": 61, "startMs": 3905, "endMs": 4080 },
                  { "from": 62, "to": 65, "startMs": 4130, "endMs": 4255 },
                  { "from": 66, "to": 71, "startMs": 4305, "endMs": 4655 },
                  { "from": 72, "to": 74, "startMs": 4705, "endMs": 4830 },
                  { "from": 75, "to": 81, "startMs": 4880, "endMs": 5230 },
                  { "from": 82, "to": 89, "startMs": 5280, "endMs": 5970 }
                ]
              },
              {
                "text": "Großmutter versuchte ein Streichholz, dann noch eins. Alle waren nass, auch die der Nachbarn.",
                "audio": "the-last-lamp/35625a31d3f0b4278eaf264961317b1f.m4a",
                "durationMs": 6230,
                "words": [
                  { "from": 0, "to": 10, "startMs": 90, "endMs": 590 },
                  { "from": 11, "to": 20, "startMs": 640, "endMs": 1090 },
                  { "from": 21, "to": 24, "startMs": 1140, "endMs": 1215 },
                  { "from": 25, "to": 36, "startMs": 1265, "endMs": 1915 },
                  { "from": 38, "to": 42, "startMs": 1990, "endMs": 2115 },
                  { "from": 43, "to": 47, "startMs": 2140, "endMs": 2315 },
                  { "from": 48, "to": 52, "startMs": 2365, "endMs": 2890 },
                  { "from": 54, "to": 58, "startMs": 3390, "endMs": 3590 },
                  { "from": 59, "to": 64, "startMs": 3640, "endMs": 3915 },
                  { "from": 65, "to": 69, "startMs": 3965, "endMs": 4240 },
                  { "from": 71, "to": 75, "startMs": 4290, "endMs": 4440 },
                  { "from": 76, "to": 79, "startMs": 4490, "endMs": 4615 },
                  { "from": 80, "to": 83, "startMs": 4640, "endMs": 4790 },
                  { "from": 84, "to": 92, "startMs": 4840, "endMs": 5530 }
                ]
              },
              {
                "text": "Meera stiegen Tränen in die Augen. „Was ist denn Dipavali ohne ein einziges Licht?“",
                "audio": "the-last-lamp/d370569aac7d966cc5a8a297e0870a29.m4a",
                "durationMs": 6160,
                "words": [
                  { "from": 0, "to": 5, "startMs": 90, "endMs": 415 },
                  { "from": 6, "to": 13, "startMs": 465, "endMs": 815 },
                  { "from": 14, "to": 20, "startMs": 865, "endMs": 1215 },
                  { "from": 21, "to": 23, "startMs": 1265, "endMs": 1340 },
                  { "from": 24, "to": 27, "startMs": 1390, "endMs": 1515 },
                  { "from": 28, "to": 33, "startMs": 1565, "endMs": 2240 },
                  { "from": 36, "to": 39, "startMs": 2715, "endMs": 2940 },
                  { "from": 40, "to": 43, "startMs": 2990, "endMs": 3140 },
                  { "from": 44, "to": 48, "startMs": 3190, "endMs": 3365 },
                  { "from": 49, "to": 57, "startMs": 3415, "endMs": 3940 },
                  { "from": 58, "to": 62, "startMs": 3990, "endMs": 4265 },
                  { "from": 63, "to": 66, "startMs": 4315, "endMs": 4390 },
                  { "from": 67, "to": 75, "startMs": 4415, "endMs": 4865 },
                  { "from": 76, "to": 81, "startMs": 4915, "endMs": 5460 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/9f10c7536465447b39cd80bd92188dab.webp",
          "lines": {
            "en": [
              {
                "text": "Then, far away at the end of the lane, she saw one speck of gold.",
                "audio": "the-last-lamp/bb0eb7c14d23ca49eec9374ca63290d9.m4a",
                "durationMs": 4620,
                "words": [
                  { "from": 0, "to": 4, "startMs": 60, "endMs": 335 },
                  { "from": 6, "to": 9, "startMs": 460, "endMs": 660 },
                  { "from": 10, "to": 14, "startMs": 710, "endMs": 985 },
                  { "from": 15, "to": 17, "startMs": 1010, "endMs": 1060 },
                  { "from": 18, "to": 21, "startMs": 1085, "endMs": 1185 },
                  { "from": 22, "to": 25, "startMs": 1235, "endMs": 1335 },
                  { "from": 26, "to": 28, "startMs": 1360, "endMs": 1410 },
                  { "from": 29, "to": 32, "startMs": 1435, "endMs": 1485 },
                  { "from": 33, "to": 37, "startMs": 1535, "endMs": 2185 },
                  { "from": 39, "to": 42, "startMs": 2360, "endMs": 2460 },
                  { "from": 43, "to": 46, "startMs": 2535, "endMs": 2710 },
                  { "from": 47, "to": 50, "startMs": 2810, "endMs": 3010 },
                  { "from": 51, "to": 56, "startMs": 3060, "endMs": 3285 },
                  { "from": 57, "to": 59, "startMs": 3310, "endMs": 3385 },
                  { "from": 60, "to": 64, "startMs": 3435, "endMs": 3920 }
                ]
              },
              {
                "text": "It trembled. It ducked. It stood up straight again.",
                "audio": "the-last-lamp/8113aa22ff06dd3b106141177afac34c.m4a",
                "durationMs": 4350,
                "words": [
                  { "from": 0, "to": 2, "startMs": 55, "endMs": 130 },
                  { "from": 3, "to": 11, "startMs": 180, "endMs": 705 },
                  { "from": 13, "to": 15, "startMs": 1130, "endMs": 1230 },
                  { "from": 16, "to": 22, "startMs": 1305, "endMs": 1955 },
                  { "from": 24, "to": 26, "startMs": 2430, "endMs": 2505 },
                  { "from": 27, "to": 32, "startMs": 2555, "endMs": 2705 },
                  { "from": 33, "to": 35, "startMs": 2730, "endMs": 2855 },
                  { "from": 36, "to": 44, "startMs": 2905, "endMs": 3155 },
                  { "from": 45, "to": 50, "startMs": 3180, "endMs": 3650 }
                ]
              },
              {
                "text": "“Grandmother, look! It’s the lamp I gave away!”",
                "audio": "the-last-lamp/f8b53332d623f8fdd07c365d1f1092af.m4a",
                "durationMs": 3660,
                "words": [
                  { "from": 1, "to": 12, "startMs": 70, "endMs": 620 },
                  { "from": 14, "to": 18, "startMs": 695, "endMs": 1145 },
                  { "from": 20, "to": 24, "startMs": 1595, "endMs": 1745 },
                  { "from": 25, "to": 28, "startMs": 1795, "endMs": 1870 },
                  { "from": 29, "to": 33, "startMs": 1920, "endMs": 2195 },
                  { "from": 34, "to": 35, "startMs": 2220, "endMs": 2245 },
                  { "from": 36, "to": 40, "startMs": 2270, "endMs": 2445 },
                  { "from": 41, "to": 45, "startMs": 2495, "endMs": 2960 }
                ]
              }
            ],
            "hi": [
              {
                "text": "तभी दूर, गली के छोर पर, उसे एक नन्ही सी सुनहरी चमक दिखी।",
                "audio": "the-last-lamp/336bf40ee9752b3ba0113b59da617e08.m4a",
                "durationMs": 5830,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 335 },
                  { "from": 4, "to": 7, "startMs": 410, "endMs": 835 },
                  { "from": 9, "to": 12, "startMs": 1010, "endMs": 1310 },
                  { "from": 13, "to": 15, "startMs": 1360, "endMs": 1485 },
                  { "from": 16, "to": 19, "startMs": 1560, "endMs": 1810 },
                  { "from": 20, "to": 22, "startMs": 1860, "endMs": 2235 },
                  { "from": 24, "to": 27, "startMs": 2385, "endMs": 2735 },
                  { "from": 28, "to": 30, "startMs": 2810, "endMs": 3035 },
                  { "from": 31, "to": 36, "startMs": 3135, "endMs": 3435 },
                  { "from": 37, "to": 39, "startMs": 3510, "endMs": 3660 },
                  { "from": 40, "to": 46, "startMs": 3760, "endMs": 4210 },
                  { "from": 47, "to": 50, "startMs": 4310, "endMs": 4660 },
                  { "from": 51, "to": 55, "startMs": 4710, "endMs": 5130 }
                ],
                "latin": "Tabhi door, gali ke chhor par, use ek nanhi si sunehri chamak dikhi."
              },
              {
                "text": "वह काँपी। वह झुकी। वह फिर तनकर खड़ी हो गई।",
                "audio": "the-last-lamp/070e55b8829f42d350593ee95098e423.m4a",
                "durationMs": 5160,
                "words": [
                  { "from": 0, "to": 2, "startMs": 80, "endMs": 255 },
                  { "from": 3, "to": 8, "startMs": 355, "endMs": 880 },
                  { "from": 10, "to": 12, "startMs": 1355, "endMs": 1555 },
                  { "from": 13, "to": 17, "startMs": 1655, "endMs": 2155 },
                  { "from": 19, "to": 21, "startMs": 2655, "endMs": 2830 },
                  { "from": 22, "to": 25, "startMs": 2905, "endMs": 3105 },
                  { "from": 26, "to": 30, "startMs": 3155, "endMs": 3580 },
                  { "from": 31, "to": 35, "startMs": 3630, "endMs": 3905 },
                  { "from": 36, "to": 38, "startMs": 3955, "endMs": 4080 },
                  { "from": 39, "to": 41, "startMs": 4130, "endMs": 4460 }
                ],
                "latin": "Woh kaampi. Woh jhuki. Woh phir tankar khadi ho gayi."
              },
              {
                "text": "“दादी, देखो! यह तो वही दीया है जो मैं दे आई थी!”",
                "audio": "the-last-lamp/1ac6e3e87a142d2b8110deeb0b735dbc.m4a",
                "durationMs": 4920,
                "words": [
                  { "from": 1, "to": 5, "startMs": 115, "endMs": 540 },
                  { "from": 7, "to": 11, "startMs": 690, "endMs": 1265 },
                  { "from": 13, "to": 15, "startMs": 1765, "endMs": 1915 },
                  { "from": 16, "to": 18, "startMs": 1990, "endMs": 2090 },
                  { "from": 19, "to": 22, "startMs": 2140, "endMs": 2365 },
                  { "from": 23, "to": 27, "startMs": 2440, "endMs": 2715 },
                  { "from": 28, "to": 30, "startMs": 2765, "endMs": 2990 },
                  { "from": 31, "to": 33, "startMs": 3090, "endMs": 3240 },
                  { "from": 34, "to": 37, "startMs": 3290, "endMs": 3440 },
                  { "from": 38, "to": 40, "startMs": 3490, "endMs": 3640 },
                  { "from": 41, "to": 43, "startMs": 3690, "endMs": 3890 },
                  { "from": 44, "to": 46, "startMs": 3940, "endMs": 4220 }
                ],
                "latin": "“Daadi, dekho! Yeh to vahi deeya hai jo main de aai thi!”"
              }
            ],
            "ta": [
              {
                "text": "அப்போது தூரத்தில், தெருக் கடைசியில், ஒரு தங்கப் புள்ளி அவள் கண்ணில் பட்டது.",
                "audio": "the-last-lamp/8f9d64ace67d4be01d3cfe0ca9933636.m4a",
                "durationMs": 6150,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 515 },
                  { "from": 8, "to": 17, "startMs": 615, "endMs": 1340 },
                  { "from": 19, "to": 25, "startMs": 1515, "endMs": 1840 },
                  { "from": 26, "to": 35, "startMs": 1890, "endMs": 2690 },
                  { "from": 37, "to": 40, "startMs": 2865, "endMs": 3115 },
                  { "from": 41, "to": 47, "startMs": 3190, "endMs": 3590 },
                  { "from": 48, "to": 54, "startMs": 3665, "endMs": 4015 },
                  { "from": 55, "to": 59, "startMs": 4090, "endMs": 4365 },
                  { "from": 60, "to": 67, "startMs": 4415, "endMs": 4765 },
                  { "from": 68, "to": 74, "startMs": 4815, "endMs": 5450 }
                ],
                "latin": "Appodhu dhoorathil, theru kadaisiyil, oru thanga pulli aval kannil pattadhu."
              },
              {
                "text": "அது நடுங்கியது. குனிந்தது. மீண்டும் நிமிர்ந்து நின்றது.",
                "audio": "the-last-lamp/97fc2d8654e138724dcd8d9e9d56f008.m4a",
                "durationMs": 5330,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 355 },
                  { "from": 4, "to": 14, "startMs": 455, "endMs": 1255 },
                  { "from": 16, "to": 25, "startMs": 1755, "endMs": 2530 },
                  { "from": 27, "to": 35, "startMs": 3080, "endMs": 3530 },
                  { "from": 36, "to": 46, "startMs": 3605, "endMs": 4030 },
                  { "from": 47, "to": 54, "startMs": 4080, "endMs": 4630 }
                ],
                "latin": "Adhu nadungiyadhu. Kunindhadhu. Meendum nimirndhu nindradhu."
              },
              {
                "text": "“பாட்டி, பாருங்கள்! அது நான் கொடுத்த விளக்கு!”",
                "audio": "the-last-lamp/dc7943a3c84ae1a52f2ad492b32b3aa0.m4a",
                "durationMs": 4240,
                "words": [
                  { "from": 1, "to": 7, "startMs": 55, "endMs": 580 },
                  { "from": 9, "to": 18, "startMs": 730, "endMs": 1505 },
                  { "from": 20, "to": 23, "startMs": 1955, "endMs": 2155 },
                  { "from": 24, "to": 28, "startMs": 2205, "endMs": 2455 },
                  { "from": 29, "to": 36, "startMs": 2505, "endMs": 2930 },
                  { "from": 37, "to": 44, "startMs": 2980, "endMs": 3540 }
                ],
                "latin": "“Paatti, paarungal! Adhu naan kodutha vilakku!”"
              }
            ],
            "kn": [
              {
                "text": "ಆಗ ದೂರದಲ್ಲಿ, ಬೀದಿಯ ತುದಿಯಲ್ಲಿ, ಅವಳಿಗೆ ಒಂದು ಚಿನ್ನದ ಚುಕ್ಕಿ ಕಂಡಿತು.",
                "audio": "the-last-lamp/415de5520c02a58a9e89f52bba7a0997.m4a",
                "durationMs": 6220,
                "words": [
                  { "from": 0, "to": 2, "startMs": 55, "endMs": 380 },
                  { "from": 3, "to": 11, "startMs": 480, "endMs": 1305 },
                  { "from": 13, "to": 18, "startMs": 1555, "endMs": 1955 },
                  { "from": 19, "to": 28, "startMs": 2030, "endMs": 2755 },
                  { "from": 30, "to": 36, "startMs": 2955, "endMs": 3555 },
                  { "from": 37, "to": 41, "startMs": 3630, "endMs": 3930 },
                  { "from": 42, "to": 48, "startMs": 4030, "endMs": 4480 },
                  { "from": 49, "to": 55, "startMs": 4555, "endMs": 4880 },
                  { "from": 56, "to": 62, "startMs": 4930, "endMs": 5520 }
                ],
                "latin": "Aaga dooradalli, beediya tudiyalli, avalige ondu chinnada chukki kanditu."
              },
              {
                "text": "ಅದು ನಡುಗಿತು. ಬಾಗಿತು. ಮತ್ತೆ ನೆಟ್ಟಗೆ ನಿಂತಿತು.",
                "audio": "the-last-lamp/324f2b4d20d5f4492b08e7de13423496.m4a",
                "durationMs": 5190,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 355 },
                  { "from": 4, "to": 11, "startMs": 455, "endMs": 1280 },
                  { "from": 13, "to": 19, "startMs": 1830, "endMs": 2430 },
                  { "from": 21, "to": 26, "startMs": 2880, "endMs": 3280 },
                  { "from": 27, "to": 34, "startMs": 3330, "endMs": 3805 },
                  { "from": 35, "to": 42, "startMs": 3855, "endMs": 4490 }
                ],
                "latin": "Adu nadugitu. Baagitu. Matte nettage nintitu."
              },
              {
                "text": "“ಅಜ್ಜಿ, ನೋಡಿ! ಅದು ನಾನು ಕೊಟ್ಟ ಹಣತೆ!”",
                "audio": "the-last-lamp/3e1f7f44f45c2942f3853d1442788b00.m4a",
                "durationMs": 3870,
                "words": [
                  { "from": 1, "to": 6, "startMs": 50, "endMs": 490 },
                  { "from": 8, "to": 12, "startMs": 640, "endMs": 1115 },
                  { "from": 14, "to": 17, "startMs": 1590, "endMs": 1815 },
                  { "from": 18, "to": 22, "startMs": 1890, "endMs": 2165 },
                  { "from": 23, "to": 28, "startMs": 2215, "endMs": 2540 },
                  { "from": 29, "to": 33, "startMs": 2590, "endMs": 3170 }
                ],
                "latin": "“Ajji, nodi! Adu naanu kotta hanate!”"
              }
            ],
            "fr": [
              {
                "text": "C’est alors qu’elle vit, tout au bout de la ruelle, un petit point d’or.",
                "audio": "the-last-lamp/c8720c455005d9ad41027275474253eb.m4a",
                "durationMs": 4200,
                "words": [
                  { "from": 0, "to": 5, "startMs": 110, "endMs": 285 },
                  { "from": 6, "to": 11, "startMs": 335, "endMs": 585 },
                  { "from": 12, "to": 19, "startMs": 635, "endMs": 810 },
                  { "from": 20, "to": 23, "startMs": 860, "endMs": 1085 },
                  { "from": 25, "to": 29, "startMs": 1210, "endMs": 1385 },
                  { "from": 30, "to": 32, "startMs": 1435, "endMs": 1485 },
                  { "from": 33, "to": 37, "startMs": 1535, "endMs": 1610 },
                  { "from": 38, "to": 40, "startMs": 1635, "endMs": 1685 },
                  { "from": 41, "to": 43, "startMs": 1710, "endMs": 1810 },
                  { "from": 44, "to": 50, "startMs": 1860, "endMs": 2335 },
                  { "from": 52, "to": 54, "startMs": 2435, "endMs": 2535 },
                  { "from": 55, "to": 60, "startMs": 2585, "endMs": 2835 },
                  { "from": 61, "to": 66, "startMs": 2885, "endMs": 3060 },
                  { "from": 67, "to": 71, "startMs": 3110, "endMs": 3500 }
                ]
              },
              {
                "text": "Il trembla. Il se courba. Il se redressa.",
                "audio": "the-last-lamp/a422a0c9127f6f724672e18dcbc489c5.m4a",
                "durationMs": 3510,
                "words": [
                  { "from": 0, "to": 2, "startMs": 75, "endMs": 200 },
                  { "from": 3, "to": 10, "startMs": 250, "endMs": 650 },
                  { "from": 12, "to": 14, "startMs": 725, "endMs": 825 },
                  { "from": 15, "to": 17, "startMs": 875, "endMs": 975 },
                  { "from": 18, "to": 24, "startMs": 1025, "endMs": 1450 },
                  { "from": 26, "to": 28, "startMs": 1875, "endMs": 1975 },
                  { "from": 29, "to": 31, "startMs": 2025, "endMs": 2125 },
                  { "from": 32, "to": 40, "startMs": 2175, "endMs": 2810 }
                ]
              },
              {
                "text": "« Grand-mère, regarde ! C’est la lampe que j’ai donnée ! »",
                "audio": "the-last-lamp/806fa4682196460890f33f164db34b70.m4a",
                "durationMs": 3690,
                "words": [
                  { "from": 2, "to": 12, "startMs": 100, "endMs": 550 },
                  { "from": 14, "to": 21, "startMs": 625, "endMs": 1275 },
                  { "from": 24, "to": 29, "startMs": 1750, "endMs": 1850 },
                  { "from": 30, "to": 32, "startMs": 1875, "endMs": 1975 },
                  { "from": 33, "to": 38, "startMs": 2025, "endMs": 2250 },
                  { "from": 39, "to": 42, "startMs": 2300, "endMs": 2400 },
                  { "from": 43, "to": 47, "startMs": 2450, "endMs": 2550 },
                  { "from": 48, "to": 54, "startMs": 2600, "endMs": 2990 }
                ]
              }
            ],
            "es": [
              {
                "text": "Entonces, a lo lejos, al final de la calle, vio un puntito dorado.",
                "audio": "the-last-lamp/7c69e3b7cfa96357e1afa3467e2eb787.m4a",
                "durationMs": 4880,
                "words": [
                  { "from": 0, "to": 8, "startMs": 50, "endMs": 725 },
                  { "from": 10, "to": 11, "startMs": 800, "endMs": 825 },
                  { "from": 12, "to": 14, "startMs": 850, "endMs": 950 },
                  { "from": 15, "to": 20, "startMs": 1000, "endMs": 1625 },
                  { "from": 22, "to": 24, "startMs": 1725, "endMs": 1825 },
                  { "from": 25, "to": 30, "startMs": 1875, "endMs": 2150 },
                  { "from": 31, "to": 33, "startMs": 2175, "endMs": 2225 },
                  { "from": 34, "to": 36, "startMs": 2250, "endMs": 2350 },
                  { "from": 37, "to": 42, "startMs": 2400, "endMs": 2850 },
                  { "from": 44, "to": 47, "startMs": 2950, "endMs": 3075 },
                  { "from": 48, "to": 50, "startMs": 3100, "endMs": 3175 },
                  { "from": 51, "to": 58, "startMs": 3225, "endMs": 3650 },
                  { "from": 59, "to": 65, "startMs": 3675, "endMs": 4175 }
                ]
              },
              {
                "text": "El puntito tembló. Se agachó. Volvió a enderezarse.",
                "audio": "the-last-lamp/7c1bdc3923868a4e9d33192aeea6fbe8.m4a",
                "durationMs": 4610,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 10, "startMs": 150, "endMs": 575 },
                  { "from": 11, "to": 17, "startMs": 625, "endMs": 1125 },
                  { "from": 19, "to": 21, "startMs": 1525, "endMs": 1600 },
                  { "from": 22, "to": 28, "startMs": 1625, "endMs": 2175 },
                  { "from": 30, "to": 36, "startMs": 2600, "endMs": 2975 },
                  { "from": 37, "to": 38, "startMs": 3000, "endMs": 3025 },
                  { "from": 39, "to": 50, "startMs": 3050, "endMs": 3900 }
                ]
              },
              {
                "text": "«¡Mira, abuela! ¡Es la lámpara que regalé!»",
                "audio": "the-last-lamp/9a4bc58b0f9e8b67add1a6d03398020f.m4a",
                "durationMs": 3580,
                "words": [
                  { "from": 2, "to": 6, "startMs": 50, "endMs": 425 },
                  { "from": 8, "to": 14, "startMs": 500, "endMs": 1025 },
                  { "from": 17, "to": 19, "startMs": 1425, "endMs": 1575 },
                  { "from": 20, "to": 22, "startMs": 1625, "endMs": 1700 },
                  { "from": 23, "to": 30, "startMs": 1725, "endMs": 2125 },
                  { "from": 31, "to": 34, "startMs": 2175, "endMs": 2275 },
                  { "from": 35, "to": 41, "startMs": 2325, "endMs": 2875 }
                ]
              }
            ],
            "de": [
              {
                "text": "Da sah sie weit hinten, am Ende der Gasse, ein goldenes Pünktchen.",
                "audio": "the-last-lamp/321b751e4490643412a8b42a5e1ed79e.m4a",
                "durationMs": 4530,
                "words": [
                  { "from": 0, "to": 2, "startMs": 65, "endMs": 190 },
                  { "from": 3, "to": 6, "startMs": 240, "endMs": 390 },
                  { "from": 7, "to": 10, "startMs": 415, "endMs": 515 },
                  { "from": 11, "to": 15, "startMs": 540, "endMs": 740 },
                  { "from": 16, "to": 22, "startMs": 790, "endMs": 1290 },
                  { "from": 24, "to": 26, "startMs": 1390, "endMs": 1490 },
                  { "from": 27, "to": 31, "startMs": 1515, "endMs": 1765 },
                  { "from": 32, "to": 35, "startMs": 1815, "endMs": 1965 },
                  { "from": 36, "to": 41, "startMs": 2015, "endMs": 2440 },
                  { "from": 43, "to": 46, "startMs": 2515, "endMs": 2615 },
                  { "from": 47, "to": 55, "startMs": 2665, "endMs": 3115 },
                  { "from": 56, "to": 65, "startMs": 3165, "endMs": 3830 }
                ]
              },
              {
                "text": "Es zitterte. Es duckte sich. Es richtete sich wieder auf.",
                "audio": "the-last-lamp/fea806ef130dee0235f197b06eaca58a.m4a",
                "durationMs": 4370,
                "words": [
                  { "from": 0, "to": 2, "startMs": 75, "endMs": 175 },
                  { "from": 3, "to": 11, "startMs": 250, "endMs": 725 },
                  { "from": 13, "to": 15, "startMs": 800, "endMs": 900 },
                  { "from": 16, "to": 22, "startMs": 950, "endMs": 1225 },
                  { "from": 23, "to": 27, "startMs": 1275, "endMs": 1575 },
                  { "from": 29, "to": 31, "startMs": 2000, "endMs": 2100 },
                  { "from": 32, "to": 40, "startMs": 2150, "endMs": 2575 },
                  { "from": 41, "to": 45, "startMs": 2625, "endMs": 2800 },
                  { "from": 46, "to": 52, "startMs": 2850, "endMs": 3150 },
                  { "from": 53, "to": 56, "startMs": 3200, "endMs": 3670 }
                ]
              },
              {
                "text": "„Großmutter, schau! Das ist die Lampe, die ich verschenkt habe!“",
                "audio": "the-last-lamp/ac64d9ee1e189cde04ac8d3ea14fff3a.m4a",
                "durationMs": 3990,
                "words": [
                  { "from": 1, "to": 11, "startMs": 75, "endMs": 675 },
                  { "from": 13, "to": 18, "startMs": 800, "endMs": 1000 },
                  { "from": 20, "to": 23, "startMs": 1075, "endMs": 1225 },
                  { "from": 24, "to": 27, "startMs": 1275, "endMs": 1400 },
                  { "from": 28, "to": 31, "startMs": 1450, "endMs": 1575 },
                  { "from": 32, "to": 37, "startMs": 1625, "endMs": 1950 },
                  { "from": 39, "to": 42, "startMs": 2000, "endMs": 2125 },
                  { "from": 43, "to": 46, "startMs": 2150, "endMs": 2250 },
                  { "from": 47, "to": 57, "startMs": 2300, "endMs": 2800 },
                  { "from": 58, "to": 62, "startMs": 2850, "endMs": 3290 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/1730b50b0997af2a532dddfcf0c66963.webp",
          "lines": {
            "en": [
              {
                "text": "Velu and Meera dried the wicks and lit lamp after lamp from that one small flame.",
                "audio": "the-last-lamp/f380d3aa28eb24c267b0d763462f195d.m4a",
                "durationMs": 5790,
                "words": [
                  { "from": 0, "to": 4, "startMs": 75, "endMs": 450 },
                  { "from": 5, "to": 8, "startMs": 500, "endMs": 575 },
                  { "from": 9, "to": 14, "startMs": 625, "endMs": 1000 },
                  { "from": 15, "to": 20, "startMs": 1100, "endMs": 1350 },
                  { "from": 21, "to": 24, "startMs": 1375, "endMs": 1425 },
                  { "from": 25, "to": 30, "startMs": 1475, "endMs": 2000 },
                  { "from": 31, "to": 34, "startMs": 2075, "endMs": 2150 },
                  { "from": 35, "to": 38, "startMs": 2200, "endMs": 2375 },
                  { "from": 39, "to": 43, "startMs": 2425, "endMs": 2700 },
                  { "from": 44, "to": 49, "startMs": 2750, "endMs": 2975 },
                  { "from": 50, "to": 54, "startMs": 3025, "endMs": 3475 },
                  { "from": 55, "to": 59, "startMs": 3550, "endMs": 3675 },
                  { "from": 60, "to": 64, "startMs": 3725, "endMs": 3900 },
                  { "from": 65, "to": 68, "startMs": 3975, "endMs": 4175 },
                  { "from": 69, "to": 74, "startMs": 4250, "endMs": 4575 },
                  { "from": 75, "to": 80, "startMs": 4650, "endMs": 5090 }
                ]
              },
              {
                "text": "From hand to hand, from door to door, the light travelled up the lane.",
                "audio": "the-last-lamp/a14558ecee02a21eedc541e3e477cac8.m4a",
                "durationMs": 4650,
                "words": [
                  { "from": 0, "to": 4, "startMs": 60, "endMs": 235 },
                  { "from": 5, "to": 9, "startMs": 285, "endMs": 535 },
                  { "from": 10, "to": 12, "startMs": 585, "endMs": 660 },
                  { "from": 13, "to": 17, "startMs": 710, "endMs": 1160 },
                  { "from": 19, "to": 23, "startMs": 1260, "endMs": 1410 },
                  { "from": 24, "to": 28, "startMs": 1460, "endMs": 1635 },
                  { "from": 29, "to": 31, "startMs": 1685, "endMs": 1760 },
                  { "from": 32, "to": 36, "startMs": 1810, "endMs": 2285 },
                  { "from": 38, "to": 41, "startMs": 2410, "endMs": 2485 },
                  { "from": 42, "to": 47, "startMs": 2535, "endMs": 2785 },
                  { "from": 48, "to": 57, "startMs": 2835, "endMs": 3235 },
                  { "from": 58, "to": 60, "startMs": 3260, "endMs": 3385 },
                  { "from": 61, "to": 64, "startMs": 3410, "endMs": 3460 },
                  { "from": 65, "to": 69, "startMs": 3510, "endMs": 3950 }
                ]
              },
              {
                "text": "Meera looked back at Velu’s flame. It was not one bit smaller.",
                "audio": "the-last-lamp/2ba0c215a04f340c0a504066da8fa1f1.m4a",
                "durationMs": 4930,
                "words": [
                  { "from": 0, "to": 5, "startMs": 100, "endMs": 400 },
                  { "from": 6, "to": 12, "startMs": 450, "endMs": 650 },
                  { "from": 13, "to": 17, "startMs": 700, "endMs": 950 },
                  { "from": 18, "to": 20, "startMs": 975, "endMs": 1025 },
                  { "from": 21, "to": 27, "startMs": 1075, "endMs": 1475 },
                  { "from": 28, "to": 33, "startMs": 1525, "endMs": 2200 },
                  { "from": 35, "to": 37, "startMs": 2675, "endMs": 2750 },
                  { "from": 38, "to": 41, "startMs": 2775, "endMs": 2900 },
                  { "from": 42, "to": 45, "startMs": 2950, "endMs": 3150 },
                  { "from": 46, "to": 49, "startMs": 3200, "endMs": 3375 },
                  { "from": 50, "to": 53, "startMs": 3425, "endMs": 3575 },
                  { "from": 54, "to": 61, "startMs": 3650, "endMs": 4230 }
                ]
              }
            ],
            "hi": [
              {
                "text": "वेलु काका और मीरा ने बातियाँ सुखाईं, और उसी नन्ही लौ से एक के बाद एक दीये जलाए।",
                "audio": "the-last-lamp/7c3414643d86c790c6338f99c2033479.m4a",
                "durationMs": 7660,
                "words": [
                  { "from": 0, "to": 4, "startMs": 110, "endMs": 385 },
                  { "from": 5, "to": 9, "startMs": 460, "endMs": 985 },
                  { "from": 10, "to": 12, "startMs": 1085, "endMs": 1235 },
                  { "from": 13, "to": 17, "startMs": 1310, "endMs": 1660 },
                  { "from": 18, "to": 20, "startMs": 1710, "endMs": 1860 },
                  { "from": 21, "to": 28, "startMs": 1935, "endMs": 2410 },
                  { "from": 29, "to": 35, "startMs": 2485, "endMs": 3310 },
                  { "from": 37, "to": 39, "startMs": 3485, "endMs": 3635 },
                  { "from": 40, "to": 43, "startMs": 3685, "endMs": 3985 },
                  { "from": 44, "to": 49, "startMs": 4060, "endMs": 4360 },
                  { "from": 50, "to": 52, "startMs": 4435, "endMs": 4635 },
                  { "from": 53, "to": 55, "startMs": 4710, "endMs": 4985 },
                  { "from": 56, "to": 58, "startMs": 5085, "endMs": 5310 },
                  { "from": 59, "to": 61, "startMs": 5360, "endMs": 5485 },
                  { "from": 62, "to": 65, "startMs": 5535, "endMs": 5935 },
                  { "from": 66, "to": 68, "startMs": 6060, "endMs": 6235 },
                  { "from": 69, "to": 73, "startMs": 6310, "endMs": 6510 },
                  { "from": 74, "to": 78, "startMs": 6560, "endMs": 6960 }
                ],
                "latin": "Velu kaaka aur meera ne baatiyaan sukhaain, aur usi nanhi lau se ek ke baad ek deeye jalaaye."
              },
              {
                "text": "एक हाथ से दूसरे हाथ, एक घर से दूसरे घर, रोशनी गली में बढ़ती गई।",
                "audio": "the-last-lamp/f402586b01c6ac1cc29d7f4280c78ebd.m4a",
                "durationMs": 6470,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 265 },
                  { "from": 3, "to": 6, "startMs": 340, "endMs": 640 },
                  { "from": 7, "to": 9, "startMs": 690, "endMs": 840 },
                  { "from": 10, "to": 15, "startMs": 915, "endMs": 1340 },
                  { "from": 16, "to": 19, "startMs": 1390, "endMs": 1890 },
                  { "from": 21, "to": 23, "startMs": 2065, "endMs": 2290 },
                  { "from": 24, "to": 26, "startMs": 2365, "endMs": 2590 },
                  { "from": 27, "to": 29, "startMs": 2665, "endMs": 2840 },
                  { "from": 30, "to": 35, "startMs": 2915, "endMs": 3290 },
                  { "from": 36, "to": 38, "startMs": 3340, "endMs": 3790 },
                  { "from": 40, "to": 45, "startMs": 3965, "endMs": 4415 },
                  { "from": 46, "to": 49, "startMs": 4490, "endMs": 4790 },
                  { "from": 50, "to": 53, "startMs": 4840, "endMs": 4990 },
                  { "from": 54, "to": 59, "startMs": 5040, "endMs": 5440 },
                  { "from": 60, "to": 62, "startMs": 5490, "endMs": 5770 }
                ],
                "latin": "Ek haath se doosre haath, ek ghar se doosre ghar, roshni gali mein badhti gayi."
              },
              {
                "text": "मीरा ने मुड़कर वेलु काका के दीये की लौ देखी। वह ज़रा भी छोटी नहीं हुई थी।",
                "audio": "the-last-lamp/43d093c89170ef2ce594d883161219f9.m4a",
                "durationMs": 7140,
                "words": [
                  { "from": 0, "to": 4, "startMs": 110, "endMs": 460 },
                  { "from": 5, "to": 7, "startMs": 510, "endMs": 660 },
                  { "from": 8, "to": 14, "startMs": 735, "endMs": 1385 },
                  { "from": 15, "to": 19, "startMs": 1510, "endMs": 1785 },
                  { "from": 20, "to": 24, "startMs": 1860, "endMs": 2260 },
                  { "from": 25, "to": 27, "startMs": 2310, "endMs": 2435 },
                  { "from": 28, "to": 32, "startMs": 2535, "endMs": 2835 },
                  { "from": 33, "to": 35, "startMs": 2885, "endMs": 3010 },
                  { "from": 36, "to": 38, "startMs": 3060, "endMs": 3185 },
                  { "from": 39, "to": 43, "startMs": 3235, "endMs": 3785 },
                  { "from": 45, "to": 47, "startMs": 4285, "endMs": 4485 },
                  { "from": 48, "to": 52, "startMs": 4635, "endMs": 4885 },
                  { "from": 53, "to": 55, "startMs": 4935, "endMs": 5160 },
                  { "from": 56, "to": 60, "startMs": 5285, "endMs": 5635 },
                  { "from": 61, "to": 65, "startMs": 5685, "endMs": 5910 },
                  { "from": 66, "to": 69, "startMs": 5960, "endMs": 6160 },
                  { "from": 70, "to": 72, "startMs": 6210, "endMs": 6440 }
                ],
                "latin": "Meera ne mudkar velu kaaka ke deeye ki lau dekhi. Woh zara bhi chhoti nahin hui thi."
              }
            ],
            "ta": [
              {
                "text": "வேலு தாத்தாவும் மீராவும் திரிகளை உலர்த்தி, அந்த ஒரே சிறு சுடரிலிருந்து ஒவ்வொரு விளக்காக ஏற்றினார்கள்.",
                "audio": "the-last-lamp/af60f65553256804c1e5582e779cf3d2.m4a",
                "durationMs": 8800,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 400 },
                  { "from": 5, "to": 15, "startMs": 475, "endMs": 1200 },
                  { "from": 16, "to": 24, "startMs": 1325, "endMs": 2000 },
                  { "from": 25, "to": 32, "startMs": 2100, "endMs": 2625 },
                  { "from": 33, "to": 41, "startMs": 2700, "endMs": 3400 },
                  { "from": 43, "to": 47, "startMs": 3625, "endMs": 3975 },
                  { "from": 48, "to": 51, "startMs": 4050, "endMs": 4325 },
                  { "from": 52, "to": 56, "startMs": 4400, "endMs": 4700 },
                  { "from": 57, "to": 70, "startMs": 4800, "endMs": 5725 },
                  { "from": 71, "to": 78, "startMs": 5875, "endMs": 6375 },
                  { "from": 79, "to": 87, "startMs": 6475, "endMs": 7125 },
                  { "from": 88, "to": 100, "startMs": 7225, "endMs": 8100 }
                ],
                "latin": "Velu thaathaavum meeraavum thirigalai ularthi, andha ore siru sudarilirundhu ovvoru vilakkaaga etrinaargal."
              },
              {
                "text": "கைக்குக் கை, வாசலுக்கு வாசல் என்று வெளிச்சம் தெரு முழுவதும் பரவியது.",
                "audio": "the-last-lamp/2aae2af5eab608949107f69718bf5baa.m4a",
                "durationMs": 6320,
                "words": [
                  { "from": 0, "to": 8, "startMs": 50, "endMs": 480 },
                  { "from": 9, "to": 11, "startMs": 530, "endMs": 880 },
                  { "from": 13, "to": 22, "startMs": 1105, "endMs": 1830 },
                  { "from": 23, "to": 28, "startMs": 1905, "endMs": 2605 },
                  { "from": 29, "to": 34, "startMs": 2755, "endMs": 3055 },
                  { "from": 35, "to": 44, "startMs": 3130, "endMs": 3630 },
                  { "from": 45, "to": 49, "startMs": 3680, "endMs": 4180 },
                  { "from": 50, "to": 59, "startMs": 4330, "endMs": 4855 },
                  { "from": 60, "to": 67, "startMs": 4930, "endMs": 5620 }
                ],
                "latin": "Kaikku kai, vaasalukku vaasal endru velicham theru muzhuvadhum paraviyadhu."
              },
              {
                "text": "வேலு தாத்தாவின் விளக்கை மீரா திரும்பிப் பார்த்தாள். அதன் சுடர் கொஞ்சம்கூடக் குறையவில்லை.",
                "audio": "the-last-lamp/771f4ae7e83e195d3903d71acad59db0.m4a",
                "durationMs": 7270,
                "words": [
                  { "from": 0, "to": 4, "startMs": 110, "endMs": 410 },
                  { "from": 5, "to": 15, "startMs": 485, "endMs": 1135 },
                  { "from": 16, "to": 23, "startMs": 1210, "endMs": 1610 },
                  { "from": 24, "to": 28, "startMs": 1710, "endMs": 2235 },
                  { "from": 29, "to": 39, "startMs": 2360, "endMs": 2835 },
                  { "from": 40, "to": 50, "startMs": 2910, "endMs": 3660 },
                  { "from": 52, "to": 56, "startMs": 4135, "endMs": 4435 },
                  { "from": 57, "to": 62, "startMs": 4510, "endMs": 4885 },
                  { "from": 63, "to": 75, "startMs": 4960, "endMs": 5710 },
                  { "from": 76, "to": 87, "startMs": 5785, "endMs": 6570 }
                ],
                "latin": "Velu thaathaavin vilakkai meeraa thirumbi paarthaal. Adhan sudar konjamgooda kuraiyavillai."
              }
            ],
            "kn": [
              {
                "text": "ವೇಲು ತಾತ ಮತ್ತು ಮೀರಾ ಬತ್ತಿಗಳನ್ನು ಒಣಗಿಸಿ, ಆ ಪುಟ್ಟ ದೀಪದಿಂದಲೇ ಒಂದೊಂದೇ ಹಣತೆ ಹಚ್ಚಿದರು.",
                "audio": "the-last-lamp/eb859ae0379ee124438c69c5228abb74.m4a",
                "durationMs": 8060,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 375 },
                  { "from": 5, "to": 8, "startMs": 450, "endMs": 850 },
                  { "from": 9, "to": 14, "startMs": 925, "endMs": 1250 },
                  { "from": 15, "to": 19, "startMs": 1350, "endMs": 1900 },
                  { "from": 20, "to": 31, "startMs": 2050, "endMs": 2875 },
                  { "from": 32, "to": 38, "startMs": 2975, "endMs": 3800 },
                  { "from": 40, "to": 41, "startMs": 4025, "endMs": 4125 },
                  { "from": 42, "to": 47, "startMs": 4200, "endMs": 4550 },
                  { "from": 48, "to": 57, "startMs": 4650, "endMs": 5600 },
                  { "from": 58, "to": 65, "startMs": 5700, "endMs": 6225 },
                  { "from": 66, "to": 70, "startMs": 6275, "endMs": 6675 },
                  { "from": 71, "to": 79, "startMs": 6725, "endMs": 7360 }
                ],
                "latin": "Velu taata mattu meeraa battigalannu onagisi, aa putta deepadindale ondonde hanate hacchidaru."
              },
              {
                "text": "ಕೈಯಿಂದ ಕೈಗೆ, ಬಾಗಿಲಿಂದ ಬಾಗಿಲಿಗೆ, ಬೆಳಕು ಬೀದಿಯುದ್ದಕ್ಕೂ ಹರಡಿತು.",
                "audio": "the-last-lamp/69c78f6b79a9ba052a4e318592c76979.m4a",
                "durationMs": 5820,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 565 },
                  { "from": 7, "to": 11, "startMs": 640, "endMs": 1190 },
                  { "from": 13, "to": 21, "startMs": 1440, "endMs": 2140 },
                  { "from": 22, "to": 30, "startMs": 2215, "endMs": 2915 },
                  { "from": 32, "to": 37, "startMs": 3165, "endMs": 3615 },
                  { "from": 38, "to": 51, "startMs": 3715, "endMs": 4440 },
                  { "from": 52, "to": 58, "startMs": 4490, "endMs": 5120 }
                ],
                "latin": "Kaiyinda kaige, baagilinda baagilige, belaku beediyuddakkoo haraditu."
              },
              {
                "text": "ಮೀರಾ ವೇಲು ತಾತನ ದೀಪವನ್ನು ತಿರುಗಿ ನೋಡಿದಳು. ಅದರ ಬೆಳಕು ಸ್ವಲ್ಪವೂ ಕಡಿಮೆಯಾಗಿರಲಿಲ್ಲ.",
                "audio": "the-last-lamp/9ef9b54d54e8e60f2f4116614bf5f652.m4a",
                "durationMs": 7950,
                "words": [
                  { "from": 0, "to": 4, "startMs": 90, "endMs": 440 },
                  { "from": 5, "to": 9, "startMs": 515, "endMs": 815 },
                  { "from": 10, "to": 14, "startMs": 890, "endMs": 1540 },
                  { "from": 15, "to": 23, "startMs": 1690, "endMs": 2365 },
                  { "from": 24, "to": 30, "startMs": 2440, "endMs": 2915 },
                  { "from": 31, "to": 38, "startMs": 3040, "endMs": 3815 },
                  { "from": 40, "to": 43, "startMs": 4315, "endMs": 4640 },
                  { "from": 44, "to": 49, "startMs": 4715, "endMs": 5190 },
                  { "from": 50, "to": 58, "startMs": 5290, "endMs": 5965 },
                  { "from": 59, "to": 74, "startMs": 6065, "endMs": 7250 }
                ],
                "latin": "Meeraa velu taatana deepavannu tirugi nodidalu. Adara belaku svalpavoo kadimeyaagiralilla."
              }
            ],
            "fr": [
              {
                "text": "Vélou et Mira séchèrent les mèches et rallumèrent les lampes, une à une, à cette petite flamme.",
                "audio": "the-last-lamp/03162a45a1ace7f85559d2ed8d9b56dd.m4a",
                "durationMs": 5890,
                "words": [
                  { "from": 0, "to": 5, "startMs": 150, "endMs": 475 },
                  { "from": 6, "to": 8, "startMs": 550, "endMs": 600 },
                  { "from": 9, "to": 13, "startMs": 650, "endMs": 925 },
                  { "from": 14, "to": 23, "startMs": 1000, "endMs": 1350 },
                  { "from": 24, "to": 27, "startMs": 1375, "endMs": 1475 },
                  { "from": 28, "to": 34, "startMs": 1525, "endMs": 1875 },
                  { "from": 35, "to": 37, "startMs": 1925, "endMs": 1975 },
                  { "from": 38, "to": 49, "startMs": 2025, "endMs": 2425 },
                  { "from": 50, "to": 53, "startMs": 2450, "endMs": 2550 },
                  { "from": 54, "to": 60, "startMs": 2600, "endMs": 3075 },
                  { "from": 62, "to": 65, "startMs": 3250, "endMs": 3375 },
                  { "from": 66, "to": 67, "startMs": 3425, "endMs": 3475 },
                  { "from": 68, "to": 71, "startMs": 3525, "endMs": 3875 },
                  { "from": 73, "to": 74, "startMs": 4050, "endMs": 4100 },
                  { "from": 75, "to": 80, "startMs": 4150, "endMs": 4300 },
                  { "from": 81, "to": 87, "startMs": 4350, "endMs": 4650 },
                  { "from": 88, "to": 94, "startMs": 4725, "endMs": 5190 }
                ]
              },
              {
                "text": "De main en main, de porte en porte, la lumière remonta la ruelle.",
                "audio": "the-last-lamp/acfeb81a69888bb7dd445d97e0bdbcc4.m4a",
                "durationMs": 4610,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 7, "startMs": 250, "endMs": 425 },
                  { "from": 8, "to": 10, "startMs": 475, "endMs": 550 },
                  { "from": 11, "to": 15, "startMs": 600, "endMs": 825 },
                  { "from": 17, "to": 19, "startMs": 925, "endMs": 1025 },
                  { "from": 20, "to": 25, "startMs": 1075, "endMs": 1300 },
                  { "from": 26, "to": 28, "startMs": 1350, "endMs": 1450 },
                  { "from": 29, "to": 34, "startMs": 1525, "endMs": 2100 },
                  { "from": 36, "to": 38, "startMs": 2250, "endMs": 2350 },
                  { "from": 39, "to": 46, "startMs": 2400, "endMs": 2775 },
                  { "from": 47, "to": 54, "startMs": 2825, "endMs": 3200 },
                  { "from": 55, "to": 57, "startMs": 3225, "endMs": 3325 },
                  { "from": 58, "to": 64, "startMs": 3375, "endMs": 3910 }
                ]
              },
              {
                "text": "Mira se retourna vers la flamme de Vélou. Celle-ci n’avait pas du tout rapetissé.",
                "audio": "the-last-lamp/b25c34bd94f852868d3001f62719e68f.m4a",
                "durationMs": 5590,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 425 },
                  { "from": 5, "to": 7, "startMs": 500, "endMs": 600 },
                  { "from": 8, "to": 16, "startMs": 650, "endMs": 1150 },
                  { "from": 17, "to": 21, "startMs": 1225, "endMs": 1350 },
                  { "from": 22, "to": 24, "startMs": 1375, "endMs": 1475 },
                  { "from": 25, "to": 31, "startMs": 1550, "endMs": 1775 },
                  { "from": 32, "to": 34, "startMs": 1825, "endMs": 1925 },
                  { "from": 35, "to": 40, "startMs": 1975, "endMs": 2425 },
                  { "from": 42, "to": 50, "startMs": 2950, "endMs": 3400 },
                  { "from": 51, "to": 58, "startMs": 3450, "endMs": 3700 },
                  { "from": 59, "to": 62, "startMs": 3750, "endMs": 3850 },
                  { "from": 63, "to": 65, "startMs": 3900, "endMs": 4000 },
                  { "from": 66, "to": 70, "startMs": 4075, "endMs": 4175 },
                  { "from": 71, "to": 80, "startMs": 4225, "endMs": 4890 }
                ]
              }
            ],
            "es": [
              {
                "text": "Velu y Meera secaron las mechas y, con aquella llamita, encendieron una lámpara tras otra.",
                "audio": "the-last-lamp/218c43b42bdf20e248decebfc27b5b6e.m4a",
                "durationMs": 6300,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 325 },
                  { "from": 5, "to": 6, "startMs": 375, "endMs": 425 },
                  { "from": 7, "to": 12, "startMs": 475, "endMs": 775 },
                  { "from": 13, "to": 20, "startMs": 825, "endMs": 1225 },
                  { "from": 21, "to": 24, "startMs": 1250, "endMs": 1400 },
                  { "from": 25, "to": 31, "startMs": 1450, "endMs": 2000 },
                  { "from": 32, "to": 33, "startMs": 2075, "endMs": 2125 },
                  { "from": 35, "to": 38, "startMs": 2175, "endMs": 2300 },
                  { "from": 39, "to": 46, "startMs": 2350, "endMs": 2675 },
                  { "from": 47, "to": 54, "startMs": 2725, "endMs": 3500 },
                  { "from": 56, "to": 67, "startMs": 3625, "endMs": 4275 },
                  { "from": 68, "to": 71, "startMs": 4300, "endMs": 4475 },
                  { "from": 72, "to": 79, "startMs": 4525, "endMs": 4950 },
                  { "from": 80, "to": 84, "startMs": 4975, "endMs": 5175 },
                  { "from": 85, "to": 89, "startMs": 5200, "endMs": 5600 }
                ]
              },
              {
                "text": "De mano en mano, de puerta en puerta, la luz fue subiendo por la calle.",
                "audio": "the-last-lamp/25232c70f3a8f514849b1138376db010.m4a",
                "durationMs": 4960,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 7, "startMs": 175, "endMs": 425 },
                  { "from": 8, "to": 10, "startMs": 450, "endMs": 525 },
                  { "from": 11, "to": 15, "startMs": 575, "endMs": 1000 },
                  { "from": 17, "to": 19, "startMs": 1100, "endMs": 1200 },
                  { "from": 20, "to": 26, "startMs": 1250, "endMs": 1550 },
                  { "from": 27, "to": 29, "startMs": 1575, "endMs": 1675 },
                  { "from": 30, "to": 36, "startMs": 1725, "endMs": 2325 },
                  { "from": 38, "to": 40, "startMs": 2450, "endMs": 2550 },
                  { "from": 41, "to": 44, "startMs": 2600, "endMs": 2800 },
                  { "from": 45, "to": 48, "startMs": 2850, "endMs": 2975 },
                  { "from": 49, "to": 57, "startMs": 3025, "endMs": 3450 },
                  { "from": 58, "to": 61, "startMs": 3500, "endMs": 3625 },
                  { "from": 62, "to": 64, "startMs": 3650, "endMs": 3750 },
                  { "from": 65, "to": 70, "startMs": 3800, "endMs": 4250 }
                ]
              },
              {
                "text": "Meera se volvió hacia la llama de Velu. No era ni un poquito más pequeña.",
                "audio": "the-last-lamp/8ccd41ed4f2bb599850d3436070647c8.m4a",
                "durationMs": 5290,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 325 },
                  { "from": 6, "to": 8, "startMs": 375, "endMs": 475 },
                  { "from": 9, "to": 15, "startMs": 525, "endMs": 925 },
                  { "from": 16, "to": 21, "startMs": 950, "endMs": 1175 },
                  { "from": 22, "to": 24, "startMs": 1200, "endMs": 1300 },
                  { "from": 25, "to": 30, "startMs": 1350, "endMs": 1575 },
                  { "from": 31, "to": 33, "startMs": 1600, "endMs": 1675 },
                  { "from": 34, "to": 38, "startMs": 1700, "endMs": 2250 },
                  { "from": 40, "to": 42, "startMs": 2750, "endMs": 2875 },
                  { "from": 43, "to": 46, "startMs": 2900, "endMs": 3075 },
                  { "from": 47, "to": 49, "startMs": 3125, "endMs": 3200 },
                  { "from": 50, "to": 52, "startMs": 3225, "endMs": 3300 },
                  { "from": 53, "to": 60, "startMs": 3350, "endMs": 3725 },
                  { "from": 61, "to": 64, "startMs": 3775, "endMs": 3950 },
                  { "from": 65, "to": 72, "startMs": 4000, "endMs": 4590 }
                ]
              }
            ],
            "de": [
              {
                "text": "Velu und Meera trockneten die Dochte und entzündeten an der einen kleinen Flamme Lampe um Lampe.",
                "audio": "the-last-lamp/cb3a953b652983b45688053cbbfb6f64.m4a",
                "durationMs": 6350,
                "words": [
                  { "from": 0, "to": 4, "startMs": 70, "endMs": 345 },
                  { "from": 5, "to": 8, "startMs": 370, "endMs": 520 },
                  { "from": 9, "to": 14, "startMs": 570, "endMs": 845 },
                  { "from": 15, "to": 25, "startMs": 895, "endMs": 1595 },
                  { "from": 26, "to": 29, "startMs": 1670, "endMs": 1795 },
                  { "from": 30, "to": 36, "startMs": 1845, "endMs": 2120 },
                  { "from": 37, "to": 40, "startMs": 2145, "endMs": 2295 },
                  { "from": 41, "to": 52, "startMs": 2345, "endMs": 3095 },
                  { "from": 53, "to": 55, "startMs": 3170, "endMs": 3245 },
                  { "from": 56, "to": 59, "startMs": 3295, "endMs": 3470 },
                  { "from": 60, "to": 65, "startMs": 3520, "endMs": 3770 },
                  { "from": 66, "to": 73, "startMs": 3820, "endMs": 4195 },
                  { "from": 74, "to": 80, "startMs": 4270, "endMs": 4570 },
                  { "from": 81, "to": 86, "startMs": 4620, "endMs": 4920 },
                  { "from": 87, "to": 89, "startMs": 4970, "endMs": 5045 },
                  { "from": 90, "to": 95, "startMs": 5095, "endMs": 5650 }
                ]
              },
              {
                "text": "Von Hand zu Hand, von Tür zu Tür wanderte das Licht die Gasse hinauf.",
                "audio": "the-last-lamp/4811df96cfce840a08568dd8f4b14ad1.m4a",
                "durationMs": 4770,
                "words": [
                  { "from": 0, "to": 3, "startMs": 75, "endMs": 200 },
                  { "from": 4, "to": 8, "startMs": 250, "endMs": 500 },
                  { "from": 9, "to": 11, "startMs": 550, "endMs": 650 },
                  { "from": 12, "to": 16, "startMs": 700, "endMs": 1075 },
                  { "from": 18, "to": 21, "startMs": 1150, "endMs": 1300 },
                  { "from": 22, "to": 25, "startMs": 1350, "endMs": 1500 },
                  { "from": 26, "to": 28, "startMs": 1550, "endMs": 1650 },
                  { "from": 29, "to": 32, "startMs": 1700, "endMs": 1850 },
                  { "from": 33, "to": 41, "startMs": 1900, "endMs": 2350 },
                  { "from": 42, "to": 45, "startMs": 2400, "endMs": 2575 },
                  { "from": 46, "to": 51, "startMs": 2625, "endMs": 2900 },
                  { "from": 52, "to": 55, "startMs": 2950, "endMs": 3075 },
                  { "from": 56, "to": 61, "startMs": 3100, "endMs": 3450 },
                  { "from": 62, "to": 68, "startMs": 3500, "endMs": 4070 }
                ]
              },
              {
                "text": "Meera schaute zurück zu Velus Flamme. Die war kein bisschen kleiner geworden.",
                "audio": "the-last-lamp/3daa3b2e2be067abd2f1690617b556ef.m4a",
                "durationMs": 5510,
                "words": [
                  { "from": 0, "to": 5, "startMs": 90, "endMs": 390 },
                  { "from": 6, "to": 13, "startMs": 465, "endMs": 765 },
                  { "from": 14, "to": 20, "startMs": 840, "endMs": 1190 },
                  { "from": 21, "to": 23, "startMs": 1240, "endMs": 1340 },
                  { "from": 24, "to": 29, "startMs": 1390, "endMs": 1690 },
                  { "from": 30, "to": 36, "startMs": 1740, "endMs": 2265 },
                  { "from": 38, "to": 41, "startMs": 2665, "endMs": 2790 },
                  { "from": 42, "to": 45, "startMs": 2815, "endMs": 3015 },
                  { "from": 46, "to": 50, "startMs": 3065, "endMs": 3290 },
                  { "from": 51, "to": 59, "startMs": 3340, "endMs": 3690 },
                  { "from": 60, "to": 67, "startMs": 3740, "endMs": 4065 },
                  { "from": 68, "to": 76, "startMs": 4115, "endMs": 4810 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-last-lamp/d14a9fa02cca01eb4e06d68e13d9feea.webp",
          "lines": {
            "en": [
              {
                "text": "Her ring still had its gap when Velu came to share sweets with Grandmother.",
                "audio": "the-last-lamp/b072327bdd552db613986a41e62dd1e4.m4a",
                "durationMs": 5080,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 160 },
                  { "from": 4, "to": 8, "startMs": 210, "endMs": 435 },
                  { "from": 9, "to": 14, "startMs": 510, "endMs": 835 },
                  { "from": 15, "to": 18, "startMs": 885, "endMs": 1010 },
                  { "from": 19, "to": 22, "startMs": 1035, "endMs": 1160 },
                  { "from": 23, "to": 26, "startMs": 1210, "endMs": 1785 },
                  { "from": 27, "to": 31, "startMs": 1885, "endMs": 2035 },
                  { "from": 32, "to": 36, "startMs": 2085, "endMs": 2460 },
                  { "from": 37, "to": 41, "startMs": 2510, "endMs": 2685 },
                  { "from": 42, "to": 44, "startMs": 2710, "endMs": 2785 },
                  { "from": 45, "to": 50, "startMs": 2860, "endMs": 3060 },
                  { "from": 51, "to": 57, "startMs": 3160, "endMs": 3535 },
                  { "from": 58, "to": 62, "startMs": 3585, "endMs": 3710 },
                  { "from": 63, "to": 74, "startMs": 3760, "endMs": 4380 }
                ]
              },
              {
                "text": "“I could make you another lamp,” he said. “But that gap looks like an open door.”",
                "audio": "the-last-lamp/a6e6f9925244e5c849396933d0642f67.m4a",
                "durationMs": 5570,
                "words": [
                  { "from": 1, "to": 2, "startMs": 50, "endMs": 75 },
                  { "from": 3, "to": 8, "startMs": 125, "endMs": 250 },
                  { "from": 9, "to": 13, "startMs": 300, "endMs": 475 },
                  { "from": 14, "to": 17, "startMs": 525, "endMs": 625 },
                  { "from": 18, "to": 25, "startMs": 675, "endMs": 1025 },
                  { "from": 26, "to": 30, "startMs": 1075, "endMs": 1400 },
                  { "from": 33, "to": 35, "startMs": 1475, "endMs": 1575 },
                  { "from": 36, "to": 40, "startMs": 1650, "endMs": 2250 },
                  { "from": 43, "to": 46, "startMs": 2700, "endMs": 2800 },
                  { "from": 47, "to": 51, "startMs": 2850, "endMs": 3050 },
                  { "from": 52, "to": 55, "startMs": 3125, "endMs": 3425 },
                  { "from": 56, "to": 61, "startMs": 3475, "endMs": 3675 },
                  { "from": 62, "to": 66, "startMs": 3725, "endMs": 3875 },
                  { "from": 67, "to": 69, "startMs": 3900, "endMs": 3975 },
                  { "from": 70, "to": 74, "startMs": 4050, "endMs": 4400 },
                  { "from": 75, "to": 79, "startMs": 4450, "endMs": 4870 }
                ]
              },
              {
                "text": "“Then let’s leave it open,” said Meera. “Come in!”",
                "audio": "the-last-lamp/dae922d5069f44726b986131ed31d154.m4a",
                "durationMs": 3940,
                "words": [
                  { "from": 1, "to": 5, "startMs": 55, "endMs": 205 },
                  { "from": 6, "to": 11, "startMs": 255, "endMs": 480 },
                  { "from": 12, "to": 17, "startMs": 530, "endMs": 680 },
                  { "from": 18, "to": 20, "startMs": 705, "endMs": 805 },
                  { "from": 21, "to": 25, "startMs": 855, "endMs": 1280 },
                  { "from": 28, "to": 32, "startMs": 1380, "endMs": 1580 },
                  { "from": 33, "to": 38, "startMs": 1630, "endMs": 2130 },
                  { "from": 41, "to": 45, "startMs": 2655, "endMs": 2855 },
                  { "from": 46, "to": 48, "startMs": 2905, "endMs": 3240 }
                ]
              }
            ],
            "hi": [
              {
                "text": "जब वेलु काका दादी के साथ मिठाई खाने आए, तब भी घेरे में वह जगह ख़ाली थी।",
                "audio": "the-last-lamp/3341735eaf68e21c937e92041d0d77c6.m4a",
                "durationMs": 7050,
                "words": [
                  { "from": 0, "to": 2, "startMs": 120, "endMs": 370 },
                  { "from": 3, "to": 7, "startMs": 445, "endMs": 720 },
                  { "from": 8, "to": 12, "startMs": 795, "endMs": 1245 },
                  { "from": 13, "to": 17, "startMs": 1320, "endMs": 1670 },
                  { "from": 18, "to": 20, "startMs": 1720, "endMs": 1845 },
                  { "from": 21, "to": 24, "startMs": 1920, "endMs": 2270 },
                  { "from": 25, "to": 30, "startMs": 2320, "endMs": 2745 },
                  { "from": 31, "to": 35, "startMs": 2820, "endMs": 3145 },
                  { "from": 36, "to": 38, "startMs": 3220, "endMs": 3595 },
                  { "from": 40, "to": 42, "startMs": 3745, "endMs": 3920 },
                  { "from": 43, "to": 45, "startMs": 3970, "endMs": 4145 },
                  { "from": 46, "to": 50, "startMs": 4220, "endMs": 4520 },
                  { "from": 51, "to": 54, "startMs": 4570, "endMs": 4920 },
                  { "from": 55, "to": 57, "startMs": 5020, "endMs": 5220 },
                  { "from": 58, "to": 61, "startMs": 5345, "endMs": 5670 },
                  { "from": 62, "to": 67, "startMs": 5745, "endMs": 6070 },
                  { "from": 68, "to": 70, "startMs": 6120, "endMs": 6350 }
                ],
                "latin": "Jab velu kaaka daadi ke saath mithaai khaane aaye, tab bhi ghere mein woh jagah khaali thi."
              },
              {
                "text": "“कहो तो एक और दीया बना दूँ,” वे बोले। “पर यह ख़ाली जगह खुले दरवाज़े जैसी लगती है।”",
                "audio": "the-last-lamp/7c0213bb5d7222f079d0eb7d2ab6ff21.m4a",
                "durationMs": 7600,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 240 },
                  { "from": 5, "to": 7, "startMs": 290, "endMs": 465 },
                  { "from": 8, "to": 10, "startMs": 540, "endMs": 840 },
                  { "from": 11, "to": 13, "startMs": 965, "endMs": 1115 },
                  { "from": 14, "to": 18, "startMs": 1190, "endMs": 1465 },
                  { "from": 19, "to": 22, "startMs": 1515, "endMs": 1790 },
                  { "from": 23, "to": 26, "startMs": 1840, "endMs": 2215 },
                  { "from": 29, "to": 31, "startMs": 2415, "endMs": 2540 },
                  { "from": 32, "to": 36, "startMs": 2590, "endMs": 3090 },
                  { "from": 39, "to": 41, "startMs": 3540, "endMs": 3715 },
                  { "from": 42, "to": 44, "startMs": 3765, "endMs": 3915 },
                  { "from": 45, "to": 50, "startMs": 4015, "endMs": 4390 },
                  { "from": 51, "to": 54, "startMs": 4490, "endMs": 4840 },
                  { "from": 55, "to": 59, "startMs": 4940, "endMs": 5265 },
                  { "from": 60, "to": 67, "startMs": 5340, "endMs": 5865 },
                  { "from": 68, "to": 72, "startMs": 5940, "endMs": 6290 },
                  { "from": 73, "to": 77, "startMs": 6340, "endMs": 6665 },
                  { "from": 78, "to": 80, "startMs": 6715, "endMs": 6900 }
                ],
                "latin": "“Kaho to ek aur deeya bana doon,” ve bole. “Par yeh khaali jagah khule darvaaze jaisi lagti hai.”"
              },
              {
                "text": "“तो इसे खुला ही रहने देते हैं,” मीरा बोली। “अंदर आइए!”",
                "audio": "the-last-lamp/806c3639222b324516982436d71f52a3.m4a",
                "durationMs": 5250,
                "words": [
                  { "from": 1, "to": 3, "startMs": 50, "endMs": 150 },
                  { "from": 4, "to": 7, "startMs": 200, "endMs": 500 },
                  { "from": 8, "to": 12, "startMs": 575, "endMs": 900 },
                  { "from": 13, "to": 15, "startMs": 950, "endMs": 1100 },
                  { "from": 16, "to": 20, "startMs": 1175, "endMs": 1500 },
                  { "from": 21, "to": 25, "startMs": 1550, "endMs": 1850 },
                  { "from": 26, "to": 29, "startMs": 1900, "endMs": 2250 },
                  { "from": 32, "to": 36, "startMs": 2425, "endMs": 2775 },
                  { "from": 37, "to": 41, "startMs": 2825, "endMs": 3275 },
                  { "from": 44, "to": 48, "startMs": 3775, "endMs": 4100 },
                  { "from": 49, "to": 52, "startMs": 4175, "endMs": 4550 }
                ],
                "latin": "“To ise khula hi rehne dete hain,” meera boli. “Andar aaiye!”"
              }
            ],
            "ta": [
              {
                "text": "பாட்டியுடன் இனிப்பு சாப்பிட வேலு தாத்தா வந்தபோதும், வட்டத்தில் அந்த இடைவெளி அப்படியே இருந்தது.",
                "audio": "the-last-lamp/23a520fd9ce379136409b305b4fd2368.m4a",
                "durationMs": 8130,
                "words": [
                  { "from": 0, "to": 11, "startMs": 50, "endMs": 745 },
                  { "from": 12, "to": 19, "startMs": 845, "endMs": 1295 },
                  { "from": 20, "to": 27, "startMs": 1395, "endMs": 1920 },
                  { "from": 28, "to": 32, "startMs": 1995, "endMs": 2270 },
                  { "from": 33, "to": 39, "startMs": 2320, "endMs": 2945 },
                  { "from": 40, "to": 50, "startMs": 3045, "endMs": 3970 },
                  { "from": 52, "to": 62, "startMs": 4170, "endMs": 4845 },
                  { "from": 63, "to": 67, "startMs": 4945, "endMs": 5320 },
                  { "from": 68, "to": 75, "startMs": 5420, "endMs": 6020 },
                  { "from": 76, "to": 84, "startMs": 6145, "endMs": 6695 },
                  { "from": 85, "to": 93, "startMs": 6770, "endMs": 7430 }
                ],
                "latin": "Paattiyudan inippu saappida velu thaathaa vandhabodhum, vattathil andha idaiveli appadiye irundhadhu."
              },
              {
                "text": "“வேண்டுமானால் இன்னொரு விளக்கு செய்து தருகிறேன்,” என்றார். “ஆனால் இந்த இடைவெளி திறந்த கதவு போல இருக்கிறதே.”",
                "audio": "the-last-lamp/e0ef02d17c6b630e496d268fc3314bce.m4a",
                "durationMs": 8980,
                "words": [
                  { "from": 1, "to": 13, "startMs": 100, "endMs": 925 },
                  { "from": 14, "to": 21, "startMs": 1000, "endMs": 1450 },
                  { "from": 22, "to": 29, "startMs": 1550, "endMs": 1975 },
                  { "from": 30, "to": 36, "startMs": 2075, "endMs": 2400 },
                  { "from": 37, "to": 46, "startMs": 2475, "endMs": 3325 },
                  { "from": 49, "to": 56, "startMs": 3550, "endMs": 4025 },
                  { "from": 59, "to": 64, "startMs": 4450, "endMs": 4925 },
                  { "from": 65, "to": 69, "startMs": 5000, "endMs": 5350 },
                  { "from": 70, "to": 77, "startMs": 5450, "endMs": 6050 },
                  { "from": 78, "to": 84, "startMs": 6175, "endMs": 6575 },
                  { "from": 85, "to": 89, "startMs": 6650, "endMs": 7050 },
                  { "from": 90, "to": 93, "startMs": 7150, "endMs": 7475 },
                  { "from": 94, "to": 104, "startMs": 7575, "endMs": 8280 }
                ],
                "latin": "“Vendumaanaal innoru vilakku seydhu tharugiren,” endraar. “Aanaal indha idaiveli thirandha kadhavu pola irukkiradhe.”"
              },
              {
                "text": "“அப்படியானால் திறந்தே இருக்கட்டும்,” என்றாள் மீரா. “உள்ளே வாருங்கள்!”",
                "audio": "the-last-lamp/352b9fc648e9eda5cc3fbe6126d29175.m4a",
                "durationMs": 5770,
                "words": [
                  { "from": 1, "to": 13, "startMs": 50, "endMs": 855 },
                  { "from": 14, "to": 21, "startMs": 955, "endMs": 1405 },
                  { "from": 22, "to": 34, "startMs": 1480, "endMs": 2405 },
                  { "from": 37, "to": 44, "startMs": 2630, "endMs": 3080 },
                  { "from": 45, "to": 49, "startMs": 3155, "endMs": 3605 },
                  { "from": 52, "to": 57, "startMs": 4055, "endMs": 4355 },
                  { "from": 58, "to": 67, "startMs": 4405, "endMs": 5070 }
                ],
                "latin": "“Appadiyaanaal thirandhe irukkattum,” endraal meeraa. “Ulle vaarungal!”"
              }
            ],
            "kn": [
              {
                "text": "ಅಜ್ಜಿಯ ಜೊತೆ ಸಿಹಿ ತಿನ್ನಲು ವೇಲು ತಾತ ಬಂದಾಗಲೂ, ವೃತ್ತದಲ್ಲಿ ಆ ಜಾಗ ಖಾಲಿಯೇ ಇತ್ತು.",
                "audio": "the-last-lamp/61e5da495b104818043df2e0cb2eccd7.m4a",
                "durationMs": 7110,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 470 },
                  { "from": 7, "to": 11, "startMs": 545, "endMs": 1070 },
                  { "from": 12, "to": 16, "startMs": 1220, "endMs": 1495 },
                  { "from": 17, "to": 24, "startMs": 1570, "endMs": 2020 },
                  { "from": 25, "to": 29, "startMs": 2120, "endMs": 2395 },
                  { "from": 30, "to": 33, "startMs": 2470, "endMs": 2845 },
                  { "from": 34, "to": 41, "startMs": 2920, "endMs": 3795 },
                  { "from": 43, "to": 53, "startMs": 3970, "endMs": 4795 },
                  { "from": 54, "to": 55, "startMs": 4920, "endMs": 5020 },
                  { "from": 56, "to": 59, "startMs": 5070, "endMs": 5420 },
                  { "from": 60, "to": 66, "startMs": 5495, "endMs": 5895 },
                  { "from": 67, "to": 72, "startMs": 5970, "endMs": 6410 }
                ],
                "latin": "Ajjiya jote sihi tinnalu velu taata bandaagaloo, vruttadalli aa jaaga khaaliye ittu."
              },
              {
                "text": "“ಬೇಕಿದ್ದರೆ ಇನ್ನೊಂದು ಹಣತೆ ಮಾಡಿಕೊಡುತ್ತೇನೆ,” ಎಂದರು. “ಆದರೆ ಈ ಖಾಲಿ ಜಾಗ ತೆರೆದ ಬಾಗಿಲಿನಂತೆ ಕಾಣುತ್ತದೆ.”",
                "audio": "the-last-lamp/3d15a3a4a8955bec2a2488547b6b264c.m4a",
                "durationMs": 9070,
                "words": [
                  { "from": 1, "to": 10, "startMs": 110, "endMs": 785 },
                  { "from": 11, "to": 19, "startMs": 860, "endMs": 1335 },
                  { "from": 20, "to": 24, "startMs": 1410, "endMs": 2010 },
                  { "from": 25, "to": 39, "startMs": 2160, "endMs": 3335 },
                  { "from": 42, "to": 47, "startMs": 3560, "endMs": 4085 },
                  { "from": 50, "to": 54, "startMs": 4535, "endMs": 5035 },
                  { "from": 55, "to": 56, "startMs": 5135, "endMs": 5235 },
                  { "from": 57, "to": 61, "startMs": 5310, "endMs": 5635 },
                  { "from": 62, "to": 65, "startMs": 5710, "endMs": 6060 },
                  { "from": 66, "to": 71, "startMs": 6135, "endMs": 6760 },
                  { "from": 72, "to": 82, "startMs": 6910, "endMs": 7585 },
                  { "from": 83, "to": 92, "startMs": 7635, "endMs": 8370 }
                ],
                "latin": "“Bekiddare innondu hanate maadikoduttene,” endaru. “Aadare ee khaali jaaga tereda baagilinante kaanuttade.”"
              },
              {
                "text": "“ಹಾಗಾದರೆ ಅದು ತೆರೆದೇ ಇರಲಿ,” ಎಂದಳು ಮೀರಾ. “ಒಳಗೆ ಬನ್ನಿ!”",
                "audio": "the-last-lamp/2fc6eb680c8ad3645cc6552922cbe69f.m4a",
                "durationMs": 5360,
                "words": [
                  { "from": 1, "to": 8, "startMs": 70, "endMs": 720 },
                  { "from": 9, "to": 12, "startMs": 795, "endMs": 1070 },
                  { "from": 13, "to": 19, "startMs": 1170, "endMs": 1620 },
                  { "from": 20, "to": 24, "startMs": 1695, "endMs": 2220 },
                  { "from": 27, "to": 32, "startMs": 2420, "endMs": 2870 },
                  { "from": 33, "to": 37, "startMs": 2945, "endMs": 3395 },
                  { "from": 40, "to": 44, "startMs": 3845, "endMs": 4170 },
                  { "from": 45, "to": 50, "startMs": 4220, "endMs": 4660 }
                ],
                "latin": "“Haagaadare adu terede irali,” endalu meeraa. “Olage banni!”"
              }
            ],
            "fr": [
              {
                "text": "Il y avait toujours un trou dans le cercle quand Vélou vint partager des douceurs avec Grand-mère.",
                "audio": "the-last-lamp/2120e562b37e086f4338a3723ac1f603.m4a",
                "durationMs": 5950,
                "words": [
                  { "from": 0, "to": 2, "startMs": 65, "endMs": 190 },
                  { "from": 3, "to": 4, "startMs": 240, "endMs": 265 },
                  { "from": 5, "to": 10, "startMs": 315, "endMs": 515 },
                  { "from": 11, "to": 19, "startMs": 590, "endMs": 1015 },
                  { "from": 20, "to": 22, "startMs": 1065, "endMs": 1165 },
                  { "from": 23, "to": 27, "startMs": 1215, "endMs": 1515 },
                  { "from": 28, "to": 32, "startMs": 1615, "endMs": 1740 },
                  { "from": 33, "to": 35, "startMs": 1765, "endMs": 1865 },
                  { "from": 36, "to": 42, "startMs": 1940, "endMs": 2265 },
                  { "from": 43, "to": 48, "startMs": 2340, "endMs": 2465 },
                  { "from": 49, "to": 54, "startMs": 2515, "endMs": 2915 },
                  { "from": 55, "to": 59, "startMs": 3015, "endMs": 3215 },
                  { "from": 60, "to": 68, "startMs": 3265, "endMs": 3765 },
                  { "from": 69, "to": 72, "startMs": 3790, "endMs": 3890 },
                  { "from": 73, "to": 81, "startMs": 3940, "endMs": 4365 },
                  { "from": 82, "to": 86, "startMs": 4390, "endMs": 4590 },
                  { "from": 87, "to": 97, "startMs": 4640, "endMs": 5250 }
                ]
              },
              {
                "text": "« Je pourrais te faire une autre lampe, dit-il. Mais ce trou ressemble à une porte ouverte. »",
                "audio": "the-last-lamp/d2f259d6e27e87faaec805339d8837a8.m4a",
                "durationMs": 5820,
                "words": [
                  { "from": 2, "to": 4, "startMs": 125, "endMs": 225 },
                  { "from": 5, "to": 13, "startMs": 275, "endMs": 550 },
                  { "from": 14, "to": 16, "startMs": 600, "endMs": 700 },
                  { "from": 17, "to": 22, "startMs": 775, "endMs": 1050 },
                  { "from": 23, "to": 26, "startMs": 1100, "endMs": 1200 },
                  { "from": 27, "to": 32, "startMs": 1250, "endMs": 1450 },
                  { "from": 33, "to": 38, "startMs": 1500, "endMs": 1750 },
                  { "from": 40, "to": 46, "startMs": 1850, "endMs": 2600 },
                  { "from": 48, "to": 52, "startMs": 3050, "endMs": 3150 },
                  { "from": 53, "to": 55, "startMs": 3200, "endMs": 3300 },
                  { "from": 56, "to": 60, "startMs": 3350, "endMs": 3500 },
                  { "from": 61, "to": 70, "startMs": 3550, "endMs": 4025 },
                  { "from": 71, "to": 72, "startMs": 4075, "endMs": 4100 },
                  { "from": 73, "to": 76, "startMs": 4125, "endMs": 4225 },
                  { "from": 77, "to": 82, "startMs": 4275, "endMs": 4500 },
                  { "from": 83, "to": 90, "startMs": 4550, "endMs": 5120 }
                ]
              },
              {
                "text": "« Alors, laissons-la ouverte, dit Mira. Entrez ! »",
                "audio": "the-last-lamp/4e43766afb65da08c97bb7168a3637f2.m4a",
                "durationMs": 2990,
                "words": [
                  { "from": 2, "to": 7, "startMs": 100, "endMs": 425 },
                  { "from": 9, "to": 20, "startMs": 475, "endMs": 825 },
                  { "from": 21, "to": 28, "startMs": 875, "endMs": 1250 },
                  { "from": 30, "to": 33, "startMs": 1350, "endMs": 1425 },
                  { "from": 34, "to": 38, "startMs": 1475, "endMs": 1750 },
                  { "from": 40, "to": 46, "startMs": 1825, "endMs": 2290 }
                ]
              }
            ],
            "es": [
              {
                "text": "El círculo aún tenía su hueco cuando Velu vino a compartir dulces con la abuela.",
                "audio": "the-last-lamp/dbbab3262bd46cdb7d6b1c4d62ed91a7.m4a",
                "durationMs": 5650,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 10, "startMs": 200, "endMs": 650 },
                  { "from": 11, "to": 14, "startMs": 725, "endMs": 975 },
                  { "from": 15, "to": 20, "startMs": 1025, "endMs": 1350 },
                  { "from": 21, "to": 23, "startMs": 1400, "endMs": 1525 },
                  { "from": 24, "to": 29, "startMs": 1575, "endMs": 2100 },
                  { "from": 30, "to": 36, "startMs": 2175, "endMs": 2450 },
                  { "from": 37, "to": 41, "startMs": 2500, "endMs": 2725 },
                  { "from": 42, "to": 46, "startMs": 2775, "endMs": 3025 },
                  { "from": 47, "to": 48, "startMs": 3075, "endMs": 3100 },
                  { "from": 49, "to": 58, "startMs": 3125, "endMs": 3700 },
                  { "from": 59, "to": 65, "startMs": 3750, "endMs": 4200 },
                  { "from": 66, "to": 69, "startMs": 4250, "endMs": 4375 },
                  { "from": 70, "to": 72, "startMs": 4400, "endMs": 4475 },
                  { "from": 73, "to": 79, "startMs": 4500, "endMs": 4950 }
                ]
              },
              {
                "text": "«Podría hacerte otra lámpara», le dijo a Meera. «Pero ese hueco parece una puerta abierta».",
                "audio": "the-last-lamp/63d1af1009a729339a0f0b26b845f79e.m4a",
                "durationMs": 6630,
                "words": [
                  { "from": 1, "to": 7, "startMs": 50, "endMs": 345 },
                  { "from": 8, "to": 15, "startMs": 395, "endMs": 845 },
                  { "from": 16, "to": 20, "startMs": 870, "endMs": 1120 },
                  { "from": 21, "to": 28, "startMs": 1170, "endMs": 1820 },
                  { "from": 31, "to": 33, "startMs": 1920, "endMs": 2020 },
                  { "from": 34, "to": 38, "startMs": 2070, "endMs": 2370 },
                  { "from": 39, "to": 40, "startMs": 2420, "endMs": 2445 },
                  { "from": 41, "to": 46, "startMs": 2495, "endMs": 3145 },
                  { "from": 49, "to": 53, "startMs": 3595, "endMs": 3795 },
                  { "from": 54, "to": 57, "startMs": 3820, "endMs": 4045 },
                  { "from": 58, "to": 63, "startMs": 4095, "endMs": 4420 },
                  { "from": 64, "to": 70, "startMs": 4470, "endMs": 4795 },
                  { "from": 71, "to": 74, "startMs": 4820, "endMs": 4970 },
                  { "from": 75, "to": 81, "startMs": 5020, "endMs": 5320 },
                  { "from": 82, "to": 89, "startMs": 5345, "endMs": 5920 }
                ]
              },
              {
                "text": "«Pues la dejamos abierta», dijo Meera. «¡Pase, pase!»",
                "audio": "the-last-lamp/be306fa1247a81b61e283f6aa6da4049.m4a",
                "durationMs": 4280,
                "words": [
                  { "from": 1, "to": 5, "startMs": 50, "endMs": 170 },
                  { "from": 6, "to": 8, "startMs": 195, "endMs": 270 },
                  { "from": 9, "to": 16, "startMs": 295, "endMs": 720 },
                  { "from": 17, "to": 24, "startMs": 770, "endMs": 1345 },
                  { "from": 27, "to": 31, "startMs": 1445, "endMs": 1720 },
                  { "from": 32, "to": 37, "startMs": 1770, "endMs": 2195 },
                  { "from": 41, "to": 45, "startMs": 2620, "endMs": 2970 },
                  { "from": 47, "to": 51, "startMs": 3045, "endMs": 3570 }
                ]
              }
            ],
            "de": [
              {
                "text": "Der Kreis hatte noch immer seine Lücke, als Velu kam, um mit Großmutter Süßigkeiten zu teilen.",
                "audio": "the-last-lamp/cecd65f2765ad3bb04f8b0e81b10dd8f.m4a",
                "durationMs": 6050,
                "words": [
                  { "from": 0, "to": 3, "startMs": 55, "endMs": 205 },
                  { "from": 4, "to": 9, "startMs": 255, "endMs": 555 },
                  { "from": 10, "to": 15, "startMs": 580, "endMs": 755 },
                  { "from": 16, "to": 20, "startMs": 805, "endMs": 980 },
                  { "from": 21, "to": 26, "startMs": 1005, "endMs": 1205 },
                  { "from": 27, "to": 32, "startMs": 1255, "endMs": 1530 },
                  { "from": 33, "to": 38, "startMs": 1580, "endMs": 1930 },
                  { "from": 40, "to": 43, "startMs": 2030, "endMs": 2180 },
                  { "from": 44, "to": 48, "startMs": 2230, "endMs": 2480 },
                  { "from": 49, "to": 52, "startMs": 2530, "endMs": 2855 },
                  { "from": 54, "to": 56, "startMs": 2955, "endMs": 3030 },
                  { "from": 57, "to": 60, "startMs": 3055, "endMs": 3205 },
                  { "from": 61, "to": 71, "startMs": 3255, "endMs": 3830 },
                  { "from": 72, "to": 83, "startMs": 3880, "endMs": 4605 },
                  { "from": 84, "to": 86, "startMs": 4655, "endMs": 4755 },
                  { "from": 87, "to": 93, "startMs": 4805, "endMs": 5350 }
                ]
              },
              {
                "text": "„Ich könnte dir eine neue Lampe machen, Meera. Aber die Lücke sieht aus wie eine offene Tür.“",
                "audio": "the-last-lamp/41e1a62bf09232277560464c618df086.m4a",
                "durationMs": 6360,
                "words": [
                  { "from": 1, "to": 4, "startMs": 90, "endMs": 215 },
                  { "from": 5, "to": 11, "startMs": 265, "endMs": 590 },
                  { "from": 12, "to": 15, "startMs": 640, "endMs": 815 },
                  { "from": 16, "to": 20, "startMs": 840, "endMs": 1015 },
                  { "from": 21, "to": 25, "startMs": 1065, "endMs": 1290 },
                  { "from": 26, "to": 31, "startMs": 1340, "endMs": 1640 },
                  { "from": 32, "to": 38, "startMs": 1690, "endMs": 2140 },
                  { "from": 40, "to": 45, "startMs": 2215, "endMs": 2765 },
                  { "from": 47, "to": 51, "startMs": 3190, "endMs": 3440 },
                  { "from": 52, "to": 55, "startMs": 3490, "endMs": 3590 },
                  { "from": 56, "to": 61, "startMs": 3640, "endMs": 3915 },
                  { "from": 62, "to": 67, "startMs": 3965, "endMs": 4190 },
                  { "from": 68, "to": 71, "startMs": 4215, "endMs": 4365 },
                  { "from": 72, "to": 75, "startMs": 4415, "endMs": 4540 },
                  { "from": 76, "to": 80, "startMs": 4565, "endMs": 4765 },
                  { "from": 81, "to": 87, "startMs": 4815, "endMs": 5165 },
                  { "from": 88, "to": 91, "startMs": 5215, "endMs": 5660 }
                ]
              },
              {
                "text": "„Dann lassen wir sie offen“, sagte Meera. „Herein!“",
                "audio": "the-last-lamp/9cf6a0240c1cc5cbe2772018b4591457.m4a",
                "durationMs": 3610,
                "words": [
                  { "from": 1, "to": 5, "startMs": 75, "endMs": 200 },
                  { "from": 6, "to": 12, "startMs": 250, "endMs": 550 },
                  { "from": 13, "to": 16, "startMs": 600, "endMs": 775 },
                  { "from": 17, "to": 20, "startMs": 825, "endMs": 975 },
                  { "from": 21, "to": 26, "startMs": 1025, "endMs": 1425 },
                  { "from": 29, "to": 34, "startMs": 1500, "endMs": 1850 },
                  { "from": 35, "to": 40, "startMs": 1900, "endMs": 2250 },
                  { "from": 43, "to": 49, "startMs": 2325, "endMs": 2910 }
                ]
              }
            ]
          }
        }
      ],
      "quizzes": {
        "3-5": {
          "id": "the-last-lamp-3-5",
          "questions": [
            {
              "id": "the-last-lamp-3-5-1",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What did Meera carry to Velu?",
                  "audio": "the-last-lamp/0b6146af6d16c8ce86b02620a456a391.m4a"
                },
                "hi": {
                  "text": "मीरा वेलु काका के लिए क्या ले गई?",
                  "audio": "the-last-lamp/2b4876307cb48cf1e7bab365b062650c.m4a"
                },
                "ta": {
                  "text": "மீரா வேலு தாத்தாவுக்கு என்ன கொண்டு போனாள்?",
                  "audio": "the-last-lamp/7de49ebc74ea80d63c86cd95dfdf359e.m4a"
                },
                "kn": {
                  "text": "ಮೀರಾ ವೇಲು ತಾತನಿಗೆ ಏನು ತೆಗೆದುಕೊಂಡು ಹೋದಳು?",
                  "audio": "the-last-lamp/c6572afe8598cb4190cd64dff44c9380.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce que Mira a apporté à Vélou ?",
                  "audio": "the-last-lamp/860e22aec67fa245cec1e983970a1e8f.m4a"
                },
                "es": {
                  "text": "¿Qué le llevó Meera a Velu?",
                  "audio": "the-last-lamp/7e8e198373140cb82cbae0efe9a9de19.m4a"
                },
                "de": {
                  "text": "Was brachte Meera zu Velu?",
                  "audio": "the-last-lamp/5b50ddae5610dc0d7af80a9502f94027.m4a"
                }
              },
              "answers": [
                {
                  "id": "flower",
                  "label": {
                    "en": {
                      "text": "The flower",
                      "audio": "catalog/3f3a29f28b5933f7da78b8923ddb2632.m4a"
                    },
                    "hi": {
                      "text": "एक फूल",
                      "audio": "catalog/7a1c745057aa68c1f0fc0793b32c5695.m4a"
                    },
                    "ta": {
                      "text": "ஒரு பூ",
                      "audio": "catalog/934344d640853b25a1fdc79b76bbc292.m4a"
                    },
                    "kn": {
                      "text": "ಹೂವು",
                      "audio": "catalog/97360edf159a3cd494c710bc7ac33b84.m4a"
                    },
                    "fr": {
                      "text": "La fleur",
                      "audio": "catalog/e08b755f3d5db7c164879ed3f3e95ac4.m4a"
                    },
                    "es": {
                      "text": "La flor",
                      "audio": "catalog/94ba9a15f7f753b0f16279d45aa75e8f.m4a"
                    },
                    "de": {
                      "text": "Die Blume",
                      "audio": "catalog/03ccda951bf43c526cd9f485ccaae728.m4a"
                    }
                  },
                  "picture": "catalog/bf9fb982c3ab9cc875421eaad6de5582.webp"
                },
                {
                  "id": "kite",
                  "label": {
                    "en": {
                      "text": "The kite",
                      "audio": "catalog/6735d0967402068b0ebcd007887251a6.m4a"
                    },
                    "hi": {
                      "text": "पतंग",
                      "audio": "catalog/af1187b92c67a90cf84053157c79e231.m4a"
                    },
                    "ta": {
                      "text": "பட்டம்",
                      "audio": "catalog/37dd268e19053b86987327f858c7d930.m4a"
                    },
                    "kn": {
                      "text": "ಗಾಳಿಪಟ",
                      "audio": "catalog/3630557ddfb6bc9bff6220b7677e1223.m4a"
                    },
                    "fr": {
                      "text": "Le cerf-volant",
                      "audio": "catalog/a599254209feafac72b30f706616ea99.m4a"
                    },
                    "es": {
                      "text": "La cometa",
                      "audio": "catalog/3c23f488e52e512efcca8ae9368392f3.m4a"
                    },
                    "de": {
                      "text": "Der Drachen",
                      "audio": "catalog/46ccfb6ef0487fe8e9d32e3345dc9191.m4a"
                    }
                  },
                  "picture": "catalog/b712a3ce3b968875a302da057643764a.webp"
                },
                {
                  "id": "lamp",
                  "label": {
                    "en": {
                      "text": "The lamp",
                      "audio": "catalog/b8bb27e823ec62be9cdde69d9b8a506f.m4a"
                    },
                    "hi": {
                      "text": "दीया",
                      "audio": "catalog/10599158bcf457f39ad542037d9877ea.m4a"
                    },
                    "ta": {
                      "text": "அகல் விளக்கு",
                      "audio": "catalog/83a67eb03b381f82b6a6392c7087282c.m4a"
                    },
                    "kn": {
                      "text": "ಹಣತೆ",
                      "audio": "catalog/ddfe075e6bb9a7c40588768616b74b8c.m4a"
                    },
                    "fr": {
                      "text": "La lampe",
                      "audio": "catalog/084c220635a749b0cb280db215d84c0c.m4a"
                    },
                    "es": {
                      "text": "La lámpara",
                      "audio": "catalog/475b10da6aeb4a5aafd76633d3813e10.m4a"
                    },
                    "de": {
                      "text": "Die Lampe",
                      "audio": "catalog/5362200085faa2d99f385728591ccc59.m4a"
                    }
                  },
                  "picture": "catalog/c03f46236aaf3a0c350173bc08d23d62.webp"
                }
              ],
              "rightAnswerId": "lamp"
            },
            {
              "id": "the-last-lamp-3-5-2",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Who sat on the steps and helped Meera?",
                  "audio": "the-last-lamp/ae14d3494f72fc33291ff23cf10d539b.m4a"
                },
                "hi": {
                  "text": "सीढ़ियों पर बैठकर मीरा की मदद किसने की?",
                  "audio": "the-last-lamp/0b68516358604636fc1de196d9c6755b.m4a"
                },
                "ta": {
                  "text": "வாசல் படியில் உட்கார்ந்து மீராவுக்கு உதவியது யார்?",
                  "audio": "the-last-lamp/f7ef3ca940680b11370fef3b40de307a.m4a"
                },
                "kn": {
                  "text": "ಮೆಟ್ಟಿಲ ಮೇಲೆ ಕುಳಿತು ಮೀರಾಗೆ ಸಹಾಯ ಮಾಡಿದ್ದು ಯಾರು?",
                  "audio": "the-last-lamp/9563dbccacd1dfcb869a940cd3192b6b.m4a"
                },
                "fr": {
                  "text": "Qui aidait Mira sur les marches ?",
                  "audio": "the-last-lamp/c40fe2e8d4d41b31471d313c4031b8b0.m4a"
                },
                "es": {
                  "text": "¿Quién ayudaba a Meera en los escalones?",
                  "audio": "the-last-lamp/3f3d7cfbb29000f72fc62b38bf5493db.m4a"
                },
                "de": {
                  "text": "Wer saß auf den Stufen und half Meera?",
                  "audio": "the-last-lamp/a66a3b5929b4212ed2447e1da3ba803b.m4a"
                }
              },
              "answers": [
                {
                  "id": "grandmother",
                  "label": {
                    "en": {
                      "text": "The grandmother",
                      "audio": "catalog/1df84577922962d86fab74cfee3dee42.m4a"
                    },
                    "hi": {
                      "text": "दादी",
                      "audio": "catalog/5066b6b28643c2085fe863d3d341ebe0.m4a"
                    },
                    "ta": {
                      "text": "பாட்டி",
                      "audio": "catalog/27ce8d86849d25188ec5a4baad8ebbf7.m4a"
                    },
                    "kn": {
                      "text": "ಅಜ್ಜಿ",
                      "audio": "catalog/7a86df35c42b7921761339d77c59de48.m4a"
                    },
                    "fr": {
                      "text": "La grand-mère",
                      "audio": "catalog/a22af5dd51e702a5d2904682984f577e.m4a"
                    },
                    "es": {
                      "text": "La abuela",
                      "audio": "catalog/366d6d12a0271748019ae38db73cba68.m4a"
                    },
                    "de": {
                      "text": "Die Großmutter",
                      "audio": "catalog/d258bbb60ba0cfa47c7b8ea14da033d2.m4a"
                    }
                  },
                  "picture": "catalog/108cf82f86eb7301422dee97dfdf7920.webp"
                },
                {
                  "id": "monkey",
                  "label": {
                    "en": {
                      "text": "The monkey",
                      "audio": "catalog/6c6bb30e894fcc37ecefc35e9747788a.m4a"
                    },
                    "hi": {
                      "text": "बंदर",
                      "audio": "catalog/04f63698ad4991c955818c634915d2c0.m4a"
                    },
                    "ta": {
                      "text": "குரங்கு",
                      "audio": "catalog/2eb34fcaa6923c90ff6caf7d9ae068d2.m4a"
                    },
                    "kn": {
                      "text": "ಕೋತಿ",
                      "audio": "catalog/3e204eae8ee782e636447897bf7c7e60.m4a"
                    },
                    "fr": {
                      "text": "Le singe",
                      "audio": "catalog/6fcb780baebed2c3fb70a8e70bd70753.m4a"
                    },
                    "es": {
                      "text": "El mono",
                      "audio": "catalog/06955e1fbf13a01e3a6e4b79a369db1c.m4a"
                    },
                    "de": {
                      "text": "Der Affe",
                      "audio": "catalog/0dcdeb8ae50674511ccdc299cefee462.m4a"
                    }
                  },
                  "picture": "catalog/a7d41b73612aba6f60603b647e90ee88.webp"
                },
                {
                  "id": "rabbit",
                  "label": {
                    "en": {
                      "text": "The rabbit",
                      "audio": "catalog/f4945458d2ba2e798f20d9fce06997af.m4a"
                    },
                    "hi": {
                      "text": "खरगोश",
                      "audio": "catalog/ffb508318309584262dc0bc1381befef.m4a"
                    },
                    "ta": {
                      "text": "முயல்",
                      "audio": "catalog/8ad08d710cca93b4650621056a153a11.m4a"
                    },
                    "kn": {
                      "text": "ಮೊಲ",
                      "audio": "catalog/ca793a180dab1876a95db7bd90d147e6.m4a"
                    },
                    "fr": {
                      "text": "Le lapin",
                      "audio": "catalog/269030652f1be1d631869e7b8484e7b1.m4a"
                    },
                    "es": {
                      "text": "El conejo",
                      "audio": "catalog/3f0f08dc550bc4fcf6d8d2eee7ce326e.m4a"
                    },
                    "de": {
                      "text": "Das Kaninchen",
                      "audio": "catalog/f18b730704d4d33611d02ef5e11f0e14.m4a"
                    }
                  },
                  "picture": "catalog/09226d7dd80dcf82b4195c4080dff645.webp"
                }
              ],
              "rightAnswerId": "grandmother"
            },
            {
              "id": "the-last-lamp-3-5-3",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Who was sitting by the dark door?",
                  "audio": "the-last-lamp/0b50fa7fd94ce645ce2019f63595e4fc.m4a"
                },
                "hi": {
                  "text": "अँधेरे दरवाज़े के पास कौन बैठा था?",
                  "audio": "the-last-lamp/f7868c80106c0a0e520f4600cbfe15e5.m4a"
                },
                "ta": {
                  "text": "இருட்டான வாசலில் உட்கார்ந்திருந்தது யார்?",
                  "audio": "the-last-lamp/b35660672e65e509da007d0c00a6c1ce.m4a"
                },
                "kn": {
                  "text": "ಕತ್ತಲ ಬಾಗಿಲಿನ ಬಳಿ ಕುಳಿತಿದ್ದವರು ಯಾರು?",
                  "audio": "the-last-lamp/f296cbbcbe4092a79556be6d0876cc67.m4a"
                },
                "fr": {
                  "text": "Qui était assis près de la porte sombre ?",
                  "audio": "the-last-lamp/8e5781e4b20a241a0730fdfa356d01cb.m4a"
                },
                "es": {
                  "text": "¿Quién estaba junto a la puerta oscura?",
                  "audio": "the-last-lamp/fcdb96814ca1e1c0c6644e77bc380cb9.m4a"
                },
                "de": {
                  "text": "Wer saß an der dunklen Tür?",
                  "audio": "the-last-lamp/4653dc92172811c02c4d09715f4151be.m4a"
                }
              },
              "answers": [
                {
                  "id": "crow",
                  "label": {
                    "en": {
                      "text": "The crow",
                      "audio": "catalog/038c2bd1858ee61433f3b446aa1305f4.m4a"
                    },
                    "hi": {
                      "text": "कौवा",
                      "audio": "catalog/cc1863ec9ff5b5ad93d1b17f25434fd8.m4a"
                    },
                    "ta": {
                      "text": "காகம்",
                      "audio": "catalog/94e2a4d811055a4796b584e1437bfd65.m4a"
                    },
                    "kn": {
                      "text": "ಕಾಗೆ",
                      "audio": "catalog/5b9e44a9257eb421a33afb6943791101.m4a"
                    },
                    "fr": {
                      "text": "La corneille",
                      "audio": "catalog/bdf3bfb035397c08b70de037ef28c2e1.m4a"
                    },
                    "es": {
                      "text": "El cuervo",
                      "audio": "catalog/114d8e6fd216f16d07d72eac5c53a699.m4a"
                    },
                    "de": {
                      "text": "Die Krähe",
                      "audio": "catalog/8551b58367ce1c1e68403bf53c8df6f7.m4a"
                    }
                  },
                  "picture": "catalog/e0978510cc13a64837a493036c2ba7dd.webp"
                },
                {
                  "id": "grandmother",
                  "label": {
                    "en": {
                      "text": "The grandmother",
                      "audio": "catalog/1df84577922962d86fab74cfee3dee42.m4a"
                    },
                    "hi": {
                      "text": "दादी",
                      "audio": "catalog/5066b6b28643c2085fe863d3d341ebe0.m4a"
                    },
                    "ta": {
                      "text": "பாட்டி",
                      "audio": "catalog/27ce8d86849d25188ec5a4baad8ebbf7.m4a"
                    },
                    "kn": {
                      "text": "ಅಜ್ಜಿ",
                      "audio": "catalog/7a86df35c42b7921761339d77c59de48.m4a"
                    },
                    "fr": {
                      "text": "La grand-mère",
                      "audio": "catalog/a22af5dd51e702a5d2904682984f577e.m4a"
                    },
                    "es": {
                      "text": "La abuela",
                      "audio": "catalog/366d6d12a0271748019ae38db73cba68.m4a"
                    },
                    "de": {
                      "text": "Die Großmutter",
                      "audio": "catalog/d258bbb60ba0cfa47c7b8ea14da033d2.m4a"
                    }
                  },
                  "picture": "catalog/108cf82f86eb7301422dee97dfdf7920.webp"
                },
                {
                  "id": "potter",
                  "label": {
                    "en": {
                      "text": "The potter",
                      "audio": "catalog/80034c31bb6073ae8b6b915d9c560198.m4a"
                    },
                    "hi": {
                      "text": "कुम्हार",
                      "audio": "catalog/103e91801de36c90093a46c57e396ffe.m4a"
                    },
                    "ta": {
                      "text": "குயவர்",
                      "audio": "catalog/8c294b3de58e077d1792c2bba8be4be8.m4a"
                    },
                    "kn": {
                      "text": "ಕುಂಬಾರ",
                      "audio": "catalog/fed08423e5e5452353153686fbbcd28b.m4a"
                    },
                    "fr": {
                      "text": "Le potier",
                      "audio": "catalog/c5d43e97da63f2ba4ef0ab11e3ca46ed.m4a"
                    },
                    "es": {
                      "text": "El alfarero",
                      "audio": "catalog/6f0cf16ac41bafe4779ed99f60441580.m4a"
                    },
                    "de": {
                      "text": "Der Töpfer",
                      "audio": "catalog/cb65dbb41bbee88c033b15aaebf99014.m4a"
                    }
                  },
                  "picture": "catalog/a8b81be1d2dfd135f120e3e0ff077197.webp"
                }
              ],
              "rightAnswerId": "potter"
            },
            {
              "id": "the-last-lamp-3-5-4",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What made the lights go out?",
                  "audio": "the-last-lamp/fba09d67159a71e94fec47d11dd84887.m4a"
                },
                "hi": {
                  "text": "दीये किसने बुझा दिए?",
                  "audio": "the-last-lamp/46ccb4314291e0b72a1116f5f2cbf606.m4a"
                },
                "ta": {
                  "text": "விளக்குகளை அணைத்தது எது?",
                  "audio": "the-last-lamp/147f29d6fcd47397ac0ae6b647723ed4.m4a"
                },
                "kn": {
                  "text": "ದೀಪಗಳು ಯಾವುದರಿಂದ ಆರಿಹೋದವು?",
                  "audio": "the-last-lamp/0096032e05f53d5e7f491c88156856ae.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce qui a éteint les lumières ?",
                  "audio": "the-last-lamp/d9ce50e5e494648cbd006147557d337c.m4a"
                },
                "es": {
                  "text": "¿Qué apagó las luces?",
                  "audio": "the-last-lamp/0a04f4c547e957d62f2aee3ea4cfd9f7.m4a"
                },
                "de": {
                  "text": "Was hat die Lichter ausgelöscht?",
                  "audio": "the-last-lamp/b324538e523a5ba213b78317353b03bb.m4a"
                }
              },
              "answers": [
                {
                  "id": "drum",
                  "label": {
                    "en": {
                      "text": "The drum",
                      "audio": "catalog/f45f5290364d14d3e96445949884c55d.m4a"
                    },
                    "hi": {
                      "text": "ढोलक",
                      "audio": "catalog/62dc4676f7ceb3c60134919db8ff2f7a.m4a"
                    },
                    "ta": {
                      "text": "மேளம்",
                      "audio": "catalog/b5bf82136de8042deb17af3e2dd1ac5c.m4a"
                    },
                    "kn": {
                      "text": "ಡೋಲು",
                      "audio": "catalog/b25d313805de82b4d084d3fecf33aecd.m4a"
                    },
                    "fr": {
                      "text": "Le tambour",
                      "audio": "catalog/f0ffdd0e9b42f6b8a1e0a9baf05b3fc3.m4a"
                    },
                    "es": {
                      "text": "El tambor",
                      "audio": "catalog/ea7e7ad4406aaa4959e11c9a2734c6c1.m4a"
                    },
                    "de": {
                      "text": "Die Trommel",
                      "audio": "catalog/8c9869cdd452d95621c19905770213bc.m4a"
                    }
                  },
                  "picture": "catalog/e301f224b75d92c7f19c7ab1b4460173.webp"
                },
                {
                  "id": "elephant",
                  "label": {
                    "en": {
                      "text": "The elephant",
                      "audio": "catalog/2401c4e8cf3ec21a3fcfb70cb558b445.m4a"
                    },
                    "hi": {
                      "text": "हाथी",
                      "audio": "catalog/10e72213a3b217ce3d3f16fd0612eb9a.m4a"
                    },
                    "ta": {
                      "text": "யானை",
                      "audio": "catalog/3ceec46c71717f74e95cd007660ccfc8.m4a"
                    },
                    "kn": {
                      "text": "ಆನೆ",
                      "audio": "catalog/ecc17f65a5886036f414803736b167fa.m4a"
                    },
                    "fr": {
                      "text": "L’éléphant",
                      "audio": "catalog/31cd20a35826708d7a559847b557528e.m4a"
                    },
                    "es": {
                      "text": "El elefante",
                      "audio": "catalog/3f5ebcc4b24a58d72052c1f42707ead8.m4a"
                    },
                    "de": {
                      "text": "Der Elefant",
                      "audio": "catalog/005848000883c81846f44da91926e016.m4a"
                    }
                  },
                  "picture": "catalog/acdc84a9520b091754b0e2460943b71b.webp"
                },
                {
                  "id": "wind",
                  "label": {
                    "en": {
                      "text": "The wind",
                      "audio": "catalog/fee45c377429f5f6a88ab76a1edabb1b.m4a"
                    },
                    "hi": {
                      "text": "हवा",
                      "audio": "catalog/272f377465a749ecad70eb3ba06058ee.m4a"
                    },
                    "ta": {
                      "text": "காற்று",
                      "audio": "catalog/87683b299ca6e7284a48a1ea7b37272e.m4a"
                    },
                    "kn": {
                      "text": "ಗಾಳಿ",
                      "audio": "catalog/5d3eceff850cdac3cea4b49ba60498f6.m4a"
                    },
                    "fr": {
                      "text": "Le vent",
                      "audio": "catalog/769c78f7a3119fd60e73a76e5b9c7d9b.m4a"
                    },
                    "es": {
                      "text": "El viento",
                      "audio": "catalog/bd856d9e198c1c6aea8cb207f65527d1.m4a"
                    },
                    "de": {
                      "text": "Der Wind",
                      "audio": "catalog/d1a4bb0c30575e07c443a1362f6aa7a7.m4a"
                    }
                  },
                  "picture": "catalog/b19bd89b8855dc647baffaf3e1941943.webp"
                }
              ],
              "rightAnswerId": "wind"
            },
            {
              "id": "the-last-lamp-3-5-5",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What did Velu and Grandmother eat together?",
                  "audio": "the-last-lamp/9b142562d78df4fb01697ee9fb14398d.m4a"
                },
                "hi": {
                  "text": "वेलु काका और दादी ने मिलकर क्या खाया?",
                  "audio": "the-last-lamp/d887f6616a6fb797fb638979997ba8ca.m4a"
                },
                "ta": {
                  "text": "வேலு தாத்தாவும் பாட்டியும் சேர்ந்து என்ன சாப்பிட்டார்கள்?",
                  "audio": "the-last-lamp/aaaf4faa06d9a608da7f1a5891c8a5bf.m4a"
                },
                "kn": {
                  "text": "ವೇಲು ತಾತ ಮತ್ತು ಅಜ್ಜಿ ಒಟ್ಟಿಗೆ ಏನು ತಿಂದರು?",
                  "audio": "the-last-lamp/a665480f8eebfe738df24003f38f0b5d.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce que Vélou et Grand-mère ont mangé ensemble ?",
                  "audio": "the-last-lamp/c9ee403147ff3089deed82fda64985bf.m4a"
                },
                "es": {
                  "text": "¿Qué comieron juntos Velu y la abuela?",
                  "audio": "the-last-lamp/e8474b115d709688b2cc86e32d03b3f3.m4a"
                },
                "de": {
                  "text": "Was aßen Velu und Großmutter zusammen?",
                  "audio": "the-last-lamp/ac825e86dc4677c479251d038a1627ea.m4a"
                }
              },
              "answers": [
                {
                  "id": "banana",
                  "label": {
                    "en": {
                      "text": "The banana",
                      "audio": "catalog/a389317571a9805430d847b6e28cc356.m4a"
                    },
                    "hi": {
                      "text": "केला",
                      "audio": "catalog/83c443181abaca8914ba24fe16610277.m4a"
                    },
                    "ta": {
                      "text": "வாழைப்பழம்",
                      "audio": "catalog/02caff57d08c67b43b06a3e3fb49cfc5.m4a"
                    },
                    "kn": {
                      "text": "ಬಾಳೆಹಣ್ಣು",
                      "audio": "catalog/3ab6b67a6217dbc1ea8bee55f64f8130.m4a"
                    },
                    "fr": {
                      "text": "La banane",
                      "audio": "catalog/e797a10f2e11dede70ec7a603d80409d.m4a"
                    },
                    "es": {
                      "text": "El plátano",
                      "audio": "catalog/32bc46c7642c4a59fc4587800e9402da.m4a"
                    },
                    "de": {
                      "text": "Die Banane",
                      "audio": "catalog/57daafa74f4d0df87f2fa846d7dec1c8.m4a"
                    }
                  },
                  "picture": "catalog/d547e5c23ddb5828fa53c38c02c6de92.webp"
                },
                {
                  "id": "carrot",
                  "label": {
                    "en": {
                      "text": "The carrot",
                      "audio": "catalog/c2a6b24db86c1490132a8b50fdd20b58.m4a"
                    },
                    "hi": {
                      "text": "गाजर",
                      "audio": "catalog/88a6646f22f2040bfda4be5b1b299637.m4a"
                    },
                    "ta": {
                      "text": "கேரட்",
                      "audio": "catalog/0a70a9ebed467e355a8eea6c5a8a42a3.m4a"
                    },
                    "kn": {
                      "text": "ಕ್ಯಾರೆಟ್",
                      "audio": "catalog/c446647eb56c4324ae56d90a585edfd3.m4a"
                    },
                    "fr": {
                      "text": "La carotte",
                      "audio": "catalog/01be8dea9e8fb748f51a873c43bca63d.m4a"
                    },
                    "es": {
                      "text": "La zanahoria",
                      "audio": "catalog/ed37360344169680031232c27382d69b.m4a"
                    },
                    "de": {
                      "text": "Die Karotte",
                      "audio": "catalog/0b41f839de828a92ddbae9469f779bb3.m4a"
                    }
                  },
                  "picture": "catalog/b77b11125408dc8fc99e90a6c48b12d5.webp"
                },
                {
                  "id": "sweets",
                  "label": {
                    "en": {
                      "text": "The sweets",
                      "audio": "catalog/ebfe4cb5e2823bdd714930e3cd9ee272.m4a"
                    },
                    "hi": {
                      "text": "मिठाई",
                      "audio": "catalog/bcf8604b7811311eebd0088387175890.m4a"
                    },
                    "ta": {
                      "text": "இனிப்புகள்",
                      "audio": "catalog/0d300676317e0b8628cd2271fcaedd3e.m4a"
                    },
                    "kn": {
                      "text": "ಸಿಹಿ ತಿಂಡಿ",
                      "audio": "catalog/042f9bd109c38e2ab762e2530024ed91.m4a"
                    },
                    "fr": {
                      "text": "Les douceurs",
                      "audio": "catalog/bc9cdd739d1f830d61e9f231d56c85bf.m4a"
                    },
                    "es": {
                      "text": "Los dulces",
                      "audio": "catalog/43a5a628ef07cece60bdc088c9535305.m4a"
                    },
                    "de": {
                      "text": "Die Süßigkeiten",
                      "audio": "catalog/d27a945814517077f2632eb9c1f63a09.m4a"
                    }
                  },
                  "picture": "catalog/693b200b7f2efee40686dcb049cef52d.webp"
                }
              ],
              "rightAnswerId": "sweets"
            }
          ]
        },
        "6-8": {
          "id": "the-last-lamp-6-8",
          "questions": [
            {
              "id": "the-last-lamp-6-8-1",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "How many lamps did Meera need for her ring?",
                  "audio": "the-last-lamp/8dca882b723eb3672e0d5bf9384abb27.m4a"
                },
                "hi": {
                  "text": "मीरा को अपने घेरे के लिए कितने दीये चाहिए थे?",
                  "audio": "the-last-lamp/c60dcea2b3f75cd614eb51cd7942722a.m4a"
                },
                "ta": {
                  "text": "மீராவின் வட்டத்துக்கு எத்தனை விளக்குகள் தேவைப்பட்டன?",
                  "audio": "the-last-lamp/53adec6765870913fee28960318c8ccf.m4a"
                },
                "kn": {
                  "text": "ಮೀರಾಳ ವೃತ್ತಕ್ಕೆ ಎಷ್ಟು ಹಣತೆಗಳು ಬೇಕಿದ್ದವು?",
                  "audio": "the-last-lamp/2072fd1438c5dca3cd603638b93105a0.m4a"
                },
                "fr": {
                  "text": "Combien de lampes fallait-il à Mira pour son cercle ?",
                  "audio": "the-last-lamp/a41e6d90d0b52b63be6be58492f4ba99.m4a"
                },
                "es": {
                  "text": "¿Cuántas lámparas necesitaba Meera para su círculo?",
                  "audio": "the-last-lamp/92bc13c7cbc23ca7643e69172a0951dc.m4a"
                },
                "de": {
                  "text": "Wie viele Lampen brauchte Meera für ihren Kreis?",
                  "audio": "the-last-lamp/0ce967af1fe4b475aa181a75e45b2071.m4a"
                }
              },
              "answers": [
                {
                  "id": "51e02af59b0d",
                  "label": {
                    "en": {
                      "text": "Fourteen lamps",
                      "audio": "the-last-lamp/8a5ddc42ee8e8b7ed607ee8699a494b8.m4a"
                    },
                    "hi": {
                      "text": "चौदह दीये",
                      "audio": "the-last-lamp/9b88cfa52eb8be80038880fdb837a4e3.m4a"
                    },
                    "ta": {
                      "text": "பதினான்கு விளக்குகள்",
                      "audio": "the-last-lamp/c7f3ff8c09b75870001a3e5ef58fa200.m4a"
                    },
                    "kn": {
                      "text": "ಹದಿನಾಲ್ಕು ಹಣತೆಗಳು",
                      "audio": "the-last-lamp/39d778557c9423c7235a640732a9eb39.m4a"
                    },
                    "fr": {
                      "text": "Quatorze lampes",
                      "audio": "the-last-lamp/deef7e8856c28cd35e247022766fe5f4.m4a"
                    },
                    "es": {
                      "text": "Catorce lámparas",
                      "audio": "the-last-lamp/304a022b4bdc9084ed1882bf22e78500.m4a"
                    },
                    "de": {
                      "text": "Vierzehn Lampen",
                      "audio": "the-last-lamp/ad503536aceda57788a43f2ae41f47b2.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "939d2d21a4db",
                  "label": {
                    "en": {
                      "text": "Twelve lamps",
                      "audio": "the-last-lamp/8fa097b08c65a8824c7b8be164839abf.m4a"
                    },
                    "hi": {
                      "text": "बारह दीये",
                      "audio": "the-last-lamp/391e59b0d979a7b70449bb404c286567.m4a"
                    },
                    "ta": {
                      "text": "பன்னிரண்டு விளக்குகள்",
                      "audio": "the-last-lamp/e2fe9d9c405a0a6888ae57505f3d66cf.m4a"
                    },
                    "kn": {
                      "text": "ಹನ್ನೆರಡು ಹಣತೆಗಳು",
                      "audio": "the-last-lamp/6a6b51244a7aea642bb3b12ae09775d7.m4a"
                    },
                    "fr": {
                      "text": "Douze lampes",
                      "audio": "the-last-lamp/33cce5fd8a660b6f9c47bce639194f0c.m4a"
                    },
                    "es": {
                      "text": "Doce lámparas",
                      "audio": "the-last-lamp/dd087bd69c2690005e1e45e78958efa0.m4a"
                    },
                    "de": {
                      "text": "Zwölf Lampen",
                      "audio": "the-last-lamp/b003015909bb5537f09d9916e1767ef2.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "aec949fddd3b",
                  "label": {
                    "en": {
                      "text": "Ten lamps",
                      "audio": "the-last-lamp/e030d0f3a2392344de6d3d4c32eed8a5.m4a"
                    },
                    "hi": {
                      "text": "दस दीये",
                      "audio": "the-last-lamp/e50b5a210679bbcecc11661c2164d941.m4a"
                    },
                    "ta": {
                      "text": "பத்து விளக்குகள்",
                      "audio": "the-last-lamp/9f077f9db83e346858309a8d9fbda756.m4a"
                    },
                    "kn": {
                      "text": "ಹತ್ತು ಹಣತೆಗಳು",
                      "audio": "the-last-lamp/61888579fed16d63196dea85604aa236.m4a"
                    },
                    "fr": {
                      "text": "Dix lampes",
                      "audio": "the-last-lamp/f7876926c6ef28ad110190e66abb5ff0.m4a"
                    },
                    "es": {
                      "text": "Diez lámparas",
                      "audio": "the-last-lamp/e2e616289835194e2e5d37ad90a11fe9.m4a"
                    },
                    "de": {
                      "text": "Zehn Lampen",
                      "audio": "the-last-lamp/581bd2747d53d85024c5318fdec68556.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "939d2d21a4db"
            },
            {
              "id": "the-last-lamp-6-8-2",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Why did Velu sell all his lamps?",
                  "audio": "the-last-lamp/b169a742dadeadd08773eb7c2daed244.m4a"
                },
                "hi": {
                  "text": "वेलु काका ने अपने सारे दीये क्यों बेच दिए?",
                  "audio": "the-last-lamp/d80b1f556838e16f73f11e986a4333b1.m4a"
                },
                "ta": {
                  "text": "வேலு தாத்தா ஏன் எல்லா விளக்குகளையும் விற்றார்?",
                  "audio": "the-last-lamp/9db0bb7dea72f870d5c70efd7213c56a.m4a"
                },
                "kn": {
                  "text": "ವೇಲು ತಾತ ಎಲ್ಲ ಹಣತೆಗಳನ್ನು ಏಕೆ ಮಾರಿದರು?",
                  "audio": "the-last-lamp/15013f0a70d62c0548ef24a4b5b382ce.m4a"
                },
                "fr": {
                  "text": "Pourquoi Vélou a-t-il vendu toutes ses lampes ?",
                  "audio": "the-last-lamp/6ec00dc4e7e8a0d5857937e512075846.m4a"
                },
                "es": {
                  "text": "¿Para qué vendió Velu todas sus lámparas?",
                  "audio": "the-last-lamp/1f6237cbb13cd384933d82f71bbb18fe.m4a"
                },
                "de": {
                  "text": "Warum verkaufte Velu alle seine Lampen?",
                  "audio": "the-last-lamp/7a31a5fbebc98678b6396a0c8e9d5c8f.m4a"
                }
              },
              "answers": [
                {
                  "id": "bf9815070994",
                  "label": {
                    "en": {
                      "text": "To buy more clay",
                      "audio": "the-last-lamp/37061fbcda356e94ecd79dfbaa8d1043.m4a"
                    },
                    "hi": {
                      "text": "और मिट्टी ख़रीदने के लिए",
                      "audio": "the-last-lamp/a797ebb44818db6aef24fd71347b441d.m4a"
                    },
                    "ta": {
                      "text": "களிமண் வாங்க",
                      "audio": "the-last-lamp/a8d503c00aff0f0a31eb1e71bc079380.m4a"
                    },
                    "kn": {
                      "text": "ಜೇಡಿಮಣ್ಣು ಕೊಳ್ಳಲು",
                      "audio": "the-last-lamp/b76da3013403640ca8364d2fd7fb03a1.m4a"
                    },
                    "fr": {
                      "text": "Pour acheter de l’argile",
                      "audio": "the-last-lamp/f65a57628d3f7dd5642c83e2873e8271.m4a"
                    },
                    "es": {
                      "text": "Para comprar más barro",
                      "audio": "the-last-lamp/c7d31ee9f3a1005eddbd4d0328e4b062.m4a"
                    },
                    "de": {
                      "text": "Um neuen Ton zu kaufen",
                      "audio": "the-last-lamp/8601849fb28e70dd2df994e54412305c.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f75eb13ee9ae",
                  "label": {
                    "en": {
                      "text": "To pay the doctor",
                      "audio": "the-last-lamp/7ea8fc5ebc37e251c4de8dadc45dd076.m4a"
                    },
                    "hi": {
                      "text": "इलाज कराने के लिए",
                      "audio": "the-last-lamp/5c77370373a3e3dbada004edc1a704bb.m4a"
                    },
                    "ta": {
                      "text": "மருத்துவச் செலவுக்கு",
                      "audio": "the-last-lamp/1c458269c7fed02b4bb0543c48b7d8dd.m4a"
                    },
                    "kn": {
                      "text": "ವೈದ್ಯರಿಗೆ ಹಣ ಕೊಡಲು",
                      "audio": "the-last-lamp/98616472eeafdcc5acde13510f3cf3cc.m4a"
                    },
                    "fr": {
                      "text": "Pour payer le médecin",
                      "audio": "the-last-lamp/75e796308a6a33e4115f9333036a0cfd.m4a"
                    },
                    "es": {
                      "text": "Para pagarle a su médico",
                      "audio": "the-last-lamp/470ae37030af5ba1a94fa5936aad1e36.m4a"
                    },
                    "de": {
                      "text": "Um den Arzt zu bezahlen",
                      "audio": "the-last-lamp/947496a1331e666f27e208056f734468.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "fab5ce83cde6",
                  "label": {
                    "en": {
                      "text": "To mend his roof",
                      "audio": "the-last-lamp/6662ee5bd33e9b0709d02e10a5b2a14f.m4a"
                    },
                    "hi": {
                      "text": "छत ठीक कराने के लिए",
                      "audio": "the-last-lamp/4ee6d09f566e56323be41e99eacc5077.m4a"
                    },
                    "ta": {
                      "text": "கூரையைச் சரிசெய்ய",
                      "audio": "the-last-lamp/36f74075f69a4c1f0f9b33752a32c14c.m4a"
                    },
                    "kn": {
                      "text": "ಚಾವಣಿ ಸರಿಮಾಡಿಸಲು",
                      "audio": "the-last-lamp/b65bb112def4968a26a1b79127e99cf3.m4a"
                    },
                    "fr": {
                      "text": "Pour réparer son toit",
                      "audio": "the-last-lamp/e5056cbfa32ef0796503feef74f819b0.m4a"
                    },
                    "es": {
                      "text": "Para arreglar el tejado",
                      "audio": "the-last-lamp/0d303d7f607c03a7d5f73c7c956dddb8.m4a"
                    },
                    "de": {
                      "text": "Um sein Dach zu flicken",
                      "audio": "the-last-lamp/7219ada8285d32e81bac1404fd249502.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "fab5ce83cde6"
            },
            {
              "id": "the-last-lamp-6-8-3",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Where did Velu put the lamp that Meera brought?",
                  "audio": "the-last-lamp/0eb76b62e656f9768ecdefe653ed5a4f.m4a"
                },
                "hi": {
                  "text": "मीरा का लाया दीया वेलु काका ने कहाँ रखा?",
                  "audio": "the-last-lamp/a3432e6a6d76413ea3ad4451b996f3dd.m4a"
                },
                "ta": {
                  "text": "மீரா கொண்டு வந்த விளக்கை வேலு தாத்தா எங்கே வைத்தார்?",
                  "audio": "the-last-lamp/510aacf5da73d09f0fafd4d42c129711.m4a"
                },
                "kn": {
                  "text": "ಮೀರಾ ತಂದ ಹಣತೆಯನ್ನು ವೇಲು ತಾತ ಎಲ್ಲಿ ಇಟ್ಟರು?",
                  "audio": "the-last-lamp/085fdead92cc68a11f9482dcccc94892.m4a"
                },
                "fr": {
                  "text": "Où Vélou a-t-il posé la lampe de Mira ?",
                  "audio": "the-last-lamp/c37c5d090fdf9099bfc79298057177a4.m4a"
                },
                "es": {
                  "text": "¿Dónde puso Velu la lámpara que le llevó Meera?",
                  "audio": "the-last-lamp/3cde93ce31b86e09692dc6c417a5c40f.m4a"
                },
                "de": {
                  "text": "Wohin stellte Velu die Lampe von Meera?",
                  "audio": "the-last-lamp/fac3f17a02b1a7fa1e795605af4f1dbc.m4a"
                }
              },
              "answers": [
                {
                  "id": "c6dc0c82c0b6",
                  "label": {
                    "en": {
                      "text": "On an empty shelf",
                      "audio": "the-last-lamp/d27f6dbfae8d33acd901d843edbc6ab8.m4a"
                    },
                    "hi": {
                      "text": "ख़ाली तख़्ते पर",
                      "audio": "the-last-lamp/fcc4363c9457a84486dfa03fd43c8d9a.m4a"
                    },
                    "ta": {
                      "text": "காலி அலமாரியில்",
                      "audio": "the-last-lamp/ec8c4ef5663b0e1870b793125f791e2c.m4a"
                    },
                    "kn": {
                      "text": "ಖಾಲಿ ಕಪಾಟಿನಲ್ಲಿ",
                      "audio": "the-last-lamp/b80fa6522c204d50ba2a3abaa35e229b.m4a"
                    },
                    "fr": {
                      "text": "Sur une étagère vide",
                      "audio": "the-last-lamp/dd7f255ad2158e961eeb2ee65fb5fe1c.m4a"
                    },
                    "es": {
                      "text": "En un estante vacío",
                      "audio": "the-last-lamp/212a539ed07f9f4caad70fc3cfb09e74.m4a"
                    },
                    "de": {
                      "text": "In ein leeres Regal",
                      "audio": "the-last-lamp/f2c824871986c22b16ef8692b93c61b2.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "cf2007cf3320",
                  "label": {
                    "en": {
                      "text": "In a deep niche",
                      "audio": "the-last-lamp/9e45393a7567bb921ca8d2a83d100909.m4a"
                    },
                    "hi": {
                      "text": "गहरे आले में",
                      "audio": "the-last-lamp/19bb8efcd6709255c32f06637b45724c.m4a"
                    },
                    "ta": {
                      "text": "ஆழமான மாடத்தில்",
                      "audio": "the-last-lamp/dffb38fc5a8747d04d3140c528434b06.m4a"
                    },
                    "kn": {
                      "text": "ಆಳವಾದ ಗೂಡಿನಲ್ಲಿ",
                      "audio": "the-last-lamp/771871945c7f0491c072d6c3684dcf9b.m4a"
                    },
                    "fr": {
                      "text": "Dans la niche du mur",
                      "audio": "the-last-lamp/2ac758ff30f9518c284f7702bed12efc.m4a"
                    },
                    "es": {
                      "text": "Al fondo de un nicho",
                      "audio": "the-last-lamp/9987eb0791927b34b30651990f93c19c.m4a"
                    },
                    "de": {
                      "text": "In eine tiefe Nische",
                      "audio": "the-last-lamp/082011f44c82f0b5052e611087cfcbd9.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "ec89aec9d190",
                  "label": {
                    "en": {
                      "text": "On his doorstep",
                      "audio": "the-last-lamp/58c88bf67d1da340f11bf4601ad3d3e4.m4a"
                    },
                    "hi": {
                      "text": "अपनी चौखट पर",
                      "audio": "the-last-lamp/9f0cc289c6e6542a3cda5c004c5fa82e.m4a"
                    },
                    "ta": {
                      "text": "வாசல் படியில்",
                      "audio": "the-last-lamp/9b1d7109521fb2bdac5a9fa17fc854d1.m4a"
                    },
                    "kn": {
                      "text": "ಹೊಸ್ತಿಲಿನ ಮೇಲೆ",
                      "audio": "the-last-lamp/aedf4b00b77f7174e123ced891a24b9b.m4a"
                    },
                    "fr": {
                      "text": "Devant sa porte",
                      "audio": "the-last-lamp/cd23b82440fe97d75650b60e4513896b.m4a"
                    },
                    "es": {
                      "text": "Delante de su puerta",
                      "audio": "the-last-lamp/2442ee3fa08bd8441f8df33a4d65151b.m4a"
                    },
                    "de": {
                      "text": "Auf seine Türschwelle",
                      "audio": "the-last-lamp/68004e7b58d4a23ec0e62e2e956f90a1.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "cf2007cf3320"
            },
            {
              "id": "the-last-lamp-6-8-4",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Why could Grandmother not light the lamps again?",
                  "audio": "the-last-lamp/0f13a6fb9f25044560e387d7c0078d54.m4a"
                },
                "hi": {
                  "text": "दादी दीये दोबारा क्यों नहीं जला पाईं?",
                  "audio": "the-last-lamp/ce5366abd1c65d68a4c903ba27f4e0f4.m4a"
                },
                "ta": {
                  "text": "பாட்டியால் ஏன் மீண்டும் விளக்கேற்ற முடியவில்லை?",
                  "audio": "the-last-lamp/abce8bfa7e1a74f57cfe672af407a1b9.m4a"
                },
                "kn": {
                  "text": "ಅಜ್ಜಿಗೆ ಮತ್ತೆ ದೀಪ ಹಚ್ಚಲು ಏಕೆ ಆಗಲಿಲ್ಲ?",
                  "audio": "the-last-lamp/004b94a7d8029614d592f7022f1783a1.m4a"
                },
                "fr": {
                  "text": "Pourquoi Grand-mère n’a-t-elle pas pu rallumer les lampes ?",
                  "audio": "the-last-lamp/88acfae6626fca57802974b3fbcad6a3.m4a"
                },
                "es": {
                  "text": "¿Por qué no pudo la abuela volver a encender las lámparas?",
                  "audio": "the-last-lamp/6a90714512d9f7e0e49be55cde53e221.m4a"
                },
                "de": {
                  "text": "Warum konnte Großmutter die Lampen nicht wieder anzünden?",
                  "audio": "the-last-lamp/a7cc2534c67a7a8f0eac3f9af18bb4f8.m4a"
                }
              },
              "answers": [
                {
                  "id": "32b1fa17f3da",
                  "label": {
                    "en": {
                      "text": "The lamps were broken",
                      "audio": "the-last-lamp/74097c8487cf485e6a4d3fc1b71c89b5.m4a"
                    },
                    "hi": {
                      "text": "दीये टूट गए थे",
                      "audio": "the-last-lamp/96e0100c9f98d7eccbb4811b936373d8.m4a"
                    },
                    "ta": {
                      "text": "விளக்குகள் உடைந்திருந்தன",
                      "audio": "the-last-lamp/eff0aa5e8ce8b2a94550e5a358b7799f.m4a"
                    },
                    "kn": {
                      "text": "ಹಣತೆಗಳೆಲ್ಲ ಒಡೆದು ಹೋಗಿದ್ದವು",
                      "audio": "the-last-lamp/8adbe0cbe6be35ac46ed3f456937aacd.m4a"
                    },
                    "fr": {
                      "text": "Les lampes étaient toutes cassées",
                      "audio": "the-last-lamp/93cc21a0ac14950e12639a563091348c.m4a"
                    },
                    "es": {
                      "text": "Las lámparas se habían roto",
                      "audio": "the-last-lamp/0f9446f3bc437dde44688a998298e9bc.m4a"
                    },
                    "de": {
                      "text": "Die Lampen waren zerbrochen",
                      "audio": "the-last-lamp/02721fd018f9b41fdfa4368c12ecc8f7.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "e848694ca529",
                  "label": {
                    "en": {
                      "text": "The matches were wet",
                      "audio": "the-last-lamp/9240b70a2b6a8ce46fe1567ee9b429b4.m4a"
                    },
                    "hi": {
                      "text": "माचिस भीग गई थी",
                      "audio": "the-last-lamp/d351b92c9251ae4b14dbe8145d41914d.m4a"
                    },
                    "ta": {
                      "text": "தீக்குச்சிகள் நனைந்திருந்தன",
                      "audio": "the-last-lamp/0cd9d4c51f6c887ea44312fa369b1277.m4a"
                    },
                    "kn": {
                      "text": "ಬೆಂಕಿಕಡ್ಡಿಗಳು ಒದ್ದೆಯಾಗಿದ್ದವು",
                      "audio": "the-last-lamp/e8e5b9c888a9b5a5111d828c98229f7c.m4a"
                    },
                    "fr": {
                      "text": "Les allumettes étaient trempées",
                      "audio": "the-last-lamp/f3ef857498fbf5c271fb32a6d4cc46dd.m4a"
                    },
                    "es": {
                      "text": "Los fósforos estaban mojados",
                      "audio": "the-last-lamp/8fe3d23806d525f1dad5360e450de879.m4a"
                    },
                    "de": {
                      "text": "Die Streichhölzer waren nass",
                      "audio": "the-last-lamp/b6c6567460e53f5e60db2bb2aae1867b.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "eb90c2f18ed4",
                  "label": {
                    "en": {
                      "text": "The oil had run out",
                      "audio": "the-last-lamp/489a398c21b96f7afd25a1b3c80158ca.m4a"
                    },
                    "hi": {
                      "text": "तेल ख़त्म हो गया था",
                      "audio": "the-last-lamp/ff2712c198e4446cb19ca325faf5baaf.m4a"
                    },
                    "ta": {
                      "text": "எண்ணெய் தீர்ந்து போயிருந்தது",
                      "audio": "the-last-lamp/5f7d8d073fa0a9b1fe7b50de547a017b.m4a"
                    },
                    "kn": {
                      "text": "ಎಣ್ಣೆ ಮುಗಿದು ಹೋಗಿತ್ತು",
                      "audio": "the-last-lamp/08f4719becfc171f19243cd503e650ed.m4a"
                    },
                    "fr": {
                      "text": "Il ne restait plus d’huile",
                      "audio": "the-last-lamp/bca51a10c38b7c749c25cf01b7c56289.m4a"
                    },
                    "es": {
                      "text": "Se había acabado el aceite",
                      "audio": "the-last-lamp/76b351fbbc6c8828423c3d2802a6fc45.m4a"
                    },
                    "de": {
                      "text": "Das Öl war aufgebraucht",
                      "audio": "the-last-lamp/14d425e1437dd1f6fdb55a80bb7d9191.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "e848694ca529"
            },
            {
              "id": "the-last-lamp-6-8-5",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What did Velu say the gap in the ring looked like?",
                  "audio": "the-last-lamp/b8ae876f820f90137216cc116461184e.m4a"
                },
                "hi": {
                  "text": "वेलु काका को घेरे की ख़ाली जगह कैसी लगी?",
                  "audio": "the-last-lamp/4d6c926dda130c8fe6e9fb7d7bf2b59b.m4a"
                },
                "ta": {
                  "text": "வட்டத்தின் இடைவெளி எதைப் போல இருப்பதாக வேலு தாத்தா சொன்னார்?",
                  "audio": "the-last-lamp/62030d96bf778618cba1121d8033f450.m4a"
                },
                "kn": {
                  "text": "ವೃತ್ತದ ಖಾಲಿ ಜಾಗ ಹೇಗೆ ಕಾಣುತ್ತದೆ ಎಂದು ವೇಲು ತಾತ ಹೇಳಿದರು?",
                  "audio": "the-last-lamp/e305e2e4e9410525b7f0fd275116813c.m4a"
                },
                "fr": {
                  "text": "Pour Vélou, à quoi ressemblait le trou dans le cercle ?",
                  "audio": "the-last-lamp/3bc95cfd81a8236e1e876aede999cb67.m4a"
                },
                "es": {
                  "text": "Según Velu, ¿qué parecía el hueco del círculo?",
                  "audio": "the-last-lamp/09a932cb52683797ab01c54ead4ee468.m4a"
                },
                "de": {
                  "text": "Wie sah die Lücke im Kreis für Velu aus?",
                  "audio": "the-last-lamp/dc8024c7afe5fc8b3804a679be8f4447.m4a"
                }
              },
              "answers": [
                {
                  "id": "2f6749dbf679",
                  "label": {
                    "en": {
                      "text": "A missing tooth",
                      "audio": "the-last-lamp/a0d7e4fd4604b24d1e447de1a5f33074.m4a"
                    },
                    "hi": {
                      "text": "टूटे दाँत जैसी",
                      "audio": "the-last-lamp/ac2950fe2907c434fd509f04f370f951.m4a"
                    },
                    "ta": {
                      "text": "பல் விழுந்தது போல",
                      "audio": "the-last-lamp/49e352fec16e7426c5883c9a0af13a8c.m4a"
                    },
                    "kn": {
                      "text": "ಹಲ್ಲು ಬಿದ್ದಂತೆ",
                      "audio": "the-last-lamp/4e55385bb57734cb2a598034996fe69d.m4a"
                    },
                    "fr": {
                      "text": "À une dent en moins",
                      "audio": "the-last-lamp/d4826f3c0010f2539188a3729654c4bc.m4a"
                    },
                    "es": {
                      "text": "Un diente que falta",
                      "audio": "the-last-lamp/a9f60a669be799bdbb6ffdc12c8b15ba.m4a"
                    },
                    "de": {
                      "text": "Wie eine Zahnlücke",
                      "audio": "the-last-lamp/200a4800de3449be1e8f32fe2c03f1c0.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "6946ab4c3710",
                  "label": {
                    "en": {
                      "text": "A tiny window",
                      "audio": "the-last-lamp/9656b20764b7ab7d7d91ae35a8bb7664.m4a"
                    },
                    "hi": {
                      "text": "छोटी सी खिड़की जैसी",
                      "audio": "the-last-lamp/bb91daa6a08cd98c37c2267aaf2691b9.m4a"
                    },
                    "ta": {
                      "text": "சிறிய ஜன்னல் போல",
                      "audio": "the-last-lamp/3832926cc9fcd470dbd3eec0da41329b.m4a"
                    },
                    "kn": {
                      "text": "ಪುಟ್ಟ ಕಿಟಕಿಯಂತೆ",
                      "audio": "the-last-lamp/d674ab2114aaa60318ce93ed8af567e8.m4a"
                    },
                    "fr": {
                      "text": "À une petite fenêtre",
                      "audio": "the-last-lamp/61a4298f91340ffbb34c7228cf967888.m4a"
                    },
                    "es": {
                      "text": "Una ventana pequeña",
                      "audio": "the-last-lamp/be3e4aa226eee345c0a2555c6ee89dcf.m4a"
                    },
                    "de": {
                      "text": "Wie ein kleines Fenster",
                      "audio": "the-last-lamp/ec7f84c938dca59ab0c0c416123cae7f.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "ea1132e8e1c1",
                  "label": {
                    "en": {
                      "text": "An open door",
                      "audio": "the-last-lamp/7315cbfc20dfc4c051f2c00dc510e7f5.m4a"
                    },
                    "hi": {
                      "text": "खुले दरवाज़े जैसी",
                      "audio": "the-last-lamp/3f0004eef6ce1d191fb35cb743f4eed9.m4a"
                    },
                    "ta": {
                      "text": "திறந்த கதவு போல",
                      "audio": "the-last-lamp/be7d79959e2f86ad4dd0a0540f20720c.m4a"
                    },
                    "kn": {
                      "text": "ತೆರೆದ ಬಾಗಿಲಿನಂತೆ",
                      "audio": "the-last-lamp/557d04e9e315e7b045a4720eac394c10.m4a"
                    },
                    "fr": {
                      "text": "À une porte ouverte",
                      "audio": "the-last-lamp/a18898936200313397ab01a80117af1c.m4a"
                    },
                    "es": {
                      "text": "Una puerta abierta",
                      "audio": "the-last-lamp/14794485b0b349f7887bdbf69c79fa17.m4a"
                    },
                    "de": {
                      "text": "Wie eine offene Tür",
                      "audio": "the-last-lamp/699fc9f3c37b9e3eb4343f210cfb3e86.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "ea1132e8e1c1"
            }
          ]
        },
        "9-12": {
          "id": "the-last-lamp-9-12",
          "questions": [
            {
              "id": "the-last-lamp-9-12-1",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What did Meera want at the start of the story?",
                  "audio": "the-last-lamp/bbde790f87cec7714c11f6f597b746f8.m4a"
                },
                "hi": {
                  "text": "कहानी की शुरुआत में मीरा क्या चाहती थी?",
                  "audio": "the-last-lamp/d2a03f9770f995cf199dce7eb11bd000.m4a"
                },
                "ta": {
                  "text": "கதையின் தொடக்கத்தில் மீரா விரும்பியது என்ன?",
                  "audio": "the-last-lamp/fa0feba612be7c36036538710af427ff.m4a"
                },
                "kn": {
                  "text": "ಕಥೆಯ ಆರಂಭದಲ್ಲಿ ಮೀರಾಗೆ ಏನು ಬೇಕಿತ್ತು?",
                  "audio": "the-last-lamp/2d7004fd5a94d2cce1176ee1a7c83ea2.m4a"
                },
                "fr": {
                  "text": "Que voulait Mira au début de l’histoire ?",
                  "audio": "the-last-lamp/962a8a3ca874a823cdadb5a03be683d3.m4a"
                },
                "es": {
                  "text": "¿Qué quería Meera al principio del cuento?",
                  "audio": "the-last-lamp/fb0059ba71df481355d80c843a4b5281.m4a"
                },
                "de": {
                  "text": "Was wollte Meera am Anfang der Geschichte haben?",
                  "audio": "the-last-lamp/befe69ec2f3135c9b1dfe881a1b6ed42.m4a"
                }
              },
              "answers": [
                {
                  "id": "32fb9d0044eb",
                  "label": {
                    "en": {
                      "text": "The biggest rangoli",
                      "audio": "the-last-lamp/43f186055934c71a24629641727f7db3.m4a"
                    },
                    "hi": {
                      "text": "सबसे बड़ी रंगोली",
                      "audio": "the-last-lamp/0ca897cc3cf47dad3fd0272c11e2d2bd.m4a"
                    },
                    "ta": {
                      "text": "மிகப் பெரிய கோலம்",
                      "audio": "the-last-lamp/ce1db3c0e22e1cc64d06661e02750407.m4a"
                    },
                    "kn": {
                      "text": "ಅತಿ ದೊಡ್ಡ ರಂಗೋಲಿ",
                      "audio": "the-last-lamp/8e97236c28b07372aed0b5bddc006549.m4a"
                    },
                    "fr": {
                      "text": "Le rangoli le plus grand",
                      "audio": "the-last-lamp/2ac6bcaaa506fa920be67639c56d319b.m4a"
                    },
                    "es": {
                      "text": "El rangoli más grande",
                      "audio": "the-last-lamp/a7dbb2ef36c180ff0b2db45e4e47811f.m4a"
                    },
                    "de": {
                      "text": "Das größte Rangoli",
                      "audio": "the-last-lamp/e8b19fc57069847fa46d3081223ebcc1.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "424e800041f7",
                  "label": {
                    "en": {
                      "text": "The brightest doorstep",
                      "audio": "the-last-lamp/97c4478df5d1c0780b988c9f980599ff.m4a"
                    },
                    "hi": {
                      "text": "सबसे जगमग चौखट",
                      "audio": "the-last-lamp/8681330b706ec6f084a9720b09db682b.m4a"
                    },
                    "ta": {
                      "text": "மிகப் பிரகாசமான வாசல்",
                      "audio": "the-last-lamp/1ee9b530d2014576695531cba927c47a.m4a"
                    },
                    "kn": {
                      "text": "ಹೆಚ್ಚು ಬೆಳಗುವ ಹೊಸ್ತಿಲು",
                      "audio": "the-last-lamp/6b7b2e881e700aaf8bbf7ce5e68f52d6.m4a"
                    },
                    "fr": {
                      "text": "La porte la plus illuminée",
                      "audio": "the-last-lamp/b0a9bbc48a85d833c1e425f72495deac.m4a"
                    },
                    "es": {
                      "text": "La entrada más luminosa",
                      "audio": "the-last-lamp/fac8bf784d9f749451cbebd7b8fbd81a.m4a"
                    },
                    "de": {
                      "text": "Die hellste Türschwelle",
                      "audio": "the-last-lamp/6952aa4e45713ff8996464dbb45ffc95.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "af4d97ce2029",
                  "label": {
                    "en": {
                      "text": "The loudest firecrackers",
                      "audio": "the-last-lamp/9d67910f7db2d5184112d3acd130e16d.m4a"
                    },
                    "hi": {
                      "text": "सबसे ज़ोरदार पटाखे",
                      "audio": "the-last-lamp/b8ae07ad0d33d791db7d2dbab5b311cd.m4a"
                    },
                    "ta": {
                      "text": "அதிகச் சத்தமான பட்டாசு",
                      "audio": "the-last-lamp/a8b7b679734a9075df2afab65784325a.m4a"
                    },
                    "kn": {
                      "text": "ಹೆಚ್ಚು ಸದ್ದು ಮಾಡುವ ಪಟಾಕಿ",
                      "audio": "the-last-lamp/750458b5eb8609692bcf6719e0ad6caf.m4a"
                    },
                    "fr": {
                      "text": "Les pétards les plus bruyants",
                      "audio": "the-last-lamp/0b9e7b6e710c7c736bda630a029d757b.m4a"
                    },
                    "es": {
                      "text": "Los petardos más ruidosos",
                      "audio": "the-last-lamp/953cf14747b12158d94311eb290f778d.m4a"
                    },
                    "de": {
                      "text": "Das allerlauteste Feuerwerk",
                      "audio": "the-last-lamp/ad8510c1ae5ac5d21cbb88be5c3bc69b.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "424e800041f7"
            },
            {
              "id": "the-last-lamp-9-12-2",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What had nobody done for Velu in fifty years?",
                  "audio": "the-last-lamp/6607f71998d9643bef508153a51b30e0.m4a"
                },
                "hi": {
                  "text": "पचास साल में किसी ने वेलु काका के लिए क्या नहीं किया था?",
                  "audio": "the-last-lamp/11adb1f185b5ec06d7584c0289272974.m4a"
                },
                "ta": {
                  "text": "ஐம்பது வருடங்களில் வேலு தாத்தாவுக்கு யாரும் செய்யாதது என்ன?",
                  "audio": "the-last-lamp/1c618aeff275050a00e83a8c6dc0ced5.m4a"
                },
                "kn": {
                  "text": "ಐವತ್ತು ವರ್ಷಗಳಲ್ಲಿ ವೇಲು ತಾತನಿಗಾಗಿ ಯಾರೂ ಮಾಡದ ಕೆಲಸ ಯಾವುದು?",
                  "audio": "the-last-lamp/5b8610d20177e5cda65b8c2bbd145b65.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce que personne n’avait fait pour Vélou en cinquante ans ?",
                  "audio": "the-last-lamp/93c5d3a98ff6dae2cee28109652b3bd0.m4a"
                },
                "es": {
                  "text": "¿Qué no había hecho nadie por Velu en cincuenta años?",
                  "audio": "the-last-lamp/b60ecab9ea1b93fca504d57d83d5470d.m4a"
                },
                "de": {
                  "text": "Was hatte in fünfzig Jahren niemand für Velu getan?",
                  "audio": "the-last-lamp/121dfe34091d97c43ca3574a232c4802.m4a"
                }
              },
              "answers": [
                {
                  "id": "014dadbef439",
                  "label": {
                    "en": {
                      "text": "Made him sweets",
                      "audio": "the-last-lamp/14516cd901724e84c605fcebf8ece44b.m4a"
                    },
                    "hi": {
                      "text": "उनके लिए मिठाई बनाना",
                      "audio": "the-last-lamp/99fefad7aa8450c8ad425b87b5cf2728.m4a"
                    },
                    "ta": {
                      "text": "இனிப்பு செய்து தருவது",
                      "audio": "the-last-lamp/522f1656b922938b46f68444e908fa6b.m4a"
                    },
                    "kn": {
                      "text": "ಸಿಹಿ ಮಾಡಿಕೊಡುವುದು",
                      "audio": "the-last-lamp/41145d039381147aa9bac56ff33e6100.m4a"
                    },
                    "fr": {
                      "text": "Lui faire des douceurs",
                      "audio": "the-last-lamp/594b1f5b6fe45470982e4196fade8046.m4a"
                    },
                    "es": {
                      "text": "Prepararle dulces",
                      "audio": "the-last-lamp/ff62daf5f023583557bf8b92736fb391.m4a"
                    },
                    "de": {
                      "text": "Ihm Süßigkeiten gemacht",
                      "audio": "the-last-lamp/48d0e68374665db0b83a7f21bd1a94ef.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "0e360b3ac8f0",
                  "label": {
                    "en": {
                      "text": "Brought him a lamp",
                      "audio": "the-last-lamp/b1aff991ab6134f21c80f58d8334342a.m4a"
                    },
                    "hi": {
                      "text": "उनके लिए दीया लाना",
                      "audio": "the-last-lamp/f5604bdad847ae66af7bb73a955b6a42.m4a"
                    },
                    "ta": {
                      "text": "விளக்கு கொண்டு வருவது",
                      "audio": "the-last-lamp/242616a873e1c266450aef1897829c24.m4a"
                    },
                    "kn": {
                      "text": "ಹಣತೆ ತಂದುಕೊಡುವುದು",
                      "audio": "the-last-lamp/1f15945b7fb8c70af9625f4e9a1002f0.m4a"
                    },
                    "fr": {
                      "text": "Lui apporter une lampe",
                      "audio": "the-last-lamp/058e2dcba8387c68b332f759fd967feb.m4a"
                    },
                    "es": {
                      "text": "Llevarle una lámpara",
                      "audio": "the-last-lamp/8fd36fa46f937d66aa133ab482f5ec17.m4a"
                    },
                    "de": {
                      "text": "Ihm eine Lampe gebracht",
                      "audio": "the-last-lamp/a7a8dbc8a4da3b26ce210ffbda2f5efb.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "fab1f30123cd",
                  "label": {
                    "en": {
                      "text": "Drawn him a rangoli",
                      "audio": "the-last-lamp/de6387a8678a0d1e699354ee53ea6d1f.m4a"
                    },
                    "hi": {
                      "text": "उनके लिए रंगोली बनाना",
                      "audio": "the-last-lamp/2cccfa63f7f8948a2e4dc09ebbc651b4.m4a"
                    },
                    "ta": {
                      "text": "கோலம் போட்டுத் தருவது",
                      "audio": "the-last-lamp/e64c1dbfe2f952c21461ad4a94726ea2.m4a"
                    },
                    "kn": {
                      "text": "ರಂಗೋಲಿ ಹಾಕಿಕೊಡುವುದು",
                      "audio": "the-last-lamp/2b8e843430cf5890797c3d631b6c38c0.m4a"
                    },
                    "fr": {
                      "text": "Lui dessiner un rangoli",
                      "audio": "the-last-lamp/3f459aa7d235b6035d322dca42185817.m4a"
                    },
                    "es": {
                      "text": "Dibujarle un rangoli",
                      "audio": "the-last-lamp/1778a1ee4787b186306ea4ab9f56c49f.m4a"
                    },
                    "de": {
                      "text": "Ihm ein Rangoli gemalt",
                      "audio": "the-last-lamp/16256bf0ebdebf062919d964ace3810a.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "0e360b3ac8f0"
            },
            {
              "id": "the-last-lamp-9-12-3",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What did Meera notice about Velu’s flame after it had lit the other lamps?",
                  "audio": "the-last-lamp/3a96aac198b8b1cc17b247773c73c39f.m4a"
                },
                "hi": {
                  "text": "बाक़ी दीये जलाने के बाद मीरा को वेलु काका के दीये की लौ कैसी दिखी?",
                  "audio": "the-last-lamp/da3b90fdc997a5fc02ecc40e57c348f9.m4a"
                },
                "ta": {
                  "text": "மற்ற விளக்குகளை ஏற்றிய பிறகு, வேலு தாத்தாவின் விளக்குச் சுடர் எப்படி இருந்தது?",
                  "audio": "the-last-lamp/6cef0271103409444e4803914da745b1.m4a"
                },
                "kn": {
                  "text": "ಉಳಿದ ಹಣತೆಗಳನ್ನು ಹಚ್ಚಿದ ಮೇಲೆ ವೇಲು ತಾತನ ದೀಪದ ಬೆಳಕು ಹೇಗಿತ್ತು?",
                  "audio": "the-last-lamp/7e6caf19ebcfce1db69b8f886b8aecc6.m4a"
                },
                "fr": {
                  "text": "Comment était la flamme de Vélou après avoir allumé les autres lampes ?",
                  "audio": "the-last-lamp/5c18ad43702ac70f120506d39e4951af.m4a"
                },
                "es": {
                  "text": "¿Cómo estaba la llama de Velu después de encender las demás lámparas?",
                  "audio": "the-last-lamp/93ace1ba6bec55372aee86c74cdc966b.m4a"
                },
                "de": {
                  "text": "Wie sah Velus Flamme aus, nachdem sie die anderen Lampen entzündet hatte?",
                  "audio": "the-last-lamp/2f92f91906214051b4976ad83d74dcf7.m4a"
                }
              },
              "answers": [
                {
                  "id": "80dda141a244",
                  "label": {
                    "en": {
                      "text": "It was much taller",
                      "audio": "the-last-lamp/6e37f60aa94ca58f2f098c0d950b5465.m4a"
                    },
                    "hi": {
                      "text": "पहले से बहुत ऊँची",
                      "audio": "the-last-lamp/433ca553c9bbd8781b91601048bf8a67.m4a"
                    },
                    "ta": {
                      "text": "மிகவும் பெரிதாகியிருந்தது",
                      "audio": "the-last-lamp/3b929534097a051b3b61817ec73b8e88.m4a"
                    },
                    "kn": {
                      "text": "ತುಂಬಾ ಹೆಚ್ಚಾಗಿತ್ತು",
                      "audio": "the-last-lamp/c5c1b83730d4d1748e7aed5bb280f719.m4a"
                    },
                    "fr": {
                      "text": "Bien plus haute qu’avant",
                      "audio": "the-last-lamp/7e6b5b68d79608d0dc268ca2ae68314f.m4a"
                    },
                    "es": {
                      "text": "Mucho más alta",
                      "audio": "the-last-lamp/0f5e5852ed3c96b5dd527fc46b572d75.m4a"
                    },
                    "de": {
                      "text": "Viel höher als vorher",
                      "audio": "the-last-lamp/46d3dc9639562913d65b2cc37b90ae3e.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "cb2b68e39ce4",
                  "label": {
                    "en": {
                      "text": "It was a little smaller",
                      "audio": "the-last-lamp/39e6c851720f93f0edd2e60c03115558.m4a"
                    },
                    "hi": {
                      "text": "पहले से छोटी",
                      "audio": "the-last-lamp/d4d54d5ef2a4457755967febc7f7f5bf.m4a"
                    },
                    "ta": {
                      "text": "கொஞ்சம் குறைந்திருந்தது",
                      "audio": "the-last-lamp/e4fc2ffee3f648ac977fed263fbc473f.m4a"
                    },
                    "kn": {
                      "text": "ಸ್ವಲ್ಪ ಕಡಿಮೆಯಾಗಿತ್ತು",
                      "audio": "the-last-lamp/0dedaa5a744b7566f4bfba8a7da27bda.m4a"
                    },
                    "fr": {
                      "text": "Un peu plus petite",
                      "audio": "the-last-lamp/4a9e4fcd00a9182e29bc1903d87a26eb.m4a"
                    },
                    "es": {
                      "text": "Un poco más pequeña",
                      "audio": "the-last-lamp/e252435bae379d13d9f287985ec4fa35.m4a"
                    },
                    "de": {
                      "text": "Ein bisschen kleiner",
                      "audio": "the-last-lamp/b9a07283fce8b224ebf208c7a9664d8c.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "dc8a17b5e48f",
                  "label": {
                    "en": {
                      "text": "It was the same size",
                      "audio": "the-last-lamp/5c066c7e60f329d0ef8731f6971601ca.m4a"
                    },
                    "hi": {
                      "text": "पहले जितनी ही",
                      "audio": "the-last-lamp/8bfec2c44ad4dca43c51bc39ef582e61.m4a"
                    },
                    "ta": {
                      "text": "முன்பு போலவே இருந்தது",
                      "audio": "the-last-lamp/61f5a6dd34ad8735f6c2e54f98860c6a.m4a"
                    },
                    "kn": {
                      "text": "ಮೊದಲಿನಷ್ಟೇ ಇತ್ತು",
                      "audio": "the-last-lamp/48ccae05a2e1e4de5c6583a143fcb590.m4a"
                    },
                    "fr": {
                      "text": "Aussi grande qu’avant",
                      "audio": "the-last-lamp/fa5c71a06f6975044e64f7f1f1640852.m4a"
                    },
                    "es": {
                      "text": "Igual que antes",
                      "audio": "the-last-lamp/8dc88ffb9c10970bb05c76ae565bc994.m4a"
                    },
                    "de": {
                      "text": "So groß wie vorher",
                      "audio": "the-last-lamp/0576cda76f2d1081513293d27b487203.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "dc8a17b5e48f"
            },
            {
              "id": "the-last-lamp-9-12-4",
              "kind": "deeper",
              "prompt": {
                "en": {
                  "text": "If Meera had kept all twelve lamps, how many would have been burning after the storm?",
                  "audio": "the-last-lamp/61d611a59832b8c1a3acc40b9873ae8b.m4a"
                },
                "hi": {
                  "text": "अगर मीरा सारे बारह दीये रख लेती, तो आँधी के बाद कितने जलते रहते?",
                  "audio": "the-last-lamp/1597c9f56e1c5817593395cca87925c0.m4a"
                },
                "ta": {
                  "text": "பன்னிரண்டு விளக்குகளையும் மீராவே வைத்திருந்தால், புயலுக்குப் பிறகு எத்தனை எரிந்துகொண்டிருக்கும்?",
                  "audio": "the-last-lamp/9198b6f3de303a81e92509b8a594bd4e.m4a"
                },
                "kn": {
                  "text": "ಹನ್ನೆರಡೂ ಹಣತೆಗಳನ್ನು ಮೀರಾ ತಾನೇ ಇಟ್ಟುಕೊಂಡಿದ್ದರೆ, ಬಿರುಗಾಳಿಯ ನಂತರ ಎಷ್ಟು ಉರಿಯುತ್ತಿದ್ದವು?",
                  "audio": "the-last-lamp/5cb9ffe41220a097c0332304bae9d482.m4a"
                },
                "fr": {
                  "text": "Si Mira avait gardé ses douze lampes, combien seraient restées allumées après l’orage ?",
                  "audio": "the-last-lamp/9c614120154327e3d8325a66112fc5e9.m4a"
                },
                "es": {
                  "text": "Si Meera se hubiera quedado con las doce lámparas, ¿cuántas habrían seguido encendidas tras la tormenta?",
                  "audio": "the-last-lamp/11781800e7bcd703ffefe648c0ce3da1.m4a"
                },
                "de": {
                  "text": "Wie viele Lampen hätten nach dem Sturm noch gebrannt, wenn Meera alle zwölf behalten hätte?",
                  "audio": "the-last-lamp/85804ac00eb11744fed5b73fe847cebc.m4a"
                }
              },
              "answers": [
                {
                  "id": "181d6ac60389",
                  "label": {
                    "en": {
                      "text": "None at all",
                      "audio": "the-last-lamp/65344803276488d12a13452d5de1af7f.m4a"
                    },
                    "hi": {
                      "text": "एक भी नहीं",
                      "audio": "the-last-lamp/9854c04413f117761477ed729163b136.m4a"
                    },
                    "ta": {
                      "text": "ஒன்றுகூட இல்லை",
                      "audio": "the-last-lamp/97049533defb8565acfb245a03021ba8.m4a"
                    },
                    "kn": {
                      "text": "ಒಂದೂ ಇಲ್ಲ",
                      "audio": "the-last-lamp/601c46514dca6c80306f1222f04a12f4.m4a"
                    },
                    "fr": {
                      "text": "Pas une seule",
                      "audio": "the-last-lamp/47a35a0da63a88269012357ccf038f46.m4a"
                    },
                    "es": {
                      "text": "Ni una sola",
                      "audio": "the-last-lamp/26baabd25838e4e2270f0935d0c9830d.m4a"
                    },
                    "de": {
                      "text": "Keine einzige",
                      "audio": "the-last-lamp/490cdbc0a5a36e30ff5cb17ad337232c.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "681966bda6c1",
                  "label": {
                    "en": {
                      "text": "Just the last one",
                      "audio": "the-last-lamp/caf1f263dacfc877063fea8d2490f2cc.m4a"
                    },
                    "hi": {
                      "text": "सिर्फ़ आख़िरी वाला",
                      "audio": "the-last-lamp/d4d4a1ec3f5b787f5029637aba58d212.m4a"
                    },
                    "ta": {
                      "text": "கடைசி ஒன்று மட்டும்",
                      "audio": "the-last-lamp/c99c8c084bd85f91b0482fb4a757fdaa.m4a"
                    },
                    "kn": {
                      "text": "ಕೊನೆಯದು ಮಾತ್ರ",
                      "audio": "the-last-lamp/588e23e6a29c67a4d190cbb47a1270e8.m4a"
                    },
                    "fr": {
                      "text": "Juste la dernière",
                      "audio": "the-last-lamp/7a88fb37ecd583b1532162a4daf13f0d.m4a"
                    },
                    "es": {
                      "text": "Solo la última",
                      "audio": "the-last-lamp/d1c5ee8c353de6475bc0e9412c7c0c53.m4a"
                    },
                    "de": {
                      "text": "Nur die letzte",
                      "audio": "the-last-lamp/3f9f9c189fb5c7bafe52968cd29b9282.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "ce798a9a494a",
                  "label": {
                    "en": {
                      "text": "All twelve",
                      "audio": "the-last-lamp/1d02e2be5214b5b8f4ff8cbb74400476.m4a"
                    },
                    "hi": {
                      "text": "पूरे बारह",
                      "audio": "the-last-lamp/38e2d2871f5ae8713fcc54e27d5cf49e.m4a"
                    },
                    "ta": {
                      "text": "எல்லா விளக்குகளும்",
                      "audio": "the-last-lamp/0711a77bd7452ea0fffa6237feed93ea.m4a"
                    },
                    "kn": {
                      "text": "ಎಲ್ಲ ಹನ್ನೆರಡೂ",
                      "audio": "the-last-lamp/1d2714075e7ac554dbf49b0f83b20307.m4a"
                    },
                    "fr": {
                      "text": "Les douze",
                      "audio": "the-last-lamp/c5024f5ec9864d9d174ea36975dda5d0.m4a"
                    },
                    "es": {
                      "text": "Las doce",
                      "audio": "the-last-lamp/b912eba01bd03f817b0a666467619a71.m4a"
                    },
                    "de": {
                      "text": "Alle zwölf",
                      "audio": "the-last-lamp/64557d6940032fadff348f33aab81cf3.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "181d6ac60389"
            },
            {
              "id": "the-last-lamp-9-12-5",
              "kind": "deeper",
              "prompt": {
                "en": {
                  "text": "Why do you think Grandmother said nothing while Meera stared at her ring?",
                  "audio": "the-last-lamp/a8c0b0d36cc094d8e2858ccf7d8bb7ef.m4a"
                },
                "hi": {
                  "text": "तुम्हें क्या लगता है, जब मीरा घेरे को ताक रही थी, तब दादी चुप क्यों रहीं?",
                  "audio": "the-last-lamp/893a3ecd1261c81565fb4c62dbaca55f.m4a"
                },
                "ta": {
                  "text": "மீரா வட்டத்தையே பார்த்துக்கொண்டிருந்தபோது, பாட்டி ஏன் ஒன்றும் சொல்லவில்லை?",
                  "audio": "the-last-lamp/91c7ca711dd5c6e8c76a0f2d5de519cd.m4a"
                },
                "kn": {
                  "text": "ಮೀರಾ ವೃತ್ತವನ್ನೇ ನೋಡುತ್ತಿದ್ದಾಗ ಅಜ್ಜಿ ಏಕೆ ಸುಮ್ಮನಿದ್ದರು?",
                  "audio": "the-last-lamp/1be630022c96b43ca4aed92053deaac3.m4a"
                },
                "fr": {
                  "text": "À ton avis, pourquoi Grand-mère se taisait-elle quand Mira fixait son cercle ?",
                  "audio": "the-last-lamp/5fb62c92f49a1e0643e78c1b4e90cd0c.m4a"
                },
                "es": {
                  "text": "¿Por qué crees que la abuela calló mientras Meera contemplaba su círculo?",
                  "audio": "the-last-lamp/a4852cafa8a2a12746ac316bae2402ae.m4a"
                },
                "de": {
                  "text": "Warum schwieg Großmutter wohl, als Meera ihren Kreis anstarrte?",
                  "audio": "the-last-lamp/264e6eba72923537b3600b276c3039fe.m4a"
                }
              },
              "answers": [
                {
                  "id": "702a0b25e731",
                  "label": {
                    "en": {
                      "text": "To keep a secret",
                      "audio": "the-last-lamp/77efc4f418ff5296862e0bdc5e2a66f4.m4a"
                    },
                    "hi": {
                      "text": "ताकि एक राज़ छिपा रहे",
                      "audio": "the-last-lamp/8a9c68783510718ddfff89ac71289e62.m4a"
                    },
                    "ta": {
                      "text": "ஒரு ரகசியத்தைக் காப்பதற்காக",
                      "audio": "the-last-lamp/bae9334e1b6a8d6acf156498e595673d.m4a"
                    },
                    "kn": {
                      "text": "ಒಂದು ಗುಟ್ಟು ಕಾಪಾಡಲು",
                      "audio": "the-last-lamp/a47f9df8303373fe7cb913b4ee9a2c44.m4a"
                    },
                    "fr": {
                      "text": "Pour garder un secret",
                      "audio": "the-last-lamp/a845f7c898e8deb03a3865a6fe253eb6.m4a"
                    },
                    "es": {
                      "text": "Para guardar un secreto",
                      "audio": "the-last-lamp/3a69c0062be93d6c42ad58324bd5b7d9.m4a"
                    },
                    "de": {
                      "text": "Damit ein Geheimnis geheim bleibt",
                      "audio": "the-last-lamp/3e122df7fb3755bafe707a864d31adaa.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "a04e8ce67467",
                  "label": {
                    "en": {
                      "text": "To keep the ring whole",
                      "audio": "the-last-lamp/488002ef307f6b8a41b300b24753286b.m4a"
                    },
                    "hi": {
                      "text": "ताकि घेरा पूरा बना रहे",
                      "audio": "the-last-lamp/4334902bd4923296fc3a75954fa6984b.m4a"
                    },
                    "ta": {
                      "text": "வட்டம் முழுதாக இருக்கட்டும் என்று",
                      "audio": "the-last-lamp/c3367fbb9f20fc8f7bdc89e1449c302d.m4a"
                    },
                    "kn": {
                      "text": "ವೃತ್ತ ಪೂರ್ತಿಯಾಗಿಯೇ ಇರಲಿ ಎಂದು",
                      "audio": "the-last-lamp/ea73b380b482af10ce9e8b3996194ea4.m4a"
                    },
                    "fr": {
                      "text": "Pour garder le cercle entier",
                      "audio": "the-last-lamp/e49ca9a7acfe45edf675281057d5047f.m4a"
                    },
                    "es": {
                      "text": "Para conservar entero el círculo",
                      "audio": "the-last-lamp/d619f6866d97dec0ccceda115508f1a8.m4a"
                    },
                    "de": {
                      "text": "Damit der Kreis ganz bleibt",
                      "audio": "the-last-lamp/cba7d1e99e1ff11fcfbe037c3b3f5015.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "c52d0244a8cf",
                  "label": {
                    "en": {
                      "text": "To let Meera decide",
                      "audio": "the-last-lamp/5a054bd83024ee79b22e00a8e768a7c4.m4a"
                    },
                    "hi": {
                      "text": "ताकि मीरा ख़ुद फ़ैसला करे",
                      "audio": "the-last-lamp/1edb502f3fc4b41dcaa31187363e385c.m4a"
                    },
                    "ta": {
                      "text": "மீராவே முடிவு எடுக்கட்டும் என்று",
                      "audio": "the-last-lamp/f767ae03e6959596ab0bd7a77258dfba.m4a"
                    },
                    "kn": {
                      "text": "ಮೀರಾ ತಾನೇ ನಿರ್ಧರಿಸಲಿ ಎಂದು",
                      "audio": "the-last-lamp/de14f9f01146b47f84f7b2770870e2ae.m4a"
                    },
                    "fr": {
                      "text": "Pour laisser Mira décider",
                      "audio": "the-last-lamp/4084840899296962d72a015e16c6ea68.m4a"
                    },
                    "es": {
                      "text": "Para dejar decidir a Meera",
                      "audio": "the-last-lamp/d94882f04b8df95bef7258a9705bb237.m4a"
                    },
                    "de": {
                      "text": "Damit Meera selbst entscheidet",
                      "audio": "the-last-lamp/76bae269d4770b77695e8e60234bbad4.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "c52d0244a8cf"
            }
          ]
        }
      }
    },
    "film": null
  },
  {
    "summary": {
      "id": "the-thirsty-crow",
      "title": {
        "en": {
          "text": "The Thirsty Crow",
          "audio": "catalog/ed7179e66aac987fecfd29d9652cf76d.m4a"
        },
        "hi": {
          "text": "प्यासी कौवी",
          "audio": "catalog/d8fbd1ef675c15b8202c9aa4045a87fa.m4a",
          "latin": "Pyaasi kauvi"
        },
        "ta": {
          "text": "தாகம் கொண்ட காகம்",
          "audio": "catalog/8b800f0b5dcbf4295a81b9673ee4c6d4.m4a",
          "latin": "Thaagam konda kaagam"
        },
        "kn": {
          "text": "ಬಾಯಾರಿದ ಕಾಗೆ",
          "audio": "catalog/cf5fbfd519655799af60652be92414b0.m4a",
          "latin": "Baayaarida kaage"
        },
        "fr": {
          "text": "La corneille assoiffée",
          "audio": "catalog/9dc9385a4cba1d9401888d55bc9ee2e3.m4a"
        },
        "es": {
          "text": "La cuervita sedienta",
          "audio": "catalog/5d3772517ffa0cfb0b2f9d278a4d886b.m4a"
        },
        "de": {
          "text": "Die durstige Krähe",
          "audio": "catalog/7c0f5a3d1e48139fcfb992e2303b7a0f.m4a"
        }
      },
      "cover": "catalog/292e85596474c145dc5d7d93cf4b5b25.webp",
      "theme": "moral",
      "ageBand": "6-8",
      "isFree": true,
      "hasMagic": true,
      "languages": [
        "en",
        "hi",
        "ta",
        "kn",
        "fr",
        "es",
        "de"
      ],
      "pageCount": 10,
      "durationMs": {
        "en": 100700,
        "hi": 120510,
        "ta": 134300,
        "kn": 132950,
        "fr": 95890,
        "es": 106480,
        "de": 103760
      },
      "publishedOn": "2027-01-07",
      "credits": "A fable of Aesop. Model-written retelling, model-translated.",
      "revision": "dd793d002a13361ea6f88ef5f1a247ea"
    },
    "content": {
      "id": "the-thirsty-crow",
      "revision": "dd793d002a13361ea6f88ef5f1a247ea",
      "pages": [
        {
          "picture": "the-thirsty-crow/1b7a4733982595ed612111bc4b6a9daf.webp",
          "lines": {
            "en": [
              {
                "text": "It was so hot that even the shadows hid under the trees.",
                "audio": "the-thirsty-crow/197b86e5bb324f55b14b1974be425911.m4a",
                "durationMs": 4060,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 6, "startMs": 125, "endMs": 250 },
                  { "from": 7, "to": 9, "startMs": 350, "endMs": 575 },
                  { "from": 10, "to": 13, "startMs": 650, "endMs": 1150 },
                  { "from": 14, "to": 18, "startMs": 1225, "endMs": 1375 },
                  { "from": 19, "to": 23, "startMs": 1450, "endMs": 1650 },
                  { "from": 24, "to": 27, "startMs": 1675, "endMs": 1750 },
                  { "from": 28, "to": 35, "startMs": 1850, "endMs": 2325 },
                  { "from": 36, "to": 39, "startMs": 2375, "endMs": 2525 },
                  { "from": 40, "to": 45, "startMs": 2550, "endMs": 2700 },
                  { "from": 46, "to": 49, "startMs": 2725, "endMs": 2775 },
                  { "from": 50, "to": 55, "startMs": 2825, "endMs": 3360 }
                ]
              },
              {
                "text": "Kala the crow flew over the cracked fields. “Water! Where is the water?”",
                "audio": "the-thirsty-crow/ccb4370eb78f8e7ee5e9acf275a5baea.m4a",
                "durationMs": 5660,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 320 },
                  { "from": 5, "to": 8, "startMs": 345, "endMs": 395 },
                  { "from": 9, "to": 13, "startMs": 445, "endMs": 720 },
                  { "from": 14, "to": 18, "startMs": 820, "endMs": 995 },
                  { "from": 19, "to": 23, "startMs": 1020, "endMs": 1170 },
                  { "from": 24, "to": 27, "startMs": 1195, "endMs": 1245 },
                  { "from": 28, "to": 35, "startMs": 1295, "endMs": 1620 },
                  { "from": 36, "to": 42, "startMs": 1670, "endMs": 2495 },
                  { "from": 45, "to": 50, "startMs": 3020, "endMs": 3545 },
                  { "from": 52, "to": 57, "startMs": 4020, "endMs": 4195 },
                  { "from": 58, "to": 60, "startMs": 4245, "endMs": 4345 },
                  { "from": 61, "to": 64, "startMs": 4395, "endMs": 4445 },
                  { "from": 65, "to": 70, "startMs": 4495, "endMs": 4960 }
                ]
              }
            ],
            "hi": [
              {
                "text": "गरमी इतनी थी कि परछाइयाँ भी पेड़ों के नीचे जा छिपी थीं।",
                "audio": "the-thirsty-crow/54360081045f242f35dba19d94c0d0e3.m4a",
                "durationMs": 5270,
                "words": [
                  { "from": 0, "to": 4, "startMs": 110, "endMs": 535 },
                  { "from": 5, "to": 9, "startMs": 635, "endMs": 1010 },
                  { "from": 10, "to": 12, "startMs": 1085, "endMs": 1335 },
                  { "from": 13, "to": 15, "startMs": 1435, "endMs": 1535 },
                  { "from": 16, "to": 24, "startMs": 1610, "endMs": 2260 },
                  { "from": 25, "to": 27, "startMs": 2310, "endMs": 2510 },
                  { "from": 28, "to": 34, "startMs": 2635, "endMs": 2960 },
                  { "from": 35, "to": 37, "startMs": 3010, "endMs": 3210 },
                  { "from": 38, "to": 42, "startMs": 3310, "endMs": 3660 },
                  { "from": 43, "to": 45, "startMs": 3710, "endMs": 3910 },
                  { "from": 46, "to": 50, "startMs": 3960, "endMs": 4260 },
                  { "from": 51, "to": 54, "startMs": 4310, "endMs": 4570 }
                ],
                "latin": "Garmi itni thi ki parchhaaiyaan bhi pedon ke neeche ja chhipi thin."
              },
              {
                "text": "कला नाम की कौवी सूखे खेतों के ऊपर उड़ रही थी। “पानी! कहाँ है पानी?”",
                "audio": "the-thirsty-crow/5927bdf7575d91aca1d48722489c1131.m4a",
                "durationMs": 6600,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 315 },
                  { "from": 4, "to": 7, "startMs": 365, "endMs": 615 },
                  { "from": 8, "to": 10, "startMs": 665, "endMs": 790 },
                  { "from": 11, "to": 15, "startMs": 890, "endMs": 1290 },
                  { "from": 16, "to": 20, "startMs": 1390, "endMs": 1740 },
                  { "from": 21, "to": 26, "startMs": 1815, "endMs": 2190 },
                  { "from": 27, "to": 29, "startMs": 2240, "endMs": 2540 },
                  { "from": 30, "to": 33, "startMs": 2640, "endMs": 3015 },
                  { "from": 34, "to": 37, "startMs": 3090, "endMs": 3240 },
                  { "from": 38, "to": 41, "startMs": 3265, "endMs": 3490 },
                  { "from": 42, "to": 44, "startMs": 3540, "endMs": 3815 },
                  { "from": 47, "to": 51, "startMs": 4315, "endMs": 4640 },
                  { "from": 53, "to": 57, "startMs": 5015, "endMs": 5265 },
                  { "from": 58, "to": 60, "startMs": 5315, "endMs": 5415 },
                  { "from": 61, "to": 65, "startMs": 5465, "endMs": 5900 }
                ],
                "latin": "Kala naam ki kauvi sookhe kheton ke oopar ud rahi thi. “Paani! Kahaan hai paani?”"
              }
            ],
            "ta": [
              {
                "text": "அன்று அப்படி ஒரு வெயில்! நிழல்கள்கூட மரத்தடியில் ஒளிந்துகொண்டன.",
                "audio": "the-thirsty-crow/e538941d3ffcd4a7fe0f05e101277086.m4a",
                "durationMs": 6050,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 365 },
                  { "from": 6, "to": 12, "startMs": 440, "endMs": 1015 },
                  { "from": 13, "to": 16, "startMs": 1140, "endMs": 1415 },
                  { "from": 17, "to": 23, "startMs": 1490, "endMs": 2015 },
                  { "from": 25, "to": 36, "startMs": 2515, "endMs": 3465 },
                  { "from": 37, "to": 48, "startMs": 3565, "endMs": 4390 },
                  { "from": 49, "to": 62, "startMs": 4465, "endMs": 5350 }
                ],
                "latin": "Andru appadi oru veyil! Nizhalgalgooda marathadiyil olindhugondana."
              },
              {
                "text": "கலா என்ற காகம் வறண்ட வயல்களின் மேல் பறந்தது. “தண்ணீர்! எங்கே தண்ணீர்?”",
                "audio": "the-thirsty-crow/d39baac70275fda85fad867c9ba7e48d.m4a",
                "durationMs": 7030,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 315 },
                  { "from": 4, "to": 8, "startMs": 390, "endMs": 690 },
                  { "from": 9, "to": 14, "startMs": 765, "endMs": 1365 },
                  { "from": 15, "to": 20, "startMs": 1515, "endMs": 1990 },
                  { "from": 21, "to": 30, "startMs": 2065, "endMs": 2765 },
                  { "from": 31, "to": 35, "startMs": 2865, "endMs": 3090 },
                  { "from": 36, "to": 43, "startMs": 3165, "endMs": 3815 },
                  { "from": 46, "to": 53, "startMs": 4340, "endMs": 4940 },
                  { "from": 55, "to": 60, "startMs": 5390, "endMs": 5715 },
                  { "from": 61, "to": 68, "startMs": 5765, "endMs": 6330 }
                ],
                "latin": "Kalaa endra kaagam varanda vayalgalin mel parandhadhu. “Thanneer! Enge thanneer?”"
              }
            ],
            "kn": [
              {
                "text": "ಅಂದು ಎಂಥ ಬಿಸಿಲು! ನೆರಳುಗಳೂ ಮರದ ಕೆಳಗೆ ಅಡಗಿ ಕುಳಿತಿದ್ದವು.",
                "audio": "the-thirsty-crow/6bba50f2116cf2eb9ae6cb2169fff07c.m4a",
                "durationMs": 5890,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 405 },
                  { "from": 5, "to": 8, "startMs": 505, "endMs": 880 },
                  { "from": 9, "to": 15, "startMs": 955, "endMs": 1580 },
                  { "from": 17, "to": 25, "startMs": 2105, "endMs": 2755 },
                  { "from": 26, "to": 29, "startMs": 2830, "endMs": 3205 },
                  { "from": 30, "to": 35, "startMs": 3280, "endMs": 3830 },
                  { "from": 36, "to": 40, "startMs": 3955, "endMs": 4355 },
                  { "from": 41, "to": 52, "startMs": 4430, "endMs": 5190 }
                ],
                "latin": "Andu entha bisilu! Neralugaloo marada kelage adagi kulitiddavu."
              },
              {
                "text": "ಕಲಾ ಎಂಬ ಕಾಗೆ ಬಿರಿದ ಹೊಲಗಳ ಮೇಲೆ ಹಾರುತ್ತಿತ್ತು. “ನೀರು! ಎಲ್ಲಿದೆ ನೀರು?”",
                "audio": "the-thirsty-crow/cf232473f24d4c4f6ed692607f4745d9.m4a",
                "durationMs": 6840,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 355 },
                  { "from": 4, "to": 7, "startMs": 405, "endMs": 730 },
                  { "from": 8, "to": 12, "startMs": 780, "endMs": 1305 },
                  { "from": 13, "to": 18, "startMs": 1455, "endMs": 1855 },
                  { "from": 19, "to": 24, "startMs": 1905, "endMs": 2405 },
                  { "from": 25, "to": 29, "startMs": 2480, "endMs": 2755 },
                  { "from": 30, "to": 42, "startMs": 2830, "endMs": 3655 },
                  { "from": 45, "to": 49, "startMs": 4180, "endMs": 4680 },
                  { "from": 51, "to": 58, "startMs": 5180, "endMs": 5630 },
                  { "from": 59, "to": 63, "startMs": 5680, "endMs": 6140 }
                ],
                "latin": "Kalaa emba kaage birida holagala mele haaruttittu. “Neeru! Ellide neeru?”"
              }
            ],
            "fr": [
              {
                "text": "Il faisait si chaud que même les ombres se cachaient sous les arbres.",
                "audio": "the-thirsty-crow/4a68e2d5cbedaa8b9befb0aeb5d2cf07.m4a",
                "durationMs": 4280,
                "words": [
                  { "from": 0, "to": 2, "startMs": 65, "endMs": 190 },
                  { "from": 3, "to": 10, "startMs": 265, "endMs": 540 },
                  { "from": 11, "to": 13, "startMs": 590, "endMs": 715 },
                  { "from": 14, "to": 19, "startMs": 815, "endMs": 1115 },
                  { "from": 20, "to": 23, "startMs": 1215, "endMs": 1315 },
                  { "from": 24, "to": 28, "startMs": 1365, "endMs": 1615 },
                  { "from": 29, "to": 32, "startMs": 1665, "endMs": 1840 },
                  { "from": 33, "to": 39, "startMs": 1865, "endMs": 2115 },
                  { "from": 40, "to": 42, "startMs": 2190, "endMs": 2290 },
                  { "from": 43, "to": 52, "startMs": 2340, "endMs": 2690 },
                  { "from": 53, "to": 57, "startMs": 2740, "endMs": 2815 },
                  { "from": 58, "to": 61, "startMs": 2840, "endMs": 3015 },
                  { "from": 62, "to": 68, "startMs": 3065, "endMs": 3580 }
                ]
              },
              {
                "text": "Kala la corneille survolait les champs craquelés. « De l’eau ! Où trouver de l’eau ? »",
                "audio": "the-thirsty-crow/824054bd61af4b33efbc6e8516fa942f.m4a",
                "durationMs": 5010,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 275 },
                  { "from": 5, "to": 7, "startMs": 300, "endMs": 400 },
                  { "from": 8, "to": 17, "startMs": 450, "endMs": 850 },
                  { "from": 18, "to": 27, "startMs": 925, "endMs": 1300 },
                  { "from": 28, "to": 31, "startMs": 1325, "endMs": 1425 },
                  { "from": 32, "to": 38, "startMs": 1475, "endMs": 1600 },
                  { "from": 39, "to": 48, "startMs": 1650, "endMs": 2175 },
                  { "from": 52, "to": 54, "startMs": 2625, "endMs": 2725 },
                  { "from": 55, "to": 60, "startMs": 2775, "endMs": 3025 },
                  { "from": 63, "to": 65, "startMs": 3475, "endMs": 3525 },
                  { "from": 66, "to": 73, "startMs": 3575, "endMs": 3875 },
                  { "from": 74, "to": 76, "startMs": 3900, "endMs": 4000 },
                  { "from": 77, "to": 82, "startMs": 4050, "endMs": 4310 }
                ]
              }
            ],
            "es": [
              {
                "text": "Hacía tanto calor que hasta las sombras se escondían bajo los árboles.",
                "audio": "the-thirsty-crow/b6e40a453726340d1eea04e900a02d5a.m4a",
                "durationMs": 4910,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 375 },
                  { "from": 6, "to": 11, "startMs": 425, "endMs": 750 },
                  { "from": 12, "to": 17, "startMs": 800, "endMs": 1425 },
                  { "from": 18, "to": 21, "startMs": 1525, "endMs": 1600 },
                  { "from": 22, "to": 27, "startMs": 1625, "endMs": 1825 },
                  { "from": 28, "to": 31, "startMs": 1850, "endMs": 1975 },
                  { "from": 32, "to": 39, "startMs": 2025, "endMs": 2425 },
                  { "from": 40, "to": 42, "startMs": 2475, "endMs": 2525 },
                  { "from": 43, "to": 52, "startMs": 2550, "endMs": 3200 },
                  { "from": 53, "to": 57, "startMs": 3250, "endMs": 3475 },
                  { "from": 58, "to": 61, "startMs": 3500, "endMs": 3650 },
                  { "from": 62, "to": 69, "startMs": 3700, "endMs": 4210 }
                ]
              },
              {
                "text": "La cuervita Kala volaba sobre los campos agrietados. «¡Agua! ¿Dónde hay agua?»",
                "audio": "the-thirsty-crow/ed6e022f0b22d21c373f45d30670f16b.m4a",
                "durationMs": 6300,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 11, "startMs": 175, "endMs": 675 },
                  { "from": 12, "to": 16, "startMs": 725, "endMs": 975 },
                  { "from": 17, "to": 23, "startMs": 1025, "endMs": 1450 },
                  { "from": 24, "to": 29, "startMs": 1500, "endMs": 1725 },
                  { "from": 30, "to": 33, "startMs": 1750, "endMs": 1900 },
                  { "from": 34, "to": 40, "startMs": 1950, "endMs": 2325 },
                  { "from": 41, "to": 51, "startMs": 2350, "endMs": 3375 },
                  { "from": 55, "to": 59, "startMs": 3825, "endMs": 4275 },
                  { "from": 62, "to": 67, "startMs": 4725, "endMs": 5025 },
                  { "from": 68, "to": 71, "startMs": 5050, "endMs": 5125 },
                  { "from": 72, "to": 76, "startMs": 5175, "endMs": 5600 }
                ]
              }
            ],
            "de": [
              {
                "text": "Es war so heiß, dass sich sogar die Schatten unter den Bäumen versteckten.",
                "audio": "the-thirsty-crow/5f7a1797e8336d238e276b1038a27c29.m4a",
                "durationMs": 4910,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 225 },
                  { "from": 3, "to": 6, "startMs": 275, "endMs": 450 },
                  { "from": 7, "to": 9, "startMs": 500, "endMs": 625 },
                  { "from": 10, "to": 14, "startMs": 675, "endMs": 1025 },
                  { "from": 16, "to": 20, "startMs": 1100, "endMs": 1225 },
                  { "from": 21, "to": 25, "startMs": 1250, "endMs": 1400 },
                  { "from": 26, "to": 31, "startMs": 1450, "endMs": 1800 },
                  { "from": 32, "to": 35, "startMs": 1850, "endMs": 2000 },
                  { "from": 36, "to": 44, "startMs": 2075, "endMs": 2400 },
                  { "from": 45, "to": 50, "startMs": 2425, "endMs": 2675 },
                  { "from": 51, "to": 54, "startMs": 2700, "endMs": 2875 },
                  { "from": 55, "to": 61, "startMs": 2925, "endMs": 3275 },
                  { "from": 62, "to": 73, "startMs": 3325, "endMs": 4210 }
                ]
              },
              {
                "text": "Die Krähe Kala flog über die rissigen Felder. „Wasser! Wo gibt es Wasser?“",
                "audio": "the-thirsty-crow/17a222ecc8f08f99614d9c86d7bd5d1a.m4a",
                "durationMs": 5720,
                "words": [
                  { "from": 0, "to": 3, "startMs": 65, "endMs": 190 },
                  { "from": 4, "to": 9, "startMs": 240, "endMs": 465 },
                  { "from": 10, "to": 14, "startMs": 515, "endMs": 765 },
                  { "from": 15, "to": 19, "startMs": 815, "endMs": 1065 },
                  { "from": 20, "to": 24, "startMs": 1090, "endMs": 1315 },
                  { "from": 25, "to": 28, "startMs": 1365, "endMs": 1490 },
                  { "from": 29, "to": 37, "startMs": 1515, "endMs": 1890 },
                  { "from": 38, "to": 44, "startMs": 1965, "endMs": 2465 },
                  { "from": 47, "to": 53, "startMs": 2915, "endMs": 3415 },
                  { "from": 55, "to": 57, "startMs": 3815, "endMs": 3915 },
                  { "from": 58, "to": 62, "startMs": 3965, "endMs": 4215 },
                  { "from": 63, "to": 65, "startMs": 4265, "endMs": 4365 },
                  { "from": 66, "to": 72, "startMs": 4415, "endMs": 5020 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/e82ebdceca7d0077eff69f99fb90096a.webp",
          "lines": {
            "en": [
              {
                "text": "In the dry pond sat Chinni, a tiny sparrow, too thirsty to fly.",
                "audio": "the-thirsty-crow/5fe1a86b94abf69b06e76fd5789be2cf.m4a",
                "durationMs": 5000,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 115 },
                  { "from": 3, "to": 6, "startMs": 140, "endMs": 190 },
                  { "from": 7, "to": 10, "startMs": 240, "endMs": 490 },
                  { "from": 11, "to": 15, "startMs": 540, "endMs": 815 },
                  { "from": 16, "to": 19, "startMs": 890, "endMs": 1090 },
                  { "from": 20, "to": 26, "startMs": 1165, "endMs": 1740 },
                  { "from": 28, "to": 29, "startMs": 1940, "endMs": 1990 },
                  { "from": 30, "to": 34, "startMs": 2040, "endMs": 2340 },
                  { "from": 35, "to": 42, "startMs": 2390, "endMs": 2915 },
                  { "from": 44, "to": 47, "startMs": 3090, "endMs": 3265 },
                  { "from": 48, "to": 55, "startMs": 3340, "endMs": 3690 },
                  { "from": 56, "to": 58, "startMs": 3740, "endMs": 3815 },
                  { "from": 59, "to": 62, "startMs": 3890, "endMs": 4300 }
                ]
              },
              {
                "text": "“Wait here, little one,” said Kala. “I will find water. I promise.”",
                "audio": "the-thirsty-crow/8fab5b348a11496c310d313569ce98a5.m4a",
                "durationMs": 5290,
                "words": [
                  { "from": 1, "to": 5, "startMs": 70, "endMs": 270 },
                  { "from": 6, "to": 10, "startMs": 320, "endMs": 495 },
                  { "from": 12, "to": 18, "startMs": 570, "endMs": 720 },
                  { "from": 19, "to": 22, "startMs": 745, "endMs": 920 },
                  { "from": 25, "to": 29, "startMs": 995, "endMs": 1195 },
                  { "from": 30, "to": 34, "startMs": 1245, "endMs": 1820 },
                  { "from": 37, "to": 38, "startMs": 2270, "endMs": 2295 },
                  { "from": 39, "to": 43, "startMs": 2345, "endMs": 2470 },
                  { "from": 44, "to": 48, "startMs": 2520, "endMs": 2795 },
                  { "from": 49, "to": 54, "startMs": 2845, "endMs": 3395 },
                  { "from": 56, "to": 57, "startMs": 3845, "endMs": 3870 },
                  { "from": 58, "to": 65, "startMs": 3920, "endMs": 4590 }
                ]
              }
            ],
            "hi": [
              {
                "text": "सूखे तालाब में नन्ही गौरैया चिन्नी बैठी थी, इतनी प्यासी कि उड़ न सके।",
                "audio": "the-thirsty-crow/013e175400bf2687e790424dc45dc8b7.m4a",
                "durationMs": 6540,
                "words": [
                  { "from": 0, "to": 4, "startMs": 105, "endMs": 505 },
                  { "from": 5, "to": 10, "startMs": 555, "endMs": 1005 },
                  { "from": 11, "to": 14, "startMs": 1055, "endMs": 1405 },
                  { "from": 15, "to": 20, "startMs": 1530, "endMs": 1880 },
                  { "from": 21, "to": 27, "startMs": 1980, "endMs": 2480 },
                  { "from": 28, "to": 34, "startMs": 2580, "endMs": 2880 },
                  { "from": 35, "to": 39, "startMs": 2930, "endMs": 3330 },
                  { "from": 40, "to": 42, "startMs": 3380, "endMs": 3730 },
                  { "from": 44, "to": 48, "startMs": 3905, "endMs": 4255 },
                  { "from": 49, "to": 55, "startMs": 4330, "endMs": 4730 },
                  { "from": 56, "to": 58, "startMs": 4805, "endMs": 4955 },
                  { "from": 59, "to": 62, "startMs": 5030, "endMs": 5205 },
                  { "from": 63, "to": 64, "startMs": 5255, "endMs": 5355 },
                  { "from": 65, "to": 68, "startMs": 5405, "endMs": 5840 }
                ],
                "latin": "Sookhe taalaab mein nanhi gauraiya chinni baithi thi, itni pyaasi ki ud na sake."
              },
              {
                "text": "“यहीं रुको, छुटकी,” कला बोली। “मैं पानी ढूँढूँगी। पक्का वादा।”",
                "audio": "the-thirsty-crow/772180c0fbdb36c5a81c1264fdafeda7.m4a",
                "durationMs": 5800,
                "words": [
                  { "from": 1, "to": 5, "startMs": 120, "endMs": 370 },
                  { "from": 6, "to": 10, "startMs": 420, "endMs": 845 },
                  { "from": 12, "to": 17, "startMs": 995, "endMs": 1570 },
                  { "from": 20, "to": 23, "startMs": 1720, "endMs": 1995 },
                  { "from": 24, "to": 28, "startMs": 2070, "endMs": 2570 },
                  { "from": 31, "to": 34, "startMs": 3045, "endMs": 3195 },
                  { "from": 35, "to": 39, "startMs": 3245, "endMs": 3595 },
                  { "from": 40, "to": 48, "startMs": 3670, "endMs": 4220 },
                  { "from": 50, "to": 55, "startMs": 4295, "endMs": 4620 },
                  { "from": 56, "to": 60, "startMs": 4670, "endMs": 5100 }
                ],
                "latin": "“Yahin ruko, chhutki,” kala boli. “Main paani dhoondhoongi. Pakka vaada.”"
              }
            ],
            "ta": [
              {
                "text": "வற்றிய குளத்தில் சின்னி என்ற சிட்டுக்குருவி தாகத்தால் பறக்க முடியாமல் உட்கார்ந்திருந்தது.",
                "audio": "the-thirsty-crow/ed6a0a9d337923b649d4c7b9304a6fa7.m4a",
                "durationMs": 7370,
                "words": [
                  { "from": 0, "to": 6, "startMs": 85, "endMs": 510 },
                  { "from": 7, "to": 16, "startMs": 585, "endMs": 1060 },
                  { "from": 17, "to": 23, "startMs": 1185, "endMs": 1760 },
                  { "from": 24, "to": 28, "startMs": 1885, "endMs": 2210 },
                  { "from": 29, "to": 43, "startMs": 2310, "endMs": 3110 },
                  { "from": 44, "to": 53, "startMs": 3210, "endMs": 3860 },
                  { "from": 54, "to": 59, "startMs": 3935, "endMs": 4535 },
                  { "from": 60, "to": 69, "startMs": 4685, "endMs": 5385 },
                  { "from": 70, "to": 88, "startMs": 5485, "endMs": 6670 }
                ],
                "latin": "Vatriya kulathil Chinni endra sittukkuruvi thaagathaal parakka mudiyaamal utkaarndhirundhadhu."
              },
              {
                "text": "“இங்கேயே இரு, குட்டி,” என்றது கலா. “தண்ணீரைக் கண்டுபிடிப்பேன். இது என் வாக்கு.”",
                "audio": "the-thirsty-crow/6d72bb64823d825d39756a866031e909.m4a",
                "durationMs": 6990,
                "words": [
                  { "from": 1, "to": 8, "startMs": 50, "endMs": 530 },
                  { "from": 9, "to": 12, "startMs": 605, "endMs": 955 },
                  { "from": 14, "to": 20, "startMs": 1105, "endMs": 1655 },
                  { "from": 23, "to": 29, "startMs": 1855, "endMs": 2255 },
                  { "from": 30, "to": 33, "startMs": 2305, "endMs": 2730 },
                  { "from": 36, "to": 45, "startMs": 3180, "endMs": 3755 },
                  { "from": 46, "to": 61, "startMs": 3830, "endMs": 4805 },
                  { "from": 63, "to": 66, "startMs": 5230, "endMs": 5480 },
                  { "from": 67, "to": 70, "startMs": 5555, "endMs": 5755 },
                  { "from": 71, "to": 77, "startMs": 5805, "endMs": 6290 }
                ],
                "latin": "“Ingeye iru, kutti,” endradhu kalaa. “Thanneerai kandubidippen. Idhu en vaakku.”"
              }
            ],
            "kn": [
              {
                "text": "ಬತ್ತಿದ ಕೆರೆಯಲ್ಲಿ ಚಿನ್ನಿ ಎಂಬ ಪುಟ್ಟ ಗುಬ್ಬಚ್ಚಿ ಬಾಯಾರಿಕೆಯಿಂದ ಹಾರಲಾಗದೆ ಕುಳಿತಿತ್ತು.",
                "audio": "the-thirsty-crow/1a6a196f34e82865f1f21f3398f57b0a.m4a",
                "durationMs": 7260,
                "words": [
                  { "from": 0, "to": 6, "startMs": 100, "endMs": 625 },
                  { "from": 7, "to": 16, "startMs": 700, "endMs": 1375 },
                  { "from": 17, "to": 23, "startMs": 1500, "endMs": 2050 },
                  { "from": 24, "to": 27, "startMs": 2150, "endMs": 2500 },
                  { "from": 28, "to": 33, "startMs": 2600, "endMs": 3050 },
                  { "from": 34, "to": 43, "startMs": 3175, "endMs": 3825 },
                  { "from": 44, "to": 56, "startMs": 3950, "endMs": 5000 },
                  { "from": 57, "to": 65, "startMs": 5125, "endMs": 5825 },
                  { "from": 66, "to": 76, "startMs": 5900, "endMs": 6560 }
                ],
                "latin": "Battida kereyalli chinni emba putta gubbacchi baayaarikeyinda haaralaagade kulitittu."
              },
              {
                "text": "“ಇಲ್ಲೇ ಇರು, ಪುಟ್ಟಿ,” ಎಂದಿತು ಕಲಾ. “ನಾನು ನೀರು ಹುಡುಕುತ್ತೇನೆ. ಮಾತು ಕೊಡುತ್ತೇನೆ.”",
                "audio": "the-thirsty-crow/d0d8de0104c909f71ac064cdf86abd3c.m4a",
                "durationMs": 6350,
                "words": [
                  { "from": 1, "to": 6, "startMs": 50, "endMs": 340 },
                  { "from": 7, "to": 10, "startMs": 415, "endMs": 740 },
                  { "from": 12, "to": 18, "startMs": 890, "endMs": 1465 },
                  { "from": 21, "to": 27, "startMs": 1690, "endMs": 2090 },
                  { "from": 28, "to": 31, "startMs": 2140, "endMs": 2640 },
                  { "from": 34, "to": 38, "startMs": 3115, "endMs": 3390 },
                  { "from": 39, "to": 43, "startMs": 3465, "endMs": 3740 },
                  { "from": 44, "to": 56, "startMs": 3790, "endMs": 4465 },
                  { "from": 58, "to": 62, "startMs": 4565, "endMs": 4915 },
                  { "from": 63, "to": 73, "startMs": 4965, "endMs": 5650 }
                ],
                "latin": "“Ille iru, putti,” enditu kalaa. “Naanu neeru hudukuttene. Maatu koduttene.”"
              }
            ],
            "fr": [
              {
                "text": "Dans la mare asséchée, Tchinni, petite demoiselle moineau, avait trop soif pour voler.",
                "audio": "the-thirsty-crow/914e3686aadcdc0302048286bfd09d76.m4a",
                "durationMs": 5310,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 7, "startMs": 250, "endMs": 350 },
                  { "from": 8, "to": 12, "startMs": 400, "endMs": 600 },
                  { "from": 13, "to": 21, "startMs": 650, "endMs": 1225 },
                  { "from": 23, "to": 30, "startMs": 1325, "endMs": 1675 },
                  { "from": 32, "to": 38, "startMs": 1775, "endMs": 2100 },
                  { "from": 39, "to": 49, "startMs": 2150, "endMs": 2625 },
                  { "from": 50, "to": 57, "startMs": 2675, "endMs": 3175 },
                  { "from": 59, "to": 64, "startMs": 3350, "endMs": 3500 },
                  { "from": 65, "to": 69, "startMs": 3550, "endMs": 3700 },
                  { "from": 70, "to": 74, "startMs": 3750, "endMs": 4000 },
                  { "from": 75, "to": 79, "startMs": 4050, "endMs": 4200 },
                  { "from": 80, "to": 85, "startMs": 4250, "endMs": 4610 }
                ]
              },
              {
                "text": "« Attends ici, ma petite, dit Kala. Je trouverai de l’eau. C’est promis. »",
                "audio": "the-thirsty-crow/5b413b56f7711d4bfbb30df7c66cbcd1.m4a",
                "durationMs": 4510,
                "words": [
                  { "from": 2, "to": 9, "startMs": 100, "endMs": 400 },
                  { "from": 10, "to": 13, "startMs": 450, "endMs": 725 },
                  { "from": 15, "to": 17, "startMs": 775, "endMs": 875 },
                  { "from": 18, "to": 24, "startMs": 925, "endMs": 1275 },
                  { "from": 26, "to": 29, "startMs": 1350, "endMs": 1450 },
                  { "from": 30, "to": 34, "startMs": 1500, "endMs": 1950 },
                  { "from": 36, "to": 38, "startMs": 2425, "endMs": 2525 },
                  { "from": 39, "to": 48, "startMs": 2575, "endMs": 2875 },
                  { "from": 49, "to": 51, "startMs": 2900, "endMs": 3000 },
                  { "from": 52, "to": 57, "startMs": 3050, "endMs": 3175 },
                  { "from": 59, "to": 64, "startMs": 3250, "endMs": 3350 },
                  { "from": 65, "to": 71, "startMs": 3400, "endMs": 3810 }
                ]
              }
            ],
            "es": [
              {
                "text": "En la charca seca estaba Chinni, una gorrioncita con demasiada sed para volar.",
                "audio": "the-thirsty-crow/c6d8a43ad1d9e024ad249f14d525af08.m4a",
                "durationMs": 5590,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 5, "startMs": 125, "endMs": 225 },
                  { "from": 6, "to": 12, "startMs": 275, "endMs": 625 },
                  { "from": 13, "to": 17, "startMs": 675, "endMs": 900 },
                  { "from": 18, "to": 24, "startMs": 925, "endMs": 1325 },
                  { "from": 25, "to": 31, "startMs": 1400, "endMs": 2075 },
                  { "from": 33, "to": 36, "startMs": 2225, "endMs": 2425 },
                  { "from": 37, "to": 48, "startMs": 2450, "endMs": 3125 },
                  { "from": 49, "to": 52, "startMs": 3175, "endMs": 3300 },
                  { "from": 53, "to": 62, "startMs": 3325, "endMs": 3975 },
                  { "from": 63, "to": 66, "startMs": 4025, "endMs": 4200 },
                  { "from": 67, "to": 71, "startMs": 4250, "endMs": 4425 },
                  { "from": 72, "to": 77, "startMs": 4450, "endMs": 4890 }
                ]
              },
              {
                "text": "«Espera aquí, pequeña», dijo Kala. «Voy a encontrar agua. Te lo prometo».",
                "audio": "the-thirsty-crow/306964331f4924cba32b9a4a0b9ef9af.m4a",
                "durationMs": 5810,
                "words": [
                  { "from": 1, "to": 7, "startMs": 50, "endMs": 375 },
                  { "from": 8, "to": 12, "startMs": 425, "endMs": 700 },
                  { "from": 14, "to": 21, "startMs": 775, "endMs": 1350 },
                  { "from": 24, "to": 28, "startMs": 1425, "endMs": 1700 },
                  { "from": 29, "to": 33, "startMs": 1750, "endMs": 2325 },
                  { "from": 36, "to": 39, "startMs": 2775, "endMs": 2950 },
                  { "from": 40, "to": 41, "startMs": 2975, "endMs": 3000 },
                  { "from": 42, "to": 51, "startMs": 3025, "endMs": 3525 },
                  { "from": 52, "to": 56, "startMs": 3575, "endMs": 3875 },
                  { "from": 58, "to": 60, "startMs": 4275, "endMs": 4350 },
                  { "from": 61, "to": 63, "startMs": 4375, "endMs": 4475 },
                  { "from": 64, "to": 71, "startMs": 4525, "endMs": 5100 }
                ]
              }
            ],
            "de": [
              {
                "text": "Im trockenen Teich saß Tschinni, ein winziges Spatzenmädchen, zu durstig zum Fliegen.",
                "audio": "the-thirsty-crow/fd0914bef26f957124e878d6ca2ba75e.m4a",
                "durationMs": 5470,
                "words": [
                  { "from": 0, "to": 2, "startMs": 90, "endMs": 190 },
                  { "from": 3, "to": 12, "startMs": 240, "endMs": 665 },
                  { "from": 13, "to": 18, "startMs": 715, "endMs": 965 },
                  { "from": 19, "to": 22, "startMs": 1015, "endMs": 1315 },
                  { "from": 23, "to": 31, "startMs": 1390, "endMs": 1765 },
                  { "from": 33, "to": 36, "startMs": 1865, "endMs": 1940 },
                  { "from": 37, "to": 45, "startMs": 1990, "endMs": 2415 },
                  { "from": 46, "to": 60, "startMs": 2465, "endMs": 3290 },
                  { "from": 62, "to": 64, "startMs": 3365, "endMs": 3465 },
                  { "from": 65, "to": 72, "startMs": 3515, "endMs": 3965 },
                  { "from": 73, "to": 76, "startMs": 4015, "endMs": 4165 },
                  { "from": 77, "to": 84, "startMs": 4240, "endMs": 4770 }
                ]
              },
              {
                "text": "„Warte hier, Kleines“, sagte Kala. „Ich finde Wasser. Versprochen.“",
                "audio": "the-thirsty-crow/d79f78b0db5af882f1af8d2a36a74736.m4a",
                "durationMs": 4910,
                "words": [
                  { "from": 1, "to": 6, "startMs": 65, "endMs": 390 },
                  { "from": 7, "to": 11, "startMs": 440, "endMs": 665 },
                  { "from": 13, "to": 20, "startMs": 740, "endMs": 1115 },
                  { "from": 23, "to": 28, "startMs": 1165, "endMs": 1490 },
                  { "from": 29, "to": 33, "startMs": 1540, "endMs": 1915 },
                  { "from": 36, "to": 39, "startMs": 2340, "endMs": 2440 },
                  { "from": 40, "to": 45, "startMs": 2490, "endMs": 2740 },
                  { "from": 46, "to": 52, "startMs": 2790, "endMs": 3165 },
                  { "from": 54, "to": 65, "startMs": 3240, "endMs": 4210 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/c202339cbe7b47174b2f08c108fa2030.webp",
          "lines": {
            "en": [
              {
                "text": "At last, beside a hut, under a neem tree, she spotted a clay pot.",
                "audio": "the-thirsty-crow/11ac47f51075ba0e0ad517356c8b1b7d.m4a",
                "durationMs": 4840,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 7, "startMs": 175, "endMs": 575 },
                  { "from": 9, "to": 15, "startMs": 625, "endMs": 1000 },
                  { "from": 16, "to": 17, "startMs": 1025, "endMs": 1050 },
                  { "from": 18, "to": 21, "startMs": 1100, "endMs": 1425 },
                  { "from": 23, "to": 28, "startMs": 1525, "endMs": 1725 },
                  { "from": 29, "to": 30, "startMs": 1750, "endMs": 1775 },
                  { "from": 31, "to": 35, "startMs": 1825, "endMs": 2025 },
                  { "from": 36, "to": 40, "startMs": 2100, "endMs": 2625 },
                  { "from": 42, "to": 45, "startMs": 2825, "endMs": 2925 },
                  { "from": 46, "to": 53, "startMs": 2975, "endMs": 3350 },
                  { "from": 54, "to": 55, "startMs": 3375, "endMs": 3400 },
                  { "from": 56, "to": 60, "startMs": 3450, "endMs": 3700 },
                  { "from": 61, "to": 64, "startMs": 3750, "endMs": 4140 }
                ]
              },
              {
                "text": "“Please be water,” she whispered. “Please don’t be pickles!”",
                "audio": "the-thirsty-crow/ff21bd4403ce8d968ece7d8d40f60ca6.m4a",
                "durationMs": 4240,
                "words": [
                  { "from": 1, "to": 7, "startMs": 50, "endMs": 335 },
                  { "from": 8, "to": 10, "startMs": 385, "endMs": 485 },
                  { "from": 11, "to": 16, "startMs": 560, "endMs": 910 },
                  { "from": 19, "to": 22, "startMs": 985, "endMs": 1085 },
                  { "from": 23, "to": 32, "startMs": 1135, "endMs": 1760 },
                  { "from": 35, "to": 41, "startMs": 2260, "endMs": 2560 },
                  { "from": 42, "to": 47, "startMs": 2610, "endMs": 2760 },
                  { "from": 48, "to": 50, "startMs": 2785, "endMs": 2885 },
                  { "from": 51, "to": 58, "startMs": 2935, "endMs": 3540 }
                ]
              }
            ],
            "hi": [
              {
                "text": "आख़िर एक झोपड़ी के पास, नीम के नीचे, उसे मिट्टी का घड़ा दिखा।",
                "audio": "the-thirsty-crow/f476d0774fe9e89f12f4d6aae225280b.m4a",
                "durationMs": 5960,
                "words": [
                  { "from": 0, "to": 5, "startMs": 75, "endMs": 500 },
                  { "from": 6, "to": 8, "startMs": 575, "endMs": 800 },
                  { "from": 9, "to": 15, "startMs": 900, "endMs": 1300 },
                  { "from": 16, "to": 18, "startMs": 1350, "endMs": 1475 },
                  { "from": 19, "to": 22, "startMs": 1550, "endMs": 2100 },
                  { "from": 24, "to": 27, "startMs": 2325, "endMs": 2550 },
                  { "from": 28, "to": 30, "startMs": 2600, "endMs": 2725 },
                  { "from": 31, "to": 35, "startMs": 2775, "endMs": 3350 },
                  { "from": 37, "to": 40, "startMs": 3500, "endMs": 3800 },
                  { "from": 41, "to": 47, "startMs": 3875, "endMs": 4250 },
                  { "from": 48, "to": 50, "startMs": 4300, "endMs": 4475 },
                  { "from": 51, "to": 55, "startMs": 4525, "endMs": 4800 },
                  { "from": 56, "to": 60, "startMs": 4850, "endMs": 5260 }
                ],
                "latin": "Aakhir ek jhopdi ke paas, neem ke neeche, use mitti ka ghada dikha."
              },
              {
                "text": "“काश इसमें पानी हो,” वह धीरे से बोली। “बस अचार न निकले!”",
                "audio": "the-thirsty-crow/6a9975abcbc049d7f70bd4766a685cfe.m4a",
                "durationMs": 5690,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 355 },
                  { "from": 5, "to": 10, "startMs": 430, "endMs": 805 },
                  { "from": 11, "to": 15, "startMs": 855, "endMs": 1205 },
                  { "from": 16, "to": 18, "startMs": 1255, "endMs": 1605 },
                  { "from": 21, "to": 23, "startMs": 1730, "endMs": 1930 },
                  { "from": 24, "to": 28, "startMs": 2030, "endMs": 2355 },
                  { "from": 29, "to": 31, "startMs": 2405, "endMs": 2555 },
                  { "from": 32, "to": 36, "startMs": 2630, "endMs": 3080 },
                  { "from": 39, "to": 41, "startMs": 3605, "endMs": 3880 },
                  { "from": 42, "to": 46, "startMs": 3980, "endMs": 4380 },
                  { "from": 47, "to": 48, "startMs": 4430, "endMs": 4505 },
                  { "from": 49, "to": 54, "startMs": 4555, "endMs": 4990 }
                ],
                "latin": "“Kaash ismein paani ho,” woh dheere se boli. “Bas achaar na nikle!”"
              }
            ],
            "ta": [
              {
                "text": "கடைசியில், ஒரு குடிசை அருகே, வேப்ப மரத்தடியில், கலா ஒரு மண் பானையைப் பார்த்தது.",
                "audio": "the-thirsty-crow/6156bc2841d8ec9570afd1e2b754f756.m4a",
                "durationMs": 6820,
                "words": [
                  { "from": 0, "to": 9, "startMs": 50, "endMs": 755 },
                  { "from": 11, "to": 14, "startMs": 905, "endMs": 1155 },
                  { "from": 15, "to": 21, "startMs": 1230, "endMs": 1655 },
                  { "from": 22, "to": 27, "startMs": 1705, "endMs": 2305 },
                  { "from": 29, "to": 34, "startMs": 2530, "endMs": 2905 },
                  { "from": 35, "to": 46, "startMs": 2980, "endMs": 3805 },
                  { "from": 48, "to": 51, "startMs": 3930, "endMs": 4255 },
                  { "from": 52, "to": 55, "startMs": 4330, "endMs": 4580 },
                  { "from": 56, "to": 59, "startMs": 4655, "endMs": 4880 },
                  { "from": 60, "to": 68, "startMs": 4955, "endMs": 5430 },
                  { "from": 69, "to": 78, "startMs": 5480, "endMs": 6120 }
                ],
                "latin": "Kadaisiyil, oru kudisai aruge, veppa marathadiyil, kalaa oru man paanaiyai paarthadhu."
              },
              {
                "text": "“தண்ணீராக இருக்க வேண்டும்,” என்று முணுமுணுத்தது. “ஊறுகாயாக மட்டும் இருக்கக் கூடாது!”",
                "audio": "the-thirsty-crow/e01e0b95592087546d8d8de615c1c8ce.m4a",
                "durationMs": 7370,
                "words": [
                  { "from": 1, "to": 9, "startMs": 50, "endMs": 760 },
                  { "from": 10, "to": 16, "startMs": 860, "endMs": 1285 },
                  { "from": 17, "to": 25, "startMs": 1360, "endMs": 1985 },
                  { "from": 28, "to": 33, "startMs": 2185, "endMs": 2535 },
                  { "from": 34, "to": 47, "startMs": 2610, "endMs": 3585 },
                  { "from": 50, "to": 58, "startMs": 4085, "endMs": 4785 },
                  { "from": 59, "to": 66, "startMs": 4860, "endMs": 5435 },
                  { "from": 67, "to": 75, "startMs": 5510, "endMs": 5985 },
                  { "from": 76, "to": 82, "startMs": 6060, "endMs": 6670 }
                ],
                "latin": "“Thanneeraaga irukka vendum,” endru munumunuthadhu. “Oorugaayaaga mattum irukka koodaadhu!”"
              }
            ],
            "kn": [
              {
                "text": "ಕೊನೆಗೂ ಒಂದು ಗುಡಿಸಲಿನ ಪಕ್ಕ, ಬೇವಿನ ಮರದ ಕೆಳಗೆ, ಮಣ್ಣಿನ ಮಡಕೆ ಕಂಡಿತು.",
                "audio": "the-thirsty-crow/365354f46652cf7c48a3be070087a42b.m4a",
                "durationMs": 6660,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 555 },
                  { "from": 7, "to": 11, "startMs": 630, "endMs": 980 },
                  { "from": 12, "to": 20, "startMs": 1080, "endMs": 1755 },
                  { "from": 21, "to": 25, "startMs": 1830, "endMs": 2430 },
                  { "from": 27, "to": 32, "startMs": 2680, "endMs": 3105 },
                  { "from": 33, "to": 36, "startMs": 3180, "endMs": 3505 },
                  { "from": 37, "to": 42, "startMs": 3555, "endMs": 4105 },
                  { "from": 44, "to": 50, "startMs": 4355, "endMs": 4830 },
                  { "from": 51, "to": 55, "startMs": 4905, "endMs": 5330 },
                  { "from": 56, "to": 62, "startMs": 5380, "endMs": 5960 }
                ],
                "latin": "Konegoo ondu gudisalina pakka, bevina marada kelage, mannina madake kanditu."
              },
              {
                "text": "“ಇದರಲ್ಲಿ ನೀರೇ ಇರಲಿ,” ಎಂದು ಕಲಾ ಪಿಸುಗುಟ್ಟಿತು. “ಉಪ್ಪಿನಕಾಯಿ ಮಾತ್ರ ಬೇಡಪ್ಪ!”",
                "audio": "the-thirsty-crow/b24f01a545d45b7905611d4bbf6c385c.m4a",
                "durationMs": 6520,
                "words": [
                  { "from": 1, "to": 8, "startMs": 50, "endMs": 630 },
                  { "from": 9, "to": 13, "startMs": 730, "endMs": 1055 },
                  { "from": 14, "to": 18, "startMs": 1130, "endMs": 1655 },
                  { "from": 21, "to": 25, "startMs": 1855, "endMs": 2155 },
                  { "from": 26, "to": 29, "startMs": 2205, "endMs": 2505 },
                  { "from": 30, "to": 42, "startMs": 2580, "endMs": 3505 },
                  { "from": 45, "to": 55, "startMs": 4005, "endMs": 4705 },
                  { "from": 56, "to": 61, "startMs": 4780, "endMs": 5155 },
                  { "from": 62, "to": 68, "startMs": 5205, "endMs": 5820 }
                ],
                "latin": "“Idaralli neere irali,” endu kalaa pisuguttitu. “Uppinakaayi maatra bedappa!”"
              }
            ],
            "fr": [
              {
                "text": "Enfin, près d’une cabane, sous un margousier, elle aperçut une cruche en terre.",
                "audio": "the-thirsty-crow/3e411d223d4e474c1ce60b09033fc1f1.m4a",
                "durationMs": 4900,
                "words": [
                  { "from": 0, "to": 5, "startMs": 65, "endMs": 440 },
                  { "from": 7, "to": 11, "startMs": 515, "endMs": 640 },
                  { "from": 12, "to": 17, "startMs": 665, "endMs": 815 },
                  { "from": 18, "to": 24, "startMs": 865, "endMs": 1365 },
                  { "from": 26, "to": 30, "startMs": 1465, "endMs": 1615 },
                  { "from": 31, "to": 33, "startMs": 1665, "endMs": 1715 },
                  { "from": 34, "to": 44, "startMs": 1740, "endMs": 2465 },
                  { "from": 46, "to": 50, "startMs": 2640, "endMs": 2740 },
                  { "from": 51, "to": 58, "startMs": 2790, "endMs": 3190 },
                  { "from": 59, "to": 62, "startMs": 3240, "endMs": 3340 },
                  { "from": 63, "to": 69, "startMs": 3390, "endMs": 3615 },
                  { "from": 70, "to": 72, "startMs": 3665, "endMs": 3765 },
                  { "from": 73, "to": 78, "startMs": 3815, "endMs": 4200 }
                ]
              },
              {
                "text": "« Pourvu que ce soit de l’eau, murmura Kala. Et pas des cornichons ! »",
                "audio": "the-thirsty-crow/284ccde35d57289addd9d8671a6ed4f4.m4a",
                "durationMs": 4400,
                "words": [
                  { "from": 2, "to": 8, "startMs": 50, "endMs": 325 },
                  { "from": 9, "to": 12, "startMs": 375, "endMs": 475 },
                  { "from": 13, "to": 15, "startMs": 525, "endMs": 625 },
                  { "from": 16, "to": 20, "startMs": 675, "endMs": 800 },
                  { "from": 21, "to": 23, "startMs": 850, "endMs": 950 },
                  { "from": 24, "to": 29, "startMs": 1000, "endMs": 1200 },
                  { "from": 31, "to": 38, "startMs": 1300, "endMs": 1725 },
                  { "from": 39, "to": 43, "startMs": 1775, "endMs": 2200 },
                  { "from": 45, "to": 47, "startMs": 2675, "endMs": 2725 },
                  { "from": 48, "to": 51, "startMs": 2775, "endMs": 2875 },
                  { "from": 52, "to": 55, "startMs": 2900, "endMs": 3000 },
                  { "from": 56, "to": 66, "startMs": 3050, "endMs": 3700 }
                ]
              }
            ],
            "es": [
              {
                "text": "Por fin, junto a una choza, bajo un nim, vio un cántaro de barro.",
                "audio": "the-thirsty-crow/b6addc2ca8fd9b2f1a92a117ce5940d1.m4a",
                "durationMs": 4600,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 145 },
                  { "from": 4, "to": 7, "startMs": 220, "endMs": 570 },
                  { "from": 9, "to": 14, "startMs": 695, "endMs": 995 },
                  { "from": 15, "to": 16, "startMs": 1020, "endMs": 1045 },
                  { "from": 17, "to": 20, "startMs": 1070, "endMs": 1220 },
                  { "from": 21, "to": 26, "startMs": 1295, "endMs": 1845 },
                  { "from": 28, "to": 32, "startMs": 1945, "endMs": 2120 },
                  { "from": 33, "to": 35, "startMs": 2145, "endMs": 2245 },
                  { "from": 36, "to": 39, "startMs": 2295, "endMs": 2595 },
                  { "from": 41, "to": 44, "startMs": 2695, "endMs": 2820 },
                  { "from": 45, "to": 47, "startMs": 2845, "endMs": 2920 },
                  { "from": 48, "to": 55, "startMs": 2970, "endMs": 3370 },
                  { "from": 56, "to": 58, "startMs": 3395, "endMs": 3445 },
                  { "from": 59, "to": 64, "startMs": 3470, "endMs": 3895 }
                ]
              },
              {
                "text": "«Que sea agua, por favor», susurró. «¡Que no sean pepinillos!»",
                "audio": "the-thirsty-crow/c3c5bdbc43f96c79bd81cbec10a208d6.m4a",
                "durationMs": 4730,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 115 },
                  { "from": 5, "to": 8, "startMs": 190, "endMs": 415 },
                  { "from": 9, "to": 13, "startMs": 465, "endMs": 790 },
                  { "from": 15, "to": 18, "startMs": 865, "endMs": 1015 },
                  { "from": 19, "to": 24, "startMs": 1065, "endMs": 1440 },
                  { "from": 27, "to": 34, "startMs": 1515, "endMs": 2165 },
                  { "from": 38, "to": 41, "startMs": 2640, "endMs": 2740 },
                  { "from": 42, "to": 44, "startMs": 2790, "endMs": 2915 },
                  { "from": 45, "to": 49, "startMs": 2965, "endMs": 3190 },
                  { "from": 50, "to": 60, "startMs": 3240, "endMs": 4015 }
                ]
              }
            ],
            "de": [
              {
                "text": "Endlich entdeckte sie neben einer Hütte, unter einem Niembaum, einen Tonkrug.",
                "audio": "the-thirsty-crow/3b293364bca08fce05f1dc244f1ecaa6.m4a",
                "durationMs": 5040,
                "words": [
                  { "from": 0, "to": 7, "startMs": 65, "endMs": 415 },
                  { "from": 8, "to": 17, "startMs": 465, "endMs": 965 },
                  { "from": 18, "to": 21, "startMs": 1015, "endMs": 1115 },
                  { "from": 22, "to": 27, "startMs": 1165, "endMs": 1415 },
                  { "from": 28, "to": 33, "startMs": 1440, "endMs": 1665 },
                  { "from": 34, "to": 39, "startMs": 1715, "endMs": 2090 },
                  { "from": 41, "to": 46, "startMs": 2190, "endMs": 2465 },
                  { "from": 47, "to": 52, "startMs": 2515, "endMs": 2740 },
                  { "from": 53, "to": 61, "startMs": 2790, "endMs": 3265 },
                  { "from": 63, "to": 68, "startMs": 3315, "endMs": 3565 },
                  { "from": 69, "to": 76, "startMs": 3615, "endMs": 4340 }
                ]
              },
              {
                "text": "„Bitte, bitte Wasser“, flüsterte sie. „Bloß keine sauren Gurken!“",
                "audio": "the-thirsty-crow/8a0a1513b3e89c1a3e3b72aa63335d3b.m4a",
                "durationMs": 4810,
                "words": [
                  { "from": 1, "to": 6, "startMs": 65, "endMs": 365 },
                  { "from": 8, "to": 13, "startMs": 440, "endMs": 665 },
                  { "from": 14, "to": 20, "startMs": 715, "endMs": 1090 },
                  { "from": 23, "to": 32, "startMs": 1165, "endMs": 1690 },
                  { "from": 33, "to": 36, "startMs": 1740, "endMs": 1965 },
                  { "from": 39, "to": 43, "startMs": 2340, "endMs": 2590 },
                  { "from": 44, "to": 49, "startMs": 2640, "endMs": 2940 },
                  { "from": 50, "to": 56, "startMs": 2990, "endMs": 3340 },
                  { "from": 57, "to": 63, "startMs": 3390, "endMs": 4110 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/8e363cd76f7b6ecacef5d5b4f63a4f41.webp",
          "lines": {
            "en": [
              {
                "text": "She peered inside. Water! But it was far, far down.",
                "audio": "the-thirsty-crow/16572350161f05da3ebed5b539c1adc0.m4a",
                "durationMs": 4990,
                "words": [
                  { "from": 0, "to": 3, "startMs": 105, "endMs": 205 },
                  { "from": 4, "to": 10, "startMs": 255, "endMs": 505 },
                  { "from": 11, "to": 17, "startMs": 555, "endMs": 1355 },
                  { "from": 19, "to": 24, "startMs": 1830, "endMs": 2355 },
                  { "from": 26, "to": 29, "startMs": 2755, "endMs": 2855 },
                  { "from": 30, "to": 32, "startMs": 2880, "endMs": 2930 },
                  { "from": 33, "to": 36, "startMs": 2955, "endMs": 3080 },
                  { "from": 37, "to": 40, "startMs": 3155, "endMs": 3455 },
                  { "from": 42, "to": 45, "startMs": 3555, "endMs": 3780 },
                  { "from": 46, "to": 50, "startMs": 3830, "endMs": 4290 }
                ]
              },
              {
                "text": "She stretched her neck. She stretched her beak. Not one drop could she reach.",
                "audio": "the-thirsty-crow/c843fb115ede22c3dd3cd9005f93b77a.m4a",
                "durationMs": 5690,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 190 },
                  { "from": 4, "to": 13, "startMs": 240, "endMs": 540 },
                  { "from": 14, "to": 17, "startMs": 565, "endMs": 640 },
                  { "from": 18, "to": 22, "startMs": 690, "endMs": 1265 },
                  { "from": 24, "to": 27, "startMs": 1740, "endMs": 1840 },
                  { "from": 28, "to": 37, "startMs": 1890, "endMs": 2190 },
                  { "from": 38, "to": 41, "startMs": 2215, "endMs": 2290 },
                  { "from": 42, "to": 46, "startMs": 2340, "endMs": 2890 },
                  { "from": 48, "to": 51, "startMs": 3340, "endMs": 3515 },
                  { "from": 52, "to": 55, "startMs": 3565, "endMs": 3740 },
                  { "from": 56, "to": 60, "startMs": 3790, "endMs": 4115 },
                  { "from": 61, "to": 66, "startMs": 4165, "endMs": 4315 },
                  { "from": 67, "to": 70, "startMs": 4365, "endMs": 4465 },
                  { "from": 71, "to": 76, "startMs": 4515, "endMs": 4990 }
                ]
              }
            ],
            "hi": [
              {
                "text": "उसने अंदर झाँका। पानी! पर वह तो बहुत, बहुत नीचे था।",
                "audio": "the-thirsty-crow/249661a1a72ed12c95078e996d14d321.m4a",
                "durationMs": 5800,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 445 },
                  { "from": 5, "to": 9, "startMs": 520, "endMs": 845 },
                  { "from": 10, "to": 15, "startMs": 920, "endMs": 1595 },
                  { "from": 17, "to": 21, "startMs": 2045, "endMs": 2470 },
                  { "from": 23, "to": 25, "startMs": 2920, "endMs": 3095 },
                  { "from": 26, "to": 28, "startMs": 3145, "endMs": 3320 },
                  { "from": 29, "to": 31, "startMs": 3395, "endMs": 3495 },
                  { "from": 32, "to": 36, "startMs": 3545, "endMs": 3945 },
                  { "from": 38, "to": 42, "startMs": 4120, "endMs": 4445 },
                  { "from": 43, "to": 47, "startMs": 4495, "endMs": 4795 },
                  { "from": 48, "to": 50, "startMs": 4845, "endMs": 5100 }
                ],
                "latin": "Usne andar jhaanka. Paani! Par woh to bahut, bahut neeche tha."
              },
              {
                "text": "उसने गरदन बढ़ाई। चोंच बढ़ाई। पर एक बूँद तक न मिली।",
                "audio": "the-thirsty-crow/11eb482cea8f08cdd36dc62fffd1fe62.m4a",
                "durationMs": 5730,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 395 },
                  { "from": 5, "to": 9, "startMs": 470, "endMs": 945 },
                  { "from": 10, "to": 15, "startMs": 1020, "endMs": 1620 },
                  { "from": 17, "to": 21, "startMs": 2120, "endMs": 2395 },
                  { "from": 22, "to": 27, "startMs": 2445, "endMs": 2945 },
                  { "from": 29, "to": 31, "startMs": 3420, "endMs": 3645 },
                  { "from": 32, "to": 34, "startMs": 3695, "endMs": 3870 },
                  { "from": 35, "to": 39, "startMs": 3945, "endMs": 4220 },
                  { "from": 40, "to": 42, "startMs": 4270, "endMs": 4470 },
                  { "from": 43, "to": 44, "startMs": 4520, "endMs": 4645 },
                  { "from": 45, "to": 49, "startMs": 4695, "endMs": 5030 }
                ],
                "latin": "Usne gardan badhaai. Chonch badhaai. Par ek boond tak na mili."
              }
            ],
            "ta": [
              {
                "text": "கலா உள்ளே எட்டிப் பார்த்தது. தண்ணீர்! ஆனால் எங்கோ அடியில் இருந்தது.",
                "audio": "the-thirsty-crow/c0a78327521bff82f04de0061d110880.m4a",
                "durationMs": 6430,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 340 },
                  { "from": 4, "to": 9, "startMs": 415, "endMs": 715 },
                  { "from": 10, "to": 17, "startMs": 815, "endMs": 1240 },
                  { "from": 18, "to": 27, "startMs": 1315, "endMs": 2040 },
                  { "from": 29, "to": 36, "startMs": 2540, "endMs": 3215 },
                  { "from": 38, "to": 43, "startMs": 3690, "endMs": 4090 },
                  { "from": 44, "to": 49, "startMs": 4165, "endMs": 4565 },
                  { "from": 50, "to": 57, "startMs": 4640, "endMs": 5015 },
                  { "from": 58, "to": 66, "startMs": 5065, "endMs": 5730 }
                ],
                "latin": "Kalaa ulle etti paarthadhu. Thanneer! Aanaal engo adiyil irundhadhu."
              },
              {
                "text": "கழுத்தை நீட்டியது. அலகை நீட்டியது. ஒரு சொட்டுகூட எட்டவில்லை.",
                "audio": "the-thirsty-crow/a05f48e4009ca39ccaa302afcaf65ead.m4a",
                "durationMs": 6110,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 480 },
                  { "from": 8, "to": 17, "startMs": 580, "endMs": 1355 },
                  { "from": 19, "to": 23, "startMs": 1855, "endMs": 2255 },
                  { "from": 24, "to": 33, "startMs": 2355, "endMs": 3080 },
                  { "from": 35, "to": 38, "startMs": 3580, "endMs": 3830 },
                  { "from": 39, "to": 48, "startMs": 3930, "endMs": 4580 },
                  { "from": 49, "to": 59, "startMs": 4655, "endMs": 5410 }
                ],
                "latin": "Kazhuthai neettiyadhu. Alagai neettiyadhu. Oru sottugooda ettavillai."
              }
            ],
            "kn": [
              {
                "text": "ಕಲಾ ಒಳಗೆ ಇಣುಕಿತು. ನೀರು! ಆದರೆ ಅದು ತುಂಬಾ ತುಂಬಾ ಕೆಳಗಿತ್ತು.",
                "audio": "the-thirsty-crow/bc80aa1b35bb29256362623bc25f5ff8.m4a",
                "durationMs": 6290,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 355 },
                  { "from": 4, "to": 8, "startMs": 430, "endMs": 980 },
                  { "from": 9, "to": 16, "startMs": 1105, "endMs": 1855 },
                  { "from": 18, "to": 22, "startMs": 2355, "endMs": 2855 },
                  { "from": 24, "to": 28, "startMs": 3355, "endMs": 3755 },
                  { "from": 29, "to": 32, "startMs": 3805, "endMs": 4005 },
                  { "from": 33, "to": 38, "startMs": 4080, "endMs": 4430 },
                  { "from": 39, "to": 44, "startMs": 4480, "endMs": 4830 },
                  { "from": 45, "to": 54, "startMs": 4880, "endMs": 5590 }
                ],
                "latin": "Kalaa olage inukitu. Neeru! Aadare adu tumbaa tumbaa kelagittu."
              },
              {
                "text": "ಕತ್ತು ಚಾಚಿತು. ಕೊಕ್ಕು ಚಾಚಿತು. ಒಂದು ಹನಿಯೂ ಎಟುಕಲಿಲ್ಲ.",
                "audio": "the-thirsty-crow/3755262cf726ef700921e805f669d36c.m4a",
                "durationMs": 5440,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 380 },
                  { "from": 6, "to": 12, "startMs": 480, "endMs": 1055 },
                  { "from": 14, "to": 20, "startMs": 1505, "endMs": 1830 },
                  { "from": 21, "to": 27, "startMs": 1905, "endMs": 2580 },
                  { "from": 29, "to": 33, "startMs": 3080, "endMs": 3405 },
                  { "from": 34, "to": 39, "startMs": 3480, "endMs": 3880 },
                  { "from": 40, "to": 49, "startMs": 3955, "endMs": 4740 }
                ],
                "latin": "Kattu chaachitu. Kokku chaachitu. Ondu haniyoo etukalilla."
              }
            ],
            "fr": [
              {
                "text": "Elle regarda dedans. De l’eau ! Mais tout, tout au fond.",
                "audio": "the-thirsty-crow/ffb5bf2ef4459cdb8f0d08bd77ab7e23.m4a",
                "durationMs": 3650,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 12, "startMs": 275, "endMs": 700 },
                  { "from": 13, "to": 19, "startMs": 750, "endMs": 1075 },
                  { "from": 21, "to": 23, "startMs": 1175, "endMs": 1275 },
                  { "from": 24, "to": 29, "startMs": 1325, "endMs": 1525 },
                  { "from": 32, "to": 36, "startMs": 1925, "endMs": 2025 },
                  { "from": 37, "to": 41, "startMs": 2100, "endMs": 2250 },
                  { "from": 43, "to": 47, "startMs": 2325, "endMs": 2500 },
                  { "from": 48, "to": 50, "startMs": 2550, "endMs": 2600 },
                  { "from": 51, "to": 55, "startMs": 2700, "endMs": 2950 }
                ]
              },
              {
                "text": "Elle tendit le cou. Elle tendit le bec. Impossible d’attraper une seule goutte.",
                "audio": "the-thirsty-crow/8fe6260cdfc788f8f591fc583d10a897.m4a",
                "durationMs": 5690,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 11, "startMs": 275, "endMs": 525 },
                  { "from": 12, "to": 14, "startMs": 550, "endMs": 650 },
                  { "from": 15, "to": 18, "startMs": 725, "endMs": 975 },
                  { "from": 20, "to": 24, "startMs": 1450, "endMs": 1550 },
                  { "from": 25, "to": 31, "startMs": 1600, "endMs": 1850 },
                  { "from": 32, "to": 34, "startMs": 1875, "endMs": 1975 },
                  { "from": 35, "to": 38, "startMs": 2025, "endMs": 2500 },
                  { "from": 40, "to": 50, "startMs": 3000, "endMs": 3575 },
                  { "from": 51, "to": 61, "startMs": 3625, "endMs": 4100 },
                  { "from": 62, "to": 65, "startMs": 4150, "endMs": 4250 },
                  { "from": 66, "to": 71, "startMs": 4325, "endMs": 4525 },
                  { "from": 72, "to": 78, "startMs": 4575, "endMs": 4990 }
                ]
              }
            ],
            "es": [
              {
                "text": "Se asomó. ¡Agua! Pero estaba muy, muy abajo.",
                "audio": "the-thirsty-crow/f43458372a84c2aff35a7adab04cb825.m4a",
                "durationMs": 4110,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 8, "startMs": 150, "endMs": 650 },
                  { "from": 11, "to": 15, "startMs": 1075, "endMs": 1450 },
                  { "from": 17, "to": 21, "startMs": 1825, "endMs": 1950 },
                  { "from": 22, "to": 28, "startMs": 1975, "endMs": 2325 },
                  { "from": 29, "to": 32, "startMs": 2375, "endMs": 2600 },
                  { "from": 34, "to": 37, "startMs": 2675, "endMs": 2800 },
                  { "from": 38, "to": 43, "startMs": 2850, "endMs": 3400 }
                ]
              },
              {
                "text": "Estiró el cuello. Estiró el pico. No alcanzó ni una gota.",
                "audio": "the-thirsty-crow/bb1577929f8fe0cd2d06f6225aaf71dd.m4a",
                "durationMs": 4670,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 350 },
                  { "from": 7, "to": 9, "startMs": 375, "endMs": 475 },
                  { "from": 10, "to": 16, "startMs": 525, "endMs": 950 },
                  { "from": 18, "to": 24, "startMs": 1025, "endMs": 1375 },
                  { "from": 25, "to": 27, "startMs": 1400, "endMs": 1500 },
                  { "from": 28, "to": 32, "startMs": 1575, "endMs": 2125 },
                  { "from": 34, "to": 36, "startMs": 2600, "endMs": 2675 },
                  { "from": 37, "to": 44, "startMs": 2700, "endMs": 3225 },
                  { "from": 45, "to": 47, "startMs": 3275, "endMs": 3350 },
                  { "from": 48, "to": 51, "startMs": 3375, "endMs": 3525 },
                  { "from": 52, "to": 56, "startMs": 3550, "endMs": 3950 }
                ]
              }
            ],
            "de": [
              {
                "text": "Sie spähte hinein. Wasser! Aber es war tief, tief unten.",
                "audio": "the-thirsty-crow/7598ddfef10012ef1e3010d49d112f1c.m4a",
                "durationMs": 4440,
                "words": [
                  { "from": 0, "to": 3, "startMs": 100, "endMs": 200 },
                  { "from": 4, "to": 10, "startMs": 250, "endMs": 575 },
                  { "from": 11, "to": 17, "startMs": 625, "endMs": 1025 },
                  { "from": 19, "to": 25, "startMs": 1125, "endMs": 1575 },
                  { "from": 27, "to": 31, "startMs": 1950, "endMs": 2200 },
                  { "from": 32, "to": 34, "startMs": 2225, "endMs": 2325 },
                  { "from": 35, "to": 38, "startMs": 2350, "endMs": 2500 },
                  { "from": 39, "to": 43, "startMs": 2550, "endMs": 2800 },
                  { "from": 45, "to": 49, "startMs": 2875, "endMs": 3100 },
                  { "from": 50, "to": 55, "startMs": 3150, "endMs": 3740 }
                ]
              },
              {
                "text": "Sie reckte den Hals. Sie streckte den Schnabel. Keinen einzigen Tropfen erwischte sie.",
                "audio": "the-thirsty-crow/7ee5f86ad3839ef78b3ecb066dd0e895.m4a",
                "durationMs": 6060,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 190 },
                  { "from": 4, "to": 10, "startMs": 240, "endMs": 540 },
                  { "from": 11, "to": 14, "startMs": 565, "endMs": 765 },
                  { "from": 15, "to": 19, "startMs": 815, "endMs": 1215 },
                  { "from": 21, "to": 24, "startMs": 1290, "endMs": 1390 },
                  { "from": 25, "to": 33, "startMs": 1440, "endMs": 1815 },
                  { "from": 34, "to": 37, "startMs": 1840, "endMs": 2040 },
                  { "from": 38, "to": 46, "startMs": 2115, "endMs": 2715 },
                  { "from": 48, "to": 54, "startMs": 3165, "endMs": 3490 },
                  { "from": 55, "to": 63, "startMs": 3540, "endMs": 3990 },
                  { "from": 64, "to": 71, "startMs": 4040, "endMs": 4440 },
                  { "from": 72, "to": 81, "startMs": 4490, "endMs": 5015 },
                  { "from": 82, "to": 85, "startMs": 5065, "endMs": 5360 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/91b38a4ac0f02db1ee18d0ac1408d2cd.webp",
          "lines": {
            "en": [
              {
                "text": "“Then I will tip you over!” Kala pushed and puffed and pushed.",
                "audio": "the-thirsty-crow/756c2991e9a177ad1a9c47a703848014.m4a",
                "durationMs": 4550,
                "words": [
                  { "from": 1, "to": 5, "startMs": 80, "endMs": 280 },
                  { "from": 6, "to": 7, "startMs": 330, "endMs": 355 },
                  { "from": 8, "to": 12, "startMs": 380, "endMs": 480 },
                  { "from": 13, "to": 16, "startMs": 530, "endMs": 705 },
                  { "from": 17, "to": 20, "startMs": 755, "endMs": 830 },
                  { "from": 21, "to": 25, "startMs": 880, "endMs": 1455 },
                  { "from": 28, "to": 32, "startMs": 1955, "endMs": 2230 },
                  { "from": 33, "to": 39, "startMs": 2280, "endMs": 2605 },
                  { "from": 40, "to": 43, "startMs": 2655, "endMs": 2730 },
                  { "from": 44, "to": 50, "startMs": 2805, "endMs": 3155 },
                  { "from": 51, "to": 54, "startMs": 3205, "endMs": 3280 },
                  { "from": 55, "to": 61, "startMs": 3355, "endMs": 3850 }
                ]
              },
              {
                "text": "The heavy pot stayed put. Over went Kala, right onto her tail!",
                "audio": "the-thirsty-crow/4ee497a8cfa760e638e1e8a1a83614a6.m4a",
                "durationMs": 5050,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 120 },
                  { "from": 4, "to": 9, "startMs": 170, "endMs": 420 },
                  { "from": 10, "to": 13, "startMs": 470, "endMs": 745 },
                  { "from": 14, "to": 20, "startMs": 795, "endMs": 1095 },
                  { "from": 21, "to": 24, "startMs": 1170, "endMs": 1820 },
                  { "from": 26, "to": 30, "startMs": 2270, "endMs": 2445 },
                  { "from": 31, "to": 35, "startMs": 2495, "endMs": 2645 },
                  { "from": 36, "to": 40, "startMs": 2720, "endMs": 3170 },
                  { "from": 42, "to": 47, "startMs": 3320, "endMs": 3520 },
                  { "from": 48, "to": 52, "startMs": 3545, "endMs": 3695 },
                  { "from": 53, "to": 56, "startMs": 3720, "endMs": 3820 },
                  { "from": 57, "to": 61, "startMs": 3870, "endMs": 4350 }
                ]
              }
            ],
            "hi": [
              {
                "text": "“तो मैं तुझे लुढ़का दूँगी!” कला ने हाँफते हुए धक्के पर धक्का दिया।",
                "audio": "the-thirsty-crow/c20c797678b26758580789851c5a10d5.m4a",
                "durationMs": 6230,
                "words": [
                  { "from": 1, "to": 3, "startMs": 50, "endMs": 150 },
                  { "from": 4, "to": 7, "startMs": 200, "endMs": 375 },
                  { "from": 8, "to": 12, "startMs": 450, "endMs": 825 },
                  { "from": 13, "to": 19, "startMs": 900, "endMs": 1425 },
                  { "from": 20, "to": 25, "startMs": 1500, "endMs": 2050 },
                  { "from": 28, "to": 31, "startMs": 2575, "endMs": 2900 },
                  { "from": 32, "to": 34, "startMs": 2950, "endMs": 3100 },
                  { "from": 35, "to": 41, "startMs": 3175, "endMs": 3725 },
                  { "from": 42, "to": 45, "startMs": 3775, "endMs": 4100 },
                  { "from": 46, "to": 51, "startMs": 4200, "endMs": 4575 },
                  { "from": 52, "to": 54, "startMs": 4625, "endMs": 4800 },
                  { "from": 55, "to": 60, "startMs": 4850, "endMs": 5200 },
                  { "from": 61, "to": 65, "startMs": 5250, "endMs": 5530 }
                ],
                "latin": "“To main tujhe ludhka doongi!” kala ne haanphte hue dhakke par dhakka diya."
              },
              {
                "text": "भारी घड़ा हिला तक नहीं। लुढ़क गई कला, सीधे पूँछ के बल!",
                "audio": "the-thirsty-crow/14bf8a15240fca10c6ed403578e32a79.m4a",
                "durationMs": 5600,
                "words": [
                  { "from": 0, "to": 4, "startMs": 105, "endMs": 480 },
                  { "from": 5, "to": 9, "startMs": 555, "endMs": 855 },
                  { "from": 10, "to": 14, "startMs": 905, "endMs": 1155 },
                  { "from": 15, "to": 17, "startMs": 1205, "endMs": 1380 },
                  { "from": 18, "to": 22, "startMs": 1430, "endMs": 1855 },
                  { "from": 24, "to": 29, "startMs": 2305, "endMs": 2655 },
                  { "from": 30, "to": 32, "startMs": 2705, "endMs": 2880 },
                  { "from": 33, "to": 36, "startMs": 2930, "endMs": 3380 },
                  { "from": 38, "to": 42, "startMs": 3580, "endMs": 3955 },
                  { "from": 43, "to": 47, "startMs": 4030, "endMs": 4330 },
                  { "from": 48, "to": 50, "startMs": 4380, "endMs": 4480 },
                  { "from": 51, "to": 53, "startMs": 4530, "endMs": 4900 }
                ],
                "latin": "Bhaari ghada hila tak nahin. Ludhak gayi kala, seedhe poonchh ke bal!"
              }
            ],
            "ta": [
              {
                "text": "“இரு, உன்னைக் கவிழ்க்கிறேன்!” கலா தள்ளியது, மூச்சு வாங்கத் தள்ளியது.",
                "audio": "the-thirsty-crow/0f4ec7d8c6981fcce16adb14afd583d2.m4a",
                "durationMs": 5770,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 365 },
                  { "from": 6, "to": 13, "startMs": 490, "endMs": 865 },
                  { "from": 14, "to": 27, "startMs": 940, "endMs": 1790 },
                  { "from": 30, "to": 33, "startMs": 2215, "endMs": 2465 },
                  { "from": 34, "to": 42, "startMs": 2540, "endMs": 3265 },
                  { "from": 44, "to": 50, "startMs": 3490, "endMs": 3865 },
                  { "from": 51, "to": 58, "startMs": 3940, "endMs": 4390 },
                  { "from": 59, "to": 67, "startMs": 4440, "endMs": 5070 }
                ],
                "latin": "“Iru, unnai kavizhkkiren!” kalaa thalliyadhu, moochu vaanga thalliyadhu."
              },
              {
                "text": "கனமான பானை அசையவே இல்லை. கலாதான் தன் வாலின் மேல் தொப்பென்று விழுந்தது!",
                "audio": "the-thirsty-crow/19289c320952f53d81f504562900b257.m4a",
                "durationMs": 6500,
                "words": [
                  { "from": 0, "to": 5, "startMs": 110, "endMs": 660 },
                  { "from": 6, "to": 10, "startMs": 735, "endMs": 1210 },
                  { "from": 11, "to": 17, "startMs": 1310, "endMs": 1860 },
                  { "from": 18, "to": 23, "startMs": 1935, "endMs": 2360 },
                  { "from": 25, "to": 32, "startMs": 2910, "endMs": 3435 },
                  { "from": 33, "to": 36, "startMs": 3510, "endMs": 3785 },
                  { "from": 37, "to": 43, "startMs": 3860, "endMs": 4235 },
                  { "from": 44, "to": 48, "startMs": 4310, "endMs": 4560 },
                  { "from": 49, "to": 59, "startMs": 4660, "endMs": 5135 },
                  { "from": 60, "to": 69, "startMs": 5185, "endMs": 5800 }
                ],
                "latin": "Kanamaana paanai asaiyave illai. Kalaadhaan than vaalin mel thoppendru vizhundhadhu!"
              }
            ],
            "kn": [
              {
                "text": "“ಹಾಗಾದರೆ ನಿನ್ನನ್ನು ಉರುಳಿಸುತ್ತೇನೆ!” ಕಲಾ ತಳ್ಳಿತು, ಏದುಸಿರು ಬಿಟ್ಟಿತು, ಮತ್ತೆ ತಳ್ಳಿತು.",
                "audio": "the-thirsty-crow/ffc1ad796f484dcdbd30f179b821f583.m4a",
                "durationMs": 7270,
                "words": [
                  { "from": 1, "to": 8, "startMs": 60, "endMs": 710 },
                  { "from": 9, "to": 18, "startMs": 810, "endMs": 1360 },
                  { "from": 19, "to": 32, "startMs": 1460, "endMs": 2435 },
                  { "from": 35, "to": 38, "startMs": 2935, "endMs": 3185 },
                  { "from": 39, "to": 46, "startMs": 3260, "endMs": 3910 },
                  { "from": 48, "to": 55, "startMs": 4110, "endMs": 4635 },
                  { "from": 56, "to": 64, "startMs": 4710, "endMs": 5335 },
                  { "from": 66, "to": 71, "startMs": 5510, "endMs": 5885 },
                  { "from": 72, "to": 79, "startMs": 5960, "endMs": 6570 }
                ],
                "latin": "“Haagaadare ninnannu urulisuttene!” kalaa tallitu, edusiru bittitu, matte tallitu."
              },
              {
                "text": "ಭಾರವಾದ ಮಡಕೆ ಅಲುಗಾಡಲೇ ಇಲ್ಲ. ಕಲಾ ತಾನೇ ಉರುಳಿ ಬಾಲದ ಮೇಲೆ ಬಿತ್ತು!",
                "audio": "the-thirsty-crow/326bc30e07159785b7f75b0f5e6ad0ff.m4a",
                "durationMs": 6560,
                "words": [
                  { "from": 0, "to": 6, "startMs": 95, "endMs": 820 },
                  { "from": 7, "to": 11, "startMs": 920, "endMs": 1420 },
                  { "from": 12, "to": 20, "startMs": 1520, "endMs": 2170 },
                  { "from": 21, "to": 25, "startMs": 2245, "endMs": 2745 },
                  { "from": 27, "to": 30, "startMs": 3220, "endMs": 3470 },
                  { "from": 31, "to": 35, "startMs": 3520, "endMs": 3970 },
                  { "from": 36, "to": 41, "startMs": 4045, "endMs": 4420 },
                  { "from": 42, "to": 46, "startMs": 4495, "endMs": 4970 },
                  { "from": 47, "to": 51, "startMs": 5070, "endMs": 5345 },
                  { "from": 52, "to": 58, "startMs": 5395, "endMs": 5860 }
                ],
                "latin": "Bhaaravaada madake alugaadale illa. Kalaa taane uruli baalada mele bittu!"
              }
            ],
            "fr": [
              {
                "text": "« Alors, je vais te renverser ! » Kala poussa, souffla, poussa encore.",
                "audio": "the-thirsty-crow/3393fe597f6ff0d71334f4d60c42499d.m4a",
                "durationMs": 4770,
                "words": [
                  { "from": 2, "to": 7, "startMs": 100, "endMs": 450 },
                  { "from": 9, "to": 11, "startMs": 525, "endMs": 600 },
                  { "from": 12, "to": 16, "startMs": 650, "endMs": 725 },
                  { "from": 17, "to": 19, "startMs": 775, "endMs": 850 },
                  { "from": 20, "to": 29, "startMs": 900, "endMs": 1675 },
                  { "from": 34, "to": 38, "startMs": 2100, "endMs": 2300 },
                  { "from": 39, "to": 45, "startMs": 2350, "endMs": 2700 },
                  { "from": 47, "to": 54, "startMs": 2775, "endMs": 3125 },
                  { "from": 56, "to": 62, "startMs": 3200, "endMs": 3475 },
                  { "from": 63, "to": 69, "startMs": 3525, "endMs": 4070 }
                ]
              },
              {
                "text": "La lourde cruche ne bougea pas. Et patatras ! Kala tomba à la renverse !",
                "audio": "the-thirsty-crow/79402ed82309d932cd370f27a8429c0e.m4a",
                "durationMs": 5520,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 9, "startMs": 250, "endMs": 525 },
                  { "from": 10, "to": 16, "startMs": 600, "endMs": 875 },
                  { "from": 17, "to": 19, "startMs": 925, "endMs": 1000 },
                  { "from": 20, "to": 26, "startMs": 1050, "endMs": 1325 },
                  { "from": 27, "to": 30, "startMs": 1400, "endMs": 1675 },
                  { "from": 32, "to": 34, "startMs": 2150, "endMs": 2200 },
                  { "from": 35, "to": 43, "startMs": 2250, "endMs": 2875 },
                  { "from": 46, "to": 50, "startMs": 3300, "endMs": 3550 },
                  { "from": 51, "to": 56, "startMs": 3600, "endMs": 3875 },
                  { "from": 57, "to": 58, "startMs": 3900, "endMs": 3925 },
                  { "from": 59, "to": 61, "startMs": 3950, "endMs": 4025 },
                  { "from": 62, "to": 70, "startMs": 4075, "endMs": 4820 }
                ]
              }
            ],
            "es": [
              {
                "text": "«¡Pues te voy a volcar!» Kala empujó, resopló y volvió a empujar.",
                "audio": "the-thirsty-crow/04cbac37d452eb6539cec6528c889467.m4a",
                "durationMs": 5030,
                "words": [
                  { "from": 2, "to": 6, "startMs": 50, "endMs": 195 },
                  { "from": 7, "to": 9, "startMs": 245, "endMs": 345 },
                  { "from": 10, "to": 13, "startMs": 395, "endMs": 570 },
                  { "from": 14, "to": 15, "startMs": 595, "endMs": 620 },
                  { "from": 16, "to": 22, "startMs": 645, "endMs": 1320 },
                  { "from": 25, "to": 29, "startMs": 1745, "endMs": 1970 },
                  { "from": 30, "to": 36, "startMs": 1995, "endMs": 2545 },
                  { "from": 38, "to": 45, "startMs": 2620, "endMs": 3170 },
                  { "from": 46, "to": 47, "startMs": 3220, "endMs": 3245 },
                  { "from": 48, "to": 54, "startMs": 3295, "endMs": 3670 },
                  { "from": 55, "to": 56, "startMs": 3695, "endMs": 3720 },
                  { "from": 57, "to": 64, "startMs": 3745, "endMs": 4330 }
                ]
              },
              {
                "text": "El pesado cántaro ni se movió. ¡La que cayó patas arriba fue Kala!",
                "audio": "the-thirsty-crow/dfee0358a500bbd9359ba4319bf8e223.m4a",
                "durationMs": 5380,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 9, "startMs": 150, "endMs": 600 },
                  { "from": 10, "to": 17, "startMs": 650, "endMs": 1150 },
                  { "from": 18, "to": 20, "startMs": 1200, "endMs": 1325 },
                  { "from": 21, "to": 23, "startMs": 1375, "endMs": 1475 },
                  { "from": 24, "to": 29, "startMs": 1525, "endMs": 2150 },
                  { "from": 32, "to": 34, "startMs": 2625, "endMs": 2725 },
                  { "from": 35, "to": 38, "startMs": 2775, "endMs": 2875 },
                  { "from": 39, "to": 43, "startMs": 2925, "endMs": 3225 },
                  { "from": 44, "to": 49, "startMs": 3275, "endMs": 3650 },
                  { "from": 50, "to": 56, "startMs": 3700, "endMs": 4000 },
                  { "from": 57, "to": 60, "startMs": 4050, "endMs": 4200 },
                  { "from": 61, "to": 65, "startMs": 4250, "endMs": 4675 }
                ]
              }
            ],
            "de": [
              {
                "text": "„Dann kippe ich dich eben um!“ Kala schob und schnaufte und schob.",
                "audio": "the-thirsty-crow/9206d99f82a7deb7b6b1b1c60542e502.m4a",
                "durationMs": 4590,
                "words": [
                  { "from": 1, "to": 5, "startMs": 75, "endMs": 225 },
                  { "from": 6, "to": 11, "startMs": 275, "endMs": 525 },
                  { "from": 12, "to": 15, "startMs": 575, "endMs": 700 },
                  { "from": 16, "to": 20, "startMs": 750, "endMs": 925 },
                  { "from": 21, "to": 25, "startMs": 975, "endMs": 1250 },
                  { "from": 26, "to": 28, "startMs": 1300, "endMs": 1550 },
                  { "from": 31, "to": 35, "startMs": 1950, "endMs": 2275 },
                  { "from": 36, "to": 41, "startMs": 2350, "endMs": 2575 },
                  { "from": 42, "to": 45, "startMs": 2600, "endMs": 2725 },
                  { "from": 46, "to": 55, "startMs": 2775, "endMs": 3175 },
                  { "from": 56, "to": 59, "startMs": 3225, "endMs": 3350 },
                  { "from": 60, "to": 65, "startMs": 3425, "endMs": 3890 }
                ]
              },
              {
                "text": "Der schwere Krug blieb stehen. Dafür kippte Kala um, mitten auf die Schwanzfedern!",
                "audio": "the-thirsty-crow/ff31a52ce7acb553afd149740d6203f5.m4a",
                "durationMs": 5760,
                "words": [
                  { "from": 0, "to": 3, "startMs": 90, "endMs": 240 },
                  { "from": 4, "to": 11, "startMs": 290, "endMs": 565 },
                  { "from": 12, "to": 16, "startMs": 615, "endMs": 865 },
                  { "from": 17, "to": 22, "startMs": 915, "endMs": 1165 },
                  { "from": 23, "to": 29, "startMs": 1240, "endMs": 1790 },
                  { "from": 31, "to": 36, "startMs": 2215, "endMs": 2540 },
                  { "from": 37, "to": 43, "startMs": 2590, "endMs": 2865 },
                  { "from": 44, "to": 48, "startMs": 2915, "endMs": 3190 },
                  { "from": 49, "to": 51, "startMs": 3240, "endMs": 3415 },
                  { "from": 53, "to": 59, "startMs": 3490, "endMs": 3715 },
                  { "from": 60, "to": 63, "startMs": 3765, "endMs": 3890 },
                  { "from": 64, "to": 67, "startMs": 3940, "endMs": 4065 },
                  { "from": 68, "to": 81, "startMs": 4115, "endMs": 5060 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/57c138d5a7cb48d1c7f81d296c23dc54.webp",
          "lines": {
            "en": [
              {
                "text": "“Silly old pot!” She stomped up the rock pile and kicked a pebble.",
                "audio": "the-thirsty-crow/4cbf2bf4c0f78f9f7f15696229ee759d.m4a",
                "durationMs": 4860,
                "words": [
                  { "from": 1, "to": 6, "startMs": 140, "endMs": 465 },
                  { "from": 7, "to": 10, "startMs": 515, "endMs": 715 },
                  { "from": 11, "to": 14, "startMs": 790, "endMs": 1415 },
                  { "from": 17, "to": 20, "startMs": 1890, "endMs": 1990 },
                  { "from": 21, "to": 28, "startMs": 2040, "endMs": 2365 },
                  { "from": 29, "to": 31, "startMs": 2390, "endMs": 2465 },
                  { "from": 32, "to": 35, "startMs": 2490, "endMs": 2540 },
                  { "from": 36, "to": 40, "startMs": 2590, "endMs": 2840 },
                  { "from": 41, "to": 45, "startMs": 2890, "endMs": 3240 },
                  { "from": 46, "to": 49, "startMs": 3290, "endMs": 3365 },
                  { "from": 50, "to": 56, "startMs": 3415, "endMs": 3640 },
                  { "from": 57, "to": 58, "startMs": 3665, "endMs": 3690 },
                  { "from": 59, "to": 65, "startMs": 3740, "endMs": 4160 }
                ]
              },
              {
                "text": "Up it flew, and down it fell, straight into the pot. Plop!",
                "audio": "the-thirsty-crow/5f4a4e3dd36c92f1dbe8f00b4379a87b.m4a",
                "durationMs": 4470,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 150 },
                  { "from": 3, "to": 5, "startMs": 175, "endMs": 275 },
                  { "from": 6, "to": 10, "startMs": 350, "endMs": 650 },
                  { "from": 12, "to": 15, "startMs": 725, "endMs": 800 },
                  { "from": 16, "to": 20, "startMs": 850, "endMs": 1050 },
                  { "from": 21, "to": 23, "startMs": 1075, "endMs": 1125 },
                  { "from": 24, "to": 28, "startMs": 1175, "endMs": 1450 },
                  { "from": 30, "to": 38, "startMs": 1575, "endMs": 1825 },
                  { "from": 39, "to": 43, "startMs": 1850, "endMs": 2000 },
                  { "from": 44, "to": 47, "startMs": 2025, "endMs": 2075 },
                  { "from": 48, "to": 51, "startMs": 2125, "endMs": 2725 },
                  { "from": 53, "to": 57, "startMs": 3250, "endMs": 3770 }
                ]
              }
            ],
            "hi": [
              {
                "text": "“बुद्धू घड़ा!” ग़ुस्से में पत्थरों पर चढ़कर उसने एक कंकड़ को ठोकर मारी।",
                "audio": "the-thirsty-crow/d248b8b3781800915735fa936dfe3b04.m4a",
                "durationMs": 6750,
                "words": [
                  { "from": 1, "to": 7, "startMs": 120, "endMs": 545 },
                  { "from": 8, "to": 12, "startMs": 620, "endMs": 1120 },
                  { "from": 15, "to": 22, "startMs": 1645, "endMs": 2045 },
                  { "from": 23, "to": 26, "startMs": 2095, "endMs": 2270 },
                  { "from": 27, "to": 34, "startMs": 2345, "endMs": 2720 },
                  { "from": 35, "to": 37, "startMs": 2770, "endMs": 2970 },
                  { "from": 38, "to": 43, "startMs": 3070, "endMs": 3745 },
                  { "from": 44, "to": 48, "startMs": 3845, "endMs": 4270 },
                  { "from": 49, "to": 51, "startMs": 4345, "endMs": 4520 },
                  { "from": 52, "to": 57, "startMs": 4570, "endMs": 4945 },
                  { "from": 58, "to": 60, "startMs": 4995, "endMs": 5145 },
                  { "from": 61, "to": 65, "startMs": 5220, "endMs": 5595 },
                  { "from": 66, "to": 70, "startMs": 5645, "endMs": 6050 }
                ],
                "latin": "“Buddhu ghada!” gusse mein pattharon par chadhkar usne ek kankad ko thokar maari."
              },
              {
                "text": "कंकड़ ऊपर उछला, नीचे आया, और सीधा घड़े में गिरा। टुप!",
                "audio": "the-thirsty-crow/d1d14cd5c4183803c87a39c2f8edd8d6.m4a",
                "durationMs": 5620,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 480 },
                  { "from": 6, "to": 9, "startMs": 530, "endMs": 855 },
                  { "from": 10, "to": 14, "startMs": 930, "endMs": 1555 },
                  { "from": 16, "to": 20, "startMs": 1755, "endMs": 2105 },
                  { "from": 21, "to": 24, "startMs": 2180, "endMs": 2630 },
                  { "from": 26, "to": 28, "startMs": 2780, "endMs": 2930 },
                  { "from": 29, "to": 33, "startMs": 3030, "endMs": 3380 },
                  { "from": 34, "to": 38, "startMs": 3430, "endMs": 3680 },
                  { "from": 39, "to": 42, "startMs": 3705, "endMs": 3830 },
                  { "from": 43, "to": 47, "startMs": 3880, "endMs": 4130 },
                  { "from": 49, "to": 52, "startMs": 4530, "endMs": 4920 }
                ],
                "latin": "Kankad oopar uchhla, neeche aaya, aur seedha ghade mein gira. Tup!"
              }
            ],
            "ta": [
              {
                "text": "“மக்குப் பானை!” கலா கோபமாகக் கல் குவியலில் ஏறி, ஒரு கூழாங்கல்லை உதைத்தது.",
                "audio": "the-thirsty-crow/8533b212459cb32f92548e2627d7cd36.m4a",
                "durationMs": 6930,
                "words": [
                  { "from": 1, "to": 8, "startMs": 95, "endMs": 520 },
                  { "from": 9, "to": 13, "startMs": 595, "endMs": 1070 },
                  { "from": 16, "to": 19, "startMs": 1570, "endMs": 1895 },
                  { "from": 20, "to": 28, "startMs": 1995, "endMs": 2620 },
                  { "from": 29, "to": 32, "startMs": 2670, "endMs": 2995 },
                  { "from": 33, "to": 42, "startMs": 3095, "endMs": 3570 },
                  { "from": 43, "to": 46, "startMs": 3645, "endMs": 4120 },
                  { "from": 48, "to": 51, "startMs": 4345, "endMs": 4645 },
                  { "from": 52, "to": 63, "startMs": 4720, "endMs": 5495 },
                  { "from": 64, "to": 72, "startMs": 5570, "endMs": 6230 }
                ],
                "latin": "“Makku paanai!” kalaa kobamaaga kal kuviyalil eri, oru koozhaangallai udhaithadhu."
              },
              {
                "text": "கல் மேலே பறந்து, கீழே வந்து, நேராகப் பானைக்குள் விழுந்தது. தொபுக்!",
                "audio": "the-thirsty-crow/4803fab0af0b16c19c89812898648b35.m4a",
                "durationMs": 6050,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 265 },
                  { "from": 4, "to": 8, "startMs": 340, "endMs": 640 },
                  { "from": 9, "to": 15, "startMs": 690, "endMs": 1290 },
                  { "from": 17, "to": 21, "startMs": 1490, "endMs": 1790 },
                  { "from": 22, "to": 27, "startMs": 1840, "endMs": 2365 },
                  { "from": 29, "to": 36, "startMs": 2590, "endMs": 3115 },
                  { "from": 37, "to": 47, "startMs": 3190, "endMs": 3740 },
                  { "from": 48, "to": 57, "startMs": 3815, "endMs": 4365 },
                  { "from": 59, "to": 65, "startMs": 4790, "endMs": 5350 }
                ],
                "latin": "Kal mele parandhu, keezhe vandhu, neraaga paanaikkul vizhundhadhu. Thobuk!"
              }
            ],
            "kn": [
              {
                "text": "“ಪೆದ್ದು ಮಡಕೆ!” ಕಲಾ ಸಿಟ್ಟಿನಿಂದ ಕಲ್ಲಿನ ರಾಶಿ ಹತ್ತಿ, ಒಂದು ಸಣ್ಣ ಕಲ್ಲನ್ನು ಒದೆಯಿತು.",
                "audio": "the-thirsty-crow/0aef0bac5751347f75e105eb1adc290d.m4a",
                "durationMs": 7070,
                "words": [
                  { "from": 1, "to": 7, "startMs": 50, "endMs": 360 },
                  { "from": 8, "to": 12, "startMs": 435, "endMs": 960 },
                  { "from": 15, "to": 18, "startMs": 1460, "endMs": 1735 },
                  { "from": 19, "to": 29, "startMs": 1810, "endMs": 2485 },
                  { "from": 30, "to": 36, "startMs": 2560, "endMs": 3035 },
                  { "from": 37, "to": 41, "startMs": 3085, "endMs": 3460 },
                  { "from": 42, "to": 47, "startMs": 3510, "endMs": 4035 },
                  { "from": 49, "to": 53, "startMs": 4235, "endMs": 4535 },
                  { "from": 54, "to": 58, "startMs": 4610, "endMs": 4985 },
                  { "from": 59, "to": 67, "startMs": 5060, "endMs": 5610 },
                  { "from": 68, "to": 75, "startMs": 5710, "endMs": 6370 }
                ],
                "latin": "“Peddu madake!” kalaa sittininda kallina raashi hatti, ondu sanna kallannu odeyitu."
              },
              {
                "text": "ಕಲ್ಲು ಮೇಲೆ ಹಾರಿ, ಕೆಳಗೆ ಬಂದು, ನೇರವಾಗಿ ಮಡಕೆಯೊಳಗೆ ಬಿತ್ತು. ಪುಳಕ್!",
                "audio": "the-thirsty-crow/fd27be121561e89201892d6968ad2f6f.m4a",
                "durationMs": 5990,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 355 },
                  { "from": 6, "to": 10, "startMs": 430, "endMs": 705 },
                  { "from": 11, "to": 15, "startMs": 755, "endMs": 1230 },
                  { "from": 17, "to": 22, "startMs": 1430, "endMs": 1780 },
                  { "from": 23, "to": 27, "startMs": 1830, "endMs": 2380 },
                  { "from": 29, "to": 36, "startMs": 2605, "endMs": 3255 },
                  { "from": 37, "to": 46, "startMs": 3355, "endMs": 4105 },
                  { "from": 47, "to": 53, "startMs": 4180, "endMs": 4455 },
                  { "from": 55, "to": 60, "startMs": 4830, "endMs": 5290 }
                ],
                "latin": "Kallu mele haari, kelage bandu, neravaagi madakeyolage bittu. Pulak!"
              }
            ],
            "fr": [
              {
                "text": "« Vilaine cruche ! » Fâchée, elle grimpa sur les rochers et tapa dans un caillou.",
                "audio": "the-thirsty-crow/358c74cf33ef1c9aaacf7f36f54848c1.m4a",
                "durationMs": 5140,
                "words": [
                  { "from": 2, "to": 9, "startMs": 125, "endMs": 450 },
                  { "from": 10, "to": 16, "startMs": 500, "endMs": 1000 },
                  { "from": 21, "to": 27, "startMs": 1475, "endMs": 2025 },
                  { "from": 29, "to": 33, "startMs": 2175, "endMs": 2275 },
                  { "from": 34, "to": 40, "startMs": 2325, "endMs": 2700 },
                  { "from": 41, "to": 44, "startMs": 2750, "endMs": 2875 },
                  { "from": 45, "to": 48, "startMs": 2900, "endMs": 3000 },
                  { "from": 49, "to": 56, "startMs": 3050, "endMs": 3375 },
                  { "from": 57, "to": 59, "startMs": 3400, "endMs": 3450 },
                  { "from": 60, "to": 64, "startMs": 3500, "endMs": 3775 },
                  { "from": 65, "to": 69, "startMs": 3800, "endMs": 3925 },
                  { "from": 70, "to": 72, "startMs": 3950, "endMs": 4000 },
                  { "from": 73, "to": 80, "startMs": 4050, "endMs": 4440 }
                ]
              },
              {
                "text": "Le caillou monta, monta, puis tomba tout droit dans la cruche. Plouf !",
                "audio": "the-thirsty-crow/5bb1043ac7e4435a9b2725a1255f0241.m4a",
                "durationMs": 4770,
                "words": [
                  { "from": 0, "to": 2, "startMs": 100, "endMs": 200 },
                  { "from": 3, "to": 10, "startMs": 250, "endMs": 500 },
                  { "from": 11, "to": 16, "startMs": 550, "endMs": 925 },
                  { "from": 18, "to": 23, "startMs": 1025, "endMs": 1400 },
                  { "from": 25, "to": 29, "startMs": 1500, "endMs": 1625 },
                  { "from": 30, "to": 35, "startMs": 1675, "endMs": 1975 },
                  { "from": 36, "to": 40, "startMs": 2050, "endMs": 2150 },
                  { "from": 41, "to": 46, "startMs": 2200, "endMs": 2350 },
                  { "from": 47, "to": 51, "startMs": 2375, "endMs": 2450 },
                  { "from": 52, "to": 54, "startMs": 2475, "endMs": 2575 },
                  { "from": 55, "to": 61, "startMs": 2625, "endMs": 3125 },
                  { "from": 63, "to": 68, "startMs": 3575, "endMs": 4070 }
                ]
              }
            ],
            "es": [
              {
                "text": "«¡Cántaro tonto!» Subió furiosa al montón de rocas y pateó una piedrita.",
                "audio": "the-thirsty-crow/a8934fd8223a142dc8e3da68eb62362a.m4a",
                "durationMs": 5560,
                "words": [
                  { "from": 2, "to": 9, "startMs": 50, "endMs": 430 },
                  { "from": 10, "to": 15, "startMs": 480, "endMs": 1080 },
                  { "from": 18, "to": 23, "startMs": 1530, "endMs": 1780 },
                  { "from": 24, "to": 31, "startMs": 1830, "endMs": 2280 },
                  { "from": 32, "to": 34, "startMs": 2330, "endMs": 2405 },
                  { "from": 35, "to": 41, "startMs": 2455, "endMs": 2855 },
                  { "from": 42, "to": 44, "startMs": 2880, "endMs": 2980 },
                  { "from": 45, "to": 50, "startMs": 3030, "endMs": 3530 },
                  { "from": 51, "to": 52, "startMs": 3580, "endMs": 3630 },
                  { "from": 53, "to": 58, "startMs": 3680, "endMs": 4005 },
                  { "from": 59, "to": 62, "startMs": 4030, "endMs": 4180 },
                  { "from": 63, "to": 71, "startMs": 4230, "endMs": 4855 }
                ]
              },
              {
                "text": "La piedrita subió, bajó y cayó justo dentro del cántaro. ¡Plof!",
                "audio": "the-thirsty-crow/c1cf434c0f107494307899a897d47de3.m4a",
                "durationMs": 5010,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 100 },
                  { "from": 3, "to": 11, "startMs": 150, "endMs": 600 },
                  { "from": 12, "to": 17, "startMs": 650, "endMs": 1100 },
                  { "from": 19, "to": 23, "startMs": 1200, "endMs": 1550 },
                  { "from": 24, "to": 25, "startMs": 1600, "endMs": 1625 },
                  { "from": 26, "to": 30, "startMs": 1675, "endMs": 1950 },
                  { "from": 31, "to": 36, "startMs": 2000, "endMs": 2325 },
                  { "from": 37, "to": 43, "startMs": 2350, "endMs": 2650 },
                  { "from": 44, "to": 47, "startMs": 2675, "endMs": 2775 },
                  { "from": 48, "to": 55, "startMs": 2825, "endMs": 3400 },
                  { "from": 58, "to": 62, "startMs": 3850, "endMs": 4300 }
                ]
              }
            ],
            "de": [
              {
                "text": "„Dummer alter Krug!“ Sie stapfte auf den Steinhaufen und trat gegen einen Kiesel.",
                "audio": "the-thirsty-crow/a879eb8a1d66f6771a0073719f13097e.m4a",
                "durationMs": 5700,
                "words": [
                  { "from": 1, "to": 7, "startMs": 90, "endMs": 315 },
                  { "from": 8, "to": 13, "startMs": 365, "endMs": 715 },
                  { "from": 14, "to": 18, "startMs": 765, "endMs": 1140 },
                  { "from": 21, "to": 24, "startMs": 1565, "endMs": 1690 },
                  { "from": 25, "to": 32, "startMs": 1740, "endMs": 2115 },
                  { "from": 33, "to": 36, "startMs": 2165, "endMs": 2265 },
                  { "from": 37, "to": 40, "startMs": 2315, "endMs": 2515 },
                  { "from": 41, "to": 52, "startMs": 2565, "endMs": 3140 },
                  { "from": 53, "to": 56, "startMs": 3190, "endMs": 3315 },
                  { "from": 57, "to": 61, "startMs": 3365, "endMs": 3690 },
                  { "from": 62, "to": 67, "startMs": 3740, "endMs": 4065 },
                  { "from": 68, "to": 73, "startMs": 4090, "endMs": 4340 },
                  { "from": 74, "to": 80, "startMs": 4390, "endMs": 5000 }
                ]
              },
              {
                "text": "Der flog hoch und fiel herunter, genau in den Krug. Plumps!",
                "audio": "the-thirsty-crow/630ed037b03081ea10b50354f58ba8b7.m4a",
                "durationMs": 4440,
                "words": [
                  { "from": 0, "to": 3, "startMs": 75, "endMs": 225 },
                  { "from": 4, "to": 8, "startMs": 275, "endMs": 500 },
                  { "from": 9, "to": 13, "startMs": 550, "endMs": 750 },
                  { "from": 14, "to": 17, "startMs": 775, "endMs": 875 },
                  { "from": 18, "to": 22, "startMs": 925, "endMs": 1075 },
                  { "from": 23, "to": 31, "startMs": 1125, "endMs": 1650 },
                  { "from": 33, "to": 38, "startMs": 1725, "endMs": 2000 },
                  { "from": 39, "to": 41, "startMs": 2050, "endMs": 2125 },
                  { "from": 42, "to": 45, "startMs": 2175, "endMs": 2400 },
                  { "from": 46, "to": 50, "startMs": 2450, "endMs": 2750 },
                  { "from": 52, "to": 58, "startMs": 3175, "endMs": 3740 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/4262a4a2580619f690c5fd4474dbea00.webp",
          "lines": {
            "en": [
              {
                "text": "Kala looked in. Was the water a tiny bit higher? It was!",
                "audio": "the-thirsty-crow/1c4bca9be97d9c2ffe06c9212ed71cc3.m4a",
                "durationMs": 5110,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 345 },
                  { "from": 5, "to": 11, "startMs": 395, "endMs": 570 },
                  { "from": 12, "to": 14, "startMs": 620, "endMs": 1145 },
                  { "from": 16, "to": 19, "startMs": 1595, "endMs": 1745 },
                  { "from": 20, "to": 23, "startMs": 1770, "endMs": 1845 },
                  { "from": 24, "to": 29, "startMs": 1895, "endMs": 2195 },
                  { "from": 30, "to": 31, "startMs": 2245, "endMs": 2295 },
                  { "from": 32, "to": 36, "startMs": 2370, "endMs": 2695 },
                  { "from": 37, "to": 40, "startMs": 2745, "endMs": 2845 },
                  { "from": 41, "to": 47, "startMs": 2895, "endMs": 3370 },
                  { "from": 49, "to": 51, "startMs": 3795, "endMs": 3870 },
                  { "from": 52, "to": 55, "startMs": 3920, "endMs": 4410 }
                ]
              },
              {
                "text": "“Well, water, if I can’t come down, you will have to come up!”",
                "audio": "the-thirsty-crow/56e348e03c38bd3d321c0571e9adc39d.m4a",
                "durationMs": 3940,
                "words": [
                  { "from": 1, "to": 5, "startMs": 50, "endMs": 320 },
                  { "from": 7, "to": 12, "startMs": 420, "endMs": 995 },
                  { "from": 14, "to": 16, "startMs": 1170, "endMs": 1245 },
                  { "from": 17, "to": 18, "startMs": 1295, "endMs": 1320 },
                  { "from": 19, "to": 24, "startMs": 1370, "endMs": 1595 },
                  { "from": 25, "to": 29, "startMs": 1645, "endMs": 1795 },
                  { "from": 30, "to": 34, "startMs": 1845, "endMs": 2195 },
                  { "from": 36, "to": 39, "startMs": 2270, "endMs": 2320 },
                  { "from": 40, "to": 44, "startMs": 2345, "endMs": 2420 },
                  { "from": 45, "to": 49, "startMs": 2470, "endMs": 2645 },
                  { "from": 50, "to": 52, "startMs": 2695, "endMs": 2745 },
                  { "from": 53, "to": 57, "startMs": 2795, "endMs": 2920 },
                  { "from": 58, "to": 60, "startMs": 2945, "endMs": 3240 }
                ]
              }
            ],
            "hi": [
              {
                "text": "कला ने झाँका। क्या पानी ज़रा सा ऊपर आया था? हाँ, सचमुच!",
                "audio": "the-thirsty-crow/ee90b416fdc0f938494a6bb3a126fd5e.m4a",
                "durationMs": 6030,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 330 },
                  { "from": 4, "to": 6, "startMs": 380, "endMs": 530 },
                  { "from": 7, "to": 12, "startMs": 580, "endMs": 1230 },
                  { "from": 14, "to": 18, "startMs": 1655, "endMs": 1830 },
                  { "from": 19, "to": 23, "startMs": 1880, "endMs": 2230 },
                  { "from": 24, "to": 28, "startMs": 2305, "endMs": 2630 },
                  { "from": 29, "to": 31, "startMs": 2705, "endMs": 2905 },
                  { "from": 32, "to": 35, "startMs": 2980, "endMs": 3280 },
                  { "from": 36, "to": 39, "startMs": 3330, "endMs": 3530 },
                  { "from": 40, "to": 42, "startMs": 3580, "endMs": 3880 },
                  { "from": 44, "to": 47, "startMs": 4305, "endMs": 4555 },
                  { "from": 49, "to": 54, "startMs": 4680, "endMs": 5330 }
                ],
                "latin": "Kala ne jhaanka. Kya paani zara sa oopar aaya tha? Haan, sachmuch!"
              },
              {
                "text": "“सुनो, पानी! मैं नीचे नहीं आ सकती, तो तुम्हें ही ऊपर आना होगा!”",
                "audio": "the-thirsty-crow/533eb27d5131d0fd407c25113864bde4.m4a",
                "durationMs": 5760,
                "words": [
                  { "from": 1, "to": 5, "startMs": 105, "endMs": 430 },
                  { "from": 7, "to": 11, "startMs": 555, "endMs": 980 },
                  { "from": 13, "to": 16, "startMs": 1430, "endMs": 1580 },
                  { "from": 17, "to": 21, "startMs": 1630, "endMs": 1955 },
                  { "from": 22, "to": 26, "startMs": 2005, "endMs": 2255 },
                  { "from": 27, "to": 28, "startMs": 2305, "endMs": 2405 },
                  { "from": 29, "to": 33, "startMs": 2455, "endMs": 3005 },
                  { "from": 35, "to": 37, "startMs": 3180, "endMs": 3280 },
                  { "from": 38, "to": 45, "startMs": 3330, "endMs": 3630 },
                  { "from": 46, "to": 48, "startMs": 3680, "endMs": 3880 },
                  { "from": 49, "to": 52, "startMs": 3980, "endMs": 4305 },
                  { "from": 53, "to": 56, "startMs": 4380, "endMs": 4630 },
                  { "from": 57, "to": 61, "startMs": 4680, "endMs": 5060 }
                ],
                "latin": "“Suno, paani! Main neeche nahin aa sakti, to tumhein hi oopar aana hoga!”"
              }
            ],
            "ta": [
              {
                "text": "கலா உள்ளே பார்த்தது. தண்ணீர் கொஞ்சம் மேலே வந்திருக்கிறதா? அட, ஆமாம்!",
                "audio": "the-thirsty-crow/22afbc0c9941c787ba778be664f172c2.m4a",
                "durationMs": 6750,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 340 },
                  { "from": 4, "to": 9, "startMs": 415, "endMs": 715 },
                  { "from": 10, "to": 19, "startMs": 790, "endMs": 1540 },
                  { "from": 21, "to": 28, "startMs": 2040, "endMs": 2490 },
                  { "from": 29, "to": 36, "startMs": 2565, "endMs": 2965 },
                  { "from": 37, "to": 41, "startMs": 3015, "endMs": 3315 },
                  { "from": 42, "to": 56, "startMs": 3390, "endMs": 4440 },
                  { "from": 58, "to": 60, "startMs": 4915, "endMs": 5290 },
                  { "from": 62, "to": 67, "startMs": 5465, "endMs": 6050 }
                ],
                "latin": "Kalaa ulle paarthadhu. Thanneer konjam mele vandhirukkiradhaa? Ada, aamaam!"
              },
              {
                "text": "“சரி தண்ணீரே, என்னால் கீழே வர முடியாவிட்டால், நீதான் மேலே வர வேண்டும்!”",
                "audio": "the-thirsty-crow/0f89c2f2c9774853338d992f38d1793a.m4a",
                "durationMs": 6290,
                "words": [
                  { "from": 1, "to": 4, "startMs": 105, "endMs": 380 },
                  { "from": 5, "to": 12, "startMs": 455, "endMs": 1205 },
                  { "from": 14, "to": 21, "startMs": 1405, "endMs": 1855 },
                  { "from": 22, "to": 26, "startMs": 1930, "endMs": 2255 },
                  { "from": 27, "to": 29, "startMs": 2330, "endMs": 2580 },
                  { "from": 30, "to": 44, "startMs": 2655, "endMs": 3655 },
                  { "from": 46, "to": 52, "startMs": 3855, "endMs": 4255 },
                  { "from": 53, "to": 57, "startMs": 4330, "endMs": 4680 },
                  { "from": 58, "to": 60, "startMs": 4755, "endMs": 5005 },
                  { "from": 61, "to": 69, "startMs": 5055, "endMs": 5590 }
                ],
                "latin": "“Sari thanneere, ennaal keezhe vara mudiyaavittaal, needhaan mele vara vendum!”"
              }
            ],
            "kn": [
              {
                "text": "ಕಲಾ ಒಳಗೆ ನೋಡಿತು. ನೀರು ಸ್ವಲ್ಪ ಮೇಲೆ ಬಂದಿದೆಯಾ? ಅರೆ, ಹೌದು!",
                "audio": "the-thirsty-crow/b6560faa638e8130cbc1912357a1d9e4.m4a",
                "durationMs": 5990,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 355 },
                  { "from": 4, "to": 8, "startMs": 430, "endMs": 805 },
                  { "from": 9, "to": 15, "startMs": 905, "endMs": 1555 },
                  { "from": 17, "to": 21, "startMs": 2080, "endMs": 2380 },
                  { "from": 22, "to": 28, "startMs": 2455, "endMs": 2880 },
                  { "from": 29, "to": 33, "startMs": 2955, "endMs": 3230 },
                  { "from": 34, "to": 42, "startMs": 3280, "endMs": 4055 },
                  { "from": 44, "to": 47, "startMs": 4530, "endMs": 4730 },
                  { "from": 49, "to": 53, "startMs": 4805, "endMs": 5290 }
                ],
                "latin": "Kalaa olage noditu. Neeru svalpa mele bandideyaa? Are, haudu!"
              },
              {
                "text": "“ಸರಿ ನೀರೇ, ನನಗೆ ಕೆಳಗೆ ಬರಲು ಆಗದಿದ್ದರೆ, ನೀನೇ ಮೇಲೆ ಬರಬೇಕು!”",
                "audio": "the-thirsty-crow/0f9ec0fb27de654b39f2221ad29b83c0.m4a",
                "durationMs": 5890,
                "words": [
                  { "from": 1, "to": 4, "startMs": 105, "endMs": 380 },
                  { "from": 5, "to": 9, "startMs": 455, "endMs": 980 },
                  { "from": 11, "to": 15, "startMs": 1180, "endMs": 1605 },
                  { "from": 16, "to": 21, "startMs": 1655, "endMs": 2080 },
                  { "from": 22, "to": 26, "startMs": 2180, "endMs": 2605 },
                  { "from": 27, "to": 36, "startMs": 2705, "endMs": 3555 },
                  { "from": 38, "to": 42, "startMs": 3780, "endMs": 4130 },
                  { "from": 43, "to": 47, "startMs": 4205, "endMs": 4480 },
                  { "from": 48, "to": 54, "startMs": 4530, "endMs": 5190 }
                ],
                "latin": "“Sari neere, nanage kelage baralu aagadiddare, neene mele barabeku!”"
              }
            ],
            "fr": [
              {
                "text": "Kala se pencha. L’eau était-elle un tout petit peu plus haute ? Mais oui !",
                "audio": "the-thirsty-crow/045cac73581f33890418fc6a50a3a282.m4a",
                "durationMs": 4670,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 300 },
                  { "from": 5, "to": 7, "startMs": 350, "endMs": 450 },
                  { "from": 8, "to": 14, "startMs": 500, "endMs": 1150 },
                  { "from": 16, "to": 21, "startMs": 1625, "endMs": 1725 },
                  { "from": 22, "to": 32, "startMs": 1750, "endMs": 2200 },
                  { "from": 33, "to": 35, "startMs": 2250, "endMs": 2350 },
                  { "from": 36, "to": 40, "startMs": 2425, "endMs": 2525 },
                  { "from": 41, "to": 46, "startMs": 2575, "endMs": 2825 },
                  { "from": 47, "to": 50, "startMs": 2875, "endMs": 2975 },
                  { "from": 51, "to": 55, "startMs": 3025, "endMs": 3175 },
                  { "from": 56, "to": 61, "startMs": 3225, "endMs": 3425 },
                  { "from": 64, "to": 68, "startMs": 3525, "endMs": 3650 },
                  { "from": 69, "to": 72, "startMs": 3700, "endMs": 3970 }
                ]
              },
              {
                "text": "« Eh bien, l’eau, si je ne peux pas descendre, c’est toi qui monteras ! »",
                "audio": "the-thirsty-crow/401cacdc9beeb07d12eb6bcf2217fcb0.m4a",
                "durationMs": 3760,
                "words": [
                  { "from": 2, "to": 4, "startMs": 100, "endMs": 150 },
                  { "from": 5, "to": 9, "startMs": 200, "endMs": 475 },
                  { "from": 11, "to": 16, "startMs": 550, "endMs": 750 },
                  { "from": 18, "to": 20, "startMs": 850, "endMs": 950 },
                  { "from": 21, "to": 23, "startMs": 975, "endMs": 1050 },
                  { "from": 24, "to": 26, "startMs": 1075, "endMs": 1125 },
                  { "from": 27, "to": 31, "startMs": 1175, "endMs": 1250 },
                  { "from": 32, "to": 35, "startMs": 1300, "endMs": 1400 },
                  { "from": 36, "to": 45, "startMs": 1450, "endMs": 2050 },
                  { "from": 47, "to": 52, "startMs": 2175, "endMs": 2275 },
                  { "from": 53, "to": 56, "startMs": 2325, "endMs": 2425 },
                  { "from": 57, "to": 60, "startMs": 2475, "endMs": 2550 },
                  { "from": 61, "to": 69, "startMs": 2575, "endMs": 3060 }
                ]
              }
            ],
            "es": [
              {
                "text": "Kala miró dentro. ¿Estaba el agua un poquito más arriba? ¡Pues sí!",
                "audio": "the-thirsty-crow/5c8c597315a9e0224c556925cacb33ae.m4a",
                "durationMs": 5160,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 255 },
                  { "from": 5, "to": 9, "startMs": 305, "endMs": 555 },
                  { "from": 10, "to": 16, "startMs": 605, "endMs": 1230 },
                  { "from": 19, "to": 25, "startMs": 1680, "endMs": 2030 },
                  { "from": 26, "to": 28, "startMs": 2055, "endMs": 2130 },
                  { "from": 29, "to": 33, "startMs": 2155, "endMs": 2355 },
                  { "from": 34, "to": 36, "startMs": 2380, "endMs": 2455 },
                  { "from": 37, "to": 44, "startMs": 2505, "endMs": 2905 },
                  { "from": 45, "to": 48, "startMs": 2955, "endMs": 3155 },
                  { "from": 49, "to": 55, "startMs": 3205, "endMs": 3580 },
                  { "from": 58, "to": 62, "startMs": 3980, "endMs": 4155 },
                  { "from": 63, "to": 65, "startMs": 4205, "endMs": 4455 }
                ]
              },
              {
                "text": "«Muy bien, agua. Si yo no puedo bajar, ¡tendrás que subir tú!»",
                "audio": "the-thirsty-crow/1c7d9cfcafa04d9713fa00683e1a2598.m4a",
                "durationMs": 4730,
                "words": [
                  { "from": 1, "to": 4, "startMs": 50, "endMs": 250 },
                  { "from": 5, "to": 9, "startMs": 300, "endMs": 625 },
                  { "from": 11, "to": 15, "startMs": 700, "endMs": 1150 },
                  { "from": 17, "to": 19, "startMs": 1600, "endMs": 1700 },
                  { "from": 20, "to": 22, "startMs": 1750, "endMs": 1850 },
                  { "from": 23, "to": 25, "startMs": 1875, "endMs": 1950 },
                  { "from": 26, "to": 31, "startMs": 2000, "endMs": 2225 },
                  { "from": 32, "to": 37, "startMs": 2250, "endMs": 2700 },
                  { "from": 40, "to": 47, "startMs": 2775, "endMs": 3175 },
                  { "from": 48, "to": 51, "startMs": 3225, "endMs": 3325 },
                  { "from": 52, "to": 57, "startMs": 3375, "endMs": 3700 },
                  { "from": 58, "to": 60, "startMs": 3775, "endMs": 4025 }
                ]
              }
            ],
            "de": [
              {
                "text": "Kala schaute hinein. Stand das Wasser ein kleines bisschen höher? Tatsächlich!",
                "audio": "the-thirsty-crow/1878b15bd81ee2676dd1e608750ce202.m4a",
                "durationMs": 5270,
                "words": [
                  { "from": 0, "to": 4, "startMs": 65, "endMs": 365 },
                  { "from": 5, "to": 12, "startMs": 440, "endMs": 715 },
                  { "from": 13, "to": 19, "startMs": 765, "endMs": 1165 },
                  { "from": 21, "to": 26, "startMs": 1290, "endMs": 1540 },
                  { "from": 27, "to": 30, "startMs": 1565, "endMs": 1715 },
                  { "from": 31, "to": 37, "startMs": 1765, "endMs": 2040 },
                  { "from": 38, "to": 41, "startMs": 2090, "endMs": 2165 },
                  { "from": 42, "to": 49, "startMs": 2215, "endMs": 2565 },
                  { "from": 50, "to": 58, "startMs": 2615, "endMs": 2965 },
                  { "from": 59, "to": 64, "startMs": 3015, "endMs": 3290 },
                  { "from": 66, "to": 77, "startMs": 3665, "endMs": 4570 }
                ]
              },
              {
                "text": "„Na gut, Wasser. Wenn ich nicht runterkomme, musst du eben raufkommen!“",
                "audio": "the-thirsty-crow/355e743bc97c277b962c95b091b16c07.m4a",
                "durationMs": 4960,
                "words": [
                  { "from": 1, "to": 3, "startMs": 90, "endMs": 240 },
                  { "from": 4, "to": 7, "startMs": 290, "endMs": 490 },
                  { "from": 9, "to": 15, "startMs": 565, "endMs": 990 },
                  { "from": 17, "to": 21, "startMs": 1390, "endMs": 1515 },
                  { "from": 22, "to": 25, "startMs": 1565, "endMs": 1665 },
                  { "from": 26, "to": 31, "startMs": 1715, "endMs": 1940 },
                  { "from": 32, "to": 43, "startMs": 1990, "endMs": 2615 },
                  { "from": 45, "to": 50, "startMs": 2690, "endMs": 2915 },
                  { "from": 51, "to": 53, "startMs": 2965, "endMs": 3090 },
                  { "from": 54, "to": 58, "startMs": 3115, "endMs": 3365 },
                  { "from": 59, "to": 69, "startMs": 3415, "endMs": 4260 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/4048c13a9699fd147294bf798719a965.webp",
          "lines": {
            "en": [
              {
                "text": "One pebble, plop! Two pebbles, plop! Ten pebbles, twenty pebbles, plop, plop, plop!",
                "audio": "the-thirsty-crow/2b3b9674707e806049eee9871fb66e42.m4a",
                "durationMs": 6860,
                "words": [
                  { "from": 0, "to": 3, "startMs": 80, "endMs": 280 },
                  { "from": 4, "to": 10, "startMs": 330, "endMs": 630 },
                  { "from": 12, "to": 16, "startMs": 705, "endMs": 1255 },
                  { "from": 18, "to": 21, "startMs": 1730, "endMs": 1880 },
                  { "from": 22, "to": 29, "startMs": 1930, "endMs": 2280 },
                  { "from": 31, "to": 35, "startMs": 2355, "endMs": 2955 },
                  { "from": 37, "to": 40, "startMs": 3430, "endMs": 3630 },
                  { "from": 41, "to": 48, "startMs": 3680, "endMs": 4130 },
                  { "from": 50, "to": 56, "startMs": 4205, "endMs": 4455 },
                  { "from": 57, "to": 64, "startMs": 4505, "endMs": 4905 },
                  { "from": 66, "to": 70, "startMs": 4980, "endMs": 5280 },
                  { "from": 72, "to": 76, "startMs": 5355, "endMs": 5630 },
                  { "from": 78, "to": 82, "startMs": 5705, "endMs": 6160 }
                ]
              },
              {
                "text": "Her wings ached, but she thought of Chinni. And the water climbed.",
                "audio": "the-thirsty-crow/c215b13c94395fb771d8d405e18e5a0c.m4a",
                "durationMs": 4650,
                "words": [
                  { "from": 0, "to": 3, "startMs": 55, "endMs": 180 },
                  { "from": 4, "to": 9, "startMs": 255, "endMs": 555 },
                  { "from": 10, "to": 15, "startMs": 605, "endMs": 930 },
                  { "from": 17, "to": 20, "startMs": 1005, "endMs": 1105 },
                  { "from": 21, "to": 24, "startMs": 1155, "endMs": 1255 },
                  { "from": 25, "to": 32, "startMs": 1305, "endMs": 1505 },
                  { "from": 33, "to": 35, "startMs": 1530, "endMs": 1605 },
                  { "from": 36, "to": 42, "startMs": 1680, "endMs": 2305 },
                  { "from": 44, "to": 47, "startMs": 2805, "endMs": 2880 },
                  { "from": 48, "to": 51, "startMs": 2905, "endMs": 2955 },
                  { "from": 52, "to": 57, "startMs": 3005, "endMs": 3330 },
                  { "from": 58, "to": 65, "startMs": 3380, "endMs": 3950 }
                ]
              }
            ],
            "hi": [
              {
                "text": "एक कंकड़, टुप! दो कंकड़, टुप! दस कंकड़, बीस कंकड़, टुप, टुप, टुप!",
                "audio": "the-thirsty-crow/295be1e296809cce615b6a751d6c330f.m4a",
                "durationMs": 5970,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 265 },
                  { "from": 3, "to": 8, "startMs": 315, "endMs": 865 },
                  { "from": 10, "to": 13, "startMs": 940, "endMs": 1165 },
                  { "from": 15, "to": 17, "startMs": 1290, "endMs": 1440 },
                  { "from": 18, "to": 23, "startMs": 1490, "endMs": 2115 },
                  { "from": 25, "to": 28, "startMs": 2190, "endMs": 2415 },
                  { "from": 30, "to": 32, "startMs": 2540, "endMs": 2765 },
                  { "from": 33, "to": 38, "startMs": 2815, "endMs": 3365 },
                  { "from": 40, "to": 43, "startMs": 3465, "endMs": 3715 },
                  { "from": 44, "to": 49, "startMs": 3765, "endMs": 4290 },
                  { "from": 51, "to": 54, "startMs": 4365, "endMs": 4565 },
                  { "from": 56, "to": 59, "startMs": 4640, "endMs": 4840 },
                  { "from": 61, "to": 64, "startMs": 4915, "endMs": 5270 }
                ],
                "latin": "Ek kankad, tup! Do kankad, tup! Das kankad, bees kankad, tup, tup, tup!"
              },
              {
                "text": "पंख दुखने लगे, पर उसे चिन्नी की फ़िक्र थी। और पानी चढ़ता गया।",
                "audio": "the-thirsty-crow/29da715ef19a4e23e5326683c378aa02.m4a",
                "durationMs": 6020,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 310 },
                  { "from": 4, "to": 9, "startMs": 385, "endMs": 760 },
                  { "from": 10, "to": 13, "startMs": 810, "endMs": 1235 },
                  { "from": 15, "to": 17, "startMs": 1360, "endMs": 1560 },
                  { "from": 18, "to": 21, "startMs": 1610, "endMs": 1935 },
                  { "from": 22, "to": 28, "startMs": 2035, "endMs": 2385 },
                  { "from": 29, "to": 31, "startMs": 2435, "endMs": 2560 },
                  { "from": 32, "to": 38, "startMs": 2660, "endMs": 2960 },
                  { "from": 39, "to": 41, "startMs": 3010, "endMs": 3310 },
                  { "from": 43, "to": 45, "startMs": 3860, "endMs": 4010 },
                  { "from": 46, "to": 50, "startMs": 4085, "endMs": 4435 },
                  { "from": 51, "to": 56, "startMs": 4510, "endMs": 4935 },
                  { "from": 57, "to": 60, "startMs": 4985, "endMs": 5320 }
                ],
                "latin": "Pankh dukhne lage, par use chinni ki fikra thi. Aur paani chadhta gaya."
              }
            ],
            "ta": [
              {
                "text": "ஒரு கல், தொபுக்! இரண்டு கல், தொபுக்! பத்து, இருபது, தொபுக், தொபுக், தொபுக்!",
                "audio": "the-thirsty-crow/d0b25a4746fcd6469a455a1fdc4519d0.m4a",
                "durationMs": 7050,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 265 },
                  { "from": 4, "to": 7, "startMs": 340, "endMs": 640 },
                  { "from": 9, "to": 15, "startMs": 765, "endMs": 1240 },
                  { "from": 17, "to": 23, "startMs": 1740, "endMs": 2115 },
                  { "from": 24, "to": 27, "startMs": 2190, "endMs": 2540 },
                  { "from": 29, "to": 35, "startMs": 2690, "endMs": 3040 },
                  { "from": 37, "to": 42, "startMs": 3415, "endMs": 3815 },
                  { "from": 44, "to": 50, "startMs": 3965, "endMs": 4565 },
                  { "from": 52, "to": 58, "startMs": 4715, "endMs": 5190 },
                  { "from": 60, "to": 66, "startMs": 5340, "endMs": 5740 },
                  { "from": 68, "to": 74, "startMs": 5815, "endMs": 6350 }
                ],
                "latin": "Oru kal, thobuk! Irandu kal, thobuk! Pathu, irubadhu, thobuk, thobuk, thobuk!"
              },
              {
                "text": "சிறகுகள் வலித்தன. ஆனாலும் கலா சின்னியை நினைத்துக்கொண்டது. தண்ணீர் ஏறிக்கொண்டே வந்தது.",
                "audio": "the-thirsty-crow/cbb826e67603611eac077a232598d668.m4a",
                "durationMs": 7520,
                "words": [
                  { "from": 0, "to": 8, "startMs": 105, "endMs": 705 },
                  { "from": 9, "to": 16, "startMs": 780, "endMs": 1455 },
                  { "from": 18, "to": 25, "startMs": 1980, "endMs": 2430 },
                  { "from": 26, "to": 29, "startMs": 2480, "endMs": 2805 },
                  { "from": 30, "to": 38, "startMs": 2905, "endMs": 3280 },
                  { "from": 39, "to": 56, "startMs": 3355, "endMs": 4430 },
                  { "from": 58, "to": 65, "startMs": 4930, "endMs": 5455 },
                  { "from": 66, "to": 77, "startMs": 5555, "endMs": 6205 },
                  { "from": 78, "to": 84, "startMs": 6255, "endMs": 6820 }
                ],
                "latin": "Siragugal valithana. Aanaalum kalaa Chinniyai ninaithukkondadhu. Thanneer erikkonde vandhadhu."
              }
            ],
            "kn": [
              {
                "text": "ಒಂದು ಕಲ್ಲು, ಪುಳಕ್! ಎರಡು ಕಲ್ಲು, ಪುಳಕ್! ಹತ್ತು, ಇಪ್ಪತ್ತು, ಪುಳಕ್, ಪುಳಕ್, ಪುಳಕ್!",
                "audio": "the-thirsty-crow/1718f87df86f192290e8be95809bc887.m4a",
                "durationMs": 6640,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 350 },
                  { "from": 5, "to": 10, "startMs": 425, "endMs": 800 },
                  { "from": 12, "to": 17, "startMs": 950, "endMs": 1400 },
                  { "from": 19, "to": 23, "startMs": 1900, "endMs": 2225 },
                  { "from": 24, "to": 29, "startMs": 2300, "endMs": 2600 },
                  { "from": 31, "to": 36, "startMs": 2725, "endMs": 3150 },
                  { "from": 38, "to": 43, "startMs": 3600, "endMs": 4025 },
                  { "from": 45, "to": 53, "startMs": 4150, "endMs": 4650 },
                  { "from": 55, "to": 60, "startMs": 4725, "endMs": 5025 },
                  { "from": 62, "to": 67, "startMs": 5100, "endMs": 5400 },
                  { "from": 69, "to": 74, "startMs": 5475, "endMs": 5940 }
                ],
                "latin": "Ondu kallu, pulak! Eradu kallu, pulak! Hattu, ippattu, pulak, pulak, pulak!"
              },
              {
                "text": "ರೆಕ್ಕೆಗಳು ನೋಯುತ್ತಿದ್ದವು. ಆದರೂ ಕಲಾ ಚಿನ್ನಿಯನ್ನು ನೆನಪಿಸಿಕೊಂಡಿತು. ನೀರು ಏರುತ್ತಲೇ ಬಂತು.",
                "audio": "the-thirsty-crow/3a674715bf74597d6459b758be1a7c45.m4a",
                "durationMs": 8140,
                "words": [
                  { "from": 0, "to": 9, "startMs": 100, "endMs": 850 },
                  { "from": 10, "to": 23, "startMs": 1000, "endMs": 1925 },
                  { "from": 25, "to": 29, "startMs": 2475, "endMs": 2875 },
                  { "from": 30, "to": 33, "startMs": 2925, "endMs": 3250 },
                  { "from": 34, "to": 45, "startMs": 3350, "endMs": 4000 },
                  { "from": 46, "to": 60, "startMs": 4100, "endMs": 5350 },
                  { "from": 62, "to": 66, "startMs": 5950, "endMs": 6300 },
                  { "from": 67, "to": 75, "startMs": 6400, "endMs": 6925 },
                  { "from": 76, "to": 80, "startMs": 6975, "endMs": 7440 }
                ],
                "latin": "Rekkegalu noyuttiddavu. Aadaroo kalaa chinniyannu nenapisikonditu. Neeru eruttale bantu."
              }
            ],
            "fr": [
              {
                "text": "Un caillou, plouf ! Deux cailloux, plouf ! Dix cailloux, vingt cailloux, plouf, plouf, plouf !",
                "audio": "the-thirsty-crow/ea3d3a9269f6fca4029e1eb1fe093623.m4a",
                "durationMs": 5270,
                "words": [
                  { "from": 0, "to": 2, "startMs": 75, "endMs": 200 },
                  { "from": 3, "to": 10, "startMs": 250, "endMs": 525 },
                  { "from": 12, "to": 17, "startMs": 600, "endMs": 925 },
                  { "from": 20, "to": 24, "startMs": 1025, "endMs": 1150 },
                  { "from": 25, "to": 33, "startMs": 1200, "endMs": 1425 },
                  { "from": 35, "to": 40, "startMs": 1500, "endMs": 2000 },
                  { "from": 43, "to": 46, "startMs": 2475, "endMs": 2575 },
                  { "from": 47, "to": 55, "startMs": 2625, "endMs": 2925 },
                  { "from": 57, "to": 62, "startMs": 3000, "endMs": 3100 },
                  { "from": 63, "to": 71, "startMs": 3150, "endMs": 3375 },
                  { "from": 73, "to": 78, "startMs": 3450, "endMs": 3675 },
                  { "from": 80, "to": 85, "startMs": 3750, "endMs": 4000 },
                  { "from": 87, "to": 92, "startMs": 4075, "endMs": 4570 }
                ]
              },
              {
                "text": "Elle avait mal aux ailes, mais elle pensait à Tchinni. Et l’eau montait.",
                "audio": "the-thirsty-crow/a5608977d7a43accae365794fd84b5aa.m4a",
                "durationMs": 4470,
                "words": [
                  { "from": 0, "to": 4, "startMs": 100, "endMs": 225 },
                  { "from": 5, "to": 10, "startMs": 275, "endMs": 425 },
                  { "from": 11, "to": 14, "startMs": 475, "endMs": 675 },
                  { "from": 15, "to": 18, "startMs": 725, "endMs": 875 },
                  { "from": 19, "to": 24, "startMs": 925, "endMs": 1250 },
                  { "from": 26, "to": 30, "startMs": 1350, "endMs": 1475 },
                  { "from": 31, "to": 35, "startMs": 1525, "endMs": 1625 },
                  { "from": 36, "to": 43, "startMs": 1675, "endMs": 2050 },
                  { "from": 44, "to": 45, "startMs": 2075, "endMs": 2125 },
                  { "from": 46, "to": 53, "startMs": 2175, "endMs": 2650 },
                  { "from": 55, "to": 57, "startMs": 3100, "endMs": 3150 },
                  { "from": 58, "to": 63, "startMs": 3200, "endMs": 3275 },
                  { "from": 64, "to": 71, "startMs": 3300, "endMs": 3770 }
                ]
              }
            ],
            "es": [
              {
                "text": "Una piedrita, ¡plof! Dos piedritas, ¡plof! Diez piedritas, veinte piedritas, ¡plof, plof, plof!",
                "audio": "the-thirsty-crow/e6f7240516f96fe027447d22063547a0.m4a",
                "durationMs": 7290,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 175 },
                  { "from": 4, "to": 12, "startMs": 225, "endMs": 775 },
                  { "from": 15, "to": 19, "startMs": 850, "endMs": 1250 },
                  { "from": 21, "to": 24, "startMs": 1650, "endMs": 1825 },
                  { "from": 25, "to": 34, "startMs": 1875, "endMs": 2450 },
                  { "from": 37, "to": 41, "startMs": 2525, "endMs": 3075 },
                  { "from": 43, "to": 47, "startMs": 3500, "endMs": 3725 },
                  { "from": 48, "to": 57, "startMs": 3775, "endMs": 4375 },
                  { "from": 59, "to": 65, "startMs": 4450, "endMs": 4750 },
                  { "from": 66, "to": 75, "startMs": 4800, "endMs": 5375 },
                  { "from": 78, "to": 82, "startMs": 5450, "endMs": 5725 },
                  { "from": 84, "to": 88, "startMs": 5800, "endMs": 6050 },
                  { "from": 90, "to": 94, "startMs": 6125, "endMs": 6575 }
                ]
              },
              {
                "text": "Le dolían las alas, pero pensaba en Chinni. Y el agua subía.",
                "audio": "the-thirsty-crow/44530c6daa4ba291963cf67b6f3b45b5.m4a",
                "durationMs": 4980,
                "words": [
                  { "from": 0, "to": 2, "startMs": 50, "endMs": 125 },
                  { "from": 3, "to": 9, "startMs": 175, "endMs": 525 },
                  { "from": 10, "to": 13, "startMs": 575, "endMs": 750 },
                  { "from": 14, "to": 18, "startMs": 800, "endMs": 1150 },
                  { "from": 20, "to": 24, "startMs": 1225, "endMs": 1400 },
                  { "from": 25, "to": 32, "startMs": 1450, "endMs": 1875 },
                  { "from": 33, "to": 35, "startMs": 1900, "endMs": 2000 },
                  { "from": 36, "to": 42, "startMs": 2075, "endMs": 2725 },
                  { "from": 44, "to": 45, "startMs": 3200, "endMs": 3250 },
                  { "from": 46, "to": 48, "startMs": 3300, "endMs": 3375 },
                  { "from": 49, "to": 53, "startMs": 3400, "endMs": 3650 },
                  { "from": 54, "to": 59, "startMs": 3700, "endMs": 4275 }
                ]
              }
            ],
            "de": [
              {
                "text": "Ein Kiesel, plumps! Zwei Kiesel, plumps! Zehn Kiesel, zwanzig Kiesel, plumps, plumps, plumps!",
                "audio": "the-thirsty-crow/e59ae3e07c284b538e8523aa0e42bb68.m4a",
                "durationMs": 5950,
                "words": [
                  { "from": 0, "to": 3, "startMs": 100, "endMs": 200 },
                  { "from": 4, "to": 10, "startMs": 250, "endMs": 575 },
                  { "from": 12, "to": 18, "startMs": 650, "endMs": 975 },
                  { "from": 20, "to": 24, "startMs": 1075, "endMs": 1250 },
                  { "from": 25, "to": 31, "startMs": 1300, "endMs": 1625 },
                  { "from": 33, "to": 39, "startMs": 1700, "endMs": 2025 },
                  { "from": 41, "to": 45, "startMs": 2450, "endMs": 2675 },
                  { "from": 46, "to": 52, "startMs": 2725, "endMs": 3075 },
                  { "from": 54, "to": 61, "startMs": 3150, "endMs": 3600 },
                  { "from": 62, "to": 68, "startMs": 3650, "endMs": 3975 },
                  { "from": 70, "to": 76, "startMs": 4050, "endMs": 4325 },
                  { "from": 78, "to": 84, "startMs": 4400, "endMs": 4675 },
                  { "from": 86, "to": 92, "startMs": 4750, "endMs": 5250 }
                ]
              },
              {
                "text": "Ihre Flügel taten weh, doch sie dachte an Tschinni. Und das Wasser stieg.",
                "audio": "the-thirsty-crow/56d091b860f7216cdef25a56fe73d253.m4a",
                "durationMs": 5060,
                "words": [
                  { "from": 0, "to": 4, "startMs": 75, "endMs": 300 },
                  { "from": 5, "to": 11, "startMs": 350, "endMs": 700 },
                  { "from": 12, "to": 17, "startMs": 750, "endMs": 1075 },
                  { "from": 18, "to": 21, "startMs": 1125, "endMs": 1250 },
                  { "from": 23, "to": 27, "startMs": 1300, "endMs": 1475 },
                  { "from": 28, "to": 31, "startMs": 1525, "endMs": 1650 },
                  { "from": 32, "to": 38, "startMs": 1675, "endMs": 1950 },
                  { "from": 39, "to": 41, "startMs": 1975, "endMs": 2075 },
                  { "from": 42, "to": 50, "startMs": 2150, "endMs": 2600 },
                  { "from": 52, "to": 55, "startMs": 3025, "endMs": 3150 },
                  { "from": 56, "to": 59, "startMs": 3200, "endMs": 3350 },
                  { "from": 60, "to": 66, "startMs": 3400, "endMs": 3725 },
                  { "from": 67, "to": 72, "startMs": 3800, "endMs": 4360 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/572d3b1bccf888faddf86311bc76d3c3.webp",
          "lines": {
            "en": [
              {
                "text": "Nearly there! But not one pebble was left, and Kala was worn out.",
                "audio": "the-thirsty-crow/0e97e2c86f3f208348ba25e7724e4830.m4a",
                "durationMs": 5050,
                "words": [
                  { "from": 0, "to": 6, "startMs": 75, "endMs": 500 },
                  { "from": 7, "to": 12, "startMs": 550, "endMs": 1075 },
                  { "from": 14, "to": 17, "startMs": 1500, "endMs": 1600 },
                  { "from": 18, "to": 21, "startMs": 1650, "endMs": 1825 },
                  { "from": 22, "to": 25, "startMs": 1875, "endMs": 2050 },
                  { "from": 26, "to": 32, "startMs": 2100, "endMs": 2375 },
                  { "from": 33, "to": 36, "startMs": 2400, "endMs": 2525 },
                  { "from": 37, "to": 41, "startMs": 2575, "endMs": 3025 },
                  { "from": 43, "to": 46, "startMs": 3100, "endMs": 3175 },
                  { "from": 47, "to": 51, "startMs": 3250, "endMs": 3550 },
                  { "from": 52, "to": 55, "startMs": 3600, "endMs": 3725 },
                  { "from": 56, "to": 60, "startMs": 3775, "endMs": 3975 },
                  { "from": 61, "to": 64, "startMs": 4025, "endMs": 4350 }
                ]
              },
              {
                "text": "Hop, hop, hop came Chinni, with one little pebble. “Will this one help?”",
                "audio": "the-thirsty-crow/0ad149b0e8da84861a56d713e550cee0.m4a",
                "durationMs": 5150,
                "words": [
                  { "from": 0, "to": 3, "startMs": 80, "endMs": 380 },
                  { "from": 5, "to": 8, "startMs": 455, "endMs": 730 },
                  { "from": 10, "to": 13, "startMs": 805, "endMs": 1005 },
                  { "from": 14, "to": 18, "startMs": 1055, "endMs": 1255 },
                  { "from": 19, "to": 25, "startMs": 1355, "endMs": 1705 },
                  { "from": 27, "to": 31, "startMs": 1805, "endMs": 1955 },
                  { "from": 32, "to": 35, "startMs": 2005, "endMs": 2155 },
                  { "from": 36, "to": 42, "startMs": 2180, "endMs": 2330 },
                  { "from": 43, "to": 49, "startMs": 2380, "endMs": 3030 },
                  { "from": 52, "to": 56, "startMs": 3530, "endMs": 3680 },
                  { "from": 57, "to": 61, "startMs": 3730, "endMs": 3880 },
                  { "from": 62, "to": 65, "startMs": 3930, "endMs": 4030 },
                  { "from": 66, "to": 70, "startMs": 4080, "endMs": 4450 }
                ]
              }
            ],
            "hi": [
              {
                "text": "बस थोड़ा और! पर एक भी कंकड़ नहीं बचा, और कला थककर चूर थी।",
                "audio": "the-thirsty-crow/aec23244dddbbf0355d76b4a639455af.m4a",
                "durationMs": 6210,
                "words": [
                  { "from": 0, "to": 2, "startMs": 105, "endMs": 380 },
                  { "from": 3, "to": 8, "startMs": 455, "endMs": 1030 },
                  { "from": 9, "to": 11, "startMs": 1155, "endMs": 1405 },
                  { "from": 13, "to": 15, "startMs": 1805, "endMs": 2055 },
                  { "from": 16, "to": 18, "startMs": 2130, "endMs": 2305 },
                  { "from": 19, "to": 21, "startMs": 2355, "endMs": 2530 },
                  { "from": 22, "to": 27, "startMs": 2605, "endMs": 2980 },
                  { "from": 28, "to": 32, "startMs": 3030, "endMs": 3255 },
                  { "from": 33, "to": 36, "startMs": 3305, "endMs": 3805 },
                  { "from": 38, "to": 40, "startMs": 3980, "endMs": 4130 },
                  { "from": 41, "to": 44, "startMs": 4180, "endMs": 4430 },
                  { "from": 45, "to": 49, "startMs": 4480, "endMs": 4880 },
                  { "from": 50, "to": 53, "startMs": 4955, "endMs": 5180 },
                  { "from": 54, "to": 56, "startMs": 5230, "endMs": 5510 }
                ],
                "latin": "Bas thoda aur! Par ek bhi kankad nahin bacha, aur kala thakkar choor thi."
              },
              {
                "text": "तभी फुदक फुदककर चिन्नी आई, एक नन्हा कंकड़ लेकर। “इससे काम चलेगा?”",
                "audio": "the-thirsty-crow/365964ea2e0e1740c17abc8e3496f473.m4a",
                "durationMs": 6620,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 335 },
                  { "from": 4, "to": 8, "startMs": 410, "endMs": 760 },
                  { "from": 9, "to": 15, "startMs": 835, "endMs": 1460 },
                  { "from": 16, "to": 22, "startMs": 1585, "endMs": 1935 },
                  { "from": 23, "to": 25, "startMs": 2010, "endMs": 2410 },
                  { "from": 27, "to": 29, "startMs": 2610, "endMs": 2835 },
                  { "from": 30, "to": 35, "startMs": 2910, "endMs": 3260 },
                  { "from": 36, "to": 41, "startMs": 3310, "endMs": 3685 },
                  { "from": 42, "to": 46, "startMs": 3735, "endMs": 4260 },
                  { "from": 49, "to": 53, "startMs": 4685, "endMs": 5035 },
                  { "from": 54, "to": 57, "startMs": 5085, "endMs": 5335 },
                  { "from": 58, "to": 63, "startMs": 5385, "endMs": 5920 }
                ],
                "latin": "Tabhi phudak phudakkar chinni aai, ek nanha kankad lekar. “Isse kaam chalega?”"
              }
            ],
            "ta": [
              {
                "text": "இன்னும் கொஞ்சம்தான்! ஆனால் ஒரு கூழாங்கல்கூட மீதி இல்லை. கலாவும் களைத்துப் போனது.",
                "audio": "the-thirsty-crow/2c731c08de9b27d5c7e288e180ee39da.m4a",
                "durationMs": 7490,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 405 },
                  { "from": 8, "to": 19, "startMs": 480, "endMs": 1405 },
                  { "from": 21, "to": 26, "startMs": 1905, "endMs": 2305 },
                  { "from": 27, "to": 30, "startMs": 2380, "endMs": 2630 },
                  { "from": 31, "to": 43, "startMs": 2705, "endMs": 3655 },
                  { "from": 44, "to": 48, "startMs": 3755, "endMs": 4155 },
                  { "from": 49, "to": 54, "startMs": 4255, "endMs": 4680 },
                  { "from": 56, "to": 63, "startMs": 5205, "endMs": 5630 },
                  { "from": 64, "to": 73, "startMs": 5680, "endMs": 6205 },
                  { "from": 74, "to": 79, "startMs": 6255, "endMs": 6790 }
                ],
                "latin": "Innum konjamdhaan! Aanaal oru koozhaangalgooda meedhi illai. Kalaavum kalaithu ponadhu."
              },
              {
                "text": "சின்னி ஒரு குட்டிக் கல்லுடன் தத்தித் தத்தி வந்தது. “இது உதவுமா?”",
                "audio": "the-thirsty-crow/1d69ab87dfe4399f6f258f13de01eed0.m4a",
                "durationMs": 5610,
                "words": [
                  { "from": 0, "to": 6, "startMs": 70, "endMs": 495 },
                  { "from": 7, "to": 10, "startMs": 595, "endMs": 870 },
                  { "from": 11, "to": 19, "startMs": 945, "endMs": 1420 },
                  { "from": 20, "to": 28, "startMs": 1495, "endMs": 1970 },
                  { "from": 29, "to": 36, "startMs": 2045, "endMs": 2420 },
                  { "from": 37, "to": 42, "startMs": 2470, "endMs": 2745 },
                  { "from": 43, "to": 49, "startMs": 2795, "endMs": 3395 },
                  { "from": 52, "to": 55, "startMs": 3895, "endMs": 4170 },
                  { "from": 56, "to": 62, "startMs": 4245, "endMs": 4910 }
                ],
                "latin": "Chinni oru kutti kalludan thathi thathi vandhadhu. “Idhu udhavumaa?”"
              }
            ],
            "kn": [
              {
                "text": "ಇನ್ನು ಸ್ವಲ್ಪವೇ! ಆದರೆ ಒಂದು ಸಣ್ಣ ಕಲ್ಲೂ ಉಳಿದಿರಲಿಲ್ಲ. ಕಲಾ ಕೂಡ ದಣಿದಿತ್ತು.",
                "audio": "the-thirsty-crow/44824681449a6e703b2d343e7ca7868d.m4a",
                "durationMs": 6990,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 330 },
                  { "from": 6, "to": 14, "startMs": 430, "endMs": 1205 },
                  { "from": 16, "to": 20, "startMs": 1705, "endMs": 2130 },
                  { "from": 21, "to": 25, "startMs": 2205, "endMs": 2505 },
                  { "from": 26, "to": 30, "startMs": 2605, "endMs": 2980 },
                  { "from": 31, "to": 36, "startMs": 3055, "endMs": 3480 },
                  { "from": 37, "to": 48, "startMs": 3555, "endMs": 4455 },
                  { "from": 50, "to": 53, "startMs": 4905, "endMs": 5180 },
                  { "from": 54, "to": 57, "startMs": 5255, "endMs": 5555 },
                  { "from": 58, "to": 67, "startMs": 5605, "endMs": 6290 }
                ],
                "latin": "Innu svalpave! Aadare ondu sanna kalloo ulidiralilla. Kalaa kooda danidittu."
              },
              {
                "text": "ಆಗ ಚಿನ್ನಿ ಒಂದು ಪುಟ್ಟ ಕಲ್ಲು ಹಿಡಿದು ಕುಪ್ಪಳಿಸುತ್ತಾ ಬಂತು. “ಇದು ಸಾಕಾಗುತ್ತಾ?”",
                "audio": "the-thirsty-crow/c640dbb0391bb34ff53022cd30162b60.m4a",
                "durationMs": 6670,
                "words": [
                  { "from": 0, "to": 2, "startMs": 65, "endMs": 365 },
                  { "from": 3, "to": 9, "startMs": 465, "endMs": 1015 },
                  { "from": 10, "to": 14, "startMs": 1140, "endMs": 1490 },
                  { "from": 15, "to": 20, "startMs": 1565, "endMs": 1890 },
                  { "from": 21, "to": 26, "startMs": 1965, "endMs": 2315 },
                  { "from": 27, "to": 33, "startMs": 2390, "endMs": 2790 },
                  { "from": 34, "to": 47, "startMs": 2890, "endMs": 3640 },
                  { "from": 48, "to": 52, "startMs": 3690, "endMs": 4240 },
                  { "from": 55, "to": 58, "startMs": 4715, "endMs": 4990 },
                  { "from": 59, "to": 69, "startMs": 5090, "endMs": 5970 }
                ],
                "latin": "Aaga chinni ondu putta kallu hididu kuppalisuttaa bantu. “Idu saakaaguttaa?”"
              }
            ],
            "fr": [
              {
                "text": "Presque ! Mais il ne restait plus un seul caillou, et Kala était épuisée.",
                "audio": "the-thirsty-crow/89e07fe368c3c0f4265024dd8690f471.m4a",
                "durationMs": 4690,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 500 },
                  { "from": 10, "to": 14, "startMs": 575, "endMs": 700 },
                  { "from": 15, "to": 17, "startMs": 725, "endMs": 800 },
                  { "from": 18, "to": 20, "startMs": 825, "endMs": 900 },
                  { "from": 21, "to": 28, "startMs": 950, "endMs": 1250 },
                  { "from": 29, "to": 33, "startMs": 1300, "endMs": 1500 },
                  { "from": 34, "to": 36, "startMs": 1550, "endMs": 1650 },
                  { "from": 37, "to": 41, "startMs": 1700, "endMs": 1900 },
                  { "from": 42, "to": 49, "startMs": 1950, "endMs": 2425 },
                  { "from": 51, "to": 53, "startMs": 2625, "endMs": 2700 },
                  { "from": 54, "to": 58, "startMs": 2750, "endMs": 3050 },
                  { "from": 59, "to": 64, "startMs": 3100, "endMs": 3350 },
                  { "from": 65, "to": 72, "startMs": 3400, "endMs": 3990 }
                ]
              },
              {
                "text": "Hop, hop, hop, voilà Tchinni, avec un tout petit caillou. « Ça peut t’aider ? »",
                "audio": "the-thirsty-crow/9c23bef026068ff57f47b491cfb9d733.m4a",
                "durationMs": 5020,
                "words": [
                  { "from": 0, "to": 3, "startMs": 75, "endMs": 350 },
                  { "from": 5, "to": 8, "startMs": 400, "endMs": 650 },
                  { "from": 10, "to": 13, "startMs": 725, "endMs": 925 },
                  { "from": 15, "to": 20, "startMs": 1000, "endMs": 1250 },
                  { "from": 21, "to": 28, "startMs": 1300, "endMs": 1675 },
                  { "from": 30, "to": 34, "startMs": 1775, "endMs": 1975 },
                  { "from": 35, "to": 37, "startMs": 2025, "endMs": 2125 },
                  { "from": 38, "to": 42, "startMs": 2175, "endMs": 2275 },
                  { "from": 43, "to": 48, "startMs": 2325, "endMs": 2575 },
                  { "from": 49, "to": 56, "startMs": 2625, "endMs": 3050 },
                  { "from": 60, "to": 62, "startMs": 3525, "endMs": 3650 },
                  { "from": 63, "to": 67, "startMs": 3700, "endMs": 3825 },
                  { "from": 68, "to": 75, "startMs": 3875, "endMs": 4320 }
                ]
              }
            ],
            "es": [
              {
                "text": "¡Ya casi! Pero no quedaba ni una piedrita, y Kala no podía más.",
                "audio": "the-thirsty-crow/3e6cb87e2f5068322a1ab21a68c79f57.m4a",
                "durationMs": 5140,
                "words": [
                  { "from": 1, "to": 3, "startMs": 50, "endMs": 200 },
                  { "from": 4, "to": 8, "startMs": 250, "endMs": 750 },
                  { "from": 10, "to": 14, "startMs": 1150, "endMs": 1350 },
                  { "from": 15, "to": 17, "startMs": 1400, "endMs": 1500 },
                  { "from": 18, "to": 25, "startMs": 1550, "endMs": 1925 },
                  { "from": 26, "to": 28, "startMs": 1950, "endMs": 2025 },
                  { "from": 29, "to": 32, "startMs": 2050, "endMs": 2200 },
                  { "from": 33, "to": 41, "startMs": 2250, "endMs": 2950 },
                  { "from": 43, "to": 44, "startMs": 3075, "endMs": 3125 },
                  { "from": 45, "to": 49, "startMs": 3175, "endMs": 3425 },
                  { "from": 50, "to": 52, "startMs": 3475, "endMs": 3575 },
                  { "from": 53, "to": 58, "startMs": 3625, "endMs": 3975 },
                  { "from": 59, "to": 62, "startMs": 4025, "endMs": 4425 }
                ]
              },
              {
                "text": "Saltito a saltito llegó Chinni, con una piedrita diminuta. «¿Te sirve esta?»",
                "audio": "the-thirsty-crow/5521dd0cc54106dee50e488a358f19ee.m4a",
                "durationMs": 5880,
                "words": [
                  { "from": 0, "to": 7, "startMs": 50, "endMs": 475 },
                  { "from": 8, "to": 9, "startMs": 500, "endMs": 550 },
                  { "from": 10, "to": 17, "startMs": 600, "endMs": 1075 },
                  { "from": 18, "to": 23, "startMs": 1125, "endMs": 1375 },
                  { "from": 24, "to": 30, "startMs": 1475, "endMs": 1975 },
                  { "from": 32, "to": 35, "startMs": 2075, "endMs": 2200 },
                  { "from": 36, "to": 39, "startMs": 2225, "endMs": 2400 },
                  { "from": 40, "to": 48, "startMs": 2450, "endMs": 2900 },
                  { "from": 49, "to": 57, "startMs": 2925, "endMs": 3775 },
                  { "from": 61, "to": 63, "startMs": 4225, "endMs": 4325 },
                  { "from": 64, "to": 69, "startMs": 4375, "endMs": 4700 },
                  { "from": 70, "to": 74, "startMs": 4725, "endMs": 5175 }
                ]
              }
            ],
            "de": [
              {
                "text": "Fast geschafft! Doch kein Kiesel war übrig, und Kala konnte nicht mehr.",
                "audio": "the-thirsty-crow/b1f074b6c295f0f74897bc8fb325a434.m4a",
                "durationMs": 4810,
                "words": [
                  { "from": 0, "to": 4, "startMs": 75, "endMs": 325 },
                  { "from": 5, "to": 14, "startMs": 375, "endMs": 975 },
                  { "from": 16, "to": 20, "startMs": 1050, "endMs": 1200 },
                  { "from": 21, "to": 25, "startMs": 1250, "endMs": 1425 },
                  { "from": 26, "to": 32, "startMs": 1475, "endMs": 1775 },
                  { "from": 33, "to": 36, "startMs": 1825, "endMs": 2000 },
                  { "from": 37, "to": 42, "startMs": 2050, "endMs": 2450 },
                  { "from": 44, "to": 47, "startMs": 2525, "endMs": 2675 },
                  { "from": 48, "to": 52, "startMs": 2725, "endMs": 2975 },
                  { "from": 53, "to": 59, "startMs": 3025, "endMs": 3325 },
                  { "from": 60, "to": 65, "startMs": 3375, "endMs": 3600 },
                  { "from": 66, "to": 70, "startMs": 3675, "endMs": 4110 }
                ]
              },
              {
                "text": "Hüpf, hüpf, hüpf, da kam Tschinni mit einem kleinen Kiesel. „Hilft der hier?“",
                "audio": "the-thirsty-crow/90055b40bc56c0c6fb656d83ce2c0867.m4a",
                "durationMs": 5130,
                "words": [
                  { "from": 0, "to": 4, "startMs": 75, "endMs": 300 },
                  { "from": 6, "to": 10, "startMs": 350, "endMs": 550 },
                  { "from": 12, "to": 16, "startMs": 625, "endMs": 875 },
                  { "from": 18, "to": 20, "startMs": 950, "endMs": 1075 },
                  { "from": 21, "to": 24, "startMs": 1125, "endMs": 1325 },
                  { "from": 25, "to": 33, "startMs": 1375, "endMs": 1600 },
                  { "from": 34, "to": 37, "startMs": 1625, "endMs": 1750 },
                  { "from": 38, "to": 43, "startMs": 1775, "endMs": 2000 },
                  { "from": 44, "to": 51, "startMs": 2050, "endMs": 2400 },
                  { "from": 52, "to": 58, "startMs": 2450, "endMs": 2950 },
                  { "from": 61, "to": 66, "startMs": 3350, "endMs": 3675 },
                  { "from": 67, "to": 70, "startMs": 3725, "endMs": 3925 },
                  { "from": 71, "to": 75, "startMs": 3975, "endMs": 4430 }
                ]
              }
            ]
          }
        },
        {
          "picture": "the-thirsty-crow/2284e5415e5f48c27ab562a62d2a6143.webp",
          "lines": {
            "en": [
              {
                "text": "Plop! The water rose to the brim, golden in the setting sun.",
                "audio": "the-thirsty-crow/2150ff2b7966f789e73046693e2aa1b9.m4a",
                "durationMs": 4850,
                "words": [
                  { "from": 0, "to": 4, "startMs": 50, "endMs": 500 },
                  { "from": 6, "to": 9, "startMs": 900, "endMs": 975 },
                  { "from": 10, "to": 15, "startMs": 1025, "endMs": 1375 },
                  { "from": 16, "to": 20, "startMs": 1425, "endMs": 1725 },
                  { "from": 21, "to": 23, "startMs": 1775, "endMs": 1825 },
                  { "from": 24, "to": 27, "startMs": 1850, "endMs": 1900 },
                  { "from": 28, "to": 32, "startMs": 1950, "endMs": 2525 },
                  { "from": 34, "to": 40, "startMs": 2700, "endMs": 3175 },
                  { "from": 41, "to": 43, "startMs": 3225, "endMs": 3275 },
                  { "from": 44, "to": 47, "startMs": 3300, "endMs": 3350 },
                  { "from": 48, "to": 55, "startMs": 3425, "endMs": 3725 },
                  { "from": 56, "to": 59, "startMs": 3800, "endMs": 4150 }
                ]
              },
              {
                "text": "“You first, Chinni,” said Kala. Then she drank too. Much better than pickles!",
                "audio": "the-thirsty-crow/8071e209a674eb3a44939ca750748afa.m4a",
                "durationMs": 6390,
                "words": [
                  { "from": 1, "to": 4, "startMs": 60, "endMs": 160 },
                  { "from": 5, "to": 10, "startMs": 260, "endMs": 560 },
                  { "from": 12, "to": 18, "startMs": 635, "endMs": 985 },
                  { "from": 21, "to": 25, "startMs": 1085, "endMs": 1285 },
                  { "from": 26, "to": 30, "startMs": 1335, "endMs": 2060 },
                  { "from": 32, "to": 36, "startMs": 2610, "endMs": 2760 },
                  { "from": 37, "to": 40, "startMs": 2810, "endMs": 2910 },
                  { "from": 41, "to": 46, "startMs": 2960, "endMs": 3260 },
                  { "from": 47, "to": 50, "startMs": 3360, "endMs": 3810 },
                  { "from": 52, "to": 56, "startMs": 4310, "endMs": 4560 },
                  { "from": 57, "to": 63, "startMs": 4610, "endMs": 4860 },
                  { "from": 64, "to": 68, "startMs": 4910, "endMs": 5035 },
                  { "from": 69, "to": 76, "startMs": 5085, "endMs": 5690 }
                ]
              }
            ],
            "hi": [
              {
                "text": "टुप! पानी घड़े के मुँह तक आ गया, ढलती धूप में सोने जैसा।",
                "audio": "the-thirsty-crow/56905c4c0e3041b21e35dee86cdab605.m4a",
                "durationMs": 5620,
                "words": [
                  { "from": 0, "to": 3, "startMs": 50, "endMs": 250 },
                  { "from": 5, "to": 9, "startMs": 700, "endMs": 1050 },
                  { "from": 10, "to": 14, "startMs": 1125, "endMs": 1400 },
                  { "from": 15, "to": 17, "startMs": 1450, "endMs": 1575 },
                  { "from": 18, "to": 22, "startMs": 1650, "endMs": 1900 },
                  { "from": 23, "to": 25, "startMs": 1950, "endMs": 2175 },
                  { "from": 26, "to": 27, "startMs": 2250, "endMs": 2375 },
                  { "from": 28, "to": 31, "startMs": 2425, "endMs": 2900 },
                  { "from": 33, "to": 37, "startMs": 3075, "endMs": 3500 },
                  { "from": 38, "to": 41, "startMs": 3575, "endMs": 3825 },
                  { "from": 42, "to": 45, "startMs": 3875, "endMs": 4025 },
                  { "from": 46, "to": 50, "startMs": 4100, "endMs": 4375 },
                  { "from": 51, "to": 55, "startMs": 4425, "endMs": 4920 }
                ],
                "latin": "Tup! Paani ghade ke munh tak aa gaya, dhalti dhoop mein sone jaisa."
              },
              {
                "text": "“पहले तुम, चिन्नी,” कला बोली। फिर उसने भी पिया। अचार से कहीं बढ़िया!",
                "audio": "the-thirsty-crow/b78b5dc76e16bfeec430f788ea224b10.m4a",
                "durationMs": 6690,
                "words": [
                  { "from": 1, "to": 5, "startMs": 50, "endMs": 360 },
                  { "from": 6, "to": 9, "startMs": 435, "endMs": 760 },
                  { "from": 11, "to": 17, "startMs": 885, "endMs": 1435 },
                  { "from": 20, "to": 23, "startMs": 1610, "endMs": 1910 },
                  { "from": 24, "to": 28, "startMs": 1985, "endMs": 2410 },
                  { "from": 30, "to": 33, "startMs": 2860, "endMs": 3085 },
                  { "from": 34, "to": 38, "startMs": 3135, "endMs": 3435 },
                  { "from": 39, "to": 41, "startMs": 3485, "endMs": 3635 },
                  { "from": 42, "to": 46, "startMs": 3710, "endMs": 4135 },
                  { "from": 48, "to": 52, "startMs": 4610, "endMs": 5010 },
                  { "from": 53, "to": 55, "startMs": 5060, "endMs": 5210 },
                  { "from": 56, "to": 60, "startMs": 5260, "endMs": 5485 },
                  { "from": 61, "to": 67, "startMs": 5535, "endMs": 5990 }
                ],
                "latin": "“Pehle tum, chinni,” kala boli. Phir usne bhi piya. Achaar se kahin badhiya!"
              }
            ],
            "ta": [
              {
                "text": "தொபுக்! தண்ணீர் விளிம்பு வரை வந்து, மாலை வெயிலில் தங்கமாக மின்னியது.",
                "audio": "the-thirsty-crow/ef28117e9e3a5682437a1c6640c8664a.m4a",
                "durationMs": 6240,
                "words": [
                  { "from": 0, "to": 6, "startMs": 110, "endMs": 535 },
                  { "from": 8, "to": 15, "startMs": 985, "endMs": 1485 },
                  { "from": 16, "to": 24, "startMs": 1560, "endMs": 1985 },
                  { "from": 25, "to": 28, "startMs": 2085, "endMs": 2335 },
                  { "from": 29, "to": 34, "startMs": 2410, "endMs": 2985 },
                  { "from": 36, "to": 40, "startMs": 3235, "endMs": 3585 },
                  { "from": 41, "to": 49, "startMs": 3660, "endMs": 4135 },
                  { "from": 50, "to": 57, "startMs": 4210, "endMs": 4860 },
                  { "from": 58, "to": 67, "startMs": 4935, "endMs": 5540 }
                ],
                "latin": "Thobuk! Thanneer vilimbu varai vandhu, maalai veyilil thangamaaga minniyadhu."
              },
              {
                "text": "“முதலில் நீ, சின்னி,” என்றது கலா. பிறகு தானும் குடித்தது. ஊறுகாயைவிட எவ்வளவோ ருசி!",
                "audio": "the-thirsty-crow/e8252c863df45b9cfc4257268b7c6a31.m4a",
                "durationMs": 7930,
                "words": [
                  { "from": 1, "to": 8, "startMs": 100, "endMs": 550 },
                  { "from": 9, "to": 11, "startMs": 600, "endMs": 950 },
                  { "from": 13, "to": 19, "startMs": 1125, "endMs": 1625 },
                  { "from": 22, "to": 28, "startMs": 1850, "endMs": 2275 },
                  { "from": 29, "to": 32, "startMs": 2325, "endMs": 2800 },
                  { "from": 34, "to": 39, "startMs": 3250, "endMs": 3600 },
                  { "from": 40, "to": 46, "startMs": 3675, "endMs": 4025 },
                  { "from": 47, "to": 56, "startMs": 4100, "endMs": 4800 },
                  { "from": 58, "to": 68, "startMs": 5300, "endMs": 6100 },
                  { "from": 69, "to": 76, "startMs": 6200, "endMs": 6750 },
                  { "from": 77, "to": 81, "startMs": 6800, "endMs": 7230 }
                ],
                "latin": "“Mudhalil nee, Chinni,” endradhu kalaa. Piragu thaanum kudithadhu. Oorugaayaivida evvalavo rusi!"
              }
            ],
            "kn": [
              {
                "text": "ಪುಳಕ್! ನೀರು ಅಂಚಿನವರೆಗೆ ಬಂದು, ಸಂಜೆಯ ಬಿಸಿಲಲ್ಲಿ ಚಿನ್ನದಂತೆ ಹೊಳೆಯಿತು.",
                "audio": "the-thirsty-crow/eb07af1220a702ad28cf690bf4176f37.m4a",
                "durationMs": 6420,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 385 },
                  { "from": 7, "to": 11, "startMs": 860, "endMs": 1210 },
                  { "from": 12, "to": 22, "startMs": 1310, "endMs": 2160 },
                  { "from": 23, "to": 27, "startMs": 2260, "endMs": 2810 },
                  { "from": 29, "to": 34, "startMs": 3035, "endMs": 3610 },
                  { "from": 35, "to": 44, "startMs": 3710, "endMs": 4360 },
                  { "from": 45, "to": 54, "startMs": 4460, "endMs": 5085 },
                  { "from": 55, "to": 63, "startMs": 5135, "endMs": 5720 }
                ],
                "latin": "Pulak! Neeru anchinavarege bandu, sanjeya bisilalli chinnadante holeyitu."
              },
              {
                "text": "“ಮೊದಲು ನೀನು, ಚಿನ್ನಿ,” ಎಂದಿತು ಕಲಾ. ಆಮೇಲೆ ತಾನೂ ಕುಡಿಯಿತು. ಉಪ್ಪಿನಕಾಯಿಗಿಂತ ಎಷ್ಟೋ ರುಚಿ!",
                "audio": "the-thirsty-crow/44cadfe3bbd590dadf807a17f92a2554.m4a",
                "durationMs": 8070,
                "words": [
                  { "from": 1, "to": 6, "startMs": 110, "endMs": 535 },
                  { "from": 7, "to": 11, "startMs": 610, "endMs": 1085 },
                  { "from": 13, "to": 19, "startMs": 1310, "endMs": 1810 },
                  { "from": 22, "to": 28, "startMs": 1985, "endMs": 2385 },
                  { "from": 29, "to": 32, "startMs": 2435, "endMs": 2935 },
                  { "from": 34, "to": 39, "startMs": 3410, "endMs": 3785 },
                  { "from": 40, "to": 44, "startMs": 3860, "endMs": 4185 },
                  { "from": 45, "to": 53, "startMs": 4235, "endMs": 4885 },
                  { "from": 55, "to": 69, "startMs": 5385, "endMs": 6460 },
                  { "from": 70, "to": 75, "startMs": 6535, "endMs": 6885 },
                  { "from": 76, "to": 80, "startMs": 6935, "endMs": 7370 }
                ],
                "latin": "“Modalu neenu, chinni,” enditu kalaa. Aamele taanoo kudiyitu. Uppinakaayiginta eshto ruchi!"
              }
            ],
            "fr": [
              {
                "text": "Plouf ! L’eau monta jusqu’au bord, toute dorée dans le soleil couchant.",
                "audio": "the-thirsty-crow/38cdbfb02dc766cf4dbe340746f85dda.m4a",
                "durationMs": 4130,
                "words": [
                  { "from": 0, "to": 5, "startMs": 50, "endMs": 400 },
                  { "from": 8, "to": 13, "startMs": 500, "endMs": 575 },
                  { "from": 14, "to": 19, "startMs": 600, "endMs": 925 },
                  { "from": 20, "to": 28, "startMs": 975, "endMs": 1275 },
                  { "from": 29, "to": 33, "startMs": 1325, "endMs": 1750 },
                  { "from": 35, "to": 40, "startMs": 1875, "endMs": 2075 },
                  { "from": 41, "to": 46, "startMs": 2125, "endMs": 2375 },
                  { "from": 47, "to": 51, "startMs": 2400, "endMs": 2475 },
                  { "from": 52, "to": 54, "startMs": 2500, "endMs": 2575 },
                  { "from": 55, "to": 61, "startMs": 2625, "endMs": 2925 },
                  { "from": 62, "to": 70, "startMs": 2975, "endMs": 3430 }
                ]
              },
              {
                "text": "« Toi d’abord, Tchinni », dit Kala. Puis elle but aussi. Bien meilleur que des cornichons !",
                "audio": "the-thirsty-crow/e278c07d2d2bc1bb747e4657e4563df9.m4a",
                "durationMs": 5930,
                "words": [
                  { "from": 2, "to": 5, "startMs": 50, "endMs": 140 },
                  { "from": 6, "to": 13, "startMs": 190, "endMs": 640 },
                  { "from": 15, "to": 22, "startMs": 715, "endMs": 1040 },
                  { "from": 26, "to": 29, "startMs": 1115, "endMs": 1215 },
                  { "from": 30, "to": 34, "startMs": 1265, "endMs": 1640 },
                  { "from": 36, "to": 40, "startMs": 2090, "endMs": 2340 },
                  { "from": 41, "to": 45, "startMs": 2390, "endMs": 2490 },
                  { "from": 46, "to": 49, "startMs": 2540, "endMs": 2690 },
                  { "from": 50, "to": 55, "startMs": 2740, "endMs": 3265 },
                  { "from": 57, "to": 61, "startMs": 3740, "endMs": 3915 },
                  { "from": 62, "to": 70, "startMs": 3965, "endMs": 4290 },
                  { "from": 71, "to": 74, "startMs": 4340, "endMs": 4415 },
                  { "from": 75, "to": 78, "startMs": 4440, "endMs": 4540 },
                  { "from": 79, "to": 89, "startMs": 4590, "endMs": 5230 }
                ]
              }
            ],
            "es": [
              {
                "text": "¡Plof! El agua subió hasta el borde, dorada por el sol del atardecer.",
                "audio": "the-thirsty-crow/c51b80208bfa750971c2b3e904b27eaf.m4a",
                "durationMs": 5060,
                "words": [
                  { "from": 1, "to": 5, "startMs": 50, "endMs": 405 },
                  { "from": 7, "to": 9, "startMs": 805, "endMs": 880 },
                  { "from": 10, "to": 14, "startMs": 905, "endMs": 1155 },
                  { "from": 15, "to": 20, "startMs": 1205, "endMs": 1480 },
                  { "from": 21, "to": 26, "startMs": 1505, "endMs": 1705 },
                  { "from": 27, "to": 29, "startMs": 1730, "endMs": 1805 },
                  { "from": 30, "to": 35, "startMs": 1855, "endMs": 2430 },
                  { "from": 37, "to": 43, "startMs": 2555, "endMs": 2905 },
                  { "from": 44, "to": 47, "startMs": 2955, "endMs": 3080 },
                  { "from": 48, "to": 50, "startMs": 3105, "endMs": 3205 },
                  { "from": 51, "to": 54, "startMs": 3305, "endMs": 3480 },
                  { "from": 55, "to": 58, "startMs": 3505, "endMs": 3605 },
                  { "from": 59, "to": 68, "startMs": 3630, "endMs": 4360 }
                ]
              },
              {
                "text": "«Tú primero, Chinni», dijo Kala. Luego bebió ella. ¡Mucho mejor que los pepinillos!",
                "audio": "the-thirsty-crow/133cc1c3325febbf3de6e3084cdbd8d6.m4a",
                "durationMs": 6540,
                "words": [
                  { "from": 1, "to": 3, "startMs": 50, "endMs": 130 },
                  { "from": 4, "to": 11, "startMs": 180, "endMs": 630 },
                  { "from": 13, "to": 19, "startMs": 755, "endMs": 1205 },
                  { "from": 22, "to": 26, "startMs": 1280, "endMs": 1555 },
                  { "from": 27, "to": 31, "startMs": 1605, "endMs": 2230 },
                  { "from": 33, "to": 38, "startMs": 2680, "endMs": 2955 },
                  { "from": 39, "to": 44, "startMs": 2980, "endMs": 3280 },
                  { "from": 45, "to": 49, "startMs": 3330, "endMs": 3705 },
                  { "from": 52, "to": 57, "startMs": 4130, "endMs": 4380 },
                  { "from": 58, "to": 63, "startMs": 4430, "endMs": 4780 },
                  { "from": 64, "to": 67, "startMs": 4830, "endMs": 4880 },
                  { "from": 68, "to": 71, "startMs": 4905, "endMs": 5055 },
                  { "from": 72, "to": 82, "startMs": 5105, "endMs": 5830 }
                ]
              }
            ],
            "de": [
              {
                "text": "Plumps! Das Wasser stieg bis zum Rand und glänzte golden in der Abendsonne.",
                "audio": "the-thirsty-crow/1ac684182385b4ac96d67f3923e59ed2.m4a",
                "durationMs": 5100,
                "words": [
                  { "from": 0, "to": 6, "startMs": 50, "endMs": 345 },
                  { "from": 8, "to": 11, "startMs": 720, "endMs": 870 },
                  { "from": 12, "to": 18, "startMs": 920, "endMs": 1195 },
                  { "from": 19, "to": 24, "startMs": 1245, "endMs": 1495 },
                  { "from": 25, "to": 28, "startMs": 1545, "endMs": 1695 },
                  { "from": 29, "to": 32, "startMs": 1745, "endMs": 1870 },
                  { "from": 33, "to": 37, "startMs": 1920, "endMs": 2170 },
                  { "from": 38, "to": 41, "startMs": 2220, "endMs": 2345 },
                  { "from": 42, "to": 49, "startMs": 2395, "endMs": 2845 },
                  { "from": 50, "to": 56, "startMs": 2895, "endMs": 3245 },
                  { "from": 57, "to": 59, "startMs": 3295, "endMs": 3370 },
                  { "from": 60, "to": 63, "startMs": 3420, "endMs": 3570 },
                  { "from": 64, "to": 74, "startMs": 3620, "endMs": 4400 }
                ]
              },
              {
                "text": "„Du zuerst, Tschinni“, sagte Kala. Dann trank auch sie. Viel besser als saure Gurken!",
                "audio": "the-thirsty-crow/dfb7af8ea4e89e61096ce455781d00ed.m4a",
                "durationMs": 5630,
                "words": [
                  { "from": 1, "to": 3, "startMs": 65, "endMs": 190 },
                  { "from": 4, "to": 10, "startMs": 240, "endMs": 640 },
                  { "from": 12, "to": 20, "startMs": 715, "endMs": 990 },
                  { "from": 23, "to": 28, "startMs": 1065, "endMs": 1390 },
                  { "from": 29, "to": 33, "startMs": 1440, "endMs": 1840 },
                  { "from": 35, "to": 39, "startMs": 2240, "endMs": 2390 },
                  { "from": 40, "to": 45, "startMs": 2440, "endMs": 2690 },
                  { "from": 46, "to": 50, "startMs": 2715, "endMs": 2865 },
                  { "from": 51, "to": 54, "startMs": 2915, "endMs": 3090 },
                  { "from": 56, "to": 60, "startMs": 3165, "endMs": 3365 },
                  { "from": 61, "to": 67, "startMs": 3415, "endMs": 3765 },
                  { "from": 68, "to": 71, "startMs": 3815, "endMs": 3940 },
                  { "from": 72, "to": 77, "startMs": 3990, "endMs": 4240 },
                  { "from": 78, "to": 84, "startMs": 4290, "endMs": 4930 }
                ]
              }
            ]
          }
        }
      ],
      "quizzes": {
        "3-5": {
          "id": "the-thirsty-crow-3-5",
          "questions": [
            {
              "id": "the-thirsty-crow-3-5-1",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Who flew over the dry fields?",
                  "audio": "the-thirsty-crow/9ea15c2eada31c0f2086996bbd6621f8.m4a"
                },
                "hi": {
                  "text": "सूखे खेतों के ऊपर कौन उड़ रहा था?",
                  "audio": "the-thirsty-crow/6e0c2ce8c380c455abf2eec34d021065.m4a"
                },
                "ta": {
                  "text": "வறண்ட வயல்களின் மேல் பறந்தது யார்?",
                  "audio": "the-thirsty-crow/93c80e2f06664de239349be0cdacaa13.m4a"
                },
                "kn": {
                  "text": "ಒಣಗಿದ ಹೊಲಗಳ ಮೇಲೆ ಹಾರಿದ್ದು ಯಾರು?",
                  "audio": "the-thirsty-crow/ae23186e200c64fa0b4285827b816a26.m4a"
                },
                "fr": {
                  "text": "Qui survolait les champs tout secs ?",
                  "audio": "the-thirsty-crow/571899df493e23f31641c9e74900c807.m4a"
                },
                "es": {
                  "text": "¿Quién volaba sobre los campos secos?",
                  "audio": "the-thirsty-crow/71061bcfa6386133a0ed4557d4474e22.m4a"
                },
                "de": {
                  "text": "Wer flog über die trockenen Felder?",
                  "audio": "the-thirsty-crow/e24a2391bec14f70285d288fbff4d7ac.m4a"
                }
              },
              "answers": [
                {
                  "id": "crow",
                  "label": {
                    "en": {
                      "text": "The crow",
                      "audio": "catalog/038c2bd1858ee61433f3b446aa1305f4.m4a"
                    },
                    "hi": {
                      "text": "कौवा",
                      "audio": "catalog/cc1863ec9ff5b5ad93d1b17f25434fd8.m4a"
                    },
                    "ta": {
                      "text": "காகம்",
                      "audio": "catalog/94e2a4d811055a4796b584e1437bfd65.m4a"
                    },
                    "kn": {
                      "text": "ಕಾಗೆ",
                      "audio": "catalog/5b9e44a9257eb421a33afb6943791101.m4a"
                    },
                    "fr": {
                      "text": "La corneille",
                      "audio": "catalog/bdf3bfb035397c08b70de037ef28c2e1.m4a"
                    },
                    "es": {
                      "text": "El cuervo",
                      "audio": "catalog/114d8e6fd216f16d07d72eac5c53a699.m4a"
                    },
                    "de": {
                      "text": "Die Krähe",
                      "audio": "catalog/8551b58367ce1c1e68403bf53c8df6f7.m4a"
                    }
                  },
                  "picture": "catalog/e0978510cc13a64837a493036c2ba7dd.webp"
                },
                {
                  "id": "kite",
                  "label": {
                    "en": {
                      "text": "The kite",
                      "audio": "catalog/6735d0967402068b0ebcd007887251a6.m4a"
                    },
                    "hi": {
                      "text": "पतंग",
                      "audio": "catalog/af1187b92c67a90cf84053157c79e231.m4a"
                    },
                    "ta": {
                      "text": "பட்டம்",
                      "audio": "catalog/37dd268e19053b86987327f858c7d930.m4a"
                    },
                    "kn": {
                      "text": "ಗಾಳಿಪಟ",
                      "audio": "catalog/3630557ddfb6bc9bff6220b7677e1223.m4a"
                    },
                    "fr": {
                      "text": "Le cerf-volant",
                      "audio": "catalog/a599254209feafac72b30f706616ea99.m4a"
                    },
                    "es": {
                      "text": "La cometa",
                      "audio": "catalog/3c23f488e52e512efcca8ae9368392f3.m4a"
                    },
                    "de": {
                      "text": "Der Drachen",
                      "audio": "catalog/46ccfb6ef0487fe8e9d32e3345dc9191.m4a"
                    }
                  },
                  "picture": "catalog/b712a3ce3b968875a302da057643764a.webp"
                },
                {
                  "id": "sparrow",
                  "label": {
                    "en": {
                      "text": "The sparrow",
                      "audio": "catalog/bf9ed403be264a1d95506757605aff8e.m4a"
                    },
                    "hi": {
                      "text": "गौरैया",
                      "audio": "catalog/e7ba9207d656d689b7d335c60425a517.m4a"
                    },
                    "ta": {
                      "text": "சிட்டுக்குருவி",
                      "audio": "catalog/7ab19ad8d543e8a92bb33aff4e02656c.m4a"
                    },
                    "kn": {
                      "text": "ಗುಬ್ಬಚ್ಚಿ",
                      "audio": "catalog/f98b80adaf8e731dac6c3bbdae6ced10.m4a"
                    },
                    "fr": {
                      "text": "Le moineau",
                      "audio": "catalog/083a5e4244545b941cc8ec2830ac46e6.m4a"
                    },
                    "es": {
                      "text": "El gorrión",
                      "audio": "catalog/d9f15e47586338c80ea8e4ea7c1f60cc.m4a"
                    },
                    "de": {
                      "text": "Der Spatz",
                      "audio": "catalog/7d5b9f2cef257123cfdcf5623a2cfad7.m4a"
                    }
                  },
                  "picture": "catalog/1071bb4c757c89b368767c6d582158e7.webp"
                }
              ],
              "rightAnswerId": "crow"
            },
            {
              "id": "the-thirsty-crow-3-5-2",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What was Kala looking for?",
                  "audio": "the-thirsty-crow/a4e0aac2fa8dcd366bb6e7a72b76bc8d.m4a"
                },
                "hi": {
                  "text": "कला क्या ढूँढ रही थी?",
                  "audio": "the-thirsty-crow/a71f25c77a10243841ef37cc4dff9977.m4a"
                },
                "ta": {
                  "text": "கலா எதைத் தேடியது?",
                  "audio": "the-thirsty-crow/0bca6bd3f7705d25a3b2d885fd49a60b.m4a"
                },
                "kn": {
                  "text": "ಕಲಾ ಏನನ್ನು ಹುಡುಕುತ್ತಿತ್ತು?",
                  "audio": "the-thirsty-crow/f39030b7e7a26d4f0f283044391eb6d4.m4a"
                },
                "fr": {
                  "text": "Que cherchait Kala ?",
                  "audio": "the-thirsty-crow/334014997fb1445887329d0d59d08766.m4a"
                },
                "es": {
                  "text": "¿Qué buscaba Kala?",
                  "audio": "the-thirsty-crow/9c4b783e982b237d3bd5ea3c474298ec.m4a"
                },
                "de": {
                  "text": "Was suchte Kala?",
                  "audio": "the-thirsty-crow/8a15b96fe24c7bc4dd51dda870a0ee20.m4a"
                }
              },
              "answers": [
                {
                  "id": "ball",
                  "label": {
                    "en": {
                      "text": "The ball",
                      "audio": "catalog/cfd8e2c18564406eb0d1ad8dad80f098.m4a"
                    },
                    "hi": {
                      "text": "एक गेंद",
                      "audio": "catalog/8c0e22560f46df2706e78cd22b86d5be.m4a"
                    },
                    "ta": {
                      "text": "பந்து",
                      "audio": "catalog/2e7a000b8b481f0a1e56a1bf55ea96e2.m4a"
                    },
                    "kn": {
                      "text": "ಚೆಂಡು",
                      "audio": "catalog/8dc19b24b57770f987e500d28a766ffd.m4a"
                    },
                    "fr": {
                      "text": "Le ballon",
                      "audio": "catalog/c182ecb4786543ec6c3d22d59ce8e48b.m4a"
                    },
                    "es": {
                      "text": "La pelota",
                      "audio": "catalog/e30286ef8a05bb1e78a4dca629f1da29.m4a"
                    },
                    "de": {
                      "text": "Der Ball",
                      "audio": "catalog/ef6d1d57b7c58f948bfc6ddf2bfbb0a3.m4a"
                    }
                  },
                  "picture": "catalog/1e0ba6319030c63f564705f85734e43b.webp"
                },
                {
                  "id": "mango",
                  "label": {
                    "en": {
                      "text": "The mango",
                      "audio": "catalog/0492965e3d4820bac9cb364a2bab5dc3.m4a"
                    },
                    "hi": {
                      "text": "एक आम",
                      "audio": "catalog/1dfca2f4fcb202f699fe914c1cffe231.m4a"
                    },
                    "ta": {
                      "text": "மாம்பழம்",
                      "audio": "catalog/deecbda02b1258b6f621c63c988ae37b.m4a"
                    },
                    "kn": {
                      "text": "ಮಾವಿನ ಹಣ್ಣು",
                      "audio": "catalog/d2f6da2181dc19f4ce4da7e1d8070909.m4a"
                    },
                    "fr": {
                      "text": "La mangue",
                      "audio": "catalog/f58042e15c1ad05edfb53b0f31618d84.m4a"
                    },
                    "es": {
                      "text": "El mango",
                      "audio": "catalog/0176a3dd7f60e933eff31a6478528dd7.m4a"
                    },
                    "de": {
                      "text": "Die Mango",
                      "audio": "catalog/9eccd4932b47f94d32c3ca1350ade524.m4a"
                    }
                  },
                  "picture": "catalog/1fe80acc3ded9f2a430e9672d0424638.webp"
                },
                {
                  "id": "water",
                  "label": {
                    "en": {
                      "text": "The water",
                      "audio": "catalog/a25c8c005852c3e90581776bc3ffefa2.m4a"
                    },
                    "hi": {
                      "text": "पानी",
                      "audio": "catalog/642e8cf5c079cd9fd305024f5b3b3ea5.m4a"
                    },
                    "ta": {
                      "text": "தண்ணீர்",
                      "audio": "catalog/7c518d34525a99f47107887b69796bb8.m4a"
                    },
                    "kn": {
                      "text": "ನೀರು",
                      "audio": "catalog/cfc3e5eb410f1d4cd0df5b2036f22ad8.m4a"
                    },
                    "fr": {
                      "text": "De l’eau",
                      "audio": "catalog/4b81fd9cacc060d51f68e3580348aacd.m4a"
                    },
                    "es": {
                      "text": "El agua",
                      "audio": "catalog/c2d165c63b74788582f5f65bf04f5bfb.m4a"
                    },
                    "de": {
                      "text": "Das Wasser",
                      "audio": "catalog/64b5c39f0876840fd5041e4b524c9f9d.m4a"
                    }
                  },
                  "picture": "catalog/9a4981e2eebb120b6f98762a2a9009d4.webp"
                }
              ],
              "rightAnswerId": "water"
            },
            {
              "id": "the-thirsty-crow-3-5-3",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Who was sitting in the dry pond?",
                  "audio": "the-thirsty-crow/b7da0e2bef11aa5a8c0a348e718f983e.m4a"
                },
                "hi": {
                  "text": "सूखे तालाब में कौन बैठा था?",
                  "audio": "the-thirsty-crow/6342093c57c6e3e95b9b1cae06f2047a.m4a"
                },
                "ta": {
                  "text": "வற்றிய குளத்தில் உட்கார்ந்திருந்தது யார்?",
                  "audio": "the-thirsty-crow/699756751dc6d56e2173694d874aaa24.m4a"
                },
                "kn": {
                  "text": "ಬತ್ತಿದ ಕೆರೆಯಲ್ಲಿ ಕುಳಿತಿದ್ದದ್ದು ಯಾರು?",
                  "audio": "the-thirsty-crow/11825993f9903456f1cfdb5760368669.m4a"
                },
                "fr": {
                  "text": "Qui était dans la mare asséchée ?",
                  "audio": "the-thirsty-crow/a7e6612414239ca2f6b2d7cc83682ca2.m4a"
                },
                "es": {
                  "text": "¿Quién estaba en la charca seca?",
                  "audio": "the-thirsty-crow/f1716c4f95422b963daaae9513811c46.m4a"
                },
                "de": {
                  "text": "Wer saß im trockenen Teich?",
                  "audio": "the-thirsty-crow/be7df0742c2c0fc8141444723156e515.m4a"
                }
              },
              "answers": [
                {
                  "id": "elephant",
                  "label": {
                    "en": {
                      "text": "The elephant",
                      "audio": "catalog/2401c4e8cf3ec21a3fcfb70cb558b445.m4a"
                    },
                    "hi": {
                      "text": "हाथी",
                      "audio": "catalog/10e72213a3b217ce3d3f16fd0612eb9a.m4a"
                    },
                    "ta": {
                      "text": "யானை",
                      "audio": "catalog/3ceec46c71717f74e95cd007660ccfc8.m4a"
                    },
                    "kn": {
                      "text": "ಆನೆ",
                      "audio": "catalog/ecc17f65a5886036f414803736b167fa.m4a"
                    },
                    "fr": {
                      "text": "L’éléphant",
                      "audio": "catalog/31cd20a35826708d7a559847b557528e.m4a"
                    },
                    "es": {
                      "text": "El elefante",
                      "audio": "catalog/3f5ebcc4b24a58d72052c1f42707ead8.m4a"
                    },
                    "de": {
                      "text": "Der Elefant",
                      "audio": "catalog/005848000883c81846f44da91926e016.m4a"
                    }
                  },
                  "picture": "catalog/acdc84a9520b091754b0e2460943b71b.webp"
                },
                {
                  "id": "frog",
                  "label": {
                    "en": {
                      "text": "The frog",
                      "audio": "catalog/c0173b35d3ea443f481980bcae13016e.m4a"
                    },
                    "hi": {
                      "text": "मेंढक",
                      "audio": "catalog/b071037573e0ce40c57b9e24790a12b9.m4a"
                    },
                    "ta": {
                      "text": "தவளை",
                      "audio": "catalog/ba8db4192b80cbab3949b29fbecdcf9d.m4a"
                    },
                    "kn": {
                      "text": "ಕಪ್ಪೆ",
                      "audio": "catalog/ca56114e8c911e3a784aad7d2b7081cb.m4a"
                    },
                    "fr": {
                      "text": "La grenouille",
                      "audio": "catalog/ddaec6afae0cdfc30e805af0e5cebb15.m4a"
                    },
                    "es": {
                      "text": "La rana",
                      "audio": "catalog/a595cbfddc749acf37a15d53f68115bd.m4a"
                    },
                    "de": {
                      "text": "Der Frosch",
                      "audio": "catalog/c0b3af9d8cf76acb1bf29117ae1774b3.m4a"
                    }
                  },
                  "picture": "catalog/90477c2b0723fdafac8f9153efbdc23e.webp"
                },
                {
                  "id": "sparrow",
                  "label": {
                    "en": {
                      "text": "The sparrow",
                      "audio": "catalog/bf9ed403be264a1d95506757605aff8e.m4a"
                    },
                    "hi": {
                      "text": "गौरैया",
                      "audio": "catalog/e7ba9207d656d689b7d335c60425a517.m4a"
                    },
                    "ta": {
                      "text": "சிட்டுக்குருவி",
                      "audio": "catalog/7ab19ad8d543e8a92bb33aff4e02656c.m4a"
                    },
                    "kn": {
                      "text": "ಗುಬ್ಬಚ್ಚಿ",
                      "audio": "catalog/f98b80adaf8e731dac6c3bbdae6ced10.m4a"
                    },
                    "fr": {
                      "text": "Le moineau",
                      "audio": "catalog/083a5e4244545b941cc8ec2830ac46e6.m4a"
                    },
                    "es": {
                      "text": "El gorrión",
                      "audio": "catalog/d9f15e47586338c80ea8e4ea7c1f60cc.m4a"
                    },
                    "de": {
                      "text": "Der Spatz",
                      "audio": "catalog/7d5b9f2cef257123cfdcf5623a2cfad7.m4a"
                    }
                  },
                  "picture": "catalog/1071bb4c757c89b368767c6d582158e7.webp"
                }
              ],
              "rightAnswerId": "sparrow"
            },
            {
              "id": "the-thirsty-crow-3-5-4",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "What did Kala find under the tree?",
                  "audio": "the-thirsty-crow/a67ee5bd41c60996802c80558d2e459e.m4a"
                },
                "hi": {
                  "text": "कला को पेड़ के नीचे क्या मिला?",
                  "audio": "the-thirsty-crow/2532b4f10ea0942a6de5c87d2ceba118.m4a"
                },
                "ta": {
                  "text": "மரத்தடியில் கலா எதைப் பார்த்தது?",
                  "audio": "the-thirsty-crow/862ad4e6cf6aec94cc0df0930eb0936a.m4a"
                },
                "kn": {
                  "text": "ಮರದ ಕೆಳಗೆ ಕಲಾಗೆ ಏನು ಸಿಕ್ಕಿತು?",
                  "audio": "the-thirsty-crow/e0c9a508b7dd6c8f0bd47116b8bb7aed.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce que Kala a trouvé sous l’arbre ?",
                  "audio": "the-thirsty-crow/28aa7c8bcd48729e19b23b41df2086bb.m4a"
                },
                "es": {
                  "text": "¿Qué encontró Kala bajo el árbol?",
                  "audio": "the-thirsty-crow/e2df5e9d2b95df778e01d238d42db81c.m4a"
                },
                "de": {
                  "text": "Was fand Kala unter dem Baum?",
                  "audio": "the-thirsty-crow/c7430bb8709fa66c4437af187e8d80e1.m4a"
                }
              },
              "answers": [
                {
                  "id": "basket",
                  "label": {
                    "en": {
                      "text": "The basket",
                      "audio": "catalog/94201e7b0baf08486b17145e91cd040b.m4a"
                    },
                    "hi": {
                      "text": "टोकरी",
                      "audio": "catalog/c953592d15f5afeecbbe5cad5b15ea42.m4a"
                    },
                    "ta": {
                      "text": "கூடை",
                      "audio": "catalog/a5d16ebf3e99c4ba7ecb0cff62e41bb7.m4a"
                    },
                    "kn": {
                      "text": "ಬುಟ್ಟಿ",
                      "audio": "catalog/93d9cc69f4cf88dba8946a019e0f13c8.m4a"
                    },
                    "fr": {
                      "text": "Le panier",
                      "audio": "catalog/b417ccd5ff27d0de31211f667d5f0c37.m4a"
                    },
                    "es": {
                      "text": "La cesta",
                      "audio": "catalog/afbdf522d9f38b1855de39af5bf10712.m4a"
                    },
                    "de": {
                      "text": "Der Korb",
                      "audio": "catalog/dec5d73f6c31351266251a1946876266.m4a"
                    }
                  },
                  "picture": "catalog/8855a98692431731feaa26f3d7ea5baf.webp"
                },
                {
                  "id": "clay-pot",
                  "label": {
                    "en": {
                      "text": "The clay pot",
                      "audio": "catalog/b74a7fff8de08321610c0a1a6a029ebd.m4a"
                    },
                    "hi": {
                      "text": "मिट्टी का घड़ा",
                      "audio": "catalog/b983a1afc6b93f134ca12268acf17ac0.m4a"
                    },
                    "ta": {
                      "text": "மண் பானை",
                      "audio": "catalog/685ba897015bca4484c406695691644c.m4a"
                    },
                    "kn": {
                      "text": "ಮಣ್ಣಿನ ಮಡಕೆ",
                      "audio": "catalog/419cb29a73ccf4d04bed14e091eb346e.m4a"
                    },
                    "fr": {
                      "text": "La cruche en terre",
                      "audio": "catalog/2979d774f0e883c64062ad49bfd04571.m4a"
                    },
                    "es": {
                      "text": "El cántaro de barro",
                      "audio": "catalog/72444f9630446d4db0a17c5ef8310651.m4a"
                    },
                    "de": {
                      "text": "Der Tonkrug",
                      "audio": "catalog/18cfe02735ad12a528578b0d6df7db12.m4a"
                    }
                  },
                  "picture": "catalog/ee84ad269297030f59cba6977becc6b9.webp"
                },
                {
                  "id": "drum",
                  "label": {
                    "en": {
                      "text": "The drum",
                      "audio": "catalog/f45f5290364d14d3e96445949884c55d.m4a"
                    },
                    "hi": {
                      "text": "ढोलक",
                      "audio": "catalog/62dc4676f7ceb3c60134919db8ff2f7a.m4a"
                    },
                    "ta": {
                      "text": "மேளம்",
                      "audio": "catalog/b5bf82136de8042deb17af3e2dd1ac5c.m4a"
                    },
                    "kn": {
                      "text": "ಡೋಲು",
                      "audio": "catalog/b25d313805de82b4d084d3fecf33aecd.m4a"
                    },
                    "fr": {
                      "text": "Le tambour",
                      "audio": "catalog/f0ffdd0e9b42f6b8a1e0a9baf05b3fc3.m4a"
                    },
                    "es": {
                      "text": "El tambor",
                      "audio": "catalog/ea7e7ad4406aaa4959e11c9a2734c6c1.m4a"
                    },
                    "de": {
                      "text": "Die Trommel",
                      "audio": "catalog/8c9869cdd452d95621c19905770213bc.m4a"
                    }
                  },
                  "picture": "catalog/e301f224b75d92c7f19c7ab1b4460173.webp"
                }
              ],
              "rightAnswerId": "clay-pot"
            },
            {
              "id": "the-thirsty-crow-3-5-5",
              "kind": "picture",
              "prompt": {
                "en": {
                  "text": "Plop, plop, plop! What did Kala drop in?",
                  "audio": "the-thirsty-crow/0c5df5e3265325438d0915ffc8674c26.m4a"
                },
                "hi": {
                  "text": "टुप, टुप, टुप! कला ने अंदर क्या डाला?",
                  "audio": "the-thirsty-crow/d0f56710ea1a4c92f89acb9514960c22.m4a"
                },
                "ta": {
                  "text": "தொபுக், தொபுக், தொபுக்! கலா உள்ளே எதைப் போட்டது?",
                  "audio": "the-thirsty-crow/aedf6c3e6f472b4a38806521674c8786.m4a"
                },
                "kn": {
                  "text": "ಪುಳಕ್, ಪುಳಕ್, ಪುಳಕ್! ಕಲಾ ಒಳಗೆ ಏನು ಹಾಕಿತು?",
                  "audio": "the-thirsty-crow/da9b4f37815766158a6e28958dbfa663.m4a"
                },
                "fr": {
                  "text": "Plouf, plouf, plouf ! Qu’est-ce que Kala a fait tomber ?",
                  "audio": "the-thirsty-crow/98a1a9ec7e8024dd784883c3f698170b.m4a"
                },
                "es": {
                  "text": "¡Plof, plof, plof! ¿Qué echó Kala dentro?",
                  "audio": "the-thirsty-crow/f7807777474db4cb3f109ebd7a81b90a.m4a"
                },
                "de": {
                  "text": "Plumps, plumps, plumps! Was warf Kala hinein?",
                  "audio": "the-thirsty-crow/5d9524a737293070c71615881d4b2744.m4a"
                }
              },
              "answers": [
                {
                  "id": "flower",
                  "label": {
                    "en": {
                      "text": "The flower",
                      "audio": "catalog/3f3a29f28b5933f7da78b8923ddb2632.m4a"
                    },
                    "hi": {
                      "text": "एक फूल",
                      "audio": "catalog/7a1c745057aa68c1f0fc0793b32c5695.m4a"
                    },
                    "ta": {
                      "text": "ஒரு பூ",
                      "audio": "catalog/934344d640853b25a1fdc79b76bbc292.m4a"
                    },
                    "kn": {
                      "text": "ಹೂವು",
                      "audio": "catalog/97360edf159a3cd494c710bc7ac33b84.m4a"
                    },
                    "fr": {
                      "text": "La fleur",
                      "audio": "catalog/e08b755f3d5db7c164879ed3f3e95ac4.m4a"
                    },
                    "es": {
                      "text": "La flor",
                      "audio": "catalog/94ba9a15f7f753b0f16279d45aa75e8f.m4a"
                    },
                    "de": {
                      "text": "Die Blume",
                      "audio": "catalog/03ccda951bf43c526cd9f485ccaae728.m4a"
                    }
                  },
                  "picture": "catalog/bf9fb982c3ab9cc875421eaad6de5582.webp"
                },
                {
                  "id": "leaf",
                  "label": {
                    "en": {
                      "text": "The leaf",
                      "audio": "catalog/c69269e0d5cc615caf65797fd0bfb659.m4a"
                    },
                    "hi": {
                      "text": "पत्ता",
                      "audio": "catalog/1a8ad4408d8da23ba459f89bc643e205.m4a"
                    },
                    "ta": {
                      "text": "இலை",
                      "audio": "catalog/a8678b26c3e3a7cc2ecf9f7bf23b7a34.m4a"
                    },
                    "kn": {
                      "text": "ಎಲೆ",
                      "audio": "catalog/9dbdf355d79024b32d2c2a323ce0eb8b.m4a"
                    },
                    "fr": {
                      "text": "La feuille",
                      "audio": "catalog/39c746424741cba1c3314d4e5aa6faf0.m4a"
                    },
                    "es": {
                      "text": "La hoja",
                      "audio": "catalog/18c8a96c5579e8a99e71e17d9de39345.m4a"
                    },
                    "de": {
                      "text": "Das Blatt",
                      "audio": "catalog/4f571515a2d4392e1fc50bc147fe7da4.m4a"
                    }
                  },
                  "picture": "catalog/308afd9c8309b16a50c43bda0544b04d.webp"
                },
                {
                  "id": "pebbles",
                  "label": {
                    "en": {
                      "text": "The pebbles",
                      "audio": "catalog/bbad1577903015ed77ae832a9b9d8d54.m4a"
                    },
                    "hi": {
                      "text": "कंकड़",
                      "audio": "catalog/b76dda59b83b1a0aa1d026c2c51354e5.m4a"
                    },
                    "ta": {
                      "text": "கூழாங்கற்கள்",
                      "audio": "catalog/a5b833feb1f00047f802d6c1bb3ac6dd.m4a"
                    },
                    "kn": {
                      "text": "ಸಣ್ಣ ಕಲ್ಲುಗಳು",
                      "audio": "catalog/1e53d5f683657afb4508535e0d417800.m4a"
                    },
                    "fr": {
                      "text": "Les cailloux",
                      "audio": "catalog/c3e56ed9691b935bcf493242a2ae40dc.m4a"
                    },
                    "es": {
                      "text": "Las piedritas",
                      "audio": "catalog/930b2ab0bf736dea11f0fca613719d0d.m4a"
                    },
                    "de": {
                      "text": "Die Kiesel",
                      "audio": "catalog/2874069ff8a5eaabe1df171edcc42149.m4a"
                    }
                  },
                  "picture": "catalog/d4a4efb6a3f2d76982a2bc5301255248.webp"
                }
              ],
              "rightAnswerId": "pebbles"
            }
          ]
        },
        "6-8": {
          "id": "the-thirsty-crow-6-8",
          "questions": [
            {
              "id": "the-thirsty-crow-6-8-1",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Why could Chinni not fly?",
                  "audio": "the-thirsty-crow/5444608f2cf7fe7869b3c490831abd97.m4a"
                },
                "hi": {
                  "text": "चिन्नी उड़ क्यों नहीं पा रही थी?",
                  "audio": "the-thirsty-crow/e4c8ca01755abcf9c0856b07d30eddf6.m4a"
                },
                "ta": {
                  "text": "சின்னியால் ஏன் பறக்க முடியவில்லை?",
                  "audio": "the-thirsty-crow/11e5b15ab0840ac54eee64341195dee9.m4a"
                },
                "kn": {
                  "text": "ಚಿನ್ನಿಗೆ ಏಕೆ ಹಾರಲು ಆಗಲಿಲ್ಲ?",
                  "audio": "the-thirsty-crow/f9665c13d095881462f680218bde6ca5.m4a"
                },
                "fr": {
                  "text": "Pourquoi Tchinni ne pouvait-elle pas voler ?",
                  "audio": "the-thirsty-crow/696e9e40da160bebd0e98ce9b2a3c8c7.m4a"
                },
                "es": {
                  "text": "¿Por qué no podía volar Chinni?",
                  "audio": "the-thirsty-crow/fd47aea4a491f8a37d6945c5b943918d.m4a"
                },
                "de": {
                  "text": "Warum konnte Tschinni nicht fliegen?",
                  "audio": "the-thirsty-crow/e1179775a3895cc8916b72770468c6b7.m4a"
                }
              },
              "answers": [
                {
                  "id": "42264c2f17e8",
                  "label": {
                    "en": {
                      "text": "She was too thirsty",
                      "audio": "the-thirsty-crow/0bf8eb37c1c4a3d9814b43bf3eecc900.m4a"
                    },
                    "hi": {
                      "text": "वह बहुत प्यासी थी",
                      "audio": "the-thirsty-crow/4793edd9959766eff47aab153880c3f4.m4a"
                    },
                    "ta": {
                      "text": "மிகவும் தாகமாக இருந்தது",
                      "audio": "the-thirsty-crow/b9d9cfedc0f15fc3cfe761f7941c0c6f.m4a"
                    },
                    "kn": {
                      "text": "ತುಂಬಾ ಬಾಯಾರಿಕೆ ಆಗಿತ್ತು",
                      "audio": "the-thirsty-crow/5a49d2314f5bd77c890098a22210ee16.m4a"
                    },
                    "fr": {
                      "text": "Elle avait trop soif",
                      "audio": "the-thirsty-crow/d1cd8197dbbc55962574d01331b534b1.m4a"
                    },
                    "es": {
                      "text": "Tenía demasiada sed",
                      "audio": "the-thirsty-crow/fad327ce063a324998e80940b5940288.m4a"
                    },
                    "de": {
                      "text": "Sie war zu durstig",
                      "audio": "the-thirsty-crow/c024aeb5d791a1afa878e42e71320473.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "700d32207598",
                  "label": {
                    "en": {
                      "text": "She was too hungry",
                      "audio": "the-thirsty-crow/c9c6eee9ac447d8ff513382945de0b57.m4a"
                    },
                    "hi": {
                      "text": "वह बहुत भूखी थी",
                      "audio": "the-thirsty-crow/6ad6246388f3c5c41e716ccc2e11897f.m4a"
                    },
                    "ta": {
                      "text": "மிகவும் பசியாக இருந்தது",
                      "audio": "the-thirsty-crow/8b439a1a2389fe65232ab9680d517339.m4a"
                    },
                    "kn": {
                      "text": "ತುಂಬಾ ಹಸಿವು ಆಗಿತ್ತು",
                      "audio": "the-thirsty-crow/5c9a323fa8fa315b29dc18e63a3505f2.m4a"
                    },
                    "fr": {
                      "text": "Elle avait trop faim",
                      "audio": "the-thirsty-crow/1eef0c5ed9e4a8110cae2670efa6452e.m4a"
                    },
                    "es": {
                      "text": "Tenía demasiada hambre",
                      "audio": "the-thirsty-crow/2c36568755bf3d3adb07b1359fc9df96.m4a"
                    },
                    "de": {
                      "text": "Sie war zu hungrig",
                      "audio": "the-thirsty-crow/c3d359a9e280bb1f0708b9e8b06a77a4.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "9baabe597635",
                  "label": {
                    "en": {
                      "text": "She had hurt her wing",
                      "audio": "the-thirsty-crow/02439e0a7e8bd96919edf64fa3c760aa.m4a"
                    },
                    "hi": {
                      "text": "उसके पंख में चोट थी",
                      "audio": "the-thirsty-crow/f957b7b0b1f3b19eceb215f9bacc3c7a.m4a"
                    },
                    "ta": {
                      "text": "சிறகில் அடிபட்டிருந்தது",
                      "audio": "the-thirsty-crow/604d034d537167fa63310a0d6268bbaa.m4a"
                    },
                    "kn": {
                      "text": "ರೆಕ್ಕೆಗೆ ಪೆಟ್ಟಾಗಿತ್ತು",
                      "audio": "the-thirsty-crow/b266b8a47045fcd0925b3e29c432c009.m4a"
                    },
                    "fr": {
                      "text": "Son aile était blessée",
                      "audio": "the-thirsty-crow/3a8bd2683972992427395b6861bf02a8.m4a"
                    },
                    "es": {
                      "text": "Tenía un ala herida",
                      "audio": "the-thirsty-crow/845bf8fed64ea6fbd8f4b71fc3bc4414.m4a"
                    },
                    "de": {
                      "text": "Ihr Flügel war verletzt",
                      "audio": "the-thirsty-crow/056d3b22fb2367acce7e8372482fc849.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "42264c2f17e8"
            },
            {
              "id": "the-thirsty-crow-6-8-2",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Where did Kala find the pot?",
                  "audio": "the-thirsty-crow/a896e948057f950acc08000edfdb9f2d.m4a"
                },
                "hi": {
                  "text": "कला को घड़ा कहाँ मिला?",
                  "audio": "the-thirsty-crow/371935526a40fadd5233d30cc7723412.m4a"
                },
                "ta": {
                  "text": "கலா பானையை எங்கே பார்த்தது?",
                  "audio": "the-thirsty-crow/e0935c3d6431801a04c1af2f7b552751.m4a"
                },
                "kn": {
                  "text": "ಕಲಾಗೆ ಮಡಕೆ ಎಲ್ಲಿ ಸಿಕ್ಕಿತು?",
                  "audio": "the-thirsty-crow/24f9d36da9a64985deaa8a709a81f4c5.m4a"
                },
                "fr": {
                  "text": "Où Kala a-t-elle trouvé la cruche ?",
                  "audio": "the-thirsty-crow/ea3c507d846e891e6b9edcbacfd1b9bc.m4a"
                },
                "es": {
                  "text": "¿Dónde encontró Kala el cántaro?",
                  "audio": "the-thirsty-crow/8bedc8036385c32ca01e90d5357b647b.m4a"
                },
                "de": {
                  "text": "Wo fand Kala den Krug?",
                  "audio": "the-thirsty-crow/86839e681569eed1a89e03970b7da184.m4a"
                }
              },
              "answers": [
                {
                  "id": "6abcbefb1969",
                  "label": {
                    "en": {
                      "text": "In the pond",
                      "audio": "the-thirsty-crow/e24f017dd5e5d20261510aa3d55168e2.m4a"
                    },
                    "hi": {
                      "text": "सूखे तालाब में",
                      "audio": "the-thirsty-crow/d47fccd1c08d692f0710ae992cf0040e.m4a"
                    },
                    "ta": {
                      "text": "வற்றிய குளத்தில்",
                      "audio": "the-thirsty-crow/bd4afcf99ee24aa28122cca56d4f1871.m4a"
                    },
                    "kn": {
                      "text": "ಬತ್ತಿದ ಕೆರೆಯಲ್ಲಿ",
                      "audio": "the-thirsty-crow/833ed061cc77b66d217f5f64f15866c5.m4a"
                    },
                    "fr": {
                      "text": "Au fond de la mare",
                      "audio": "the-thirsty-crow/5bc4856a741a5239d90698a0a42daba0.m4a"
                    },
                    "es": {
                      "text": "En la charca seca",
                      "audio": "the-thirsty-crow/9e7a2e41ccbcb8d348e68f67220324d7.m4a"
                    },
                    "de": {
                      "text": "Mitten im Teich",
                      "audio": "the-thirsty-crow/a2e7b91c2dcad32f3c3f3283045638db.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "b75e8d013336",
                  "label": {
                    "en": {
                      "text": "Beside a well",
                      "audio": "the-thirsty-crow/fbdd845532f498d09b25b6df9d78070d.m4a"
                    },
                    "hi": {
                      "text": "कुएँ के पास",
                      "audio": "the-thirsty-crow/1c68cdd75bca6bf35832f984dad381c4.m4a"
                    },
                    "ta": {
                      "text": "கிணறு அருகே",
                      "audio": "the-thirsty-crow/6cd32ca2cdc2feeeb09d1216b7c66334.m4a"
                    },
                    "kn": {
                      "text": "ಬಾವಿಯ ಪಕ್ಕ",
                      "audio": "the-thirsty-crow/e000e960f214c63e5bf9e062fe573ba8.m4a"
                    },
                    "fr": {
                      "text": "Près d’un puits",
                      "audio": "the-thirsty-crow/d3f55d3339b3b67cb099983ad711f638.m4a"
                    },
                    "es": {
                      "text": "Junto a un pozo",
                      "audio": "the-thirsty-crow/ec2956605aecdac9d99f23fde00d9f42.m4a"
                    },
                    "de": {
                      "text": "Neben einem Brunnen",
                      "audio": "the-thirsty-crow/45053e947f2947ae29935612dcfc6aa2.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "e3083884c4a3",
                  "label": {
                    "en": {
                      "text": "Beside a hut",
                      "audio": "the-thirsty-crow/3c78fb9af693cf6632b44a171194ac70.m4a"
                    },
                    "hi": {
                      "text": "झोपड़ी के पास",
                      "audio": "the-thirsty-crow/5a6a81580b2741ce70be84044165ce44.m4a"
                    },
                    "ta": {
                      "text": "குடிசை அருகே",
                      "audio": "the-thirsty-crow/65c5b821e812e6fabba59620e03a82fe.m4a"
                    },
                    "kn": {
                      "text": "ಗುಡಿಸಲಿನ ಪಕ್ಕ",
                      "audio": "the-thirsty-crow/eb0cc534cbdbe8a8a2808a944845f340.m4a"
                    },
                    "fr": {
                      "text": "Près d’une cabane",
                      "audio": "the-thirsty-crow/475b9b3fb89cfa7089ba6fce6433b73c.m4a"
                    },
                    "es": {
                      "text": "Junto a una choza",
                      "audio": "the-thirsty-crow/cb1028b429a86dc671bb261a32769a15.m4a"
                    },
                    "de": {
                      "text": "Neben einer Hütte",
                      "audio": "the-thirsty-crow/d7fdd98c11a85131cb287e5aed4e9f52.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "e3083884c4a3"
            },
            {
              "id": "the-thirsty-crow-6-8-3",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Why could Kala not drink straight away?",
                  "audio": "the-thirsty-crow/87237cf0afcfd9a1d922ab8434c05e38.m4a"
                },
                "hi": {
                  "text": "कला तुरंत पानी क्यों नहीं पी पाई?",
                  "audio": "the-thirsty-crow/104df0dbbd75984440dbbd2cd272d2c7.m4a"
                },
                "ta": {
                  "text": "கலாவால் ஏன் உடனே தண்ணீர் குடிக்க முடியவில்லை?",
                  "audio": "the-thirsty-crow/1f6e6d98ad3f6bf73d32386e9c2907b6.m4a"
                },
                "kn": {
                  "text": "ಕಲಾಗೆ ತಕ್ಷಣ ನೀರು ಕುಡಿಯಲು ಏಕೆ ಆಗಲಿಲ್ಲ?",
                  "audio": "the-thirsty-crow/4735e3111ef787bff866e43466bb0130.m4a"
                },
                "fr": {
                  "text": "Pourquoi Kala n’a-t-elle pas pu boire tout de suite ?",
                  "audio": "the-thirsty-crow/fcb1b5b062a02df2abf8ea4c733387a8.m4a"
                },
                "es": {
                  "text": "¿Por qué no pudo Kala beber enseguida?",
                  "audio": "the-thirsty-crow/5eb4f049df0539962058fcb8a528fb18.m4a"
                },
                "de": {
                  "text": "Warum konnte Kala nicht gleich trinken?",
                  "audio": "the-thirsty-crow/7310750f47cc2553e4a245fbc8cfefe7.m4a"
                }
              },
              "answers": [
                {
                  "id": "32fe9ee74671",
                  "label": {
                    "en": {
                      "text": "The water was too hot",
                      "audio": "the-thirsty-crow/a170712f57a78940c8b69c05cd76e845.m4a"
                    },
                    "hi": {
                      "text": "पानी बहुत गरम था",
                      "audio": "the-thirsty-crow/50738fff1daa52070bbe05b369856d28.m4a"
                    },
                    "ta": {
                      "text": "தண்ணீர் சூடாக இருந்தது",
                      "audio": "the-thirsty-crow/af2d85e7ac068e9bf132965a465025c1.m4a"
                    },
                    "kn": {
                      "text": "ನೀರು ತುಂಬಾ ಬಿಸಿಯಾಗಿತ್ತು",
                      "audio": "the-thirsty-crow/589d61cea2c67ed0cd836ff43de74110.m4a"
                    },
                    "fr": {
                      "text": "L’eau était trop chaude",
                      "audio": "the-thirsty-crow/803e74a4f4b33bd12176c6c5b93e0ed7.m4a"
                    },
                    "es": {
                      "text": "El agua estaba muy caliente",
                      "audio": "the-thirsty-crow/6f92d7b682481cb267bfd352270ebe82.m4a"
                    },
                    "de": {
                      "text": "Das Wasser war zu heiß",
                      "audio": "the-thirsty-crow/3f6c0fb9d8d800120c8d609d04864c31.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "80173b9e4739",
                  "label": {
                    "en": {
                      "text": "The water was too low",
                      "audio": "the-thirsty-crow/f469ad127fa5faccce2d414f0f1d0ad2.m4a"
                    },
                    "hi": {
                      "text": "पानी बहुत नीचे था",
                      "audio": "the-thirsty-crow/7d68ac236f5c04bcb5d7adbffda6ce88.m4a"
                    },
                    "ta": {
                      "text": "தண்ணீர் அடியில் இருந்தது",
                      "audio": "the-thirsty-crow/335953dc5339fc482fe49a6ab0e4e255.m4a"
                    },
                    "kn": {
                      "text": "ನೀರು ತುಂಬಾ ಕೆಳಗಿತ್ತು",
                      "audio": "the-thirsty-crow/50b7a421bbd1a62cf13d73211cc39645.m4a"
                    },
                    "fr": {
                      "text": "L’eau était trop basse",
                      "audio": "the-thirsty-crow/5b44fbd41eae319967be37d2f244b736.m4a"
                    },
                    "es": {
                      "text": "El agua estaba muy abajo",
                      "audio": "the-thirsty-crow/e0d09dc3a5db1c06800e289e500fa8af.m4a"
                    },
                    "de": {
                      "text": "Das Wasser stand zu niedrig",
                      "audio": "the-thirsty-crow/9cd18f16636590978db77f748017bc13.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "a51d83918bd4",
                  "label": {
                    "en": {
                      "text": "The pot had a lid",
                      "audio": "the-thirsty-crow/482b46cbbddc24bc8cfdc4cde8e89b36.m4a"
                    },
                    "hi": {
                      "text": "घड़े पर ढक्कन लगा था",
                      "audio": "the-thirsty-crow/dfb62d5c52d2ba2ac284e5b478074591.m4a"
                    },
                    "ta": {
                      "text": "பானை மூடி இருந்தது",
                      "audio": "the-thirsty-crow/99bf2229c259730544baf28afc86fda3.m4a"
                    },
                    "kn": {
                      "text": "ಮಡಕೆಗೆ ಮುಚ್ಚಳ ಇತ್ತು",
                      "audio": "the-thirsty-crow/153971723c88ac7f8c96441bcde0a5c0.m4a"
                    },
                    "fr": {
                      "text": "La cruche était fermée",
                      "audio": "the-thirsty-crow/09460f1f9f1bdf9b502c52357f98b8b3.m4a"
                    },
                    "es": {
                      "text": "El cántaro tenía tapa",
                      "audio": "the-thirsty-crow/91460c2c31bf35d27ef23ccf250c3823.m4a"
                    },
                    "de": {
                      "text": "Der Krug hatte einen Deckel",
                      "audio": "the-thirsty-crow/9c4180dd73511effe34b3cea331a650e.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "80173b9e4739"
            },
            {
              "id": "the-thirsty-crow-6-8-4",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What happened when Kala pushed the pot?",
                  "audio": "the-thirsty-crow/ff8e56b083e3538fc43851933234a9fc.m4a"
                },
                "hi": {
                  "text": "कला ने घड़े को धक्का दिया, तो क्या हुआ?",
                  "audio": "the-thirsty-crow/692fe8a2dcc3bbdd7d0eb927c33ba50d.m4a"
                },
                "ta": {
                  "text": "கலா பானையைத் தள்ளியபோது என்ன நடந்தது?",
                  "audio": "the-thirsty-crow/29a64703060809b95ac3bc1b28c4b9a9.m4a"
                },
                "kn": {
                  "text": "ಕಲಾ ಮಡಕೆಯನ್ನು ತಳ್ಳಿದಾಗ ಏನಾಯಿತು?",
                  "audio": "the-thirsty-crow/86eda704c20ad9d1f3079e38d4f9fbda.m4a"
                },
                "fr": {
                  "text": "Que s’est-il passé quand Kala a poussé la cruche ?",
                  "audio": "the-thirsty-crow/b4650f4f7a6690fdd921760514851aef.m4a"
                },
                "es": {
                  "text": "¿Qué pasó cuando Kala empujó el cántaro?",
                  "audio": "the-thirsty-crow/ab74e59f6648690aad89b36c45eb5ea4.m4a"
                },
                "de": {
                  "text": "Was geschah, als Kala gegen den Krug drückte?",
                  "audio": "the-thirsty-crow/4cd7d2d6694fe27855b5c7d6cf2e197b.m4a"
                }
              },
              "answers": [
                {
                  "id": "0fcdcd65d40b",
                  "label": {
                    "en": {
                      "text": "The water spilled",
                      "audio": "the-thirsty-crow/74cf554701dd0568c57d699ca10bb534.m4a"
                    },
                    "hi": {
                      "text": "थोड़ा पानी छलक गया",
                      "audio": "the-thirsty-crow/128bcf390badab324599dd84b67304a1.m4a"
                    },
                    "ta": {
                      "text": "தண்ணீர் சிந்தியது",
                      "audio": "the-thirsty-crow/be2e8773241d4d843b5bf9caedae2454.m4a"
                    },
                    "kn": {
                      "text": "ನೀರು ಚೆಲ್ಲಿತು",
                      "audio": "the-thirsty-crow/3f8ca368de0427d2593eb1654991587f.m4a"
                    },
                    "fr": {
                      "text": "L’eau s’est renversée",
                      "audio": "the-thirsty-crow/b778684ab8a0da7e6ac991312b57bf45.m4a"
                    },
                    "es": {
                      "text": "El agua se derramó",
                      "audio": "the-thirsty-crow/4fb2bd4c71812477a1476ae1ba362fe0.m4a"
                    },
                    "de": {
                      "text": "Das Wasser lief aus",
                      "audio": "the-thirsty-crow/d2f3f9a36186dfed39c51f049f13769a.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "3a2d46f5ee77",
                  "label": {
                    "en": {
                      "text": "Kala fell on her tail",
                      "audio": "the-thirsty-crow/53c1efe63968f5a75d20d6dd9108affe.m4a"
                    },
                    "hi": {
                      "text": "कला ख़ुद लुढ़क गई",
                      "audio": "the-thirsty-crow/a83a215dc5618aeb9a1e4abb1d022c12.m4a"
                    },
                    "ta": {
                      "text": "கலா கீழே விழுந்தது",
                      "audio": "the-thirsty-crow/0fdb44c8f6e9bcd451c46bed046edbdb.m4a"
                    },
                    "kn": {
                      "text": "ಕಲಾ ಕೆಳಗೆ ಬಿತ್ತು",
                      "audio": "the-thirsty-crow/8030a48375a0724b718cf0d94b8cc551.m4a"
                    },
                    "fr": {
                      "text": "Kala est tombée en arrière",
                      "audio": "the-thirsty-crow/be4ca2e95f98e7696e2fe061392c287d.m4a"
                    },
                    "es": {
                      "text": "Kala cayó patas arriba",
                      "audio": "the-thirsty-crow/6ca98099b962ca3ea7d84a5ae047abc6.m4a"
                    },
                    "de": {
                      "text": "Kala kippte selbst um",
                      "audio": "the-thirsty-crow/0d97e6fd58bda886798c610277e9af23.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f88f86488b34",
                  "label": {
                    "en": {
                      "text": "The pot cracked",
                      "audio": "the-thirsty-crow/59056686b910e25af07cf07501314039.m4a"
                    },
                    "hi": {
                      "text": "घड़ा चटक गया",
                      "audio": "the-thirsty-crow/82aff2243259c9da95acd106f050023d.m4a"
                    },
                    "ta": {
                      "text": "பானையில் விரிசல் விழுந்தது",
                      "audio": "the-thirsty-crow/323d66f5d655e05cad81feac334c5c3b.m4a"
                    },
                    "kn": {
                      "text": "ಮಡಕೆ ಬಿರುಕು ಬಿಟ್ಟಿತು",
                      "audio": "the-thirsty-crow/1a4799dbcec31592f24d8947c79528bf.m4a"
                    },
                    "fr": {
                      "text": "La cruche s’est fendue",
                      "audio": "the-thirsty-crow/2d8ec59c011cdf5a8083a68414041601.m4a"
                    },
                    "es": {
                      "text": "El cántaro se rompió",
                      "audio": "the-thirsty-crow/3cb1cffacff69d01c1ecfb94cdee1bfd.m4a"
                    },
                    "de": {
                      "text": "Der Krug bekam Risse",
                      "audio": "the-thirsty-crow/3ae0bb4516336574690683e59abb4c1e.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "3a2d46f5ee77"
            },
            {
              "id": "the-thirsty-crow-6-8-5",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What did Chinni bring to help Kala?",
                  "audio": "the-thirsty-crow/06e60d80ffb27a976caac4f49be93214.m4a"
                },
                "hi": {
                  "text": "कला की मदद के लिए चिन्नी क्या लाई?",
                  "audio": "the-thirsty-crow/14f9c57e8bc8a38b08625076a95dca80.m4a"
                },
                "ta": {
                  "text": "கலாவுக்கு உதவ சின்னி என்ன கொண்டு வந்தது?",
                  "audio": "the-thirsty-crow/d111ebc9c52cd09d5182f150af036716.m4a"
                },
                "kn": {
                  "text": "ಕಲಾಗೆ ಸಹಾಯ ಮಾಡಲು ಚಿನ್ನಿ ಏನು ತಂದಿತು?",
                  "audio": "the-thirsty-crow/68e49bb5d2d344b3c391cdabc7dc216e.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce que Tchinni a apporté pour aider Kala ?",
                  "audio": "the-thirsty-crow/9a9ff3e0c5f1b3383a1b05b7b688e823.m4a"
                },
                "es": {
                  "text": "¿Qué trajo Chinni para ayudar a Kala?",
                  "audio": "the-thirsty-crow/6523583a78f569dda4182d161e9c2fcb.m4a"
                },
                "de": {
                  "text": "Was brachte Tschinni, um Kala zu helfen?",
                  "audio": "the-thirsty-crow/7a328861f2bb79831ae94800a5a948f8.m4a"
                }
              },
              "answers": [
                {
                  "id": "0220be5285a2",
                  "label": {
                    "en": {
                      "text": "One little pebble",
                      "audio": "the-thirsty-crow/3b96c329799e91144be9065ec3c62dfa.m4a"
                    },
                    "hi": {
                      "text": "एक नन्हा कंकड़",
                      "audio": "the-thirsty-crow/ed502b3e357c93818d19b9df0ac86a8e.m4a"
                    },
                    "ta": {
                      "text": "ஒரு குட்டிக் கல்",
                      "audio": "the-thirsty-crow/5ee231e1269ff5549b815787d06da124.m4a"
                    },
                    "kn": {
                      "text": "ಒಂದು ಪುಟ್ಟ ಕಲ್ಲು",
                      "audio": "the-thirsty-crow/6a499f7619c1018a5e6f19ccf1004067.m4a"
                    },
                    "fr": {
                      "text": "Un petit caillou",
                      "audio": "the-thirsty-crow/2bbf617d1f1ad0452b5ba485761107c6.m4a"
                    },
                    "es": {
                      "text": "Una piedrita diminuta",
                      "audio": "the-thirsty-crow/7529fc99417eba240e086c478717ede9.m4a"
                    },
                    "de": {
                      "text": "Einen kleinen Kiesel",
                      "audio": "the-thirsty-crow/c75c9faf6899f69809a275cf6abbd513.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "6ad29a505597",
                  "label": {
                    "en": {
                      "text": "One green leaf",
                      "audio": "the-thirsty-crow/bc50b17329d3b299e04bdafb4fe8d4c2.m4a"
                    },
                    "hi": {
                      "text": "एक ताज़ा हरा पत्ता",
                      "audio": "the-thirsty-crow/baba843cc604f1e251e78b8b04cec2c1.m4a"
                    },
                    "ta": {
                      "text": "ஒரு பச்சை இலை",
                      "audio": "the-thirsty-crow/df1a9eb80292c8c663a5b4cc24a65ff4.m4a"
                    },
                    "kn": {
                      "text": "ಒಂದು ಹಸಿರು ಎಲೆ",
                      "audio": "the-thirsty-crow/e8ab4fac475e30e98e77eb76c5d8f682.m4a"
                    },
                    "fr": {
                      "text": "Une feuille verte",
                      "audio": "the-thirsty-crow/4983bad438548b4069cd8a1840c3d665.m4a"
                    },
                    "es": {
                      "text": "Una hojita verde",
                      "audio": "the-thirsty-crow/8d86a863f1f730a188db739d5dcea3ca.m4a"
                    },
                    "de": {
                      "text": "Ein grünes Blatt",
                      "audio": "the-thirsty-crow/d87dfe6102c5a2ee3788a70fc90fbdab.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "dd591f611beb",
                  "label": {
                    "en": {
                      "text": "One long, thin straw",
                      "audio": "the-thirsty-crow/9ff11c01f888c9b993c995bd44c23e59.m4a"
                    },
                    "hi": {
                      "text": "एक लंबा तिनका",
                      "audio": "the-thirsty-crow/ab3ad4bbc00085652c1e243063554555.m4a"
                    },
                    "ta": {
                      "text": "ஒரு நீளமான வைக்கோல்",
                      "audio": "the-thirsty-crow/72233163da94d5a0e875d68ae3d33df9.m4a"
                    },
                    "kn": {
                      "text": "ಒಂದು ಉದ್ದ ಹುಲ್ಲುಕಡ್ಡಿ",
                      "audio": "the-thirsty-crow/4b5f78730dc3d8c2ddac50f555fff9e3.m4a"
                    },
                    "fr": {
                      "text": "Une longue paille",
                      "audio": "the-thirsty-crow/ce95fd5544d09d1b6f9ce5e3fa22c7cd.m4a"
                    },
                    "es": {
                      "text": "Una brizna de paja seca",
                      "audio": "the-thirsty-crow/7b7544903229ba14a39dbefb233830b7.m4a"
                    },
                    "de": {
                      "text": "Einen langen Strohhalm",
                      "audio": "the-thirsty-crow/e057be70e09ad475cf494718ea0855dd.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "0220be5285a2"
            }
          ]
        },
        "9-12": {
          "id": "the-thirsty-crow-9-12",
          "questions": [
            {
              "id": "the-thirsty-crow-9-12-1",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "What did Kala hope was not in the pot?",
                  "audio": "the-thirsty-crow/eeaf2ad367a2425800386a24b3518f14.m4a"
                },
                "hi": {
                  "text": "कला को घड़े में क्या निकलने का डर था?",
                  "audio": "the-thirsty-crow/6dbcf89cdac054d2dda280fe262babda.m4a"
                },
                "ta": {
                  "text": "பானையில் எது இருக்கக் கூடாது என்று கலா நினைத்தது?",
                  "audio": "the-thirsty-crow/6383fd6ce5bf0f3f111441a28a15e91f.m4a"
                },
                "kn": {
                  "text": "ಮಡಕೆಯಲ್ಲಿ ಏನು ಇರಬಾರದು ಎಂದು ಕಲಾ ಬಯಸಿತು?",
                  "audio": "the-thirsty-crow/99f1755676084f9259ba80d18de47e28.m4a"
                },
                "fr": {
                  "text": "Qu’est-ce que Kala espérait ne pas trouver dans la cruche ?",
                  "audio": "the-thirsty-crow/61d0db83153dad2532ba114c83f6070a.m4a"
                },
                "es": {
                  "text": "¿Qué no quería encontrar Kala en el cántaro?",
                  "audio": "the-thirsty-crow/0a27d8bd9f847ba54a06f352ea8b70f0.m4a"
                },
                "de": {
                  "text": "Was wollte Kala auf keinen Fall im Krug finden?",
                  "audio": "the-thirsty-crow/15dd2c011757c224bc6751fb4d08b12f.m4a"
                }
              },
              "answers": [
                {
                  "id": "4195d56c4b95",
                  "label": {
                    "en": {
                      "text": "Sour pickles",
                      "audio": "the-thirsty-crow/7cfc98cf72a774176b7b18b0c5145d98.m4a"
                    },
                    "hi": {
                      "text": "खट्टा अचार",
                      "audio": "the-thirsty-crow/27b07c22789fa8b1efc01a3984911921.m4a"
                    },
                    "ta": {
                      "text": "கார ஊறுகாய்",
                      "audio": "the-thirsty-crow/e539991afc6264a6763acec73260e530.m4a"
                    },
                    "kn": {
                      "text": "ಖಾರದ ಉಪ್ಪಿನಕಾಯಿ",
                      "audio": "the-thirsty-crow/1b417afd33be20bd18ca494011021b54.m4a"
                    },
                    "fr": {
                      "text": "Des cornichons",
                      "audio": "the-thirsty-crow/6668adecd5153be60b14f2344896a637.m4a"
                    },
                    "es": {
                      "text": "Unos pepinillos",
                      "audio": "the-thirsty-crow/03d15f0ef40e0287e7d81ab5d8fc39ed.m4a"
                    },
                    "de": {
                      "text": "Saure Gurken",
                      "audio": "the-thirsty-crow/74a0f1410faf660405bd31a95025a3b7.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "b0af061481c3",
                  "label": {
                    "en": {
                      "text": "Dry lentils",
                      "audio": "the-thirsty-crow/7ffe53d35c30e87d530c1eecb05e6408.m4a"
                    },
                    "hi": {
                      "text": "सूखी दाल",
                      "audio": "the-thirsty-crow/4864455e5a3263d29d72b00e563c87c3.m4a"
                    },
                    "ta": {
                      "text": "காய்ந்த பருப்பு",
                      "audio": "the-thirsty-crow/f4cad20d3c762e5b7692f36d7d82d4b5.m4a"
                    },
                    "kn": {
                      "text": "ಒಣಗಿದ ಬೇಳೆ",
                      "audio": "the-thirsty-crow/baaad9890fa39a12b485f7f858a25dfa.m4a"
                    },
                    "fr": {
                      "text": "Des lentilles",
                      "audio": "the-thirsty-crow/3df72df72def60120bcfc2bde89fce85.m4a"
                    },
                    "es": {
                      "text": "Unas lentejas",
                      "audio": "the-thirsty-crow/861a295d97085e186b49443582e4a338.m4a"
                    },
                    "de": {
                      "text": "Trockene Linsen",
                      "audio": "the-thirsty-crow/24a9fc22d72049c82553183a2394bd2a.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f0340a81ca68",
                  "label": {
                    "en": {
                      "text": "Hot chillies",
                      "audio": "the-thirsty-crow/6a1d63510eaff689a5e6db717e5010d0.m4a"
                    },
                    "hi": {
                      "text": "तीखी मिर्च",
                      "audio": "the-thirsty-crow/94b8c5d511c23a8d4eb4061776ce5fc6.m4a"
                    },
                    "ta": {
                      "text": "பச்சை மிளகாய்",
                      "audio": "the-thirsty-crow/e66def7376a2ccb11300fe51214b0d81.m4a"
                    },
                    "kn": {
                      "text": "ಹಸಿರು ಮೆಣಸಿನಕಾಯಿ",
                      "audio": "the-thirsty-crow/b1030ca48cdd89c90e9232afdc704752.m4a"
                    },
                    "fr": {
                      "text": "Des piments forts",
                      "audio": "the-thirsty-crow/d0ca255005f1d3b8b143b2e3f975d3a5.m4a"
                    },
                    "es": {
                      "text": "Unos chiles picantes",
                      "audio": "the-thirsty-crow/2f97c2a2c88a94078b1c72f36471f779.m4a"
                    },
                    "de": {
                      "text": "Scharfe Chilis",
                      "audio": "the-thirsty-crow/4a279bf7ff6a02457468d153cd66115b.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "4195d56c4b95"
            },
            {
              "id": "the-thirsty-crow-9-12-2",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "How did the first pebble get into the pot?",
                  "audio": "the-thirsty-crow/bf70857ac45df87f5791b8ad9e48d853.m4a"
                },
                "hi": {
                  "text": "पहला कंकड़ घड़े में कैसे पहुँचा?",
                  "audio": "the-thirsty-crow/3b8d6c9d692469ff5485a1c9669262ba.m4a"
                },
                "ta": {
                  "text": "முதல் கல் பானைக்குள் எப்படி விழுந்தது?",
                  "audio": "the-thirsty-crow/92f2eeb74bca7ceedcb905180ef6c892.m4a"
                },
                "kn": {
                  "text": "ಮೊದಲ ಕಲ್ಲು ಮಡಕೆಯೊಳಗೆ ಹೇಗೆ ಬಿತ್ತು?",
                  "audio": "the-thirsty-crow/5949db0c6d25b3dc45130231161ab0f3.m4a"
                },
                "fr": {
                  "text": "Comment le premier caillou est-il arrivé dans la cruche ?",
                  "audio": "the-thirsty-crow/d368f69a20e1ecd7ef87b3734480a406.m4a"
                },
                "es": {
                  "text": "¿Cómo llegó la primera piedrita al cántaro?",
                  "audio": "the-thirsty-crow/825edbd4b5238aa795e2579861ab02b4.m4a"
                },
                "de": {
                  "text": "Wie kam der erste Kiesel in den Krug?",
                  "audio": "the-thirsty-crow/bb191f7b0c6c1fa1a8e8b4b8f3c9253c.m4a"
                }
              },
              "answers": [
                {
                  "id": "38aa91be93ae",
                  "label": {
                    "en": {
                      "text": "The wind blew it",
                      "audio": "the-thirsty-crow/07aca278fc45808a6c18c8a37c3d6176.m4a"
                    },
                    "hi": {
                      "text": "हवा के झोंके से",
                      "audio": "the-thirsty-crow/82d86c5f98be8170e58a7a5e76dc4548.m4a"
                    },
                    "ta": {
                      "text": "காற்று அடித்ததால்",
                      "audio": "the-thirsty-crow/f7f32ceb020127ad7ffa0bf919272c42.m4a"
                    },
                    "kn": {
                      "text": "ಗಾಳಿ ಬೀಸಿದ್ದರಿಂದ",
                      "audio": "the-thirsty-crow/e761d41b2f8d6c016e2902cc6447c1c0.m4a"
                    },
                    "fr": {
                      "text": "Le vent l’a poussé",
                      "audio": "the-thirsty-crow/be0eb104ca3e011d663b26b542fbeff9.m4a"
                    },
                    "es": {
                      "text": "El viento la empujó",
                      "audio": "the-thirsty-crow/ef4443bf6d42da9b91152ffeea46fb29.m4a"
                    },
                    "de": {
                      "text": "Der Wind blies ihn hinein",
                      "audio": "the-thirsty-crow/d6ffa7e2bdaf2e3231edeb12a0bcd9fc.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "c8fcf146a470",
                  "label": {
                    "en": {
                      "text": "Chinni dropped it",
                      "audio": "the-thirsty-crow/5703dd73a48c23a801c4e68dadc3ad93.m4a"
                    },
                    "hi": {
                      "text": "चिन्नी की चोंच से",
                      "audio": "the-thirsty-crow/768067117c65d934f5b14027450309b8.m4a"
                    },
                    "ta": {
                      "text": "சின்னி அதைப் போட்டதால்",
                      "audio": "the-thirsty-crow/04fb62875ccf52c05590c4063cd1c447.m4a"
                    },
                    "kn": {
                      "text": "ಚಿನ್ನಿ ಅದನ್ನು ಹಾಕಿದ್ದರಿಂದ",
                      "audio": "the-thirsty-crow/a8080987525e4430d04fba18a76f514c.m4a"
                    },
                    "fr": {
                      "text": "Tchinni l’a lâché",
                      "audio": "the-thirsty-crow/363e1927768c605ddf0a6ec2a85e8282.m4a"
                    },
                    "es": {
                      "text": "Chinni la dejó caer",
                      "audio": "the-thirsty-crow/9aeae5d147bb509b64ffdac1ce1694fb.m4a"
                    },
                    "de": {
                      "text": "Tschinni warf ihn",
                      "audio": "the-thirsty-crow/bf259079d0e0dde1230c43f88ee5c08c.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "dfd7f97ff6bc",
                  "label": {
                    "en": {
                      "text": "Kala kicked it",
                      "audio": "the-thirsty-crow/ab1fd4329ab5bce62265dbf0cfab8d78.m4a"
                    },
                    "hi": {
                      "text": "कला की ठोकर से",
                      "audio": "the-thirsty-crow/bd790984b41d1f9ed7faceb3f398073d.m4a"
                    },
                    "ta": {
                      "text": "கலா அதை உதைத்ததால்",
                      "audio": "the-thirsty-crow/685ec86d325b317f1ab667d2461e81b2.m4a"
                    },
                    "kn": {
                      "text": "ಕಲಾ ಅದನ್ನು ಒದ್ದಿದ್ದರಿಂದ",
                      "audio": "the-thirsty-crow/a71b4d5fc80c1569b0909ce4aad2d9d8.m4a"
                    },
                    "fr": {
                      "text": "Kala a tapé dedans",
                      "audio": "the-thirsty-crow/4c68547d82cff881a1f3bbb2218a557e.m4a"
                    },
                    "es": {
                      "text": "Kala le dio una patada",
                      "audio": "the-thirsty-crow/6d9a074556ea7c6e3c7bc36ed88af7e4.m4a"
                    },
                    "de": {
                      "text": "Kala trat dagegen",
                      "audio": "the-thirsty-crow/7ea5b68e82133b06d291c150990ca8fb.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "dfd7f97ff6bc"
            },
            {
              "id": "the-thirsty-crow-9-12-3",
              "kind": "text",
              "prompt": {
                "en": {
                  "text": "Why did the water rise in the pot?",
                  "audio": "the-thirsty-crow/d31c79c97604beb527ea24fc05619ae8.m4a"
                },
                "hi": {
                  "text": "घड़े में पानी ऊपर क्यों आया?",
                  "audio": "the-thirsty-crow/84a6278a67da3bd5cebc367667b99bb5.m4a"
                },
                "ta": {
                  "text": "பானையில் தண்ணீர் ஏன் மேலே வந்தது?",
                  "audio": "the-thirsty-crow/ffd872f91942df87868e7102cc3cec95.m4a"
                },
                "kn": {
                  "text": "ಮಡಕೆಯಲ್ಲಿ ನೀರು ಏಕೆ ಮೇಲೆ ಬಂತು?",
                  "audio": "the-thirsty-crow/c9d6ec096d67ced42e8631046bb0072e.m4a"
                },
                "fr": {
                  "text": "Pourquoi l’eau est-elle montée dans la cruche ?",
                  "audio": "the-thirsty-crow/a95903afc0d7910496498704f4255da2.m4a"
                },
                "es": {
                  "text": "¿Por qué subió el agua en el cántaro?",
                  "audio": "the-thirsty-crow/b1d81593152579869d82dd2f001ca776.m4a"
                },
                "de": {
                  "text": "Warum stieg das Wasser im Krug?",
                  "audio": "the-thirsty-crow/cf908571f8e373c24341b84879e4994b.m4a"
                }
              },
              "answers": [
                {
                  "id": "21c13b48f0c4",
                  "label": {
                    "en": {
                      "text": "The pebbles leaked more water",
                      "audio": "the-thirsty-crow/1407a3134eb9e09245c6d9765c6274a4.m4a"
                    },
                    "hi": {
                      "text": "कंकड़ों से पानी निकला",
                      "audio": "the-thirsty-crow/68bb2437d9721915c98bb718ce094f35.m4a"
                    },
                    "ta": {
                      "text": "கற்களிலிருந்து நீர் கசிந்தது",
                      "audio": "the-thirsty-crow/d3c1830cb4360a7f12a6e2202dee093b.m4a"
                    },
                    "kn": {
                      "text": "ಕಲ್ಲುಗಳಿಂದ ನೀರು ಜಿನುಗಿತು",
                      "audio": "the-thirsty-crow/3b54e28ec086089110d2ed59f7285be8.m4a"
                    },
                    "fr": {
                      "text": "Les cailloux libéraient de l’eau",
                      "audio": "the-thirsty-crow/43951ad7fc859dcb1ce3f414cb875470.m4a"
                    },
                    "es": {
                      "text": "Las piedritas soltaban más agua",
                      "audio": "the-thirsty-crow/51dd6a5942401f220c543d4e064f2b17.m4a"
                    },
                    "de": {
                      "text": "Die Kiesel gaben Wasser ab",
                      "audio": "the-thirsty-crow/2075583f5c08ec0d4417a122b8b1b807.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "3ba4c7213eee",
                  "label": {
                    "en": {
                      "text": "The pebbles warmed it up",
                      "audio": "the-thirsty-crow/ce0d9a148694401cfe55906b1f436e03.m4a"
                    },
                    "hi": {
                      "text": "कंकड़ों ने उसे गरम किया",
                      "audio": "the-thirsty-crow/89af58d884c2d288c1a41c243d508b6d.m4a"
                    },
                    "ta": {
                      "text": "கற்கள் அதைச் சூடாக்கின",
                      "audio": "the-thirsty-crow/a6fc45e49083cfc9c3801a69415adf61.m4a"
                    },
                    "kn": {
                      "text": "ಕಲ್ಲುಗಳು ಅದನ್ನು ಬಿಸಿಮಾಡಿದವು",
                      "audio": "the-thirsty-crow/21a1ff86ba0def001b00587edf387ea4.m4a"
                    },
                    "fr": {
                      "text": "Les cailloux la réchauffaient",
                      "audio": "the-thirsty-crow/371467f7a4249d59af20cbf9056db75f.m4a"
                    },
                    "es": {
                      "text": "Las piedritas la calentaban",
                      "audio": "the-thirsty-crow/409142c766105c4bdf8dc2b33672677c.m4a"
                    },
                    "de": {
                      "text": "Die Kiesel wärmten es",
                      "audio": "the-thirsty-crow/a3690569861152dc5c064d02cd06a65b.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "bf79d8904bf2",
                  "label": {
                    "en": {
                      "text": "The pebbles took up space",
                      "audio": "the-thirsty-crow/38d6d0b83b445f585d089018282b8501.m4a"
                    },
                    "hi": {
                      "text": "कंकड़ों ने जगह घेर ली",
                      "audio": "the-thirsty-crow/e19af6a904d2714d22a92cd0f165170d.m4a"
                    },
                    "ta": {
                      "text": "கற்கள் இடத்தை அடைத்தன",
                      "audio": "the-thirsty-crow/234585d04dc497296940ab77dafff81b.m4a"
                    },
                    "kn": {
                      "text": "ಕಲ್ಲುಗಳು ಜಾಗ ಹಿಡಿದವು",
                      "audio": "the-thirsty-crow/29a97db0a18f9dc4173d75b14740ec1d.m4a"
                    },
                    "fr": {
                      "text": "Les cailloux prenaient sa place",
                      "audio": "the-thirsty-crow/bf4b6ecd4b71acd69ffa83c27fc6853d.m4a"
                    },
                    "es": {
                      "text": "Las piedritas ocupaban espacio",
                      "audio": "the-thirsty-crow/9603be32ce97612fdcf48f28476c9a53.m4a"
                    },
                    "de": {
                      "text": "Die Kiesel brauchten Platz",
                      "audio": "the-thirsty-crow/2b7137bef7f0f04db3b7357532255439.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "bf79d8904bf2"
            },
            {
              "id": "the-thirsty-crow-9-12-4",
              "kind": "deeper",
              "prompt": {
                "en": {
                  "text": "If you had no pebbles, what would you drop in to raise the water?",
                  "audio": "the-thirsty-crow/d623781bcdc5132eddb5a55631a15efe.m4a"
                },
                "hi": {
                  "text": "कंकड़ न हों, तो पानी ऊपर लाने के लिए तुम्हें क्या डालना चाहिए?",
                  "audio": "the-thirsty-crow/8f962fb54029d381bd1bffb6e7adf382.m4a"
                },
                "ta": {
                  "text": "கற்கள் இல்லாவிட்டால், தண்ணீரை மேலே கொண்டு வர நீ எதைப் போடுவாய்?",
                  "audio": "the-thirsty-crow/6ccb67b89e6f686f00a33331fd4c18ea.m4a"
                },
                "kn": {
                  "text": "ಕಲ್ಲುಗಳು ಇಲ್ಲದಿದ್ದರೆ, ನೀರು ಮೇಲೆ ಬರಲು ನೀನು ಏನು ಹಾಕುತ್ತೀಯ?",
                  "audio": "the-thirsty-crow/a79b16f53b86615fa79c49e9de790acd.m4a"
                },
                "fr": {
                  "text": "Sans cailloux, que mettrais-tu dans la cruche pour faire monter l’eau ?",
                  "audio": "the-thirsty-crow/8abbe5ee6fd8d6490ea86dfb6b5baf0a.m4a"
                },
                "es": {
                  "text": "Si no tuvieras piedritas, ¿qué echarías para hacer subir el agua?",
                  "audio": "the-thirsty-crow/6cb71916403d81030fb3ae1848c20d9c.m4a"
                },
                "de": {
                  "text": "Was würdest du statt der Kiesel hineinwerfen, damit das Wasser steigt?",
                  "audio": "the-thirsty-crow/99429614c84c831026cfdd169bd3cede.m4a"
                }
              },
              "answers": [
                {
                  "id": "2d3a802c4c08",
                  "label": {
                    "en": {
                      "text": "Glass marbles",
                      "audio": "the-thirsty-crow/dcd2213e511c885dfb90a192a194147c.m4a"
                    },
                    "hi": {
                      "text": "काँच के कंचे",
                      "audio": "the-thirsty-crow/7931ea32b628a39c422307b47f098450.m4a"
                    },
                    "ta": {
                      "text": "கோலிக் குண்டுகள்",
                      "audio": "the-thirsty-crow/5570b9918f7e2933f6679a15ed372ba9.m4a"
                    },
                    "kn": {
                      "text": "ಗಾಜಿನ ಗೋಲಿಗಳು",
                      "audio": "the-thirsty-crow/29d20c151d0458f0eddd352c4b7eb440.m4a"
                    },
                    "fr": {
                      "text": "Des billes de verre",
                      "audio": "the-thirsty-crow/12069fd9f3f7462aa842e4d932cfb91f.m4a"
                    },
                    "es": {
                      "text": "Canicas de vidrio",
                      "audio": "the-thirsty-crow/9799275cff13393bcc5836af61156c9e.m4a"
                    },
                    "de": {
                      "text": "Murmeln aus Glas",
                      "audio": "the-thirsty-crow/55b4ed17e9b1d59b6b0b66b96da256d0.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "673a16710c46",
                  "label": {
                    "en": {
                      "text": "Dry leaves",
                      "audio": "the-thirsty-crow/39aed951ae9c4a9bf50d977d18e31080.m4a"
                    },
                    "hi": {
                      "text": "सूखे पत्ते",
                      "audio": "the-thirsty-crow/bc2090c45aa2254ff4b24a9380e795f6.m4a"
                    },
                    "ta": {
                      "text": "காய்ந்த இலைகள்",
                      "audio": "the-thirsty-crow/5afe30d2431d4c679cc1ed3789d7405b.m4a"
                    },
                    "kn": {
                      "text": "ಒಣಗಿದ ಎಲೆಗಳು",
                      "audio": "the-thirsty-crow/377458f2f5faf8e9197129a6a313d2c9.m4a"
                    },
                    "fr": {
                      "text": "Des feuilles sèches",
                      "audio": "the-thirsty-crow/4695d5c3e78988f0fa6d1a986633bb71.m4a"
                    },
                    "es": {
                      "text": "Hojas secas",
                      "audio": "the-thirsty-crow/7dbac075485c58babfd2bd3f0b19980b.m4a"
                    },
                    "de": {
                      "text": "Trockene Blätter",
                      "audio": "the-thirsty-crow/31ab3b6c63f769daf89bf1adca85a311.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "c8ffb7610187",
                  "label": {
                    "en": {
                      "text": "Balls of cotton",
                      "audio": "the-thirsty-crow/3604a6190bfb5e765651c642e7a48cd8.m4a"
                    },
                    "hi": {
                      "text": "रुई के गोले",
                      "audio": "the-thirsty-crow/792ea6514a737b0f91bc07d33c78f37f.m4a"
                    },
                    "ta": {
                      "text": "பஞ்சு உருண்டைகள்",
                      "audio": "the-thirsty-crow/628b78a87f8e342ac6b663c6a616c5ba.m4a"
                    },
                    "kn": {
                      "text": "ಹತ್ತಿಯ ಉಂಡೆಗಳು",
                      "audio": "the-thirsty-crow/e43ba208bc12d86b45163d8b54e111a7.m4a"
                    },
                    "fr": {
                      "text": "Des boules de coton",
                      "audio": "the-thirsty-crow/ae056e8a09bdb5b3b687951cfb8101f7.m4a"
                    },
                    "es": {
                      "text": "Bolitas de algodón",
                      "audio": "the-thirsty-crow/fdf705d5a3b8cc106aaf930aa610b761.m4a"
                    },
                    "de": {
                      "text": "Bällchen aus Watte",
                      "audio": "the-thirsty-crow/4c8356a292d416da98c335c16ac8f6f8.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "2d3a802c4c08"
            },
            {
              "id": "the-thirsty-crow-9-12-5",
              "kind": "deeper",
              "prompt": {
                "en": {
                  "text": "Why did Kala keep going when her wings ached?",
                  "audio": "the-thirsty-crow/df3760951b67cab5f399fadbc1c63db5.m4a"
                },
                "hi": {
                  "text": "पंख दुखने पर भी कला क्यों नहीं रुकी?",
                  "audio": "the-thirsty-crow/a54ce6f367ac2142a04cb4c7a44baac6.m4a"
                },
                "ta": {
                  "text": "சிறகுகள் வலித்தபோதும் கலா ஏன் நிறுத்தவில்லை?",
                  "audio": "the-thirsty-crow/c942ea0702fdb378fe3f36c9d1410320.m4a"
                },
                "kn": {
                  "text": "ರೆಕ್ಕೆ ನೋಯುತ್ತಿದ್ದರೂ ಕಲಾ ಏಕೆ ನಿಲ್ಲಿಸಲಿಲ್ಲ?",
                  "audio": "the-thirsty-crow/30301b9a118c29a4820a02f86ce31a60.m4a"
                },
                "fr": {
                  "text": "Pourquoi Kala a-t-elle continué malgré ses ailes douloureuses ?",
                  "audio": "the-thirsty-crow/5fee9bbfc27e7f2542d863c1e12e3ef7.m4a"
                },
                "es": {
                  "text": "¿Por qué siguió Kala aunque le dolían las alas?",
                  "audio": "the-thirsty-crow/bb42276c1f8d05c59be1c2c6878d8434.m4a"
                },
                "de": {
                  "text": "Warum machte Kala weiter, obwohl ihre Flügel wehtaten?",
                  "audio": "the-thirsty-crow/1d8aebe82576898afbd9e26547ab254b.m4a"
                }
              },
              "answers": [
                {
                  "id": "60dba5a8e708",
                  "label": {
                    "en": {
                      "text": "To teach Chinni a trick",
                      "audio": "the-thirsty-crow/7fb9f160fc73559bab73ec3216c24e83.m4a"
                    },
                    "hi": {
                      "text": "चिन्नी को सिखाने के लिए",
                      "audio": "the-thirsty-crow/856701f1768ede912997c48c7d342596.m4a"
                    },
                    "ta": {
                      "text": "சின்னிக்கு வித்தை கற்றுக்கொடுக்க",
                      "audio": "the-thirsty-crow/5d18af8b940f6ba9b43c9f720265b627.m4a"
                    },
                    "kn": {
                      "text": "ಚಿನ್ನಿಗೆ ಉಪಾಯ ಕಲಿಸಲು",
                      "audio": "the-thirsty-crow/dbb1bfaf3a104639d0647e57815537b7.m4a"
                    },
                    "fr": {
                      "text": "Pour montrer l’astuce à Tchinni",
                      "audio": "the-thirsty-crow/267ab74d45d1ca15582e0207f7506601.m4a"
                    },
                    "es": {
                      "text": "Para enseñarle algo a Chinni",
                      "audio": "the-thirsty-crow/bc0fd512acb091629b3c94b183b49ef0.m4a"
                    },
                    "de": {
                      "text": "Um Tschinni etwas beizubringen",
                      "audio": "the-thirsty-crow/2a6019820210d4bc1f06c339c2e1d299.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "e5a6806efe6d",
                  "label": {
                    "en": {
                      "text": "To keep her promise",
                      "audio": "the-thirsty-crow/1cd783a3a9e387269a78bbf09dd30050.m4a"
                    },
                    "hi": {
                      "text": "अपना वादा निभाने के लिए",
                      "audio": "the-thirsty-crow/c8d4c2907246c8f256f9a78a22d32bec.m4a"
                    },
                    "ta": {
                      "text": "கொடுத்த வாக்கைக் காப்பாற்ற",
                      "audio": "the-thirsty-crow/f88f737dc639cb61014dcdc6568ec3e1.m4a"
                    },
                    "kn": {
                      "text": "ಕೊಟ್ಟ ಮಾತು ಉಳಿಸಿಕೊಳ್ಳಲು",
                      "audio": "the-thirsty-crow/472e50df5a10a92276cb8925b647b904.m4a"
                    },
                    "fr": {
                      "text": "Pour tenir sa promesse",
                      "audio": "the-thirsty-crow/074a7ec220670f40b22f91a3ae2ce7ba.m4a"
                    },
                    "es": {
                      "text": "Para cumplir su promesa",
                      "audio": "the-thirsty-crow/6abd55e072dc09ddb8cb57cd48d550bd.m4a"
                    },
                    "de": {
                      "text": "Um ihr Versprechen zu halten",
                      "audio": "the-thirsty-crow/ed7a58f4406991a332a04c3fc37e3a73.m4a"
                    }
                  },
                  "picture": null
                },
                {
                  "id": "f691917633c0",
                  "label": {
                    "en": {
                      "text": "To help her chicks",
                      "audio": "the-thirsty-crow/e12085ddd691ce5226978e758bccd4f9.m4a"
                    },
                    "hi": {
                      "text": "अपने बच्चों की ख़ातिर",
                      "audio": "the-thirsty-crow/7bd581daa1a19e92c93eeb41ec474fa8.m4a"
                    },
                    "ta": {
                      "text": "தன் குஞ்சுகளுக்கு உதவ",
                      "audio": "the-thirsty-crow/d153ced3bac0fa3fbdfd56fe98b648d2.m4a"
                    },
                    "kn": {
                      "text": "ತನ್ನ ಮರಿಗಳಿಗೆ ಸಹಾಯ ಮಾಡಲು",
                      "audio": "the-thirsty-crow/2cdd89d9eb261ff6f9181ad206474558.m4a"
                    },
                    "fr": {
                      "text": "Pour aider ses petits",
                      "audio": "the-thirsty-crow/ae6be447f62b67681c9b73f33316337e.m4a"
                    },
                    "es": {
                      "text": "Para ayudar a sus polluelos",
                      "audio": "the-thirsty-crow/45b40943d84b9f767f5d3050c3f65b7b.m4a"
                    },
                    "de": {
                      "text": "Um ihren Küken zu helfen",
                      "audio": "the-thirsty-crow/fcca98bea066b505c927eb2221f13ede.m4a"
                    }
                  },
                  "picture": null
                }
              ],
              "rightAnswerId": "e5a6806efe6d"
            }
          ]
        }
      }
    },
    "film": null
  }
];
