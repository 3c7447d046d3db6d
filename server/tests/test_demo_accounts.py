from dev.demo.seed import DEMO_DOMAIN, DEMO_PASSWORD, create_demo_accounts


def test_demo_password_signs_in(services, client):
    create_demo_accounts(services, DEMO_DOMAIN)
    body = {"email": "robin@example.com", "password": DEMO_PASSWORD}

    response = client.post("/auth/password", json=body)

    assert response.json()["user"]["displayName"] == "Robin"


def test_demo_dates_follow_the_timezone(services, sign_in):
    create_demo_accounts(services, DEMO_DOMAIN, timezone="Pacific/Pago_Pago")

    tasks = sign_in("robin@example.com").list_tasks()

    dates_by_title = {task["title"]: task["scheduledDate"] for task in tasks}
    assert dates_by_title["Call plumber"] == "2027-02-28"
