cover:
  backdrop: kavyas-silver-sea
  cast:
    kavya:
      puppet: kavya
      at: [270, 1095]
      size: 1.95
      show: { pose: kneeling, face: tender }
      turn: { body: 12, head: 6, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 }
    turtle:
      puppet: ridley-hatchling
      at: [730, 810]
      size: 2.5
      tilt: -8
      turn: { head: -6 }

pages:
  - backdrop: kavyas-beach
    cast:
      fence:
        prop: ridley-nest-fence
        at: [1040, 720]
        size: 0.6
      nest:
        prop: ridley-nest
        at: [1040, 740]
        size: 0.55
      kavya:
        puppet: kavya
        at: [680, 850]
        size: 1.32
        show: { pose: striding, face: eager, near-hand: pencil, far-hand: notebook }
        turn: { head: -5, braid: 16, near-arm: 38, near-forearm: -40, far-arm: -30, far-forearm: -70, far-hand: 10 }
    film:
      start:
        kavya: { at: [130, 800], size: 1.05 }
        camera: { at: [400, 500], zoom: 1.3 }
      line 1:
        - kavya: { walk: [300, 815], size: 1.12 }
          backdrop: { wave: tall-palm }
        - kavya: { walk, settle }
          camera: settle
      line 2:
        - nest: pulse
          kavya: { show: { face: eager } }
          camera: { at: [760, 560], zoom: 1.3 }
        - kavya: { nod, wave: near-hand, show: { face: determined }, turn: { near-arm: -34, near-forearm: -55, near-hand: 0 } }
          camera: { at: [740, 530], zoom: 1.45 }

  - backdrop: kavyas-beach
    camera: { at: [620, 520], zoom: 1.25 }
    cast:
      fence:
        prop: ridley-nest-fence
        at: [900, 750]
        size: 0.9
      nest:
        prop: ridley-nest
        at: [900, 780]
        size: 0.85
      mat:
        prop: kavyas-mat
        at: [560, 830]
        size: 0.9
      uncle:
        puppet: kavyas-uncle
        at: [730, 800]
        size: 0.98
        flip: true
        show: { face: content, near-hand: open, far-hand: open }
        turn: { body: 4, head: 6, near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -26, far-forearm: -84, far-hand: 10 }
      lantern:
        prop: kavyas-lantern
        at: [540, 836]
        size: 0.85
      kavya:
        puppet: kavya
        at: [340, 830]
        size: 1.1
        show: { face: eager, far-hand: notebook, near-hand: pencil }
        turn: { head: -7, far-arm: -30, far-forearm: -70, far-hand: 10, near-arm: -43, near-forearm: -50 }
    film:
      start:
        mat: { show: { mat: rolled } }
        uncle: { flip: false, show: { face: tender }, turn: { near-arm: 42, near-forearm: -88, near-hand: 0, far-arm: -8, far-forearm: -10, far-hand: 0 } }
        kavya: { at: [120, 830] }
      line 1:
        - uncle: { nod, turn: { far-arm: -50, far-forearm: -12, far-hand: 0 } }
          camera: { at: [820, 520], zoom: 1.4 }
        - nest: pulse
          kavya: { walk: [340, 830] }
      line 2:
        - kavya: { talk, bounce }
          uncle: { flip: true, show: { face: smiling }, turn: { far-arm: -8, far-forearm: -10, far-hand: 0 } }
          camera: { at: [480, 530], zoom: 1.45 }
        - kavya: { wave: near-hand }
      line 3:
        - uncle: { settle, talk }
          camera: settle
          length: 2
        - uncle: { show: { face: tender }, turn: { body: 30, near-arm: -50, near-forearm: -18, near-hand: 0, far-arm: -50, far-forearm: -12, far-hand: 0 } }
          mat: wobble
        - mat: { show: { mat: flat } }
          kavya: { show: { face: puzzled } }
          uncle: { turn: { body: 4, near-arm: 6, near-forearm: -10, near-hand: 0, far-arm: -26, far-forearm: -58, far-hand: -6 } }

  - backdrop: kavyas-beach
    camera: { at: [640, 540], zoom: 1.32 }
    cast:
      fence:
        prop: ridley-nest-fence
        at: [900, 750]
        size: 0.9
      nest:
        prop: ridley-nest
        at: [900, 780]
        size: 0.85
      mat:
        prop: kavyas-mat
        at: [420, 810]
        size: 0.9
      uncle:
        puppet: kavyas-uncle
        at: [340, 938]
        size: 0.95
        show: { pose: sitting, face: laughing }
        turn: { near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 }
      lantern:
        prop: kavyas-lantern
        at: [710, 830]
        size: 0.8
      kavya:
        puppet: kavya
        at: [600, 810]
        size: 1.1
        show: { face: amazed, near-hand: pencil, far-hand: notebook }
        turn: { body: 8, braid: 30, near-arm: 38, near-forearm: -40, far-arm: -30, far-forearm: -70, far-hand: 10 }
      crab:
        puppet: kavyas-crab
        at: [890, 770]
        size: 1.15
        flip: true
        turn: { far-claw: -14 }
    film:
      start:
        kavya: { at: [600, 929], show: { pose: sitting, face: bored }, turn: { body: 0, braid: 0, near-arm: 2, near-forearm: -106, near-hand: 0 } }
        crab: { at: [960, 780], hidden: true, size: 0.6 }
        uncle: { show: { face: content } }
        camera: { at: [600, 600], zoom: 1.6 }
      line 1:
        - kavya: { talk, wave: near-hand }
        - kavya: { show: { face: yawning }, turn: { head: -10 } }
          camera: { at: [760, 620], zoom: 1.6 }
        - kavya: { wave: near-hand, show: { face: bored }, turn: { head: 14, body: 10 } }
      line 2:
        - nest: tremble
          kavya: { show: { face: amazed }, turn: { head: 0 } }
        - kavya: settle
          camera: settle
          length: 0.4
        - crab: { appear, walk, settle }
          uncle: settle
        - crab: { wave: [far-claw, near-claw] }
          kavya: { show: { face: bored }, turn: { braid: 0, near-arm: 6, near-forearm: -10, near-hand: 0 } }

  - backdrop: kavyas-dunes
    camera: { at: [620, 590], zoom: 1.6 }
    cast:
      fence:
        prop: ridley-nest-fence
        at: [630, 745]
        size: 0.75
      nest:
        prop: ridley-nest
        at: [620, 810]
        size: 0.85
      uncle:
        puppet: kavyas-uncle
        at: [850, 996]
        flip: true
        show: { pose: sitting, face: smiling, far-hand: open }
        turn: { head: 4, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -26, far-forearm: -58, far-hand: -6 }
      lantern:
        prop: kavyas-lantern
        at: [300, 846]
        size: 0.75
      kavya:
        puppet: kavya
        at: [410, 951]
        size: 1.15
        show: { pose: kneeling, face: groaning, near-hand: open, far-hand: open }
        turn: { body: 6, head: -8, near-arm: 24, near-forearm: 80, near-hand: 10, far-arm: -50, far-forearm: -12 }
    film:
      start:
        kavya: { show: { face: worried }, turn: { body: 24, near-arm: -50, near-forearm: -18, near-hand: 0 } }
        uncle: { turn: { far-arm: -16, far-forearm: -30, far-hand: -10 } }
      line 1:
        - kavya: { talk, wave: [near-forearm, far-forearm] }
          camera: { at: [500, 620], zoom: 1.9 }
        - kavya: { settle, talk, shake }
      line 2:
        - uncle: { talk, show: { far-hand: pointing, face: tender }, turn: { far-arm: -50, far-forearm: -12, far-hand: 0 } }
          camera: { at: [720, 600], zoom: 1.8 }
        - uncle: { talk, wave: far-hand, show: { far-hand: open }, turn: { far-arm: -84, far-forearm: -46, far-hand: 40 } }
          nest: tremble
        - uncle: { settle, talk, show: { face: content } }
          kavya: { show: { face: thinking }, turn: { head: 6, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 } }
          camera: settle

  - backdrop: kavyas-dunes
    show: { moon: risen }
    camera: { at: [680, 530], zoom: 1.25 }
    cast:
      wave:
        prop: kavyas-wave
        at: [900, 580]
        size: 0.36
      fence:
        prop: ridley-nest-fence
        at: [900, 750]
        size: 0.9
      nest:
        prop: ridley-nest
        at: [900, 780]
        size: 0.85
        show: { sand: stirring }
      mat:
        prop: kavyas-mat
        at: [440, 830]
        size: 0.9
      kavya:
        puppet: kavya
        at: [470, 961]
        size: 1.4
        show: { pose: sitting, face: asleep }
        turn: { head: -8, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 }
      lantern:
        prop: kavyas-lantern
        at: [290, 830]
        size: 0.8
      notebook:
        prop: kavyas-notebook
        at: [640, 836]
        size: 0.9
    film:
      start:
        backdrop: { show: { moon: down } }
        nest: { show: { sand: still } }
        kavya: { show: { face: thinking, near-hand: pencil }, turn: { head: 8, near-arm: -20, near-forearm: -62, near-hand: -8 } }
        wave: { at: [1000, 560] }
        camera: { at: [560, 580], zoom: 1.6 }
      line 1:
        - kavya: { turn: { body: 16, near-arm: -50, near-forearm: -18, near-hand: 0 } }
        - kavya: { settle, nod }
        - wave: { move: [820, 580] }
          camera: settle
        - wave: { move: [1000, 560] }
      line 2:
        - backdrop: settle
          wave: settle
          camera: { at: [820, 420], zoom: 1.4 }
        - nest: { tremble, show: { sand: stirring } }
          kavya: { show: { face: noticing }, turn: { head: 6 } }
          camera: { at: [760, 620], zoom: 1.55 }

  - backdrop: kavyas-sand-close
    camera: { at: [580, 470], zoom: 1.13 }
    cast:
      nest:
        prop: ridley-nest
        at: [760, 750]
        size: 1.7
        show: { sand: open }
      first:
        puppet: ridley-first-head
        at: [760, 722]
        size: 1.45
      second:
        puppet: ridley-hatchling
        at: [1010, 830]
        size: 0.9
        tilt: 12
        hidden: true
      third:
        puppet: ridley-hatchling
        at: [560, 850]
        size: 0.9
        flip: true
        hidden: true
      kavya:
        puppet: kavya
        at: [250, 1135]
        size: 1.95
        show: { pose: kneeling, face: delighted, far-hand: pointing }
        turn: { body: 14, head: 4, far-braid: 24, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -77, far-forearm: -39 }
    film:
      start:
        first: { hidden: true, size: 0.7 }
        nest: { show: { sand: stirring } }
        kavya: { show: { face: noticing }, turn: { far-arm: -16, far-forearm: -30, far-hand: -10 } }
        second: { at: [820, 730] }
        third: { at: [700, 730] }
      line 1:
        - nest: { tremble, show: { sand: open } }
          camera: { at: [840, 640], zoom: 1.9 }
        - first: { appear, settle }
        - first: shake
          kavya: settle
          camera: settle
      line 2:
        - nest: tremble
          first: vanish
          length: 0.5
        - nest: { pulse, size: 2.1, show: { sand: bubbling } }
          kavya: { show: { face: laughing } }
        - second: { hop: [1010, 830], appear }
          third: { hop: [560, 850], appear }
          nest: pulse
          kavya: { show: { face: delighted, far-hand: open }, turn: { far-arm: -26, far-forearm: -84, far-hand: 10 } }

  - backdrop: kavyas-dunes
    show: { moon: risen }
    camera: { at: [560, 560], zoom: 1.3 }
    cast:
      nest:
        prop: ridley-nest
        at: [960, 730]
        size: 0.7
        show: { sand: open }
      mat:
        prop: kavyas-mat
        at: [340, 820]
        size: 0.85
      uncle:
        puppet: kavyas-uncle
        at: [230, 940]
        size: 1.02
        show: { pose: sitting, face: puzzled }
        turn: { near-arm: -34, near-forearm: -122, near-hand: 6, far-arm: -16, far-forearm: -30, far-hand: -10 }
      kavya:
        puppet: kavya
        at: [440, 962]
        size: 1.12
        show: { pose: kneeling, face: afraid, far-hand: open }
        turn: { body: -6, head: 10, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -26, far-forearm: -84, far-hand: 10 }
      lantern:
        prop: kavyas-lantern
        at: [600, 836]
      notebook:
        prop: kavyas-notebook
        at: [570, 878]
        size: 0.75
      first:
        puppet: ridley-hatchling
        at: [740, 850]
        size: 0.56
        flip: true
      second:
        puppet: ridley-hatchling
        at: [770, 770]
        size: 0.48
        flip: true
      third:
        puppet: ridley-hatchling
        at: [900, 830]
        size: 0.52
        flip: true
      fourth:
        puppet: ridley-hatchling
        at: [890, 745]
        size: 0.42
        flip: true
    film:
      start:
        first: { at: [860, 810] }
        second: { at: [900, 750] }
        third: { at: [1000, 790] }
        fourth: { at: [960, 720] }
        uncle: { show: { face: smiling }, turn: { far-arm: -16, far-forearm: -30, far-hand: -10 } }
      line 1:
        - first: { swim, settle }
          second: { swim, settle }
          kavya: talk
          camera: { at: [700, 640], zoom: 1.6 }
        - kavya: { talk, wave: far-forearm }
          third: { swim, settle }
          fourth: { swim, settle }
      line 2:
        - uncle: { talk, show: { far-hand: pointing }, turn: { far-arm: -104, far-forearm: -18, far-hand: 0, near-arm: -10, near-forearm: -42, near-hand: -10 } }
          camera: settle
        - uncle: { settle, talk, turn: { near-arm: -34, near-forearm: -122, near-hand: 6, far-arm: -16, far-forearm: -30, far-hand: -10 } }
      line 3:
        - kavya: { show: { face: noticing }, turn: { head: 18, body: 6, far-arm: -16, far-forearm: -30, far-hand: -10 } }
          camera: { at: [540, 670], zoom: 2 }
        - lantern: pulse
          first: nod

  - backdrop: kavyas-dunes
    show: { moon: risen }
    camera: { at: [650, 550], zoom: 1.28 }
    cast:
      kavya:
        puppet: kavya
        at: [340, 980]
        size: 1.3
        show: { pose: kneeling, face: tender, far-hand: pointing }
        turn: { body: 14, head: 2, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -27, far-forearm: -63 }
      lantern:
        prop: kavyas-lantern
        at: [550, 856]
        show: { light: off }
      notebook:
        prop: kavyas-notebook
        at: [470, 884]
        size: 0.75
      fourth:
        puppet: ridley-hatchling
        at: [1000, 664]
        size: 0.36
        tilt: -14
      third:
        puppet: ridley-hatchling
        at: [850, 690]
        size: 0.44
        tilt: -14
      second:
        puppet: ridley-hatchling
        at: [930, 780]
        size: 0.54
        tilt: -14
      first:
        puppet: ridley-hatchling
        at: [730, 830]
        size: 0.66
        tilt: -12
    film:
      start:
        lantern: { show: { light: on } }
        kavya: { show: { face: sad }, turn: { body: 0, far-arm: -16, far-forearm: -30, far-hand: -10 } }
        first: { at: [690, 850], flip: true, tilt: 0 }
        second: { at: [840, 820], flip: true, tilt: 0 }
        third: { at: [740, 750], flip: true, tilt: 0 }
        fourth: { at: [880, 730], flip: true, tilt: 0 }
        camera: { at: [480, 640], zoom: 1.7 }
      line 1:
        - kavya: shake
          notebook: wobble
        - kavya: { show: { face: asleep }, turn: { body: 14, far-arm: -27, far-forearm: -63, far-hand: 0 } }
        - lantern: { show: { light: off } }
          length: 0.6
      line 2:
        - fourth: { flip: false }
          third: { flip: false }
          kavya: settle
          camera: settle
          length: 0.4
        - third: { swim, settle }
          fourth: { swim, settle }
          second: { flip: false }
        - first: { swim, settle }
          second: { swim, settle }
          kavya: nod

  - backdrop: kavyas-sand-close
    camera: { at: [600, 480], zoom: 1.08 }
    cast:
      footprint:
        prop: kavyas-footprint
        at: [760, 750]
        size: 1.1
      turtle:
        puppet: ridley-hatchling
        at: [760, 765]
        size: 1.3
        tilt: 8
        show: { face: puzzled }
        turn: { head: -10 }
      kavya:
        puppet: kavya
        at: [230, 1035]
        size: 1.75
        show: { pose: kneeling, face: tender, near-hand: fist }
        turn: { body: 14, head: 10, near-arm: 6, near-forearm: -116, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 }
    film:
      start:
        turtle: { at: [500, 640], tilt: 0, show: { face: bright } }
        kavya: { show: { face: smiling, near-hand: resting }, turn: { body: 0, near-arm: -10, near-forearm: -42, near-hand: -10 } }
        camera: { at: [800, 620], zoom: 1.6 }
      line 1:
        - turtle: { swim: [600, 680] }
        - turtle: { jump: [760, 765], tilt: 50, show: { face: puzzled } }
          length: 0.6
        - turtle: { settle, shake }
          kavya: { show: { face: afraid } }
      line 2:
        - kavya: { show: { face: worried, far-hand: open }, turn: { body: 26, far-arm: -99, far-forearm: -10, far-hand: 0 } }
          camera: settle
        - kavya: settle
        - kavya: talk
          turtle: { show: { face: resting }, turn: { head: 8 } }
          length: 1.5

  - backdrop: kavyas-silver-sea
    camera: { at: [580, 490], zoom: 1.15 }
    cast:
      footprint:
        prop: kavyas-footprint
        at: [270, 800]
        size: 0.62
      wave:
        prop: kavyas-wave
        at: [520, 720]
        size: 0.9
      turtle:
        puppet: ridley-hatchling
        at: [690, 730]
        size: 1.55
        tilt: -12
        show: { ground: water }
        turn: { near-fin: 24, head: -6 }
      ripple:
        prop: ridley-ripple
        at: [690, 732]
        size: 1.15
        on: turtle
    film:
      start:
        turtle: { at: [250, 810], size: 0.95, tilt: 0, show: { ground: sand } }
        ripple: { hidden: true }
        wave: { at: [820, 690] }
        camera: { at: [380, 680], zoom: 1.9 }
      line 1:
        - turtle: { swim: [300, 796], tilt: -20 }
        - turtle: { show: { face: resting }, turn: { head: 12 } }
        - turtle: { swim: [480, 770], tilt: 4, show: { face: bright }, turn: { head: -6 } }
      line 2:
        - wave: { move: [380, 750] }
          camera: settle
        - turtle: { settle, wave: [near-fin, far-fin] }
          ripple: appear
          wave: settle
        - turtle: { swim: [820, 570], size: 0.7 }
          wave: { move: [820, 660] }
          camera: { at: [720, 480], zoom: 1.35 }
          length: 1.6

  - backdrop: kavyas-dunes
    show: { moon: risen }
    camera: { at: [620, 510], zoom: 1.45 }
    cast:
      mat:
        prop: kavyas-mat
        at: [500, 800]
        size: 0.9
      uncle:
        puppet: kavyas-uncle
        at: [400, 963]
        size: 1.16
        show: { pose: sitting, face: tender }
        turn: { body: -3, head: 0, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -16, far-forearm: -30, far-hand: -10 }
      kavya:
        puppet: kavya
        at: [570, 918]
        size: 0.98
        show: { pose: sitting, face: dozy, far-hand: pointing }
        turn: { body: -12, head: -8, near-arm: -10, near-forearm: -42, near-hand: -10, far-arm: -33, far-forearm: -74, far-hand: -21 }
      thought:
        prop: ridley-grown-thought
        at: [730, 510]
        size: 0.92
    film:
      start:
        thought: { hidden: true, size: 0.3 }
        kavya: { show: { face: smiling, far-hand: resting }, turn: { body: 0, head: 0, far-arm: -16, far-forearm: -30, far-hand: -10 } }
        uncle: { show: { face: gazing }, turn: { head: -4 } }
      line 1:
        - uncle: { talk, show: { far-hand: open }, turn: { far-arm: -104, far-forearm: -18, far-hand: 0 } }
        - thought: { appear, settle }
          uncle: talk
          kavya: { show: { face: gazing } }
      line 2:
        - kavya: { show: { face: yawning }, turn: { head: -10, near-arm: -34, near-forearm: -122, near-hand: 6 } }
          uncle: { turn: { far-arm: -16, far-forearm: -30, far-hand: -10 } }
        - kavya: { talk, show: { face: dozy }, turn: { body: -12, near-arm: -10, near-forearm: -42, near-hand: -10 } }
      line 3:
        - uncle: { settle, talk }
          camera: { at: [560, 560], zoom: 1.9 }
        - kavya: { settle, talk }
        - kavya: { talk, show: { face: content } }
          uncle: { nod, show: { face: laughing } }
          thought: pulse
          camera: settle

  - backdrop: kavyas-beach
    show: { moon: risen }
    camera: { at: [630, 510], zoom: 1.25 }
    cast:
      wave:
        prop: kavyas-wave
        at: [900, 570]
        size: 0.36
      mat:
        prop: kavyas-mat
        at: [420, 820]
        size: 0.9
      uncle:
        puppet: kavyas-uncle
        at: [310, 990]
        size: 1.2
        show: { pose: sitting, face: tender, shawl: given }
        turn: { head: 0, near-arm: -21, near-forearm: -40, far-arm: -50, far-forearm: -12 }
      kavya:
        puppet: kavya
        at: [490, 944]
        size: 1
        show: { pose: sitting, face: asleep, shawl: on }
        turn: { body: -14, head: -14, near-arm: 6, near-forearm: -10, far-arm: -8, far-forearm: -10 }
      sea:
        prop: ridley-far-sea
        at: [865, 640]
        size: 1.2
      turtle:
        puppet: ridley-hatchling
        at: [845, 470]
        size: 1.1
        show: { face: resting, ground: water }
        turn: { near-fin: 40, far-fin: 70, head: 10 }
      ripple:
        prop: ridley-ripple
        at: [860, 466]
        size: 1.1
    film:
      start:
        kavya: { show: { shawl: off, face: dozy } }
        uncle: { show: { shawl: worn }, turn: { near-arm: -10, near-forearm: -42, near-hand: -10 } }
        sea: { hidden: true }
        turtle: { hidden: true, show: { face: bright }, turn: { near-fin: 0, far-fin: 0, head: 0 } }
        ripple: { hidden: true }
        camera: { at: [440, 580], zoom: 1.8 }
      line 1:
        - uncle: { turn: { near-arm: 6, near-forearm: -116, near-hand: -10 } }
        - uncle: { settle, wave: near-hand }
          kavya: { show: { shawl: on } }
        - kavya: { nod, show: { face: content } }
      line 2:
        - sea: appear
          turtle: { appear, swim }
          ripple: appear
          camera: { at: [840, 430], zoom: 1.8 }
        - turtle: settle
        - turtle: wobble
          ripple: wobble
      line 3:
        - wave: { move: [800, 600] }
          camera: settle
        - wave: { move: [960, 570] }
          turtle: wobble
        - kavya: settle
          uncle: { nod, show: { face: asleep } }
          camera: { at: [480, 570], zoom: 1.7 }
          length: 1.5
