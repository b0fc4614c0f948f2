theme: adventure
ages: 9-12
access: premium
published: 2027-01-07
credits: An original story. Model-written, model-translated.
