# Latin spellings of the words that the studio's rules get wrong. See docs/adding-a-story.md.
hi:
  यह: yeh
  वह: woh
  माँ: maa
