async def test_author_deletes_note(supervisor_client, note):
    await supervisor_client.delete(f"/notes/{note.id}")

    response = await supervisor_client.get("/sync")

    assert response.json()["deleted"] == [{"recordType": "note", "recordId": str(note.id)}]


async def test_admin_deletes_note(admin_client, note):
    response = await admin_client.delete(f"/notes/{note.id}")

    assert response.status_code == 204


async def test_other_staff_member_cannot_delete_note(sales_client, note):
    response = await sales_client.delete(f"/notes/{note.id}")

    assert response.status_code == 403
