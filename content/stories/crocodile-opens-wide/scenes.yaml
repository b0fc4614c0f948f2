cover:
  backdrop: bruno-riverbank
  camera: { at: [610, 490], zoom: 1.3 }
  cast:
    bruno:
      puppet: bruno-crocodile
      at: [440, 860]
      size: 1.3
      show: { mouth: wide, teeth: clean }
      turn: { head: -28, near-arm: 50, far-arm: -50 }
    foam:
      prop: bruno-foam
      at: [622, 401]
      size: 0.9
    brush:
      prop: bruno-toothbrush
      at: [872, 452]
      size: 1.15
      flip: true
      tilt: -14
    tuli:
      puppet: bruno-bird-tuli
      at: [890, 455]
      size: 0.9
      flip: true
      show: { near-wing: spread, far-wing: spread, shadow: none, beak: open }

pages:
  # 1. Bruno sings and munches mangoes.
  - backdrop: bruno-riverbank
    cast:
      heap:
        prop: bruno-mango-heap
        at: [860, 810]
        size: 1.2
      bruno:
        puppet: bruno-crocodile
        at: [510, 810]
        size: 1.12
        show: { face: laughing, mouth: open }
        turn: { head: -18, far-arm: -60, near-arm: 55 }
      mango:
        prop: bruno-mango
        at: [696, 665]
        size: 1.1
        on: bruno.far-arm
      song:
        prop: bruno-song
        at: [860, 400]
    film:
      start:
        song: { hidden: true, at: [820, 460] }
      line 1:
        - bruno: { talk, wave: near-arm }
          song: { settle, appear }
          length: 1.5
        - bruno: { show: { face: smiling }, turn: { far-arm: -112, head: 8 } }
          song: vanish
        - bruno: { talk, show: { mouth: shut, face: content } }
          mango: vanish
      line 2:
        - bruno: { show: { face: surprised, mouth: open }, turn: { far-arm: -20, head: -6 } }
          camera: { at: [620, 470], zoom: 1.5 }
        - bruno: { shake, show: { face: stubborn, mouth: shut }, turn: { near-arm: -50 } }
          length: 1.5
        - bruno: { talk, turn: { head: -16 } }

  # 2. Tuli brings the red toothbrush.
  - backdrop: bruno-riverbank
    camera: { at: [630, 540], zoom: 1.25 }
    cast:
      bruno:
        puppet: bruno-crocodile
        at: [440, 820]
        size: 1.1
        show: { face: stubborn }
        turn: { head: -20, near-arm: -62, far-arm: 52 }
      stump:
        prop: bruno-log
        at: [900, 830]
        size: 0.9
      brush:
        prop: bruno-toothbrush
        at: [792, 619]
        size: 0.9
        flip: true
        tilt: -42
        on: tuli.far-wing
      tuli:
        puppet: bruno-bird-tuli
        at: [905, 686]
        size: 0.9
        flip: true
        show: { far-wing: spread, beak: open }
        turn: { far-wing: 28 }
    film:
      start:
        tuli: { at: [1280, 820], show: { beak: shut } }
        bruno: { show: { face: smiling }, turn: { head: 0, near-arm: 0, far-arm: 0 } }
      line 1:
        - tuli: { hop: [1070, 820] }
          length: 1.5
        - tuli: { jump, settle }
        - tuli: { wave: far-wing }
          bruno: { show: { face: surprised } }
      line 2:
        - tuli: talk
          bruno: { show: { mouth: open } }
        - bruno: settle
        - bruno: { shake, talk }

  # 3. His breath makes the flower flop.
  - backdrop: bruno-banana-creek
    camera: { at: [620, 520], zoom: 1.15 }
    cast:
      bruno:
        puppet: bruno-crocodile
        at: [380, 820]
        size: 1.05
        show: { face: laughing, mouth: open }
        turn: { head: 2, near-arm: 60, far-arm: -55 }
      flower:
        puppet: bruno-flower
        at: [850, 820]
        size: 1.15
        flip: true
        show: { face: wincing }
        turn: { stem: -40, neck: -72, head: 70, near-leaf: -58, far-leaf: 62 }
      breath:
        prop: bruno-smelly-breath
        at: [660, 560]
      song:
        prop: bruno-song
        at: [650, 400]
        size: 0.75
      brush:
        prop: bruno-toothbrush
        at: [963, 369]
        size: 0.7
        flip: true
        on: tuli
      tuli:
        puppet: bruno-bird-tuli
        at: [970, 370]
        size: 0.7
        flip: true
        show: { near-wing: spread, far-wing: spread, shadow: none, face: worried }
    film:
      start:
        flower: { show: { face: smiling }, turn: { stem: 0, neck: 0, head: 0, near-leaf: 0, far-leaf: 0 } }
        breath: { hidden: true, size: 0.3 }
        tuli: { at: [1350, 250] }
      line 1:
        - bruno: talk
          song: pulse
        - breath: { appear, settle }
          bruno: talk
          flower: { tremble, show: { face: wincing } }
        - flower: settle
          song: vanish
      line 2:
        - tuli: { fly, settle, talk }
          breath: vanish
          bruno: { show: { face: surprised } }
        - bruno: { show: { face: stubborn, mouth: shut }, turn: { head: -16, near-arm: -62, far-arm: 52 } }
        - bruno: { shake, talk }

  # 4. Turtle hides her head.
  - backdrop: bruno-riverbank
    camera: { at: [620, 550], zoom: 1.25 }
    cast:
      turtle:
        puppet: bruno-turtle
        at: [310, 815]
        size: 1.15
        show: { head: hidden }
      bruno:
        puppet: bruno-crocodile
        at: [900, 825]
        size: 1.05
        flip: true
        show: { face: content, mouth: open }
        turn: { head: 10, near-arm: 80, far-arm: -40 }
      breath:
        prop: bruno-smelly-breath
        at: [630, 600]
        flip: true
        tilt: 14
        size: 0.9
      song:
        prop: bruno-song
        at: [500, 480]
        size: 0.7
      brush:
        prop: bruno-toothbrush
        at: [317, 469]
        size: 0.7
        on: tuli
      tuli:
        puppet: bruno-bird-tuli
        at: [310, 470]
        size: 0.72
        show: { near-wing: spread, far-wing: spread, shadow: none, face: wincing }
    film:
      start:
        turtle: { show: { head: out } }
        breath: { hidden: true, size: 0.3 }
        tuli: { at: [-120, 300], show: { face: smiling } }
      line 1:
        - bruno: talk
          song: pulse
        - breath: { appear, settle }
          turtle: { shake, show: { face: wincing } }
        - turtle: { tremble, show: { head: hidden } }
          song: vanish
      line 2:
        - tuli: { talk, fly: [400, 480] }
          breath: vanish
          bruno: { show: { face: surprised } }
        - bruno: { show: { face: stubborn, mouth: shut }, turn: { head: -16, near-arm: -62, far-arm: 52 } }
        - bruno: { shake, talk }

  # 5. A big tear rolls down.
  - backdrop: bruno-banana-creek
    camera: { at: [610, 560], zoom: 1.7 }
    cast:
      bruno:
        puppet: bruno-crocodile
        at: [450, 870]
        size: 1.1
        show: { legs: sitting, face: sad }
        turn: { head: 12, near-arm: -25, far-arm: 10 }
      tear:
        prop: bruno-tear
        at: [456, 499]
        size: 1.05
      stump:
        prop: bruno-log
        at: [860, 885]
        size: 0.9
      tuli:
        puppet: bruno-bird-tuli
        at: [860, 742]
        size: 0.85
        flip: true
        show: { face: worried }
        turn: { head: -10 }
    film:
      start:
        tear: { hidden: true, size: 0.4, at: [468, 445] }
        bruno: { show: { face: worried }, turn: { head: -4 } }
        tuli: { at: [1250, 450], show: { near-wing: spread, far-wing: spread, shadow: none } }
        camera: { at: [600, 520], zoom: 1.2 }
      line 1:
        - bruno: shake
        - bruno: settle
          camera: { at: [560, 520], zoom: 1.9 }
        - tear: { appear, settle }
      line 2:
        - tuli: { fly: [860, 742] }
          tear: { vanish, fall: [450, 800] }
          camera: settle
        - bruno: { talk, show: { face: worried } }
          tuli: settle
          length: 2

  # 6. Tuli tries the brush on his nose.
  - backdrop: bruno-banana-creek
    camera: { at: [600, 440], zoom: 1.6 }
    cast:
      bruno:
        puppet: bruno-crocodile
        at: [420, 850]
        size: 1.12
        show: { face: laughing, mouth: open }
        turn: { head: 0, near-arm: -50, far-arm: -30 }
      brush:
        prop: bruno-toothbrush
        at: [822, 378]
        size: 0.95
        tilt: 178
        on: tuli
      tuli:
        puppet: bruno-bird-tuli
        at: [822, 376]
        size: 0.8
        flip: true
        show: { near-wing: spread, far-wing: spread, shadow: none }
        turn: { head: 10 }
    film:
      start:
        bruno: { show: { face: worried, mouth: shut } }
        tuli: { at: [940, 300] }
      line 1:
        - tuli: { fly, settle }
        - tuli: wobble
          bruno: { show: { face: surprised } }
        - bruno: { settle, talk, tremble }
          length: 1.5
      line 2:
        - tuli: { talk, fly: [900, 420] }
        - bruno: { show: { face: smiling }, turn: { head: -12 } }
        - bruno: { show: { mouth: wide }, turn: { head: -30, near-arm: 60 } }
          camera: { at: [600, 470], zoom: 1.3 }
          length: 1.5

  # 7. Top teeth, bottom teeth, and the back ones by himself.
  - backdrop: bruno-riverbank
    camera: { at: [570, 520], zoom: 1.25 }
    cast:
      bruno:
        puppet: bruno-crocodile
        at: [420, 860]
        size: 1.25
        show: { face: content, mouth: wide, teeth: clean }
        turn: { head: -30, near-arm: 70, far-arm: -100 }
      foam:
        prop: bruno-foam
        at: [572, 430]
        size: 0.8
        on: bruno.head
      suds:
        prop: bruno-foam
        at: [650, 545]
        size: 0.65
      brush:
        prop: bruno-toothbrush
        at: [810, 428]
        size: 1.1
        flip: true
        tilt: -8
        hidden: true
        on: tuli
      own-brush:
        prop: bruno-toothbrush
        at: [642, 568]
        size: 1
        tilt: 217
        on: bruno.far-arm
      tuli:
        puppet: bruno-bird-tuli
        at: [825, 430]
        size: 0.82
        flip: true
        show: { near-wing: spread, far-wing: spread, shadow: none, face: laughing, beak: open }
      shine:
        prop: glints
        at: [740, 600]
        size: 1.1
    film:
      start:
        bruno: { show: { teeth: sticky, face: smiling }, turn: { far-arm: -30 } }
        foam: { hidden: true }
        suds: { hidden: true }
        brush: { hidden: false }
        own-brush: { hidden: true }
        shine: { hidden: true }
        tuli: { show: { face: smiling } }
      line 1:
        - tuli: { fly, wobble }
          foam: appear
        - tuli: { wobble, fly: [800, 600] }
          suds: appear
        - tuli: { fly, settle }
        - tuli: tremble
          foam: pulse
          suds: pulse
          bruno: { show: { teeth: clean } }
      line 2:
        - bruno: settle
          brush: vanish
          tuli: { fly: [880, 380] }
          length: 0.6
        - bruno: { wave: far-arm }
          own-brush: appear
          length: 1.5
        - own-brush: vanish
          foam: vanish
          suds: vanish
          bruno: { turn: { far-arm: -40 } }
          length: 0.5
        - bruno: { show: { mouth: open, face: laughing }, turn: { head: -6 } }
          shine: { appear, pulse }
          length: 1.5

  # 8. Everyone loves his song. At bedtime he finds that Tuli has no teeth.
  - backdrop: bruno-riverbank-night
    camera: { at: [600, 500], zoom: 1.08 }
    cast:
      flower:
        puppet: bruno-flower
        at: [1060, 790]
        size: 0.95
        flip: true
        show: { face: laughing }
      bruno:
        puppet: bruno-crocodile
        at: [470, 790]
        size: 1.08
        show: { face: surprised, mouth: open, teeth: clean }
        turn: { head: -4, far-arm: -66, near-arm: 30 }
      stump:
        prop: bruno-log
        at: [880, 840]
        size: 0.85
      tuli:
        puppet: bruno-bird-tuli
        at: [880, 704]
        size: 0.9
        flip: true
        show: { face: laughing, beak: open, near-wing: spread }
        turn: { head: -14, jaw: 18 }
      brush:
        prop: bruno-toothbrush
        at: [653, 608]
        size: 0.85
        tilt: -14
        on: bruno.far-arm
      turtle:
        puppet: bruno-turtle
        at: [200, 860]
        size: 0.8
        tilt: -12
        show: { shadow: none, face: laughing }
        turn: { near-front-leg: -40, far-front-leg: -60 }
      song:
        prop: bruno-song
        at: [790, 400]
        size: 0.8
        hidden: true
    film:
      start:
        flower: { show: { face: wincing }, turn: { stem: -40, neck: -62 } }
        turtle: { tilt: 0, show: { face: smiling } }
        brush: { hidden: true }
        bruno: { show: { face: laughing }, turn: { head: -14 } }
        tuli: { show: { face: smiling, beak: shut }, turn: { jaw: 0, head: 0 } }
      line 1:
        - bruno: talk
          song: { appear, pulse }
        - flower: { settle, bounce }
          bruno: talk
        - turtle: { settle, hop, wobble }
          song: vanish
          length: 1.5
      line 2:
        - bruno: { wave: far-arm, show: { face: content }, turn: { far-arm: -100, head: 6 } }
          brush: appear
        - bruno: { talk, show: { face: smiling }, turn: { far-arm: -66, head: -4 } }
          tuli: settle
          camera: { at: [700, 540], zoom: 1.4 }
        - bruno: { settle, talk }
        - bruno: { bounce, show: { face: laughing } }
          tuli: bounce
          camera: settle
