cover:
  backdrop: word-shop
  camera: { at: [600, 430], zoom: 1.2 }
  cast:
    counter:
      prop: word-shop-counter
      at: [930, 930]
      size: 1.1
    parrot:
      puppet: word-shop-parrot
      at: [900, 696]
      size: 1.45
      flip: true
      turn: { far-wing: -50, head: 6 }
    nikhil:
      puppet: nikhil-raincoat
      at: [350, 1090]
      size: 1.9
      show: { face: delighted, far-hand: open }
      turn: { head: 4, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -21, far-forearm: -64, far-hand: -10 }
    jar:
      prop: word-jar
      at: [600, 722]
      size: 2
      show: { lid: off, word: none }
    word:
      prop: glowing-word
      at: [600, 630]
      size: 2.2
    rain:
      prop: glowing-word
      at: [590, 400]
      size: 1.3
      show: { word: rain }
    more:
      prop: glowing-word
      at: [680, 270]
      size: 1.1
      show: { word: more }

pages:
  - backdrop: nikhils-hallway
    camera: { at: [600, 480], zoom: 1.12 }
    cast:
      coat:
        prop: nikhils-hung-coat
        at: [836, 346]
        size: 0.9
      suitcase:
        prop: grandmothers-suitcase
        at: [1010, 840]
      grandmother:
        puppet: nikhils-grandmother
        at: [800, 850]
        size: 1.05
        flip: true
        show: { face: eager, near-hand: open, far-hand: open }
        turn: { near-arm: -20, near-forearm: -62, near-hand: -8, far-arm: -52, far-forearm: -34 }
      nikhil:
        puppet: nikhil
        at: [300, 850]
        size: 1.1
        show: { face: shy }
        turn: { head: 6, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10 }
      memory:
        prop: nikhils-memory
        at: [410, 410]
        size: 1.05
    film:
      start:
        grandmother: { at: [1040, 800], hidden: true, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        suitcase: { hidden: true }
        memory: { size: 0.3, hidden: true }
        nikhil: { show: { face: gazing }, turn: { head: -6, near-arm: 6, near-forearm: -10, near-hand: 0 } }
        camera: { at: [440, 380], zoom: 1.5 }
      line 1:
        - memory: { appear, settle }
          nikhil: nod
        - memory: { wave: chatter, pulse }
          camera: { at: [470, 280], zoom: 2 }
          length: 2
      line 2:
        - backdrop: { show: { door: open } }
          grandmother: appear
          suitcase: appear
          memory: vanish
          camera: settle
          length: 0.6
        - grandmother: { walk, settle }
          nikhil: { show: { face: eager }, turn: { head: 0 } }
        - nikhil: { talk, show: { face: amazed } }
          backdrop: { show: { door: shut } }
          length: 0.6
        - nikhil: { settle, shake }

  - backdrop: nikhils-hallway
    camera: { at: [600, 480], zoom: 1.7 }
    cast:
      coat:
        prop: nikhils-hung-coat
        at: [836, 346]
        size: 0.9
      grandmother:
        puppet: nikhils-grandmother
        at: [440, 850]
        size: 1.1
        show: { face: gentle }
        turn: { body: 3, head: 4, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: 11, far-forearm: -109, far-hand: -18 }
      nikhil:
        puppet: nikhil
        at: [640, 860]
        size: 1.12
        flip: true
        show: { face: sad }
        turn: { head: 0, near-arm: 6, near-forearm: -10, far-arm: -8, far-forearm: -10 }
      leaving:
        puppet: nikhil-raincoat
        at: [800, 840]
        size: 1.1
        hidden: true
        show: { face: sad }
        turn: { head: 8, near-arm: 6, near-forearm: -10, far-arm: -8, far-forearm: -10 }
    film:
      start:
        nikhil: { show: { face: shy }, turn: { head: -4 } }
        grandmother: { turn: { body: 0, near-arm: -20, near-forearm: -62, near-hand: -8, far-arm: -26, far-forearm: -58, far-hand: -6 } }
      line 1:
        - grandmother: settle
        - grandmother: { talk, show: { face: content } }
        - nikhil: { shake, show: { face: puzzled } }
          grandmother: { show: { face: gentle } }
      line 2:
        - nikhil: { settle, turn: { head: 18 } }
        - nikhil: { walk: [800, 840], flip: false, vanish, turn: { far-arm: -104, far-forearm: -18, far-hand: 0 } }
          grandmother: { show: { face: worried }, turn: { body: 0, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -26, far-forearm: -58, far-hand: -6 } }
          coat: vanish
          camera: { at: [760, 500], zoom: 1.3 }
        - leaving: appear
          backdrop: { show: { door: open } }
          length: 0.3
        - leaving: { walk: [1040, 750], size: 0.98, vanish }

  - backdrop: word-shop-street
    camera: { at: [600, 470], zoom: 1.1 }
    cast:
      nikhil:
        puppet: nikhil-raincoat
        at: [380, 860]
        size: 1.08
        show: { face: amazed, far-hand: open }
        turn: { head: -8, near-arm: 38, near-forearm: -40, far-arm: -26, far-forearm: -58, far-hand: -6 }
      word:
        prop: glowing-word
        at: [740, 470]
        size: 0.7
      rain:
        prop: glowing-word
        at: [480, 380]
        size: 0.55
        show: { word: rain }
    film:
      start:
        nikhil: { at: [60, 860], show: { face: sad }, turn: { head: 12, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        word: { at: [600, 520], hidden: true }
        rain: { at: [600, 520], hidden: true }
      line 1:
        - nikhil: { walk: [380, 860] }
          length: 2
        - nikhil: settle
          camera: { at: [540, 540], zoom: 1.45 }
        - nikhil: shake
      line 2:
        - nikhil: { walk: [470, 790], size: 0.9, turn: { far-arm: -80, far-forearm: -10, far-hand: 0 } }
          backdrop: { show: { shop: open } }
        - word: { appear, fly, settle }
          rain: { appear, fly, settle }
          nikhil: { show: { face: delighted } }
          camera: { at: [600, 520], zoom: 2 }
          length: 2

  - backdrop: word-shop
    show: { alcove: bare }
    camera: { at: [650, 500], zoom: 1.2 }
    cast:
      shelf:
        prop: nikhils-shelf
        at: [600, 400]
        size: 0.88
      mango:
        prop: word-jar
        at: [480, 400]
        size: 0.8
      rain:
        prop: word-jar
        at: [560, 400]
        size: 0.9
        show: { word: rain }
      moon:
        prop: word-jar
        at: [640, 400]
        size: 0.75
        show: { word: moon }
      more:
        prop: word-jar
        at: [712, 400]
        size: 0.8
        show: { word: more }
      smallest:
        prop: word-jar
        at: [768, 400]
        size: 0.42
        show: { word: none }
      counter:
        prop: word-shop-counter
        at: [880, 850]
      parrot:
        puppet: word-shop-parrot
        at: [940, 638]
        size: 1.1
        flip: true
        turn: { far-wing: -112, head: 4 }
      nikhil:
        puppet: nikhil-raincoat
        at: [320, 860]
        size: 1.2
        show: { face: shy }
        turn: { head: -4, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10 }
    film:
      start:
        parrot: { at: [1000, 300], hidden: true, turn: { far-wing: 0 } }
        nikhil: { show: { face: amazed }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0 } }
        camera: { at: [600, 400], zoom: 1 }
      line 1:
        - parrot: { fly: [940, 638], appear }
        - parrot: { talk, wave: near-wing }
          camera: { at: [820, 480], zoom: 1.8 }
        - parrot: { talk, turn: { head: 14 } }
      line 2:
        - nikhil: { talk, show: { face: sad }, turn: { head: 8 } }
          camera: { at: [380, 500], zoom: 1.7 }
        - nikhil: { talk, turn: { head: 14, near-arm: 6, near-forearm: -116, near-hand: -10 } }
      line 3:
        - parrot: { talk, nod }
          camera: settle
        - parrot: settle
          nikhil: { show: { face: gazing }, turn: { head: -8 } }
        - mango: pulse
          rain: pulse
          moon: pulse
          more: pulse
          camera: { at: [600, 420], zoom: 1.5 }

  - backdrop: word-shop
    camera: { at: [600, 470], zoom: 1.35 }
    cast:
      counter:
        prop: word-shop-counter
        at: [790, 900]
        size: 1.1
      rain:
        prop: word-jar
        at: [690, 666]
        size: 1.05
        show: { word: rain, lid: off }
      parrot:
        puppet: word-shop-parrot
        at: [900, 666]
        size: 0.98
        flip: true
        turn: { head: 6 }
      nikhil:
        puppet: nikhil-raincoat
        at: [340, 920]
        size: 1.35
        show: { face: content, far-hand: open }
        turn: { head: -6, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -22, far-forearm: -56, far-hand: -13 }
      mango:
        prop: word-jar
        at: [520, 668]
        size: 1.1
        on: nikhil.far-hand
        show: { lid: off }
      mangoes:
        prop: word-meaning
        at: [540, 380]
        size: 0.95
      roof:
        prop: word-meaning
        at: [730, 290]
        size: 0.95
        show: { of: rain }
    film:
      start:
        mango: { show: { lid: on } }
        rain: { show: { lid: on } }
        mangoes: { at: [520, 580], hidden: true, size: 0.2 }
        roof: { at: [690, 580], hidden: true, size: 0.2 }
        nikhil: { show: { face: noticing }, turn: { head: 6 } }
      line 1:
        - mango: { show: { lid: off } }
          mangoes: { appear, settle }
        - nikhil: { settle, nod }
        - rain: { show: { lid: off } }
          roof: { appear, settle }
        - roof: pulse
          nikhil: { show: { face: gazing } }
      line 2:
        - nikhil: { talk, bounce, show: { face: delighted }, turn: { near-arm: 122, near-forearm: 28, near-hand: 0 } }
        - nikhil: { talk, show: { face: puzzled }, turn: { near-arm: 42, near-forearm: -88, near-hand: 0 } }
      line 3:
        - parrot: { talk, turn: { far-wing: -110 } }
          mangoes: vanish
          roof: vanish
          camera: { at: [800, 480], zoom: 1.8 }
        - parrot: { talk, shake, turn: { far-wing: 0 } }
          nikhil: { show: { face: afraid } }

  - backdrop: word-shop
    show: { alcove: bare }
    camera: { at: [610, 450], zoom: 1.6 }
    cast:
      counter:
        prop: word-shop-counter
        at: [790, 910]
        size: 1.1
      jar:
        prop: word-jar
        at: [630, 676]
        size: 1.05
        show: { lid: off, word: none }
      parrot:
        puppet: word-shop-parrot
        at: [830, 676]
        size: 1.05
        flip: true
        show: { face: merry }
        turn: { head: -10, jaw: 16, near-wing: 70, far-wing: -80 }
      nikhil:
        puppet: nikhil-raincoat
        at: [400, 910]
        size: 1.35
        show: { face: shy, far-hand: open }
        turn: { head: 4, near-arm: 42, near-forearm: -88, far-arm: -26, far-forearm: -84, far-hand: 10 }
      nose:
        prop: word-meaning
        at: [620, 300]
        size: 0.85
        show: { of: nostril }
      word:
        prop: glowing-word
        at: [630, 630]
    film:
      start:
        nose: { at: [480, 500], hidden: true, size: 0.2 }
        parrot: { show: { face: kind }, turn: { head: 0, jaw: 0, near-wing: 0, far-wing: 0 } }
      line 1:
        - nikhil: talk
        - nose: { appear, settle, wobble }
          parrot: talk
          nikhil: { show: { face: amazed } }
        - parrot: { settle, talk, wave: [near-wing, far-wing] }
      line 2:
        - nikhil: { nod, show: { face: laughing } }
          nose: vanish
          parrot: { turn: { jaw: 0, near-wing: 0, far-wing: 0 } }
        - nikhil: { talk, show: { face: eager } }
        - word: { jump: [408, 620], vanish }
          nikhil: { show: { face: noticing } }
        - nikhil: { show: { chest: glowing, face: content }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0 } }
          parrot: nod

  - backdrop: word-shop
    show: { alcove: bare }
    camera: { at: [560, 470], zoom: 1.75 }
    cast:
      shelf:
        prop: nikhils-shelf
        at: [640, 480]
        size: 0.8
      first:
        prop: word-jar
        at: [620, 480]
        size: 0.8
        show: { word: none, lid: off }
      second:
        prop: word-jar
        at: [700, 480]
        size: 0.7
        show: { word: none, lid: off }
      third:
        prop: word-jar
        at: [774, 480]
        size: 0.8
        show: { word: none, lid: off }
      nikhil:
        puppet: nikhil-raincoat
        at: [410, 900]
        size: 1.35
        show: { chest: glowing, face: worried, far-hand: open }
        turn: { head: 8, near-arm: 6, near-forearm: -10, far-arm: -37, far-forearm: -44, far-hand: -9 }
      smallest:
        prop: word-jar
        at: [614, 634]
        size: 0.62
        on: nikhil.far-hand
        show: { word: none }
      rain:
        prop: glowing-word
        at: [270, 400]
        size: 0.8
        show: { word: rain }
      moon:
        prop: glowing-word
        at: [330, 280]
        size: 0.7
        show: { word: moon }
      more:
        prop: glowing-word
        at: [560, 290]
        size: 0.8
        show: { word: more }
    film:
      start:
        rain: { at: [620, 446] }
        moon: { at: [700, 450] }
        more: { at: [774, 446] }
        smallest: { hidden: true }
        nikhil: { show: { face: eager }, turn: { head: -4, far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 1:
        - nikhil: talk
          rain: { jump: [270, 400] }
        - nikhil: talk
          moon: { jump: [330, 280] }
        - nikhil: talk
          more: { jump: [560, 290] }
        - nikhil: { bounce, show: { face: laughing }, turn: { near-arm: 122, near-forearm: 28, near-hand: 0 } }
          length: 2
      line 2:
        - nikhil: { settle, show: { face: noticing } }
          smallest: appear
        - smallest: wobble
          camera: { at: [540, 540], zoom: 2.2 }
        - nikhil: { talk, show: { face: worried }, turn: { head: -2 } }
          camera: settle
          length: 2

  - backdrop: word-shop
    camera: { at: [640, 420], zoom: 1.42 }
    cast:
      counter:
        prop: word-shop-counter
        at: [740, 920]
        size: 1.2
      parrot:
        puppet: word-shop-parrot
        at: [880, 666]
        size: 1.25
        flip: true
        tilt: 8
        show: { face: reading }
        turn: { head: 14, far-wing: -56 }
      book:
        prop: parrots-great-book
        at: [650, 668]
        size: 1.05
      nikhil:
        puppet: nikhil-raincoat
        at: [340, 940]
        size: 1.25
        show: { face: alarmed }
        turn: { head: -6, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10 }
      photograph:
        prop: photograph-at-night
        at: [690, 440]
        size: 1.05
        flip: true
    film:
      start:
        photograph: { hidden: true, size: 0.2 }
        parrot: { tilt: 0, show: { face: kind }, turn: { head: 0, far-wing: 0 } }
        nikhil: { show: { face: worried }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0 } }
        camera: { at: [760, 500], zoom: 1.7 }
      line 1:
        - parrot: settle
          book: wobble
        - parrot: { talk, shake }
        - parrot: { talk, show: { face: kind }, turn: { head: -4 } }
      line 2:
        - photograph: { appear, settle }
          parrot: { talk, show: { face: reading }, turn: { head: 14 } }
          camera: { at: [640, 340], zoom: 1.7 }
          length: 2
        - parrot: { talk, show: { face: kind }, turn: { head: 0, far-wing: -96 } }
          nikhil: settle
          camera: settle
        - nikhil: { nod, show: { face: determined } }

  - backdrop: word-shop-street
    show: { shop: gone }
    camera: { at: [680, 520], zoom: 1.16 }
    cast:
      words:
        prop: streaming-words
        at: [900, 610]
        size: 1.05
        on: nikhil
      splash:
        prop: water-splash
        at: [960, 836]
        size: 0.9
      nikhil:
        puppet: nikhil-raincoat
        at: [920, 836]
        size: 1.18
        tilt: 8
        show: { pose: striding, chest: glowing, face: eager, near-hand: fist, far-hand: fist }
        turn: { head: -8, near-arm: 60, near-forearm: -80, far-arm: -50, far-forearm: -76 }
    film:
      start:
        nikhil: { at: [200, 836] }
        splash: { hidden: true }
        backdrop: { show: { shop: there } }
        camera: { at: [400, 540], zoom: 1.3 }
      line 1:
        - nikhil: { run, settle }
          camera: { at: [780, 540], zoom: 1.3 }
          length: 3
        - splash: { appear, pulse }
          nikhil: { run: [980, 846] }
      line 2:
        - nikhil: { tilt: 0, flip: true, show: { face: amazed, pose: standing }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
          words: vanish
          splash: vanish
          length: 0.5
        - backdrop: settle
          camera: settle
        - nikhil: { shake, show: { face: smiling } }

  - backdrop: nikhils-kitchen
    camera: { at: [570, 520], zoom: 1.28 }
    cast:
      chair:
        prop: nikhils-kitchen-chair
        at: [300, 840]
      grandmother:
        puppet: nikhils-grandmother
        at: [310, 914]
        size: 1.1
        show: { pose: seated, face: frowning, far-hand: pointing }
        turn: { body: 8, head: 10, near-arm: -34, near-forearm: -122, near-hand: 6, far-arm: -11, far-forearm: -100 }
      table:
        prop: nikhils-kitchen-table
        at: [580, 860]
        size: 0.95
      book:
        prop: picture-dictionary
        at: [570, 700]
        size: 1.05
      nikhil:
        puppet: nikhil-raincoat
        at: [920, 850]
        size: 1.12
        flip: true
        show: { face: gentle }
        turn: { head: 4, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -8, far-forearm: -10 }
    film:
      start:
        nikhil: { at: [1350, 850], show: { face: eager }, turn: { near-arm: 6, near-forearm: -10, near-hand: 0 } }
        camera: { at: [440, 540], zoom: 1.7 }
      line 1:
        - grandmother: { talk, wave: far-hand }
        - grandmother: { talk, shake }
        - nikhil: { walk: [920, 850], show: { face: puzzled } }
          camera: settle
      line 2:
        - book: pulse
          camera: { at: [550, 620], zoom: 2.2 }
        - grandmother: talk
          nikhil: settle
          camera: settle

  - backdrop: nikhils-kitchen
    camera: { at: [590, 440], zoom: 1.6 }
    cast:
      chair:
        prop: nikhils-kitchen-chair
        at: [370, 840]
      grandmother:
        puppet: nikhils-grandmother
        at: [380, 917]
        size: 1.14
        show: { pose: seated, face: weeping, far-hand: open }
        turn: { body: -4, head: -10, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -26, far-forearm: -58, far-hand: -6 }
      nikhil:
        puppet: nikhil-raincoat
        at: [790, 880]
        size: 1.22
        flip: true
        show: { face: shy, far-hand: open }
        turn: { near-arm: 6, near-forearm: -10, far-arm: -26, far-forearm: -58, far-hand: -6 }
      pumpkin:
        prop: word-meaning
        at: [590, 320]
        size: 0.9
        show: { of: pumpkin }
      moon:
        prop: word-meaning
        at: [590, 330]
        hidden: true
        show: { of: moon }
    film:
      start:
        pumpkin: { at: [720, 500], hidden: true, size: 0.2 }
        moon: { at: [450, 500], size: 0.2 }
        grandmother: { show: { face: smiling }, turn: { body: 0, head: 0, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 } }
        nikhil: { show: { face: asleep }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0 } }
      line 1:
        - nikhil: { turn: { head: -8, near-arm: 6, near-forearm: -116, near-hand: -10 } }
        - nikhil: { settle, talk }
          grandmother: { show: { face: amazed } }
        - pumpkin: { appear, settle, wobble }
          nikhil: talk
      line 2:
        - grandmother: { settle, nod }
        - grandmother: { talk, show: { face: eager }, turn: { head: 0, body: 4 } }
          pumpkin: vanish
        - nikhil: { talk, show: { face: eager } }
      line 3:
        - grandmother: { talk, show: { face: gentle }, turn: { body: 10, far-arm: -80, far-forearm: -10, far-hand: 0 } }
        - moon: { move: [590, 330], appear, size: 1 }
          nikhil: { show: { face: gazing } }
        - nikhil: { walk: [640, 880], show: { face: content, chest: glowing }, turn: { head: 8 } }
          grandmother: { show: { face: content } }
          moon: { move: [560, 270], pulse }

  - backdrop: nikhils-kitchen
    show: { window: moon }
    camera: { at: [620, 470], zoom: 1.16 }
    cast:
      chair:
        prop: nikhils-kitchen-chair
        at: [260, 840]
      stool:
        prop: nikhils-kitchen-chair
        at: [830, 840]
        flip: true
      grandmother:
        puppet: nikhils-grandmother
        at: [270, 914]
        size: 1.1
        show: { pose: seated, face: laughing, far-hand: mango }
        turn: { body: 4, head: -4, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -26, far-forearm: -84, far-hand: 10 }
      nikhil:
        puppet: nikhil
        at: [820, 874]
        size: 1.15
        flip: true
        show: { pose: seated, face: laughing, far-hand: slice }
        turn: { head: -4, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -80, far-forearm: -10 }
      table:
        prop: nikhils-kitchen-table
        at: [550, 866]
        size: 0.95
      plate:
        prop: plate-of-mango-slices
        at: [550, 706]
      hers:
        prop: glowing-word
        at: [490, 420]
        size: 0.8
        show: { word: more }
      his:
        prop: glowing-word
        at: [630, 450]
        size: 0.8
        show: { word: rain }
      shop:
        prop: word-shop-glimpse
        at: [950, 240]
      parrot:
        puppet: word-shop-parrot
        at: [880, 330]
        size: 0.56
        show: { face: merry, holding: duster }
        turn: { far-wing: -86 }
    film:
      start:
        shop: { hidden: true }
        parrot: { hidden: true }
        hers: { at: [360, 490], hidden: true }
        his: { at: [760, 540], hidden: true }
        grandmother: { show: { face: eager } }
        nikhil: { show: { face: eager } }
        camera: { at: [550, 560], zoom: 1.45 }
      line 1:
        - grandmother: { wave: far-forearm }
          plate: pulse
        - grandmother: talk
          hers: { jump: [680, 420], appear }
        - nikhil: talk
          his: { jump: [440, 400], appear }
      line 2:
        - nikhil: { settle, nod }
          grandmother: { settle, nod }
          hers: settle
          his: settle
        - shop: appear
          parrot: appear
          camera: { at: [930, 270], zoom: 2.2 }
          length: 0.6
        - parrot: { wave: far-wing }
          length: 1.4
        - parrot: nod
          camera: settle
