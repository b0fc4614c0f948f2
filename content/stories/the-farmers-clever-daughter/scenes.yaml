cover:
  backdrop: katrin-turnip-field
  show: { time: dawn }
  camera: { at: [640, 440], zoom: 1.1 }
  cast:
    donkey:
      puppet: katrin-donkey
      at: [1090, 1060]
      size: 1.7
      flip: true
      show: { face: eager }
    katrin:
      puppet: katrin-farm-girl
      at: [420, 1130]
      size: 2.25
      show: { face: sly, far-hand: open }
      turn: { head: -3, near-arm: 50, near-forearm: -98, far-arm: -40, far-forearm: -85 }
    turnip:
      prop: katrin-turnip
      at: [740, 474]
      size: 2
      on: katrin.far-hand
    crown:
      prop: katrin-crown
      at: [742, 430]
      size: 0.85
      tilt: 10
      on: katrin.far-hand
    dove:
      puppet: katrin-dove
      at: [190, 220]
      size: 1.3
      tilt: -14

pages:
  - backdrop: katrin-turnip-field
    show: { time: day }
    camera: { at: [590, 540], zoom: 1.22 }
    cast:
      hole:
        prop: katrin-dug-hole
        at: [930, 850]
      katrin:
        puppet: katrin-farm-girl
        at: [340, 850]
        size: 1.15
        show: { face: sly, far-hand: open }
        turn: { head: -3, near-arm: 50, near-forearm: -98, far-arm: -45, far-forearm: -48 }
      turnip:
        prop: katrin-turnip
        at: [522, 565]
        size: 1.1
        on: katrin.far-hand
      father:
        puppet: katrin-father
        at: [790, 840]
        size: 1.12
        flip: true
        show: { face: happy, far-hand: open }
        turn: { head: -4, near-arm: 50, near-forearm: -98, far-arm: -85, far-forearm: -45 }
      mortar:
        prop: katrin-mortar
        at: [601, 505]
        size: 1.1
    film:
      start:
        father: { flip: false, show: { face: smiling, far-hand: closed }, turn: { body: 22, near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 } }
        mortar: { hidden: true, at: [930, 860], size: 0.5 }
        katrin: { show: { face: eager }, turn: { head: 8 } }
        camera: { at: [400, 520], zoom: 1.7 }
      line 1:
        - katrin: { talk, wave: far-hand }
          length: 1.5
        - turnip: wobble
        - katrin: { shake, show: { face: bored } }
      line 2:
        - father: { wave: [near-arm, far-arm] }
          hole: wobble
          camera: { at: [780, 580], zoom: 1.5 }
        - mortar: { appear, jump, settle }
          father: { settle, show: { face: surprised } }
        - father: { talk, show: { face: happy } }
          mortar: pulse
          length: 1.3
      line 3:
        - katrin: { talk, shake, show: { face: worried } }
          camera: settle
        - katrin: { settle, talk }
          length: 1.4
        - father: { shake, show: { face: content } }

  - backdrop: katrin-throne-room
    camera: { at: [700, 510], zoom: 1.3 }
    cast:
      throne:
        prop: katrin-throne
        at: [980, 770]
      anton:
        puppet: katrin-king-anton
        at: [975, 818]
        size: 1.05
        flip: true
        show: { pose: seated, face: stern, far-hand: pointing }
        turn: { body: 6, near-arm: 50, near-forearm: -98, far-arm: -82, far-forearm: -12 }
      mortar:
        prop: katrin-mortar
        at: [690, 830]
      father:
        puppet: katrin-father
        at: [430, 840]
        size: 1.12
        show: { face: wailing, far-hand: open }
        turn: { head: -10, near-arm: 8, near-forearm: -112, far-arm: -102, far-forearm: -34 }
      thought:
        prop: katrin-thought
        at: [740, 270]
        size: 0.9
        show: { of: pestle }
    film:
      start:
        father: { show: { face: eager }, turn: { head: 0, near-arm: 12, near-forearm: -16, far-arm: -45, far-forearm: -48 } }
        anton: { show: { face: thinking, far-hand: closed }, turn: { far-arm: -14, far-forearm: -12 } }
        thought: { hidden: true, size: 0.4 }
      line 1:
        - anton: { talk, show: { far-hand: open }, turn: { far-arm: -45, far-forearm: -48 } }
          thought: { appear, settle }
          mortar: wobble
        - father: { shake, show: { face: surprised } }
        - anton: { settle, talk }
          father: { tremble, show: { face: scared } }
          length: 1.4
      line 2:
        - father: { settle, talk }
          camera: { at: [520, 540], zoom: 1.7 }
        - father: { talk, shake, wave: [near-forearm, far-forearm] }
        - father: { talk, show: { face: sad, far-hand: pointing }, turn: { far-arm: -82, far-forearm: -12 } }
          anton: { show: { face: surprised } }
          thought: vanish
          camera: settle

  - backdrop: katrin-throne-room
    camera: { at: [720, 450], zoom: 1.4 }
    cast:
      throne:
        prop: katrin-throne
        at: [1040, 770]
      father:
        puppet: katrin-father
        at: [410, 930]
        size: 1.1
        show: { face: worried }
        turn: { head: -10, near-arm: -38, near-forearm: -118, far-arm: -14, far-forearm: -12 }
      anton:
        puppet: katrin-king-anton
        at: [930, 935]
        size: 1.55
        flip: true
        show: { face: sly }
        turn: { head: -5, near-arm: 26, near-forearm: -122, far-arm: -26, far-forearm: 122 }
      dress:
        prop: katrin-thought
        at: [420, 280]
        size: 0.8
        show: { of: dress }
      travel:
        prop: katrin-thought
        at: [620, 215]
        size: 0.8
        show: { of: travel }
      gift:
        prop: katrin-thought
        at: [660, 410]
        size: 0.85
        show: { of: gift }
    film:
      start:
        dress: { hidden: true, size: 0.3 }
        travel: { hidden: true, size: 0.3 }
        gift: { hidden: true, size: 0.3 }
        anton: { show: { face: thinking }, turn: { near-arm: -38, near-forearm: -118, far-arm: -14, far-forearm: -12 } }
      line 1:
        - anton: talk
        - anton: { talk, show: { face: sly, far-hand: pointing }, turn: { far-arm: -72, far-forearm: -78 } }
          dress: { appear, settle }
          length: 1.4
        - anton: { talk, wave: far-forearm }
          travel: { appear, settle }
          father: { show: { face: surprised } }
          length: 1.4
      line 2:
        - anton: settle
        - anton: talk
          gift: { appear, settle, wobble }
          length: 1.5
        - father: { settle, tremble }
          anton: nod

  - backdrop: katrin-turnip-field
    show: { time: day }
    camera: { at: [540, 520], zoom: 1.4 }
    cast:
      donkey:
        puppet: katrin-donkey
        at: [850, 790]
        size: 0.95
        flip: true
        show: { face: surprised }
        turn: { head: -4 }
      heap:
        prop: katrin-net-heap
        at: [220, 830]
        size: 0.9
      reader:
        puppet: katrin-farm-girl
        at: [420, 830]
        size: 1.2
        hidden: true
        show: { face: eager }
        turn: { head: 6, near-arm: 50, near-forearm: -98, far-arm: -52, far-forearm: -70 }
      first-letter:
        prop: katrin-letter
        at: [612, 513]
        size: 0.95
        hidden: true
        on: reader.far-hand
      katrin:
        puppet: katrin-in-nets
        at: [420, 830]
        size: 1.2
        show: { face: keen }
        turn: { head: -4, near-arm: 50, near-forearm: -98, far-arm: -52, far-forearm: -70 }
      letter:
        prop: katrin-letter
        at: [612, 513]
        size: 0.95
        on: katrin.far-hand
    film:
      start:
        katrin: { hidden: true }
        reader: { hidden: false, show: { face: smiling } }
        first-letter: { hidden: false }
        donkey: { show: { face: munching }, turn: { head: 24 } }
        camera: { at: [470, 500], zoom: 1.9 }
      line 1:
        - reader: nod
          first-letter: wobble
        - reader: { show: { face: keen }, turn: { head: -4 } }
        - reader: { bounce, show: { face: happy } }
      line 2:
        - heap: { jump: [420, 740] }
          camera: settle
        - katrin: appear
          reader: vanish
          heap: vanish
          length: 0.3
        - katrin: wobble
        - katrin: { walk: [470, 830] }
          donkey: { settle, wave: [near-ear, far-ear] }

  - backdrop: katrin-throne-room
    cast:
      throne:
        prop: katrin-throne
        at: [1030, 770]
        size: 0.95
      anton:
        puppet: katrin-king-anton
        at: [1025, 815]
        flip: true
        show: { pose: seated, face: happy, crown: off, far-hand: open }
        turn: { body: -8, head: -12, near-arm: 8, near-forearm: -112, far-arm: -45, far-forearm: -48 }
      crown:
        prop: katrin-crown
        at: [945, 376]
        size: 0.9
        tilt: -38
      father:
        puppet: katrin-father
        at: [830, 690]
        size: 0.7
        flip: true
        show: { face: happy, near-hand: open, far-hand: open }
        turn: { near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 }
      donkey:
        puppet: katrin-donkey
        at: [560, 850]
        size: 0.95
        show: { face: happy }
        turn: { far-back-leg: -12, near-front-leg: -12, near-back-leg: 12, far-front-leg: 12 }
      katrin:
        puppet: katrin-in-nets
        at: [190, 850]
        size: 1.08
        on: tub
        show: { pose: leaping, face: eager, near-hand: open, far-hand: open }
        turn: { head: -6, near-arm: -30, near-forearm: -55, far-arm: -62, far-forearm: -40 }
      tub:
        prop: katrin-washtub
        at: [195, 868]
        size: 1.05
      rope:
        prop: katrin-tow-rope
        at: [322, 780]
        size: 1.02
        on: tub
      dove:
        puppet: katrin-dove
        at: [560, 300]
        tilt: -16
    film:
      start:
        tub: { at: [-420, 868] }
        donkey: { at: [-55, 850], show: { face: smiling }, turn: { far-back-leg: 0, near-front-leg: 0, near-back-leg: 0, far-front-leg: 0 } }
        katrin: { show: { face: sly, near-hand: closed, far-hand: closed }, turn: { near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 } }
        dove: { hidden: true, at: [330, 600], size: 0.4 }
        anton: { show: { face: stern, crown: on, far-hand: closed }, turn: { body: 0, head: 0, near-arm: 26, near-forearm: -122, far-arm: -26, far-forearm: 122 } }
        crown: { hidden: true, at: [1025, 400], tilt: 0 }
        father: { show: { face: worried, near-hand: closed, far-hand: closed }, turn: { near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
      line 1:
        - donkey: { walk: [560, 850] }
          tub: { move: [195, 868] }
          length: 2.5
        - anton: { show: { face: surprised } }
          father: { show: { face: surprised } }
          tub: wobble
          donkey: nod
      line 2:
        - katrin: talk
        - katrin: settle
          dove: { appear, fly: [400, 480], size: 1 }
        - dove: { fly: [600, 300] }
          anton: { show: { far-hand: open }, turn: { far-arm: -102, far-forearm: -34 } }
        - dove: { fly: [660, 200], size: 0.3, vanish }
      line 3:
        - anton: { talk, bounce, show: { face: happy }, turn: { body: -8, head: -12, near-arm: 8, near-forearm: -112 } }
          camera: { at: [900, 520], zoom: 1.5 }
        - anton: { show: { crown: off } }
          crown: { appear, jump: [900, 765], tilt: -70 }
        - father: { settle, hop }
          anton: { turn: { far-arm: -45, far-forearm: -48 } }
          katrin: { show: { face: happy } }
          donkey: { show: { face: happy } }
          camera: settle
          length: 1.4

  - backdrop: katrin-rose-garden
    show: { season: spring }
    camera: { at: [600, 490], zoom: 1.22 }
    cast:
      anton:
        puppet: katrin-king-anton
        at: [740, 840]
        size: 1.15
        flip: true
        show: { face: tender }
        turn: { head: 4, near-arm: 50, near-forearm: -98, far-arm: -8, far-forearm: -71 }
      katrin:
        puppet: katrin-queen
        at: [470, 845]
        size: 1.15
        show: { face: happy }
        turn: { head: 4, near-arm: 8, near-forearm: -112, far-arm: -2, far-forearm: -78 }
      bouquet:
        prop: katrin-bouquet
        at: [520, 601]
        on: katrin.near-hand
      hearts:
        prop: katrin-hearts
        at: [605, 350]
    film:
      start:
        backdrop: { show: { season: summer } }
        katrin: { at: [390, 845], show: { face: sly, far-hand: pointing }, turn: { far-arm: -72, far-forearm: -78 } }
        anton: { at: [820, 840], show: { face: thinking }, turn: { near-arm: -38, near-forearm: -118, far-arm: -14, far-forearm: -12 } }
        hearts: { hidden: true, size: 0.4 }
        bouquet: { hidden: true }
      line 1:
        - katrin: { talk, wave: far-forearm }
        - anton: { talk, show: { face: eager, far-hand: pointing }, turn: { far-arm: -72, far-forearm: -78 } }
        - katrin: { walk, settle }
          anton: { walk, settle }
          backdrop: { show: { season: spring } }
          bouquet: appear
        - hearts: { appear, settle }
          anton: { show: { face: happy } }
      line 2:
        - anton: { nod, show: { face: tender } }
          hearts: pulse
        - katrin: { talk, show: { face: sly, far-hand: pointing }, turn: { far-arm: -72, far-forearm: -78 } }
          hearts: vanish
        - anton: { shake, show: { face: bored }, turn: { head: -8, near-arm: 26, near-forearm: -122, far-arm: -26, far-forearm: 122 } }
          camera: { at: [660, 480], zoom: 1.6 }

  - backdrop: katrin-courtyard
    show: { time: noon }
    cast:
      mare:
        puppet: katrin-mare
        at: [110, 730]
        size: 0.74
        show: { face: worried }
      miller:
        puppet: katrin-miller
        at: [760, 700]
        size: 0.78
        flip: true
        show: { face: sly }
        turn: { near-arm: 50, near-forearm: -98, far-arm: -48, far-forearm: 92 }
      ox:
        puppet: katrin-ox
        at: [400, 837]
        size: 1.02
        show: { pose: lying, face: surprised }
        turn: { head: -6 }
      foal:
        puppet: katrin-foal
        at: [300, 962]
        size: 1.08
        show: { pose: lying, face: content }
        turn: { head: -4 }
      anton:
        puppet: katrin-king-anton
        at: [990, 870]
        size: 1.18
        flip: true
        show: { face: bored, far-hand: pointing }
        turn: { head: -5, near-arm: 8, near-forearm: -112, far-arm: -50, far-forearm: -8 }
      thought:
        prop: katrin-thought
        at: [790, 220]
        show: { of: lunch }
    film:
      start:
        foal: { at: [60, 880], show: { pose: standing, face: eager } }
        ox: { show: { face: asleep } }
        mare: { show: { face: content } }
        anton: { show: { far-hand: closed }, turn: { far-arm: -14, far-forearm: -12 } }
        thought: { hidden: true, size: 0.4 }
        miller: { show: { face: smiling } }
        camera: { at: [420, 620], zoom: 1.45 }
      line 1:
        - foal: { walk: [300, 880] }
          length: 1.6
        - foal: settle
          mare: settle
        - ox: { settle, wave: near-ear }
      line 2:
        - anton: { talk, show: { far-hand: pointing }, turn: { far-arm: -50, far-forearm: -8 } }
          camera: settle
          length: 1.4
        - anton: talk
          miller: { settle, nod }
          mare: shake
          ox: shake
        - thought: { appear, settle }
          anton: { wave: near-forearm, show: { face: thinking } }

  - backdrop: katrin-courtyard
    show: { time: morning }
    camera: { at: [610, 530], zoom: 1.2 }
    cast:
      pail:
        prop: katrin-pail
        at: [180, 850]
      katrin:
        puppet: katrin-queen
        at: [340, 850]
        size: 1.15
        show: { face: sly }
        turn: { head: -3, near-arm: -19, near-forearm: -54, far-arm: 0, far-forearm: -96 }
      rod:
        prop: katrin-fishing-rod
        at: [455, 622]
        on: katrin
      anton:
        puppet: katrin-king-anton
        at: [930, 850]
        size: 1.15
        flip: true
        show: { face: surprised, far-hand: pointing }
        turn: { body: 6, head: 6, near-arm: 50, near-forearm: -98, far-arm: -50, far-forearm: -8 }
    film:
      start:
        anton: { at: [1340, 850], show: { face: content, far-hand: closed }, turn: { body: 0, head: 0, near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
        katrin: { show: { face: content } }
      line 1:
        - anton: { walk: [930, 850] }
          length: 1.4
        - rod: { wobble, wave: line }
          katrin: nod
          camera: { at: [520, 580], zoom: 1.45 }
        - anton: settle
          camera: settle
      line 2:
        - anton: { talk, wave: far-forearm, show: { face: cross } }
        - katrin: { settle, talk }
          rod: { wave: line }
          length: 1.6
        - anton: { tremble, show: { face: surprised } }
          length: 0.7

  - backdrop: katrin-courtyard
    show: { time: evening }
    camera: { at: [600, 520], zoom: 1.1 }
    cast:
      folk:
        puppet: katrin-townsfolk
        at: [680, 668]
        size: 0.62
      mare:
        puppet: katrin-mare
        at: [130, 730]
        size: 0.72
        show: { face: content }
        turn: { head: 22 }
      foal:
        puppet: katrin-foal
        at: [190, 815]
        size: 0.72
        show: { face: happy }
        turn: { head: -14 }
      katrin:
        puppet: katrin-queen
        at: [450, 885]
        size: 1.15
        show: { face: sad }
        turn: { head: 6, near-arm: 8, near-forearm: -112, far-arm: -14, far-forearm: -12 }
      anton:
        puppet: katrin-king-anton
        at: [970, 885]
        size: 1.25
        flip: true
        show: { face: shouting, far-hand: pointing }
        turn: { body: 6, near-arm: 50, near-forearm: -98, far-arm: -68, far-forearm: -8 }
      steam:
        prop: katrin-steam
        at: [945, 445]
        on: anton
    film:
      start:
        foal: { at: [620, 790], flip: true }
        anton: { show: { face: worried, far-hand: closed }, turn: { body: 0, near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
        steam: { hidden: true }
        katrin: { show: { face: content }, turn: { head: 0 } }
      line 1:
        - foal: { run: [190, 815] }
          mare: nod
        - folk: bounce
          foal: settle
        - anton: { tremble, show: { face: shouting } }
          steam: { appear, pulse }
          camera: { at: [820, 520], zoom: 1.5 }
      line 2:
        - anton: { settle, talk }
          katrin: { show: { face: surprised } }
          camera: settle
        - anton: { talk, wave: far-forearm }
          steam: pulse
        - katrin: settle
          length: 0.7

  - backdrop: katrin-night-road
    camera: { at: [610, 520], zoom: 1.05 }
    cast:
      bed:
        prop: katrin-royal-bed
        at: [310, 810]
        size: 0.95
      anton:
        puppet: katrin-anton-in-bed
        at: [244, 704]
        size: 0.95
        on: bed
        show: { pose: leaping, face: asleep }
        turn: { body: -38, head: 6, near-arm: 26, near-forearm: -122, far-arm: -14, far-forearm: -12 }
      quilt:
        prop: katrin-royal-quilt
        at: [310, 810]
        size: 0.95
        on: bed
      donkey:
        puppet: katrin-donkey
        at: [790, 820]
        size: 0.95
        show: { face: sly }
        turn: { far-back-leg: -14, near-front-leg: -14, near-back-leg: 14, far-front-leg: 14 }
      rope:
        prop: katrin-tow-rope
        at: [535, 748]
        size: 1.08
        on: bed
      katrin:
        puppet: katrin-queen
        at: [1050, 850]
        flip: true
        show: { face: sly, near-hand: pointing }
        turn: { near-arm: -38, near-forearm: -118, far-arm: -14, far-forearm: -12 }
    film:
      start:
        donkey: { at: [1420, 820], flip: true, turn: { far-back-leg: 0, near-front-leg: 0, near-back-leg: 0, far-front-leg: 0 } }
        rope: { hidden: true }
        katrin: { at: [660, 850], show: { face: sad, near-hand: closed }, turn: { head: 10, near-arm: 8, near-forearm: -112 } }
        anton: { show: { face: cross } }
        camera: { at: [420, 570], zoom: 1.45 }
      line 1:
        - katrin: shake
        - katrin: { show: { face: thinking }, turn: { head: -4, near-arm: -38, near-forearm: -118 } }
        - anton: { talk, show: { face: asleep } }
          katrin: { show: { face: sly } }
          length: 1.5
      line 2:
        - katrin: { walk: [440, 850], show: { face: tender, far-hand: open }, turn: { far-arm: -45, far-forearm: -48 } }
          quilt: pulse
        - katrin: { walk: [1040, 850], flip: false, show: { far-hand: closed }, turn: { far-arm: -14, far-forearm: -12 } }
          donkey: { walk: [790, 820] }
          camera: settle
        - rope: appear
          donkey: { flip: false, nod }
          length: 0.4
        - donkey: { walk: [850, 820] }
          bed: { move: [370, 810] }
          katrin: { walk: [1100, 850], show: { face: sly } }
          length: 1.3

  - backdrop: katrin-turnip-field
    show: { time: dawn }
    camera: { at: [600, 520], zoom: 1.1 }
    cast:
      bed:
        prop: katrin-royal-bed
        at: [350, 840]
        size: 1.12
      anton:
        puppet: katrin-anton-in-bed
        at: [249, 715]
        size: 1.12
        show: { pose: leaping, face: surprised, near-hand: open, far-hand: open }
        turn: { head: -4, near-arm: 62, near-forearm: 40, far-arm: -62, far-forearm: -40 }
      quilt:
        prop: katrin-royal-quilt
        at: [350, 840]
        size: 1.12
        on: bed
      donkey:
        puppet: katrin-donkey
        at: [1040, 790]
        size: 0.92
        flip: true
        show: { face: happy }
      katrin:
        puppet: katrin-queen
        at: [750, 860]
        size: 1.12
        flip: true
        show: { face: sly, far-hand: open }
        turn: { head: 4, near-arm: 50, near-forearm: -98, far-arm: -45, far-forearm: -48 }
    film:
      start:
        anton: { show: { face: asleep, near-hand: closed, far-hand: closed }, turn: { body: -34, near-arm: 26, near-forearm: -122, far-arm: -14, far-forearm: -12 } }
        katrin: { show: { face: tender, far-hand: closed }, turn: { far-arm: -14, far-forearm: -12 } }
        donkey: { show: { face: munching }, turn: { head: 22 } }
        camera: { at: [360, 560], zoom: 1.8 }
      line 1:
        - anton: { show: { face: tired, near-hand: open, far-hand: open }, turn: { body: 0, near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 } }
        - anton: { shake, show: { face: surprised } }
          camera: settle
        - anton: { settle, talk }
      line 2:
        - katrin: { talk, show: { far-hand: open }, turn: { far-arm: -45, far-forearm: -48 } }
          length: 1.5
        - anton: { show: { face: tender, near-hand: closed, far-hand: closed }, turn: { near-arm: 8, near-forearm: -112, far-arm: -14, far-forearm: -12 } }
          length: 0.6
        - katrin: { settle, talk }
        - donkey: { settle, bounce, wave: [near-ear, far-ear], turn: { head: 0 } }
          anton: { show: { face: surprised } }

  - backdrop: katrin-turnip-field
    show: { time: day }
    camera: { at: [650, 530], zoom: 1.18 }
    cast:
      pestle:
        prop: katrin-pestle
        at: [850, 800]
      father:
        puppet: katrin-father
        at: [905, 775]
        size: 0.8
        tilt: 20
        show: { pose: leaping, face: surprised, near-hand: open, far-hand: open }
        turn: { near-leg: 14, far-leg: -30, near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 }
      bed:
        prop: katrin-royal-bed
        at: [300, 860]
        size: 1.15
      anton:
        puppet: katrin-anton-in-bed
        at: [335, 731]
        size: 1.15
        show: { pose: leaping, face: tender }
        turn: { body: 8, head: 4, near-arm: 8, near-forearm: -112, far-arm: -34, far-forearm: -88 }
      quilt:
        prop: katrin-royal-quilt
        at: [300, 860]
        size: 1.15
        on: bed
      katrin:
        puppet: katrin-queen
        at: [660, 870]
        size: 1.18
        flip: true
        show: { face: happy }
        turn: { head: 4, near-arm: 50, near-forearm: -98, far-arm: -13, far-forearm: -95 }
      hearts:
        prop: katrin-hearts
        at: [510, 370]
    film:
      start:
        anton: { show: { face: sad }, turn: { head: 12, far-arm: -14, far-forearm: -12 } }
        katrin: { show: { face: stern }, turn: { far-arm: -48, far-forearm: 92 } }
        hearts: { hidden: true, size: 0.4 }
        father: { at: [720, 790], tilt: 0, hidden: true, show: { pose: standing, face: content, near-hand: closed, far-hand: closed }, turn: { near-leg: 0, far-leg: 0, near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
        pestle: { hidden: true }
        camera: { at: [500, 540], zoom: 1.7 }
      line 1:
        - anton: { turn: { far-arm: -34, far-forearm: -88 } }
          katrin: { show: { face: worried }, turn: { far-arm: -13, far-forearm: -95 } }
        - anton: talk
          length: 1.5
        - anton: { talk, show: { face: worried }, turn: { head: 0 } }
      line 2:
        - katrin: { talk, show: { face: sly }, turn: { near-arm: 8, near-forearm: -112 } }
          length: 1.3
        - anton: { settle, nod }
        - katrin: settle
          anton: { show: { face: happy } }
          hearts: { appear, settle }
      line 3:
        - father: { appear, walk: [820, 790] }
          camera: { at: [860, 560], zoom: 1.7 }
        - father: { jump, settle }
          pestle: { appear, wobble }
        - father: { move: [990, 800], tilt: 0, flip: true, show: { pose: standing, near-hand: closed, far-hand: closed }, turn: { near-leg: 0, far-leg: 0, near-arm: 12, near-forearm: -16, far-arm: -14, far-forearm: -12 } }
          pestle: pulse
        - father: { shake, show: { face: sly, near-hand: pointing }, turn: { near-arm: -38, near-forearm: -118 } }
          pestle: { size: 0.4, vanish }
          camera: settle
