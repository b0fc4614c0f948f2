theme: moral
ages: 9-12
access: premium
published: 2027-01-07
credits: An Akbar and Birbal tale. Model-written retelling, model-translated.
