from chainring.coach.language.corpus import load_articles
from chainring.coach.language.text import normalize_text
from chainring.coach.skills.articles import find_subtopic
from tests.support.coach import ask

ARTICLES = load_articles()


def test_reply_opens_with_the_answer_and_not_the_title(client):
    text = ask(client, "is coffee any good before a race")["text"]

    assert text.startswith(ARTICLES["article.caffeine"].answer)


def test_subtopic_answer_replaces_the_general_answer(client):
    text = ask(client, "is an alcohol-free lager ok after riding")["text"]

    assert text.startswith("Alcohol-free beer is fine")
    assert ARTICLES["article.alcohol"].answer not in text


def test_tell_me_more_after_a_subtopic_gives_the_general_answer(client):
    text = ask(client, "does coffee dehydrate me", "Tell me more")["text"]

    assert text == ARTICLES["article.caffeine"].answer


def test_title_with_a_keyword_gets_the_general_answer(client):
    article = ARTICLES["article.nitrate"]

    assert ask(client, article.title)["text"] == article.answer


def test_subtopic_can_include_the_riders_numbers(client):
    assert "220–235 W" in ask(client, "how long should sweet spot intervals be")["text"]


def test_keyword_matches_whole_words_only():
    assert find_subtopic(ARTICLES["article.caffeine"], "my team drinks coffee") is None


def test_every_subtopic_question_selects_its_own_subtopic():
    mismatched_questions = [
        question
        for article in ARTICLES.values()
        for subtopic in article.subtopics
        for question in subtopic.questions
        if find_subtopic(article, normalize_text(question)) is not subtopic
    ]

    assert mismatched_questions == []
