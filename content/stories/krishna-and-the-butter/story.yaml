theme: indian-mythology
ages: 3-5
access: premium
published: 2027-01-07
credits: A traditional tale of Krishna’s childhood. Model-written retelling, model-translated.
