theme: adventure
ages: 3-5
access: premium
published: 2027-01-07
credits: An original story. Model-written, model-translated.
