"""Cover generation: recipe to plan to image, with no database access."""
