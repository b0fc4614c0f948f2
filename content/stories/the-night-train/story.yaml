theme: bedtime
ages: 6-8
access: free
published: 2027-01-07
credits: Model-written, model-translated.
