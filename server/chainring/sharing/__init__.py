"""What a rider posts: the hidden zone around a ride's ends, and the flyover clip."""
