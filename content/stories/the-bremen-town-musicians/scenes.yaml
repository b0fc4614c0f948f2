cover:
  backdrop: bremen-moonrise
  cast:
    donkey:
      puppet: bremen-donkey
      at: [590, 885]
      size: 1.42
      show: { face: singing }
      turn: { head: -4, near-ear: 14, far-ear: 26 }
    dog:
      puppet: bremen-dog
      at: [490, 584]
      size: 1.18
      show: { pose: leaping, face: calling }
      turn: { head: -8 }
    cat:
      puppet: bremen-cat
      at: [436, 442]
      size: 1.2
      show: { pose: leaping, face: happy }
      turn: { head: -10 }
    rooster:
      puppet: bremen-rooster
      at: [470, 250]
      size: 1.05
      show: { pose: leaping, face: eager }
      turn: { head: -14, jaw: 26, near-wing: 50 }
    notes:
      prop: bremen-wonky-notes
      at: [650, 290]
      size: 1.15
      show: { ink: dark }

pages:
  - backdrop: bremen-road
    show: { place: mill }
    camera: { at: [560, 490], zoom: 1.12 }
    cast:
      sacks:
        prop: bremen-sacks
        at: [180, 750]
        size: 1.1
      sack:
        prop: bremen-sack
        at: [375, 790]
        tilt: -76
      donkey:
        puppet: bremen-donkey
        at: [540, 830]
        size: 1.2
        show: { face: gazing }
        turn: { head: -10 }
      dream:
        prop: bremen-dream
        at: [920, 250]
        size: 1.05
      notes:
        prop: bremen-wonky-notes
        at: [800, 480]
        hidden: true
        show: { ink: dark }
    film:
      start:
        donkey: { show: { face: tired }, turn: { head: 24, near-ear: -70, far-ear: 60 } }
        sack: { at: [560, 520], tilt: -86 }
        dream: { hidden: true, size: 0.3, at: [800, 370] }
      line 1:
        - donkey: tremble
        - sack: { jump, settle }
          donkey: wobble
        - donkey: { talk, show: { face: singing }, turn: { head: -14, near-ear: 0, far-ear: 0 } }
          notes: { appear, pulse }
        - donkey: { show: { face: sad }, turn: { head: 16, near-ear: -70, far-ear: 60 } }
          notes: { vanish, fall: [820, 700] }
      line 2:
        - donkey: { settle, talk }
          dream: { appear, settle }
          length: 1.5
        - donkey: { talk, wave: [near-ear, far-ear], show: { face: happy } }
          dream: pulse
        - donkey: { walk: [600, 830] }

  - backdrop: bremen-road
    show: { place: lane }
    camera: { at: [620, 580], zoom: 1.35 }
    cast:
      donkey:
        puppet: bremen-donkey
        at: [370, 810]
        size: 1.05
        show: { face: happy }
        turn: { head: 6 }
      dog:
        puppet: bremen-dog
        at: [870, 865]
        size: 1.3
        flip: true
        show: { pose: lying, face: singing }
        turn: { head: -26, near-ear: 14, far-ear: 0 }
      notes:
        prop: bremen-wonky-notes
        at: [670, 490]
        size: 0.95
        show: { ink: dark }
    film:
      start:
        donkey: { at: [-120, 810], show: { face: smiling } }
        dog: { show: { face: sad }, turn: { head: 20, near-ear: -14, far-ear: -10, tail: -60 } }
        notes: { hidden: true, size: 0.4, at: [740, 620] }
        camera: { at: [790, 680], zoom: 2 }
      line 1:
        - dog: shake
        - dog: { wave: tail, show: { face: tired } }
        - donkey: { walk: [360, 810], show: { face: worried } }
          camera: settle
          length: 1.5
      line 2:
        - donkey: { talk, show: { face: eager } }
          dog: { show: { face: surprised }, turn: { head: 0 } }
        - dog: { settle, talk }
          notes: { appear, settle, tremble }
          donkey: { show: { face: straining }, turn: { near-ear: -50, far-ear: -40 } }
          length: 1.3
        - donkey: { settle, talk, bounce }
          dog: { wave: tail, show: { face: happy } }
          length: 1.3

  - backdrop: bremen-road
    show: { place: farm }
    cast:
      tree:
        prop: bremen-tree
        at: [960, 720]
        size: 1.1
        show: { leaves: fallen }
      leaves:
        prop: bremen-falling-leaves
        at: [930, 400]
        size: 1.1
      donkey:
        puppet: bremen-donkey
        at: [230, 810]
        size: 1.08
        show: { face: singing }
        turn: { head: -14 }
      dog:
        puppet: bremen-dog
        at: [500, 865]
        size: 1.05
        show: { face: singing }
        turn: { head: -22 }
      cat:
        puppet: bremen-cat
        at: [745, 860]
        size: 1.2
        show: { face: singing }
        turn: { head: -14 }
      rooster:
        puppet: bremen-rooster
        at: [1000, 840]
        size: 1.3
        flip: true
        show: { face: singing }
        turn: { head: -18, jaw: 28, near-wing: 50 }
      notes:
        prop: bremen-wonky-notes
        at: [510, 500]
        size: 1.2
        show: { ink: dark }
      mouse:
        prop: bremen-mouse
        at: [560, 880]
        hidden: true
    film:
      start:
        tree: { show: { leaves: full } }
        leaves: { hidden: true, at: [950, 220] }
        notes: { hidden: true }
        donkey: { show: { face: smiling }, turn: { head: 0 } }
        dog: { show: { face: smiling }, turn: { head: 0 } }
        cat: { show: { face: tired }, turn: { head: 10 } }
        rooster: { at: [1330, 840], show: { face: smiling }, turn: { head: 0, jaw: 0, near-wing: 0 } }
        mouse: { hidden: false }
        camera: { at: [820, 680], zoom: 1.7 }
      line 1:
        - cat: shake
          mouse: { hop: [1280, 880] }
          length: 1.3
        - rooster: { hop: [1000, 840] }
        - rooster: { settle, talk, wave: near-wing }
          cat: { tremble, show: { face: surprised } }
      line 2:
        - donkey: { settle, talk }
          dog: { settle, talk }
          cat: { settle, talk }
          rooster: { settle, talk }
          notes: { appear, pulse }
          camera: settle
        - tree: { tremble, show: { leaves: fallen } }
          leaves: { appear, fall: [930, 560] }
          length: 1.3
        - donkey: { talk, bounce, show: { face: happy } }
          dog: { show: { face: surprised } }
          cat: { show: { face: surprised } }
          rooster: { show: { face: surprised } }
          leaves: { vanish, move: [930, 640] }
          notes: vanish

  - backdrop: bremen-forest
    cast:
      donkey:
        puppet: bremen-donkey
        at: [320, 830]
        size: 1.05
        show: { face: gazing }
        turn: { head: -14 }
      dog:
        puppet: bremen-dog
        at: [600, 860]
        show: { face: surprised }
        turn: { head: -16 }
      cat:
        puppet: bremen-cat
        at: [850, 850]
        size: 1.1
        show: { face: gazing }
        turn: { head: -14 }
      rooster:
        puppet: bremen-rooster
        at: [540, 292]
        size: 1.15
        show: { pose: leaping, face: eager }
        turn: { head: 4, jaw: 22, near-wing: 60 }
    film:
      start:
        donkey: { at: [200, 830], show: { face: sad }, turn: { head: 16, near-ear: -60, far-ear: 50 } }
        dog: { at: [500, 850], show: { face: sad }, turn: { head: 12 } }
        cat: { show: { face: sad }, turn: { head: 10 } }
        rooster: { at: [720, 760], show: { pose: standing, face: sad }, turn: { jaw: 0, near-wing: 0 } }
        camera: { at: [540, 660], zoom: 1.4 }
      line 1:
        - donkey: { walk: [320, 830] }
          dog: { walk: [600, 860] }
        - dog: tremble
          cat: tremble
          rooster: tremble
          donkey: tremble
        - donkey: shake
      line 2:
        - rooster: { fly, settle }
          camera: settle
          length: 1.3
        - rooster: { talk, bounce }
          camera: { at: [740, 350], zoom: 1.45 }
        - rooster: { talk, wave: near-wing }
          donkey: settle
          dog: settle
          cat: settle
          camera: settle

  - backdrop: bremen-parlour
    show: { light: lit }
    camera: { at: [570, 500], zoom: 1.12 }
    cast:
      donkey:
        puppet: bremen-donkey
        at: [92, 685]
        show: { pose: peeping, face: eager }
      stout:
        puppet: bremen-stout-robber
        at: [560, 770]
        size: 1.15
        show: { face: munching }
        turn: { head: -4, near-arm: 8, near-forearm: -112, far-arm: -48, far-forearm: -92 }
      pretzel:
        prop: bremen-pretzel
        at: [728, 473]
        size: 1.05
        on: stout.far-hand
      thin:
        puppet: bremen-thin-robber
        at: [960, 780]
        size: 1.08
        flip: true
        show: { face: happy, far-hand: open }
        turn: { head: -6, near-arm: 50, near-forearm: -98, far-arm: -50, far-forearm: -95 }
      cake:
        prop: bremen-cake-slice
        at: [823, 441]
        size: 1.1
        on: thin.far-hand
      feast:
        prop: bremen-feast
        at: [740, 850]
        size: 1.15
      loot:
        prop: bremen-loot
        at: [330, 830]
        size: 1.1
    film:
      start:
        donkey: { hidden: true, show: { face: surprised }, turn: { head: 16 } }
        camera: { at: [320, 400], zoom: 1.9 }
      line 1:
        - donkey: { appear, wave: [near-ear, far-ear], turn: { head: 0 } }
        - stout: { talk, wave: far-forearm }
          camera: settle
        - thin: { talk, wave: far-forearm, show: { face: munching } }
          loot: pulse
      line 2:
        - donkey: { settle, talk }
          camera: { at: [330, 400], zoom: 1.8 }
        - donkey: { talk, wave: near-ear, show: { face: tender } }
        - feast: pulse
          stout: talk
          thin: talk
          donkey: { show: { face: happy } }
          camera: settle

  - backdrop: bremen-cottage
    camera: { at: [640, 490], zoom: 1.15 }
    cast:
      donkey:
        puppet: bremen-donkey
        at: [500, 840]
        size: 1.15
        show: { face: singing }
        turn: { head: -4, near-ear: 14, far-ear: 26 }
      dog:
        puppet: bremen-dog
        at: [440, 598]
        size: 0.98
        show: { pose: leaping, face: singing }
        turn: { head: -12 }
      cat:
        puppet: bremen-cat
        at: [394, 482]
        show: { pose: leaping, face: singing }
        turn: { head: -12 }
      rooster:
        puppet: bremen-rooster
        at: [350, 384]
        tilt: 8
        show: { pose: leaping, face: singing }
        turn: { head: -12, jaw: 28, near-wing: 60 }
      notes:
        prop: bremen-wonky-notes
        at: [600, 330]
        size: 1.1
    film:
      start:
        donkey: { show: { face: smiling } }
        dog: { at: [240, 850], show: { face: eager }, turn: { head: 0 } }
        cat: { at: [150, 860], show: { face: eager }, turn: { head: 0 } }
        rooster: { at: [70, 850], tilt: 0, show: { face: eager }, turn: { jaw: 0, near-wing: 0 } }
        notes: { hidden: true }
      line 1:
        - dog: { jump: [440, 598] }
          donkey: { show: { face: surprised } }
        - cat: { jump: [394, 482] }
        - rooster: { fly: [350, 384] }
        - rooster: { wobble, wave: near-wing, show: { face: surprised } }
          donkey: { show: { face: keen } }
      line 2:
        - donkey: { settle, talk }
          notes: { appear, pulse }
        - dog: { settle, talk }
          length: 0.6
        - cat: { settle, talk }
          length: 0.6
        - rooster: { settle, talk }
        - donkey: { wobble, tilt: 12, show: { face: scared } }
          dog: { wobble, tilt: 12, show: { face: scared } }
          cat: { wobble, tilt: 12, show: { face: scared } }
          rooster: { wobble, tilt: 12, show: { face: scared } }
          notes: vanish
        - donkey: { jump: [735, 600], size: 0.62, tilt: 26, show: { pose: leaping }, turn: { far-back-leg: -30, near-front-leg: -30, near-back-leg: 30, far-front-leg: 30 } }
          dog: { jump: [790, 450], size: 0.55, tilt: -20 }
          cat: { jump: [900, 400], size: 0.6, tilt: 40 }
          rooster: { jump: [940, 540], size: 0.6, tilt: 20 }
          camera: { at: [760, 480], zoom: 1.35 }
          length: 1.8

  - backdrop: bremen-parlour
    show: { light: lit }
    cast:
      monster:
        prop: bremen-monster-shadow
        at: [670, 552]
        size: 0.92
      donkey:
        puppet: bremen-donkey
        at: [190, 800]
        size: 1.05
        show: { face: munching }
        turn: { head: 4 }
      carrot:
        prop: bremen-carrot
        at: [402, 582]
        size: 0.9
        tilt: 16
        on: donkey.head
      feast:
        prop: bremen-feast
        at: [480, 850]
        size: 0.95
      rooster:
        puppet: bremen-rooster
        at: [604, 672]
        size: 0.8
        show: { pose: leaping, face: happy }
        turn: { near-wing: 40 }
      dog:
        puppet: bremen-dog
        at: [150, 885]
        size: 0.9
        show: { face: happy }
      cat:
        puppet: bremen-cat
        at: [560, 895]
        size: 0.95
        flip: true
        show: { face: happy }
      thin:
        puppet: bremen-thin-robber
        at: [1045, 870]
        size: 0.92
        show: { face: scared, near-hand: open, far-hand: open }
        turn: { body: 8, near-leg: 40, far-leg: -40, near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 }
      stout:
        puppet: bremen-stout-robber
        at: [825, 875]
        size: 0.98
        show: { face: scared, far-hand: open }
        turn: { body: 6, near-leg: 38, far-leg: -38, near-arm: 55, near-forearm: -60, far-arm: -45, far-forearm: -48 }
    film:
      start:
        thin: { at: [1020, 870], flip: true, turn: { near-leg: 0, far-leg: 0 } }
        stout: { at: [820, 860], flip: true, turn: { near-leg: 0, far-leg: 0 } }
        donkey: { show: { face: surprised } }
        dog: { show: { face: surprised } }
        cat: { show: { face: surprised } }
        rooster: { show: { face: surprised } }
        carrot: { hidden: true }
        monster: { size: 0.6 }
      line 1:
        - stout: { talk, tremble }
          thin: { talk, tremble }
          monster: { size: 1, wobble }
          length: 1.4
        - stout: { flip: false, bounce }
          thin: { flip: false, bounce }
          length: 0.5
        - stout: { run: [1420, 860] }
          thin: { run: [1560, 870] }
          length: 1.3
      line 2:
        - donkey: { settle, talk }
          carrot: appear
          monster: vanish
          camera: { at: [400, 620], zoom: 1.45 }
        - donkey: { talk, wave: [near-ear, far-ear] }
        - dog: { settle, wave: tail }
          cat: { settle, bounce }
          rooster: { settle, bounce }
          donkey: nod

  - backdrop: bremen-parlour
    show: { light: dark }
    camera: { at: [590, 560], zoom: 1.2 }
    cast:
      donkey:
        puppet: bremen-donkey
        at: [250, 852]
        size: 1.05
        show: { pose: lying, face: eager }
        turn: { head: -6 }
      rooster:
        puppet: bremen-rooster
        at: [250, 625]
        size: 0.8
        show: { pose: leaping, face: surprised }
      dog:
        puppet: bremen-dog
        at: [300, 907]
        size: 0.95
        show: { pose: lying, face: surprised }
      thin:
        puppet: bremen-thin-robber
        at: [900, 690]
        size: 1.05
        flip: true
        tilt: 42
        show: { pose: leaping, face: scared, near-hand: open, far-hand: open }
        turn: { head: -24, near-leg: 8, far-leg: -34, near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 }
      cat:
        puppet: bremen-cat
        at: [820, 865]
        size: 1.3
        flip: true
        show: { face: singing }
        turn: { head: -18, tail: 20 }
      notes:
        prop: bremen-wonky-notes
        at: [500, 770]
        size: 0.8
    film:
      start:
        thin: { at: [1320, 840], tilt: 0, show: { pose: standing, face: sly, near-hand: closed, far-hand: closed }, turn: { body: 14, head: 0, near-leg: 0, far-leg: 0, near-arm: -22, near-forearm: -62, far-arm: -38, far-forearm: -58 } }
        cat: { at: [790, 908], show: { pose: lying, face: asleep }, turn: { head: 12, tail: -40 } }
        donkey: { show: { face: asleep }, turn: { head: 20, near-ear: -40, far-ear: 30 } }
        dog: { show: { face: asleep } }
        rooster: { show: { face: asleep } }
        notes: { hidden: true }
      line 1:
        - thin: { walk: [1060, 840] }
          length: 1.3
        - thin: { walk: [950, 840], shake }
        - thin: { jump, settle, turn: { body: 0 } }
          cat: { tremble, show: { face: scared } }
          camera: tremble
          length: 0.8
        - thin: { fall: [680, 891], tilt: 0, show: { pose: sitting, near-hand: closed, far-hand: closed }, turn: { near-leg: 0, far-leg: 0, head: 0, near-arm: 55, near-forearm: -60, far-arm: -14, far-forearm: -12 } }
          length: 0.5
      line 2:
        - cat: { jump, settle, talk }
          notes: { appear, pulse }
          dog: settle
          rooster: settle
        - donkey: { settle, talk, turn: { near-ear: 0, far-ear: 0 } }
          thin: tremble
        - donkey: { talk, wave: [near-ear, far-ear], show: { face: happy } }
          dog: { bounce, show: { face: keen } }
          rooster: { bounce, show: { face: keen } }

  - backdrop: bremen-cottage
    camera: { at: [570, 580], zoom: 1.24 }
    cast:
      thin:
        puppet: bremen-thin-robber
        at: [190, 630]
        size: 0.32
        flip: true
        show: { face: scared, near-hand: open, far-hand: open }
        turn: { near-leg: 40, far-leg: -40, near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 }
      stout:
        puppet: bremen-stout-robber
        at: [290, 690]
        size: 0.42
        flip: true
        show: { face: scared, near-hand: open, far-hand: open }
        turn: { near-leg: 40, far-leg: -40, near-arm: 98, near-forearm: 34, far-arm: -102, far-forearm: -34 }
      rooster:
        puppet: bremen-rooster
        at: [950, 582]
        size: 0.8
        flip: true
        show: { pose: leaping, face: worried }
      cat:
        puppet: bremen-cat
        at: [830, 582]
        size: 0.8
        flip: true
        show: { pose: leaping, face: worried }
      donkey:
        puppet: bremen-donkey
        at: [670, 870]
        size: 1.2
        flip: true
        show: { face: sad }
        turn: { head: 14, near-ear: -88, far-ear: 76 }
      dog:
        puppet: bremen-dog
        at: [260, 885]
        size: 0.9
        show: { face: worried }
        turn: { head: -14 }
      notes:
        prop: bremen-wonky-notes
        at: [330, 460]
        hidden: true
    film:
      start:
        thin: { at: [200, 720], size: 0.66 }
        stout: { at: [350, 760], size: 0.72 }
        donkey: { show: { face: singing }, turn: { head: -14, near-ear: 0, far-ear: 0 } }
        dog: { show: { face: singing } }
        cat: { show: { face: singing } }
        rooster: { show: { face: singing } }
        notes: { hidden: false }
      line 1:
        - donkey: { talk, bounce }
          dog: { talk, bounce }
          notes: pulse
          thin: tremble
          stout: tremble
        - cat: { talk, bounce }
          rooster: { talk, bounce }
          thin: { run, settle }
          stout: { run, settle }
        - stout: { run: [190, 610], size: 0.15, vanish }
          thin: { run: [170, 595], size: 0.12, vanish }
          notes: vanish
          donkey: { show: { face: surprised }, turn: { head: 0 } }
          length: 1.4
      line 2:
        - donkey: settle
          camera: { at: [580, 580], zoom: 1.7 }
        - donkey: talk
          dog: settle
          cat: settle
          rooster: settle
          length: 1.5
        - donkey: { shake, show: { face: crying } }

  - backdrop: bremen-parlour
    show: { light: lit }
    camera: { at: [640, 590], zoom: 1.42 }
    cast:
      donkey:
        puppet: bremen-donkey
        at: [540, 924]
        size: 1.3
        show: { pose: lying, face: happy }
        turn: { head: -6 }
      rooster:
        puppet: bremen-rooster
        at: [460, 652]
        size: 1.05
        show: { pose: leaping, face: happy }
        turn: { head: 6, jaw: 20, near-wing: 30 }
      dog:
        puppet: bremen-dog
        at: [920, 926]
        size: 1.05
        flip: true
        show: { pose: lying, face: happy }
        turn: { head: -10 }
      cat:
        puppet: bremen-cat
        at: [570, 905]
        size: 1.2
        show: { pose: lying, face: content }
        turn: { head: -10 }
      hearts:
        prop: bremen-hearts
        at: [540, 400]
        size: 1.1
      notes:
        prop: bremen-wonky-notes
        at: [780, 450]
        size: 0.8
        show: { ink: dark }
    film:
      start:
        donkey: { show: { face: sad }, turn: { head: 14, near-ear: -88, far-ear: 76 } }
        dog: { at: [1080, 926], show: { face: tender } }
        cat: { at: [380, 905], show: { face: tender } }
        rooster: { at: [280, 760], show: { face: tender }, turn: { jaw: 0 } }
        hearts: { hidden: true, size: 0.4 }
        notes: { hidden: true }
      line 1:
        - dog: { move: [920, 926], talk }
          cat: { move: [570, 905], talk }
          rooster: { fly: [460, 652] }
        - donkey: { show: { face: surprised }, turn: { head: 0 } }
          hearts: { appear, settle }
        - dog: { talk, bounce, show: { face: happy } }
          cat: { talk, bounce, show: { face: happy } }
          rooster: { talk, bounce, show: { face: happy } }
          donkey: { show: { face: tender }, turn: { near-ear: 0, far-ear: 0 } }
      line 2:
        - donkey: { talk, show: { face: singing }, turn: { head: -14 } }
          notes: { appear, pulse }
        - dog: { talk, show: { face: singing } }
          cat: { talk, show: { face: singing } }
          rooster: { talk, show: { face: singing } }
          donkey: { talk, show: { face: singing } }
          notes: wobble
          camera: { at: [600, 480], zoom: 1.05 }
          length: 1.4
        - donkey: { settle, wave: [near-ear, far-ear] }
          dog: { settle, wave: tail }
          cat: settle
          rooster: settle
          hearts: pulse
