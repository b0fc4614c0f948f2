cover:
  backdrop: peacock-feather-halo
  cast:
    krishna:
      puppet: little-krishna
      size: 1.72
      at: [530, 976]
      show: { pose: sitting, face: happy, butter: cheeks, far-hand: cupped }
      turn: { head: -5, near-arm: 45, near-forearm: -79, far-arm: -28, far-forearm: -64, far-hand: 2 }
    lump:
      prop: butter-lump
      at: [755, 703]
      on: krishna.far-hand
      size: 1.3
    pot:
      prop: butter-pot
      at: [290, 880]
      size: 1.5
      tilt: -6
    monkey:
      puppet: krishnas-monkey
      size: 1.55
      at: [950, 925]
      flip: true
      show: { pose: sitting, face: licking, near-hand: cupped, far-hand: cupped }
      turn: { head: 6, near-arm: 27, near-forearm: -142, near-hand: -54, far-arm: -39, far-forearm: 146, far-hand: 71 }

pages:
  - backdrop: gokul-yard
    camera: { at: [580, 520], zoom: 1.2 }
    cast:
      yashoda:
        puppet: yashoda
        size: 1.15
        at: [290, 995]
        show: { pose: sitting, face: tender, near-hand: fist, far-hand: fist }
        turn: { head: 5, near-arm: -55, near-forearm: -70, far-arm: -56, far-forearm: -111 }
      rope:
        prop: churn-rope
        at: [440, 557]
        on: yashoda.far-hand
        size: 0.56
        tilt: -5
      cord:
        prop: churn-rope
        at: [412, 595]
        on: yashoda.near-hand
        size: 0.8
        tilt: -14
      churn:
        prop: butter-churn
        at: [520, 820]
        size: 0.92
      krishna:
        puppet: little-krishna
        at: [740, 830]
        size: 1.05
        flip: true
        show: { face: licking }
        turn: { body: 6, head: 4, near-arm: 32, near-forearm: -111, far-arm: -12, far-forearm: -10 }
      monkey:
        puppet: krishnas-monkey
        at: [925, 836]
        size: 1.05
        flip: true
        show: { face: licking, near-hand: cupped, far-hand: cupped }
        turn: { body: 6, near-arm: 27, near-forearm: -142, near-hand: -54, far-arm: -39, far-forearm: 146, far-hand: 71 }
    film:
      start:
        camera: { at: [400, 540], zoom: 1.6 }
        krishna: { show: { face: smiling }, turn: { body: 0, near-arm: 12, near-forearm: -14 } }
        monkey: { at: [1250, 836], show: { face: smiling, near-hand: open, far-hand: open }, turn: { near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10, far-hand: 0 } }
      line 1:
        - yashoda: { nod, turn: { body: -4 } }
          churn: { wave: staff }
        - yashoda: { nod, turn: { body: 3 } }
          churn: { wave: staff }
        - churn: pulse
          yashoda: { settle, nod }
      line 2:
        - krishna: { settle, nod }
          camera: { at: [760, 580], zoom: 1.5 }
        - monkey: { hop: [925, 836] }
        - monkey: { settle, bounce }
          krishna: { wave: near-forearm }
          camera: settle

  - backdrop: gokul-dairy
    cast:
      sling:
        prop: butter-sling
        at: [690, -150]
      yashoda:
        puppet: yashoda
        at: [500, 800]
        size: 1.2
        show: { face: eager, near-hand: fist }
        turn: { head: -8, near-arm: 51, near-forearm: -90, far-arm: -92, far-forearm: -75 }
      pitcher:
        prop: brass-water-pot
        at: [340, 800]
        size: 0.62
      carried:
        prop: brass-water-pot
        at: [490, 166]
        size: 0.6
        on: yashoda
        hidden: true
      krishna:
        puppet: little-krishna
        at: [810, 846]
        flip: true
        show: { face: sly, near-hand: fist, far-hand: fist }
        turn: { head: -6, near-arm: -32, near-forearm: -129, far-arm: -66, far-forearm: 107 }
      monkey:
        puppet: krishnas-monkey
        at: [975, 850]
        size: 0.95
        flip: true
        show: { face: longing }
        turn: { head: -12, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 }
      twinkle:
        prop: glints
        at: [750, 540]
        size: 0.6
        hidden: true
    film:
      start:
        sling: { at: [690, -40] }
        yashoda: { show: { face: smiling, far-hand: pointing }, turn: { head: 6, far-arm: -42, far-forearm: -100, far-hand: -20 } }
        krishna: { show: { face: happy, near-hand: open, far-hand: open }, turn: { near-arm: -42, near-forearm: -38, far-arm: -42, far-forearm: -38 } }
      line 1:
        - yashoda: { talk, wave: far-hand }
        - yashoda: settle
          sling: settle
          krishna: { show: { face: longing }, turn: { head: -14, near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 } }
        - sling: wobble
          length: 0.6
      line 2:
        - yashoda: { flip: true, show: { face: smiling }, turn: { head: 0, far-arm: -12, far-forearm: -10 } }
          pitcher: vanish
          length: 0.4
        - yashoda: { walk: [-160, 740], show: { near-hand: open }, turn: { near-arm: 140, near-forearm: 25 } }
          carried: appear
          length: 1.5
        - krishna: settle
          twinkle: { appear, pulse }
          camera: { at: [820, 580], zoom: 1.7 }

  - backdrop: gokul-dairy
    camera: { at: [660, 490], zoom: 1.1 }
    cast:
      sling:
        prop: butter-sling
        at: [730, -170]
      krishna:
        puppet: little-krishna
        at: [590, 812]
        size: 1.2
        show: { pose: aloft, face: eager }
        turn: { head: -14, far-foot: 38, near-foot: 38, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -138, far-forearm: -24 }
      jingles:
        prop: anklet-jingles
        at: [600, 796]
        size: 1.15
      monkey:
        puppet: krishnas-monkey
        at: [900, 892]
        size: 1.1
        flip: true
        show: { pose: sitting, face: eager, far-hand: pointing }
        turn: { head: -14, near-arm: 60, near-forearm: -98, far-arm: -95, far-forearm: -62, far-hand: -15 }
    film:
      start:
        krishna: { at: [590, 834], show: { face: sly }, turn: { far-foot: 0, near-foot: 0, head: 0, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10 } }
        jingles: { hidden: true }
        camera: { at: [640, 580], zoom: 1.45 }
        monkey: { show: { face: smiling, far-hand: open }, turn: { far-arm: 31, far-forearm: -93, far-hand: 0 } }
      line 1:
        - krishna: { move: [590, 812], show: { face: happy }, turn: { far-foot: 38, near-foot: 38, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        - jingles: { appear, pulse }
          krishna: wobble
        - jingles: pulse
          krishna: bounce
      line 2:
        - krishna: settle
          monkey: settle
          camera: settle
        - krishna: { hop, show: { face: trying } }
        - sling: wobble
          krishna: { show: { face: longing }, turn: { far-arm: -42, far-forearm: -46, far-hand: -10 } }
          monkey: { show: { face: longing, far-hand: open }, turn: { far-arm: 31, far-forearm: -93, far-hand: 0 } }
          camera: { at: [680, 400], zoom: 1.2 }

  - backdrop: gokul-dairy
    camera: { at: [660, 430], zoom: 1.06 }
    cast:
      sling:
        prop: butter-sling
        at: [640, -190]
      stool:
        prop: gokul-stool
        at: [790, 830]
        size: 1.1
      krishna:
        puppet: little-krishna
        at: [790, 720]
        size: 1.12
        flip: true
        tilt: 5
        show: { pose: aloft, face: trying }
        turn: { head: -12, near-leg: 32, near-shin: 40, far-leg: 0, far-shin: 0, feather: -22, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -138, far-forearm: -24 }
      monkey:
        puppet: krishnas-monkey
        at: [570, 840]
        size: 1.05
        show: { face: surprised, near-hand: fist }
        turn: { body: 14, head: -22, near-arm: 83, near-forearm: -128, far-arm: -63, far-forearm: -42 }
    film:
      start:
        krishna: { at: [1000, 836], tilt: 0, show: { face: sly }, turn: { near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, head: 0, feather: 0, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10 } }
        monkey: { show: { face: smiling } }
        camera: { at: [780, 560], zoom: 1.3 }
      line 1:
        - krishna: { jump: [790, 720], show: { face: happy }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        - krishna: { wobble, wave: feather, show: { face: surprised } }
          camera: { at: [770, 420], zoom: 1.6 }
          length: 1.6
      line 2:
        - krishna: { bounce, show: { face: eager }, turn: { head: -14, near-arm: 140, near-forearm: 25, near-hand: 0, far-arm: -138, far-forearm: -24, far-hand: 0 } }
          camera: settle
        - krishna: { settle, wave: far-forearm }
          monkey: settle
        - sling: wobble
          krishna: { tilt: 0, show: { face: longing }, turn: { near-leg: 0, near-shin: 0, far-leg: 0, far-shin: 0, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10 } }
          monkey: { shake, show: { face: longing } }

  - backdrop: gokul-dairy
    camera: { at: [660, 480], zoom: 1.1 }
    cast:
      stool:
        prop: gokul-stool
        at: [560, 850]
      sling:
        prop: butter-sling
        at: [742, -122]
        tilt: -8
        turn: { pot: 62 }
      monkey:
        puppet: krishnas-monkey
        at: [622, 534]
        size: 1.08
        tilt: 4
        show: { pose: aloft, face: eager }
        turn: { body: 12, head: -18, near-leg: 12, near-shin: 0, far-leg: -4, far-shin: 0, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -138, far-forearm: -24 }
      krishna:
        puppet: little-krishna
        at: [560, 750]
        show: { pose: aloft, face: eager }
        turn: { head: -20, far-arm: -88, far-forearm: -14, near-arm: 48, near-forearm: 36, near-hand: 10 }
      lump:
        prop: butter-lump
        at: [890, 520]
        size: 1.2
        tilt: -12
      drop:
        prop: butter-lump
        at: [900, 400]
        size: 0.5
        tilt: -6
      splats:
        prop: butter-splats
        at: [850, 836]
        size: 0.8
        hidden: true
      rumble:
        prop: monkey-rumble
        at: [335, 745]
        hidden: true
    film:
      start:
        monkey: { at: [330, 850], tilt: 0, show: { pose: standing, face: worried }, turn: { body: 0, head: 10, near-arm: 47, near-forearm: -134, near-hand: 0, far-arm: -84, far-forearm: 143 } }
        krishna: { flip: true, show: { face: smiling }, turn: { head: 8, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10 } }
        sling: { tilt: 0, turn: { pot: 0 } }
        lump: { hidden: true, at: [900, 210] }
        drop: { hidden: true, at: [900, 210] }
        camera: { at: [470, 600], zoom: 1.45 }
      line 1:
        - monkey: tremble
          rumble: { appear, pulse }
        - krishna: { talk, show: { face: happy }, turn: { far-arm: -42, far-forearm: -46, far-hand: -10, near-arm: 16, near-forearm: -133 } }
          rumble: vanish
          monkey: { show: { face: eager }, turn: { head: -10 } }
        - monkey: { jump: [622, 534], show: { pose: aloft }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
          krishna: settle
          camera: settle
      line 2:
        - monkey: { settle, wave: far-forearm }
          camera: { at: [640, 340], zoom: 1.35 }
        - sling: settle
          monkey: { show: { face: surprised } }
        - lump: { appear, fall: [850, 780] }
          drop: { appear, fall: [780, 810] }
          camera: settle
        - splats: { appear, pulse }
          lump: { tilt: 0, move: [850, 836] }
          krishna: { show: { face: laughing } }
          monkey: { show: { face: laughing } }
          length: 0.7

  - backdrop: gokul-dairy
    camera: { at: [650, 610], zoom: 1.7 }
    cast:
      splats:
        prop: butter-splats
        at: [720, 850]
        size: 0.6
      pot:
        prop: butter-pot
        at: [400, 836]
        size: 0.85
        tilt: -10
      krishna:
        puppet: little-krishna
        at: [560, 903]
        show: { pose: sitting, face: laughing, butter: everywhere, far-hand: cupped }
        turn: { head: 4, near-arm: 32, near-forearm: -111, far-arm: -62, far-forearm: -22, far-hand: -6 }
      monkey:
        puppet: krishnas-monkey
        size: 1.1
        at: [850, 880]
        flip: true
        show: { pose: sitting, face: happy, near-hand: cupped, far-hand: cupped }
        turn: { head: 4, near-arm: -25, near-forearm: -58, near-hand: -7, far-arm: -28, far-forearm: -64, far-hand: 2 }
      lump:
        prop: butter-lump
        at: [737, 772]
        on: monkey.far-hand
        size: 1.15
      gift:
        prop: butter-lump
        at: [712, 727]
        on: krishna.far-hand
        size: 1.15
        hidden: true
      bite:
        prop: butter-lump
        at: [571, 767]
        on: krishna.near-hand
        size: 0.45
        hidden: true
    film:
      start:
        krishna: { show: { face: smiling, butter: none }, turn: { near-arm: 45, near-forearm: -79, far-arm: -28, far-forearm: -64, far-hand: 2 } }
        gift: { hidden: false }
        lump: { hidden: true }
        bite: { hidden: true }
        monkey: { show: { face: licking, near-hand: open, far-hand: open }, turn: { near-arm: 47, near-forearm: -134, near-hand: 0, far-arm: -84, far-forearm: 143, far-hand: 0 } }
      line 1:
        - krishna: { talk, turn: { body: 6, far-arm: -62, far-forearm: -22, far-hand: -6 } }
          length: 1.5
        - monkey: settle
          gift: vanish
          length: 0.5
        - monkey: { bounce, show: { face: laughing, butter: cheeks } }
          lump: appear
      line 2:
        - krishna: { talk, show: { face: calm, near-hand: fist, far-hand: open }, turn: { body: 0, near-arm: -53, near-forearm: -141, far-arm: 19, far-forearm: -73, far-hand: 0 } }
          bite: appear
          camera: { at: [590, 620], zoom: 2.2 }
        - krishna: { nod, show: { butter: cheeks, face: licking, near-hand: open }, turn: { near-arm: 45, near-forearm: -79 } }
          bite: vanish
        - krishna: { bounce, show: { butter: everywhere, face: laughing }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }

  - backdrop: gokul-dairy
    camera: { at: [570, 490], zoom: 1.18 }
    cast:
      splats:
        prop: butter-splats
        at: [780, 846]
        size: 0.5
      yashoda:
        puppet: yashoda
        at: [300, 810]
        size: 1.08
        show: { face: surprised, far-hand: fist }
        turn: { near-arm: 140, near-forearm: 25, far-arm: -52, far-forearm: 90 }
      pitcher:
        prop: brass-water-pot
        at: [292, 244]
        size: 0.72
        on: yashoda.head
        show: { water: full }
      monkey:
        puppet: krishnas-monkey
        at: [930, 842]
        flip: true
        show: { pose: sitting, face: surprised, butter: cheeks, near-hand: fist }
        turn: { head: 8, near-arm: -62, near-forearm: -143, far-arm: -12, far-forearm: -10 }
      pot:
        prop: butter-pot
        at: [900, 856]
        size: 0.95
        tilt: 12
        show: { butter: scraped }
      krishna:
        puppet: little-krishna
        at: [650, 846]
        size: 1.15
        flip: true
        show: { face: eager, butter: everywhere }
        turn: { head: -9, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 }
    film:
      start:
        yashoda: { at: [60, 740], show: { face: smiling } }
        krishna: { flip: false, show: { face: laughing }, turn: { head: 0, near-arm: 32, near-forearm: -111, near-hand: 0, far-arm: -53, far-forearm: 119, far-hand: 0 } }
        monkey: { show: { face: laughing } }
      line 1:
        - yashoda: { walk: [300, 810] }
        - yashoda: { talk, show: { face: surprised, far-hand: pointing }, turn: { far-arm: -78, far-forearm: -14 } }
          krishna: { flip: true, show: { face: surprised } }
          monkey: { settle, tremble }
        - yashoda: { talk, show: { face: sly, far-hand: fist }, turn: { far-arm: -52, far-forearm: 90 } }
      line 2:
        - krishna: { talk, shake, show: { face: happy }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
          camera: { at: [650, 560], zoom: 1.8 }
        - krishna: { talk, show: { face: eager, near-hand: pointing }, turn: { head: -9, near-arm: -53, near-forearm: -141, near-hand: 0 } }
        - krishna: settle
          monkey: { nod, show: { face: sly } }
          camera: settle

  - backdrop: gokul-yard
    camera: { at: [640, 440], zoom: 1.55 }
    cast:
      monkey:
        puppet: krishnas-monkey
        at: [885, 720]
        size: 0.85
        flip: true
        show: { face: laughing, butter: cheeks }
        turn: { near-arm: 122, near-forearm: 24, far-arm: -122, far-forearm: -24 }
      krishna:
        puppet: little-krishna
        size: 0.92
        at: [690, 646]
        flip: true
        show: { pose: riding, face: kissing, butter: everywhere }
        turn: { body: 6, head: 4, near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -38 }
      yashoda:
        puppet: yashoda
        at: [520, 860]
        size: 1.12
        show: { face: laughing, butter: kiss, far-hand: cupped }
        turn: { head: 3, near-arm: -54, near-forearm: -9, far-arm: -44, far-forearm: -37, far-hand: -9 }
      hearts:
        prop: buttery-hearts
        at: [810, 320]
        size: 0.9
    film:
      start:
        krishna: { at: [780, 860], show: { pose: standing, face: happy }, turn: { body: 0, near-arm: 12, near-forearm: -14, near-hand: 0, far-arm: -12, far-forearm: -10 } }
        yashoda: { show: { face: sly, butter: none, near-hand: fist, far-hand: fist }, turn: { near-arm: 51, near-forearm: -90, far-arm: -52, far-forearm: 90, far-hand: 0 } }
        hearts: { hidden: true }
        monkey: { show: { face: smiling }, turn: { near-arm: 12, near-forearm: -14, far-arm: -12, far-forearm: -10 } }
        camera: { at: [640, 540], zoom: 1.2 }
      line 1:
        - yashoda: { bounce, show: { face: laughing } }
        - yashoda: { show: { near-hand: open, far-hand: open }, turn: { near-arm: 48, near-forearm: 36, near-hand: 10, far-arm: -42, far-forearm: -46, far-hand: -10 } }
        - yashoda: { talk, show: { face: happy }, turn: { head: 8 } }
          krishna: { bounce, show: { face: laughing }, turn: { near-arm: 122, near-forearm: 24, far-arm: -122, far-forearm: -24 } }
      line 2:
        - krishna: { jump: [690, 646], show: { pose: riding } }
          yashoda: { show: { far-hand: cupped }, turn: { near-arm: -54, near-forearm: -9, near-hand: 0, far-arm: -44, far-forearm: -37, far-hand: -9 } }
          camera: settle
        - krishna: settle
          camera: { at: [630, 400], zoom: 2 }
        - yashoda: settle
          hearts: { appear, pulse }
          monkey: { settle, bounce }
          camera: settle
