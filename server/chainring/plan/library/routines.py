"""The strength and mobility sessions. Strength is a progression, easiest first."""

from chainring.plan.workouts import Exercise, SessionType, Workout

CUES = {
    "Bodyweight squat": "Sit between your heels with your chest up.",
    "Goblet squat": "Hold the weight at your chest and keep your knees over your toes.",
    "Back squat": "Brace first, lower under control, and stop two reps short of failure.",
    "Split squat": "Drop straight down with your weight on the front foot.",
    "Rear-foot elevated squat": "Keep your hips level and drive through the front heel.",
    "Step-up": "Use the top leg only; do not push off the floor.",
    "Glute bridge": "Keep your ribs down and squeeze at the top.",
    "Romanian deadlift": "Push your hips back with a flat back and soft knees.",
    "Single-leg deadlift": "Keep your hips square and reach the free heel backward.",
    "Jump squat": "Jump as high as you can, land softly, and reset each time.",
    "Calf raise": "Pause at the top and take three seconds to lower.",
    "Push-up": "Hold a straight line from head to heels.",
    "One-arm row": "Pull your elbow to your hip without twisting.",
    "Plank": "Tuck your pelvis and keep breathing.",
    "Side plank": "Stack your hips and push the floor away.",
    "Dead bug": "Keep your lower back on the floor.",
    "Bird dog": "Reach long without letting your hips tilt.",
    "Hip flexor stretch": "Kneel, tuck your pelvis, and ease forward.",
    "Figure-four stretch": "Cross ankle over knee and draw the legs toward you.",
    "90/90 hip switch": "Sit tall and lower both knees slowly from side to side.",
    "Hamstring stretch": "Hinge at the hips until you feel a mild pull.",
    "Quad stretch": "Keep your knees together and your pelvis tucked.",
    "Calf stretch": "Press the back heel down, with the knee straight and then bent.",
    "Cat-cow": "Round and arch your back slowly, in time with your breath.",
    "Open book": "Lie on your side and follow the top hand with your eyes.",
    "Child’s pose": "Sit back on your heels and breathe into your back.",
    "Doorway chest stretch": "Rest your forearms on the frame and step through gently.",
    "Chin tuck": "Slide your head straight back and hold for a breath.",
    "Lunge with rotation": "Take a long step, then turn toward the front knee.",
    "Leg swing": "Start small and let the range grow.",
}

type Prescription = tuple[str, int, str]


def _create_routines(
    session_type: SessionType, *routines: tuple[str, int, str, list[Prescription]]
) -> list[Workout]:
    return [
        Workout(
            type=session_type,
            title=title,
            duration_s=minutes * 60,
            workout_key=f"{session_type}-{level}",
            description=description,
            exercises=tuple(
                Exercise(name, set_count, amount, CUES[name]) for name, set_count, amount in rows
            ),
        )
        for level, (title, minutes, description, rows) in enumerate(routines, 1)
    ]


STRENGTH_ROUTINES = _create_routines(
    "strength",
    (
        "Core for cyclists",
        20,
        "A steady trunk to pedal against. No equipment; rest 30 seconds between sets.",
        [
            ("Plank", 3, "40 s"),
            ("Side plank", 2, "30 s each side"),
            ("Dead bug", 3, "8 each side"),
            ("Bird dog", 2, "8 each side"),
            ("Glute bridge", 2, "15 reps"),
        ],
    ),
    (
        "Bodyweight foundation",
        25,
        "Learn the main movements before adding weight. Rest a minute between sets.",
        [
            ("Bodyweight squat", 3, "12 reps"),
            ("Split squat", 2, "10 each side"),
            ("Glute bridge", 3, "12 reps"),
            ("Push-up", 2, "8 reps"),
            ("Plank", 2, "40 s"),
        ],
    ),
    (
        "Single-leg strength",
        30,
        "Evens out left and right. You need a step or a bench; rest a minute between sets.",
        [
            ("Rear-foot elevated squat", 3, "8 each side"),
            ("Step-up", 3, "10 each side"),
            ("Single-leg deadlift", 3, "8 each side"),
            ("Calf raise", 2, "12 each side"),
            ("Side plank", 2, "30 s each side"),
        ],
    ),
    (
        "Dumbbell full body",
        30,
        "Choose a weight that leaves two reps in reserve. Rest 90 seconds between sets.",
        [
            ("Goblet squat", 3, "10 reps"),
            ("Romanian deadlift", 3, "10 reps"),
            ("One-arm row", 3, "10 each side"),
            ("Push-up", 2, "12 reps"),
            ("Dead bug", 2, "10 each side"),
        ],
    ),
    (
        "Heavy strength",
        45,
        "For riders who already lift. Warm up with light sets, and rest three minutes.",
        [
            ("Back squat", 4, "5 reps"),
            ("Romanian deadlift", 3, "6 reps"),
            ("Step-up", 3, "6 each side"),
            ("Plank", 2, "60 s"),
        ],
    ),
    (
        "Explosive power",
        30,
        "Few reps, all fast, for a sharper sprint. Rest two minutes between sets.",
        [
            ("Jump squat", 4, "5 reps"),
            ("Goblet squat", 3, "6 reps"),
            ("Step-up", 3, "5 each side"),
            ("Side plank", 2, "40 s each side"),
        ],
    ),
)

MOBILITY_ROUTINES = _create_routines(
    "mobility",
    (
        "Post-ride stretch",
        10,
        "Best while you are still warm. Stretch to mild tension, never to pain.",
        [
            ("Quad stretch", 2, "30 s each side"),
            ("Hamstring stretch", 2, "30 s each side"),
            ("Figure-four stretch", 2, "30 s each side"),
            ("Calf stretch", 1, "45 s each side"),
        ],
    ),
    (
        "Hip mobility",
        10,
        "Opens the hips after hours in the saddle or at a desk.",
        [
            ("Hip flexor stretch", 2, "40 s each side"),
            ("90/90 hip switch", 2, "6 each side"),
            ("Figure-four stretch", 1, "45 s each side"),
            ("Glute bridge", 1, "12 reps"),
        ],
    ),
    (
        "Back and neck",
        10,
        "Undoes the riding position. Move slowly and breathe out into each stretch.",
        [
            ("Cat-cow", 2, "8 reps"),
            ("Open book", 2, "6 each side"),
            ("Doorway chest stretch", 2, "30 s"),
            ("Chin tuck", 1, "10 reps"),
            ("Child’s pose", 1, "60 s"),
        ],
    ),
    (
        "Full-body flow",
        10,
        "Keeps moving from head to toe. Good on a rest day or before a ride.",
        [
            ("Cat-cow", 1, "10 reps"),
            ("Lunge with rotation", 2, "5 each side"),
            ("Leg swing", 2, "10 each side"),
            ("Bodyweight squat", 2, "10 reps"),
        ],
    ),
)
