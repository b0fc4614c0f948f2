theme: indian-mythology
ages: 6-8
access: premium
published: 2027-01-07
credits: A traditional Hindu tale. Model-written retelling, model-translated.
