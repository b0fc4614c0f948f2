cover:
  backdrop: chikki-lion-glade
  camera: { at: [670, 550], zoom: 1.4 }
  cast:
    lion:
      puppet: chikki-lion-lying
      at: [410, 815]
      size: 1.35
      show: { face: cheerful }
      turn: { head: 5 }
    chikki:
      puppet: chikki-mouse
      at: [925, 820]
      size: 1
      flip: true
      show: { face: cheerful }
      turn: { far-arm: -110, near-arm: 60, head: -8 }

pages:
  # 1. Chikki skips out of her door, singing.
  - backdrop: chikki-meadow
    camera: { at: [560, 520], zoom: 1.12 }
    cast:
      chikki:
        puppet: chikki-mouse
        at: [600, 790]
        size: 1.4
        show: { face: cheerful }
        turn: { near-arm: 75, far-arm: -105, far-leg: -35, head: -6 }
      song:
        prop: bruno-song
        at: [760, 520]
        size: 0.8
    film:
      start:
        chikki: { at: [170, 750], size: 1, show: { face: smiling }, turn: { near-arm: 10, far-arm: -10, far-leg: 0 } }
        song: { hidden: true }
        camera: { at: [330, 580], zoom: 1.6 }
      line 1:
        - chikki: { hop: [600, 790], size: 1.4 }
          camera: settle
          length: 2
        - chikki: { flip: true, turn: { far-arm: -140, head: -8 } }
        - chikki: { flip: false }
      line 2:
        - chikki: { settle, talk }
          song: appear
          length: 2
        - chikki: { bounce, wave: [near-arm, far-arm], show: { face: laughing } }
          song: pulse

  # 2. She reaches for the leaf on the sleeping lion's nose.
  - backdrop: chikki-lion-glade
    camera: { at: [620, 560], zoom: 1.3 }
    cast:
      lion:
        puppet: chikki-lion-lying
        at: [540, 810]
        size: 1.2
        show: { face: asleep }
        turn: { head: 4 }
      leaf:
        prop: chikki-leaf
        at: [737, 630]
        size: 1.05
        tilt: 10
      chikki:
        puppet: chikki-mouse
        at: [866, 764]
        size: 0.72
        flip: true
        tilt: 12
        show: { shadow: none, face: smiling }
        turn: { far-arm: -112, near-arm: 50, near-leg: 25, head: -10 }
      sneeze:
        prop: puff-of-air
        at: [770, 680]
        hidden: true
    film:
      start:
        chikki: { at: [1250, 810], tilt: 0, turn: { far-arm: 0, near-arm: 0, near-leg: 0 } }
        leaf: { at: [600, 250], tilt: -60 }
        camera: { at: [640, 560], zoom: 1.5 }
      line 1:
        - lion: nod
          leaf: { move: [760, 450], tilt: 30 }
        - leaf: settle
        - lion: { wave: tail }
          camera: settle
      line 2:
        - chikki: { run: [960, 810] }
        - chikki: { jump, settle }
        - chikki: { wave: far-arm }
          leaf: wobble
          lion: { show: { face: straining }, turn: { head: -8 } }
        - lion: { show: { face: howling }, turn: { head: 10 } }
          sneeze: appear
          leaf: { spin, jump: [1040, 400] }
          chikki: { jump: [960, 810], show: { face: surprised } }
          camera: tremble

  # 3. Lion holds her up on his paw.
  - backdrop: chikki-lion-glade
    camera: { at: [640, 450], zoom: 1.5 }
    cast:
      lion:
        puppet: chikki-lion-sitting
        at: [530, 830]
        size: 1.15
        show: { legs: sitting, face: surprised }
        turn: { far-arm: -88, near-arm: 14, head: 5 }
      chikki:
        puppet: chikki-mouse
        at: [805, 560]
        size: 0.74
        flip: true
        show: { shadow: none, face: worried }
        turn: { far-arm: -120, near-arm: -70, head: -8 }
    film:
      start:
        lion: { show: { face: determined }, turn: { far-arm: -25 } }
        chikki: { at: [750, 810], show: { face: surprised } }
        camera: { at: [600, 520], zoom: 1.15 }
      line 1:
        - lion: { turn: { far-arm: -88 } }
          chikki: settle
          camera: settle
        - lion: { settle, talk }
          chikki: tremble
      line 2:
        - chikki: { talk, tremble }
          camera: { at: [700, 450], zoom: 1.8 }
        - chikki: { talk, show: { face: cheerful }, turn: { near-arm: 70 } }
          lion: { show: { face: smiling } }
          length: 1.5

  # 4. He rolls over laughing, and lets her go.
  - backdrop: chikki-lion-glade
    camera: { at: [600, 530], zoom: 1.15 }
    cast:
      dust:
        prop: chikki-tumble-dust
        at: [540, 800]
      lion:
        puppet: chikki-lion-sitting
        at: [740, 700]
        tilt: -78
        show: { shadow: none, legs: sitting, face: laughing }
        turn: { far-arm: -100, near-arm: -40, head: 26, tail: -165 }
      chikki:
        puppet: chikki-mouse
        at: [960, 820]
        size: 0.78
        flip: true
        show: { face: cheerful }
        turn: { far-arm: -120, near-arm: 30 }
    film:
      start:
        lion: { at: [560, 810], tilt: 0, show: { face: surprised }, turn: { far-arm: -30, near-arm: 0, near-leg: 0, far-leg: 0, head: 0, tail: 0 } }
        dust: { hidden: true }
        chikki: { at: [860, 820], show: { face: smiling }, turn: { far-arm: 0 } }
      line 1:
        - lion: { talk, turn: { near-arm: -60 } }
        - lion: { bounce, show: { face: laughing } }
        - lion: settle
          chikki: { hop: [960, 820] }
        - lion: { tremble, wave: [near-arm, tail] }
          dust: appear
      line 2:
        - lion: { wave: far-arm }
          dust: vanish
        - lion: { talk, show: { face: cheerful } }
          chikki: { settle, wave: far-arm }
        - chikki: { flip: false, run: [1130, 820] }
          lion: talk

  # 5. A net drops on Lion.
  - backdrop: chikki-deep-forest
    camera: { at: [620, 500], zoom: 1.18 }
    cast:
      lion:
        puppet: chikki-lion
        at: [540, 805]
        size: 1.05
        show: { face: howling }
        turn: { head: -8, near-front-leg: -22, far-back-leg: 14, tail: 40 }
      net:
        prop: chikki-net
        at: [600, 812]
        size: 1.1
      roar:
        prop: chikki-roar
        at: [930, 500]
    film:
      start:
        lion: { at: [120, 805], show: { face: content }, turn: { head: 0, near-front-leg: 0, far-back-leg: 0, tail: 0 } }
        net: { at: [600, -40] }
        roar: { hidden: true }
      line 1:
        - lion: { walk: [540, 805] }
          length: 2
        - lion: { show: { face: surprised }, turn: { head: -14, tail: 40 } }
        - net: { fall: [600, 812] }
          camera: tremble
      line 2:
        - lion: { walk: [585, 805], show: { face: straining } }
          net: { tilt: -2 }
        - lion: { walk: [510, 805] }
          net: { tilt: 2 }
        - lion: { settle, talk }
          net: settle
          roar: { appear, pulse }
          camera: tremble
          length: 2

  # 6. Chikki comes running.
  - backdrop: chikki-deep-forest
    camera: { at: [660, 540], zoom: 1.3 }
    cast:
      lion:
        puppet: chikki-lion-sitting
        at: [480, 765]
        size: 0.8
        show: { legs: sitting, face: surprised }
        turn: { far-arm: -70, near-arm: 15, tail: 15 }
      net:
        prop: chikki-net
        at: [480, 772]
        size: 0.88
      dust:
        prop: chikki-tumble-dust
        at: [1030, 830]
        size: 0.35
        on: chikki
      chikki:
        puppet: chikki-mouse
        at: [890, 825]
        size: 0.95
        flip: true
        tilt: 10
        show: { face: determined }
        turn: { far-arm: -90, near-arm: 70, near-leg: 40, far-leg: -45 }
    film:
      start:
        chikki: { at: [1180, 700], size: 0.3 }
        lion: { show: { face: worried }, turn: { head: 10 } }
        camera: { at: [900, 560], zoom: 1.5 }
      line 1:
        - chikki: { run: [1040, 760], size: 0.7 }
          length: 2
        - chikki: { run, settle }
          lion: { show: { face: surprised }, turn: { head: 0 } }
          camera: settle
      line 2:
        - chikki: { talk, tilt: 0, turn: { near-leg: 0, far-leg: 0 } }
          dust: vanish
        - chikki: { talk, show: { face: cheerful }, turn: { far-arm: -130 } }
          lion: { nod, show: { face: smiling } }
          length: 2

  # 7. She chews through the ropes.
  - backdrop: chikki-deep-forest
    camera: { at: [690, 570], zoom: 1.55 }
    cast:
      lion:
        puppet: chikki-lion-lying
        at: [450, 800]
        size: 0.95
        show: { face: cheerful }
        turn: { head: 6, tail: 50 }
      chikki:
        puppet: chikki-mouse
        at: [842, 822]
        size: 0.92
        flip: true
        show: { face: cheerful }
        turn: { far-arm: -105, near-arm: -75, near-leg: 18 }
      net:
        prop: chikki-net
        at: [510, 812]
        show: { net: torn }
      rope:
        prop: chikki-chewed-rope
        at: [802, 712]
      bits:
        prop: chikki-rope-bits
        at: [760, 835]
        size: 0.9
    film:
      start:
        net: { show: { net: whole } }
        lion: { show: { face: worried } }
        bits: { hidden: true, at: [790, 720] }
        camera: { at: [790, 640], zoom: 2.1 }
      line 1:
        - chikki: { talk, nod }
          rope: tremble
          length: 2
        - chikki: { talk, tremble }
          bits: { appear, fall: [760, 835] }
        - rope: vanish
          net: { show: { net: torn } }
          chikki: { hop: [960, 825], show: { face: laughing } }
          camera: settle
      line 2:
        - lion: { jump: [560, 820], show: { face: laughing } }
          net: { move: [480, 200] }
        - lion: { talk, show: { face: cheerful } }
          chikki: { bounce, turn: { near-arm: 100 } }
          length: 2

  # 8. Lion carries her home.
  - backdrop: chikki-meadow-dusk
    camera: { at: [600, 490], zoom: 1.12 }
    cast:
      lion:
        puppet: chikki-lion
        at: [640, 815]
        size: 1.1
        flip: true
        show: { face: smiling }
        turn: { near-front-leg: -14, far-front-leg: 12, near-back-leg: 10, far-back-leg: -12, head: -5, tail: -35 }
      chikki:
        puppet: chikki-mouse
        at: [785, 547]
        size: 0.8
        flip: true
        on: lion
        show: { legs: sitting, shadow: none, face: yawning }
        turn: { far-arm: -100, near-arm: 110, head: -6 }
      walker:
        puppet: chikki-mouse
        at: [1030, 820]
        size: 0.76
        flip: true
        hidden: true
        show: { face: yawning }
    film:
      start:
        lion: { at: [560, 815], flip: false, turn: { head: 8, near-front-leg: 0, far-front-leg: 0, near-back-leg: 0, far-back-leg: 0 } }
        chikki: { hidden: true }
        walker: { hidden: false, at: [1010, 820] }
        camera: { at: [820, 560], zoom: 1.5 }
      line 1:
        - walker: { talk, turn: { far-arm: -150, head: -10 } }
        - walker: { walk: [950, 820], show: { face: worried }, turn: { far-arm: 0, head: 10 } }
        - walker: { wobble, show: { legs: sitting } }
      line 2:
        - lion: { talk, show: { face: cheerful } }
          walker: { jump: [415, 547], show: { shadow: none } }
          camera: settle
          length: 1.3
        - walker: { flip: false, show: { legs: sitting, face: yawning } }
          length: 0.2
        - chikki: appear
          walker: vanish
          length: 0.25
        - lion: { talk, flip: true, walk: [500, 815], turn: { head: -5 } }
          chikki: { show: { face: asleep }, turn: { far-arm: -30, head: 12 } }
          length: 2
