# One voice a language. See docs/voices.md.
en: { engine: kokoro, name: af_heart, speed: 0.85 }
hi: { engine: kokoro, name: hf_alpha, speed: 0.9 }
ta: { engine: kokoro, name: hf_alpha, speed: 0.9 }
kn: { engine: kokoro, name: hf_alpha, speed: 0.9 }
fr: { engine: kokoro, name: ff_siwis, speed: 0.92 }
es: { engine: kokoro, name: ef_dora, speed: 0.85 }
de: { engine: kokoro, name: if_sara, speed: 0.85 }
