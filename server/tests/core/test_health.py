async def test_liveness_probe_runs_no_query(client, executed_statements):
    response = await client.head("/health")

    assert response.status_code == 204
    assert executed_statements == []


async def test_readiness_succeeds_with_database(client):
    response = await client.get("/health/ready")

    assert response.status_code == 204
