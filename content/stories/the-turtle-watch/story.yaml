theme: bedtime
ages: 9-12
access: free
published: 2027-01-07
credits: An original story. Model-written, model-translated.
