cover:
  backdrop: pilar-white-street
  camera: { at: [665, 510], zoom: 1.3 }
  cast:
    shadow:
      puppet: pilars-shadow
      at: [830, 770]
      size: 1.12
      tilt: 8
      show: { face: laughing, near-hand: open, far-hand: open, dress: spotted }
      turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14, near-leg: 40, far-leg: -34, head: -6 }
    pilar:
      puppet: pilar
      at: [460, 836]
      size: 1.22
      show: { face: surprised, dress: spotted, near-hand: fist, far-hand: open }
      turn: { head: -5, body: -4, near-arm: 38, near-forearm: -88, far-arm: -38, far-forearm: -42 }

pages:
  - backdrop: pilar-white-street
    camera: { at: [620, 480], zoom: 1.1 }
    cast:
      link:
        prop: pilars-shadow-feet
        at: [500, 840]
      shadow:
        puppet: pilars-shadow
        at: [790, 762]
        size: 1.08
        show: { face: sleepy, far-hand: pointing }
        turn: { far-arm: -36, far-forearm: -142, far-hand: -26, head: 3 }
      pilar:
        puppet: pilar
        at: [500, 840]
        size: 1.18
        show: { face: munching, far-hand: pointing }
        turn: { far-arm: -36, far-forearm: -142, far-hand: -26, head: 3 }
    film:
      start:
        pilar: { show: { face: smiling }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-hand: 0 } }
        shadow: { show: { face: smiling }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-hand: 0 } }
        camera: { at: [600, 450], zoom: 1 }
      line 1:
        - pilar: { wave: far-forearm, show: { far-hand: open }, turn: { far-arm: -78, far-forearm: -46 } }
          shadow: { wave: far-forearm, show: { far-hand: open }, turn: { far-arm: -78, far-forearm: -46 } }
        - pilar: { bounce, show: { near-hand: open, far-hand: open, face: laughing }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
          shadow: { bounce, show: { near-hand: open, far-hand: open, face: laughing }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
          camera: settle
        - pilar: { wobble, show: { near-hand: fist, far-hand: fist, face: eager }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104 } }
          shadow: { wobble, show: { near-hand: fist, far-hand: fist, face: sleepy }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104 } }
      line 2:
        - pilar: { settle, wave: far-hand }
          camera: { at: [640, 520], zoom: 1.5 }
        - shadow: { settle, wave: far-hand }
          pilar: { wave: far-hand }
        - shadow: { shake, show: { face: cross } }

  - backdrop: pilar-white-street
    camera: { at: [660, 550], zoom: 1.55 }
    cast:
      link:
        prop: pilars-shadow-feet
        at: [490, 820]
        size: 0.9
        hidden: true
      stretch:
        prop: pilars-shadow-stretch
        at: [490, 820]
      shadow:
        puppet: pilars-shadow
        at: [850, 770]
        size: 1.04
        flip: true
        tilt: -10
        show: { face: cross, near-hand: fist, far-hand: fist }
        turn: { far-leg: -52, body: 8, near-arm: 38, near-forearm: -88, far-arm: -20, far-forearm: -10 }
      pilar:
        puppet: pilar
        at: [490, 820]
        size: 1.12
        show: { face: surprised, near-hand: open, far-hand: open }
        turn: { body: -5, head: 7, near-arm: 20, near-forearm: 92, far-arm: -24, far-forearm: -72 }
    film:
      start:
        shadow: { at: [766, 750], tilt: 0, show: { near-hand: fist, far-hand: fist }, turn: { far-leg: 0, body: 0, near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104 } }
        stretch: { hidden: true }
        link: { hidden: false }
        pilar: { show: { face: smiling }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, body: 0, head: 0 } }
      line 1:
        - shadow: { talk, show: { near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
          pilar: { show: { face: surprised } }
        - shadow: { talk, show: { near-hand: fist, far-hand: fist, face: proud }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104, head: -8 } }
          pilar: settle
      line 2:
        - shadow: { settle, tremble }
          link: vanish
          stretch: appear
        - stretch: vanish
          shadow: { tilt: 0, flip: false, show: { face: laughing }, turn: { far-leg: 0, body: 0 } }
          pilar: wobble
          length: 0.4
        - shadow: { hop: [1340, 770], show: { near-hand: open, far-hand: open }, turn: { near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 } }
          pilar: { show: { face: alarmed } }
          camera: { at: [760, 520], zoom: 1.25 }
          length: 1.4

  - backdrop: pilar-white-street
    cast:
      shadow:
        puppet: pilars-shadow-cartwheeling
        at: [830, 556]
        size: 0.98
        tilt: 148
      pilar:
        puppet: pilar
        at: [410, 866]
        size: 1.12
        show: { face: alarmed, far-hand: open, near-hand: resting }
        turn: { body: 7, head: -5, far-arm: -74, far-forearm: -8, near-arm: -8, near-forearm: -112, near-leg: 16 }
    film:
      start:
        shadow: { at: [760, 566], tilt: 0 }
        pilar: { at: [200, 856] }
        camera: { at: [420, 560], zoom: 1.4 }
      line 1:
        - pilar: { run: [410, 866], talk, wave: far-forearm }
        - pilar: { talk, show: { face: lonely, near-hand: fist, far-hand: fist }, turn: { near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140, near-leg: 0 } }
          shadow: bounce
      line 2:
        - shadow: { move: [890, 556], spin }
          camera: { at: [700, 500], zoom: 1.15 }
        - shadow: { move: [1020, 566], spin }
          pilar: { shake, turn: { head: 8 } }

  - backdrop: pilar-fountain
    camera: { at: [550, 520], zoom: 1.12 }
    cast:
      bull:
        puppet: pilars-shadow-bull
        at: [205, 756]
        size: 0.88
      stork:
        puppet: pilars-shadow-stork
        at: [480, 756]
        size: 0.86
      teapot:
        puppet: pilars-shadow-teapot
        at: [720, 750]
        size: 0.88
        tilt: 8
        turn: { near-leg: 30 }
      shadow:
        puppet: pilars-shadow
        at: [660, 756]
        size: 0.95
        hidden: true
        show: { face: laughing, near-hand: fist, far-hand: open }
        turn: { near-arm: 44, near-forearm: -92, far-arm: -128, far-forearm: -40, far-hand: -30 }
    film:
      start:
        bull: { hidden: true, at: [130, 756] }
        stork: { hidden: true }
        teapot: { hidden: true }
        shadow: { hidden: false, at: [180, 756] }
        camera: { at: [320, 520], zoom: 1.5 }
      line 1:
        - shadow: { vanish, show: { near-hand: pointing, far-hand: pointing }, turn: { near-arm: 98, near-forearm: 66, far-arm: -104, far-forearm: -44, far-hand: 0, body: 14 } }
          length: 0.35
        - bull: { appear, run: [205, 756], nod }
        - stork: { appear, wave: near-wing }
          shadow: { move: [660, 756], show: { near-hand: fist, far-hand: open }, turn: { body: 0, near-arm: 44, near-forearm: -92, far-arm: -128, far-forearm: -40, far-hand: -30 } }
          camera: { at: [470, 540], zoom: 1.6 }
        - teapot: { appear, hop, wave: lid }
          camera: { at: [640, 540], zoom: 1.45 }
      line 2:
        - teapot: vanish
          bull: vanish
          stork: vanish
          length: 0.3
        - shadow: { appear, wave: far-forearm }
          camera: { at: [760, 540], zoom: 1.4 }
        - shadow: { wobble, wave: body, show: { near-hand: fist, far-hand: fist }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104, far-hand: 0 } }
        - shadow: { flip: true, show: { near-hand: open, far-hand: open }, turn: { near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 } }
          length: 0.3
        - shadow: { flip: false }
          length: 0.3
        - shadow: { jump, show: { near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
          length: 0.7

  - backdrop: pilar-fountain
    show: { time: noon }
    camera: { at: [560, 440], zoom: 1.1 }
    cast:
      shadow:
        puppet: pilars-shadow-umbrella
        at: [470, 826]
        size: 1.08
        show: { face: laughing }
      puppy:
        puppet: pilars-puppy
        at: [600, 836]
        size: 1.3
        flip: true
        turn: { head: -8 }
      girl:
        puppet: pilars-shadow
        at: [400, 790]
        hidden: true
        show: { face: tender, far-hand: open }
        turn: { far-arm: -38, far-forearm: -42 }
    film:
      start:
        shadow: { hidden: true, size: 0.6 }
        girl: { hidden: false }
        puppy: { show: { face: hot }, turn: { head: 14 } }
      line 1:
        - puppy: tremble
          girl: { vanish, show: { near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
        - shadow: { appear, size: 1.08, show: { face: tender } }
        - puppy: { wave: tail, show: { face: happy }, turn: { head: -8 } }
      line 2:
        - shadow: { talk, wobble, show: { face: laughing } }
          camera: { at: [500, 500], zoom: 1.3 }
        - shadow: { flip: true }
          length: 0.6
        - shadow: { show: { face: lonely }, turn: { canopy: 10 } }
          puppy: { wave: ear, turn: { head: 12 } }
          camera: { at: [380, 480], zoom: 1.15 }
          length: 1.5

  - backdrop: pilar-lantern-square
    show: { light: spotlight }
    camera: { at: [790, 460], zoom: 1.4 }
    cast:
      guitarist:
        puppet: pilars-guitarist
        at: [1075, 784]
        size: 0.8
        flip: true
        show: { far-hand: fist }
        turn: { near-arm: -4, near-forearm: -56, far-arm: 2, far-forearm: -92, far-hand: -30, head: 6 }
      notes:
        prop: pilars-guitar-notes
        at: [925, 480]
      pilar:
        puppet: pilar
        at: [780, 738]
        size: 1.05
        show: { dress: spotted, face: scared, near-hand: fist, far-hand: fist }
        turn: { near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140, head: 4 }
    film:
      start:
        backdrop: { show: { light: lanterns } }
        pilar: { at: [470, 738], show: { face: smiling }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, near-leg: 0, far-leg: 0 } }
        notes: { hidden: true }
        camera: { at: [600, 400], zoom: 1 }
      line 1:
        - guitarist: nod
        - pilar: { walk: [780, 738] }
          camera: settle
          length: 2
      line 2:
        - guitarist: { wave: near-forearm }
          notes: { appear, pulse }
          pilar: { show: { near-hand: fist, far-hand: open }, turn: { near-arm: 44, near-forearm: -92, far-arm: -128, far-forearm: -40, far-hand: -30 } }
        - pilar: { shake, show: { face: lonely }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-hand: 0 } }
          backdrop: { show: { light: spotlight } }
        - pilar: { settle, tremble }
          guitarist: { show: { face: worried } }
          camera: { at: [780, 480], zoom: 1.9 }

  - backdrop: pilar-lantern-square
    camera: { at: [520, 500], zoom: 1.16 }
    cast:
      pilar:
        puppet: pilar
        at: [830, 730]
        size: 0.82
        flip: true
        show: { dress: spotted, face: scared, near-hand: fist, far-hand: fist }
        turn: { near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140 }
      shadow:
        puppet: pilars-shadow
        at: [240, 856]
        size: 1.12
        show: { face: worried }
        turn: { body: 17, head: 6, near-arm: -6, near-forearm: -100, far-arm: -8, far-forearm: 130 }
      tree:
        prop: pilars-orange-tree
        at: [160, 896]
        size: 1.42
    film:
      start:
        shadow: { at: [170, 846], show: { face: smiling }, turn: { body: 0 } }
        camera: { at: [330, 540], zoom: 1.55 }
      line 1:
        - shadow: settle
        - pilar: { tremble, wave: [near-leg, far-leg] }
          camera: { at: [780, 560], zoom: 1.8 }
        - shadow: { nod, show: { face: tender, near-hand: resting }, turn: { near-arm: -8, near-forearm: -112 } }
          camera: settle
      line 2:
        - shadow: { shake, show: { face: worried }, turn: { body: 0 } }
        - shadow: { move: [440, 850], tilt: 14, show: { near-hand: open, far-hand: open, face: eager }, turn: { near-arm: 58, near-forearm: 34, far-arm: -58, far-forearm: -14 } }
        - shadow: { move: [640, 730], tilt: 0, size: 0.82, show: { far-hand: open }, turn: { near-arm: 0, near-forearm: 0, far-arm: -38, far-forearm: -42 } }
          pilar: { show: { face: surprised } }
          camera: { at: [720, 520], zoom: 1.5 }

  - backdrop: pilar-lantern-square
    camera: { at: [795, 455], zoom: 1.95 }
    cast:
      shadow:
        puppet: pilars-shadow
        at: [935, 730]
        flip: true
        show: { dress: spotted, face: eager, far-hand: open, near-hand: fist }
        turn: { head: 5, body: 3, far-arm: -10, far-forearm: -55, near-arm: 38, near-forearm: -88 }
      pilar:
        puppet: pilar
        at: [660, 738]
        size: 1.02
        show: { dress: spotted, face: lonely, near-hand: resting }
        turn: { head: 5, near-arm: -8, near-forearm: -112, far-arm: -14, far-forearm: -34 }
    film:
      start:
        shadow: { show: { face: worried }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0 } }
        pilar: { show: { near-hand: fist, far-hand: fist }, turn: { near-arm: 10, near-forearm: -118, far-arm: -8, far-forearm: 140, head: 12 } }
        camera: { at: [700, 470], zoom: 2.4 }
      line 1:
        - pilar: { talk, shake }
        - pilar: { talk, show: { near-hand: open, far-hand: open }, turn: { near-arm: 20, near-forearm: 92, far-arm: -24, far-forearm: -72 } }
          shadow: { show: { face: tender } }
      line 2:
        - shadow: { talk, nod, show: { face: smiling } }
          camera: settle
        - shadow: settle
        - shadow: talk
          pilar: { show: { face: eager }, turn: { head: -2, far-arm: 1, far-forearm: -66, near-arm: 0, near-forearm: 0 } }

  - backdrop: pilar-lantern-square
    camera: { at: [740, 480], zoom: 1.3 }
    cast:
      guitarist:
        puppet: pilars-guitarist
        at: [1130, 784]
        size: 0.8
        flip: true
        show: { far-hand: fist, face: laughing }
        turn: { near-arm: -4, near-forearm: -56, far-arm: 2, far-forearm: -92, far-hand: -30, head: 6 }
      shadow:
        puppet: pilars-shadow
        at: [800, 716]
        size: 0.98
        show: { dress: spotted, face: laughing, near-hand: fist, far-hand: resting }
        turn: { near-arm: 44, near-forearm: -92, far-arm: -56, far-forearm: -58, far-hand: 70, body: 10, near-leg: 34, far-leg: 0 }
      pilar:
        puppet: pilar
        at: [540, 738]
        show: { dress: spotted, face: laughing, near-hand: fist, far-hand: resting }
        turn: { near-arm: 44, near-forearm: -92, far-arm: -56, far-forearm: -58, far-hand: 70, body: 10, near-leg: 34, far-leg: 0 }
      flowers:
        prop: pilars-carnations
        at: [730, 400]
        size: 0.85
      crowd:
        prop: pilars-neighbours
        at: [740, 842]
        size: 0.78
    film:
      start:
        flowers: { hidden: true, at: [730, 640] }
        crowd: { at: [740, 1120] }
        pilar: { show: { near-hand: fist, far-hand: fist, face: eager }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104, far-hand: 0, body: 0, near-leg: 0 } }
        shadow: { show: { near-hand: fist, far-hand: fist, face: eager }, turn: { near-arm: 38, near-forearm: -88, far-arm: -42, far-forearm: 104, far-hand: 0, body: 0, near-leg: 0 } }
        camera: { at: [720, 500], zoom: 1.55 }
      line 1:
        - pilar: { wobble, flip: true }
          shadow: { wobble, flip: true }
          guitarist: { wave: near-forearm }
        - pilar: { jump, flip: false, show: { near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
          shadow: { jump, flip: false, show: { near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
        - pilar: { show: { near-hand: pointing, far-hand: pointing }, turn: { near-arm: 98, near-forearm: 66, far-arm: -104, far-forearm: -44, body: 14 } }
          shadow: { show: { near-hand: pointing, far-hand: pointing }, turn: { near-arm: 98, near-forearm: 66, far-arm: -104, far-forearm: -44, body: 14 } }
        - pilar: { show: { near-hand: open, far-hand: open }, turn: { near-arm: 78, near-forearm: 4, far-arm: -80, far-forearm: 16, near-leg: 50, body: 0 } }
          shadow: { show: { near-hand: open, far-hand: open }, turn: { near-arm: 78, near-forearm: 4, far-arm: -80, far-forearm: 16, near-leg: 50, body: 0 } }
          guitarist: { wave: near-forearm }
        - pilar: { settle, wobble }
          shadow: { settle, wobble }
      line 2:
        - crowd: { move: [740, 842], bounce }
          flowers: { appear, jump: [730, 400] }
          camera: settle
          pilar: { show: { near-hand: fist, far-hand: open }, turn: { near-arm: 44, near-forearm: -92, far-arm: -128, far-forearm: -40, far-hand: -30, body: 0, near-leg: 0 } }
          shadow: { show: { near-hand: fist, far-hand: open }, turn: { near-arm: 44, near-forearm: -92, far-arm: -128, far-forearm: -40, far-hand: -30, body: 0, near-leg: 0 } }
          length: 1.4
        - shadow: { turn: { body: 38, head: 14, near-arm: -10, near-forearm: -90, far-arm: 40, far-forearm: 0, far-hand: 0, near-leg: 0, far-leg: 0 } }
        - pilar: { turn: { body: 38, head: 14, near-arm: -10, near-forearm: -90, far-arm: 40, far-forearm: 0, far-hand: 0, near-leg: 0, far-leg: 0 } }
          crowd: bounce
          flowers: { fall: [730, 700], vanish }

  - backdrop: pilar-white-street
    show: { time: night }
    camera: { at: [640, 440], zoom: 1.08 }
    cast:
      link:
        prop: pilars-shadow-feet
        at: [510, 830]
        size: 0.96
        on: pilar
      shadow:
        puppet: pilars-shadow
        at: [790, 756]
        size: 1.06
        show: { dress: spotted, face: laughing, far-hand: pointing, near-hand: fist }
        turn: { far-arm: -36, far-forearm: -142, far-hand: -26, near-arm: 38, near-forearm: -88, head: -5 }
      pilar:
        puppet: pilar
        at: [510, 830]
        size: 1.14
        show: { dress: spotted, face: eager, far-hand: pointing, near-hand: fist }
        turn: { far-arm: -36, far-forearm: -142, far-hand: -26, near-arm: 38, near-forearm: -88, head: -5 }
    film:
      start:
        pilar: { at: [260, 830], show: { face: puffing }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-hand: 0, body: 9 } }
        shadow: { at: [540, 756], show: { face: smiling }, turn: { near-arm: 0, near-forearm: 0, far-arm: 0, far-forearm: 0, far-hand: 0 } }
      line 1:
        - pilar: { walk: [510, 830], talk }
          shadow: { walk: [790, 756] }
          length: 2
        - pilar: { talk, show: { face: eager, far-hand: open }, turn: { body: 0, far-arm: -38, far-forearm: -42 } }
          shadow: { flip: true, nod }
      line 2:
        - shadow: { flip: false, wobble, show: { face: laughing, near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
        - pilar: { show: { face: laughing, near-hand: open, far-hand: open }, turn: { near-arm: 112, near-forearm: 30, far-arm: -112, far-forearm: -14 } }
          shadow: { settle, wave: far-hand }
        - pilar: { settle, wave: far-hand }
          shadow: { wave: far-hand }
          camera: { at: [650, 520], zoom: 1.5 }
          length: 1.5
