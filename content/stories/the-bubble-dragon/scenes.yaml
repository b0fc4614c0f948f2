cover:
  backdrop: miko-mountain-ledge
  camera: { at: [670, 520], zoom: 1.4 }
  cast:
    miko:
      puppet: miko-dragon
      at: [520, 810]
      size: 1.65
      show: { face: blowing }
      turn: { head: -10, near-arm: 55, far-arm: -70, near-wing: 14 }
    bubbles:
      prop: miko-bubbles
      at: [660, 550]
      size: 1
      tilt: -12
    big-bubble:
      prop: miko-bubble
      at: [930, 720]
      size: 1.7

pages:
  # 1. Papa lights the lantern.
  - backdrop: miko-cave-kitchen
    camera: { at: [600, 500], zoom: 1.1 }
    cast:
      lantern:
        prop: miko-lantern
        at: [730, 375]
      papa:
        puppet: miko-papa-dragon
        at: [390, 810]
        size: 1.1
        show: { face: blowing }
        turn: { head: -14, near-arm: 20, far-arm: -45 }
      flame:
        prop: miko-flame
        at: [510, 490]
        tilt: -9
        size: 1
      miko:
        puppet: miko-dragon
        at: [880, 820]
        size: 1.1
        flip: true
        show: { face: cheerful }
        turn: { head: -12, near-arm: 80, far-arm: -100 }
    film:
      start:
        lantern: { show: { light: out } }
        flame: { hidden: true, size: 0.2 }
        papa: { show: { face: smiling }, turn: { head: 0 } }
        miko: { show: { face: smiling }, turn: { near-arm: 0, far-arm: 0 } }
      line 1:
        - papa: { pulse, show: { face: huffing } }
        - papa: settle
          flame: { appear, settle }
        - lantern: { show: { light: lit } }
          miko: { show: { face: surprised } }
      line 2:
        - miko: { settle, bounce }
          flame: vanish
          papa: { show: { face: smiling }, turn: { head: 8 } }
        - miko: { talk, wave: [near-wing, far-wing] }
          camera: { at: [800, 600], zoom: 1.6 }
          length: 2

  # 2. Miko tries to roast his corn.
  - backdrop: miko-cave-kitchen
    camera: { at: [660, 570], zoom: 1.6 }
    cast:
      miko:
        puppet: miko-dragon
        at: [520, 820]
        size: 1.45
        show: { face: blowing }
        turn: { far-arm: -72, near-arm: 35, head: -10 }
      corn:
        prop: miko-corn
        at: [656, 680]
        tilt: 56
        size: 1.05
        on: miko.far-arm
      bubbles:
        prop: miko-bubbles
        at: [643, 591]
        size: 0.85
        tilt: -8
    film:
      start:
        miko: { show: { face: smiling }, turn: { far-arm: -35 } }
        bubbles: { hidden: true, size: 0.1 }
      line 1:
        - miko: { turn: { far-arm: -72 } }
        - miko: { talk, nod, show: { face: determined } }
          length: 2
      line 2:
        - miko: { pulse, show: { face: huffing }, turn: { head: -10 } }
        - miko: { show: { face: blowing }, turn: { head: -4 } }
          bubbles: { appear, settle }
        - miko: { show: { face: surprised } }
          bubbles: pulse
          length: 1.5

  # 3. Three scarves, and still bubbles.
  - backdrop: miko-mountain-ledge
    camera: { at: [620, 520], zoom: 1.3 }
    cast:
      miko:
        puppet: miko-dragon
        at: [760, 820]
        size: 1.7
        flip: true
        show: { face: surprised, scarves: three }
        turn: { near-arm: 85, far-arm: -80 }
      bubbles:
        prop: miko-bubbles
        at: [610, 575]
        flip: true
        tilt: -8
    film:
      start:
        miko: { show: { scarves: none, face: determined } }
        bubbles: { hidden: true, size: 0.1 }
        camera: { at: [740, 580], zoom: 1.55 }
      line 1:
        - miko: { wave: near-arm, show: { scarves: one } }
        - miko: { wave: far-arm, show: { scarves: two } }
        - miko: { bounce, show: { scarves: three } }
        - miko: { wobble, show: { face: content } }
      line 2:
        - miko: { pulse, show: { face: huffing }, turn: { head: -10 } }
        - miko: { show: { face: blowing }, turn: { head: -4 } }
          bubbles: { appear, settle }
          camera: settle
        - miko: { show: { face: surprised } }
          bubbles: pulse
          length: 1.5

  # 4. His wings droop, and the baby wakes.
  - backdrop: miko-cave-nursery
    camera: { at: [610, 590], zoom: 1.5 }
    cast:
      baby:
        puppet: miko-baby-in-cradle
        at: [830, 760]
        size: 0.95
        flip: true
        show: { face: howling }
        turn: { near-arm: 140, far-arm: -140 }
      miko:
        puppet: miko-dragon
        at: [450, 840]
        size: 1.4
        show: { legs: sitting, face: sad }
        turn: { head: 10, near-wing: -58, far-wing: -58, near-ear: -45, far-ear: -45, tail: -20, near-arm: -12, far-arm: 8 }
      bubble:
        prop: miko-bubble
        at: [640, 830]
        size: 0.6
    film:
      start:
        miko: { turn: { near-wing: 0, far-wing: 0, near-ear: 0, far-ear: 0, head: 0 } }
        baby: { show: { face: asleep }, turn: { near-arm: 0, far-arm: 0 } }
        bubble: { at: [660, 520] }
        camera: { at: [500, 620], zoom: 1.8 }
      line 1:
        - miko: settle
          bubble: settle
        - miko: talk
          bubble: vanish
      line 2:
        - baby: { show: { face: surprised } }
          camera: settle
        - baby: { settle, talk, wobble }
          miko: { show: { face: surprised }, turn: { head: -4 } }
          length: 2

  # 5. Fire rings and golden sparks only make her cry louder.
  - backdrop: miko-cave-nursery
    camera: { at: [600, 500], zoom: 1.08 }
    cast:
      papa:
        puppet: miko-papa-dragon
        at: [270, 800]
        show: { face: wincing }
        turn: { near-arm: 163, far-arm: -150, near-ear: -80, far-ear: -70 }
      mama:
        puppet: miko-mama-dragon
        at: [970, 800]
        flip: true
        show: { face: blowing }
        turn: { head: -10, far-arm: -70, near-arm: 30 }
      baby:
        puppet: miko-baby-in-cradle
        at: [620, 840]
        size: 1.05
        show: { face: howling }
        turn: { near-arm: 140, far-arm: -140 }
      rings:
        prop: miko-fire-rings
        at: [440, 480]
        tilt: -16
      sparks:
        prop: miko-golden-sparks
        at: [870, 543]
        flip: true
        tilt: -20
        size: 0.9
    film:
      start:
        papa: { show: { face: blowing }, turn: { near-ear: 0, far-ear: 0, near-arm: 20, far-arm: -30 } }
        mama: { show: { face: worried } }
        rings: { hidden: true, size: 0.2 }
        sparks: { hidden: true, size: 0.2 }
      line 1:
        - papa: pulse
          rings: { appear, settle }
        - mama: { settle, pulse }
          sparks: { appear, settle }
          baby: { show: { face: surprised } }
      line 2:
        - baby: { settle, talk, tremble, wave: [near-arm, far-arm] }
          camera: tremble
          rings: vanish
          sparks: vanish
          mama: { show: { face: worried } }
        - papa: settle
          baby: talk
          length: 0.3
        - papa: tremble
          baby: { talk, wobble }
          length: 0.7

  # 6. Miko blows bubbles over the cradle.
  - backdrop: miko-cave-nursery
    camera: { at: [620, 550], zoom: 1.35 }
    cast:
      baby:
        puppet: miko-baby-in-cradle
        at: [850, 830]
        size: 1.15
        flip: true
        show: { face: surprised }
        turn: { head: -10, far-arm: -120 }
      miko:
        puppet: miko-dragon
        at: [370, 820]
        size: 1.35
        tilt: 5
        show: { face: blowing }
        turn: { head: -16, near-arm: 50, far-arm: -40, near-leg: 24 }
      bubbles:
        prop: miko-bubbles
        at: [500, 607]
        tilt: -20
        size: 0.9
    film:
      start:
        miko: { at: [130, 820], tilt: 0, show: { face: shy }, turn: { head: 0, near-leg: 0 } }
        baby: { show: { face: howling } }
        bubbles: { hidden: true, size: 0.1 }
      line 1:
        - miko: { walk: [370, 820] }
          baby: { talk, wobble }
          length: 2
        - miko: { talk, turn: { far-arm: -110 } }
      line 2:
        - miko: { pulse, show: { face: huffing } }
        - miko: settle
          bubbles: { appear, settle }
        - baby: { settle, wave: far-arm }
          bubbles: pulse
          length: 1.5

  # 7. A bubble lands on the baby's nose.
  - backdrop: miko-cave-nursery
    camera: { at: [630, 570], zoom: 1.36 }
    cast:
      papa:
        puppet: miko-papa-dragon
        at: [950, 820]
        size: 1
        flip: true
        show: { face: cheerful }
        turn: { head: 8, near-arm: -50, far-arm: -40 }
      miko:
        puppet: miko-dragon
        at: [300, 850]
        size: 0.95
        show: { face: laughing }
        turn: { near-arm: 70, far-arm: -90 }
      baby:
        puppet: miko-baby-in-cradle
        at: [620, 865]
        size: 1.2
        show: { face: laughing }
        turn: { near-arm: 130, far-arm: -110, head: -8 }
      bubble:
        prop: miko-bubble
        at: [704, 612]
        size: 0.85
        tilt: 35
      pop:
        prop: glints
        at: [730, 580]
        hidden: true
    film:
      start:
        bubble: { at: [640, 330] }
        baby: { show: { face: surprised } }
        papa: { show: { face: smiling } }
        miko: { show: { face: smiling } }
        camera: { at: [620, 540], zoom: 2 }
      line 1:
        - bubble: settle
          length: 1.5
        - bubble: { vanish, size: 1.4 }
          length: 0.4
        - baby: { settle, talk, wobble, wave: [near-arm, far-arm] }
          pop: appear
          miko: { settle, bounce }
          length: 2
      line 2:
        - papa: { show: { face: surprised } }
          pop: vanish
          camera: settle
        - papa: { settle, talk, wave: [near-wing, far-wing] }
          length: 2

  # 8. Papa can only blow a cloud of smoke, so Miko hugs him.
  - backdrop: miko-cave-kitchen
    camera: { at: [620, 490], zoom: 1.2 }
    cast:
      papa:
        puppet: miko-papa-dragon
        at: [440, 820]
        size: 1.15
        show: { legs: sitting, face: shy, soot: smudged }
        turn: { head: 4, near-arm: 10, far-arm: -52 }
      miko:
        puppet: miko-dragon
        at: [640, 830]
        size: 1.02
        flip: true
        tilt: 10
        show: { face: content }
        turn: { far-arm: -95, near-arm: -80, head: 6 }
      smoke:
        prop: miko-smoke-cloud
        at: [574, 524]
        size: 1.05
    film:
      start:
        papa: { show: { face: smiling, soot: none }, turn: { far-arm: -20 } }
        smoke: { hidden: true, size: 0.1 }
        miko: { at: [920, 830], tilt: 0, show: { face: smiling }, turn: { far-arm: 0, near-arm: 0 } }
      line 1:
        - papa: { pulse, show: { face: huffing }, turn: { head: -10 } }
        - papa: { show: { face: blowing }, turn: { head: 4 } }
          smoke: { appear, settle }
        - papa: { show: { face: sad, soot: smudged }, turn: { near-wing: -30, far-wing: -30 } }
          smoke: pulse
          miko: { show: { face: surprised } }
          length: 1.5
      line 2:
        - miko: { run, settle }
        - miko: talk
          papa: settle
          length: 1.5
        - miko: talk
          papa: { show: { face: content }, turn: { head: 12 } }
          camera: { at: [580, 540], zoom: 1.45 }
