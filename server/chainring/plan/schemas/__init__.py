"""The request and response bodies of the plan."""
